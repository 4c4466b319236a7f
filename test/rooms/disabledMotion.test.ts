import { createTestRoom, getTimeMs } from '../support/testRoom';

/** A room with a ceiling sensor, and a Telink light that is lit and has its motion trigger disabled. */
async function createLitTelinkRoom() {
  const office = await createTestRoom({
    transport: 'ble',
    kinds: ['twoElementFixture', 'ceilingSensor'],
    nodeOptions: { firmware: 'telink' },
  });
  const { session, groupId, clock, lights } = office;
  session.devices.setDisableMotion(office.getDeviceId(lights[0]), true);
  await office.waitForSync();
  session.lights.setLevel({ type: 'group', id: groupId }, 80);
  await clock.advanceTime(5000);
  return office;
}

describe('a Telink light whose motion trigger is disabled', () => {
  test('goes off at the nightly return', async () => {
    const { advanceTo, getLevels, disconnectPhone } = await createLitTelinkRoom();
    await disconnectPhone();
    await advanceTo(getTimeMs(1, '03:55'));
    expect(getLevels()).toEqual([80]);

    await advanceTo(getTimeMs(1, '04:05'));

    expect(getLevels()).toEqual([0]);
  });

  test('stays on through the night between its own timers', async () => {
    const { advanceTo, getLevels, disconnectPhone, createTimer } = await createLitTelinkRoom();
    createTimer('20:00');
    createTimer('06:00', { action: 'off' });
    await disconnectPhone();

    await advanceTo(getTimeMs(1, '05:00'));

    expect(getLevels()[0]).toBeGreaterThan(0);
  });
});
