import { screen } from '@testing-library/react-native';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { renderApp } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

const HOUR_MS = 3_600_000;

async function createKitchen() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const node = site.mesh.addNode('fixture');
  const groupId = await site.commissionGroup(phone, 'Kitchen', [node]);
  const previewFile = async (bytes: Uint8Array) => {
    phone.files.queuePickedFile('My Lights.zone', bytes);
    const user = await renderApp(site, phone, '/import');
    await user.press('Choose file');
    return user;
  };
  return { site, phone, node, groupId, previewFile };
}

describe('a timeout that both phones changed', () => {
  async function previewConflict() {
    const { site, phone, node, groupId, previewFile } = await createKitchen();
    const coworker = site.createPhone();
    await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
    await site.disconnectPhone(coworker);
    const { zoneId } = phone.session;
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 1080 });
    await site.waitForSync(phone);
    await site.disconnectPhone(phone);
    await site.clock.advanceTime(3 * HOUR_MS);
    coworker.app.openZone(zoneId).groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.waitForSync(coworker);
    const file = await exportZoneFile(site, coworker);
    await site.disconnectPhone(coworker);
    phone.app.openZone(zoneId);
    return { node, user: await previewFile(file) };
  }

  it('shows both values, with the later one selected', async () => {
    await previewConflict();

    expect(screen.getByRole('radio', { name: '18 min, This phone · 3 h ago' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: '5 min, The file · just now' })).toBeChecked();
  });

  it('reaches the light with the value that the user chooses', async () => {
    const { node, user } = await previewConflict();
    expect(node.output.state.lc.properties.runTimeMs).toBe(300_000);

    await user.press(/^18 min/);
    await user.press('Merge into zone');

    await user.waitUntil(() => node.output.state.lc.properties.runTimeMs === 1_080_000);
  });
});

it('restores a deleted scene from a backup, and its timer runs with the phone away', async () => {
  const { site, phone, node, groupId, previewFile } = await createKitchen();
  const { scenes, timers } = phone.session;
  const sceneId = scenes.create({
    name: 'Evening',
    entries: [{ groupId, level: 35, cctK: 3000 }],
  });
  timers.create({
    time: '21:00',
    weekdays: 0x7f,
    sceneId,
    action: 'recall',
    enabled: true,
  });
  await site.waitForSync(phone);
  const backup = await exportZoneFile(site, phone);
  scenes.delete(sceneId);
  await site.waitForSync(phone);
  const user = await previewFile(backup);

  await user.press(/^Evening, Scene · Kitchen\sWith 1 timer/);
  await user.press('Merge into zone');
  await user.waitForText('Imported');
  screen.unmount();
  await site.waitForSync(phone);
  await site.disconnectPhone(phone);

  await site.clock.waitUntil(() => node.getLight().level === 35, 24 * HOUR_MS);
});

it('shows a timer that contradicts another phone’s as a conflict, and not as saved', async () => {
  const { site, phone, groupId } = await createKitchen();
  const timer = { time: '19:00', groupIds: [groupId], weekdays: 0x7f, enabled: true };
  const coworker = site.createPhone();
  await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
  coworker.session.timers.create({ ...timer, action: 'on' });
  await site.disconnectPhone(coworker);
  phone.session.timers.create({ ...timer, action: 'off' });
  await importAndOpenZone(site, phone, await exportZoneFile(site, coworker));
  await site.waitForSync(phone);

  await renderApp(site, phone, `/zones/${phone.session.zoneId}/timers`);

  expect(screen.getAllByText('Conflicts with another timer in Kitchen')).toHaveLength(2);
  expect(screen.queryByText(/^Saved in/)).toBeNull();
});

it('lists what a template changes, with the old and the new value', async () => {
  const { site, phone, groupId } = await createKitchen();
  const { groups, scenes, data, zoneId } = phone.session;
  const entries = [{ groupId, level: 35, cctK: 3000 }];
  groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
  scenes.create({ name: 'Evening', entries });
  const template = phone.app.templates.saveZoneAsTemplate(data, 'Standard');
  groups.updateSensorSettings(groupId, { occupancyTimeoutS: 1080 });
  scenes.setDefault(scenes.create({ name: 'Morning', entries }));

  await renderApp(site, phone, `/zones/${zoneId}/apply-template?templateId=${template.id}`);

  expect(screen.getByText('Timeout: 18 min → 5 min')).toBeOnTheScreen();
  expect(screen.getByText('Default scene: Morning → Evening')).toBeOnTheScreen();
});
