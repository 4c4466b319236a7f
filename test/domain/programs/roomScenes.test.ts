import { allocateSceneNumber } from '../../../src/domain/addresses/allocation';
import {
  createNumberedScene,
  findDefaultScene,
  listScenes,
} from '../../../src/domain/edits/sceneEdits';
import { findTargetName } from '../../../src/domain/edits/targetUsage';
import { FIXTURE_CAPACITY } from '../../../src/domain/programs/capacity';
import { deleteRecord } from '../../../src/domain/records/references';
import type { Group } from '../../../src/domain/records/schemas';
import { createUuid } from '../../../src/runtime/random';
import { DataPhone } from '../../support/DataPhone';

function addRoomScene(phone: DataPhone, name: string, room: Group, groups = [room]) {
  const id = createUuid(phone.random);
  const entries = groups.map((group) => ({ groupId: group.id, level: 40, cctK: 3000 }));
  const scene = { id, name, roomId: room.id, entries, createdAt: phone.clock.getTimeMs() };
  const { data, installationId } = phone.document;
  phone.commit(...createNumberedScene(data, scene, installationId, phone.random));
  return phone.data.scenes.get(id);
}

function createZone() {
  const phone = DataPhone.createWithZone();
  return { phone, room: phone.addGroup('Room 104'), otherRoom: phone.addGroup('Room 105') };
}

function countSceneNumbers({ data }: DataPhone) {
  return new Set([...data.scenes.values()].map(({ sceneNumber }) => sceneNumber)).size;
}

it('has numbers for more than 255 scenes of rooms, and leaves the zone its own', () => {
  const { phone, room } = createZone();
  const { data, installationId } = phone.document;
  const takenNumbers = [];

  while (takenNumbers.length < 500) {
    const { sceneNumber, changes } = allocateSceneNumber(
      data,
      installationId,
      phone.random,
      { roomId: room.id },
      takenNumbers,
    );
    phone.commit(...changes);
    takenNumbers.push(sceneNumber);
  }

  expect(new Set(takenNumbers).size).toBe(500);
  expect(phone.addScene('Cleaning', [room]).sceneNumber).toBe(1);
});

it('keeps a room’s scene out of the zone’s list, and from being its default', () => {
  const { phone, room } = createZone();

  addRoomScene(phone, 'Film', room);
  const zoneScene = phone.addScene('Cleaning', [room]);

  expect(listScenes(phone.data)).toEqual([zoneScene]);
  expect(findDefaultScene(phone.data)).toEqual(zoneScene);
});

it('refuses a name only in the room that has it', () => {
  const { phone, room, otherRoom } = createZone();
  addRoomScene(phone, 'Film', room);

  addRoomScene(phone, 'Film', otherRoom);

  expect(() => addRoomScene(phone, 'film', room)).toThrow('duplicateSceneName');
});

it('refuses a scene that the room’s lights cannot hold, and leaves other rooms their own', () => {
  const { phone, room, otherRoom } = createZone();
  for (let index = 0; index < FIXTURE_CAPACITY; index++)
    addRoomScene(phone, `Scene ${index}`, room);

  addRoomScene(phone, 'Film', otherRoom);

  expect(() => addRoomScene(phone, 'Film', room)).toThrow(/capacityExceeded.*Room 104/);
});

it('refuses a scene of the room that the lights of one of its rows cannot hold', () => {
  const { phone, room } = createZone();
  const row = phone.addGroup('Window row', { roomId: room.id });
  for (let index = 0; index < FIXTURE_CAPACITY; index++)
    addRoomScene(phone, `Scene ${index}`, room, [row]);

  expect(() => addRoomScene(phone, 'Film', room)).toThrow(/capacityExceeded.*Window row/);
});

it('drops an entry for another room', () => {
  const { phone, room, otherRoom } = createZone();

  const { entries } = addRoomScene(phone, 'Film', room, [room, otherRoom]);

  expect(entries).toMatchObject([{ groupId: room.id }]);
});

it('names the scene with its room as a target', () => {
  const { phone, room } = createZone();

  const targetId = addRoomScene(phone, 'Film', room).id;

  expect(findTargetName(phone.data, { targetType: 'scene', targetId })).toBe('Room 104 · Film');
});

it('renumbers one of two room scenes to which two phones gave the same number', () => {
  const { phone, room, otherRoom } = createZone();
  const peer = phone.createPeer(2);
  const { sceneNumber } = addRoomScene(phone, 'Film', room);
  peer.addScene('Board', [otherRoom], { roomId: otherRoom.id, sceneNumber });

  phone.importZone(peer.exportZone());

  expect(countSceneNumbers(phone)).toBe(2);
});

it('keeps a room that the other phone had deleted before its scene was made', () => {
  const { phone, room } = createZone();
  const peer = phone.createPeer(2);
  peer.commit(...deleteRecord(peer.data, 'groups', room.id));
  phone.setTime(peer.clock.getTimeMs() + 60_000);
  const scene = addRoomScene(phone, 'Film', room);

  peer.importZone(phone.exportZone());

  expect(peer.data.groups.has(room.id)).toBe(true);
  expect(listScenes(peer.data, room.id)).toEqual([scene]);
});
