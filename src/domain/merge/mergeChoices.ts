// What the user decides in a merge. An answer that differs from the result of `mergeZones` is a new
// edit, which later merges pass on.
import type { RandomSource } from '../../runtime/random';
import type { Steps } from '../../runtime/steps';
import type { ScratchZone } from '../edits/prepareEdit';
import { RuleError } from '../errors';
import type { StampedZone } from '../records/stampedZone';
import { getStampTimeMs, hasSeenEdit, IMPLIED_TIME_MS, type Stamp } from '../records/stamps';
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
  mergedSource: Source;
  defaultSource: Source;
}

/** A default answer never beats a third phone's edit, whichever file is imported first. */
const DEFAULT_ANSWER_TIME_MS = IMPLIED_TIME_MS;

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

/**
 * Commits the default of each question that `choices` leaves at it. Returns the questions; one whose
 * default the lights cannot hold has its `mergedSource` as the default.
 */
export function* applyDefaults(
  zone: ScratchZone,
  questions: MergeQuestion[],
  choices: MergeChoices,
  random: RandomSource,
): Steps<MergeQuestion[]> {
  const results: MergeQuestion[] = [];
  for (const question of questions) {
    const { key, mergedSource, defaultSource } = question;
    try {
      if (defaultSource !== mergedSource && (choices.get(key) ?? defaultSource) === defaultSource) {
        zone.commit(
          listAnswerChanges(zone, question, defaultSource, random),
          DEFAULT_ANSWER_TIME_MS,
        );
        yield;
      }
      results.push(question);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      results.push({ ...question, defaultSource: mergedSource });
    }
  }
  return results;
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
    if (source === question.defaultSource) continue;
    zone.commit(listAnswerChanges(zone, question, source, random));
    yield;
  }
}

function listAnswerChanges(
  zone: ScratchZone,
  { options }: MergeQuestion,
  source: Source,
  random: RandomSource,
): ZoneChange[] {
  return options.find((option) => option.source === source)?.listChanges(zone, random) ?? [];
}
