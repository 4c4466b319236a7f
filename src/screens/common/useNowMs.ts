import { useEffect, useReducer } from 'react';
import { useServices } from './storeHooks';

const REFRESH_INTERVAL_MS = 30_000;

/** The current time. The component renders again often enough for "2 min ago" to stay true. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(REFRESH_INTERVAL_MS, refresh), [clock, refreshCount]);
  return clock.getTimeMs();
}
