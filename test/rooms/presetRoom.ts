import { getRoomPreset } from '../../src/domain/energy/presets';
import { type RoomType, roomTypeSchema } from '../../src/domain/records/schemas';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { createTestRoom, MINUTE_MS, sampleOverTime } from '../support/testRoom';

export const indoorRoomTypes = roomTypeSchema.exclude(['outdoor']);

/** The longest preset's timeout, dimmed stage and fades. */
export const UNTIL_PRESET_VACANT_MS = 20 * MINUTE_MS;

/** A room over the real stack, with the preset of `roomType` and the default bindings. */
export async function createPresetRoom(
  roomType: RoomType,
  kinds: NodeKind[] = ['fixture', 'wallSwitch'],
) {
  const room = await createTestRoom({ transport: 'ble', kinds, roomType });
  const { clock, nodes, getLevels, session } = room;

  /** Someone walks in, and presses On if the room is manual-on. */
  async function walkIn() {
    room.room.triggerMotion();
    if (session.data.groups.get(room.groupId)?.turnOnMode === 'manual') nodes[1].pressButton(1);
    await clock.advanceTime(5000);
  }

  return {
    ...room,
    turnOnLevel: getRoomPreset(roomType, session.data.zone.energyCode).turnOnLevel,
    walkIn,

    /** Someone walks in and stays. Resolves once a regulator has settled. */
    async occupy() {
      room.room.setOccupied(true);
      await walkIn();
      await clock.advanceTime(2 * MINUTE_MS);
    },

    async calibrate() {
      await clock.resolvePromise(session.calibration.start(room.groupId));
      session.calibration.accept();
    },

    /** Samples in the middle of each minute. */
    async countLitMinutes(durationMs: number) {
      await clock.advanceTime(1.5 * MINUTE_MS - (clock.getTimeMs() % MINUTE_MS));
      const samples = await sampleOverTime(clock, durationMs, MINUTE_MS, getLevels);
      return samples.filter((levels) => levels.some((level) => level > 0)).length;
    },
  };
}
