import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playSelectionHaptic } from '../haptics';

export interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  /** Called for every new value during a drag, and for the final one. */
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

interface SliderScale {
  min: number;
  max: number;
  step: number;
  /** Distance between haptic detents, and the step for screen readers. */
  detentStep: number;
  /** Distance from each end of the track to the centre of the thumb at that end. */
  endInset: number;
  formatValue: (value: number) => string;
}

export interface Slider {
  /** The value under the finger during a drag, and the `value` prop otherwise. */
  shownValue: number;
  /** Position of the thumb along its travel, 0 to 1. */
  ratio: SharedValue<number>;
  trackWidth: SharedValue<number>;
  gesture: ComposedGesture;
  trackProps: ViewProps;
}

/** The gesture, position and accessibility that all sliders share. */
export function useSlider(props: SliderProps, scale: SliderScale): Slider {
  const { label, value, onChange, isDisabled = false } = props;
  const { min, max, step, detentStep, endInset, formatValue } = scale;
  const valueRatio = clamp((value - min) / (max - min), 0, 1);
  const [dragValue, setDragValue] = useState<number | null>(null);
  const ratio = useSharedValue(valueRatio);
  const trackWidth = useSharedValue(0);
  const reportedValue = useSharedValue(value);
  const isDragging = dragValue !== null;

  useEffect(() => {
    if (!isDragging) ratio.set(withTiming(valueRatio, { duration: 180 }));
  }, [isDragging, ratio, valueRatio]);

  const reportDrag = (next: number, previous: number): void => {
    const isAtEnd = next === min || next === max;
    const hasCrossedDetent = Math.floor(next / detentStep) !== Math.floor(previous / detentStep);
    if (isAtEnd || hasCrossedDetent) playSelectionHaptic();
    setDragValue(next);
    onChange(next);
  };
  const commitValue = (next: number): void => {
    onChange(next);
    setDragValue(null);
  };
  const moveThumb = (x: number): number => {
    'worklet';
    const travel = Math.max(1, trackWidth.get() - 2 * endInset);
    const nextRatio = clamp((x - endInset) / travel, 0, 1);
    ratio.set(nextRatio);
    return min + Math.round((nextRatio * (max - min)) / step) * step;
  };

  // The pan fails on vertical movement, which leaves the touch to the scroll view.
  const pan = Gesture.Pan()
    .withTestId(label)
    .enabled(!isDisabled)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(({ x }) => {
      reportedValue.set(moveThumb(x));
      scheduleOnRN(reportDrag, reportedValue.get(), value);
    })
    .onUpdate(({ x }) => {
      const next = moveThumb(x);
      if (next === reportedValue.get()) return;
      scheduleOnRN(reportDrag, next, reportedValue.get());
      reportedValue.set(next);
    })
    .onEnd(() => scheduleOnRN(commitValue, reportedValue.get()));
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .maxDistance(10)
    .onEnd(({ x }, isSuccess) => {
      if (!isSuccess) return;
      const next = moveThumb(x);
      scheduleOnRN(commitValue, next);
    });

  const shownValue = dragValue ?? value;
  const trackProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    'aria-label': label,
    'aria-disabled': isDisabled,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': Math.round(shownValue),
    'aria-valuetext': formatValue(shownValue),
    onAccessibilityAction: ({ nativeEvent }) => {
      const change = nativeEvent.actionName === 'increment' ? detentStep : -detentStep;
      if (!isDisabled) commitValue(clamp(value + change, min, max));
    },
    onLayout: ({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width),
  };
  return { shownValue, ratio, trackWidth, gesture: Gesture.Race(pan, tap), trackProps };
}
