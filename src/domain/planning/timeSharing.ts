import { isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { getLightCapabilities } from '../devices/lightCapabilities';
import type { Device } from '../records/schemas';
import { listRooms } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import type { ZoneIndex } from './zoneIndex';

/** Each publisher takes a replay list entry in every light that receives it, so there are few. */
const TIME_PUBLISHERS_PER_GROUP = 2;
/** Time Status is not relayed. Assumes that at most 50 groups are within one hop of a light. */
const MAX_RECEIVED_PUBLISHER_COUNT = 100;
/** A publisher that is replaced or moved keeps its entry, and its successor takes another. */
const ENTRIES_PER_PUBLISHER = 1.5;
/** For buttons and phones. */
const OTHER_ENTRY_COUNT = 8;
const MIN_TIME_SHARING_REPLAY_LIST_SIZE = 64;

function findTimePublishers(members: Device[]): Device[] {
  const publishers: Device[] = [];
  for (const member of members) {
    if (publishers.length === TIME_PUBLISHERS_PER_GROUP) break;
    if (isLight(member) && getLightCapabilities(member).canSchedule) publishers.push(member);
  }
  return publishers;
}

/** The lights with the lowest addresses publish, so that every phone chooses the same ones. */
export function listTimePublishers(members: Device[] = []): Device[] {
  return findTimePublishers(
    [...members].sort((a, b) => a.node.unicastAddress - b.node.unicastAddress),
  );
}

/** An upper bound of the publishers that one light receives. */
export function countTimePublishers(
  data: ZoneData,
  membersByGroup: ZoneIndex['membersByGroup'],
): number {
  let count = 0;
  for (const { id } of listRooms(data))
    count += findTimePublishers(membersByGroup.get(id) ?? []).length;
  return Math.min(count, MAX_RECEIVED_PUBLISHER_COUNT);
}

/** Whether the light's replay list has room for the publishers beside its groups' members and links. */
export function canReceiveTime(index: ZoneIndex, { node, groupIds }: Device): boolean {
  const capacity = node.composition?.replayListSize ?? 0;
  if (capacity < MIN_TIME_SHARING_REPLAY_LIST_SIZE) return false;
  // A node of an earlier release has received the publishers already, and their entries stay.
  if (node.earlierPhoneCount === undefined) return true;
  const roomIds = groupIds.filter((id) => !index.data.groups.get(id)?.roomId);
  const otherCount = roomIds.reduce(
    (count, groupId) =>
      count +
      (index.membersByGroup.get(groupId)?.length ?? 0) +
      (index.data.groups.get(groupId)?.linkedRoomIds?.length ?? 0),
    OTHER_ENTRY_COUNT,
  );
  return (
    index.timePublisherCount * ENTRIES_PER_PUBLISHER + otherCount <= capacity ||
    getFirmwareProfile(node).acceptsEverySource
  );
}
