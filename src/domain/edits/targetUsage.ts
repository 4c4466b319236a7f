import { getTarget, listTimerTargets } from '../records/collections';
import type { Device, SwitchBinding, Timer } from '../records/schemas';
import { findPrimaryGroup, getFullGroupName } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { listBindingsToTarget, listSwitchBindings } from './bindingEdits';
import { getFullSceneName } from './sceneEdits';

export interface TargetUsage {
  timers: Timer[];
  bindings: SwitchBinding[];
}

/** Returns undefined when the target has been removed. */
export function findTargetName(
  data: ZoneData,
  source: Pick<SwitchBinding, 'targetType' | 'targetId'>,
): string | undefined {
  const { collection, id } = getTarget(source);
  const group = collection === 'groups' && data.groups.get(id);
  if (group) return getFullGroupName(data, group);
  const scene = collection === 'scenes' && data.scenes.get(id);
  return scene ? getFullSceneName(data, scene) : data[collection].get(id)?.name;
}

/** The timers and buttons that target a group or a scene. */
export function getTargetUsage(data: ZoneData, targetId: string): TargetUsage {
  return {
    timers: [...data.timers.values()].filter((timer) =>
      listTimerTargets(timer).some(({ id }) => id === targetId),
    ),
    bindings: listBindingsToTarget(data, targetId),
  };
}

/** The groups whose lights a button addresses. A single light counts as its primary group. */
function listTargetGroupIds(data: ZoneData, { targetType, targetId }: SwitchBinding): string[] {
  if (targetType === 'group') return [targetId];
  if (targetType === 'scene')
    return data.scenes.get(targetId)?.entries.map(({ groupId }) => groupId) ?? [];
  const fixture = data.devices.get(targetId);
  const group = fixture && findPrimaryGroup(data, fixture);
  return group ? [group.id] : [];
}

/** Like `listTargetGroupIds`, with each row counted as its room. */
export function listTargetRoomIds(data: ZoneData, binding: SwitchBinding): string[] {
  const groupIds = listTargetGroupIds(data, binding);
  return [...new Set(groupIds.map((id) => data.groups.get(id)?.roomId ?? id))];
}

/** Those of the device's groups that its sensors report to, or that one of its buttons addresses. */
export function listControlledGroupIds(data: ZoneData, device: Device): string[] {
  const sensorGroupId = device.sensors.length > 0 && findPrimaryGroup(data, device)?.id;
  const targetIds = listSwitchBindings(data, device).flatMap(
    (each) => data.devices.get(each.targetId)?.groupIds ?? listTargetRoomIds(data, each),
  );
  return device.groupIds.filter((id) => id === sensorGroupId || targetIds.includes(id));
}
