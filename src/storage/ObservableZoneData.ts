import { type IObservableValue, observable, runInAction } from 'mobx';

import { listElementAddresses } from '../domain/addresses/allocation';
import { type AnyRecord, mapCollections, type Reference } from '../domain/records/collections';
import type { Device, DeviceRecord, NodeRecord, Zone } from '../domain/records/schemas';
import { joinDevice, listRecords, type StampedZone } from '../domain/records/stampedZone';
import { findVisibleRecord } from '../domain/records/tombstones';
import type { Collections, ZoneData } from '../domain/records/zoneData';
import { ObservableRecords } from './ObservableRecords';

/** The observable view of a zone's records, with an index of devices by element address. */
export class ObservableZoneData {
  readonly data: ZoneData;
  private readonly zone: IObservableValue<Zone>;
  private readonly collections = mapCollections(() => new ObservableRecords<AnyRecord>());
  private readonly removedDevices = new ObservableRecords<Device>();
  private readonly deviceIdsByNode = new Map<string, string[]>();
  private readonly nodeIdsByAddress = new Map<number, string[]>();

  /** `state` is the document's, which holds each patch before `update` is called. */
  constructor(private readonly state: StampedZone) {
    const zone = observable.box(state.zone.record, { deep: false });
    this.zone = zone;
    const view = {
      removedDevices: this.removedDevices,
      get zone() {
        return zone.get();
      },
    };
    // Babel may compile an object spread to a copy, which would read the getter only once.
    this.data = Object.assign(view, this.collections as unknown as Collections);
    const references = listRecords(state).map(({ collection, stamped }) => ({
      collection,
      id: stamped.record.id,
    }));
    runInAction(() => this.update(references));
  }

  /** Must run in an action. */
  update(changed: Reference[]): void {
    this.zone.set(this.state.zone.record);
    const deviceIds = new Set<string>();
    for (const reference of changed) {
      const { collection, id } = reference;
      const record = this.state.records[collection].get(id)?.record;
      if (collection === 'devices') {
        addToIndex(this.deviceIdsByNode, (record as DeviceRecord).nodeId, id);
        deviceIds.add(id);
        continue;
      }
      this.collections[collection].set(id, findVisibleRecord(this.state, reference));
      if (collection !== 'nodes') continue;
      for (const deviceId of this.deviceIdsByNode.get(id) ?? []) deviceIds.add(deviceId);
      for (const address of listElementAddresses(record as NodeRecord)) {
        addToIndex(this.nodeIdsByAddress, address, id);
      }
    }
    for (const id of deviceIds) {
      const { device, isDeleted } = joinDevice(this.state, id) ?? {};
      this.collections.devices.set(id, isDeleted ? undefined : device);
      this.removedDevices.set(id, isDeleted ? device : undefined);
    }
  }

  findDeviceByAddress(address: number): Device | undefined {
    let best: Device | undefined;
    for (const nodeId of this.nodeIdsByAddress.get(address) ?? []) {
      for (const id of this.deviceIdsByNode.get(nodeId) ?? []) {
        const device = this.data.devices.get(id) ?? this.removedDevices.get(id);
        if (!device?.elementIndexes.includes(address - device.node.unicastAddress)) continue;
        if (best === undefined || this.getPriority(device) >= this.getPriority(best)) best = device;
      }
    }
    return best;
  }

  /**
   * Of two nodes with one address, the one in conflict is addressed only while it is being removed.
   * Its reset is encrypted with its own key, so the other node ignores it.
   */
  private getPriority({ id, node }: Device): number {
    if (this.removedDevices.has(id)) return 0;
    if (!node.hasAddressConflict) return 2;
    return node.state === 'removing' ? 3 : 1;
  }
}

function addToIndex<Key>(index: Map<Key, string[]>, key: Key, id: string): void {
  const ids = index.get(key) ?? [];
  if (!ids.includes(id)) index.set(key, [...ids, id]);
}
