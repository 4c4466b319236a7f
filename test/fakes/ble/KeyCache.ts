import { hexToBytes } from '@noble/hashes/utils.js';

import {
  type AccessKey,
  createApplicationKey,
  createDeviceKey,
  deriveNetworkKeys,
  type NetworkKeys,
} from '../../../src/bluetooth/crypto/keys';
import type { MeshPacket } from '../mesh/packets';

/** Derives each key once for all the nodes that hold it. */
export class KeyCache {
  private readonly networkKeys = new Map<string, NetworkKeys>();
  private readonly accessKeys = new Map<string, AccessKey>();

  getNetworkKeys(netKey: string): NetworkKeys {
    const keys = this.networkKeys.get(netKey) ?? deriveNetworkKeys(hexToBytes(netKey));
    this.networkKeys.set(netKey, keys);
    return keys;
  }

  getAccessKey({ kind, value }: MeshPacket['key']): AccessKey {
    const createKey = kind === 'device' ? createDeviceKey : createApplicationKey;
    const key = this.accessKeys.get(kind + value) ?? createKey(hexToBytes(value));
    this.accessKeys.set(kind + value, key);
    return key;
  }
}
