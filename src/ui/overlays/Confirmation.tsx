import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../inputs/Button';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { ModalLayer } from './ModalLayer';
import type { ConfirmationOptions } from './overlayContext';
import { SheetPanel } from './SheetPanel';
import { useSheetExit } from './useSheetExit';

export type ConfirmationAnswer = 'confirm' | 'alternative' | 'cancel';

interface ConfirmationProps {
  options: ConfirmationOptions;
  onAnswer: (answer: ConfirmationAnswer) => void;
}

export function Confirmation({ options, onAnswer }: ConfirmationProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', alternative } = options;
  const { isExiting, startExit } = useSheetExit();
  const submitAnswer = (answer: ConfirmationAnswer): void => startExit(() => onAnswer(answer));
  const cancel = (): void => submitAnswer('cancel');
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={options.isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer('confirm')}
      />
      {alternative && (
        <Button
          label={alternative.label}
          variant="secondary"
          onPress={() => submitAnswer('alternative')}
        />
      )}
      <Button label={cancelLabel} variant={alternative ? 'plain' : 'secondary'} onPress={cancel} />
    </>
  );
  return (
    <ModalLayer isConfirmation onRequestClose={cancel}>
      <SheetPanel
        title={title}
        hasCloseButton={false}
        isExiting={isExiting}
        onRequestClose={cancel}
        footer={buttons}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.scroll}>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
        </ScrollView>
      </SheetPanel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginTop: -spacing.sm },
  message: { paddingHorizontal: 20, paddingBottom: spacing.sm },
});
