// Pairs of timers whose order changes with the season. Times are in UTC, an hour behind London's summer.
import { EVERY_MONTH } from '../../src/domain/programs/months';
import { getTimeMs } from '../support/testRoom';
import { createSunRoom, JANUARY, JUNE, SUNRISE, SUNSET } from './sunRoom';

/** Day indexes for `getTimeMs`. */
const [TUESDAY, LAST_OF_JANUARY, FIRST_OF_FEBRUARY] = [1, 20, 21];
const [JUNE_TUESDAY, JUNE_FRIDAY] = [162, 165];
const [MONDAY_TO_THURSDAY, FRIDAY_TO_SUNDAY] = [0b0001111, 0b1110000];

describe('on at sunset and off at 20:00', () => {
  async function createShopWindow(offFields = {}) {
    const shop = await createSunRoom();
    shop.createTimer('00:00', { sun: SUNSET });
    shop.createTimer('20:00', { action: 'off', ...offFields });
    return shop;
  }

  it('lights a winter evening', async () => {
    const shop = await createShopWindow();
    await shop.disconnectPhone();

    expect(await shop.getLevelAt(TUESDAY, '19:00')).toBe(100);
  });

  it('stays dark in the months whose sunset is later', async () => {
    const shop = await createShopWindow();
    await shop.disconnectPhone();

    expect(await shop.getLevelAt(JUNE_TUESDAY, '12:00')).toBe(0);
  });

  it('still lights a summer night that an off timer at sunrise ends', async () => {
    const shop = await createShopWindow();
    shop.createTimer('00:00', { sun: SUNRISE, action: 'off' });
    await shop.disconnectPhone();

    expect(await shop.getLevelAt(JUNE_TUESDAY, '23:00')).toBe(100);
  });

  it('still lights the summer evenings of the weekdays with a later off timer', async () => {
    const shop = await createShopWindow({ weekdays: MONDAY_TO_THURSDAY });
    shop.createTimer('23:30', { action: 'off', weekdays: FRIDAY_TO_SUNDAY });
    await shop.disconnectPhone();

    expect([
      await shop.getLevelAt(JUNE_TUESDAY, '22:00'),
      await shop.getLevelAt(JUNE_FRIDAY, '22:00'),
    ]).toEqual([0, 100]);
  });
});

describe('a morning’s on timer, with an off timer at sunrise', () => {
  async function createYard(onTime: string, offTime: string) {
    const yard = await createSunRoom();
    yard.createTimer(onTime);
    yard.createTimer('00:00', { sun: SUNRISE, action: 'off' });
    yard.createTimer(offTime, { action: 'off' });
    await yard.disconnectPhone();
    return yard;
  }

  it('runs only in the months in which it is still dark', async () => {
    const yard = await createYard('06:00', '23:00');

    expect([
      await yard.getLevelAt(TUESDAY, '06:30'),
      await yard.getLevelAt(JUNE_TUESDAY, '12:00'),
    ]).toEqual([100, 0]);
  });

  it('runs all year if it follows every sunrise', async () => {
    const yard = await createYard('09:00', '18:00');

    expect(await yard.getLevelAt(JUNE_TUESDAY, '12:00')).toBe(100);
  });
});

describe('on in the evening and off in the morning, both in January', () => {
  async function createWinterLights() {
    const yard = await createSunRoom();
    yard.createTimer('18:00', { months: JANUARY });
    const offTimerId = yard.createTimer('06:00', { action: 'off', months: JANUARY });
    await yard.waitForSync();
    return { ...yard, offTimerId };
  }

  it('ends the last night on the first of February', async () => {
    const yard = await createWinterLights();
    await yard.disconnectPhone();

    expect([
      await yard.getLevelAt(LAST_OF_JANUARY, '23:00'),
      await yard.getLevelAt(FIRST_OF_FEBRUARY, '06:01'),
    ]).toEqual([100, 0]);
  });

  it('does not switch off on a later day of February', async () => {
    const yard = await createWinterLights();
    await yard.disconnectPhone();
    await yard.advanceTo(getTimeMs(FIRST_OF_FEBRUARY + 1, '05:00'));
    yard.phone.app.openZone(yard.zoneId);
    await yard.waitForSync();
    yard.phone.session.lights.setLevel({ type: 'group', id: yard.groupId }, 60);
    await yard.clock.advanceTime(5000);
    await yard.disconnectPhone();

    expect(await yard.getLevelAt(FIRST_OF_FEBRUARY + 1, '06:01')).toBe(60);
  });

  it('leaves no entry of a deleted off timer', async () => {
    const yard = await createWinterLights();

    yard.session.timers.delete(yard.offTimerId);
    await yard.disconnectPhone();

    expect(await yard.getLevelAt(FIRST_OF_FEBRUARY, '06:01')).toBe(100);
  });
});

describe('the warning that lights stay on through the day', () => {
  async function listStuckMonths(onFields, offFields) {
    const { session, createTimer } = await createSunRoom(undefined, { transport: 'fake' });
    createTimer('06:00', { action: 'off', ...offFields });
    const timer = session.data.timers.get(createTimer('18:00', onFields));
    return session.timers.listStuckOnGroups(timer).reduce((all, { months }) => all | months, 0);
  }

  it('names the months that have only the on timer', async () => {
    expect(await listStuckMonths({}, { months: EVERY_MONTH & ~JUNE })).toBe(JUNE);
  });

  it.each([
    ['from sunset to sunrise', { sun: SUNSET }, { sun: SUNRISE }],
    ['where sunset passes the off timer', { sun: SUNSET }, { time: '20:00' }],
    ['where both timers end with one month', { months: JANUARY }, { months: JANUARY }],
  ])('is absent %s', async (_name, onFields, offFields) => {
    expect(await listStuckMonths(onFields, offFields)).toBe(0);
  });
});
