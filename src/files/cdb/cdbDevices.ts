import { assignOutputs, createPrimaryDevice } from '../../domain/edits/nodeEdits';
import { coerceName } from '../../domain/names';
import type { Device, NodeRecord } from '../../domain/records/schemas';
import type { Setting } from '../../domain/settings/setting';
import { indexSettingStates } from '../../domain/settings/settingState';
import { type StoredStatus, EMPTY_STATUS } from '../../domain/settings/storedStatus';
import { type Composition, ModelId } from '../../mesh/models';
import type { CdbGroup } from './cdbGroups';
import type { CdbNode } from './cdbSchema';
import { formatHex } from './hex';

const SIG_MODEL_ID_DIGITS = 4;
const FEATURE_UNSUPPORTED = 2;
/** Without a figure, the app refuses no edit for the sake of this device's replay list. */
const UNKNOWN_REPLAY_LIST_SIZE = 0x7fff;
/** The models whose subscriptions this app plans, and so may remove once it manages the device. */
const GROUP_MODEL_IDS: number[] = [ModelId.onOffServer, ModelId.lightnessServer, ModelId.ctlServer];

/** The device's IDs, groups and creation time are placeholders until the zone is created. */
export interface CdbDevice {
  device: Device;
  groups: CdbGroup[];
  status: StoredStatus;
}

export function getNodeName(node: CdbNode): string {
  return coerceName(node.name, `Device ${formatHex(node.unicastAddress)}`);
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
    unicastAddress: cdbNode.unicastAddress,
    elementCount: getElementCount(cdbNode),
    deviceKey,
    composition,
    firmware: '',
    state: 'active',
    isManaged: false,
  };
  const name = getNodeName(cdbNode);
  const primary = createPrimaryDevice(node, { type: 'fixture', name, groupIds: [], createdAt: 0 });
  return (composition ? assignOutputs(composition, [primary]) : [primary]).map((record) => ({
    device: { ...record, node },
    ...readConfiguration(cdbNode, record.elementIndexes, appKeyIndex, groupsByAddress),
  }));
}

function readComposition(node: CdbNode): Composition | null {
  if (node.elements.every((element) => element.models.length === 0)) return null;
  const hasFeature = (state: number | undefined): boolean =>
    state !== undefined && state !== FEATURE_UNSUPPORTED;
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

function readConfiguration(
  node: CdbNode,
  elementIndexes: number[],
  appKeyIndex: number,
  groupsByAddress: Map<number, CdbGroup>,
): Omit<CdbDevice, 'device'> {
  const confirmed: Setting[] = node.appKeys.includes(appKeyIndex)
    ? [{ kind: 'appKey', value: true }]
    : [];
  const foreignSettings: Setting[] = [];
  const groups = new Set<CdbGroup>();

  elementIndexes.forEach((index) => {
    const models = node.elements[index]?.models ?? [];
    const elementAddress = node.unicastAddress + index;
    for (const { modelId: modelIdText, bind, subscribe, publish } of models) {
      const modelId = parseInt(modelIdText, 16);
      const model = { elementAddress, modelId };
      if (bind.includes(appKeyIndex)) confirmed.push({ kind: 'binding', ...model, value: true });
      for (const address of subscribe) {
        if (address === null) continue;
        const group = groupsByAddress.get(address);
        const isMembership = group?.groupAddress === address;
        if (isMembership) groups.add(group);
        const settings =
          isMembership && GROUP_MODEL_IDS.includes(modelId) ? confirmed : foreignSettings;
        settings.push({ kind: 'subscription', ...model, address, value: true });
      }
      if (!publish?.address || publish.index !== appKeyIndex) continue;
      const value = { address: publish.address, periodS: publish.period / 1000, ttl: publish.ttl };
      foreignSettings.push({ kind: 'publication', ...model, value });
      const group = groupsByAddress.get(publish.address);
      if (group && modelId === ModelId.sensorServer) groups.add(group);
    }
  });
  const settings = indexSettingStates(
    confirmed.map((setting) => ({ state: 'confirmed', setting })),
  );
  return { groups: [...groups], status: { ...EMPTY_STATUS, settings, foreignSettings } };
}
