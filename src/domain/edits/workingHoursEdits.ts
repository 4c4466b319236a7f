import { RuleError } from '../errors';
import { sortPoints } from '../programs/circadianCurve';
import { getWorkingHours, isValidReturnTime } from '../programs/workingHours';
import type { WorkingHours } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { getDefaultPointTimes } from './circadianEdits';

/** A curve that has the default times moves with the hours, so that it stays outside them. */
export function setWorkingHours(data: ZoneData, workingHours: WorkingHours): ZoneChange[] {
  if (workingHours.weekdays === 0) throw new RuleError({ code: 'timerWithoutWeekdays' });
  const before = getDefaultPointTimes(getWorkingHours(data.zone));
  const after = getDefaultPointTimes(workingHours);
  const curveChanges = [...data.circadian.values()].flatMap(({ id, points }): ZoneChange[] => {
    const first = points.find(({ time }) => time === before.beforeOpening);
    const last = points.find(({ time }) => time === before.afterClosing);
    if (!first || !last || points.length > 2) return [];
    const moved = [
      { ...first, time: after.beforeOpening },
      { ...last, time: after.afterClosing },
    ];
    return [{ type: 'update', collection: 'circadian', id, fields: { points: sortPoints(moved) } }];
  });
  return [{ type: 'updateZone', fields: { workingHours } }, ...curveChanges];
}

export function moveNightlyReturn(data: ZoneData, time: string): ZoneChange[] {
  if (!isValidReturnTime(getWorkingHours(data.zone), time)) {
    throw new RangeError(`time=${time} lies in the working hours`);
  }
  return [{ type: 'updateZone', fields: { nightlyReturnTime: time } }];
}
