import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortPoints, type CircadianPoint } from '../../domain/programs/circadianCurve';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { getLightGradient, isLit } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';
import { formatLight, useClockTimeFormat } from '../common/formatting';
import type { PointEffect } from './describePoint';

interface PointRowsProps {
  points: CircadianPoint[];
  minLevel: number;
  getEffect: (point: CircadianPoint) => PointEffect | null;
  /** `index` is into `points`, whatever the order of the rows. */
  onPointPress: (index: number) => void;
}

export function PointRows({
  points,
  minLevel,
  getEffect,
  onPointPress,
}: PointRowsProps): ReactElement {
  const { colors } = useTheme();
  const { formatValue } = useClockTimeFormat();
  return (
    <RowGroup>
      {sortPoints(points).map((point) => {
        const index = points.indexOf(point);
        const light = { level: Math.max(minLevel, point.level), cctK: point.cctK };
        const backgroundColor = isLit(light) ? getLightGradient(light)[0] : colors.surfaceRaised;
        const effect = getEffect(point);
        return (
          <Row
            key={index}
            leading={<View style={[styles.swatch, { backgroundColor }]} />}
            title={formatValue(parseTimeOfDay(point.time))}
            subtitle={effect?.summary}
            subtitleTone={effect?.tone}
            value={formatLight(light)}
            onPress={() => onPointPress(index)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 22, height: 22, borderRadius: radius.pill },
});
