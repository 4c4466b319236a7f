// Format 4 has the TTLs of all groups in its one tuning, under `groups`. This file describes released
// data, so it uses none of the current schemas.
import { type JsonObject, toList, toObject } from './json';

/** The records of `groupTtls`. Each is as old as the tuning's `groups`. */
function listGroupTtls(
  groups: unknown,
  tuningStamps: unknown,
): { record: JsonObject; stamps: JsonObject }[] {
  const { created, fields } = toObject(tuningStamps);
  const stamps = { created: toObject(fields).groups ?? created, fields: {} };
  return Object.entries(toObject(groups)).map(([id, ttls]) => ({
    record: { id, ...toObject(ttls) },
    stamps,
  }));
}

export function splitStoredTuning(values: JsonObject): JsonObject {
  const stored = toObject(values['tunings/zone']);
  const entries = listGroupTtls(toObject(stored.record).groups, stored.stamps).map((each) => [
    `groupTtls/${each.record.id}`,
    { ...stored, ...each },
  ]);
  return { ...values, ...Object.fromEntries(entries) };
}

export function splitFileTuning(file: JsonObject): JsonObject {
  if (!Array.isArray(file.tunings)) return file;
  const tunings = toList(file.tunings).map(({ groups: _groups, ...tuning }) => tuning);
  const groupTtls = toList(file.tunings)
    .flatMap(({ groups, stamps }) => listGroupTtls(groups, stamps))
    .map(({ record, stamps }) => ({ ...record, stamps }));
  return { ...file, tunings, groupTtls };
}
