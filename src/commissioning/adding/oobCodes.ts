import type { OobMethod } from '../../mesh/authentication';
import { createRandomInteger, type RandomSource } from '../../runtime/random';

/** A `count` is a number of blinks, beeps, vibrations, pushes or twists. */
export type CodeFormat = 'hex' | 'count' | 'number' | 'text';

export type CodeProblem = 'empty' | 'invalidCharacter' | 'invalidLength';

/** One digit of a count is at most 9 events. Mesh 1.0 allows no more than 8 characters. */
const MAX_SIZES = { hex: 0, count: 1, number: 8, text: 8 } as const;
/** The strongest and quickest first. */
const FORMAT_ORDER: CodeFormat[] = ['hex', 'number', 'text', 'count'];
const VALID_CODES: Record<CodeFormat, RegExp> = {
  hex: /^[0-9A-F]+$/,
  count: /^[0-9]+$/,
  number: /^[0-9]+$/,
  text: /^[0-9A-Z]+$/,
};
const STATIC_CODE_LENGTHS = [32, 64];
const SEPARATORS = /[\s\p{Cf}\p{Pd}:,.{}]/gu;
/** Without 0, 1, I and O, which are easily confused. */
const TEXT_CHARACTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function getCodeFormat(method: OobMethod): CodeFormat {
  if (method.kind === 'static') return 'hex';
  return method.action === 'number' || method.action === 'text' ? method.action : 'count';
}

/** Sorts by preference, and limits each size to what a person can enter before the timeout. */
export function listUsableMethods(methods: readonly OobMethod[]): OobMethod[] {
  return FORMAT_ORDER.flatMap((format) =>
    methods
      .filter((method) => getCodeFormat(method) === format)
      .map((method) =>
        method.kind === 'static'
          ? method
          : { ...method, size: Math.min(method.size, MAX_SIZES[format]) },
      ),
  );
}

/** Removes what people type or paste around a code's characters, such as spaces, dashes and "0x". */
export function normalizeCode(method: OobMethod, text: string): string {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const format = getCodeFormat(method);
  if (format === 'hex') {
    return upperCaseText.replace(/\b0X/g, '').replace(SEPARATORS, '').replace(/O/g, '0');
  }
  return upperCaseText.replace(SEPARATORS, '');
}

/** `code` is normalised. Returns null if it can be tried. */
export function findCodeProblem(method: OobMethod, code: string): CodeProblem | null {
  if (code === '') return 'empty';
  if (!VALID_CODES[getCodeFormat(method)].test(code)) return 'invalidCharacter';
  const isLengthValid =
    method.kind === 'static'
      ? STATIC_CODE_LENGTHS.includes(code.length)
      : code.length <= method.size;
  return isLengthValid ? null : 'invalidLength';
}

/** The code to enter on the device. A number has no leading zero, so a count is at least 1. */
export function createInputCode(
  { action, size }: Extract<OobMethod, { kind: 'input' }>,
  random: RandomSource,
): string {
  return Array.from({ length: size }, (_, index) =>
    action === 'text'
      ? TEXT_CHARACTERS.charAt(createRandomInteger(random, 0, TEXT_CHARACTERS.length - 1))
      : createRandomInteger(random, index === 0 ? 1 : 0, 9),
  ).join('');
}
