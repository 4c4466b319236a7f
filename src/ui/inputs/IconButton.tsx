import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, type ColorName } from '../theme/tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: { fill: 'surface', content: 'textPrimary' },
  raised: { fill: 'surfaceRaised', content: 'textPrimary' },
  active: { fill: 'accent', content: 'onAccent' },
  plain: { fill: null, content: 'textPrimary' },
  muted: { fill: null, content: 'textSecondary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  /** `surface` on the screen's background, `raised` inside a card. */
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
  isBusy,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={styles.target}
    >
      <View style={[styles.circle, fill && { backgroundColor: colors[fill] }]}>
        {isBusy ? (
          <ActivityIndicator color={colors[content]} />
        ) : (
          <Icon source={icon} color={content} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
