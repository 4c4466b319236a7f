import { screen } from '@testing-library/react-native';
import { reaction } from 'mobx';
import { getZonePath } from '../../src/screens/common/useZonePath';
import { renderApp } from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { createTestSite, findDevice, TRANSPORT_KINDS } from '../support/testSite';

/** The distinct states that each row of the add queue goes through, by device UUID. */
function recordAddStates({ session: { addQueue } }: TestPhone) {
  const statesByUuid = new Map<string, string[]>();
  reaction(
    () => addQueue.uuids.flatMap((uuid) => addQueue.getItem(uuid) ?? []),
    (items) => {
      for (const { uuid, state, hasRetried } of items) {
        const states = statesByUuid.get(uuid) ?? [];
        const entry = hasRetried && state === 'verifying' ? 'verifying again' : state;
        if (states.at(-1) !== entry) statesByUuid.set(uuid, [...states, entry]);
      }
    },
  );
  return statesByUuid;
}

describe.each(TRANSPORT_KINDS)('over the %s transport', (transport) => {
  function createSiteWithZone() {
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const openScreen = (...segments: string[]) =>
      renderApp(site, phone, getZonePath(phone.session.zoneId, ...segments));
    return { site, phone, openScreen };
  }

  function createSiteWithNewFixtures() {
    const { site, phone, openScreen } = createSiteWithZone();
    const fixtures = [-40, -60, -80].map((rssi) =>
      site.mesh.addNode('oneElementFixture', { rssi }),
    );
    const addAllFixtures = async () => {
      const user = await openScreen('discover');
      await user.waitForText('3 devices found');
      await user.press('Select all');
      await user.press('Add 3 devices');
      await user.press('Add without a group');
      await user.waitForText('Add more');
    };
    return { phone, fixtures, addAllFixtures, statesByUuid: recordAddStates(phone) };
  }

  it('acceptance 2: Discover with Bluetooth off shows the gate, whose button opens settings', async () => {
    const { phone, openScreen } = createSiteWithZone();
    if (phone.radio.kind === 'ble') phone.central.setState('off');
    else phone.fakeTransport.setBluetoothState('off');
    const user = await openScreen('discover');

    await user.press('Open settings');

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(phone.system.openedSettingsPages).toEqual(['bluetooth']);
  });

  it('acceptance 3: three fixtures go through provisioning and verifying to active, at addresses 1, 2 and 3', async () => {
    const { phone, fixtures, addAllFixtures, statesByUuid } = createSiteWithNewFixtures();

    await addAllFixtures();

    expect(screen.getAllByText('Added and verified')).toHaveLength(3);
    expect(fixtures.map(({ address }) => address)).toEqual([1, 2, 3]);
    for (const fixture of fixtures) {
      const states = statesByUuid.get(fixture.uuid);
      expect(states?.slice(-3)).toEqual(['provisioning', 'verifying', 'active']);
      expect(findDevice(phone, fixture).node.state).toBe('active');
    }
  });

  it('acceptance 4: an unacknowledged verification is retried once, then fails with a Retry button', async () => {
    const { phone, fixtures, addAllFixtures, statesByUuid } = createSiteWithNewFixtures();
    fixtures[1].addFault({ effect: 'ignore', opcode: 'CONFIG_COMPOSITION_GET' });

    await addAllFixtures();

    const { name, node } = findDevice(phone, fixtures[1]);
    const states = statesByUuid.get(fixtures[1].uuid);
    expect(states?.slice(-3)).toEqual(['verifying', 'verifying again', 'failed']);
    expect(node.state).toBe('failed');
    expect(screen.getByRole('button', { name: `Retry ${name}` })).toBeEnabled();
    expect(screen.getAllByText('Added and verified')).toHaveLength(2);
  });

  it('acceptance 6: a bridge shows its IP, mask, gateway, DNS and MAC with their separators', async () => {
    const { site, phone, openScreen } = createSiteWithZone();
    const bridgeInfo = {
      ip: '10.20.0.7',
      mask: '255.255.252.0',
      gateway: '10.20.0.1',
      dns: '10.20.3.254',
      mac: '02:0A:B1:00:5E:FF',
    };
    const [bridge] = await site.addDevices(phone, [site.mesh.addNode('bridge', { bridgeInfo })]);

    await openScreen('devices', bridge.id);

    for (const value of Object.values(bridgeInfo)) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
  });

  it('acceptance 8: deleting a fixture removes the binding to it from the switch', async () => {
    const { site, phone, openScreen } = createSiteWithZone();
    const nodes = [site.mesh.addNode('fixture'), site.mesh.addNode('wallSwitch')];
    const [fixture, wallSwitch] = await site.addDevices(phone, nodes);
    phone.session.switches.bind({
      switchDeviceId: wallSwitch.id,
      button: 1,
      targetType: 'fixture',
      targetId: fixture.id,
      action: 'toggle',
    });
    await site.waitForSync(phone);
    const user = await openScreen('devices');

    await user.press(new RegExp(`^${fixture.name},`));
    await user.press('Device options');
    await user.press('Remove');
    await user.press('Remove device');
    await user.waitForText(`Removed “${fixture.name}”.`);
    await user.press(new RegExp(`^${wallSwitch.name},`));

    expect(screen.getByRole('button', { name: /^Button 1, Not assigned/ })).toBeOnTheScreen();
    expect(phone.session.data.bindings.size).toBe(0);
  });

  it('acceptance 12: the controls of a ceiling sensor outside a group are disabled', async () => {
    const { site, phone, openScreen } = createSiteWithZone();
    const [sensor] = await site.addDevices(phone, [site.mesh.addNode('ceilingSensor')]);

    await openScreen('devices', sensor.id);

    expect(screen.getByRole('switch', { name: /^Disable motion trigger/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Sensor settings/ })).toBeDisabled();
  });
});
