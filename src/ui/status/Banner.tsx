import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Icon, type IconSource } from '../Icon';
import { Button, type ButtonProps } from '../inputs/Button';
import { Card } from '../rows/Card';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { mixColors } from '../theme/lightColor';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColorName, type Tone } from '../theme/tokens';

export const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: IconSource;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A notice that stays on the screen for as long as its cause does. */
export function Banner({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const color = getToneColorName(tone);
  const borderColor = mixColors(colors.surface, colors[color], tone === 'neutral' ? 0 : 0.35);
  return (
    <Card aria-live="polite" style={{ borderWidth: 1, borderColor }}>
      <HStack align="flex-start">
        <Icon source={icon} color={color} />
        <VStack gap="none" fill justify="center" style={{ minHeight: 22 }}>
          {title !== undefined && <Text variant="row">{title}</Text>}
          <Text variant="secondary" color={title === undefined ? 'textPrimary' : 'textSecondary'}>
            {message}
          </Text>
        </VStack>
      </HStack>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}
