import type { NodeRecord } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

/** The largest prime below 2^16. */
const SHORT_ID_MODULUS = 65_521n;

/** Four hex digits that change with each octet of `uuid`, since firmware can vary any part of it. */
export function createShortId(uuid: string): string {
  return (BigInt(`0x${uuid}`) % SHORT_ID_MODULUS).toString(16).padStart(4, '0').toUpperCase();
}

/** Formats 1 and 2 showed the UUID's last digits before any zero padding. Names and drawings hold them. */
function createLegacyShortId(uuid: string): string {
  return uuid
    .replace(/(0000)+$/, '')
    .slice(-4)
    .padStart(4, '0')
    .toUpperCase();
}

export function getShortId({ shortId, macOrUuid }: NodeRecord): string {
  return shortId ?? createLegacyShortId(macOrUuid);
}

/** For an unprovisioned device. One that the zone still lists keeps its short ID. */
export function resolveShortId({ nodes }: ZoneData, uuid: string): string {
  const node = [...nodes.values()].find(({ macOrUuid }) => macOrUuid === uuid);
  return node ? getShortId(node) : createShortId(uuid);
}
