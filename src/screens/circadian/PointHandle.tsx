import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MINUTES_PER_DAY } from '../../domain/programs/localTime';
import { getCctColor } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, THUMB_SHADOW } from '../../ui/theme/tokens';
import { getPlotX, getPlotY, type PlotSize } from './plotGeometry';

const DRAG_STEP_MINUTES = 15;
const DRAG_STEP_LEVEL = 5;
/** Less than a scroll view needs, so a drag that starts on a point never scrolls the screen. */
const MIN_DRAG_DISTANCE = 3;

export interface PointPosition {
  minuteOfDay: number;
  level: number;
}

interface PointHandleProps extends PointPosition {
  testId: string;
  cctK: number;
  minLevel: number;
  plotSize: PlotSize;
  onDrag: (position: PointPosition) => void;
  onDragEnd: () => void;
  onPress: () => void;
}

/** A point of the curve. It follows the finger on the UI thread, and wraps around at midnight. */
export function PointHandle(props: PointHandleProps): ReactElement {
  const { minuteOfDay, level, minLevel, plotSize, onDrag, onDragEnd, onPress } = props;
  const { colors } = useTheme();
  const { width, height } = plotSize;
  const restingPoint = { x: getPlotX(minuteOfDay, plotSize), y: getPlotY(level, plotSize) };
  const maxY = getPlotY(minLevel, plotSize);
  const startPoint = useSharedValue(restingPoint);
  const draggedPoint = useSharedValue<typeof restingPoint | null>(null);
  const reportedPosition = useSharedValue({ minuteOfDay, level });

  // The handle returns to `restingPoint` only after the last reported position has been set.
  const finishDrag = (): void => {
    draggedPoint.set(null);
    onDragEnd();
  };
  const pan = Gesture.Pan()
    .withTestId(props.testId)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => {
      startPoint.set(restingPoint);
      reportedPosition.set({ minuteOfDay, level });
    })
    .onUpdate(({ translationX, translationY }) => {
      const x = (((startPoint.get().x + translationX) % width) + width) % width;
      const y = clamp(startPoint.get().y + translationY, 0, maxY);
      draggedPoint.set({ x, y });

      const stepIndex = Math.round(((x / width) * MINUTES_PER_DAY) / DRAG_STEP_MINUTES);
      const next = {
        minuteOfDay: (stepIndex * DRAG_STEP_MINUTES) % MINUTES_PER_DAY,
        level: Math.round(((1 - y / height) * 100) / DRAG_STEP_LEVEL) * DRAG_STEP_LEVEL,
      };
      const previous = reportedPosition.get();
      if (next.minuteOfDay === previous.minuteOfDay && next.level === previous.level) return;
      reportedPosition.set(next);
      scheduleOnRN(onDrag, next);
    })
    .onEnd(() => scheduleOnRN(finishDrag));
  const tap = Gesture.Tap().onEnd((_, isSuccess) => {
    if (isSuccess) scheduleOnRN(onPress);
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = draggedPoint.get() ?? restingPoint;
    const scale = draggedPoint.get() ? 1.35 : 1;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const dotColors = { backgroundColor: getCctColor(props.cctK), borderColor: colors.textPrimary };
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <Animated.View style={[styles.target, positionStyle]}>
        <View style={[styles.dot, dotColors]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -MIN_TARGET_SIZE / 2,
    top: -MIN_TARGET_SIZE / 2,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 24,
    height: 24,
    borderWidth: 3,
    borderRadius: radius.pill,
    boxShadow: THUMB_SHADOW,
  },
});
