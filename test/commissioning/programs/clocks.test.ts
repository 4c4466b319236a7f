import { ModelId } from '../../../src/mesh/models';
import { createTestRoom, MINUTE_MS } from '../../support/testRoom';

test('a connection sets the drifted clocks of a group with one message', async () => {
  const office = await createTestRoom({ kinds: Array(6).fill('fixture') });
  office.createTimer('07:00');
  await office.disconnectPhone();
  const { sentMessages } = office.phone.fakeTransport;
  sentMessages.length = 0;
  for (const light of office.lights) light.state.time.errorMs = 20_000;

  office.phone.app.openZone(office.zoneId);
  await office.clock.advanceTime(MINUTE_MS);

  expect(sentMessages.filter(({ opcode }) => opcode === 'TIME_SET')).toHaveLength(1);
  expect(office.lights.filter(({ state }) => Math.abs(state.time.errorMs) < 1000)).toHaveLength(6);
});

test('two lights of a group publish the time, and it is not relayed', async () => {
  const office = await createTestRoom({ kinds: Array(4).fill('fixture') });

  office.createTimer('07:00');
  await office.waitForSync();

  const ttls = office.lights.flatMap(
    (light) => light.getPublication(ModelId.timeServer)?.ttl ?? [],
  );
  expect(ttls).toEqual([0, 0]);
});
