import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { GroupStore } from '../../../src/stores/GroupStore';
import { renderApp } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

afterEach(() => jest.restoreAllMocks());

async function openGroupThatFailsToRender() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  phone.session.groups.create('Office');
  const user = await renderApp(site, phone);
  await user.press(/^My Lights/);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(GroupStore.prototype, 'getMembers').mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await user.press(/^Office/);
  return { phone, user };
}

it('exports a log that holds the render error', async () => {
  const { phone, user } = await openGroupThatFailsToRender();

  await user.press('Export logs');

  expect(new TextDecoder().decode(phone.files.sharedFiles[0].bytes)).toContain(
    'injected render failure',
  );
});

it('leaves the failing screen for the Zone list', async () => {
  const { user } = await openGroupThatFailsToRender();

  await user.press('Try again');

  expect(screen.getByRole('button', { name: 'Create zone' })).toBeOnTheScreen();
});

it('explains a link to a zone that is not on this phone', async () => {
  const site = createTestSite({ transport: 'fake' });

  await renderApp(site, site.createPhone(), getZonePath('missing'));

  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});
