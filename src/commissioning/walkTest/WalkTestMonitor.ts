import { getModelAddress, isBatteryPowered } from '../../domain/devices/capabilities';
import { findSensorControl, type ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import { MeshError } from '../../mesh/errors';
import type { IncomingMessage, RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';
import { extractOutput, extractReadings } from '../live/liveReadings';
import { listSensorRequests } from '../live/stateRequests';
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
  private readonly lightIds: Set<string>;

  constructor(
    private readonly context: ZoneContext,
    private readonly index: ZoneIndex,
    sensors: Device[],
    lights: Device[],
    private readonly events: WalkTestEvents,
  ) {
    this.sensorIds = new Set(sensors.map(({ id }) => id));
    this.lightIds = new Set(lights.map(({ id }) => id));
    this.unsubscribe = context.transport.onMessage((message) => this.handleMessage(message));
    const mainsSensors = sensors.filter((sensor) => !isBatteryPowered(sensor));
    void this.pollUntilDisposed([
      ...mainsSensors.flatMap((sensor) => listSensorRequests(sensor, 'motion')),
      ...lights.map((light) => this.createLightGet(light)),
    ]);
  }

  dispose(): void {
    this.abortController.abort();
    this.unsubscribe();
  }

  /** With `holdLevels`, a timeout does not clear Light OnOff, so the level shows the state. */
  private createLightGet(light: Device): RequestMessage {
    return findSensorControl(this.index, light)?.holdLevels
      ? lightClient.createGet(light)
      : lcClient.createOnOffGet(getModelAddress(light, ModelId.lcServer));
  }

  private handleMessage(message: IncomingMessage): void {
    const device = this.context.document.findDeviceByAddress(message.src);
    if (!device) return;
    const holdLevels = findSensorControl(this.index, device)?.holdLevels;
    if (holdLevels) {
      const { level } = extractOutput(device, message);
      const isReading = typeof level === 'number' && this.lightIds.has(device.id);
      if (isReading) this.events.onLight(device.id, level > holdLevels.standbyLevel);
    } else if (message.opcode === 'LIGHT_LC_ON_OFF_STATUS') {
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
