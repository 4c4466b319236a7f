import type { SourceClaim } from '../../mesh/transport';
import { createRandomInteger, type RandomSource } from '../../runtime/random';
import type { NodeRecord } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import {
  getAddressBlock,
  getInstallation,
  listOtherInstallations,
  proposeSourceAddress,
  putInstallation,
} from './allocation';
import { isOverlapping } from './blocks';

const FRESH_CLAIM_COUNT = 3;
/** Each holder of an address has this many sequence numbers before its successor's claim. */
const CLAIM_INTERVAL = 2 ** 21;
/** Leaves the last holder a quarter of the sequence numbers. */
const INHERITED_CLAIM_COUNT = 6;
const MAX_START_OFFSET = 2 ** 19;

export function proposeFreshClaims(
  data: ZoneData,
  installationId: string,
  random: RandomSource,
): SourceClaim[] {
  const addresses: number[] = [];
  while (addresses.length < FRESH_CLAIM_COUNT) {
    addresses.push(proposeSourceAddress(data, installationId, random, addresses));
  }
  return addresses.map((address) => ({ address, sequence: 0 }));
}

/** The claims above those that the zone knows. A proxy drops those of any other earlier holder. */
export function listInheritedClaims({ installations }: ZoneData, address: number): SourceClaim[] {
  const takenSequences = [...installations.values()].flatMap(({ inheritedSource }) =>
    inheritedSource?.address === address ? inheritedSource.sequence : [],
  );
  return Array.from({ length: INHERITED_CLAIM_COUNT }, (_, index) => (index + 1) * CLAIM_INTERVAL)
    .filter((sequence) => sequence > Math.max(0, ...takenSequences))
    .map((sequence) => ({ address, sequence }));
}

/** Random, so that two phones that hold one address unnoticed are unlikely to share a nonce. */
export function chooseFirstSequence({ sequence }: SourceClaim, random: RandomSource): number {
  return sequence + createRandomInteger(random, 1, MAX_START_OFFSET);
}

export function recordSourceClaim(
  data: ZoneData,
  installationId: string,
  claim: SourceClaim,
): ZoneChange[] {
  const installation = getInstallation(data, installationId);
  const sourceAddresses = [...installation.sourceAddresses, claim.address];
  const inheritance = claim.sequence > 0 && { inheritedSource: claim };
  return [putInstallation({ ...installation, sourceAddresses, ...inheritance })];
}

/**
 * The source address of the installation that added `node`, and so has its first replay list entry.
 * Undefined if this installation has ever had that address, or if no claim on it is left.
 */
export function findInheritableAddress(
  data: ZoneData,
  installationId: string,
  node: NodeRecord,
): number | undefined {
  const address = listOtherInstallations(data, installationId)
    .find(({ unicastBlocks }) => isOverlapping(getAddressBlock(node), unicastBlocks))
    ?.sourceAddresses.at(-1);
  const { sourceAddresses } = getInstallation(data, installationId);
  if (address === undefined || sourceAddresses.includes(address)) return undefined;
  return listInheritedClaims(data, address).length > 0 ? address : undefined;
}
