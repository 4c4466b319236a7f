import { exportZoneFile } from '../support/fileTransfer';
import { createTestRoom, MINUTE_MS, recallScene, TIMEOUT_S } from '../support/testRoom';

const NEW_TIMEOUT_S = 600;

async function createRoomWithScenes(lightCount: number, sceneCount: number) {
  const office = await createTestRoom({
    transport: 'ble',
    kinds: Array(lightCount).fill('fixture'),
  });
  const sceneIds = Array.from({ length: sceneCount }, (_, index) =>
    office.createScene(10 + index * 10, 3000 + index * 100, `Scene ${index}`),
  );
  await office.waitForSync();
  const fields = { occupancyTimeoutS: NEW_TIMEOUT_S };
  return {
    ...office,
    sceneIds,
    draft: { type: 'group', id: office.groupId, fields } as const,
    changeTimeout: () => office.session.groups.updateSensorSettings(office.groupId, fields),
  };
}

describe('the estimate of a timeout change', () => {
  test.each([false, true])(
    'is within a quarter of the time that it takes (shared: %s)',
    async (isShared) => {
      const office = await createRoomWithScenes(12, 8);
      if (isShared) await exportZoneFile(office.site, office.phone);
      const { session, clock } = office;
      const estimate = session.storing.estimateEdit(office.draft);
      const startMs = clock.getTimeMs();

      office.changeTimeout();
      await clock.resolvePromise(session.sync.waitForZone());

      const ratio = (estimate.durationS * 1000) / (clock.getTimeMs() - startMs);
      expect(ratio).toBeGreaterThan(0.75);
      expect(ratio).toBeLessThan(1.25);
    },
  );

  test('is null for lights that need no scene', async () => {
    const { session, groupId } = await createTestRoom({ kinds: ['fixtureWithoutSensor'] });
    const fields = { highEndTrim: 80 };

    expect(session.storing.estimateEdit({ type: 'group', id: groupId, fields })).toBeNull();
  });
});

describe('after the app was left in the middle of storing', () => {
  /** Returns after a timer has recalled an old scene. */
  async function leaveWhileStoring() {
    const office = await createRoomWithScenes(8, 4);
    office.createTimer('10:15', {
      sceneId: office.sceneIds[0],
      action: 'recall',
    });
    await office.waitForSync();
    office.changeTimeout();
    await office.clock.waitUntil(() => office.getLevels().includes(20));
    office.phone.kill();
    await office.clock.advanceTime(20 * MINUTE_MS);
    const getTimeouts = () =>
      office.lights.map(({ output }) => output.state.lc.properties.prolongTimeMs / 1000);
    expect(getTimeouts()).toContain(TIMEOUT_S);
    return { ...office, getTimeouts };
  }

  test('the group counts the lights whose scenes are old', async () => {
    const office = await leaveWhileStoring();
    for (const light of office.lights) light.cutPower();

    const phone = office.phone.restart();
    phone.app.openZone(office.zoneId);
    await office.clock.advanceTime(1000);

    expect(phone.session.storing.getProgress(office.groupId)).toMatchObject({ lightCount: 8 });
  });

  test('the next connection undoes the old settings that a recall brought back', async () => {
    const office = await leaveWhileStoring();

    await office.restartPhone();

    expect(office.getTimeouts()).toEqual(Array(8).fill(NEW_TIMEOUT_S));
  });

  test('a recall after that connection keeps the new settings', async () => {
    const office = await leaveWhileStoring();
    const { session } = await office.restartPhone();

    await recallScene({ ...office, session }, office.sceneIds[3]);

    expect(office.getTimeouts()).toEqual(Array(8).fill(NEW_TIMEOUT_S));
  });
});
