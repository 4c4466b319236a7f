import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { ENOCEAN_PROXY_MODEL_ID } from '../../mesh/tables/enOcean';
import { findReceiver } from '../kinetic/receivers';
import type { Device } from '../records/schemas';
import { planButtons } from './buttons';
import type { DevicePlan } from './DevicePlan';
import type { ZoneIndex } from './zoneIndex';

const KEY_HASH_BYTE_COUNT = 4;

function hashKey(key: string): string {
  return bytesToHex(sha256(hexToBytes(key)).subarray(0, KEY_HASH_BYTE_COUNT));
}

/**
 * Plans the switches that `host` receives. Their settings are in its plan, so that they are undone
 * in the node after a switch has been removed or has moved.
 */
export function planKineticSwitches(plan: DevicePlan, index: ZoneIndex, host: Device): void {
  for (const device of index.kineticSwitchesByNode.get(host.id) ?? []) {
    const receiver = findReceiver(index.data, device);
    if (!receiver) continue;
    const { elementAddress } = receiver;
    plan.bind(elementAddress, ENOCEAN_PROXY_MODEL_ID);
    plan.add({
      kind: 'kineticPairing',
      elementAddress,
      switchAddress: device.kinetic.address,
      keyHash: hashKey(device.kinetic.key),
      value: true,
    });
    planButtons(plan, index, device);
  }
}
