import { createWalkedRoom } from '../commissioning/walkTest/walkedRoom';
import { createTestRoom } from '../support/testRoom';
import { createTestSite } from '../support/testSite';

function createZone() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  return { site, phone, guide: phone.session.setupGuide };
}

it('starts with adding lights', () => {
  expect(createZone().guide.nextStep).toBe('add');
});

it('asks for a group while a light has none', async () => {
  const { site, phone, guide } = createZone();

  await site.addDevices(phone, [site.mesh.addNode('fixture')]);

  expect(guide.nextStep).toBe('group');
});

it('asks for sensor settings for a group without a room type', async () => {
  const { site, phone, guide } = createZone();

  await site.commissionGroup(phone, 'Office', [site.mesh.addNode('fixture')]);

  expect(guide.nextStep).toBe('behaviour');
});

it('skips the sensor settings when every group has a preset', async () => {
  const { site, phone, guide } = createZone();

  await site.commissionGroup(phone, 'Office', [site.mesh.addNode('fixture')], 'openOffice');

  expect(guide.nextStep).toBe('check');
});

it('does not ask for a group for a spare sensor', async () => {
  const { site, phone, guide } = createZone();
  await site.commissionGroup(phone, 'Office', [site.mesh.addNode('fixture')], 'openOffice');

  await site.addDevices(phone, [site.mesh.addNode('ceilingSensor')]);

  expect(guide.nextStep).toBe('check');
});

it('stays hidden after a restart', () => {
  const { phone, guide } = createZone();
  const { zoneId } = phone.session;
  expect(guide.nextStep).toBe('add');

  guide.hideGuide();

  expect(phone.restart().app.openZone(zoneId).setupGuide.nextStep).toBeNull();
});

it('does not tick the lights for a zone that has only a switch', async () => {
  const { site, phone, guide } = createZone();

  await site.addDevices(phone, [site.mesh.addNode('wallSwitch')]);

  expect(guide.nextStep).toBe('add');
});

it('ticks the sensor settings once they differ from the standard ones', async () => {
  const { session } = await createTestRoom();

  expect(session.setupGuide.isStepDone('behaviour')).toBe(true);
});

describe('the check', () => {
  it('is not ticked while it has left a problem', async () => {
    const { session, clock, lights } = await createTestRoom();
    lights[1].cutPower();

    await clock.resolvePromise(session.deviceCheck.checkZone());

    expect(session.setupGuide.nextStep).toBe('check');
  });

  it('is due again after a device is added', async () => {
    const { site, phone, session, clock, groupId } = await createTestRoom();
    await clock.resolvePromise(session.deviceCheck.checkZone());
    expect(session.setupGuide.isStepDone('check')).toBe(true);
    await clock.advanceTime(1000);

    await site.addDevices(phone, [site.mesh.addNode('fixture')], groupId);

    expect(session.setupGuide.nextStep).toBe('check');
  });
});

describe('the walk test', () => {
  it('is ticked only while its pass is current', async () => {
    const { session, groupId, runTest } = await createWalkedRoom();
    const readIsDone = () => session.setupGuide.isStepDone('walkTest');
    const wasDoneBefore = readIsDone();
    await runTest();
    const wasDoneAfter = readIsDone();

    session.groups.updateSensorSettings(groupId, { turnOnLevel: 80 });

    expect([wasDoneBefore, wasDoneAfter, readIsDone()]).toEqual([false, true, false]);
  });

  it('is no step in a zone without sensors', async () => {
    const { session } = await createTestRoom({ kinds: ['fixtureWithoutSensor'] });

    expect(session.setupGuide.steps).not.toContain('walkTest');
  });
});
