import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getCctColor } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';

export const FIXTURE_COLOR = getCctColor(3000);

export function LightSourceLegend(): ReactElement {
  const sources = [
    { label: 'Fixtures', backgroundColor: FIXTURE_COLOR },
    { label: 'Daylight', backgroundColor: useTheme().colors.daylight },
  ];
  return (
    <HStack wrap gap="lg" justify="center">
      {sources.map(({ label, backgroundColor }) => (
        <HStack key={label} gap="sm">
          <View style={[styles.dot, { backgroundColor }]} />
          <Text variant="secondary" maxScale={1.5}>
            {label}
          </Text>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
