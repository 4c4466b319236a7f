import type { ReactElement } from 'react';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useClockTimeFormat } from '../common/formatting';

interface TimeReadoutProps {
  /** "HH:mm". */
  time: string;
  variant: 'readout' | 'display';
  isEnabled: boolean;
}

/** A large time of day, with a smaller "am" or "pm" on a 12-hour phone. */
export function TimeReadout({ time, variant, isEnabled }: TimeReadoutProps): ReactElement {
  const text = useClockTimeFormat().formatValue(parseTimeOfDay(time));
  const [digits, period] = text.split(' ');
  const color = isEnabled ? 'textPrimary' : 'textSecondary';
  return (
    <HStack accessible aria-label={text} gap="xs" align="baseline">
      <Text variant={variant} color={color}>
        {digits}
      </Text>
      {period !== undefined && (
        <Text variant={variant === 'display' ? 'heading' : 'row'} color={color} maxScale={1.4}>
          {period}
        </Text>
      )}
    </HStack>
  );
}
