import { DAY_MS, getTimeMs, MINUTE_MS, recallScene, sampleOverTime } from '../support/testRoom';
import { createPresetRoom, indoorRoomTypes, UNTIL_PRESET_VACANT_MS } from './presetRoom';

const HAZARD_ROOM_TYPES = ['corridor', 'stairwell', 'restroom', 'warehouseAisle'] as const;
const OTHER_ROOM_TYPES = indoorRoomTypes.exclude(HAZARD_ROOM_TYPES).options;
const NIGHT_SHIFTS = { weekdays: 0x1f, start: '22:00', end: '06:00' };

/** The phone recalls a 28% scene, and leaves. */
async function createRoomAfterScene(roomType, configure = (_room) => {}) {
  const room = await createPresetRoom(roomType);
  const sceneId = room.createScene(28);
  configure(room);
  await room.waitForSync();
  await recallScene(room, sceneId);
  expect(room.getLevels()).toEqual([28]);
  await room.disconnectPhone();
  await room.clock.advanceTime(UNTIL_PRESET_VACANT_MS);
  return room;
}

async function getTurnOnLevelAt(room, dayIndex: number, time: string) {
  await room.advanceTo(getTimeMs(dayIndex, time));
  await room.walkIn();
  return room.getLevels()[0];
}

async function sampleOccupiedRoom(room, time: string) {
  await room.advanceTo(getTimeMs(1, time) - MINUTE_MS);
  room.room.setOccupied(true);
  await room.walkIn();
  return (await sampleOverTime(room.clock, 2 * MINUTE_MS, 500, room.getLevels)).flat();
}

test.each(indoorRoomTypes.options)(
  'a %s comes on to its own level on the day after a scene',
  async (roomType) => {
    const room = await createRoomAfterScene(roomType);

    expect(await getTurnOnLevelAt(room, 1, '08:00')).toBe(room.turnOnLevel);
  },
);

test.each(OTHER_ROOM_TYPES)('the return does not light an empty %s', async (roomType) => {
  const room = await createRoomAfterScene(roomType);

  expect(await room.countLitMinutes(2 * DAY_MS)).toBe(0);
});

test.each(HAZARD_ROOM_TYPES)('the return does not darken an occupied %s', async (roomType) => {
  const room = await createRoomAfterScene(roomType);

  expect(await sampleOccupiedRoom(room, '04:00')).not.toContain(0);
});

test('a moved return runs at its new time', async () => {
  const room = await createRoomAfterScene('classroom', ({ session }) =>
    session.workingHours.moveReturn('21:00'),
  );

  expect(await getTurnOnLevelAt(room, 0, '21:01')).toBe(room.turnOnLevel);
});

test('a return that is switched off leaves the level of a scene', async () => {
  const room = await createRoomAfterScene('classroom', ({ session }) =>
    session.workingHours.setReturnEnabled(false),
  );

  expect(await getTurnOnLevelAt(room, 1, '08:00')).toBe(28);
});

test.each([
  ['works night shifts', NIGHT_SHIFTS],
  ['is always open', { weekdays: 0x7f, start: '07:00', end: '07:00' }],
])('a room of a zone that %s stays lit at 04:00', async (_, hours) => {
  const room = await createRoomAfterScene('classroom', ({ session }) =>
    session.workingHours.setHours(hours),
  );

  expect(await sampleOccupiedRoom(room, '04:00')).not.toContain(0);
});

test('with night shifts, a room has its own level at the start of the next shift', async () => {
  const room = await createRoomAfterScene('classroom', ({ session }) =>
    session.workingHours.setHours(NIGHT_SHIFTS),
  );

  expect(await getTurnOnLevelAt(room, 0, '22:00')).toBe(room.turnOnLevel);
});

describe('in a room with a vacancy level', () => {
  const createDimmedRoom = (timers: [string, 'on' | 'off'][]) =>
    createRoomAfterScene('openOffice', ({ session, groupId, createTimer }) => {
      session.groups.updateSensorSettings(groupId, { vacancyLevel: 20 });
      for (const [time, action] of timers) createTimer(time, { action });
    });

  test('the return keeps that level', async () => {
    const room = await createDimmedRoom([['07:00', 'on']]);
    await room.advanceTo(getTimeMs(1, '03:59'));
    room.room.triggerMotion();

    await room.advanceTo(getTimeMs(1, '04:01'));

    expect(room.getLevels()).toEqual([20]);
  });

  test('the return does not undo an off timer', async () => {
    const room = await createDimmedRoom([
      ['07:00', 'on'],
      ['22:00', 'off'],
    ]);
    await room.advanceTo(getTimeMs(1, '04:01'));

    await room.walkIn();
    await room.clock.advanceTime(UNTIL_PRESET_VACANT_MS);

    expect(room.getLevels()).toEqual([0]);
  });
});

describe.each([
  ['open office', 'openOffice', false],
  ['corridor', 'corridor', false],
  ['open office with the default curve', 'openOffice', true],
] as const)('an empty %s that a dead lux sensor has left lit', (_, roomType, hasCurve) => {
  it('is dark before working hours', async () => {
    const room = await createPresetRoom(roomType, ['fixture', 'ceilingSensor']);
    const { calibration, circadian } = room.session;
    await room.clock.resolvePromise(calibration.start(room.groupId));
    calibration.accept();
    if (hasCurve) circadian.setEnabled(room.groupId, true);
    await room.disconnectPhone();
    room.room.setOccupied(true);
    await room.clock.advanceTime(MINUTE_MS);
    room.nodes[1].cutPower();
    await room.clock.advanceTime(10 * MINUTE_MS);
    room.room.setOccupied(false);
    await room.advanceTo(getTimeMs(1, '03:59'));
    expect(room.getLevels()).toEqual([100]);

    await room.advanceTo(getTimeMs(1, '06:59'));

    expect(room.getLights()).toMatchObject([{ level: 0, isAutomatic: true }]);
  });
});
