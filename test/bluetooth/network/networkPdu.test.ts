import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { PduError } from '../../../src/bluetooth/bytes';
import { deriveNetworkKeys } from '../../../src/bluetooth/crypto/keys';
import { decodeNetworkPdu, encodeNetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import samples from '../fixtures/specificationSamples.json';

const cases = samples.messages.flatMap(
  ({ number, netKey, ivIndex, ctl, ttl, src, dst, networkPdus }) =>
    networkPdus.map(({ seq, lowerTransportPdu, networkPdu }) => ({
      title: `message ${number} with SEQ ${seq}`,
      keys: deriveNetworkKeys(hexToBytes(netKey)),
      pdu: {
        ivIndex,
        isControl: ctl === 1,
        ttl,
        seq,
        src,
        dst,
        transportPdu: hexToBytes(lowerTransportPdu),
      },
      networkPdu,
    })),
);

describe('network PDU', () => {
  test.each(cases)('encodes sample $title', ({ keys, pdu, networkPdu }) => {
    expect(bytesToHex(encodeNetworkPdu(keys, pdu))).toBe(networkPdu);
  });

  test.each(cases)('decodes sample $title', ({ keys, pdu, networkPdu }) => {
    expect(decodeNetworkPdu(keys, pdu.ivIndex, hexToBytes(networkPdu))).toEqual(pdu);
  });

  const { keys, pdu, networkPdu } = cases[0];

  test('accepts a PDU of the previous IV index', () => {
    expect(decodeNetworkPdu(keys, pdu.ivIndex + 1, hexToBytes(networkPdu))).toEqual(pdu);
  });

  test('rejects a PDU that is two IV indexes old', () => {
    expect(() => decodeNetworkPdu(keys, pdu.ivIndex + 2, hexToBytes(networkPdu))).toThrow(PduError);
  });

  test('rejects a change to any octet', () => {
    for (let index = 0; index < networkPdu.length / 2; index++) {
      const bytes = hexToBytes(networkPdu);
      bytes[index] ^= 1;

      expect(() => decodeNetworkPdu(keys, pdu.ivIndex, bytes)).toThrow(PduError);
    }
  });

  test('rejects a group address as the source', () => {
    const bytes = encodeNetworkPdu(keys, { ...pdu, src: 0xc000 });

    expect(() => decodeNetworkPdu(keys, pdu.ivIndex, bytes)).toThrow('SRC must be unicast');
  });
});

describe.each(samples.proxyConfigurationMessages)('proxy nonce, sample $name', (sample) => {
  const keys = deriveNetworkKeys(hexToBytes(sample.netKey));
  const { ivIndex, seq, src } = sample;
  const pdu = {
    ivIndex,
    isControl: true,
    ttl: 0,
    seq,
    src,
    dst: 0,
    transportPdu: hexToBytes(sample.transportPdu),
  };

  test('encodes the published bytes', () => {
    expect(bytesToHex(encodeNetworkPdu(keys, pdu, 'proxy'))).toBe(sample.networkPdu);
  });

  test('decodes the published bytes', () => {
    expect(decodeNetworkPdu(keys, ivIndex, hexToBytes(sample.networkPdu), 'proxy')).toEqual(pdu);
  });
});
