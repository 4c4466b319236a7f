import { followsAfterHours } from '../../domain/planning/afterHoursRooms';
import { isInWorkingHours } from '../../domain/programs/workingHours';
import type { Group } from '../../domain/records/schemas';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';

export type Period = 'working' | 'afterHours';

/** Which of the room's settings hold now. Null if it has only one set. Call it in an `observer`. */
export function usePeriod(room: Group | undefined): Period | null {
  const { live, timers, workingHours } = useZoneSession();
  const nowMs = useNowMs();
  if (!room || !followsAfterHours(live.getIndex(), room)) return null;
  return isInWorkingHours(workingHours.hours, timers.timeZone, nowMs) ? 'working' : 'afterHours';
}
