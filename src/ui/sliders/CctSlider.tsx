import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import { GradientFill } from '../GradientFill';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { CCT_COLOR_STOPS, getCctColor } from '../theme/lightColor';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing, THUMB_SHADOW } from '../theme/tokens';
import { formatKelvin } from '../values/formatValues';
import { SliderTrack } from './SliderTrack';
import { useSlider, type SliderProps } from './useSlider';

const THUMB_MARGIN = 4;
const TRACK_COLORS = CCT_COLOR_STOPS.map(({ color }) => color);
const TRACK_OFFSETS = CCT_COLOR_STOPS.map(
  ({ cctK }) => (cctK - MIN_CCT_K) / (MAX_CCT_K - MIN_CCT_K),
);

interface CctSliderProps extends Omit<SliderProps, 'label'> {
  /** Hides the thumb and readout until a light has reported its colour temperature. */
  isUnknown?: boolean;
  /** Between the end labels. */
  accessory?: ReactNode;
}

/** The colour temperature slider with its title, readout and end labels. It goes in a `Card`. */
export function CctSlider({ isUnknown, accessory, ...props }: CctSliderProps): ReactElement {
  const { colors } = useTheme();
  const slider = useSlider(
    { ...props, label: 'Colour temperature' },
    {
      min: MIN_CCT_K,
      max: MAX_CCT_K,
      step: 100,
      detentStep: 500,
      endInset: MIN_TARGET_SIZE / 2,
      formatValue: formatKelvin,
    },
  );
  const { ratio, trackWidth, shownValue } = slider;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ratio.get() * Math.max(0, trackWidth.get() - MIN_TARGET_SIZE) }],
  }));
  const thumbColors = { backgroundColor: getCctColor(shownValue), borderColor: colors.thumb };
  return (
    <VStack gap="sm">
      <HStack aria-hidden wrap gap="xs" justify="space-between" style={styles.title}>
        <Text variant="row" style={styles.titleText}>
          Colour temperature
        </Text>
        <Text variant="row" isTabular>
          {isUnknown ? '–' : formatKelvin(shownValue)}
        </Text>
      </HStack>
      <SliderTrack slider={slider} style={styles.track}>
        <View style={styles.gradient}>
          <GradientFill colors={TRACK_COLORS} offsets={TRACK_OFFSETS} />
        </View>
        {!isUnknown && <Animated.View style={[styles.thumb, thumbColors, thumbStyle]} />}
      </SliderTrack>
      <HStack
        gap="xs"
        justify="space-between"
        style={accessory ? styles.endLabelsWithAccessory : null}
      >
        <Text variant="secondary" maxScale={1.2} aria-hidden>
          Warm
        </Text>
        {accessory}
        <Text variant="secondary" maxScale={1.2} aria-hidden>
          Cool
        </Text>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 2 },
  endLabelsWithAccessory: { marginBottom: -spacing.sm },
  titleText: { flexShrink: 1 },
  track: { height: MIN_TARGET_SIZE, padding: THUMB_MARGIN },
  gradient: { position: 'absolute', inset: 0, borderRadius: 16, overflow: 'hidden' },
  thumb: {
    width: MIN_TARGET_SIZE - 2 * THUMB_MARGIN,
    height: MIN_TARGET_SIZE - 2 * THUMB_MARGIN,
    borderWidth: 4,
    borderRadius: radius.icon,
    boxShadow: THUMB_SHADOW,
  },
});
