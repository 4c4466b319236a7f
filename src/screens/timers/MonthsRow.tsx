import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVERY_MONTH } from '../../domain/programs/months';
import { describeMonths, MONTH_NAMES } from '../../domain/timerLabels';
import { playSelectionHaptic } from '../../ui/haptics';
import { Touchable } from '../../ui/inputs/Touchable';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { Row } from '../../ui/rows/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';

interface MonthsProps {
  months: number;
  onChange: (months: number) => void;
}

export function MonthsRow(props: MonthsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        position="only"
        icon={Calendar}
        title="Months"
        subtitle={describeMonths(props.months)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MonthsSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function MonthsSheet({
  months,
  onChange,
  onClose,
}: MonthsProps & { onClose: () => void }): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const [draft, setDraft] = useState(months);
  const isAllYear = draft === EVERY_MONTH;
  return (
    <Sheet
      ref={sheetRef}
      title="Months"
      subtitle={draft === 0 ? 'Choose at least one month.' : describeMonths(draft)}
      onClose={onClose}
      hasUnsavedEdits={draft !== months}
      primaryAction={{
        label: 'Done',
        isDisabled: draft === 0,
        onPress: () => sheetRef.current?.close(() => onChange(draft)),
      }}
      secondaryAction={{
        label: isAllYear ? 'Clear all' : 'All year',
        onPress: () => setDraft(isAllYear ? 0 : EVERY_MONTH),
      }}
    >
      <View style={styles.grid}>
        {MONTH_NAMES.map((name, index) => (
          <MonthCell
            key={name}
            name={name}
            isChecked={(draft & (1 << index)) !== 0}
            onPress={() => setDraft(draft ^ (1 << index))}
          />
        ))}
      </View>
    </Sheet>
  );
}

function MonthCell({
  name,
  isChecked,
  onPress,
}: {
  name: string;
  isChecked: boolean;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={name}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.cell, { backgroundColor: isChecked ? colors.textPrimary : colors.surface }]}
    >
      <Text variant="label" color={isChecked ? 'background' : 'textSecondary'} maxScale={1.6}>
        {name.slice(0, 3)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
