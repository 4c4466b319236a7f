import { getShortId, resolveShortId } from '../../domain/devices/shortId';
import type { Device, DeviceType } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';

const TYPE_NAMES: Record<DeviceType, string> = {
  fixture: 'Fixture',
  ceilingSensor: 'Sensor',
  batteryCeilingSensor: 'Battery sensor',
  wallSwitch: 'Switch',
  pirWallSwitch: 'PIR switch',
  kineticSwitch: 'Switch',
  bridge: 'Bridge',
  unsupported: 'Device',
};

/** The first match wins, so that "Light Switch" is a switch. */
const TYPE_HINTS: [RegExp, DeviceType][] = [
  [/bridge|gateway/i, 'bridge'],
  [/\bpir\b.*(switch|wall)|(switch|wall).*\bpir\b/i, 'pirWallSwitch'],
  [/switch|dimmer|keypad/i, 'wallSwitch'],
  [/fixture|luminaire|troffer|panel|lamp|bulb|light|\bled\b/i, 'fixture'],
  [/batt.*sensor|sensor.*batt/i, 'batteryCeilingSensor'],
  [/sensor|occupancy|\bpir\b/i, 'ceilingSensor'],
];

/** Before provisioning, the advertised name is the only hint at what a device is. */
export function guessDeviceType(advertisedName: string | null): DeviceType | null {
  return TYPE_HINTS.find(([pattern]) => pattern.test(advertisedName ?? ''))?.[1] ?? null;
}

/** For example "Fixture 4F2A", or "Device 4F2A" while the type is unknown. */
export function createDefaultName(type: DeviceType | null, shortId: string): string {
  return `${type === null ? 'Device' : TYPE_NAMES[type]} ${shortId}`;
}

/**
 * A default name that no other node's device has: short IDs can collide, and the next is then
 * "Fixture 4F2A-2". A space and a number are left for the outputs of one node.
 */
export function createUniqueDefaultName(data: ZoneData, type: DeviceType, uuid: string): string {
  const otherDevices = [...data.devices.values()].filter(({ node }) => node.macOrUuid !== uuid);
  const takenNames = new Set(otherDevices.map(({ name }) => name));
  const baseName = createDefaultName(type, resolveShortId(data, uuid));
  let name = baseName;
  for (let number = 2; takenNames.has(name); number++) name = `${baseName}-${number}`;
  return name;
}

export function hasDefaultName({ name, type, node }: Device): boolean {
  return name.replace(/-\d+$/, '') === createDefaultName(type, getShortId(node));
}
