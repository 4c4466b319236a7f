import {
  createInputCode,
  findCodeProblem,
  listUsableMethods,
  normalizeCode,
} from '../../../src/commissioning/adding/oobCodes';

const STATIC = { kind: 'static' } as const;
const NUMBER = { kind: 'output', action: 'number', size: 4 } as const;
const TEXT = { kind: 'output', action: 'text', size: 4 } as const;

describe('normalizeCode', () => {
  it.each([
    ' 0a1b 2c3d\n',
    '0A:1B:2C:3D',
    '0a1b–2c3d',
    '0x0A1B2C3D',
    '{0x0a, 0x1b, 0x2c, 0x3d}',
    'OA1B2C3D',
    '\u200b０A1B2C3D',
  ])('reads the static code %j', (text) => {
    expect(normalizeCode(STATIC, text)).toBe('0A1B2C3D');
  });

  it('keeps the letter O and a leading 0X in text', () => {
    expect(normalizeCode(TEXT, '0x oq')).toBe('0XOQ');
  });
});

describe('findCodeProblem', () => {
  it.each([
    [STATIC, 'A'.repeat(32), null],
    [STATIC, 'A'.repeat(64), null],
    [STATIC, 'A'.repeat(31), 'invalidLength'],
    [STATIC, 'G'.repeat(32), 'invalidCharacter'],
    [STATIC, '', 'empty'],
    [NUMBER, '0042', null],
    [NUMBER, '12345', 'invalidLength'],
    [NUMBER, '12A', 'invalidCharacter'],
    [TEXT, 'Z9Q', null],
  ])('finds in %j with %j the problem %j', (method, code, problem) => {
    expect(findCodeProblem(method, code)).toBe(problem);
  });
});

describe('listUsableMethods', () => {
  it('puts counting last, and limits it to one digit', () => {
    const blink = { kind: 'output', action: 'blink', size: 8 } as const;

    expect(listUsableMethods([blink, NUMBER])).toEqual([NUMBER, { ...blink, size: 1 }]);
  });

  it('limits text to 8 characters', () => {
    expect(listUsableMethods([{ ...TEXT, size: 32 }])).toEqual([{ ...TEXT, size: 8 }]);
  });
});

describe('createInputCode', () => {
  it('never asks for 0 pushes', () => {
    const random = { getBytes: (byteCount: number) => new Uint8Array(byteCount) };

    expect(createInputCode({ kind: 'input', action: 'push', size: 1 }, random)).toBe('1');
  });
});
