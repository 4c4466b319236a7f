import { MINUTE_MS } from '../support/testRoom';
import { createPresetRoom, UNTIL_PRESET_VACANT_MS } from './presetRoom';

async function createLitRoom(roomType) {
  const room = await createPresetRoom(roomType);
  await room.calibrate();
  await room.disconnectPhone();
  await room.occupy();
  expect(room.getLevels()).toEqual([room.turnOnLevel]);
  return room;
}

describe('a calibrated room without daylight', () => {
  it('is fully dark after Off', async () => {
    const { nodes, clock, getLevels } = await createLitRoom('classroom');

    nodes[1].pressButton(2);
    await clock.advanceTime(MINUTE_MS);

    expect(getLevels()).toEqual([0]);
  });

  it('is fully dark after a timeout without a dimmed stage', async () => {
    const { room, clock, getLevels } = await createLitRoom('storage');

    room.setOccupied(false);
    await clock.advanceTime(UNTIL_PRESET_VACANT_MS);

    expect(getLevels()).toEqual([0]);
  });
});
