import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { PduError } from '../../../src/bluetooth/bytes';
import {
  decodeProxyConfiguration,
  encodeProxyConfiguration,
} from '../../../src/bluetooth/proxy/proxyConfiguration';
import { ProxyReassembler, segmentProxyMessage } from '../../../src/bluetooth/proxy/proxyPdu';
import samples from '../fixtures/specificationSamples.json';

describe('proxy segmentation', () => {
  const { attMtu, messageType, proxyPdus } = samples.proxySar;
  const message = { type: messageType, data: hexToBytes(samples.proxySar.message) };

  function reassemble(pdus) {
    const reassembler = new ProxyReassembler();
    return pdus.map((pdu) => reassembler.addPdu(hexToBytes(pdu)));
  }

  test('splits the published message into the published PDUs', () => {
    expect(segmentProxyMessage(message, attMtu - 3).map(bytesToHex)).toEqual(proxyPdus);
  });

  test('returns the published message with its last PDU', () => {
    expect(reassemble(proxyPdus)).toEqual([null, null, null, message]);
  });

  test.each([20, 30, 65, 66, 514])('keeps the message at a write length of %i', (length) => {
    const pdus = segmentProxyMessage(message, length);

    expect(Math.max(...pdus.map((pdu) => pdu.length))).toBeLessThanOrEqual(length);
    expect(reassemble(pdus.map(bytesToHex)).at(-1)).toEqual(message);
  });

  test('discards an incomplete message when the next one starts', () => {
    expect(reassemble([proxyPdus[0], ...proxyPdus]).at(-1)).toEqual(message);
  });

  test('rejects a continuation without a first segment', () => {
    expect(() => reassemble([proxyPdus[1]])).toThrow(PduError);
  });

  test('rejects a message that never ends', () => {
    expect(() => reassemble([proxyPdus[0], ...Array(10).fill(proxyPdus[1])])).toThrow('exceeds');
  });
});

// Recorded from the Zephyr 3.7.99 mesh stack.
describe.each([
  ['0000', { kind: 'setFilterType', filterType: 'accept' }],
  ['0001', { kind: 'setFilterType', filterType: 'reject' }],
  ['017000c001', { kind: 'addAddresses', addresses: [0x7000, 0xc001] }],
  ['02c001', { kind: 'removeAddresses', addresses: [0xc001] }],
  ['03000002', { kind: 'filterStatus', filterType: 'accept', listSize: 2 }],
  ['03010000', { kind: 'filterStatus', filterType: 'reject', listSize: 0 }],
])('proxy configuration message %s', (hex, message) => {
  test('encodes to the recorded bytes', () => {
    expect(bytesToHex(encodeProxyConfiguration(message))).toBe(hex);
  });

  test('decodes from the recorded bytes', () => {
    expect(decodeProxyConfiguration(hexToBytes(hex))).toEqual(message);
  });
});
