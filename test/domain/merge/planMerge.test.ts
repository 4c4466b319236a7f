import { updateDevice } from '../../../src/domain/edits/deviceEdits';
import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { editTimer } from '../../../src/domain/edits/timerEdits';
import { moveNightlyReturn, setWorkingHours } from '../../../src/domain/edits/workingHoursEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { createMeshNetwork } from '../../../src/storage/meshNetwork';
import { createPopulatedPhone } from '../../support/DataPhone';

/** The second phone's clock is later, so what it creates is the newer of two records. */
async function createTwoPhones() {
  const local = createPopulatedPhone();
  const remote = local.createPeer(2);
  await remote.clock.advanceTime(1000);
  const [office, corridor] = local.data.groups.values();
  const [light, wallSwitch] = local.data.devices.values();
  const merge = () => local.importZone(remote.exportZone());
  return { local, remote, office, corridor, light, wallSwitch, merge };
}

describe('edits', () => {
  test("keeps one phone's rename and the other's timeout", async () => {
    const { local, remote, office, merge } = await createTwoPhones();
    local.commit(updateGroup(office.id, { name: 'Studio' }));
    remote.commit(updateGroup(office.id, { occupancyTimeoutS: 120 }));
    merge();
    expect(local.data.groups.get(office.id)).toMatchObject({
      name: 'Studio',
      occupancyTimeoutS: 120,
    });
  });

  test("keeps one phone's working hours and the other's nightly return", async () => {
    const { local, remote, merge } = await createTwoPhones();
    const workingHours = { weekdays: 0x3f, start: '08:00', end: '20:00' };
    local.commit(...moveNightlyReturn(local.data, '03:00'));
    remote.commit(...setWorkingHours(remote.data, workingHours));
    merge();
    expect(local.data.zone).toMatchObject({ workingHours, nightlyReturnTime: '03:00' });
  });

  test('takes the value with the higher revision', async () => {
    const { local, remote, light, merge } = await createTwoPhones();
    local.commit(updateDevice(light.id, { name: 'Earlier' }));
    remote.addDevice();
    remote.commit(updateDevice(light.id, { name: 'Later' }));
    merge();
    expect(local.data.devices.get(light.id).name).toBe('Later');
  });

  test("takes a timer's target and action from the same phone", async () => {
    const { local, remote, office, merge } = await createTwoPhones();
    const { id } = [...local.data.timers.values()].find((timer) =>
      timer.groupIds.includes(office.id),
    );
    const [sceneId] = local.data.scenes.keys();
    local.commit(...editTimer(local.data, id, { action: 'recall', sceneId }));
    remote.addDevice();
    remote.commit(...editTimer(remote.data, id, { action: 'on' }));
    merge();
    expect(local.data.timers.get(id)).toMatchObject({
      groupIds: [office.id],
      action: 'on',
    });
  });

  test("takes a walk test's results from the same phone", async () => {
    const { local, remote, office, light, merge } = await createTwoPhones();
    const update = { type: 'update', collection: 'walkTests', id: office.id };
    const sensors = [{ deviceId: light.id, detectionCount: 0 }];
    local.commit({ ...update, fields: { finishedAt: 1, sensors } });
    remote.addDevice();
    remote.commit({ ...update, fields: { finishedAt: 2, didLightsTimeOut: false } });
    merge();
    expect(local.data.walkTests.get(office.id)).toEqual(remote.data.walkTests.get(office.id));
  });

  test('does not bring back a removed device from an older file, and keeps its key', async () => {
    const { local, light, merge } = await createTwoPhones();
    local.commit(...deleteRecord(local.data, 'nodes', light.id));
    merge();
    expect([local.data.devices.has(light.id), local.data.removedDevices.get(light.id)]).toEqual([
      false,
      light,
    ]);
  });

  test('exports again after a device joined a group that the other phone deleted', async () => {
    const { local, remote, corridor, merge } = await createTwoPhones();
    local.commit(...deleteRecord(local.data, 'groups', corridor.id));
    const device = remote.addDevice({ groupIds: [corridor.id] });
    merge();
    expect(local.createPeer(3).data.devices.has(device.id)).toBe(true);
  });
});

describe('preview', () => {
  test('lists what is added, changed and removed', async () => {
    const { remote, light, office, merge } = await createTwoPhones();
    remote.addGroup('Lobby');
    remote.commit(
      updateGroup(office.id, { occupancyTimeoutS: 120 }),
      ...deleteRecord(remote.data, 'nodes', light.id),
    );
    expect(merge()).toMatchObject({
      added: [{ kind: 'groups', name: 'Lobby' }],
      changed: [{ kind: 'groups', name: 'Open office', fields: ['occupancyTimeoutS'] }],
      removed: [{ kind: 'devices', name: 'Desk light' }],
      conflicts: [],
    });
  });

  test('reports no change for a file that was imported before', async () => {
    const { remote, merge } = await createTwoPhones();
    remote.addDevice();
    merge();
    expect(merge().hasChanges).toBe(false);
  });
});

describe('statuses', () => {
  test("takes a new device's confirmed settings from the file", async () => {
    const { local, remote, merge } = await createTwoPhones();
    const { id } = remote.addDevice();
    remote.confirmSettings(id, [{ kind: 'appKey', value: true }]);
    merge();
    expect(local.restart().listSettingStates(id)).toEqual([
      { state: 'confirmed', setting: { kind: 'appKey', value: true } },
    ]);
  });

  test('marks a setting that the phones confirmed differently as merged', async () => {
    const { local, remote, light, merge } = await createTwoPhones();
    remote.commit(updateDevice(light.id, { disableMotion: true }));
    remote.confirmSettings(light.id, [{ kind: 'defaultTtl', value: 5 }]);
    merge();
    expect(local.listSettingStates(light.id).slice(0, 2)).toMatchObject([
      { state: 'confirmed', setting: { kind: 'appKey' } },
      { state: 'merged', setting: { kind: 'defaultTtl' } },
    ]);
  });
});

describe('conflicts', () => {
  test('marks the newer of two devices whose elements overlap', async () => {
    const { local, remote, merge } = await createTwoPhones();
    const older = local.addDevice({ name: 'Older', elementCount: 3 });
    const newer = remote.addDevice({
      name: 'Newer',
      unicastAddress: older.node.unicastAddress + 2,
    });
    expect(merge().conflicts).toMatchObject([
      { kind: 'unicastAddress', name: 'Newer', otherName: 'Older' },
    ]);
    expect(local.data.nodes.get(newer.id)).toMatchObject({
      hasAddressConflict: true,
      isManaged: false,
      state: 'failed',
    });
  });

  test('moves the newer of two groups to free addresses', async () => {
    const { local, remote, merge } = await createTwoPhones();
    const older = local.addGroup('Older');
    const newer = remote.addGroup('Newer', { groupAddress: older.sensorAddress });
    expect(merge().conflicts).toMatchObject([{ kind: 'groupAddress', name: 'Newer' }]);
    expect(local.data.groups.get(newer.id).groupAddress).toBe(older.sensorAddress + 1);
  });

  test('numbers the newer of two groups with one name', async () => {
    const { local, remote, merge } = await createTwoPhones();
    local.addGroup('Lobby');
    const newer = remote.addGroup('lobby');
    merge();
    expect(local.data.groups.get(newer.id).name).toBe('lobby 2');
  });

  test('renumbers the newer of two scenes', async () => {
    const { local, remote, office, merge } = await createTwoPhones();
    const { sceneNumber } = local.addScene('Older', [office]);
    const newer = remote.addScene('Newer', [office], { sceneNumber });
    expect(merge().conflicts).toMatchObject([{ kind: 'sceneNumber', name: 'Newer' }]);
    expect(local.data.scenes.get(newer.id).sceneNumber).toBe(sceneNumber + 1);
  });

  test('keeps the later record of a device that two phones added, with its bindings', async () => {
    const { local, remote, wallSwitch, merge } = await createTwoPhones();
    const older = local.addDevice();
    const bindingId = `${wallSwitch.id}:1`;
    local.commit({
      type: 'update',
      collection: 'bindings',
      id: bindingId,
      fields: { targetType: 'fixture', targetId: older.id },
    });
    const newer = remote.addDevice({ macOrUuid: older.node.macOrUuid });
    expect(merge().conflicts).toMatchObject([{ kind: 'sameDevice' }]);
    expect([
      local.data.removedDevices.has(older.id),
      local.data.bindings.get(bindingId).targetId,
    ]).toEqual([true, newer.id]);
  });

  test('replaces a source address that the other phone also used', async () => {
    const { local, remote, merge } = await createTwoPhones();
    const network = createMeshNetwork(local.document, local.random);
    const address = network.getSourceAddress();
    remote.addDevice();
    remote.commit({
      type: 'update',
      collection: 'installations',
      id: remote.document.installationId,
      fields: { sourceAddresses: [address] },
    });
    expect(merge().conflicts).toEqual([{ kind: 'sourceAddress', address }]);
    expect(network.getSourceAddress()).not.toBe(address);
  });
});
