import { updateDevice } from '../../../src/domain/edits/deviceEdits';
import { createTestRoom, DAY_MS, getTimeMs, HOUR_MS, MINUTE_MS } from '../../support/testRoom';

const ON_BUTTON = 1;
const OFF_BUTTON = 2;
/** The level that adds 125 lux to 375 lux of daylight. */
const REGULATED_LEVEL = 50;

/** A calibrated group whose ceiling sensor measures only illuminance. */
async function createDaylightRoom(otherKinds = []) {
  const kinds = ['fixtureWithoutSensor', 'ceilingSensor', ...otherKinds];
  const office = await createTestRoom({ transport: 'ble', kinds });
  const { session, groupId, clock } = office;
  const sensors = [{ elementIndex: 1, kind: 'lux' }];
  session.context.document.commit([updateDevice(office.getDeviceId(office.nodes[1]), { sensors })]);
  await office.waitForSync();
  await clock.resolvePromise(session.calibration.start(groupId));
  session.calibration.accept();
  await office.waitForSync();
  office.room.setDaylight(375);
  return office;
}

async function addWallSwitch({ site, phone, clock, groupId }) {
  await site.addDevices(phone, [site.mesh.addNode('wallSwitch')], groupId);
  await clock.advanceTime(5 * MINUTE_MS);
}

describe('a calibrated group without motion sensors', () => {
  it('holds its target for days', async () => {
    const office = await createDaylightRoom();
    await office.disconnectPhone();

    await office.clock.advanceTime(2 * DAY_MS);

    expect(office.getLevels()).toEqual([REGULATED_LEVEL]);
  });

  it('goes off when the app switches it off', async () => {
    const office = await createDaylightRoom();
    await office.clock.advanceTime(5 * MINUTE_MS);
    expect(office.getLevels()).toEqual([REGULATED_LEVEL]);

    office.session.lights.setOn({ type: 'group', id: office.groupId }, false);
    await office.clock.advanceTime(5 * MINUTE_MS);

    expect(office.getLevels()).toEqual([0]);
  });

  it('stays lit when its first wall switch is added', async () => {
    const office = await createDaylightRoom();
    await office.clock.advanceTime(5 * MINUTE_MS);
    expect(office.getLights()).toMatchObject([{ level: REGULATED_LEVEL, lcState: 'standby' }]);

    await addWallSwitch(office);

    expect(office.getLevels()).toEqual([REGULATED_LEVEL]);
  });

  it('stays off when its first wall switch is added', async () => {
    const office = await createDaylightRoom();
    await office.clock.advanceTime(5 * MINUTE_MS);
    expect(office.getLevels()).toEqual([REGULATED_LEVEL]);
    office.session.lights.setOn({ type: 'group', id: office.groupId }, false);
    await office.clock.advanceTime(MINUTE_MS);

    await addWallSwitch(office);

    expect(office.getLevels()).toEqual([0]);
  });

  it('follows daylight from an on timer until an off timer', async () => {
    const office = await createDaylightRoom();
    office.createTimer('05:00');
    office.createTimer('23:00', { action: 'off' });
    await office.disconnectPhone();

    const levels = [];
    for (const time of ['04:50', '05:10', '22:50', '23:10']) {
      await office.advanceTo(getTimeMs(1, time));
      levels.push(...office.getLevels());
    }

    expect(levels).toEqual([0, REGULATED_LEVEL, REGULATED_LEVEL, 0]);
  });
});

describe('a calibrated group with a wall switch and without motion sensors', () => {
  it('holds its target for 13 hours after the on button', async () => {
    const office = await createDaylightRoom(['wallSwitch']);
    await office.disconnectPhone();

    office.nodes[2].pressButton(ON_BUTTON);
    await office.clock.advanceTime(13 * HOUR_MS);

    expect(office.getLevels()).toEqual([REGULATED_LEVEL]);
  });

  it('stays off all night after the off button', async () => {
    const office = await createDaylightRoom(['wallSwitch']);
    await office.disconnectPhone();
    office.nodes[2].pressButton(ON_BUTTON);
    await office.clock.advanceTime(5 * MINUTE_MS);
    expect(office.getLevels()).toEqual([REGULATED_LEVEL]);

    office.nodes[2].pressButton(OFF_BUTTON);
    await office.advanceTo(getTimeMs(1, '04:30'));

    expect(office.getLevels()).toEqual([0]);
  });

  it('reports the lights that cannot hold their level indefinitely', async () => {
    const { session, groupId } = await createDaylightRoom(['wallSwitch']);

    expect(session.groups.getSensorLimitations(groupId)).toMatchObject({ withHoldTimeLimit: 1 });
  });
});
