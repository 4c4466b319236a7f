import { useContext, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ElevatedTheme } from '../theme/ThemeProvider';
import { findFrontLayerId, findPresentedLayer, ParentLayerContext } from './modalLayers';
import { useAddLayer, useOverlayState } from './overlayContext';

/** Renders the toast and confirmation while the enclosing layer is the frontmost. */
export function OverlayOutlet(): ReactNode {
  const layerId = useContext(ParentLayerContext);
  const { layers, frontContent } = useOverlayState();
  return findFrontLayerId(layers) === layerId ? frontContent : null;
}

interface ModalLayerProps {
  /** Android's back button. */
  onRequestClose: () => void;
  isConfirmation?: boolean;
  children: ReactNode;
}

/** A transparent native Modal that is presented once its parent layer has no other. */
export function ModalLayer({
  onRequestClose,
  isConfirmation = false,
  children,
}: ModalLayerProps): ReactElement | null {
  const id = useId();
  const parentId = useContext(ParentLayerContext);
  const addLayer = useAddLayer();
  const { layers } = useOverlayState();

  useEffect(
    () => addLayer({ id, parentId, isConfirmation }),
    [addLayer, id, parentId, isConfirmation],
  );

  if (findPresentedLayer(layers, parentId)?.id !== id) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ParentLayerContext value={id}>
          <ElevatedTheme>{children}</ElevatedTheme>
          <OverlayOutlet />
        </ParentLayerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
