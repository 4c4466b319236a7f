import { commissionSite } from '../../dev/scenarios/commissionSite';
import { OFFICE_PLAN } from '../../dev/scenarios/office';
import { createTestSite } from '../support/testSite';

test('the sample office passes the code check, except for its two examples of a finding', async () => {
  const site = createTestSite({ transport: 'fake' });
  const { app } = site.createPhone();
  await site.clock.resolvePromise(app.bluetooth.requestAccess());

  const session = await site.clock.resolvePromise(
    commissionSite(app, site.mesh, OFFICE_PLAN, () => undefined),
  );

  const failedChecks = session.compliance.checks.filter(({ status }) => status !== 'passing');
  expect(failedChecks.map(({ group, findings }) => [group.name, findings[0].reason])).toEqual([
    ['Print Room', expect.stringContaining('switch on to 100%')],
    ['Reception', expect.stringContaining('No motion sensor')],
  ]);
});
