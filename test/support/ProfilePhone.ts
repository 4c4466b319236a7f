import { updateGroup } from '../../src/domain/edits/groupEdits';
import { editScene, listScenes } from '../../src/domain/edits/sceneEdits';
import { findByName } from '../../src/domain/names';
import { describeRoom } from '../../src/domain/profiles/describeRoom';
import type { Group, RoomDescription, RoomProfile, Scene } from '../../src/domain/records/schemas';
import { getRecord, listRooms, listRows } from '../../src/domain/records/selectors';
import type { ZoneData } from '../../src/domain/records/zoneData';
import { ProfileStore } from '../../src/stores/ProfileStore';
import { RowStore } from '../../src/stores/RowStore';
import type { ZoneContext } from '../../src/commissioning/zoneContext';
import { DataPhone } from './DataPhone';

function getByName<Item extends { name: string }>(items: Iterable<Item>, name: string): Item {
  const item = findByName(items, name);
  if (!item) throw new Error(`No record has name=${name}`);
  return item;
}

/** Reads a zone's rooms by name. */
export class RoomReader {
  constructor(private readonly getData: () => ZoneData) {}

  getRoom(name: string): Group {
    return getByName(listRooms(this.getData()), name);
  }

  getRow(roomName: string, name: string): Group {
    return getByName(listRows(this.getData(), this.getRoom(roomName).id), name);
  }

  getScene(roomName: string, name: string): Scene {
    return getByName(listScenes(this.getData(), this.getRoom(roomName).id), name);
  }

  describe(roomName: string): RoomDescription {
    return describeRoom(this.getData(), this.getRoom(roomName).id);
  }

  listNames(roomName: string, list: 'rows' | 'scenes'): string[] {
    return this.describe(roomName)[list].map(({ name }) => name);
  }

  /** The room's level first. */
  listSceneLevels(roomName: string, sceneName: string): number[] {
    return getByName(this.describe(roomName).scenes, sceneName).entries.map(({ level }) => level);
  }
}

/** A `DataPhone` with the stores of rows and of its zone's first profile. */
export class ProfilePhone extends RoomReader {
  readonly profiles: ProfileStore;
  readonly rows: RowStore;

  constructor(readonly phone: DataPhone) {
    super(() => phone.data);
    const { document, clock, random } = phone;
    const context = { document, clock, random } as unknown as ZoneContext;
    this.profiles = new ProfileStore(context);
    this.rows = new RowStore(context);
  }

  get profile(): RoomProfile {
    return getByName(this.phone.data.profiles.values(), 'Classroom');
  }

  apply(...roomNames: string[]) {
    return this.profiles.apply(
      this.profile.id,
      roomNames.map((name) => this.getRoom(name).id),
    );
  }

  editProfile(fields: Partial<RoomDescription>) {
    const { profile } = this;
    return this.profiles.commit({
      type: 'edit',
      profileId: profile.id,
      draft: { ...profile, ...fields },
    });
  }

  /** Sets the room's own level in the profile's scene. */
  editProfileScene(name: string, level: number) {
    const scenes = this.profile.scenes.map((scene) => ({
      ...scene,
      entries: scene.entries.map((entry) =>
        scene.name === name && !entry.rowId ? { ...entry, level } : entry,
      ),
    }));
    return this.editProfile({ scenes });
  }

  editRoom(name: string, fields: Partial<Group>): void {
    this.phone.commit(updateGroup(this.getRoom(name).id, fields));
  }

  editRoomScene(roomName: string, name: string, level: number): void {
    const { id, entries } = this.getScene(roomName, name);
    const entry = { groupId: this.getRoom(roomName).id, level, cctK: 3000 };
    this.phone.commit(...editScene(this.phone.data, id, { name, entries: [...entries, entry] }));
  }

  addRoomScene(roomName: string, name: string): void {
    const room = this.getRoom(roomName);
    const entries = [{ groupId: room.id, level: 40, cctK: 3000 }];
    this.phone.addScene(name, [room], { name, roomId: room.id, entries });
  }

  listDifferences(roomName: string) {
    return this.profiles.compareRoom(this.getRoom(roomName))?.differences;
  }
}

/**
 * "101" has the rows "Window" and "Wall" and the scenes "Film" and "Exam", and is saved as the profile
 * "Classroom". "102" is linked to it, and "103" is not.
 */
export function createSchoolPhone(): ProfilePhone {
  const phone = DataPhone.createWithZone();
  const school = new ProfilePhone(phone);
  const { id: roomId } = phone.addGroup('101', { roomType: 'classroom' });
  for (const name of ['102', '103']) phone.addGroup(name);
  school.rows.create(roomId, 'Window');
  const wallId = school.rows.create(roomId, 'Wall');
  const room = getRecord(phone.data, 'groups', roomId);
  const entries = [
    { groupId: roomId, level: 28, cctK: 3000 },
    { groupId: wallId, level: 3, cctK: 3000 },
  ];
  phone.addScene('Film', [room], { roomId, entries });
  phone.addScene('Exam', [room], { roomId, createdAt: phone.clock.getTimeMs() + 1 });
  school.profiles.saveRoom(roomId, 'Classroom');
  school.apply('102');
  return school;
}
