import { hexToBytes } from '@noble/hashes/utils.js';

import { allocateSourceAddress, isSourceShared } from '../domain/addresses/allocation';
import { isBatteryPowered } from '../domain/devices/capabilities';
import { listKnownNodes } from '../domain/records/selectors';
import type { MeshNetwork } from '../mesh/transport';
import type { RandomSource } from '../runtime/random';
import type { ZoneDocument } from './ZoneDocument';

export function createMeshNetwork(document: ZoneDocument, random: RandomSource): MeshNetwork {
  const { data, identity, installationId } = document;

  function claimSourceAddress(sequenceLimit: number): number {
    const { address, changes } = allocateSourceAddress(data, installationId, random);
    document.commit(changes);
    identity.update({ sourceAddress: address, counters: { ...identity.counters, sequenceLimit } });
    return address;
  }

  /** True after a merge has shown that another phone, or a device, has the address too. */
  function isSharedAddress(address: number): boolean {
    return (
      document.findDeviceByAddress(address) !== undefined ||
      isSourceShared(data, installationId, address)
    );
  }

  function getSourceAddress(): number {
    const address =
      identity.sourceAddress ?? data.installations.get(installationId)?.sourceAddresses.at(-1);
    // The sequence limit carries over, because the transport continues from its current number.
    if (address === undefined || isSharedAddress(address)) {
      return claimSourceAddress(identity.counters.sequenceLimit);
    }
    if (identity.sourceAddress === null) identity.update({ sourceAddress: address });
    return address;
  }

  return {
    netKey: hexToBytes(data.zone.meshNetworkKey),
    netKeyIndex: data.zone.netKeyIndex,
    appKey: hexToBytes(data.zone.appKey),
    appKeyIndex: data.zone.appKeyIndex,
    findNode: (elementAddress) => {
      const node = document.findDeviceByAddress(elementAddress)?.node;
      if (node === undefined) return undefined;
      const { unicastAddress: address, elementCount } = node;
      return { address, elementCount, deviceKey: hexToBytes(node.deviceKey) };
    },
    canBeProxy: (address) => {
      const device = document.findDeviceByAddress(address);
      const features = device?.node.composition?.features;
      return !features || (features.proxy && !isBatteryPowered(device));
    },
    listNodeAddresses: () =>
      listKnownNodes(data)
        .map((node) => node.unicastAddress)
        .reverse(),
    getSourceAddress,
    replaceSourceAddress: () => claimSourceAddress(0),
    getCounters: () => identity.counters,
    saveCounters: (counters) => identity.update({ counters }),
  };
}
