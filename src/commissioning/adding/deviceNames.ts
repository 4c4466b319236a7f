import type { DeviceType } from '../../domain/records/schemas';

const TYPE_NAMES: Record<DeviceType, string> = {
  fixture: 'Fixture',
  ceilingSensor: 'Sensor',
  batteryCeilingSensor: 'Battery sensor',
  wallSwitch: 'Switch',
  pirWallSwitch: 'PIR switch',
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

/** Four hex digits of a device UUID. Some firmware pads a short hardware ID with zeros. */
export function getShortId(uuid: string): string {
  return uuid
    .replace(/(0000)+$/, '')
    .slice(-4)
    .padStart(4, '0')
    .toUpperCase();
}

/** Before provisioning, the advertised name is the only hint at what a device is. */
export function guessDeviceType(advertisedName: string | null): DeviceType | null {
  return TYPE_HINTS.find(([pattern]) => pattern.test(advertisedName ?? ''))?.[1] ?? null;
}

/** For example "Fixture 4F2A", or "Device 4F2A" while the type is unknown. */
export function createDefaultName(type: DeviceType | null, uuid: string): string {
  return `${type === null ? 'Device' : TYPE_NAMES[type]} ${getShortId(uuid)}`;
}
