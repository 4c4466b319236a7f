import { getTarget } from '../records/collections';
import type { SwitchBinding, Timer } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import { listBindingsToTarget } from './bindingEdits';

export interface TargetUsage {
  timers: Timer[];
  bindings: SwitchBinding[];
}

/** Returns undefined when the target has been removed. */
export function findTargetName(
  data: ZoneData,
  source: Pick<SwitchBinding, 'targetType' | 'targetId'>,
): string | undefined {
  const { collection, id } = getTarget(source);
  return data[collection].get(id)?.name;
}

/** The timers and buttons that target a group or a scene. */
export function getTargetUsage(data: ZoneData, targetId: string): TargetUsage {
  return {
    timers: [...data.timers.values()].filter((timer) => timer.targetId === targetId),
    bindings: listBindingsToTarget(data, targetId),
  };
}
