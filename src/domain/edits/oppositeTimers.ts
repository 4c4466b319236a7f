import { isLight } from '../devices/capabilities';
import { RuleError } from '../errors';
import { findSceneEntry } from '../programs/lightProgram';
import type { Scene, Timer } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

interface OppositeTimers {
  /** The two timers' IDs, in a fixed order. */
  key: string;
  time: string;
  groupId: string;
}

/** What the timer does to a light in `groupIds`, and through which group. Undefined for nothing. */
function findOutcome(
  data: ZoneData,
  timer: Timer,
  groupIds: string[],
): { isOn: boolean; groupId: string } | undefined {
  if (timer.targetType === 'group') {
    const outcome = { isOn: timer.action === 'on', groupId: timer.targetId };
    return groupIds.includes(timer.targetId) ? outcome : undefined;
  }
  const scene = data.scenes.get(timer.targetId);
  const entry = scene && findSceneEntry(scene, groupIds);
  return entry && { isOn: entry.level > 0, groupId: entry.groupId };
}

/** Each group by itself, which covers one without lights yet, and the groups of each shared light. */
function listGroupCombinations(data: ZoneData): string[][] {
  const shared = [...data.devices.values()]
    .filter((device) => device.groupIds.length > 1 && isLight(device))
    .map(({ groupIds }) => groupIds.filter((id) => data.groups.has(id)));
  return [...[...data.groups.keys()].map((id) => [id]), ...shared];
}

function listOppositeTimers(data: ZoneData): OppositeTimers[] {
  const timers = [...data.timers.values()].filter(({ enabled }) => enabled);
  const simultaneousPairs = timers.flatMap((first) =>
    timers
      .filter(
        ({ id, time, weekdays }) =>
          first.id < id && first.time === time && first.weekdays & weekdays,
      )
      .map((second) => ({ first, second })),
  );
  const combinations = simultaneousPairs.length > 0 ? listGroupCombinations(data) : [];
  return simultaneousPairs.flatMap(({ first, second }) => {
    for (const groupIds of combinations) {
      const outcome = findOutcome(data, first, groupIds);
      if (outcome && findOutcome(data, second, groupIds)?.isOn === !outcome.isOn) {
        return { key: `${first.id}/${second.id}`, time: first.time, groupId: outcome.groupId };
      }
    }
    return [];
  });
}

/**
 * Throws if the edited record makes two timers switch a light on and off in one minute. A pair that
 * `data` already has, as after a merge, blocks no edit.
 */
export function assertNoOppositeTimers(
  data: ZoneData,
  edit: { timer: Timer } | { scene: Scene },
): void {
  const edited =
    'timer' in edit
      ? { ...data, timers: new Map(data.timers).set(edit.timer.id, edit.timer) }
      : { ...data, scenes: new Map(data.scenes).set(edit.scene.id, edit.scene) };
  const existingKeys = new Set(listOppositeTimers(data).map(({ key }) => key));
  const added = listOppositeTimers(edited).find(({ key }) => !existingKeys.has(key));
  if (added === undefined) return;
  const groupName = data.groups.get(added.groupId)?.name ?? '';
  throw new RuleError({ code: 'oppositeTimers', time: added.time, groupName });
}
