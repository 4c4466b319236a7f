import { useEffect, useReducer } from 'react';

/** Renders again at an interval, since the simulated devices are not observable and fade over time. */
export function useRefresh(intervalMs: number): void {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
