import type { SensorSettings } from '../../../src/domain/records/schemas';
import { createTestRoom, MINUTE_MS, UNTIL_VACANT_MS } from '../../support/testRoom';

type RoomOptions = Parameters<typeof createTestRoom>[0] & { settings?: Partial<SensorSettings> };

/** An empty room whose lights are down, and the steps of a walk test in it. */
export async function createWalkedRoom({ settings = {}, ...options }: RoomOptions = {}) {
  const office = await createTestRoom(options);
  const { session, clock, groupId, room } = office;
  const { walkTest } = session;
  session.groups.updateSensorSettings(groupId, settings);
  await office.waitForSync();
  await clock.advanceTime(UNTIL_VACANT_MS + (settings.dimmedDurationS ?? 0) * 1000);

  const startTest = () => clock.resolvePromise(walkTest.start(groupId));

  /** Someone is in view of every sensor for a moment. */
  async function walkIn() {
    room.triggerMotion();
    await clock.advanceTime(3000);
  }

  async function leaveAndFinish() {
    await clock.advanceTime(MINUTE_MS);
    walkTest.finish();
  }

  return {
    ...office,
    startTest,
    walkIn,
    leaveAndFinish,
    async runTest() {
      await startTest();
      await walkIn();
      await leaveAndFinish();
    },
    /** As the handover report counts it. */
    hasPassed: () => session.compliance.reportSummary.walkTestedGroupCount === 1,
    listOutcomes: () => session.data.walkTests.get(groupId).lights.map(({ outcome }) => outcome),
  };
}
