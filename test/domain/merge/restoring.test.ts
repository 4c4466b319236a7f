import { moveDevices } from '../../../src/domain/edits/deviceEdits';
import { createTimer } from '../../../src/domain/edits/timerEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { createPopulatedPhone } from '../../support/DataPhone';

function createPhoneWithBackup() {
  const phone = createPopulatedPhone();
  const backup = phone.exportZone();
  const [office, corridor] = phone.data.groups.values();
  const [light, wallSwitch] = phone.data.devices.values();
  const [scene] = phone.data.scenes.values();
  const [sceneTimer, groupTimer] = phone.data.timers.values();
  const remove = (collection, { id }) => phone.commit(...deleteRecord(phone.data, collection, id));
  const listOffers = () => phone.planImport(backup).preview.restorableItems;
  const restore = (...records) => {
    const offers = listOffers().filter((offer) => records.some(({ id }) => id === offer.id));
    return phone.importZone(backup, new Map(offers.map(({ key }) => [key, 'file'])));
  };
  return {
    phone,
    backup,
    office,
    corridor,
    light,
    wallSwitch,
    scene,
    sceneTimer,
    groupTimer,
    remove,
    listOffers,
    restore,
  };
}

function listContent({ data }) {
  const collections = [
    data.devices,
    data.groups,
    data.scenes,
    data.timers,
    data.bindings,
    data.circadian,
  ];
  const byGroup = (first, second) => first.groupId.localeCompare(second.groupId);
  return collections.map((records) =>
    Object.fromEntries(
      [...records].map(([id, record]) => [
        id,
        { ...record, entries: record.entries?.toSorted(byGroup) },
      ]),
    ),
  );
}

test('offers a deleted scene once, with its timer', () => {
  const { scene, remove, listOffers } = createPhoneWithBackup();
  remove('scenes', scene);
  expect(listOffers()).toMatchObject([{ name: 'Evening', relatedKinds: ['timers'] }]);
});

test('restores nothing unasked', () => {
  const { phone, backup, scene, remove } = createPhoneWithBackup();
  remove('scenes', scene);
  phone.importZone(backup);
  expect(phone.data.scenes.size).toBe(0);
});

test('needs no confirmation for a backup that only restores', () => {
  const { scene, remove, restore } = createPhoneWithBackup();
  remove('scenes', scene);
  expect(restore(scene)).toMatchObject({ hasChanges: true, needsConfirmation: false });
});

test('restores groups with their members, buttons, timers, curves and scene levels', () => {
  const { phone, office, corridor, remove, restore } = createPhoneWithBackup();
  const expected = listContent(phone);
  remove('groups', office);
  remove('groups', corridor);
  restore(office, corridor);
  expect(listContent(phone.restart())).toEqual(expected);
});

test('restores a cleared button', () => {
  const { phone, remove, restore } = createPhoneWithBackup();
  const [binding] = phone.data.bindings.values();
  remove('bindings', binding);
  restore(binding);
  expect(phone.data.bindings.get(binding.id)).toEqual(binding);
});

test('restores the scene that a chosen timer recalls', () => {
  const { phone, scene, sceneTimer, remove, restore } = createPhoneWithBackup();
  remove('timers', sceneTimer);
  remove('scenes', scene);
  restore(sceneTimer);
  expect([phone.data.timers.has(sceneTimer.id), phone.data.scenes.has(scene.id)]).toEqual([
    true,
    true,
  ]);
});

test('leaves a timer deleted that was deleted before its scene', () => {
  const { phone, scene, sceneTimer, remove, restore } = createPhoneWithBackup();
  remove('timers', sceneTimer);
  remove('scenes', scene);
  restore(scene);
  expect([phone.data.timers.has(sceneTimer.id), phone.data.scenes.has(scene.id)]).toEqual([
    false,
    true,
  ]);
});

test('restores a scene and its timer that are both chosen', () => {
  const { phone, scene, sceneTimer, remove, restore } = createPhoneWithBackup();
  remove('timers', sceneTimer);
  remove('scenes', scene);
  restore(scene, sceneTimer);
  expect(phone.data.timers.get(sceneTimer.id)).toEqual(sceneTimer);
});

test('makes a restored scene the default again', () => {
  const { phone, scene, office, restore } = createPhoneWithBackup();
  phone.addScene('Morning', [office]);
  phone.commit(...deleteRecord(phone.data, 'scenes', scene.id));
  restore(scene);
  expect(phone.data.zone.defaultSceneId).toBe(scene.id);
});

test('leaves its number and name to a scene that has taken them', () => {
  const { phone, scene, office, remove, restore } = createPhoneWithBackup();
  remove('scenes', scene);
  const successor = phone.addScene('Evening', [office]);
  restore(scene);
  expect([phone.data.scenes.get(successor.id), phone.data.scenes.get(scene.id)]).toMatchObject([
    { name: 'Evening', sceneNumber: 1 },
    { name: 'Evening 2', sceneNumber: 2 },
  ]);
});

test('gives a restored group and the one that has taken its address different addresses', () => {
  const { phone, office, remove, restore } = createPhoneWithBackup();
  remove('groups', office);
  phone.addGroup('Lobby', { groupAddress: office.groupAddress });
  restore(office);
  expect(new Set([...phone.data.groups.values()].map((group) => group.groupAddress)).size).toBe(3);
});

test('leaves a light in the group that it has joined since', () => {
  const { phone, office, corridor, light, remove, restore } = createPhoneWithBackup();
  remove('groups', office);
  phone.commit(...moveDevices(phone.data, [light.id], corridor.id));
  restore(office);
  expect(phone.data.devices.get(light.id).groupIds).toEqual([corridor.id]);
});

test('offers neither a removed switch nor its buttons', () => {
  const { wallSwitch, remove, listOffers } = createPhoneWithBackup();
  remove('nodes', wallSwitch);
  expect(listOffers()).toEqual([]);
});

test('refuses a timer that contradicts a newer one', () => {
  const { phone, groupTimer, remove, restore } = createPhoneWithBackup();
  remove('timers', groupTimer);
  phone.commit(...createTimer(phone.data, 'newer', { ...groupTimer, action: 'on' }));
  expect(() => restore(groupTimer)).toThrow(/conflictingTimers/);
});

test('passes a restored scene to a phone that has seen its deletion', () => {
  const { phone, scene, remove, restore } = createPhoneWithBackup();
  remove('scenes', scene);
  const coworker = phone.createPeer(2);
  restore(scene);
  expect(coworker.importZone(phone.exportZone()).editConflicts).toEqual([]);
  expect(coworker.data.scenes.get(scene.id)).toEqual(scene);
});
