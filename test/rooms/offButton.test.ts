import {
  createFullRoom,
  createSwitchRoom,
  PRESET_VACANCY_MS,
  SWITCH_KINDS,
} from '../support/switchRoom';
import { MINUTE_MS, sampleOverTime } from '../support/testRoom';
import { indoorRoomTypes } from './presetRoom';

const WORK_ROOMS = ['privateOffice', 'conferenceRoom', 'classroom'] as const;
const OTHER_ROOMS = indoorRoomTypes.exclude(WORK_ROOMS).options;

describe.each(SWITCH_KINDS)('with a %s switch', (switchKind) => {
  test.each(WORK_ROOMS)('an occupied %s stays off after Off', async (roomType) => {
    const { clock, room, wallSwitch, getLevel, disconnectPhone } = await createFullRoom(
      roomType,
      switchKind,
      'ble',
    );
    await disconnectPhone();
    room.setOccupied(true);
    wallSwitch.pressOn();
    await clock.advanceTime(MINUTE_MS);
    expect(getLevel()).toBe(70);

    wallSwitch.pressOff();
    const levels = await sampleOverTime(clock, 30 * MINUTE_MS, 10_000, getLevel);

    expect(new Set(levels)).toEqual(new Set([0]));
  });

  test.each(OTHER_ROOMS)('motion relights a %s after Off', async (roomType) => {
    const { clock, room, wallSwitch, getLevel, disconnectPhone } = await createFullRoom(
      roomType,
      switchKind,
      'ble',
    );
    await disconnectPhone();
    room.triggerMotion();
    await clock.advanceTime(MINUTE_MS);
    wallSwitch.pressOff();
    await clock.advanceTime(MINUTE_MS);
    expect(getLevel()).toBe(0);

    room.triggerMotion();
    await clock.advanceTime(5000);

    expect(getLevel()).toBeGreaterThanOrEqual(70);
  });

  test('one press lights a classroom after its timeout', async () => {
    const { clock, wallSwitch, getLevel, disconnectPhone } = await createFullRoom(
      'classroom',
      switchKind,
      'ble',
    );
    await disconnectPhone();
    wallSwitch.pressOn();
    await clock.advanceTime(PRESET_VACANCY_MS);
    expect(getLevel()).toBe(0);

    wallSwitch.pressOn();
    await clock.advanceTime(5000);

    expect(getLevel()).toBe(70);
  });
});

test('a rocker that alternates on and off lights a classroom at the second press after its timeout', async () => {
  const { clock, getLevel, ...steps } = createSwitchRoom('classroom', 'ble');
  await steps.addLight();
  await steps.addSensor();
  const { node: rocker } = await steps.addNode('nlcDimmerWithSelector');
  await steps.disconnectPhone();
  const pressRocker = async () => {
    rocker.pressButton(1);
    await clock.advanceTime(5000);
    return getLevel();
  };
  expect(await pressRocker()).toBe(70);

  await clock.advanceTime(PRESET_VACANCY_MS);

  expect([await pressRocker(), await pressRocker()]).toEqual([0, 70]);
});
