import { z } from 'zod';

import type { Template } from '../domain/templates/template';
import type { ZoneSnapshot } from '../domain/zoneState';
import { runStepsSync, type Steps } from '../runtime/steps';
import { type CdbNetwork, findCdb, parseCdb } from './cdb/parseCdb';
import { decompressGzip, isGzip } from './gzip';
import { ImportError, parseValue } from './ImportError';
import { decodeJsonObject } from './json';
import { assertFileSize, createDeviceLimitCheck, FILE_FORMAT } from './limits';
import { parseTemplateFile } from './templateFile';
import { parseZoneFile } from './zoneFile';

export type ImportFile =
  | { kind: 'zone'; snapshot: ZoneSnapshot }
  | { kind: 'template'; template: Template }
  | { kind: 'cdb'; network: CdbNetwork };

/** Recognises a file by its content, and returns all of it or throws an `ImportError`. */
export function parseImportFile(bytes: Uint8Array): ImportFile {
  return runStepsSync(parseImportFileInSteps(bytes));
}

export function* parseImportFileInSteps(bytes: Uint8Array): Steps<ImportFile> {
  assertFileSize(bytes.length);
  const content = isGzip(bytes) ? yield* decompressGzip(bytes, createDeviceLimitCheck()) : bytes;
  const json = yield* decodeJsonObject(content);
  yield;

  const cdb = findCdb(json);
  if (cdb !== null) return { kind: 'cdb', network: yield* parseCdb(cdb) };

  // A newer format may have any other keys, so its version is checked first.
  if (typeof json.format === 'number' && json.format > FILE_FORMAT) {
    throw new ImportError({ code: 'newerFormat', format: String(json.format) });
  }
  if (!('zone' in json) && !('template' in json)) throw new ImportError({ code: 'notRecognized' });
  parseValue(z.literal(FILE_FORMAT), json.format, 'format');
  if ('zone' in json) return { kind: 'zone', snapshot: yield* parseZoneFile(json) };
  return { kind: 'template', template: parseTemplateFile(json) };
}
