import { compareShallow, computed, type IComputedValue } from 'mobx';

import type { LightControl } from '../commissioning/live/LightControl';
import type { ControlMode } from '../commissioning/live/lightSummary';
import type { LiveState } from '../commissioning/live/LiveState';
import { countSavedMembers } from '../commissioning/sync/savedCounts';
import type { SyncEngine } from '../commissioning/sync/SyncEngine';
import type { SyncCounts } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import { allocateGroupAddresses } from '../domain/addresses/allocation';
import { isLight } from '../domain/devices/capabilities';
import {
  changeGroupMembers,
  createGroup,
  editMembers,
  editSensorSettings,
  type MemberEdit,
  renameGroup,
  type SensorFields,
} from '../domain/edits/groupEdits';
import {
  countSensorLimitations,
  type SensorLimitations,
} from '../domain/planning/sensorLimitations';
import { deleteRecord } from '../domain/records/references';
import type { Device, Group, RoomType, SensorSettings } from '../domain/records/schemas';
import { findPrimaryGroup, listRooms } from '../domain/records/selectors';
import type { ZoneData } from '../domain/records/zoneData';
import { createUuid } from '../runtime/random';
import type { ZoneDocument } from '../storage/ZoneDocument';
import { readZoneOverview } from './zoneOverview';

/** The groups of the open zone, and their edits. */
export class GroupStore {
  private readonly document: ZoneDocument;
  private readonly savedCounts = new Map<string, IComputedValue<SyncCounts>>();
  private readonly sortedGroups = computed(
    () =>
      listRooms(this.document.data).sort(
        (first, second) =>
          first.createdAt - second.createdAt || first.groupAddress - second.groupAddress,
      ),
    { equals: compareShallow },
  );
  private readonly groupsInManual = computed(
    () => this.list.filter(({ id }) => this.getControlMode(id) === 'manual'),
    { equals: compareShallow },
  );
  private readonly ungroupedUnmanagedLights = computed(() => {
    const { data } = this.document;
    return [...data.devices.values()].filter(
      (device) => !device.node.isManaged && isLight(device) && !findPrimaryGroup(data, device),
    );
  });
  private readonly ungroupedLightsInManual = computed(
    () =>
      this.ungroupedUnmanagedLights
        .get()
        .filter(({ id }) => this.lights.getLight({ type: 'device', id }).control === 'manual'),
    { equals: compareShallow },
  );

  constructor(
    private readonly context: ZoneContext,
    private readonly live: LiveState,
    private readonly lights: LightControl,
    private readonly sync: SyncEngine,
  ) {
    this.document = context.document;
  }

  /** The rooms, oldest first. `RowStore` lists their rows. */
  get list(): Group[] {
    return this.sortedGroups.get();
  }

  /** The groups with a light that has left automatic control. */
  get manualGroups(): Group[] {
    return this.groupsInManual.get();
  }

  /** Only another app puts a light without a group under automatic control. */
  get ungroupedManualLights(): Device[] {
    return this.ungroupedLightsInManual.get();
  }

  /** Until the lights report, a group that was manual when the zone was closed still counts as such. */
  getControlMode(groupId: string): ControlMode {
    const { level, control } = this.lights.getLight({ type: 'group', id: groupId });
    if (level !== null) return control;
    const wasManual = readZoneOverview(this.document.local).manualGroupIds.includes(groupId);
    const isSensorControlled = (light: Device): boolean => this.live.isSensorControlled(light);
    return wasManual && this.getMembers(groupId).some(isSensorControlled) ? 'manual' : null;
  }

  getMembers(groupId: string): Device[] {
    return this.live.getMembers(groupId);
  }

  getSavedCounts(groupId: string): SyncCounts {
    const counts =
      this.savedCounts.get(groupId) ??
      computed(() => countSavedMembers(this.sync, this.live.getIndex(), groupId), {
        equals: compareShallow,
      });
    this.savedCounts.set(groupId, counts);
    return counts.get();
  }

  hasMotionSources(groupId: string): boolean {
    return this.live.getIndex().sensorsByGroup.get(groupId)?.hasMotionSource ?? false;
  }

  getSensorLimitations(groupId: string): SensorLimitations {
    return countSensorLimitations(this.live.getIndex(), groupId);
  }

  /** Returns the ID of the new group. */
  create(name: string, roomType: RoomType | null = null): string {
    const { random, clock } = this.context;
    const { data, installationId } = this.document;
    const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
    const id = createUuid(random);
    const group = { id, name, roomType, createdAt: clock.getTimeMs(), ...addresses };
    this.document.commit([...changes, ...createGroup(data, group)]);
    return id;
  }

  rename(groupId: string, name: string): void {
    this.document.commit(renameGroup(this.document.data, groupId, name));
  }

  delete(groupId: string): void {
    this.document.commit(deleteRecord(this.document.data, 'groups', groupId));
  }

  changeMembers(groupId: string, members: { addedIds: string[]; removedIds: string[] }): void {
    this.document.commit(changeGroupMembers(this.document.data, groupId, members));
  }

  /** The zone as `changeMembers` would leave it. */
  previewMembers(groupId: string, members: { addedIds: string[]; removedIds: string[] }): ZoneData {
    return this.document.previewEdit(changeGroupMembers(this.document.data, groupId, members));
  }

  updateSensorSettings(groupId: string, settings: Partial<SensorSettings>): void {
    this.document.commit([editSensorSettings(this.live.getIndex(), groupId, settings)]);
  }

  /** Stores the group's settings and its members' options together, or neither. */
  saveSensorForm(groupId: string, fields: SensorFields, memberEdits: MemberEdit[] = []): void {
    const deviceChanges = editMembers(this.document.data, groupId, memberEdits);
    const groupChange = editSensorSettings(this.live.getIndex(), groupId, fields);
    this.document.commit([groupChange, ...deviceChanges]);
  }
}
