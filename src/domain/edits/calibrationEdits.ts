import type { ZoneIndex } from '../planning/zoneIndex';
import type { Calibration } from '../records/schemas';
import { listRows } from '../records/selectors';
import type { ZoneChange } from '../records/zoneData';
import { createCalibrationFingerprint } from '../results/fingerprints';
import { updateGroup } from './groupEdits';

/**
 * Stores the `results` of one run, by the ID of the room or row, and clears the room's other calibrations:
 * a controller follows one sensor, and the rows' sensors are chosen together.
 */
export function replaceCalibrations(
  index: ZoneIndex,
  roomId: string,
  results: Record<string, Calibration>,
): ZoneChange[] {
  return [roomId, ...listRows(index.data, roomId).map(({ id }) => id)].map((id) => {
    const result = results[id];
    if (!result) return updateGroup(id, { calibration: null });
    const fingerprint = createCalibrationFingerprint(index, id, result);
    return updateGroup(id, { calibration: { ...result, fingerprint } });
  });
}
