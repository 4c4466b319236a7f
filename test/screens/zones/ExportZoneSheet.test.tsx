import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

const SLOW_FRAME_MS = 200;

/** Each pause of the export takes `SLOW_FRAME_MS`, so it is still running on return. */
async function startSlowExport() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  await site.addDevices(phone, site.mesh.addNodes('fixture', 10));
  phone.app.closeZone();
  const user = await renderApp(site, phone);
  await user.press(/^10 devices not exported yet/);
  const startTimer = site.clock.startTimer.bind(site.clock);
  site.clock.startTimer = (delayMs, callback) => startTimer(delayMs || SLOW_FRAME_MS, callback);
  await user.press('Share file');
  return { phone, user };
}

it('shows the progress of an export', async () => {
  const { user } = await startSlowExport();

  await user.waitForText(/^Making the file…/);

  expect(screen.getByText(/^Making the file… [1-9]0%$/)).toBeOnTheScreen();
});

it('shares nothing if the sheet is closed during the export', async () => {
  const { phone, user } = await startSlowExport();

  await user.press('Close');
  await user.advanceTime(10_000);

  expect(phone.files.sharedFiles).toEqual([]);
  expect(screen.getByText(/^10 devices not exported yet/)).toBeOnTheScreen();
});
