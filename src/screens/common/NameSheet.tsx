import { useRef, useState, type ReactElement } from 'react';
import { TextField } from '../../ui/inputs/TextField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { useErrorReporter } from './useAction';

interface NameSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  initialName: string;
  saveLabel?: string;
  /** If it throws, the sheet stays open and shows the cause at the field. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({
  label,
  initialName,
  saveLabel = 'Save',
  onSave,
  ...sheet
}: NameSheetProps): ReactElement {
  const reportError = useErrorReporter();
  const sheetRef = useRef<SheetHandle>(null);
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const saveName = (): void => {
    try {
      onSave(name);
      sheetRef.current?.close();
    } catch (error) {
      setErrorMessage(reportError(error));
    }
  };

  return (
    <Sheet
      ref={sheetRef}
      {...sheet}
      hasUnsavedEdits={name !== initialName}
      primaryAction={{ label: saveLabel, onPress: saveName }}
    >
      <TextField
        label={label}
        value={name}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
