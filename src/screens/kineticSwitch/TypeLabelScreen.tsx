import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { isWholeLabel, LabelError, parseCredentials } from '../../domain/kinetic/label';
import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { TextField } from '../../ui/inputs/TextField';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { DISCARD_CONFIRMATION } from '../../ui/overlays/Sheet';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { useErrorReporter } from '../common/useAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';

/** Keeps the text out of the keyboard's dictionary and the system's autofill. */
const CODE_INPUT: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
};

type FieldName = 'address' | 'key';

interface TypeLabelScreenProps {
  /** If it throws, the screen shows the cause at a field. */
  onLabel: (credentials: EnOceanCredentials) => void;
  onScanInstead: () => void;
}

export function TypeLabelScreen({ onLabel, onScanInstead }: TypeLabelScreenProps): ReactElement {
  const reportError = useErrorReporter();
  const requestConfirmation = useConfirmation();
  const [texts, setTexts] = useState({ address: '', key: '' });
  const [problem, setProblem] = useState<{ field: FieldName; message: string } | null>(null);
  const hasText = texts.address !== '' || texts.key !== '';
  useLeaveConfirmation(hasText);

  const submitLabel = (): void => {
    try {
      onLabel(parseCredentials(texts.address, texts.key));
    } catch (error) {
      const isKeyInvalid = error instanceof LabelError && error.code === 'invalidKey';
      const field = isKeyInvalid || isWholeLabel(texts.key) ? 'key' : 'address';
      setProblem({ field, message: reportError(error) });
    }
  };
  const scanInstead = async (): Promise<void> => {
    if (!hasText || (await requestConfirmation(DISCARD_CONFIRMATION))) onScanInstead();
  };
  const renderField = (field: FieldName, label: string, placeholder: string): ReactElement => (
    <TextField
      {...CODE_INPUT}
      label={label}
      placeholder={placeholder}
      value={texts[field]}
      error={problem?.field === field ? problem.message : null}
      onChangeText={(text) => {
        setTexts({ ...texts, [field]: text });
        setProblem(null);
      }}
      onSubmitEditing={submitLabel}
    />
  );

  return (
    <Screen
      title="Type the label"
      subtitle="Enter the switch’s ID and key, or paste the whole text of its code into either field."
      headerActions={
        <IconButton icon={ScanLine} label="Scan it instead" onPress={() => void scanInstead()} />
      }
      bottomActions={<Button label="Continue" onPress={submitLabel} />}
    >
      {renderField('address', 'Switch ID', '12 characters, such as E215 0150 0100')}
      {renderField('key', 'Security key', '32 characters')}
      <Footnote>
        The key is inside the square code, after “+Z”, and any code reader shows it. The app doesn’t
        show it again.
      </Footnote>
    </Screen>
  );
}
