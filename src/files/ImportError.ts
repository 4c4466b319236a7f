import type { z } from 'zod';

export type ImportKind = 'zone' | 'template' | 'cdb';

/** Why a file was refused. It never holds a key. */
export type ImportProblem =
  | { code: 'empty' }
  /** The file is not a zone, a template or a mesh configuration database in UTF-8. */
  | { code: 'notRecognized' }
  /** Cut short or corrupted. */
  | { code: 'damaged' }
  | { code: 'newerFormat'; format: string }
  | { code: 'tooLarge'; maxBytes: number }
  | { code: 'tooManyDevices'; deviceCount: number; maxDeviceCount: number }
  /** A database has more groups than the free group addresses allow. */
  | { code: 'tooManyGroups' }
  /** `path` is like `groups[2].occupancyTimeoutS`. `value` is given for numbers only. */
  | { code: 'invalidValue'; path: string; rule: string; value?: number }
  | { code: 'duplicateId'; path: string }
  | { code: 'duplicateUuid'; name: string; otherName: string }
  /** An element of the node `name` is above the last unicast address. */
  | { code: 'addressOutOfRange'; name: string }
  | { code: 'duplicateAddress'; address: number; name: string; otherName: string }
  | { code: 'duplicateSceneNumber'; sceneNumber: number; name: string; otherName: string }
  /** The record `name` refers to a record that the file does not hold. `target` is the user's word for it. */
  | { code: 'danglingReference'; target: string; name: string }
  | { code: 'wrongKind'; expected: 'zone' | 'template'; actual: ImportKind }
  /** The phone holds the same zone or device under another key. */
  | { code: 'keyMismatch'; name: string }
  /** The system could not read the file. */
  | { code: 'readFailed' };

export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    options?: ErrorOptions,
  ) {
    super(describeProblem(problem), options);
    this.name = 'ImportError';
  }
}

/** Throws an `invalidValue` error that names the first invalid field under `path`. */
export function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, path: string): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path: keys = [], message = '' } = result.error.issues[0] ?? {};
  const suffix = keys.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  const value = keys.reduce<unknown>((parent, key) => Reflect.get(Object(parent), key), input);
  throw new ImportError({
    code: 'invalidValue',
    path: (path + suffix.join('')).replace(/^\./, ''),
    rule: message,
    ...(typeof value === 'number' ? { value } : {}),
  });
}

function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'File is empty';
    case 'notRecognized':
      return 'File is not a zone, a template or a mesh configuration database';
    case 'damaged':
      return 'File is truncated or corrupted: it is not valid gzip or JSON';
    case 'newerFormat':
      return `File has format version ${problem.format}, which is newer than this release supports`;
    case 'tooLarge':
      return `File is too large: the limit is ${problem.maxBytes / 2 ** 20} MB unpacked`;
    case 'tooManyDevices':
      return `Too many devices: ${problem.deviceCount}, and the limit is ${problem.maxDeviceCount}`;
    case 'tooManyGroups':
      return 'Too many groups: each needs three group addresses';
    case 'invalidValue':
      return `Invalid ${problem.path}${problem.value === undefined ? '' : `=${problem.value}`}: ${problem.rule}`;
    case 'duplicateId':
      return `Duplicate ID or name at ${problem.path}`;
    case 'duplicateUuid':
      return `Duplicate UUID, used by "${problem.otherName}" and "${problem.name}"`;
    case 'addressOutOfRange':
      return `An element of "${problem.name}" has an address above 0x7FFF`;
    case 'duplicateAddress':
      return `Duplicate address ${problem.address}, used by "${problem.otherName}" and "${problem.name}"`;
    case 'duplicateSceneNumber':
      return `Duplicate scene number ${problem.sceneNumber}, used by "${problem.otherName}" and "${problem.name}"`;
    case 'danglingReference':
      return `"${problem.name}" refers to a ${problem.target} that is not in the file`;
    case 'wrongKind':
      return `Expected a ${problem.expected} file, got a ${problem.actual} file`;
    case 'keyMismatch':
      return `"${problem.name}" has another key in the file than on this phone`;
    case 'readFailed':
      return 'File could not be read';
  }
}
