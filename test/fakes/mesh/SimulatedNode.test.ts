import { detectDeviceType } from '../../../src/domain/devices/deviceType';
import { ModelId } from '../../../src/mesh/models';
import { ConfigStatus } from '../../../src/mesh/tables/configuration';
import { SeededRandom } from '../SeededRandom';
import { SimulatedMesh } from './SimulatedMesh';
import { TestBench } from './testBench';

const GROUP = 0xc001;
const ON_OFF_GET = { opcode: 'ON_OFF_GET', params: {} };
const BATTERY_GET = { opcode: 'BATTERY_GET', params: {} };
const CTL_SET = { opcode: 'LIGHT_CTL_SET', params: { level: 60, cctK: 3000 } };

test.each([
  ['fixture', 'fixture'],
  ['fixtureWithoutSensor', 'fixture'],
  ['oneElementFixture', 'fixture'],
  ['twoElementFixture', 'fixture'],
  ['dimmableFixture', 'fixture'],
  ['fixtureWithoutScheduler', 'fixture'],
  ['onOffFixture', 'fixture'],
  ['ceilingSensor', 'ceilingSensor'],
  ['batteryCeilingSensor', 'batteryCeilingSensor'],
  ['wallSwitch', 'wallSwitch'],
  ['pirWallSwitch', 'pirWallSwitch'],
  ['bridge', 'bridge'],
])('the composition of a %s is detected as %s', (kind, expected) => {
  const node = new TestBench().mesh.addNode(kind);

  expect(detectDeviceType(node.composition)).toBe(expected);
});

describe('subscriptions', () => {
  test('a group message reaches only the subscribers', () => {
    const bench = new TestBench();
    const nodes = [bench.addBoundNode('fixture'), bench.addBoundNode('fixture')];
    bench.subscribe(nodes[0], ModelId.ctlServer, GROUP);

    bench.send(GROUP, CTL_SET);

    expect(nodes.map((node) => node.getLight().level)).toEqual([60, 0]);
  });

  test.each([
    ['nordic', [GROUP]],
    ['telink', []],
  ])('with %s firmware, subscribing CTL gives the Scene Server %p', (firmware, expected) => {
    const bench = new TestBench();
    const node = bench.addBoundNode('twoElementFixture', { firmware });

    bench.subscribe(node, ModelId.ctlServer, GROUP);

    expect(node.listSubscriptions(ModelId.sceneServer)).toEqual(expected);
  });

  test('a full list answers Insufficient Resources', () => {
    const bench = new TestBench();
    const node = bench.addBoundNode('fixture', { subscriptionCapacity: 1 });
    bench.subscribe(node, ModelId.ctlServer, GROUP);

    const reply = bench.subscribe(node, ModelId.ctlServer, GROUP + 1);

    expect(reply.params.status).toBe(ConfigStatus.insufficientResources);
  });
});

describe('replay protection', () => {
  test('a used sequence number is ignored, also after a power cycle', async () => {
    const bench = new TestBench();
    const node = bench.addBoundNode('fixture');
    bench.send(node.address, ON_OFF_GET, { sequence: 500 });
    await bench.clock.advanceTime(2000);
    node.cutPower();
    node.restorePower();

    expect(bench.send(node.address, ON_OFF_GET, { sequence: 500 })).toBeUndefined();
    expect(bench.send(node.address, ON_OFF_GET, { sequence: 501 })).toBeDefined();
  });

  test('a full replay list ignores a new source and serves a known one', () => {
    const bench = new TestBench();
    const node = bench.addBoundNode('fixture', { replayListSize: 1 });

    expect(bench.send(node.address, ON_OFF_GET, { src: 0x7001 })).toBeUndefined();
    expect(bench.send(node.address, ON_OFF_GET)).toBeDefined();
  });
});

describe('power', () => {
  test.each([
    [100, false],
    [2000, true],
  ])('%i ms after a binding, a power cut leaves isBound %p', async (delayMs, expected) => {
    const bench = new TestBench();
    const node = bench.addBoundNode('fixture');
    await bench.clock.advanceTime(delayMs);

    node.cutPower();

    expect(node.isBound(ModelId.ctlServer)).toBe(expected);
  });

  test('a battery sensor stops answering when it sleeps', async () => {
    const bench = new TestBench();
    const node = bench.addBoundNode('batteryCeilingSensor');

    await bench.clock.advanceTime(60_000);

    expect(bench.send(node.address, BATTERY_GET)).toBeUndefined();
  });

  test('its button wakes a battery sensor', async () => {
    const bench = new TestBench();
    const node = bench.addBoundNode('batteryCeilingSensor', { batteryPct: 12 });
    await bench.clock.advanceTime(60_000);

    node.wake();

    expect(bench.send(node.address, BATTERY_GET).params).toEqual({ batteryPct: 12, isLow: true });
  });
});

describe('buttons', () => {
  function createSwitch(action, modelId) {
    const bench = new TestBench();
    const light = bench.addBoundNode('oneElementFixture');
    const wallSwitch = bench.addBoundNode('wallSwitch');
    bench.setPublication(wallSwitch, modelId, light.address);
    const params = { button: 1, action, sceneNumber: 0 };
    bench.send(wallSwitch.address, { opcode: 'BUTTON_ACTION_SET', params });
    bench.send(light.address, CTL_SET);
    return { light, wallSwitch };
  }

  test('a toggle button switches off a light that the app switched on', () => {
    const { light, wallSwitch } = createSwitch('toggle', ModelId.onOffClient);

    wallSwitch.pressButton(1);

    expect(light.getLight().level).toBe(0);
  });

  test('each press of a dim button is a new transaction', () => {
    const { light, wallSwitch } = createSwitch('dimDown', ModelId.levelClient);

    wallSwitch.pressButton(1);
    wallSwitch.pressButton(1);

    expect(light.getLight()).toMatchObject({ level: 40, cctK: 3000 });
  });
});

test('a mesh restored from JSON continues its timeouts', async () => {
  const bench = new TestBench();
  bench.addAutomaticFixture().triggerMotion();
  const restored = new SimulatedMesh(bench.clock, new SeededRandom(2));

  restored.loadSnapshot(JSON.parse(JSON.stringify(bench.mesh.createSnapshot())));

  expect(restored.nodes[0].getLight().level).toBe(100);
  await bench.clock.advanceTime(60_000);
  expect(restored.nodes[0].getLight().level).toBe(0);
});
