import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, THUMB_SHADOW } from '../theme/tokens';
import { formatPercent } from '../values/formatValues';
import { SliderTrack } from './SliderTrack';
import { useSlider, type SliderProps } from './useSlider';

const THUMB_SIZE = 28;
const BAR_HEIGHT = 10;

interface LevelSliderProps extends SliderProps {
  min?: number;
  /** For a slider on a surface that has a light's colour. */
  isOnLight?: boolean;
}

/** A slim percentage slider, for tiles and cards. */
export function LevelSlider({ min = 0, isOnLight, ...props }: LevelSliderProps): ReactElement {
  const { colors } = useTheme();
  const slider = useSlider(props, {
    min,
    max: 100,
    step: 1,
    detentStep: 10,
    endInset: THUMB_SIZE / 2,
    formatValue: formatPercent,
  });
  const { ratio, trackWidth } = slider;
  const fillStyle = useAnimatedStyle(() => ({
    width: THUMB_SIZE / 2 + ratio.get() * Math.max(0, trackWidth.get() - THUMB_SIZE),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ratio.get() * Math.max(0, trackWidth.get() - THUMB_SIZE) }],
  }));
  const barColor = isOnLight ? `${colors.onLight}26` : colors.surfaceRaised;
  const fillColor = isOnLight ? colors.thumb : colors.lightAccent;
  return (
    <SliderTrack slider={slider} style={styles.track}>
      <View style={[styles.bar, { backgroundColor: barColor }]}>
        <Animated.View style={[styles.bar, { backgroundColor: fillColor }, fillStyle]} />
      </View>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
    </SliderTrack>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    boxShadow: THUMB_SHADOW,
  },
});
