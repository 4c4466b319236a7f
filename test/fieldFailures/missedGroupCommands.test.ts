import { createTestSite } from '../support/testSite';
import { waitForTuning } from '../support/tunedFloor';

const FINAL_LEVEL = 23;

/** A 2 s drag at 60 events a second over 16 fixtures, with 10% loss. */
async function dragSlider(seed) {
  const site = createTestSite({ transport: 'ble', seed });
  const phone = site.createPhoneWithZone();
  const fixtures = site.mesh.addNodes('fixture', 16);
  const groupId = await site.commissionGroup(phone, 'Office', fixtures);
  await waitForTuning({ site, phone });
  phone.central.radio.lossRate = 0.1;

  const { transport } = phone.services;
  const sendTimes = [];
  for (const method of ['send', 'request']) {
    const original = transport[method].bind(transport);
    transport[method] = (message, options) => {
      if (message.opcode.endsWith('_SET')) sendTimes.push(site.clock.getTimeMs());
      return original(message, options);
    };
  }
  for (let step = 120; step >= 0; step -= 1) {
    phone.session.lights.setLevel(
      { type: 'group', id: groupId },
      FINAL_LEVEL + Math.round(step / 2),
    );
    await site.clock.advanceTime(16);
  }
  await site.clock.advanceTime(10_000);
  return { fixtures, sendTimes };
}

it.each([1, 2, 3])('ends every fixture on the final value of a drag (seed %i)', async (seed) => {
  const { fixtures } = await dragSlider(seed);
  expect(fixtures.map((fixture) => fixture.getLight().level)).toEqual(Array(16).fill(FINAL_LEVEL));
});

it('sends 10 commands a second during a drag, and never more', async () => {
  const { sendTimes } = await dragSlider(4);
  const counts = sendTimes.map(
    (startMs) => sendTimes.filter((timeMs) => timeMs >= startMs && timeMs < startMs + 1000).length,
  );
  expect(Math.max(...counts)).toBe(10);
});
