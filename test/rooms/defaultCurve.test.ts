import { DEFAULT_CIRCADIAN_POINTS } from '../../src/domain/edits/circadianEdits';
import { DAY_MS, getTimeMs } from '../support/testRoom';
import { createPresetRoom, UNTIL_PRESET_VACANT_MS } from './presetRoom';

const USER_POINTS = [
  { time: '06:00', level: 70, cctK: 6000 },
  { time: '20:00', level: 40, cctK: 3000 },
];

describe('after a change of the turn-on level', () => {
  it('a room with the default curve comes on to the new level on the next day', async () => {
    const room = await createPresetRoom('classroom');
    room.session.circadian.setEnabled(room.groupId, true);
    await room.waitForSync();

    room.session.groups.updateSensorSettings(room.groupId, { turnOnLevel: 55 });
    await room.disconnectPhone();
    await room.advanceTo(getTimeMs(1, '08:00'));
    await room.walkIn();

    expect(room.getLevels()).toEqual([55]);
  });

  it('a curve with levels of its own keeps them', async () => {
    const { session, groupId } = await createPresetRoom('classroom');
    session.circadian.save(groupId, { enabled: true, points: USER_POINTS });

    session.groups.updateSensorSettings(groupId, { turnOnLevel: 55 });

    expect(session.circadian.getProfile(groupId).points).toEqual(USER_POINTS);
  });
});

describe('when a motion sensor joins a room that has a curve', () => {
  async function addSensor({ site, phone, groupId }) {
    await site.addDevices(phone, [site.mesh.addNode('ceilingSensor', { room: 'Office' })], groupId);
  }

  it('the default curve lights no empty room', async () => {
    const room = await createPresetRoom('classroom', ['fixtureWithoutSensor']);
    room.session.circadian.setEnabled(room.groupId, true);

    await addSensor(room);
    await room.disconnectPhone();
    await room.clock.advanceTime(UNTIL_PRESET_VACANT_MS);

    expect(await room.countLitMinutes(2 * DAY_MS)).toBe(0);
  });

  it('an edited curve keeps its points', async () => {
    const room = await createPresetRoom('classroom', ['fixtureWithoutSensor']);
    room.session.circadian.save(room.groupId, { enabled: true, points: USER_POINTS });

    await addSensor(room);

    expect(room.session.circadian.getProfile(room.groupId).points).toEqual(USER_POINTS);
  });

  it('a room that already had a sensor keeps its points', async () => {
    const room = await createPresetRoom('classroom');
    room.session.circadian.save(room.groupId, { enabled: true, points: DEFAULT_CIRCADIAN_POINTS });

    await addSensor(room);

    expect(room.session.circadian.getProfile(room.groupId).points).toEqual(
      DEFAULT_CIRCADIAN_POINTS,
    );
  });
});
