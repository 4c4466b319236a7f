import type { ParamsOf } from '../../mesh/messages';
import type { ButtonAction, VENDOR_MESSAGES } from '../../mesh/tables/vendor';
import { type Codecs, createUintLayout, emptyLayout, type Layout } from './codec';
import type { FieldReader } from './FieldReader';
import type { FieldWriter } from './FieldWriter';

const IP_ADDRESS_BYTE_COUNT = 4;
const MAC_ADDRESS_BYTE_COUNT = 6;
const BUTTON_ACTION_CODES: Record<ButtonAction, number> = {
  none: 0,
  toggle: 1,
  on: 2,
  off: 3,
  dimUp: 4,
  dimDown: 5,
  recall: 6,
};

function writeAddress(writer: FieldWriter, name: string, bytes: number[], byteCount: number): void {
  if (bytes.length !== byteCount) {
    throw new RangeError(`${name} must have ${byteCount} bytes, got ${bytes.length}`);
  }
  writer.writeList(name, 8, bytes);
}

function readIpAddress(reader: FieldReader): string {
  return reader.readList(IP_ADDRESS_BYTE_COUNT, 8).join('.');
}

function readMacAddress(reader: FieldReader): string {
  return reader
    .readList(MAC_ADDRESS_BYTE_COUNT, 8)
    .map((byte) => byte.toString(16).toUpperCase().padStart(2, '0'))
    .join(':');
}

const buttonActionLayout: Layout<ParamsOf<'BUTTON_ACTION_SET'>> = {
  write: (writer, { button, action, sceneNumber }) => {
    writer.writeUint('button', 8, button);
    writer.writeUint('action', 8, BUTTON_ACTION_CODES[action]);
    writer.writeUint('sceneNumber', 16, sceneNumber);
  },
  read: (reader) => ({
    button: reader.readUint(8),
    action: reader.readEnum('action', 8, BUTTON_ACTION_CODES),
    sceneNumber: reader.readUint(16),
  }),
};

/** The project's own vendor model. An opcode is one byte followed by the company ID 0xFFFF. */
export const vendorCodecs: Codecs<keyof typeof VENDOR_MESSAGES> = {
  BRIDGE_INFO_GET: { code: 0xc1ffff, ...emptyLayout },
  BRIDGE_INFO_STATUS: {
    code: 0xc2ffff,
    write: (writer, params) => {
      for (const name of ['ip', 'mask', 'gateway', 'dns'] as const) {
        writeAddress(writer, name, params[name].split('.').map(Number), IP_ADDRESS_BYTE_COUNT);
      }
      const macBytes = params.mac.split(':').map((digits) => parseInt(digits, 16));
      writeAddress(writer, 'mac', macBytes, MAC_ADDRESS_BYTE_COUNT);
    },
    read: (reader) => ({
      ip: readIpAddress(reader),
      mask: readIpAddress(reader),
      gateway: readIpAddress(reader),
      dns: readIpAddress(reader),
      mac: readMacAddress(reader),
    }),
  },
  BUTTON_ACTION_GET: { code: 0xc3ffff, ...createUintLayout('button', 8) },
  BUTTON_ACTION_SET: { code: 0xc4ffff, ...buttonActionLayout },
  BUTTON_ACTION_STATUS: { code: 0xc5ffff, ...buttonActionLayout },
};
