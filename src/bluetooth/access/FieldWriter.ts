export function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
  if (!(value >= minimum && value <= maximum)) {
    throw new RangeError(`${name} must be ${minimum}..${maximum}, got ${value}`);
  }
}

/** Writes the little-endian fields of an access message, least significant bit first. */
export class FieldWriter {
  private readonly bytes: number[] = [];
  private bitOffset = 0;

  writeUint(name: string, bitCount: number, value: number): void {
    assertInRange(name, value, 0, 2 ** bitCount - 1);
    if (!Number.isInteger(value)) throw new RangeError(`${name} must be an integer, got ${value}`);
    let remainder = value;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex++, this.bitOffset++) {
      const byteIndex = this.bitOffset >> 3;
      const bit = remainder % 2;
      this.bytes[byteIndex] = (this.bytes[byteIndex] ?? 0) | (bit << (this.bitOffset & 7));
      remainder = (remainder - bit) / 2;
    }
  }

  writeInt(name: string, bitCount: number, value: number): void {
    assertInRange(name, value, -(2 ** (bitCount - 1)), 2 ** (bitCount - 1) - 1);
    this.writeUint(name, bitCount, value < 0 ? value + 2 ** bitCount : value);
  }

  writeFlag(bitCount: number, isSet: boolean): void {
    this.writeUint('flag', bitCount, isSet ? 1 : 0);
  }

  writeList(name: string, bitCount: number, values: Iterable<number>): void {
    for (const value of values) this.writeUint(name, bitCount, value);
  }

  writeZeros(bitCount: number): void {
    this.writeUint('padding', bitCount, 0);
  }

  toBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }
}
