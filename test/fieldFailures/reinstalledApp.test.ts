import { createCommissionedGroup } from '../support/commissionedGroup';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { findDevice, TRANSPORT_KINDS } from '../support/testSite';

async function installFrom(site, file) {
  const phone = site.createPhone();
  await importAndOpenZone(site, phone, file);
  await site.waitForConnection(phone);
  return phone;
}

async function setLevel({ site, nodes, groupId }, phone, level) {
  phone.session.lights.setLevel({ type: 'group', id: groupId }, level);
  await site.clock.advanceTime(2000);
  return nodes.filter((node) => node.getLight().level === level).length;
}

test('a group of sensor luminaires with 32 entries obeys three reinstalled apps', async () => {
  const room = await createCommissionedGroup(Array(32).fill('fixture'), {
    nodeOptions: { replayListSize: 32 },
  });
  const { site, phone, nodes, groupId } = room;
  nodes[0].room.triggerMotion();
  const file = await exportZoneFile(site, phone);
  await site.disconnectPhone(phone);

  const reachedCounts = [];
  for (const level of [20, 30, 40]) {
    const reinstalled = await installFrom(site, file);
    expect(reinstalled.session.groups.getMembers(groupId)).toHaveLength(29);
    reachedCounts.push(await setLevel(room, reinstalled, level));
    await site.disconnectPhone(reinstalled);
  }
  expect(reachedCounts).toEqual([29, 29, 29]);
});

describe.each(TRANSPORT_KINDS)('a zone whose lists are already full, over %s', (transport) => {
  /** Four sensor luminaires with four entries, as an earlier release allowed. */
  async function lockOutReinstalledApp() {
    const room = await createCommissionedGroup(Array(4).fill('fixture'), { transport });
    const { site, phone, nodes } = room;
    nodes[0].room.triggerMotion();
    for (const node of nodes) node.specification.replayListSize = 4;
    phone.session.context.document.commit(
      [...phone.session.data.nodes.values()].map(({ id, composition }) => ({
        type: 'update',
        collection: 'nodes',
        id,
        fields: { composition: { ...composition, replayListSize: 4 } },
      })),
    );
    const file = await exportZoneFile(site, phone);
    await site.disconnectPhone(phone);
    const reinstalled = await installFrom(site, file);
    await site.clock.advanceTime(30_000);
    const inheritAddress = async (heir) => {
      heir.session.replayLists.inheritAddress(findDevice(heir, nodes[0]));
      await site.waitForConnection(heir);
    };
    return { ...room, file, reinstalled, inheritAddress };
  }

  it('names the full list as the cause', async () => {
    const { reinstalled, deviceIds } = await lockOutReinstalledApp();
    expect(reinstalled.session.diagnostics.listFindings(deviceIds[0])).toEqual([
      { kind: 'noResponse', cause: 'replayListFull' },
    ]);
  });

  it('obeys the app once it has inherited the earlier address', async () => {
    const room = await lockOutReinstalledApp();
    expect(await setLevel(room, room.reinstalled, 20)).toBe(0);
    await room.inheritAddress(room.reinstalled);
    expect(await setLevel(room, room.reinstalled, 30)).toBe(4);
  });

  it('obeys a second heir from the same file', async () => {
    const room = await lockOutReinstalledApp();
    await room.inheritAddress(room.reinstalled);
    await setLevel(room, room.reinstalled, 30);
    await room.site.disconnectPhone(room.reinstalled);

    const secondHeir = await installFrom(room.site, room.file);
    await room.inheritAddress(secondHeir);

    expect(await setLevel(room, secondHeir, 40)).toBe(4);
  });

  it('gives a second heir other sequence numbers, although its proxy has not received the first', async () => {
    const room = await lockOutReinstalledApp();
    const { site, nodes, reinstalled } = room;
    await room.inheritAddress(reinstalled);
    await setLevel(room, reinstalled, 30);
    const file = await exportZoneFile(site, reinstalled);
    await site.disconnectPhone(reinstalled);
    const secondHeir = await installFrom(site, file);
    const listClaimedSequences = () =>
      [...secondHeir.session.data.installations.values()].flatMap(
        ({ inheritedSource }) => inheritedSource?.sequence ?? [],
      );
    for (const node of nodes) node.state.replayList = {};

    await room.inheritAddress(secondHeir);

    expect(new Set(listClaimedSequences()).size).toBe(2);
  });

  it('inherits no address whose sequence numbers are all taken', async () => {
    const room = await lockOutReinstalledApp();
    const { nodes, reinstalled } = room;
    const { identity } = reinstalled.session.context.document;
    const ownAddress = identity.sourceAddress;
    for (const { state } of nodes) {
      for (const src of Object.keys(state.replayList)) state.replayList[src] = 7 * 2 ** 21;
    }

    await room.inheritAddress(reinstalled);

    expect(identity.sourceAddress).toBe(ownAddress);
  });

  it('obeys the heir after a restart', async () => {
    const room = await lockOutReinstalledApp();
    const { zoneId } = room.reinstalled.session;
    await room.inheritAddress(room.reinstalled);
    await setLevel(room, room.reinstalled, 30);

    const restarted = room.reinstalled.restart();
    restarted.app.openZone(zoneId);
    await room.site.waitForConnection(restarted);

    expect(await setLevel(room, restarted, 40)).toBe(4);
  });

  it('obeys a further phone after the group is made independent and renewed', async () => {
    const room = await lockOutReinstalledApp();
    const { site, reinstalled, groupId } = room;
    const { groups, replayLists } = reinstalled.session;
    await room.inheritAddress(reinstalled);
    groups.updateSensorSettings(groupId, { mode: 'independent' });
    await site.clock.resolvePromise(replayLists.renew(groups.getMembers(groupId)));
    room.nodes[0].room.triggerMotion();
    const file = await exportZoneFile(site, reinstalled);
    await site.disconnectPhone(reinstalled);

    expect(await setLevel(room, await installFrom(site, file), 40)).toBe(4);
  });
});
