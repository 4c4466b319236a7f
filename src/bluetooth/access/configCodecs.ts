import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { ParamsOf } from '../../mesh/messages';
import type { NODE_CONFIG_MESSAGES, Retransmission } from '../../mesh/tables/configuration';
import {
  type Codecs,
  createUintLayout,
  emptyLayout,
  enabledLayout,
  joinLayouts,
  type Layout,
  statusCodeLayout,
} from './codec';
import { compositionLayout } from './compositionLayout';
import {
  appKeyIndexesLayout,
  netKeyIndexLayout,
  readRetransmission,
  writeRetransmission,
} from './configFields';
import { MalformedAccessPduError } from './FieldReader';
import { assertInRange } from './FieldWriter';

const KEY_BYTE_COUNT = 16;
const FEATURE_NOT_SUPPORTED = 2;
const RETRANSMIT_STEP_MS = 10;
const MAX_TTL = 127;

const featureLayout: Layout<ParamsOf<'CONFIG_FRIEND_STATUS'>> = {
  write: (writer, { isEnabled, isSupported }) =>
    writer.writeUint('feature', 8, isSupported ? Number(isEnabled) : FEATURE_NOT_SUPPORTED),
  read: (reader) => {
    const state = reader.readInRange('feature', 8, 0, FEATURE_NOT_SUPPORTED);
    return { isEnabled: state === 1, isSupported: state !== FEATURE_NOT_SUPPORTED };
  },
};

const keyIndexesLayout = joinLayouts(
  createUintLayout('netKeyIndex', 12),
  createUintLayout('appKeyIndex', 12),
);

const appKeyLayout: Layout<{ appKey: string }> = {
  write: (writer, { appKey }) => {
    assertInRange('appKey.length', appKey.length, KEY_BYTE_COUNT * 2, KEY_BYTE_COUNT * 2);
    writer.writeList('appKey', 8, hexToBytes(appKey));
  },
  read: (reader) => ({ appKey: bytesToHex(Uint8Array.from(reader.readList(KEY_BYTE_COUNT, 8))) }),
};

const retransmissionLayout: Layout<Retransmission> = {
  write: (writer, params) => writeRetransmission(writer, params, RETRANSMIT_STEP_MS),
  read: (reader) => readRetransmission(reader, RETRANSMIT_STEP_MS),
};

const defaultTtlLayout: Layout<{ ttl: number }> = {
  write: (writer, { ttl }) => {
    if (ttl !== 0) assertInRange('ttl', ttl, 2, MAX_TTL);
    writer.writeUint('ttl', 8, ttl);
  },
  read: (reader) => {
    const ttl = reader.readInRange('ttl', 8, 0, MAX_TTL);
    if (ttl === 1) throw new MalformedAccessPduError('A default ttl of 1 is prohibited');
    return { ttl };
  },
};

/** The configuration messages about a whole node (Mesh Protocol 1.1, section 4.3.2). */
export const configCodecs: Codecs<keyof typeof NODE_CONFIG_MESSAGES> = {
  CONFIG_COMPOSITION_GET: { code: 0x8008, ...createUintLayout('page', 8) },
  CONFIG_COMPOSITION_STATUS: { code: 0x02, ...compositionLayout },
  CONFIG_APP_KEY_ADD: { code: 0x00, ...joinLayouts(keyIndexesLayout, appKeyLayout) },
  CONFIG_APP_KEY_STATUS: { code: 0x8003, ...joinLayouts(statusCodeLayout, keyIndexesLayout) },
  CONFIG_APP_KEY_GET: { code: 0x8001, ...netKeyIndexLayout },
  CONFIG_APP_KEY_LIST: {
    code: 0x8002,
    ...joinLayouts(statusCodeLayout, netKeyIndexLayout, appKeyIndexesLayout),
  },
  CONFIG_DEFAULT_TTL_GET: { code: 0x800c, ...emptyLayout },
  CONFIG_DEFAULT_TTL_SET: { code: 0x800d, ...defaultTtlLayout },
  CONFIG_DEFAULT_TTL_STATUS: { code: 0x800e, ...createUintLayout('ttl', 8) },
  CONFIG_RELAY_GET: { code: 0x8026, ...emptyLayout },
  CONFIG_RELAY_SET: { code: 0x8027, ...joinLayouts(enabledLayout, retransmissionLayout) },
  CONFIG_RELAY_STATUS: { code: 0x8028, ...joinLayouts(featureLayout, retransmissionLayout) },
  CONFIG_GATT_PROXY_GET: { code: 0x8012, ...emptyLayout },
  CONFIG_GATT_PROXY_SET: { code: 0x8013, ...enabledLayout },
  CONFIG_GATT_PROXY_STATUS: { code: 0x8014, ...featureLayout },
  CONFIG_FRIEND_GET: { code: 0x800f, ...emptyLayout },
  CONFIG_FRIEND_SET: { code: 0x8010, ...enabledLayout },
  CONFIG_FRIEND_STATUS: { code: 0x8011, ...featureLayout },
  CONFIG_NETWORK_TRANSMIT_SET: { code: 0x8024, ...retransmissionLayout },
  CONFIG_NETWORK_TRANSMIT_STATUS: { code: 0x8025, ...retransmissionLayout },
  CONFIG_NODE_IDENTITY_SET: { code: 0x8047, ...joinLayouts(netKeyIndexLayout, enabledLayout) },
  CONFIG_NODE_IDENTITY_STATUS: {
    code: 0x8048,
    ...joinLayouts(statusCodeLayout, netKeyIndexLayout, featureLayout),
  },
  CONFIG_NODE_RESET: { code: 0x8049, ...emptyLayout },
  CONFIG_NODE_RESET_STATUS: { code: 0x804a, ...emptyLayout },
};
