import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../ui/haptics';
import { Chip, ChipRow } from '../../ui/inputs/Chip';
import { FieldError } from '../../ui/inputs/TextField';
import { Touchable } from '../../ui/inputs/Touchable';
import { Card } from '../../ui/rows/Card';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { NO_WEEKDAYS_MESSAGE } from '../errors/errorMessages';
import { MONDAY_TO_FRIDAY, WEEKDAY_PRESETS, WEEKDAYS } from './describeTimer';

interface WeekdayMarkProps {
  name: string;
  isSelected: boolean;
}

function WeekdayMark({ name, isSelected }: WeekdayMarkProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.textPrimary : colors.surfaceRaised;
  return (
    <View style={[styles.mark, { backgroundColor }]}>
      <Text variant="label" color={isSelected ? 'background' : 'textSecondary'} maxScale={1.4}>
        {name.slice(0, 2)}
      </Text>
    </View>
  );
}

interface WeekdayPickerProps {
  weekdays: number;
  onChange: (weekdays: number) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const toggleDay = (bit: number): void => {
    playSelectionHaptic();
    onChange(weekdays ^ bit);
  };
  const renderDay = ({ bit, name }: (typeof WEEKDAYS)[number]): ReactElement => (
    <Touchable
      key={bit}
      role="checkbox"
      label={name}
      aria-checked={(weekdays & bit) !== 0}
      onPress={() => toggleDay(bit)}
      style={styles.dayTarget}
    >
      <WeekdayMark name={name} isSelected={(weekdays & bit) !== 0} />
    </Touchable>
  );
  return (
    <>
      <Card style={styles.picker}>
        {/* On a narrow phone the weekend wraps as a whole. */}
        <HStack wrap gap="none" justify="center">
          <HStack gap="none">
            {WEEKDAYS.filter(({ bit }) => bit & MONDAY_TO_FRIDAY).map(renderDay)}
          </HStack>
          <HStack gap="none">
            {WEEKDAYS.filter(({ bit }) => bit & ~MONDAY_TO_FRIDAY).map(renderDay)}
          </HStack>
        </HStack>
        {weekdays === 0 && <FieldError message={NO_WEEKDAYS_MESSAGE} />}
      </Card>
      <ChipRow>
        {WEEKDAY_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.weekdays === weekdays}
            onPress={() => onChange(preset.weekdays)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  picker: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  dayTarget: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
