import { createOccupiedRoom, createTestRoom } from '../support/testRoom';

const TELINK = { kinds: ['twoElementFixture'], nodeOptions: { firmware: 'telink' } };
const NORDIC = { kinds: ['fixture'] };

async function updateSettings(office, settings) {
  office.session.groups.updateSensorSettings(office.groupId, settings);
  await office.disconnectPhone();
  await office.clock.advanceTime(5000);
}

describe('row 11: a new range or Standby level does not change a lit light', () => {
  test.each([
    ['without a controller', { kinds: ['oneElementFixture'] }],
    ['with a standard controller', NORDIC],
    ['with Telink’s controller', TELINK],
  ])('a trim dims a manually lit light %s', async (_, options) => {
    const office = await createTestRoom({ transport: 'ble', ...options });
    office.session.lights.setLevel({ type: 'group', id: office.groupId }, 100);
    await office.clock.advanceTime(2000);

    await updateSettings(office, { highEndTrim: 70 });

    expect(office.getLevels()).toEqual([70]);
  });

  test.each([
    ['a standard', NORDIC],
    ['Telink’s', TELINK],
  ])('a trim dims an occupied room with %s controller, which stays in Auto', async (_, options) => {
    const office = await createOccupiedRoom({ transport: 'ble', ...options });

    await updateSettings(office, { highEndTrim: 70 });

    const [{ level, isAutomatic, lcState }] = office.getLights();
    expect(Math.abs(level - 70)).toBeLessThanOrEqual(1);
    expect(isAutomatic && lcState !== 'off').toBe(true);
  });

  test('a trim leaves a light that is below it alone', async () => {
    const office = await createTestRoom({ transport: 'ble', kinds: ['oneElementFixture'] });
    office.session.lights.setLevel({ type: 'group', id: office.groupId }, 40);
    await office.clock.advanceTime(2000);

    await updateSettings(office, { highEndTrim: 70 });

    expect(office.getLevels()).toEqual([40]);
  });

  test('an empty room with Telink’s controller takes a new vacancy level at once', async () => {
    const office = await createTestRoom({ transport: 'ble', ...TELINK });
    await office.clock.advanceTime(10 * 60_000);

    await updateSettings(office, { vacancyLevel: 20 });

    expect(office.getLevels()).toEqual([20]);
  });
});
