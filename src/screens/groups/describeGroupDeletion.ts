import { parseTimeOfDay } from '../../domain/automation/localTime';
import { getGroupUsage } from '../../domain/groupEdits';
import { formatCount, formatList } from '../../domain/labels';
import type { ZoneData } from '../../domain/zoneData';

/** What deleting the group takes with it: the timers, buttons and scenes that use it. */
export function describeGroupDeletion(
  data: ZoneData,
  groupId: string,
  formatTime: (minuteOfDay: number) => string,
): string {
  const { timers, bindings } = getGroupUsage(data, groupId);
  const times = timers.map((timer) => formatTime(parseTimeOfDay(timer.time)));
  const switchIds = new Set(bindings.map((binding) => binding.switchDeviceId));
  const switchNames = [...switchIds].flatMap((id) => data.devices.get(id)?.name ?? []);
  const sceneNames = [...data.scenes.values()]
    .filter((scene) => scene.entries.some((entry) => entry.groupId === groupId))
    .map((scene) => scene.name);

  const paragraphs = [
    'Its devices stay in the zone, and its sensors stop switching its lights.',
    timers.length > 0 &&
      `This also deletes ${formatCount(timers.length, 'timer')}, at ${formatList(times)}.`,
    bindings.length > 0 &&
      `${formatCount(bindings.length, 'button')} on ${formatList(switchNames)} will do nothing.`,
    sceneNames.length > 0 &&
      `It is taken out of ${formatCount(sceneNames.length, 'scene')}: ${formatList(sceneNames)}.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
