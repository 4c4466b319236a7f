import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { readSample } from '../../files/sampleFiles';
import { DataPhone } from '../../support/DataPhone';
import { HOUR_MS, importChoosing } from './mergePhones';

const ZONE_SAMPLE = 'format4.zone.json.gz';
/** `ZONE_SAMPLE` after the release of format 4 has deleted "Open office" with its dependents. */
const DELETION_SAMPLE = 'format4.deletion.zone.json.gz';

/** `editor` has the zone from before the deletion, and has edited the group later. */
function createPhones() {
  const [deleter, editor] = [new DataPhone(2), new DataPhone(3)];
  deleter.importZone(readSample(DELETION_SAMPLE));
  editor.importZone(readSample(ZONE_SAMPLE));
  const [officeId] = editor.data.groups.keys();
  editor.setTime(deleter.data.zone.updatedAt + HOUR_MS);
  editor.commit(updateGroup(officeId, { occupancyTimeoutS: 300 }));
  const countDependents = ({ data }) =>
    [
      [...data.devices.values()].filter(({ groupIds }) => groupIds.includes(officeId)),
      [...data.scenes.values()].filter(({ entries }) =>
        entries.some(({ groupId }) => groupId === officeId),
      ),
      [...data.timers.values()].filter(({ groupIds }) => groupIds.includes(officeId)),
      [...data.bindings.values()].filter(({ targetId }) => targetId === officeId),
    ].map(({ length }) => length);
  return { deleter, editor, countDependents };
}

test('a group that format 4 deleted returns from a backup with its dependents', () => {
  const { deleter, countDependents } = createPhones();
  const [timerId] = deleter.data.timers.keys();
  // In the sample, it contradicts the group's timer, whose restoring would be refused.
  deleter.commit({ type: 'update', collection: 'timers', id: timerId, fields: { time: '06:00' } });
  const backup = readSample(ZONE_SAMPLE);
  const [{ key }] = deleter.planImport(backup).preview.restorableItems;

  deleter.importZone(backup, new Map([[key, 'file']]));

  expect(countDependents(deleter)).toEqual([1, 1, 1, 1]);
});

test.each([
  ['deleter', 'editor'],
  ['editor', 'deleter'],
])('a later edit keeps the group’s dependents when the %s imports the %s’s file', (to, from) => {
  const phones = createPhones();
  const { editConflicts, restorableItems } = phones[to].importZone(phones[from].exportZone());
  expect([editConflicts.length, restorableItems.length]).toEqual([1, 0]);
  expect(phones.countDependents(phones[to])).toEqual([1, 1, 1, 1]);
});

test('the user can still choose the deletion', () => {
  const { deleter, editor, countDependents } = createPhones();
  importChoosing(editor, deleter, 'file');
  expect([editor.data.groups.size, countDependents(editor)]).toEqual([1, [0, 0, 0, 0]]);
});
