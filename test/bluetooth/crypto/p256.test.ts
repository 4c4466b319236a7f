import { ScalarMultiplier } from '@noble/curves/abstract/curve.js';

import { createKeyPair } from '../../../src/bluetooth/crypto/p256';
import { SeededRandom } from '../../fakes/SeededRandom';

// noble caches the table, so no other test in this file may compute a key pair first.
test('computes the first key pair without building a table for the base point', () => {
  const buildTable = jest.spyOn(ScalarMultiplier.prototype, 'buildWnafTable');

  createKeyPair(new SeededRandom(1));

  expect(buildTable.mock.calls.length).toBe(0);
});
