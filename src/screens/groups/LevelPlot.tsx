import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme/ThemeProvider';

export const PLOT_TOP = 26;
const PLOT_HEIGHT = 64;
export const BASELINE_Y = PLOT_TOP + PLOT_HEIGHT;
export const LABEL_MAX_SCALE = 1.3;

export function getLevelY(level: number): number {
  return BASELINE_Y - (PLOT_HEIGHT * level) / 100;
}

interface LevelPlotProps {
  /** The SVG path of the level, from the left edge to the right. */
  outline: string;
  onWidthChange: (width: number) => void;
  /** Absolutely positioned labels. */
  children: ReactNode;
}

/** A light level over time. Screen readers skip it, so a sentence beside it must say the same. */
export function LevelPlot({ outline, onWidthChange, children }: LevelPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      style={styles.plot}
    >
      <Svg width="100%" height={BASELINE_Y + 2}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.lightAccent} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.lightAccent} stopOpacity={0.1} />
          </LinearGradient>
        </Defs>
        <Line x1={0} x2="100%" y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.separator} />
        <Path d={`${outline}V${BASELINE_Y}H0Z`} fill={`url(#${gradientId})`} />
        <Path
          d={outline}
          fill="none"
          stroke={colors.lightAccent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: BASELINE_Y + 28 },
});
