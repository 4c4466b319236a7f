import type { MergeChanges } from '../domain/merge/describeChanges';
import { type MergePlan, planMerge } from '../domain/merge/planMerge';
import type { MergeConflict } from '../domain/merge/repairConflicts';
import type { ZoneSnapshot, ZoneState } from '../domain/zoneState';
import type { Clock } from '../runtime/clock';
import type { RandomSource } from '../runtime/random';
import type { Steps } from '../runtime/steps';
import type { ZoneDocument } from '../storage/ZoneDocument';
import type { ZoneRepository } from '../storage/ZoneRepository';
import { ImportError } from './ImportError';
import { assertDeviceCount } from './limits';

export interface ZonePreview extends MergeChanges {
  zoneId: string;
  zoneName: string;
  /** False when the file is merged into a zone on this phone. */
  isNewZone: boolean;
  /** After the import. */
  deviceCount: number;
  conflicts: MergeConflict[];
  hasChanges: boolean;
  /** When the file's zone was last edited. */
  fileUpdatedAt: number;
  /** The file has a lower revision than the zone on this phone, and would change it. */
  needsConfirmation: boolean;
}

export interface PlannedImport {
  preview: ZonePreview;
  /** Returns false, and stores nothing, if the zone has been edited since the plan was made. */
  commit(): Steps<boolean>;
}

export function* planZoneImport(
  file: ZoneSnapshot,
  repository: ZoneRepository,
  { clock, random }: { clock: Clock; random: RandomSource },
): Steps<PlannedImport> {
  const fileZone = file.state.zone.record;
  const existing = repository.findZone(fileZone.id);
  const document = existing ?? repository.prepareZone(file.state.zone);
  yield;
  const local = document.getState();
  assertSameKeys(local, file.state);

  const plan = yield* planMerge(local, file, {
    installationId: document.installationId,
    timeMs: clock.getTimeMs(),
    random,
    getStatus: (deviceId) => document.statuses.get(deviceId),
  });
  assertDeviceCount(plan.deviceCount);
  return {
    preview: createPreview(plan, existing, file.state),
    commit: () => document.commitImport(local, plan.patch, plan.statuses),
  };
}

/** Keys never change, so a file that differs in one has been edited, and a merge would lose a key. */
function assertSameKeys(local: ZoneState, file: ZoneState): void {
  const zone = local.zone.record;
  const keyFields = ['meshNetworkKey', 'netKeyIndex', 'appKey', 'appKeyIndex'] as const;
  if (keyFields.some((field) => zone[field] !== file.zone.record[field])) {
    throw new ImportError({ code: 'keyMismatch', name: zone.name });
  }
  local.records.devices.forEach(({ record }, id) => {
    const other = file.records.devices.get(id)?.record;
    if (
      other &&
      'deviceKey' in other &&
      'deviceKey' in record &&
      other.deviceKey !== record.deviceKey
    ) {
      throw new ImportError({ code: 'keyMismatch', name: record.name });
    }
  });
}

function createPreview(
  plan: MergePlan,
  existing: ZoneDocument | undefined,
  file: ZoneState,
): ZonePreview {
  const { changes, conflicts, deviceCount } = plan;
  const { id, revision, updatedAt } = file.zone.record;
  const hasChanges = !existing || Object.values(changes).some((items) => items.length > 0);
  return {
    ...changes,
    zoneId: id,
    zoneName: plan.patch.zone.record.name,
    isNewZone: !existing,
    deviceCount,
    conflicts,
    hasChanges,
    fileUpdatedAt: updatedAt,
    needsConfirmation:
      hasChanges && existing !== undefined && revision < existing.data.zone.revision,
  };
}
