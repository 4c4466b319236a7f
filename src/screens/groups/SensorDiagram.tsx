import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import {
  describeSensorBehaviour,
  formatDuration,
  formatStageLevel,
  listSensorStages,
  type SensorBehaviour,
  type SensorStage,
} from '../../domain/sensorBehaviour';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';

const PLOT_TOP = 26;
const PLOT_HEIGHT = 64;
const BASELINE_Y = PLOT_TOP + PLOT_HEIGHT;
const RAMP_WIDTH = 12;
const LEAD_IN_WIDTH = 10;
const LABEL_MAX_SCALE = 1.3;

/** Widths are schematic: a 30 s stage beside a 1 h stage still needs room for its label. */
const STAGE_WEIGHTS: Record<SensorStage['kind'], number> = {
  occupied: 5,
  dimmed: 3,
  fading: 3,
  vacant: 2.4,
};

interface PlottedStage extends SensorStage {
  startX: number;
  endX: number;
  y: number;
}

function plotStages(stages: SensorStage[], width: number): PlottedStage[] {
  const totalWeight = stages.reduce((sum, { kind }) => sum + STAGE_WEIGHTS[kind], 0);
  let endX = LEAD_IN_WIDTH;
  return stages.map((stage) => {
    const startX = endX;
    endX += ((width - LEAD_IN_WIDTH) * STAGE_WEIGHTS[stage.kind]) / totalWeight;
    return { ...stage, startX, endX, y: BASELINE_Y - (PLOT_HEIGHT * stage.level) / 100 };
  });
}

/** The light level over time after someone walks in, and the sentence that says the same. */
export function SensorDiagram({ settings }: { settings: SensorBehaviour }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(300);
  const stages = plotStages(listSensorStages(settings), width);
  const vacantY = stages.at(-1)?.y ?? BASELINE_Y;
  const segments = stages.map(({ kind, startX, endX, y }) =>
    kind === 'fading' ? `L${endX} ${vacantY}` : `L${startX + RAMP_WIDTH} ${y}H${endX}`,
  );
  const outline = `M0 ${vacantY}H${LEAD_IN_WIDTH}${segments.join('')}`;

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
          <Path d={`${outline}V${BASELINE_Y}H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={outline}
            fill="none"
            stroke={colors.lightAccent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
        {stages.map(({ kind, level, durationS, startX, endX, y }) => (
          <View key={kind} style={[styles.stage, { left: startX, width: endX - startX }]}>
            <Text
              variant="label"
              align="center"
              maxScale={LABEL_MAX_SCALE}
              style={[styles.label, { top: y - PLOT_TOP }]}
            >
              {formatStageLevel({ kind, level, durationS })}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxScale={LABEL_MAX_SCALE}
              style={[styles.label, { top: BASELINE_Y + 6 }]}
            >
              {durationS === null ? 'Empty' : formatDuration(durationS)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="secondary">{describeSensorBehaviour(settings)}</Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  plot: { height: BASELINE_Y + 28 },
  stage: { position: 'absolute', top: 0, bottom: 0 },
  label: { position: 'absolute', left: RAMP_WIDTH / 2, right: -RAMP_WIDTH / 2 },
});
