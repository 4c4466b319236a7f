import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  colors: readonly string[];
  /** Position of each colour, 0 to 1. Evenly spaced by default. */
  offsets?: readonly number[];
}

/** Fills its parent from left to right. The parent clips the corners with `overflow: 'hidden'`. */
export function GradientFill({ colors, offsets }: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={offsets?.[index] ?? index / Math.max(1, colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
