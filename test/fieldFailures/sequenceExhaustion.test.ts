import { createTestSite } from '../support/testSite';

const LEVELS = Array.from({ length: 32 }, (_, index) => index + 10);

/** Sets 32 levels, starting 16 sequence numbers before the last. */
async function sendPastLastSequenceNumber() {
  const site = createTestSite({ transport: 'ble' });
  const earlierPhone = site.createPhoneWithZone();
  const { zoneId } = earlierPhone.session;
  const { identity } = earlierPhone.session.context.document;
  const fixture = site.mesh.addNode('fixture');
  const groupId = await site.commissionGroup(earlierPhone, 'Office', [fixture]);
  identity.update({ counters: { ...identity.counters, sequenceLimit: 0xfffff0 } });
  const phone = earlierPhone.restart();
  phone.app.openZone(zoneId);
  await site.waitForConnection(phone);

  const sources = new Set();
  site.mesh.onPhonePacket(({ src }) => sources.add(src));
  const reachedLevels = [];
  for (const level of LEVELS) {
    phone.session.lights.setLevel({ type: 'group', id: groupId }, level);
    await site.clock.advanceTime(1000);
    reachedLevels.push(fixture.getLight().level);
  }
  return { reachedLevels, sources, log: phone.central.radio.log };
}

describe('when the sequence numbers run out', () => {
  test('every command arrives', async () => {
    expect((await sendPastLastSequenceNumber()).reachedLevels).toEqual(LEVELS);
  });

  test('the phone takes a second source address and repeats no number', async () => {
    const { sources, log } = await sendPastLastSequenceNumber();

    expect(sources.size).toBe(2);
    expect(log.reusedSequences).toEqual([]);
  });
});
