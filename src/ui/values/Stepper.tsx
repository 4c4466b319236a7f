import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../haptics';
import { IconButton } from '../inputs/IconButton';
import { BareInput, FieldError } from '../inputs/TextField';
import { RowSurface } from '../rows/RowGroup';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { useReportInvalidField } from './fieldValidity';
import {
  PERCENT_FORMAT,
  readTypedValue,
  stepValue,
  type ValueFormat,
  type ValueRange,
} from './valueFormats';

interface StepperProps extends ValueRange {
  label: string;
  description?: string;
  value: number;
  format: ValueFormat;
  /** Also called for each valid value while typing, so it should update a draft. */
  onChange: (value: number) => void;
}

interface TypedText {
  text: string;
  valueBeforeTyping: number;
  isErrorVisible: boolean;
}

/** A row for a `RowGroup` whose value can be stepped or typed. */
export function Stepper(props: StepperProps): ReactElement {
  const { label, description, value, format, onChange, min, max } = props;
  const { colors, textScale } = useTheme();
  const [typed, setTyped] = useState<TypedText | null>(null);
  const error = typed && readTypedValue(typed.text, format, props).error;
  useReportInvalidField(error !== null);

  const changeText = (text: string): void => {
    const valueBeforeTyping = typed?.valueBeforeTyping ?? value;
    const typedValue = readTypedValue(text, format, props).value;
    const isAboveMax = (format.parseText(text) ?? min) > max;
    setTyped({ text, valueBeforeTyping, isErrorVisible: isAboveMax });
    // "150" passes through the valid "15", which must not stay as the value.
    onChange(typedValue ?? valueBeforeTyping);
  };
  const finishTyping = (): void =>
    setTyped(typed && error ? { ...typed, isErrorVisible: true } : null);
  const step = (direction: 1 | -1): void => {
    playSelectionHaptic();
    setTyped(null);
    onChange(stepValue(value, direction, format, props));
  };

  return (
    <RowSurface>
      <VStack gap="xs" style={styles.row}>
        <HStack wrap gap="sm" justify="space-between">
          <View style={[styles.label, { flexBasis: 104 * textScale }]}>
            <Text variant="row">{label}</Text>
            {description !== undefined && <Text variant="secondary">{description}</Text>}
          </View>
          <HStack gap="none" style={[styles.control, { backgroundColor: colors.surfaceRaised }]}>
            <IconButton
              icon={Minus}
              label={`Decrease ${label}`}
              variant="plain"
              isDisabled={!format.isCyclic && value <= min}
              onPress={() => step(-1)}
            />
            <BareInput
              variant="row"
              aria-label={label}
              value={typed?.text ?? format.formatValue(value)}
              inputMode={format.inputMode}
              autoCapitalize="none"
              returnKeyType="done"
              // Android takes a centred single line for scrollable, and keeps drags from the screen.
              multiline={Platform.OS === 'android'}
              submitBehavior="blurAndSubmit"
              selectTextOnFocus
              maxLength={24}
              onChangeText={changeText}
              onBlur={finishTyping}
              style={[styles.input, { width: 84 * Math.min(textScale, 1.9) }]}
            />
            <IconButton
              icon={Plus}
              label={`Increase ${label}`}
              variant="plain"
              isDisabled={!format.isCyclic && value >= max}
              onPress={() => step(1)}
            />
          </HStack>
        </HStack>
        {error !== null && typed?.isErrorVisible && <FieldError message={error} />}
      </VStack>
    </RowSurface>
  );
}

export function PercentStepper(props: Omit<StepperProps, 'max' | 'format'>): ReactElement {
  return <Stepper {...props} max={100} format={PERCENT_FORMAT} />;
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 10 },
  // The label takes the free space of a shared line, and a wrapped control fills its own line.
  label: { flexGrow: 1000, flexShrink: 1 },
  control: { flexGrow: 1, borderRadius: radius.field },
  input: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 0, textAlign: 'center' },
});
