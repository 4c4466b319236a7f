import { useIsFocused } from 'expo-router';
import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../inputs/Button';
import { FormScrollView } from '../screen/FormScrollView';
import { spacing } from '../theme/tokens';
import { InvalidFieldCountContext, useFieldValidity } from '../values/fieldValidity';
import { ModalLayer } from './ModalLayer';
import { useConfirmation, type ConfirmationOptions } from './overlayContext';
import { SheetPanel } from './SheetPanel';
import { useSheetExit } from './useSheetExit';

export const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export interface SheetHandle {
  /** Plays the exit animation, then calls `onClose` and `onClosed`. */
  close: (onClosed?: () => void) => void;
}

interface SheetProps {
  ref?: Ref<SheetHandle>;
  title: string;
  subtitle?: string;
  /** Must unmount the sheet: a sheet is open for as long as it is mounted. */
  onClose: () => void;
  /** Asks before the sheet closes by its button, scrim, drag or Android's back button. */
  hasUnsavedEdits?: boolean;
  /** Stays above the keyboard, and is disabled while a `Stepper` holds invalid text. */
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** The child is a virtualised list that scrolls by itself, and the sheet is full height. */
  hasList?: boolean;
  children: ReactNode;
}

/** A sheet that opens over another must be rendered inside that sheet's children. */
export function Sheet({
  ref,
  title,
  subtitle,
  onClose,
  hasUnsavedEdits,
  primaryAction,
  secondaryAction,
  hasList,
  children,
}: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const [areFieldsValid, changeInvalidFieldCount] = useFieldValidity();
  const { isExiting, startExit } = useSheetExit();

  const closeSheet: SheetHandle['close'] = (onClosed) =>
    startExit(() => {
      onClose();
      onClosed?.();
    });
  useImperativeHandle(ref, () => ({ close: closeSheet }));

  const requestClose = (): void => {
    if (!hasUnsavedEdits) return closeSheet();
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) closeSheet();
    });
  };

  // A Modal would cover a screen that is pushed over this one, as when another app opens a file.
  if (!isScreenFocused) return null;

  const footer = (primaryAction ?? secondaryAction) && (
    <>
      {primaryAction && (
        <Button {...primaryAction} isDisabled={primaryAction.isDisabled || !areFieldsValid} />
      )}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </>
  );
  return (
    <ModalLayer onRequestClose={requestClose}>
      <SheetPanel
        title={title}
        subtitle={subtitle}
        isFullHeight={hasList}
        isExiting={isExiting}
        onRequestClose={requestClose}
        footer={footer}
      >
        <InvalidFieldCountContext value={changeInvalidFieldCount}>
          {hasList ? (
            <View style={[styles.content, styles.list]}>{children}</View>
          ) : (
            <FormScrollView
              alwaysBounceVertical={false}
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          )}
        </InvalidFieldCountContext>
      </SheetPanel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scroll: { flexShrink: 1 },
  list: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
