import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing, type Tone } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  /** Draws a dot where there is no `icon`. */
  swatchColor?: string;
  /** Makes the chip one of a set of choices. Leave it out for a chip that runs an action. */
  isSelected?: boolean;
  tone?: Tone;
  /** For a chip inside a card. */
  isRaised?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  swatchColor,
  isSelected,
  tone = 'neutral',
  isRaised,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const restingFill = isRaised ? colors.surfaceRaised : colors.surface;
  const restingColor = tone === 'neutral' ? 'textPrimary' : tone;
  const color = isSelected ? 'background' : restingColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={accessibilityLabel}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          swatchColor !== undefined && styles.pillWithSwatch,
          { backgroundColor: isSelected ? colors.textPrimary : restingFill },
        ]}
      >
        {icon && <Icon source={icon} size={16} color={color} />}
        {!icon && swatchColor && <View style={[styles.swatch, { backgroundColor: swatchColor }]} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways through the screen margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: 340, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 40,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  // As wide as an icon, so that the chip keeps its width when one replaces it.
  swatch: { width: 12, height: 12, margin: 2, borderRadius: radius.pill },
  pillWithSwatch: { gap: spacing.xs, paddingLeft: 10 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
