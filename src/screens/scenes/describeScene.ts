import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { formatCount, joinDetails } from '../../domain/labels';
import type { ZoneData } from '../../domain/records/zoneData';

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
