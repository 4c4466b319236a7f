import { RuleError } from '../errors';
import { type CircadianPoint, sortPoints } from '../programs/circadianCurve';
import { getWorkingHours, isValidReturnTime } from '../programs/workingHours';
import type { WorkingHours } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { getDefaultPointTimes } from './circadianEdits';

/** A curve that has the default times moves with the hours, so that it stays outside them. */
export function setWorkingHours(data: ZoneData, workingHours: WorkingHours): ZoneChange[] {
  if (workingHours.weekdays === 0) throw new RuleError({ code: 'timerWithoutWeekdays' });
  const before = getDefaultPointTimes(getWorkingHours(data.zone));
  const after = getDefaultPointTimes(workingHours);
  const movePoints = (points: CircadianPoint[] = []): CircadianPoint[] | undefined => {
    const first = points.find(({ time }) => time === before.beforeOpening);
    const last = points.find(({ time }) => time === before.afterClosing);
    if (!first || !last || points.length > 2) return undefined;
    return sortPoints([
      { ...first, time: after.beforeOpening },
      { ...last, time: after.afterClosing },
    ]);
  };
  const curveChanges = [...data.circadian.values()].flatMap((each): ZoneChange[] => {
    const points = movePoints(each.points);
    return points
      ? [{ type: 'update', collection: 'circadian', id: each.id, fields: { points } }]
      : [];
  });
  const profileChanges = [...data.profiles.values()].flatMap((each): ZoneChange[] => {
    const curve = movePoints(each.curve);
    return curve
      ? [{ type: 'update', collection: 'profiles', id: each.id, fields: { curve } }]
      : [];
  });
  return [{ type: 'updateZone', fields: { workingHours } }, ...curveChanges, ...profileChanges];
}

export function moveNightlyReturn(data: ZoneData, time: string): ZoneChange[] {
  if (!isValidReturnTime(getWorkingHours(data.zone), time)) {
    throw new RangeError(`time=${time} lies in the working hours`);
  }
  return [{ type: 'updateZone', fields: { nightlyReturnTime: time } }];
}
