import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { playFailureHaptic, playSuccessHaptic } from '../haptics';
import { Confirmation, type ConfirmationAnswer } from './Confirmation';
import { OverlayOutlet } from './ModalLayer';
import { MODAL_DISMISS_MS, type ModalLayerEntry } from './modalLayers';
import {
  OverlayActionsContext,
  OverlayStateContext,
  type ConfirmationOptions,
  type OverlayActions,
  type ToastOptions,
} from './overlayContext';
import { Toast } from './Toast';

const TOAST_BASE_MS = 2500;
const TOAST_MS_PER_CHARACTER = 50;

interface PendingConfirmation {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Holds the open modal layers, the toast and the queue of confirmations. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<readonly ModalLayerEntry[]>([]);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [confirmations, setConfirmations] = useState<readonly PendingConfirmation[]>([]);

  useEffect(() => {
    if (!toast) return;
    const durationMs = TOAST_BASE_MS + toast.message.length * TOAST_MS_PER_CHARACTER;
    const timer = setTimeout(() => setToast(null), toast.action ? 2 * durationMs : durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<OverlayActions>(
    () => ({
      addLayer: (layer) => {
        setLayers((current) => [...current, layer]);
        const removeLayer = (): void =>
          setLayers((current) => current.filter((other) => other !== layer));
        return () => void setTimeout(removeLayer, MODAL_DISMISS_MS);
      },
      showToast: (options) => {
        if (options.tone === 'success') playSuccessHaptic();
        if (options.tone === 'danger') playFailureHaptic();
        AccessibilityInfo.announceForAccessibility(options.message);
        setToast(options);
      },
      requestConfirmation: (options) =>
        new Promise((resolve) => {
          Keyboard.dismiss();
          setConfirmations((current) => [...current, { options, resolve }]);
        }),
    }),
    [],
  );

  const answerConfirmation = (pending: PendingConfirmation, answer: ConfirmationAnswer): void => {
    setConfirmations((current) => current.filter((other) => other !== pending));
    setTimeout(() => {
      pending.resolve(answer === 'confirm');
      if (answer === 'alternative') pending.options.alternative?.onPress();
    }, MODAL_DISMISS_MS);
  };

  const [confirmation] = confirmations;
  const frontContent = (
    <>
      {toast && <Toast options={toast} onDismiss={() => setToast(null)} />}
      {confirmation && (
        <Confirmation
          options={confirmation.options}
          onAnswer={(answer) => answerConfirmation(confirmation, answer)}
        />
      )}
    </>
  );
  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ layers, frontContent }}>
        {children}
        <OverlayOutlet />
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
