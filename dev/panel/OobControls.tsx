import { useState, type ReactElement } from 'react';

import { Chip } from '../../src/ui/inputs/Chip';
import { TextField } from '../../src/ui/inputs/TextField';
import { VStack } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import type { SimulatedNode } from '../../test/fakes/mesh/SimulatedNode';
import { ChipGroup } from './ChipGroup';
import { usePolledState } from './usePolledState';

const OUTPUT_LABELS = {
  blink: 'Blinks',
  beep: 'Beeps',
  vibrate: 'Vibrations',
  number: 'Display',
  text: 'Display',
};
const INPUT_LABELS = { push: 'Presses', twist: 'Turns', number: 'Number', text: 'Text' };

/** An unprovisioned device's code label, its display and its keypad. */
export function OobControls({ node }: { node: SimulatedNode }): ReactElement | null {
  const { oob } = node;
  usePolledState(() => [oob.output, oob.input]);
  const [code, setCode] = useState('');
  const staticValue = node.specification.oob?.staticValue;
  if (node.isProvisioned || !(staticValue ?? oob.output ?? oob.input)) return null;

  const enterCode = (): void => {
    if (oob.input) oob.enterCode(code.replace(/\s/g, '').toUpperCase());
    setCode('');
  };
  return (
    <VStack gap="sm">
      {staticValue && (
        <Text variant="secondary" selectable>
          Label: {staticValue.replace(/(.{4})(?!$)/g, '$1 ').toUpperCase()}
        </Text>
      )}
      {oob.output && (
        <Text variant="cardTitle">
          {OUTPUT_LABELS[oob.output.action]}: {oob.output.code}
        </Text>
      )}
      {oob.input && (
        <>
          <TextField
            label={INPUT_LABELS[oob.input.action]}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={enterCode}
          />
          <ChipGroup>
            <Chip isRaised label="Enter on the device" onPress={enterCode} />
          </ChipGroup>
        </>
      )}
    </VStack>
  );
}
