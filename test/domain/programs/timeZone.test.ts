import { findTimeZone } from '../../../src/domain/programs/timeZone';
import TIME_ZONE_DESCRIPTIONS from '../../../src/screens/timeZone/timeZones.json';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/Berlin', '2027-03-28T00:59:59Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
  ['America/St_Johns', '2027-01-01T01:00:30Z', -210],
  ['Asia/Kathmandu', '2026-12-31T18:15:00Z', 345],
  ['Pacific/Kiritimati', '2027-01-11T10:00:00Z', 840],
])('the offset of %s at %s is %i minutes', (id, time, expectedMinutes) => {
  expect(findTimeZone(id).getUtcOffsetMinutes(Date.parse(time))).toBe(expectedMinutes);
});

test('an unknown name has no time zone', () => {
  expect(findTimeZone('Mars/Olympus_Mons')).toBeNull();
});

test('a phone that knows only the former name finds a renamed time zone', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });

  expect(findTimeZone('Asia/Kolkata').getUtcOffsetMinutes(Date.UTC(2027, 0))).toBe(330);
});

test('an engine that writes midnight as hour 24 gives the same offset', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  expect(findTimeZone('Asia/Tokyo').getUtcOffsetMinutes(Date.UTC(2027, 0, 1, 15, 30))).toBe(540);
});

test('every time zone of the picker has an offset that a Time Server can hold', () => {
  const invalidIds = Object.keys(TIME_ZONE_DESCRIPTIONS).filter(
    (id) => findTimeZone(id)?.getUtcOffsetMinutes(Date.UTC(2027, 0)) % 15 !== 0,
  );

  expect(invalidIds).toEqual([]);
});
