import type { LightAppearance } from '../../ui/theme/lightColor';

/** The colour drawn for a light that reports no colour temperature. */
export const NEUTRAL_CCT_K = 4000;

/** Null while the light's state is unknown. */
export function toLightAppearance(light: {
  level: number | null;
  cctK: number | null;
}): LightAppearance | null {
  return light.level === null ? null : { level: light.level, cctK: light.cctK ?? NEUTRAL_CCT_K };
}
