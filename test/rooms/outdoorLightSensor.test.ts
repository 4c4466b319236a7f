// An outdoor room that runs by light sensor, with the phone away.
import { assessOutdoorRoom } from '../../src/domain/planning/outdoorRooms';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { getTimeMs, MINUTE_MS } from '../support/testRoom';
import { createOutdoorRoom, MONDAY, NIGHT_LEVEL, TUESDAY } from './outdoorRoom';

const createRoomWithSensor = (kinds: NodeKind[] = ['fixture', 'ceilingSensor'], nodeOptions = {}) =>
  createOutdoorRoom(kinds, { method: 'lightSensor' }, nodeOptions);

describe('by light sensor', () => {
  it.each([[['fixture']], [['fixtureWithoutSensor', 'ceilingSensor']]])(
    '%j is lit while it is dark',
    async (kinds) => {
      const yard = await createRoomWithSensor(kinds);
      await yard.leave();

      const levels = [];
      for (const lux of [5000, 50, 10, 0, 200]) levels.push(await yard.getLevelInDaylight(lux));

      expect(levels).toEqual([0, 0, NIGHT_LEVEL, NIGHT_LEVEL, 0]);
    },
  );

  it('ignores motion by day', async () => {
    const yard = await createRoomWithSensor();
    await yard.leave();

    expect(await yard.getLevelAfterMotion()).toBe(0);
  });

  it('stays off from an off timer until the next dusk', async () => {
    const yard = await createRoomWithSensor();
    yard.createTimer('22:30', { action: 'off' });
    await yard.leave();
    yard.room.setDaylight(0);

    expect(await yard.getLevelAt(MONDAY, '22:29')).toBe(NIGHT_LEVEL);
    expect(await yard.getLevelAt(TUESDAY, '05:00')).toBe(0);
    yard.room.setDaylight(5000);
    expect(await yard.getLevelAt(TUESDAY, '15:00')).toBe(0);
    expect(await yard.getLevelInDaylight(0)).toBe(NIGHT_LEVEL);
  });

  it('comes on when the sensor dies', async () => {
    const yard = await createRoomWithSensor();
    await yard.leave();
    await yard.clock.advanceTime(MINUTE_MS);

    yard.site.mesh.removeNode(yard.nodes[1]);
    await yard.clock.advanceTime(6 * MINUTE_MS);

    expect(yard.getLevels()).toEqual([NIGHT_LEVEL]);
  });

  it('leaves nothing behind in a room that becomes an indoor one at night', async () => {
    const yard = await createRoomWithSensor();
    await yard.waitForSync();
    expect(await yard.getLevelInDaylight(0)).toBe(NIGHT_LEVEL);

    yard.session.groups.updateSensorSettings(yard.groupId, { duskToDawn: undefined });
    await yard.leave();

    expect(await yard.getLevelAt(MONDAY, '11:00')).toBe(0);
    expect(await yard.getLevelAfterMotion()).toBe(100);
  });

  it('follows motion in a room that becomes an indoor one after its off timer', async () => {
    const yard = await createRoomWithSensor();
    yard.createTimer('09:00', { action: 'off' });
    await yard.waitForSync();
    await yard.clock.advanceTime(MINUTE_MS);
    expect(yard.getLights()).toMatchObject([{ isAutomatic: false }]);

    yard.session.groups.updateSensorSettings(yard.groupId, { duskToDawn: undefined });
    await yard.leave();

    expect(await yard.getLevelAfterMotion()).toBe(100);
  });
});

describe('after a power cut at night', () => {
  async function createYardAfterCut(kinds: NodeKind[]) {
    const yard = await createRoomWithSensor([...kinds, 'ceilingSensor']);
    await yard.leave();
    yard.room.setDaylight(0);
    await yard.advanceTo(getTimeMs(MONDAY, '20:00'));
    yard.lights[0].cutPower();
    yard.lights[0].restorePower();
    return yard;
  }

  it('the light is on', async () => {
    const yard = await createYardAfterCut(['fixture']);

    expect(await yard.getLevelAt(MONDAY, '20:02')).toBe(NIGHT_LEVEL);
  });

  it('a light that gets the time from a neighbour follows the sensor from noon', async () => {
    const yard = await createYardAfterCut(['fixture', 'fixture']);
    await yard.advanceTo(getTimeMs(TUESDAY, '12:00'));

    expect([await yard.getLevelInDaylight(5000), await yard.getLevelInDaylight(0)]).toEqual([
      0,
      NIGHT_LEVEL,
    ]);
  });

  it('a light that has lost the time follows the sensor once a phone has connected', async () => {
    const yard = await createYardAfterCut(['fixture']);
    yard.phone.app.openZone(yard.zoneId);
    await yard.leave();
    await yard.advanceTo(getTimeMs(TUESDAY, '12:00'));

    expect(await yard.getLevelInDaylight(5000)).toBe(0);
  });

  it.each(['fixture', 'fixtureWithoutScheduler'])(
    'a lone %s follows the sensor after "Back to dusk to dawn"',
    async (kind) => {
      const yard = await createYardAfterCut([kind]);
      yard.phone.app.openZone(yard.zoneId);
      await yard.waitForSync();

      yard.phone.session.outdoor.resumeSchedule(yard.groupId);
      await yard.leave();

      expect([await yard.getLevelInDaylight(5000), await yard.getLevelInDaylight(0)]).toEqual([
        0,
        NIGHT_LEVEL,
      ]);
    },
  );
});

describe('the check for a regulator', () => {
  async function assessRoom(hasRegulator: boolean, daylightLux: number, offTime?: string) {
    const yard = await createRoomWithSensor(undefined, { hasRegulator });
    const { session, groupId, room } = yard;
    room.setDaylight(daylightLux);
    if (offTime) yard.createTimer(offTime, { action: 'off' });
    await yard.waitForSync();
    await yard.clock.advanceTime(MINUTE_MS);
    const group = session.data.groups.get(groupId);
    return assessOutdoorRoom(session.live.getIndex(), group, group.duskToDawn);
  }

  it.each([0, 50_000])('passes a light with one at %i lux', async (lux) => {
    expect(await assessRoom(true, lux)).toMatchObject({ failure: null, uncheckedNote: null });
  });

  it.each([0, 50_000])('fails a light without one at %i lux', async (lux) => {
    expect((await assessRoom(false, lux)).failure).toMatch('1 light can’t follow a light sensor');
  });

  it('waits while an off timer keeps the light dark', async () => {
    expect(await assessRoom(true, 0, '09:00')).toMatchObject({
      failure: null,
      uncheckedNote: expect.stringContaining('1 light'),
    });
  });
});
