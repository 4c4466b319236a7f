import type { ReactElement } from 'react';
import { Icon, type IconSource } from '../Icon';
import { HStack } from '../Stack';
import { Text } from '../Text';
import { getToneColorName, type Tone } from '../theme/tokens';
import { TONE_ICONS } from './Banner';

interface StatusLineProps {
  /** Defaults to the tone's icon. */
  icon?: IconSource;
  tone: Tone;
  text: string;
}

export function StatusLine({ tone, icon = TONE_ICONS[tone], text }: StatusLineProps): ReactElement {
  const color = getToneColorName(tone);
  return (
    <HStack gap="sm">
      <Icon source={icon} size={16} color={color} />
      <Text
        variant={tone === 'neutral' ? 'secondary' : 'label'}
        color={color}
        style={{ flexShrink: 1 }}
      >
        {text}
      </Text>
    </HStack>
  );
}
