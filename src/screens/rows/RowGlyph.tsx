import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Group } from '../../domain/records/schemas';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';

const SIZE = 40;
const COLUMN_XS = [9.5, 16.5, 23.5, 30.5];
const LINE_YS = [15, 23, 31];

/** A room from above, with the row's line of lights marked. More than three rows share the three lines. */
export const RowGlyph = observer(function RowGlyph({ row }: { row: Group }): ReactElement {
  const siblings = useZoneSession().rows.list(row.roomId ?? '');
  const hasWindow = siblings.some(({ isDaylightZone }) => isDaylightZone);
  const rowIndex = siblings.findIndex(({ id }) => id === row.id);
  const { colors } = useTheme();
  const lastLineIndex = LINE_YS.length - 1;
  const markedIndex = Math.round((rowIndex * lastLineIndex) / Math.max(1, siblings.length - 1));
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      <Svg width={SIZE} height={SIZE}>
        {hasWindow && <Rect x={9} y={6} width={22} height={2.5} rx={1.25} fill={colors.daylight} />}
        {LINE_YS.flatMap((y, lineIndex) =>
          COLUMN_XS.map((x) => (
            <Circle
              key={`${x},${y}`}
              cx={x}
              cy={hasWindow ? y : y - 3}
              r={2.5}
              fill={lineIndex === markedIndex ? colors.lightAccent : colors.outline}
              opacity={lineIndex === markedIndex ? 1 : 0.4}
            />
          )),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, borderRadius: radius.icon },
});
