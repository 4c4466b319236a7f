import { createTestRoom, HOUR_MS, recallScene, UNTIL_VACANT_MS } from '../../support/testRoom';

const ON_BUTTON = 1;

async function createTelinkRoom(kinds = ['twoElementFixture']) {
  const nodeOptions = { firmware: 'telink' };
  const office = await createTestRoom({ transport: 'ble', kinds, nodeOptions });
  const { groups } = office.session;
  return {
    ...office,
    target: { type: 'group', id: office.groupId },
    getControlMode: () => groups.getControlMode(office.groupId),
    getLimitations: () => groups.getSensorLimitations(office.groupId),
  };
}

describe('a group of Telink lights', () => {
  it('shows as manual after a slider has stopped its timeout', async () => {
    const office = await createTelinkRoom();

    office.session.lights.setLevel(office.target, 60);
    await office.clock.advanceTime(10_000);

    expect(office.getControlMode()).toBe('manual');
  });

  it('shows as manual after a wall switch has stopped its timeout', async () => {
    const office = await createTelinkRoom(['twoElementFixture', 'wallSwitch']);

    office.nodes[1].pressButton(ON_BUTTON);
    await office.clock.advanceTime(10_000);

    expect(office.getControlMode()).toBe('manual');
  });

  it('shows as automatic while motion keeps it lit', async () => {
    const office = await createTelinkRoom();

    office.room.triggerMotion();
    await office.clock.advanceTime(10_000);

    expect([office.getLevels(), office.getControlMode()]).toEqual([[100], 'automatic']);
  });

  it('shows as automatic at a vacancy level above 0', async () => {
    const office = await createTelinkRoom();
    office.session.groups.updateSensorSettings(office.groupId, { vacancyLevel: 20 });

    office.room.triggerMotion();
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    expect([office.getLevels(), office.getControlMode()]).toEqual([[20], 'automatic']);
  });

  it('times out again after the return to automatic control', async () => {
    const office = await createTelinkRoom();
    office.session.lights.setLevel(office.target, 60);
    await office.clock.advanceTime(10_000);

    office.session.lights.returnToAuto(office.target);
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    expect([office.getLevels(), office.getControlMode()]).toEqual([[0], 'automatic']);
  });

  it('comes on for one timeout when the app recalls a scene', async () => {
    const office = await createTelinkRoom();
    const sceneId = office.createScene(40);
    await office.waitForSync();

    await recallScene(office, sceneId);
    const recalledLevels = office.getLevels();
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    expect([recalledLevels, office.getLevels()]).toEqual([[100], [0]]);
  });

  it('goes off when the app recalls a scene at level 0', async () => {
    const office = await createTelinkRoom();
    const sceneId = office.createScene(0);
    await office.waitForSync();
    await office.clock.advanceTime(10_000);
    office.room.triggerMotion();

    await recallScene(office, sceneId);

    expect(office.getLevels()).toEqual([0]);
  });

  it('reports no nightly return for its dim buttons', async () => {
    const { session, groupId } = await createTelinkRoom(['twoElementFixture', 'wallSwitch']);

    expect(session.timers.getNightlyReturnTime(groupId)).toBeNull();
  });

  it('reports the lights whose timeout an on button stops', async () => {
    const office = await createTelinkRoom(['twoElementFixture', 'wallSwitch']);

    expect(office.getLimitations()).toMatchObject({ withoutTimeoutAfterSwitch: 1 });
  });

  it('reports the lights that ignore manual-on', async () => {
    const office = await createTelinkRoom();

    office.session.groups.updateSensorSettings(office.groupId, { turnOnMode: 'manual' });

    expect(office.getLimitations()).toMatchObject({ withoutManualOn: 1 });
  });

  it('keeps a light with motion disabled lit in an occupied room', async () => {
    const office = await createTelinkRoom(['twoElementFixture', 'twoElementFixture']);
    office.session.devices.setDisableMotion(office.getDeviceId(office.nodes[1]), true);
    await office.waitForSync();
    office.room.setOccupied(true);
    office.session.lights.setOn(office.target, true);
    await office.clock.advanceTime(5000);
    await office.disconnectPhone();

    await office.clock.advanceTime(HOUR_MS);

    expect(office.getLevels()).toEqual([100, 100]);
  });
});
