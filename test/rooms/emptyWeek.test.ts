import { DAY_MS, getTimeMs } from '../support/testRoom';
import { createPresetRoom, indoorRoomTypes } from './presetRoom';

describe.each(indoorRoomTypes.options)('a %s with default settings', (roomType) => {
  async function createRoomWithCurve() {
    const room = await createPresetRoom(roomType);
    room.session.circadian.setEnabled(room.groupId, true);
    await room.disconnectPhone();
    return room;
  }

  it('is dark when empty for a week', async () => {
    const room = await createPresetRoom(roomType);
    await room.disconnectPhone();

    expect(await room.countLitMinutes(7 * DAY_MS)).toBe(0);
  });

  it('is dark when empty for a week with the default curve', async () => {
    const room = await createRoomWithCurve();

    expect(await room.countLitMinutes(7 * DAY_MS)).toBe(0);
  });

  it('comes on to its own level, from cool to warm, with the default curve', async () => {
    const room = await createRoomWithCurve();

    const lights = [];
    for (const time of ['07:00', '12:00', '17:30']) {
      await room.advanceTo(getTimeMs(2, time));
      await room.walkIn();
      lights.push(room.getLights()[0]);
    }

    expect(lights).toMatchObject(
      [5700, 4260, 3000].map((cctK) => ({
        level: room.turnOnLevel,
        cctK: expect.closeTo(cctK, -2),
      })),
    );
  });
});
