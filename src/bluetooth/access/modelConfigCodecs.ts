import type { ParamsOf } from '../../mesh/messages';
import type {
  MODEL_CONFIG_MESSAGES,
  ModelReference,
  Publication,
} from '../../mesh/tables/configuration';
import type { Codecs, Layout } from './codec';
import { readVendorModelId, writeVendorModelId } from './compositionLayout';
import {
  readKeyIndex,
  readKeyIndexList,
  readRetransmission,
  writeKeyIndex,
  writeKeyIndexList,
  writeRetransmission,
} from './configFields';
import type { FieldReader } from './FieldReader';
import type { FieldWriter } from './FieldWriter';
import { readPeriod, writePeriod } from './units';

const PUBLISH_RETRANSMIT_STEP_MS = 50;

export function isVendorModelId(modelId: number): boolean {
  return modelId > 0xffff;
}

function writeModelId(writer: FieldWriter, modelId: number): void {
  if (isVendorModelId(modelId)) writeVendorModelId(writer, modelId);
  else writer.writeUint('modelId', 16, modelId);
}

function readModelId(reader: FieldReader, isVendorModel: boolean): number {
  return isVendorModel ? readVendorModelId(reader) : reader.readUint(16);
}

/** Where the model identifier is the last field, its length tells the two kinds apart. */
function readLastModelId(reader: FieldReader): number {
  return readModelId(reader, reader.remainingByteCount > 2);
}

function writeModelReference(writer: FieldWriter, model: ModelReference): void {
  writer.writeUint('elementAddress', 16, model.elementAddress);
  writeModelId(writer, model.modelId);
}

function readModelReference(reader: FieldReader, isVendorModel: boolean): ModelReference {
  return { elementAddress: reader.readUint(16), modelId: readModelId(reader, isVendorModel) };
}

const modelReferenceLayout: Layout<ModelReference> = {
  write: writeModelReference,
  read: readModelReference,
};

const bindingLayout: Layout<ParamsOf<'CONFIG_MODEL_APP_BIND'>> = {
  write: (writer, { elementAddress, appKeyIndex, modelId }) => {
    writer.writeUint('elementAddress', 16, elementAddress);
    writeKeyIndex(writer, appKeyIndex);
    writeModelId(writer, modelId);
  },
  read: (reader) => ({
    elementAddress: reader.readUint(16),
    appKeyIndex: readKeyIndex(reader),
    modelId: readLastModelId(reader),
  }),
};

const subscriptionLayout: Layout<ParamsOf<'CONFIG_SUBSCRIPTION_ADD'>> = {
  write: (writer, { elementAddress, address, modelId }) => {
    writer.writeUint('elementAddress', 16, elementAddress);
    writer.writeUint('address', 16, address);
    writeModelId(writer, modelId);
  },
  read: (reader) => ({
    elementAddress: reader.readUint(16),
    address: reader.readUint(16),
    modelId: readLastModelId(reader),
  }),
};

const publicationLayout: Layout<Publication> = {
  write: (writer, publication) => {
    writer.writeUint('elementAddress', 16, publication.elementAddress);
    writer.writeUint('publishAddress', 16, publication.publishAddress);
    // The padding holds the credential flag, where 0 selects managed flooding credentials.
    writeKeyIndex(writer, publication.appKeyIndex);
    writer.writeUint('ttl', 8, publication.ttl);
    writePeriod(writer, publication.periodMs);
    writeRetransmission(writer, publication, PUBLISH_RETRANSMIT_STEP_MS);
    writeModelId(writer, publication.modelId);
  },
  read: (reader) => ({
    elementAddress: reader.readUint(16),
    publishAddress: reader.readUint(16),
    appKeyIndex: readKeyIndex(reader),
    ttl: reader.readUint(8),
    periodMs: readPeriod(reader),
    ...readRetransmission(reader, PUBLISH_RETRANSMIT_STEP_MS),
    modelId: readLastModelId(reader),
  }),
};

/** The layout of a status that repeats its request after a status code. */
function prependStatus<Params>(layout: Layout<Params>): Layout<Params & { status: number }> {
  return {
    write: (writer, params) => {
      writer.writeUint('status', 8, params.status);
      layout.write(writer, params);
    },
    read: (reader, isVendorModel) => {
      const status = reader.readUint(8);
      const params = layout.read(reader, isVendorModel);
      return params === null ? null : { status, ...params };
    },
  };
}

/** The configuration messages about one model (Mesh Protocol 1.1, section 4.3.2). */
export const modelConfigCodecs: Codecs<keyof typeof MODEL_CONFIG_MESSAGES> = {
  CONFIG_MODEL_APP_BIND: { code: 0x803d, ...bindingLayout },
  CONFIG_MODEL_APP_STATUS: { code: 0x803e, ...prependStatus(bindingLayout) },
  CONFIG_MODEL_APP_GET: { code: 0x804b, vendorModelCode: 0x804d, ...modelReferenceLayout },
  CONFIG_MODEL_APP_LIST: {
    code: 0x804c,
    vendorModelCode: 0x804e,
    write: (writer, params) => {
      writer.writeUint('status', 8, params.status);
      writeModelReference(writer, params);
      writeKeyIndexList(writer, params.appKeyIndexes);
    },
    read: (reader, isVendorModel) => ({
      status: reader.readUint(8),
      ...readModelReference(reader, isVendorModel),
      appKeyIndexes: readKeyIndexList(reader),
    }),
  },
  CONFIG_SUBSCRIPTION_ADD: { code: 0x801b, ...subscriptionLayout },
  CONFIG_SUBSCRIPTION_DELETE: { code: 0x801c, ...subscriptionLayout },
  CONFIG_SUBSCRIPTION_STATUS: { code: 0x801f, ...prependStatus(subscriptionLayout) },
  CONFIG_SUBSCRIPTION_GET: { code: 0x8029, vendorModelCode: 0x802b, ...modelReferenceLayout },
  CONFIG_SUBSCRIPTION_LIST: {
    code: 0x802a,
    vendorModelCode: 0x802c,
    write: (writer, params) => {
      writer.writeUint('status', 8, params.status);
      writeModelReference(writer, params);
      writer.writeList('addresses', 16, params.addresses);
    },
    read: (reader, isVendorModel) => ({
      status: reader.readUint(8),
      ...readModelReference(reader, isVendorModel),
      addresses: reader.readRemaining(() => reader.readUint(16)),
    }),
  },
  CONFIG_PUBLICATION_SET: { code: 0x03, ...publicationLayout },
  CONFIG_PUBLICATION_GET: {
    code: 0x8018,
    write: writeModelReference,
    read: (reader) => ({ elementAddress: reader.readUint(16), modelId: readLastModelId(reader) }),
  },
  CONFIG_PUBLICATION_STATUS: { code: 0x8019, ...prependStatus(publicationLayout) },
};
