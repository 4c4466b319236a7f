import { DEFAULT_CIRCADIAN_POINTS } from '../../src/domain/edits/circadianEdits';
import { DAY_MS, getTimeMs, HOUR_MS } from '../support/testRoom';
import { createPresetRoom } from './presetRoom';

describe('a room without sensors, with a curve and an off timer at 18:00', () => {
  async function createRoom(onTime?: string) {
    const room = await createPresetRoom('openOffice', ['fixtureWithoutSensor']);
    room.session.circadian.setEnabled(room.groupId, true);
    room.createTimer('18:00', { action: 'off' });
    if (onTime) room.createTimer(onTime, { weekdays: 0x1f });
    await room.disconnectPhone();
    return room;
  }

  it('stays dark all night', async () => {
    const room = await createRoom();
    await room.advanceTo(getTimeMs(1, '17:59'));
    expect(room.getLevels()[0]).toBeGreaterThan(0);

    expect(await room.countLitMinutes(12.9 * HOUR_MS)).toBe(0);
  });

  it('stays dark all weekend', async () => {
    const room = await createRoom('07:00');
    await room.advanceTo(getTimeMs(4, '18:00'));

    expect(await room.countLitMinutes(2.5 * DAY_MS)).toBe(0);
  });

  it('follows the curve again in the next working hours', async () => {
    const room = await createRoom();

    await room.advanceTo(getTimeMs(1, '13:00'));

    expect(room.getLights()).toMatchObject([{ level: 100, cctK: 6500 }]);
  });

  it('rejoins the curve at an on timer', async () => {
    const room = await createRoom('07:00');

    await room.advanceTo(getTimeMs(1, '07:01'));

    expect(room.getLights()).toMatchObject([{ level: 90, cctK: 5000 }]);
  });
});

test('points in working hours light no room with sensors at the weekend', async () => {
  const room = await createPresetRoom('classroom');
  room.session.circadian.save(room.groupId, { enabled: true, points: DEFAULT_CIRCADIAN_POINTS });
  await room.disconnectPhone();
  await room.advanceTo(getTimeMs(4, '17:01'));
  expect(room.getLevels()[0]).toBeGreaterThan(0);
  await room.advanceTo(getTimeMs(4, '18:00'));

  expect(await room.countLitMinutes(2.5 * DAY_MS)).toBe(0);
});

describe('after a change to night shifts, the default curve of a room with sensors', () => {
  async function createRoom() {
    const room = await createPresetRoom('classroom');
    room.session.circadian.setEnabled(room.groupId, true);
    room.session.workingHours.setHours({ weekdays: 0x1f, start: '22:00', end: '06:00' });
    await room.disconnectPhone();
    return room;
  }

  it('lights no empty room', async () => {
    const room = await createRoom();

    expect(await room.countLitMinutes(2 * DAY_MS)).toBe(0);
  });

  it('is cool when the shift starts', async () => {
    const room = await createRoom();

    await room.advanceTo(getTimeMs(1, '22:00'));

    expect(room.getLights()[0].cctK).toBeCloseTo(5700, -2);
  });
});
