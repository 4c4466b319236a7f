import { saveCircadianProfile } from '../../../src/domain/edits/circadianEdits';
import { setWorkingHours } from '../../../src/domain/edits/workingHoursEdits';
import { copyParts } from '../../../src/domain/profiles/parts';
import { deleteRecord } from '../../../src/domain/records/references';
import { runStepsSync } from '../../../src/runtime/steps';
import { createSchoolPhone, ProfilePhone } from '../../support/ProfilePhone';

const CURVE = [
  { time: '06:00', level: 70, cctK: 6000 },
  { time: '20:00', level: 70, cctK: 3000 },
];

function fillWithScenes(school, roomName, sceneCount) {
  for (let index = 0; index < sceneCount; index++) school.addRoomScene(roomName, `Own ${index}`);
}

describe('applying a profile', () => {
  test('gives a room without devices its settings, rows and scenes, in their order', () => {
    const school = new ProfilePhone(createSchoolPhone().phone.restart());
    expect(school.describe('102')).toMatchObject({
      roomType: 'classroom',
      turnOnLevel: 70,
      rows: [{ name: 'Window' }, { name: 'Wall' }],
      scenes: [{ name: 'Film' }, { name: 'Exam' }],
    });
    expect(school.getScene('102', 'Film').entries).toMatchObject([
      { groupId: school.getRoom('102').id, level: 28 },
      { groupId: school.getRow('102', 'Wall').id, level: 3 },
    ]);
  });

  test('clears an optional setting that the profile lacks', () => {
    const school = createSchoolPhone();
    school.editRoom('103', { lowEndTrim: 10 });
    school.apply('103');
    expect(school.getRoom('103').lowEndTrim).toBeUndefined();
  });

  test('leaves the state when power returns if the profile has none', () => {
    const school = createSchoolPhone();
    school.editProfile({ powerUp: undefined });
    school.editRoom('103', { powerUp: 'restore' });
    school.apply('103');
    expect(school.getRoom('103').powerUp).toBe('restore');
    expect(school.listDifferences('103')).toEqual([]);
  });

  test('takes a row of the same name for the profile’s', () => {
    const school = createSchoolPhone();
    const rowId = school.rows.create(school.getRoom('103').id, 'WALL');
    school.apply('103');
    expect(school.getRow('103', 'Wall').id).toBe(rowId);
    expect(school.listDifferences('103')).toEqual([]);
  });

  test('keeps a scene that only the room has, as a difference', () => {
    const school = createSchoolPhone();
    school.addRoomScene('103', 'Drama');
    school.apply('103');
    expect(school.listDifferences('103')).toEqual([`scenes/${school.getScene('103', 'Drama').id}`]);
  });

  test('changes nothing the second time', () => {
    const school = createSchoolPhone();
    const { revision } = school.phone.data.zone;
    school.apply('101', '102');
    expect(school.phone.data.zone.revision).toBe(revision);
  });

  test('leaves out a room that cannot hold it, and no other', () => {
    const school = createSchoolPhone();
    school.phone.addGroup('104');
    fillWithScenes(school, '103', 15);
    const expected = school.describe('103');
    expect(school.apply('103', '104')).toMatchObject([
      { error: { violation: { code: 'capacityExceeded', groupNames: ['103'] } } },
    ]);
    expect(school.describe('103')).toEqual(expected);
    expect([school.listDifferences('103'), school.listDifferences('104')]).toEqual([undefined, []]);
  });
});

describe('an edit of a profile', () => {
  test('changes its rooms, and no other', () => {
    const school = createSchoolPhone();
    school.editProfile({ occupancyTimeoutS: 300 });
    const timeouts = ['101', '102', '103'].map((name) => school.getRoom(name).occupancyTimeoutS);
    expect(timeouts).toEqual([300, 300, 900]);
  });

  test('is one revision of the zone', () => {
    const school = createSchoolPhone();
    const { revision } = school.phone.data.zone;
    school.editProfile({ occupancyTimeoutS: 300 });
    expect(school.phone.data.zone.revision).toBe(revision + 1);
  });

  test('leaves the setting in which a room differs, and changes its others', () => {
    const school = createSchoolPhone();
    school.editRoom('102', { occupancyTimeoutS: 1200 });
    school.editProfile({ occupancyTimeoutS: 300, vacancyLevel: 10 });
    expect(school.getRoom('102')).toMatchObject({ occupancyTimeoutS: 1200, vacancyLevel: 10 });
  });

  test('is previewed room by room, and the preview stores nothing', () => {
    const school = createSchoolPhone();
    school.editRoom('102', { occupancyTimeoutS: 1200 });
    const draft = { ...school.profile, occupancyTimeoutS: 300 };
    expect(
      runStepsSync(school.profiles.preview({ type: 'edit', profileId: draft.id, draft })).rooms,
    ).toMatchObject([
      { changedKeys: ['occupancyTimeoutS'], keptKeys: [] },
      { changedKeys: [], keptKeys: ['occupancyTimeoutS'] },
    ]);
    expect(school.getRoom('101').occupancyTimeoutS).toBe(900);
  });

  test('renames a row without replacing it', () => {
    const school = createSchoolPhone();
    const { id } = school.getRow('102', 'Wall');
    school.phone.commit({
      type: 'update',
      collection: 'groups',
      id: school.getRow('101', 'Wall').id,
      fields: { name: 'Board' },
    });
    const { actual, differences } = school.profiles.compareRoom(school.getRoom('101'));
    school.editProfile(copyParts(school.profile, actual, differences));
    expect(school.getRow('102', 'Board').id).toBe(id);
  });

  test('deletes a removed scene, except in a room that has changed it', () => {
    const school = createSchoolPhone();
    school.editRoomScene('102', 'Film', 50);
    school.editProfile({ scenes: school.profile.scenes.slice(1) });
    expect(['101', '102'].map((name) => school.listNames(name, 'scenes'))).toEqual([
      ['Exam'],
      ['Film', 'Exam'],
    ]);
  });

  test('deletes a removed row with its levels', () => {
    const school = createSchoolPhone();
    school.editProfile({ rows: school.profile.rows.slice(0, 1) });
    expect(school.listSceneLevels('102', 'Film')).toEqual([28]);
    expect(school.listDifferences('102')).toEqual([]);
  });

  test('does not bring back a row that a room has deleted', () => {
    const school = createSchoolPhone();
    school.phone.commit(
      ...deleteRecord(school.phone.data, 'groups', school.getRow('102', 'Wall').id),
    );
    school.editProfileScene('Film', 35);
    expect(school.listNames('102', 'rows')).toEqual(['Window']);
    expect(school.listSceneLevels('102', 'Film')).toEqual([35]);
  });

  test('leaves a room whose calibrated lights cannot reach its lux target', () => {
    const school = createSchoolPhone();
    const calibration = {
      targetLux: 200,
      daylightLux: 0,
      sensorDeviceId: 'sensor',
      readings: [],
      measuredAt: 0,
    };
    school.editRoom('102', { calibration });
    expect(school.editProfile({ luxTarget: { lux: 500 } })).toMatchObject([
      { error: { violation: { code: 'luxTargetOutOfReach', groupName: '102' } } },
    ]);
    expect(['101', '102'].map((name) => school.listDifferences(name))).toEqual([[], ['luxTarget']]);
  });

  test('makes no room differ when it unmarks a row as near windows', () => {
    const school = createSchoolPhone();
    for (const isDaylightZone of [true, undefined] as const) {
      school.editProfile({ rows: school.profile.rows.map((row) => ({ ...row, isDaylightZone })) });
      expect(school.getRow('102', 'Window').isDaylightZone).toBe(isDaylightZone);
    }
    expect(school.listDifferences('102')).toEqual([]);
  });

  test('moves its curve with its turn-on level', () => {
    const school = createSchoolPhone();
    school.editProfile({ curve: CURVE });
    school.editProfile({ turnOnLevel: 60 });
    expect(school.describe('102').curve.map(({ level }) => level)).toEqual([60, 60]);
  });
});

test('a room’s curve that moves with the working hours does not come to differ', () => {
  const school = createSchoolPhone();
  const { phone } = school;
  school.editProfile({ curve: CURVE });
  phone.commit(...setWorkingHours(phone.data, { weekdays: 0x1f, start: '09:00', end: '15:00' }));
  expect(school.describe('102').curve.map(({ time }) => time)).toEqual(['08:00', '17:00']);
  expect(school.listDifferences('102')).toEqual([]);
});

describe('returning to the profile', () => {
  function revert(school, keys) {
    const roomId = school.getRoom('102').id;
    school.profiles.commit({ type: 'revert', profileId: school.profile.id, roomId, keys });
  }

  test('takes only the chosen parts', () => {
    const school = createSchoolPhone();
    school.editRoom('102', { occupancyTimeoutS: 1200, vacancyLevel: 10 });
    revert(school, ['occupancyTimeoutS']);
    expect(school.listDifferences('102')).toEqual(['vacancyLevel']);
  });

  test('switches off a curve that the profile lacks', () => {
    const school = createSchoolPhone();
    const { id } = school.getRoom('102');
    school.phone.commit(
      ...saveCircadianProfile(school.phone.data, id, { enabled: true, points: CURVE }),
    );
    revert(school, ['curve']);
    expect(school.phone.data.circadian.get(id).enabled).toBe(false);
  });

  test('gives a deleted row its level in the scenes again', () => {
    const school = createSchoolPhone();
    school.phone.commit(
      ...deleteRecord(school.phone.data, 'groups', school.getRow('102', 'Wall').id),
    );
    revert(school, school.listDifferences('102'));
    expect(school.listSceneLevels('102', 'Film')).toEqual([28, 3]);
  });
});

test('an unlinked room no longer follows', () => {
  const school = createSchoolPhone();
  school.profiles.unlink(school.getRoom('102').id);
  school.editProfile({ occupancyTimeoutS: 300 });
  expect(school.getRoom('102').occupancyTimeoutS).toBe(900);
});

test('deleting a profile keeps its rooms as they are', () => {
  const school = createSchoolPhone();
  const expected = school.describe('102');
  school.profiles.delete(school.profile.id);
  expect(school.describe('102')).toEqual(expected);
  expect(school.listDifferences('102')).toBeUndefined();
});

test('refuses a second profile of one name', () => {
  expect(() => createSchoolPhone().profiles.create(' classroom')).toThrow('duplicateProfileName');
});
