import type { AccessOpcode, ParamsOf } from '../../mesh/messages';
import type { Remaining } from '../../mesh/messageTable';
import type { FieldReader } from './FieldReader';
import type { FieldWriter } from './FieldWriter';
import { readTransitionTime, writeTransitionTime } from './units';

/** The layout of a message's parameters, without the TID and transition that may follow them. */
export interface Layout<Params> {
  write(writer: FieldWriter, params: Params): void;
  /** Returns null for a variant that the app does not use, such as another property. */
  read(reader: FieldReader, isVendorModel: boolean): Params | null;
}

export interface Codec<Params> extends Layout<Params> {
  /** The opcode's bytes as a big-endian number. */
  code: number;
  /** The byte after the opcode, for messages that share `code`. */
  subOpcode?: number;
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

export const statusCodeLayout = createUintLayout('status', 8);

/** A layout that is unsigned integers up to the end of the message, as the parameter `name`. */
export function createListLayout<Name extends string>(
  name: Name,
  bitCount: number,
): Layout<Record<Name, number[]>> {
  return {
    write: (writer, params) => writer.writeList(name, bitCount, params[name]),
    read: (reader) =>
      ({ [name]: reader.readRemaining(() => reader.readUint(bitCount)) }) as Record<Name, number[]>,
  };
}

/** The layout whose fields are those of `layouts`, in that order. */
export function joinLayouts<First, Second, Third = unknown>(
  ...layouts: [Layout<First>, Layout<Second>, ...Layout<Third>[]]
): Layout<NoInfer<First & Second & Third>> {
  return {
    write: (writer, params) => layouts.forEach((layout) => layout.write(writer, params)),
    read: (reader, isVendorModel) => {
      const parts = layouts.map((layout) => layout.read(reader, isVendorModel));
      return parts.includes(null) ? null : Object.assign({}, ...parts);
    },
  };
}

/** The status of one state: `name`, followed during a transition by `targetName` and `remainingMs`. */
export function createStateLayout<Name extends string, TargetName extends string, Value>(
  name: Name,
  targetName: TargetName,
  writeValue: (writer: FieldWriter, value: Value) => void,
  readValue: (reader: FieldReader) => Value,
): Layout<Record<Name, Value> & Partial<Record<TargetName, Value>> & Remaining> {
  return {
    write: (writer, params) => {
      const target: Value | undefined = params[targetName];
      writeValue(writer, params[name]);
      if (target === undefined) return;
      writeValue(writer, target);
      writeTransitionTime(writer, params.remainingMs ?? null);
    },
    read: (reader) =>
      ({
        [name]: readValue(reader),
        ...(reader.remainingByteCount > 0 && {
          [targetName]: readValue(reader),
          remainingMs: readTransitionTime(reader),
        }),
      }) as Record<Name | TargetName, Value>,
  };
}
