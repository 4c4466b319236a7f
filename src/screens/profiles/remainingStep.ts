import { isLight } from '../../domain/devices/capabilities';
import { formatCount, formatList } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import type { ZoneSession } from '../../stores/ZoneSession';

interface RemainingStep {
  title: string;
  message: string;
  actionLabel: string;
  routeName: 'rows' | 'calibration';
}

function formatNames(rows: Group[]): string {
  return formatList(rows.map(({ name }) => `“${name}”`));
}

/** The next thing that a profile cannot do for a room: it knows neither its lights nor its daylight. */
export function findRemainingStep(
  { groups, rows: rowStore }: ZoneSession,
  room: Group,
): RemainingStep | undefined {
  const rows = rowStore.list(room.id);
  const emptyRows = rows.filter(({ id }) => groups.getMembers(id).length === 0);
  const lightsWithoutRow = groups
    .getMembers(room.id)
    .filter((device) => isLight(device) && rows.every(({ id }) => !device.groupIds.includes(id)));
  if (emptyRows.length > 0 && lightsWithoutRow.length > 0) {
    return {
      title: `${formatCount(lightsWithoutRow.length, 'light is', 'lights are')} in no row`,
      message: `Choose the lights of ${formatNames(emptyRows)}. Until then they all take the room’s levels.`,
      actionLabel: 'Put lights in rows',
      routeName: 'rows',
    };
  }
  const uncalibratedRows = rows.filter(
    (row) => row.isDaylightZone && row.calibration === null && !emptyRows.includes(row),
  );
  if (uncalibratedRows.length === 0 || room.calibration !== null) return undefined;
  return {
    title: 'Not calibrated yet',
    message: `Every room has its own daylight. Calibrate this one, so that the lights of ${formatNames(uncalibratedRows)} dim with it.`,
    actionLabel: 'Calibrate',
    routeName: 'calibration',
  };
}
