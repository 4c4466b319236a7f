import type { AccessOpcode, ParamsOf } from '../../mesh/messages';
import type { FieldReader } from './FieldReader';
import type { FieldWriter } from './FieldWriter';

/** The layout of a message's parameters, without the TID and transition that may follow them. */
export interface Layout<Params> {
  write(writer: FieldWriter, params: Params): void;
  /** Returns null for a variant that the app does not use, such as another property. */
  read(reader: FieldReader, isVendorModel: boolean): Params | null;
}

export interface Codec<Params> extends Layout<Params> {
  /** The opcode's bytes as a big-endian number. */
  code: number;
  unacknowledgedCode?: number;
  /** The opcode to use when `modelId` is a vendor model, for messages that have two forms. */
  vendorModelCode?: number;
}

/** Requires a codec for each opcode in `Name`, and allows no other. */
export type Codecs<Name extends AccessOpcode> = { [Each in Name]: Codec<ParamsOf<Each>> };

export const emptyLayout: Layout<Record<string, never>> = {
  write: () => undefined,
  read: () => ({}),
};

export const enabledLayout: Layout<{ isEnabled: boolean }> = {
  write: (writer, { isEnabled }) => writer.writeFlag(8, isEnabled),
  read: (reader) => ({ isEnabled: reader.readBoolean('isEnabled') }),
};

/** A layout that is one unsigned integer, which becomes the parameter `name`. */
export function createUintLayout<Name extends string>(
  name: Name,
  bitCount: number,
): Layout<Record<Name, number>> {
  return {
    write: (writer, params) => writer.writeUint(name, bitCount, params[name]),
    read: (reader) => ({ [name]: reader.readUint(bitCount) }) as Record<Name, number>,
  };
}
