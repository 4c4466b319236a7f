import { LabelError, parseCredentials, parseLabel } from '../../../src/domain/kinetic/label';

const ADDRESS = 'E21501500100';
const KEY = '0123456789ABCDEF0123456789ABCDEF';
/** The example in EnOcean's PTM 215B user manual. */
const LABEL = `30S${ADDRESS}+Z${KEY}+30PS3221-A215+2PDC06+S01234567890123`;
const EXPECTED = { address: ADDRESS.toLowerCase(), key: KEY.toLowerCase() };

describe('parseLabel', () => {
  test.each([
    ['a PTM 215B', LABEL],
    ['a PTM 216B', `30S${ADDRESS}+Z${KEY}+30PS3221-A216+2PDA03+31Z0000E215+S01234567`],
    ['fields in another order', `31Z0000E215+Z${KEY}+30S${ADDRESS}`],
    ['lower case, spaces and line breaks', ` ${LABEL.toLowerCase().replaceAll('+', ' +\n')} `],
  ])('reads %s', (_, text) => {
    expect(parseLabel(text)).toEqual(EXPECTED);
  });

  test.each([
    ['a web address', 'https://example.com/switch', 'notALabel'],
    ['an empty code', '', 'notALabel'],
    ['a PTM 215ZE', `30S01700100+Z${KEY}+30PS3271-A215+2PDA03+S01234567`, 'zigbee'],
    ['a truncated key', LABEL.slice(0, 40), 'damaged'],
    ['a missing key', `30S${ADDRESS}+30PS3221-A215`, 'damaged'],
    ['an address with a wrong character', LABEL.replace('E215', 'E2?5'), 'damaged'],
  ] as const)('rejects %s', (_, text, code) => {
    expect(() => parseLabel(text)).toThrow(new LabelError(code));
  });
});

describe('parseCredentials', () => {
  test.each([
    ['colons and spaces', 'e2:15:01:50:01:00', '0123 4567 89ab cdef 0123 4567 89ab cdef'],
    ['dashes', 'E215-0150–0100', '01234567-89ABCDEF-01234567-89ABCDEF'],
    ['the prefixes of the fields', `30S${ADDRESS}`, `Z${KEY}`],
    ['the letter O for zero', 'E215O15OO1OO', KEY],
    ['a whole label as the address', LABEL, ''],
    ['a whole label as the key', '', LABEL],
  ])('accepts %s', (_, addressText, keyText) => {
    expect(parseCredentials(addressText, keyText)).toEqual(EXPECTED);
  });

  test.each([
    ['', KEY, 'invalidAddress'],
    ['E2150150', KEY, 'invalidAddress'],
    ['01700100', KEY, 'zigbee'],
    [ADDRESS, KEY.slice(1), 'invalidKey'],
    [ADDRESS, KEY.replace('A', 'G'), 'invalidKey'],
  ] as const)('rejects address "%s" with key %s as %s', (addressText, keyText, code) => {
    expect(() => parseCredentials(addressText, keyText)).toThrow(new LabelError(code));
  });
});
