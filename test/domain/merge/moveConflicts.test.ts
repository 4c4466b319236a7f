import { moveDevices } from '../../../src/domain/edits/deviceEdits';
import { changeGroupMembers } from '../../../src/domain/edits/groupEdits';
import { createPopulatedPhone } from '../../support/DataPhone';
import { createThreePeers, importChoosing, listConflicts, mergeInEveryOrder } from './mergePhones';

/** `office` is the device's group, unless `isUngrouped`. */
function createSite({ isSensor = false, isUngrouped = false } = {}) {
  const creator = createPopulatedPhone();
  const [office, corridor] = creator.data.groups.values();
  const lobby = creator.addGroup('Lobby');
  const { id } = creator.addDevice({
    ...(isSensor && { type: 'ceilingSensor', composition: null }),
    groupIds: isUngrouped ? [] : [office.id],
  });
  const changeMembers = (phone, group, members) =>
    phone.commit(
      ...changeGroupMembers(phone.data, group.id, { addedIds: [], removedIds: [], ...members }),
    );
  return {
    phones: createThreePeers(creator),
    office,
    corridor,
    lobby,
    move: (phone, group) => phone.commit(...moveDevices(phone.data, [id], group.id)),
    add: (phone, group) => changeMembers(phone, group, { addedIds: [id] }),
    remove: (phone, group) => changeMembers(phone, group, { removedIds: [id] }),
    getGroupIds: (data) => data.devices.get(id).groupIds,
  };
}

describe('a light that two phones moved to different groups', () => {
  function createConflict() {
    const site = createSite();
    const [earlier, later] = site.phones;
    site.move(earlier, site.corridor);
    site.move(later, site.lobby);
    return { ...site, earlier, later };
  }

  test('is a conflict with the later move preselected', () => {
    const { earlier, later } = createConflict();
    expect([...listConflicts(earlier, later), ...listConflicts(later, earlier)]).toMatchObject([
      { field: 'groupIds', defaultSource: 'file' },
      { field: 'groupIds', defaultSource: 'local' },
    ]);
  });

  test('takes the earlier move on both phones once one has chosen it', () => {
    const { earlier, later, corridor, getGroupIds } = createConflict();
    importChoosing(earlier, later, 'local');
    later.importZone(earlier.exportZone());
    expect([earlier.data, later.data].map(getGroupIds)).toEqual([[corridor.id], [corridor.id]]);
  });
});

test.each([
  ['added, then removed', ['add', 'remove']],
  ['removed, then added', ['remove', 'add']],
])('a light that was %s through Members on two phones is in the later group', (_name, steps) => {
  const site = createSite();
  const [earlier, later] = site.phones;
  for (const step of steps) {
    site[step](earlier, step === 'add' ? site.corridor : site.office);
    site[step](later, step === 'add' ? site.lobby : site.office);
  }
  earlier.importZone(later.exportZone());
  expect(site.getGroupIds(earlier.data)).toEqual([site.lobby.id]);
});

test('an ungrouped light that two phones added to different groups is in both', () => {
  const { phones, corridor, lobby, add, getGroupIds } = createSite({ isUngrouped: true });
  const [earlier, later] = phones;
  add(earlier, corridor);
  add(later, lobby);
  earlier.importZone(later.exportZone());
  expect(getGroupIds(earlier.data)).toEqual([corridor.id, lobby.id]);
});

test('an ungrouped sensor that two phones added to different groups is in the later one', () => {
  const site = createSite({ isSensor: true, isUngrouped: true });
  const [earlier, later] = site.phones;
  site.add(earlier, site.corridor);
  site.add(later, site.lobby);
  expect(earlier.importZone(later.exportZone()).editConflicts).toHaveLength(1);
  expect(site.getGroupIds(earlier.data)).toEqual([site.lobby.id]);
});

describe('a sensor that two phones moved is the same in every order of imports', () => {
  function createMoves() {
    const site = createSite({ isSensor: true });
    site.move(site.phones[0], site.corridor);
    site.move(site.phones[1], site.lobby);
    return site;
  }

  test('if a third phone removed it from its old group', () => {
    const { phones, office, lobby, remove, getGroupIds } = createMoves();
    remove(phones[2], office);
    expect(mergeInEveryOrder(phones).map(getGroupIds)).toEqual(Array(6).fill([lobby.id]));
  });

  test('if a third phone removed it from its new group', () => {
    const { phones, lobby, remove, getGroupIds } = createMoves();
    phones[2].importZone(phones[1].exportZone());
    remove(phones[2], lobby);
    expect(mergeInEveryOrder(phones).map(getGroupIds)).toEqual(Array(6).fill([]));
  });
});
