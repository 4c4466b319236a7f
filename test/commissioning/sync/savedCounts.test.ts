import { autorun } from 'mobx';

import { getRecord } from '../../../src/domain/records/selectors';
import { waitFor } from '../../../src/runtime/clock';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice } from '../../support/testSite';

async function createOffice(kinds: NodeKind[] = ['fixture', 'fixture']) {
  const office = await createCommissionedGroup(kinds);
  const { site, phone, groupId } = office;
  const { session } = phone;
  return {
    ...office,
    session,
    countMembers: () => session.groups.getSavedCounts(groupId),
    async editOffline(edit: () => void) {
      phone.fakeTransport.setBluetoothState('off');
      edit();
      await site.clock.advanceTime(1000);
    },
    async createScene() {
      const entries = [{ groupId, level: 50, cctK: 3000 }];
      const sceneId = session.scenes.create({ name: 'Evening', entries });
      await site.waitForSync(phone);
      return getRecord(session.data, 'scenes', sceneId);
    },
  };
}

describe('a fixture that failed to be added', () => {
  async function failAdding(opcode: 'CONFIG_COMPOSITION_GET' | 'CONFIG_SUBSCRIPTION_GET') {
    const office = await createOffice();
    const { site, session, groupId } = office;
    const scene = await office.createScene();
    const node = site.mesh.addNode('fixture');
    node.addFault({ effect: 'ignore', opcode });
    session.addQueue.add([{ uuid: node.uuid, typeHint: 'fixture' }], { groupId });
    await site.clock.waitUntil(() => !session.addQueue.isRunning);
    await site.waitForSync(office.phone);
    return { ...office, scene, node };
  }

  it('counts as failed in its group', async () => {
    const { countMembers } = await failAdding('CONFIG_SUBSCRIPTION_GET');

    expect(countMembers()).toMatchObject({ total: 3, saved: 2, failed: 1 });
  });

  it('counts as failed in a group that it has left, and whose address it still holds', async () => {
    const { site, phone, session, node, countMembers } =
      await failAdding('CONFIG_SUBSCRIPTION_GET');

    session.devices.move([findDevice(phone, node).id], null);
    await site.clock.advanceTime(1000);

    expect(countMembers()).toMatchObject({ total: 3, saved: 2, failed: 1 });
  });

  it('counts as failed in the zone', async () => {
    const { session } = await failAdding('CONFIG_SUBSCRIPTION_GET');

    expect(session.sync.counts).toMatchObject({ total: 3, saved: 2, failed: 1 });
  });

  it('counts as failed in a scene of its group, although its models are unknown', async () => {
    const { session, scene } = await failAdding('CONFIG_COMPOSITION_GET');

    expect(session.scenes.getSavedCounts(scene)).toMatchObject({ total: 3, failed: 1 });
  });
});

describe('a light that was taken out of its group without a connection', () => {
  async function removeMember() {
    const office = await createOffice();
    const { session, groupId, deviceIds } = office;
    const scene = await office.createScene();
    const timerId = session.timers.create({
      time: '18:00',
      weekdays: 0x1f,
      action: 'off',
      groupIds: [groupId],
      enabled: true,
    });
    await office.site.waitForSync(office.phone);
    await office.editOffline(() =>
      session.groups.changeMembers(groupId, { addedIds: [], removedIds: [deviceIds[1]] }),
    );
    return { ...office, scene, timer: getRecord(session.data, 'timers', timerId) };
  }

  it('counts as waiting in the group', async () => {
    const { countMembers } = await removeMember();

    expect(countMembers()).toMatchObject({ total: 2, saved: 1, waiting: 1 });
  });

  it('counts as waiting in the scene that it still holds', async () => {
    const { session, scene } = await removeMember();

    expect(session.scenes.getSavedCounts(scene)).toMatchObject({ total: 2, waiting: 1 });
  });

  it('counts as waiting in the timer that it still runs', async () => {
    const { session, timer } = await removeMember();

    expect(session.timers.getSavedCounts(timer)).toMatchObject({ total: 2, waiting: 1 });
  });

  it('leaves the count once it has confirmed', async () => {
    const { site, phone, countMembers } = await removeMember();

    phone.fakeTransport.setBluetoothState('ready');
    await site.waitForSync(phone);

    expect(countMembers()).toMatchObject({ total: 1, saved: 1 });
  });
});

test('a sleeping sensor counts in its former group until it has its new address', async () => {
  const office = await createOffice(['fixture', 'batteryCeilingSensor']);
  const { site, phone, session, deviceIds } = office;
  await site.clock.waitUntil(() => !office.nodes[1].isAwake);

  session.devices.move([deviceIds[1]], session.groups.create('Kitchen'));
  await site.waitForSync(phone);

  expect(office.countMembers()).toMatchObject({ total: 2, saved: 1, waiting: 1 });
});

describe('a fixture that was reset', () => {
  async function resetFixture() {
    const office = await createOffice();
    const scene = await office.createScene();
    office.nodes[1].factoryReset();
    const checkZone = async () => {
      await office.site.clock.resolvePromise(office.session.deviceCheck.checkZone());
      await office.site.clock.advanceTime(1000);
    };
    return { ...office, scene, checkZone };
  }

  it('is saved in no count after a check', async () => {
    const { session, scene, countMembers, checkZone } = await resetFixture();

    await checkZone();

    const counts = [session.sync.counts, countMembers(), session.scenes.getSavedCounts(scene)];
    expect(counts).toMatchObject(Array(3).fill({ total: 2, saved: 1, failed: 1 }));
  });

  it('counts as failed once Discover has listed it', async () => {
    const { site, session } = await resetFixture();

    session.discovery.start();
    await site.clock.advanceTime(3000);

    expect(session.sync.counts).toMatchObject({ saved: 1, failed: 1 });
  });

  it('still counts as failed after a restart', async () => {
    const { site, phone, session, checkZone } = await resetFixture();
    await checkZone();

    const { sync } = phone.restart().app.openZone(session.zoneId);
    await site.clock.advanceTime(1000);

    expect(sync.counts).toMatchObject({ saved: 1, failed: 1 });
  });

  it('counts as saved once it has been added again', async () => {
    const { site, phone, session, nodes, checkZone } = await resetFixture();
    await checkZone();

    await site.addDevices(phone, [nodes[1]]);

    expect(session.sync.counts).toMatchObject({ total: 2, saved: 2 });
  });
});

test('an observed count is computed at most five times in a second of sync steps', async () => {
  const office = await createOffice(Array<NodeKind>(8).fill('fixture'));
  const { site, session, groupId } = office;
  session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300, turnOnLevel: 70 });
  const countMembers = jest.fn(() => session.sync.countDevices(office.deviceIds));
  const stopObserving = autorun(countMembers);
  countMembers.mockClear();

  await site.clock.advanceTime(1000);
  stopObserving();

  expect(countMembers.mock.calls.length).toBeGreaterThan(0);
  expect(countMembers.mock.calls.length).toBeLessThanOrEqual(5);
});

describe('a scene of the last group of a large zone, one task after it was created', () => {
  async function createLateScene() {
    const office = await createOffice(Array<NodeKind>(42).fill('fixtureWithoutSensor'));
    const { site, phone, session } = office;
    const groupId = await site.commissionGroup(phone, 'Kitchen', [site.mesh.addNode('fixture')]);
    phone.fakeTransport.setBluetoothState('off');
    const entries = [{ groupId, level: 50, cctK: 3000 }];
    const sceneId = session.scenes.create({ name: 'Evening', entries });
    await site.clock.resolvePromise(waitFor(site.clock, 0));
    return { ...office, scene: getRecord(session.data, 'scenes', sceneId) };
  }

  it('is saved in no light', async () => {
    const { session, scene } = await createLateScene();

    expect(session.scenes.getSavedCounts(scene)).toMatchObject({ total: 1, saved: 0 });
  });

  it('leaves the zone unsaved until each device has been compared', async () => {
    const { site, session } = await createLateScene();
    expect(session.sync.counts.saved).toBeLessThan(43);

    await site.clock.advanceTime(1000);

    expect(session.sync.counts).toMatchObject({ total: 43, saved: 42, waiting: 1 });
  });
});

test('no member counts as waiting while a saved zone opens', async () => {
  const { phone, session, groupId } = await createOffice();

  const { groups } = phone.restart().app.openZone(session.zoneId);

  expect(groups.getSavedCounts(groupId)).toMatchObject({ total: 2, waiting: 0 });
});
