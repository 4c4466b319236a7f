import { parseTimeOfDay } from '../../src/domain/programs/localTime';
import { createTestRoom, DAY_MS, getTimeMs, MINUTE_MS, sampleOverTime } from '../support/testRoom';

export const LONDON = { latitude: 51.5, longitude: -0.12 };
export const SUNSET = { event: 'sunset', offsetMinutes: 0 };
export const SUNRISE = { event: 'sunrise', offsetMinutes: 0 };
export const [JANUARY, FEBRUARY, JUNE] = [1 << 0, 1 << 1, 1 << 5];

export async function createSunRoom(kinds = ['fixtureWithoutSensor'], options = {}) {
  const room = await createTestRoom({
    transport: 'ble',
    kinds,
    timeZone: 'Europe/London',
    ...options,
  });
  room.session.timers.setLocation(LONDON);
  return {
    ...room,
    async getLevelAt(dayIndex: number, time: string) {
      await room.advanceTo(getTimeMs(dayIndex, time));
      return room.getLevels()[0];
    },
    /** Minutes from `time`, in UTC, until the light next comes on. Negative if that is earlier. */
    async measureDelayMinutes(dayIndex: number, time: string) {
      await room.advanceTo(getTimeMs(dayIndex, '12:00'));
      const levels = await sampleOverTime(room.clock, DAY_MS / 2, MINUTE_MS, room.getLevels);
      return 12 * 60 + levels.findIndex(([level]) => level > 0) - parseTimeOfDay(time);
    },
  };
}
