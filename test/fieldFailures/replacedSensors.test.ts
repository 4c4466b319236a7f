import { createCommissionedGroup } from '../support/commissionedGroup';
import { findDevice } from '../support/testSite';

const VACANCY_MS = 20 * 60_000;

/** A unified group of sensor luminaires, in which each has reported motion to the others. */
async function createRoom({ lightCount = 6, replayListSize = 8, transport = 'fake' } = {}) {
  const { site, phone, nodes, groupId } = await createCommissionedGroup(
    Array(lightCount).fill('fixture'),
    { transport, nodeOptions: { replayListSize } },
  );
  const room = {
    site,
    phone,
    nodes,
    groupId,
    getMembers: () => room.phone.session.groups.getMembers(groupId),
    listStates: () =>
      room.getMembers().map((light) => room.phone.session.replayLists.getProblem(light)?.state),
    async startReplacing(index: number, { isRenewalConfirmed = true } = {}) {
      const { addQueue, replayLists } = phone.session;
      const replaced = findDevice(phone, nodes[index]);
      const renewedLights = replayLists.listRenewalAfterReplacing(replaced);
      site.mesh.removeNode(nodes[index]);
      nodes[index] = site.mesh.addNode('fixture', { replayListSize });
      addQueue.add([{ uuid: nodes[index].uuid, typeHint: null }], {
        groupId: null,
        replacedDeviceId: replaced.id,
      });
      if (isRenewalConfirmed) replayLists.renewAfterReplacing(nodes[index].uuid, renewedLights);
      await site.clock.waitUntil(() => !addQueue.isInProgress(nodes[index].uuid));
    },
    async finishWork() {
      await site.clock.waitUntil(() => room.phone.session.replayLists.progress === null);
      await site.waitForSync(room.phone);
    },
    async replaceLights(count: number) {
      for (let index = 0; index < count; index++) {
        await room.startReplacing(index);
        await room.finishWork();
        nodes[index].triggerMotion();
      }
    },
    /** With the phone away. */
    async countLightsLitBy(sensor) {
      sensor.room.setOccupied(false);
      await site.disconnectPhone(room.phone);
      await site.clock.advanceTime(VACANCY_MS);
      expect(nodes.filter((node) => node.getLight().level > 0)).toEqual([]);
      sensor.triggerMotion();
      await site.clock.advanceTime(3000);
      return nodes.filter((node) => node.getLight().level > 0).length;
    },
  };
  nodes[0].room.setOccupied(true);
  return room;
}

test('the ninth replacement in a group of 24 with 32 entries lights all of them', async () => {
  const room = await createRoom({ lightCount: 24, replayListSize: 32 });
  await room.replaceLights(9);

  expect(await room.countLightsLitBy(room.nodes[8])).toBe(24);
});

test('a replacement that overfills the lists lights the whole room over the real stack', async () => {
  const room = await createRoom({ transport: 'ble' });
  await room.replaceLights(3);

  expect(await room.countLightsLitBy(room.nodes[2])).toBe(6);
});

test('a replacement that takes the last entry resets no light, and is reported', async () => {
  const room = await createRoom();
  const { address } = room.nodes[5];
  await room.replaceLights(2);
  expect(room.nodes[5].address).toBe(address);
  expect(
    room.phone.session.diagnostics.listFindings(findDevice(room.phone, room.nodes[5]).id),
  ).toEqual([{ kind: 'replayList', state: 'full', canRenew: true }]);
});

test('a replacement resets no light unless the user has agreed', async () => {
  const room = await createRoom();
  await room.replaceLights(2);
  const { address } = room.nodes[5];

  await room.startReplacing(2, { isRenewalConfirmed: false });
  await room.finishWork();

  expect(room.nodes[5].address).toBe(address);
});

test('a renewal in an occupied room leaves only the present sources in the lists', async () => {
  const room = await createRoom();
  await room.replaceLights(3);
  await room.site.clock.advanceTime(20_000);
  const entryCounts = room.nodes.map((node) => Object.keys(node.state.replayList).length);
  expect(entryCounts).toEqual(Array(6).fill(6));
});

test('a renewal keeps the names and the group', async () => {
  const room = await createRoom();
  const listNames = () =>
    room
      .getMembers()
      .map(({ name }) => name)
      .sort();
  const names = listNames();
  await room.replaceLights(3);
  expect(listNames()).toEqual(names);
});

test('a renewal that a kill interrupts after a reset can be finished', async () => {
  const room = await createRoom();
  await room.replaceLights(2);
  await room.startReplacing(2);
  await room.site.clock.waitUntil(() => room.nodes.some((node) => !node.isProvisioned));
  const { zoneId } = room.phone.session;
  room.phone = room.phone.restart();
  room.phone.app.openZone(zoneId);
  await room.site.waitForSync(room.phone);
  expect(room.listStates()).toContain('renewalPending');

  await room.site.clock.resolvePromise(room.phone.session.replayLists.renew(room.getMembers()));

  expect(await room.countLightsLitBy(room.nodes[2])).toBe(6);
});

test('a renewal resets no further light after one has failed to be added', async () => {
  const room = await createRoom();
  await room.replaceLights(2);
  for (const { uuid } of room.nodes.slice(3)) {
    room.phone.fakeTransport.failProvisioning(uuid, 'deviceNotFound', 10);
  }
  await room.startReplacing(2);
  await room.finishWork();
  expect(room.nodes.filter((node) => !node.isProvisioned)).toHaveLength(1);
});

test('a stopped renewal finishes the light in progress, and resets no other', async () => {
  const room = await createRoom();
  await room.replaceLights(2);
  await room.startReplacing(2);
  await room.site.clock.waitUntil(() => room.nodes.some((node) => !node.isProvisioned));
  room.phone.session.replayLists.stopRenewal();
  await room.finishWork();
  expect(room.listStates().filter((state) => state === undefined)).toHaveLength(1);
});

test('sensors that have moved to another group keep their entries', async () => {
  const room = await createRoom();
  const { devices, groups } = room.phone.session;
  const movedIds = room.nodes.slice(0, 3).map((node) => findDevice(room.phone, node).id);
  devices.move(movedIds, groups.create('Other'));
  await room.site.addDevices(room.phone, room.site.mesh.addNodes('ceilingSensor', 3), room.groupId);
  expect(room.listStates().slice(0, 3)).toEqual(Array(3).fill('overfull'));
});

test('the buttons of a replaced switch keep their entries', async () => {
  const { site, phone, deviceIds } = await createCommissionedGroup(['fixture', 'wallSwitch']);
  const { addQueue, data } = phone.session;
  const { uuid } = site.mesh.addNode('wallSwitch');
  addQueue.add([{ uuid, typeHint: null }], { groupId: null, replacedDeviceId: deviceIds[1] });
  await site.clock.waitUntil(() => !addQueue.isRunning);
  expect(data.bindings.size).toBeGreaterThan(0);
  expect(data.nodes.get(deviceIds[0]).formerSources).toHaveLength(data.bindings.size);
});

test('the removed sensors of a zone without a history count', async () => {
  const room = await createRoom();
  await room.replaceLights(2);
  const { document } = room.phone.session.context;
  const fields = { formerSources: undefined, earlierPhoneCount: undefined };
  document.commit(
    room.getMembers().map(({ id }) => ({ type: 'update', collection: 'nodes', id, fields })),
  );
  expect(room.listStates()).toEqual(Array(6).fill('full'));
});
