import { listOwnLights } from '../planning/lightProfiles';
import { findSensorControl } from '../planning/sensorControl';
import { hasOnOffButton, type ZoneIndex } from '../planning/zoneIndex';
import type { Group } from '../records/schemas';
import { getRecord, isRow, listMotionSources } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { updateGroup } from './groupEdits';

/** 9% power, which is enough to walk by. */
export const LINK_VACANCY_LEVEL = 30;

/**
 * Changes only the named links, so that two phones' edits merge. A room keeps its link address after
 * its last link has gone, because a sleeping sensor goes on publishing to it.
 */
export function changeLinkedRooms(
  data: ZoneData,
  groupId: string,
  { addedIds, removedIds }: { addedIds: string[]; removedIds: string[] },
): ZoneChange[] {
  const { linkedRoomIds = [] } = getRecord(data, 'groups', groupId);
  const newIds = addedIds.filter((id) => id !== groupId && !isRow(getRecord(data, 'groups', id)));
  const keptIds = linkedRoomIds.filter((id) => !removedIds.includes(id));
  return [
    ...newIds.map((id) => updateGroup(id, { hasLinkAddress: true })),
    updateGroup(groupId, { linkedRoomIds: [...new Set([...keptIds, ...newIds])] }),
  ];
}

/** Whether someone in the room has neither a sensor nor a button with which to get light. */
export function lacksOwnControls(index: ZoneIndex, { id, duskToDawn }: Group): boolean {
  const members = index.membersByGroup.get(id) ?? [];
  const hasSensor = listMotionSources(index.data, id, members).length > 0;
  return !duskToDawn && !hasSensor && !hasOnOffButton(index, id);
}

/**
 * A link gives a room that `lacksOwnControls` a timeout, which would leave someone there in the dark.
 * The room gets a vacancy level once, so that the user can undo it, and loses it with the cause.
 */
export function updateLinkVacancyLevels(index: ZoneIndex): ZoneChange[] {
  return [...index.data.groups.values()].flatMap((room) => {
    const dependsOnLinks = Boolean(room.linkedRoomIds?.length) && lacksOwnControls(index, room);
    if (room.hasLinkVacancyDefault) {
      if (dependsOnLinks) return [];
      const vacancyLevel = room.vacancyLevel === LINK_VACANCY_LEVEL ? 0 : room.vacancyLevel;
      return updateGroup(room.id, { hasLinkVacancyDefault: undefined, vacancyLevel });
    }
    const goesDark =
      dependsOnLinks &&
      room.vacancyLevel === 0 &&
      listOwnLights(index, room.id).some(
        (light) => findSensorControl(index, light)?.followsOnlyLinks,
      );
    return goesDark
      ? updateGroup(room.id, { hasLinkVacancyDefault: true, vacancyLevel: LINK_VACANCY_LEVEL })
      : [];
  });
}
