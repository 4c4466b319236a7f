import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { PduError } from '../../../src/bluetooth/bytes';
import { createApplicationKey, createDeviceKey } from '../../../src/bluetooth/crypto/keys';
import {
  decodeLowerTransportPdu,
  encodeAccessMessage,
  encodeSegmentAcknowledgment,
} from '../../../src/bluetooth/transport/lowerTransport';
import {
  decryptAccessPdu,
  encryptAccessPdu,
} from '../../../src/bluetooth/transport/upperTransport';
import samples from '../fixtures/specificationSamples.json';

const accessSamples = samples.messages.filter(({ kind }) => kind === 'access');

describe.each(accessSamples)('sample message $number, $description', (sample) => {
  const { access, ivIndex, src, dst, networkPdus } = sample;
  const createKey = access.keyType === 'device' ? createDeviceKey : createApplicationKey;
  const key = createKey(hexToBytes(access.key));
  const context = {
    ivIndex,
    src,
    dst,
    seq: access.seq,
    hasLongMic: access.transMicBits === 64,
    labelUuid: access.labelUuid && hexToBytes(access.labelUuid),
  };
  const upperPdu = hexToBytes(access.upperTransportPdu);

  test('encrypts to the published upper transport PDU', () => {
    expect(encryptAccessPdu(key, context, hexToBytes(access.accessPdu))).toEqual(upperPdu);
  });

  test('decrypts to the published access PDU', () => {
    expect(bytesToHex(decryptAccessPdu(key, context, upperPdu))).toBe(access.accessPdu);
  });

  test('fails to decrypt for another destination', () => {
    expect(() => decryptAccessPdu(key, { ...context, dst: dst - 1 }, upperPdu)).toThrow(PduError);
  });

  test('encodes to the published lower transport PDUs', () => {
    const pdus = encodeAccessMessage(upperPdu, { ...context, aid: key.aid });

    expect(pdus.map(bytesToHex)).toEqual(networkPdus.map((pdu) => pdu.lowerTransportPdu));
  });

  test('decodes the published lower transport PDUs', () => {
    const pdus = networkPdus.map((pdu) =>
      decodeLowerTransportPdu(hexToBytes(pdu.lowerTransportPdu), false),
    );

    expect(pdus.map((pdu) => bytesToHex(pdu.upperPdu ?? pdu.data)).join('')).toBe(
      access.upperTransportPdu,
    );
    expect(pdus[0].aid).toBe(key.aid);
  });
});

describe('Segment Acknowledgment', () => {
  test('decodes sample message 7', () => {
    expect(decodeLowerTransportPdu(hexToBytes('00a6ac00000002'), true)).toEqual({
      kind: 'acknowledgment',
      seqZero: 2475,
      ackedSegments: 2,
      isOnBehalf: true,
    });
  });

  test('encodes sample message 7 without its OBO bit', () => {
    expect(bytesToHex(encodeSegmentAcknowledgment(2475, 2))).toBe('0026ac00000002');
  });
});
