import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 100;

/**
 * Renders again when the JSON of `readState` changes. It polls, since the simulation is not
 * observable and a fade has no events.
 */
export function usePolledState(readState: () => unknown): void {
  const [, setSnapshot] = useState('');
  const poll = useEffectEvent(() => setSnapshot(JSON.stringify(readState())));
  useEffect(() => {
    const timer = setInterval(() => poll(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
