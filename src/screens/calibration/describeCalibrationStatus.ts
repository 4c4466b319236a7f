import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import type { ZoneSession } from '../../stores/ZoneSession';
import type { Tone } from '../../ui/theme/tokens';
import { formatLux } from '../../ui/values/formatValues';

/** The value of a "Calibration" row. A room answers for its rows, and for a row that it includes. */
export function describeCalibrationStatus(
  { calibration, data }: ZoneSession,
  group: Group,
): { value: string; valueTone?: Tone } {
  const calibrated = calibration.listCalibrated(group.id);
  const [first] = calibrated;
  if (!first?.calibration) {
    const isInCalibratedRoom = data.groups.get(group.roomId ?? '')?.calibration;
    return { value: isInCalibratedRoom ? 'As the room' : 'Not done' };
  }
  if (calibrated.some(({ id }) => calibration.hasLapsed(id)))
    return { value: 'Out of date', valueTone: 'warning' };
  if (calibrated.some(({ id }) => !calibration.findActive(id)))
    return { value: 'Stopped', valueTone: 'warning' };
  return {
    value:
      first.id === group.id
        ? formatLux(first.calibration.targetLux)
        : formatCount(calibrated.length, 'row'),
  };
}
