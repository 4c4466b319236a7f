import { isVendorModelId } from '../../mesh/models';
import type {
  MODEL_CONFIG_MESSAGES,
  ModelReference,
  Publication,
} from '../../mesh/tables/configuration';
import {
  type Codecs,
  createListLayout,
  createUintLayout,
  joinLayouts,
  type Layout,
  statusCodeLayout,
} from './codec';
import { readVendorModelId, writeVendorModelId } from './compositionLayout';
import {
  appKeyIndexesLayout,
  readKeyIndex,
  readRetransmission,
  writeKeyIndex,
  writeRetransmission,
} from './configFields';
import { readPeriod, writePeriod } from './units';

const PUBLISH_RETRANSMIT_STEP_MS = 50;

/** For a message whose opcode tells a vendor model from a SIG model. */
const modelIdLayout: Layout<{ modelId: number }> = {
  write: (writer, { modelId }) => {
    if (isVendorModelId(modelId)) writeVendorModelId(writer, modelId);
    else writer.writeUint('modelId', 16, modelId);
  },
  read: (reader, isVendorModel) => ({
    modelId: isVendorModel ? readVendorModelId(reader) : reader.readUint(16),
  }),
};

/** Where `modelId` is the last field, its length tells the two kinds apart. */
const lastModelIdLayout: Layout<{ modelId: number }> = {
  write: modelIdLayout.write,
  read: (reader) => modelIdLayout.read(reader, reader.remainingByteCount > 2),
};

const appKeyIndexLayout: Layout<{ appKeyIndex: number }> = {
  write: (writer, { appKeyIndex }) => writeKeyIndex(writer, appKeyIndex),
  read: (reader) => ({ appKeyIndex: readKeyIndex(reader) }),
};

const publishSettingsLayout: Layout<Omit<Publication, keyof ModelReference>> = {
  write: (writer, publication) => {
    writer.writeUint('publishAddress', 16, publication.publishAddress);
    // The padding holds the credential flag, where 0 selects managed flooding credentials.
    writeKeyIndex(writer, publication.appKeyIndex);
    writer.writeUint('ttl', 8, publication.ttl);
    writePeriod(writer, publication.periodMs);
    writeRetransmission(writer, publication, PUBLISH_RETRANSMIT_STEP_MS);
  },
  read: (reader) => ({
    publishAddress: reader.readUint(16),
    appKeyIndex: readKeyIndex(reader),
    ttl: reader.readUint(8),
    periodMs: readPeriod(reader),
    ...readRetransmission(reader, PUBLISH_RETRANSMIT_STEP_MS),
  }),
};

const elementLayout = createUintLayout('elementAddress', 16);
const addressLayout = createUintLayout('address', 16);
const modelReferenceLayout = joinLayouts(elementLayout, modelIdLayout);
const bindingLayout = joinLayouts(elementLayout, appKeyIndexLayout, lastModelIdLayout);
const subscriptionLayout = joinLayouts(elementLayout, addressLayout, lastModelIdLayout);
const publicationLayout = joinLayouts(elementLayout, publishSettingsLayout, lastModelIdLayout);

/** The configuration messages about one model (Mesh Protocol 1.1, section 4.3.2). */
export const modelConfigCodecs: Codecs<keyof typeof MODEL_CONFIG_MESSAGES> = {
  CONFIG_MODEL_APP_BIND: { code: 0x803d, ...bindingLayout },
  CONFIG_MODEL_APP_UNBIND: { code: 0x803f, ...bindingLayout },
  CONFIG_MODEL_APP_STATUS: { code: 0x803e, ...joinLayouts(statusCodeLayout, bindingLayout) },
  CONFIG_MODEL_APP_GET: { code: 0x804b, vendorModelCode: 0x804d, ...modelReferenceLayout },
  CONFIG_MODEL_APP_LIST: {
    code: 0x804c,
    vendorModelCode: 0x804e,
    ...joinLayouts(statusCodeLayout, modelReferenceLayout, appKeyIndexesLayout),
  },
  CONFIG_SUBSCRIPTION_ADD: { code: 0x801b, ...subscriptionLayout },
  CONFIG_SUBSCRIPTION_DELETE: { code: 0x801c, ...subscriptionLayout },
  CONFIG_SUBSCRIPTION_STATUS: {
    code: 0x801f,
    ...joinLayouts(statusCodeLayout, subscriptionLayout),
  },
  CONFIG_SUBSCRIPTION_GET: { code: 0x8029, vendorModelCode: 0x802b, ...modelReferenceLayout },
  CONFIG_SUBSCRIPTION_LIST: {
    code: 0x802a,
    vendorModelCode: 0x802c,
    ...joinLayouts(statusCodeLayout, modelReferenceLayout, createListLayout('addresses', 16)),
  },
  CONFIG_PUBLICATION_SET: { code: 0x03, ...publicationLayout },
  CONFIG_PUBLICATION_GET: { code: 0x8018, ...joinLayouts(elementLayout, lastModelIdLayout) },
  CONFIG_PUBLICATION_STATUS: { code: 0x8019, ...joinLayouts(statusCodeLayout, publicationLayout) },
};
