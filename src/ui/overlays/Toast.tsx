import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Button } from '../inputs/Button';
import { TONE_ICONS } from '../status/Banner';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { FLOATING_SHADOW, getToneColorName, radius, spacing } from '../theme/tokens';
import type { ToastOptions } from './overlayContext';

interface ToastProps {
  options: ToastOptions;
  onDismiss: () => void;
}

/** At the top, clear of the keyboard and the main action. Touches pass through it. */
export function Toast({ options, onDismiss }: ToastProps): ReactElement {
  const { message, tone = 'neutral', action } = options;
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.placement, { top: insets.top + spacing.sm }]}>
      <Animated.View
        entering={FadeInUp.duration(200)}
        style={[
          styles.toast,
          {
            backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
            pointerEvents: action ? 'auto' : 'none',
          },
        ]}
      >
        <Icon source={TONE_ICONS[tone]} color={getToneColorName(tone)} />
        <Text variant="label" role="alert" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  placement: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
});
