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
