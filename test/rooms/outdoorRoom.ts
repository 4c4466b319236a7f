import type { DuskToDawn } from '../../src/domain/records/schemas';
import type { NodeKind, NodeOptions } from '../fakes/mesh/nodeKinds';
import { createTestRoom, getTimeMs, MINUTE_MS } from '../support/testRoom';

export const NIGHT_LEVEL = 50;
export const [MONDAY, TUESDAY] = [0, 1];

export async function createOutdoorRoom(
  kinds: NodeKind[],
  fields: Partial<DuskToDawn> = {},
  nodeOptions?: NodeOptions,
) {
  const yard = await createTestRoom({
    transport: 'ble',
    kinds,
    nodeOptions,
    roomType: 'outdoor',
    timeZone: 'Europe/London',
  });
  const { session, groupId, clock, room } = yard;
  // The light sensor faces the sky.
  room.fullOutputLux = 0;
  room.setDaylight(5000);
  const duskToDawn = { method: 'sun', nightLevel: NIGHT_LEVEL, hasMotionBoost: true, ...fields };
  session.groups.updateSensorSettings(groupId, { duskToDawn });

  async function getLevelAt(dayIndex: number, time: string) {
    await yard.advanceTo(getTimeMs(dayIndex, time));
    return yard.getLevels()[0];
  }

  return {
    ...yard,
    getLevelAt,
    async getLevelAfterMotion() {
      room.triggerMotion();
      await clock.advanceTime(5000);
      return yard.getLevels()[0];
    },
    async getLevelInDaylight(lux: number) {
      room.setDaylight(lux);
      await clock.advanceTime(2 * MINUTE_MS);
      return yard.getLevels()[0];
    },
    async leave() {
      await yard.waitForSync();
      await clock.advanceTime(10_000);
      await yard.disconnectPhone();
    },
  };
}
