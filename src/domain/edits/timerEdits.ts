import { RuleError } from '../errors';
import { getTarget } from '../records/collections';
import type { Timer } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { assertNoConflictingTimers } from './conflictingTimers';

export type TimerDraft = Omit<Timer, 'id'>;

/** In order of their time of day. */
export function listTimers(data: ZoneData): Timer[] {
  return [...data.timers.values()].sort(
    (first, second) => first.time.localeCompare(second.time) || first.id.localeCompare(second.id),
  );
}

export function listTimerGroupIds(data: ZoneData, timer: TimerDraft): string[] {
  if (timer.targetType === 'group') return [timer.targetId];
  return data.scenes.get(timer.targetId)?.entries.map((entry) => entry.groupId) ?? [];
}

export function createTimer(data: ZoneData, id: string, draft: TimerDraft): ZoneChange[] {
  const timer = { ...parseTimerDraft(data, draft), id };
  assertSceneHasGroups(data, timer);
  assertNoConflictingTimers(data, { timer });
  return [{ type: 'put', collection: 'timers', record: timer }];
}

export function editTimer(
  data: ZoneData,
  timerId: string,
  fields: Partial<TimerDraft>,
): ZoneChange[] {
  const existing = getRecord(data, 'timers', timerId);
  const { id, ...draft } = { ...existing, ...fields };
  const parsed = parseTimerDraft(data, draft);
  const startsRecalling =
    draft.targetId !== existing.targetId || (draft.enabled && !existing.enabled);
  if (startsRecalling) assertSceneHasGroups(data, draft);
  assertNoConflictingTimers(data, { timer: { ...draft, id } });
  return [{ type: 'update', collection: 'timers', id, fields: parsed }];
}

/** A scene is empty once all of its groups have been deleted. */
function assertSceneHasGroups(data: ZoneData, draft: TimerDraft): void {
  if (listTimerGroupIds(data, draft).some((groupId) => data.groups.has(groupId))) return;
  throw new RuleError({
    code: 'timerForEmptyScene',
    name: getRecord(data, 'scenes', draft.targetId).name,
  });
}

function parseTimerDraft(data: ZoneData, draft: TimerDraft): TimerDraft {
  getRecord(data, getTarget(draft).collection, draft.targetId);
  if (draft.weekdays === 0) throw new RuleError({ code: 'timerWithoutWeekdays' });
  if ((draft.action === 'recall') !== (draft.targetType === 'scene')) {
    throw new RangeError(`action=${draft.action} is invalid for targetType=${draft.targetType}`);
  }
  return draft;
}
