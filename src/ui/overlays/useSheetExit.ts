import { useState } from 'react';

export const SHEET_EXIT_MS = 150;

interface SheetExit {
  isExiting: boolean;
  /** Plays the exit animation, then calls `onExited`. A call during the animation is ignored. */
  startExit: (onExited: () => void) => void;
}

export function useSheetExit(): SheetExit {
  const [isExiting, setIsExiting] = useState(false);
  const startExit = (onExited: () => void): void => {
    if (isExiting) return;
    setIsExiting(true);
    setTimeout(() => {
      setIsExiting(false);
      onExited();
    }, SHEET_EXIT_MS);
  };
  return { isExiting, startExit };
}
