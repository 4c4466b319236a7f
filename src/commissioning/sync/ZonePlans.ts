import { compareShallow } from 'mobx';

import type { Device, SensorSettings } from '../../domain/schemas';
import type { ZoneData } from '../../domain/zoneData';
import type { DevicePlan } from '../planner/DevicePlan';
import { planLcProperties } from '../planner/lightControl';
import { planDeviceConfig } from '../planner/planDeviceConfig';
import { createZoneIndex, findLightAutomation, type ZoneIndex } from '../planner/zoneIndex';
import type { SyncExtension } from './settingKind';

interface ChangedRecord {
  collection: string;
  id: string;
}

interface Planner {
  index: ZoneIndex;
  planDevice(device: Device): DevicePlan;
}

/** Changes to these collections affect no device's plan. */
const UNPLANNED_COLLECTIONS = ['zone', 'installations', 'walkTests'];

function createPlanner(data: ZoneData, extensions: readonly SyncExtension[]): Planner {
  const index = createZoneIndex(data);
  const extenders = extensions.map((extension) => extension.createPlanner(index));
  return {
    index,
    planDevice: (device) => {
      const plan = planDeviceConfig(index, device);
      if (device.composition !== null) for (const extend of extenders) extend(device, plan);
      return plan;
    },
  };
}

/** The plans of a zone's devices. Each is computed when needed, and kept until a change affects it. */
export class ZonePlans {
  private planner: Planner | undefined;
  private changedRecords: ChangedRecord[] = [];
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
  noteChanges(records: readonly ChangedRecord[]): void {
    for (const record of records) {
      if (!UNPLANNED_COLLECTIONS.includes(record.collection)) this.changedRecords.push(record);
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
    for (const deviceId of listAffectedDevices(previous?.index, this.planner.index, records)) {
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

function listAffectedDevices(
  previous: ZoneIndex | undefined,
  current: ZoneIndex,
  records: ChangedRecord[],
): Set<string> {
  const deviceIds = new Set<string>();
  const groupIds = new Set<string>();
  let affectsEveryDevice = false;
  for (const { collection, id } of records) {
    if (collection === 'devices') deviceIds.add(id);
    else if (collection === 'groups') groupIds.add(id);
    else affectsEveryDevice = true;
  }
  for (const [groupId, sensors] of current.sensorsByGroup) {
    if (!compareShallow(sensors, previous?.sensorsByGroup.get(groupId))) groupIds.add(groupId);
  }

  for (const groupId of groupIds) {
    const members = current.membersByGroup.get(groupId) ?? previous?.membersByGroup.get(groupId);
    for (const member of members ?? []) deviceIds.add(member.id);
  }
  for (const targetId of [...groupIds, ...deviceIds]) {
    for (const binding of current.bindingsByTarget.get(targetId) ?? []) {
      deviceIds.add(binding.switchDeviceId);
    }
  }
  if (affectsEveryDevice) for (const id of current.data.devices.keys()) deviceIds.add(id);
  return deviceIds;
}
