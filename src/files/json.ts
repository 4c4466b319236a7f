import type { Steps } from '../runtime/steps';
import { ImportError } from './ImportError';

const DECODE_STEP_BYTES = 256 * 1024;

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Decodes a JSON object from UTF-8, with or without a byte order mark. */
export function* decodeJsonObject(bytes: Uint8Array): Steps<Record<string, unknown>> {
  const text = (yield* decodeText(bytes)).trim();
  if (text === '') throw new ImportError({ code: 'empty' });
  if (!text.startsWith('{')) throw new ImportError({ code: 'notRecognized' });
  yield;
  try {
    return JSON.parse(text);
  } catch {
    // The syntax error is no `cause`, because it quotes text that may be a key.
    throw new ImportError({ code: 'damaged' });
  }
}

function* decodeText(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
    try {
      parts.push(
        decoder.decode(bytes.subarray(offset, offset + DECODE_STEP_BYTES), { stream: true }),
      );
    } catch (cause) {
      // In any encoding, a JSON object has its brace among the first four bytes.
      const isJsonObject = bytes.subarray(0, 4).includes('{'.charCodeAt(0));
      throw new ImportError({ code: isJsonObject ? 'notUtf8' : 'notRecognized' }, { cause });
    }
    yield;
  }
  return parts.join('');
}
