/** What takes up a fixture's scenes or scheduler entries, so that a screen can say what to free. */
export interface CapacityUsage {
  scenes: number;
  timers: number;
  circadian: number;
  nightlyReturn: number;
}

export type ProgramViolation =
  | {
      code: 'capacityExceeded';
      resource: 'scenes' | 'schedule';
      /** More than one when the lights that do not fit are in several groups. */
      groupNames: string[];
      capacity: number;
      requiredCount: number;
      usage: CapacityUsage;
    }
  | { code: 'sceneWithoutGroups' }
  | { code: 'timerWithoutWeekdays' }
  | { code: 'circadianPointCount'; pointCount: number }
  | { code: 'duplicateCircadianTime'; time: string };
