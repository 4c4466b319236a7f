import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { ignoreTimeout, MeshError } from '../../mesh/errors';
import type { RequestMessage } from '../../mesh/messages';
import type { RequestOptions } from '../../mesh/transport';
import { recordNoResponse } from '../health/noResponse';
import type { ZoneContext } from '../zoneContext';
import type { LiveState } from './LiveState';
import {
  createPingRequest,
  listSensorRequests,
  listStateRequests,
  listTurnOnLevelRequests,
} from './stateRequests';

/** Enough to saturate the proxy while several unreachable devices wait for their timeouts. */
export const CONCURRENT_READ_LIMIT = 32;
const UNRESPONSIVE_MODEL_DELAY_MS = 5 * 60_000;

/** `ignored`: the node answers a ping, but not the request. `failed` also covers a disconnection and a cancellation. */
type ReadResult = 'answered' | 'ignored' | 'failed';

/** A battery device sleeps, so a timeout does not mean that it is offline. */
export function canPoll(device: Device): boolean {
  return device.node.state === 'active' && !isBatteryPowered(device) && !device.kinetic;
}

/** Asks devices for their state. `LiveState` receives the replies from the transport. */
export class StateReader {
  /** By device ID. */
  private readonly pendingPolls = new Map<string, Promise<boolean>>();
  /** When each device that answered a ping but not its models is next polled. */
  private readonly nextPollTimesMs = new Map<string, number>();

  constructor(
    private readonly context: ZoneContext,
    private readonly live: LiveState,
  ) {}

  /** Resolves to whether the device answered every request. */
  readDevice(device: Device, options: RequestOptions): Promise<boolean> {
    const requests = listStateRequests(this.live.getIndex(), this.live.getReachableDevice(device));
    return this.readState(device, requests, options);
  }

  /**
   * Reads the device in the background. A node has one request in flight, so polls that time out
   * must not accumulate ahead of the configuration that would repair it.
   */
  pollDevice(device: Device): Promise<boolean> {
    const isPostponed =
      this.context.clock.getMonotonicTimeMs() < (this.nextPollTimesMs.get(device.id) ?? 0);
    if (isPostponed) return Promise.resolve(false);
    let poll = this.pendingPolls.get(device.id);
    if (poll === undefined) {
      const index = this.live.getIndex();
      const requests = [
        ...listStateRequests(index, this.live.getReachableDevice(device)),
        ...listTurnOnLevelRequests(index, device),
      ];
      poll = this.readState(device, requests, { priority: 'background' }).finally(() =>
        this.pendingPolls.delete(device.id),
      );
      this.pendingPolls.set(device.id, poll);
    }
    return poll;
  }

  async readSensors(device: Device, options: RequestOptions): Promise<boolean> {
    return (await this.sendRequests(device, listSensorRequests(device), options)) === 'answered';
  }

  private async readState(
    device: Device,
    requests: RequestMessage[],
    options: RequestOptions,
  ): Promise<boolean> {
    const { findings } = this.context;
    const result = await this.sendRequests(device, requests, options);
    if (result === 'answered') findings.clear(device.id, 'ignoresCommands');
    else if (result === 'ignored') findings.record(device.id, 'ignoresCommands', {});
    return result === 'answered';
  }

  private async sendRequests(
    device: Device,
    requests: RequestMessage[],
    options: RequestOptions,
  ): Promise<ReadResult> {
    try {
      for (const request of requests) {
        const result = await this.sendRequest(device, request, options);
        if (result !== 'answered') return result;
        this.nextPollTimesMs.delete(device.id);
      }
      return 'answered';
    } catch (error) {
      if (!(error instanceof MeshError))
        this.context.logger.error('State request failed', { error: String(error) });
      return 'failed';
    }
  }

  /** A timeout may be loss or a missing binding, so only an unanswered ping marks a device offline. */
  private async sendRequest(
    device: Device,
    request: RequestMessage,
    options: RequestOptions,
  ): Promise<ReadResult> {
    const { transport, clock } = this.context;
    if (await ignoreTimeout(transport.request(request, options))) return 'answered';
    if (this.isKnownOffline(device)) return 'failed';
    if (!(await ignoreTimeout(transport.request(createPingRequest(device), options)))) {
      this.live.markUnreachable(device.id);
      recordNoResponse(this.context, this.live.getIndex(), device);
      return 'failed';
    }
    this.nextPollTimesMs.set(device.id, clock.getMonotonicTimeMs() + UNRESPONSIVE_MODEL_DELAY_MS);
    return (await ignoreTimeout(transport.request(request, options))) ? 'answered' : 'ignored';
  }

  /** A message from another device of its node has ended the finding, but not this device's reading. */
  private isKnownOffline({ id, nodeId }: Device): boolean {
    const { noResponse } = this.context.findings.get(nodeId);
    return noResponse !== undefined && this.live.getDevice(id).isOnline === false;
  }
}
