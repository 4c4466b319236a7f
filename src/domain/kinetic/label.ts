// The label of an EnOcean PTM 215B or 216B. Its code holds fields that are joined by "+", such as
// 30S<address>+Z<key>+30P<ordering code>+2P<revision>+S<serial number>.
import type { EnOceanCredentials } from '../../mesh/tables/enOcean';

const ADDRESS_PREFIX = '30s';
const KEY_PREFIX = 'z';
const ADDRESS_PATTERN = /^[0-9a-f]{12}$/;
const ZIGBEE_ADDRESS_PATTERN = /^[0-9a-f]{8}$/;
const KEY_PATTERN = /^[0-9a-f]{32}$/;
/** What people and keyboards put between digits. */
const SEPARATORS = /[\s:.\p{Pd}\p{Cc}\p{Cf}]/gu;

export type LabelProblem = 'notALabel' | 'damaged' | 'zigbee' | 'invalidAddress' | 'invalidKey';

/** The message never holds the input, which may be a key. */
export class LabelError extends Error {
  constructor(readonly code: LabelProblem) {
    super(`EnOcean label was rejected with code=${code}`);
    this.name = 'LabelError';
  }
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toLowerCase();
}

/** Accepts the field with or without its prefix. Hex has no letter O, so that is a zero. */
function readDigits(text: string, prefix: string): string {
  return normalizeText(text)
    .replace(new RegExp(`^(${prefix}|0x)`), '')
    .replaceAll('o', '0');
}

/** Whether `text` has the fields of a whole label, and is not only an address or a key. */
export function isWholeLabel(text: string): boolean {
  return text.includes('+');
}

/** Parses the text of a label's code. Throws a `LabelError`. */
export function parseLabel(text: string): EnOceanCredentials {
  const fields = normalizeText(text).split('+');
  const addressField = fields.find((field) => field.startsWith(ADDRESS_PREFIX));
  const keyField = fields.find((field) => field.startsWith(KEY_PREFIX));
  if (addressField === undefined) throw new LabelError('notALabel');

  const address = readDigits(addressField, ADDRESS_PREFIX);
  const key = readDigits(keyField ?? '', KEY_PREFIX);
  if (!KEY_PATTERN.test(key)) throw new LabelError('damaged');
  if (ZIGBEE_ADDRESS_PATTERN.test(address)) throw new LabelError('zigbee');
  if (!ADDRESS_PATTERN.test(address)) throw new LabelError('damaged');
  return { address, key };
}

/** Parses a typed address and key. Either text may be a whole label. Throws a `LabelError`. */
export function parseCredentials(addressText: string, keyText: string): EnOceanCredentials {
  const labelText = [addressText, keyText].find(isWholeLabel);
  if (labelText !== undefined) return parseLabel(labelText);

  const address = readDigits(addressText, ADDRESS_PREFIX);
  const key = readDigits(keyText, KEY_PREFIX);
  // Bluetooth modules have addresses from E215, so such a short one is unfinished.
  if (ZIGBEE_ADDRESS_PATTERN.test(address) && !address.startsWith('e215')) {
    throw new LabelError('zigbee');
  }
  if (!ADDRESS_PATTERN.test(address)) throw new LabelError('invalidAddress');
  if (!KEY_PATTERN.test(key)) throw new LabelError('invalidKey');
  return { address, key };
}

/** "E215 0150 0100". */
export function formatSwitchAddress(address: string): string {
  return address.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}
