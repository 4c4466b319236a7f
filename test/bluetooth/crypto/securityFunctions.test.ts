import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { PduError } from '../../../src/bluetooth/bytes';
import { AesKey } from '../../../src/bluetooth/crypto/AesKey';
import { createApplicationKey, deriveNetworkKeys } from '../../../src/bluetooth/crypto/keys';
import { computeEcdhSecret, deriveKeyPair } from '../../../src/bluetooth/crypto/p256';
import { k1, k2, k3, k4, s1 } from '../../../src/bluetooth/crypto/securityFunctions';
import samples from '../fixtures/specificationSamples.json';

const vectors = samples.securityFunctions;

describe('security functions', () => {
  test.each(vectors.s1)('s1 matches section $section', ({ m, output }) => {
    expect(bytesToHex(s1(hexToBytes(m)))).toBe(output);
  });

  test.each(vectors.k1)('k1 matches section $section', ({ n, salt, p, output }) => {
    expect(bytesToHex(k1(hexToBytes(n), hexToBytes(salt), hexToBytes(p)))).toBe(output);
  });

  test.each(vectors.k2)(
    'k2 matches section $section',
    ({ n, p, nid, encryptionKey, privacyKey }) => {
      expect(k2(hexToBytes(n), hexToBytes(p))).toEqual({
        nid,
        encryptionKey: hexToBytes(encryptionKey),
        privacyKey: hexToBytes(privacyKey),
      });
    },
  );

  test.each(vectors.k3)('k3 matches section $section', ({ n, output }) => {
    expect(bytesToHex(k3(hexToBytes(n)))).toBe(output);
  });

  test.each(vectors.k4)('k4 matches section $section', ({ n, output }) => {
    expect(k4(hexToBytes(n))).toBe(output);
  });
});

describe('key derivation', () => {
  const sample = samples.keyDerivations;

  test('derives the published keys from a NetKey', () => {
    expect(deriveNetworkKeys(hexToBytes(sample.netKey))).toMatchObject({
      nid: sample.nid,
      encryptionKey: new AesKey(hexToBytes(sample.encryptionKey)),
      privacyKey: new AesKey(hexToBytes(sample.privacyKey)),
      identityKey: new AesKey(hexToBytes(sample.identityKey)),
      networkId: hexToBytes(sample.networkId),
      beaconKey: hexToBytes(sample.beaconKey),
    });
  });

  test('derives the published AID from an AppKey', () => {
    expect(createApplicationKey(hexToBytes(sample.appKey)).aid).toBe(sample.aid);
  });
});

describe('P-256', () => {
  const sample = samples.provisioning[0];
  const privateKey = hexToBytes(sample.provisionerPrivateKey);

  test('derives the published public key', () => {
    expect(bytesToHex(deriveKeyPair(privateKey).publicKey)).toBe(sample.provisionerPublicKey);
  });

  test('computes the published shared secret', () => {
    const secret = computeEcdhSecret(privateKey, hexToBytes(sample.devicePublicKey));

    expect(bytesToHex(secret)).toBe(sample.ecdhSecret);
  });

  test('rejects a public key that is not on the curve', () => {
    const publicKey = hexToBytes(sample.devicePublicKey);
    publicKey[63] ^= 1;

    expect(() => computeEcdhSecret(privateKey, publicKey)).toThrow(PduError);
  });
});
