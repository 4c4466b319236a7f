import { createZoneIndex, type ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Group, SensorSettings } from '../../domain/records/schemas';
import { useZoneSession } from '../common/storeHooks';

/**
 * The room and the zone as they would be with `fields` saved. Undefined for settings that belong to no
 * one room. Call it in an `observer`.
 */
export function useDraftRoom(
  groupId: string | undefined,
  fields: Partial<SensorSettings>,
): { room: Group; index: ZoneIndex } | undefined {
  const { data } = useZoneSession().live.getIndex();
  const group = data.groups.get(groupId ?? '');
  if (!group) return undefined;
  const room = { ...group, ...fields };
  return {
    room,
    index: createZoneIndex({ ...data, groups: new Map(data.groups).set(room.id, room) }),
  };
}
