import { updateNode } from '../../../src/domain/edits/nodeEdits';
import { ModelId } from '../../../src/mesh/models';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import type { TestPhone } from '../../support/TestPhone';
import { findDevice } from '../../support/testSite';
import { waitForTuning } from '../../support/tunedFloor';

async function createRoom(kinds: NodeKind[] = ['fixture', 'fixture']) {
  const room = await createCommissionedGroup(kinds);
  await waitForTuning(room);
  room.phone.fakeTransport.sentMessages.length = 0;
  return { ...room, sync: room.phone.session.sync };
}

function listWrites(phone: TestPhone) {
  return phone.fakeTransport.sentMessages.filter(({ opcode }) => !opcode.endsWith('_GET'));
}

function reopenZone(phone: TestPhone) {
  const { id } = phone.session.data.zone;
  const restarted = phone.restart();
  restarted.app.openZone(id);
  return restarted;
}

describe('SyncEngine', () => {
  it('sends only the setting that changed', async () => {
    const { site, phone, groupId } = await createRoom();

    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(phone);

    const params = { property: 'runTimeMs', value: 300_000 };
    expect(listWrites(phone).map((message) => message.params)).toEqual([params, params]);
  });

  it('sends nothing for a rename', async () => {
    const { site, phone, nodes, deviceIds } = await createRoom();

    phone.session.devices.rename(deviceIds[0], 'Desk');
    await site.waitForSync(phone);

    expect(findDevice(phone, nodes[0]).name).toBe('Desk');
    expect(listWrites(phone)).toEqual([]);
  });

  it('deletes the subscriptions of the group that a light has left', async () => {
    const { site, phone, nodes, deviceIds } = await createRoom();

    phone.session.devices.move([deviceIds[0]], null);
    await site.waitForSync(phone);

    expect(nodes[0].listSubscriptions(ModelId.ctlServer)).toEqual([]);
    expect(nodes[0].listSubscriptions(ModelId.lcServer)).toEqual([]);
  });

  it('shows an edit as waiting while disconnected', async () => {
    const { site, phone, groupId, sync } = await createRoom();
    phone.fakeTransport.setBluetoothState('off');

    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.clock.advanceTime(60_000);

    expect(sync.counts).toEqual({
      total: 2,
      saved: 0,
      waiting: 2,
      failed: 0,
      outdated: 0,
      comparing: 0,
    });
  });

  it('sends a waiting edit after a restart', async () => {
    const { site, phone, nodes, groupId } = await createRoom();
    phone.fakeTransport.setBluetoothState('off');
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });

    await site.waitForSync(reopenZone(phone));

    expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(300_000);
  });

  it('writes the old value again when an edit with an unknown outcome is reverted', async () => {
    const { site, phone, nodes, groupId } = await createRoom(['fixture']);
    nodes[0].addFault({ effect: 'dropReply', opcode: 'LIGHT_LC_PROPERTY_SET' });
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(phone);
    expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(300_000);
    nodes[0].clearFaults();

    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 900 });
    await site.waitForSync(phone);

    expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(900_000);
  });

  it('fails only the unreachable device', async () => {
    const { site, phone, nodes, groupId, deviceIds, sync } = await createRoom();
    nodes[1].cutPower();

    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(phone);

    expect(sync.countDevices(deviceIds)).toEqual({
      total: 2,
      saved: 1,
      waiting: 0,
      failed: 1,
      outdated: 0,
      comparing: 0,
    });
    expect(sync.getProgress(deviceIds[1]).cause).toBe('notResponding');
  });

  it('syncs a failed device by itself once it has power again', async () => {
    const { site, phone, nodes, groupId, deviceIds, sync } = await createRoom();
    nodes[1].cutPower();
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(phone);
    expect(sync.getProgress(deviceIds[1]).status).toBe('failed');

    nodes[1].restorePower();
    await site.clock.advanceTime(30_000);

    expect(sync.getProgress(deviceIds[1]).status).toBe('saved');
  });

  it('advances the last synced time only when every device has confirmed', async () => {
    const { site, phone, nodes, groupId, sync } = await createRoom();
    const { lastSyncedAt } = sync;
    nodes[1].cutPower();
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(phone);
    expect(sync.lastSyncedAt).toBe(lastSyncedAt);

    nodes[1].restorePower();
    sync.retry();
    await site.waitForSync(phone);

    expect(sync.lastSyncedAt).toBeGreaterThan(lastSyncedAt ?? Infinity);
  });

  it('keeps a sleeping sensor waiting, and syncs it after its next message', async () => {
    const { site, phone, nodes, deviceIds, sync } = await createRoom([
      'fixture',
      'batteryCeilingSensor',
    ]);
    await site.clock.advanceTime(120_000);
    phone.session.devices.setSwitchMode(deviceIds[1], true);
    await site.clock.advanceTime(12_000);
    expect(sync.getProgress(deviceIds[1])).toMatchObject({ status: 'waiting', isAsleep: true });

    nodes[1].wake();
    nodes[1].triggerMotion();
    await site.clock.advanceTime(2000);

    expect(sync.getProgress(deviceIds[1]).status).toBe('saved');
  });

  it('binds again a device that lost its bindings, when a setting gets no reply', async () => {
    const { site, phone, nodes, groupId } = await createRoom(['fixture']);
    nodes[0].clearBindings();

    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.clock.advanceTime(60_000);

    expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(300_000);
  });

  it('reports a storage failure, and sends nothing that it could not mark', async () => {
    const { site, phone, groupId, deviceIds, sync } = await createRoom(['fixture']);
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    phone.keyValueStore.beforeWrite = () => {
      throw new Error('Disk full');
    };

    await site.waitForSync(phone);

    expect(sync.getProgress(deviceIds[0]).cause).toBe('storage');
    expect(listWrites(phone)).toEqual([]);
  });

  it('leaves an unmanaged device alone', async () => {
    const { site, phone, nodes, groupId, deviceIds } = await createRoom();
    phone.session.context.document.commit([updateNode(deviceIds[0], { isManaged: false })]);

    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(phone);

    expect(listWrites(phone)).toHaveLength(1);
    expect(nodes.map((node) => node.output.state.lc.properties.runTimeMs)).toEqual([
      900_000, 300_000,
    ]);
  });

  it('writes an invalidated setting of a paused device only after it is resumed', async () => {
    const { site, phone, deviceIds, sync } = await createRoom(['fixture']);
    const resume = await sync.pauseDevices(deviceIds);
    sync.invalidate(deviceIds[0], [{ kind: 'lcMode' }]);
    await site.waitForSync(phone);
    expect(listWrites(phone)).toEqual([]);

    resume();
    await site.waitForSync(phone);

    expect(listWrites(phone).map(({ opcode }) => opcode)).toEqual(['LIGHT_LC_MODE_SET']);
  });

  it('restores the timeout of a walk test after a crash', async () => {
    const { site, phone, nodes, groupId } = await createRoom(['fixture']);
    await site.clock.resolvePromise(phone.session.walkTest.start(groupId));
    expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(15_000);

    await site.waitForSync(reopenZone(phone));

    expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(900_000);
  });
});
