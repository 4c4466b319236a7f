// The simulated lights give 500 lux at the sensor at full output.
import type { SensorSettings } from '../../src/domain/records/schemas';
import { createClassroom } from '../support/classroom';
import { createTestRoom, MINUTE_MS } from '../support/testRoom';

async function createCalibratedRoom() {
  const office = await createTestRoom({ transport: 'ble', kinds: ['fixture'] });
  const { session, clock, groupId, room } = office;
  await clock.resolvePromise(session.calibration.start(groupId));
  session.calibration.accept();
  return {
    ...office,
    saveSettings: (fields: Partial<SensorSettings>) =>
      session.groups.updateSensorSettings(groupId, fields),
    /** Returns the illuminance at the sensor once the regulator has settled, with the phone away. */
    async measureOccupiedLux(daylightLux: number) {
      await office.waitForSync();
      await office.disconnectPhone();
      room.setDaylight(daylightLux);
      room.setOccupied(true);
      await clock.advanceTime(4 * MINUTE_MS);
      return Math.round(room.getLux());
    },
  };
}

describe('a calibrated room', () => {
  test.each([0, 150])(
    'holds a target at the sensor with %i lux of daylight',
    async (daylightLux) => {
      const { saveSettings, measureOccupiedLux } = await createCalibratedRoom();
      saveSettings({ luxTarget: { lux: 300 } });

      expect(await measureOccupiedLux(daylightLux)).toBe(300);
    },
  );

  test('holds the same share of full output at the sensor as is asked for on the desk', async () => {
    const { saveSettings, measureOccupiedLux } = await createCalibratedRoom();
    saveSettings({ luxTarget: { lux: 400, fullDeskLux: 800 } });

    expect(await measureOccupiedLux(100)).toBe(250);
  });

  test('holds its target when it also has a scene', async () => {
    const { saveSettings, createScene, measureOccupiedLux } = await createCalibratedRoom();
    saveSettings({ luxTarget: { lux: 300 } });
    createScene(100);

    expect(await measureOccupiedLux(100)).toBe(300);
  });

  test('dims no further than its low-end trim in bright daylight', async () => {
    const { saveSettings, measureOccupiedLux, getLevels } = await createCalibratedRoom();
    saveSettings({ lowEndTrim: 40 });

    await measureOccupiedLux(2000);

    expect(getLevels()).toEqual([40]);
  });

  test.each([
    [{ luxTarget: { lux: 600 } }, 'The lights give at most 500 lux at the sensor.'],
    [
      { luxTarget: { lux: 400 }, highEndTrim: 80 },
      'high-end trim of 80%, the lights give at most 320',
    ],
    [
      { luxTarget: { lux: 400 }, turnOnLevel: 70 },
      'turn-on level of 70%, the lights give at most 245',
    ],
    [
      { luxTarget: { lux: 50 }, lowEndTrim: 40 },
      'low-end trim of 40%, the lights give at least 80',
    ],
    [{ luxTarget: { lux: 500, fullDeskLux: 450 } }, 'at most 450 lux on the desk'],
  ])('refuses %j', async (fields, expectedReason) => {
    const { saveSettings } = await createCalibratedRoom();

    expect(() => saveSettings(fields)).toThrow(expectedReason);
  });

  test('refuses a trim that puts its target out of reach', async () => {
    const { saveSettings } = await createCalibratedRoom();
    saveSettings({ luxTarget: { lux: 400 } });

    expect(() => saveSettings({ highEndTrim: 80 })).toThrow('luxTargetOutOfReach');
  });
});

describe('a calibrated row', () => {
  async function createCalibratedRows() {
    const classroom = await createClassroom();
    await classroom.calibrateRows([0, 1, 2]);
    return classroom;
  }

  test('holds its own target, and the other rows hold the room’s', async () => {
    const classroom = await createCalibratedRows();
    const { session, roomId, rowIds, rowLights, room } = classroom;
    session.groups.updateSensorSettings(roomId, { luxTarget: { lux: 300 } });
    session.groups.updateSensorSettings(rowIds[2], { luxTarget: { lux: 330 } });
    await classroom.site.waitForSync(classroom.phone);
    await classroom.disconnectPhone();

    await classroom.occupy();

    const errorsLux = [300, 300, 330].map((lux, index) => room.getLux(rowLights[index][0]) - lux);
    expect(Math.max(...errorsLux.map(Math.abs))).toBeLessThan(5);
  });

  test('is named when the room’s target is out of its reach', async () => {
    const { session, roomId } = await createCalibratedRows();

    expect(() => session.groups.updateSensorSettings(roomId, { luxTarget: { lux: 900 } })).toThrow(
      'Window row',
    );
  });
});
