// A linked room holds its own copy of its profile's values, so the planner knows nothing of profiles.
// A part in which the copy differs is the room's own, and an edit of the profile leaves it.
import { mapInSteps, type Steps } from '../../runtime/steps';
import { AllocationError } from '../addresses/allocation';
import { updateGroup } from '../edits/groupEdits';
import { getRoomPreset } from '../energy/presets';
import { RuleError } from '../errors';
import { findByName, parseName } from '../names';
import type { EnergyCode, RoomDescription, RoomProfile, RoomType } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { DEFAULT_SENSOR_SETTINGS } from '../sensorBehaviour';
import { conformRoom, type EditContext } from './conformRoom';
import { compareRoom, indexRoomItems, uniteItems } from './describeRoom';
import { findPart, omitDanglingItems, parseItemKey, type PartKey } from './parts';

/** A `ZoneDocument` or a `ScratchZone`. */
export interface EditableZone {
  readonly data: ZoneData;
  commit(changes: ZoneChange[]): void;
}

/** A room that is left as it was, because it cannot hold the profile. */
export interface RoomRefusal {
  roomId: string;
  error: RuleError | AllocationError;
}

export function describeRoomType(roomType: RoomType | null, code: EnergyCode): RoomDescription {
  return {
    ...DEFAULT_SENSOR_SETTINGS,
    powerUp: 'restore',
    ...(roomType && getRoomPreset(roomType, code)),
    roomType,
    turnOnRule: 'byRoomType',
    rows: [],
    scenes: [],
    keypads: [],
  };
}

export function findProfileByName(data: ZoneData, name: string): RoomProfile | undefined {
  return findByName(data.profiles.values(), name);
}

export function createProfile(data: ZoneData, profile: RoomProfile): ZoneChange[] {
  const record = { ...profile, name: parseProfileName(data, profile.id, profile.name) };
  return [{ type: 'put', collection: 'profiles', record }];
}

export function renameProfile(data: ZoneData, id: string, text: string): ZoneChange[] {
  const fields = { name: parseProfileName(data, id, text) };
  return [{ type: 'update', collection: 'profiles', id, fields }];
}

/** Profile names are unique in a zone, because templates and room lists find profiles by name. */
function parseProfileName(data: ZoneData, profileId: string, text: string): string {
  const name = parseName(text);
  const other = findProfileByName(data, name);
  if (other && other.id !== profileId) throw new RuleError({ code: 'duplicateProfileName', name });
  return name;
}

/** Commits each room by itself, so that one that cannot hold its changes blocks no other. */
export function* commitRooms(
  zone: EditableZone,
  roomIds: string[],
  listChanges: (roomId: string) => ZoneChange[],
): Steps<RoomRefusal[]> {
  const refusals = yield* mapInSteps(roomIds, (roomId): RoomRefusal[] => {
    try {
      zone.commit(listChanges(roomId));
      return [];
    } catch (error) {
      if (error instanceof RuleError || error instanceof AllocationError)
        return [{ roomId, error }];
      throw error;
    }
  });
  return refusals.flat();
}

/** A room keeps the rows, scenes and keypad layouts that `description` says nothing of. */
export function isDescribedPart(description: RoomDescription, key: PartKey): boolean {
  return parseItemKey(key) === null || findPart(description, key) !== undefined;
}

/** Gives the room the profile's parts, and links it to the profile. */
export function applyProfile(
  data: ZoneData,
  profileId: string,
  roomId: string,
  context: EditContext,
): ZoneChange[] {
  const description = getRecord(data, 'profiles', profileId);
  const takesPart = (key: PartKey): boolean => isDescribedPart(description, key);
  return [
    ...linkRoom(data, roomId, description),
    ...conformRoom(data, { roomId, description, takesPart }, context),
  ];
}

/** Changes no part. The room's rows and scenes remember their items, so that they can be renamed. */
export function linkRoom(data: ZoneData, roomId: string, profile: RoomProfile): ZoneChange[] {
  const { rows, scenes } = indexRoomItems(data, roomId, profile);
  const itemChanges = [...rows, ...scenes].flatMap(([profileItemId, { id }]): ZoneChange[] => {
    const collection = data.scenes.has(id) ? 'scenes' : 'groups';
    return id === profileItemId
      ? []
      : [{ type: 'update', collection, id, fields: { profileItemId } }];
  });
  return [updateGroup(roomId, { profileId: profile.id }), ...itemChanges];
}

export function unlinkRoom(roomId: string): ZoneChange[] {
  return [updateGroup(roomId, { profileId: undefined })];
}

/** Stores `draft` as the profile's description. Each linked room then needs `followProfile`. */
export function editProfile(
  { id, name, createdAt }: RoomProfile,
  draft: RoomDescription,
): ZoneChange[] {
  const record = { ...omitDanglingItems(draft), id, name, createdAt };
  return [{ type: 'put', collection: 'profiles', record }];
}

/** Brings the room from `previous` to the profile as it is in `data`, except where the room differed. */
export function followProfile(
  data: ZoneData,
  roomId: string,
  previous: RoomProfile,
  context: EditContext,
): ZoneChange[] {
  const description = getRecord(data, 'profiles', previous.id);
  const reference = uniteItems(description, previous);
  const { differences } = compareRoom(data, roomId, previous, reference);
  const takesPart = (key: PartKey): boolean => !differences.includes(key);
  return markImplied(conformRoom(data, { roomId, description, reference, takesPart }, context));
}

/** Returns the room to its profile in the parts `keys`. */
export function revertRoom(
  data: ZoneData,
  roomId: string,
  keys: PartKey[],
  context: EditContext,
): ZoneChange[] {
  const description = getRecord(
    data,
    'profiles',
    getRecord(data, 'groups', roomId).profileId ?? '',
  );
  const { differences } = compareRoom(data, roomId, description);
  // A row that returns also gets its levels in the scenes that follow the profile.
  const takesPart = (key: PartKey): boolean => keys.includes(key) || !differences.includes(key);
  return conformRoom(data, { roomId, description, takesPart }, context);
}

export function markImplied(changes: ZoneChange[]): ZoneChange[] {
  return changes.map((change) => ({ ...change, isImplied: true }));
}
