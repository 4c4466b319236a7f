import { createTestRoom } from '../../support/testRoom';

test('a light that refuses an unrelated setting still takes the short timeout', async () => {
  const office = await createTestRoom();
  const { session, clock, groupId, lights } = office;
  lights[1].addFault({ effect: 'refuse', opcode: 'LIGHT_LIGHTNESS_RANGE_SET' });
  session.groups.updateSensorSettings(groupId, { highEndTrim: 80 });
  await office.waitForSync();

  await clock.resolvePromise(session.walkTest.start(groupId));
  await clock.advanceTime(60_000);

  expect(lights.map((light) => light.state.lc.properties.runTimeMs)).toEqual([15_000, 15_000]);
});

test('a light that answers only after the start takes the short timeout then', async () => {
  const office = await createTestRoom();
  const { session, clock, groupId, lights } = office;
  const removeFault = lights[1].addFault({ effect: 'ignore' });
  await clock.resolvePromise(session.walkTest.start(groupId));

  removeFault();
  await clock.advanceTime(60_000);

  expect(lights.map((light) => light.state.lc.properties.runTimeMs)).toEqual([15_000, 15_000]);
});
