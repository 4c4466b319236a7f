// An outdoor room with the phone away. In London on 11 January the sun sets at 16:14 and rises at 08:02.
import type { DuskToDawn } from '../../src/domain/records/schemas';
import type { NodeKind, NodeOptions } from '../fakes/mesh/nodeKinds';
import { createTestRoom, getTimeMs, MINUTE_MS } from '../support/testRoom';

const NIGHT_LEVEL = 50;
const [MONDAY, TUESDAY] = [0, 1];
/** Tuesday, 22 June. Its times are in UTC, an hour behind the zone's. */
const MIDSUMMER = 162;

async function createOutdoorRoom(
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

describe('by the sun', () => {
  it.each([
    'fixture',
    'dimmableFixture',
    'fixtureWithoutSensor',
    'oneElementFixture',
    'twoElementFixture',
  ])('a %s is lit from dusk to dawn', async (kind) => {
    const yard = await createOutdoorRoom([kind]);
    await yard.leave();

    const levels = [];
    for (const [dayIndex, time] of [
      [MONDAY, '15:00'],
      [MONDAY, '17:30'],
      [TUESDAY, '06:30'],
      [TUESDAY, '09:00'],
      [TUESDAY, '17:30'],
    ]) {
      levels.push(await yard.getLevelAt(dayIndex, time));
    }

    expect(levels).toEqual([0, NIGHT_LEVEL, NIGHT_LEVEL, 0, NIGHT_LEVEL]);
  });

  it('follows the later dusk of summer', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.leave();

    expect(await yard.getLevelAt(MIDSUMMER, '18:30')).toBe(0);
    expect(await yard.getLevelAt(MIDSUMMER, '21:30')).toBe(NIGHT_LEVEL);
  });

  it('ignores motion by day, from the moment it is saved', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.leave();

    expect(await yard.getLevelAfterMotion()).toBe(0);
    await yard.advanceTo(getTimeMs(TUESDAY, '12:00'));
    expect(await yard.getLevelAfterMotion()).toBe(0);
  });

  it('brightens with motion at night, for the timeout', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.leave();
    await yard.advanceTo(getTimeMs(MONDAY, '20:00'));

    expect(await yard.getLevelAfterMotion()).toBe(100);
    expect(await yard.getLevelAt(MONDAY, '20:06')).toBe(NIGHT_LEVEL);
  });

  it('keeps a Telink light at the night level, with motion or without', async () => {
    const yard = await createOutdoorRoom(['twoElementFixture'], {}, { firmware: 'telink' });
    await yard.leave();

    expect(await yard.getLevelAfterMotion()).toBe(0);
    expect(await yard.getLevelAt(MONDAY, '20:00')).toBe(NIGHT_LEVEL);
    expect(await yard.getLevelAfterMotion()).toBe(NIGHT_LEVEL);
    expect(await yard.getLevelAt(TUESDAY, '12:00')).toBe(0);
  });

  it('ignores motion at night without the boost', async () => {
    const yard = await createOutdoorRoom(['fixture'], { hasMotionBoost: false });
    await yard.leave();
    await yard.advanceTo(getTimeMs(MONDAY, '20:00'));

    expect(await yard.getLevelAfterMotion()).toBe(NIGHT_LEVEL);
  });

  it.each(['fixture', 'fixtureWithoutSensor'])(
    'a %s stays off from an off timer until dusk',
    async (kind) => {
      const yard = await createOutdoorRoom([kind]);
      yard.createTimer('22:30', { action: 'off' });
      await yard.leave();

      expect(await yard.getLevelAt(MONDAY, '22:29')).toBe(NIGHT_LEVEL);
      expect(await yard.getLevelAt(MONDAY, '22:31')).toBe(0);
      expect(await yard.getLevelAfterMotion()).toBe(0);
      expect(await yard.getLevelAt(TUESDAY, '05:00')).toBe(0);
      expect(await yard.getLevelAt(TUESDAY, '17:30')).toBe(NIGHT_LEVEL);
    },
  );

  it('stays dark in the months whose dusk follows the off timer', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    yard.createTimer('20:00', { action: 'off' });
    await yard.leave();

    expect(await yard.getLevelAt(MONDAY, '19:00')).toBe(NIGHT_LEVEL);
    expect(await yard.getLevelAt(MIDSUMMER, '23:00')).toBe(0);
  });

  it('runs a morning’s on timer only in the months in which it is still dark', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    yard.createTimer('22:30', { action: 'off' });
    yard.createTimer('06:00', { action: 'on' });
    await yard.leave();

    expect(await yard.getLevelAt(TUESDAY, '06:30')).toBe(NIGHT_LEVEL);
    expect(await yard.getLevelAt(MIDSUMMER, '12:00')).toBe(0);
  });

  it.each(['fixture', 'fixtureWithoutSensor'])(
    'a %s takes a night level saved at night at once',
    async (kind) => {
      const yard = await createOutdoorRoom([kind]);
      await yard.leave();
      await yard.advanceTo(getTimeMs(MONDAY, '20:00'));
      yard.phone.app.openZone(yard.zoneId);
      await yard.waitForSync();

      const duskToDawn = { method: 'sun', nightLevel: 30, hasMotionBoost: true };
      yard.phone.session.groups.updateSensorSettings(yard.groupId, { duskToDawn });
      await yard.leave();

      expect(await yard.getLevelAt(MONDAY, '20:15')).toBe(30);
    },
  );

  it('is dark again after a walk test by day', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.waitForSync();
    await yard.clock.resolvePromise(yard.session.walkTest.start(yard.groupId));
    expect(await yard.getLevelAfterMotion()).toBe(100);

    yard.session.walkTest.finish();
    await yard.leave();

    expect(await yard.getLevelAfterMotion()).toBe(0);
  });

  it('goes back to its schedule after a manual change', async () => {
    const { session, groupId, clock, waitForSync, getLevels } = await createOutdoorRoom([
      'fixture',
    ]);
    await waitForSync();
    await clock.advanceTime(5000);
    session.lights.setLevel({ type: 'group', id: groupId }, 80);
    await clock.advanceTime(5000);
    expect(getLevels()).toEqual([80]);

    session.outdoor.resumeSchedule(groupId);
    await clock.advanceTime(5000);

    expect(getLevels()).toEqual([0]);
  });

  it('gives a light that joins by day the state of its schedule', async () => {
    const yard = await createOutdoorRoom(['oneElementFixture']);
    const node = yard.site.mesh.addNode('fixture', { room: 'Office' });

    await yard.site.addDevices(yard.phone, [node], yard.groupId);
    await yard.leave();

    expect(node.getLight()).toMatchObject({ level: 0, isAutomatic: false });
  });

  it('follows motion again in a room that becomes an indoor one by day', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.waitForSync();
    await yard.clock.advanceTime(5000);

    yard.session.groups.updateSensorSettings(yard.groupId, { duskToDawn: undefined });
    await yard.leave();

    expect(await yard.getLevelAfterMotion()).toBe(100);
  });

  it('is not listed as left in Manual by day', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.waitForSync();
    await yard.clock.advanceTime(MINUTE_MS);

    expect(yard.getLights()).toMatchObject([{ isAutomatic: false }]);
    expect(yard.session.groups.manualGroups).toEqual([]);
  });
});

describe('by light sensor', () => {
  const createRoomWithSensor = (kinds: NodeKind[] = ['fixture', 'ceilingSensor']) =>
    createOutdoorRoom(kinds, { method: 'lightSensor' });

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
});

test.each(['sun', 'lightSensor'])(
  'Check devices finds nothing by day with method %s',
  async (method) => {
    const { session, clock, lights, getDeviceId, waitForSync } = await createOutdoorRoom(
      ['fixture'],
      { method },
    );
    await waitForSync();
    await clock.advanceTime(5000);

    await clock.resolvePromise(session.deviceCheck.checkZone());

    expect(session.diagnostics.listFindings(getDeviceId(lights[0]))).toEqual([]);
  },
);
