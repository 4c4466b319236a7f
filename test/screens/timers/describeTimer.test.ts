import { findTimeZone } from '../../../src/domain/programs/timeZone';
import { describeNextRun, describeWeekdays } from '../../../src/screens/timers/describeTimer';

const TOKYO = findTimeZone('Asia/Tokyo');
const getLocalTimeMs = (dayOfMonth: number, hour: number, minute = 0) =>
  Date.UTC(2027, 0, dayOfMonth, hour - 9, minute);
const MONDAY_NOON_MS = getLocalTimeMs(11, 12);

it.each([
  [null, 'Switched off'],
  [getLocalTimeMs(11, 12, 25), 'Runs in 25 min'],
  [getLocalTimeMs(11, 23, 59), 'Runs today'],
  [getLocalTimeMs(12, 0), 'Runs tomorrow'],
  [getLocalTimeMs(16, 9), 'Runs on Saturday'],
  [getLocalTimeMs(18, 7), 'Runs next Monday'],
  [getLocalTimeMs(24, 2, 30), 'Runs on 24 January'],
])('describes runMs=%s on Monday at noon as "%s"', (runMs, expected) => {
  expect(describeNextRun(runMs, MONDAY_NOON_MS, TOKYO)).toBe(expected);
});

it.each([
  [0b0011111, 'Weekdays'],
  [0b1000001, 'Monday and Sunday'],
])('describes weekdays=%d as "%s"', (weekdays, expected) => {
  expect(describeWeekdays(weekdays)).toBe(expected);
});
