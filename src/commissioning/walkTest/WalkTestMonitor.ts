import { getModelAddress, isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { MeshError } from '../../mesh/errors';
import type { IncomingMessage, RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { lcClient } from '../clients/lcClient';
import { extractReadings } from '../live/liveReadings';
import type { ZoneContext } from '../zoneContext';

const POLL_INTERVAL_MS = 1000;
const POLL_TIMEOUT_MS = 2000;
const CONCURRENT_POLL_LIMIT = 4;

interface WalkTestEvents {
  /** Called for each report of motion, and of its end. */
  onMotion(deviceId: string, isDetecting: boolean): void;
  onLight(deviceId: string, isOn: boolean): void;
}

/**
 * Watches sensors and controllers during a walk test. It polls as well as listens, because an
 * independent light's sensor reports only to its own controller, and controllers publish nothing.
 */
export class WalkTestMonitor {
  private readonly abortController = new AbortController();
  private readonly unsubscribe: Unsubscribe;
  private readonly sensorIds: Set<string>;

  constructor(
    private readonly context: ZoneContext,
    sensors: Device[],
    lights: Device[],
    private readonly events: WalkTestEvents,
  ) {
    this.sensorIds = new Set(sensors.map(({ id }) => id));
    this.unsubscribe = context.transport.onMessage((message) => this.handleMessage(message));
    void this.pollUntilDisposed([
      ...sensors.filter((sensor) => !isBatteryPowered(sensor)).flatMap(listMotionRequests),
      ...lights.map((light) => lcClient.createOnOffGet(getModelAddress(light, ModelId.lcServer))),
    ]);
  }

  dispose(): void {
    this.abortController.abort();
    this.unsubscribe();
  }

  private handleMessage(message: IncomingMessage): void {
    const device = this.context.document.findDeviceByAddress(message.src);
    if (!device) return;
    if (message.opcode === 'LIGHT_LC_ON_OFF_STATUS') {
      this.events.onLight(device.id, message.params.targetIsOn ?? message.params.isOn);
    }
    const { isOccupied } = extractReadings(message);
    if (typeof isOccupied === 'boolean' && this.sensorIds.has(device.id)) {
      this.events.onMotion(device.id, isOccupied);
    }
  }

  private async pollUntilDisposed(requests: RequestMessage[]): Promise<void> {
    const { transport, clock, logger } = this.context;
    const { signal } = this.abortController;
    while (!signal.aborted) {
      await forEachConcurrently(requests, CONCURRENT_POLL_LIMIT, async (request) => {
        try {
          await transport.request(request, { timeoutMs: POLL_TIMEOUT_MS, signal });
        } catch (error) {
          // An unresponsive sensor shows as one without detections.
          if (error instanceof MeshError) return;
          logger.error('Walk test request failed', { error: String(error) });
        }
      });
      await waitFor(clock, POLL_INTERVAL_MS);
    }
  }
}

function listMotionRequests(device: Device): RequestMessage[] {
  return device.sensors
    .filter(({ kind }) => kind === 'motion')
    .map(({ elementIndex }) => ({
      dst: device.node.unicastAddress + elementIndex,
      opcode: 'SENSOR_GET',
      params: {},
    }));
}
