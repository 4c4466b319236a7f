/** What a light or group looks like. A `level` of 0 is off. */
export interface LightAppearance {
  level: number;
  cctK: number;
}

export const CCT_COLOR_STOPS = [
  { cctK: 2700, color: '#FFB35C' },
  { cctK: 3000, color: '#FFC47A' },
  { cctK: 3500, color: '#FFD49C' },
  { cctK: 4000, color: '#FFE2B8' },
  { cctK: 5000, color: '#FFF3E0' },
  { cctK: 6500, color: '#CFE2FF' },
] as const;

/** Mixes two `#RRGGBB` colours. A `ratio` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    const mixed = Math.round(start + (end - start) * ratio);
    return mixed.toString(16).padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export function getCctColor(cctK: number): string {
  let lower: { cctK: number; color: string } = CCT_COLOR_STOPS[0];
  if (cctK <= lower.cctK) return lower.color;
  for (const upper of CCT_COLOR_STOPS) {
    if (cctK < upper.cctK) {
      return mixColors(lower.color, upper.color, (cctK - lower.cctK) / (upper.cctK - lower.cctK));
    }
    lower = upper;
  }
  return lower.color;
}

/**
 * Start and end colours of a lit surface. A dimmer light is a deeper shade, but never so dark
 * that the `onLight` text colours fall below a contrast of 4.5.
 */
export function getLightGradient({ level, cctK }: LightAppearance): [string, string] {
  const color = getCctColor(cctK);
  const shade = cctK > 5600 ? '#7FA6EE' : '#E8963C';
  const dimRatio = 1 - level / 100;
  return [
    mixColors(color, shade, 0.16 + 0.3 * dimRatio),
    mixColors(color, '#FFFFFF', 0.34 * (1 - dimRatio)),
  ];
}

/** The fill of a level bar. It ends in the deeper shade, so that its edge shows on `lightTrack`. */
export function getLevelFill(light: LightAppearance): [string, string] {
  const [deepColor, paleColor] = getLightGradient(light);
  return [paleColor, deepColor];
}

/** A dot for a light, which is darker at a lower level. It carries no text. */
export function getSwatchColor({ level, cctK }: LightAppearance): string {
  const [color] = getLightGradient({ level, cctK });
  return mixColors('#4A4438', color, level / 100);
}

export function isLit(light: LightAppearance | null | undefined): light is LightAppearance {
  return (light?.level ?? 0) > 0;
}
