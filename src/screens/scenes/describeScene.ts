import { parseTimeOfDay } from '../../domain/automation/localTime';
import {
  findDefaultScene,
  getSceneUsage,
  listScenes,
  type SceneEntry,
} from '../../domain/automation/sceneEdits';
import { formatCount, formatList, joinDetails } from '../../domain/labels';
import type { ZoneData } from '../../domain/zoneData';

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
  const { timers, bindings } = getSceneUsage(data, sceneId);
  const times = timers.map((timer) => formatTime(parseTimeOfDay(timer.time)));
  const switchIds = new Set(bindings.map((binding) => binding.switchDeviceId));
  const switchNames = [...switchIds].flatMap((id) => data.devices.get(id)?.name ?? []);
  const nextDefault =
    findDefaultScene(data)?.id === sceneId && listScenes(data).find(({ id }) => id !== sceneId);

  const paragraphs = [
    timers.length + bindings.length === 0 && 'No timer or switch button uses it.',
    timers.length > 0 &&
      `This also deletes ${formatCount(timers.length, 'timer')}, at ${formatList(times)}.`,
    bindings.length > 0 &&
      `${formatCount(bindings.length, 'button')} on ${formatList(switchNames)} will do nothing.`,
    nextDefault && `“${nextDefault.name}” becomes the default scene.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
