import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { planLine } from '../../support/floorPlans';
import { createKineticRoom } from '../../support/kineticRoom';
import { createCommissionedFloor } from '../../support/testFloor';
import { createTestRoom } from '../../support/testRoom';
import { TRANSPORT_KINDS, type TestSiteOptions } from '../../support/testSite';

async function createRoom(kinds: NodeKind[], transport?: TestSiteOptions['transport']) {
  const office = await createTestRoom({ kinds, transport });
  const { batchRemoval } = office.session;
  const deviceIds = office.nodes.map(office.getDeviceId);
  return {
    ...office,
    batchRemoval,
    deviceIds,
    removeDevices: (ids = deviceIds) => office.clock.resolvePromise(batchRemoval.start(ids)),
    listStates: () => deviceIds.map((id) => batchRemoval.getState(id)),
  };
}

/** Of three lights, the first two are removed, and the second has no power. */
async function removeWithOneUnpowered() {
  const office = await createRoom(['onOffFixture', 'onOffFixture', 'onOffFixture']);
  office.nodes[1].cutPower();
  await office.removeDevices(office.deviceIds.slice(0, 2));
  return { ...office, listStates: () => office.listStates().slice(0, 2) };
}

it.each(TRANSPORT_KINDS)(
  'resets every device of a zone, over the %s transport',
  async (transport) => {
    const office = await createRoom(
      ['fixture', 'wallSwitch', 'ceilingSensor', 'fixture'],
      transport,
    );

    await office.removeDevices();

    expect(office.listStates()).toEqual(Array(4).fill('removed'));
    expect(office.nodes.filter((node) => node.isProvisioned)).toEqual([]);
  },
);

it('resets the far end of a corridor before the lights that relay to it', async () => {
  const plan = planLine({ deviceCount: 8, roomSize: 2, spacingM: 12 });
  const { site, phone } = await createCommissionedFloor(plan, { kind: 'onOffFixture' });
  const { batchRemoval, data } = phone.session;

  await site.clock.resolvePromise(batchRemoval.start([...data.devices.keys()].reverse()));

  // The air may lose a node's one confirmation, which leaves it in the zone although it is reset.
  expect(site.mesh.nodes.filter((node) => node.isProvisioned)).toEqual([]);
});

it('does not blame the connection for a lost confirmation once the last proxy is reset', async () => {
  const office = await createRoom(['onOffFixture', 'onOffFixture'], 'ble');
  const [proxy, distant] = office.nodes;
  distant.addFault({ effect: 'ignore', opcode: 'CONFIG_NODE_RESET' });
  const completion = office.batchRemoval.start(office.deviceIds);
  await office.clock.waitUntil(() => office.listStates()[1] === 'unconfirmed');

  for (const node of [proxy, distant]) node.cutPower();
  await office.clock.resolvePromise(completion);

  expect(office.listStates()[1]).toBe('unconfirmed');
});

it('leaves a device that does not confirm in the zone', async () => {
  const { listStates } = await removeWithOneUnpowered();

  expect(listStates()).toEqual(['removed', 'unconfirmed']);
});

it('resets the remaining device on a retry', async () => {
  const { nodes, clock, batchRemoval, listStates } = await removeWithOneUnpowered();
  nodes[1].restorePower();

  await clock.resolvePromise(batchRemoval.retry());

  expect([listStates(), nodes[1].isProvisioned]).toEqual([['removed', 'removed'], false]);
});

it('does not report a force-removed device as reset', async () => {
  const { batchRemoval, listStates } = await removeWithOneUnpowered();

  batchRemoval.forceRemoveRemaining();

  expect(listStates()).toEqual(['removed', 'forced']);
});

it('blames no device while Bluetooth is off', async () => {
  const office = await createRoom(['onOffFixture', 'onOffFixture']);
  office.phone.fakeTransport.setBluetoothState('off');

  await office.removeDevices();

  expect(office.listStates()).toEqual(['notConnected', 'notConnected']);
});

it('resets no further device after a stop', async () => {
  const office = await createRoom(['onOffFixture', 'onOffFixture']);
  const completion = office.batchRemoval.start(office.deviceIds);

  office.batchRemoval.stop();
  await office.clock.resolvePromise(completion);

  expect(office.listStates()).toEqual(['kept', 'kept']);
});

it('reports both outputs of a node when one was chosen', async () => {
  const { batchRemoval, removeDevices } = await createRoom(['twoOutputActuator']);

  await removeDevices();

  expect(batchRemoval.devices.map(({ id }) => batchRemoval.getState(id))).toEqual([
    'removed',
    'removed',
  ]);
});

it('removes an EnOcean switch without resetting its light', async () => {
  const office = await createKineticRoom({ transport: 'fake' });
  const switchId = await office.addSwitch();

  await office.clock.resolvePromise(office.session.batchRemoval.start([switchId]));
  await office.waitForSync();

  expect([office.session.data.devices.size, office.listPairings()]).toEqual([
    2,
    [undefined, undefined],
  ]);
});
