import { commissionSite } from '../../dev/scenarios/commissionSite';
import { OFFICE_PLAN } from '../../dev/scenarios/office';
import { HOUR_MS, MINUTE_MS, sampleOverTime } from '../support/testRoom';
import { createTestSite } from '../support/testSite';

async function createSampleOffice() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhone();
  await site.clock.resolvePromise(phone.app.bluetooth.requestAccess());
  const session = await site.clock.resolvePromise(
    commissionSite(phone, { mesh: site.mesh }, OFFICE_PLAN, () => undefined),
  );
  return { site, phone, session };
}

test('the sample office passes the code check, except for its three examples of a finding', async () => {
  const { session } = await createSampleOffice();

  const failedChecks = session.compliance.checks.filter(({ status }) => status !== 'passing');
  expect(failedChecks).toMatchObject([
    {
      group: { name: 'Print Room' },
      findings: [{ reason: expect.stringContaining('on to 100%') }],
    },
    {
      group: { name: 'Corridor' },
      findings: [{ reason: '“Corridor Light 4” isn’t working.' }],
    },
    {
      group: { name: 'Reception' },
      findings: [{ reason: expect.stringContaining('No motion sensor') }],
    },
  ]);
});

test('the sample office lights no empty room that has motion sensors', async () => {
  const { site, phone } = await createSampleOffice();
  const { clock, mesh } = site;
  phone.app.closeZone();
  const rooms = OFFICE_PLAN.rooms
    .filter(({ name }) => name !== 'Reception')
    .map(({ name }) => mesh.getRoom(name));
  for (const room of rooms) room.setOccupied(false);
  await clock.advanceTime(HOUR_MS);

  const litRoomNames = await sampleOverTime(clock, 24 * HOUR_MS, 5 * MINUTE_MS, () =>
    rooms
      .filter(({ nodes }) => nodes.some((node) => node.isLight && node.getLight().level > 0))
      .map(({ name }) => name),
  );

  expect(new Set(litRoomNames.flat())).toEqual(new Set());
});
