import { describeUnreachableTarget } from '../luxTarget';
import type { Device, Group, LuxTarget } from '../records/schemas';
import { findRow, listRows } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';

/** A target, and the room or calibrated row whose lights hold it. */
export interface GroupLuxTarget {
  group: Group;
  target: LuxTarget;
  /** See `describeUnreachableTarget`. */
  problem: string | null;
}

/** Lights that share a sensor must share a target, so only a calibrated row has its own. */
export function findLuxTarget(data: ZoneData, room: Group, light: Device): LuxTarget | undefined {
  const row = findRow(data, light);
  return (row?.calibration && row.luxTarget) ?? room.luxTarget;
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
