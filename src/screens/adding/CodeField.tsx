import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { type CodeFormat, getCodeFormat } from '../../commissioning/adding/oobCodes';
import { TextField } from '../../ui/inputs/TextField';

const LABELS: Record<CodeFormat, string> = {
  hex: 'Code, 32 or 64 characters',
  count: 'Count',
  number: 'Number',
  text: 'Code',
};

interface CodeFieldProps {
  request: CodeRequest;
  error: string | null;
  isEditable: boolean;
  onSubmit: () => void;
}

export const CodeField = observer(function CodeField({
  request,
  error,
  isEditable,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const format = getCodeFormat(request.method);
  return (
    <TextField
      label={LABELS[format]}
      value={request.text}
      error={error}
      editable={isEditable}
      autoFocus
      // A long code wraps, so that all of it can be compared with its label.
      multiline={format === 'hex'}
      numberOfLines={format === 'hex' ? 4 : undefined}
      textAlignVertical={format === 'hex' ? 'top' : undefined}
      keyboardType={format === 'count' || format === 'number' ? 'number-pad' : 'ascii-capable'}
      autoCapitalize="characters"
      autoComplete="off"
      spellCheck={false}
      submitBehavior="submit"
      onChangeText={(text) => request.setText(text)}
      onSubmitEditing={onSubmit}
    />
  );
});
