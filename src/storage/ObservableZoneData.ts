import { type IObservableValue, observable } from 'mobx';

import type { Device, Zone } from '../domain/schemas';
import {
  type AnyRecord,
  type CollectionName,
  type Collections,
  mapCollections,
  type ZoneData,
} from '../domain/zoneData';
import { listRecords, type ZonePatch, type ZoneState } from '../domain/zoneState';
import { ObservableRecords } from './ObservableRecords';

/** The observable view of a zone's records, with an index of devices by element address. */
export class ObservableZoneData {
  readonly data: ZoneData;
  private readonly zone: IObservableValue<Zone>;
  private readonly collections: Record<CollectionName, ObservableRecords<AnyRecord>>;
  private readonly removedDevices = new ObservableRecords<Device>();
  private readonly deviceIdsByAddress = new Map<number, string[]>();

  constructor(state: ZoneState) {
    const zone = observable.box(state.zone.record, { deep: false });
    this.zone = zone;
    this.collections = mapCollections(() => new ObservableRecords());
    const view = {
      removedDevices: this.removedDevices,
      get zone() {
        return zone.get();
      },
    };
    // Babel may compile an object spread to a copy, which would read the getter only once.
    this.data = Object.assign(view, this.collections as unknown as Collections);
  }

  /** Must run in an action. */
  applyPatch(patch: ZonePatch): void {
    this.zone.set(patch.zone.record);
    for (const { collection, stamped } of listRecords(patch)) {
      const { record, isDeleted } = stamped;
      if (isDeleted) this.collections[collection].delete(record.id);
      else this.collections[collection].set(record.id, record);
      if ('deviceKey' in record) this.indexDevice(record, isDeleted);
    }
  }

  findDeviceByAddress(address: number): Device | undefined {
    let best: Device | undefined;
    for (const id of this.deviceIdsByAddress.get(address) ?? []) {
      const device = this.data.devices.get(id) ?? this.removedDevices.get(id);
      if (device === undefined) continue;
      const elementIndex = address - device.unicastAddress;
      if (elementIndex < 0 || elementIndex >= device.elementCount) continue;
      if (best === undefined || this.getPriority(device) >= this.getPriority(best)) best = device;
    }
    return best;
  }

  /**
   * Of two devices with one address, the one in conflict is addressed only while it is being
   * removed. Its reset is encrypted with its own key, so the other device ignores it.
   */
  private getPriority(device: Device): number {
    if (this.removedDevices.has(device.id)) return 0;
    if (!device.hasAddressConflict) return 2;
    return device.state === 'removing' ? 3 : 1;
  }

  private indexDevice(device: Device, isDeleted: boolean): void {
    if (isDeleted) this.removedDevices.set(device.id, device);
    else this.removedDevices.delete(device.id);
    for (let offset = 0; offset < device.elementCount; offset++) {
      const ids = this.deviceIdsByAddress.get(device.unicastAddress + offset);
      if (ids === undefined)
        this.deviceIdsByAddress.set(device.unicastAddress + offset, [device.id]);
      else if (!ids.includes(device.id)) ids.push(device.id);
    }
  }
}
