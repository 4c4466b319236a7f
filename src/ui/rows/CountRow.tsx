import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, type Tone } from '../theme/tokens';

export interface Count {
  label: string;
  count: number;
  /** Colours a count above zero. */
  tone?: Tone;
}

/** A few large counts side by side, for the inside of a card. */
export function CountRow({ counts }: { counts: readonly Count[] }): ReactElement {
  const { colors, isLargeText } = useTheme();
  const Stack = isLargeText ? VStack : HStack;
  const CountStack = isLargeText ? HStack : VStack;
  return (
    <Stack gap="sm" align="stretch">
      {counts.map(({ label, count, tone = 'neutral' }) => {
        const toneColor = tone === 'neutral' ? 'textPrimary' : tone;
        return (
          <CountStack
            key={label}
            accessible
            aria-label={`${count} ${label}`}
            gap={isLargeText ? 'md' : 'none'}
            align="center"
            fill={!isLargeText}
            style={[styles.count, { backgroundColor: colors.background }]}
          >
            <Text variant="heading" isTabular color={count === 0 ? 'textSecondary' : toneColor}>
              {count}
            </Text>
            <Text variant="secondary">{label}</Text>
          </CountStack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  count: { padding: spacing.sm, borderRadius: radius.field },
});
