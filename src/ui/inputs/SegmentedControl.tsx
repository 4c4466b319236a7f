import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  /** Null selects no option. */
  value: Value | null;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isDisabled,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surfaceRaised, flexDirection: isLargeText ? 'column' : 'row' },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => {
              if (isSelected) return;
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.surfaceSelected }]}
            >
              {option.icon && <Icon source={option.icon} size={16} color={color} />}
              <Text variant="label" color={color} style={styles.label} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.field },
  target: { minHeight: MIN_TARGET_SIZE, padding: 3 },
  label: { flexShrink: 1 },
  equalWidth: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field - 3,
  },
});
