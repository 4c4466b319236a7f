import { compareShallow } from 'mobx';

import { getCollection, type Reference } from '../../domain/collections';
import type { Device, SensorSettings } from '../../domain/schemas';
import type { ZoneData } from '../../domain/zoneData';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { planLcProperties } from '../../domain/planning/lightControl';
import { planDeviceConfig } from '../../domain/planning/planDeviceConfig';
import {
  createZoneIndex,
  findLightAutomation,
  type ZoneIndex,
} from '../../domain/planning/zoneIndex';
import type { SyncExtension } from './settingKind';

interface Planner {
  index: ZoneIndex;
  planDevice(device: Device): DevicePlan;
}

function createPlanner(data: ZoneData, extensions: readonly SyncExtension[]): Planner {
  const index = createZoneIndex(data);
  const extenders = extensions.map((extension) => extension.createPlanner(index));
  return {
    index,
    planDevice: (device) => {
      const plan = planDeviceConfig(index, device);
      if (device.node.composition !== null) for (const extend of extenders) extend(device, plan);
      return plan;
    },
  };
}

/** The plans of a zone's devices. Each is computed when needed, and kept until a change affects it. */
export class ZonePlans {
  private planner: Planner | undefined;
  private changedRecords: Reference[] = [];
  private readonly plans = new Map<string, DevicePlan>();
  private readonly overrides = new Map<string, Partial<SensorSettings>>();

  /** `onOutdated` is called for each device whose plan may have changed. */
  constructor(
    private readonly getData: () => ZoneData,
    private readonly extensions: readonly SyncExtension[],
    private readonly onOutdated: (deviceId: string) => void,
  ) {}

  get hasChanges(): boolean {
    return this.changedRecords.length > 0;
  }

  /** Takes constant time per record, so that saving an edit stays fast. */
  noteChanges(records: readonly Reference[]): void {
    for (const record of records) {
      if (getCollection(record.collection).affectedPlans !== 'none')
        this.changedRecords.push(record);
    }
  }

  setOverride(groupId: string, override: Partial<SensorSettings> | null): void {
    if (override) this.overrides.set(groupId, override);
    else this.overrides.delete(groupId);
    this.noteChanges([{ collection: 'groups', id: groupId }]);
  }

  isOverridden(device: Device): boolean {
    return device.groupIds.some((groupId) => this.overrides.has(groupId));
  }

  discardAll(): void {
    this.planner = undefined;
    this.plans.clear();
    for (const deviceId of this.getData().devices.keys()) this.onOutdated(deviceId);
  }

  /** Applies the noted changes, and returns the planner for the present state of the zone. */
  update(): Planner {
    if (this.planner && !this.hasChanges) return this.planner;
    const previous = this.planner;
    const records = this.changedRecords;
    this.changedRecords = [];
    this.planner = createPlanner(this.getData(), this.extensions);
    const { index } = this.planner;
    for (const deviceId of listAffectedIds(previous?.index, index, records)) {
      if (!index.data.devices.has(deviceId) && !index.data.removedDevices.has(deviceId)) continue;
      this.plans.delete(deviceId);
      this.onOutdated(deviceId);
    }
    return this.planner;
  }

  getPlan(device: Device): DevicePlan {
    const planner = this.update();
    let plan = this.plans.get(device.id);
    if (!plan) {
      plan = planner.planDevice(device);
      // The override comes last, so that extensions plan their scenes from the stored settings.
      const automation = findLightAutomation(planner.index, device);
      const override = automation && this.overrides.get(automation.group.id);
      if (automation && override) planLcProperties(plan, automation, override);
      this.plans.set(device.id, plan);
    }
    return plan;
  }
}

/** The IDs of the devices whose plans `records` may change, among those of other records. */
function listAffectedIds(
  previous: ZoneIndex | undefined,
  current: ZoneIndex,
  records: Reference[],
): string[] {
  const devices = [...current.data.devices.values()];
  const changedIds = new Set(records.map(({ id }) => id));
  if (records.some(({ collection }) => getCollection(collection).affectedPlans === 'all')) {
    return [...changedIds, ...devices.map(({ id }) => id)];
  }
  for (const [groupId, sensors] of current.sensorsByGroup) {
    if (!compareShallow(sensors, previous?.sensorsByGroup.get(groupId))) changedIds.add(groupId);
  }
  const members = devices.filter(
    ({ nodeId, groupIds }) => changedIds.has(nodeId) || groupIds.some((id) => changedIds.has(id)),
  );
  const targetIds = [...changedIds, ...members.map(({ id }) => id)];
  const bindings = targetIds.flatMap((id) => current.bindingsByTarget.get(id) ?? []);
  return [...targetIds, ...bindings.map(({ switchDeviceId }) => switchDeviceId)];
}
