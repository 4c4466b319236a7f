import { RuleError } from '../errors';
import { getTarget } from '../records/collections';
import type { Timer } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';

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
  return [{ type: 'put', collection: 'timers', record: { ...parseTimerDraft(data, draft), id } }];
}

export function editTimer(
  data: ZoneData,
  timerId: string,
  fields: Partial<TimerDraft>,
): ZoneChange[] {
  const { id, ...draft } = { ...getRecord(data, 'timers', timerId), ...fields };
  return [{ type: 'update', collection: 'timers', id, fields: parseTimerDraft(data, draft) }];
}

function parseTimerDraft(data: ZoneData, draft: TimerDraft): TimerDraft {
  getRecord(data, getTarget(draft).collection, draft.targetId);
  if (draft.weekdays === 0) throw new RuleError({ code: 'timerWithoutWeekdays' });
  if ((draft.action === 'recall') !== (draft.targetType === 'scene')) {
    throw new RangeError(`action=${draft.action} is invalid for targetType=${draft.targetType}`);
  }
  return draft;
}
