import {
  createTestRoom,
  getTimeMs,
  listScheduledEntries,
  recallScene,
  UNTIL_VACANT_MS,
} from '../../support/testRoom';

describe('a group with a vacancy level, an off timer and an on timer', () => {
  async function createCorridor() {
    const corridor = await createTestRoom({ transport: 'ble', kinds: ['fixture'] });
    corridor.session.groups.updateSensorSettings(corridor.groupId, { vacancyLevel: 20 });
    corridor.createTimer('22:00', { action: 'off' });
    corridor.createTimer('06:00');
    await corridor.disconnectPhone();
    expect(listScheduledEntries(corridor.lights[0])).toHaveLength(3);
    return corridor;
  }

  it('keeps its vacancy level while the timers are stored', async () => {
    const corridor = await createCorridor();

    expect(corridor.getLevels()).toEqual([20]);
  });

  it('is dark after the off timer', async () => {
    const corridor = await createCorridor();

    await corridor.advanceTo(getTimeMs(0, '22:01'));

    expect(corridor.getLevels()).toEqual([0]);
  });

  it('still comes on with motion after the off timer', async () => {
    const corridor = await createCorridor();
    await corridor.advanceTo(getTimeMs(0, '23:00'));

    corridor.room.triggerMotion();
    await corridor.clock.advanceTime(5000);

    expect(corridor.getLevels()).toEqual([100]);
  });

  it('has its vacancy level again after the on timer', async () => {
    const corridor = await createCorridor();

    await corridor.advanceTo(getTimeMs(1, '06:00') + UNTIL_VACANT_MS);

    expect(corridor.getLevels()).toEqual([20]);
  });
});

test('a manual-on room whose switch has the default bindings stays dark at night', async () => {
  const office = await createTestRoom({ transport: 'ble', kinds: ['fixture', 'wallSwitch'] });
  office.session.groups.updateSensorSettings(office.groupId, { turnOnMode: 'manual' });
  await office.disconnectPhone();

  await office.advanceTo(getTimeMs(1, '04:01'));

  expect(office.getLevels()).toEqual([0]);
});

test('an off scene darkens an idle light with a vacancy level and an on timer', async () => {
  const corridor = await createTestRoom({ transport: 'ble', kinds: ['fixture'] });
  corridor.session.groups.updateSensorSettings(corridor.groupId, { vacancyLevel: 20 });
  corridor.createTimer('06:00');
  const sceneId = corridor.createScene(0);
  await corridor.waitForSync();
  expect(corridor.getLevels()).toEqual([20]);

  await recallScene(corridor, sceneId);

  expect(corridor.getLevels()).toEqual([0]);
});

test('a read-back reports a changed vacancy level of a light that has scenes', async () => {
  const { session, clock, groupId, lights, getDeviceId, ...office } = await createTestRoom();
  session.groups.updateSensorSettings(groupId, { vacancyLevel: 20 });
  office.createScene(60);
  await office.waitForSync();
  expect(lights[0].output.state.scenes).not.toEqual({});
  lights[0].output.state.lc.properties.standbyLevel = 5;

  const differences = await clock.resolvePromise(session.sync.readBack(getDeviceId(lights[0])));

  expect(differences).toMatchObject([{ plannedValue: 20, deviceValue: 5 }]);
});
