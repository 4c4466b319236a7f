import { SeededRandom } from '../fakes/SeededRandom';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createTestSite, TRANSPORT_KINDS } from '../support/testSite';

/** Two installations from one file, one after the other, whose first random address is the same. */
async function installTwice(transport) {
  const site = createTestSite({ transport });
  const creator = site.createPhoneWithZone();
  const light = site.mesh.addNode('oneElementFixture');
  const groupId = await site.commissionGroup(creator, 'Office', [light]);
  const file = await exportZoneFile(site, creator);
  await site.disconnectPhone(creator);

  const reachedLevels = [];
  for (const level of [20, 70]) {
    const phone = site.createPhone();
    await importAndOpenZone(site, phone, file);
    const random = new SeededRandom(1);
    jest.spyOn(phone.services.random, 'getBytes').mockImplementation((n) => random.getBytes(n));
    await site.waitForConnection(phone);
    phone.session.lights.setLevel({ type: 'group', id: groupId }, level);
    await site.clock.advanceTime(2000);
    reachedLevels.push(light.getLight().level);
    await site.disconnectPhone(phone);
  }
  return { creator, light, reachedLevels };
}

describe('two installations that draw the same source address', () => {
  test.each(TRANSPORT_KINDS)('both control the lights over the %s transport', async (transport) => {
    expect((await installTwice(transport)).reachedLevels).toEqual([20, 70]);
  });

  test('reuse no nonce', async () => {
    const { creator } = await installTwice('ble');
    expect(creator.central.radio.log.reusedSequences).toEqual([]);
  });

  test('take one replay list entry each', async () => {
    const { light } = await installTwice('ble');
    expect(Object.keys(light.state.replayList)).toHaveLength(3);
  });
});
