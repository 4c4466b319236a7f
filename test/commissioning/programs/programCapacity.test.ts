import { createSceneTarget, createTestRoom } from '../../support/testRoom';

function findViolation(edit) {
  try {
    edit();
    return null;
  } catch (error) {
    return error.violation;
  }
}

function createTimers(office, count, fields = {}) {
  for (let index = 0; index < count; index++) office.createTimer(`07:${10 + index}`, fields);
}

test('a seventeenth scene is refused, and the zone is unchanged', async () => {
  const office = await createTestRoom({ kinds: ['fixtureWithoutSensor'] });
  for (let level = 1; level <= 16; level++) office.createScene(level);

  const violation = findViolation(() => office.createScene(17));

  expect(violation).toMatchObject({
    resource: 'scenes',
    groupNames: ['Office'],
    requiredCount: 17,
  });
  expect(office.session.scenes.list).toHaveLength(16);
});

test('a curve that does not fit names what uses the scenes', async () => {
  const office = await createTestRoom({ kinds: ['fixtureWithoutSensor'] });
  for (let level = 1; level <= 12; level++) office.createScene(level);

  const violation = findViolation(() => office.session.circadian.setEnabled(office.groupId, true));

  expect(violation.usage).toMatchObject({ scenes: 12, circadian: 5, timers: 0, nightlyReturn: 0 });
});

test('enabling a timer that does not fit is refused', async () => {
  const office = await createTestRoom();
  createTimers(office, 16);
  const timerId = office.createTimer('09:00', { enabled: false });

  const violation = findViolation(() => office.session.timers.edit(timerId, { enabled: true }));

  expect(violation).toMatchObject({ code: 'capacityExceeded', resource: 'schedule' });
});

test('a light cannot join a second group when the two programs do not fit together', async () => {
  const office = await createTestRoom();
  const { groups } = office.session;
  const hallId = groups.create('Hall');
  createTimers(office, 9);
  createTimers(office, 9, { groupIds: [hallId], action: 'off' });
  const members = { addedIds: [office.getDeviceId(office.lights[0])], removedIds: [] };

  const violation = findViolation(() => groups.changeMembers(hallId, members));

  expect(violation).toMatchObject({ groupNames: ['Office', 'Hall'], requiredCount: 18 });
});

test('a dim button is refused when its nightly return does not fit', async () => {
  const office = await createTestRoom();
  const wallSwitch = office.site.mesh.addNode('wallSwitch');
  const [device] = await office.site.addDevices(office.phone, [wallSwitch]);
  createTimers(office, 16);
  const target = { targetType: 'group', targetId: office.groupId, action: 'dimUp' };

  const violation = findViolation(() =>
    office.session.switches.bind({ switchDeviceId: device.id, button: 1, ...target }),
  );

  expect(violation.usage).toMatchObject({ timers: 16, nightlyReturn: 1 });
});

test('a full light takes a changed program', async () => {
  const office = await createTestRoom({ kinds: ['fixtureWithoutSensor'] });
  const { circadian, sync } = office.session;
  for (let level = 1; level <= 11; level++) office.createScene(level);
  circadian.setEnabled(office.groupId, true);
  await office.waitForSync();
  const points = circadian
    .getProfile(office.groupId)
    .points.map((point) => ({ ...point, cctK: 3000 }));

  circadian.save(office.groupId, { enabled: true, points });
  await office.waitForSync();

  expect(sync.counts).toMatchObject({ saved: 1, failed: 0 });
  expect(Object.keys(office.lights[0].output.state.scenes)).toHaveLength(16);
});

describe('deleting the timer that took the place of the nightly return in a full light', () => {
  async function deleteTimer() {
    const office = await createTestRoom({ kinds: ['fixture'] });
    const timerId = office.createTimer(
      '04:00',
      createSceneTarget(office.createScene(1, 3000, '1')),
    );
    for (let level = 2; level <= 16; level++) office.createScene(level, 3000, String(level));
    await office.waitForSync();
    office.session.timers.delete(timerId);
    await office.waitForSync();
    return office.session;
  }

  it('leaves the light saved', async () => {
    const { sync } = await deleteTimer();

    expect(sync.counts).toMatchObject({ saved: 1, failed: 0 });
  });

  it('reports that the return does not fit', async () => {
    const { workingHours } = await deleteTimer();

    expect(workingHours.returnGroups.omitted).toMatchObject([{ name: 'Office' }]);
  });
});

test('a vacancy level is refused when the off timers would then need too many entries', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  office.createTimer('06:00');
  createTimers(office, 8, { action: 'off' });

  const violation = findViolation(() =>
    office.session.groups.updateSensorSettings(office.groupId, { vacancyLevel: 20 }),
  );

  expect(violation).toMatchObject({ resource: 'schedule', requiredCount: 17 });
});
