import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import {
  type AccessMessage,
  type AccessOpcode,
  hasTid,
  type ParamsOf,
  STATUS_OPCODES,
} from '../../mesh/messages';
import { isVendorModelId } from '../../mesh/models';
import type { Codec, Codecs } from './codec';
import { configCodecs } from './configCodecs';
import { enOceanCodecs } from './enOceanCodecs';
import { FieldReader, MalformedAccessPduError } from './FieldReader';
import { FieldWriter } from './FieldWriter';
import { genericCodecs } from './genericCodecs';
import { heartbeatCodecs } from './heartbeatCodecs';
import { lightingCodecs } from './lightingCodecs';
import { modelConfigCodecs } from './modelConfigCodecs';
import { sceneAndTimeCodecs } from './sceneAndTimeCodecs';
import { sensorCodecs } from './sensorCodecs';
import { readTransitionTime, writeTransitionTime } from './units';
import { vendorCodecs } from './vendorCodecs';

/** Mesh Protocol 1.1, section 3.7.2. */
const MAX_ACCESS_PDU_BYTE_COUNT = 380;
const RESERVED_OPCODE = 0x7f;

export interface EncodeOptions {
  /** Defaults to true. A message that has no unacknowledged form ignores it. */
  isAcknowledged?: boolean;
  /** The transaction identifier, for a message that has one. Defaults to 0. */
  tid?: number;
}

export type DecodedAccessMessage = AccessMessage & {
  /** True for a request that asks for a status. */
  isAcknowledged: boolean;
  tid?: number;
};

type KnownOpcode = Exclude<AccessOpcode, 'UNKNOWN'>;

const CODECS: Codecs<KnownOpcode> = {
  ...configCodecs,
  ...modelConfigCodecs,
  ...heartbeatCodecs,
  ...genericCodecs,
  ...lightingCodecs,
  ...sceneAndTimeCodecs,
  ...sensorCodecs,
  ...vendorCodecs,
  ...enOceanCodecs,
};

const OPCODES_BY_CODE = new Map<number, KnownOpcode[]>();
for (const opcode of Object.keys(CODECS) as KnownOpcode[]) {
  const { code, unacknowledgedCode, vendorModelCode } = CODECS[opcode];
  for (const form of [code, unacknowledgedCode, vendorModelCode]) {
    if (form !== undefined)
      OPCODES_BY_CODE.set(form, [...(OPCODES_BY_CODE.get(form) ?? []), opcode]);
  }
}

/** Throws a `RangeError` for a parameter that the message cannot hold. */
export function encodeAccessPdu(
  message: AccessMessage,
  { isAcknowledged = true, tid = 0 }: EncodeOptions = {},
): Uint8Array {
  if (message.opcode === 'UNKNOWN') return hexToBytes(message.params.pdu);
  const writer = new FieldWriter();
  writeParams(writer, message.opcode, message.params);
  if (hasTid(message.opcode)) {
    writer.writeUint('tid', 8, tid);
    if ('transitionMs' in message.params && message.params.transitionMs !== undefined) {
      writeTransitionTime(writer, message.params.transitionMs);
      writer.writeUint('delay', 8, 0);
    }
  }
  const code = selectCode(CODECS[message.opcode], message.params, isAcknowledged);
  return concatBytes(encodeOpcode(code), writer.toBytes());
}

/**
 * Decodes a request, a command or a status. Throws a `MalformedAccessPduError` for a wrong length or
 * a prohibited value; a message that the app does not use decodes as `UNKNOWN`.
 */
export function decodeAccessPdu(bytes: Uint8Array): DecodedAccessMessage {
  const { code, byteCount } = decodeOpcode(bytes);
  const opcode = OPCODES_BY_CODE.get(code)?.find((name) => {
    const { subOpcode } = CODECS[name];
    return subOpcode === undefined || subOpcode === bytes[byteCount];
  });
  if (opcode === undefined) return createUnknownMessage(bytes);

  const codec = CODECS[opcode];
  const reader = new FieldReader(bytes.subarray(byteCount));
  if (codec.subOpcode !== undefined) reader.skipBits(8);
  const params = codec.read(reader, code === codec.vendorModelCode);
  if (params === null) return createUnknownMessage(bytes);

  const tid = hasTid(opcode) ? reader.readUint(8) : undefined;
  const transition = tid === undefined ? {} : readTransition(reader);
  if (reader.remainingByteCount > 0) {
    throw new MalformedAccessPduError(`${opcode} has ${reader.remainingByteCount} trailing bytes`);
  }
  // TypeScript cannot relate `opcode` to the type of the `params` that its own codec returned.
  return {
    opcode,
    params: { ...params, ...transition },
    isAcknowledged: opcode in STATUS_OPCODES && code !== codec.unacknowledgedCode,
    ...(tid !== undefined && { tid }),
  } as DecodedAccessMessage;
}

function writeParams<Name extends KnownOpcode>(
  writer: FieldWriter,
  opcode: Name,
  params: ParamsOf<Name>,
): void {
  const codec = CODECS[opcode];
  if (codec.subOpcode !== undefined) writer.writeUint('subOpcode', 8, codec.subOpcode);
  codec.write(writer, params);
}

function selectCode(codec: Codec<unknown>, params: object, isAcknowledged: boolean): number {
  if ('modelId' in params && isVendorModelId(Number(params.modelId))) {
    return codec.vendorModelCode ?? codec.code;
  }
  return isAcknowledged ? codec.code : (codec.unacknowledgedCode ?? codec.code);
}

function encodeOpcode(code: number): Uint8Array {
  if (code <= 0xff) return Uint8Array.of(code);
  if (code <= 0xffff) return Uint8Array.of(code >> 8, code & 0xff);
  return Uint8Array.of(code >> 16, (code >> 8) & 0xff, code & 0xff);
}

/** The two high bits of the first byte give the opcode's length (Mesh Protocol 1.1, section 3.7.2.1). */
function decodeOpcode(bytes: Uint8Array): { code: number; byteCount: number } {
  const firstByte = bytes[0] ?? 0;
  const byteCount = Math.max(1, firstByte >> 6);
  if (bytes.length < byteCount || bytes.length > MAX_ACCESS_PDU_BYTE_COUNT) {
    throw new MalformedAccessPduError(
      `Access PDU must have ${byteCount}..${MAX_ACCESS_PDU_BYTE_COUNT} bytes, got ${bytes.length}`,
    );
  }
  if (firstByte === RESERVED_OPCODE) throw new MalformedAccessPduError('Opcode 0x7f is reserved');
  const code = bytes.subarray(0, byteCount).reduce((value, byte) => value * 256 + byte, 0);
  return { code, byteCount };
}

function readTransition(reader: FieldReader): { transitionMs?: number } {
  if (reader.remainingByteCount === 0) return {};
  const transitionMs = readTransitionTime(reader);
  reader.skipBits(8); // Delay.
  return transitionMs === null ? {} : { transitionMs };
}

function createUnknownMessage(bytes: Uint8Array): DecodedAccessMessage {
  const pdu = bytesToHex(bytes);
  return { opcode: 'UNKNOWN', params: { pdu }, isAcknowledged: false };
}
