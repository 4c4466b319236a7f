import { compareStructural } from 'mobx';

import { ScratchZone } from '../domain/edits/prepareEdit';
import {
  listDeletionQuestions,
  type RestorableItem,
  restoreLostDependents,
} from '../domain/merge/deletionQuestions';
import { describeChanges, type MergeChanges } from '../domain/merge/describeChanges';
import { listFieldConflicts } from '../domain/merge/fieldConflicts';
import {
  applyChoices,
  isUnseenEdit,
  type MergeChoices,
  type MergeQuestion,
} from '../domain/merge/mergeChoices';
import { extractPatch, mergeZones } from '../domain/merge/mergeZones';
import { repairProfileRooms } from '../domain/merge/profileRepairs';
import { type MergeConflict, repairConflicts } from '../domain/merge/repairConflicts';
import { listRuleConflicts } from '../domain/merge/ruleConflicts';
import { createDevicePlanner } from '../domain/planning/programSettings';
import { createZoneIndex } from '../domain/planning/zoneIndex';
import { getCollection, type Reference } from '../domain/records/collections';
import { getRecordName } from '../domain/records/references';
import {
  copyZone,
  listRecords,
  toZoneData,
  type ZoneFileContent,
  type StampedZone,
} from '../domain/records/stampedZone';
import { getField } from '../domain/records/stamps';
import type { ZoneData } from '../domain/records/zoneData';
import type { Setting } from '../domain/settings/setting';
import { markAllUnknown } from '../domain/settings/settingState';
import { isUpdatedInFile, type StoredStatus, mergeStatus } from '../domain/settings/storedStatus';
import type { Clock } from '../runtime/clock';
import type { RandomSource } from '../runtime/random';
import { mapInSteps, type Steps } from '../runtime/steps';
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
  /** What both phones have changed. */
  editConflicts: MergeQuestion[];
  restorableItems: RestorableItem[];
  /** Also of a deleted record. */
  getName(reference: Reference): string;
  hasChanges: boolean;
  /** The file's phone has started the update of devices that have legacy settings on this one. */
  hasUpdatedDevices: boolean;
  /** When the file's zone was last edited. */
  fileUpdatedAt: number;
  /** The file has a lower revision than the zone on this phone, and brings changes. */
  needsConfirmation: boolean;
}

export interface PlannedImport {
  preview: ZonePreview;
  /** Returns false, and stores nothing, if the zone has been edited since the plan was made. */
  commit(): boolean;
}

/**
 * Works out what importing `file` does, conflicts repaired, and changes nothing. Throws a
 * `RuleError` if the lights cannot hold one of `choices`.
 */
export function* planZoneImport(
  file: ZoneFileContent,
  repository: ZoneRepository,
  { clock, random }: { clock: Clock; random: RandomSource },
  choices: MergeChoices = new Map(),
): Steps<PlannedImport> {
  const fileZone = file.state.zone.record;
  const existing = repository.findZone(fileZone.id);
  const document = existing ?? repository.prepareZone(file.state.zone);
  const local = document.copyStampedZone();
  assertSameKeys(local, file.state);
  yield;
  const states = { local, file: file.state, merged: mergeZones(local, file.state) };
  const hasEdits =
    listRecords(extractPatch(local, states.merged)).length > 0 ||
    fileZone.latestEdits.some((edit) => isUnseenEdit(states, 'file', edit));
  yield;
  const author = { installationId: document.installationId, timeMs: clock.getTimeMs() };
  restoreLostDependents(states, author);
  const { conflicts: deletionConflicts, restorableItems } = listDeletionQuestions(states);
  const editConflicts = [...listFieldConflicts(states), ...deletionConflicts];
  yield;
  const merged = copyZone(states.merged);
  const scratchZone = new ScratchZone(merged, author);
  yield* applyChoices(scratchZone, [...editConflicts, ...restorableItems], choices, random);
  yield;
  const conflicts = yield* repairProfileRooms(scratchZone, [local, file.state], {
    ...author,
    random,
  });
  yield;
  conflicts.push(...repairConflicts(merged, { ...author, random }));
  yield;
  const mergedData = toZoneData(merged);
  const { nodes, devices } = mergedData;
  assertDeviceCount(nodes.size);
  if (existing) conflicts.push(...(yield* listRuleConflicts(toZoneData(local), mergedData)));
  yield;
  const changes = describeChanges(local, merged);
  const patch = extractPatch(local, merged);
  const [planLocal, planMerged] = [createLazyPlanner(local), createLazyPlanner(merged)];
  const isFileStatusRelevant = (id: string, own: StoredStatus, other: StoredStatus): boolean => {
    // An update changes no record. Else a file that brings no edit is not newer than this phone.
    if (!hasEdits) return isUpdatedInFile(own, other);
    const predatesUpdate =
      other.hasLegacySettings && !own.hasLegacySettings && own.settings.size > 0;
    // An earlier release writes to an updated device only for an edit that changes its plan.
    return !predatesUpdate || !compareStructural(planLocal(id), planMerged(id));
  };
  let hasUpdatedDevices = false;
  const conflictingNodeIds = conflicts.flatMap((conflict) =>
    conflict.kind === 'unicastAddress' ? conflict.otherDeviceId : [],
  );
  const statuses = new Map<string, StoredStatus>();
  yield* mapInSteps([...devices.keys()], (id) => {
    const own = document.statuses.get(id);
    const other = file.statuses.get(id);
    let status = own;
    if (other && isFileStatusRelevant(id, own, other)) {
      status = local.records.devices.has(id) ? mergeStatus(own, other) : other;
      hasUpdatedDevices ||= isUpdatedInFile(own, other);
    }
    // The node that keeps a shared address also received the settings meant for the other one.
    if (conflictingNodeIds.includes(devices.get(id)?.nodeId ?? ''))
      status = { ...status, settings: markAllUnknown(status.settings) };
    if (status !== own) statuses.set(id, status);
  });

  const hasChanges = !existing || Object.values(changes).some((items) => items.length > 0);
  const isOlder = existing !== undefined && fileZone.revision < local.zone.record.revision;
  return {
    preview: {
      ...changes,
      zoneId: fileZone.id,
      zoneName: merged.zone.record.name,
      isNewZone: !existing,
      deviceCount: devices.size,
      conflicts,
      editConflicts,
      restorableItems,
      getName: (reference) => getRecordName(merged, reference),
      hasChanges,
      hasUpdatedDevices,
      fileUpdatedAt: fileZone.updatedAt,
      needsConfirmation: hasChanges && hasEdits && isOlder,
    },
    commit: () => {
      if (document.data.zone !== local.zone.record) return false;
      document.commitImport(patch, statuses, file.blobs);
      return true;
    },
  };
}

/** Returns the function that gives a device's planned settings. Its first call indexes the zone. */
function createLazyPlanner(
  state: StampedZone,
): (deviceId: string) => ReadonlyMap<string, Setting> | undefined {
  let planner: { data: ZoneData; planDevice: ReturnType<typeof createDevicePlanner> } | undefined;
  return (deviceId) => {
    const data = planner?.data ?? toZoneData(state);
    planner ??= { data, planDevice: createDevicePlanner(createZoneIndex(data)) };
    const device = data.devices.get(deviceId);
    return device && planner.planDevice(device).settings;
  };
}

/** Keys never change, so a file that differs in one has been edited, and a merge would lose a key. */
function assertSameKeys(local: StampedZone, file: StampedZone): void {
  const zone = local.zone.record;
  const keyFields = ['meshNetworkKey', 'netKeyIndex', 'appKey', 'appKeyIndex'] as const;
  if (keyFields.some((field) => zone[field] !== file.zone.record[field])) {
    throw new ImportError({ code: 'keyMismatch', name: zone.name });
  }
  for (const { collection, stamped } of listRecords(local)) {
    const { record } = stamped;
    const other = file.records[collection].get(record.id)?.record ?? record;
    const { immutableFields = [] } = getCollection(collection);
    if (immutableFields.every((field) => getField(record, field) === getField(other, field)))
      continue;
    const name = getRecordName(local, { collection, id: record.id });
    throw new ImportError({ code: 'keyMismatch', name });
  }
}
