import { renameGroup, updateGroup } from '../../../src/domain/edits/groupEdits';
import { editScene } from '../../../src/domain/edits/sceneEdits';
import { editTimer } from '../../../src/domain/edits/timerEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { createPopulatedPhone } from '../../support/DataPhone';
import {
  createThreePeers,
  createTwoPhones,
  importChoosing,
  listConflicts,
  mergeInEveryOrder,
  setSceneLevel,
} from './mergePhones';

function findGroupTimer({ data }) {
  return [...data.timers.values()].find(({ action }) => action !== 'recall');
}

describe('a scene that one phone deleted and the other edited', () => {
  function createConflict({ isEditLater }) {
    const { earlier, later, scene, office } = createTwoPhones();
    const [deleter, editor] = isEditLater ? [earlier, later] : [later, earlier];
    deleter.commit(...deleteRecord(deleter.data, 'scenes', scene.id));
    setSceneLevel(editor, scene, office, 90);
    return { deleter, editor, scene };
  }

  test.each([
    ['deletion', false, ['local', 'file']],
    ['edit', true, ['file', 'local']],
  ])(
    'is one conflict on either phone, with the later %s preselected',
    (_name, isEditLater, expected) => {
      const { deleter, editor } = createConflict({ isEditLater });
      expect([...listConflicts(deleter, editor), ...listConflicts(editor, deleter)]).toMatchObject(
        expected.map((defaultSource) => ({ name: 'Evening', field: 'isDeleted', defaultSource })),
      );
    },
  );

  test('returns to the deleting phone with its timer, once the other has kept it', () => {
    const { deleter, editor, scene } = createConflict({ isEditLater: false });
    importChoosing(editor, deleter, 'local');
    expect(deleter.importZone(editor.exportZone()).editConflicts).toEqual([]);
    expect([deleter.data.scenes.get(scene.id).entries[0].level, deleter.data.timers.size]).toEqual([
      90, 2,
    ]);
  });

  test('is deleted on the editing phone, once the other has chosen the earlier deletion', () => {
    const { deleter, editor } = createConflict({ isEditLater: true });
    importChoosing(deleter, editor, 'local');
    expect(editor.importZone(deleter.exportZone()).editConflicts).toEqual([]);
    expect(editor.data.scenes.size).toBe(0);
  });
});

test('a deleted group to which the other phone has added a light is a conflict', () => {
  const { earlier, later, corridor } = createTwoPhones();
  earlier.commit(...deleteRecord(earlier.data, 'groups', corridor.id));
  later.addDevice({ groupIds: [corridor.id] });
  expect(listConflicts(later, earlier)).toMatchObject([{ id: corridor.id, field: 'isDeleted' }]);
});

test('a group that the user chooses to delete does not return with its edited timer', () => {
  const { earlier, later, office } = createTwoPhones();
  const timer = findGroupTimer(earlier);
  earlier.commit(...deleteRecord(earlier.data, 'timers', timer.id));
  earlier.commit(...deleteRecord(earlier.data, 'groups', office.id));
  later.commit(...editTimer(later.data, timer.id, { weekdays: 0x7f }));
  earlier.importZone(later.exportZone(), new Map([[`groups/${office.id}`, 'local']]));
  expect([earlier.data.groups.has(office.id), earlier.data.timers.has(timer.id)]).toEqual([
    false,
    false,
  ]);
});

test('a deleted scene is no conflict if the other phone has only deleted one of its groups', () => {
  const { earlier, later, scene, corridor } = createTwoPhones();
  earlier.commit(...deleteRecord(earlier.data, 'scenes', scene.id));
  later.commit(...deleteRecord(later.data, 'groups', corridor.id));
  expect(listConflicts(later, earlier)).toEqual([]);
});

test('a later rename of a deleted scene does not bring back its deleted groups', () => {
  const { earlier, later, scene, office, corridor } = createTwoPhones();
  earlier.commit(...deleteRecord(earlier.data, 'scenes', scene.id));
  for (const { id } of [office, corridor])
    earlier.commit(...deleteRecord(earlier.data, 'groups', id));
  later.commit(...editScene(later.data, scene.id, { ...scene, name: 'Dusk' }));
  earlier.importZone(later.exportZone());
  expect([earlier.data.scenes.size, earlier.data.groups.size]).toEqual([1, 0]);
});

describe('in every order of imports, a group that three phones', () => {
  const EDITS = {
    deleted: ({ data }, id) => deleteRecord(data, 'groups', id),
    edited: (_phone, id) => [updateGroup(id, { occupancyTimeoutS: 300 })],
    renamed: ({ data }, id) => renameGroup(data, id, 'Studio'),
  };

  test.each([
    ['deleted', 'edited', 'deleted', undefined],
    ['deleted', 'deleted', 'edited', { name: 'Open office', timeoutS: 300, memberCount: 1 }],
    ['renamed', 'deleted', 'edited', { name: 'Studio', timeoutS: 300, memberCount: 1 }],
    ['deleted', 'renamed', 'edited', { name: 'Studio', timeoutS: 300, memberCount: 1 }],
  ])('%s, %s and %s ends the same', (first, second, third, expected) => {
    const creator = createPopulatedPhone();
    const [groupId] = creator.data.groups.keys();
    const phones = createThreePeers(creator);
    for (const [index, editName] of [first, second, third].entries())
      phones[index].commit(...EDITS[editName](phones[index], groupId));

    const results = mergeInEveryOrder(phones).map(({ groups, devices }) => {
      const group = groups.get(groupId);
      const members = [...devices.values()].filter(({ groupIds }) => groupIds.includes(groupId));
      return (
        group && {
          name: group.name,
          timeoutS: group.occupancyTimeoutS,
          memberCount: members.length,
        }
      );
    });
    expect(results).toEqual(Array(6).fill(expected));
  });
});
