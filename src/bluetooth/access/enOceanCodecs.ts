import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { ENOCEAN_MESSAGES } from '../../mesh/tables/enOcean';
import { type Codecs, emptyLayout } from './codec';
import type { FieldReader } from './FieldReader';
import type { FieldWriter } from './FieldWriter';

/** All four messages have this opcode: 0xF4, followed by Silvair's company ID. */
const code = 0xf43601;
const KEY_BYTE_COUNT = 16;
const ADDRESS_BYTE_COUNT = 6;
const STATUS_CODES = { set: 0, notSet: 1, error: 2 };

/** The address is little-endian, which is the reverse of the label. */
function writeAddress(writer: FieldWriter, address: string): void {
  writer.writeList('address', 8, hexToBytes(address).reverse());
}

function readAddress(reader: FieldReader): string {
  return bytesToHex(Uint8Array.from(reader.readList(ADDRESS_BYTE_COUNT, 8)).reverse());
}

export const enOceanCodecs: Codecs<keyof typeof ENOCEAN_MESSAGES> = {
  ENOCEAN_PROXY_GET: { code, subOpcode: 0, ...emptyLayout },
  ENOCEAN_PROXY_SET: {
    code,
    subOpcode: 1,
    write: (writer, { key, address }) => {
      writer.writeList('key', 8, hexToBytes(key));
      writeAddress(writer, address);
    },
    read: (reader) => ({
      key: bytesToHex(Uint8Array.from(reader.readList(KEY_BYTE_COUNT, 8))),
      address: readAddress(reader),
    }),
  },
  ENOCEAN_PROXY_DELETE: { code, subOpcode: 2, ...emptyLayout },
  ENOCEAN_PROXY_STATUS: {
    code,
    subOpcode: 3,
    write: (writer, params) => {
      writer.writeUint('status', 8, STATUS_CODES[params.status]);
      if (params.status === 'set') writeAddress(writer, params.address);
    },
    read: (reader) => {
      const status = reader.readEnum('status', 8, STATUS_CODES);
      return status === 'set' ? { status, address: readAddress(reader) } : { status };
    },
  },
};
