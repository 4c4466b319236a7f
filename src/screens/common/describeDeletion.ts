import { findDefaultScene, listScenes } from '../../domain/edits/sceneEdits';
import { getTargetUsage } from '../../domain/edits/targetUsage';
import { formatCount, formatList } from '../../domain/labels';
import { listLinkingRooms } from '../../domain/planning/roomLinks';
import { listTimerTargets } from '../../domain/records/collections';
import { listRows } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { describeTimerTime } from '../../domain/timerLabels';

/** One sentence each on the timers and the buttons that are deleted with their target. */
function describeDeletedUsage(
  data: ZoneData,
  targetIds: string[],
  formatTime: (minuteOfDay: number) => string,
): string[] {
  const usages = targetIds.map((targetId) => getTargetUsage(data, targetId));
  const timers = [...new Set(usages.flatMap((usage) => usage.timers))];
  const bindings = usages.flatMap((usage) => usage.bindings);
  const deletedTimers = timers.filter((timer) =>
    listTimerTargets(timer).every(({ id }) => targetIds.includes(id)),
  );
  const times = deletedTimers.map((timer) => describeTimerTime(timer, formatTime).toLowerCase());
  const sharedCount = timers.length - deletedTimers.length;
  const switchIds = new Set(bindings.map((binding) => binding.switchDeviceId));
  const switchNames = [...switchIds].flatMap((id) => data.devices.get(id)?.name ?? []);
  return [
    deletedTimers.length > 0 &&
      `This also deletes ${formatCount(deletedTimers.length, 'timer')}, at ${formatList(times)}.`,
    sharedCount > 0 && `It is taken out of ${formatCount(sharedCount, 'timer')} with other groups.`,
    bindings.length > 0 &&
      `${formatCount(bindings.length, 'button')} on ${formatList(switchNames)} will do nothing.`,
  ].filter((sentence) => sentence !== false);
}

/** What deleting the group takes with it: the timers, buttons and scenes that use it. */
export function describeGroupDeletion(
  data: ZoneData,
  groupId: string,
  formatTime: (minuteOfDay: number) => string,
): string {
  const ownScenes = listScenes(data, groupId);
  const rows = listRows(data, groupId);
  const deletedIds = [groupId, ...[...rows, ...ownScenes].map(({ id }) => id)];
  const sceneNames = [...data.scenes.values()]
    .filter((scene) => scene.roomId !== groupId)
    .filter((scene) => scene.entries.some((entry) => deletedIds.includes(entry.groupId)))
    .map((scene) => scene.name);
  const linkingNames = listLinkingRooms(data, groupId).map(({ name }) => name);

  const paragraphs = [
    data.groups.get(groupId)?.roomId
      ? 'Its lights stay in the room, and do as the room does.'
      : 'Its devices stay in the zone, and its sensors stop switching its lights.',
    linkingNames.length > 0 && `It will no longer keep ${formatList(linkingNames)} on.`,
    rows.length > 0 && `Its rows go with it: ${formatList(rows.map(({ name }) => name))}.`,
    ownScenes.length > 0 &&
      `Its own scenes go with it: ${formatList(ownScenes.map(({ name }) => name))}.`,
    ...describeDeletedUsage(data, deletedIds, formatTime),
    sceneNames.length > 0 &&
      `It is taken out of ${formatCount(sceneNames.length, 'scene')}: ${formatList(sceneNames)}.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** What deleting the scene takes with it: the timers and buttons that use it, and the default. */
export function describeSceneDeletion(
  data: ZoneData,
  sceneId: string,
  formatTime: (minuteOfDay: number) => string,
): string {
  const usage = describeDeletedUsage(data, [sceneId], formatTime);
  const nextDefault =
    findDefaultScene(data)?.id === sceneId && listScenes(data).find(({ id }) => id !== sceneId);

  const paragraphs = [
    usage.length === 0 && 'No timer or switch button uses it.',
    ...usage,
    nextDefault && `“${nextDefault.name}” becomes the default scene.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
