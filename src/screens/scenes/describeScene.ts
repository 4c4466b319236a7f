import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { formatCount, formatList, joinDetails } from '../../domain/labels';
import type { Scene } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import { formatPercent } from '../../ui/values/formatValues';

/** "3 groups · 20–80%", or "Boardroom · Off" for a single group. */
export function describeSceneEntries(data: ZoneData, entries: SceneEntry[]): string {
  const [first] = entries;
  if (!first) return 'No groups';
  const levels = entries.map(({ level }) => level);
  const [minLevel, maxLevel] = [Math.min(...levels), Math.max(...levels)];
  const levelRange = minLevel === maxLevel ? `${maxLevel}%` : `${minLevel}–${maxLevel}%`;
  return joinDetails(
    entries.length === 1
      ? data.groups.get(first.groupId)?.name
      : formatCount(entries.length, 'group'),
    maxLevel === 0 ? 'Off' : levelRange,
  );
}

/** "28% · Teaching wall 3%": the room's level, then each row that has its own. */
export function describeRoomScene(
  data: ZoneData,
  { roomId, entries }: Pick<Scene, 'roomId' | 'entries'>,
): string {
  const roomEntry = entries.find(({ groupId }) => groupId === roomId);
  const rowTexts = entries
    .filter((entry) => entry !== roomEntry)
    .map(
      ({ groupId, level }) =>
        `${data.groups.get(groupId)?.name ?? ''} ${level === 0 ? 'off' : formatPercent(level)}`,
    );
  return joinDetails(
    roomEntry && (roomEntry.level === 0 ? 'Off' : formatPercent(roomEntry.level)),
    ...rowTexts,
  );
}

/** Why the lights, which reach `levels`, differ from the entry. Null when they do not. */
export function describeLevelLimit({ level }: SceneEntry, levels: number[]): string | null {
  const otherLevels = levels.filter((each) => each !== level).map(formatPercent);
  if (otherLevels.length === 0) return null;
  const lights = levels.includes(level) ? 'some lights' : 'the lights';
  const trim = levels.some((each) => each > level) ? 'low-end' : 'high-end';
  return level === 0
    ? `Set to off, but ${lights} stay at their empty-room level, ${formatList(otherLevels)}.`
    : `Set to ${formatPercent(level)}, but the ${trim} trim holds ${lights} at ${formatList(otherLevels)}.`;
}

/** The entry with the highest of the `levels` that its lights reach. */
export function withReachedLevel(entry: SceneEntry, levels: number[]): SceneEntry {
  return { ...entry, level: levels.at(-1) ?? entry.level };
}
