import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getCctColor, type LightAppearance, mixColors } from '../../src/ui/theme/lightColor';
import { darkColors, radius } from '../../src/ui/theme/tokens';
import type { SimulatedNode } from '../../test/fakes/mesh/SimulatedNode';

const BLINK_HALF_PERIOD_MS = 500;

/** What someone in the room sees. A device blinks while it identifies itself. */
export function getAppearance(node: SimulatedNode): LightAppearance {
  const { level, cctK } = node.getLight();
  if (!node.isIdentifying) return { level, cctK };
  const isLit = Math.floor(node.clock.getTimeMs() / BLINK_HALF_PERIOD_MS) % 2 === 0;
  return { level: isLit ? 100 : 0, cctK };
}

/** A lamp, drawn for a dark background. */
export const LightGlow = memo(function LightGlow({
  level,
  cctK,
  size,
}: LightAppearance & { size: number }): ReactElement {
  const color = getCctColor(cctK);
  const strength = level === 0 ? 0 : 0.25 + 0.75 * Math.sqrt(level / 100);
  const haloAlpha = Math.round(level * 1.8)
    .toString(16)
    .padStart(2, '0');
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: mixColors(darkColors.separator, color, strength),
        boxShadow: `0 0 ${size * 0.7}px ${size * 0.15 * strength}px ${color}${haloAlpha}`,
      }}
    />
  );
});
