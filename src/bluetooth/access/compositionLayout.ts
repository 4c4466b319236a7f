import type { Composition, CompositionElement, MeshProfile } from '../../mesh/models';
import type { CompositionPage } from '../../mesh/tables/configuration';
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

function writeComposition(writer: FieldWriter, composition: Composition): void {
  const { relay, proxy, friend, lowPower } = composition.features;
  writer.writeUint('companyId', 16, composition.companyId);
  writer.writeUint('productId', 16, composition.productId);
  writer.writeUint('versionId', 16, composition.versionId);
  writer.writeUint('replayListSize', 16, composition.replayListSize);
  for (const isSupported of [relay, proxy, friend, lowPower]) writer.writeFlag(1, isSupported);
  writer.writeZeros(12);
  for (const element of composition.elements) writeElement(writer, element);
}

function readComposition(reader: FieldReader): Composition {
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
  return { ...product, features, elements };
}

function writeProfile(writer: FieldWriter, { profileId, elementIndexes }: MeshProfile): void {
  writer.writeUint('profileId', 16, profileId);
  writer.writeList('version', 8, [1, 0, 0]);
  writer.writeUint('elementCount', 8, elementIndexes.length);
  writer.writeList('elementIndexes', 8, elementIndexes);
  writer.writeZeros(16); // Length of the additional data.
}

function readProfile(reader: FieldReader): MeshProfile {
  const profileId = reader.readUint(16);
  reader.skipBits(24); // Version.
  const elementIndexes = reader.readList(reader.readUint(8), 8);
  reader.skipBits(8 * reader.readUint(16)); // Additional data.
  return { profileId, elementIndexes };
}

/** Composition Data Status (Mesh Protocol 1.1, section 4.2.2). */
export const compositionLayout: Layout<CompositionPage> = {
  write: (writer, { page, composition, profiles = [] }) => {
    writer.writeUint('page', 8, page);
    if (composition) writeComposition(writer, composition);
    for (const profile of profiles) writeProfile(writer, profile);
  },
  read: (reader) => {
    const page = reader.readUint(8);
    if (page === 0) return { page, composition: readComposition(reader) };
    if (page === 2) return { page, profiles: reader.readRemaining(() => readProfile(reader)) };
    reader.skipBits(8 * reader.remainingByteCount);
    return { page };
  },
};
