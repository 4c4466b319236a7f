// An outdoor room with the phone away. In London on 11 January the sun sets at 16:14 and rises at 08:02.
import { getTimeMs, MINUTE_MS } from '../support/testRoom';
import { createOutdoorRoom, MONDAY, NIGHT_LEVEL, TUESDAY } from './outdoorRoom';

/** Tuesday, 22 June. Its times are in UTC, an hour behind the zone's. */
const MIDSUMMER = 162;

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

  describe('after a power cut at night', () => {
    async function createYardAfterCut(kind: string) {
      const yard = await createOutdoorRoom([kind]);
      await yard.leave();
      await yard.advanceTo(getTimeMs(MONDAY, '20:00'));
      yard.lights[0].cutPower();
      yard.lights[0].restorePower();
      return yard;
    }

    it('a light without the boost has its night level', async () => {
      const yard = await createYardAfterCut('fixtureWithoutSensor');

      expect(await yard.getLevelAt(MONDAY, '20:01')).toBe(NIGHT_LEVEL);
    });

    it('a light with the boost has its night level from the next motion', async () => {
      const yard = await createYardAfterCut('fixture');

      expect(await yard.getLevelAfterMotion()).toBe(100);
      expect(await yard.getLevelAt(MONDAY, '20:10')).toBe(NIGHT_LEVEL);
    });
  });

  it('is not listed as left in Manual by day', async () => {
    const yard = await createOutdoorRoom(['fixture']);
    await yard.waitForSync();
    await yard.clock.advanceTime(MINUTE_MS);

    expect(yard.getLights()).toMatchObject([{ isAutomatic: false }]);
    expect(yard.session.groups.manualGroups).toEqual([]);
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
