import { isLight } from '../../domain/devices/capabilities';
import { getLightCapabilities } from '../../domain/devices/lightCapabilities';
import { listSwitchBindings } from '../../domain/edits/bindingEdits';
import { formatCount, formatList } from '../../domain/labels';
import type { Device, Group } from '../../domain/records/schemas';
import { findPrimaryGroup, listDeviceGroups } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import type { ConfirmationOptions } from '../../ui/overlays/overlayContext';
import { describeLostCalibrations } from '../removal/describeRemoval';

/** Whether joining `groupId` takes the device out of its present group. */
export function isMovedByJoining(data: ZoneData, device: Device, groupId: string): boolean {
  return !isLight(device) && !device.groupIds.includes(groupId) && !!findPrimaryGroup(data, device);
}

/** Whether the move of `devices`, from `data` to `after`, clears a button or ends a calibration. */
export function hasMoveLosses(data: ZoneData, after: ZoneData, devices: Device[]): boolean {
  const bindings = devices.flatMap((device) => listSwitchBindings(data, device));
  return (
    bindings.some(({ id }) => !after.bindings.has(id)) ||
    describeLostCalibrations(data, devices) !== false
  );
}

function describeClearedButtons(data: ZoneData, group: Group, count: number): string {
  const canDim = [...data.devices.values()].some(
    (device) => device.groupIds.includes(group.id) && getLightCapabilities(device).canDim,
  );
  return canDim
    ? `${formatCount(count, 'button')} that would stop the sensors’ timeout will be cleared.`
    : `${formatCount(count, 'button')} will be cleared, since ${group.name} can’t dim.`;
}

/** What moving sensors and switches from their groups into `group` changes, from `data` to `after`. */
export function describeMoves(
  data: ZoneData,
  after: ZoneData,
  devices: Device[],
  group: Group,
): ConfirmationOptions {
  const leftGroups = new Set(devices.flatMap((device) => listDeviceGroups(data, device)));
  const leftNames = formatList([...leftGroups].map(({ name }) => name));
  const bindings = devices.flatMap((device) => listSwitchBindings(data, device));
  const targetIds = bindings.flatMap(({ id }) => after.bindings.get(id)?.targetId ?? []);
  const followingCount = targetIds.filter((id) => id === group.id).length;
  const stayingCount = targetIds.length - followingCount;
  const clearedCount = bindings.length - targetIds.length;
  const names = formatList(devices.map(({ name }) => `“${name}”`));
  const paragraphs = [
    `A sensor or switch works in one group, so ${names} will leave ${leftNames}.`,
    followingCount > 0 && `${formatCount(followingCount, 'button')} will control ${group.name}.`,
    stayingCount > 0 &&
      `${formatCount(stayingCount, 'button')} will keep the same scene or lights.`,
    clearedCount > 0 && describeClearedButtons(after, group, clearedCount),
    describeLostCalibrations(data, devices),
  ];
  return {
    title: `Move ${devices.length === 1 ? names : formatCount(devices.length, 'device')} to ${group.name}?`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: 'Move',
  };
}
