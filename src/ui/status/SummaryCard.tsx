import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Card } from '../rows/Card';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { mixColors } from '../theme/lightColor';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColorName, radius, type ColorName, type Tone } from '../theme/tokens';
import { TONE_ICONS } from './Banner';
import { ProgressRing } from './ProgressRing';

interface ToneBadgeProps {
  /** Defaults to the tone's icon. */
  icon?: IconSource;
  tone: Tone;
  size?: number;
}

/** A round icon, tinted by its status. */
export function ToneBadge({
  tone,
  icon = TONE_ICONS[tone],
  size = 56,
}: ToneBadgeProps): ReactElement {
  const { colors } = useTheme();
  const color = getToneColorName(tone);
  const backgroundColor = mixColors(colors.surface, colors[color], 0.14);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon source={icon} size={size / 2} color={tone === 'neutral' ? 'textPrimary' : color} />
    </View>
  );
}

interface SummaryCardProps {
  /** A `ToneBadge` or a `ProgressRing`. */
  figure: ReactElement;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The card at the top of a screen that says how its job stands. */
export function SummaryCard({ figure, title, message, children }: SummaryCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const Stack = isLargeText ? VStack : HStack;
  return (
    <Card>
      <Stack gap="lg">
        {figure}
        <VStack gap="xs" fill={!isLargeText}>
          <Text variant="cardTitle" aria-live="polite">
            {title}
          </Text>
          {message !== undefined && <Text variant="secondary">{message}</Text>}
        </VStack>
      </Stack>
      {children}
    </Card>
  );
}

interface ProgressCardProps extends Omit<SummaryCardProps, 'figure'> {
  /** The accessible name of the ring. */
  label: string;
  count: number;
  total: number;
  color?: ColorName;
}

/** A `SummaryCard` whose figure counts up to `total`. */
export function ProgressCard({
  label,
  count,
  total,
  color,
  ...card
}: ProgressCardProps): ReactElement {
  const ring = { label, color, progress: count / (total || 1), text: `${count}/${total}` };
  return <SummaryCard {...card} figure={<ProgressRing {...ring} />} />;
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
