import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { BASELINE_Y, getLevelY, LABEL_MAX_SCALE, LevelPlot, PLOT_TOP } from './LevelPlot';

const RAMP_WIDTH = 12;
const LEAD_IN_WIDTH = 10;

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
    return { ...stage, startX, endX, y: getLevelY(stage.level) };
  });
}

/** The light level over time after someone walks in, and the sentence that says the same. */
export function SensorDiagram({ settings }: { settings: SensorBehaviour }): ReactElement {
  const [width, setWidth] = useState(300);
  const stages = plotStages(listSensorStages(settings), width);
  const vacantY = stages.at(-1)?.y ?? BASELINE_Y;
  const segments = stages.map(({ kind, startX, endX, y }) =>
    kind === 'fading' ? `L${endX} ${vacantY}` : `L${startX + RAMP_WIDTH} ${y}H${endX}`,
  );
  const outline = `M0 ${vacantY}H${LEAD_IN_WIDTH}${segments.join('')}`;

  return (
    <VStack gap="sm">
      <LevelPlot outline={outline} onWidthChange={setWidth}>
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
      </LevelPlot>
      <Text variant="secondary">{describeSensorBehaviour(settings)}</Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, bottom: 0 },
  label: { position: 'absolute', left: RAMP_WIDTH / 2, right: -RAMP_WIDTH / 2 },
});
