import { createRandomInteger, type RandomSource } from '../../runtime/random';
import {
  type Block,
  type Group,
  type Installation,
  MAX_DEVICE_COUNT,
  type NodeRecord,
  ROOM_SCENE_NUMBERS,
  type Scene,
  ZONE_SCENE_NUMBERS,
} from '../records/schemas';
import { listKnownNodes } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { appendBlock, createBlock, createSingleBlock, hasCapacity, isOverlapping } from './blocks';
import { assignLinkAddresses, assignOwnSensorAddresses } from './ownSensorAddresses';

// Phones with no link between them allocate from blocks of their own. The creator's blocks start
// at the bottom of each space, and every other installation starts at a random free block.

type SpaceName = 'unicastAddress' | 'sourceAddress' | 'groupAddress' | 'sceneNumber';

interface Space extends Block {
  name: SpaceName;
  blockSize: number;
  /** Random blocks start here while any are free, so that the creator's blocks stay contiguous. */
  firstRandom: number;
}

export const UNICAST_SPACE: Space = {
  name: 'unicastAddress',
  first: 1,
  last: 0x6fff,
  blockSize: 32,
  firstRandom: 0x0800,
};
const SOURCE_SPACE: Space = {
  name: 'sourceAddress',
  first: 0x7000,
  last: 0x7fff,
  blockSize: 1,
  firstRandom: 0x7000,
};
/** It stops short of 0xFEFF, on which the lights share the time. */
export const GROUP_SPACE: Space = {
  name: 'groupAddress',
  first: 0xc000,
  last: 0xfefe,
  blockSize: 12,
  firstRandom: 0xc300,
};
export const SCENE_SPACE: Space = {
  name: 'sceneNumber',
  ...ZONE_SCENE_NUMBERS,
  blockSize: 1,
  firstRandom: 17,
};
const ROOM_SCENE_SPACE: Space = {
  name: 'sceneNumber',
  ...ROOM_SCENE_NUMBERS,
  blockSize: 8,
  firstRandom: ROOM_SCENE_NUMBERS.first,
};

const ADDRESSES_PER_GROUP = 3;

export class AllocationError extends Error {
  constructor(readonly code: SpaceName) {
    super(`No free ${code} is left in the zone`);
    this.name = 'AllocationError';
  }
}

export type GroupAddresses = Pick<Group, 'groupAddress' | 'controlAddress' | 'sensorAddress'>;

export function createCreatorInstallation(id: string): Installation {
  return {
    ...createEmptyInstallation(id),
    sourceAddresses: [SOURCE_SPACE.last],
    unicastBlocks: [createBlock(UNICAST_SPACE.first, UNICAST_SPACE.blockSize)],
    groupBlocks: [createBlock(GROUP_SPACE.first, GROUP_SPACE.blockSize)],
    sceneBlocks: [{ first: SCENE_SPACE.first, last: SCENE_SPACE.firstRandom - 1 }],
  };
}

export function createEmptyInstallation(id: string): Installation {
  return {
    id,
    sourceAddresses: [],
    unicastBlocks: [],
    nextAddress: UNICAST_SPACE.first,
    groupBlocks: [],
    nextGroupAddress: GROUP_SPACE.first,
    sceneBlocks: [],
  };
}

/**
 * Returns the block that the installation must claim before it can address `elementCount` more
 * elements, or null when its current block has capacity. `avoidedBlocks` are known to be in use.
 */
export function proposeUnicastBlock(
  data: ZoneData,
  installationId: string,
  elementCount: number,
  random: RandomSource,
  avoidedBlocks: Block[] = [],
): Block | null {
  const { unicastBlocks, nextAddress } = getInstallation(data, installationId);
  const current = unicastBlocks.at(-1);
  const used = [...listUsedUnicastBlocks(data, installationId), ...avoidedBlocks];
  if (hasCapacity(current, createBlock(nextAddress, elementCount), used)) return null;
  return chooseBlock(UNICAST_SPACE, elementCount, [...used, ...unicastBlocks], current, random);
}

export function claimUnicastBlock(
  data: ZoneData,
  installationId: string,
  block: Block,
): ZoneChange[] {
  return [putInstallation(addUnicastBlock(getInstallation(data, installationId), block))];
}

/** An address is never given out again, not even after its device has been removed. */
export function allocateUnicastAddress(
  data: ZoneData,
  installationId: string,
  elementCount: number,
  random: RandomSource,
): { address: number; changes: ZoneChange[] } {
  // A larger zone could not be imported again.
  if (data.nodes.size >= MAX_DEVICE_COUNT) throw new AllocationError('unicastAddress');
  const block = proposeUnicastBlock(data, installationId, elementCount, random);
  const before = getInstallation(data, installationId);
  const installation = block === null ? before : addUnicastBlock(before, block);
  const address = installation.nextAddress;
  return {
    address,
    changes: [putInstallation({ ...installation, nextAddress: address + elementCount })],
  };
}

/** Returns a random address that is neither known to the zone nor among `avoidedAddresses`. */
export function proposeSourceAddress(
  data: ZoneData,
  installationId: string,
  random: RandomSource,
  avoidedAddresses: number[] = [],
): number {
  const avoided = avoidedAddresses.map(createSingleBlock);
  const used = [...listUsedUnicastBlocks(data, installationId), ...avoided];
  return chooseBlock(SOURCE_SPACE, 1, used, undefined, random).first;
}

/** Whether another installation holds the address too, or has inherited it. Only a merge can show it. */
export function isSourceShared(data: ZoneData, installationId: string, address: number): boolean {
  const getClaimSequence = ({ inheritedSource }: Installation): number =>
    inheritedSource?.address === address ? inheritedSource.sequence : 0;
  return listOtherInstallations(data, installationId).some(
    (other) =>
      other.sourceAddresses.includes(address) &&
      getClaimSequence(other) >= getClaimSequence(getInstallation(data, installationId)),
  );
}

export function allocateGroupAddresses(
  data: ZoneData,
  installationId: string,
  random: RandomSource,
): { addresses: GroupAddresses; changes: ZoneChange[] } {
  const installation = getInstallation(data, installationId);
  let { groupBlocks, nextGroupAddress: first } = installation;
  const current = groupBlocks.at(-1);
  const used = listUsedGroupBlocks(data, installationId);
  if (!hasCapacity(current, createBlock(first, ADDRESSES_PER_GROUP), used)) {
    const claimed = [...used, ...groupBlocks];
    const block = chooseBlock(GROUP_SPACE, ADDRESSES_PER_GROUP, claimed, current, random);
    groupBlocks = appendBlock(groupBlocks, block);
    first = block.first;
  }
  const nextGroupAddress = first + ADDRESSES_PER_GROUP;
  return {
    addresses: { groupAddress: first, controlAddress: first + 1, sensorAddress: first + 2 },
    changes: [putInstallation({ ...installation, groupBlocks, nextGroupAddress })],
  };
}

/** The number of a deleted scene is used again. With `roomId`, the number is one for a room's scene. */
export function allocateSceneNumber(
  data: ZoneData,
  installationId: string,
  random: RandomSource,
  { roomId }: Pick<Scene, 'roomId'> = {},
  avoidedNumbers: number[] = [],
): { sceneNumber: number; changes: ZoneChange[] } {
  const space = roomId === undefined ? SCENE_SPACE : ROOM_SCENE_SPACE;
  const installation = getInstallation(data, installationId);
  const ownBlocks = installation.sceneBlocks.filter((block) => isOverlapping(block, [space]));
  const taken = [...[...data.scenes.values()].map((scene) => scene.sceneNumber), ...avoidedNumbers];
  const used = taken.map(createSingleBlock);
  const claimed = listOtherInstallations(data, installationId).flatMap(
    (other) => other.sceneBlocks,
  );
  const unavailable = [...used, ...claimed];

  const ownNumber = listFreeStarts({ ...space, blockSize: 1 }, 1, unavailable).find((number) =>
    isOverlapping(createSingleBlock(number), ownBlocks),
  );
  if (ownNumber !== undefined) return { sceneNumber: ownNumber, changes: [] };

  const hasUnclaimedBlock = listFreeStarts(space, space.blockSize, unavailable).length > 0;
  const block = chooseBlock(
    space,
    1,
    hasUnclaimedBlock ? unavailable : used,
    ownBlocks.at(-1),
    random,
  );
  const sceneBlocks = appendBlock(installation.sceneBlocks, block);
  return { sceneNumber: block.first, changes: [putInstallation({ ...installation, sceneBlocks })] };
}

export function listGroupAddresses(group: GroupAddresses): number[] {
  return [group.groupAddress, group.controlAddress, group.sensorAddress];
}

export function listElementAddresses({ unicastAddress, elementCount }: NodeRecord): number[] {
  return Array.from({ length: elementCount }, (_, index) => unicastAddress + index);
}

export function getAddressBlock(node: NodeRecord): Block {
  return createBlock(node.unicastAddress, node.elementCount);
}

export function getInstallation(data: ZoneData, id: string): Installation {
  return data.installations.get(id) ?? createEmptyInstallation(id);
}

export function listOtherInstallations(data: ZoneData, id?: string): Installation[] {
  return [...data.installations.values()].filter((installation) => installation.id !== id);
}

export function putInstallation(record: Installation): ZoneChange {
  return { type: 'put', collection: 'installations', record };
}

/** The addresses in use, and the blocks that any installation but `installationId` has claimed. */
export function listUsedUnicastBlocks(data: ZoneData, installationId?: string): Block[] {
  return [
    ...listKnownNodes(data).map(getAddressBlock),
    ...[...data.installations.values()].flatMap((one) =>
      one.sourceAddresses.map(createSingleBlock),
    ),
    ...listOtherInstallations(data, installationId).flatMap((other) => other.unicastBlocks),
  ];
}

export function listUsedGroupBlocks(data: ZoneData, installationId?: string): Block[] {
  return [
    ...listOtherInstallations(data, installationId).flatMap((other) => other.groupBlocks),
    ...[...data.groups.values()].flatMap(listGroupAddresses).map(createSingleBlock),
    ...[...data.bindings.values()]
      .flatMap(({ fixedRecall }) => fixedRecall?.address ?? [])
      .map(createSingleBlock),
    ...[...assignOwnSensorAddresses(data, GROUP_SPACE).values()].map(createSingleBlock),
    ...[...assignLinkAddresses(data, GROUP_SPACE).values()].map(createSingleBlock),
  ];
}

function addUnicastBlock(installation: Installation, block: Block): Installation {
  const unicastBlocks = appendBlock(installation.unicastBlocks, block);
  return { ...installation, unicastBlocks, nextAddress: block.first };
}

/** Continues `previous` where it can: two contiguous runs meet less often than scattered blocks. */
function chooseBlock(
  space: Space,
  minimumSize: number,
  used: Block[],
  previous: Block | undefined,
  random: RandomSource,
): Block {
  const size = Math.ceil(minimumSize / space.blockSize) * space.blockSize;
  if (previous !== undefined) {
    const next = createBlock(previous.last + 1, size);
    if (next.last <= space.last && !isOverlapping(next, used)) return next;
  }
  const freeStarts = listFreeStarts(space, size, used);
  if (freeStarts.length === 0) throw new AllocationError(space.name);
  const upperStarts = freeStarts.filter((start) => start >= space.firstRandom);
  const starts = upperStarts.length > 0 ? upperStarts : freeStarts;
  const index = createRandomInteger(random, 0, starts.length - 1);
  return createBlock(starts[index] ?? space.first, size);
}

function listFreeStarts(space: Space, size: number, used: Block[]): number[] {
  const isUsed = new Uint8Array(space.last + 1);
  for (const { first, last } of used) isUsed.fill(1, first, last + 1);
  const starts: number[] = [];
  for (let start = space.first; start + size - 1 <= space.last; start += space.blockSize) {
    if (!isUsed.subarray(start, start + size).includes(1)) starts.push(start);
  }
  return starts;
}
