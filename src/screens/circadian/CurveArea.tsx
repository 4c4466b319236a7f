import { useId, type ReactElement } from 'react';
import Svg, { Defs, Line, LinearGradient, Polygon, Stop } from 'react-native-svg';
import {
  getCurveValue,
  listCurveVertices,
  type CurveStep,
} from '../../domain/programs/circadianCurve';
import { MINUTES_PER_DAY } from '../../domain/programs/localTime';
import { getCctColor, getLightGradient } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { getPlotX, getPlotY, type PlotSize } from './plotGeometry';

const GRID_LEVELS = [100, 50];
/** A fade from warm to cool passes through white, which stops at the vertices alone would skip. */
const HOURLY_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * 60);

interface CurveAreaProps {
  steps: CurveStep[];
  size: PlotSize;
}

/** The day as the lights follow it: the height is the level, and the fill the colour temperature. */
export function CurveArea({ steps, size }: CurveAreaProps): ReactElement {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const vertices = listCurveVertices(steps);
  const line = vertices.map(({ minuteOfDay, level }) => [
    getPlotX(minuteOfDay, size),
    getPlotY(level, size),
  ]);
  const outline = [[0, size.height], ...line, [size.width, size.height]];
  const stopMinutes = [
    ...new Set([...HOURLY_MINUTES, ...vertices.map(({ minuteOfDay }) => minuteOfDay)]),
  ].sort((first, second) => first - second);
  // The deeper shade keeps a pale fill visible on a white card.
  const getFillColor = (cctK: number): string =>
    isDark ? getCctColor(cctK) : getLightGradient({ level: 80, cctK })[0];

  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {stopMinutes.map((minuteOfDay, index) => (
            <Stop
              key={index}
              offset={minuteOfDay / MINUTES_PER_DAY}
              stopColor={getFillColor(getCurveValue(steps, minuteOfDay).cctK)}
            />
          ))}
        </LinearGradient>
      </Defs>
      {GRID_LEVELS.map((level) => {
        const y = getPlotY(level, size) + 0.5;
        return <Line key={level} x1={0} x2={size.width} y1={y} y2={y} stroke={colors.separator} />;
      })}
      <Polygon points={outline.join(' ')} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
