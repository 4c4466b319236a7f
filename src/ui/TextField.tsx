import { useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FocusedInputContext } from './KeyboardViewport';
import { VStack } from './Stack';
import { Text, useFontProps } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { radius, spacing, type TextVariant } from './theme/tokens';

/** A `TextInput` in the theme's font and colours, with no frame. */
export function BareInput({
  variant = 'body',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps & { variant?: TextVariant; 'aria-label': string }): ReactElement {
  const { colors, isDark } = useTheme();
  const font = useFontProps(variant);
  const inputRef = useRef<TextInput>(null);
  const setFocusedInput = useContext(FocusedInputContext);
  // iOS draws single-line input off centre when it has a lineHeight.
  const { fontFamily, fontSize } = font.style;
  return (
    <TextInput
      ref={inputRef}
      onFocus={(event) => {
        setFocusedInput?.(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedInput?.(null);
        onBlur?.(event);
      }}
      autoCorrect={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.lightAccent}
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      style={[styles.bare, { fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text variant="secondary" color="danger" role="alert">
      {message}
    </Text>
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.accent : colors.separator;
  return (
    <VStack gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <BareInput
        aria-label={label}
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : restingBorder },
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  bare: { minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
});
