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

/** The wording fits one light and a group of them. */
export function describeReplayListProblem({ state, canRenew }: ReplayListProblem): {
  title: string;
  message: string;
  tone: Tone;
} {
  if (state === 'renewalPending') {
    return {
      title: 'Memory not cleared yet',
      message:
        'Until its memory is cleared, a light’s sensor switches only that light. Stand near the lights to finish.',
      tone: 'danger',
    };
  }
  const advice = canRenew
    ? 'Clear the memory to make room.'
    : 'Split the group or set it to Independent, then clear the memory.';
  return state === 'full'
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
