import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { renderApp, SLIDER_WIDTH } from '../../support/renderApp';
import { createTestRoom } from '../../support/testRoom';
import { createTestSite, findDevice } from '../../support/testSite';

const OTHER_ZONE_FILE = 'test/files/samples/format1.zone.json.gz';

/** A zone whose "Office" group has two lit fixtures in Auto and a ceiling sensor. */
async function createOffice() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const fixtures = site.mesh.addNodes('fixture', 2);
  const sensor = site.mesh.addNode('ceilingSensor');
  const groupId = await site.commissionGroup(phone, 'Office', [...fixtures, sensor]);
  sensor.triggerMotion();
  await site.clock.advanceTime(10_000);
  const { zoneId } = phone.session;
  return {
    clock: site.clock,
    phone,
    fixtures,
    sensor,
    groupId,
    renderGroupsTab: () => renderApp(site, phone, getZonePath(zoneId)),
    renderGroup: (...segments: string[]) =>
      renderApp(site, phone, getZonePath(zoneId, 'groups', groupId, ...segments)),
  };
}

describe('Groups tab', () => {
  it('returns a dimmed group to Auto with one tap', async () => {
    const { fixtures, renderGroupsTab } = await createOffice();
    const user = await renderGroupsTab();
    await user.dragSlider('Office brightness', [SLIDER_WIDTH / 2]);

    await user.press('Office is in Manual. Back to Auto');
    await user.advanceTime(3000);

    expect(fixtures.map((fixture) => fixture.getLight().isAutomatic)).toEqual([true, true]);
  });

  it('stays in the zone and warns while a group is in Manual', async () => {
    const { renderGroupsTab } = await createOffice();
    const user = await renderGroupsTab();
    await user.dragSlider('Office brightness', [SLIDER_WIDTH / 2]);

    await user.press('Back');

    expect(screen.getByText('1 group is still in Manual')).toBeOnTheScreen();
  });

  it('warns about a group in Manual before it opens an imported zone', async () => {
    const { phone, renderGroupsTab } = await createOffice();
    const user = await renderGroupsTab();
    await user.dragSlider('Office brightness', [SLIDER_WIDTH / 2]);
    phone.files.queuePickedFile('other.zone.json.gz', readFileSync(OTHER_ZONE_FILE));
    for (const name of ['More', /^Import file/, 'Choose file', 'Import zone'])
      await user.press(name);

    await user.press('Open zone');

    expect(screen.getByText('1 group is still in Manual')).toBeOnTheScreen();
  });

  it('closes the zone only after the lights are back in Auto', async () => {
    const { phone, fixtures, renderGroupsTab } = await createOffice();
    const user = await renderGroupsTab();
    await user.dragSlider('Office brightness', [SLIDER_WIDTH / 2]);

    await user.press('Back');
    await user.press('Back to Auto and leave');
    await user.waitUntil(() => phone.app.session === null, 20_000);

    expect(fixtures.map((fixture) => fixture.getLight().isAutomatic)).toEqual([true, true]);
  });

  it('names a new group after its room type and applies the preset', async () => {
    const { phone, renderGroupsTab } = await createOffice();
    const user = await renderGroupsTab();

    await user.press('Add');
    await user.press('New group');
    await user.press('Storage');
    await user.press('Create group');

    expect(phone.session.groups.list[1]).toMatchObject({
      name: 'Storage',
      roomType: 'storage',
      occupancyTimeoutS: 300,
    });
  });

  it('disables the controls while Bluetooth is off', async () => {
    const { phone, renderGroupsTab } = await createOffice();
    phone.fakeTransport.setBluetoothState('off');

    await renderGroupsTab();

    expect(screen.getByRole('switch', { name: 'Office lights' })).toBeDisabled();
  });
});

describe('A group whose lights only switch', () => {
  async function createRelayRoom() {
    const room = await createTestRoom({ kinds: ['onOffFixture', 'wallSwitch'] });
    const openScreen = (...segments: string[]) =>
      renderApp(room.site, room.phone, getZonePath(room.zoneId, ...segments));
    return { ...room, openScreen };
  }

  it('has no slider on its tile while it is on', async () => {
    const user = await (await createRelayRoom()).openScreen();

    await user.press('Office lights');

    expect(screen.getByRole('switch', { name: 'Office lights' })).toBeChecked();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('has a toggle in a scene', async () => {
    const { session, createScene, openScreen } = await createRelayRoom();
    const user = await openScreen('scenes', createScene(100));

    await user.press('Office on');
    await user.press('Save');

    expect(session.scenes.list[0].entries).toMatchObject([{ level: 0 }]);
  });

  it('gets no dim button by default', async () => {
    const { session } = await createRelayRoom();

    expect([...session.data.bindings.values()].map(({ action }) => action)).toEqual(['on', 'off']);
  });

  it('is offered no dim action for a button', async () => {
    const { nodes, getDeviceId, openScreen } = await createRelayRoom();
    const user = await openScreen('devices', getDeviceId(nodes[1]), 'buttons');

    await user.press('Button 1');

    expect(screen.getByRole('radio', { name: 'Turn on' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Dim up' })).toBeNull();
  });
});

describe('Setup guide', () => {
  it('still asks for the sensor settings after their screen was only opened', async () => {
    const user = await (await createOffice()).renderGroupsTab();

    await user.press(/^Next: Set sensors/);
    await user.press('Back');

    expect(screen.getByText('Next: Set sensors and switches')).toBeOnTheScreen();
  });

  it('still asks for the check after its screen was only opened', async () => {
    const { phone, groupId, renderGroupsTab } = await createOffice();
    phone.session.groups.saveSensorForm(groupId, { roomType: 'restroom' });
    const user = await renderGroupsTab();

    await user.press(/^Next: Check the work/);
    await user.press('Back');

    expect(screen.getByText('Next: Check the work')).toBeOnTheScreen();
  });
});

describe('Group detail', () => {
  it('dims by 10% for a screen reader’s decrement action', async () => {
    const { fixtures, renderGroup } = await createOffice();
    const user = await renderGroup();

    fireEvent(screen.getByRole('adjustable', { name: 'Brightness' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await user.advanceTime(2000);

    expect(fixtures[0].getLight().level).toBe(90);
  });

  it('names the timers that deleting the group removes', async () => {
    const { phone, groupId, renderGroup } = await createOffice();
    phone.system.has24HourClock = false;
    phone.session.timers.create({
      time: '19:30',
      weekdays: 1,
      groupIds: [groupId],
      action: 'off',
      enabled: true,
    });
    const user = await renderGroup();

    await user.press('Group options');
    await user.press('Delete');

    expect(screen.getByText(/deletes 1 timer, at 7:30 pm/)).toBeOnTheScreen();
  });

  it('says so when the group no longer exists', async () => {
    const { phone, groupId, renderGroup } = await createOffice();
    phone.session.groups.delete(groupId);

    await renderGroup();

    expect(screen.getByText('This group was deleted')).toBeOnTheScreen();
  });
});

describe('Members', () => {
  it('keeps the sensor when a light is taken out', async () => {
    const { phone, fixtures, sensor, groupId, renderGroup } = await createOffice();
    const user = await renderGroup('members');

    await user.press(new RegExp(`^${findDevice(phone, fixtures[0]).name},`));
    await user.press('Save');

    expect(phone.session.groups.getMembers(groupId).map((device) => device.node.macOrUuid)).toEqual(
      [fixtures[1].uuid, sensor.uuid],
    );
  });
});

describe('Sensor settings', () => {
  it('cannot be saved while a typed value is out of range', async () => {
    const user = await (await createOffice()).renderGroup('sensors');
    await user.typeText('Timeout', '5 min');

    await user.typeText('Vacancy level', '150');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it discards an edit', async () => {
    const user = await (await createOffice()).renderGroup('sensors');
    await user.press('Increase Timeout');

    await user.press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the high-end trim and Independent when a room type is chosen', async () => {
    const { phone, groupId, renderGroup } = await createOffice();
    phone.session.groups.updateSensorSettings(groupId, { mode: 'independent' });
    const user = await renderGroup('sensors');
    await user.typeText('High-end trim', '80');

    for (const name of [/^Room type/, 'Storage', 'Save']) await user.press(name);

    expect(phone.session.data.groups.get(groupId)).toMatchObject({
      occupancyTimeoutS: 300,
      mode: 'independent',
      highEndTrim: 80,
    });
  });

  it.each([
    ['Save', ['Save'], true],
    ['Discard', ['Back', 'Discard'], false],
  ])('decides "Use these" with %s', async (_choice, buttonNames, isFollowing) => {
    const { phone, fixtures, groupId, renderGroup } = await createOffice();
    const { id, name } = findDevice(phone, fixtures[0]);
    phone.session.devices.setPrimaryGroup(id, phone.session.groups.create('Floor'));
    const user = await renderGroup('sensors');

    await user.press(`Use these settings for ${name}`);
    for (const buttonName of buttonNames) await user.press(buttonName);

    expect(findDevice(phone, fixtures[0]).groupIds[0] === groupId).toBe(isFollowing);
  });

  it('disables the motion trigger of one light only', async () => {
    const { phone, fixtures, renderGroup } = await createOffice();
    const user = await renderGroup('sensors');

    await user.press(`Disable motion trigger for ${findDevice(phone, fixtures[0]).name}`);
    await user.press('Save');

    expect(fixtures.map((fixture) => findDevice(phone, fixture).disableMotion)).toEqual([
      true,
      false,
    ]);
  });
});

describe('Turn-on', () => {
  it('says that a scene has changed the turn-on level, and takes it back with one tap', async () => {
    const { clock, phone, fixtures, groupId, renderGroup } = await createOffice();
    const { scenes } = phone.session;
    const sceneId = scenes.create({ name: 'Film', entries: [{ groupId, level: 28, cctK: 3000 }] });
    await clock.resolvePromise(scenes.recall(sceneId));
    const user = await renderGroup();
    await user.waitForText('The scene “Film” has changed the turn-on level to 28%.');

    await user.press('Back to 100%');
    await user.advanceTime(10_000);

    expect(fixtures.map((fixture) => fixture.getLight().level)).toEqual([100, 100]);
    expect(screen.queryByText(/changed the turn-on level/)).toBeNull();
  });

  it('offers no manual-on in a room without a switch', async () => {
    const { renderGroup } = await createOffice();

    await renderGroup('sensors');

    expect(screen.getByRole('switch', { name: /^Turn on automatically/ })).toBeDisabled();
  });
});
