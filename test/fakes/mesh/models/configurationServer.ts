import type { AccessMessage, ParamsOf } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import {
  ConfigStatus,
  type ModelReference,
  type Publication,
} from '../../../../src/mesh/tables/configuration';
import { createModelKey, type NodeConfig } from '../nodeState';
import { ALL_NODES_ADDRESS } from '../packets';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';
import { startPeriodicPublication } from './publication';
import { findSubscriptionKey } from './subscriptionSharing';

export const NODE_IDENTITY_DURATION_MS = 60_000;
const FLASH_WRITE_DELAY_MS = 2000;
const APP_KEY_CAPACITY = 3;
const FIRST_GROUP_ADDRESS = 0xc000;

const MODELS_WITHOUT_PUBLICATION: number[] = [
  ModelId.configurationServer,
  ModelId.powerOnOffSetupServer,
  ModelId.timeSetupServer,
  ModelId.sceneSetupServer,
  ModelId.schedulerSetupServer,
  ModelId.lightnessSetupServer,
  ModelId.ctlSetupServer,
];

/** Returns the configuration for a change, which reaches the flash memory after a delay. */
function editConfig({ state, clock }: SimulatedNode): NodeConfig {
  const timeMs = clock.getTimeMs();
  if (state.flash === null || state.flash.untilMs <= timeMs) {
    state.flash = { config: copyConfig(state.config), untilMs: timeMs + FLASH_WRITE_DELAY_MS };
  }
  return state.config;
}

/** One level is enough, because an edit replaces a list or a publication whole. */
function copyConfig(config: NodeConfig): NodeConfig {
  return {
    ...config,
    appKeys: { ...config.appKeys },
    bindings: { ...config.bindings },
    subscriptions: { ...config.subscriptions },
    publications: { ...config.publications },
  };
}

function checkModel(node: SimulatedNode, { elementAddress, modelId }: ModelReference): number {
  const elementIndex = elementAddress - node.address;
  if (node.composition.elements[elementIndex] === undefined) return ConfigStatus.invalidAddress;
  return node.hasModel(modelId, elementIndex) ? ConfigStatus.success : ConfigStatus.invalidModel;
}

function checkNetKeyIndex(node: SimulatedNode, netKeyIndex: number): number {
  const isKnown = netKeyIndex === node.credentials?.netKeyIndex;
  return isKnown ? ConfigStatus.success : ConfigStatus.invalidNetKeyIndex;
}

function getModelKey(node: SimulatedNode, { elementAddress, modelId }: ModelReference): string {
  return createModelKey(elementAddress - node.address, modelId);
}

function addAppKey(node: SimulatedNode, params: ParamsOf<'CONFIG_APP_KEY_ADD'>): number {
  const status = checkNetKeyIndex(node, params.netKeyIndex);
  if (status !== ConfigStatus.success) return status;
  const storedKey = node.state.config.appKeys[params.appKeyIndex];
  if (storedKey === params.appKey) return ConfigStatus.success;
  if (storedKey !== undefined) return ConfigStatus.keyIndexAlreadyStored;
  if (node.listAppKeys().length >= APP_KEY_CAPACITY) return ConfigStatus.insufficientResources;
  editConfig(node).appKeys[params.appKeyIndex] = params.appKey;
  return ConfigStatus.success;
}

function bindModel(node: SimulatedNode, params: ParamsOf<'CONFIG_MODEL_APP_BIND'>): number {
  const status = checkModel(node, params);
  if (status !== ConfigStatus.success) return status;
  if (params.modelId === ModelId.configurationServer) return ConfigStatus.cannotBind;
  if (!(params.appKeyIndex in node.state.config.appKeys)) return ConfigStatus.invalidAppKeyIndex;
  const key = getModelKey(node, params);
  const indexes = node.state.config.bindings[key] ?? [];
  if (!indexes.includes(params.appKeyIndex)) {
    editConfig(node).bindings[key] = [...indexes, params.appKeyIndex];
  }
  return ConfigStatus.success;
}

function unbindModel(node: SimulatedNode, params: ParamsOf<'CONFIG_MODEL_APP_UNBIND'>): number {
  const status = checkModel(node, params);
  if (status !== ConfigStatus.success) return status;
  if (!(params.appKeyIndex in node.state.config.appKeys)) return ConfigStatus.invalidAppKeyIndex;
  const key = getModelKey(node, params);
  const indexes = node.state.config.bindings[key] ?? [];
  if (!indexes.includes(params.appKeyIndex)) return ConfigStatus.success;
  const { bindings } = editConfig(node);
  if (indexes.length === 1) delete bindings[key];
  else bindings[key] = indexes.filter((index) => index !== params.appKeyIndex);
  return ConfigStatus.success;
}

function setSubscribed(
  node: SimulatedNode,
  params: ParamsOf<'CONFIG_SUBSCRIPTION_ADD'>,
  isSubscribed: boolean,
): number {
  const { elementAddress, modelId, address } = params;
  const status = checkModel(node, params);
  if (status !== ConfigStatus.success) return status;
  if (address < FIRST_GROUP_ADDRESS || address === ALL_NODES_ADDRESS) {
    return ConfigStatus.invalidAddress;
  }
  if (modelId === ModelId.configurationServer) return ConfigStatus.notASubscribeModel;

  const key = findSubscriptionKey(node, elementAddress - node.address, modelId);
  const addresses = node.state.config.subscriptions[key] ?? [];
  if (addresses.includes(address) === isSubscribed) return ConfigStatus.success;
  if (isSubscribed && addresses.length >= node.specification.subscriptionCapacity) {
    return ConfigStatus.insufficientResources;
  }
  editConfig(node).subscriptions[key] = isSubscribed
    ? [...addresses, address]
    : addresses.filter((each) => each !== address);
  node.mesh.updateRoutes(node);
  return ConfigStatus.success;
}

function checkPublishingModel(node: SimulatedNode, reference: ModelReference): number {
  const status = checkModel(node, reference);
  if (status !== ConfigStatus.success) return status;
  const canPublish = !MODELS_WITHOUT_PUBLICATION.includes(reference.modelId);
  return canPublish ? ConfigStatus.success : ConfigStatus.invalidPublishParameters;
}

function setPublication(node: SimulatedNode, publication: Publication): number {
  const status = checkPublishingModel(node, publication);
  if (status !== ConfigStatus.success) return status;
  const key = getModelKey(node, publication);
  if (publication.publishAddress === 0) {
    delete editConfig(node).publications[key];
  } else if (node.state.config.bindings[key]?.includes(publication.appKeyIndex)) {
    editConfig(node).publications[key] = publication;
  } else {
    return ConfigStatus.invalidAppKeyIndex;
  }
  startPeriodicPublication(node, publication.elementAddress - node.address, publication.modelId);
  return ConfigStatus.success;
}

function createPublicationStatus(
  node: SimulatedNode,
  { elementAddress, modelId }: ModelReference,
  status: number,
): AccessMessage {
  const stored = node.state.config.publications[getModelKey(node, { elementAddress, modelId })];
  const disabled = {
    elementAddress,
    modelId,
    publishAddress: 0,
    appKeyIndex: 0,
    ttl: 0,
    periodMs: 0,
    retransmitCount: 0,
    retransmitIntervalMs: 50,
  };
  const publication = status === ConfigStatus.success && stored ? stored : disabled;
  return { opcode: 'CONFIG_PUBLICATION_STATUS', params: { ...publication, status } };
}

function createTtlStatus({ defaultTtl }: SimulatedNode): AccessMessage {
  return { opcode: 'CONFIG_DEFAULT_TTL_STATUS', params: { ttl: defaultTtl } };
}

function findCompositionPage(
  node: SimulatedNode,
  maxPage: number,
): ParamsOf<'CONFIG_COMPOSITION_STATUS'> {
  const { profiles, hasCompositionPage1 } = node.specification;
  if (maxPage >= 2 && profiles) return { page: 2, profiles };
  if (maxPage >= 1 && hasCompositionPage1) return { page: 1 };
  return { page: 0, composition: node.composition };
}

function createRelayStatus({ state, composition }: SimulatedNode): AccessMessage {
  const { isRelayEnabled: isEnabled, relayRetransmission } = state.config;
  const params = { isEnabled, isSupported: composition.features.relay, ...relayRetransmission };
  return { opcode: 'CONFIG_RELAY_STATUS', params };
}

function createProxyStatus({ isProxyEnabled }: SimulatedNode): AccessMessage {
  const params = { isEnabled: isProxyEnabled, isSupported: true };
  return { opcode: 'CONFIG_GATT_PROXY_STATUS', params };
}

function createFriendStatus({ state, composition }: SimulatedNode): AccessMessage {
  const isSupported = composition.features.friend;
  const params = { isEnabled: state.config.isFriendEnabled, isSupported };
  return { opcode: 'CONFIG_FRIEND_STATUS', params };
}

function createTransmitStatus({ state }: SimulatedNode): AccessMessage {
  return { opcode: 'CONFIG_NETWORK_TRANSMIT_STATUS', params: state.config.networkTransmit };
}

/** The answer of a node whose storage fails; undefined for a message whose status has no code. */
export function createRefusal(
  node: SimulatedNode,
  { opcode, params }: AccessMessage,
): AccessMessage | undefined {
  const status = ConfigStatus.storageFailure;
  switch (opcode) {
    case 'CONFIG_APP_KEY_ADD': {
      const { netKeyIndex, appKeyIndex } = params;
      return { opcode: 'CONFIG_APP_KEY_STATUS', params: { status, netKeyIndex, appKeyIndex } };
    }
    case 'CONFIG_MODEL_APP_BIND':
    case 'CONFIG_MODEL_APP_UNBIND':
      return { opcode: 'CONFIG_MODEL_APP_STATUS', params: { ...params, status } };
    case 'CONFIG_SUBSCRIPTION_ADD':
    case 'CONFIG_SUBSCRIPTION_DELETE':
      return { opcode: 'CONFIG_SUBSCRIPTION_STATUS', params: { ...params, status } };
    case 'CONFIG_PUBLICATION_SET':
      return createPublicationStatus(node, params, status);
    default:
      return undefined;
  }
}

export const configurationServer: ModelBehaviour = {
  CONFIG_COMPOSITION_GET: ({ page }, { node }) => ({
    opcode: 'CONFIG_COMPOSITION_STATUS',
    params: findCompositionPage(node, page),
  }),
  CONFIG_APP_KEY_ADD: (params, { node }) => {
    const { netKeyIndex, appKeyIndex } = params;
    const status = addAppKey(node, params);
    return { opcode: 'CONFIG_APP_KEY_STATUS', params: { status, netKeyIndex, appKeyIndex } };
  },
  CONFIG_APP_KEY_GET: ({ netKeyIndex }, { node }) => {
    const status = checkNetKeyIndex(node, netKeyIndex);
    const appKeyIndexes =
      status === ConfigStatus.success ? Object.keys(node.state.config.appKeys).map(Number) : [];
    return { opcode: 'CONFIG_APP_KEY_LIST', params: { status, netKeyIndex, appKeyIndexes } };
  },
  CONFIG_MODEL_APP_BIND: (params, { node }) => ({
    opcode: 'CONFIG_MODEL_APP_STATUS',
    params: { ...params, status: bindModel(node, params) },
  }),
  CONFIG_MODEL_APP_UNBIND: (params, { node }) => ({
    opcode: 'CONFIG_MODEL_APP_STATUS',
    params: { ...params, status: unbindModel(node, params) },
  }),
  CONFIG_MODEL_APP_GET: (params, { node }) => {
    const appKeyIndexes = node.state.config.bindings[getModelKey(node, params)] ?? [];
    const status = checkModel(node, params);
    return { opcode: 'CONFIG_MODEL_APP_LIST', params: { ...params, status, appKeyIndexes } };
  },
  CONFIG_SUBSCRIPTION_ADD: (params, { node }) => ({
    opcode: 'CONFIG_SUBSCRIPTION_STATUS',
    params: { ...params, status: setSubscribed(node, params, true) },
  }),
  CONFIG_SUBSCRIPTION_DELETE: (params, { node }) => ({
    opcode: 'CONFIG_SUBSCRIPTION_STATUS',
    params: { ...params, status: setSubscribed(node, params, false) },
  }),
  CONFIG_SUBSCRIPTION_GET: (params, { node }) => {
    const status = checkModel(node, params);
    const addresses =
      status === ConfigStatus.success
        ? node.listSubscriptions(params.modelId, params.elementAddress - node.address)
        : [];
    return { opcode: 'CONFIG_SUBSCRIPTION_LIST', params: { ...params, status, addresses } };
  },
  CONFIG_PUBLICATION_SET: (params, { node }) =>
    createPublicationStatus(node, params, setPublication(node, params)),
  CONFIG_PUBLICATION_GET: (params, { node }) =>
    createPublicationStatus(node, params, checkPublishingModel(node, params)),
  CONFIG_DEFAULT_TTL_GET: (_, { node }) => createTtlStatus(node),
  CONFIG_DEFAULT_TTL_SET: ({ ttl }, { node }) => {
    if (ttl === 1 || ttl > 0x7f) return undefined;
    editConfig(node).defaultTtl = ttl;
    return createTtlStatus(node);
  },
  CONFIG_RELAY_GET: (_, { node }) => createRelayStatus(node),
  CONFIG_RELAY_SET: ({ isEnabled, ...relayRetransmission }, { node }) => {
    if (node.composition.features.relay) {
      Object.assign(editConfig(node), { isRelayEnabled: isEnabled, relayRetransmission });
    }
    return createRelayStatus(node);
  },
  CONFIG_GATT_PROXY_GET: (_, { node }) => createProxyStatus(node),
  CONFIG_GATT_PROXY_SET: ({ isEnabled }, { node }) => {
    editConfig(node).isProxyEnabled = isEnabled;
    return createProxyStatus(node);
  },
  CONFIG_FRIEND_GET: (_, { node }) => createFriendStatus(node),
  CONFIG_FRIEND_SET: ({ isEnabled }, { node }) => {
    if (node.composition.features.friend) editConfig(node).isFriendEnabled = isEnabled;
    return createFriendStatus(node);
  },
  CONFIG_NETWORK_TRANSMIT_SET: (params, { node }) => {
    editConfig(node).networkTransmit = params;
    return createTransmitStatus(node);
  },
  CONFIG_NODE_IDENTITY_SET: ({ netKeyIndex, isEnabled }, { node }) => {
    const status = checkNetKeyIndex(node, netKeyIndex);
    const isSupported = node.composition.features.proxy;
    if (status === ConfigStatus.success && isSupported) {
      const endMs = node.clock.getTimeMs() + NODE_IDENTITY_DURATION_MS;
      node.state.identityUntilMs = isEnabled ? endMs : 0;
    }
    return {
      opcode: 'CONFIG_NODE_IDENTITY_STATUS',
      params: { status, netKeyIndex, isEnabled: node.isAdvertisingIdentity, isSupported },
    };
  },
  // The access layer resets the node once this status has been transmitted.
  CONFIG_NODE_RESET: () => ({ opcode: 'CONFIG_NODE_RESET_STATUS', params: {} }),
};
