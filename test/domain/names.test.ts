import {
  coerceName,
  compareNames,
  createUniqueName,
  findNameProblem,
  normalizeNameForMatch,
  parseName,
  toFileName,
} from '../../src/domain/names';

const FAMILY = '👨‍👩‍👧‍👦';

test('trims a name', () => {
  expect(parseName(' \u00a0Lobby\n')).toBe('Lobby');
});

test.each([FAMILY, '🇬🇧', 'e\u0301', '廊', 'ก้'])('counts %s as one character', (character) => {
  expect([32, 33].map((count) => findNameProblem(character.repeat(count)))).toEqual([
    null,
    'tooLong',
  ]);
});

test.each(['', '   ', '\u200b'])('refuses the invisible name %j', (text) => {
  expect(() => parseName(text)).toThrow(expect.objectContaining({ code: 'empty' }));
});

test('shortens foreign text without splitting a character', () => {
  expect(coerceName(FAMILY.repeat(40), 'Light')).toBe(FAMILY.repeat(32));
});

test('numbers a name that is taken in another case', () => {
  expect(createUniqueName('Light', ['LIGHT', 'light 2'])).toBe('Light 3');
});

test('keeps a numbered name within 32 characters', () => {
  expect(createUniqueName('a'.repeat(32), ['a'.repeat(32)])).toBe(`${'a'.repeat(30)} 2`);
});

test.each([
  [' CAFE\u0301 ', 'café'],
  ['STRASSE', 'Straße'],
  ['Ｒｏｏｍ １', 'room 1'],
])('matches %j with %j', (first, second) => {
  expect(normalizeNameForMatch(first)).toBe(normalizeNameForMatch(second));
});

test.each([
  ['../Floor 1/2: "East"', '-Floor 1-2- -East-.pdf'],
  ['...', 'Lights.pdf'],
  ['CON', '_CON.pdf'],
  ['Cut \ud83d \uffff 💡', 'Cut - - 💡.pdf'],
  ['Büro 廊下', 'Büro 廊下.pdf'],
])('turns %j into the file name %j', (name, expected) => {
  expect(toFileName(name, 'pdf')).toBe(expected);
});

test('keeps the file name of the longest name within 255 bytes', () => {
  expect(Buffer.byteLength(toFileName(FAMILY.repeat(32), 'template.json.gz'))).toBeLessThan(256);
});

test('orders numbers in names by value', () => {
  expect(['Light 10', 'light 2'].sort(compareNames)).toEqual(['light 2', 'Light 10']);
});
