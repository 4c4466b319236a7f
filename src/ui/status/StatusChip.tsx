import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Touchable } from '../inputs/Touchable';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColorName, MIN_TARGET_SIZE, radius, spacing, type Tone } from '../theme/tokens';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconSource;
  onPress?: () => void;
}

export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  onPress,
}: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  const color = getToneColorName(tone);
  const pill = (
    <View aria-live="polite" style={[styles.pill, { backgroundColor: colors.surface }]}>
      {icon ? (
        <Icon source={icon} size={16} color={color} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      )}
      <Text variant="label" maxScale={1.3} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable role="button" label={label} onPress={() => onPress()} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});
