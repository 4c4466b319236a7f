import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { formatPowerPct } from '../../domain/levels';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getLightGradient } from '../theme/lightColor';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, type ColorName } from '../theme/tokens';
import { formatPercent } from '../values/formatValues';
import { SliderTrack } from './SliderTrack';
import { useSlider, type SliderProps } from './useSlider';

const READOUT_WIDTH = 280;
const GRIP_WIDTH = 5;
/** On each side of the grip. */
const GRIP_MARGIN = 14;

interface BrightnessSliderProps extends Omit<SliderProps, 'label' | 'value'> {
  /** 0 to 100, or `null` while the light's state is unknown. */
  value: number | null;
  /** Colours the fill. */
  cctK: number;
}

interface ReadoutProps {
  text: string;
  caption: string;
  color: ColorName;
  onTextLayout?: ViewProps['onLayout'];
}

function Readout({ text, caption, color, onTextLayout }: ReadoutProps): ReactElement {
  return (
    <View style={styles.readout}>
      <Icon source={Sun} size={28} color={color} />
      <View onLayout={onTextLayout}>
        <Text variant="readout" color={color}>
          {text}
        </Text>
        <Text variant="label" color={color} maxScale={1.5}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function BrightnessSlider({ value, cctK, ...props }: BrightnessSliderProps): ReactElement {
  const { colors } = useTheme();
  const formatValue = (level: number): string => {
    if (level > 0) return formatPercent(level);
    return value === null ? 'Unknown' : 'Off';
  };
  const slider = useSlider(
    { ...props, label: 'Brightness', value: value ?? 0 },
    { min: 0, max: 100, step: 1, detentStep: 10, endInset: 0, formatValue },
  );
  const { ratio, trackWidth } = slider;
  const fillStyle = useAnimatedStyle(() => ({ width: ratio.get() * trackWidth.get() }));
  const gradientStyle = useAnimatedStyle(() => ({ width: trackWidth.get() }));
  const textEndX = useSharedValue(READOUT_WIDTH);
  // The grip shows only where the fill has room for it beside the text.
  const gripStyle = useAnimatedStyle(() => {
    const freeWidth = ratio.get() * trackWidth.get() - textEndX.get();
    return { opacity: freeWidth >= GRIP_WIDTH + 2 * GRIP_MARGIN ? 1 : 0 };
  });
  const text = formatValue(slider.shownValue);
  // With no fill, nothing else shows that the card is a slider.
  const isOff = value !== null && slider.shownValue === 0;
  const darkCaption = isOff && !props.isDisabled ? 'Slide to brighten' : 'Brightness';
  const caption =
    slider.shownValue > 0 ? `${formatPowerPct(slider.shownValue)} power` : darkCaption;
  return (
    <SliderTrack slider={slider} style={[styles.track, { backgroundColor: colors.surface }]}>
      <Readout
        text={text}
        caption={caption}
        color="textPrimary"
        onTextLayout={({ nativeEvent: { layout } }) => textEndX.set(layout.x + layout.width)}
      />
      {/* The fill clips a second readout, so each part of the text contrasts with its ground. */}
      <Animated.View aria-hidden style={[styles.fill, fillStyle]}>
        <Animated.View style={[styles.gradient, gradientStyle]}>
          <GradientFill colors={getLightGradient({ level: 100, cctK })} />
        </Animated.View>
        <Readout text={text} caption={caption} color="onLight" />
        <Animated.View
          style={[styles.grip, { backgroundColor: `${colors.onLight}70` }, gripStyle]}
        />
      </Animated.View>
    </SliderTrack>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 28, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  gradient: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  readout: {
    width: READOUT_WIDTH,
    height: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 22,
  },
  grip: {
    position: 'absolute',
    top: 32,
    bottom: 32,
    right: GRIP_MARGIN,
    width: GRIP_WIDTH,
    borderRadius: radius.pill,
  },
});
