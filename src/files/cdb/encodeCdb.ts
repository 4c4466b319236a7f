import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import {
  createSingleBlock,
  getAddressBlock,
  GROUP_SPACE,
  listElementAddresses,
  listGroupAddresses,
  mergeBlocks,
  UNICAST_SPACE,
} from '../../domain/allocation';
import { findModelAddress } from '../../domain/capabilities';
import { type Block, type Device, EMPTY_DEVICE_STATUS, type Group } from '../../domain/schemas';
import { createSettingKey } from '../../domain/settingKeys';
import type { ZoneData } from '../../domain/zoneData';
import { toZoneData, type ZoneSnapshot } from '../../domain/zoneState';
import { ModelId } from '../../mesh/models';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { encodeJson } from '../json';
import { CHILD_GROUP_SUFFIXES } from './cdbSchema';
import { encodeCdbNode } from './encodeCdbNode';
import { formatHex, formatUuid } from './hex';

const NODE_BATCH_SIZE = 25;
const OTHER_TOOL_RANGE_SIZE = 0x200;
/** Above every scene number that this app uses. */
const OTHER_TOOL_SCENE_RANGE = { firstScene: 'F000', lastScene: 'FFFF' };

/** Encodes the zone as a Mesh Configuration Database 1.0.1, in JSON. */
export function* encodeCdb({ state, statuses }: ZoneSnapshot): Steps<Uint8Array> {
  const data = toZoneData(state);
  const { zone } = data;
  // The format has no way to describe two nodes at one address.
  const devices = [...data.devices.values()].filter((device) => !device.hasAddressConflict);
  const nodes = yield* mapInSteps(
    devices,
    (device) => encodeCdbNode(zone, device, statuses.get(device.id) ?? EMPTY_DEVICE_STATUS),
    NODE_BATCH_SIZE,
  );
  const scenes = yield* mapInSteps(
    data.scenes.values(),
    ({ name, sceneNumber }) => {
      const key = createSettingKey('scene', sceneNumber);
      const addresses = devices
        .filter((device) => statuses.get(device.id)?.confirmed[key])
        .map((device) =>
          formatHex(findModelAddress(device, ModelId.sceneServer) ?? device.unicastAddress),
        );
      return { name, number: formatHex(sceneNumber), addresses };
    },
    5,
  );

  const database = {
    $schema: 'http://json-schema.org/draft-04/schema#',
    id: 'https://www.bluetooth.com/specifications/specs/mesh-cdb-1-0-1-schema.json#',
    version: '1.0.1',
    meshUUID: deriveUuid(zone.id),
    meshName: zone.name,
    timestamp: formatTimestamp(zone.updatedAt),
    partial: false,
    netKeys: [
      {
        name: 'Network key',
        index: zone.netKeyIndex,
        key: zone.meshNetworkKey.toUpperCase(),
        phase: 0,
        minSecurity: 'insecure',
        timestamp: formatTimestamp(zone.createdAt),
      },
    ],
    appKeys: [
      {
        name: 'Lighting key',
        index: zone.appKeyIndex,
        boundNetKey: zone.netKeyIndex,
        key: zone.appKey.toUpperCase(),
      },
    ],
    provisioners: encodeProvisioners(data),
    nodes,
    groups: [...data.groups.values()].flatMap(encodeGroup),
    scenes,
    networkExclusions: encodeExclusions(data, devices),
  };
  yield;
  return encodeJson(database);
}

/**
 * A tool that imports the file acts as its first provisioner, so that one gets unused ranges. The
 * second holds everything that phones with this app have claimed.
 */
function encodeProvisioners(data: ZoneData): object[] {
  const installations = [...data.installations.values()];
  const unicastBlocks = mergeBlocks([
    ...installations.flatMap((installation) => installation.unicastBlocks),
    ...[...data.devices.values(), ...data.removedDevices.values()].map(getAddressBlock),
    ...installations.flatMap((installation) => installation.sourceAddresses.map(createSingleBlock)),
  ]);
  const groupBlocks = mergeBlocks([
    ...installations.flatMap((installation) => installation.groupBlocks),
    ...[...data.groups.values()].flatMap(listGroupAddresses).map(createSingleBlock),
  ]);
  return [
    {
      provisionerName: 'Other tool',
      UUID: deriveUuid(`${data.zone.id}/other tool`),
      allocatedUnicastRange: findFreeRange(UNICAST_SPACE, unicastBlocks).map(encodeRange),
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

function encodeGroup(group: Group): object[] {
  const address = formatHex(group.groupAddress);
  const children = (['controlAddress', 'sensorAddress'] as const).map((field) => ({
    name: group.name + CHILD_GROUP_SUFFIXES[field],
    address: formatHex(group[field]),
    parentAddress: address,
  }));
  return [{ name: group.name, address, parentAddress: '0000' }, ...children];
}

/** Other nodes still hold the sequence numbers of removed devices, so their addresses stay unused. */
function encodeExclusions(data: ZoneData, devices: Device[]): object[] {
  const addresses = new Set([...data.removedDevices.values()].flatMap(listElementAddresses));
  for (const address of devices.flatMap(listElementAddresses)) addresses.delete(address);
  if (addresses.size === 0) return [];
  return [
    { ivIndex: data.zone.ivIndex, addresses: [...addresses].map((address) => formatHex(address)) },
  ];
}

/** The same text gives the same UUID, so that a tool recognises a network that it has imported. */
function deriveUuid(text: string): string {
  const hex = bytesToHex(sha256(utf8ToBytes(text)));
  return formatUuid(`${hex.slice(0, 12)}4${hex.slice(13, 16)}8${hex.slice(17, 32)}`);
}

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');
}
