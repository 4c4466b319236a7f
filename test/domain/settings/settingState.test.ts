import { getSettingKey } from '../../../src/domain/settings/setting';
import { SettingSet } from '../../../src/domain/settings/SettingSet';
import {
  applyReadBack,
  chooseOperation,
  clearDeviceValues,
  indexSettingStates,
  isChangedSinceExport,
  listDifferences,
  markConfirmed,
  markUndone,
  markUnknown,
  mergeSettingStates,
  rejectDeviceValues,
} from '../../../src/domain/settings/settingState';

const SUBJECT = { kind: 'lcProperty', property: 'runLevel' };

function createSetting(value) {
  return { ...SUBJECT, value };
}

const NONE = indexSettingStates([]);
const createConfirmed = (value) => ({ state: 'confirmed', setting: createSetting(value) });
const UNKNOWN = { state: 'unknown', setting: SUBJECT };
const createDisputed = (value, deviceValue) => ({
  state: 'disputed',
  setting: createSetting(value),
  deviceValue,
});
const createMerged = (value, ownValue) => ({
  state: 'merged',
  setting: createSetting(value),
  ownValue,
});

/** Applies `transition` to one setting's state, which may be undefined. */
function applyTransition(state, transition) {
  return transition(indexSettingStates(state ? [state] : [])).get(getSettingKey(SUBJECT));
}

describe.each([
  undefined,
  createConfirmed(10),
  UNKNOWN,
  createDisputed(10, 20),
  createMerged(10, 20),
])('from %j', (state) => {
  test('a write starts with unknown', () => {
    expect(applyTransition(state, (states) => markUnknown(states, [createSetting(50)]))).toEqual(
      UNKNOWN,
    );
  });

  test('a status ends with confirmed', () => {
    expect(applyTransition(state, (states) => markConfirmed(states, createSetting(50)))).toEqual(
      createConfirmed(50),
    );
  });

  test('an undo ends with no state', () => {
    expect(applyTransition(state, (states) => markUndone(states, SUBJECT))).toBeUndefined();
  });
});

test('a transition that changes nothing returns the same map', () => {
  const states = markConfirmed(NONE, createSetting(50));

  expect(markConfirmed(states, createSetting(50))).toBe(states);
});

test.each([
  ['another value disputes a confirmed setting', createConfirmed(50), 20, createDisputed(50, 20)],
  ['the planned value ends a dispute', createDisputed(50, 20), 50, createConfirmed(50)],
  ['a setting that became unknown stays so', UNKNOWN, 50, UNKNOWN],
])('in a read-back, %s', (_title, state, deviceValue, expected) => {
  expect(
    applyTransition(state, (states) => applyReadBack(states, createSetting(50), deviceValue)),
  ).toEqual(expected);
});

test.each([
  ['writes a setting that differs', createDisputed(50, 20), UNKNOWN],
  [
    'first reads a setting that was unreadable',
    createDisputed(50, null),
    { ...UNKNOWN, mustRead: true },
  ],
  ['leaves a dispute that has not been read again', createDisputed(50), createDisputed(50)],
])('a repair %s', (_title, state, expected) => {
  expect(applyTransition(state, rejectDeviceValues)).toEqual(expected);
});

test('clearing the device values keeps the dispute', () => {
  expect(applyTransition(createDisputed(50, 20), clearDeviceValues)).toEqual(createDisputed(50));
});

test.each([
  ['keeps an equal confirmation', createConfirmed(50), createConfirmed(50), createConfirmed(50)],
  [
    'keeps both of two confirmations',
    createConfirmed(10),
    createConfirmed(50),
    createMerged(50, 10),
  ],
  [
    'has no own value for a setting that was never sent',
    undefined,
    createConfirmed(50),
    createMerged(50),
  ],
  [
    'keeps the own value of an earlier merge',
    createMerged(20, 10),
    createConfirmed(50),
    createMerged(50, 10),
  ],
  ['keeps an open write unknown', UNKNOWN, createConfirmed(50), UNKNOWN],
  ['takes over the open write of the file', createConfirmed(10), UNKNOWN, UNKNOWN],
  [
    'reads what the file has merged',
    createConfirmed(10),
    createMerged(50, 20),
    createMerged(50, 10),
  ],
  [
    'ignores a dispute of the file',
    createConfirmed(10),
    createDisputed(50, 20),
    createConfirmed(10),
  ],
])('a merge %s', (_title, own, file, expected) => {
  expect(
    applyTransition(own, (states) => mergeSettingStates(states, indexSettingStates([file]))),
  ).toEqual(expected);
});

test.each([
  [undefined, 'write'],
  [createConfirmed(50), null],
  [createConfirmed(10), 'write'],
  [UNKNOWN, 'write'],
  [createDisputed(50, 20), 'verify'],
  [createDisputed(10, 20), 'write'],
  [createMerged(50), 'write'],
])('with 50 planned, %j needs the operation %s', (state, expected) => {
  expect(chooseOperation(state, createSetting(50))).toBe(expected);
});

test.each([
  ['a value that neither phone confirmed', 50, 30, true],
  ['the value of one phone', 50, 10, false],
  ['any value, once the user has planned a third', 70, 30, false],
])('after a merge, whether %s is newer than the file', (_title, planned, deviceValue, expected) => {
  expect(isChangedSinceExport(createMerged(50, 10), createSetting(planned), deviceValue)).toBe(
    expected,
  );
});

test('a dispute is no difference once the plan has another value', () => {
  const states = indexSettingStates([createDisputed(50, 20)]);

  const counts = [50, 60].map(
    (value) => listDifferences(states, new SettingSet([createSetting(value)])).length,
  );

  expect(counts).toEqual([1, 0]);
});
