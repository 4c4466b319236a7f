import { act, screen } from '@testing-library/react-native';
import { updateDevice } from '../../../src/domain/edits/deviceEdits';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createKineticRoom } from '../../support/kineticRoom';
import { renderApp } from '../../support/renderApp';
import { createTestRoom, MINUTE_MS } from '../../support/testRoom';
import { findDevice } from '../../support/testSite';

/** "Office" with the lights "Desk" and "Window", and "Door", a device of `kind`. */
async function createOffice(kind: NodeKind = 'wallSwitch') {
  const office = await createTestRoom({ kinds: ['oneElementFixture', 'oneElementFixture', kind] });
  const { site, phone, session, zoneId } = office;
  const [windowId, deskId, doorId] = office.nodes.map(office.getDeviceId);
  session.devices.rename(windowId, 'Window');
  session.devices.rename(deskId, 'Desk');
  session.devices.rename(doorId, 'Door');
  return {
    ...office,
    desk: office.nodes[1],
    deskId,
    doorId,
    openRoute: (path: string) => renderApp(site, phone, `/zones/${zoneId}/${path}`),
  };
}

describe('Members', () => {
  it('asks before it moves a switch from another room', async () => {
    const { session, doorId, openRoute } = await createOffice();
    const kitchenId = session.groups.create('Kitchen');
    const user = await openRoute(`groups/${kitchenId}/members`);

    for (const name of [/^Door/, 'Save']) await user.press(name);
    expect(
      screen.getByText(/“Door” will leave Office.\s+4 buttons will control Kitchen/),
    ).toBeOnTheScreen();
    await user.press('Move');

    expect(session.data.devices.get(doorId)?.groupIds).toEqual([kitchenId]);
  });

  it('says that a move to a room with sensors clears the default dim buttons', async () => {
    const { site, phone, openRoute } = await createOffice();
    const kitchenId = await site.commissionGroup(phone, 'Kitchen', [site.mesh.addNode('fixture')]);
    const user = await openRoute(`groups/${kitchenId}/members`);

    for (const name of [/^Door/, 'Save']) await user.press(name);

    expect(screen.getByText(/2 buttons that would stop the sensors’ timeout/)).toBeOnTheScreen();
  });

  it('says that a move to lights that only switch clears the default dim buttons', async () => {
    const { site, phone, openRoute } = await createOffice();
    const storeId = await site.commissionGroup(phone, 'Store', [site.mesh.addNode('onOffFixture')]);
    const user = await openRoute(`groups/${storeId}/members`);

    for (const name of [/^Door/, 'Save']) await user.press(name);

    expect(screen.getByText(/2 buttons will be cleared, since Store can’t dim/)).toBeOnTheScreen();
  });

  it('selects only the lights of other rooms with "Select all"', async () => {
    const { session, openRoute } = await createOffice();
    const floorId = session.groups.create('Floor');
    const user = await openRoute(`groups/${floorId}/members`);

    for (const name of ['Select all', 'Save']) await user.press(name);

    expect(session.groups.getMembers(floorId).map(({ name }) => name)).toEqual(['Window', 'Desk']);
  });

  it('marks a sensor that a merge has left in a second group', async () => {
    const { session, groupId, doorId, openRoute } = await createOffice('ceilingSensor');
    const kitchenId = session.groups.create('Kitchen');
    session.context.document.commit([updateDevice(doorId, { groupIds: [groupId, kitchenId] })]);

    await openRoute(`groups/${kitchenId}`);

    expect(screen.getByText('Doesn’t control this group')).toBeOnTheScreen();
  });
});

it('asks before "Move to group" clears buttons', async () => {
  const { site, phone, session, groupId, doorId, openRoute } = await createOffice();
  await site.commissionGroup(phone, 'Kitchen', [site.mesh.addNode('fixture')]);
  const user = await openRoute(`devices/${doorId}`);

  for (const name of ['Device options', 'Move to group', /^Kitchen/]) await user.press(name);

  expect(screen.getByText(/2 buttons that would stop the sensors’ timeout/)).toBeOnTheScreen();
  expect(session.data.devices.get(doorId)?.groupIds).toEqual([groupId]);
});

it('lists a light that only switches without a percentage', async () => {
  const { session, doorId, openRoute } = await createOffice('onOffFixture');
  const user = await openRoute('devices');

  act(() => session.lights.setOn({ type: 'device', id: doorId }, true));
  await user.advanceTime(3000);

  expect(screen.getByLabelText(/^Door, On/)).toBeOnTheScreen();
});

describe('removing', () => {
  it('names Bluetooth, and not the device, while Bluetooth is off', async () => {
    const { phone, deskId, openRoute } = await createOffice();
    const user = await openRoute(`devices/${deskId}`);
    act(() => phone.fakeTransport.setBluetoothState('off'));

    for (const name of ['Device options', 'Remove', 'Remove device']) await user.press(name);

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(screen.getByText(/^The device hasn’t been removed/)).toBeOnTheScreen();
  });

  it('names the buttons that Force remove clears', async () => {
    const { session, clock, desk, deskId, doorId, openRoute } = await createOffice();
    const target = { targetType: 'fixture', targetId: deskId } as const;
    session.switches.bind({ switchDeviceId: doorId, button: 1, action: 'on', ...target });
    session.switches.bind({ switchDeviceId: doorId, button: 2, action: 'off', ...target });
    desk.cutPower();
    await clock.resolvePromise(session.removal.remove(deskId));
    const user = await openRoute(`devices/${deskId}`);

    await user.press('Force remove');

    expect(screen.getByText(/This clears buttons 1 and 2 of “Door”/)).toBeOnTheScreen();
  });

  it('shows the result for each of several devices', async () => {
    const { desk, openRoute } = await createOffice();
    desk.cutPower();
    const user = await openRoute('devices');

    for (const name of [
      'Select',
      /^Desk/,
      /^Door/,
      'Remove the selected devices',
      'Remove 2 devices',
    ]) {
      await user.press(name);
    }
    await user.waitForText('1 device not removed');

    expect(screen.getByLabelText(/^Desk, Didn’t confirm/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Door, Removed and reset')).toBeOnTheScreen();
  });

  it('offers to reset a force-removed light that has come back', async () => {
    const { session, clock, desk, deskId, openRoute } = await createOffice();
    session.removal.forceRemove(deskId);
    await clock.advanceTime(3 * MINUTE_MS);
    const user = await openRoute('');

    for (const name of ['Reset and remove', 'Remove device']) await user.press(name);
    await user.waitForText('Removed and reset');

    expect(desk.isProvisioned).toBe(false);
  });
});

it('does not blame a bridge whose read was interrupted by Bluetooth going off', async () => {
  const { phone, session, nodes, doorId, openRoute } = await createOffice('bridge');
  session.context.statuses.update(doorId, { bridgeInfo: null });
  nodes[2].cutPower();
  const user = await openRoute(`devices/${doorId}`);
  expect(screen.getByText('Reading the network details…')).toBeOnTheScreen();

  act(() => phone.fakeTransport.setBluetoothState('off'));
  await user.advanceTime(1000);

  expect(screen.queryByText(/The bridge didn’t answer/)).toBeNull();
});

describe('replacing', () => {
  it.each([
    ['ceilingSensor', 'Replace sensor', /^Ceiling sensor, /],
    ['wallSwitch', 'Replace switch', /^Wall switch, /],
  ] as const)('gives a new %s the name of the old one', async (kind, menuLabel, rowLabel) => {
    const { site, phone, doorId, openRoute } = await createOffice(kind);
    const successor = site.mesh.addNode(kind);
    const user = await openRoute(`devices/${doorId}`);

    for (const name of ['Device options', new RegExp(`^${menuLabel}`)]) await user.press(name);
    await user.advanceTime(2000);
    for (const name of [rowLabel, /^Replace with/, 'Replace']) await user.press(name);
    await user.waitForText('Device replaced');

    expect(findDevice(phone, successor).name).toBe('Door');
  });

  it('lists a device whose name suggests another kind on request', async () => {
    const { site, doorId, openRoute } = await createOffice('ceilingSensor');
    site.mesh.addNode('pirWallSwitch');
    const user = await openRoute(`discover?replaceDeviceId=${doorId}`);
    await user.waitForText('Show 1 other device');

    await user.press('Show 1 other device');

    expect(screen.getByText('PIR wall switch')).toBeOnTheScreen();
  });

  it('pairs a scanned EnOcean switch in place of the old one', async () => {
    const office = await createKineticRoom({ transport: 'fake' });
    const { site, phone, zoneId } = office;
    const successor = site.mesh.addKineticSwitch();
    const user = await renderApp(
      site,
      phone,
      `/zones/${zoneId}/devices/${await office.addSwitch()}`,
    );

    for (const name of ['Device options', /^Replace switch/]) await user.press(name);
    act(() => phone.scanner.showCode(successor.label));
    await user.advanceTime(1000);
    await user.press('Replace');
    await user.waitForText(/^Saved in /);

    expect(office.listPairings()).toEqual([successor.specification.address, undefined]);
  });
});
