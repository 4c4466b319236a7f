import { LIGHTNESS_PER_LEVEL, MAX_LIGHTNESS } from '../../../../src/mesh/tables/lighting';
import { clamp, type Fade, getFadeValue, redirectFade } from '../fade';
import type { SimulatedOutput } from '../SimulatedOutput';

export const MIN_CCT_K = 2700;
export const MAX_CCT_K = 6500;
const TELINK_DEFAULT_TRANSITION_MS = 1000;

export function getDefaultTransitionMs(output: SimulatedOutput): number {
  return output.isTelink ? TELINK_DEFAULT_TRANSITION_MS : 0;
}

export function getLevel({ state, clock }: SimulatedOutput): number {
  return getFadeValue(state.light.level, clock.getTimeMs());
}

export function getCctK({ state, clock }: SimulatedOutput): number {
  return getFadeValue(state.light.cctK, clock.getTimeMs());
}

/** Light output as a fraction of the maximum: the square of the perceptual level. */
export function getLinearOutput(output: SimulatedOutput): number {
  return output.node.isPowered ? (getLevel(output) / 100) ** 2 : 0;
}

export function getRemainingMs({ clock }: SimulatedOutput, fade: Fade): number {
  return Math.max(0, fade.endMs - clock.getTimeMs());
}

/** Rounds to a whole percentage, which is 0 only for a light that is off. */
export function roundLevel(level: number): number {
  return level > 0 ? Math.max(1, Math.round(level)) : 0;
}

/** A message's level is a percentage of 65,535, and the output's is one of the factory range. */
export function parseMessageLevel({ node }: SimulatedOutput, messageLevel: number): number {
  return messageLevel * (MAX_LIGHTNESS / node.specification.maxLightness);
}

export function createMessageLevel({ node }: SimulatedOutput, level: number): number {
  const { maxLightness } = node.specification;
  if (maxLightness === MAX_LIGHTNESS || level === 0) return roundLevel(level);
  return Math.max(1, Math.round((level * maxLightness) / 100)) / LIGHTNESS_PER_LEVEL;
}

/** Fades to `level`, which the Lightness Range limits unless it is 0. */
export function fadeLevel(output: SimulatedOutput, level: number, durationMs: number): void {
  const { light } = output.state;
  const target = level > 0 ? clamp(level, light.minLevel, Math.min(100, light.maxLevel)) : 0;
  light.level = redirectFade(light.level, target, output.clock.getTimeMs(), durationMs);
  if (target > 0) light.lastLevel = target;
  output.node.reportEvent('changed');
}

export function fadeCct(output: SimulatedOutput, cctK: number, durationMs: number): void {
  const { light } = output.state;
  const { minK = MIN_CCT_K, maxK = MAX_CCT_K } = output.node.specification.cctRange ?? {};
  const target = clamp(cctK, minK, maxK);
  light.cctK = redirectFade(light.cctK, target, output.clock.getTimeMs(), durationMs);
  output.node.reportEvent('changed');
}
