import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { FocusedInputContext } from '../screen/KeyboardViewport';
import { VStack } from '../Stack';
import { Text, useFontStyle } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, type TextVariant } from '../theme/tokens';

/** Until the window of an enclosing Modal has focus, Android ignores a request for the keyboard. */
const AUTO_FOCUS_DELAY_MS = 250;

/** A `TextInput` in the theme's font and colours, with no frame. */
export function BareInput({
  variant = 'body',
  autoFocus,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps & { variant?: TextVariant; 'aria-label': string }): ReactElement {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const setFocusedInput = useContext(FocusedInputContext);
  // iOS draws single-line input off centre when it has a lineHeight.
  const { fontFamily, fontSize } = useFontStyle(variant);
  // Android fills the selection with this colour as it is, and iOS derives a translucent one.
  const selectionColor = Platform.OS === 'android' ? `${colors.lightAccent}66` : colors.lightAccent;

  // The native `autoFocus` is too early on Android, and skips `selectTextOnFocus` on iOS.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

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
      selectionColor={selectionColor}
      cursorColor={colors.lightAccent}
      selectionHandleColor={colors.lightAccent}
      allowFontScaling={false}
      style={[styles.bare, { fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  // Neither VoiceOver nor TalkBack announces an element because of its `alert` role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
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
