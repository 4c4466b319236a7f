import { ANY_DAY, type ScheduleEntry } from '../../mesh/tables/sceneAndTime';
import type { WeeklyAction } from './lightProgram';
import { limitToMonths } from './months';

/** The entry's year is left out. */
export function convertToWeeklyAction(
  entry: ScheduleEntry & Pick<WeeklyAction, 'action'>,
): WeeklyAction {
  const { hour, minute, second, weekdays, months, day, action, sceneNumber, transitionMs } = entry;
  const secondOfDay = hour * 3600 + minute * 60 + second;
  return {
    secondOfDay,
    weekdays,
    ...limitToMonths(months),
    ...(day !== ANY_DAY && { dayOfMonth: day }),
    action,
    sceneNumber,
    fadeS: transitionMs / 1000,
  };
}
