import { listBindingsToTarget } from './bindingEdits';
import type { SwitchBinding, Timer } from './schemas';
import type { ZoneData } from './zoneData';

export interface TargetUsage {
  timers: Timer[];
  bindings: SwitchBinding[];
}

/** The timers and buttons that target a group or a scene. */
export function getTargetUsage(data: ZoneData, targetId: string): TargetUsage {
  return {
    timers: [...data.timers.values()].filter((timer) => timer.targetId === targetId),
    bindings: listBindingsToTarget(data, targetId),
  };
}
