import type { ReactElement } from 'react';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Icon } from '../../ui/Icon';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The sentences of `describeLimitations`, for use inside a `Card`. */
export function LimitationLines({ sentences }: { sentences: string[] }): ReactElement[] {
  return sentences.map((sentence) => (
    <HStack key={sentence} gap="sm" align="flex-start">
      <Icon source={TONE_ICONS.warning} size={18} color="warning" />
      <Text variant="secondary" color="textPrimary" style={{ flex: 1 }}>
        {sentence}
      </Text>
    </HStack>
  ));
}
