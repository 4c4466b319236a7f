import { updateGroup } from '../../src/domain/edits/groupEdits';
import { updateNode } from '../../src/domain/edits/nodeEdits';
import {
  createWalkTestFingerprints,
  hasCalibrationLapsed,
} from '../../src/domain/results/fingerprints';
import { SimulatedOob } from '../fakes/mesh/SimulatedOob';
import { createCommissionedGroup } from '../support/commissionedGroup';
import { planLine } from '../support/floorPlans';
import { STATIC_CODE, STATIC_OOB } from '../support/oobDevices';
import { createCommissionedFloor } from '../support/testFloor';
import { findDevice, TRANSPORT_KINDS } from '../support/testSite';

/** More addresses than a fixture's replay list holds. */
const FORMER_SOURCES = Array.from({ length: 255 }, (_, index) => 0x6000 + index);

function overfillLists({ session }) {
  session.context.document.commit(
    [...session.data.nodes.keys()].map((id) => updateNode(id, { formerSources: FORMER_SOURCES })),
  );
}

/** Three sensor luminaires in a unified group, whose lists the zone records as overfull. */
async function createRoom(transport = 'fake') {
  const room = await createCommissionedGroup(Array(3).fill('fixture'), { transport });
  const { site, phone, nodes } = room;
  const { replayLists } = phone.session;
  overfillLists(phone);
  const addresses = nodes.map(({ address }) => address);
  return {
    ...room,
    startRenewal: () => replayLists.renew(replayLists.lights),
    renew: () => site.clock.resolvePromise(replayLists.renew(replayLists.lights)),
    listIsRenewed: () =>
      nodes.map((node, index) => node.isProvisioned && node.address !== addresses[index]),
    listIsProvisioned: () => nodes.map((node) => node.isProvisioned),
  };
}

describe('a light out of direct range', () => {
  it.each(TRANSPORT_KINDS)('is left for later over %s', async (transport) => {
    const room = await createRoom(transport);
    room.nodes[1].hopCount = 3;
    await room.site.clock.advanceTime(120_000);

    await room.renew();

    expect(room.listIsRenewed()).toEqual([true, false, true]);
  });

  it('stays in the network of a long line', async () => {
    const { site, air, phone } = await createCommissionedFloor(
      planLine({ deviceCount: 8, roomSize: 2, spacingM: 12 }),
    );
    const { replayLists } = phone.session;
    air.phone.moveTo(site.mesh.nodes[7].position);
    overfillLists(phone);

    await site.clock.resolvePromise(replayLists.renew(replayLists.lights));

    expect(site.mesh.nodes.filter((node) => !node.isProvisioned)).toHaveLength(0);
    expect(replayLists.getProblem(findDevice(phone, site.mesh.nodes[7]))).toBeUndefined();
  });
});

test('a renewal that is stopped before its first reset leaves the sensors shared', async () => {
  const room = await createRoom();
  const renewal = room.startRenewal();
  room.phone.session.replayLists.stopRenewal();
  await room.site.clock.resolvePromise(renewal);
  await room.site.disconnectPhone(room.phone);
  await room.site.clock.advanceTime(30 * 60_000);

  room.nodes[0].triggerMotion();
  await room.site.clock.advanceTime(3000);

  expect(room.nodes.map((node) => node.getLight().level)).toEqual([100, 100, 100]);
});

test('a renewal resets no light after its zone was closed and opened again', async () => {
  const room = await createRoom();
  const { app, session } = room.phone;
  void room.startRenewal();
  await room.site.clock.waitUntil(() => room.listIsRenewed()[0]);
  await room.site.clock.waitUntil(() => !session.addQueue.isRunning);

  app.closeZone();
  app.openZone(session.zoneId);
  await room.site.clock.advanceTime(60_000);

  expect(room.listIsProvisioned()).toEqual([true, true, true]);
});

test('a renewal that loses Bluetooth after a reset goes on when it is back', async () => {
  const room = await createRoom('ble');
  const { transport } = room.phone.services;
  const renewal = room.startRenewal();
  await room.site.clock.waitUntil(() => !room.nodes[1].isProvisioned);
  transport.setForeground(false);
  await room.site.clock.advanceTime(15_000);
  transport.setForeground(true);
  await room.site.clock.resolvePromise(renewal);

  await room.renew();

  expect(room.listIsRenewed()).toEqual([true, true, true]);
});

describe('a light that demands a security code', () => {
  async function renewUntilCodeRequest() {
    const room = await createRoom();
    const { addQueue } = room.phone.session;
    Object.assign(room.nodes[0], { oob: new SimulatedOob(STATIC_OOB, room.site.mesh.random) });
    const renewal = room.startRenewal();
    await room.site.clock.waitUntil(() => addQueue.counts.needsCode === 1);
    return { ...room, addQueue, renewal, uuid: room.nodes[0].uuid };
  }

  it('is renewed with the others once it has its code', async () => {
    const { site, addQueue, uuid, renewal, listIsRenewed } = await renewUntilCodeRequest();
    const { codeRequest } = addQueue.getItem(uuid);
    codeRequest.setText(STATIC_CODE);
    addQueue.authenticate(uuid);
    await site.clock.resolvePromise(renewal);
    expect(listIsRenewed()).toEqual([true, true, true]);
  });

  it('is the only one left reset when it is skipped', async () => {
    const { site, addQueue, uuid, renewal, listIsProvisioned } = await renewUntilCodeRequest();
    addQueue.skip(uuid);
    await site.clock.resolvePromise(renewal);
    expect(listIsProvisioned()).toEqual([false, true, true]);
  });
});

test('a walk test lapses while sensors report only to their own light', async () => {
  const { phone, groupId, startRenewal } = await createRoom();
  const { live, data } = phone.session;
  const createFingerprints = () =>
    createWalkTestFingerprints(live.getIndex(), data.groups.get(groupId));
  const tested = createFingerprints();

  void startRenewal();

  expect(createFingerprints()).not.toEqual(tested);
});

test('a calibration of format 3 does not lapse', async () => {
  const { site, phone, groupId, deviceIds, renew } = await createRoom();
  const { live, context } = phone.session;
  const calibration = {
    targetLux: 300,
    daylightLux: 0,
    sensorDeviceId: deviceIds[0],
    readings: [],
    measuredAt: site.clock.getTimeMs(),
  };
  context.document.commit([updateGroup(groupId, { calibration })]);

  await renew();

  expect(hasCalibrationLapsed(live.getIndex(), groupId)).toBe(false);
});
