import { findDefaultScene, listScenes, type SceneEntry } from '../../domain/edits/sceneEdits';
import { formatCount, joinDetails } from '../../domain/labels';
import { getTargetUsage } from '../../domain/edits/targetUsage';
import type { ZoneData } from '../../domain/records/zoneData';
import { describeDeletedUsage } from '../common/describeDeletedUsage';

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

/** What deleting the scene takes with it: the timers and buttons that use it, and the default. */
export function describeSceneDeletion(
  data: ZoneData,
  sceneId: string,
  formatTime: (minuteOfDay: number) => string,
): string {
  const usage = describeDeletedUsage(data, getTargetUsage(data, sceneId), formatTime);
  const nextDefault =
    findDefaultScene(data)?.id === sceneId && listScenes(data).find(({ id }) => id !== sceneId);

  const paragraphs = [
    usage.length === 0 && 'No timer or switch button uses it.',
    ...usage,
    nextDefault && `“${nextDefault.name}” becomes the default scene.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
