import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeDuskToDawn } from '../../domain/planning/outdoorRooms';
import type { DuskToDawn, SensorSettings } from '../../domain/records/schemas';
import { applyTrims } from '../../domain/sensorBehaviour';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { BASELINE_Y, getLevelY, LABEL_MAX_SCALE, LevelPlot, PLOT_TOP } from '../groups/LevelPlot';

const RAMP_WIDTH = 8;
const LABEL_WIDTH = 96;
/** Schematic, as shares of the width. */
const [DUSK, BOOST_START, BOOST_END, DAWN] = [0.14, 0.52, 0.7, 0.86];

interface NightDiagramProps {
  settings: SensorSettings;
  duskToDawn: DuskToDawn;
  hasBoost: boolean;
}

/** The light level from one day to the next, and the sentence that says the same. */
export function NightDiagram({ settings, duskToDawn, hasBoost }: NightDiagramProps): ReactElement {
  const [width, setWidth] = useState(300);
  const nightLevel = applyTrims(duskToDawn.nightLevel, settings);
  const boostLevel = applyTrims(settings.turnOnLevel, settings);
  const isBoostShown = hasBoost && boostLevel > nightLevel;
  const drawStep = (share: number, level: number): string =>
    `H${share * width - RAMP_WIDTH / 2}L${share * width + RAMP_WIDTH / 2} ${getLevelY(level)}`;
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
      getLevelY(level) - PLOT_TOP,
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
      <LevelPlot outline={outline} onWidthChange={setWidth}>
        {renderLevel((DUSK + (isBoostShown ? BOOST_START : DAWN)) / 2, nightLevel)}
        {isBoostShown && renderLevel(boostMiddle, boostLevel)}
        {renderCaption(DUSK, 'Dusk', Sunset)}
        {isBoostShown && renderCaption(boostMiddle, 'Motion')}
        {renderCaption(DAWN, 'Dawn', Sunrise)}
      </LevelPlot>
      <Text variant="secondary">{describeDuskToDawn(settings, duskToDawn, hasBoost)}</Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, justifyContent: 'center' },
});
