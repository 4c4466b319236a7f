import { compareStructural } from 'mobx';

import type { ZoneContext } from '../commissioning/zoneContext';
import { ScratchZone } from '../domain/edits/prepareEdit';
import { compareNames, createUniqueName } from '../domain/names';
import type { EditContext } from '../domain/profiles/conformRoom';
import {
  compareRoom,
  describeRoom,
  findRoomProfile,
  listProfileRooms,
  type RoomComparison,
} from '../domain/profiles/describeRoom';
import {
  previewProfileEdit,
  type ProfileEdit,
  type ProfilePreview,
} from '../domain/profiles/previewProfileEdit';
import {
  createProfile,
  describeRoomType,
  linkRoom,
  renameProfile,
  type RoomRefusal,
  unlinkRoom,
} from '../domain/profiles/profileEdits';
import { deleteRecord } from '../domain/records/references';
import type { Group, RoomProfile, RoomType } from '../domain/records/schemas';
import { createUuid } from '../runtime/random';
import { runStepsSync, type Steps } from '../runtime/steps';
import type { ZoneDocument } from '../storage/ZoneDocument';

/** The profiles of the open zone, and their rooms. */
export class ProfileStore {
  private readonly document: ZoneDocument;

  constructor(private readonly context: ZoneContext) {
    this.document = context.document;
  }

  /** In order of name. */
  get list(): RoomProfile[] {
    return [...this.document.data.profiles.values()].sort((first, second) =>
      compareNames(first.name, second.name),
    );
  }

  /** In order of name. */
  listRooms(profileId: string): Group[] {
    return listProfileRooms(this.document.data, profileId).sort((first, second) =>
      compareNames(first.name, second.name),
    );
  }

  /** Undefined for a room without a profile. */
  compareRoom(room: Group): RoomComparison | undefined {
    const { data } = this.document;
    const profile = findRoomProfile(data, room);
    return profile && compareRoom(data, room.id, profile);
  }

  /** `baseName`, numbered if a profile has it already. */
  getUniqueName(baseName: string): string {
    return createUniqueName(
      baseName,
      this.list.map(({ name }) => name),
    );
  }

  /** Returns the ID of the new profile, which starts from the preset of `roomType`. */
  create(name: string, roomType: RoomType | null = null): string {
    const { data } = this.document;
    const profile = {
      ...describeRoomType(roomType, data.zone.energyCode),
      ...this.createHeader(name),
    };
    this.document.commit(createProfile(data, profile));
    return profile.id;
  }

  /** Returns the ID of the new profile, to which the room is linked. */
  saveRoom(roomId: string, name: string): string {
    const { data } = this.document;
    const profile = { ...describeRoom(data, roomId), ...this.createHeader(name) };
    this.document.commit([...createProfile(data, profile), ...linkRoom(data, roomId, profile)]);
    return profile.id;
  }

  rename(profileId: string, name: string): void {
    this.document.commit(renameProfile(this.document.data, profileId, name));
  }

  /** Its rooms stay as they are. */
  delete(profileId: string): void {
    this.document.commit(deleteRecord(this.document.data, 'profiles', profileId));
  }

  unlink(roomId: string): void {
    this.document.commit(unlinkRoom(roomId));
  }

  /** Stores nothing. It works on the zone as it is at the first step. */
  *preview(edit: ProfileEdit): Steps<ProfilePreview> {
    const { random, clock } = this.context;
    const { installationId } = this.document;
    const context: EditContext = { installationId, random, timeMs: clock.getTimeMs() };
    const zone = new ScratchZone(this.document.copyStampedZone(), context);
    return yield* previewProfileEdit(zone, edit, context);
  }

  /**
   * Stores all rooms in one write. Returns false, and stores nothing, if the zone has changed so that the
   * edit would do something else to them than `shown` says.
   */
  *commitPreview(edit: ProfileEdit, shown: ProfilePreview): Steps<boolean> {
    for (let preview = shown; ; preview = yield* this.preview(edit)) {
      if (!compareStructural(preview.rooms, shown.rooms)) return false;
      const isCurrent = preview.revision === this.document.data.zone.revision;
      if (isCurrent && (yield* this.document.commitInSteps(preview.changes))) return true;
    }
  }

  /** Stores the edit without a pause. Returns the rooms that cannot hold it. */
  commit(edit: ProfileEdit): RoomRefusal[] {
    const { changes, refusals } = runStepsSync(this.preview(edit));
    this.document.commit(changes);
    return refusals;
  }

  /** Links the rooms to the profile. Returns those that cannot hold it, which stay as they are. */
  apply(profileId: string, roomIds: string[]): RoomRefusal[] {
    return this.commit({ type: 'apply', profileId, roomIds });
  }

  private createHeader(name: string): Pick<RoomProfile, 'id' | 'name' | 'createdAt'> {
    const { random, clock } = this.context;
    return { id: createUuid(random), name, createdAt: clock.getTimeMs() };
  }
}
