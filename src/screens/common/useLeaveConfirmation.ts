import { useRef } from 'react';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { DISCARD_CONFIRMATION } from '../../ui/overlays/Sheet';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';

/** Asks before unsaved work is lost. Returns a function that goes back without asking. */
export function useLeaveConfirmation(
  hasUnsavedWork: boolean,
  confirmation = DISCARD_CONFIRMATION,
): () => void {
  const requestConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  useLeaveGuard(hasUnsavedWork, (leave) => {
    if (isLeavingRef.current) return leave();
    void requestConfirmation(confirmation).then((isConfirmed) => {
      if (isConfirmed) leave();
    });
  });

  return () => {
    isLeavingRef.current = true;
    navigateBack();
  };
}
