import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { getLightGradient } from '../theme/lightColor';
import { useTheme } from '../theme/ThemeProvider';

export interface Palette {
  line: string;
  faint: string;
  panel: string;
  raised: string;
  warm: string;
  neutral: string;
  cool: string;
  ink: string;
}

export function usePalette(): Palette {
  const { colors, isDark } = useTheme();
  return {
    line: colors.textPrimary,
    faint: isDark ? colors.surfaceSelected : '#CFCBC2',
    panel: colors.surface,
    raised: colors.surfaceRaised,
    warm: getLightGradient({ level: 100, cctK: 2700 })[0],
    neutral: getLightGradient({ level: 100, cctK: 4000 })[0],
    cool: getLightGradient({ level: 100, cctK: 6500 })[0],
    ink: colors.onLight,
  };
}

interface PendantProps {
  x: number;
  /** Bottom edge of the shade. */
  y: number;
  scale?: number;
  cordLength?: number;
  beamLength?: number;
  /** The lamp is off without it. */
  color?: string;
}

export function Pendant({
  x,
  y,
  scale = 1,
  cordLength = 24,
  beamLength = 70,
  color,
}: PendantProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const spread = 20 + beamLength * 0.42;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {color !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.8} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`M-20 0H20L${spread} ${beamLength}H${-spread}Z`} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path d="M-7 0a7 7 0 0 0 14 0" fill={color ?? palette.raised} stroke={palette.line} />
      <Path d={`M0-20v${-cordLength}`} stroke={palette.line} />
      <Path d="M-22 0a22 20 0 0 1 44 0Z" fill={palette.panel} stroke={palette.line} />
    </G>
  );
}

interface HaloProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

export function Halo({ x, y, radius, color }: HaloProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={color} stopOpacity={0.7} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Concentric rings around the centre of a drawing. */
export function Rings(): ReactElement {
  const { faint, panel } = usePalette();
  return (
    <>
      <Circle cx={120} cy={90} r={86} stroke={faint} strokeWidth={1} strokeDasharray={[2, 6]} />
      <Circle cx={120} cy={90} r={63} stroke={faint} strokeWidth={1} />
      <Circle cx={120} cy={90} r={40} fill={panel} />
    </>
  );
}
