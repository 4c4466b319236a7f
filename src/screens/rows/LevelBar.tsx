import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, Pattern, Rect } from 'react-native-svg';
import { GradientFill } from '../../ui/GradientFill';
import {
  getLightGradient,
  isLit,
  type LightAppearance,
  mixColors,
} from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';

const HEIGHT = 7;
const HATCH_WIDTH = 6;

interface LevelBarProps {
  /** Null while it is unknown. */
  light: LightAppearance | null;
  /** The part of the bar after the light's level that daylight stands in for, in percent. */
  daylightPct: number;
}

export function LevelBar({ light, daylightPct }: LevelBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const patternId = useId();
  // A light's own pale colour would vanish on the light theme's track.
  const deepenColor = (color: string): string =>
    isDark ? color : mixColors(color, colors.lightAccent, 0.6);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
      {isLit(light) && (
        <View style={[styles.fill, { width: `${light.level}%` }]}>
          <GradientFill colors={getLightGradient(light).map(deepenColor)} />
        </View>
      )}
      {daylightPct > 0 && (
        <View style={{ width: `${daylightPct}%` }}>
          <Svg width="100%" height={HEIGHT}>
            <Defs>
              <Pattern
                id={patternId}
                width={HATCH_WIDTH}
                height={HEIGHT}
                patternUnits="userSpaceOnUse"
              >
                <Line x1={1} y1={HEIGHT} x2={5} y2={0} stroke={colors.daylight} strokeWidth={2} />
              </Pattern>
            </Defs>
            <Rect width="100%" height={HEIGHT} fill={`url(#${patternId})`} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
  fill: { borderRadius: radius.pill, overflow: 'hidden' },
});
