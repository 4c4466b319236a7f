import { ImportError } from '../../../src/files/ImportError';
import { describeImportError } from '../../../src/screens/importFile/importErrorTexts';
import { createCdb, createModel, createNode, encodeFile } from '../../files/cdbBuilder';
import { findProblem } from '../../files/sampleFiles';

it.each([
  ['groups[2].occupancyTimeoutS', 5, 'the timeout of group 3 is 5, which isn’t allowed'],
  ['scenes[0].entries[1].cctK', 9000, 'the colour temperature of scene 1 is 9000'],
  ['zone.name', undefined, 'the name of the zone is missing or wrong'],
  ['devices[4]', undefined, 'device 5 is missing or wrong'],
  ['devices[0].deviceKey', undefined, 'the entry “deviceKey” of device 1'],
  ['groups', undefined, 'the list of groups is missing or wrong'],
])('names the invalid value at %s in the installer’s words', (path, value, expectedText) => {
  const error = new ImportError({ code: 'invalidValue', path, value, rule: 'Invalid input' });

  expect(describeImportError(error).message).toContain(expectedText);
});

describe('a database is refused with the cause of', () => {
  const createLight = (address, fields) =>
    createNode(address, [[createModel('1000')], []], { name: `Light ${address}`, ...fields });
  const manyGroups = Object.fromEntries(
    Array.from({ length: 2001 }, (_, index) => [(0xc000 + index).toString(16), `Room ${index}`]),
  );
  const UUID = 'E'.repeat(32);

  it.each([
    [
      'a repeated UUID',
      createCdb([createLight('0010', { UUID }), createLight('0020', { UUID })]),
      '“Light 0010” and “Light 0020” have the same UUID',
    ],
    [
      'a repeated address',
      createCdb([createLight('0010'), createLight('0011')]),
      '“Light 0010” and “Light 0011” both have address 17 (0x0011)',
    ],
    [
      'elements beyond the last address',
      createCdb([createLight('7FFF')]),
      '“Light 7FFF” needs addresses above 0x7FFF',
    ],
    ['too many groups', createCdb([], manyGroups), 'more groups than a zone has addresses for'],
    [
      'a malformed provisioner',
      { ...createCdb([]), provisioners: [{ UUID: 'phone' }] },
      'the entry “UUID” of provisioner 1',
    ],
  ])('%s', (_, cdb, expectedText) => {
    const error = new ImportError(findProblem(encodeFile(cdb)));

    expect(describeImportError(error).message).toContain(expectedText);
  });
});
