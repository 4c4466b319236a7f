import { RuleError } from '../errors';
import { listUsedRecords, stampUses } from '../merge/useStamps';
import { checkListCapacities } from '../planning/capacity';
import { checkProgramCapacity } from '../planning/programCapacity';
import { canJoinKeypad, layOutJoinedKeypads } from '../profiles/keypadLayouts';
import {
  applyPatch,
  type Author,
  copyZone,
  createPatch,
  type StampedZone,
  toZoneData,
  type ZonePatch,
} from '../records/stampedZone';
import { createEditId } from '../records/stamps';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { canEndSource, recordFormerSources } from '../replay/formerSources';
import { checkKeypadNumbers } from './keypadEdits';
import { affectsRoomDefaults, updateRoomDefaults } from './roomDefaults';

interface PreparedEdit {
  changes: ZoneChange[];
  patch: ZonePatch;
  /** The zone with `patch`. The first call takes time proportional to the zone. */
  getAfter: () => ZoneData;
}

/**
 * Stamps `changes` with the keypad layouts, room defaults and former sources that follow from them.
 * `data` is the view of `state`. Returns null when they alter nothing.
 */
export function prepareEdit(
  state: StampedZone,
  data: ZoneData,
  changes: ZoneChange[],
  author: Author,
): PreparedEdit | null {
  const edit = stampWithDefaults(state, data, changes, author);
  if (edit === null || !canJoinKeypad(data, changes)) return edit;
  const layouts = layOutJoinedKeypads(data, edit.getAfter(), author.installationId);
  if (layouts.length === 0) return edit;
  // A keypad whose layout does not fit still joins, and its room then differs from the profile.
  const fullEdit = stampWithDefaults(state, data, [...changes, ...layouts], author);
  return fullEdit && isWithinCapacities(data, fullEdit) ? fullEdit : edit;
}

function isWithinCapacities(data: ZoneData, edit: PreparedEdit): boolean {
  try {
    checkCapacities(data, edit);
    return true;
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
}

function stampWithDefaults(
  state: StampedZone,
  data: ZoneData,
  changes: ZoneChange[],
  author: Author,
): PreparedEdit | null {
  const edit = stampChanges(state, changes, author);
  if (edit === null) return null;
  const followUps = [
    ...(affectsRoomDefaults(changes) ? updateRoomDefaults(data, edit.getAfter()) : []),
    ...(canEndSource(data, changes) ? recordFormerSources(data, edit.getAfter()) : []),
  ];
  const editId = createEditId(edit.patch.zone.record.revision, author.installationId);
  const usedRecords = listUsedRecords(edit.patch, editId);
  const result =
    followUps.length === 0 ? edit : stampChanges(state, [...changes, ...followUps], author);
  if (result) stampUses(state, result.patch, usedRecords, editId, author.timeMs);
  return result;
}

/** Throws a `RuleError` for an edit of `data` that the lights cannot hold. */
export function checkCapacities(data: ZoneData, { changes, getAfter }: PreparedEdit): void {
  checkKeypadNumbers(data, getAfter, changes);
  checkProgramCapacity(data, getAfter, changes);
  checkListCapacities(data, getAfter, changes);
}

/** A zone in memory that takes and refuses edits as a stored one does. It modifies `state`. */
export class ScratchZone {
  data: ZoneData;

  constructor(
    readonly state: StampedZone,
    private readonly author: Author,
  ) {
    this.data = toZoneData(state);
  }

  get installationId(): string {
    return this.author.installationId;
  }

  commit(changes: ZoneChange[]): void {
    const edit = prepareEdit(this.state, this.data, changes, this.author);
    if (edit === null) return;
    checkCapacities(this.data, edit);
    this.data = edit.getAfter();
    applyPatch(this.state, edit.patch);
  }
}

function stampChanges(
  state: StampedZone,
  changes: ZoneChange[],
  author: Author,
): PreparedEdit | null {
  const patch = createPatch(state, changes, author);
  if (patch === null) return null;
  let after: ZoneData | undefined;
  const getAfter = (): ZoneData => (after ??= toZoneData(applyPatch(copyZone(state), patch)));
  return { changes, patch, getAfter };
}
