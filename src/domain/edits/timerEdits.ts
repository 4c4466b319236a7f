import { RuleError } from '../errors';
import { EVERY_MONTH, getMonths } from '../programs/months';
import { findTimerScene } from '../programs/timerProgram';
import { listTimerTargets } from '../records/collections';
import type { Timer } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { assertNoConflictingTimers } from './conflictingTimers';

export type TimerDraft = Omit<Timer, 'id'>;

/** In order of `time`, which a sun timer does not use. */
export function listTimers(data: ZoneData): Timer[] {
  return [...data.timers.values()].sort(
    (first, second) => first.time.localeCompare(second.time) || first.id.localeCompare(second.id),
  );
}

export function listTimerGroupIds(data: ZoneData, timer: TimerDraft): string[] {
  if (timer.action !== 'recall') return timer.groupIds;
  return findTimerScene(data, timer)?.entries.map((entry) => entry.groupId) ?? [];
}

/** Of the scene or the groups, as far as they still exist. */
export function listTimerTargetNames(data: ZoneData, timer: TimerDraft): string[] {
  return listTimerTargets(timer).flatMap(
    ({ collection, id }) => data[collection].get(id)?.name ?? [],
  );
}

export function switchesGroupOff(data: ZoneData, timer: TimerDraft, groupId: string): boolean {
  if (timer.action !== 'recall') return timer.action === 'off' && timer.groupIds.includes(groupId);
  const entries = findTimerScene(data, timer)?.entries ?? [];
  return entries.some((entry) => entry.groupId === groupId && entry.level === 0);
}

export function createTimer(data: ZoneData, id: string, draft: TimerDraft): ZoneChange[] {
  const groupIds = draft.action === 'recall' ? [] : draft.groupIds;
  const timer = { ...parseTimerDraft(data, { ...draft, groupIds }), id };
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
    parsed.sceneId !== existing.sceneId || (draft.enabled && !existing.enabled);
  if (startsRecalling) assertSceneHasGroups(data, parsed);
  assertNoConflictingTimers(data, { timer: { ...parsed, id } });
  return [{ type: 'update', collection: 'timers', id, fields: parsed }];
}

/** A scene is empty once all of its groups have been deleted. */
function assertSceneHasGroups(data: ZoneData, draft: TimerDraft): void {
  const scene = findTimerScene(data, draft);
  if (!scene || scene.entries.some(({ groupId }) => data.groups.has(groupId))) return;
  throw new RuleError({ code: 'timerForEmptyScene', name: scene.name });
}

function parseTimerDraft(data: ZoneData, draft: TimerDraft): TimerDraft {
  const targets = listTimerTargets(draft);
  // After a merge, one of several groups may be a deleted one.
  if (!targets.some(({ collection, id }) => data[collection].has(id))) {
    const [target] = targets;
    throw new RuleError(
      target ? { code: 'recordNotFound', ...target } : { code: 'timerWithoutTarget' },
    );
  }
  if (draft.weekdays === 0) throw new RuleError({ code: 'timerWithoutWeekdays' });
  if (draft.months === 0) throw new RuleError({ code: 'timerWithoutMonths' });
  if (draft.sun && !data.zone.location) throw new RuleError({ code: 'sunTimerWithoutLocation' });
  return {
    ...draft,
    months: getMonths(draft) === EVERY_MONTH ? undefined : draft.months,
    sceneId: draft.action === 'recall' ? draft.sceneId : undefined,
    groupIds: [...new Set(draft.groupIds)],
  };
}
