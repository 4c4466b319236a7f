import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../haptics';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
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
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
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
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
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
  equalWidth: { flex: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field - 3,
  },
});
