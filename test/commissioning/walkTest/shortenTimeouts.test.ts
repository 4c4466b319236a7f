import { createTestRoom, TIMEOUT_S } from '../../support/testRoom';

test('a light that refuses an unrelated setting still takes the short timeout', async () => {
  const office = await createTestRoom();
  const { session, clock, groupId, lights } = office;
  lights[1].addFault({ effect: 'refuse', opcode: 'LIGHT_LIGHTNESS_RANGE_SET' });
  session.groups.updateSensorSettings(groupId, { highEndTrim: 80 });
  await office.waitForSync();

  await clock.resolvePromise(session.walkTest.start(groupId));
  await clock.advanceTime(60_000);

  expect(lights.map((light) => light.output.state.lc.properties.runTimeMs)).toEqual([
    15_000, 15_000,
  ]);
});

test('a light that answers only after the start takes the short timeout then', async () => {
  const office = await createTestRoom();
  const { session, clock, groupId, lights } = office;
  const removeFault = lights[1].addFault({ effect: 'ignore' });
  await clock.resolvePromise(session.walkTest.start(groupId));

  removeFault();
  await clock.advanceTime(60_000);

  expect(lights.map((light) => light.output.state.lc.properties.runTimeMs)).toEqual([
    15_000, 15_000,
  ]);
});

test('an unresponsive light does not delay the real timeout of the others', async () => {
  const { session, clock, groupId, lights, phone } = await createTestRoom();
  lights[1].addFault({ effect: 'ignore' });
  await clock.resolvePromise(session.walkTest.start(groupId));
  // The retry of the unresponsive light is now in progress.
  await clock.advanceTime(6000);

  phone.app.closeZone();
  await clock.advanceTime(60_000);

  expect(lights[0].output.state.lc.properties.runTimeMs).toBe(TIMEOUT_S * 1000);
});
