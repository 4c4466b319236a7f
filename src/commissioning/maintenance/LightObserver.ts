import { isBatteryPowered, isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { MAX_LIGHTNESS } from '../../mesh/tables/lighting';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { CancelTimer } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createDeviceLink } from '../clients/deviceLink';
import { lightClient } from '../clients/lightClient';
import { isFactoryRangeUnread, loadFactoryRange } from '../clients/lightnessRange';
import { getCurrentDevice } from '../clients/observedProfile';
import type { LiveState } from '../live/LiveState';
import { listPlannedAddresses, observeSubscriptionSharing } from '../sync/groupSubscriptions';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';

const ROUND_INTERVAL_MS = 250;
const CONCURRENT_LIGHT_COUNT = 4;

/**
 * Reads, once in a light's life, what its composition does not show: its Lightness Range, and
 * whether its models share subscriptions. A light is read when it has been heard from.
 */
export class LightObserver {
  private readonly heardDeviceIds = new Set<string>();
  /** These did not answer, and are read again after the next connection. */
  private readonly failedDeviceIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  /** Set from the scheduling of a round until its end. */
  private cancelRound: CancelTimer | null = null;

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
    private readonly live: LiveState,
    /** Reading waits while this returns true, which leaves the proxy to other work. */
    private readonly isSuspended: () => boolean,
  ) {
    this.subscriptions = [
      context.transport.onConnectionState(() => this.failedDeviceIds.clear()),
      context.transport.onMessage(({ src }) => {
        const device = context.document.findDeviceByAddress(src);
        if (device === undefined || !isUnobserved(device)) return;
        this.heardDeviceIds.add(device.id);
        this.scheduleRound();
      }),
    ];
  }

  dispose(): void {
    this.abortController.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.cancelRound?.();
  }

  private scheduleRound(): void {
    if (this.heardDeviceIds.size === 0 || this.abortController.signal.aborted) return;
    this.cancelRound ??= this.context.clock.startTimer(ROUND_INTERVAL_MS, () => {
      void this.runRound();
    });
  }

  private async runRound(): Promise<void> {
    await forEachConcurrently([...this.heardDeviceIds], CONCURRENT_LIGHT_COUNT, async (id) => {
      if (this.isSuspended() || this.abortController.signal.aborted) return;
      const device = this.context.document.data.devices.get(id);
      if (device?.node.state === 'active' && !this.failedDeviceIds.has(id))
        await this.observeLight(this.live.getReachableDevice(device));
      this.heardDeviceIds.delete(id);
    });
    this.cancelRound = null;
    this.scheduleRound();
  }

  private async observeLight(light: Device): Promise<void> {
    const { signal } = this.abortController;
    const link = createDeviceLink(this.context, light, { priority: 'background', signal });
    try {
      if (isFactoryRangeUnread(light)) {
        const { maxLightness } = await loadFactoryRange(link);
        // `LiveState` has scaled the light's last status to the full range.
        if (maxLightness !== MAX_LIGHTNESS) await lightClient.getOutput(link);
      }
      if (isSharingUnobserved(getCurrentDevice(link))) {
        await this.sync.waitForDevices([light.id]);
        const addresses = listPlannedAddresses(light, this.sync.getPlan(light.id));
        if (addresses.length > 0) await observeSubscriptionSharing(link, addresses);
      }
    } catch (error) {
      if (hasMeshErrorCode(error, 'disconnected', 'cancelled')) return;
      this.failedDeviceIds.add(light.id);
      const fields = { address: light.node.unicastAddress, error: String(error) };
      this.context.logger.info('Light was not observed', fields);
    }
  }
}

function isSharingUnobserved({ node, groupIds }: Device): boolean {
  return (
    node.isManaged && groupIds.length > 0 && node.observedProfile?.sharesSubscriptions === undefined
  );
}

function isUnobserved(device: Device): boolean {
  const hasUnknownFact = isFactoryRangeUnread(device) || isSharingUnobserved(device);
  return hasUnknownFact && isLight(device) && !isBatteryPowered(device);
}
