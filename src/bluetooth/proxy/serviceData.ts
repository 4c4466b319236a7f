/** The advertised service data of the mesh services (Mesh Protocol 1.1, 7.1.2.2 and 7.2.2.2). */
import { equalBytes } from '@noble/ciphers/utils.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { OobLocation } from '../../mesh/authentication';
import { checkLength, encodeUint, PduError, readUint } from '../bytes';
import type { NetworkKeys } from '../crypto/keys';

const IdentificationType = {
  networkId: 0,
  nodeIdentity: 1,
  privateNetworkIdentity: 2,
  privateNodeIdentity: 3,
} as const;

/** The bits of the OOB Information field that say where to look. */
const OOB_LOCATION_BITS: [OobLocation, number][] = [
  ['onDevice', 15],
  ['onBox', 11],
  ['inBox', 12],
  ['paper', 13],
  ['manual', 14],
  ['code2d', 2],
  ['barCode', 3],
  ['nfc', 4],
  ['online', 1],
];

/** Returns the device UUID as 32 hex digits. Some devices append a 4-octet URI hash. */
export function decodeProvisioningServiceData(serviceData: Uint8Array): string {
  checkLength('Mesh Provisioning service data', serviceData, 18, 22);
  return bytesToHex(serviceData.subarray(0, 16));
}

/** `serviceData` is of the Mesh Provisioning service. */
export function decodeOobLocations(serviceData: Uint8Array): OobLocation[] {
  const bits = readUint(serviceData, 16, 2);
  return OOB_LOCATION_BITS.filter(([, bit]) => bits & (1 << bit)).map(([location]) => location);
}

/**
 * Returns null for a proxy of another network. A Node Identity is recognised only if it names one
 * of the addresses that `listNodeAddresses` returns; a network identity gives no address.
 */
export function identifyProxy(
  keys: NetworkKeys,
  serviceData: Uint8Array,
  listNodeAddresses: () => number[],
): { address: number | null } | null {
  const type = readUint(serviceData, 0, 1);
  if (type === IdentificationType.networkId) {
    checkLength('Network ID service data', serviceData, 9);
    return equalBytes(serviceData.subarray(1), keys.networkId) ? { address: null } : null;
  }
  if (type > IdentificationType.privateNodeIdentity) {
    throw new PduError(`Identification Type must be 0..3, got ${type}`);
  }
  checkLength('Identity service data', serviceData, 17);
  const hash = serviceData.subarray(1, 9);
  const random = serviceData.subarray(9);
  if (type === IdentificationType.privateNetworkIdentity) {
    const isMatch = equalBytes(hash, computeHash(keys, concatBytes(keys.networkId, random)));
    return isMatch ? { address: null } : null;
  }

  const input = new Uint8Array(16);
  if (type === IdentificationType.privateNodeIdentity) input[5] = type;
  input.set(random, 6);
  const address = listNodeAddresses().find((candidate) => {
    input.set(encodeUint(candidate, 2), 14);
    return equalBytes(hash, computeHash(keys, input));
  });
  return address === undefined ? null : { address };
}

function computeHash(keys: NetworkKeys, input: Uint8Array): Uint8Array {
  return keys.identityKey.encryptBlock(input).subarray(8);
}
