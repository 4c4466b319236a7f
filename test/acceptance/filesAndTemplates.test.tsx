import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../src/screens/common/useZonePath';
import { renderApp } from '../support/renderApp';
import { createTestSite, TRANSPORT_KINDS } from '../support/testSite';

describe.each(TRANSPORT_KINDS)('over the %s transport', (transport) => {
  it('acceptance 9: after export and re-import, a timer still targets the default scene', async () => {
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const groupId = await site.commissionGroup(phone, 'Office', site.mesh.addNodes('fixture', 1));
    const { scenes, timers, zoneId } = phone.session;
    const sceneId = scenes.create({
      name: 'Workday',
      entries: [{ groupId, level: 80, cctK: 4000 }],
    });
    scenes.setDefault(sceneId);
    const timerId = timers.create({
      time: '07:00',
      weekdays: 0b11111,
      sceneId,
      action: 'recall',
      enabled: true,
    });
    await site.waitForSync(phone);
    const user = await renderApp(site, phone, getZonePath(zoneId, 'more'));

    await user.press(/^Export zone/);
    await user.press('Share file');
    await user.press('Back');
    await user.press('Options for My Lights');
    await user.press('Delete');
    await user.press('Delete zone');
    expect(screen.getByText('No zones yet')).toBeOnTheScreen();

    const [file] = phone.files.sharedFiles;
    phone.files.queuePickedFile(file.name, file.bytes);
    await user.press('Import file');
    await user.press('Choose file');
    await user.press('Import zone');
    await user.press('Open zone');
    await user.press('Timers');

    expect(screen.getByText('Recall Workday (default scene)')).toBeOnTheScreen();
    expect(phone.session.data.timers.get(timerId)?.sceneId).toBe(sceneId);
    expect(phone.session.scenes.defaultSceneId).toBe(sceneId);
  });

  it('acceptance 11: applying a template with a group that the zone lacks reports 1 skipped', async () => {
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const officeId = phone.session.groups.create('Office', null);
    phone.session.groups.updateSensorSettings(officeId, { occupancyTimeoutS: 300 });
    phone.session.groups.create('Kitchen', null);
    phone.app.templates.saveZoneAsTemplate(phone.session.data, 'Standard floor');
    phone.app.openZone(phone.app.library.createZone('Third Floor'));
    const node = site.mesh.addNode('fixture');
    await site.commissionGroup(phone, 'Office', [node]);
    await site.disconnectPhone(phone);
    const user = await renderApp(site, phone);

    await user.press('Templates');
    await user.press('Apply Standard floor');
    await user.press(/^Third Floor/);
    await user.press('Apply template');

    expect(screen.getByText('1 applied · 1 skipped')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Kitchen, Group settings, This zone has no group of that name.'),
    ).toBeOnTheScreen();
    await user.waitForText('Saved in 1 device');
    expect(node.output.state.lc.properties.runTimeMs).toBe(300_000);
  });
});
