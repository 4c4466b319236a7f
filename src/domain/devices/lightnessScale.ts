// The app's level is a percentage of the light's own range. A message's is one of 0 to 65,535.
import { LIGHTNESS_PER_LEVEL, MAX_LIGHTNESS } from '../../mesh/tables/lighting';
import { type Device, type LightnessRange, MIN_TRIM, type NodeRecord } from '../records/schemas';

export const FULL_RANGE: LightnessRange = { minLightness: 1, maxLightness: MAX_LIGHTNESS };

/** The lightness at which the node gives full output. */
export function getMaxLightness(node: NodeRecord): number {
  return (node.factoryRange ?? FULL_RANGE).maxLightness;
}

export function hasFullRange(node: NodeRecord): boolean {
  return getMaxLightness(node) === MAX_LIGHTNESS;
}

/** The widest range that one of `members` is known to have. Group messages are scaled to it. */
export function getGroupMaxLightness(members: Device[]): number {
  let maxLightness = 0;
  for (const { node } of members)
    maxLightness = Math.max(maxLightness, node.factoryRange?.maxLightness ?? 0);
  return maxLightness || MAX_LIGHTNESS;
}

/**
 * Whether a level that is scaled to `groupMaxLightness` would be far too bright in this light. It
 * then does not subscribe to the group's levels, and gets each by unicast.
 */
export function needsUnicastLevels({ node }: Device, groupMaxLightness: number): boolean {
  return getMaxLightness(node) * 2 <= groupMaxLightness;
}

/** 0 only for a `level` of 0. */
export function convertToLightness(level: number, maxLightness: number): number {
  return level === 0 ? 0 : Math.max(1, Math.round((level * maxLightness) / 100));
}

export function convertToMessageLevel(level: number, maxLightness: number): number {
  if (maxLightness === MAX_LIGHTNESS) return level;
  return convertToLightness(level, maxLightness) / LIGHTNESS_PER_LEVEL;
}

/** Returns a whole level, which is 0 only for a light that is off. */
export function convertFromMessageLevel(messageLevel: number, maxLightness: number): number {
  if (messageLevel === 0) return 0;
  return Math.min(100, Math.max(1, Math.round((messageLevel * MAX_LIGHTNESS) / maxLightness)));
}

/** The level that the node reports after it was sent `level`. A range of 50 has only even levels. */
export function quantizeLevel(node: NodeRecord, level: number): number {
  const maxLightness = getMaxLightness(node);
  return convertFromMessageLevel(convertToMessageLevel(level, maxLightness), maxLightness);
}

/**
 * A light has no message for its factory range, and another phone or app may have trimmed it. A
 * maximum that is a whole percentage of the full range counts as such a trim.
 */
export function inferFactoryRange({ minLightness, maxLightness }: LightnessRange): LightnessRange {
  const level = Math.round(maxLightness / LIGHTNESS_PER_LEVEL);
  const isTrim = level >= MIN_TRIM && Math.abs(level * LIGHTNESS_PER_LEVEL - maxLightness) < 1;
  const isUnset = maxLightness === 0;
  return {
    minLightness: Math.max(1, minLightness),
    maxLightness: isTrim || isUnset ? MAX_LIGHTNESS : maxLightness,
  };
}
