import type { ReplayListProblem } from '../../domain/replay/usage';
import type { Tone } from '../../ui/theme/tokens';

const CAUSE =
  'A light remembers every sensor, button and phone that it has heard, also removed ones.';

export const RENEWAL_EXPLANATION =
  'Each light is reset and added again with its settings, and changes brightness meanwhile. Stay near them, with their security codes if they have any. Afterwards, share the zone with your other phones.';

export const IGNORES_PHONE_TEXT = {
  title: 'Ignores this phone',
  message:
    'If it has power, its memory of sensors, buttons and phones is full, and it obeys only the phones that it already knows. Clear its memory from one of those, or reset it by hand and add it again.',
};

function getAdvice({ canRenew, hasZoneRecall }: ReplayListProblem): string {
  if (canRenew) return 'Stand near the lights, and clear the memory.';
  return hasZoneRecall
    ? 'Give each scene button a scene of one group, then clear the memory.'
    : 'Split the group or set it to Independent, then clear the memory.';
}

/** The wording fits one light and a group of them. */
export function describeReplayListProblem(problem: ReplayListProblem): {
  title: string;
  message: string;
  tone: Tone;
} {
  if (problem.state === 'renewalPending') {
    return {
      title: 'Memory not cleared yet',
      message:
        'Until its memory is cleared, a light’s sensor switches only that light. Only lights in reach of this phone are cleared, so stand near these to finish.',
      tone: 'danger',
    };
  }
  const advice = getAdvice(problem);
  return problem.state === 'full'
    ? {
        title: 'Memory is full',
        message: `${CAUSE} There is no room for another, not even a new phone. ${advice}`,
        tone: 'warning',
      }
    : {
        title: 'May ignore sensors and buttons',
        message: `${CAUSE} With a full memory, it ignores the newest. ${advice}`,
        tone: 'danger',
      };
}
