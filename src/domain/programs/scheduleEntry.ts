import type { ScheduleEntry } from '../../mesh/tables/sceneAndTime';
import type { WeeklyAction } from './lightProgram';

/** The entry's year, months and day are left out. */
export function convertToWeeklyAction(
  entry: ScheduleEntry & Pick<WeeklyAction, 'action'>,
): WeeklyAction {
  const { hour, minute, second, weekdays, action, sceneNumber, transitionMs } = entry;
  const secondOfDay = hour * 3600 + minute * 60 + second;
  return { secondOfDay, weekdays, action, sceneNumber, fadeS: transitionMs / 1000 };
}
