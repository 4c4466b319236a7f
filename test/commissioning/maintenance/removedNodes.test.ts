import { getShortId } from '../../../src/domain/devices/shortId';
import { deleteReplacedNode, updateNode } from '../../../src/domain/edits/nodeEdits';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { createTestRoom, MINUTE_MS } from '../../support/testRoom';
import { findDevice, TRANSPORT_KINDS, type TestSiteOptions } from '../../support/testSite';

/** Longer than the interval at which removed nodes are asked. */
const PROBE_WAIT_MS = 3 * MINUTE_MS;

/** "Office" with a switch whose first button switches on "Desk", an unpowered light. */
async function createRoomWithFailedLight(transport: TestSiteOptions['transport'] = 'fake') {
  const office = await createTestRoom({
    transport,
    kinds: ['oneElementFixture', 'wallSwitch', 'oneElementFixture'],
  });
  const { site, session, clock } = office;
  const [, wallSwitch, failed] = office.nodes;
  const failedId = office.getDeviceId(failed);
  const switchDeviceId = office.getDeviceId(wallSwitch);
  const button = { switchDeviceId, button: 1, action: 'on' } as const;
  session.devices.rename(failedId, 'Desk');
  session.switches.bind({ ...button, targetType: 'fixture', targetId: failedId });
  await office.waitForSync();
  failed.cutPower();
  return {
    ...office,
    wallSwitch,
    failed,
    failedId,
    switchDeviceId,
    button,
    getButtonTarget: () => session.switches.listButtons(switchDeviceId)[0]?.targetName,
    async restorePower(node = failed) {
      node.restorePower();
      await clock.advanceTime(PROBE_WAIT_MS);
    },
    /** Gives the zone to a second phone, and disconnects the first. */
    async handOver() {
      const file = await exportZoneFile(site, office.phone);
      await site.disconnectPhone(office.phone);
      const secondPhone = site.createPhone();
      await importAndOpenZone(site, secondPhone, file);
      return secondPhone;
    },
    async replaceLight({ uuid } = site.mesh.addNode('oneElementFixture')) {
      session.addQueue.add([{ uuid, typeHint: null }], {
        groupId: null,
        replacedDeviceId: failedId,
      });
      await clock.waitUntil(() => !session.addQueue.isRunning);
      await clock.advanceTime(30_000);
    },
  };
}

describe('a replaced light that gets power again', () => {
  it.each(TRANSPORT_KINDS)('is reset, over the %s transport', async (transport) => {
    const { failed, replaceLight, restorePower } = await createRoomWithFailedLight(transport);
    await replaceLight();

    await restorePower();

    expect(failed.isProvisioned).toBe(false);
  });

  it('is not added back when it is heard', async () => {
    const { session, clock, failed, failedId, replaceLight } = await createRoomWithFailedLight();
    await replaceLight();

    failed.restorePower();
    await clock.advanceTime(10_000);
    session.removal.removedNodes.probeAddress(failed.address);
    await clock.advanceTime(10_000);

    expect(session.data.devices.has(failedId)).toBe(false);
  });

  it('is reported, also after a restart', async () => {
    const office = await createRoomWithFailedLight();
    await office.replaceLight();
    await office.restorePower();

    const { session } = await office.restartPhone();

    expect(session.removal.removedNodes.notices).toMatchObject([
      { device: { id: office.failedId }, outcome: 'reset' },
    ]);
  });

  it('is reset by a phone that imported the zone', async () => {
    const { failed, replaceLight, handOver, restorePower } = await createRoomWithFailedLight();
    await replaceLight();
    await handOver();

    await restorePower();

    expect(failed.isProvisioned).toBe(false);
  });

  it('is restored when its successor has been removed', async () => {
    const { site, phone, session, clock, failedId, ...office } = await createRoomWithFailedLight();
    const successor = site.mesh.addNode('oneElementFixture');
    await office.replaceLight(successor);
    await clock.resolvePromise(session.removal.remove(findDevice(phone, successor).id));

    await office.restorePower();

    expect(session.data.devices.get(failedId)?.name).toBe('Desk');
  });

  it('is restored and reported when a release that recorded no successor replaced it', async () => {
    const { session, failedId, restorePower, ...office } = await createRoomWithFailedLight();
    session.switches.unbind(office.switchDeviceId, 1);
    session.context.document.commit(deleteReplacedNode(session.data, failedId));

    await restorePower();

    expect(session.removal.removedNodes.notices).toMatchObject([{ outcome: 'restored' }]);
  });

  it('keeps working after it has been reset and added as a new device', async () => {
    const { site, phone, groupId, failed, ...office } = await createRoomWithFailedLight();
    await office.replaceLight();
    failed.factoryReset();
    failed.restorePower();

    await site.addDevices(phone, [failed], groupId);
    await office.clock.advanceTime(PROBE_WAIT_MS);

    expect(failed.isProvisioned).toBe(true);
  });

  it('keeps working in another zone', async () => {
    const { site, failed, ...office } = await createRoomWithFailedLight('ble');
    await office.replaceLight();
    failed.factoryReset();
    failed.restorePower();

    await site.commissionGroup(site.createPhoneWithZone(), 'Store', [failed]);
    await office.clock.advanceTime(PROBE_WAIT_MS);

    expect(failed.isProvisioned).toBe(true);
  });
});

describe('a working light whose successor fails to be added', () => {
  async function createFailedReplacement() {
    const office = await createRoomWithFailedLight();
    await office.restorePower();
    const successor = office.site.mesh.addNode('oneElementFixture');
    successor.addFault({ effect: 'ignore' });
    await office.replaceLight(successor);
    await office.clock.advanceTime(PROBE_WAIT_MS);
    return { ...office, successor };
  }

  it('is neither reset nor restored', async () => {
    const { session, failed, failedId } = await createFailedReplacement();

    expect([failed.isProvisioned, session.data.devices.has(failedId)]).toEqual([true, false]);
  });

  it('is reset once a retry has succeeded', async () => {
    const { session, clock, failed, successor } = await createFailedReplacement();
    successor.clearFaults();

    session.addQueue.retry(successor.uuid);
    await clock.advanceTime(MINUTE_MS);

    expect(failed.isProvisioned).toBe(false);
  });
});

it('resets a light that is replaced while it has power, without a notice', async () => {
  const { session, failed, replaceLight, restorePower } = await createRoomWithFailedLight();
  await restorePower();

  await replaceLight();

  expect([failed.isProvisioned, session.removal.removedNodes.notices]).toEqual([false, []]);
});

it('does not reset the light whose address a replaced one shared', async () => {
  const { session, nodes, failedId, replaceLight } = await createRoomWithFailedLight();
  const conflict = { unicastAddress: nodes[0].address, hasAddressConflict: true, isManaged: false };
  session.context.document.commit([updateNode(failedId, { ...conflict, state: 'failed' })]);

  await replaceLight();

  expect(nodes[0].isProvisioned).toBe(true);
});

it('does not reset the light that is in conflict with the address of a replaced one', async () => {
  const { session, nodes, getDeviceId, replaceLight, ...office } =
    await createRoomWithFailedLight();
  const sharedAddress = { unicastAddress: nodes[0].address };
  session.context.document.commit([
    updateNode(getDeviceId(nodes[0]), { hasAddressConflict: true, state: 'failed' }),
    updateNode(office.failedId, sharedAddress),
  ]);

  await replaceLight();

  expect(nodes[0].isProvisioned).toBe(true);
});

it('does not reset a force-removed light that a merge had brought back after its replacement', async () => {
  const { site, phone, failed, failedId, ...office } = await createRoomWithFailedLight();
  const earlierFile = await exportZoneFile(site, phone);
  await office.replaceLight();
  await site.disconnectPhone(phone);
  const secondPhone = site.createPhone();
  await importAndOpenZone(site, secondPhone, earlierFile);
  secondPhone.session.removal.forceRemove(failedId);
  await office.restorePower();
  await importAndOpenZone(site, secondPhone, await exportZoneFile(site, phone));

  secondPhone.session.removal.forceRemove(failedId);
  await office.clock.advanceTime(PROBE_WAIT_MS);

  expect(failed.isProvisioned).toBe(true);
});

describe('a force-removed light that gets power again', () => {
  it('is restored with its button by a phone that imported the zone', async () => {
    const office = await createRoomWithFailedLight();
    office.session.removal.forceRemove(office.failedId);
    const { session } = await office.handOver();

    await office.restorePower();

    expect(session.switches.listButtons(office.switchDeviceId)[0]?.targetName).toBe('Desk');
  });

  it('does not get back a button that was cleared before its removal', async () => {
    const { session, failedId, switchDeviceId, ...office } = await createRoomWithFailedLight();
    session.switches.unbind(switchDeviceId, 1);
    session.removal.forceRemove(failedId);

    await office.restorePower();

    expect([session.data.devices.has(failedId), office.getButtonTarget()]).toEqual([true, null]);
  });

  it('is switched on by the button that was bound to it', async () => {
    const office = await createRoomWithFailedLight();
    const { session, clock, failed, failedId } = office;
    session.removal.forceRemove(failedId);
    await office.restorePower();
    session.lights.setOn({ type: 'device', id: failedId }, false);
    await clock.advanceTime(5000);
    await office.disconnectPhone();

    office.wallSwitch.pressButton(1);
    await clock.advanceTime(5000);

    expect(failed.getLight().level).toBe(100);
  });

  it('leaves a button that has been given another target', async () => {
    const office = await createRoomWithFailedLight();
    const { session, button, groupId, failedId } = office;
    session.removal.forceRemove(failedId);
    session.switches.bind({ ...button, targetType: 'group', targetId: groupId });

    await office.restorePower();

    expect([session.data.devices.has(failedId), office.getButtonTarget()]).toEqual([
      true,
      'Office',
    ]);
  });

  it('gets its button back from a switch that was force-removed too, and returns later', async () => {
    const office = await createRoomWithFailedLight();
    const { session, wallSwitch } = office;
    wallSwitch.cutPower();
    session.removal.forceRemove(office.failedId);
    session.removal.forceRemove(office.switchDeviceId);

    await office.restorePower();
    await office.restorePower(wallSwitch);

    expect(office.getButtonTarget()).toBe('Desk');
  });

  it('takes a default name when another light has been given its own', async () => {
    const office = await createRoomWithFailedLight();
    const { session, phone, nodes, failed } = office;
    session.removal.forceRemove(office.failedId);
    session.devices.rename(office.getDeviceId(nodes[0]), 'Desk');

    await office.restorePower();

    const { name, node } = findDevice(phone, failed);
    expect(name).toBe(`Fixture ${getShortId(node)}`);
  });

  it('is reported until the user dismisses the notice', async () => {
    const { session, failedId, restorePower } = await createRoomWithFailedLight();
    const { removedNodes } = session.removal;
    session.removal.forceRemove(failedId);
    await restorePower();
    expect(removedNodes.notices).toMatchObject([{ device: { name: 'Desk' }, outcome: 'restored' }]);

    removedNodes.dismissNotices([failedId]);

    expect(removedNodes.notices).toEqual([]);
  });
});

it('restores the last of 25 force-removed lights as well as the first', async () => {
  const { session, clock, nodes, getDeviceId } = await createTestRoom({
    kinds: Array(26).fill('onOffFixture'),
  });
  for (const node of nodes.slice(1)) {
    node.cutPower();
    session.removal.forceRemove(getDeviceId(node));
  }

  nodes[1].restorePower();
  nodes[25].restorePower();
  await clock.advanceTime(2 * PROBE_WAIT_MS);

  expect(session.data.devices.size).toBe(3);
});
