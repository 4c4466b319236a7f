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
  isLarge?: boolean;
}

function WeekdayMark({ name, isSelected, isLarge }: WeekdayMarkProps): ReactElement {
  const { colors } = useTheme();
  const size = isLarge ? 42 : 28;
  const backgroundColor = isSelected ? colors.textPrimary : colors.surfaceRaised;
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={isLarge ? 'label' : 'caption'}
        color={isSelected ? 'background' : 'textSecondary'}
        maxScale={1.4}
      >
        {name.slice(0, isLarge ? 2 : 1)}
      </Text>
    </View>
  );
}

export function WeekdayMarks({ weekdays }: { weekdays: number }): ReactElement {
  return (
    <View aria-hidden style={styles.marks}>
      {WEEKDAYS.map(({ bit, name }) => (
        <WeekdayMark key={bit} name={name} isSelected={(weekdays & bit) !== 0} />
      ))}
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
      <WeekdayMark name={name} isSelected={(weekdays & bit) !== 0} isLarge />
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
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  marks: { flexDirection: 'row', gap: 6 },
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
