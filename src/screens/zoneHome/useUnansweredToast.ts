import { useEffect } from 'react';
import { formatList } from '../../domain/labels';
import { useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';

/** Explains why a slider, a switch or a preview has gone back to what the lights last reported. */
export function useUnansweredToast(): void {
  const session = useZoneSession();
  const showToast = useToast();
  useEffect(
    () =>
      session.lights.onUnanswered((targets) => {
        const { groups, devices } = session.data;
        const names = targets.flatMap(
          ({ type, id }) => (type === 'group' ? groups : devices).get(id)?.name ?? [],
        );
        const message = `No answer from ${formatList(names)}. Move closer, or check the power.`;
        if (names.length > 0) showToast({ message, tone: 'warning' });
      }),
    [session, showToast],
  );
}
