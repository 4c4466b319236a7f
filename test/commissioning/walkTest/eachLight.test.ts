// What a walk test has to see of each light and sensor before it passes.
import { ModelId } from '../../../src/mesh/models';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { createSceneTarget, getTimeMs, MINUTE_MS, recallScene } from '../../support/testRoom';
import { createWalkedRoom } from './walkedRoom';

const BUTTONS = { on: 1, off: 2 };
const MANUAL_ON = { turnOnMode: 'manual' } as const;
const TELINK = { kinds: ['twoElementFixture'], nodeOptions: { firmware: 'telink' } };

async function createRoomWithSwitch(options = {}) {
  const office = await createWalkedRoom({ kinds: ['fixture', 'wallSwitch'], ...options });
  async function press(button: number) {
    office.nodes[1].pressButton(button);
    await office.clock.advanceTime(3000);
  }
  return { ...office, press };
}

function unsubscribe({ state }: SimulatedNode, address: number) {
  for (const [key, addresses] of Object.entries(state.config.subscriptions))
    state.config.subscriptions[key] = addresses.filter((each) => each !== address);
}

describe('a room that works passes', () => {
  test.each([
    ['default settings', {}],
    ['a vacancy level', { settings: { vacancyLevel: 20 } }],
    ['a vacancy level equal to the turn-on level', { settings: { vacancyLevel: 100 } }],
    ['a dimmed stage', { settings: { dimmedDurationS: 120 } }],
    ['a dimmed stage at level 0', { settings: { dimmedDurationS: 120, dimmedLevel: 0 } }],
    ['independent lights', { settings: { mode: 'independent' } }],
    ['a battery sensor', { kinds: ['fixtureWithoutSensor', 'batteryCeilingSensor'] }],
    ['Telink firmware', TELINK],
    ['Telink firmware and a vacancy level', { ...TELINK, settings: { vacancyLevel: 20 } }],
  ])('with %s', async (_, options) => {
    const office = await createWalkedRoom({ transport: 'ble', ...options });

    await office.runTest();

    expect(office.hasPassed()).toBe(true);
  });

  test.each([0, 20])('with daylight control and a vacancy level of %i', async (vacancyLevel) => {
    const office = await createWalkedRoom({ settings: { vacancyLevel } });
    await office.clock.resolvePromise(office.session.calibration.start(office.groupId));
    office.session.calibration.accept();
    await office.waitForSync();
    await office.clock.advanceTime(MINUTE_MS);

    await office.runTest();

    expect(office.hasPassed()).toBe(true);
  });

  test('when it was in Manual, once the installer has left and come back', async () => {
    const office = await createWalkedRoom();
    office.session.lights.setLevel({ type: 'group', id: office.groupId }, 40);
    await office.clock.advanceTime(3000);
    await office.startTest();
    await office.clock.advanceTime(MINUTE_MS);

    await office.walkIn();
    office.session.walkTest.finish();

    expect(office.hasPassed()).toBe(true);
  });

  test('with 30% of the messages lost', async () => {
    const office = await createWalkedRoom({ transport: 'ble', kinds: Array(6).fill('fixture') });
    office.phone.central.radio.lossRate = 0.3;

    await office.runTest();

    expect(office.hasPassed()).toBe(true);
  });

  test('with a light whose motion trigger is off', async () => {
    const office = await createWalkedRoom();
    office.session.devices.setDisableMotion(office.getDeviceId(office.lights[1]), true);
    await office.waitForSync();

    await office.runTest();

    expect(office.hasPassed()).toBe(true);
  });
});

describe('the result names', () => {
  test.each([0, 20])('a light that stays lit above a vacancy level of %i', async (vacancyLevel) => {
    const office = await createWalkedRoom({ settings: { vacancyLevel } });
    await office.startTest();
    await office.walkIn();

    Object.assign(office.lights[1].output.state.lc, { isEnabled: false, state: 'off' });
    office.lights[1].output.timers.clear('lcState');
    await office.leaveAndFinish();

    expect(office.hasPassed()).toBe(false);
    expect(office.listOutcomes()).toEqual(['passed', 'didNotTimeOut']);
  });

  test('a light without power', async () => {
    const office = await createWalkedRoom({ kinds: ['fixture', 'fixtureWithoutSensor'] });
    office.lights[1].cutPower();

    await office.runTest();

    expect(office.hasPassed()).toBe(false);
    expect(office.listOutcomes()).toEqual(['passed', 'noAnswer']);
  });

  test('a light that ignores motion', async () => {
    const office = await createWalkedRoom();
    await office.startTest();
    office.lights[1].output.state.lc.isOccupancyModeOn = false;

    await office.walkIn();
    await office.leaveAndFinish();

    expect(office.hasPassed()).toBe(false);
    expect(office.listOutcomes()).toEqual(['passed', 'didNotComeOn']);
  });

  test('a light whose motion trigger is off, if it stays lit', async () => {
    const office = await createWalkedRoom();
    office.session.devices.setDisableMotion(office.getDeviceId(office.lights[1]), true);
    await office.waitForSync();
    await office.startTest();
    await office.walkIn();

    office.lights[1].output.timers.clear('lcState');
    await office.leaveAndFinish();

    expect(office.listOutcomes()).toEqual(['passed', 'didNotTimeOut']);
  });

  test('a light that no sensor switches', async () => {
    const kinds = ['fixture', 'fixtureWithoutSensor'];
    const office = await createWalkedRoom({ kinds, settings: { mode: 'independent' } });

    await office.runTest();

    expect(office.hasPassed()).toBe(false);
    expect(office.listOutcomes()).toEqual(['passed', 'uncontrolled']);
  });

  test('a sensor that sees motion but reports it to no light', async () => {
    const office = await createWalkedRoom();
    expect(office.lights[1].getPublication(ModelId.sensorServer)).toBeDefined();
    office.lights[1].state.config.publications = {};

    await office.runTest();

    const { sensors } = office.session.data.walkTests.get(office.groupId);
    expect(sensors).toMatchObject([{ detectionCount: 1 }, { detectionCount: 0 }]);
  });
});

describe('no timeout is seen in', () => {
  test.each([
    ['a wall Off', (office) => office.press(BUTTONS.off)],
    ['Off in the app', ({ session }) => session.lights.turnAllOff()],
    [
      'an Off that the phone did not receive',
      ({ lights, clock }) => {
        lights[0].output.state.lc.properties.runTimeMs = 1000;
        lights[0].output.state.lc.properties.fadeProlongMs = 0;
        lights[0].triggerMotion();
        return clock.advanceTime(3000);
      },
    ],
  ])('%s', async (_, switchOff) => {
    const office = await createRoomWithSwitch();
    await office.startTest();
    await office.walkIn();

    await switchOff(office);
    await office.leaveAndFinish();

    expect(office.hasPassed()).toBe(false);
  });

  test('an Off timer', async () => {
    const office = await createWalkedRoom(TELINK);
    office.createTimer('12:00', { action: 'off' });
    await office.waitForSync();
    await office.advanceTo(getTimeMs(0, '11:59'));
    await office.startTest();
    office.room.setOccupied(true);

    await office.advanceTo(getTimeMs(0, '12:01'));
    office.session.walkTest.finish();

    expect(office.hasPassed()).toBe(false);
  });
});

test('a wall On does not stand in for motion', async () => {
  const office = await createRoomWithSwitch();
  await office.startTest();
  office.lights[0].output.state.lc.isOccupancyModeOn = false;
  await office.walkIn();

  await office.press(BUTTONS.on);
  await office.leaveAndFinish();

  expect(office.hasPassed()).toBe(false);
});

describe('a wall On that the phone does not receive', () => {
  async function pressOnUnheard({ phone, nodes, clock }) {
    // A proxy always passes on its own messages, so the phone must not be connected to the switch.
    nodes[1].cutPower();
    await clock.advanceTime(5000);
    nodes[1].restorePower();
    phone.central.radio.lossRate = 1;
    nodes[1].pressButton(BUTTONS.on);
    await clock.advanceTime(1000);
    phone.central.radio.lossRate = 0;
  }

  test('does not pass a light that ignores motion', async () => {
    const office = await createRoomWithSwitch({ transport: 'ble' });
    office.lights[0].output.state.lc.isOccupancyModeOn = false;
    await office.startTest();
    await office.walkIn();

    await pressOnUnheard(office);
    await office.clock.advanceTime(5000);
    const lightId = office.getDeviceId(office.lights[0]);
    expect(office.session.walkTest.getObservation(lightId).didComeOn).toBe(true);
    await office.leaveAndFinish();

    expect(office.listOutcomes()).toEqual(['settingsDiffer']);
  });

  test('does not pass the sensor of an independent light', async () => {
    const settings = { mode: 'independent' };
    const office = await createRoomWithSwitch({ transport: 'ble', settings });
    await office.startTest();

    await pressOnUnheard(office);
    await office.leaveAndFinish();

    expect(office.session.walkTest.verdicts.get(office.groupId).problems).toMatchObject([
      { label: 'No motion reported' },
    ]);
  });
});

describe('a manual-on room', () => {
  test('passes with its On button', async () => {
    const office = await createRoomWithSwitch({ transport: 'ble', settings: MANUAL_ON });
    await office.startTest();
    await office.walkIn();

    await office.press(BUTTONS.on);
    await office.leaveAndFinish();

    expect(office.hasPassed()).toBe(true);
  });

  test('passes with a scene button, whose recall brings the real timeout back', async () => {
    const office = await createRoomWithSwitch({ settings: MANUAL_ON });
    const switchDeviceId = office.getDeviceId(office.nodes[1]);
    const target = createSceneTarget(office.createScene(60));
    office.session.switches.bind({ switchDeviceId, button: BUTTONS.on, ...target });
    await office.waitForSync();
    await office.startTest();
    await office.walkIn();

    await office.press(BUTTONS.on);
    await office.leaveAndFinish();

    expect(office.hasPassed()).toBe(true);
  });

  test('fails if motion switches it on', async () => {
    const office = await createRoomWithSwitch({ settings: MANUAL_ON });
    await office.startTest();
    office.lights[0].output.state.lc.isOccupancyModeOn = true;

    await office.walkIn();
    await office.leaveAndFinish();

    expect(office.hasPassed()).toBe(false);
  });

  test.each([
    ['motion would switch it on', ({ output }) => (output.state.lc.isOccupancyModeOn = true)],
    ['it would go dark while occupied', (light, group) => unsubscribe(light, group.sensorAddress)],
  ])('fails with On pressed first, if %s', async (_, breakLight) => {
    const kinds = ['fixtureWithoutSensor', 'wallSwitch', 'ceilingSensor'];
    const office = await createRoomWithSwitch({ kinds, settings: MANUAL_ON });
    breakLight(office.lights[0], office.session.data.groups.get(office.groupId));
    await office.startTest();

    await office.press(BUTTONS.on);
    await office.walkIn();
    await office.leaveAndFinish();

    expect(office.listOutcomes()).toEqual(['settingsDiffer']);
  });
});

test('100 independent lights pass when the installer passes two a second', async () => {
  const kinds = Array(100).fill('fixture');
  const office = await createWalkedRoom({ kinds, settings: { mode: 'independent' } });
  await office.startTest();

  for (const light of office.lights) {
    light.triggerMotion();
    await office.clock.advanceTime(500);
  }
  await office.leaveAndFinish();

  expect(office.hasPassed()).toBe(true);
}, 30_000);

test('a recalled scene keeps its level after a cancelled test', async () => {
  const office = await createWalkedRoom();
  office.room.setOccupied(true);
  const sceneId = office.createScene(28);
  await office.waitForSync();
  await recallScene(office, sceneId);
  await office.startTest();
  await office.clock.advanceTime(4000);

  office.session.walkTest.cancel();
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.getLevels()).toEqual([28, 28]);
});

test('a room whose light did not time out does not pass the code check', async () => {
  const office = await createWalkedRoom({
    roomType: 'privateOffice',
    settings: { occupancyTimeoutS: 300 },
  });
  const { compliance } = office.session;
  expect(compliance.checks[0].status).toBe('passing');
  await office.startTest();
  await office.walkIn();

  office.lights[1].output.timers.clear('lcState');
  await office.leaveAndFinish();
  await office.waitForSync();

  expect(compliance.checks[0].status).toBe('notChecked');
});
