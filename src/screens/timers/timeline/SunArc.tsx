import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { MINUTES_PER_DAY, wrapMinuteOfDay } from '../../../domain/programs/localTime';
import type { SunDay } from '../../../domain/programs/sunTimes';
import type { SunEvent } from '../../../domain/records/schemas';
import { SUN_EVENT_LABELS } from '../../../domain/timerLabels';
import { Icon } from '../../../ui/Icon';
import { HStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useClockTimeFormat } from '../../common/formatting';
import { describeSunDay } from '../../location/describeLocation';
import { CHART_TEXT_SCALE, getX } from './chartLayout';

const SUN_ARC_HEIGHT = 52;
const SUN_RADIUS = 7;
const POINT_COUNT = 40;
/** A label with its icon. */
const LABEL_WIDTH = 92;

interface SunArcProps {
  sun: SunDay;
  nowMinute: number | null;
  width: number;
}

/** The sun's course, which rests on the band of working hours. */
export function SunArc({ sun, nowMinute, width }: SunArcProps): ReactElement {
  const { colors } = useTheme();
  const { formatValue } = useClockTimeFormat();
  const gradientId = useId();
  const { sunrise, sunset } = sun;
  const getY = (minute: number): number =>
    SUN_ARC_HEIGHT -
    (SUN_ARC_HEIGHT - SUN_RADIUS - 2) *
      Math.sin((Math.PI * (minute - sunrise)) / Math.max(1, sunset - sunrise));
  // At high latitudes, a part of the course lies in the previous or the next day.
  const path = [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY]
    .map((shift) => {
      const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
        const minute = sunrise + ((sunset - sunrise) * index) / POINT_COUNT;
        return `${getX(minute + shift, width)} ${getY(minute)}`;
      });
      return `M${points.join('L')}`;
    })
    .join('');
  const isSunUp = nowMinute !== null && nowMinute > sunrise && nowMinute < sunset;
  return (
    <View style={styles.arc}>
      <Svg width={width} height={SUN_ARC_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.daylight} stopOpacity={0.35} />
            <Stop offset={1} stopColor={colors.daylight} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Path d={path} fill={`url(#${gradientId})`} stroke={colors.daylight} strokeWidth={1.5} />
        {nowMinute !== null && isSunUp && (
          <>
            <Path
              d={`M${getX(nowMinute, width)} ${getY(nowMinute)}V${SUN_ARC_HEIGHT}`}
              stroke={colors.textPrimary}
              strokeWidth={1.5}
            />
            <Circle
              cx={getX(nowMinute, width)}
              cy={getY(nowMinute)}
              r={SUN_RADIUS}
              fill={colors.lightAccent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      {sun.polar ? (
        <Text
          variant="caption"
          color="textSecondary"
          maxScale={CHART_TEXT_SCALE}
          style={styles.polar}
        >
          {describeSunDay(sun, formatValue)}
        </Text>
      ) : (
        <>
          <SunLabel event="sunrise" minute={sunrise} freeWidth={getX(sunrise, width)} />
          <SunLabel
            event="sunset"
            minute={sunset}
            freeWidth={getX(MINUTES_PER_DAY - sunset, width)}
          />
        </>
      )}
    </View>
  );
}

/** Beside the arc's end. Where `freeWidth` is too narrow, it has no icon and stands in the top corner. */
function SunLabel({
  event,
  minute,
  freeWidth,
}: {
  event: SunEvent;
  minute: number;
  freeWidth: number;
}): ReactElement {
  const { formatValue } = useClockTimeFormat();
  const isSunrise = event === 'sunrise';
  const hasRoom = freeWidth >= LABEL_WIDTH;
  const isRightAligned = isSunrise === hasRoom;
  return (
    <HStack
      gap="xs"
      justify={hasRoom ? 'flex-end' : 'flex-start'}
      style={[
        styles.label,
        { width: Math.max(freeWidth, LABEL_WIDTH), top: hasRoom ? 10 : -4 },
        isSunrise ? { left: 0 } : { right: 0, flexDirection: 'row-reverse' },
      ]}
    >
      <Text
        variant="caption"
        color="textSecondary"
        align={isRightAligned ? 'right' : undefined}
        maxScale={CHART_TEXT_SCALE}
      >
        {`${SUN_EVENT_LABELS[event]}\n${formatValue(wrapMinuteOfDay(minute))}`}
      </Text>
      {hasRoom && <Icon source={isSunrise ? Sunrise : Sunset} size={20} color="textSecondary" />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  arc: { height: SUN_ARC_HEIGHT },
  label: { position: 'absolute' },
  polar: { position: 'absolute', top: -4, width: 84 },
});
