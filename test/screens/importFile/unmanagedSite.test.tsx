import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { importAsCdb } from '../../support/fileTransfer';
import { renderApp, SLIDER_WIDTH } from '../../support/renderApp';
import { findDevice } from '../../support/testSite';

async function importLight(editCdb) {
  const { site, phone: installer, nodes } = await createCommissionedGroup(['fixture']);
  const phone = await importAsCdb(site, installer, editCdb);
  nodes[0].triggerMotion();
  await site.clock.advanceTime(10_000);
  const { zoneId } = phone.session;
  const deviceId = findDevice(phone, nodes[0]).id;
  return {
    phone,
    light: nodes[0],
    deviceId,
    renderZone: (...segments) => renderApp(site, phone, getZonePath(zoneId, ...segments)),
  };
}

it('asks before leaving an unmanaged group in Manual', async () => {
  const user = await (await importLight()).renderZone();
  await user.dragSlider('Office brightness', [SLIDER_WIDTH / 2]);

  await user.press('Back');

  expect(screen.getByText('1 group is still in Manual')).toBeOnTheScreen();
});

it('returns an unmanaged light without a group to Auto on leaving', async () => {
  const { phone, light, deviceId, renderZone } = await importLight((cdb) => (cdb.groups = []));
  phone.session.lights.setLevel({ type: 'device', id: deviceId }, 40);
  const user = await renderZone();
  await user.advanceTime(2000);

  await user.press('Back');
  await user.press('Back to Auto and leave');
  await user.waitUntil(() => phone.app.session === null, 20_000);

  expect(light.getLight().isAutomatic).toBe(true);
});

it('does not claim that an unmanaged group has no motion sensor', async () => {
  const { phone, renderZone } = await importLight();

  await renderZone('groups', phone.session.groups.list[0].id);

  expect(screen.queryByText(/^No motion sensor/)).toBeNull();
  expect(screen.getByText('Set up by another app')).toBeOnTheScreen();
});

it('explains why a light with an unreachable controller has no slider', async () => {
  const { deviceId, renderZone } = await importLight((cdb) => {
    const models = cdb.nodes[0].elements.flatMap((element) => element.models);
    models.find(({ modelId }) => modelId === '130F').bind = [1];
  });

  await renderZone('devices', deviceId);

  expect(screen.getByText('Limited control')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
