import { formatLevelAndPower, parseLevel } from '../../src/domain/levels';

describe('formatLevelAndPower', () => {
  test.each([
    [70, '70% · 49% power'],
    [71, '71% · 51% power'],
    [5, '5% · 0.3% power'],
    [100, '100%'],
    [0, '0%'],
  ])('formats %d as %s', (level, expected) => {
    expect(formatLevelAndPower(level)).toBe(expected);
  });
});

describe('parseLevel', () => {
  test.each([
    ['70', 70],
    [' 70\u00a0% ', 70],
    ['７０％', 70],
    ['12,5%', 13],
    ['Off', 0],
    ['49% power', 70],
    ['49 % Power', 70],
    ['49p', 70],
    ['Power: 49%', 70],
    ['0,25% power', 5],
    ['70% · 49% power', 70],
    ['70% (49% power)', 70],
  ])('reads %j as level %d', (text, expected) => {
    expect(parseLevel(text)).toBe(expected);
  });

  test('gives the highest level that does not exceed a typed power', () => {
    expect(parseLevel('50% power')).toBe(70);
  });

  test('keeps a power above 100% out of range', () => {
    expect(parseLevel('101% power')).toBeGreaterThan(100);
  });

  test('applies the default unit only to a number that names none', () => {
    expect([parseLevel('49 %', 'power'), parseLevel('49% level', 'power')]).toEqual([70, 49]);
  });

  test.each(['', 'abc', '-5', '5 0', '50%%', '49 W', 'power'])('rejects %j', (text) => {
    expect(parseLevel(text)).toBeNull();
  });
});
