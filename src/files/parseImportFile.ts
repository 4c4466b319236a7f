import { z } from 'zod';

import {
  migrateJson,
  TEMPLATE_FILE_MIGRATIONS,
  ZONE_FILE_MIGRATIONS,
} from '../domain/migrations/migrations';
import { DATA_FORMAT } from '../domain/records/schemas';
import type { ZoneFileContent } from '../domain/records/stampedZone';
import { type Template, TEMPLATE_FORMAT } from '../domain/templates/template';
import type { Steps } from '../runtime/steps';
import { findCdb } from './cdb/findCdb';
import { type CdbNetwork, parseCdb } from './cdb/parseCdb';
import { decompressGzip, isGzip } from './gzip';
import { ImportError, parseValue } from './ImportError';
import { decodeJsonObject } from './json';
import { assertDeviceCount, assertFileSize } from './limits';
import { parseTemplateFile } from './templateFile';
import { parseZoneFile } from './zoneFile';

export type ImportFile =
  | { kind: 'zone'; content: ZoneFileContent }
  | { kind: 'template'; template: Template }
  | { kind: 'cdb'; network: CdbNetwork };

/** Recognises a file by its content, and returns all of it or throws an `ImportError`. */
export function* parseImportFile(bytes: Uint8Array): Steps<ImportFile> {
  assertFileSize(bytes.length);
  const json = decodeJsonObject(isGzip(bytes) ? yield* decompressGzip(bytes) : bytes);
  yield;

  const cdb = findCdb(json);
  if (cdb !== null) return { kind: 'cdb', network: yield* parseCdb(cdb) };
  // A newer format may have any other keys, so its version is checked first.
  const { format } = json;
  if (typeof format === 'number' && format > ('template' in json ? TEMPLATE_FORMAT : DATA_FORMAT)) {
    throw new ImportError({ code: 'newerFormat', format: String(format) });
  }
  if (!('zone' in json) && !('template' in json)) throw new ImportError({ code: 'notRecognized' });
  const version = parseValue(z.int().min(1), format, 'format');
  if ('template' in json) {
    return {
      kind: 'template',
      template: parseTemplateFile(migrateJson(json, version, TEMPLATE_FILE_MIGRATIONS)),
    };
  }
  const nodes = json.nodes ?? json.devices;
  if (Array.isArray(nodes)) assertDeviceCount(nodes.length);
  return {
    kind: 'zone',
    content: yield* parseZoneFile(migrateJson(json, version, ZONE_FILE_MIGRATIONS), version),
  };
}
