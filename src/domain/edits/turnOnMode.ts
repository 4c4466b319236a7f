import { listButtons } from '../devices/capabilities';
import { ignoresManualOn } from '../devices/lightCapabilities';
import { WORK_ROOMS } from '../energy/codes';
import { listOwnLights } from '../planning/lightProfiles';
import type { ZoneIndex } from '../planning/zoneIndex';
import { findSceneEntry } from '../programs/sceneProgram';
import type { Group, RoomType, SwitchBinding } from '../records/schemas';
import { isSwitchOnAction } from './bindingEdits';

export type TurnOnFields = Pick<Group, 'turnOnMode' | 'turnOnRule'>;

export function isWorkRoom(roomType: RoomType | null): boolean {
  return WORK_ROOMS.some((each) => each === roomType);
}

/** Whether a button, or a sensor in switch mode, can switch on each of the group's lights. */
export function canSwitchOn(index: ZoneIndex, groupId: string): boolean {
  if (hasOnInput(index, [groupId])) return true;
  const lights = listOwnLights(index, groupId);
  return (
    lights.length > 0 && lights.every(({ id, groupIds }) => hasOnInput(index, [id, ...groupIds]))
  );
}

/** The mode that the group has whenever a button can switch it on, without a change of room type. */
export function getPreferredTurnOnMode(group: TurnOnFields): Group['turnOnMode'] {
  return group.turnOnRule === 'manualOncePossible' ? 'manual' : group.turnOnMode;
}

/** The fields that give the group `turnOnMode`: at once, or as soon as a button can switch it on. */
export function requestTurnOnMode(
  index: ZoneIndex,
  groupId: string,
  turnOnMode: Group['turnOnMode'],
): TurnOnFields {
  return turnOnMode === 'manual' && !canSwitchOn(index, groupId)
    ? { turnOnMode: 'automatic', turnOnRule: 'manualOncePossible' }
    : { turnOnMode, turnOnRule: undefined };
}

/** What `group.turnOnRule` gives with the group's present buttons and lights. */
export function applyTurnOnRule(index: ZoneIndex, group: Group): TurnOnFields {
  const { turnOnMode, turnOnRule } = group;
  switch (turnOnRule) {
    case 'byRoomType':
      return { turnOnMode: defaultsToManualOn(index, group) ? 'manual' : 'automatic', turnOnRule };
    case 'manualOncePossible':
      return requestTurnOnMode(index, group.id, 'manual');
    case undefined:
      return { turnOnMode };
  }
}

/**
 * Only the room's own On button counts: not a scene, and not a button for a whole floor. A switch
 * that is still being added keeps a room manual-on, as when it replaces another, but makes none so.
 */
function defaultsToManualOn(index: ZoneIndex, group: Group): boolean {
  if (!isWorkRoom(group.roomType)) return false;
  if (listOwnLights(index, group.id).some(ignoresManualOn)) return false;
  return listUsableBindings(index, group.id).some(
    ({ action, switchDeviceId }) =>
      isSwitchOnAction(action) &&
      (group.turnOnMode === 'manual' ||
        index.data.devices.get(switchDeviceId)?.node.state === 'active'),
  );
}

/** `targetIds` are those of one group, or of one light and its groups. */
function hasOnInput(index: ZoneIndex, targetIds: string[]): boolean {
  const hasDirectInput = targetIds.some(
    (id) =>
      index.sensorsByGroup.get(id)?.hasSwitchSensor ||
      listUsableBindings(index, id).some(({ action }) => isSwitchOnAction(action)),
  );
  return (
    hasDirectInput ||
    [...index.data.scenes.values()].some(
      (scene) =>
        listUsableBindings(index, scene.id).length > 0 &&
        (findSceneEntry(index.data, scene, targetIds)?.level ?? 0) > 0,
    )
  );
}

/** Leaves out a button that its device lacks, as for a kinetic switch that no light receives. */
function listUsableBindings(index: ZoneIndex, targetId: string): SwitchBinding[] {
  return (index.bindingsByTarget.get(targetId) ?? []).filter(({ switchDeviceId, button }) => {
    const device = index.data.devices.get(switchDeviceId);
    return device && (device.node.composition === null || button <= listButtons(device).length);
  });
}
