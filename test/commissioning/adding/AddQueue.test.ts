import { autorun } from 'mobx';

import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { createTestSite, findDevice, TRANSPORT_KINDS } from '../../support/testSite';

describe.each(TRANSPORT_KINDS)('AddQueue over the %s transport', (transport) => {
  function createSite() {
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const { addQueue } = phone.session;
    const waitForQueue = () => site.clock.waitUntil(() => !addQueue.isRunning);
    const startAdding = (nodes: SimulatedNode[]) =>
      addQueue.add(
        nodes.map(({ uuid }) => ({ uuid, typeHint: null })),
        { groupId: null },
      );
    const listStates = () => addQueue.uuids.map((uuid) => addQueue.getItem(uuid)?.state);
    return { site, phone, addQueue, waitForQueue, startAdding, listStates };
  }

  it('gives addresses in queue order, advancing by the element count', async () => {
    const { site, phone } = createSite();
    const kinds = ['fixture', 'twoElementFixture', 'oneElementFixture'] as const;

    const devices = await site.addDevices(
      phone,
      kinds.map((kind) => site.mesh.addNode(kind)),
    );

    expect(devices.map(({ node }) => node.unicastAddress)).toEqual([1, 4, 6]);
  });

  it('detects each device type from its composition', async () => {
    const { site, phone } = createSite();
    const types = [
      'fixture',
      'ceilingSensor',
      'batteryCeilingSensor',
      'wallSwitch',
      'pirWallSwitch',
      'bridge',
    ] as const;

    const devices = await site.addDevices(
      phone,
      types.map((type) => site.mesh.addNode(type)),
    );

    expect(devices.map(({ type }) => type)).toEqual(types);
  });

  it('names a device after its type and short ID', async () => {
    const { site, phone } = createSite();
    const node = site.mesh.addNode('wallSwitch', { uuid: '4f2a'.padStart(32, '0') });

    const [device] = await site.addDevices(phone, [node]);

    expect(device.name).toBe('Switch 4F2A');
  });

  it.each(['fixture', 'wallSwitch'] as const)(
    'numbers a %s whose short ID is taken',
    async (kind) => {
      const { site, phone } = createSite();
      const nodes = ['0001', 'fff2'].map((hex) =>
        site.mesh.addNode(kind, { uuid: hex.padStart(32, '0') }),
      );

      const devices = await site.addDevices(phone, nodes);

      expect(devices.map(({ name }) => name.split(' ')[1])).toEqual(['0001', '0001-2']);
    },
  );

  it('provisions one device at a time, while an earlier one is verified', async () => {
    const { site, startAdding, waitForQueue, listStates } = createSite();
    const snapshots = new Set<string>();
    const stopObserving = autorun(() => snapshots.add(listStates().join()));

    startAdding(site.mesh.addNodes('fixture', 2));
    await waitForQueue();
    stopObserving();

    expect(snapshots).toContain('verifying,provisioning');
    expect(snapshots).not.toContain('provisioning,provisioning');
  });

  it('succeeds through the automatic retry after one refusal', async () => {
    const { site, addQueue, startAdding, waitForQueue } = createSite();
    const node = site.mesh.addNode('fixture');
    node.addFault({ effect: 'refuse', opcode: 'CONFIG_APP_KEY_ADD', count: 1 });

    startAdding([node]);
    await waitForQueue();

    expect(addQueue.getItem(node.uuid)).toMatchObject({ state: 'active', hasRetried: true });
  });

  it('fails a device that never confirms its subscription, and adds the rest', async () => {
    const { site, phone, startAdding, waitForQueue, listStates } = createSite();
    const nodes = site.mesh.addNodes('fixture', 3);
    nodes[1].addFault({ effect: 'ignore', opcode: 'CONFIG_SUBSCRIPTION_GET' });

    startAdding(nodes);
    await waitForQueue();

    expect(listStates()).toEqual(['active', 'failed', 'active']);
    expect(findDevice(phone, nodes[1]).node.state).toBe('failed');
  });

  it('finishes the started device and no other on stop', async () => {
    const { site, addQueue, startAdding, waitForQueue, listStates } = createSite();
    startAdding(site.mesh.addNodes('fixture', 3));

    addQueue.stop();
    await waitForQueue();

    expect(listStates()).toEqual(['active', 'stopped', 'stopped']);
  });

  it('waits while the app is in the background, and then resumes', async () => {
    const { site, phone, startAdding, waitForQueue, listStates } = createSite();
    startAdding(site.mesh.addNodes('fixture', 3));
    await site.clock.waitUntil(() => listStates()[0] === 'verifying');
    phone.system.setForeground(false);
    await site.clock.advanceTime(60_000);

    phone.system.setForeground(true);
    await waitForQueue();

    expect(listStates()).toEqual(['active', 'active', 'active']);
  });

  it('resumes its rows when the zone is closed and opened again', async () => {
    const { site, phone, startAdding, listStates } = createSite();
    const { zoneId } = phone.session;
    startAdding(site.mesh.addNodes('fixture', 3));
    await site.clock.waitUntil(() => listStates()[0] === 'verifying');
    phone.app.closeZone();
    await site.clock.advanceTime(60_000);

    const { addQueue } = phone.app.openZone(zoneId);
    await site.clock.waitUntil(() => !addQueue.isRunning);

    expect(addQueue.counts).toMatchObject({ total: 3, active: 3 });
  });

  it('does not resume its waiting rows when the zone stays closed for a day', async () => {
    const { site, phone, startAdding, listStates } = createSite();
    const { zoneId } = phone.session;
    startAdding(site.mesh.addNodes('fixture', 3));
    expect(listStates()).toEqual(['provisioning', 'discovered', 'discovered']);
    phone.app.closeZone();
    await site.clock.advanceTime(24 * 3600_000);

    const { addQueue } = phone.app.openZone(zoneId);

    expect(addQueue.isRunning).toBe(false);
  });

  describe('when a failed fixture is replaced', () => {
    async function replaceBoundFixture() {
      const { site, phone, addQueue, waitForQueue } = createSite();
      const [wallSwitch, failed] = [site.mesh.addNode('wallSwitch'), site.mesh.addNode('fixture')];
      const groupId = await site.commissionGroup(phone, 'Office', [wallSwitch, failed]);
      const { id, name } = findDevice(phone, failed);
      const switchDeviceId = findDevice(phone, wallSwitch).id;
      phone.session.switches.bind({
        switchDeviceId,
        button: 1,
        targetType: 'fixture',
        targetId: id,
        action: 'on',
      });
      await site.waitForSync(phone);
      failed.cutPower();
      const replacement = site.mesh.addNode('fixture');

      addQueue.add([{ uuid: replacement.uuid, typeHint: 'fixture' }], {
        groupId: null,
        replacedDeviceId: id,
      });
      await waitForQueue();
      await site.waitForSync(phone);
      return { site, phone, wallSwitch, replacement, groupId, failedId: id, failedName: name };
    }

    it('removes the failed fixture from the zone', async () => {
      const { phone, failedId } = await replaceBoundFixture();

      expect(phone.session.data.devices.has(failedId)).toBe(false);
    });

    it('gives the replacement its name and group', async () => {
      const { phone, replacement, failedName, groupId } = await replaceBoundFixture();

      expect(findDevice(phone, replacement)).toMatchObject({
        name: failedName,
        groupIds: [groupId],
      });
    });

    it('switches the replacement with the button that was bound to it', async () => {
      const { site, wallSwitch, replacement } = await replaceBoundFixture();

      wallSwitch.pressButton(1);
      await site.clock.advanceTime(5000);

      expect(replacement.getLight().level).toBe(100);
    });
  });

  it('keeps one record, with its name and group, for a device that was factory-reset', async () => {
    const { site, phone } = createSite();
    const node = site.mesh.addNode('fixture');
    const groupId = await site.commissionGroup(phone, 'Office', [node]);
    phone.session.devices.rename(findDevice(phone, node).id, 'Desk');
    node.factoryReset();

    await site.addDevices(phone, [node]);

    expect([...phone.session.data.devices.values()]).toMatchObject([
      { name: 'Desk', groupIds: [groupId] },
    ]);
  });
});
