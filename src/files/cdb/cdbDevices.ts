import { createShortId } from '../../domain/devices/shortId';
import { assignOutputs, createPrimaryDevice } from '../../domain/edits/nodeEdits';
import { coerceName } from '../../domain/names';
import type { Device, NodeRecord } from '../../domain/records/schemas';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import type { Composition } from '../../mesh/models';
import { readConfiguration } from './cdbConfiguration';
import type { CdbGroup } from './cdbGroups';
import { type CdbNode, FeatureState } from './cdbSchema';
import { formatHex } from './hex';

const SIG_MODEL_ID_DIGITS = 4;
/** Without a figure, the app refuses no edit for the sake of this device's replay list. */
const UNKNOWN_REPLAY_LIST_SIZE = 0x7fff;

/** The device's IDs, groups and creation time are placeholders until the zone is created. */
export interface CdbDevice {
  device: Device;
  groups: CdbGroup[];
  status: StoredStatus;
}

export function getNodeName(node: CdbNode): string {
  const vendorName = node.tos_devices.find(({ type }) => type === node.tos_node?.type)?.name;
  return coerceName(vendorName ?? node.name, `Device ${formatHex(node.unicastAddress)}`);
}

/** The entry for a node itself has the node's type, and the same address as its first output. */
function findOutputName(node: CdbNode, elementIndexes: number[]): string | null | undefined {
  return node.tos_devices.find(
    ({ type, meshAddress }) =>
      type !== node.tos_node?.type &&
      elementIndexes.some((index) => node.unicastAddress + index === meshAddress),
  )?.name;
}

/** A node whose composition was never read has no elements listed, but has one address at least. */
export function getElementCount(node: CdbNode): number {
  return Math.max(1, node.elements.length);
}

/** One for each output of the node. */
export function readCdbDevices(
  cdbNode: CdbNode,
  deviceKey: string,
  appKeyIndex: number,
  groupsByAddress: Map<number, CdbGroup>,
): CdbDevice[] {
  const composition = readComposition(cdbNode);
  const node: NodeRecord = {
    id: cdbNode.UUID,
    macOrUuid: cdbNode.UUID,
    shortId: createShortId(cdbNode.UUID),
    unicastAddress: cdbNode.unicastAddress,
    elementCount: getElementCount(cdbNode),
    deviceKey,
    composition,
    firmware: '',
    state: 'active',
    isManaged: false,
    // No message enables Low Power, so a node that has it disabled never sleeps.
    isLowPowerDisabled: cdbNode.features?.lowPower === FeatureState.disabled,
  };
  const name = getNodeName(cdbNode);
  const primary = createPrimaryDevice(node, { type: 'fixture', name, groupIds: [], createdAt: 0 });
  return (composition ? assignOutputs(composition, [primary]) : [primary]).map((record) => {
    const outputName = findOutputName(cdbNode, record.elementIndexes);
    const device = { ...record, name: coerceName(outputName, record.name), node };
    return { device, ...readConfiguration(cdbNode, device, appKeyIndex, groupsByAddress) };
  });
}

function readComposition(node: CdbNode): Composition | null {
  if (node.elements.every((element) => element.models.length === 0)) return null;
  const hasFeature = (state: number | null | undefined): boolean =>
    state === FeatureState.enabled || state === FeatureState.disabled;
  return {
    companyId: node.cid ?? 0,
    productId: node.pid ?? 0,
    versionId: node.vid ?? 0,
    replayListSize: node.crpl ?? UNKNOWN_REPLAY_LIST_SIZE,
    features: {
      relay: hasFeature(node.features?.relay),
      proxy: hasFeature(node.features?.proxy),
      friend: hasFeature(node.features?.friend),
      lowPower: hasFeature(node.features?.lowPower),
    },
    elements: node.elements.map(({ models }) => {
      const ids = [...new Set(models.map((model) => model.modelId.toLowerCase()))];
      const parseId = (id: string): number => parseInt(id, 16);
      return {
        sigModelIds: ids.filter((id) => id.length === SIG_MODEL_ID_DIGITS).map(parseId),
        vendorModelIds: ids.filter((id) => id.length > SIG_MODEL_ID_DIGITS).map(parseId),
      };
    }),
  };
}
