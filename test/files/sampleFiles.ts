import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { ImportError, type ImportProblem } from '../../src/files/ImportError';
import { type ImportFile, parseImportFile } from '../../src/files/parseImportFile';
import { runStepsSync } from '../../src/runtime/steps';

export const ZONE_SAMPLE = 'format1.zone.json.gz';
export const CURRENT_ZONE_SAMPLE = 'format5.zone.json.gz';
export const TEMPLATE_SAMPLE = 'format1.template.json.gz';
export const CDB_SAMPLE = 'export.cdb.json';

export function readSample(name: string): Buffer {
  return readFileSync(join(__dirname, 'samples', name));
}

export function readSampleText(name: string): string {
  return (name.endsWith('.gz') ? gunzipSync(readSample(name)) : readSample(name)).toString();
}

/** The sample as plain JSON, after `edit` has modified it. */
export function editSample(
  name: string,
  edit: (json: ReturnType<typeof JSON.parse>) => void,
): Buffer {
  const json = JSON.parse(readSampleText(name));
  edit(json);
  return Buffer.from(JSON.stringify(json));
}

export function parseFile(bytes: Uint8Array): ImportFile {
  return runStepsSync(parseImportFile(bytes));
}

/** Returns null for a file that is accepted. Any error but an `ImportError` fails the test. */
export function findProblem(bytes: Uint8Array): ImportProblem | null {
  try {
    parseFile(bytes);
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.problem;
    throw error;
  }
}
