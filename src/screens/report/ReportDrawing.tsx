import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../ui/theme/tokens';

/** The report's first page in miniature. Paper is white in both themes. */
export function ReportDrawing(): ReactElement {
  const { surface, surfaceRaised, separator, textPrimary, success, lightAccent } = lightColors;
  return (
    <View aria-hidden>
      <Svg width={76} height={96} viewBox="0 0 76 96">
        <Rect x={9} y={6} width={66} height={89} rx={7} fill={surfaceRaised} />
        <Rect x={1} y={1} width={66} height={88} rx={7} fill={surface} stroke={separator} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M11 14h26" stroke={textPrimary} strokeWidth={4} />
          <Path d="M10 23h48M10 60h48M10 66h34" stroke={surfaceRaised} strokeWidth={3} />
          <Path d="M10 31h11M28 31h11M46 31h11" stroke={success} strokeWidth={3} />
          <Path d="M9 52h4l3-12h18l3 7h9l3 5h10" stroke={lightAccent} strokeWidth={2} />
          <Path d="M34 80c4-9 7-8 5-2s5-4 7-1 5 0 11 0" stroke={textPrimary} strokeWidth={1.3} />
        </G>
      </Svg>
    </View>
  );
}
