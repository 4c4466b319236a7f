import type { ReactElement } from 'react';
import type { SensorSettings } from '../../domain/records/schemas';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type SensorMode = SensorSettings['mode'];

const MODE_OPTIONS = [
  { value: 'unified', label: 'Unified' },
  { value: 'independent', label: 'Independent' },
] as const;

const MODE_DESCRIPTIONS: Record<SensorMode, string> = {
  unified: 'Motion at any sensor counts for the whole group.',
  independent: 'Each light follows its own sensor.',
};

interface SensorModeControlProps {
  mode: SensorMode;
  onChange: (mode: SensorMode) => void;
}

export function SensorModeControl({ mode, onChange }: SensorModeControlProps): ReactElement {
  return (
    <VStack gap="sm">
      <SegmentedControl
        label="Sensor mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={onChange}
      />
      <Text variant="secondary">{MODE_DESCRIPTIONS[mode]}</Text>
    </VStack>
  );
}
