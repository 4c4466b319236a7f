import { compareShallow, computed, observable, runInAction } from 'mobx';

import type { AddCandidate } from '../commissioning/adding/addItem';
import type { AddQueue } from '../commissioning/adding/AddQueue';
import { guessDeviceType } from '../commissioning/adding/deviceNames';
import type { LiveState } from '../commissioning/live/LiveState';
import type { DeviceRemoval } from '../commissioning/maintenance/DeviceRemoval';
import { IDENTIFY_DURATION_S } from '../commissioning/maintenance/identifyNode';
import type { ZoneContext } from '../commissioning/zoneContext';
import { resolveShortId } from '../domain/devices/shortId';
import { DEVICE_NOUNS } from '../domain/labels';
import type { DeviceType } from '../domain/records/schemas';
import type { ScanResult } from '../mesh/transport';
import { type CancelTimer, waitFor } from '../runtime/clock';
import type { Unsubscribe } from '../runtime/Emitter';

type IdentifyState = 'connecting' | 'blinking';

export interface DiscoveredDevice extends AddCandidate {
  shortId: string;
  advertisedName: string | null;
  rssi: number;
}

interface Advertisement {
  name: string | null;
  rssi: number;
  /** In scanning time, which does not advance while the system blocks the scan. */
  seenAtMs: number;
}

/** Advertisements arrive many times a second, so the lists change only at this interval. */
const UPDATE_INTERVAL_MS = 500;
const NOTHING_FOUND_MS = 15_000;
const ADVERTISEMENT_LIFETIME_MS = 30_000;
const RSSI_SMOOTHING = 0.3;

/** The devices nearby. Rows are sorted nearest first when they appear, and then keep their order. */
export class DiscoveryStore {
  private readonly devices = observable.map<string, DiscoveredDevice>(undefined, { deep: false });
  private readonly zoneDeviceRssis = observable.map<string, number | null>();
  private readonly selection = observable.set<string>();
  private readonly identifyStates = observable.map<string, IdentifyState>();
  private readonly scanningTimeMs = observable.box(0);
  private readonly isScanTimeoutElapsed = computed(
    () => this.scanningTimeMs.get() >= NOTHING_FOUND_MS,
  );
  private readonly advertisements = new Map<string, Advertisement>();
  private readonly identityRssis = new Map<string, number>();
  private stopScan: Unsubscribe | null = null;
  private cancelUpdate: CancelTimer | null = null;

  constructor(
    private readonly context: ZoneContext,
    private readonly addQueue: AddQueue,
    private readonly live: LiveState,
    private readonly removal: DeviceRemoval,
  ) {}

  /** The unprovisioned devices. Each row reads its own with `getDevice`. */
  get uuids(): string[] {
    return [...this.devices.keys()];
  }

  /** The zone's devices that advertise or have answered. */
  get zoneDeviceIds(): string[] {
    return [...this.zoneDeviceRssis.keys()];
  }

  /** In list order. */
  get selectedUuids(): string[] {
    return this.uuids.filter((uuid) => this.selection.has(uuid));
  }

  /** True after 15 s of real scanning without a new device. */
  get hasFoundNothing(): boolean {
    return this.devices.size === 0 && this.isScanTimeoutElapsed.get();
  }

  get hasScanTimedOut(): boolean {
    return this.isScanTimeoutElapsed.get();
  }

  /** The unprovisioned devices whose name suggests the same kind as `type`, or gives no hint. */
  listSimilarUuids(type: DeviceType): string[] {
    return this.uuids.filter(
      (uuid) => DEVICE_NOUNS[this.devices.get(uuid)?.typeHint ?? type] === DEVICE_NOUNS[type],
    );
  }

  getDevice(uuid: string): DiscoveredDevice | undefined {
    return this.devices.get(uuid);
  }

  /** Null for a device that responded only through the mesh. */
  getZoneDeviceRssi(deviceId: string): number | null {
    return this.zoneDeviceRssis.get(deviceId) ?? null;
  }

  isSelected(uuid: string): boolean {
    return this.selection.has(uuid);
  }

  getIdentifyState(uuid: string): IdentifyState | undefined {
    return this.identifyStates.get(uuid);
  }

  /** Empties the lists, except for the selected devices. A running radio scan continues. */
  start(): void {
    for (const [uuid, advertisement] of this.advertisements) {
      if (this.selection.has(uuid)) advertisement.seenAtMs = 0;
      else this.advertisements.delete(uuid);
    }
    this.identityRssis.clear();
    runInAction(() => {
      this.devices.clear();
      this.zoneDeviceRssis.clear();
      this.scanningTimeMs.set(0);
      this.updateNewDevices();
    });
    this.stopScan ??= this.context.transport.startScan((result) => this.handleResult(result));
    this.scheduleUpdate();
  }

  stop(): void {
    this.stopScan?.();
    this.stopScan = null;
    this.cancelUpdate?.();
  }

  toggleSelection(uuid: string): void {
    runInAction(() => this.selection.delete(uuid) || this.selection.add(uuid));
  }

  selectAll(): void {
    runInAction(() => this.selection.replace(this.uuids));
  }

  clearSelection(): void {
    runInAction(() => this.selection.clear());
  }

  /** Resolves when the device has finished blinking. */
  async identify(uuid: string): Promise<void> {
    if (this.identifyStates.has(uuid)) return;
    const { transport, clock } = this.context;
    runInAction(() => this.identifyStates.set(uuid, 'connecting'));
    try {
      await transport.identifyUnprovisioned(uuid, IDENTIFY_DURATION_S);
      runInAction(() => this.identifyStates.set(uuid, 'blinking'));
      await waitFor(clock, IDENTIFY_DURATION_S * 1000);
    } finally {
      runInAction(() => this.identifyStates.delete(uuid));
    }
  }

  /** Moves the selected devices to the add queue, in list order. */
  addSelected(groupId: string | null): void {
    this.addQueue.add(this.takeDevices(this.selectedUuids), { groupId });
  }

  /** The new device takes the name, groups and bindings of the replaced one, which is removed. */
  replaceDevice(replacedDeviceId: string, uuid: string): void {
    this.addQueue.add(this.takeDevices([uuid]), { groupId: null, replacedDeviceId });
  }

  dispose(): void {
    this.stop();
  }

  private takeDevices(uuids: string[]): DiscoveredDevice[] {
    const devices = uuids.flatMap((uuid) => this.devices.get(uuid) ?? []);
    runInAction(() => {
      for (const uuid of uuids) this.deleteDevice(uuid);
      this.selection.clear();
      this.scanningTimeMs.set(0);
    });
    return devices;
  }

  private deleteDevice(uuid: string): void {
    this.advertisements.delete(uuid);
    this.devices.delete(uuid);
  }

  private handleResult(result: ScanResult): void {
    if (result.kind === 'provisioned') {
      if (result.address === null) return;
      this.removal.removedNodes.probeAddress(result.address);
      const device = this.context.document.findDeviceByAddress(result.address);
      if (device) this.identityRssis.set(device.id, result.rssi);
      return;
    }
    if (this.addQueue.isInProgress(result.uuid)) return;
    if (!this.advertisements.has(result.uuid)) this.recordReset(result.uuid);
    const previous = this.advertisements.get(result.uuid) ?? result;
    this.advertisements.set(result.uuid, {
      name: result.name ?? previous.name,
      rssi: previous.rssi + (result.rssi - previous.rssi) * RSSI_SMOOTHING,
      seenAtMs: this.scanningTimeMs.get(),
    });
  }

  /** A node of the zone that advertises as new has lost its keys. */
  private recordReset(uuid: string): void {
    const { document, findings } = this.context;
    const node = [...document.data.nodes.values()].find(({ macOrUuid }) => macOrUuid === uuid);
    if (node?.state === 'active') findings.record(node.id, 'noResponse', { cause: 'wasReset' });
  }

  private scheduleUpdate(): void {
    const { transport, clock } = this.context;
    this.cancelUpdate?.();
    this.cancelUpdate = clock.startTimer(UPDATE_INTERVAL_MS, () => {
      runInAction(() => {
        const elapsedMs = transport.isScanRunning() ? UPDATE_INTERVAL_MS : 0;
        this.scanningTimeMs.set(this.scanningTimeMs.get() + elapsedMs);
        this.updateNewDevices();
        this.updateZoneDevices();
      });
      this.scheduleUpdate();
    });
  }

  private updateNewDevices(): void {
    const nearestFirst = [...this.advertisements].sort(([, a], [, b]) => b.rssi - a.rssi);
    for (const [uuid, { name, rssi, seenAtMs }] of nearestFirst) {
      if (this.scanningTimeMs.get() - seenAtMs > ADVERTISEMENT_LIFETIME_MS) {
        this.deleteDevice(uuid);
        continue;
      }
      const device: DiscoveredDevice = {
        uuid,
        shortId:
          this.devices.get(uuid)?.shortId ?? resolveShortId(this.context.document.data, uuid),
        advertisedName: name,
        typeHint: guessDeviceType(name),
        rssi: Math.round(rssi),
      };
      if (!compareShallow(device, this.devices.get(uuid))) this.devices.set(uuid, device);
    }
  }

  private updateZoneDevices(): void {
    const { devices } = this.context.document.data;
    for (const deviceId of this.zoneDeviceIds) {
      if (!devices.has(deviceId)) this.zoneDeviceRssis.delete(deviceId);
    }
    const reachableDevices = [...devices.keys()]
      .map((id) => ({ id, rssi: this.identityRssis.get(id) ?? null }))
      .filter(({ id, rssi }) => rssi !== null || this.live.getDevice(id).isOnline === true)
      .sort((a, b) => (b.rssi ?? -128) - (a.rssi ?? -128));
    for (const { id, rssi } of reachableDevices) this.zoneDeviceRssis.set(id, rssi);
  }
}
