import { RuleError } from '../../../src/domain/errors';
import { MeshError } from '../../../src/mesh/errors';
import { getErrorMessage } from '../../../src/screens/errors/errorMessages';

it('gives the next step for a timeout', () => {
  const error = new MeshError('timeout', 'No status for LIGHT_CTL_SET from 0x0005');

  expect(getErrorMessage(error)).toBe('Didn’t answer. Move closer.');
});

it('names the light whose replay list is too small', () => {
  const error = new RuleError({
    code: 'replayListFull',
    deviceName: 'Desk 4',
    groupName: 'Office',
    requiredCount: 41,
    reserveCount: 3,
    capacity: 32,
  });

  expect(getErrorMessage(error)).toMatch(/“Desk 4” can listen to 32 .* needs 41/);
});

it('does not show the message of an unknown error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).not.toContain('undefined');
});
