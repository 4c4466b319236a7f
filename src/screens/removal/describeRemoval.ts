import { isBatteryPowered } from '../../domain/devices/capabilities';
import { listDevicesRemovedWith } from '../../domain/edits/removalEdits';
import { formatCount, formatList } from '../../domain/labels';
import { findGroupCalibratedBy } from '../../domain/planning/daylightLimitations';
import type { Device } from '../../domain/records/schemas';
import { getFullGroupName } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { groupBy } from '../../runtime/groupBy';
import type { ConfirmationOptions } from '../../ui/overlays/overlayContext';
import { describeWaking } from '../findings/findingTexts';

const MAX_SWITCH_NAME_COUNT = 5;

function formatNames(records: { name: string }[]): string {
  return formatList(records.map(({ name }) => `“${name}”`));
}

function describeSubject(devices: Device[]): string {
  return devices.length === 1 ? formatNames(devices) : formatCount(devices.length, 'device');
}

/** "button 1 of “Door Switch”", for each switch that stays and has a button for one of `removed`. */
function listLostButtons(data: ZoneData, removed: Device[]): string[] {
  const removedIds = new Set(removed.map(({ id }) => id));
  const bindings = [...data.bindings.values()].filter(
    ({ switchDeviceId, targetId }) => removedIds.has(targetId) && !removedIds.has(switchDeviceId),
  );
  return [...groupBy(bindings, ({ switchDeviceId }) => switchDeviceId)].flatMap(([id, own]) => {
    const device = data.devices.get(id);
    if (!device) return [];
    const numbers = own.map(({ button }) => String(button)).sort();
    const noun = `${device.kinetic ? 'rocker' : 'button'}${numbers.length > 1 ? 's' : ''}`;
    return `${noun} ${formatList(numbers, numbers.length)} of “${device.name}”`;
  });
}

export function describeLostCalibrations(data: ZoneData, devices: Device[]): string | false {
  const groups = devices.flatMap((device) => {
    const group = findGroupCalibratedBy(data, device);
    return group ? { name: getFullGroupName(data, group) } : [];
  });
  return (
    groups.length > 0 &&
    `${formatNames(groups)} will stop dimming with daylight until calibrated again.`
  );
}

/** One sentence for each kind of thing that goes with `chosen`. */
function describeLosses(data: ZoneData, chosen: Device[]): (string | false)[] {
  const removed = listDevicesRemovedWith(data, chosen);
  const others = removed.filter(({ id }) => chosen.every((each) => each.id !== id));
  const outputs = others.filter(({ kinetic }) => !kinetic);
  const switches = others.filter(({ kinetic }) => kinetic);
  const buttons = listLostButtons(data, removed);
  return [
    outputs.length > 0 && `This also removes ${formatNames(outputs)}, in the same unit.`,
    switches.length > 0 &&
      `This also removes ${formatNames(switches)}, which ${chosen.length === 1 ? 'it receives' : 'they receive'}. To keep a switch, change its light first.`,
    describeLostCalibrations(data, removed),
    buttons.length > 0 && `This clears ${formatList(buttons, MAX_SWITCH_NAME_COUNT)}.`,
  ];
}

function describeSleepers(devices: Device[]): string | false {
  const sleepers = devices.filter((device) => !device.kinetic && isBatteryPowered(device));
  const [first] = sleepers;
  if (!first) return false;
  return devices.length === 1
    ? `It must be awake. ${describeWaking(first)}`
    : `${formatNames(sleepers)} must be awake.`;
}

export function describeRemoval(data: ZoneData, chosen: Device[]): ConfirmationOptions {
  const removedCount = listDevicesRemovedWith(data, chosen).length;
  const kineticCount = chosen.filter(({ kinetic }) => kinetic).length;
  const sentences = [
    kineticCount < chosen.length &&
      `${chosen.length === 1 ? 'It' : 'Each one'} is reset, loses its settings, and can then be added to any zone.`,
    kineticCount > 0 && 'To add an EnOcean switch again, you need its label.',
    ...describeLosses(data, chosen),
    describeSleepers(chosen),
  ];
  return {
    title: `Remove ${describeSubject(chosen)}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: removedCount > 1 ? `Remove ${removedCount} devices` : 'Remove device',
    isDestructive: true,
  };
}

export function describeForcedRemoval(data: ZoneData, chosen: Device[]): ConfirmationOptions {
  const sentences = [
    `${chosen.length === 1 ? 'It' : 'Each one'} leaves this zone without being reset.`,
    ...describeLosses(data, chosen),
    'If it still works and answers later, it comes back by itself, with its groups and buttons.',
  ];
  return {
    title: `Force remove ${describeSubject(chosen)}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Force remove',
    isDestructive: true,
  };
}
