import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { decodeAccessPdu, encodeAccessPdu } from '../../../src/bluetooth/access/accessPdu';
import { MalformedAccessPduError } from '../../../src/bluetooth/access/FieldReader';
import type { AccessMessage } from '../../../src/mesh/messages';
import { VENDOR_MODEL_ID } from '../../../src/mesh/models';
import { FIRMWARE_EXCHANGES } from './firmwareExchanges';

const decodeHex = (hex: string) => decodeAccessPdu(hexToBytes(hex));
const encodeToHex = (...input: Parameters<typeof encodeAccessPdu>) =>
  bytesToHex(encodeAccessPdu(...input));

describe('recorded firmware', () => {
  it.each(FIRMWARE_EXCHANGES)('encodes the request of $name', ({ request }) => {
    expect(encodeToHex(request.message, { tid: request.tid })).toBe(request.hex);
  });

  it.each(FIRMWARE_EXCHANGES)('decodes the request of $name', ({ request }) => {
    expect(decodeHex(request.hex)).toEqual({
      ...request.message,
      tid: request.tid,
      isAcknowledged: true,
    });
  });

  it.each(FIRMWARE_EXCHANGES)('decodes the reply to $name', ({ reply }) => {
    expect(decodeHex(reply.hex)).toEqual({ ...reply.message, isAcknowledged: false });
  });

  it.each([
    ['80250a', 'CONFIG_NETWORK_TRANSMIT_STATUS', { retransmitCount: 2, retransmitIntervalMs: 20 }],
    [
      '823d44000000000000',
      'TIME_ZONE_STATUS',
      { utcOffsetMinutes: 60, newUtcOffsetMinutes: -960, changeTimeMs: null },
    ],
  ])('decodes %s as %s', (hex, opcode, params) => {
    expect(decodeHex(hex)).toEqual({ opcode, params, isAcknowledged: false });
  });
});

describe('encodeAccessPdu', () => {
  it('uses the unacknowledged opcode when no status is expected', () => {
    const message = { opcode: 'ON_OFF_SET', params: { isOn: true } } as const;

    expect(encodeToHex(message, { isAcknowledged: false, tid: 0x2a })).toBe('8203' + '01' + '2a');
  });

  it('keeps the opcode of a message that has no unacknowledged form', () => {
    expect(encodeToHex({ opcode: 'TIME_GET', params: {} }, { isAcknowledged: false })).toBe('8237');
  });

  it('uses the vendor opcode and puts the company ID first for a vendor model', () => {
    const params = { elementAddress: 2, modelId: VENDOR_MODEL_ID };

    expect(encodeToHex({ opcode: 'CONFIG_SUBSCRIPTION_GET', params })).toBe(
      '802b' + '0200' + 'ffff' + '0100',
    );
  });

  it.each([
    [6200, '3e'],
    [6300, '3e'],
    [7000, '47'],
    [120_000, '8c'],
    [3_600_000, 'c6'],
  ])('rounds a transition of %d ms to the byte %s', (transitionMs, expectedHex) => {
    const hex = encodeToHex({ opcode: 'ON_OFF_SET', params: { isOn: true, transitionMs } });

    expect(hex).toBe(`82020100${expectedHex}00`);
  });

  it('encodes a negative level change in two’s complement', () => {
    expect(encodeToHex({ opcode: 'LEVEL_MOVE_SET', params: { deltaLevel: -20 } })).toBe(
      '820b' + 'cdcc' + '00',
    );
  });

  it('encodes a button action behind the vendor opcode', () => {
    const params = { button: 2, action: 'recall', sceneNumber: 0x0105 } as const;

    expect(encodeToHex({ opcode: 'BUTTON_ACTION_SET', params })).toBe(
      'c4ffff' + '02' + '06' + '0501',
    );
  });

  it.each<[string, AccessMessage]>([
    ['level must be 0..100, got 101', { opcode: 'LIGHT_LIGHTNESS_SET', params: { level: 101 } }],
    ['level must be 0..100, got NaN', { opcode: 'LIGHT_LIGHTNESS_SET', params: { level: NaN } }],
    [
      'cctK must be 800..20000, got 500',
      { opcode: 'LIGHT_CTL_SET', params: { level: 1, cctK: 500 } },
    ],
    ['sceneNumber must be 1..65535, got 0', { opcode: 'SCENE_STORE', params: { sceneNumber: 0 } }],
    ['ttl must be 2..127, got 1', { opcode: 'CONFIG_DEFAULT_TTL_SET', params: { ttl: 1 } }],
    ['index must be 0..15, got 16', { opcode: 'SCHEDULER_ACTION_GET', params: { index: 16 } }],
  ])('refuses a value out of range: %s', (expectedError, message) => {
    expect(() => encodeAccessPdu(message)).toThrow(new RangeError(expectedError));
  });

  it('keeps every whole level through the 16-bit lightness', () => {
    for (let level = 0; level <= 100; level++) {
      const pdu = encodeAccessPdu({ opcode: 'LIGHT_LIGHTNESS_STATUS', params: { level } });
      expect(decodeAccessPdu(pdu).params).toEqual({ level });
    }
  });
});

describe('decodeAccessPdu', () => {
  it('keeps the precision of a lightness that is no whole level', () => {
    expect(decodeHex('824e3200').params).toEqual({ level: 50 / 655.35 });
  });

  it('reports an unknown remaining time as null', () => {
    expect(decodeHex('8204' + '00' + '01' + '3f').params).toMatchObject({ remainingMs: null });
  });

  it('reads each known sensor property and skips the others', () => {
    const [motion, temperature, lux] = ['4008' + '64', 'e009' + '2a', 'c409' + '50c300'];

    expect(decodeHex(`52${motion}${temperature}${lux}`).params).toEqual({
      motionPct: 50,
      lux: 500,
    });
  });

  it('reports a sensor value with all bits set as unknown', () => {
    expect(decodeHex('52' + 'c409' + 'ffffff').params).toEqual({ lux: null });
  });

  it('formats the addresses of a bridge with their separators', () => {
    const hex = 'c2ffff' + 'c0a80114' + 'ffffff00' + 'c0a80101' + '08080404' + 'a4cf120b00fe';

    expect(decodeHex(hex).params).toEqual({
      ip: '192.168.1.20',
      mask: '255.255.255.0',
      gateway: '192.168.1.1',
      dns: '8.8.4.4',
      mac: 'A4:CF:12:0B:00:FE',
    });
  });

  it('decodes the profiles of composition page 2, without their additional data', () => {
    const hex = ['0202', '0116', '010001', '020001', '0000', '0416', '010000', '0100', '0200abcd'];
    expect(decodeHex(hex.join('')).params).toEqual({
      page: 2,
      profiles: [
        { profileId: 0x1601, elementIndexes: [0, 1] },
        { profileId: 0x1604, elementIndexes: [0] },
      ],
    });
  });

  it('decodes only the number of composition page 1', () => {
    expect(decodeHex('020102000000').params).toEqual({ page: 1 });
  });

  it.each([
    ['another opcode', '800b01'],
    ['another vendor', 'c1590001'],
    ['another Light LC property', '64310004'],
  ])('decodes %s as UNKNOWN', (_, hex) => {
    expect(decodeHex(hex).opcode).toBe('UNKNOWN');
  });

  it.each([
    ['no bytes', ''],
    ['the reserved opcode', '7f'],
    ['half an opcode', '82'],
    ['a missing field', '82609999'],
    ['a target without its remaining time', '82040001'],
    ['a trailing byte', '800e0700'],
    ['half an address in a list', '802a000100031301'],
    ['an element that ends early', '0200f10501000100ff000700000002000000'],
    ['a composition without elements', '0200f10501000100ff000700'],
    ['a sensor value that ends early', '52c40950c3'],
    ['a property value of the wrong length', '623c001000'],
    ['an OnOff state of 2', '820402'],
    ['a temperature of 500 K', '825efffff4010000080000'],
    ['scene number 0', '82460000'],
    ['a range minimum above its maximum', '825b00f00010'],
    ['more than 380 bytes', '04' + '00'.repeat(380)],
  ])('throws on %s', (_, hex) => {
    expect(() => decodeHex(hex)).toThrow(MalformedAccessPduError);
  });

  it('decodes or rejects every mutation of a valid PDU, and throws nothing else', () => {
    const validPdus = FIRMWARE_EXCHANGES.flatMap(({ request, reply }) => [
      request.hex,
      reply.hex,
    ]).map((hex) => hexToBytes(hex));
    const mutatedPdu = fc
      .tuple(fc.constantFrom(...validPdus), fc.nat(16), fc.uint8Array({ maxLength: 16 }))
      .map(([pdu, keptLength, suffix]) => Uint8Array.of(...pdu.subarray(0, keptLength), ...suffix));
    const isDecodedOrRejected = (pdu: Uint8Array) => {
      try {
        return typeof decodeAccessPdu(pdu).opcode === 'string';
      } catch (error) {
        return error instanceof MalformedAccessPduError;
      }
    };

    fc.assert(
      fc.property(fc.oneof(mutatedPdu, fc.uint8Array({ maxLength: 400 })), isDecodedOrRejected),
      { seed: 1, numRuns: 10_000 },
    );
  });
});
