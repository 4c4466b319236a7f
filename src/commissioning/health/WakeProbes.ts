import type { Device } from '../../domain/records/schemas';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createPingRequest } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';

const ROUND_INTERVAL_MS = 3000;
/** With many sleeping devices the round takes longer, so that they take a quarter of the proxy at most. */
const MIN_PROBE_INTERVAL_MS = 250;

interface Watch {
  device: Device;
  onAwake(): void;
}

/**
 * Detects that a battery device has woken, since it need not send anything when it does. It pings
 * the watched devices in rotation, with one transmission each: a request would take about ten.
 */
export class WakeProbes {
  /** In the order of their next probes. */
  private readonly watches = new Set<Watch>();
  private readonly unsubscribe: Unsubscribe;
  private cancelProbe: CancelTimer | null = null;

  constructor(private readonly context: Pick<ZoneContext, 'transport' | 'clock' | 'logger'>) {
    this.unsubscribe = context.transport.onMessage(({ opcode, src }) => {
      if (opcode !== 'CONFIG_DEFAULT_TTL_STATUS') return;
      for (const watch of this.listWatches(src)) if (this.watches.delete(watch)) watch.onAwake();
    });
  }

  /** Calls `onAwake` once, when the device answers. */
  watch(device: Device, onAwake: () => void): Unsubscribe {
    const watch = { device, onAwake };
    this.watches.add(watch);
    this.scheduleProbe();
    return () => void this.watches.delete(watch);
  }

  dispose(): void {
    this.unsubscribe();
    this.watches.clear();
    this.cancelProbe?.();
  }

  private listWatches(address: number): Watch[] {
    return [...this.watches].filter(({ device }) => device.node.unicastAddress === address);
  }

  private scheduleProbe(): void {
    const nodeCount = new Set([...this.watches].map(({ device }) => device.nodeId)).size;
    if (nodeCount === 0) return;
    const delayMs = Math.max(MIN_PROBE_INTERVAL_MS, ROUND_INTERVAL_MS / nodeCount);
    this.cancelProbe ??= this.context.clock.startTimer(delayMs, () => void this.sendProbe());
  }

  /** The next probe waits for this one's transmission, so that probes do not accumulate in the queue. */
  private async sendProbe(): Promise<void> {
    const { transport, logger } = this.context;
    const [watch] = this.watches;
    if (watch && transport.getConnectionState() === 'connected') {
      // One probe serves every watch of the node.
      for (const each of this.listWatches(watch.device.node.unicastAddress)) {
        this.watches.delete(each);
        this.watches.add(each);
      }
      try {
        await transport.send(createPingRequest(watch.device));
      } catch (error) {
        logger.info('Wake probe was not sent', { error: String(error) });
      }
    }
    this.cancelProbe = null;
    this.scheduleProbe();
  }
}
