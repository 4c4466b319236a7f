import { mapInSteps, type Steps } from '../../runtime/steps';
import { followTurnOnLevel } from '../edits/circadianEdits';
import type { RoomDescription, RoomProfile } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import type { EditContext } from './conformRoom';
import { listProfileRooms } from './describeRoom';
import { hasSamePart, type PartKey } from './parts';
import { previewRoom, type RoomPreview } from './previewRoom';
import {
  applyProfile,
  commitRooms,
  type EditableZone,
  editProfile,
  followProfile,
  revertRoom,
  type RoomRefusal,
} from './profileEdits';

export type ProfileEdit = { profileId: string } & (
  | { type: 'apply'; roomIds: string[] }
  | { type: 'edit'; draft: RoomDescription }
  | { type: 'revert'; roomId: string; keys: PartKey[] }
);

export interface ProfilePreview {
  /** The whole edit, as one commit. */
  changes: ZoneChange[];
  /** Of the zone that `changes` were made for. */
  revision: number;
  /** The zone with `changes`. */
  data: ZoneData;
  /** In `data`. */
  profile: RoomProfile;
  /** Without the rooms in `refusals`. */
  rooms: RoomPreview[];
  refusals: RoomRefusal[];
}

export function listEditedRoomIds(data: ZoneData, edit: ProfileEdit): string[] {
  switch (edit.type) {
    case 'apply':
      return edit.roomIds;
    case 'edit':
      return listProfileRooms(data, edit.profileId).map(({ id }) => id);
    case 'revert':
      return [edit.roomId];
  }
}

/** Makes the edit in `scratchZone`, so that the preview holds exactly what would change. */
export function* previewProfileEdit(
  scratchZone: EditableZone,
  edit: ProfileEdit,
  context: EditContext,
): Steps<ProfilePreview> {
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
  const { profileId } = edit;
  const previous = getRecord(dataBefore, 'profiles', profileId);
  if (edit.type === 'edit')
    recordingZone.commit(editProfile(previous, adaptCurve(previous, edit.draft)));
  yield;
  const roomIds = listEditedRoomIds(dataBefore, edit);
  const refusals = yield* commitRooms(recordingZone, roomIds, (roomId) => {
    const { data } = scratchZone;
    switch (edit.type) {
      case 'apply':
        return applyProfile(data, profileId, roomId, context);
      case 'edit':
        return followProfile(data, roomId, previous, context);
      case 'revert':
        return revertRoom(data, roomId, edit.keys, context);
    }
  });

  const { data } = scratchZone;
  const profile = getRecord(data, 'profiles', profileId);
  const isEdited = (key: PartKey): boolean =>
    edit.type === 'apply' || !hasSamePart(previous, profile, key);
  const rooms = yield* mapInSteps(
    roomIds.filter((id) => refusals.every(({ roomId }) => roomId !== id)),
    (roomId) => previewRoom(dataBefore, data, { roomId, profileId, isEdited }),
  );
  return { changes, revision: dataBefore.zone.revision, data, profile, rooms, refusals };
}

/** A profile's curve follows its turn-on level, as a room's does. */
function adaptCurve(previous: RoomDescription, draft: RoomDescription): RoomDescription {
  if (!draft.curve || !hasSamePart(previous, draft, 'curve')) return draft;
  return { ...draft, curve: followTurnOnLevel(draft.curve, previous, draft) };
}
