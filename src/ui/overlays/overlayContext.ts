import { createContext, useContext, type Context, type ReactNode } from 'react';
import type { Tone } from '../theme/tokens';
import type { ModalLayerEntry } from './modalLayers';

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice. The confirmation resolves to false, and then `onPress` runs. */
  alternative?: { label: string; onPress: () => void };
}

export interface OverlayActions {
  /** Registers a layer and returns the function that removes it. */
  addLayer: (layer: ModalLayerEntry) => () => void;
  showToast: (options: ToastOptions) => void;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

interface OverlayState {
  layers: readonly ModalLayerEntry[];
  /** The current toast and confirmation, which the frontmost layer renders. */
  frontContent: ReactNode;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);
export const OverlayStateContext = createContext<OverlayState | null>(null);

function useOverlayContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('Overlay hooks require an OverlayProvider ancestor');
  return value;
}

export function useOverlayState(): OverlayState {
  return useOverlayContext(OverlayStateContext);
}

export function useAddLayer(): OverlayActions['addLayer'] {
  return useOverlayContext(OverlayActionsContext).addLayer;
}

export function useToast(): OverlayActions['showToast'] {
  return useOverlayContext(OverlayActionsContext).showToast;
}

export function useConfirmation(): OverlayActions['requestConfirmation'] {
  return useOverlayContext(OverlayActionsContext).requestConfirmation;
}
