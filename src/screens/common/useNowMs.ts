import { useEffect, useReducer } from 'react';
import { useServices } from './storeHooks';

const REFRESH_INTERVAL_MS = 30_000;

/** The current time. By default it is refreshed often enough for "2 min ago" to stay true. */
export function useNowMs(refreshIntervalMs = REFRESH_INTERVAL_MS): number {
  const { clock } = useServices();
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => clock.startTimer(refreshIntervalMs, refresh),
    [clock, refreshIntervalMs, refreshCount],
  );
  return clock.getTimeMs();
}
