import { migrateFormat1File, migrateFormat1Storage } from './format1';
import { migrateFormat2File, migrateFormat2Storage } from './format2';
import { migrateFormat4File, migrateFormat4Storage } from './format4';
import { splitFileTuning, splitStoredTuning } from './format4Tuning';
import type { JsonObject } from './json';

/**
 * The steps that bring data up to date, each under the version that it reads. They run before
 * validation, so they pass on what they do not understand. A version that only adds a collection, or
 * a field with a default, needs no step.
 */
export type Migrations = Record<number, (json: JsonObject) => JsonObject>;

export const ZONE_FILE_MIGRATIONS: Migrations = {
  1: migrateFormat1File,
  2: migrateFormat2File,
  4: (file) => splitFileTuning(migrateFormat4File(file)),
};
export const TEMPLATE_FILE_MIGRATIONS: Migrations = {};
/** For storage, `json` holds the value of each record under its key. */
export const ZONE_STORAGE_MIGRATIONS: Migrations = {
  1: migrateFormat1Storage,
  2: migrateFormat2Storage,
  4: (values) => splitStoredTuning(migrateFormat4Storage(values)),
};
export const TEMPLATE_STORAGE_MIGRATIONS: Migrations = {};

export function migrateJson(json: JsonObject, version: number, migrations: Migrations): JsonObject {
  // Integer keys are listed in ascending order.
  return Object.entries(migrations)
    .filter(([stepVersion]) => Number(stepVersion) >= version)
    .reduce((result, [, runStep]) => runStep(result), json);
}
