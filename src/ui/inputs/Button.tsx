import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { HStack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from '../theme/tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  destructive: { fill: 'danger', content: 'onDanger' },
  plain: { fill: null, content: 'textPrimary' },
  plainDestructive: { fill: null, content: 'danger' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous, such as "Retry" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = VARIANT_COLORS[variant].fill !== null;
  const { fill, content } = VARIANT_COLORS[isDisabled && isFilled ? 'secondary' : variant];
  return (
    <Touchable
      role="button"
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.base, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon source={icon} size={size === 'large' ? 22 : 18} color={content} />}
      <Text
        variant={size === 'large' ? 'button' : 'row'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons of equal width, side by side. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }): ReactElement {
  return (
    <HStack gap="sm" align="stretch">
      {buttons.map((button) => (
        <Button key={button.label} style={styles.equalWidth} {...button} />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 56, borderRadius: radius.button },
  small: { minHeight: MIN_TARGET_SIZE, borderRadius: radius.field },
  label: { flexShrink: 1 },
  equalWidth: { flex: 1 },
});
