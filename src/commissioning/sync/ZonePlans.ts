import { compareShallow, compareStructural } from 'mobx';

import { getGroupMaxLightness } from '../../domain/devices/lightnessScale';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { createDevicePlanner } from '../../domain/planning/programSettings';
import { canReceiveTime, listTimePublishers } from '../../domain/planning/timeSharing';
import { createZoneIndex, type ZoneIndex } from '../../domain/planning/zoneIndex';
import { getCollection, type Reference } from '../../domain/records/collections';
import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';

interface Planner {
  index: ZoneIndex;
  planDevice(device: Device): DevicePlan;
}

/** The plans of a zone's devices. Each is computed when needed, and kept until a change affects it. */
export class ZonePlans {
  private planner: Planner | undefined;
  private changedRecords: Reference[] = [];
  private readonly plans = new Map<string, DevicePlan>();

  /** `onOutdated` is called for each device whose plan may have changed. */
  constructor(
    private readonly getData: () => ZoneData,
    private readonly onOutdated: (deviceId: string) => void,
  ) {}

  /** Takes constant time per record, so that saving an edit stays fast. */
  recordChanges(records: readonly Reference[]): void {
    for (const record of records) {
      if (getCollection(record.collection).affectedPlans !== 'none')
        this.changedRecords.push(record);
    }
  }

  discardAll(): void {
    this.planner = undefined;
    this.plans.clear();
    for (const deviceId of this.getData().devices.keys()) this.onOutdated(deviceId);
  }

  /** Applies the recorded changes, and returns the planner for the present state of the zone. */
  update(): Planner {
    if (this.planner && this.changedRecords.length === 0) return this.planner;
    const previous = this.planner;
    const records = this.changedRecords;
    this.changedRecords = [];
    const index = createZoneIndex(this.getData());
    this.planner = { index, planDevice: createDevicePlanner(index) };
    const affectedIds = listAffectedIds(previous?.index, index, records);
    const hostIds = [previous?.index, index].flatMap((each) => listHostIds(each, affectedIds));
    for (const deviceId of [...affectedIds, ...hostIds]) {
      if (!index.data.devices.has(deviceId) && !index.data.removedDevices.has(deviceId)) continue;
      this.plans.delete(deviceId);
      this.onOutdated(deviceId);
    }
    return this.planner;
  }

  getPlan(device: Device): DevicePlan {
    const planner = this.update();
    const plan = this.plans.get(device.id) ?? planner.planDevice(device);
    this.plans.set(device.id, plan);
    return plan;
  }
}

/** The IDs of the devices whose plans have the settings of the kinetic switches among `deviceIds`. */
function listHostIds(index: ZoneIndex | undefined, deviceIds: string[]): string[] {
  const ids = new Set(deviceIds);
  const switches = [...(index?.kineticSwitchesByNode.values() ?? [])].flat();
  return switches.filter(({ id }) => ids.has(id)).map(({ nodeId }) => nodeId);
}

/** The IDs of the devices whose plans `records` may change, among those of other records. */
function listAffectedIds(
  previous: ZoneIndex | undefined,
  current: ZoneIndex,
  records: Reference[],
): string[] {
  const devices = [...current.data.devices.values()];
  const changedIds = new Set(records.map(({ id }) => id));
  const affectsAll =
    records.some(({ collection }) => getCollection(collection).affectedPlans === 'all') ||
    (previous && previous.network.areRelaysFriends !== current.network.areRelaysFriends) ||
    (previous && !compareStructural(previous.keypads.storedNumbers, current.keypads.storedNumbers));
  if (affectsAll) {
    return [...changedIds, ...devices.map(({ id }) => id)];
  }
  for (const [groupId, sensors] of current.sensorsByGroup) {
    if (!compareStructural(sensors, previous?.sensorsByGroup.get(groupId))) changedIds.add(groupId);
    if (!compareShallow(current.network.groups.get(groupId), previous?.network.groups.get(groupId)))
      changedIds.add(groupId);
    const versions = [previous, current].map((index) => index?.membersByGroup.get(groupId));
    if (!previous || compareShallow(versions[0], versions[1])) continue;
    const [before, after] = versions.map((members) => getGroupMaxLightness(members ?? []));
    if (before !== after) changedIds.add(groupId);
    for (const { id } of versions.flatMap((each) => listTimePublishers(each))) changedIds.add(id);
  }
  for (const device of devices) {
    if (previous && canReceiveTime(previous, device) !== canReceiveTime(current, device))
      changedIds.add(device.nodeId);
  }
  const members = devices.filter(
    ({ nodeId, groupIds }) => changedIds.has(nodeId) || groupIds.some((id) => changedIds.has(id)),
  );
  const targetIds = [...changedIds, ...members.map(({ id }) => id)];
  const bindings = targetIds.flatMap((id) => current.bindingsByTarget.get(id) ?? []);
  return [...targetIds, ...bindings.map(({ switchDeviceId }) => switchDeviceId)];
}
