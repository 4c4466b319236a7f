import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../haptics';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, THUMB_SHADOW } from '../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleMarkProps {
  value: boolean;
  /** For a toggle on a surface that has a light's colour. */
  isOnLight?: boolean;
}

/** The drawing of a toggle, for a row that is the switch as a whole. */
export function ToggleMark({ value, isOnLight }: ToggleMarkProps): ReactElement {
  const { colors, isDark } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const onColor = isOnLight ? colors.onLight : colors.toggleOn;
  const offColor = isDark ? colors.surfaceSelected : colors.separator;
  return (
    <View style={[styles.track, { backgroundColor: value ? onColor : offColor }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
    </View>
  );
}

interface ToggleProps extends ToggleMarkProps {
  label: string;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  isDisabled,
  isOnLight,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.target}
    >
      <ToggleMark value={value} isOnLight={isOnLight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 52, height: 32, padding: 2, borderRadius: radius.pill },
  thumb: { width: 28, height: 28, borderRadius: radius.pill, boxShadow: THUMB_SHADOW },
});
