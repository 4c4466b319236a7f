// What the user decides in a merge. An answer that differs from the result of `mergeZones` is a new
// edit, which later merges pass on.
import type { RandomSource } from '../../runtime/random';
import type { Steps } from '../../runtime/steps';
import type { ScratchZone } from '../edits/prepareEdit';
import type { StampedZone } from '../records/stampedZone';
import { getStampTimeMs, hasSeenEdit, type Stamp } from '../records/stamps';
import type { ZoneChange } from '../records/zoneData';
import type { RecordSummary } from './describeChanges';
import type { EditedField } from './fieldRoles';

export type Side = 'local' | 'file';
/** `both` is a list with the items of both sides. */
export type Source = Side | 'both';

/** The zone on this phone, the one in the file, and what `mergeZones` makes of them. */
export type MergeStates = Record<Side | 'merged', StampedZone>;

/** By `MergeQuestion.key`. A question without an entry keeps its `defaultSource`. */
export type MergeChoices = ReadonlyMap<string, Source>;

export interface MergeOption {
  source: Source;
  /** The record as that source has it; null if it is deleted there. */
  record: object | null;
  /** When it was edited, by that phone's clock; null if that is unknown. */
  timeMs: number | null;
  /** The edit that replaces the merged value with this option. */
  listChanges(zone: ScratchZone, random: RandomSource): ZoneChange[];
}

export interface MergeQuestion extends RecordSummary {
  key: string;
  field: EditedField | 'isDeleted';
  /** The group of the scene entry in question. */
  itemId?: string;
  options: MergeOption[];
  /** What `mergeZones` gives, which therefore needs no edit. */
  defaultSource: Source;
}

export const SIDES = ['local', 'file'] as const;

export function getOtherSide(side: Side): Side {
  return side === 'local' ? 'file' : 'local';
}

/** Whether `stamp`, which is on `side`, is an edit that the other side has not seen. */
export function isUnseenEdit(states: MergeStates, side: Side, stamp: Stamp): boolean {
  return !hasSeenEdit(states[getOtherSide(side)].zone.record.latestEdits, stamp);
}

export function getLatestTimeMs(stamps: Stamp[]): number | null {
  return Math.max(0, ...stamps.map(getStampTimeMs)) || null;
}

/** Commits the answers that are not defaults. Throws a `RuleError` for one that the lights cannot hold. */
export function* applyChoices(
  zone: ScratchZone,
  questions: MergeQuestion[],
  choices: MergeChoices,
  random: RandomSource,
): Steps<void> {
  for (const question of questions) {
    const source = choices.get(question.key) ?? question.defaultSource;
    const option = question.options.find((each) => each.source === source);
    if (source === question.defaultSource || option === undefined) continue;
    zone.commit(option.listChanges(zone, random));
    yield;
  }
}
