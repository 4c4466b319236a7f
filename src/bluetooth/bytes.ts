/** Input from the radio that is malformed or fails authentication. Its receiver drops it. */
export class PduError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PduError';
  }
}

/** Reads a big-endian unsigned integer of up to 4 octets. */
export function readUint(bytes: Uint8Array, offset: number, octetCount: number): number {
  if (offset + octetCount > bytes.length) {
    throw new PduError(`Expected at least ${offset + octetCount} octets, got ${bytes.length}`);
  }
  let value = 0;
  for (let index = offset; index < offset + octetCount; index++) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

/** Encodes a big-endian unsigned integer of up to 4 octets. */
export function encodeUint(value: number, octetCount: number): Uint8Array {
  const bytes = new Uint8Array(octetCount);
  for (let index = 0; index < octetCount; index++) {
    bytes[index] = value >>> (8 * (octetCount - 1 - index));
  }
  return bytes;
}

export function checkLength(
  name: string,
  bytes: Uint8Array,
  minimum: number,
  maximum = minimum,
): void {
  if (bytes.length < minimum || bytes.length > maximum) {
    const expected = minimum === maximum ? `${minimum}` : `${minimum}..${maximum}`;
    throw new PduError(`${name} must have ${expected} octets, got ${bytes.length}`);
  }
}

export function splitBytes(bytes: Uint8Array, chunkLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** XORs `mask` into `target`, over the length of the shorter one, and returns `target`. */
export function xorInto(target: Uint8Array, mask: Uint8Array): Uint8Array {
  const length = Math.min(target.length, mask.length);
  for (let index = 0; index < length; index++) {
    target[index] = (target[index] ?? 0) ^ (mask[index] ?? 0);
  }
  return target;
}
