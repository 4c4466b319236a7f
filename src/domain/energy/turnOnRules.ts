import { updateGroup } from '../edits/groupEdits';
import type { SceneEntry } from '../edits/sceneEdits';
import { formatLevelWithPower, getHighestLevel, getPowerPct } from '../levels';
import type { SceneLevel } from '../planning/turnOnLevel';
import type { Group } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import type { Requirement } from './codes';
import { createFix, type Fix, type Room, type Violation } from './findings';
import { TITLE_24_PARTIAL_ON_LEVEL } from './presets';
import {
  followsPrograms,
  listEnabledCurves,
  listEnabledTimers,
  listTargetScenes,
  updateCurve,
  updateSceneEntries,
} from './roomPrograms';

interface TurnOnLimit {
  /** The highest level that the lights may reach by themselves. */
  maxLevel: number;
  /** The level that a fix sets. */
  fixLevel: number;
  /** The sentence that states the limit. */
  description: string;
}

export const RESTORE_TURN_ON_LEVEL: Fix = {
  type: 'restoreTurnOnLevel',
  label: 'Back to the room’s level',
};

export function checkTurnOn(data: ZoneData, room: Room, maxOutputPct: number): Violation[] {
  if (room.group.turnOnMode === 'manual') return [];
  const maxLevel = getHighestLevel(maxOutputPct);
  const description = `The limit is ${maxOutputPct}% power.`;
  return findHighLevels(data, room, { maxLevel, fixLevel: maxLevel, description });
}

export function checkPartialOn(
  data: ZoneData,
  room: Room,
  { minOutputPct, maxOutputPct }: Extract<Requirement, { kind: 'partialOn' }>,
): Violation[] {
  if (room.group.turnOnMode === 'manual') return [];
  const fixLevel = TITLE_24_PARTIAL_ON_LEVEL;
  const fullTurnOns = findHighLevels(data, room, {
    maxLevel: 99,
    fixLevel,
    description: 'Only a partial turn-on is allowed.',
  });
  if (fullTurnOns.length > 0) return fullTurnOns;

  const description = `The code may ask for ${minOutputPct} to ${maxOutputPct}% power: ask the designer.`;
  const limit = { maxLevel: getHighestLevel(maxOutputPct), fixLevel, description };
  const isTooLow = (level: number): boolean => getPowerPct(level) < minOutputPct;
  const { group, sceneLevel } = room;
  return [
    ...(isTooLow(group.turnOnLevel) ? [describeTurnOnLevel(group, limit)] : []),
    ...(sceneLevel && isTooLow(sceneLevel.level) ? [describeRecalledLevel(sceneLevel, limit)] : []),
    ...findHighLevels(data, room, limit),
  ].map((violation) => ({ ...violation, isUnconfirmed: true }));
}

function findHighLevels(data: ZoneData, room: Room, limit: TurnOnLimit): Violation[] {
  const { group, sceneLevel } = room;
  if (group.highEndTrim <= limit.maxLevel) return [];
  return [
    ...(group.turnOnLevel > limit.maxLevel ? [describeTurnOnLevel(group, limit)] : []),
    ...(sceneLevel && sceneLevel.level > limit.maxLevel
      ? [describeRecalledLevel(sceneLevel, limit)]
      : []),
    ...(followsPrograms(room)
      ? [...findHighScenes(data, room, limit), ...findHighCurves(data, room, limit)]
      : []),
  ];
}

function describeTurnOnLevel(group: Group, limit: TurnOnLimit): Violation {
  const level = formatLevelWithPower(Math.min(group.turnOnLevel, group.highEndTrim));
  const change = updateGroup(group.id, { turnOnLevel: limit.fixLevel });
  return {
    reason: `Lights switch on to ${level} by themselves. ${limit.description}`,
    fix: createFix(`Set to ${formatLevelWithPower(limit.fixLevel)}`, change),
  };
}

function describeRecalledLevel({ level }: SceneLevel, limit: TurnOnLimit): Violation {
  return {
    reason: `Since a scene was recalled, lights switch on to ${formatLevelWithPower(level)} by themselves. ${limit.description}`,
    fix: RESTORE_TURN_ON_LEVEL,
  };
}

/** A recalled scene's level also stays the turn-on level until the next recall. */
function findHighScenes(data: ZoneData, room: Room, limit: TurnOnLimit): Violation[] {
  const isTooHigh = (entry: SceneEntry): boolean =>
    room.targetIds.has(entry.groupId) && entry.level > limit.maxLevel;
  const triggers = [...listEnabledTimers(data), ...room.bindings];
  return listTargetScenes(data, triggers).flatMap((scene) => {
    const highEntry = scene.entries.find(isTooHigh);
    if (!highEntry) return [];
    const entries = scene.entries.map((entry) =>
      isTooHigh(entry) ? { ...entry, level: limit.fixLevel } : entry,
    );
    return {
      reason: `After the scene “${scene.name}”, lights switch on to ${formatLevelWithPower(highEntry.level)} by themselves. ${limit.description}`,
      fix: createFix(`Set to ${limit.fixLevel}% in the scene`, updateSceneEntries(scene, entries)),
    };
  });
}

function findHighCurves(data: ZoneData, room: Room, limit: TurnOnLimit): Violation[] {
  return listEnabledCurves(data, room).flatMap((profile) => {
    const peakLevel = Math.max(...profile.points.map((point) => point.level));
    if (peakLevel <= limit.maxLevel) return [];
    const points = profile.points.map((point) =>
      point.level > limit.maxLevel ? { ...point, level: limit.fixLevel } : point,
    );
    return {
      reason: `The circadian rhythm switches lights on to as much as ${formatLevelWithPower(peakLevel)}. ${limit.description}`,
      fix: createFix(`Limit the rhythm to ${limit.fixLevel}%`, updateCurve(profile, { points })),
    };
  });
}
