import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { FormScrollView } from '../FormScrollView';
import { spacing } from '../theme/tokens';
import { InvalidFieldCountContext, useFieldValidity } from '../values/fieldValidity';
import { ModalLayer } from './ModalLayer';
import { useConfirmation, type ConfirmationOptions } from './overlayContext';
import { SheetPanel } from './SheetPanel';

export const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface SheetProps {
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
  title,
  subtitle,
  onClose,
  hasUnsavedEdits,
  primaryAction,
  secondaryAction,
  hasList,
  children,
}: SheetProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const [areFieldsValid, changeInvalidFieldCount] = useFieldValidity();

  const requestClose = (): void => {
    if (!hasUnsavedEdits) return onClose();
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) onClose();
    });
  };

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
