import { updateGroup } from '../../../src/domain/edits/groupEdits';
import { applyTemplate } from '../../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../../src/domain/templates/template';
import { encodeTemplateFile } from '../../../src/files/templateFile';
import { runStepsSync } from '../../../src/runtime/steps';
import { parseFile } from '../../files/sampleFiles';
import { DataPhone } from '../../support/DataPhone';
import { createSchoolPhone, ProfilePhone } from '../../support/ProfilePhone';

const DAYLIGHT_SETTINGS = { isDaylightZone: true, luxTarget: { lux: 300 } } as const;

const source = createSchoolPhone();
source.editRoom('102', { occupancyTimeoutS: 1200 });
source.phone.commit(
  updateGroup(source.rows.create(source.getRoom('103').id, 'Stage'), DAYLIGHT_SETTINGS),
);
source.phone.addScene('Cleaning', [source.getRoom('101'), source.getRow('103', 'Stage')]);
source.phone.addTimer(source.getScene('102', 'Film'));
const header = { id: 'template', name: 'School', createdAt: 0 };
const { template } = parseFile(
  runStepsSync(encodeTemplateFile(createTemplate(source.phone.data, header))),
);

function applyTo(phone = DataPhone.createWithZone(2)) {
  const options = { random: phone.random, timeMs: phone.clock.getTimeMs(), createsGroups: true };
  const summary = runStepsSync(applyTemplate(template, phone.document, options));
  return { summary, school: new ProfilePhone(phone) };
}

test('links the rooms to its profile, and keeps their differences', () => {
  const { school } = applyTo();
  expect(['101', '102', '103'].map((name) => school.listDifferences(name))).toEqual([
    [],
    ['occupancyTimeoutS'],
    undefined,
  ]);
});

test('gives a room its rows and its own scenes', () => {
  const { school } = applyTo();
  expect(school.listNames('103', 'rows')).toEqual(['Stage']);
  expect(school.listSceneLevels('102', 'Film')).toEqual([28, 3]);
});

test('keeps a row’s level in a scene of the zone', () => {
  const { school } = applyTo();
  const { entries } = school.phone.data.scenes.get(school.phone.data.zone.defaultSceneId);
  expect(entries[1].groupId).toBe(school.getRow('103', 'Stage').id);
});

test('points a timer at a room’s own scene', () => {
  const { school } = applyTo();
  const [timer] = school.phone.data.timers.values();
  expect(timer.sceneId).toBe(school.getScene('102', 'Film').id);
});

test('changes nothing the second time', () => {
  const { school } = applyTo();
  expect(applyTo(school.phone).summary.applied.filter(({ hasChanged }) => hasChanged)).toEqual([]);
});

test('updates a profile of the same name, whose other rooms follow and keep their rows', () => {
  const school = new ProfilePhone(DataPhone.createWithZone(2));
  const { id } = school.phone.addGroup('201');
  const rowId = school.rows.create(id, 'Wall');
  school.profiles.saveRoom(id, 'Classroom');
  applyTo(school.phone);
  expect(school.listSceneLevels('201', 'Film')).toEqual([28, 3]);
  expect(school.getRow('201', 'Wall').id).toBe(rowId);
});

describe('a profile of the same name', () => {
  function createSchool() {
    const school = new ProfilePhone(DataPhone.createWithZone(2));
    const { id } = school.phone.addGroup('201');
    school.rows.create(id, 'Door');
    school.profiles.saveRoom(id, 'Classroom');
    return school;
  }

  test('keeps a row that the template lacks', () => {
    const school = createSchool();
    applyTo(school.phone);
    expect(school.listNames('201', 'rows').sort()).toEqual(['Door', 'Wall', 'Window']);
  });

  test('leaves its room without a difference', () => {
    const school = createSchool();
    applyTo(school.phone);
    expect(school.listDifferences('201')).toEqual([]);
  });

  test('has its room that cannot hold the change listed as skipped', () => {
    const school = createSchool();
    for (let index = 0; index < 15; index++) school.addRoomScene('201', `Own ${index}`);
    expect(applyTo(school.phone).summary.skipped).toMatchObject([
      { name: '201', reason: { violation: { code: 'capacityExceeded' } } },
    ]);
  });
});

test('adds a row whose ID the zone’s profile has since given to another of the template’s names', () => {
  const { school } = applyTo();
  school.editProfile({ rows: [{ ...school.profile.rows[1], name: 'Window' }] });
  applyTo(school.phone);
  expect(new Set(school.profile.rows.map(({ id }) => id)).size).toBe(2);
});

test('gives a row its daylight settings', () => {
  expect(applyTo().school.getRow('103', 'Stage')).toMatchObject(DAYLIGHT_SETTINGS);
});

test('gives each profile, row and scene once when two phones apply it', () => {
  const phone = DataPhone.createWithZone(2);
  const coworker = phone.createPeer(3);
  for (const each of [phone, coworker]) applyTo(each);
  phone.importZone(coworker.exportZone());
  const { profiles, groups, scenes } = phone.data;
  expect([profiles.size, groups.size, scenes.size]).toEqual([1, 8, 5]);
});

test('refuses a file whose room names a profile that it lacks', () => {
  const bytes = runStepsSync(encodeTemplateFile({ ...template, profiles: [] }));
  expect(() => parseFile(bytes)).toThrow('refers to a profile');
});
