import { buf as updateCrc32 } from 'crc-32';
import { Gunzip, Gzip } from 'fflate';

import type { Steps } from '../runtime/steps';
import { ImportError } from './ImportError';
import { assertFileSize } from './limits';

const HEADER_BYTES = 10;
const TRAILER_BYTES = 8;
const COMPRESS_STEP_BYTES = 8 * 1024;
/** Deflate expands at most 1,032 times, which bounds the work and memory of one input chunk. */
const INFLATE_CHUNK_BYTES = 1024;
const MAX_DEFLATE_RATIO = 1032;
/**
 * The last bytes of a truncated file read as a random size, so the declared size is acted on only
 * once this much has been unpacked. Beyond it, no file is unpacked past the size that it declares.
 */
const UNTRUSTED_OUTPUT_BYTES = 4 * 2 ** 20;

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** The progress goes from `startProgress` to 1. */
export function* compressGzip(bytes: Uint8Array, startProgress = 0): Steps<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const stream = new Gzip({ level: 3, mtime: 0 }, (chunk) => chunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += COMPRESS_STEP_BYTES) {
    stream.push(bytes.subarray(offset, offset + COMPRESS_STEP_BYTES));
    // Otherwise fflate collects its first 96 KB and compresses them in one step.
    stream.flush();
    yield startProgress + ((1 - startProgress) * offset) / bytes.length;
  }
  stream.push(new Uint8Array(0), true);
  return joinChunks(chunks);
}

/** Checks the size and CRC-32 in the trailer (RFC 1952, section 2.3.1), which fflate ignores. */
export function* decompressGzip(bytes: Uint8Array): Steps<Uint8Array> {
  if (bytes.length < HEADER_BYTES + TRAILER_BYTES) throw new ImportError({ code: 'damaged' });
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - TRAILER_BYTES);
  const declaredSize = trailer.getUint32(4, true);
  const isDeclaredSizePossible = declaredSize <= bytes.length * MAX_DEFLATE_RATIO;

  const chunks: Uint8Array[] = [];
  let size = 0;
  let crc = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push(chunk);
    size += chunk.length;
    crc = updateCrc32(chunk, crc);
  });
  for (let offset = 0; offset < bytes.length; offset += INFLATE_CHUNK_BYTES) {
    const end = offset + INFLATE_CHUNK_BYTES;
    try {
      stream.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch (cause) {
      throw new ImportError({ code: 'damaged' }, { cause });
    }
    if (size > UNTRUSTED_OUTPUT_BYTES) {
      if (size > declaredSize || !isDeclaredSizePossible)
        throw new ImportError({ code: 'damaged' });
      assertFileSize(declaredSize);
    }
    yield;
  }
  const isIntact = size === declaredSize && crc === trailer.getInt32(0, true);
  if (!isIntact) throw new ImportError({ code: 'damaged' });
  return joinChunks(chunks);
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
