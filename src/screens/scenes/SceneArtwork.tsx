import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';
import { GradientFill } from '../../ui/GradientFill';
import {
  getLightGradient,
  isLit,
  mixColors,
  type LightAppearance,
} from '../../ui/theme/lightColor';
import { darkColors } from '../../ui/theme/tokens';

const MAX_BEAM_COUNT = 6;
const MAX_BEAM_PITCH = 40;
/** The artwork shows light on a dark wall in both themes. */
const WALL_COLOR = darkColors.surfaceRaised;

interface BeamProps {
  light: LightAppearance;
  centerX: number;
  pitch: number;
}

/** A downlight in a 100 by 100 view box. Its beam is longer and stronger at a higher level. */
function Beam({ light, centerX, pitch }: BeamProps): ReactElement {
  const gradientId = useId();
  const [color, highlight] = getLightGradient(light);
  const strength = light.level / 100;
  const lampWidth = pitch * 0.42;
  const getOutline = (spread: number): string =>
    [
      [centerX - lampWidth / 2, 0],
      [centerX + lampWidth / 2, 0],
      [centerX + pitch * spread, 100],
      [centerX - pitch * spread, 100],
    ].join(' ');
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={highlight} stopOpacity={0.6 + 0.4 * strength} />
          <Stop
            offset={0.15 + 0.35 * strength}
            stopColor={color}
            stopOpacity={0.3 + 0.4 * strength}
          />
          <Stop
            offset={0.55 + 0.45 * strength}
            stopColor={color}
            stopOpacity={0.25 * strength ** 2}
          />
        </LinearGradient>
      </Defs>
      {isLit(light) && (
        <>
          <Polygon points={getOutline(1.15)} fill={`url(#${gradientId})`} opacity={0.45} />
          <Polygon points={getOutline(0.65)} fill={`url(#${gradientId})`} />
        </>
      )}
      <Rect
        x={centerX - lampWidth / 2}
        width={lampWidth}
        height={3.5}
        fill={isLit(light) ? mixColors(highlight, darkColors.thumb, 0.6) : darkColors.outline}
      />
    </G>
  );
}

/** The wall takes on a deep shade of the light that falls on it. */
function getWallColor({ level, cctK }: LightAppearance): string {
  const [deepShade] = getLightGradient({ level: 0, cctK });
  return mixColors(WALL_COLOR, deepShade, 0.8 * (level / 100) ** 2);
}

/** Spreads the choice over a scene that has more entries than beams. */
function sampleLights(lights: LightAppearance[]): LightAppearance[] {
  const stride = Math.ceil(lights.length / MAX_BEAM_COUNT);
  return lights.filter((_, index) => index % stride === 0);
}

interface SceneArtworkProps {
  lights: LightAppearance[];
  height: number;
}

/** A scene's swatch: one beam for each group, at its level and colour temperature. */
export function SceneArtwork({ lights, height }: SceneArtworkProps): ReactElement {
  const beams = sampleLights(lights);
  const pitch = Math.min(MAX_BEAM_PITCH, 100 / (beams.length + 0.6));
  return (
    <View aria-hidden style={{ height, backgroundColor: WALL_COLOR }}>
      {beams.length > 0 && <GradientFill colors={beams.map(getWallColor)} />}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          {beams.map((light, index) => (
            <Beam
              key={index}
              light={light}
              pitch={pitch}
              centerX={50 + (index - (beams.length - 1) / 2) * pitch}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
