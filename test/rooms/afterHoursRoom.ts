import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { createTestRoom, getTimeMs, MINUTE_MS } from '../support/testRoom';

export const WORKING = { level: 80, timeoutMinutes: 10 };
export const AFTER_HOURS = { level: 40, timeoutMinutes: 2 };
export const AFTER_HOURS_SETTINGS = { turnOnLevel: 40, occupancyTimeoutS: 120 };
export const [MONDAY, TUESDAY, FRIDAY, SATURDAY, SUNDAY, NEXT_MONDAY] = [0, 1, 4, 5, 6, 7];

type RoomOptions = Parameters<typeof createTestRoom>[0] & { hasAfterHours?: boolean };

/** A room over the real stack, in a zone that works from Monday to Friday, 07:00 to 18:00. */
export async function createAfterHoursRoom({ hasAfterHours = true, ...options }: RoomOptions = {}) {
  const office = await createTestRoom({ transport: 'ble', kinds: ['fixture'], ...options });
  const { session, groupId, clock, room, lights } = office;
  session.groups.updateSensorSettings(groupId, {
    turnOnLevel: WORKING.level,
    occupancyTimeoutS: WORKING.timeoutMinutes * 60,
    dimmedDurationS: 0,
    ...(hasAfterHours && { afterHours: AFTER_HOURS_SETTINGS }),
  });
  await office.waitForSync();

  /** Someone passes through. Returns the level that `light` came on to, and how long it stayed so. */
  async function measureVisit(light: SimulatedNode = lights[0]) {
    room.triggerMotion();
    await clock.advanceTime(MINUTE_MS / 2);
    const { level } = light.getLight();
    let timeoutMinutes = 0;
    for (; light.getLight().level === level && timeoutMinutes < 60; timeoutMinutes++) {
      await clock.advanceTime(MINUTE_MS);
    }
    return { level, timeoutMinutes };
  }

  return {
    ...office,
    measureVisit,

    async measureVisitAt(dayIndex: number, time: string) {
      await office.advanceTo(getTimeMs(dayIndex, time));
      return measureVisit();
    },

    /** Lets the phone finish, and then takes it away. */
    async leave() {
      await office.waitForSync();
      await clock.advanceTime(10_000);
      await office.disconnectPhone();
    },
  };
}
