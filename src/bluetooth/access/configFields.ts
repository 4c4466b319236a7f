import type { Retransmission } from '../../mesh/tables/configuration';
import type { Layout } from './codec';
import type { FieldReader } from './FieldReader';
import type { FieldWriter } from './FieldWriter';

/** Key indexes have 12 bits: two share three bytes, and an odd one is padded to two bytes. */
export const appKeyIndexesLayout: Layout<{ appKeyIndexes: number[] }> = {
  write: (writer, { appKeyIndexes }) => {
    writer.writeList('keyIndex', 12, appKeyIndexes);
    if (appKeyIndexes.length % 2 === 1) writer.writeZeros(4);
  },
  read: (reader) => {
    const appKeyIndexes: number[] = [];
    while (reader.remainingByteCount >= 3) appKeyIndexes.push(...reader.readList(2, 12));
    if (reader.remainingByteCount > 0) appKeyIndexes.push(readKeyIndex(reader));
    return { appKeyIndexes };
  },
};

export const netKeyIndexLayout: Layout<{ netKeyIndex: number }> = {
  write: (writer, { netKeyIndex }) => writeKeyIndex(writer, netKeyIndex),
  read: (reader) => ({ netKeyIndex: readKeyIndex(reader) }),
};

export function writeKeyIndex(writer: FieldWriter, keyIndex: number): void {
  writer.writeUint('keyIndex', 12, keyIndex);
  writer.writeZeros(4);
}

export function readKeyIndex(reader: FieldReader): number {
  const keyIndex = reader.readUint(12);
  reader.skipBits(4);
  return keyIndex;
}

export function writeRetransmission(
  writer: FieldWriter,
  { retransmitCount, retransmitIntervalMs }: Retransmission,
  stepMs: number,
): void {
  writer.writeUint('retransmitCount', 3, retransmitCount);
  writer.writeUint(`retransmitIntervalMs / ${stepMs} - 1`, 5, retransmitIntervalMs / stepMs - 1);
}

export function readRetransmission(reader: FieldReader, stepMs: number): Retransmission {
  return {
    retransmitCount: reader.readUint(3),
    retransmitIntervalMs: (reader.readUint(5) + 1) * stepMs,
  };
}
