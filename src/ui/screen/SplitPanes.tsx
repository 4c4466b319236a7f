import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { HStack } from '../Stack';
import { useTheme } from '../theme/ThemeProvider';

interface SplitPanesProps {
  first: ReactNode;
  second: ReactNode;
  firstWidth: DimensionValue;
}

/** Two screens side by side on a tablet, each of which scrolls by itself. */
export function SplitPanes({ first, second, firstWidth }: SplitPanesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <HStack gap="none" align="stretch" fill>
      <View style={[styles.first, { width: firstWidth, borderRightColor: colors.separator }]}>
        {first}
      </View>
      <View style={styles.second}>{second}</View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  first: { minWidth: 360, borderRightWidth: 1 },
  second: { flex: 1 },
});
