import { moveDevices, setPrimaryGroup } from '../../../src/domain/edits/deviceEdits';
import { changeGroupMembers } from '../../../src/domain/edits/groupEdits';
import { editScene } from '../../../src/domain/edits/sceneEdits';
import { deleteRecord } from '../../../src/domain/records/references';
import { DataPhone } from '../../support/DataPhone';

/** Two phones that hold a light in group A, and a scene at level 40 for groups A and B. */
function createTwoPhones() {
  const local = DataPhone.createWithZone();
  const [a, b, c] = ['A', 'B', 'C'].map((name) => local.addGroup(name));
  const light = local.addDevice({ groupIds: [a.id] });
  const scene = local.addScene('Evening', [a, b]);
  const remote = local.createPeer(2);
  const getGroupName = (id) => remote.data.groups.get(id).name;
  return {
    local,
    remote,
    a,
    b,
    c,
    light,
    merge: () => local.importZone(remote.exportZone()),
    addToGroup: (phone, group) =>
      phone.commit(
        ...changeGroupMembers(phone.data, group.id, { addedIds: [light.id], removedIds: [] }),
      ),
    setLevel: (phone, group, level) => {
      const { id, name, entries } = phone.data.scenes.get(scene.id);
      const entry = { groupId: group.id, level, cctK: 3000 };
      phone.commit(...editScene(phone.data, id, { name, entries: [...entries, entry] }));
    },
    listGroups: () => local.data.devices.get(light.id).groupIds.map(getGroupName),
    listEntries: () =>
      local.data.scenes
        .get(scene.id)
        .entries.map(({ groupId, level }) => `${getGroupName(groupId)} ${level}`),
  };
}

describe("a merge of a light's groups", () => {
  test('keeps the group that each phone added', () => {
    const { local, remote, b, c, addToGroup, merge, listGroups } = createTwoPhones();
    addToGroup(local, b);
    addToGroup(remote, c);
    merge();
    expect(listGroups().sort()).toEqual(['A', 'B', 'C']);
  });

  test("keeps one phone's removal and the other's addition", () => {
    const { local, remote, b, light, addToGroup, merge, listGroups } = createTwoPhones();
    local.commit(...moveDevices(local.data, [light.id], null));
    addToGroup(remote, b);
    merge();
    expect(listGroups()).toEqual(['B']);
  });

  test('takes the primary group that the other phone chose', () => {
    const { remote, b, light, addToGroup, merge, listGroups } = createTwoPhones();
    addToGroup(remote, b);
    merge();
    remote.commit(...setPrimaryGroup(remote.data, light.id, b.id));
    merge();
    expect(listGroups()).toEqual(['B', 'A']);
  });
});

describe("a merge of a scene's entries", () => {
  test('keeps the level that each phone set, in the same order', () => {
    const { local, remote, a, b, setLevel, merge, listEntries } = createTwoPhones();
    setLevel(local, b, 20);
    setLevel(remote, a, 10);
    merge();
    expect(listEntries()).toEqual(['A 10', 'B 20']);
  });

  test("keeps one phone's new entry when the other deletes a group", () => {
    const { local, remote, a, c, setLevel, merge, listEntries } = createTwoPhones();
    local.commit(...deleteRecord(local.data, 'groups', a.id));
    setLevel(remote, c, 10);
    merge();
    expect(listEntries()).toEqual(['B 40', 'C 10']);
  });

  test('takes the later of two levels for one group', () => {
    const { local, remote, a, setLevel, merge, listEntries } = createTwoPhones();
    setLevel(local, a, 90);
    remote.addDevice();
    setLevel(remote, a, 10);
    merge();
    expect(listEntries()).toEqual(['A 10', 'B 40']);
  });
});
