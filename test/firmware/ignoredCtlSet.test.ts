import { createTestRoom, recallScene } from '../support/testRoom';

/** The timeout of CTL Set, and the fallback after it. */
const FALLBACK_MS = 6000;
const DRAG_MS = 800;

async function createRoom(kinds, nodeOptions) {
  const office = await createTestRoom({ transport: 'ble', kinds, nodeOptions });
  const group = { type: 'group', id: office.groupId };
  const bulb = { type: 'device', id: office.getDeviceId(office.lights[0]) };
  return { ...office, group, bulb };
}

describe('a light that ignores CTL Set', () => {
  test.each(['bulb', 'group'])('takes the colour temperature of its %s slider', async (name) => {
    const office = await createRoom(['tuya-cct-bulb']);

    office.session.lights.setCct(office[name], 3000);
    await office.clock.advanceTime(FALLBACK_MS);

    expect(office.getLights()).toMatchObject([{ level: 100, cctK: 3000 }]);
  });

  test('keeps a dim that follows a colour change', async () => {
    const { clock, session, bulb, getLights } = await createRoom(['tuya-cct-bulb']);

    session.lights.setCct(bulb, 3000);
    session.lights.setLevel(bulb, 30);
    await clock.advanceTime(FALLBACK_MS);

    expect(getLights()).toMatchObject([{ level: 30, cctK: 3000 }]);
  });

  test('follows a group drag at once beside another light, also after a restart', async () => {
    const office = await createRoom(['tuya-cct-bulb', 'fixtureWithoutSensor']);
    const { clock, session, group, getLights } = office;
    session.lights.setCct(group, 3000);
    await clock.advanceTime(FALLBACK_MS);
    const restarted = await office.restartPhone();

    for (let elapsedMs = 0; elapsedMs < DRAG_MS; elapsedMs += 100) {
      restarted.session.lights.setCct(group, 5000);
      restarted.session.lights.setLevel(group, 60);
      await clock.advanceTime(100);
    }

    expect(getLights()).toMatchObject(Array(2).fill({ level: 60, cctK: 5000 }));
  });

  test('stores the level and colour temperature of a scene', async () => {
    const office = await createRoom(['fixtureWithoutSensor'], {
      ignoredOpcodes: ['LIGHT_CTL_SET'],
    });
    const sceneId = office.createScene(35, 5200);
    await office.waitForSync();

    await recallScene(office, sceneId);

    expect(Object.values(office.lights[0].output.state.scenes)).toMatchObject([
      { level: 35, cctK: 5200 },
    ]);
    expect(office.session.sync.counts.saved).toBe(1);
  });

  test('takes a scene from the phone when it cannot store one', async () => {
    const office = await createRoom(['tuya-cct-bulb']);
    const sceneId = office.createScene(35, 5200);
    await office.waitForSync();

    await recallScene(office, sceneId);
    await office.clock.advanceTime(FALLBACK_MS);

    expect(office.getLights()).toMatchObject([{ level: 35, cctK: 5200 }]);
  });
});
