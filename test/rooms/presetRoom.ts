import { getRoomPreset } from '../../src/domain/energy/presets';
import type { RoomType } from '../../src/domain/records/schemas';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { createTestRoom, MINUTE_MS, sampleOverTime } from '../support/testRoom';

/** The longest preset's timeout, dimmed stage and fades. */
export const UNTIL_PRESET_VACANT_MS = 20 * MINUTE_MS;

/** A room over the real stack, with the preset of `roomType` and the default bindings. */
export async function createPresetRoom(
  roomType: RoomType,
  kinds: NodeKind[] = ['fixture', 'wallSwitch'],
) {
  const room = await createTestRoom({ transport: 'ble', kinds, roomType });
  const { clock, nodes, getLevels, session } = room;
  return {
    ...room,
    turnOnLevel: getRoomPreset(roomType, session.data.zone.energyCode).turnOnLevel,

    /** Someone walks in, and presses On if the room is manual-on. */
    async walkIn() {
      room.room.triggerMotion();
      if (session.data.groups.get(room.groupId)?.turnOnMode === 'manual') nodes[1].pressButton(1);
      await clock.advanceTime(5000);
    },

    /** Samples in the middle of each minute. */
    async countLitMinutes(durationMs: number) {
      await clock.advanceTime(1.5 * MINUTE_MS - (clock.getTimeMs() % MINUTE_MS));
      const samples = await sampleOverTime(clock, durationMs, MINUTE_MS, getLevels);
      return samples.filter((levels) => levels.some((level) => level > 0)).length;
    },
  };
}
