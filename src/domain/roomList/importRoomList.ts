// A room keeps its line of the list in `listedValues`. An import sets only the values that the list has
// changed since, so importing again undoes nothing that was adjusted on site.
import type { Steps } from '../../runtime/steps';
import { allocateGroupAddresses } from '../addresses/allocation';
import { deriveId, markPredefined } from '../edits/derivedRecords';
import { DraftEdit } from '../edits/DraftEdit';
import { createGroup, updateGroup } from '../edits/groupEdits';
import { getRoomPreset } from '../energy/presets';
import { normalizeNameForMatch } from '../names';
import type { EditContext } from '../profiles/conformRoom';
import { applyProfile, markImplied } from '../profiles/profileEdits';
import { type Group, LISTED_SETTING_KEYS, type ListedValues } from '../records/schemas';
import { getRecord, listRooms } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { DEFAULT_DIMMED_DURATION_S } from '../sensorBehaviour';

export type ListedRoom = ListedValues & { name: string };

export interface RoomListEdit {
  /** The whole import, as one commit. */
  changes: ZoneChange[];
  /** The part of `changes` for each room that the zone already had. */
  existingRoomChanges: ZoneChange[][];
  /** The zone with `changes`, unvalidated and without the room defaults that follow from them. */
  draft: ZoneData;
  /** In the order of the list. */
  roomIds: string[];
}

/** By the key of a listed name. A room that was renamed on site still has its line. */
function indexRooms(data: ZoneData, list: ListedRoom[]): Map<string, Group> {
  const listedKeys = new Set(list.map(({ name }) => normalizeNameForMatch(name)));
  const rooms = listRooms(data);
  const renamedRooms = rooms.filter(({ name }) => !listedKeys.has(normalizeNameForMatch(name)));
  return new Map([
    ...renamedRooms.map(
      (room) => [normalizeNameForMatch(room.listedValues?.name ?? ''), room] as const,
    ),
    ...rooms.map((room) => [normalizeNameForMatch(room.name), room] as const),
  ]);
}

/** Two phones that import one list create the same room. */
function createRoom(edit: DraftEdit, name: string, context: EditContext): string {
  const { data } = edit;
  const { addresses, changes } = allocateGroupAddresses(
    data,
    context.installationId,
    context.random,
  );
  const id = deriveId(['room', normalizeNameForMatch(name)], data.groups);
  const room = { id, name, roomType: null, createdAt: context.timeMs, ...addresses };
  edit.add([...changes, ...markPredefined(createGroup(data, room), id)]);
  return id;
}

/** Returns whether the room's settings were filled in anew, from its profile or the preset of its type. */
function applyKind(edit: DraftEdit, room: Group, line: ListedRoom, context: EditContext): boolean {
  const isNew = (key: 'profileId' | 'roomType'): boolean =>
    line[key] !== room.listedValues?.[key] && line[key] !== room[key];
  if (line.profileId !== undefined) {
    if (!isNew('profileId')) return false;
    edit.add(applyProfile(edit.data, line.profileId, room.id, context));
    return true;
  }
  if (line.roomType === undefined || !isNew('roomType')) return false;
  const { turnOnMode, ...preset } = getRoomPreset(line.roomType, edit.data.zone.energyCode);
  const { roomType } = line;
  edit.add([
    updateGroup(room.id, { duskToDawn: undefined, ...preset, roomType, turnOnRule: 'byRoomType' }),
  ]);
  return true;
}

function updateRoom(
  data: ZoneData,
  roomId: string,
  line: ListedRoom,
  context: EditContext,
): ZoneChange[] {
  const edit = new DraftEdit(data);
  const room = getRecord(data, 'groups', roomId);
  const previous = room.listedValues ?? {};
  const isFilledAnew = applyKind(edit, room, line, context);
  const fields: Partial<Group> = { listedValues: line };
  for (const key of LISTED_SETTING_KEYS) {
    const value = line[key];
    if (value !== undefined && (isFilledAnew || value !== previous[key])) fields[key] = value;
  }
  if (line.lightCount !== undefined && line.lightCount !== previous.lightCount)
    fields.expectedLightCount = line.lightCount;
  // Without a dimmed stage, the listed level would never be seen.
  const hasDimmedStage = getRecord(edit.data, 'groups', roomId).dimmedDurationS > 0;
  if (fields.dimmedLevel && !hasDimmedStage && line.dimmedDurationS === undefined)
    fields.dimmedDurationS = DEFAULT_DIMMED_DURATION_S;
  return [...edit.changes, updateGroup(roomId, fields)];
}

/** Creates the rooms that the zone lacks and updates the others. It deletes none. */
export function* importRoomList(
  data: ZoneData,
  list: ListedRoom[],
  context: EditContext,
): Steps<RoomListEdit> {
  const edit = new DraftEdit(data);
  const roomsByKey = indexRooms(data, list);
  const roomIds: string[] = [];
  const existingRoomChanges: ZoneChange[][] = [];
  for (const [index, line] of list.entries()) {
    const existing = roomsByKey.get(normalizeNameForMatch(line.name));
    // Rooms are listed oldest first.
    const timeMs = context.timeMs + index;
    const roomId = existing?.id ?? createRoom(edit, line.name, { ...context, timeMs });
    const changes = updateRoom(edit.data, roomId, line, context);
    // In a merge, what another phone has adjusted in its copy of a new room wins over the list.
    edit.add(existing ? changes : markImplied(changes));
    if (existing) existingRoomChanges.push(changes);
    roomIds.push(roomId);
    yield;
  }
  return { changes: edit.changes, existingRoomChanges, draft: edit.data, roomIds };
}
