import { compareRoom } from '../../../src/domain/profiles/describeRoom';
import { deleteRecord } from '../../../src/domain/records/references';
import { createSchoolPhone, ProfilePhone, RoomReader } from '../../support/ProfilePhone';
import { createThreePeers, listConflicts, mergeInEveryOrder } from '../merge/mergePhones';

/** The phones' clocks are in ascending order. */
function createPhones(school = createSchoolPhone()) {
  return createThreePeers(school.phone).map((phone) => new ProfilePhone(phone));
}

/** What `read` gives after the merge, which must not depend on the order of imports. */
function readMerged(schools, read) {
  const [first, ...others] = mergeInEveryOrder(schools.map(({ phone }) => phone)).map((data) =>
    read(new RoomReader(() => data), data),
  );
  expect(others).toEqual(Array(5).fill(first));
  return first;
}

const readTimeouts = (zone) =>
  ['101', '102', '103'].map((name) => zone.getRoom(name).occupancyTimeoutS);

describe.each([
  ['before', 0, 2],
  ['after', 2, 0],
])('a profile that is edited %s another phone’s edit', (_order, editorIndex, otherIndex) => {
  function createPair() {
    const schools = createPhones();
    return { schools, editor: schools[editorIndex], other: schools[otherIndex] };
  }

  test('reaches the room that the other has linked', () => {
    const { schools, editor, other } = createPair();
    editor.editProfile({
      occupancyTimeoutS: 300,
      rows: [...editor.profile.rows, { id: 'new', name: 'Middle' }],
    });
    other.apply('103');
    expect(
      readMerged(schools, (zone) => [readTimeouts(zone), zone.listNames('103', 'rows').sort()]),
    ).toEqual([
      [300, 300, 300],
      ['Middle', 'Wall', 'Window'],
    ]);
  });

  test('leaves the setting that the other has chosen for a room, without a question', () => {
    const { schools, editor, other } = createPair();
    editor.editProfile({ occupancyTimeoutS: 300 });
    other.editRoom('102', { occupancyTimeoutS: 1200 });
    expect(listConflicts(editor.phone, other.phone)).toEqual([]);
    expect(readMerged(schools, readTimeouts)).toEqual([300, 1200, 900]);
  });

  test('leaves the scene that the other has changed in a room', () => {
    const { schools, editor, other } = createPair();
    editor.editProfileScene('Film', 35);
    other.editRoomScene('102', 'Film', 50);
    const readLevels = (zone) =>
      ['101', '102'].map((name) => zone.listSceneLevels(name, 'Film')[0]);
    expect(readMerged(schools, readLevels)).toEqual([35, 50]);
  });

  test('deletes its removed scene in the room that the other has linked', () => {
    const { schools, editor, other } = createPair();
    editor.editProfile({ scenes: editor.profile.scenes.slice(1) });
    other.apply('103');
    expect(readMerged(schools, (zone) => zone.listNames('103', 'scenes'))).toEqual(['Exam']);
  });

  test('reaches the room that the other has returned to it', () => {
    const school = createSchoolPhone();
    school.editRoom('102', { occupancyTimeoutS: 1200 });
    const schools = createPhones(school);
    schools[editorIndex].editProfile({ occupancyTimeoutS: 300 });
    schools[otherIndex].apply('102');
    expect(readMerged(schools, readTimeouts)).toEqual([300, 300, 900]);
  });
});

test('an edit of the profile, a link and a room’s own setting on three phones all hold', () => {
  const schools = createPhones();
  schools[0].editRoom('102', { occupancyTimeoutS: 1200 });
  schools[1].apply('103');
  schools[2].editProfile({ occupancyTimeoutS: 300 });
  expect(readMerged(schools, readTimeouts)).toEqual([300, 1200, 300]);
});

test('edits of two scenes of a profile both hold', () => {
  const schools = createPhones();
  schools[0].editProfileScene('Film', 35);
  schools[1].editProfileScene('Exam', 90);
  const readLevels = (zone) => ['Film', 'Exam'].map((name) => zone.listSceneLevels('102', name)[0]);
  expect(readMerged(schools, readLevels)).toEqual([35, 90]);
});

describe('one setting of a profile that two phones have edited', () => {
  function createConflict() {
    const [earlier, later] = createPhones();
    earlier.editProfile({ occupancyTimeoutS: 300 });
    later.editProfile({ occupancyTimeoutS: 600 });
    return { earlier, later, conflicts: listConflicts(earlier.phone, later.phone) };
  }

  test('is one question, whatever the number of rooms', () => {
    expect(createConflict().conflicts).toMatchObject([
      { kind: 'profiles', field: 'occupancyTimeoutS' },
    ]);
  });

  test.each([
    ['local', 300],
    ['file', 600],
  ])('gives its rooms the answer %s', (source, timeoutS) => {
    const { earlier, later, conflicts } = createConflict();
    earlier.phone.importZone(later.phone.exportZone(), new Map([[conflicts[0].key, source]]));
    expect(readTimeouts(earlier)).toEqual([timeoutS, timeoutS, 900]);
  });
});

test('two phones that link one room create one set of rows and scenes', () => {
  const schools = createPhones();
  for (const school of schools) school.apply('103');
  const readRoom = (zone, data) => {
    const [profile] = data.profiles.values();
    return [
      data.groups.size,
      data.scenes.size,
      compareRoom(data, zone.getRoom('103').id, profile).differences,
    ];
  };
  expect(listConflicts(schools[0].phone, schools[1].phone)).toEqual([]);
  expect(readMerged(schools, readRoom)).toEqual([9, 6, []]);
});

test('the preview names a room that cannot hold the other phone’s change of its profile', () => {
  const [editor, other] = createPhones();
  const scene = { id: 'new', name: 'Drama', entries: [{ level: 50, cctK: 3000 }] };
  editor.editProfile({ scenes: [...editor.profile.scenes, scene] });
  other.apply('103');
  for (let index = 0; index < 14; index++) other.addRoomScene('103', `Own ${index}`);

  const { conflicts } = other.phone.importZone(editor.phone.exportZone());

  expect(conflicts).toMatchObject([
    { kind: 'profileRoom', name: '103', error: { violation: { code: 'capacityExceeded' } } },
  ]);
  expect(other.listDifferences('103')).toContain('scenes/new');
});

test('an older file leaves a room that has chosen the profile’s former value', () => {
  const school = createSchoolPhone();
  const olderFile = school.phone.exportZone();
  school.editProfile({ occupancyTimeoutS: 300 });
  school.editRoom('102', { occupancyTimeoutS: 900 });
  expect(school.phone.importZone(olderFile).hasChanges).toBe(false);
});

test('a room that one phone links stays as it is when another has deleted the profile', () => {
  const schools = createPhones();
  schools[0].apply('103');
  schools[1].profiles.delete(schools[1].profile.id);
  expect(readMerged(schools, (zone) => zone.listNames('103', 'rows'))).toEqual(['Window', 'Wall']);
});

test('a room whose deletion a later edit undoes keeps the row that a third phone has added', () => {
  const schools = createPhones();
  const roomId = schools[0].getRoom('102').id;
  schools[0].rows.create(roomId, 'Middle');
  schools[1].phone.commit(...deleteRecord(schools[1].phone.data, 'groups', roomId));
  schools[2].editRoom('102', { occupancyTimeoutS: 1200 });
  expect(readMerged(schools, (zone) => zone.listNames('102', 'rows'))).toContain('Middle');
});

test('a profile whose deletion a later edit undoes brings back no row that a room has deleted', () => {
  const schools = createPhones();
  const { id: rowId } = schools[0].getRow('102', 'Wall');
  schools[0].phone.commit(...deleteRecord(schools[0].phone.data, 'groups', rowId));
  schools[1].profiles.delete(schools[1].profile.id);
  schools[2].editProfile({ occupancyTimeoutS: 300 });
  expect(readMerged(schools, (zone) => zone.listNames('102', 'rows'))).toEqual(['Window']);
});

test('the last edit of a deleted profile reaches the room that a third phone has linked', () => {
  const schools = createPhones();
  schools[0].editProfile({ occupancyTimeoutS: 300 });
  schools[1].apply('103');
  schools[2].profiles.delete(schools[2].profile.id);
  expect(readMerged(schools, readTimeouts)).toEqual([300, 300, 300]);
});

test('the newer of two profiles with one name is renamed', () => {
  const schools = createPhones();
  schools[0].profiles.create('Lab', 'storage');
  schools[1].profiles.create('Lab', 'classroom');
  const readNames = (_zone, { profiles }) =>
    [...profiles.values()].map(({ name, roomType }) => `${name}: ${roomType}`).sort();
  expect(readMerged(schools, readNames)).toEqual([
    'Classroom: classroom',
    'Lab 2: classroom',
    'Lab: storage',
  ]);
});
