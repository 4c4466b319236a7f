/** The formats that only a node encodes or decodes. */
import { concatBytes } from '@noble/hashes/utils.js';

import { checkLength, encodeUint, readUint } from '../../../src/bluetooth/bytes';
import type { NetworkKeys } from '../../../src/bluetooth/crypto/keys';
import { computeCmac } from '../../../src/bluetooth/crypto/securityFunctions';
import {
  decodeNetworkFlags,
  encodeNetworkFlags,
  type NetworkBeacon,
} from '../../../src/bluetooth/network/beacon';
import type { ProvisioningData } from '../../../src/bluetooth/provisioning/provisioningPdu';

const NETWORK_ID_TYPE = 0;
const NODE_IDENTITY_TYPE = 1;
const SECURE_NETWORK_BEACON_TYPE = 1;

export function encodeNetworkId(keys: NetworkKeys): Uint8Array {
  return concatBytes(Uint8Array.of(NETWORK_ID_TYPE), keys.networkId);
}

/** `random` has 8 octets. */
export function encodeNodeIdentity(
  keys: NetworkKeys,
  address: number,
  random: Uint8Array,
): Uint8Array {
  const input = concatBytes(new Uint8Array(6), random, encodeUint(address, 2));
  const hash = keys.identityKey.encryptBlock(input).subarray(8);
  return concatBytes(Uint8Array.of(NODE_IDENTITY_TYPE), hash, random);
}

export function encodeSecureNetworkBeacon(keys: NetworkKeys, beacon: NetworkBeacon): Uint8Array {
  const fields = concatBytes(
    Uint8Array.of(encodeNetworkFlags(beacon)),
    keys.networkId,
    encodeUint(beacon.ivIndex, 4),
  );
  const authenticationValue = computeCmac(keys.beaconKey, fields).subarray(0, 8);
  return concatBytes(Uint8Array.of(SECURE_NETWORK_BEACON_TYPE), fields, authenticationValue);
}

export function decodeProvisioningData(bytes: Uint8Array): ProvisioningData {
  checkLength('Provisioning Data', bytes, 25);
  return {
    netKey: bytes.slice(0, 16),
    netKeyIndex: readUint(bytes, 16, 2),
    ...decodeNetworkFlags(readUint(bytes, 18, 1)),
    ivIndex: readUint(bytes, 19, 4),
    address: readUint(bytes, 23, 2),
  };
}
