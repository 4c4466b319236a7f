import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

const BAR_THRESHOLDS_DBM = [-Infinity, -80, -67, -54];

export function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const { colors } = useTheme();
  const barCount = BAR_THRESHOLDS_DBM.filter((threshold) => rssiDbm >= threshold).length;
  return (
    <View role="img" aria-label={`Signal ${barCount} of 4`} style={styles.bars}>
      {BAR_THRESHOLDS_DBM.map((threshold, index) => (
        <View
          key={threshold}
          style={[
            styles.bar,
            {
              height: 6 + 4 * index,
              backgroundColor: index < barCount ? colors.textPrimary : colors.separator,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
