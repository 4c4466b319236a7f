// A Scene Server or a Scheduler acts on its element and the following ones, up to the next such
// server (nRF Connect SDK 2.9.2). Telink's Scheduler acts on the
// primary element (SIG Mesh SDK 3.1.0.5).
import { getGroupLimitations } from '../../src/domain/planning/lightProfiles';
import { ModelId } from '../../src/mesh/models';
import { createTestRoom, getTimeMs, recallScene } from '../support/testRoom';

const NODE = [
  ModelId.configurationServer,
  ModelId.healthServer,
  ModelId.timeServer,
  ModelId.timeSetupServer,
];
const DIMMER = [ModelId.onOffServer, ModelId.levelServer, ModelId.lightnessServer];
const SCENES = [ModelId.sceneServer, ModelId.sceneSetupServer];
const SCHEDULER = [ModelId.schedulerServer, ModelId.schedulerSetupServer];
const TELINK_CONTROLLER = [ModelId.lcServer, ModelId.lcSetupServer, ModelId.sensorClient];

/** The first output is in Office and the second in Hall. Both are at 50%. */
async function createDriver(firstModelIds: number[], secondModelIds: number[], firmware?: string) {
  const elements = [
    [...NODE, ...DIMMER, ...firstModelIds],
    [...DIMMER, ...secondModelIds],
  ].map((sigModelIds) => ({ sigModelIds, vendorModelIds: [] }));
  const office = await createTestRoom({
    transport: 'ble',
    kinds: ['twoOutputActuator'],
    nodeOptions: { elements, ...(firmware && { firmware }) },
  });
  const { session, clock, nodes, groupId } = office;
  const hallId = session.groups.create('Hall');
  session.devices.move([`${office.getDeviceId(nodes[0])}:1`], hallId);
  await office.waitForSync();
  const setLevel = async (id: string, level: number) => {
    session.lights.setLevel({ type: 'group', id }, level);
    await clock.advanceTime(10_000);
  };
  await setLevel(groupId, 50);
  await setLevel(hallId, 50);
  const getOutputLevels = () => nodes[0].outputs.map((output) => output.getLight().level);
  return { ...office, hallId, setLevel, getOutputLevels };
}

async function runOffTimer(driver, groupId: string) {
  driver.createTimer('22:00', { action: 'off', groupIds: [groupId] });
  await driver.disconnectPhone();
  await driver.advanceTo(getTimeMs(0, '22:01'));
}

describe('a second output without a Scene Server or Scheduler', () => {
  test('keeps its level when a scene of the first output is recalled', async () => {
    const driver = await createDriver(SCENES, []);
    const sceneId = driver.createScene(20);
    await driver.waitForSync();
    await driver.setLevel(driver.hallId, 90);

    await recallScene(driver, sceneId);

    expect(driver.getOutputLevels()).toEqual([20, 90]);
  });

  test('stays on at an off timer of the first output', async () => {
    const driver = await createDriver(SCHEDULER, []);

    await runOffTimer(driver, driver.groupId);

    expect(driver.getOutputLevels()[1]).toBe(50);
  });

  test('makes the first output count as a light without scenes and timers', async () => {
    const { session, groupId } = await createDriver([...SCENES, ...SCHEDULER], []);

    expect(getGroupLimitations(session.live.getIndex(), [groupId])).toMatchObject({
      withoutScenes: 1,
      withoutScheduler: 1,
    });
  });
});

test('a first output runs its timer when the second has a Scheduler of its own', async () => {
  const driver = await createDriver(SCHEDULER, SCHEDULER);

  await runOffTimer(driver, driver.groupId);

  expect(driver.getOutputLevels()).toEqual([0, 50]);
});

describe('Telink firmware', () => {
  test('keeps the first output on at an off timer of the second', async () => {
    const driver = await createDriver([...SCHEDULER, ...TELINK_CONTROLLER], SCHEDULER, 'telink');

    await runOffTimer(driver, driver.hallId);

    expect(driver.getOutputLevels()[0]).toBe(50);
  });

  test('runs a timer on the first output alone', async () => {
    const driver = await createDriver([...SCHEDULER, ...TELINK_CONTROLLER], [], 'telink');

    await runOffTimer(driver, driver.groupId);

    expect(driver.getOutputLevels()).toEqual([0, 50]);
  });
});
