import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { PduError } from '../../../src/bluetooth/bytes';
import { deriveNetworkKeys } from '../../../src/bluetooth/crypto/keys';
import { decodeBeacon } from '../../../src/bluetooth/network/beacon';
import { encodeSecureNetworkBeacon } from '../../fakes/ble/nodePdus';
import { recorded } from '../fixtures/recordedBytes';
import samples from '../fixtures/specificationSamples.json';

function createCase({ section, netKey, keyRefresh, ivUpdate, ivIndex, beacon }) {
  const state = { isKeyRefreshActive: keyRefresh, isIvUpdateActive: ivUpdate, ivIndex };
  return { section, keys: deriveNetworkKeys(hexToBytes(netKey)), state, beacon };
}

const secureCases = samples.secureNetworkBeacons.map(createCase);
const allCases = [...secureCases, ...samples.privateBeacons.map(createCase)];

test.each(secureCases)('encodes the beacon of section $section', ({ keys, state, beacon }) => {
  expect(bytesToHex(encodeSecureNetworkBeacon(keys, state))).toBe(beacon);
});

test.each(allCases)('decodes the beacon of section $section', ({ keys, state, beacon }) => {
  expect(decodeBeacon(keys, hexToBytes(beacon))).toEqual(state);
});

test.each(allCases)('rejects a change to any octet of section $section', ({ keys, beacon }) => {
  for (let index = 0; index < beacon.length / 2; index++) {
    const bytes = hexToBytes(beacon);
    bytes[index] ^= 1;

    expect(() => decodeBeacon(keys, bytes)).toThrow(PduError);
  }
});

test('decodes a beacon recorded from firmware', () => {
  const keys = deriveNetworkKeys(hexToBytes(recorded.netKey));

  expect(decodeBeacon(keys, hexToBytes(recorded.beacon))).toEqual({
    isKeyRefreshActive: false,
    isIvUpdateActive: false,
    ivIndex: 0,
  });
});
