import { editTimer } from '../../../src/domain/edits/timerEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { applyTemplate } from '../../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../../src/domain/templates/template';
import { runStepsSync } from '../../../src/runtime/steps';
import { editSample, readSample } from '../../files/sampleFiles';
import { DataPhone } from '../../support/DataPhone';
import { createThreePeers, listConflicts, mergeInEveryOrder } from './mergePhones';

/** A timer for the groups A and B, of four. */
function createZone() {
  const creator = DataPhone.createWithZone(1);
  const [a, b, c, d] = ['A', 'B', 'C', 'D'].map((name) => creator.addGroup(name).id);
  const { id } = creator.addTimer(creator.data.groups.get(a));
  const editOn = (phone, fields) => phone.commit(...editTimer(phone.data, id, fields));
  editOn(creator, { groupIds: [a, b] });
  const listGroupNames = (data) =>
    data.timers
      .get(id)
      ?.groupIds.map((groupId) => data.groups.get(groupId)?.name)
      .join('');
  return { creator, id, a, b, c, d, editOn, listGroupNames };
}

function deleteGroup(phone, id) {
  phone.commit(...deleteRecord(phone.data, 'groups', id));
}

test('two additions and a removal merge in every order', () => {
  const { creator, a, b, c, d, editOn, listGroupNames } = createZone();
  const phones = createThreePeers(creator);
  editOn(phones[0], { groupIds: [a, b, c] });
  editOn(phones[1], { groupIds: [a, b, d] });
  editOn(phones[2], { groupIds: [b] });

  expect(new Set(mergeInEveryOrder(phones).map(listGroupNames))).toEqual(new Set(['BCD']));
});

test('an added group takes the time that another phone chose, with no question', () => {
  const { creator, id, a, b, c, editOn } = createZone();
  const [first, second] = createThreePeers(creator);
  editOn(first, { groupIds: [a, b, c] });
  editOn(second, { time: '21:00' });

  expect(first.importZone(second.exportZone()).editConflicts).toEqual([]);
  expect(first.data.timers.get(id)).toMatchObject({ time: '21:00', groupIds: [a, b, c] });
});

test('the timer goes with its last group', () => {
  const { creator, a, b, listGroupNames } = createZone();

  deleteGroup(creator, a);
  expect(listGroupNames(creator.data)).toBe('B');
  deleteGroup(creator, b);
  expect(creator.data.timers.size).toBe(0);
});

test('a group that is restored from a backup returns to the timer', () => {
  const { creator, a, listGroupNames } = createZone();
  const backup = creator.exportZone();
  deleteGroup(creator, a);

  const [{ key }] = creator.planImport(backup).preview.restorableItems;
  creator.importZone(backup, new Map([[key, 'file']]));

  expect(listGroupNames(creator.data)).toBe('AB');
});

test('a sun event and a time of day from two phones are one question', () => {
  const { creator, editOn } = createZone();
  creator.commit({ type: 'updateZone', fields: { location: { latitude: 50, longitude: 0 } } });
  const [first, second] = createThreePeers(creator);
  editOn(first, { sun: { event: 'sunset', offsetMinutes: 0 } });
  editOn(second, { time: '21:00' });

  expect(listConflicts(first, second)).toMatchObject([{ field: 'time' }]);
});

test('a target that was changed in format 4 replaces the earlier one', () => {
  const sampleName = 'format4.zone.json.gz';
  const phone = new DataPhone(2);
  phone.importZone(readSample(sampleName));
  const timer = [...phone.data.timers.values()].find(({ action }) => action === 'off');
  const otherId = [...phone.data.groups.keys()].find((id) => !timer.groupIds.includes(id));

  phone.importZone(
    editSample(sampleName, ({ timers }) => {
      const stamp = 'tzzzzzzzzz0-0000000099@other';
      const edited = timers.find(({ id }) => id === timer.id);
      edited.targetId = otherId;
      edited.stamps.fields = { targetType: stamp, targetId: stamp, action: stamp };
    }),
  );

  expect(phone.data.timers.get(timer.id).groupIds).toEqual([otherId]);
});

describe('a template', () => {
  function applyToZone(groupNames, zoneFields) {
    const { creator, editOn } = createZone();
    creator.commit({ type: 'updateZone', fields: { location: { latitude: 50, longitude: 0 } } });
    editOn(creator, { sun: { event: 'sunset', offsetMinutes: -15 }, months: 0b11 });
    const template = createTemplate(creator.data, { id: 'template', name: 'Yard', createdAt: 0 });
    const phone = DataPhone.createWithZone(2);
    const groupIds = groupNames.map((name) => phone.addGroup(name).id);
    phone.commit({ type: 'updateZone', fields: zoneFields });
    const { skipped } = runStepsSync(
      applyTemplate(template, phone.document, { random: phone.random, timeMs: 0 }),
    );
    return { groupIds, skipped, timers: [...phone.data.timers.values()] };
  }

  test.each([[['A', 'B']], [['B']]])('carries the timer to the groups %j', (groupNames) => {
    const { timers, groupIds } = applyToZone(groupNames, {
      location: { latitude: -30, longitude: 20 },
    });

    expect(timers).toMatchObject([
      { groupIds, sun: { event: 'sunset', offsetMinutes: -15 }, months: 0b11 },
    ]);
  });

  test('skips a sun timer in a zone without a location, and says why', () => {
    expect(applyToZone(['A', 'B', 'C', 'D'], {}).skipped).toMatchObject([
      { kind: 'timer', reason: { violation: { code: 'sunTimerWithoutLocation' } } },
    ]);
  });
});
