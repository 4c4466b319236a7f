import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/labels';
import type { NetworkRow } from '../../domain/network/checkResult';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';

const BAR_HEIGHT = 12;

/** The number of devices at each hop count, nearest first. */
function countDevicesByHops(rows: NetworkRow[]): [hopCount: number, deviceCount: number][] {
  const counts = new Map<number, number>();
  for (const { hopCount } of rows) {
    if (hopCount !== null) counts.set(hopCount, (counts.get(hopCount) ?? 0) + 1);
  }
  return [...counts].sort(([first], [second]) => first - second);
}

export function HopChart({ rows }: { rows: NetworkRow[] }): ReactElement {
  const { colors, isLargeText } = useTheme();
  const counts = countDevicesByHops(rows);
  const maxDeviceCount = Math.max(...counts.map(([, deviceCount]) => deviceCount));
  const widthScale = isLargeText ? 2 : 1;
  return (
    <Card>
      <VStack gap="xs">
        {counts.map(([hopCount, deviceCount]) => (
          <HStack
            key={hopCount}
            gap="sm"
            accessible
            aria-label={`${formatCount(hopCount, 'hop')}: ${formatCount(deviceCount, 'device')}`}
          >
            <Text variant="secondary" isTabular style={{ width: 56 * widthScale }}>
              {formatCount(hopCount, 'hop')}
            </Text>
            <View style={[styles.track, { backgroundColor: colors.background }]}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * deviceCount) / maxDeviceCount}%`,
                    backgroundColor: colors.accent,
                  },
                ]}
              />
            </View>
            <Text variant="label" isTabular align="right" style={{ width: 36 * widthScale }}>
              {deviceCount}
            </Text>
          </HStack>
        ))}
      </VStack>
      <Text variant="secondary">Each relay on the way adds a hop.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radius.pill },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.pill },
});
