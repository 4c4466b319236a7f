// The installer's words that the screens, the energy code check and the report share.
import type { Device, DeviceType, RoomType, SwitchBinding } from './records/schemas';

export const DEVICE_TYPE_LABELS: Record<DeviceType, string> = {
  fixture: 'Fixture',
  ceilingSensor: 'Ceiling sensor',
  batteryCeilingSensor: 'Battery ceiling sensor',
  wallSwitch: 'Wall switch',
  pirWallSwitch: 'PIR wall switch',
  kineticSwitch: 'EnOcean switch',
  bridge: 'Bridge',
  unsupported: 'Not supported',
};

/** The word for a device within a sentence. Types with one word can replace each other. */
export const DEVICE_NOUNS: Record<DeviceType, string> = {
  fixture: 'fixture',
  ceilingSensor: 'sensor',
  batteryCeilingSensor: 'sensor',
  wallSwitch: 'switch',
  pirWallSwitch: 'switch',
  kineticSwitch: 'switch',
  bridge: 'bridge',
  unsupported: 'device',
};

export const ROOM_TYPE_LABELS: Record<RoomType, string> = {
  privateOffice: 'Private office',
  openOffice: 'Open office',
  conferenceRoom: 'Conference room',
  classroom: 'Classroom',
  corridor: 'Corridor',
  stairwell: 'Stairwell',
  restroom: 'Restroom',
  storage: 'Storage',
  warehouseAisle: 'Warehouse aisle',
  outdoor: 'Outdoor',
  other: 'Other',
};

export const BUTTON_ACTION_LABELS: Record<SwitchBinding['action'], string> = {
  toggle: 'Toggle',
  on: 'Turn on',
  off: 'Turn off',
  dimUp: 'Dim up',
  dimDown: 'Dim down',
  switchAndDim: 'Switch and dim',
  recall: 'Recall',
};

const DEVICE_CATEGORIES: { types: DeviceType[]; singular: string; plural: string }[] = [
  { types: ['fixture'], singular: 'light', plural: 'lights' },
  { types: ['ceilingSensor', 'batteryCeilingSensor'], singular: 'sensor', plural: 'sensors' },
  {
    types: ['wallSwitch', 'pirWallSwitch', 'kineticSwitch'],
    singular: 'switch',
    plural: 'switches',
  },
  { types: ['bridge'], singular: 'bridge', plural: 'bridges' },
  { types: ['unsupported'], singular: 'unsupported device', plural: 'unsupported devices' },
];

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C", or "A, B, C and 4 more". */
export function formatList(names: readonly string[], maxNameCount = 3): string {
  const hiddenCount = names.length - maxNameCount;
  const items = hiddenCount > 0 ? [...names.slice(0, maxNameCount), `${hiddenCount} more`] : names;
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** For a title: "A and B", or "A and 5 more". */
export function formatShortList(names: readonly string[]): string {
  return formatList(names, names.length > 2 ? 1 : 2);
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "8 lights · 1 sensor · 1 switch". */
export function describeDevices(devices: readonly Device[]): string {
  const counts = DEVICE_CATEGORIES.map(({ types, singular, plural }) => {
    const count = devices.filter((device) => types.includes(device.type)).length;
    return count > 0 && formatCount(count, singular, plural);
  });
  return joinDetails(...counts) || 'No devices yet';
}

export function formatAddress(address: number): string {
  return `${address} (0x${address.toString(16).toUpperCase().padStart(4, '0')})`;
}
