import { utf8ToBytes } from '@noble/hashes/utils.js';

import { AesKey } from './AesKey';
import { k1, k2, k3, k4, s1 } from './securityFunctions';

/** The keys derived from a NetKey (Mesh Protocol 1.1, section 3.9.6.3). */
export interface NetworkKeys {
  nid: number;
  encryptionKey: AesKey;
  privacyKey: AesKey;
  networkId: Uint8Array;
  identityKey: AesKey;
  beaconKey: Uint8Array;
  privateBeaconKey: AesKey;
}

/** An application key, or a device key (`aid` null). */
export interface AccessKey {
  aid: number | null;
  key: AesKey;
}

const MANAGED_FLOODING_CREDENTIALS = Uint8Array.of(0);

export function deriveNetworkKeys(netKey: Uint8Array): NetworkKeys {
  const deriveKey = (saltText: string): Uint8Array =>
    k1(netKey, s1(utf8ToBytes(saltText)), utf8ToBytes('id128\x01'));
  const { nid, encryptionKey, privacyKey } = k2(netKey, MANAGED_FLOODING_CREDENTIALS);
  return {
    nid,
    encryptionKey: new AesKey(encryptionKey),
    privacyKey: new AesKey(privacyKey),
    networkId: k3(netKey),
    identityKey: new AesKey(deriveKey('nkik')),
    beaconKey: deriveKey('nkbk'),
    privateBeaconKey: new AesKey(deriveKey('nkpk')),
  };
}

export function createApplicationKey(appKey: Uint8Array): AccessKey {
  return { aid: k4(appKey), key: new AesKey(appKey) };
}

export function createDeviceKey(deviceKey: Uint8Array): AccessKey {
  return { aid: null, key: new AesKey(deviceKey) };
}
