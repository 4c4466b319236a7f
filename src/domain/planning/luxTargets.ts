import { describeUnreachableTarget } from '../luxTarget';
import type { Group, LuxTarget } from '../records/schemas';
import { listRows } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';

/** A target, and the room or calibrated row whose lights hold it. */
export interface GroupLuxTarget {
  group: Group;
  target: LuxTarget;
  /** See `describeUnreachableTarget`. */
  problem: string | null;
}

/** The room's target first, then those of its calibrated `rows`, which may inherit it. */
export function listLuxTargets(
  data: ZoneData,
  room: Group,
  rows = listRows(data, room.id),
): GroupLuxTarget[] {
  return [room, ...rows.filter(({ calibration }) => calibration)].flatMap((group) => {
    const target = group.luxTarget ?? room.luxTarget;
    if (target === undefined) return [];
    const fullSensorLux = group.calibration?.targetLux ?? null;
    return { group, target, problem: describeUnreachableTarget(room, target, fullSensorLux) };
  });
}
