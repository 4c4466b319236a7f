import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';

interface SegmentBarProps {
  /** One colour per segment. `null` is an empty segment. */
  segmentColors: readonly (string | null)[];
  height?: number;
}

/** Decorative: the text beside it gives the count. */
export function SegmentBar({ segmentColors, height = 8 }: SegmentBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { height, gap: segmentColors.length > 24 ? 1 : 4 }]}>
      {segmentColors.map((color, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: color ?? colors.surfaceRaised }]}
        />
      ))}
    </View>
  );
}

interface StepBarProps {
  stepCount: number;
  completedCount: number;
}

export function StepBar({ stepCount, completedCount }: StepBarProps): ReactElement {
  const { colors } = useTheme();
  const segmentColors = Array.from({ length: stepCount }, (_, index) =>
    index < completedCount ? colors.accent : null,
  );
  return <SegmentBar segmentColors={segmentColors} height={4} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { flex: 1, borderRadius: radius.pill },
});
