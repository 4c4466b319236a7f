import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Slider } from './useSlider';

interface SliderTrackProps {
  slider: Slider;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The area of a slider that takes touches and screen reader focus. */
export function SliderTrack({ slider, style, children }: SliderTrackProps): ReactElement {
  const isDisabled = slider.trackProps['aria-disabled'];
  return (
    <GestureDetector gesture={slider.gesture} touchAction="pan-y">
      <View
        {...slider.trackProps}
        // Otherwise Android fades each child separately, and covered text shows through the fill.
        needsOffscreenAlphaCompositing={isDisabled}
        style={[style, isDisabled && { opacity: 0.42 }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
