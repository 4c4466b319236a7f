import { PduError } from '../bytes';

/** Thrown for an access PDU that has the wrong length or a prohibited value. */
export class MalformedAccessPduError extends PduError {}

/** Reads the little-endian fields of an access message, least significant bit first. */
export class FieldReader {
  private bitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingByteCount(): number {
    return this.bytes.length - Math.ceil(this.bitOffset / 8);
  }

  readUint(bitCount: number): number {
    if (this.bitOffset + bitCount > this.bytes.length * 8) {
      throw new MalformedAccessPduError(
        `Parameters of ${this.bytes.length} bytes end inside the field at bit ${this.bitOffset}`,
      );
    }
    let value = 0;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex++, this.bitOffset++) {
      const byte = this.bytes[this.bitOffset >> 3] ?? 0;
      if ((byte >> (this.bitOffset & 7)) & 1) value += 2 ** bitIndex;
    }
    return value;
  }

  readInt(bitCount: number): number {
    const value = this.readUint(bitCount);
    return value < 2 ** (bitCount - 1) ? value : value - 2 ** bitCount;
  }

  readInRange(name: string, bitCount: number, minimum: number, maximum: number): number {
    const value = this.readUint(bitCount);
    if (value < minimum || value > maximum) {
      throw new MalformedAccessPduError(`${name} must be ${minimum}..${maximum}, got ${value}`);
    }
    return value;
  }

  readBoolean(name: string): boolean {
    return this.readInRange(name, 8, 0, 1) === 1;
  }

  /** Reads a code, and returns the key of `codes` that has it. */
  readEnum<Name extends string>(name: string, bitCount: number, codes: Record<Name, number>): Name {
    const code = this.readUint(bitCount);
    const value = findNameByCode(codes, code);
    if (value === undefined) throw new MalformedAccessPduError(`${name} has reserved code ${code}`);
    return value;
  }

  readList(itemCount: number, bitCount: number): number[] {
    return Array.from({ length: itemCount }, () => this.readUint(bitCount));
  }

  /** Calls `readItem` until the parameters end. */
  readRemaining<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    while (this.remainingByteCount > 0) items.push(readItem());
    return items;
  }

  skipBits(bitCount: number): void {
    this.readUint(bitCount);
  }
}

export function findNameByCode<Name extends string>(
  codes: Record<Name, number>,
  code: number,
): Name | undefined {
  return (Object.keys(codes) as Name[]).find((name) => codes[name] === code);
}
