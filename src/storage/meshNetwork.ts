import { hexToBytes } from '@noble/hashes/utils.js';

import { isSourceShared, proposeSourceAddress } from '../domain/addresses/allocation';
import {
  chooseFirstSequence,
  listInheritedClaims,
  proposeFreshClaims,
  recordSourceClaim,
} from '../domain/addresses/sourceClaims';
import { isBatteryPowered } from '../domain/devices/capabilities';
import { getTuning } from '../domain/network/tuning';
import { listKnownNodes } from '../domain/records/selectors';
import type { MeshNetwork, SourceClaim } from '../mesh/transport';
import type { RandomSource } from '../runtime/random';
import type { ZoneDocument } from './ZoneDocument';

/** With `inheritedAddress`, the phone takes over that source address at its next connection. */
export function createMeshNetwork(
  document: ZoneDocument,
  random: RandomSource,
  inheritedAddress?: number,
): MeshNetwork {
  const { data, identity, installationId } = document;
  let claims = inheritedAddress === undefined ? [] : listInheritedClaims(data, inheritedAddress);

  /** A crash in `storeSourceClaim` can store an inherited address without its sequence numbers. */
  function findRecordedAddress(): number | undefined {
    const installation = data.installations.get(installationId);
    return installation?.inheritedSource ? undefined : installation?.sourceAddresses.at(-1);
  }

  /** Undefined before the first claim, and once a merge has shown that another phone or a device has it. */
  function findSourceAddress(): number | undefined {
    const address = identity.sourceAddress ?? findRecordedAddress();
    if (address === undefined) return undefined;
    const isShared =
      document.findDeviceByAddress(address) !== undefined ||
      isSourceShared(data, installationId, address);
    return isShared ? undefined : address;
  }

  function listSourceClaims(): SourceClaim[] {
    if (claims.length === 0 && findSourceAddress() === undefined) {
      claims = proposeFreshClaims(data, installationId, random);
    }
    return claims;
  }

  function storeSourceClaim(claim: SourceClaim): void {
    const sequenceLimit = chooseFirstSequence(claim, random);
    document.commit(recordSourceClaim(data, installationId, claim));
    identity.update({
      sourceAddress: claim.address,
      counters: { ...identity.counters, sequenceLimit },
    });
    claims = [];
  }

  /** An inherited address is never taken unchecked, since its sequence numbers have been in use. */
  function finishSourceCheck(answeredClaim: SourceClaim | undefined): void {
    const claim = answeredClaim ?? claims.find(({ sequence }) => sequence === 0);
    if (claim) storeSourceClaim(claim);
    else claims = [];
  }

  function replaceSourceAddress(): number {
    const address = proposeSourceAddress(data, installationId, random);
    storeSourceClaim({ address, sequence: 0 });
    return address;
  }

  function getSourceAddress(): number {
    const address = findSourceAddress() ?? replaceSourceAddress();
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
    listSourceClaims,
    finishSourceCheck,
    getDefaultTtl: () => getTuning(data).defaultTtl,
    getSourceAddress,
    replaceSourceAddress,
    getCounters: () => identity.counters,
    saveCounters: (counters) => identity.update({ counters }),
  };
}
