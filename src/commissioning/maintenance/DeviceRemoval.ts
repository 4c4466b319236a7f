import { observable, runInAction } from 'mobx';
import { z } from 'zod';

import { listSwitchBindings } from '../../domain/bindingEdits';
import { deleteDevice, updateDevice } from '../../domain/deviceEdits';
import { type Device, switchBindingSchema } from '../../domain/schemas';
import { getRecord } from '../../domain/selectors';
import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createPingRequest } from '../live/stateRequests';
import type { ZoneContext } from '../zoneContext';
import { resetDevice } from './resetDevice';

/** The devices that were most recently removed without a confirmed reset, with their buttons. */
const UNCONFIRMED_KEY = 'unconfirmedRemovals';
const unconfirmedSchema = z.array(
  z.object({ deviceId: z.string(), bindings: z.array(switchBindingSchema) }),
);
const MAX_UNCONFIRMED_COUNT = 20;
const PROBE_INTERVAL_MS = 120_000;

/** Removes devices from the zone, and re-adds a removed one that turns out to still hold its keys. */
export class DeviceRemoval {
  private readonly states = observable.map<string, 'resetting' | 'unconfirmed'>();
  private readonly probedIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  private cancelProbeTimer: CancelTimer | undefined;

  constructor(private readonly context: ZoneContext) {
    const { transport } = context;
    this.subscriptions = [
      transport.onMessage(({ src }) => this.probeAddress(src)),
      transport.onConnectionState(() => this.probeUnconfirmed()),
    ];
  }

  /** A device that a crash left in `removing` counts as unconfirmed. */
  getState(deviceId: string): 'resetting' | 'unconfirmed' | null {
    const isRemoving = this.context.document.data.devices.get(deviceId)?.state === 'removing';
    return this.states.get(deviceId) ?? (isRemoving ? 'unconfirmed' : null);
  }

  /** The device is erased only when it confirms its reset; otherwise it stays as it was. */
  async remove(deviceId: string): Promise<'removed' | 'unconfirmed'> {
    const { document } = this.context;
    const device = getRecord(document.data, 'devices', deviceId);
    document.commit([updateDevice(deviceId, { state: 'removing' })]);
    this.setState(deviceId, 'resetting');
    try {
      const isConfirmed = await resetDevice(this.context, device);
      if (this.abortController.signal.aborted) return 'unconfirmed';
      if (!document.data.devices.has(deviceId)) return 'removed';
      if (isConfirmed) {
        document.commit(deleteDevice(document.data, deviceId));
        return 'removed';
      }
      this.restoreState(device);
      return 'unconfirmed';
    } finally {
      this.setState(deviceId, document.data.devices.has(deviceId) ? 'unconfirmed' : null);
    }
  }

  forceRemove(deviceId: string): void {
    const { document } = this.context;
    const bindings = listSwitchBindings(
      document.data,
      getRecord(document.data, 'devices', deviceId),
    );
    const removals = [
      ...this.listUnconfirmed().filter((each) => each.deviceId !== deviceId),
      { deviceId, bindings },
    ];
    document.local.set(UNCONFIRMED_KEY, removals.slice(-MAX_UNCONFIRMED_COUNT));
    document.commit(deleteDevice(document.data, deviceId));
    this.setState(deviceId, null);
    this.startProbeTimer();
  }

  /** Cancels an unconfirmed removal. */
  cancel(deviceId: string): void {
    const device = getRecord(this.context.document.data, 'devices', deviceId);
    if (device.state === 'removing') this.restoreState(device);
    this.setState(deviceId, null);
  }

  /** Asks the removed device at `address`, if there is one, whether it still holds its keys. */
  probeAddress(address: number): void {
    const { document } = this.context;
    const device = document.findDeviceByAddress(address);
    if (device && !document.data.devices.has(device.id)) void this.probeDevice(device);
  }

  /** A light sends nothing by itself, so the devices that never confirmed their reset are asked. */
  probeUnconfirmed(): void {
    const { document, transport } = this.context;
    if (transport.getConnectionState() !== 'connected') return;
    const devices = this.listUnconfirmed().flatMap(
      ({ deviceId }) => document.data.removedDevices.get(deviceId) ?? [],
    );
    for (const device of devices) this.probeAddress(device.unicastAddress);
    if (devices.length > 0) this.startProbeTimer();
  }

  dispose(): void {
    this.abortController.abort();
    this.cancelProbeTimer?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private setState(deviceId: string, state: 'resetting' | 'unconfirmed' | null): void {
    runInAction(() => (state ? this.states.set(deviceId, state) : this.states.delete(deviceId)));
  }

  private restoreState({ id, state, composition }: Device): void {
    const isActive = state === 'active' || (state === 'removing' && composition !== null);
    this.context.document.commit([updateDevice(id, { state: isActive ? 'active' : 'failed' })]);
  }

  private listUnconfirmed(): z.infer<typeof unconfirmedSchema> {
    return this.context.document.local.get(UNCONFIRMED_KEY, unconfirmedSchema) ?? [];
  }

  private startProbeTimer(): void {
    this.cancelProbeTimer?.();
    this.cancelProbeTimer = this.context.clock.startTimer(PROBE_INTERVAL_MS, () =>
      this.probeUnconfirmed(),
    );
  }

  /** A message may have been sent before the reset, so only a reply under the device key counts. */
  private async probeDevice(device: Device): Promise<void> {
    const { transport, logger } = this.context;
    if (this.probedIds.has(device.id)) return;
    this.probedIds.add(device.id);
    const dst = device.unicastAddress;
    try {
      await transport.request(createPingRequest(device), {
        priority: 'background',
        signal: this.abortController.signal,
      });
      this.restoreDevice(device);
    } catch (error) {
      logger.info('Removed device was not re-added', { address: dst, error: String(error) });
    } finally {
      this.probedIds.delete(device.id);
    }
  }

  private restoreDevice(device: Device): void {
    const { document, logger } = this.context;
    if (!document.data.removedDevices.has(device.id) || device.hasAddressConflict) return;
    const groupIds = device.groupIds.filter((groupId) => document.data.groups.has(groupId));
    const state = device.composition === null ? 'failed' : 'active';
    const bindings = this.listUnconfirmed().find(
      ({ deviceId }) => deviceId === device.id,
    )?.bindings;
    document.commit([
      { type: 'put', collection: 'devices', record: { ...device, groupIds, state } },
      ...(bindings ?? []).map(
        (record) => ({ type: 'put', collection: 'bindings', record }) as const,
      ),
    ]);
    logger.info('Removed device still answers and was re-added', {
      address: device.unicastAddress,
    });
  }
}
