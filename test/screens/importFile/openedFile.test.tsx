import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { redirectSystemPath } from '../../../src/app/+native-intent';
import { renderApp } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

async function createPhoneAndZoneFile() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  await site.clock.resolvePromise(phone.app.library.exportZone(phone.session.zoneId));
  const [file] = phone.files.sharedFiles;
  return { site, phone, file };
}

it('starts at the Zone list when the launch URL is a file', () => {
  expect(redirectSystemPath({ path: 'file:///Inbox/Office.gz', initial: true })).toBe('/');
});

it('shows the import of a file that launched the app', async () => {
  const { site, phone, file } = await createPhoneAndZoneFile();
  phone.files.openFile(file.name, file.bytes);

  const user = await renderApp(site, phone);

  expect(user.getPathname()).toBe('/import');
});

it('hides an open sheet when another app opens a file', async () => {
  const { site, phone, file } = await createPhoneAndZoneFile();
  const user = await renderApp(site, phone);
  await user.press('Create zone');

  act(() => phone.files.openFile(file.name, file.bytes));
  await user.waitForText('Merge into zone');

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
