// The app's level is a percentage of the light's own range. A message's is one of 0 to 65,535.
import { LIGHTNESS_PER_LEVEL, MAX_LIGHTNESS } from '../../mesh/tables/lighting';
import {
  type Device,
  type LightnessRange,
  MAX_LOW_END_TRIM,
  MIN_TRIM,
  type NodeRecord,
} from '../records/schemas';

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

function isWholeLevelBetween(lightness: number, minLevel: number, maxLevel: number): boolean {
  const level = Math.round(lightness / LIGHTNESS_PER_LEVEL);
  const isWhole = Math.abs(level * LIGHTNESS_PER_LEVEL - lightness) < 1;
  return isWhole && level >= minLevel && level <= maxLevel;
}

/**
 * A light has no message for its factory range, and another phone or app may have trimmed it. A
 * maximum that is a whole percentage of the full range counts as such a trim. A minimum does only in
 * another app's node, since a driver may flicker below the one that it was shipped with.
 */
export function inferFactoryRange(
  { minLightness, maxLightness }: LightnessRange,
  { isManaged }: Pick<NodeRecord, 'isManaged'>,
): LightnessRange {
  const isMaxFull = maxLightness === 0 || isWholeLevelBetween(maxLightness, MIN_TRIM, 100);
  const isMinTrim =
    !isManaged && isMaxFull && isWholeLevelBetween(minLightness, 2, MAX_LOW_END_TRIM);
  return {
    minLightness: isMinTrim ? 1 : Math.max(1, minLightness),
    maxLightness: isMaxFull ? MAX_LIGHTNESS : maxLightness,
  };
}
