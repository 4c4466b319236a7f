import type { Composition, CompositionElement } from '../../mesh/models';
import type { Layout } from './codec';
import { type FieldReader, MalformedAccessPduError } from './FieldReader';
import type { FieldWriter } from './FieldWriter';

export function writeVendorModelId(writer: FieldWriter, modelId: number): void {
  writer.writeUint('companyId', 16, Math.floor(modelId / 0x10000));
  writer.writeUint('modelId', 16, modelId % 0x10000);
}

export function readVendorModelId(reader: FieldReader): number {
  return reader.readUint(16) * 0x10000 + reader.readUint(16);
}

function writeElement(writer: FieldWriter, element: CompositionElement): void {
  writer.writeZeros(16); // Location: unknown.
  writer.writeUint('sigModelCount', 8, element.sigModelIds.length);
  writer.writeUint('vendorModelCount', 8, element.vendorModelIds.length);
  writer.writeList('sigModelIds', 16, element.sigModelIds);
  for (const modelId of element.vendorModelIds) writeVendorModelId(writer, modelId);
}

function readElement(reader: FieldReader): CompositionElement {
  reader.skipBits(16); // Location.
  const sigModelCount = reader.readUint(8);
  const vendorModelCount = reader.readUint(8);
  return {
    sigModelIds: reader.readList(sigModelCount, 16),
    vendorModelIds: Array.from({ length: vendorModelCount }, () => readVendorModelId(reader)),
  };
}

/** Composition Data Status for page 0 (Mesh Protocol 1.1, section 4.2.2.1). */
export const compositionLayout: Layout<{ composition: Composition }> = {
  write: (writer, { composition }) => {
    const { relay, proxy, friend, lowPower } = composition.features;
    writer.writeUint('page', 8, 0);
    writer.writeUint('companyId', 16, composition.companyId);
    writer.writeUint('productId', 16, composition.productId);
    writer.writeUint('versionId', 16, composition.versionId);
    writer.writeUint('replayListSize', 16, composition.replayListSize);
    for (const isSupported of [relay, proxy, friend, lowPower]) writer.writeFlag(1, isSupported);
    writer.writeZeros(12);
    for (const element of composition.elements) writeElement(writer, element);
  },
  read: (reader) => {
    if (reader.readUint(8) !== 0) return null;
    const product = {
      companyId: reader.readUint(16),
      productId: reader.readUint(16),
      versionId: reader.readUint(16),
      replayListSize: reader.readUint(16),
    };
    const features = {
      relay: reader.readUint(1) === 1,
      proxy: reader.readUint(1) === 1,
      friend: reader.readUint(1) === 1,
      lowPower: reader.readUint(1) === 1,
    };
    reader.skipBits(12);
    const elements = reader.readRemaining(() => readElement(reader));
    if (elements.length === 0) throw new MalformedAccessPduError('Composition data has 0 elements');
    return { composition: { ...product, features, elements } };
  },
};
