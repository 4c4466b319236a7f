import { moveDevices } from '../../../src/domain/edits/deviceEdits';
import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { changeLinkedRooms } from '../../../src/domain/edits/linkEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { createSchoolPhone } from '../../support/ProfilePhone';
import { createTwoPhones, setSceneLevel } from '../merge/mergePhones';

/** `earlier` has deleted `office`, which `later` has edited since. */
function createDeletion() {
  const site = createTwoPhones();
  const { earlier, later, office } = site;
  earlier.commit(...deleteRecord(earlier.data, 'groups', office.id));
  later.commit(updateGroup(office.id, { occupancyTimeoutS: 300 }));
  return { ...site, undoDeletion: () => earlier.importZone(later.exportZone()) };
}

function countDependents({ data }, groupId) {
  return [
    [...data.devices.values()].filter(({ groupIds }) => groupIds.includes(groupId)),
    [...data.scenes.values()].flatMap(({ entries }) =>
      entries.filter((entry) => entry.groupId === groupId),
    ),
    [...data.bindings.values()].filter(({ targetId }) => targetId === groupId),
    [...data.walkTests.keys()].filter((id) => id === groupId),
  ].map(({ length }) => length);
}

test('a deleted group has no member, scene entry, binding or walk test, also after a restart', () => {
  const { earlier, office } = createDeletion();
  expect([earlier, earlier.restart()].map((phone) => countDependents(phone, office.id))).toEqual([
    [0, 0, 0, 0],
    [0, 0, 0, 0],
  ]);
});

test('a group whose deletion a merge undoes has them again', () => {
  const { earlier, office, undoDeletion } = createDeletion();
  undoDeletion();
  expect(countDependents(earlier, office.id)).toEqual([1, 1, 1, 1]);
});

test('deleting a scene deletes its timer, and no other', () => {
  const { earlier, scene } = createTwoPhones();
  const [, groupTimerId] = earlier.data.timers.keys();
  earlier.commit(...deleteRecord(earlier.data, 'scenes', scene.id));
  expect([...earlier.data.timers.keys()]).toEqual([groupTimerId]);
});

test('a scene that is edited meanwhile keeps the entry of the deleted group', () => {
  const { earlier, scene, corridor, undoDeletion } = createDeletion();
  setSceneLevel(earlier, earlier.data.scenes.get(scene.id), corridor, 90);
  undoDeletion();
  expect(earlier.data.scenes.get(scene.id).entries.map(({ level }) => level)).toEqual([40, 90]);
});

test('a light that has joined another group meanwhile stays there', () => {
  const { earlier, light, corridor, undoDeletion } = createDeletion();
  earlier.commit(...moveDevices(earlier.data, [light.id], corridor.id));
  undoDeletion();
  expect(earlier.data.devices.get(light.id).groupIds).toEqual([corridor.id]);
});

test('a predefined group does not inherit from the deleted one with its ID', () => {
  const { earlier, office } = createDeletion();
  earlier.commit({ type: 'put', collection: 'groups', record: office, predefined: {} });
  expect(countDependents(earlier, office.id)).toEqual([0, 0, 0, 0]);
});

test('a predefined room does not inherit the light in a row of the deleted one', () => {
  const school = createSchoolPhone();
  const { phone } = school;
  const room = school.getRoom('101');
  const light = phone.addDevice({ groupIds: [room.id, school.getRow('101', 'Wall').id] });
  phone.commit(...deleteRecord(phone.data, 'groups', room.id));
  phone.commit({ type: 'put', collection: 'groups', record: room, predefined: {} });
  expect(phone.data.devices.get(light.id).groupIds).toEqual([]);
});

test('two rooms that are linked to each other travel in a file', () => {
  const { earlier, later, office, corridor } = createTwoPhones();
  for (const [room, other] of [
    [office, corridor],
    [corridor, office],
  ])
    earlier.commit(
      ...changeLinkedRooms(earlier.data, room.id, { addedIds: [other.id], removedIds: [] }),
    );
  later.importZone(earlier.exportZone());
  expect(later.data.groups.get(corridor.id).linkedRoomIds).toEqual([office.id]);
});
