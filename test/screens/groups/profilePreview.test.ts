import { updateGroup } from '../../../src/domain/edits/groupEdits';
import type { ProfileEdit } from '../../../src/domain/profiles/previewProfileEdit';
import { runStepsSync } from '../../../src/runtime/steps';
import { listPreviewCards } from '../../../src/screens/profiles/previewLines';
import type { ProfileStore } from '../../../src/stores/ProfileStore';
import { createSchoolPhone, type ProfilePhone } from '../../support/ProfilePhone';
import { createTestRoom } from '../../support/testRoom';

function listCards(profiles: ProfileStore, edit: ProfileEdit) {
  return listPreviewCards(runStepsSync(profiles.preview(edit)), (time) => time);
}

function createEdit({ profile }: ProfilePhone, fields): ProfileEdit {
  return { type: 'edit', profileId: profile.id, draft: { ...profile, ...fields } };
}

test.each([
  [{ fadeOnS: 2 }, 'Fade on', 'Not set → 2 s'],
  [{ fadeOffS: 10 }, 'Fade off', 'Not set → 10 s'],
  [{ lowEndTrim: 10 }, 'Low-end trim', 'None → 10%'],
  [{ powerUp: 'off' }, 'When power returns', /→ Off$/],
  [
    { luxTarget: { lux: 300, fullDeskLux: 650 } },
    'Lux target',
    /300 lux on the desk \(650 at 100%\)$/,
  ],
  [
    { afterHours: { turnOnLevel: 40, occupancyTimeoutS: 120 } },
    'After hours',
    'Off → 40% for 2 min',
  ],
  [
    { duskToDawn: { method: 'sun', nightLevel: 50, hasMotionBoost: false } },
    'Dusk to dawn',
    'Off → 50% by the sun',
  ],
])('%j is one line for both rooms', (fields, title, detail) => {
  const school = createSchoolPhone();
  expect(listCards(school.profiles, createEdit(school, fields))).toMatchObject([
    { roomNames: ['101', '102'], lines: [{ title, detail: expect.stringMatching(detail) }] },
  ]);
});

test('names a row’s daylight settings', () => {
  const school = createSchoolPhone();
  const row = { id: 'new', name: 'Skylight', isDaylightZone: true, luxTarget: { lux: 300 } };
  const edit = createEdit(school, { rows: [...school.profile.rows, row] });
  expect(listCards(school.profiles, edit)[0].lines).toMatchObject([
    { title: 'Adds row “Skylight”', detail: 'Near windows · 300 lux at the sensor' },
  ]);
});

test('names what is lost with a deleted row, in the room that has it', () => {
  const school = createSchoolPhone();
  const row = school.getRow('102', 'Window');
  const calibration = {
    targetLux: 200,
    daylightLux: 0,
    sensorDeviceId: 'sensor',
    readings: [],
    measuredAt: 0,
  };
  school.phone.commit(updateGroup(row.id, { calibration }));
  school.phone.addTimer(row);
  school.phone.addScene('Cleaning', [row], { name: 'Cleaning' });
  const edit = createEdit(school, { rows: school.profile.rows.slice(1) });
  expect(listCards(school.profiles, edit).map(({ lines }) => lines[0].detail)).toEqual([
    undefined,
    'With its calibration, its part in 1 timer and its level in “Cleaning”',
  ]);
});

describe('in a room with a keypad', () => {
  /** The profile is a classroom's, with a layout that assigns only button 1. */
  async function createRoom() {
    const office = await createTestRoom({ kinds: ['fixture', 'wallSwitch'] });
    const { session, groupId, getDeviceId, nodes } = office;
    const profileId = session.profiles.create('Classroom', 'classroom');
    const keypads = [
      { id: 'programmable-4-0', buttonCount: 4, buttons: [{ button: 1, action: 'on' }] },
    ];
    const draft = { ...session.data.profiles.get(profileId), keypads };
    session.profiles.commit({ type: 'edit', profileId, draft });
    const edit: ProfileEdit = { type: 'apply', profileId, roomIds: [groupId] };
    return {
      session,
      edit,
      listLines: () => listCards(session.profiles, edit)[0].lines,
      bindToOtherRoom(button: number) {
        const targetId = session.rows.create(session.groups.create('Hall'), 'Stage');
        const source = { switchDeviceId: getDeviceId(nodes[1]), button };
        session.switches.bind({ ...source, action: 'off', targetType: 'group', targetId });
        return targetId;
      },
    };
  }

  test('says that the room type makes it manual-on', async () => {
    const { listLines } = await createRoom();
    expect(listLines()).toContainEqual(
      expect.objectContaining({ title: 'Turn-on mode', detail: 'Automatic → Manual-on' }),
    );
  });

  test('names a button for another room that the layout takes', async () => {
    const { listLines, bindToOtherRoom } = await createRoom();
    bindToOtherRoom(1);
    expect(listLines()).toContainEqual({
      kind: 'removed',
      title: expect.stringMatching(/^Replaces button 1 of/),
      detail: 'Until now: Turn off Hall · Stage',
    });
  });

  test('keeps a button for another room that the layout does not assign', async () => {
    const { session, edit, bindToOtherRoom } = await createRoom();
    const targetId = bindToOtherRoom(4);
    session.profiles.commit(edit);
    expect([...session.data.bindings.values()]).toContainEqual(
      expect.objectContaining({ button: 4, targetId }),
    );
  });
});

describe('a preview of a zone that changes before it is saved', () => {
  function saveAfter(editZone: (school: ProfilePhone) => void) {
    const school = createSchoolPhone();
    const edit = createEdit(school, { occupancyTimeoutS: 300 });
    const preview = runStepsSync(school.profiles.preview(edit));
    editZone(school);
    const isSaved = runStepsSync(school.profiles.commitPreview(edit, preview));
    return { isSaved, timeoutS: school.getRoom('101').occupancyTimeoutS };
  }

  test('is saved if it still holds', () => {
    expect(saveAfter(({ phone }) => phone.addDevice())).toEqual({ isSaved: true, timeoutS: 300 });
  });

  test('is not saved if the edit would now reach another room', () => {
    expect(saveAfter((school) => school.apply('103'))).toEqual({ isSaved: false, timeoutS: 900 });
  });
});

test('pauses between the rooms', () => {
  const school = createSchoolPhone();
  const countSteps = () => [...school.profiles.preview(createEdit(school, { fadeOnS: 2 }))].length;
  const previousCount = countSteps();
  school.apply('103');
  expect(countSteps()).toBeGreaterThan(previousCount);
});
