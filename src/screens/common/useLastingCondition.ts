import { useEffect, useState } from 'react';
import { useServices } from './storeHooks';

/** A connection or a normal edit takes less, and a notice that flashes by would move the controls. */
const NOTICE_DELAY_MS = 5000;

/** Whether `condition` has been true for `NOTICE_DELAY_MS` without interruption. */
export function useLastingCondition(condition: boolean): boolean {
  const { clock } = useServices();
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const cancelTimer = clock.startTimer(NOTICE_DELAY_MS, () => setHasLasted(true));
    return () => {
      cancelTimer();
      setHasLasted(false);
    };
  }, [clock, condition]);
  return condition && hasLasted;
}
