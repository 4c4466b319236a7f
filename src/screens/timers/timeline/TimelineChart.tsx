import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Span } from '../../../domain/programs/litSpans';
import { MINUTES_PER_DAY } from '../../../domain/programs/localTime';
import { GradientFill } from '../../../ui/GradientFill';
import { Text } from '../../../ui/Text';
import { getCctColor, mixColors } from '../../../ui/theme/lightColor';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { radius, spacing } from '../../../ui/theme/tokens';
import { useClockTimeFormat } from '../../common/formatting';
import { ScheduleIcon } from '../ScheduleIcon';
import { centerBox, CHART_TEXT_SCALE, clusterMarkers, getX, MARKER_SIZE } from './chartLayout';
import { SunArc } from './SunArc';
import { listGaps, type TimelineDay } from './timelineDay';

const BAND_HEIGHT = 46;
const LANE_HEIGHT = 24;
const LANE_GAP = 6;
const STEM_HEIGHT = 12;
const TICK_HEIGHT = 6;
const LABEL_HEIGHT = 20;
const NOW_LABEL_WIDTH = 110;
const HOUR_LABEL_WIDTH = 56;
/** A narrower span has no label. */
const MIN_LABELLED_WIDTH = 54;
const LABELLED_HOURS = [0, 6, 12, 18, 24];
const HOUR_ALIGNMENTS = ['left', 'center', 'center', 'center', 'right'] as const;
const WORKING_COLORS = [mixColors(getCctColor(3500), '#FFFFFF', 0.3), getCctColor(3200)];

interface ChartProps {
  day: TimelineDay;
  width: number;
}

/** From the top: the time now, the sun, the working hours, the outdoor rooms, the timers and the hours. */
export function TimelineChart({ day, width }: ChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatValue } = useClockTimeFormat();
  const { date, nowMinute, sun, openSpans, lanes, markers } = day;
  const nowX = getX(nowMinute ?? MINUTES_PER_DAY / 2, width);
  const getSpanStyle = ({ start, end }: Span): ViewStyle => ({
    left: getX(start, width),
    width: getX(end - start, width),
  });
  const isWide = ({ start, end }: Span, minWidth = MIN_LABELLED_WIDTH): boolean =>
    getX(end - start, width) >= minWidth;
  const clusters = clusterMarkers(markers, width);
  const bendY = lanes.length * (LANE_HEIGHT + LANE_GAP) + STEM_HEIGHT / 3;
  const markerY = bendY + (2 * STEM_HEIGHT) / 3 + MARKER_SIZE / 2;
  const stems = clusters.flatMap((cluster) =>
    cluster.markers.map(
      ({ minuteOfDay }) =>
        `M${getX(minuteOfDay, width)} 0V${bendY}L${cluster.left + MARKER_SIZE / 2} ${markerY}`,
    ),
  );
  return (
    <View aria-hidden>
      <View style={styles.labels}>
        <Text
          variant="caption"
          align="center"
          maxScale={CHART_TEXT_SCALE}
          numberOfLines={1}
          style={[
            styles.label,
            { width: NOW_LABEL_WIDTH, left: centerBox(nowX, NOW_LABEL_WIDTH, width) },
          ]}
        >
          {nowMinute === null ? date.format('D MMMM') : `Now ${formatValue(nowMinute)}`}
        </Text>
      </View>
      {sun ? (
        <SunArc sun={sun} nowMinute={nowMinute} width={width} />
      ) : (
        <View style={styles.noSun} />
      )}
      <View>
        <View style={[styles.band, { backgroundColor: colors.night }]}>
          {listGaps(openSpans).map((span) => (
            <View key={span.start} style={[styles.span, getSpanStyle(span)]}>
              {isWide(span) && <SpanLabel text="After hours" color="onNight" />}
            </View>
          ))}
          {openSpans.map((span) => (
            <View key={span.start} style={[styles.span, getSpanStyle(span)]}>
              <GradientFill colors={WORKING_COLORS} />
              {isWide(span) && <SpanLabel text="Working hours" color="onLight" />}
            </View>
          ))}
        </View>
        {nowMinute !== null && (
          <View
            style={[
              styles.now,
              { left: nowX - 4, backgroundColor: colors.textPrimary, borderColor: colors.surface },
            ]}
          />
        )}
      </View>
      <View>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={markerY}>
            <Path d={stems.join('')} fill="none" stroke={colors.outline} strokeWidth={1} />
          </Svg>
        </View>
        {lanes.map(({ label, spans }) => {
          const [widestGap] = listGaps(spans).sort((a, b) => b.end - b.start - (a.end - a.start));
          const labelSpan = widestGap && isWide(widestGap) ? widestGap : undefined;
          return (
            <View key={label} style={[styles.lane, { backgroundColor: colors.surfaceRaised }]}>
              {spans.map((span) => (
                <View
                  key={span.start}
                  style={[styles.span, getSpanStyle(span), { backgroundColor: getCctColor(2700) }]}
                >
                  {isWide(span, 32) && (
                    <SpanLabel text={labelSpan ? 'On' : label} color="onLight" lineCount={1} />
                  )}
                </View>
              ))}
              {labelSpan && (
                <View style={[styles.span, getSpanStyle(labelSpan)]}>
                  <SpanLabel text={label} color="textSecondary" lineCount={1} />
                </View>
              )}
            </View>
          );
        })}
        <View style={styles.markers}>
          {clusters.map(
            ({ left, markers: [first, ...others] }) =>
              first && (
                <View key={left} style={[styles.label, { left }]}>
                  <ScheduleIcon kind={first.kind} count={others.length + 1} size={MARKER_SIZE} />
                </View>
              ),
          )}
        </View>
      </View>
      <HourAxis width={width} />
    </View>
  );
}

interface SpanLabelProps {
  text: string;
  color: 'onNight' | 'onLight' | 'textSecondary';
  lineCount?: number;
}

function SpanLabel({ text, color, lineCount = 2 }: SpanLabelProps): ReactElement {
  return (
    <Text
      variant="caption"
      color={color}
      align="center"
      maxScale={CHART_TEXT_SCALE}
      numberOfLines={lineCount}
      style={styles.spanLabel}
    >
      {text}
    </Text>
  );
}

function HourAxis({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  const { formatValue } = useClockTimeFormat();
  const ticks = Array.from({ length: 25 }, (_, hour) => {
    const x = 0.5 + getX(hour * 60, width - 1);
    return `M${x} 0v${LABELLED_HOURS.includes(hour) ? TICK_HEIGHT : TICK_HEIGHT / 2}`;
  });
  return (
    <>
      <Svg width={width} height={TICK_HEIGHT + spacing.xs}>
        <Path d={ticks.join('')} stroke={colors.outline} strokeWidth={1} />
      </Svg>
      <View style={styles.labels}>
        {LABELLED_HOURS.map((hour, index) => (
          <Text
            key={hour}
            variant="caption"
            color="textSecondary"
            maxScale={CHART_TEXT_SCALE}
            style={[
              styles.label,
              {
                textAlign: HOUR_ALIGNMENTS[index],
                width: HOUR_LABEL_WIDTH,
                left: centerBox(getX(hour * 60, width), HOUR_LABEL_WIDTH, width),
              },
            ]}
          >
            {formatValue((hour % 24) * 60).replace(/:00(?=\s)/, '')}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { height: LABEL_HEIGHT },
  label: { position: 'absolute' },
  noSun: { height: spacing.xs },
  band: { height: BAND_HEIGHT, borderRadius: radius.icon, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  spanLabel: { paddingHorizontal: 2 },
  now: { position: 'absolute', top: -4, width: 8, height: 8, borderRadius: 4, borderWidth: 1 },
  lane: { height: LANE_HEIGHT, marginTop: LANE_GAP, borderRadius: 8, overflow: 'hidden' },
  markers: { height: MARKER_SIZE, marginTop: STEM_HEIGHT, marginBottom: spacing.sm },
});
