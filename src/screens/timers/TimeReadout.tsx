import type { ReactElement } from 'react';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useClockTimeFormat } from '../common/formatting';

interface TimeReadoutProps {
  /** "HH:mm". */
  time: string;
  isEnabled: boolean;
}

/** A large time of day, with a smaller "am" or "pm" on a 12-hour phone. */
export function TimeReadout({ time, isEnabled }: TimeReadoutProps): ReactElement {
  const text = useClockTimeFormat().formatValue(parseTimeOfDay(time));
  const [digits, period] = text.split(' ');
  const color = isEnabled ? 'textPrimary' : 'textSecondary';
  return (
    <HStack accessible aria-label={text} gap="xs" align="baseline">
      <Text variant="display" color={color}>
        {digits}
      </Text>
      {period !== undefined && (
        <Text variant="heading" color={color} maxScale={1.4}>
          {period}
        </Text>
      )}
    </HStack>
  );
}
