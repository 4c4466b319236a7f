import { act, fireEvent, screen } from '@testing-library/react-native';
import { createShortId } from '../../../src/domain/devices/shortId';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { Row } from '../../../src/ui/rows/Row';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import type { OobSpecification } from '../../fakes/mesh/SimulatedOob';
import {
  BLINK_OOB,
  PUSH_OOB,
  STATIC_CODE,
  STATIC_OOB,
  WRONG_STATIC_CODE,
} from '../../support/oobDevices';
import { renderApp, type AppUser } from '../../support/renderApp';
import { createTestSite, findDevice } from '../../support/testSite';

// Records each render of a row.
jest.mock('../../../src/ui/rows/Row', () => {
  const rows = jest.requireActual('../../../src/ui/rows/Row');
  return { ...rows, Row: jest.fn(rows.Row) };
});

function createZone() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const openScreen = (...segments: string[]) =>
    renderApp(site, phone, getZonePath(phone.session.zoneId, ...segments));
  return { site, phone, session: phone.session, openScreen };
}

async function createOffice(...kinds: NodeKind[]) {
  const zone = createZone();
  const nodes = kinds.map((kind) => zone.site.mesh.addNode(kind));
  const groupId = await zone.site.commissionGroup(zone.phone, 'Office', nodes);
  return { ...zone, nodes, groupId, devices: nodes.map((node) => findDevice(zone.phone, node)) };
}

function createPrefixPattern(text: string) {
  return new RegExp(`^${text}`);
}

async function addAllWithoutGroup(user: AppUser, deviceCount: number) {
  await user.waitForText(new RegExp(`^${deviceCount} devices? found`));
  await user.press('Select all');
  await user.press(createPrefixPattern(`Add ${deviceCount} device`));
  await user.press('Add without a group');
}

describe('Discover', () => {
  it('takes 20 fixtures from "Create zone" to a verified group that passes the code in 8 taps', async () => {
    const site = createTestSite({ transport: 'fake' });
    const phone = site.createPhone();
    site.mesh.addNodes('fixture', 20);
    const user = await renderApp(site, phone);

    for (const name of ['Create zone', 'Create', 'Add devices']) await user.press(name);
    await user.waitForText('20 devices found');
    for (const name of ['Select all', 'Add 20 devices', 'Classroom', 'Create group']) {
      await user.press(name);
    }
    await user.waitForText('All 20 are ready');

    const { groups, compliance } = phone.session;
    expect(groups.getMembers(groups.list[0].id)).toHaveLength(20);
    expect(compliance.checks.map(({ status }) => status)).toEqual(['passing']);
  });

  it('says that no devices were found after 15 s, and not before', async () => {
    const user = await createZone().openScreen('discover');
    const message = 'No devices found. Check power and distance.';

    await user.advanceTime(14_000);
    expect(screen.queryByText(message)).toBeNull();
    await user.advanceTime(2000);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('gives a replacement fixture the name and group of the old one', async () => {
    const { site, phone, openScreen, devices, groupId } = await createOffice('fixture');
    const newNode = site.mesh.addNode('fixture');
    const user = await openScreen('devices', devices[0].id);

    await user.press('Device options');
    await user.press('Replace fixture');
    await user.waitForText(createPrefixPattern(createShortId(newNode.uuid)));
    await user.press(/^Fixture, /);
    await user.press(/^Replace with/);
    await user.press('Replace');
    await user.waitForText('Ready to use');

    expect(findDevice(phone, newNode)).toMatchObject({
      name: devices[0].name,
      groupIds: [groupId],
    });
  });

  it('goes back from a replacement to the detail of the new fixture', async () => {
    const { site, openScreen, devices } = await createOffice('fixture');
    const newNode = site.mesh.addNode('fixture');
    const user = await openScreen('devices', devices[0].id);
    for (const name of ['Device options', 'Replace fixture']) await user.press(name);
    await user.waitForText(createPrefixPattern(createShortId(newNode.uuid)));
    for (const name of [/^Fixture, /, /^Replace with/, 'Replace']) await user.press(name);
    await user.waitForText('Ready to use');

    await user.press('Back');

    expect(screen.getByRole('button', { name: 'Device options' })).toBeOnTheScreen();
  });
});

describe('Adding', () => {
  it('keeps the screen awake only while the queue runs', async () => {
    const { site, phone, openScreen } = createZone();
    site.mesh.addNode('fixture');
    const user = await openScreen('discover');

    await addAllWithoutGroup(user, 1);
    expect(phone.system.isScreenKeptAwake).toBe(true);
    await user.waitForText('Ready to use');
    expect(phone.system.isScreenKeptAwake).toBe(false);
  });

  it('does not call an unsupported device ready', async () => {
    const { site, openScreen } = createZone();
    site.mesh.addNode('haefele-not-activated');
    const user = await openScreen('discover');

    await addAllWithoutGroup(user, 1);

    await user.waitForText('1 device not supported');
    expect(screen.getByText('Added, but this app can’t control it')).toBeOnTheScreen();
  });

  it('leaves the waiting devices unprovisioned after Stop', async () => {
    const { site, openScreen } = createZone();
    const nodes = site.mesh.addNodes('fixture', 3);
    const user = await openScreen('discover');
    await addAllWithoutGroup(user, 3);

    await user.press('Stop after this device');
    await user.waitForText('2 devices not added');

    expect(nodes.filter(({ isProvisioned }) => isProvisioned)).toHaveLength(1);
  });

  it('adds the stopped devices on request', async () => {
    const { site, openScreen } = createZone();
    site.mesh.addNodes('fixture', 3);
    const user = await openScreen('discover');
    await addAllWithoutGroup(user, 3);
    await user.press('Stop after this device');
    await user.waitForText('2 devices not added');

    await user.press('Add 2 devices');

    await user.waitForText('All 3 are ready');
  });
});

describe('Security check', () => {
  const STATIC_CODE_LABEL = 'Code, 32 or 64 characters';

  async function openSheet(oob: OobSpecification) {
    const { site, openScreen } = createZone();
    const node = site.mesh.addNode('fixture', { oob });
    const user = await openScreen('discover');
    await addAllWithoutGroup(user, 1);
    await user.waitForText('1 device waiting for you');
    await user.press('Continue');
    return { node, user };
  }

  async function submitStaticCode(user: AppUser, text: string) {
    await user.typeText(STATIC_CODE_LABEL, text);
    await user.press('Add device');
  }

  it('says where the device advertises that its code is', async () => {
    await openSheet(STATIC_OOB);

    expect(screen.getByText('Look on the device or on the box.')).toBeOnTheScreen();
  });

  it('says how long an incomplete code is', async () => {
    const { user } = await openSheet(STATIC_OOB);

    await submitStaticCode(user, STATIC_CODE.slice(2));

    expect(screen.getByText('The code has 32 or 64 characters. This has 30.')).toBeOnTheScreen();
  });

  it('keeps a wrong code in its field, and adds the device once it is corrected', async () => {
    const { node, user } = await openSheet(STATIC_OOB);

    await submitStaticCode(user, WRONG_STATIC_CODE);
    await user.waitForText(/^That isn’t this device’s code/);
    expect(screen.getByLabelText(STATIC_CODE_LABEL)).toHaveDisplayValue(WRONG_STATIC_CODE);
    await submitStaticCode(user, STATIC_CODE.replace(/.{4}/g, '$& '));
    await user.waitForText('Ready to use');

    expect(node.isProvisioned).toBe(true);
  });

  it('takes a count of blinks on a number pad', async () => {
    const { node, user } = await openSheet(BLINK_OOB);
    await user.press('Start');
    await user.waitForText('How many times did it blink?');

    expect(screen.getByLabelText('Count')).toHaveProp('keyboardType', 'number-pad');
    await user.typeText('Count', node.oob.output.code);
    await user.press('Add device');
    await user.waitForText('Ready to use');

    expect(node.isProvisioned).toBe(true);
  });

  it('shows how often to press, for a method that the user has chosen', async () => {
    const { node, user } = await openSheet({ ...STATIC_OOB, ...PUSH_OOB });
    for (const name of ['Use another way', 'Press its button', 'Start']) await user.press(name);
    await user.waitForText(/^\d times?$/);

    node.oob.enterCode(screen.getByText(/^\d times?$/).props.children.charAt(0));
    await user.waitForText('Ready to use');

    expect(node.isProvisioned).toBe(true);
  });

  it('says that the time ran out', async () => {
    const { user } = await openSheet(PUSH_OOB);
    await user.press('Start');

    await user.advanceTime(60_000);

    expect(screen.getByText('Time ran out')).toBeOnTheScreen();
  });

  it('cancels an attempt', async () => {
    const { node, user } = await openSheet(BLINK_OOB);
    await user.press('Start');
    await user.waitForText('How many times did it blink?');

    await user.press('Cancel');
    await user.waitForText('Cancelled');

    expect(node.oob.output).toBeNull();
  });

  it('shows the instruction in the row while the sheet is closed', async () => {
    const { user } = await openSheet(PUSH_OOB);
    await user.press('Start');
    await user.waitForText(/^\d times?$/);

    await user.press('Close');

    expect(screen.getByText(/^Press its button: \d times?$/)).toBeOnTheScreen();
  });

  it('makes the waiting device blink', async () => {
    const { node, user } = await openSheet(STATIC_OOB);

    await user.press('Find this device');
    await user.advanceTime(1000);

    expect(node.isIdentifying).toBe(true);
  });

  it('drops a device that the user does not add', async () => {
    const { user } = await openSheet(STATIC_OOB);

    await user.press('Don’t add this device');
    await user.waitForText('Nothing is being added');

    expect(screen.queryByText('Security check')).toBeNull();
  });
});

describe('Devices tab', () => {
  it('renders one row for a status from one device', async () => {
    const { site, session, openScreen, devices } = await createOffice(
      'fixture',
      'fixture',
      'fixture',
      'ceilingSensor',
    );
    const user = await openScreen('devices');
    await user.advanceTime(3000);
    // The poller's own reads are statuses too.
    session.poller.dispose();
    await user.advanceTime(1000);
    jest.mocked(Row).mockClear();

    await act(() =>
      site.clock.resolvePromise(
        session.context.transport.request({
          dst: devices[1].node.unicastAddress,
          opcode: 'LIGHT_CTL_SET',
          params: { level: 40, cctK: 3000 },
        }),
      ),
    );
    await user.advanceTime(1000);

    const renderedTitles = jest.mocked(Row).mock.calls.map(([{ title }]) => title);
    expect(renderedTitles).toEqual([devices[1].name]);
  });

  it('lists only the devices that match the search', async () => {
    const { openScreen, devices } = await createOffice('fixture', 'wallSwitch');
    const user = await openScreen('devices');

    fireEvent.changeText(screen.getByLabelText(/^Search/), 'switch');
    await user.advanceTime(300);

    expect(screen.queryByText(devices[0].name)).toBeNull();
    expect(screen.getByText(devices[1].name)).toBeOnTheScreen();
  });

  it('lists only the device without power under "Needs attention"', async () => {
    const { openScreen, nodes, devices } = await createOffice('fixture', 'fixture');
    nodes[1].cutPower();
    const user = await openScreen('devices');
    await user.waitForText('Needs attention 1');

    await user.press('Needs attention 1');

    expect(screen.queryByText(devices[0].name)).toBeNull();
    expect(screen.getByText(devices[1].name)).toBeOnTheScreen();
  });

  it('replaces the filter of a link with the one that the user selects', async () => {
    const { openScreen, nodes, devices } = await createOffice('fixture', 'fixture');
    nodes[1].cutPower();
    const user = await openScreen();
    await user.waitForText('1 fault');
    await user.press('1 fault');
    expect(screen.queryByText(devices[0].name)).toBeNull();

    await user.press('All');

    expect(screen.getByText(devices[0].name)).toBeOnTheScreen();
  });

  it('moves the selected devices to another group', async () => {
    const { session, openScreen, devices } = await createOffice('fixture', 'fixture');
    const storeId = session.groups.create('Store');
    const user = await openScreen('devices');

    await user.press('Select');
    await user.press(createPrefixPattern(devices[1].name));
    await user.press('Move 1 to a group');
    await user.press(/^Store/);

    expect(session.groups.getMembers(storeId).map(({ id }) => id)).toEqual([devices[1].id]);
  });
});

describe('Device detail', () => {
  async function failRemoval() {
    const office = await createOffice('fixture', 'fixture');
    office.nodes[1].cutPower();
    const user = await office.openScreen('devices', office.devices[1].id);
    await user.press('Device options');
    await user.press('Remove');
    await user.press('Remove device');
    await user.waitForText('Device did not confirm; retry or force remove');
    return { ...office, user };
  }

  it('resets the device when an unconfirmed removal is retried', async () => {
    const { user, nodes } = await failRemoval();
    nodes[1].restorePower();

    await user.press('Retry');
    await user.waitForText(/^Removed/);

    expect(nodes[1].isProvisioned).toBe(false);
  });

  it('erases an unresponsive device on Force remove', async () => {
    const { user, session, devices } = await failRemoval();
    const { data } = session;

    await user.press('Force remove');
    await user.press('Force remove');

    expect(data.devices.has(devices[1].id)).toBe(false);
  });

  it('shows a sensor’s motion without a refresh', async () => {
    const { openScreen, nodes, devices } = await createOffice('ceilingSensor', 'fixture');
    const user = await openScreen('devices', devices[0].id);
    await user.waitForText('Vacant');

    await act(async () => nodes[0].triggerMotion());
    await user.advanceTime(1000);

    expect(screen.getByText('Occupied')).toBeOnTheScreen();
  });

  it('says how to wake a sleeping sensor whose change is waiting', async () => {
    const { site, openScreen, devices } = await createOffice('batteryCeilingSensor', 'fixture');
    await site.clock.advanceTime(120_000);
    const user = await openScreen('devices', devices[0].id);

    await user.press(/^Act as a switch/);
    await user.waitForText(/changes wait for it\. To wake it/);

    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
  });

  it('copies a bridge’s IP address', async () => {
    const { phone, session, openScreen, devices } = await createOffice('bridge');
    const user = await openScreen('devices', devices[0].id);

    await user.press(/^Copy IP address/);

    expect(phone.system.copiedTexts).toEqual([
      session.devices.getStatus(devices[0].id).bridgeInfo?.ip,
    ]);
  });

  it('says "not supported" for a bridge without the vendor model', async () => {
    const { site, phone, openScreen } = createZone();
    const node = site.mesh.addNode('bridge', { hasVendorModel: false });
    const [bridge] = await site.addDevices(phone, [node]);

    await openScreen('devices', bridge.id);

    expect(screen.getByText('Network details not supported')).toBeOnTheScreen();
  });
});

describe('Switch binding', () => {
  it('makes a button turn on the one fixture that it is bound to', async () => {
    const { openScreen, nodes, devices } = await createOffice(
      'wallSwitch',
      'fixtureWithoutSensor',
      'fixtureWithoutSensor',
    );
    const user = await openScreen('devices', devices[0].id, 'buttons');

    await user.press('Button 3');
    await user.press('Fixture');
    await user.press('Choose a fixture');
    await user.press(createPrefixPattern(devices[2].name));
    await user.press('Turn on');
    await user.press('Save');
    await user.advanceTime(5000);
    await act(async () => nodes[0].pressButton(3));
    await user.advanceTime(2000);

    expect(nodes.slice(1).map((node) => node.getLight().level > 0)).toEqual([false, true]);
  });

  it('warns that a dim button stops the timeout, and offers a scene instead', async () => {
    const { openScreen, devices } = await createOffice('wallSwitch', 'fixture');
    const user = await openScreen('devices', devices[0].id, 'buttons');
    await user.press('Button 3');
    expect(screen.queryByText('Dimming stops the timeout')).toBeNull();

    await user.press('Dim up');
    expect(screen.getByText('Dimming stops the timeout')).toBeOnTheScreen();
    await user.press('Use a scene instead');

    expect(screen.getByText('Choose a scene')).toBeOnTheScreen();
  });

  it('selects the button that is pressed on the switch', async () => {
    const { openScreen, nodes, devices } = await createOffice('wallSwitch', 'fixture');
    const user = await openScreen('devices', devices[0].id, 'buttons');

    await act(async () => nodes[0].pressButton(2));
    await user.advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Button 2', selected: true })).toBeOnTheScreen();
  });

  it.each([
    [['fixtureWithoutSensor', 'tuya-cct-bulb'], 'Can’t dim 1 of the 2 lights in Office'],
    [['ledvance-a19'], 'Can’t dim the light in Office'],
  ] as const)('says which of %j a new dimmer cannot dim', async (kinds, expectedText) => {
    const { openScreen, devices } = await createOffice('nlcDimmer', ...kinds);

    await openScreen('devices', devices[0].id, 'buttons');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('binds a scene to the keypad button that the user presses', async () => {
    const { session, openScreen, nodes, devices, groupId } = await createOffice(
      'sceneKeypad',
      'fixture',
    );
    session.scenes.create({ name: 'Meeting', entries: [{ groupId, level: 40, cctK: 3000 }] });
    const user = await openScreen('devices', devices[0].id, 'buttons');

    await user.press(createPrefixPattern('Assign a scene'));
    await user.waitForText('Press the button now');
    await act(async () => nodes[0].pressButton(3));
    await user.waitForText('Button 3, scene number 3');
    await user.press('Choose a scene');
    await user.press('Meeting');
    await user.press('Save');
    await user.advanceTime(30_000);
    await act(async () => nodes[0].pressButton(3));
    await user.advanceTime(2000);

    expect(nodes[1].getLight().level).toBe(40);
  });

  it('listens again after no press was heard', async () => {
    const { openScreen, devices } = await createOffice('sceneKeypad');
    const user = await openScreen('devices', devices[0].id, 'buttons');
    await user.press('Button 1');
    await user.waitForText('No press was heard');

    await user.press('Try again');
    await user.advanceTime(5000);

    expect(screen.getByText('Press the button now')).toBeOnTheScreen();
  });

  it('shows a missing target as "Removed"', async () => {
    const { session, openScreen, devices } = await createOffice('wallSwitch');
    const id = `${devices[0].id}:1`;
    session.context.document.commit([
      { type: 'update', collection: 'bindings', id, fields: { targetId: 'deleted-group' } },
    ]);

    await openScreen('devices', devices[0].id, 'buttons');

    expect(screen.getByRole('button', { name: 'Button 1, Turn on, Removed' })).toBeOnTheScreen();
  });

  it('offers a switch without the vendor model only the actions that its button has', async () => {
    const { site, phone, openScreen } = createZone();
    const node = site.mesh.addNode('wallSwitch', { hasVendorModel: false });
    await site.commissionGroup(phone, 'Office', [node]);
    const user = await openScreen('devices', findDevice(phone, node).id, 'buttons');

    await user.press('Button 1');

    const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(labels).toEqual(['Group', 'Fixture', 'Switch and dim', 'On and off', 'Dim']);
  });
});
