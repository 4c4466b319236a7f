// One phone may edit a profile while another links a room to it, or changes one of its rooms. On each
// phone a room differs from its profile only by choice, so the two sides show which parts must follow.
import type { Steps } from '../../runtime/steps';
import type { ScratchZone } from '../edits/prepareEdit';
import { conformRoom, type EditContext } from '../profiles/conformRoom';
import { compareRoom, findRoomProfile, uniteItems } from '../profiles/describeRoom';
import { findPart, hasSamePart, type PartKey } from '../profiles/parts';
import { commitRooms, markImplied } from '../profiles/profileEdits';
import type { RoomDescription, RoomProfile } from '../records/schemas';
import { getRecord, listRooms } from '../records/selectors';
import { copyZone, type StampedZone, toZoneData } from '../records/stampedZone';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import type { MergeConflict } from './repairConflicts';

/** A room as one phone had it before the merge. */
interface RoomVersion {
  actual: RoomDescription;
  /** Null if the room was not linked to the profile there. */
  differences: PartKey[] | null;
}

/** `zone` is the merge of `sides`. A room that cannot hold its profile is left as it is, and is a conflict. */
export function* repairProfileRooms(
  zone: ScratchZone,
  sides: StampedZone[],
  context: EditContext,
): Steps<MergeConflict[]> {
  const roomIds = listRooms(zone.data)
    .filter(({ profileId = '' }) => zone.state.records.profiles.has(profileId))
    .map(({ id }) => id);
  if (roomIds.length === 0) return [];
  const { profiles } = revealDeleted(zone.state, []);
  const sideData = sides.map((side) => revealDeleted(side, roomIds));
  const refusals = yield* commitRooms(zone, roomIds, (roomId) =>
    repairRoom({ ...zone.data, profiles }, sideData, roomId, context),
  );
  return refusals.map(({ roomId, error }) => ({
    kind: 'profileRoom',
    name: getRecord(zone.data, 'groups', roomId).name,
    error,
  }));
}

/**
 * The view of `state` with every profile and the rooms `roomIds`, deleted or not. Another file can undo
 * a deletion, so the repair must be the same before and after it.
 */
function revealDeleted(state: StampedZone, roomIds: string[]): ZoneData {
  const revealed = copyZone(state);
  const { profiles, groups } = revealed.records;
  for (const [id, profile] of profiles) profiles.set(id, { ...profile, isDeleted: false });
  for (const [id, group] of groups) {
    if (roomIds.includes(id)) groups.set(id, { ...group, isDeleted: false });
  }
  return toZoneData(revealed);
}

function repairRoom(
  data: ZoneData,
  sides: ZoneData[],
  roomId: string,
  context: EditContext,
): ZoneChange[] {
  const description = getRecord(
    data,
    'profiles',
    getRecord(data, 'groups', roomId).profileId ?? '',
  );
  const reference = sides
    .flatMap(({ profiles }) => profiles.get(description.id) ?? [])
    .reduce<RoomDescription>(uniteItems, description);
  const { actual, differences } = compareRoom(data, roomId, description, reference);
  if (differences.length === 0) return [];
  const versions = sides.flatMap((side) => describeVersion(side, roomId, description, reference));
  const takesPart = (key: PartKey): boolean => !isChosenPart(actual, versions, key);
  return markImplied(conformRoom(data, { roomId, description, reference, takesPart }, context));
}

function describeVersion(
  side: ZoneData,
  roomId: string,
  merged: RoomProfile,
  reference: RoomDescription,
): RoomVersion[] {
  const room = side.groups.get(roomId);
  if (!room) return [];
  const profile = findRoomProfile(side, room);
  const { actual, differences } = compareRoom(side, roomId, profile ?? merged, reference);
  return [{ actual, differences: profile?.id === merged.id ? differences : null }];
}

/** Whether the part that the room has after the merge, `merged`, comes from an edit of that room. */
function isChosenPart(merged: RoomDescription, versions: RoomVersion[], key: PartKey): boolean {
  const sources = versions.filter(({ actual }) => hasSamePart(actual, merged, key));
  const linkedSources = sources.filter(({ differences }) => differences !== null);
  if (linkedSources.length > 0) {
    return linkedSources.some(({ differences }) => differences?.includes(key));
  }
  // It is from before the room was linked, or it mixes both phones' edits, as a scene can.
  return versions.some(({ actual, differences }) =>
    differences ? differences.includes(key) : findPart(actual, key) !== undefined,
  );
}
