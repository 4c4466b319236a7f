import PersonStanding from 'lucide-react-native/icons/person-standing';
import { observer } from 'mobx-react-lite';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';

const WIDTH = 280;
const HEIGHT = 150;

/** A ceiling sensor and the area that it covers, with a person in it while it reports motion. */
export const SensorDrawing = observer(function SensorDrawing({
  deviceId,
}: {
  deviceId: string;
}): ReactElement {
  const { isOccupied } = useZoneSession().live.getDevice(deviceId);
  const { colors } = useTheme();
  const gradientId = useId();
  const coverageColor = isOccupied ? colors.success : colors.outline;
  return (
    <View aria-hidden style={[styles.card, { backgroundColor: colors.surface }]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={coverageColor} stopOpacity={0.3} />
            <Stop offset="1" stopColor={coverageColor} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Path d="M140 14 L252 122 A112 14 0 0 1 28 122 Z" fill={`url(#${gradientId})`} />
        <Ellipse
          cx={140}
          cy={122}
          rx={112}
          ry={14}
          fill="none"
          stroke={coverageColor}
          strokeDasharray="4 5"
        />
        <Path d="M126 9 a14 14 0 0 0 28 0 Z" fill={colors.textPrimary} />
        <Rect x={110} y={-6} width={60} height={16} rx={6} fill={colors.outline} />
      </Svg>
      {isOccupied && (
        <View style={styles.person}>
          <Icon source={PersonStanding} size={64} strokeWidth={1.6} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: radius.card, overflow: 'hidden' },
  person: { position: 'absolute', bottom: 20 },
});
