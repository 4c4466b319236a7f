import { createContext } from 'react';
import { Platform } from 'react-native';

/**
 * iOS refuses to present a view controller (a Modal, the share sheet, the document picker) while
 * another is being dismissed, and an unmounted Modal reports no `onDismiss`.
 */
export const MODAL_DISMISS_MS = Platform.OS === 'ios' ? 120 : 0;

export const ROOT_LAYER_ID = 'root';

export interface ModalLayerEntry {
  id: string;
  parentId: string;
  /** A confirmation is the last layer: it shows neither toasts nor another confirmation. */
  isConfirmation: boolean;
}

/** A view controller presents one Modal at a time, so later siblings wait for the first. */
export function findPresentedLayer(
  layers: readonly ModalLayerEntry[],
  parentId: string,
): ModalLayerEntry | undefined {
  return layers.find((layer) => layer.parentId === parentId);
}

/** The frontmost layer that can show toasts and confirmations. */
export function findFrontLayerId(layers: readonly ModalLayerEntry[], id = ROOT_LAYER_ID): string {
  const child = findPresentedLayer(layers, id);
  return child && !child.isConfirmation ? findFrontLayerId(layers, child.id) : id;
}

export const ParentLayerContext = createContext(ROOT_LAYER_ID);
