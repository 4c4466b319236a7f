import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CircadianPoint, CurveStep } from '../../domain/programs/circadianCurve';
import { formatTimeOfDay, parseTimeOfDay } from '../../domain/programs/localTime';
import { playSelectionHaptic } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { spacing } from '../../ui/theme/tokens';
import { formatPercent } from '../../ui/values/formatValues';
import { useClockTimeFormat } from '../common/formatting';
import { useServices } from '../common/storeHooks';
import { CurveArea } from './CurveArea';
import { getPlotX } from './plotGeometry';
import { PointHandle, type PointPosition } from './PointHandle';

const PLOT_HEIGHT = { phone: 160, tablet: 240 };
const LABEL_WIDTH = 140;
const MARKER_OVERHANG = 14;
const AXIS_TICKS = [
  { minuteOfDay: 6 * 60, label12: '6 am', label24: '06:00' },
  { minuteOfDay: 12 * 60, label12: 'Noon', label24: '12:00' },
  { minuteOfDay: 18 * 60, label12: '6 pm', label24: '18:00' },
];

interface CurveChartProps {
  /** In a stable order, so that a point keeps its handle when it passes another. */
  points: CircadianPoint[];
  steps: CurveStep[];
  minLevel: number;
  marker: { minuteOfDay: number; label: string };
  onPointChange: (index: number, point: CircadianPoint) => void;
  onPointPress: (index: number) => void;
}

function CenteredLabel({ x, children }: { x: number; children: ReactNode }): ReactElement {
  return <View style={[styles.label, { left: x - LABEL_WIDTH / 2 }]}>{children}</View>;
}

/** A screen reader takes it as one picture, and edits the points in the rows below it. */
export function CurveChart(props: CurveChartProps): ReactElement {
  const { points, steps, minLevel, onPointChange, onPointPress } = props;
  const { colors, isTablet } = useTheme();
  const { formatValue } = useClockTimeFormat();
  const uses24HourClock = useServices().system.uses24HourClock();
  const [width, setWidth] = useState(0);
  const [dragPosition, setDragPosition] = useState<PointPosition | null>(null);
  const size = { width, height: isTablet ? PLOT_HEIGHT.tablet : PLOT_HEIGHT.phone };

  const marker = dragPosition
    ? {
        minuteOfDay: dragPosition.minuteOfDay,
        label: `${formatValue(dragPosition.minuteOfDay)} · ${formatPercent(dragPosition.level)}`,
      }
    : props.marker;
  const markerX = getPlotX(marker.minuteOfDay, size);
  const labelInset = Math.min(LABEL_WIDTH / 2, marker.label.length * 4) - spacing.lg;

  const dragPoint = (index: number, cctK: number, position: PointPosition): void => {
    const time = formatTimeOfDay(position.minuteOfDay);
    if (points.some((other, otherIndex) => otherIndex !== index && other.time === time)) return;
    playSelectionHaptic();
    setDragPosition(position);
    onPointChange(index, { time, level: position.level, cctK });
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Day curve with ${points.length} points, which are listed below`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={styles.labelRow}>
        <CenteredLabel x={Math.max(labelInset, Math.min(width - labelInset, markerX))}>
          <Text variant="caption" isTabular maxScale={1.3}>
            {marker.label}
          </Text>
        </CenteredLabel>
      </View>
      <View style={{ height: size.height, marginTop: MARKER_OVERHANG }}>
        {width > 0 && <CurveArea steps={steps} size={size} />}
        <View style={[styles.marker, { left: markerX, backgroundColor: colors.outline }]} />
        {width > 0 &&
          points.map(({ time, level, cctK }, index) => (
            <PointHandle
              key={index}
              testId={`point-${index}`}
              minuteOfDay={parseTimeOfDay(time)}
              level={Math.max(minLevel, level)}
              cctK={cctK}
              minLevel={minLevel}
              plotSize={size}
              onDrag={(position) => dragPoint(index, cctK, position)}
              onDragEnd={() => setDragPosition(null)}
              onPress={() => onPointPress(index)}
            />
          ))}
      </View>
      <View style={[styles.labelRow, styles.axis]}>
        {AXIS_TICKS.map(({ minuteOfDay, label12, label24 }) => (
          <CenteredLabel key={minuteOfDay} x={getPlotX(minuteOfDay, size)}>
            <Text variant="caption" color="textSecondary" maxScale={1.3}>
              {uses24HourClock ? label24 : label12}
            </Text>
          </CenteredLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: spacing.sm },
  labelRow: { height: 20, pointerEvents: 'none' },
  axis: { marginTop: spacing.sm },
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  marker: { position: 'absolute', top: -MARKER_OVERHANG, bottom: 0, width: 1.5 },
});
