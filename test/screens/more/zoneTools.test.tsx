import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { updateNode } from '../../../src/domain/edits/nodeEdits';
import { getTuning, putTuning } from '../../../src/domain/network/tuning';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { COMPARING_TEXT, describeSync } from '../../../src/screens/syncStatus/describeSync';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { renderApp } from '../../support/renderApp';
import { createTestSite, findDevice } from '../../support/testSite';
import { waitForTuning } from '../../support/tunedFloor';

/** A synced zone with one light in the group "Office". */
async function createOffice() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const node = site.mesh.addNode('fixture');
  const groupId = await site.commissionGroup(phone, 'Office', [node], 'privateOffice');
  const openScreen = (...segments: string[]) =>
    renderApp(site, phone, getZonePath(phone.session.zoneId, ...segments));
  const setTimeoutS = (occupancyTimeoutS: number) =>
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS });
  return { site, phone, node, groupId, openScreen, setTimeoutS };
}

describe('More', () => {
  it('shows an edit made with Bluetooth off as waiting, not as an error', async () => {
    const { phone, openScreen, setTimeoutS } = await createOffice();
    phone.fakeTransport.setBluetoothState('off');
    setTimeoutS(300);

    await openScreen('more');

    expect(screen.getByText('1 device waiting')).toBeOnTheScreen();
  });

  it('shares the log', async () => {
    const { phone, openScreen } = await createOffice();
    const user = await openScreen('more');

    await user.press(/^Export logs/);

    expect(phone.files.sharedFiles.map(({ name }) => name)).toEqual(['Lighting Control log.txt']);
  });

  it('starts the log with the app version and the phone model', async () => {
    const { phone, openScreen } = await createOffice();
    const user = await openScreen('more');

    await user.press(/^Export logs/);

    const [firstLine] = new TextDecoder().decode(phone.files.sharedFiles[0].bytes).split('\n');
    expect(firstLine).toBe('Lighting Control 1.0.0 on Google Pixel 8, android 15');
  });
});

describe('Network check', () => {
  it('is reached from More, and shows who answers', async () => {
    const { openScreen } = await createOffice();
    const user = await openScreen('more');

    await user.press(/^Network check/);
    await user.press('Check the network');
    await user.waitForText('The device answers');

    expect(screen.getByText('6 of 6 tries')).toBeOnTheScreen();
  });

  it('says what to do about a device that does not answer', async () => {
    const { node, openScreen } = await createOffice();
    const user = await openScreen('network-check');
    node.addFault({ effect: 'ignore' });

    await user.press('Check the network');
    await user.waitForText(/doesn’t answer$/);

    expect(screen.getByText(/none of 10 tries. Check that it has power/)).toBeOnTheScreen();
  });

  it('records nothing when it is stopped', async () => {
    const { phone, openScreen } = await createOffice();
    const user = await openScreen('network-check');

    await user.press('Check the network');
    await user.press('Stop');
    await user.advanceTime(8000);

    expect(screen.getByText('Check stopped')).toBeOnTheScreen();
    expect(phone.session.network.result).toBeNull();
  });

  it('says that it did not finish when the connection is lost', async () => {
    const { phone, openScreen } = await createOffice();
    const user = await openScreen('network-check');

    await user.press('Check the network');
    await act(async () => phone.fakeTransport.setBluetoothState('off'));
    await user.waitForText('The check didn’t finish', 5000);

    expect(screen.getByRole('button', { name: 'Check the network' })).toBeDisabled();
  });

  it('says that the result is out of date once a device is added', async () => {
    const { site, phone, groupId, openScreen } = await createOffice();
    await site.clock.resolvePromise(phone.session.network.startCheck());
    await site.addDevices(phone, [site.mesh.addNode('fixture')], groupId);

    await openScreen('network-check');

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  it('says that the network is being tuned', async () => {
    const { site, phone, openScreen } = await createOffice();
    await site.commissionGroup(phone, 'Hall', [site.mesh.addNode('fixture')]);
    const { document } = phone.session.context;
    document.commit([putTuning(getTuning(document.data))]);
    phone.session.tuner.scheduleRun();

    const user = await openScreen('network-check');
    await user.waitForText('Tuning the network', 15_000);

    expect(screen.getByText(/^Measuring which devices hear each other/)).toBeOnTheScreen();
  });

  it('gives one advice for many weak devices', async () => {
    const { site, phone, groupId, openScreen } = await createOffice();
    await site.addDevices(phone, [site.mesh.addNode('fixture')], groupId);
    const { data, local } = phone.session.context.document;
    const counts = { tryCount: 10, answerCount: 4, hopCount: 2, suggestedRelayId: null };
    const nodes = [...data.devices.keys()].map((deviceId) => ({ deviceId, ...counts }));
    local.set('networkCheck', { checkedAt: 0, nodes, nonRelayAddresses: [] });

    await openScreen('network-check');

    expect(screen.getAllByText(/add a mains-powered device/i)).toHaveLength(1);
  });

  it('makes the suggested device a relay', async () => {
    const { site, phone, node, groupId, openScreen } = await createOffice();
    const neighbour = site.mesh.addNode('fixture');
    const [relay] = await site.addDevices(phone, [neighbour], groupId);
    // The run that follows adding would replace the tuning below.
    await waitForTuning({ site, phone });
    const { document } = phone.session.context;
    const nonRelayAddresses = [neighbour.address];
    document.commit([putTuning({ ...getTuning(document.data), nonRelayAddresses })]);
    await site.waitForSync(phone);
    expect(neighbour.isRelayEnabled).toBe(false);
    const deviceId = findDevice(phone, node).id;
    const nodes = [
      { deviceId, tryCount: 10, answerCount: 6, hopCount: 2, suggestedRelayId: relay.id },
    ];
    document.local.set('networkCheck', { checkedAt: 0, nodes, nonRelayAddresses });
    const user = await openScreen('network-check');

    await user.press(`Make ${relay.name} a relay`);
    await user.advanceTime(1000);

    expect(neighbour.isRelayEnabled).toBe(true);
    expect(screen.getByText(/is now set to relay/)).toBeOnTheScreen();
  });
});

describe('Sync status', () => {
  it('reports no result for a zone whose devices have not all been compared', async () => {
    const { phone } = await createOffice();
    const { zoneId } = phone.session;
    phone.app.closeZone();

    expect(describeSync(phone.app.openZone(zoneId))).toMatchObject(COMPARING_TEXT);
  });

  it('names what an unresponsive device has not saved, and sends it on Retry', async () => {
    const { site, phone, node, openScreen, setTimeoutS } = await createOffice();
    const removeFault = node.addFault({ effect: 'ignore' });
    setTimeoutS(300);
    await site.waitForSync(phone);
    const user = await openScreen('sync');
    expect(screen.getByText(/^Not saved: sensor settings/)).toBeOnTheScreen();

    removeFault();
    await user.press('Retry all');
    await user.waitForText('Everything is saved', 3000);

    expect(node.output.state.lc.properties.runTimeMs).toBe(300_000);
  });

  it('adds a device with a conflicting address again', async () => {
    const { phone, node, openScreen } = await createOffice();
    const conflict = { hasAddressConflict: true, isManaged: false, state: 'failed' } as const;
    phone.session.context.document.commit([updateNode(findDevice(phone, node).id, conflict)]);
    const user = await openScreen('sync');

    await user.press('Add again');

    expect(phone.session.addQueue.uuids).toEqual([node.uuid]);
  });
});

describe('Check devices', () => {
  async function checkDifferingLight() {
    const office = await createOffice();
    office.setTimeoutS(600);
    await office.site.waitForSync(office.phone);
    office.node.output.state.lc.properties.runTimeMs = 300_000;
    const user = await office.openScreen('check-devices');
    await user.press('Check all devices');
    await user.waitForText('1 device needs attention');
    return { ...office, user };
  }

  it('sends the zone’s value on Repair', async () => {
    const { user, node } = await checkDifferingLight();

    await user.press('Repair 1 device');
    await user.waitForText('No problems found');

    expect(node.output.state.lc.properties.runTimeMs).toBe(600_000);
  });

  it('shows a repair as unconfirmed while the device cannot be reached', async () => {
    const { user, phone } = await checkDifferingLight();
    await act(async () => phone.fakeTransport.setBluetoothState('off'));

    await user.press('Repair 1 device');

    expect(screen.getByText('1 device still to confirm')).toBeOnTheScreen();
  });

  it('gives the group the device’s value when the user keeps it', async () => {
    const { user, phone, groupId } = await checkDifferingLight();

    await user.press('Keep the device’s values');

    expect(phone.session.data.groups.get(groupId)?.occupancyTimeoutS).toBe(300);
  });

  it('says that a quick check has not compared every setting', async () => {
    const user = await (await createOffice()).openScreen('check-devices');

    await user.press('Check all devices');
    await user.waitForText('No problems found');

    expect(screen.getByText(/^Quick check: .*not every one/)).toBeOnTheScreen();
  });

  it('runs the full check on one group', async () => {
    const { node, openScreen } = await createOffice();
    node.output.state.lc.properties.standbyLevel = 40;
    const user = await openScreen('check-devices');

    await user.press(/^Full check/);
    await user.press(/^Office/);
    await user.waitForText('1 device needs attention');

    expect(screen.getByText(/^Full check of “Office” only/)).toBeOnTheScreen();
  });

  it('runs the full check from a device’s menu', async () => {
    const { phone, node, openScreen } = await createOffice();
    node.output.state.lc.properties.standbyLevel = 40;
    const user = await openScreen('devices', findDevice(phone, node).id);

    await user.press('Device options');
    await user.press('Full check');
    await user.waitForText('Full check: Settings differ');

    expect(screen.getByText('Repair')).toBeOnTheScreen();
  });

  it('does not report a stopped check as free of problems', async () => {
    const { node, openScreen } = await createOffice();
    const user = await openScreen('check-devices');
    node.addFault({ effect: 'ignore' });

    await user.press('Check all devices');
    await user.press('Stop');

    expect(screen.getByText('Check stopped')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  it('shows a file that another app opens over the current screen', async () => {
    const { phone, openScreen } = await createOffice();
    const user = await openScreen('more');

    await act(async () => phone.files.openFile('notes.txt', new TextEncoder().encode('Hello')));
    await user.waitForText('This isn’t a lighting file', 3000);

    expect(user.getPathname()).toBe('/import');
  });

  it('shows the file that launched the app', async () => {
    const { site, phone } = await createOffice();
    const bytes = await exportZoneFile(site, phone);
    const coworker = site.createPhone();
    expect(coworker.app.library.zones).toEqual([]);
    coworker.files.openFile('My Lights.zone', bytes);

    const user = await renderApp(site, coworker);
    await user.press('Import zone');

    expect(coworker.app.library.zones.map(({ name }) => name)).toEqual(['My Lights']);
  });

  it('merges a file with a lower revision only after confirmation', async () => {
    const { site, phone, groupId, openScreen, setTimeoutS } = await createOffice();
    const coworker = site.createPhone();
    await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
    coworker.session.groups.rename(groupId, 'Studio');
    phone.files.queuePickedFile('My Lights.zone', await exportZoneFile(site, coworker));
    for (const timeoutS of [60, 120, 180, 240]) setTimeoutS(timeoutS);
    const user = await openScreen('more');

    await user.press(/^Import file/);
    await user.press('Choose file');
    await user.press('Merge into zone');
    expect(phone.session.data.groups.get(groupId)?.name).toBe('Office');
    await user.press('Import anyway');
    await user.waitForText('Imported');

    expect(phone.session.data.groups.get(groupId)?.name).toBe('Studio');
  });

  it('lists what it skips of a mesh configuration database', async () => {
    const site = createTestSite({ transport: 'fake' });
    const phone = site.createPhone();
    phone.files.queuePickedFile('site.json', readFileSync('test/files/samples/export.cdb.json'));
    const user = await renderApp(site, phone, '/import');

    await user.press('Choose file');

    expect(screen.getByLabelText(/^Evening, The file has no levels/)).toBeOnTheScreen();
  });
});

describe('Templates', () => {
  it('saves the open zone under the typed name', async () => {
    const { openScreen } = await createOffice();
    const user = await openScreen('templates');

    await user.press('Save this zone as a template');
    await user.typeText('Template name', 'Standard floor');
    await user.press('Save');

    expect(screen.getByRole('button', { name: 'Apply Standard floor' })).toBeOnTheScreen();
  });

  it('restores a deleted template from its exported file', async () => {
    const { phone, openScreen } = await createOffice();
    phone.app.templates.saveZoneAsTemplate(phone.session.data, 'Standard floor');
    const user = await openScreen('templates');
    await user.press('Options for Standard floor');
    await user.press('Export');
    await user.press('Options for Standard floor');
    await user.press('Delete');
    await user.press('Delete template');
    expect(screen.getByText('No templates yet')).toBeOnTheScreen();

    const [file] = phone.files.sharedFiles;
    phone.files.queuePickedFile(file.name, file.bytes);
    await user.press('Import a template file');
    await user.press('Import template');
    await user.press('Done');

    expect(screen.getByRole('button', { name: 'Apply Standard floor' })).toBeOnTheScreen();
  });

  it('creates the missing groups and applies their settings', async () => {
    const { phone, openScreen } = await createOffice();
    phone.app.templates.saveZoneAsTemplate(phone.session.data, 'Standard floor');
    phone.app.openZone(phone.app.library.createZone()).groups.create('Lobby');
    const user = await openScreen('templates');
    await user.press('Apply Standard floor');
    await user.press('Apply template');

    await user.press('Create 1 missing group');

    expect(phone.session.groups.list).toMatchObject([
      { name: 'Lobby' },
      { name: 'Office', roomType: 'privateOffice' },
    ]);
  });
});

describe('Energy code check', () => {
  it('passes a group once its one-tap fix has reached the light', async () => {
    const { node, openScreen, setTimeoutS } = await createOffice();
    setTimeoutS(1800);
    const user = await openScreen('energy-code');

    await user.press('Set to 20 min, Office');
    await user.waitForText('Passing');

    expect(node.output.state.lc.properties.runTimeMs).toBeLessThanOrEqual(20 * 60_000);
  });
});

describe('Walk test', () => {
  async function startWalkTest() {
    const office = await createOffice();
    const user = await office.openScreen('groups', office.groupId, 'walk-test');
    await user.press('Start walk test');
    await user.waitUntil(() => office.phone.session.walkTest.run?.status === 'running');
    return { ...office, user };
  }

  it('records a detection and the timeout as passed', async () => {
    const { user, node } = await startWalkTest();

    node.triggerMotion();
    await user.waitForText('Sees motion now');
    await user.waitForText('Everything works');
    await user.press('Finish');

    expect(screen.getByText('Walk test passed')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while it runs', async () => {
    const { user, phone } = await startWalkTest();
    expect(phone.system.isScreenKeptAwake).toBe(true);

    await user.press('Cancel');

    expect(phone.system.isScreenKeptAwake).toBe(false);
  });

  it('shows the real timeout as waiting after the connection is lost', async () => {
    const { user, phone } = await startWalkTest();

    await act(async () => phone.fakeTransport.setBluetoothState('off'));
    await user.press('Finish');

    expect(screen.getByText('Saved in 0 of 1 light · 1 waiting')).toBeOnTheScreen();
  });
});

describe('Handover report', () => {
  it('shares a PDF named after the zone', async () => {
    const { phone, openScreen } = await createOffice();
    const user = await openScreen('report');

    await user.press('Share PDF');

    expect(phone.files.sharedPdfs).toMatchObject([{ name: 'My Lights handover report.pdf' }]);
  });
});
