import { hasModel } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { ModelId } from '../../mesh/models';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createDeviceLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';
import { readBattery } from './deviceReads';

const READ_INTERVAL_MS = 60 * 60_000;
/** A sensor may go back to sleep straight after its report. */
const RETRY_INTERVAL_MS = 60_000;

/** Reads a device's battery level when a message from it arrives, since it sleeps at other times. */
export class BatteryMonitor {
  /** By device ID. */
  private readonly nextReadTimesMs = new Map<string, number>();
  private readonly abortController = new AbortController();
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly context: ZoneContext) {
    this.unsubscribe = context.transport.onMessage(({ src, opcode }) => {
      const device = context.document.findDeviceByAddress(src);
      if (device === undefined || !hasModel(device, ModelId.batteryServer)) return;
      if (opcode === 'BATTERY_STATUS') this.postponeRead(device, READ_INTERVAL_MS);
      else this.readIfDue(device);
    });
  }

  dispose(): void {
    this.unsubscribe();
    this.abortController.abort();
  }

  private readIfDue(device: Device): void {
    const { document, clock, logger } = this.context;
    const isActive = document.data.nodes.get(device.nodeId)?.state === 'active';
    if (!isActive || clock.getMonotonicTimeMs() < (this.nextReadTimesMs.get(device.id) ?? 0))
      return;
    this.postponeRead(device, RETRY_INTERVAL_MS);
    const options = { priority: 'background', signal: this.abortController.signal } as const;
    readBattery(createDeviceLink(this.context, device, options)).catch((error: unknown) =>
      logger.info('Battery was not read', {
        address: device.node.unicastAddress,
        error: String(error),
      }),
    );
  }

  private postponeRead(device: Device, delayMs: number): void {
    this.nextReadTimesMs.set(device.id, this.context.clock.getMonotonicTimeMs() + delayMs);
  }
}
