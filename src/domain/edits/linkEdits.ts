import { getRecord, isRow } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { updateGroup } from './groupEdits';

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
