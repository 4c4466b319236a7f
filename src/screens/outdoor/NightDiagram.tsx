import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { describeDuskToDawn } from '../../domain/planning/outdoorRooms';
import type { DuskToDawn, SensorSettings } from '../../domain/records/schemas';
import { applyTrims } from '../../domain/sensorBehaviour';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';

const PLOT_TOP = 26;
const PLOT_HEIGHT = 64;
const BASELINE_Y = PLOT_TOP + PLOT_HEIGHT;
const RAMP_WIDTH = 8;
const LABEL_WIDTH = 96;
const LABEL_MAX_SCALE = 1.3;
/** Schematic, as shares of the width. */
const [DUSK, BOOST_START, BOOST_END, DAWN] = [0.14, 0.52, 0.7, 0.86];

interface NightDiagramProps {
  settings: SensorSettings;
  duskToDawn: DuskToDawn;
  hasBoost: boolean;
}

/** The light level from one day to the next, and the sentence that says the same. */
export function NightDiagram({ settings, duskToDawn, hasBoost }: NightDiagramProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(300);
  const nightLevel = applyTrims(duskToDawn.nightLevel, settings);
  const boostLevel = applyTrims(settings.turnOnLevel, settings);
  const isBoostShown = hasBoost && boostLevel > nightLevel;
  const getY = (level: number): number => BASELINE_Y - (PLOT_HEIGHT * level) / 100;
  const drawStep = (share: number, level: number): string =>
    `H${share * width - RAMP_WIDTH / 2}L${share * width + RAMP_WIDTH / 2} ${getY(level)}`;
  const boost = isBoostShown
    ? drawStep(BOOST_START, boostLevel) + drawStep(BOOST_END, nightLevel)
    : '';
  const outline = `M0 ${BASELINE_Y}${drawStep(DUSK, nightLevel)}${boost}${drawStep(DAWN, 0)}H${width}`;

  const renderLabel = (share: number, top: number, content: ReactElement): ReactElement => (
    <HStack gap="xs" style={[styles.label, { left: share * width - LABEL_WIDTH / 2, top }]}>
      {content}
    </HStack>
  );
  const renderLevel = (share: number, level: number): ReactElement =>
    renderLabel(
      share,
      getY(level) - PLOT_TOP,
      <Text variant="label" maxScale={LABEL_MAX_SCALE}>{`${level}%`}</Text>,
    );
  const renderCaption = (share: number, text: string, icon?: typeof Sunset): ReactElement =>
    renderLabel(
      share,
      BASELINE_Y + 6,
      <>
        {icon && <Icon source={icon} size={14} color="textSecondary" />}
        <Text variant="caption" color="textSecondary" maxScale={LABEL_MAX_SCALE}>
          {text}
        </Text>
      </>,
    );
  const boostMiddle = (BOOST_START + BOOST_END) / 2;

  return (
    <VStack gap="sm">
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        <Svg width="100%" height={BASELINE_Y + 2}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.lightAccent} stopOpacity={0.45} />
              <Stop offset="1" stopColor={colors.lightAccent} stopOpacity={0.1} />
            </LinearGradient>
          </Defs>
          <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.separator} />
          <Path d={`${outline}Z`} fill={`url(#${gradientId})`} />
          <Path
            d={outline}
            fill="none"
            stroke={colors.lightAccent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
        {renderLevel((DUSK + (isBoostShown ? BOOST_START : DAWN)) / 2, nightLevel)}
        {isBoostShown && renderLevel(boostMiddle, boostLevel)}
        {renderCaption(DUSK, 'Dusk', Sunset)}
        {isBoostShown && renderCaption(boostMiddle, 'Motion')}
        {renderCaption(DAWN, 'Dawn', Sunrise)}
      </View>
      <Text variant="secondary">{describeDuskToDawn(settings, duskToDawn, hasBoost)}</Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  plot: { height: BASELINE_Y + 28 },
  label: { position: 'absolute', width: LABEL_WIDTH, justifyContent: 'center' },
});
