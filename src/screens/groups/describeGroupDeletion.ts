import { formatCount, formatList } from '../../domain/labels';
import { getTargetUsage } from '../../domain/edits/targetUsage';
import type { ZoneData } from '../../domain/records/zoneData';
import { describeDeletedUsage } from '../common/describeDeletedUsage';

/** What deleting the group takes with it: the timers, buttons and scenes that use it. */
export function describeGroupDeletion(
  data: ZoneData,
  groupId: string,
  formatTime: (minuteOfDay: number) => string,
): string {
  const sceneNames = [...data.scenes.values()]
    .filter((scene) => scene.entries.some((entry) => entry.groupId === groupId))
    .map((scene) => scene.name);

  const paragraphs = [
    'Its devices stay in the zone, and its sensors stop switching its lights.',
    ...describeDeletedUsage(data, getTargetUsage(data, groupId), formatTime),
    sceneNames.length > 0 &&
      `It is taken out of ${formatCount(sceneNames.length, 'scene')}: ${formatList(sceneNames)}.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
