import { compareShallow, computed, type IComputedValue } from 'mobx';

import { createDeviceLink } from '../commissioning/clients/deviceLink';
import { readDetails } from '../commissioning/maintenance/deviceReads';
import type { Diagnostics } from '../commissioning/health/Diagnostics';
import type { ZoneContext } from '../commissioning/zoneContext';
import { isGroupable, isLight, isSwitch } from '../domain/devices/capabilities';
import { searchDevices } from '../domain/devices/searchDevices';
import {
  moveDevices,
  renameDevice,
  setPrimaryGroup,
  updateDevice,
} from '../domain/edits/deviceEdits';
import { compareNames } from '../domain/names';
import type { Device } from '../domain/records/schemas';
import { getRecord, listDeviceGroups } from '../domain/records/selectors';
import type { ZoneData } from '../domain/records/zoneData';
import type { StoredStatus } from '../domain/settings/storedStatus';
import { splitIntoChunks } from '../runtime/splitIntoChunks';

export type DeviceCategory = 'lights' | 'sensors' | 'switches' | 'bridges';
export type DeviceFilter = 'all' | DeviceCategory | 'ungrouped' | 'needsAttention';

const ATTENTION_CHUNK_SIZE = 50;

function getDeviceCategory(device: Device): DeviceCategory | null {
  if (device.type === 'unsupported') return null;
  if (isLight(device)) return 'lights';
  if (isSwitch(device)) return 'switches';
  return device.type === 'bridge' ? 'bridges' : 'sensors';
}

/** The zone's device list, and the edits of single devices. */
export class DeviceStore {
  private readonly sortedDevices = computed(() =>
    [...this.context.document.data.devices.values()].sort((a, b) => compareNames(a.name, b.name)),
  );
  /** One computed value per device, so that a status re-evaluates only its own device. */
  private readonly attentionFlags = new Map<string, IComputedValue<boolean>>();
  /** MobX checks every dependency of a computed value when one may have changed, so each has few. */
  private readonly attentionIdChunks = computed(() =>
    splitIntoChunks([...this.context.document.data.devices.keys()], ATTENTION_CHUNK_SIZE).map(
      (ids) =>
        computed(() => ids.filter((id) => this.needsAttention(id)), { equals: compareShallow }),
    ),
  );
  private readonly attentionIds = computed(
    () => this.attentionIdChunks.get().flatMap((chunk) => chunk.get()),
    { equals: compareShallow },
  );

  constructor(
    private readonly context: ZoneContext,
    private readonly diagnostics: Diagnostics,
  ) {}

  get attentionDeviceIds(): string[] {
    return this.attentionIds.get();
  }

  getStatus(deviceId: string): StoredStatus {
    return this.context.statuses.get(deviceId);
  }

  needsAttention(deviceId: string): boolean {
    let flag = this.attentionFlags.get(deviceId);
    if (!flag) {
      flag = computed(() => this.diagnostics.needsAttention(deviceId));
      this.attentionFlags.set(deviceId, flag);
    }
    return flag.get();
  }

  /** The best matches of `searchText` first, and otherwise sorted by name. */
  listDeviceIds(filter: DeviceFilter = 'all', searchText = ''): string[] {
    const devices = this.sortedDevices.get().filter((device) => this.matchesFilter(device, filter));
    return searchDevices(this.context.document.data, devices, searchText).map(({ id }) => id);
  }

  rename(deviceId: string, name: string): void {
    const { document } = this.context;
    document.commit(renameDevice(document.data, deviceId, name));
  }

  /** Null takes the devices out of every group. */
  move(deviceIds: string[], groupId: string | null): void {
    const { document } = this.context;
    document.commit(moveDevices(document.data, deviceIds, groupId));
  }

  /** The zone as `move` would leave it. */
  previewMove(deviceIds: string[], groupId: string): ZoneData {
    const { document } = this.context;
    return document.previewEdit(moveDevices(document.data, deviceIds, groupId));
  }

  setPrimaryGroup(deviceId: string, groupId: string): void {
    const { document } = this.context;
    document.commit(setPrimaryGroup(document.data, deviceId, groupId));
  }

  setDisableMotion(deviceId: string, disableMotion: boolean): void {
    this.context.document.commit([updateDevice(deviceId, { disableMotion })]);
  }

  setSwitchMode(deviceId: string, switchMode: boolean): void {
    this.context.document.commit([updateDevice(deviceId, { switchMode })]);
  }

  /** Reads the battery level and a bridge's network details. Rejects when the device does not respond. */
  async refreshDetails(deviceId: string): Promise<void> {
    const device = getRecord(this.context.document.data, 'devices', deviceId);
    await readDetails(createDeviceLink(this.context, device));
  }

  private matchesFilter(device: Device, filter: DeviceFilter): boolean {
    if (filter === 'all') return true;
    if (filter === 'needsAttention') return this.needsAttention(device.id);
    if (filter !== 'ungrouped') return getDeviceCategory(device) === filter;
    const groups = listDeviceGroups(this.context.document.data, device);
    return groups.length === 0 && isGroupable(device);
  }
}
