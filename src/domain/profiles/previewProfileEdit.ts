import { followTurnOnLevel } from '../edits/circadianEdits';
import type { RoomDescription } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange } from '../records/zoneData';
import type { EditContext } from './conformRoom';
import { compareRoom, listProfileRooms, uniteItems } from './describeRoom';
import { hasSamePart, listDifferingParts, type PartKey } from './parts';
import {
  applyProfile,
  commitRooms,
  type EditableZone,
  editProfile,
  revertRoom,
  type RoomRefusal,
} from './profileEdits';

export type ProfileEdit = { profileId: string } & (
  | { type: 'apply'; roomIds: string[] }
  | { type: 'edit'; draft: RoomDescription }
  | { type: 'revert'; roomId: string; keys: PartKey[] }
);

export interface RoomPreview {
  roomId: string;
  before: RoomDescription;
  after: RoomDescription;
  changedKeys: PartKey[];
  /** The parts that the edit is about, and in which the room goes on differing from the profile. */
  keptKeys: PartKey[];
}

export interface ProfilePreview {
  /** The whole edit, as one commit. */
  changes: ZoneChange[];
  /** Of the zone that `changes` were made for. */
  revision: number;
  /** The profile before and after the edit. */
  before: RoomDescription;
  after: RoomDescription;
  /** Without the rooms in `refusals`. */
  rooms: RoomPreview[];
  refusals: RoomRefusal[];
}

/** Makes the edit in `scratchZone`, so that the preview holds exactly what would change. */
export function previewProfileEdit(
  scratchZone: EditableZone,
  edit: ProfileEdit,
  context: EditContext,
): ProfilePreview {
  const dataBefore = scratchZone.data;
  const changes: ZoneChange[] = [];
  const recordingZone: EditableZone = {
    get data() {
      return scratchZone.data;
    },
    commit(roomChanges) {
      scratchZone.commit(roomChanges);
      changes.push(...roomChanges);
    },
  };
  const { roomIds, refusals } = runEdit(recordingZone, edit, context);

  const before = getRecord(dataBefore, 'profiles', edit.profileId);
  const after = getRecord(scratchZone.data, 'profiles', edit.profileId);
  const reference = uniteItems(after, before);
  const isEdited = (key: PartKey): boolean =>
    edit.type === 'apply' || !hasSamePart(before, after, key);
  const rooms = roomIds
    .filter((id) => refusals.every(({ roomId }) => roomId !== id))
    .map((roomId): RoomPreview => {
      const previous = compareRoom(dataBefore, roomId, before, reference).actual;
      const { actual, differences } = compareRoom(scratchZone.data, roomId, after, reference);
      const changedKeys = listDifferingParts(previous, actual);
      const keptKeys = differences.filter((key) => isEdited(key) && !changedKeys.includes(key));
      return { roomId, before: previous, after: actual, changedKeys, keptKeys };
    });
  return { changes, revision: dataBefore.zone.revision, before, after, rooms, refusals };
}

function runEdit(
  zone: EditableZone,
  edit: ProfileEdit,
  context: EditContext,
): { roomIds: string[]; refusals: RoomRefusal[] } {
  switch (edit.type) {
    case 'apply': {
      const { profileId, roomIds } = edit;
      return { roomIds, refusals: applyProfile(zone, profileId, roomIds, context) };
    }
    case 'edit': {
      const roomIds = listProfileRooms(zone.data, edit.profileId).map(({ id }) => id);
      const draft = adaptCurve(getRecord(zone.data, 'profiles', edit.profileId), edit.draft);
      return { roomIds, refusals: editProfile(zone, edit.profileId, draft, context) };
    }
    case 'revert': {
      const roomIds = [edit.roomId];
      const listChanges = (id: string): ZoneChange[] =>
        revertRoom(zone.data, id, edit.keys, context);
      return { roomIds, refusals: commitRooms(zone, roomIds, listChanges) };
    }
  }
}

/** A profile's curve follows its turn-on level, as a room's does. */
function adaptCurve(previous: RoomDescription, draft: RoomDescription): RoomDescription {
  if (!draft.curve || !hasSamePart(previous, draft, 'curve')) return draft;
  return { ...draft, curve: followTurnOnLevel(draft.curve, previous, draft) };
}
