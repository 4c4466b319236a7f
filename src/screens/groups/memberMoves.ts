import { isLight } from '../../domain/devices/capabilities';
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

/** What moving sensors and switches from their groups into `group` changes. */
export function describeMoves(
  data: ZoneData,
  devices: Device[],
  group: Group,
): ConfirmationOptions {
  const leftGroups = new Set(devices.flatMap((device) => listDeviceGroups(data, device)));
  const leftNames = formatList([...leftGroups].map(({ name }) => name));
  const followsMove = devices.flatMap((device) =>
    listSwitchBindings(data, device).map(({ targetId }) => device.groupIds.includes(targetId)),
  );
  const followingCount = followsMove.filter(Boolean).length;
  const stayingCount = followsMove.length - followingCount;
  const names = formatList(devices.map(({ name }) => `“${name}”`));
  const sentences = [
    `A sensor or switch works in one group, so ${names} will leave ${leftNames}.`,
    followingCount > 0 &&
      `${formatCount(followingCount, 'button')} will control ${group.name} instead.`,
    stayingCount > 0 &&
      `${formatCount(stayingCount, 'button')} set to a scene or to other lights will stay so.`,
    describeLostCalibrations(data, devices),
  ];
  return {
    title: `Move ${devices.length === 1 ? names : formatCount(devices.length, 'device')} to ${group.name}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Move',
  };
}
