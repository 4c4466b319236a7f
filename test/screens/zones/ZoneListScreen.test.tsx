import { screen } from '@testing-library/react-native';
import { renderApp, SLIDER_WIDTH } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

async function renderZoneList({ fixtureCount = 0 } = {}) {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  if (fixtureCount > 0) await site.addDevices(phone, site.mesh.addNodes('fixture', fixtureCount));
  phone.app.closeZone();
  return { phone, user: await renderApp(site, phone) };
}

async function renderRenameSheet() {
  const rendered = await renderZoneList();
  await rendered.user.press('Options for My Lights');
  await rendered.user.press('Rename');
  return rendered;
}

it('shows the trimmed name after a rename', async () => {
  const { user } = await renderRenameSheet();

  await user.typeText('Zone name', '  Warehouse ');
  await user.press('Save');

  expect(screen.getByRole('button', { name: /^Warehouse, / })).toBeOnTheScreen();
});

it('shows the limit at the field for a name of 33 characters', async () => {
  const { user } = await renderRenameSheet();

  await user.typeText('Zone name', 'x'.repeat(33));
  await user.press('Save');

  expect(screen.getByText('Use 32 characters or fewer.')).toBeOnTheScreen();
});

it('keeps the typed name when the user declines to discard it', async () => {
  const { user } = await renderRenameSheet();
  await user.typeText('Zone name', 'Warehouse');

  await user.press('Close');
  await user.press('Keep editing');

  expect(screen.getByDisplayValue('Warehouse')).toBeOnTheScreen();
});

it('names the cause when the rename cannot be stored', async () => {
  const { phone, user } = await renderRenameSheet();
  phone.keyValueStore.beforeWrite = () => {
    throw new Error('ENOSPC');
  };

  await user.typeText('Zone name', 'Warehouse');
  await user.press('Save');

  expect(screen.getByText(/Free some space on this phone/)).toBeOnTheScreen();
});

it('says what losing the keys means before it deletes a zone', async () => {
  const { user } = await renderZoneList({ fixtureCount: 2 });

  await user.press('Options for My Lights');
  await user.press('Delete');

  expect(screen.getByText(/loses the keys to 2 devices.*reset by hand/)).toBeOnTheScreen();
});

it('deletes the zone after the confirmation', async () => {
  const { user } = await renderZoneList();

  await user.press('Options for My Lights');
  await user.press('Delete');
  await user.press('Delete zone');

  expect(screen.getByText('No zones yet')).toBeOnTheScreen();
});

it('drops the export reminder once the zone has been exported', async () => {
  const { phone, user } = await renderZoneList({ fixtureCount: 2 });

  await user.press(/^2 devices not exported yet/);
  await user.press('Share file');
  await user.waitUntil(() => phone.files.sharedFiles.length === 1);

  expect(screen.queryByText(/not exported yet/)).toBeNull();
});

it('shows a group left in Manual on the card after the user leaves the zone', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  await site.commissionGroup(phone, 'Office', [site.mesh.addNode('fixture')]);
  const user = await renderApp(site, phone);
  await user.press(/^My Lights, /);
  await user.press('Office lights');
  await user.dragSlider('Office brightness', [SLIDER_WIDTH / 2]);

  await user.press('Back');
  await user.press('Leave in Manual');

  expect(screen.getByRole('button', { name: /^My Lights, .*1 group in Manual/ })).toBeOnTheScreen();
});

it('says why there are no zones after a restore from another phone’s backup', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhone();
  phone.services.hasUndecryptableData = true;

  await renderApp(site, phone);

  expect(screen.getByText('Your zones can’t be unlocked')).toBeOnTheScreen();
});
