import { listElementAddresses } from '../../domain/addresses/allocation';
import { findModelAddress } from '../../domain/devices/capabilities';
import { getFullSceneName } from '../../domain/edits/sceneEdits';
import { indexKeypadScenes, listStoredNumbers } from '../../domain/programs/keypadScenes';
import type { Device, Group } from '../../domain/records/schemas';
import { getFullGroupName, getRoom, isRow, listNodeDevices } from '../../domain/records/selectors';
import { toZoneData, type ZoneFileContent } from '../../domain/records/stampedZone';
import type { ZoneData } from '../../domain/records/zoneData';
import { getSettingKey } from '../../domain/settings/setting';
import { ModelId } from '../../mesh/models';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { encodeJson } from '../json';
import { CHILD_GROUP_SUFFIXES } from './cdbSchema';
import { encodeCdbNode } from './encodeCdbNode';
import { encodeProvisioners } from './encodeProvisioners';
import { deriveUuid, formatHex } from './hex';

/** Encodes the zone as a Mesh Configuration Database 1.0.1, in JSON. */
export function* encodeCdb({ state, statuses }: ZoneFileContent): Steps<Uint8Array> {
  const data = toZoneData(state);
  const { zone } = data;
  // The format has no way to describe two nodes at one address.
  const devices = [...data.devices.values()].filter(({ node }) => !node.hasAddressConflict);
  const encodeNode = (primary: Device): object => {
    const nodeStatuses = listNodeDevices(data, primary.nodeId).flatMap(
      ({ id }) => statuses.get(id) ?? [],
    );
    return encodeCdbNode(zone, primary, nodeStatuses);
  };
  const primaryDevices = devices.filter(({ outputIndex }) => outputIndex === 0);
  const nodes = yield* mapInSteps(primaryDevices, encodeNode, { from: 0, to: 1 });
  const scenes = yield* mapInSteps([...getSceneNames(data)], ([sceneNumber, name]) => {
    const key = getSettingKey({ kind: 'scene', sceneNumber });
    const addresses = devices
      .filter((device) => statuses.get(device.id)?.settings.get(key)?.state === 'confirmed')
      .map((device) =>
        formatHex(findModelAddress(device, ModelId.sceneServer) ?? device.node.unicastAddress),
      );
    return { name, number: formatHex(sceneNumber), addresses };
  });

  const { provisioners, provisionerNodes } = encodeProvisioners(data);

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
    provisioners,
    nodes: [...nodes, ...provisionerNodes],
    groups: [...data.groups.values()].flatMap((group) => encodeGroup(data, group)),
    scenes,
    networkExclusions: encodeExclusions(data, devices),
  };
  yield;
  return encodeJson(database);
}

/** By the numbers that the lights hold. Keypads in different rooms may give one number several scenes. */
function getSceneNames(data: ZoneData): Map<number, string> {
  const keypads = indexKeypadScenes(data);
  return new Map(
    [...data.scenes.values()].flatMap((scene) =>
      listStoredNumbers(keypads, scene.sceneNumber).map(
        (number) => [number, getFullSceneName(data, scene)] as const,
      ),
    ),
  );
}

/** A row is a child of its room, under its full name. */
function encodeGroup(data: ZoneData, group: Group): object[] {
  const name = getFullGroupName(data, group);
  const parentAddress = formatHex(isRow(group) ? getRoom(data, group).groupAddress : 0);
  const address = formatHex(group.groupAddress);
  const children = (['controlAddress', 'sensorAddress'] as const).map((field) => ({
    name: name + CHILD_GROUP_SUFFIXES[field],
    address: formatHex(group[field]),
    parentAddress: address,
  }));
  return [{ name, address, parentAddress }, ...children];
}

/** Other nodes still hold the sequence numbers of removed devices, so their addresses stay unused. */
function encodeExclusions(data: ZoneData, devices: Device[]): object[] {
  const listAddresses = ({ node }: Device): number[] => listElementAddresses(node);
  const addresses = new Set([...data.removedDevices.values()].flatMap(listAddresses));
  for (const address of devices.flatMap(listAddresses)) addresses.delete(address);
  if (addresses.size === 0) return [];
  return [
    { ivIndex: data.zone.ivIndex, addresses: [...addresses].map((address) => formatHex(address)) },
  ];
}

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');
}
