import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { playSelectionHaptic } from '../../ui/haptics';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FieldError } from '../../ui/TextField';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { NO_WEEKDAYS_MESSAGE } from '../automation/automationErrorMessages';
import { WEEKDAY_PRESETS, WEEKDAYS } from './describeTimer';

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
  return (
    <Card style={styles.picker}>
      <HStack wrap gap="none" justify="center">
        {WEEKDAYS.map(({ bit, name }) => (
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
        ))}
      </HStack>
      <HStack wrap gap="none" justify="center" style={styles.presets}>
        {WEEKDAY_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isRaised
            onPress={() => onChange(preset.weekdays)}
          />
        ))}
      </HStack>
      {weekdays === 0 && (
        <HStack justify="center">
          <FieldError message={NO_WEEKDAYS_MESSAGE} />
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  marks: { flexDirection: 'row', gap: 6 },
  picker: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  dayTarget: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  presets: { columnGap: spacing.sm },
});
