import {
  createFullRoom,
  createSwitchRoom,
  PRESET_VACANCY_MS,
  SWITCH_KINDS,
} from '../support/switchRoom';
import { indoorRoomTypes } from './presetRoom';

describe.each(SWITCH_KINDS)('the default buttons of a %s switch', (switchKind) => {
  test.each(indoorRoomTypes.options)('leave the timeout of a %s running', async (roomType) => {
    const { clock, room, wallSwitch, getLevel, disconnectPhone } = await createFullRoom(
      roomType,
      switchKind,
      'ble',
    );
    await disconnectPhone();
    wallSwitch.pressOn();
    room.setOccupied(true);
    await clock.advanceTime(10_000);

    wallSwitch.dim();
    await clock.advanceTime(10_000);
    expect(getLevel()).toBeGreaterThan(0);
    room.setOccupied(false);
    await clock.advanceTime(PRESET_VACANCY_MS);

    expect(getLevel()).toBe(0);
  });

  test('leave the timeout running when the sensor joins after the switch', async () => {
    const { clock, getLevel, ...steps } = createSwitchRoom('classroom', 'ble');
    await steps.addLight();
    const wallSwitch = await steps.addSwitch(switchKind);
    await steps.addSensor();
    await steps.disconnectPhone();
    wallSwitch.pressOn();
    await clock.advanceTime(10_000);

    wallSwitch.dim();
    await clock.advanceTime(10_000);
    expect(getLevel()).toBeGreaterThan(0);
    await clock.advanceTime(PRESET_VACANCY_MS);

    expect(getLevel()).toBe(0);
  });

  test('dim a room without sensors', async () => {
    const { clock, getLevel, ...steps } = createSwitchRoom('classroom', 'ble');
    const light = await steps.addLight();
    const wallSwitch = await steps.addSwitch(switchKind);
    steps.session.lights.setLevel({ type: 'device', id: light.deviceId }, 80);
    await steps.disconnectPhone();

    wallSwitch.dim();
    await clock.advanceTime(10_000);

    expect(getLevel()).toBeGreaterThan(0);
    expect(getLevel()).toBeLessThan(80);
  });
});
