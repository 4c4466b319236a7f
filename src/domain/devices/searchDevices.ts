import { formatAddress } from '../labels';
import { normalizeNameForMatch } from '../names';
import type { Device } from '../records/schemas';
import { listDeviceGroups } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { getShortId } from './shortId';

function splitWords(text: string): string[] {
  return normalizeNameForMatch(text)
    .split(/[\s()]+/)
    .filter(Boolean);
}

/** 0 is the best match. Null for a device that does not match. */
function rankDevice(data: ZoneData, device: Device, words: string[]): number | null {
  const phrase = words.join(' ');
  const name = splitWords(device.name).join(' ');
  const { node } = device;
  const identifiers = splitWords(`${getShortId(node)} ${formatAddress(node.unicastAddress)}`);
  // Whole identifiers only: the "4" of "Light 4" is in a quarter of them.
  if (name === phrase || words.every((word) => identifiers.includes(word))) return 0;

  const groupNames = listDeviceGroups(data, device).map((group) => group.name);
  const names = splitWords([...groupNames, name].join(' ')).join(' ');
  if (names.includes(phrase)) return 1;
  return words.every((word) => names.includes(word) || identifiers.includes(word)) ? 2 : null;
}

/**
 * The devices that have each word of `searchText` in their name or a group's name, or as their short
 * ID or address. A whole name comes first, then the words in their order; ties keep the given order.
 */
export function searchDevices(data: ZoneData, devices: Device[], searchText: string): Device[] {
  const words = splitWords(searchText);
  if (words.length === 0) return devices;
  return devices
    .flatMap((device) => {
      const rank = rankDevice(data, device, words);
      return rank === null ? [] : { device, rank };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ device }) => device);
}
