import {
  GROUP_SPACE,
  listElementAddresses,
  listGroupAddresses,
  UNICAST_SPACE,
} from '../../domain/addresses/allocation';
import { createSingleBlock, mergeBlocks } from '../../domain/addresses/blocks';
import { coerceName } from '../../domain/names';
import type { Block, Installation } from '../../domain/records/schemas';
import { BUTTON_MODEL_IDS } from '../../mesh/models';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { ImportError, parseValue } from '../ImportError';
import { assertDeviceCount } from '../limits';
import { type CdbDevice, getElementCount, getNodeName, readCdbDevices } from './cdbDevices';
import { type CdbGroup, isGroupAddress, readCdbGroups } from './cdbGroups';
import { type Cdb, type CdbNode, cdbNodeSchema, cdbSchema } from './cdbSchema';
import { listElementGroups } from './elementGroups';

const MAX_UNICAST_ADDRESS = 0x7fff;
/** In this phase of a key refresh, nodes still transmit with the old keys. */
const KEY_DISTRIBUTION_PHASE = 1;
/** Provisioners' ranges that cover more of a space than this would leave the app too little. */
const MAX_RESERVED_SHARE = 0.75;

export type CdbSkipReason =
  /** A phone or tool, not a device. */
  | 'provisioner'
  /** The other tool was removing the node from the network. */
  | 'excluded'
  | 'noDeviceKey'
  /** The node does not have the zone's network key. */
  | 'otherSubnet'
  /** A virtual or reserved group address. */
  | 'unsupportedAddress'
  /** One item for all addresses of `listElementGroups`. */
  | 'elementGroups'
  /** The database has a scene's number, but not its levels. The devices keep the scene. */
  | 'sceneWithoutLevels'
  /** The buttons of the device `name` keep working, but are not shown as bindings. */
  | 'buttonAssignments'
  /** A zone has one network key and one application key. */
  | 'extraNetworkKey'
  | 'extraApplicationKey';

export interface CdbSkippedItem {
  name: string;
  reason: CdbSkipReason;
}

/** What a database holds of a zone. It has no IDs yet, since it is imported as a new zone. */
export interface CdbNetwork {
  name: string;
  netKey: { index: number; key: string };
  /** `key` is null when the network has no application key yet. */
  appKey: { index: number; key: string | null };
  /** A lower bound: the database has no IV index, and the first beacon corrects it. */
  ivIndex: number;
  devices: CdbDevice[];
  groups: CdbGroup[];
  /** What the other tool uses or may use, and this app must not allocate. */
  reserved: Pick<Installation, 'unicastBlocks' | 'groupBlocks' | 'sceneBlocks'>;
  skipped: CdbSkippedItem[];
}

export function* parseCdb(json: Record<string, unknown>): Steps<CdbNetwork> {
  if (typeof json.version === 'string' && parseInt(json.version, 10) > 1) {
    throw new ImportError({ code: 'newerFormat', format: json.version.slice(0, 20) });
  }
  const cdb = parseValue(cdbSchema, json, '');
  assertDeviceCount(cdb.nodes.length - cdb.provisioners.length);
  const nodes = yield* mapInSteps(cdb.nodes, (node, index) =>
    parseValue(cdbNodeSchema, node, `nodes[${index}]`),
  );

  const { netKey, appKey } = selectKeys(cdb, nodes);
  const groupBlocks = listReservedGroupBlocks(cdb, nodes);
  yield;
  const elementGroups = new Set(listElementGroups(cdb.groups, nodes));
  const rooms = cdb.groups.filter((group) => !elementGroups.has(group));
  const groups = readCdbGroups(rooms, groupBlocks);
  const groupsByAddress = new Map(
    groups.flatMap((group) =>
      listGroupAddresses(group).map((address) => [address, group] as const),
    ),
  );

  const devices: CdbDevice[] = [];
  const skipped: CdbSkippedItem[] = [];
  yield* mapInSteps(nodes, (node) => {
    const name = getNodeName(node);
    const reason = findSkipReason(cdb, node, netKey.index);
    if (reason !== null || !node.deviceKey) {
      skipped.push({ name, reason: reason ?? 'noDeviceKey' });
      return;
    }
    devices.push(...readCdbDevices(node, node.deviceKey, appKey.index, groupsByAddress));
    if (hasButtonAssignments(node)) skipped.push({ name, reason: 'buttonAssignments' });
  });
  if (elementGroups.size > 0) skipped.push({ name: 'Device addresses', reason: 'elementGroups' });
  const primaryDevices = devices.filter(({ device }) => device.outputIndex === 0);
  assertDeviceCount(primaryDevices.length);
  assertDistinctDevices(primaryDevices);

  return {
    name: coerceName(cdb.meshName, 'Imported network'),
    netKey,
    appKey,
    ivIndex: cdb.networkExclusions.reduce(
      (highest, { ivIndex }) => Math.max(highest, ivIndex ?? 0),
      0,
    ),
    devices,
    groups,
    reserved: {
      unicastBlocks: listReservedUnicastBlocks(cdb, nodes),
      groupBlocks: mergeBlocks([
        ...groupBlocks,
        ...[...groupsByAddress.keys()].map(createSingleBlock),
      ]),
      sceneBlocks: mergeBlocks(
        cdb.scenes.flatMap((scene) => scene.number ?? scene.scene ?? []).map(createSingleBlock),
      ),
    },
    skipped: [...skipped, ...listSkippedEntries(cdb, netKey.index, appKey.index)],
  };
}

/** Selects the keys that most nodes have, and the first in the file among equals. */
function selectKeys(cdb: Cdb, nodes: CdbNode[]): Pick<CdbNetwork, 'netKey' | 'appKey'> {
  const selectMostUsed = <Key extends { index: number }>(
    keys: Key[],
    field: 'netKeys' | 'appKeys',
  ): Key | undefined => {
    const counts = new Map<number, number>();
    for (const index of nodes.flatMap((node) => node[field]))
      counts.set(index, (counts.get(index) ?? 0) + 1);
    return [...keys].sort(
      (first, second) => (counts.get(second.index) ?? 0) - (counts.get(first.index) ?? 0),
    )[0];
  };
  const netKey = selectMostUsed(cdb.netKeys, 'netKeys');
  if (netKey === undefined)
    throw new ImportError({ code: 'invalidValue', path: 'netKeys', rule: 'must not be empty' });
  const getActiveKey = ({ key, oldKey }: { key: string; oldKey?: string | null }): string =>
    netKey.phase === KEY_DISTRIBUTION_PHASE ? (oldKey ?? key) : key;

  const appKey = selectMostUsed(
    cdb.appKeys.filter((key) => (key.boundNetKey ?? netKey.index) === netKey.index),
    'appKeys',
  );
  let freeIndex = 0;
  while (cdb.appKeys.some((key) => key.index === freeIndex)) freeIndex++;
  return {
    netKey: { index: netKey.index, key: getActiveKey(netKey) },
    appKey: appKey
      ? { index: appKey.index, key: getActiveKey(appKey) }
      : { index: freeIndex, key: null },
  };
}

function findSkipReason(cdb: Cdb, node: CdbNode, netKeyIndex: number): CdbSkipReason | null {
  if (cdb.provisioners.some((provisioner) => provisioner.UUID === node.UUID)) return 'provisioner';
  if (node.excluded || node.blacklisted) return 'excluded';
  // Every node has a network key, so an empty list was left out.
  return node.netKeys.length === 0 || node.netKeys.includes(netKeyIndex) ? null : 'otherSubnet';
}

function hasButtonAssignments(node: CdbNode): boolean {
  return node.elements.some(({ models }) =>
    models.some(
      ({ modelId, publish }) =>
        publish?.address && BUTTON_MODEL_IDS.includes(parseInt(modelId, 16)),
    ),
  );
}

function assertDistinctDevices(devices: CdbDevice[]): void {
  const namesByAddress = new Map<number, string>();
  const namesByUuid = new Map<string, string>();
  for (const { device } of devices) {
    const { name, node } = device;
    const sameUuidName = namesByUuid.get(node.macOrUuid);
    if (sameUuidName !== undefined)
      throw new ImportError({ code: 'duplicateUuid', name, otherName: sameUuidName });
    namesByUuid.set(node.macOrUuid, name);
    for (const address of listElementAddresses(node)) {
      const otherName = namesByAddress.get(address);
      if (otherName !== undefined)
        throw new ImportError({ code: 'duplicateAddress', address, name, otherName });
      if (address > MAX_UNICAST_ADDRESS) throw new ImportError({ code: 'addressOutOfRange', name });
      namesByAddress.set(address, name);
    }
  }
}

function listSkippedEntries(cdb: Cdb, netKeyIndex: number, appKeyIndex: number): CdbSkippedItem[] {
  const describe = (entries: { name?: string | null }[], reason: CdbSkipReason): CdbSkippedItem[] =>
    entries.map(({ name }) => ({ name: coerceName(name, 'Unnamed'), reason }));
  return [
    ...describe(
      cdb.groups.filter((group) => !isGroupAddress(group.address)),
      'unsupportedAddress',
    ),
    ...describe(cdb.scenes, 'sceneWithoutLevels'),
    ...describe(
      cdb.netKeys.filter((key) => key.index !== netKeyIndex),
      'extraNetworkKey',
    ),
    ...describe(
      cdb.appKeys.filter((key) => key.index !== appKeyIndex),
      'extraApplicationKey',
    ),
  ];
}

function listReservedUnicastBlocks(cdb: Cdb, nodes: CdbNode[]): Block[] {
  const ranges = cdb.provisioners.flatMap((provisioner) => provisioner.allocatedUnicastRange);
  return mergeBlocks([
    ...selectRanges(ranges, UNICAST_SPACE),
    ...nodes.map((node) => ({
      first: node.unicastAddress,
      last: node.unicastAddress + getElementCount(node) - 1,
    })),
    ...cdb.networkExclusions.flatMap((exclusion) => exclusion.addresses.map(createSingleBlock)),
    // Another phone with this app lists its source addresses as ranges of one address.
    ...ranges.filter((range) => range.first === range.last),
  ]);
}

function listReservedGroupBlocks(cdb: Cdb, nodes: CdbNode[]): Block[] {
  const addresses = new Set(cdb.groups.map((group) => group.address));
  for (const { models } of nodes.flatMap((node) => node.elements)) {
    for (const { subscribe, publish } of models) {
      for (const address of subscribe) addresses.add(address);
      addresses.add(publish?.address ?? null);
    }
  }
  const ranges = cdb.provisioners.flatMap((provisioner) => provisioner.allocatedGroupRange);
  return [
    ...selectRanges(ranges, GROUP_SPACE),
    ...[...addresses].filter(isGroupAddress).map(createSingleBlock),
  ];
}

function selectRanges(ranges: Block[], space: Block): Block[] {
  const clipped = ranges.map(({ first, last }) => ({
    first: Math.max(first, space.first),
    last: Math.min(last, space.last),
  }));
  const blocks = mergeBlocks(clipped.filter(({ first, last }) => first <= last));
  const size = blocks.reduce((total, { first, last }) => total + last - first + 1, 0);
  return size <= MAX_RESERVED_SHARE * (space.last - space.first) ? blocks : [];
}
