import { defineMessages, type WithStatus } from '../messageTable';
import type { Composition, MeshProfile } from '../models';

/** Status codes of configuration messages (Mesh Protocol 1.1, section 4.3.14). */
export const ConfigStatus = {
  success: 0x00,
  invalidAddress: 0x01,
  invalidModel: 0x02,
  invalidAppKeyIndex: 0x03,
  invalidNetKeyIndex: 0x04,
  insufficientResources: 0x05,
  keyIndexAlreadyStored: 0x06,
  invalidPublishParameters: 0x07,
  notASubscribeModel: 0x08,
  storageFailure: 0x09,
  cannotBind: 0x0d,
} as const;

type Page = { page: number };

/** Page 0 has `composition`, and page 2 `profiles`. The content of other pages is left out. */
export type CompositionPage = Page & { composition?: Composition; profiles?: MeshProfile[] };

export interface ModelReference {
  elementAddress: number;
  /** A value above 0xFFFF is a vendor model: `companyId * 0x10000 + modelId`. */
  modelId: number;
}

/** The `ttl` of a publication that selects the node's default TTL. */
export const USE_DEFAULT_TTL = 0xff;

export interface Publication extends ModelReference, Retransmission {
  /** 0 disables the publication. */
  publishAddress: number;
  appKeyIndex: number;
  ttl: number;
  /** 0 is not periodic. Must be up to 63 steps of 100 ms, 1 s, 10 s or 10 min. */
  periodMs: number;
}

export interface Retransmission {
  /** Transmissions after the first, 0..7. */
  retransmitCount: number;
  /** 10..320 in steps of 10; in a `Publication`, 50..1600 in steps of 50. */
  retransmitIntervalMs: number;
}

interface FeatureStatus {
  isEnabled: boolean;
  isSupported: boolean;
}

interface KeyIndexes {
  netKeyIndex: number;
  appKeyIndex: number;
}

/** The Configuration Server's messages about the whole node. */
export const NODE_CONFIG_MESSAGES = defineMessages('device', {
  /** A node answers with the highest page that it has, up to `page`. */
  CONFIG_COMPOSITION_GET: {
    params: {} as Page,
    status: 'CONFIG_COMPOSITION_STATUS',
    isMatchingStatus: (request: Page, status: Page) => status.page <= request.page,
    replyPduCount: 7,
  },
  CONFIG_COMPOSITION_STATUS: { params: {} as CompositionPage },
  CONFIG_APP_KEY_ADD: {
    params: {} as KeyIndexes & { appKey: string },
    status: 'CONFIG_APP_KEY_STATUS',
    matchingFields: ['netKeyIndex', 'appKeyIndex'],
  },
  CONFIG_APP_KEY_STATUS: { params: {} as WithStatus & KeyIndexes },
  CONFIG_APP_KEY_GET: {
    params: {} as { netKeyIndex: number },
    status: 'CONFIG_APP_KEY_LIST',
    matchingFields: ['netKeyIndex'],
  },
  CONFIG_APP_KEY_LIST: {
    params: {} as WithStatus & { netKeyIndex: number; appKeyIndexes: number[] },
  },
  CONFIG_DEFAULT_TTL_GET: { status: 'CONFIG_DEFAULT_TTL_STATUS' },
  CONFIG_DEFAULT_TTL_SET: { params: {} as { ttl: number }, status: 'CONFIG_DEFAULT_TTL_STATUS' },
  CONFIG_DEFAULT_TTL_STATUS: { params: {} as { ttl: number } },
  CONFIG_RELAY_GET: { status: 'CONFIG_RELAY_STATUS' },
  CONFIG_RELAY_SET: {
    params: {} as { isEnabled: boolean } & Retransmission,
    status: 'CONFIG_RELAY_STATUS',
  },
  CONFIG_RELAY_STATUS: { params: {} as FeatureStatus & Retransmission },
  CONFIG_GATT_PROXY_GET: { status: 'CONFIG_GATT_PROXY_STATUS' },
  CONFIG_GATT_PROXY_SET: {
    params: {} as { isEnabled: boolean },
    status: 'CONFIG_GATT_PROXY_STATUS',
  },
  CONFIG_GATT_PROXY_STATUS: { params: {} as FeatureStatus },
  CONFIG_FRIEND_GET: { status: 'CONFIG_FRIEND_STATUS' },
  CONFIG_FRIEND_SET: { params: {} as { isEnabled: boolean }, status: 'CONFIG_FRIEND_STATUS' },
  CONFIG_FRIEND_STATUS: { params: {} as FeatureStatus },
  CONFIG_NETWORK_TRANSMIT_SET: {
    params: {} as Retransmission,
    status: 'CONFIG_NETWORK_TRANSMIT_STATUS',
  },
  CONFIG_NETWORK_TRANSMIT_STATUS: { params: {} as Retransmission },
  CONFIG_NODE_IDENTITY_SET: {
    params: {} as { netKeyIndex: number; isEnabled: boolean },
    status: 'CONFIG_NODE_IDENTITY_STATUS',
    matchingFields: ['netKeyIndex'],
  },
  CONFIG_NODE_IDENTITY_STATUS: {
    params: {} as WithStatus & { netKeyIndex: number } & FeatureStatus,
  },
  CONFIG_NODE_RESET: { status: 'CONFIG_NODE_RESET_STATUS' },
  CONFIG_NODE_RESET_STATUS: {},
});

/** The Configuration Server's messages about one model. */
export const MODEL_CONFIG_MESSAGES = defineMessages('device', {
  CONFIG_MODEL_APP_BIND: {
    params: {} as ModelReference & { appKeyIndex: number },
    status: 'CONFIG_MODEL_APP_STATUS',
    matchingFields: ['elementAddress', 'modelId', 'appKeyIndex'],
  },
  CONFIG_MODEL_APP_UNBIND: {
    params: {} as ModelReference & { appKeyIndex: number },
    status: 'CONFIG_MODEL_APP_STATUS',
    matchingFields: ['elementAddress', 'modelId', 'appKeyIndex'],
  },
  CONFIG_MODEL_APP_STATUS: { params: {} as WithStatus & ModelReference & { appKeyIndex: number } },
  CONFIG_MODEL_APP_GET: {
    params: {} as ModelReference,
    status: 'CONFIG_MODEL_APP_LIST',
    matchingFields: ['elementAddress', 'modelId'],
  },
  CONFIG_MODEL_APP_LIST: {
    params: {} as WithStatus & ModelReference & { appKeyIndexes: number[] },
  },
  CONFIG_SUBSCRIPTION_ADD: {
    params: {} as ModelReference & { address: number },
    status: 'CONFIG_SUBSCRIPTION_STATUS',
    matchingFields: ['elementAddress', 'modelId', 'address'],
  },
  CONFIG_SUBSCRIPTION_DELETE: {
    params: {} as ModelReference & { address: number },
    status: 'CONFIG_SUBSCRIPTION_STATUS',
    matchingFields: ['elementAddress', 'modelId', 'address'],
  },
  CONFIG_SUBSCRIPTION_STATUS: { params: {} as WithStatus & ModelReference & { address: number } },
  CONFIG_SUBSCRIPTION_GET: {
    params: {} as ModelReference,
    status: 'CONFIG_SUBSCRIPTION_LIST',
    matchingFields: ['elementAddress', 'modelId'],
  },
  CONFIG_SUBSCRIPTION_LIST: { params: {} as WithStatus & ModelReference & { addresses: number[] } },
  CONFIG_PUBLICATION_SET: {
    params: {} as Publication,
    status: 'CONFIG_PUBLICATION_STATUS',
    matchingFields: ['elementAddress', 'modelId'],
    replyPduCount: 2,
  },
  CONFIG_PUBLICATION_GET: {
    params: {} as ModelReference,
    status: 'CONFIG_PUBLICATION_STATUS',
    matchingFields: ['elementAddress', 'modelId'],
    replyPduCount: 2,
  },
  CONFIG_PUBLICATION_STATUS: { params: {} as WithStatus & Publication },
});
