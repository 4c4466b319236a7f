import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LuxReading } from '../../commissioning/calibration/luxAnalysis';
import { CALIBRATION_LEVELS } from '../../commissioning/calibration/measureGroup';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { formatLux, formatPercent } from '../../ui/values/formatValues';
import { FIXTURE_COLOR, LightSourceLegend } from './LightSourceLegend';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 4;
/** The scale until the last reading is in: a typical office. */
const EXPECTED_MAX_LUX = 600;

/** The sensor's reading at each level, split into daylight and fixture light. Levels to come are outlined. */
export function ReadingsChart({ readings }: { readings: LuxReading[] }): ReactElement {
  const { colors } = useTheme();
  const daylightLux = readings[0]?.lux ?? 0;
  const pendingLevels = CALIBRATION_LEVELS.slice(readings.length);
  const maxLux = Math.max(
    pendingLevels.length > 0 ? EXPECTED_MAX_LUX : 1,
    ...readings.map(({ lux }) => lux),
  );
  const getHeight = (lux: number): number => (lux / maxLux) * MAX_BAR_HEIGHT;
  const description = readings
    .map(({ level, lux }) => `${formatLux(lux)} at ${formatPercent(level)}`)
    .join(', ');

  return (
    <VStack accessible role="img" aria-label={`Light readings: ${description || 'none yet'}`}>
      <HStack gap="sm" align="flex-end" style={styles.bars}>
        {readings.map(({ level, lux }) => (
          <VStack key={level} gap="xs" fill>
            <Text variant="label" align="center" isTabular maxScale={1.2} numberOfLines={1}>
              {Math.round(lux)}
            </Text>
            <View style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, getHeight(lux)) }]}>
              <View
                style={{ flex: 1, backgroundColor: level > 0 ? FIXTURE_COLOR : colors.daylight }}
              />
              <View
                style={{
                  height: getHeight(Math.min(lux, daylightLux)),
                  backgroundColor: colors.daylight,
                }}
              />
            </View>
            <Text variant="secondary" align="center" maxScale={1.2}>
              {formatPercent(level)}
            </Text>
          </VStack>
        ))}
        {pendingLevels.map((level) => (
          <VStack key={level} gap="xs" fill>
            <View
              style={[
                styles.bar,
                styles.pendingBar,
                { height: MAX_BAR_HEIGHT * (0.2 + level / 125), borderColor: colors.outline },
              ]}
            />
            <Text variant="secondary" align="center" maxScale={1.2}>
              {formatPercent(level)}
            </Text>
          </VStack>
        ))}
      </HStack>
      <LightSourceLegend />
    </VStack>
  );
}

const styles = StyleSheet.create({
  bars: { minHeight: MAX_BAR_HEIGHT + 54 },
  bar: { borderRadius: 10, overflow: 'hidden' },
  pendingBar: { borderWidth: 1, borderStyle: 'dashed' },
});
