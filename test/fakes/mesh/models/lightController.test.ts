import { ModelId } from '../../../../src/mesh/models';
import { getModelAddress, TestBench } from '../testBench';

const LIGHTNESS_SET = { opcode: 'LIGHT_LIGHTNESS_SET', params: { level: 40, transitionMs: 0 } };

function createRoom(kind = 'fixture', options = {}) {
  const bench = new TestBench();
  return { bench, clock: bench.clock, node: bench.addAutomaticFixture(kind, options) };
}

test('the light runs, prolongs and goes to standby after motion', async () => {
  const { clock, node } = createRoom();
  Object.assign(node.output.state.lc.properties, { prolongLevel: 30, prolongTimeMs: 10_000 });
  const levels = [];

  node.triggerMotion();
  for (const durationMs of [59_000, 2000, 10_000]) {
    await clock.advanceTime(durationMs);
    levels.push(node.getLight().level);
  }

  expect(levels).toEqual([100, 30, 0]);
});

test('an occupied room stays lit past the timeout', async () => {
  const { clock, node } = createRoom();

  node.room.setOccupied(true);
  await clock.advanceTime(600_000);

  expect(node.getLight().lcState).toBe('run');
});

test('its own sensor does not reach the controller without a publication', () => {
  const { bench, node } = createRoom();
  bench.setPublication(node, ModelId.sensorServer, 0);

  node.triggerMotion();

  expect(node.getLight().level).toBe(0);
});

test('in Occupancy Mode 0, motion does not switch the light on', () => {
  const { node } = createRoom();
  node.output.state.lc.isOccupancyModeOn = false;

  node.triggerMotion();

  expect(node.getLight().level).toBe(0);
});

test('in Occupancy Mode 0, motion extends a light that is on', async () => {
  const { bench, clock, node } = createRoom();
  node.output.state.lc.isOccupancyModeOn = false;
  bench.sendToModel(node, ModelId.lcServer, { opcode: 'ON_OFF_SET', params: { isOn: true } });
  await clock.advanceTime(50_000);

  node.triggerMotion();
  await clock.advanceTime(50_000);

  expect(node.getLight()).toMatchObject({ level: 100, isAutomatic: true });
});

test.each([
  ['fixture', 'nordic', false],
  ['twoElementFixture', 'telink', true],
])('a direct command stops the timeout of a %s with %s firmware', async (kind, firmware, mode) => {
  const { bench, clock, node } = createRoom(kind, { firmware });
  node.triggerMotion();

  bench.send(node.address, LIGHTNESS_SET);
  await clock.advanceTime(600_000);

  expect(node.getLight()).toMatchObject({ level: 40, isAutomatic: mode });
});

test('a temperature command keeps automatic control', () => {
  const { bench, node } = createRoom();
  node.triggerMotion();

  const message = { opcode: 'LIGHT_CTL_TEMPERATURE_SET', params: { cctK: 5000 } };
  bench.sendToModel(node, ModelId.ctlTemperatureServer, message);

  expect(node.getLight()).toMatchObject({ cctK: 5000, lcState: 'run' });
});

test('LC Mode 1 enters standby at once', () => {
  const { bench, node } = createRoom();
  bench.send(node.address, LIGHTNESS_SET);

  const message = { opcode: 'LIGHT_LC_MODE_SET', params: { isEnabled: true } };
  bench.sendToModel(node, ModelId.lcServer, message);

  expect(node.getLight()).toMatchObject({ level: 0, lcState: 'standby' });
});

test('the lightness range limits the controller', () => {
  const { bench, node } = createRoom();
  const params = { minLightness: 1, maxLightness: 0xcccc };
  bench.send(node.address, { opcode: 'LIGHT_LIGHTNESS_RANGE_SET', params });

  node.triggerMotion();

  expect(node.getLight().level).toBe(80);
});

describe('during the fade to Standby', () => {
  function switchOff(bench, node, transitionMs) {
    const message = { opcode: 'LIGHT_LC_ON_OFF_SET', params: { isOn: false, transitionMs } };
    return bench.sendToModel(node, ModelId.lcServer, message);
  }

  test.each([
    [500, 'fadeStandby'],
    [1500, 'run'],
  ])('motion %i ms after an Off of 1 s leaves the state %s', async (delayMs, expectedState) => {
    const { bench, clock, node } = createRoom();
    node.triggerMotion();
    switchOff(bench, node, 1000);
    await clock.advanceTime(delayMs);

    node.triggerMotion();

    expect(node.getLight().lcState).toBe(expectedState);
  });

  test('a second Off does nothing, and the status has the remaining time', () => {
    const { bench, node } = createRoom();
    node.triggerMotion();
    switchOff(bench, node, 1000);

    const { params } = switchOff(bench, node, 0);

    expect(params).toEqual({ isOn: true, targetIsOn: false, remainingMs: 1000 });
  });

  test('motion after the timeout relights in Occupancy Mode 0', async () => {
    const { clock, node } = createRoom();
    node.triggerMotion();
    node.output.state.lc.isOccupancyModeOn = false;
    node.output.state.lc.properties.fadeStandbyAutoMs = 10_000;
    await clock.advanceTime(65_000);

    node.triggerMotion();

    expect(node.getLight().level).toBe(100);
  });
});

describe('the regulator', () => {
  const SLOW_COEFFICIENTS = {
    regulatorKiu: 10,
    regulatorKid: 10,
    regulatorKpu: 0,
    regulatorKpd: 0,
  };

  async function runRegulator(runLevel, daylightLux, coefficients = SLOW_COEFFICIENTS) {
    const { bench, clock, node } = createRoom();
    Object.assign(node.output.state.lc.properties, { runLevel, runLux: 400 }, coefficients);
    const lcAddress = getModelAddress(node, ModelId.lcServer);
    bench.setPublication(node, ModelId.sensorServer, lcAddress, 10_000);
    node.room.setDaylight(daylightLux);
    node.room.setOccupied(true);
    await clock.advanceTime(120_000);
    return node;
  }

  test('adds what the daylight lacks', async () => {
    const node = await runRegulator(1, 250);

    expect(node.room.getLux()).toBeCloseTo(400, 0);
  });

  test('oscillates with the default coefficients and a report every 10 s', async () => {
    const node = await runRegulator(1, 250, {});

    const levels = [];
    for (let second = 0; second < 60; second++) {
      await node.clock.advanceTime(1000);
      levels.push(node.getLight().level);
    }

    expect([Math.min(...levels), Math.max(...levels)]).toEqual([1, 100]);
  });

  test('keeps its target until a fade starts', async () => {
    const node = await runRegulator(1, 250);

    node.output.state.lc.properties.runLux = 300;
    await node.clock.advanceTime(120_000);

    expect(node.room.getLux()).toBeCloseTo(400, 0);
  });

  test('keeps full output in Standby once the lux reports have stopped', async () => {
    const node = await runRegulator(1, 250);
    node.output.state.lc.properties.runTimeMs = 600_000;
    node.triggerMotion();

    node.state.config.publications = {};
    await node.clock.advanceTime(3_600_000);

    expect(node.getLight()).toMatchObject({ lcState: 'standby', level: 100 });
  });

  test("never dims below the state's lightness", async () => {
    const node = await runRegulator(70, 1000);

    expect(node.getLight().level).toBe(70);
  });
});
