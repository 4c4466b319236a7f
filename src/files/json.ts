import type { JsonObject } from '../domain/migrations/json';
import { ImportError } from './ImportError';

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Decodes a JSON object from UTF-8, with or without a byte order mark. */
export function decodeJsonObject(bytes: Uint8Array): JsonObject {
  const text = decodeText(bytes).trim();
  if (text === '') throw new ImportError({ code: 'empty' });
  if (!text.startsWith('{')) throw new ImportError({ code: 'notRecognized' });
  try {
    return JSON.parse(text);
  } catch {
    // The syntax error is no `cause`, because it quotes text that may be a key.
    throw new ImportError({ code: 'damaged' });
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError({ code: 'notRecognized' }, { cause });
  }
}
