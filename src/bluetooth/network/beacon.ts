/** Secure Network and Mesh Private beacons (Mesh Protocol 1.1, sections 3.10.3 and 3.10.4). */
import { equalBytes } from '@noble/ciphers/utils.js';

import { checkLength, PduError, readUint } from '../bytes';
import type { NetworkKeys } from '../crypto/keys';
import { computeCmac } from '../crypto/securityFunctions';

export interface NetworkFlags {
  isKeyRefreshActive: boolean;
  isIvUpdateActive: boolean;
}

export interface NetworkBeacon extends NetworkFlags {
  ivIndex: number;
}

const BeaconType = { secureNetwork: 1, private: 2 } as const;

/** Beacons and Provisioning Data share this octet. */
export function encodeNetworkFlags(flags: NetworkFlags): number {
  return (flags.isKeyRefreshActive ? 1 : 0) | (flags.isIvUpdateActive ? 2 : 0);
}

export function decodeNetworkFlags(octet: number): NetworkFlags {
  return { isKeyRefreshActive: (octet & 1) !== 0, isIvUpdateActive: (octet & 2) !== 0 };
}

/** Throws a `PduError` unless the beacon is authenticated with `keys`. */
export function decodeBeacon(keys: NetworkKeys, bytes: Uint8Array): NetworkBeacon {
  const type = readUint(bytes, 0, 1);
  if (type === BeaconType.secureNetwork) {
    checkLength('Secure Network beacon', bytes, 22);
    const expectedValue = computeCmac(keys.beaconKey, bytes.subarray(1, 14)).subarray(0, 8);
    if (!equalBytes(expectedValue, bytes.subarray(14))) {
      throw new PduError('Beacon authentication value does not match');
    }
    return { ...decodeNetworkFlags(readUint(bytes, 1, 1)), ivIndex: readUint(bytes, 10, 4) };
  }
  if (type === BeaconType.private) {
    checkLength('Mesh Private beacon', bytes, 27);
    // Its obfuscation and tag equal AES-CCM with the Random field as the nonce.
    const data = keys.privateBeaconKey.decryptCcm(bytes.subarray(14), {
      nonce: bytes.subarray(1, 14),
      micLength: 8,
    });
    return { ...decodeNetworkFlags(readUint(data, 0, 1)), ivIndex: readUint(data, 1, 4) };
  }
  throw new PduError(`Beacon Type must be 1 or 2, got ${type}`);
}
