import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import type { RequestMessage } from '../../mesh/messages';
import type { RequestOptions } from '../../mesh/transport';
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
    return this.sendRequests(device, requests, options);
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
      poll = this.sendRequests(device, requests, { priority: 'background' }).finally(() =>
        this.pendingPolls.delete(device.id),
      );
      this.pendingPolls.set(device.id, poll);
    }
    return poll;
  }

  readSensors(device: Device, options: RequestOptions): Promise<boolean> {
    return this.sendRequests(device, listSensorRequests(device), options);
  }

  /** Resolves to false after a timeout, a disconnection or a cancellation. */
  async sendRequests(
    device: Device,
    requests: RequestMessage[],
    options: RequestOptions,
  ): Promise<boolean> {
    try {
      for (const request of requests) await this.sendRequest(device, request, options);
      return true;
    } catch (error) {
      if (error instanceof MeshError) return false;
      this.context.logger.error('State request failed', { error: String(error) });
      return false;
    }
  }

  /** A timeout may be loss or a missing binding, so only an unanswered ping marks a device offline. */
  private async sendRequest(
    device: Device,
    request: RequestMessage,
    options: RequestOptions,
  ): Promise<void> {
    const { transport, clock } = this.context;
    try {
      await transport.request(request, options);
    } catch (error) {
      const isKnownOffline = this.live.getDevice(device.id).isOnline === false;
      if (!hasMeshErrorCode(error, 'timeout') || isKnownOffline) throw error;
      await this.pingDevice(device, options);
      this.nextPollTimesMs.set(device.id, clock.getMonotonicTimeMs() + UNRESPONSIVE_MODEL_DELAY_MS);
      await transport.request(request, options);
    }
    this.nextPollTimesMs.delete(device.id);
  }

  private async pingDevice(device: Device, options: RequestOptions): Promise<void> {
    try {
      await this.context.transport.request(createPingRequest(device), options);
    } catch (error) {
      if (hasMeshErrorCode(error, 'timeout')) this.live.markUnreachable(device.id);
      throw error;
    }
  }
}
