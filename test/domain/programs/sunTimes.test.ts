import { wrapMinuteOfDay } from '../../../src/domain/programs/localTime';
import { EVERY_MONTH, getMonths, runsInMonth } from '../../../src/domain/programs/months';
import { getSunDay, planSunSchedule } from '../../../src/domain/programs/sunTimes';
import { findTimeZone } from '../../../src/domain/programs/timeZone';
import { describeMonths } from '../../../src/domain/timerLabels';

const createZone = (timeZone, latitude, longitude) => ({
  timeZone,
  location: { latitude, longitude },
});
const LONDON = createZone('Europe/London', 51.5, -0.12);
const SYDNEY = createZone('Australia/Sydney', -33.87, 151.22);
const NEW_YORK = createZone('America/New_York', 40.7, -74);
const SINGAPORE = createZone('Asia/Singapore', 1.28, 103.85);
const KIRITIMATI = createZone('Pacific/Kiritimati', 1.87, -157.33);
const LONGYEARBYEN = createZone('Arctic/Longyearbyen', 78, 16);
const [JUNE, DECEMBER] = [5, 11];
const FRIDAY = 1 << 4;

function findTime(zone, rule, monthIndex) {
  return planSunSchedule(zone, rule).times.find((time) => runsInMonth(time, monthIndex));
}

function measureErrorMinutes(zone, event, year) {
  const { times } = planSunSchedule(zone, { event });
  const errors = Array.from({ length: 365 }, (_, dayIndex) => {
    const date = new Date(Date.UTC(year, 0, dayIndex + 1));
    const sun = getSunDay(zone.location, findTimeZone(zone.timeZone), date.getTime());
    const { minuteOfDay } = times.find((time) => runsInMonth(time, date.getUTCMonth()));
    return Math.abs(minuteOfDay - wrapMinuteOfDay(sun[event]));
  });
  return Math.max(...errors);
}

test('gives London’s times at midsummer, 04:43 and 21:21', () => {
  const sun = getSunDay(LONDON.location, findTimeZone(LONDON.timeZone), Date.UTC(2027, JUNE, 21));

  expect(sun).toEqual({ sunrise: 4 * 60 + 43, sunset: 21 * 60 + 21 });
});

describe.each([LONDON, SYDNEY, NEW_YORK, SINGAPORE, KIRITIMATI])('in $timeZone', (zone) => {
  test.each(['sunrise', 'sunset'])(
    'the stated error of %s holds within 10 min in other years',
    (event) => {
      const { errorMinutes } = planSunSchedule(zone, { event });

      for (const year of [2027, 2029]) {
        expect(Math.abs(measureErrorMinutes(zone, event, year) - errorMinutes)).toBeLessThanOrEqual(
          10,
        );
      }
    },
  );

  test('every month has exactly one of at most four times', () => {
    const masks = planSunSchedule(zone, { event: 'sunset' }).times.map(getMonths);

    expect(masks.length).toBeLessThanOrEqual(4);
    expect(masks.reduce((sum, mask) => sum + mask)).toBe(EVERY_MONTH);
  });
});

test('the times do not depend on the date', () => {
  const planOn = (timeMs) => {
    jest.useFakeTimers({ now: timeMs });
    let schedule;
    jest.isolateModules(() => {
      schedule = jest
        .requireActual('../../../src/domain/programs/sunTimes')
        .planSunSchedule(LONDON, { event: 'sunset' });
    });
    jest.useRealTimers();
    return schedule;
  };

  expect(planOn(Date.UTC(2027, 0, 1))).toEqual(planOn(Date.UTC(2030, JUNE, 15)));
});

test('the southern hemisphere has its late sunset in December', () => {
  const [june, december] = [JUNE, DECEMBER].map((index) =>
    findTime(SYDNEY, { event: 'sunset' }, index),
  );

  expect(december.minuteOfDay - june.minuteOfDay).toBeGreaterThan(120);
});

test('one entry serves the equator', () => {
  expect(planSunSchedule(SINGAPORE, { event: 'sunset' }).times).toHaveLength(1);
});

test('a schedule for some months has no time in the others', () => {
  const { times } = planSunSchedule(LONDON, { event: 'sunset', months: 0b100000000011 });

  expect(describeMonths(times.reduce((all, time) => all | time.months, 0))).toBe('Dec to Feb');
});

test('an offset past midnight runs on the next weekday', () => {
  const glasgow = createZone('Europe/London', 55.86, -4.25);

  const time = findTime(glasgow, { event: 'sunset', offsetMinutes: 180, weekdays: FRIDAY }, JUNE);

  expect(time.minuteOfDay).toBeLessThan(120);
  expect(time.weekdays).toBe(FRIDAY << 1);
});

test('an offset before midnight runs on the previous weekday', () => {
  const time = findTime(
    LONGYEARBYEN,
    { event: 'sunrise', offsetMinutes: -180, weekdays: 1, months: 1 << JUNE },
    JUNE,
  );

  expect(time.minuteOfDay).toBeGreaterThan(21 * 60);
  expect(time.weekdays).toBe(1 << 6);
});

test.each([
  ['night', DECEMBER, 'sunset', 'sunrise'],
  ['day', JUNE, 'sunrise', 'sunset'],
])('a month of polar %s has one event only', (_name, monthIndex, present, absent) => {
  expect(findTime(LONGYEARBYEN, { event: present }, monthIndex)).toBeDefined();
  expect(findTime(LONGYEARBYEN, { event: absent }, monthIndex)).toBeUndefined();
});
