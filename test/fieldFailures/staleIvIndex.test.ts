import { createTestSite } from '../support/testSite';

/** A zone stored at IV index 0, opened again after the mesh has moved to 5. */
async function reopenStaleZone(isUpdateActive) {
  const site = createTestSite({ transport: 'ble' });
  const earlierPhone = site.createPhoneWithZone();
  const { zoneId } = earlierPhone.session;
  const fixture = site.mesh.addNode('fixture');
  const groupId = await site.commissionGroup(earlierPhone, 'Office', [fixture]);
  await site.disconnectPhone(earlierPhone);
  earlierPhone.central.radio.setIvIndex(5, { isUpdateActive });
  await site.clock.advanceTime(120_000);
  const phone = earlierPhone.restart();
  phone.app.openZone(zoneId);
  return { site, phone, fixture, groupId, radio: phone.central.radio };
}

describe.each([
  ['in normal operation', false],
  ['during an IV update', true],
])('a zone stored with a stale IV index, %s', (_name, isUpdateActive) => {
  test('controls its lights', async () => {
    const { site, phone, fixture, groupId } = await reopenStaleZone(isUpdateActive);
    await site.waitForConnection(phone);

    phone.session.lights.setLevel({ type: 'group', id: groupId }, 37);
    await site.clock.advanceTime(3000);

    expect(fixture.getLight().level).toBe(37);
  });

  test('sends nothing under the stale index', async () => {
    const { site, phone, radio } = await reopenStaleZone(isUpdateActive);

    await site.waitForSync(phone);

    expect(radio.log.rejections).toEqual([]);
  });

  test('gives the current state to a node that is added before a proxy has connected', async () => {
    const { site, phone, groupId, radio } = await reopenStaleZone(isUpdateActive);
    const newFixture = site.mesh.addNode('fixture');

    await site.addDevices(phone, [newFixture], groupId);

    expect(newFixture.credentials.ivIndex).toBe(5);
    expect(radio.getNodeRadio(newFixture).isIvUpdateActive).toBe(isUpdateActive);
  });
});

test('keeps control through the end of an IV update without reusing a sequence number', async () => {
  const { site, phone, fixture, groupId, radio } = await reopenStaleZone(true);
  await site.waitForSync(phone);
  radio.setIvIndex(5);
  await site.clock.advanceTime(1000);

  phone.session.lights.setLevel({ type: 'group', id: groupId }, 37);
  await site.clock.advanceTime(3000);

  expect(fixture.getLight().level).toBe(37);
  expect(radio.log.reusedSequences).toEqual([]);
});
