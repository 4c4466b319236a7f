import { findNextOffsetChange, findNextRunMs } from '../../../src/domain/programs/localTime';
import { createSampleTimer } from './sampleZone';

const MONDAY_NOON_MS = Date.UTC(2027, 2, 22, 12);
const CHANGE_MS = Date.UTC(2027, 2, 28, 1);
const UTC = { getUtcOffsetMinutes: () => 0 };
const BERLIN = { getUtcOffsetMinutes: (timeMs) => (timeMs < CHANGE_MS ? 60 : 120) };
const AUCKLAND = { getUtcOffsetMinutes: () => 13 * 60 };
const MONDAY = 0b1;
const TUESDAY = 0b10;
const SUNDAY = 0b1000000;

test.each([
  ['later today', '13:00', MONDAY, UTC, Date.UTC(2027, 2, 22, 13)],
  ['in a week, when its time has just come', '12:00', MONDAY, UTC, Date.UTC(2027, 2, 29, 12)],
  ['on the local weekday', '07:00', TUESDAY, AUCKLAND, Date.UTC(2027, 2, 22, 18)],
  [
    'at its local time after daylight saving starts',
    '07:00',
    MONDAY,
    BERLIN,
    Date.UTC(2027, 2, 29, 5),
  ],
])('a timer runs next %s', (_, time, weekdays, timeZone, expectedMs) => {
  const timer = createSampleTimer(time, { weekdays });

  expect(findNextRunMs(timer, timeZone, MONDAY_NOON_MS)).toBe(expectedMs);
});

test('a disabled timer has no next run', () => {
  const timer = createSampleTimer('07:00', { enabled: false });

  expect(findNextRunMs(timer, UTC, MONDAY_NOON_MS)).toBeNull();
});

test('the next daylight saving change is found to the minute, months ahead', () => {
  const change = findNextOffsetChange(BERLIN, Date.UTC(2026, 10, 3, 8, 17, 23));

  expect(change).toEqual({ timeMs: CHANGE_MS, utcOffsetMinutes: 120 });
});

test('a time zone without daylight saving has no change', () => {
  expect(findNextOffsetChange(UTC, MONDAY_NOON_MS)).toBeNull();
});

test('a 02:30 timer does not run on the night that skips 02:30', () => {
  const timer = createSampleTimer('02:30', { weekdays: SUNDAY });

  expect(findNextRunMs(timer, BERLIN, MONDAY_NOON_MS)).toBe(Date.UTC(2027, 3, 4, 0, 30));
});
