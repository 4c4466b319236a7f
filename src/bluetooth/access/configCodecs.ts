import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { ParamsOf } from '../../mesh/messages';
import type { NODE_CONFIG_MESSAGES, Retransmission } from '../../mesh/tables/configuration';
import { type Codecs, createUintLayout, emptyLayout, enabledLayout, type Layout } from './codec';
import { compositionLayout } from './compositionLayout';
import {
  readKeyIndex,
  readKeyIndexList,
  readRetransmission,
  writeKeyIndex,
  writeKeyIndexList,
  writeRetransmission,
} from './configFields';
import { type FieldReader, MalformedAccessPduError } from './FieldReader';
import { assertInRange, type FieldWriter } from './FieldWriter';

const KEY_BYTE_COUNT = 16;
const FEATURE_NOT_SUPPORTED = 2;
const RETRANSMIT_STEP_MS = 10;
const MAX_TTL = 127;

type FeatureStatus = ParamsOf<'CONFIG_FRIEND_STATUS'>;

function writeFeature(writer: FieldWriter, { isEnabled, isSupported }: FeatureStatus): void {
  writer.writeUint('feature', 8, isSupported ? Number(isEnabled) : FEATURE_NOT_SUPPORTED);
}

function readFeature(reader: FieldReader): FeatureStatus {
  const state = reader.readInRange('feature', 8, 0, FEATURE_NOT_SUPPORTED);
  return { isEnabled: state === 1, isSupported: state !== FEATURE_NOT_SUPPORTED };
}

const featureLayout: Layout<FeatureStatus> = { write: writeFeature, read: readFeature };

const networkTransmitLayout: Layout<Retransmission> = {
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
  CONFIG_COMPOSITION_GET: {
    code: 0x8008,
    write: (writer) => writer.writeUint('page', 8, 0),
    read: (reader) => (reader.readUint(8) === 0 ? {} : null),
  },
  CONFIG_COMPOSITION_STATUS: { code: 0x02, ...compositionLayout },
  CONFIG_APP_KEY_ADD: {
    code: 0x00,
    write: (writer, { netKeyIndex, appKeyIndex, appKey }) => {
      assertInRange('appKey.length', appKey.length, KEY_BYTE_COUNT * 2, KEY_BYTE_COUNT * 2);
      writeKeyIndexList(writer, [netKeyIndex, appKeyIndex]);
      writer.writeList('appKey', 8, hexToBytes(appKey));
    },
    read: (reader) => ({
      netKeyIndex: reader.readUint(12),
      appKeyIndex: reader.readUint(12),
      appKey: bytesToHex(Uint8Array.from(reader.readList(KEY_BYTE_COUNT, 8))),
    }),
  },
  CONFIG_APP_KEY_STATUS: {
    code: 0x8003,
    write: (writer, { status, netKeyIndex, appKeyIndex }) => {
      writer.writeUint('status', 8, status);
      writeKeyIndexList(writer, [netKeyIndex, appKeyIndex]);
    },
    read: (reader) => ({
      status: reader.readUint(8),
      netKeyIndex: reader.readUint(12),
      appKeyIndex: reader.readUint(12),
    }),
  },
  CONFIG_APP_KEY_GET: {
    code: 0x8001,
    write: (writer, { netKeyIndex }) => writeKeyIndex(writer, netKeyIndex),
    read: (reader) => ({ netKeyIndex: readKeyIndex(reader) }),
  },
  CONFIG_APP_KEY_LIST: {
    code: 0x8002,
    write: (writer, { status, netKeyIndex, appKeyIndexes }) => {
      writer.writeUint('status', 8, status);
      writeKeyIndex(writer, netKeyIndex);
      writeKeyIndexList(writer, appKeyIndexes);
    },
    read: (reader) => ({
      status: reader.readUint(8),
      netKeyIndex: readKeyIndex(reader),
      appKeyIndexes: readKeyIndexList(reader),
    }),
  },
  CONFIG_DEFAULT_TTL_GET: { code: 0x800c, ...emptyLayout },
  CONFIG_DEFAULT_TTL_SET: { code: 0x800d, ...defaultTtlLayout },
  CONFIG_DEFAULT_TTL_STATUS: { code: 0x800e, ...createUintLayout('ttl', 8) },
  CONFIG_RELAY_GET: { code: 0x8026, ...emptyLayout },
  CONFIG_RELAY_SET: {
    code: 0x8027,
    write: (writer, params) => {
      writer.writeFlag(8, params.isEnabled);
      writeRetransmission(writer, params, RETRANSMIT_STEP_MS);
    },
    read: (reader) => ({
      isEnabled: reader.readBoolean('isEnabled'),
      ...readRetransmission(reader, RETRANSMIT_STEP_MS),
    }),
  },
  CONFIG_RELAY_STATUS: {
    code: 0x8028,
    write: (writer, params) => {
      writeFeature(writer, params);
      writeRetransmission(writer, params, RETRANSMIT_STEP_MS);
    },
    read: (reader) => ({
      ...readFeature(reader),
      ...readRetransmission(reader, RETRANSMIT_STEP_MS),
    }),
  },
  CONFIG_GATT_PROXY_GET: { code: 0x8012, ...emptyLayout },
  CONFIG_GATT_PROXY_SET: { code: 0x8013, ...enabledLayout },
  CONFIG_GATT_PROXY_STATUS: { code: 0x8014, ...featureLayout },
  CONFIG_FRIEND_GET: { code: 0x800f, ...emptyLayout },
  CONFIG_FRIEND_SET: { code: 0x8010, ...enabledLayout },
  CONFIG_FRIEND_STATUS: { code: 0x8011, ...featureLayout },
  CONFIG_NETWORK_TRANSMIT_SET: { code: 0x8024, ...networkTransmitLayout },
  CONFIG_NETWORK_TRANSMIT_STATUS: { code: 0x8025, ...networkTransmitLayout },
  CONFIG_NODE_RESET: { code: 0x8049, ...emptyLayout },
  CONFIG_NODE_RESET_STATUS: { code: 0x804a, ...emptyLayout },
};
