import type { CurveStep } from '../../domain/programs/circadianCurve';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import type { Tone } from '../../ui/theme/tokens';
import { STANDBY_RECALL_EFFECT } from '../workingHours/describeReturn';

export interface PointEffect {
  tone: Tone;
  summary: string;
  explanation: string;
}

const EFFECTS: Record<CurveStep['kind'], PointEffect> = {
  lit: {
    tone: 'warning',
    summary: 'Lights an empty room',
    explanation:
      'In working hours, a point lights an empty room until the sensors time out. The energy code may not allow that.',
  },
  standby: {
    tone: 'neutral',
    summary: 'Changes in the dark',
    explanation: `Outside working hours, the lights go off to take a point’s level and colour. ${STANDBY_RECALL_EFFECT}`,
  },
  ramp: {
    tone: 'neutral',
    summary: 'Fades over the day',
    explanation:
      'The colour fades to this one from the point before, for up to 10 h 20 min, without lighting an empty room. A scene or timer stops the fade for that day.',
  },
};

/** What the point at `time` does in a room with motion sensors. `steps` must include it. */
export function describePointEffect(steps: CurveStep[], time: string): PointEffect {
  const step = steps.filter(({ pointMinute }) => pointMinute === parseTimeOfDay(time)).at(-1);
  return EFFECTS[step?.kind ?? 'lit'];
}
