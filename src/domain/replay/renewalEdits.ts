import { updateGroup } from '../edits/groupEdits';
import { updateNode } from '../edits/nodeEdits';
import { findActiveCalibration } from '../planning/daylightLimitations';
import type { ZoneIndex } from '../planning/zoneIndex';
import type { Device } from '../records/schemas';
import type { ZoneChange } from '../records/zoneData';
import { createCalibrationFingerprint, hasCalibrationLapsed } from '../results/fingerprints';

/** A calibration without a fingerprint lapses for every device that is added, also for the same hardware. */
function addCalibrationFingerprint(index: ZoneIndex, groupId: string): ZoneChange[] {
  const calibration = findActiveCalibration(index, groupId);
  if (!calibration || calibration.fingerprint || hasCalibrationLapsed(index, groupId)) return [];
  const fingerprint = createCalibrationFingerprint(index, groupId, calibration);
  return [updateGroup(groupId, { calibration: { ...calibration, fingerprint } })];
}

/** The lights' sensors stop reporting first, or their old addresses would fill the emptied lists again. */
export function beginRenewal(index: ZoneIndex, lights: Device[]): ZoneChange[] {
  return [
    ...lights.map(({ nodeId }) => updateNode(nodeId, { needsRenewal: true })),
    ...[...index.data.groups.keys()].flatMap((id) => addCalibrationFingerprint(index, id)),
  ];
}

/** Gives each node the `needsRenewal` that it has in `lights`, which are from before `beginRenewal`. */
export function undoRenewal({ data }: ZoneIndex, lights: Device[]): ZoneChange[] {
  return lights
    .filter(({ node }) => !node.needsRenewal && data.nodes.has(node.id))
    .map(({ nodeId }) => updateNode(nodeId, { needsRenewal: false }));
}
