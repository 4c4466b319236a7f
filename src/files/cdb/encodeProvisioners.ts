import {
  getAddressBlock,
  GROUP_SPACE,
  listGroupAddresses,
  UNICAST_SPACE,
} from '../../domain/addresses/allocation';
import { createSingleBlock, mergeBlocks } from '../../domain/addresses/blocks';
import type { Block, Zone } from '../../domain/records/schemas';
import { listKnownNodes } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { ModelId } from '../../mesh/models';
import { deriveHex, deriveUuid, formatHex } from './hex';

const CONFIGURATION_CLIENT_MODEL_ID = 0x0001;
const OTHER_TOOL_NAME = 'Other tool';
/** nRF Mesh would otherwise use 5, which does not cross a large site. */
const OTHER_TOOL_TTL = 12;
const OTHER_TOOL_RANGE_SIZE = 0x200;
/** Above every scene number that this app uses. */
const OTHER_TOOL_SCENE_RANGE = { firstScene: 'F000', lastScene: 'FFFF' };

/**
 * A tool that imports the file acts as its first provisioner, so that one gets unused ranges. The
 * second holds everything that phones with this app have claimed.
 */
export function encodeProvisioners(data: ZoneData): {
  provisioners: object[];
  provisionerNodes: object[];
} {
  const installations = [...data.installations.values()];
  const unicastBlocks = mergeBlocks([
    ...installations.flatMap((installation) => installation.unicastBlocks),
    ...listKnownNodes(data).map(getAddressBlock),
    ...installations.flatMap((installation) => installation.sourceAddresses.map(createSingleBlock)),
  ]);
  const groupBlocks = mergeBlocks([
    ...installations.flatMap((installation) => installation.groupBlocks),
    ...[...data.groups.values()].flatMap(listGroupAddresses).map(createSingleBlock),
  ]);
  const otherToolRanges = findFreeRange(UNICAST_SPACE, unicastBlocks);
  const provisioners = [
    {
      provisionerName: OTHER_TOOL_NAME,
      UUID: deriveOtherToolUuid(data.zone),
      allocatedUnicastRange: otherToolRanges.map(encodeRange),
      allocatedGroupRange: findFreeRange(GROUP_SPACE, groupBlocks).map(encodeRange),
      allocatedSceneRange: [OTHER_TOOL_SCENE_RANGE],
    },
    {
      provisionerName: 'Lighting app',
      UUID: deriveUuid(`${data.zone.id}/app`),
      allocatedUnicastRange: unicastBlocks.map(encodeRange),
      allocatedGroupRange: groupBlocks.map(encodeRange),
      allocatedSceneRange: [{ firstScene: '0001', lastScene: 'EFFF' }],
    },
  ];
  const provisionerNodes = otherToolRanges.map(({ first }) =>
    encodeOtherToolNode(data.zone, first),
  );
  return { provisioners, provisionerNodes };
}

/** A provisioner's node gives it its address. nRF Mesh sends nothing as a provisioner without one. */
function encodeOtherToolNode(zone: Zone, address: number): object {
  const models = [ModelId.configurationServer, CONFIGURATION_CLIENT_MODEL_ID].map((modelId) => ({
    modelId: formatHex(modelId),
    bind: [],
    subscribe: [],
  }));
  return {
    UUID: deriveOtherToolUuid(zone),
    name: OTHER_TOOL_NAME,
    unicastAddress: formatHex(address),
    deviceKey: deriveHex(`${zone.meshNetworkKey}/other tool`).toUpperCase(),
    security: 'insecure',
    configComplete: true,
    excluded: false,
    defaultTTL: OTHER_TOOL_TTL,
    netKeys: [{ index: zone.netKeyIndex, updated: false }],
    appKeys: [{ index: zone.appKeyIndex, updated: false }],
    elements: [{ index: 0, location: '0000', models }],
  };
}

function deriveOtherToolUuid(zone: Zone): string {
  return deriveUuid(`${zone.id}/other tool`);
}

/** Returns the top of the largest gap between the sorted blocks `used`, if there is a gap. */
function findFreeRange(space: Block, used: Block[]): Block[] {
  let largest: Block = { first: 0, last: -1 };
  let first = space.first;
  for (const block of [...used, createSingleBlock(space.last + 1)]) {
    const last = Math.min(block.first - 1, space.last);
    if (last - first > largest.last - largest.first) largest = { first, last };
    first = Math.max(first, block.last + 1);
  }
  if (largest.last < largest.first) return [];
  return [
    {
      first: Math.max(largest.first, largest.last - OTHER_TOOL_RANGE_SIZE + 1),
      last: largest.last,
    },
  ];
}

function encodeRange({ first, last }: Block): object {
  return { lowAddress: formatHex(first), highAddress: formatHex(last) };
}
