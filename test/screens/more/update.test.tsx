import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createReleasedSite, createReleasedStore } from '../../support/releasedSite';
import { renderApp } from '../../support/renderApp';
import { findDevice } from '../../support/testSite';

async function openReleasedZone() {
  const { site, zoneId } = await createReleasedSite('fake');
  const phone = site.createPhone({ keyValueStore: createReleasedStore() });
  phone.app.openZone(zoneId);
  await site.waitForSync(phone);
  const [groupId] = findDevice(
    phone,
    site.mesh.nodes.find((node) => node.isTelink),
  ).groupIds;
  const openScreen = (...segments: string[]) =>
    renderApp(site, phone, getZonePath(zoneId, ...segments));
  return { session: phone.session, groupId, openScreen };
}

it('offers the update on the Groups tab, and runs it to the end', async () => {
  const { session, openScreen } = await openReleasedZone();
  const user = await openScreen();

  await user.press('See what changes');
  expect(screen.getByText('Lights that stuck on switch off')).toBeOnTheScreen();
  await user.press(/^Update \d+ device/);
  await user.waitForText(/devices? updated$/);

  expect(session.sync.counts).toMatchObject({ total: 10, saved: 10 });
});

it('says that saving the settings of an outdated room updates it', async () => {
  const { groupId, openScreen } = await openReleasedZone();

  await openScreen('groups', groupId, 'sensors');

  expect(screen.getByText(/^Saving a change also updates/)).toBeOnTheScreen();
});
