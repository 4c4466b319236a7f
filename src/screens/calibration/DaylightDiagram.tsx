import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { FIXTURE_COLOR, LightSourceLegend } from './LightSourceLegend';

/** An illustration of a day, from morning to evening. */
const DAYLIGHT_SHARES = [0, 0.1, 0.3, 0.55, 0.75, 0.85, 0.75, 0.55, 0.3, 0.1, 0];

/** What calibration is for: the fixtures add only what the daylight lacks. */
export function DaylightDiagram(): ReactElement {
  const { colors } = useTheme();
  return (
    <VStack aria-hidden gap="sm">
      <HStack gap="xs">
        {DAYLIGHT_SHARES.map((share, index) => (
          <View key={index} style={styles.bar}>
            <View style={{ height: `${share * 100}%`, backgroundColor: colors.daylight }} />
          </View>
        ))}
      </HStack>
      <HStack justify="space-between">
        {['Morning', 'Midday', 'Evening'].map((label) => (
          <Text key={label} variant="secondary" maxScale={1.2}>
            {label}
          </Text>
        ))}
      </HStack>
      <LightSourceLegend />
    </VStack>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    height: 124,
    justifyContent: 'flex-end',
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: FIXTURE_COLOR,
  },
});
