import { ModelId } from '../../../../src/mesh/models';
import { TestBench } from '../testBench';

// The virtual clock starts on a Monday at 10:00 UTC.
const HOUR_MS = 3_600_000;
const TIME_GROUP = 0xc100;
const NOON_ENTRY = {
  index: 0,
  year: 0x64,
  months: 0xfff,
  day: 0,
  hour: 12,
  minute: 0,
  second: 0,
  weekdays: 0x7f,
  action: 'on',
  transitionMs: 0,
  sceneNumber: 0,
};

function setTime(bench, node, utcOffsetMinutes = 0) {
  const timeMs = bench.clock.getTimeMs();
  const params = { timeMs, uncertaintyMs: 0, isAuthority: true, taiUtcDeltaS: 37 };
  bench.send(node.address, { opcode: 'TIME_SET', params: { ...params, utcOffsetMinutes } });
}

function createScheduledLight(entry = {}, options = {}) {
  const bench = new TestBench();
  const node = bench.addBoundNode('fixture', options);
  bench.send(node.address, { opcode: 'SCHEDULER_ACTION_SET', params: { ...NOON_ENTRY, ...entry } });
  return { bench, node };
}

async function measureTimeUntilLitMs(bench, node) {
  const startMs = bench.clock.getTimeMs();
  await bench.clock.waitUntil(() => node.getLight().level > 0, 200 * HOUR_MS);
  return bench.clock.getTimeMs() - startMs;
}

test('no entry runs before Time Set', async () => {
  const { bench, node } = createScheduledLight();

  await bench.clock.advanceTime(48 * HOUR_MS);

  expect(node.getLight().level).toBe(0);
});

test('an entry runs at its local time on its weekday', async () => {
  const { bench, node } = createScheduledLight({ weekdays: 0b100 });

  setTime(bench, node, 60);

  expect(await measureTimeUntilLitMs(bench, node)).toBe(49 * HOUR_MS);
});

test('a scheduled zone change moves the entry', async () => {
  const { bench, node } = createScheduledLight({ weekdays: 0b10 });
  setTime(bench, node);

  const params = { newUtcOffsetMinutes: 60, changeTimeMs: bench.clock.getTimeMs() + HOUR_MS };
  bench.send(node.address, { opcode: 'TIME_ZONE_SET', params });

  expect(await measureTimeUntilLitMs(bench, node)).toBe(25 * HOUR_MS);
});

test('Telink firmware runs an entry 37 s early', async () => {
  const { bench, node } = createScheduledLight({}, { firmware: 'telink' });
  bench.send(node.address, { opcode: 'ON_OFF_SET', params: { isOn: false, transitionMs: 0 } });

  setTime(bench, node);

  expect(await measureTimeUntilLitMs(bench, node)).toBe(2 * HOUR_MS - 37_000);
});

test('an on action ends automatic control', async () => {
  const { bench, node } = createScheduledLight();
  setTime(bench, node);

  await bench.clock.advanceTime(2 * HOUR_MS);

  expect(node.getLight()).toMatchObject({ level: 100, isAutomatic: false });
});

test('a cleared entry switches the light on once more, as in nRF Connect SDK 2.9', async () => {
  const { bench, node } = createScheduledLight({ action: 'off' });
  setTime(bench, node);

  const params = { ...NOON_ENTRY, months: 0, weekdays: 0, action: 'none' };
  bench.send(node.address, { opcode: 'SCHEDULER_ACTION_SET', params });

  expect(await measureTimeUntilLitMs(bench, node)).toBe(2 * HOUR_MS);
  expect(node.output.state.staleEntries).toEqual({});
});

test.each([
  ['relay', true],
  ['none', false],
])('after a power cut, a node with role %s regains the time: %p', async (role, expected) => {
  const { bench, node } = createScheduledLight();
  const neighbour = bench.addBoundNode('fixture');
  bench.send(neighbour.address, { opcode: 'TIME_ROLE_SET', params: { role: 'relay' } });
  bench.send(node.address, { opcode: 'TIME_ROLE_SET', params: { role } });
  bench.setPublication(neighbour, ModelId.timeServer, TIME_GROUP, 600_000);
  bench.subscribe(node, ModelId.timeServer, TIME_GROUP);
  for (const each of [node, neighbour]) setTime(bench, each);
  await bench.clock.advanceTime(5000);

  node.cutPower();
  node.restorePower();
  await bench.clock.advanceTime(600_000);

  expect(node.state.time !== null).toBe(expected);
});
