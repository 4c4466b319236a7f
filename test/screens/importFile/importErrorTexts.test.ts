import { ImportError } from '../../../src/files/ImportError';
import { describeImportError } from '../../../src/screens/importFile/importErrorTexts';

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
