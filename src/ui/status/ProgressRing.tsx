import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

interface ProgressRingProps {
  label: string;
  /** 0 to 1. */
  progress: number;
  /** Shown in the centre, such as "4/7". */
  text?: string;
  size?: number;
  color?: ColorName;
}

export function ProgressRing({
  label,
  progress,
  text,
  size = 84,
  color = 'lightAccent',
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4, size / 10);
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const isTextSmall = size < 70 || (text?.length ?? 0) > 5;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuetext={text}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.surfaceRaised} />
          {progress > 0 && (
            <Circle
              {...ring}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant={isTextSmall ? 'caption' : 'cardTitle'} isTabular maxScale={1.1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
