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
  POWER_FORMAT,
  readTypedValue,
  stepValue,
  type ValueFormat,
  type ValueRange,
} from './valueFormats';

const FIELDS_WIDTH = 108;
const CAPTION_HEIGHT = 14;

interface StepperProps extends ValueRange {
  label: string;
  description?: string;
  value: number;
  format: ValueFormat;
  /** Also called for each valid value while typing, so it should update a draft. */
  onChange: (value: number) => void;
}

/** One way to show and type the value. */
interface StepperField {
  format: ValueFormat;
  label: string;
  /** Under the value, where a stepper has several fields. */
  caption?: string;
}

interface TypedText {
  format: ValueFormat;
  text: string;
  valueBeforeTyping: number;
  isErrorVisible: boolean;
}

/** A row for a `RowGroup` whose value can be stepped or typed. */
export function Stepper(props: StepperProps): ReactElement {
  return <BaseStepper {...props} fields={[{ format: props.format, label: props.label }]} />;
}

/** A level beside its power. Either can be typed. */
export function PercentStepper(
  props: Omit<StepperProps, 'max' | 'format'> & { max?: number },
): ReactElement {
  const fields = [
    { format: PERCENT_FORMAT, label: props.label, caption: 'level' },
    { format: POWER_FORMAT, label: `Power for ${props.label}`, caption: 'power' },
  ];
  return <BaseStepper max={100} {...props} format={PERCENT_FORMAT} fields={fields} />;
}

function BaseStepper(props: StepperProps & { fields: StepperField[] }): ReactElement {
  const { label, description, value, format, fields, onChange, min, max } = props;
  const { colors, textScale } = useTheme();
  const [typed, setTyped] = useState<TypedText | null>(null);
  const error = typed && readTypedValue(typed.text, typed.format, props).error;
  useReportInvalidField(error !== null);

  const changeText = (text: string, typedFormat: ValueFormat): void => {
    const valueBeforeTyping = typed?.valueBeforeTyping ?? value;
    const typedValue = readTypedValue(text, typedFormat, props).value;
    const isAboveMax = (typedFormat.parseText(text) ?? min) > max;
    setTyped({ format: typedFormat, text, valueBeforeTyping, isErrorVisible: isAboveMax });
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

  const renderField = (field: StepperField): ReactElement => (
    <View key={field.label} style={styles.field}>
      <BareInput
        variant="row"
        aria-label={field.label}
        value={typed?.format === field.format ? typed.text : field.format.formatValue(value)}
        inputMode={field.format.inputMode}
        autoCapitalize="none"
        returnKeyType="done"
        // Android takes a centred single line for scrollable, and keeps drags from the screen.
        multiline={Platform.OS === 'android'}
        submitBehavior="blurAndSubmit"
        selectTextOnFocus
        maxLength={24}
        onChangeText={(text) => changeText(text, field.format)}
        onBlur={finishTyping}
        style={[
          styles.input,
          { width: (FIELDS_WIDTH / fields.length) * Math.min(textScale, 1.9) },
          field.caption !== undefined && { paddingBottom: CAPTION_HEIGHT * textScale },
        ]}
      />
      {field.caption !== undefined && (
        <View aria-hidden style={styles.caption}>
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {field.caption}
          </Text>
        </View>
      )}
    </View>
  );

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
            {fields.map(renderField)}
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

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 10 },
  // The label takes the free space of a shared line, and a wrapped control fills its own line.
  label: { flexGrow: 1000, flexShrink: 1 },
  control: { flexGrow: 1, borderRadius: radius.field },
  field: { flexGrow: 1, alignItems: 'center' },
  input: { minHeight: MIN_TARGET_SIZE, padding: 0, textAlign: 'center' },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 2, pointerEvents: 'none' },
});
