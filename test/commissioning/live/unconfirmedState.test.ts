import { createCommissionedGroup } from '../../support/commissionedGroup';
import { createTestSite, findDevice } from '../../support/testSite';

/** Two lights at 40% in Manual. */
async function createDimmedRoom() {
  const room = await createCommissionedGroup(['fixture', 'fixture']);
  const { lights } = room.phone.session;
  const target = { type: 'group', id: room.groupId } as const;
  lights.setLevel(target, 40);
  await room.site.clock.advanceTime(5000);
  const unansweredTargets = [];
  lights.onUnanswered((targets) => unansweredTargets.push(...targets));
  return { ...room, lights, target, unansweredTargets };
}

describe('with a jammed signal', () => {
  it.each([
    ['a level', (lights, target) => lights.setLevel(target, 80)],
    ['a colour temperature', (lights, target) => lights.setCct(target, 2700)],
    ['Off', (lights, target) => lights.setOn(target, false)],
    ['Auto', (lights, target) => lights.returnToAuto(target)],
  ])('the controls show %s for at most 4 s', async (_, sendCommand) => {
    const { site, phone, lights, target } = await createDimmedRoom();
    const reported = lights.getLight(target);
    phone.fakeTransport.dropRate = 1;

    sendCommand(lights, target);
    expect(lights.getLight(target)).not.toEqual(reported);
    await site.clock.advanceTime(4000);

    expect(lights.getLight(target)).toEqual(reported);
  });

  it('a command is reported as unanswered once', async () => {
    const { site, phone, lights, target, unansweredTargets } = await createDimmedRoom();
    phone.fakeTransport.dropRate = 1;
    lights.setLevel(target, 80);
    await site.clock.advanceTime(30_000);
    expect(unansweredTargets).toEqual([target]);
  });

  it('the preview of a curve is reported as unanswered, and stops', async () => {
    const { site, phone, groupId, target, unansweredTargets } = await createDimmedRoom();
    const { circadian } = phone.session;
    phone.fakeTransport.dropRate = 1;
    void circadian.playPreview(groupId, circadian.getProfile(groupId).points);
    await site.clock.advanceTime(12_000);
    expect([unansweredTargets, circadian.preview]).toEqual([[target], null]);
  });
});

it('reports a command to lights that are known to be offline as unanswered', async () => {
  const { site, phone, nodes, lights, target, unansweredTargets } = await createDimmedRoom();
  await site.addDevices(phone, [site.mesh.addNode('fixture')]);
  for (const node of nodes) node.cutPower();
  await site.clock.advanceTime(90_000);
  lights.setOn(target, true);
  await site.clock.advanceTime(4000);
  expect(unansweredTargets).toEqual([target]);
});

it('reports no command as unanswered that one of two lights has taken', async () => {
  const { site, nodes, lights, target, unansweredTargets } = await createDimmedRoom();
  nodes[1].cutPower();
  lights.setLevel(target, 80);
  await site.clock.advanceTime(10_000);
  expect([unansweredTargets, lights.getLight(target).level]).toEqual([[], 80]);
});

describe('a recalled scene', () => {
  async function recallScene(unpoweredCount: number) {
    const { site, phone, nodes, groupId, deviceIds } = await createDimmedRoom();
    const { scenes } = phone.session;
    await site.addDevices(phone, [site.mesh.addNode('fixture')]);
    const sceneId = scenes.create({
      name: 'Evening',
      entries: [{ groupId, level: 20, cctK: 3000 }],
    });
    await site.waitForSync(phone);
    for (const node of nodes.slice(0, unpoweredCount)) node.cutPower();
    await site.clock.advanceTime(5000);
    await site.clock.resolvePromise(scenes.recall(sceneId));
    const { missedLights } = await site.clock.resolvePromise(scenes.checkRecall(sceneId));
    return { missedIds: missedLights.map(({ id }) => id), deviceIds };
  }

  it.each([0, 1, 2])('has missed the %i lights without power', async (unpoweredCount) => {
    const { missedIds, deviceIds } = await recallScene(unpoweredCount);
    expect(missedIds).toEqual(deviceIds.slice(0, unpoweredCount));
  });
});

describe('occupancy', () => {
  async function createSensorRoom() {
    const { site, phone, nodes, deviceIds } = await createCommissionedGroup(['fixture']);
    const getOccupancy = () => phone.session.live.getDevice(deviceIds[0]).isOccupied;
    return { site, phone, room: nodes[0].room, getOccupancy };
  }

  it('is unknown when the reports of an occupied room stop arriving', async () => {
    const { site, phone, room, getOccupancy } = await createSensorRoom();
    room.setOccupied(true);
    await site.clock.advanceTime(1000);
    expect(getOccupancy()).toBe(true);

    phone.fakeTransport.setForeground(false);
    await site.clock.advanceTime(31_000);
    expect(getOccupancy()).toBeNull();
  });

  it('is unknown 30 s after a report of vacancy', async () => {
    const { site, room, getOccupancy } = await createSensorRoom();
    room.triggerMotion();
    await site.clock.advanceTime(6000);
    expect(getOccupancy()).toBe(false);

    await site.clock.advanceTime(30_000);
    expect(getOccupancy()).toBeNull();
  });

  it('is never vacant while more sensors report than the proxy forwards', async () => {
    const site = createTestSite({ transport: 'ble' });
    const phone = site.createPhoneWithZone();
    const nodes = site.mesh.addNodes('fixture', 24);
    await site.commissionGroup(phone, 'Office', nodes);
    nodes[0].room.setOccupied(true);
    await site.clock.advanceTime(1000);
    for (const node of nodes.toReversed()) node.triggerMotion();
    await site.clock.advanceTime(60_000);

    const states = nodes.map((node) => phone.session.live.getDevice(findDevice(phone, node).id));
    expect(new Set(states.map(({ isOccupied }) => isOccupied))).toEqual(new Set([true, null]));
  });
});
