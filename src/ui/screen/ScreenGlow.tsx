import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { getLightGradient, type LightAppearance } from '../theme/lightColor';
import { useTheme } from '../theme/ThemeProvider';

/** A wash of the light's colour that falls from the top edge of the screen. */
export function ScreenGlow({ light }: { light: LightAppearance }): ReactElement {
  const gradientId = useId();
  const [color] = getLightGradient(light);
  const peakOpacity = (useTheme().isDark ? 0.36 : 0.7) * (0.4 + (0.6 * light.level) / 100);
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50" cy="0" r="90" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={color} stopOpacity={peakOpacity} />
            <Stop offset="0.45" stopColor={color} stopOpacity={peakOpacity / 3} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 260, pointerEvents: 'none' },
});
