import { moveNightlyReturn, setWorkingHours } from '../../../src/domain/edits/workingHoursEdits';
import { parseTimeOfDay } from '../../../src/domain/programs/localTime';
import { moveEarlier } from '../../../src/domain/programs/weeklySchedule';
import {
  DEFAULT_WORKING_HOURS,
  getNightlyReturn,
  getOpenWeekdays,
} from '../../../src/domain/programs/workingHours';
import { createZoneData } from './sampleZone';

const SUNDAY_NIGHT = { weekdays: 0b1000000, start: '22:00', end: '06:00' };
const WEEKDAYS_ALL_DAY = { weekdays: 0b0011111, start: '00:00', end: '00:00' };

test.each([
  ['06:59', DEFAULT_WORKING_HOURS, 0],
  ['07:00', DEFAULT_WORKING_HOURS, 0b0011111],
  ['18:00', DEFAULT_WORKING_HOURS, 0],
  ['23:00', SUNDAY_NIGHT, 0b1000000],
  ['05:00', SUNDAY_NIGHT, 0b0000001],
  ['04:00', WEEKDAYS_ALL_DAY, 0b0011111],
])('the open weekdays at %s of %j', (time, hours, expected) => {
  expect(getOpenWeekdays(hours, parseTimeOfDay(time))).toBe(expected);
});

test.each([
  ['the default hours', undefined, { time: '04:00', weekdays: 0x7f }],
  ['a night shift', SUNDAY_NIGHT, { time: '14:00', weekdays: 0x7f }],
  ['whole weekdays', WEEKDAYS_ALL_DAY, { time: '04:00', weekdays: 0b1100000 }],
])('the nightly return lies outside %s', (_, workingHours, expected) => {
  expect(getNightlyReturn({ workingHours })).toMatchObject(expected);
});

test('the nightly return cannot be moved into working hours', () => {
  expect(() => moveNightlyReturn(createZoneData(), '07:00')).toThrow('lies in the working hours');
});

test("new working hours leave a user's own points where they are", () => {
  const points = ['05:00', '20:00'].map((time) => ({ time, level: 70, cctK: 4000 }));
  const data = createZoneData({ circadian: [{ id: 'office', enabled: true, points }] });

  expect(setWorkingHours(data, SUNDAY_NIGHT)).toMatchObject([{ type: 'updateZone' }]);
});

test('an action that moves back from Monday at midnight runs on Sunday', () => {
  expect(moveEarlier({ secondOfDay: 0, weekdays: 0b0000001 }, 2)).toEqual({
    secondOfDay: 86_398,
    weekdays: 0b1000000,
  });
});
