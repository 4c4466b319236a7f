import { act, screen } from '@testing-library/react-native';

import { createKineticRoom } from '../../support/kineticRoom';
import { renderApp } from '../../support/renderApp';

type Office = Awaited<ReturnType<typeof createKineticRoom>>;

const createOffice = (nodeOptions = {}) => createKineticRoom({ transport: 'fake', nodeOptions });

async function openRoute({ site, phone, zoneId }: Office, path: string) {
  const user = await renderApp(site, phone, `/zones/${zoneId}/${path}`);
  return Object.assign(user, {
    async showCode(text: string) {
      act(() => phone.scanner.showCode(text));
      await user.advanceTime(1000);
    },
  });
}

describe('adding an EnOcean switch', () => {
  test('a scanned switch controls the room that the user picks', async () => {
    const office = await createOffice();
    const user = await openRoute(office, 'discover');

    await user.press(/^EnOcean switch/);
    await user.showCode(office.kineticSwitch.label);
    await user.press(/^Office, 2 lights/);
    await user.waitForText('Office · Both rockers');
    await user.press('Add switch');
    await user.waitForText(/^Saved in /);
    office.kineticSwitch.pressRocker('B', 'O');
    await user.advanceTime(3000);

    expect(office.getLevels()).toEqual([100, 100]);
  });

  test('the user can choose another light than the app', async () => {
    const office = await createOffice();
    const user = await openRoute(office, `add-switch?groupId=${office.groupId}`);
    await user.showCode(office.kineticSwitch.label);

    await user.press(/^Light 1/);
    await user.press(/^Light 2/);
    await user.waitForText('Office · Both rockers');
    await user.press('Add switch');
    await user.waitForText(/^Saved in /);

    expect(office.listPairings()).toEqual([undefined, office.kineticSwitch.specification.address]);
  });

  test('a typed key is not on the screen after it has been entered', async () => {
    const office = await createOffice();
    const { address, key } = office.kineticSwitch.specification;
    const user = await openRoute(office, `add-switch?groupId=${office.groupId}`);
    await user.press('Type it instead');
    await user.typeText('Switch ID', address);
    await user.typeText('Security key', key);
    expect(screen.getByDisplayValue(key)).toBeOnTheScreen();

    await user.press('Continue');

    expect(screen.getByText('New switch')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(key)).toBeNull();
    expect(screen.queryByText(new RegExp(key, 'i'))).toBeNull();
  });

  test.each([
    ['a Zigbee label', `30S01700100+Z${'0'.repeat(32)}`, /Zigbee switch/],
    ['a damaged code', '30SE21501500100+Z0123', /damaged or incomplete/],
    ['another code', 'https://example.com', /isn’t the code of an EnOcean switch/],
  ])('%s gets its own message', async (_, text, expectedMessage) => {
    const user = await openRoute(await createOffice(), 'add-switch');

    await user.showCode(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a switch that the zone has is named', async () => {
    const office = await createOffice();
    await office.addSwitch();
    const user = await openRoute(office, 'add-switch');

    await user.showCode(office.kineticSwitch.label);

    expect(screen.getByText(/already in this zone, as “Door Switch”/)).toBeOnTheScreen();
  });

  test('scanning starts when the user returns from allowing the camera', async () => {
    const office = await createOffice();
    const { scanner, system } = office.phone;
    scanner.access = 'denied';
    const user = await openRoute(office, 'add-switch');
    await user.press('Open settings');

    scanner.access = 'granted';
    act(() => system.setForeground(true));
    await user.advanceTime(300);

    expect(screen.getByText('Scan the switch')).toBeOnTheScreen();
  });

  test('a camera that does not start is reported', async () => {
    const office = await createOffice();
    office.phone.scanner.hasCamera = false;

    const user = await openRoute(office, 'add-switch');
    await user.advanceTime(300);

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });

  test('a zone without the proxy model says so before the scan', async () => {
    await openRoute(await createOffice({ proxyRockerCount: undefined }), 'add-switch');

    expect(screen.getByText('No light can receive it')).toBeOnTheScreen();
  });

  test('a zone whose lights all have a switch says so before the scan', async () => {
    const office = await createOffice();
    await office.addSwitch();
    await office.addSwitch({ label: office.site.mesh.addKineticSwitch().label });

    await openRoute(office, 'add-switch');

    expect(screen.getByText('No light is free')).toBeOnTheScreen();
  });
});

describe('the screen of an EnOcean switch', () => {
  test('moves it to another light', async () => {
    const office = await createOffice();
    const user = await openRoute(office, `devices/${await office.addSwitch()}`);

    await user.press('Change');
    await user.waitForText('Office · Both rockers');
    await user.press('Use this light');
    await user.advanceTime(5000);

    expect(office.listPairings()).toEqual([undefined, office.kineticSwitch.specification.address]);
  });

  test('confirms a press', async () => {
    const office = await createOffice();
    const user = await openRoute(office, `devices/${await office.addSwitch()}`);

    office.kineticSwitch.pressRocker('A', 'O');
    await user.advanceTime(1000);

    expect(screen.getByText('A press was received')).toBeOnTheScreen();
  });

  test('confirms no press of a switch whose key was mistyped', async () => {
    const office = await createOffice();
    const label = office.kineticSwitch.label.replace(/Z\w{32}/, `Z${'0'.repeat(32)}`);
    const user = await openRoute(office, `devices/${await office.addSwitch({ label })}`);

    office.kineticSwitch.pressRocker('A', 'O');
    await user.advanceTime(1000);

    expect(screen.getByText('Press a rocker to test it')).toBeOnTheScreen();
  });

  test('has no Identify button', async () => {
    const office = await createOffice();

    await openRoute(office, `devices/${await office.addSwitch()}`);

    expect(screen.getByText('Received by')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Identify/ })).toBeNull();
  });

  test('is named when its light is about to be removed', async () => {
    const office = await createOffice();
    await office.addSwitch();
    const user = await openRoute(office, `devices/${office.getDeviceId(office.lights[0])}`);

    await user.press(/options/);
    await user.press(/^Remove/);

    expect(screen.getByText(/also removes “Door Switch”/)).toBeOnTheScreen();
  });
});
