/** Proxy configuration messages (Mesh Protocol 1.1, section 6.6). */
import { concatBytes } from '@noble/hashes/utils.js';

import { checkLength, encodeUint, PduError, readUint, splitBytes } from '../bytes';

export type FilterType = 'accept' | 'reject';

export type ProxyConfiguration =
  | { kind: 'setFilterType'; filterType: FilterType }
  | { kind: 'addAddresses' | 'removeAddresses'; addresses: number[] }
  | { kind: 'filterStatus'; filterType: FilterType; listSize: number };

const Opcode = { setFilterType: 0, addAddresses: 1, removeAddresses: 2, filterStatus: 3 } as const;
const FILTER_TYPES: readonly FilterType[] = ['accept', 'reject'];

export function encodeProxyConfiguration(message: ProxyConfiguration): Uint8Array {
  const opcode = Opcode[message.kind];
  switch (message.kind) {
    case 'setFilterType':
      return Uint8Array.of(opcode, FILTER_TYPES.indexOf(message.filterType));
    case 'addAddresses':
    case 'removeAddresses':
      return concatBytes(
        Uint8Array.of(opcode),
        ...message.addresses.map((address) => encodeUint(address, 2)),
      );
    case 'filterStatus':
      return Uint8Array.of(
        opcode,
        FILTER_TYPES.indexOf(message.filterType),
        ...encodeUint(message.listSize, 2),
      );
  }
}

export function decodeProxyConfiguration(pdu: Uint8Array): ProxyConfiguration {
  const opcode = readUint(pdu, 0, 1);
  switch (opcode) {
    case Opcode.setFilterType:
      checkLength('Set Filter Type', pdu, 2);
      return { kind: 'setFilterType', filterType: readFilterType(pdu) };
    case Opcode.addAddresses:
      return { kind: 'addAddresses', addresses: readAddresses(pdu) };
    case Opcode.removeAddresses:
      return { kind: 'removeAddresses', addresses: readAddresses(pdu) };
    case Opcode.filterStatus:
      checkLength('Filter Status', pdu, 4);
      return {
        kind: 'filterStatus',
        filterType: readFilterType(pdu),
        listSize: readUint(pdu, 2, 2),
      };
    default:
      throw new PduError(`Unsupported proxy configuration opcode=${opcode}`);
  }
}

function readFilterType(pdu: Uint8Array): FilterType {
  const value = readUint(pdu, 1, 1);
  const filterType = FILTER_TYPES[value];
  if (filterType === undefined) throw new PduError(`FilterType must be 0 or 1, got ${value}`);
  return filterType;
}

function readAddresses(pdu: Uint8Array): number[] {
  return splitBytes(pdu.subarray(1), 2).map((address) => readUint(address, 0, 2));
}
