import { useRef } from 'react';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { DISCARD_CONFIRMATION } from '../../ui/overlays/Sheet';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';

/** Asks before unsaved edits are lost. Returns a function that goes back without asking. */
export function useUnsavedEditsGuard(hasUnsavedEdits: boolean): () => void {
  const requestConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  useLeaveGuard(hasUnsavedEdits, (leave) => {
    if (isLeavingRef.current) return leave();
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) leave();
    });
  });

  return () => {
    isLeavingRef.current = true;
    navigateBack();
  };
}
