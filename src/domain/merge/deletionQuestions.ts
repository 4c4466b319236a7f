import type { RandomSource } from '../../runtime/random';
import { allocateSceneNumber } from '../addresses/allocation';
import { assertNoConflictingTimers } from '../edits/conflictingTimers';
import type { ScratchZone } from '../edits/prepareEdit';
import { createUniqueName } from '../names';
import { markImplied } from '../profiles/profileEdits';
import {
  COLLECTION_NAMES,
  type CollectionName,
  getCollection,
  type Reference,
} from '../records/collections';
import { deleteRecord } from '../records/references';
import { listSiblingGroups } from '../records/selectors';
import { applyPatch, type Author, createPatch, type StampedRecord } from '../records/stampedZone';
import { getEditId, getField, getFieldStamp, isImpliedStamp } from '../records/stamps';
import { findVisibleRecord } from '../records/tombstones';
import type { ZoneChange } from '../records/zoneData';
import { DeletedRecords } from './DeletedRecords';
import { summarizeRecord } from './describeChanges';
import {
  getLatestTimeMs,
  getOtherSide,
  isUnseenEdit,
  type MergeOption,
  type MergeQuestion,
  type MergeStates,
  type Side,
  SIDES,
} from './mergeChoices';

export interface RestorableItem extends MergeQuestion {
  /** The collection of each other record that is restored or changed with it. */
  relatedKinds: CollectionName[];
}

interface DeletionQuestions {
  /** One phone has deleted the record, and the other has edited or used it without knowing. */
  conflicts: MergeQuestion[];
  /** This phone has deleted the record, and the file is from before that. */
  restorableItems: RestorableItem[];
}

/** Up to format 4, a deletion removed its record's dependents. Restores them in `states.merged`, where an edit has undone it. */
export function restoreLostDependents(states: MergeStates, author: Author): void {
  for (const liveSide of SIDES) {
    const records = new DeletedRecords(states[liveSide], states.merged);
    for (const { reference, deleted } of listDeletions(states, liveSide)) {
      const deletion = getFieldStamp(deleted.stamps, 'isDeleted');
      const isUndone =
        isUnseenEdit(states, getOtherSide(liveSide), deletion) &&
        findVisibleRecord(states.merged, reference) !== undefined;
      const changes = isUndone ? records.listLostDependents(reference, getEditId(deletion)) : [];
      const patch = createPatch(states.merged, markImplied(changes), author);
      if (patch) applyPatch(states.merged, patch);
    }
  }
}

export function listDeletionQuestions(states: MergeStates): DeletionQuestions {
  const questions: DeletionQuestions = { conflicts: [], restorableItems: [] };
  for (const liveSide of SIDES) {
    const deletedSide = getOtherSide(liveSide);
    const records = new DeletedRecords(states[liveSide], states.merged);
    for (const { reference, live, deleted } of listDeletions(states, liveSide)) {
      const deletion = getFieldStamp(deleted.stamps, 'isDeleted');
      const staysDeleted = !findVisibleRecord(states.merged, reference);
      if (!isUnseenEdit(states, deletedSide, deletion) || !records.canRestore(reference)) continue;
      if (staysDeleted && records.isCascaded(reference)) continue;

      const lastUse = getFieldStamp(live.stamps, 'isDeleted');
      const isConflict =
        isUnseenEdit(states, liveSide, lastUse) &&
        !isImpliedStamp(lastUse) &&
        !getField(live.record, 'isDefault');
      const keeping: MergeOption = {
        source: liveSide,
        record: live.record,
        timeMs: getLatestTimeMs([lastUse]),
        listChanges: (zone, random) =>
          new DeletedRecords(states[liveSide], zone.state)
            .listRestoringChanges(reference, isConflict ? 'merged' : 'source')
            .flatMap((change) =>
              fitRestoredRecord(zone, change, isConflict ? null : reference.id, random),
            ),
      };
      const deleting: MergeOption = {
        source: deletedSide,
        record: null,
        timeMs: getLatestTimeMs([deletion]),
        listChanges: ({ data }) => deleteRecord(data, reference.collection, reference.id),
      };
      const question: MergeQuestion = {
        ...summarizeRecord(states[liveSide], reference.collection, live.record),
        key: `${reference.collection}/${reference.id}`,
        field: 'isDeleted',
        options: liveSide === 'local' ? [keeping, deleting] : [deleting, keeping],
        defaultSource: staysDeleted ? deletedSide : liveSide,
      };
      if (isConflict) {
        questions.conflicts.push(question);
      } else if (staysDeleted && liveSide === 'file') {
        const [, ...relatedChanges] = records.listRestoringChanges(reference, 'source');
        const relatedKinds = relatedChanges.flatMap((change) =>
          change.type === 'updateZone' ? [] : change.collection,
        );
        questions.restorableItems.push({ ...question, relatedKinds });
      }
    }
  }
  return questions;
}

/** The restorable records that are live on `liveSide` and deleted on the other. */
function listDeletions(
  states: MergeStates,
  liveSide: Side,
): { reference: Reference; live: StampedRecord; deleted: StampedRecord }[] {
  return COLLECTION_NAMES.filter((name) => getCollection(name).isRestorable).flatMap((collection) =>
    [...states[liveSide].records[collection]].flatMap(([id, live]) => {
      const deleted = states[getOtherSide(liveSide)].records[collection].get(id);
      return deleted?.isDeleted && findVisibleRecord(states[liveSide], { collection, id })
        ? { reference: { collection, id }, live, deleted }
        : [];
    }),
  );
}

/**
 * What has been created since the deletion keeps its name and its scene number. `requestedId` is the
 * record that the user has chosen from a backup.
 */
function fitRestoredRecord(
  { data, installationId }: ScratchZone,
  change: ZoneChange,
  requestedId: string | null,
  random: RandomSource,
): ZoneChange[] {
  if (change.type !== 'put') return [change];
  switch (change.collection) {
    case 'groups': {
      const name = createUniqueName(
        change.record.name,
        listSiblingGroups(data, change.record).map((group) => group.name),
      );
      return [{ ...change, record: { ...change.record, name } }];
    }
    case 'scenes': {
      const scenes = [...data.scenes.values()];
      const name = createUniqueName(
        change.record.name,
        scenes.filter(({ roomId }) => roomId === change.record.roomId).map((scene) => scene.name),
      );
      const { sceneNumber, changes } = scenes.some(
        (scene) => scene.sceneNumber === change.record.sceneNumber,
      )
        ? allocateSceneNumber(data, installationId, random, change.record)
        : { sceneNumber: change.record.sceneNumber, changes: [] };
      return [...changes, { ...change, record: { ...change.record, name, sceneNumber } }];
    }
    case 'timers':
      assertNoConflictingTimers(data, { timer: change.record });
      return [change];
    case 'bindings': {
      // `updateRoomDefaults` may delete a default binding, but not one that the user has asked for.
      const { isDefault, ...record } = change.record;
      return [record.id === requestedId ? { ...change, record } : change];
    }
    default:
      return [change];
  }
}
