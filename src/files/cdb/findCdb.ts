import { toByteArray } from 'base64-js';

import type { JsonObject } from '../../domain/migrations/json';
import { ImportError } from '../ImportError';
import { decodeJsonObject } from '../json';

/** The Base64 of `{` followed by a quote or white space. */
const BASE64_OBJECT_PREFIX = /^e[wy]/;

/**
 * Returns null when `json` holds no mesh configuration database. It may be wrapped in `meshNetwork`,
 * and a JUNG HOME share file has that in Base64 in `network`.
 */
export function findCdb(json: JsonObject): JsonObject | null {
  const { network } = json;
  if (typeof network === 'string' && BASE64_OBJECT_PREFIX.test(network)) {
    return findCdb(decodeJsonObject(decodeBase64(network)));
  }
  const cdb = Object(json.meshNetwork ?? json);
  return 'netKeys' in cdb || 'meshUUID' in cdb ? cdb : null;
}

function decodeBase64(text: string): Uint8Array {
  try {
    return toByteArray(text.replace(/\s/g, ''));
  } catch (cause) {
    throw new ImportError({ code: 'damaged' }, { cause });
  }
}
