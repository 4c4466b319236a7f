import { isLight } from '../devices/capabilities';
import { RuleError, type RuleViolation } from '../errors';
import { findSceneEntry } from '../programs/sceneProgram';
import { formatTimeOfDay, type ScheduledTime } from '../programs/localTime';
import { getMonths } from '../programs/months';
import { findTimerScene } from '../programs/timerProgram';
import { listTimerTimes } from '../programs/timerTimes';
import type { Scene, Timer } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

interface ConflictingTimers {
  /** In a fixed order. */
  timerIds: [string, string];
  time: string;
  groupId: string;
}

/** What a timer does to a light, and through which group. */
interface Outcome {
  groupId: string;
  isOn: boolean;
  /** Absent unless the timer recalls a scene. */
  level?: number;
  cctK?: number;
}

/** Undefined if the timer leaves a light in `groupIds` alone. */
function findOutcome(data: ZoneData, timer: Timer, groupIds: string[]): Outcome | undefined {
  if (timer.action !== 'recall') {
    const groupId = groupIds.find((id) => timer.groupIds.includes(id));
    return groupId === undefined ? undefined : { isOn: timer.action === 'on', groupId };
  }
  const scene = findTimerScene(data, timer);
  const entry = scene && findSceneEntry(data, scene, groupIds);
  return entry && { ...entry, isOn: entry.level > 0 };
}

function areConflicting(first: Outcome, second: Outcome): boolean {
  if (first.isOn !== second.isOn) return true;
  const areLitScenes = Boolean(first.level && second.level);
  return areLitScenes && (first.level !== second.level || first.cctK !== second.cctK);
}

/** Each group by itself, which covers one without lights yet, and the groups of each shared light. */
function listGroupCombinations(data: ZoneData): string[][] {
  const shared = [...data.devices.values()]
    .filter((device) => device.groupIds.length > 1 && isLight(device))
    .map(({ groupIds }) => groupIds.filter((id) => data.groups.has(id)));
  return [...[...data.groups.keys()].map((id) => [id]), ...shared];
}

function areSimultaneous(first: ScheduledTime, second: ScheduledTime): boolean {
  return (
    first.minuteOfDay === second.minuteOfDay &&
    (first.weekdays & second.weekdays) !== 0 &&
    (getMonths(first) & getMonths(second)) !== 0
  );
}

/** Edits of timers and scenes add none, but a merge can, and so can a light that joins a second group. */
export function listConflictingTimers(data: ZoneData): ConflictingTimers[] {
  const runs = [...data.timers.values()]
    .filter(({ enabled }) => enabled)
    .flatMap((timer) => listTimerTimes(data.zone, timer).map((time) => ({ timer, ...time })));
  const simultaneousPairs = runs.flatMap((run) =>
    runs
      .filter((other) => run.timer.id < other.timer.id && areSimultaneous(run, other))
      .map((other) => ({ first: run.timer, second: other.timer, minuteOfDay: run.minuteOfDay })),
  );
  const combinations = simultaneousPairs.length > 0 ? listGroupCombinations(data) : [];
  return simultaneousPairs.flatMap(({ first, second, minuteOfDay }) => {
    for (const groupIds of combinations) {
      const outcome = findOutcome(data, first, groupIds);
      const other = findOutcome(data, second, groupIds);
      if (outcome && other && areConflicting(outcome, other)) {
        return {
          timerIds: [first.id, second.id],
          time: formatTimeOfDay(minuteOfDay),
          groupId: outcome.groupId,
        };
      }
    }
    return [];
  });
}

/** One violation for each pair of timers that conflicts in `after`, and not in `before`. */
export function listTimerViolations(before: ZoneData, after: ZoneData): RuleViolation[] {
  const knownPairs = new Set(listConflictingTimers(before).map(({ timerIds }) => timerIds.join()));
  return listConflictingTimers(after).flatMap(({ timerIds, time, groupId }) => {
    if (knownPairs.has(timerIds.join())) return [];
    knownPairs.add(timerIds.join());
    return { code: 'conflictingTimers', time, groupName: after.groups.get(groupId)?.name ?? '' };
  });
}

/**
 * Throws if the edited record makes two timers give a light different states in one minute. A pair
 * that `data` already has, as after a merge, blocks no edit.
 */
export function assertNoConflictingTimers(
  data: ZoneData,
  edit: { timer: Timer } | { scene: Scene },
): void {
  const edited =
    'timer' in edit
      ? { ...data, timers: new Map(data.timers).set(edit.timer.id, edit.timer) }
      : { ...data, scenes: new Map(data.scenes).set(edit.scene.id, edit.scene) };
  const [violation] = listTimerViolations(data, edited);
  if (violation) throw new RuleError(violation);
}
