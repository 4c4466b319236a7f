// Fade times, the low-end trim and power-up, over the real stack and with the phone away.
import type { SensorSettings } from '../../src/domain/records/schemas';
import { describeDifferences } from '../../src/screens/findings/describeDifferences';
import { createWalkedRoom } from '../commissioning/walkTest/walkedRoom';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import {
  createTestRoom,
  MINUTE_MS,
  recallScene,
  TIMEOUT_S,
  UNTIL_VACANT_MS,
} from '../support/testRoom';

const TELINK: Parameters<typeof createTestRoom>[0] = {
  kinds: ['twoElementFixture'],
  nodeOptions: { firmware: 'telink' },
};

async function createRoom(
  settings: Partial<SensorSettings>,
  options: Parameters<typeof createTestRoom>[0] = { kinds: ['fixture'] },
) {
  const office = await createTestRoom({ transport: 'ble', ...options });
  const { session, groupId, clock, nodes } = office;
  const saveSettings = async (fields: Partial<SensorSettings>) => {
    session.groups.updateSensorSettings(groupId, fields);
    await office.waitForSync();
  };
  await saveSettings(settings);
  await clock.advanceTime(UNTIL_VACANT_MS);
  const getLevelAfter = async (durationMs: number) => {
    await clock.advanceTime(durationMs);
    return office.getLevels()[0];
  };
  return {
    ...office,
    saveSettings,
    getLevelAfter,
    async setLevel(level: number) {
      session.lights.setLevel({ type: 'group', id: groupId }, level);
      await clock.advanceTime(3000);
    },
    async cyclePower() {
      await office.disconnectPhone();
      for (const node of nodes) node.cutPower();
      await clock.advanceTime(MINUTE_MS);
      for (const node of nodes) node.restorePower();
    },
  };
}

function expectHalfway(level: number) {
  expect(level).toBeGreaterThan(40);
  expect(level).toBeLessThan(60);
}

describe('fade times', () => {
  test('motion fades the lights up over the fade-on time', async () => {
    const { room, disconnectPhone, getLevelAfter } = await createRoom({ fadeOnS: 4 });
    await disconnectPhone();

    room.triggerMotion();

    expectHalfway(await getLevelAfter(2000));
    expect(await getLevelAfter(2500)).toBe(100);
  });

  test.each([false, true])(
    'the lights fade out over the fade-off time after the timeout, with a scene: %s',
    async (hasScene) => {
      const office = await createRoom({ fadeOffS: 30 });
      if (hasScene) office.createScene(40);
      await office.waitForSync();
      await office.disconnectPhone();

      office.room.triggerMotion();

      expect(await office.getLevelAfter(TIMEOUT_S * 1000)).toBe(100);
      expectHalfway(await office.getLevelAfter(16_500));
      expect(await office.getLevelAfter(17_000)).toBe(0);
    },
  );

  test('the Off button fades over the fade-off time', async () => {
    const kinds: NodeKind[] = ['fixture', 'wallSwitch'];
    const { nodes, disconnectPhone, getLevelAfter } = await createRoom({ fadeOffS: 10 }, { kinds });
    await disconnectPhone();
    nodes[1].pressButton(1);
    expect(await getLevelAfter(5000)).toBe(100);

    nodes[1].pressButton(2);

    expectHalfway(await getLevelAfter(5000));
    expect(await getLevelAfter(6000)).toBe(0);
  });

  test('a scene that was stored earlier does not bring the old fade back', async () => {
    const office = await createRoom({});
    const sceneId = office.createScene(100);
    await office.waitForSync();
    await office.saveSettings({ fadeOnS: 2 });
    await recallScene(office, sceneId);
    await office.disconnectPhone();
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    office.room.triggerMotion();

    expectHalfway(await office.getLevelAfter(1000));
  });

  test('a long fade-on time does not hold a scene back in an occupied room', async () => {
    const office = await createRoom({ fadeOnS: 30 });
    const sceneId = office.createScene(40);
    await office.waitForSync();
    office.room.setOccupied(true);
    await office.clock.advanceTime(MINUTE_MS + 500);

    await recallScene(office, sceneId);

    expect(await office.getLevelAfter(2000)).toBe(40);
  });

  test('clearing the fade-on time makes the lights come on quickly again', async () => {
    const { room, saveSettings, getLevelAfter } = await createRoom({ fadeOnS: 10 });
    await saveSettings({ fadeOnS: undefined });

    room.triggerMotion();

    expect(await getLevelAfter(1000)).toBe(100);
  });

  test('clearing the fade-off time makes the lights go off quickly again', async () => {
    const { room, saveSettings, getLevelAfter } = await createRoom({ fadeOffS: 30 });
    await saveSettings({ fadeOffS: undefined });

    room.triggerMotion();

    expect(await getLevelAfter(TIMEOUT_S * 1000)).toBe(100);
    expect(await getLevelAfter(6000)).toBe(0);
  });

  test('the longest fades do not fail a walk test', async () => {
    const settings = { fadeOnS: 30, fadeOffS: 30 };
    const { runTest, hasPassed } = await createWalkedRoom({ settings });

    await runTest();

    expect(hasPassed()).toBe(true);
  });

  test('a Telink light, which a fade of 0 s would stall, still times out', async () => {
    const { room, getLevelAfter } = await createRoom({ fadeOnS: 0, fadeOffS: 0 }, TELINK);

    room.triggerMotion();

    expect(await getLevelAfter(4000)).toBe(99);
    expect(await getLevelAfter(UNTIL_VACANT_MS)).toBe(0);
  });
});

describe('the low-end trim', () => {
  test.each([
    ['standard', undefined],
    ['Telink', TELINK],
  ])('raises a lower vacancy level in a %s light', async (_, options) => {
    const office = await createRoom({ lowEndTrim: 20, vacancyLevel: 5 }, options);
    await office.disconnectPhone();

    office.room.triggerMotion();

    expect(await office.getLevelAfter(UNTIL_VACANT_MS)).toBe(20);
  });

  test('still lets an empty room go dark', async () => {
    const { room, disconnectPhone, getLevelAfter } = await createRoom({ lowEndTrim: 20 });
    await disconnectPhone();

    room.triggerMotion();

    expect(await getLevelAfter(2000)).toBe(100);
    expect(await getLevelAfter(UNTIL_VACANT_MS)).toBe(0);
  });

  test('stops a dim button', async () => {
    const kinds: NodeKind[] = ['fixtureWithoutSensor', 'wallSwitch'];
    const office = await createRoom({ lowEndTrim: 25 }, { kinds });
    await office.setLevel(40);
    await office.disconnectPhone();

    for (let count = 0; count < 5; count++) {
      office.nodes[1].pressButton(4);
      await office.clock.advanceTime(1000);
    }

    expect(office.getLevels()).toEqual([25]);
  });

  test('raises a light that is already dimmer', async () => {
    const office = await createRoom({}, { kinds: ['fixtureWithoutSensor'] });
    await office.setLevel(5);

    await office.saveSettings({ lowEndTrim: 20 });

    expect(office.getLevels()).toEqual([20]);
  });

  test('confirms a lower slider level as applied', async () => {
    const office = await createRoom({ lowEndTrim: 20 }, { kinds: ['fixtureWithoutSensor'] });
    const onUnanswered = jest.fn();
    office.session.lights.onUnanswered(onUnanswered);

    await office.setLevel(5);
    await office.clock.advanceTime(10_000);

    expect(office.getLevels()).toEqual([20]);
    expect(onUnanswered).not.toHaveBeenCalled();
  });

  test('raises a lower scene level', async () => {
    const office = await createRoom({ lowEndTrim: 20 });
    const sceneId = office.createScene(5);
    await office.waitForSync();

    await recallScene(office, sceneId);

    expect(office.getLevels()).toEqual([20]);
  });

  test('and the high-end trim each leave the other in place when cleared', async () => {
    const office = await createRoom({ lowEndTrim: 20, highEndTrim: 80 });
    const { light } = office.lights[0].output.state;

    await office.saveSettings({ highEndTrim: 100 });
    expect([light.minLevel, light.maxLevel]).toEqual([20, 100]);

    await office.saveSettings({ highEndTrim: 80, lowEndTrim: undefined });
    expect([Math.round(light.minLevel), light.maxLevel]).toEqual([0, 80]);
  });

  test('is a share of a narrow factory range', async () => {
    const office = await createRoom({ lowEndTrim: 20 }, { kinds: ['ledvance-a19'] });

    await office.setLevel(4);

    expect(office.getLevels()).toEqual([20]);
  });
});

describe('when power returns', () => {
  test.each([
    ['restore', 60, 60],
    ['restore', 0, 0],
    ['on', 0, 60],
    ['off', 60, 0],
  ] as const)(
    '%s takes a light without sensors from %i to %i',
    async (powerUp, level, expected) => {
      const office = await createRoom({ powerUp }, { kinds: ['fixtureWithoutSensor'] });
      await office.setLevel(60);
      await office.setLevel(level);

      await office.cyclePower();

      expect(await office.getLevelAfter(2000)).toBe(expected);
    },
  );

  describe.each([
    ['standard', undefined, 100],
    ['Telink', TELINK, 99],
  ])('a %s light in a sensor room', (_, options, litLevel) => {
    test.each(['on', 'restore'] as const)(
      'does not stay lit when empty, with %s',
      async (powerUp) => {
        const office = await createRoom({ powerUp }, options);
        office.room.triggerMotion();
        expect(await office.getLevelAfter(4000)).toBe(litLevel);

        await office.cyclePower();

        expect(await office.getLevelAfter(UNTIL_VACANT_MS)).toBe(0);
      },
    );

    test('is lit again when occupied, with off', async () => {
      const office = await createRoom({ powerUp: 'off' }, options);
      office.room.setOccupied(true);

      await office.cyclePower();

      expect(await office.getLevelAfter(14_000)).toBe(litLevel);
    });
  });

  test('a Telink light of a new room is dark while the room is empty', async () => {
    const office = await createRoom({}, TELINK);

    await office.cyclePower();

    expect(await office.getLevelAfter(MINUTE_MS)).toBe(0);
  });

  test('a Telink light of an empty room returns to its vacancy level', async () => {
    const office = await createRoom({ vacancyLevel: 30 }, TELINK);

    await office.cyclePower();

    expect(await office.getLevelAfter(2000)).toBe(30);
  });

  test.each([
    ['standard', undefined],
    ['Telink', TELINK],
  ])('a %s light times out to its vacancy level after the next motion', async (_, options) => {
    const office = await createRoom({ vacancyLevel: 30 }, options);
    await office.cyclePower();

    office.room.triggerMotion();

    expect(await office.getLevelAfter(4000)).toBeGreaterThan(90);
    expect(await office.getLevelAfter(UNTIL_VACANT_MS)).toBe(30);
  });

  test.each([
    ['restore', 3000],
    ['on', 4000],
  ] as const)('%s gives a light at 3000 K a colour of %i K', async (powerUp, expectedCctK) => {
    const office = await createRoom({ powerUp }, { kinds: ['fixtureWithoutSensor'] });
    office.session.lights.setCct({ type: 'group', id: office.groupId }, 3000);
    await office.clock.advanceTime(3000);

    await office.cyclePower();

    expect(office.getLights()).toMatchObject([{ cctK: expectedCctK }]);
  });

  test('a light that was set to come on returns to Auto once its room has a sensor', async () => {
    const office = await createRoom({ powerUp: 'on' }, { kinds: ['fixtureWithoutSensor'] });
    const sensor = office.site.mesh.addNode('ceilingSensor', { room: 'Office' });
    await office.site.addDevices(office.phone, [sensor], office.groupId);

    await office.cyclePower();

    expect(office.getLights()).toMatchObject([{ isAutomatic: true }]);
  });
});

test('the full check finds each of these settings when a light has lost it', async () => {
  const office = await createRoom({ fadeOnS: 2, lowEndTrim: 20, powerUp: 'restore' });
  const { session, clock, lights } = office;
  const { state } = lights[0].output;
  state.lc.properties.fadeOnMs = 500;
  state.light.minLevel = 0;
  state.onPowerUp = 'off';
  const deviceId = office.getDeviceId(lights[0]);

  await clock.resolvePromise(session.deviceCheck.checkDevices([deviceId]));

  expect(describeDifferences(session.sync.getProgress(deviceId).differences).sort()).toEqual([
    'Fade on: 0.5 s in the device, 2 s in this zone',
    'Low-end trim: 1% in the device, 20% in this zone',
    'When power returns: off in the device, as before in this zone',
  ]);
});
