import { act, screen } from '@testing-library/react-native';

import { getZonePath } from '../../../src/screens/common/useZonePath';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { renderApp } from '../../support/renderApp';

/** "Office" with two fixtures that neither sense nor have a nightly return. */
async function createOffice() {
  const office = await createCommissionedGroup(['fixtureWithoutSensor', 'fixtureWithoutSensor']);
  const { site, phone } = office;
  const { session } = phone;
  return {
    ...office,
    session,
    async editOffline(edit: () => void) {
      await site.waitForSync(phone);
      phone.fakeTransport.setBluetoothState('off');
      edit();
      await site.clock.advanceTime(1000);
    },
    openScreen: (...segments: string[]) =>
      renderApp(site, phone, getZonePath(session.zoneId, ...segments)),
  };
}

describe('a member that was unticked with Bluetooth off', () => {
  async function removeMembers(count = 1) {
    const office = await createOffice();
    const removedIds = office.deviceIds.slice(0, count);
    await office.editOffline(() =>
      office.session.groups.changeMembers(office.groupId, { addedIds: [], removedIds }),
    );
    return office;
  }

  it('shows on the group’s tile', async () => {
    await (await removeMembers()).openScreen();

    const tile = screen.getByRole('button', { name: /^Office.*Changes waiting for 1 device/ });
    expect(tile).toBeOnTheScreen();
  });

  it('shows on the group', async () => {
    const { openScreen, groupId } = await removeMembers();

    await openScreen('groups', groupId);

    expect(screen.getByText('Saved in 1 of 2 devices · 1 waiting')).toBeOnTheScreen();
  });

  it('shows on the group when no member is left', async () => {
    const { openScreen, groupId } = await removeMembers(2);

    await openScreen('groups', groupId);

    expect(screen.getByText('Saved in 0 of 2 devices · 2 waiting')).toBeOnTheScreen();
  });

  it('makes the app ask before the zone is left', async () => {
    const user = await (await removeMembers()).openScreen();

    await user.press('Back');
    await user.waitForText('1 device not saved yet');
    await user.press('Show the devices');

    expect(user.getPathname()).toMatch(/\/sync$/);
  });

  it('shows on the zone’s card after a crash', async () => {
    const { site, phone } = await removeMembers();

    await renderApp(site, phone.restart());

    expect(screen.getByText('Changes not saved in the devices')).toBeOnTheScreen();
  });

  it('no longer shows on the zone’s card once it has confirmed', async () => {
    const { site, phone } = await removeMembers();
    phone.fakeTransport.setBluetoothState('ready');
    await site.disconnectPhone(phone);

    await renderApp(site, phone);

    expect(screen.getByText(/^Synced /)).toBeOnTheScreen();
  });
});

test.each(['', 'devices', 'scenes', 'timers'])(
  'the last group, deleted with Bluetooth off, shows as waiting on the tab at "%s"',
  async (tab) => {
    const { session, groupId, editOffline, openScreen } = await createOffice();
    await editOffline(() => session.groups.delete(groupId));

    await openScreen(...(tab ? [tab] : []));

    expect(screen.getByText('Changes waiting for 2 devices')).toBeOnTheScreen();
  },
);

test('the last scene, deleted with Bluetooth off, shows as waiting on its tab', async () => {
  const { session, groupId, editOffline, openScreen } = await createOffice();
  const entries = [{ groupId, level: 50, cctK: 3000 }];
  const sceneId = session.scenes.create({ name: 'Evening', entries });
  await editOffline(() => session.scenes.delete(sceneId));

  await openScreen('scenes');

  expect(screen.getByText('Changes waiting for 2 devices')).toBeOnTheScreen();
});

test('the last timer, deleted with Bluetooth off, shows as waiting on its tab', async () => {
  const { session, groupId, editOffline, openScreen } = await createOffice();
  const target = { groupIds: [groupId] } as const;
  const timing = { time: '18:00', weekdays: 0x1f, enabled: true };
  const timerId = session.timers.create({ ...target, ...timing, action: 'off' });
  await editOffline(() => session.timers.delete(timerId));

  await openScreen('timers');

  expect(screen.getByText('Changes waiting for 2 devices')).toBeOnTheScreen();
});

describe('an add that fails while another screen shows', () => {
  async function failAdding(...segments: string[]) {
    const { site, phone, session, groupId, openScreen } = await createOffice();
    const { uuid } = site.mesh.addNode('fixture');
    phone.fakeTransport.failProvisioning(uuid, 'timeout', 2);
    const user = await openScreen(...segments);
    await act(async () => session.addQueue.add([{ uuid, typeHint: 'fixture' }], { groupId }));
    await user.waitUntil(() => !session.addQueue.isRunning);
    return user;
  }

  it('shows a toast that leads to the queue', async () => {
    const user = await failAdding('more');

    expect(screen.getByText('1 device couldn’t be added.')).toBeOnTheScreen();
    await user.press('Show');

    expect(user.getPathname()).toMatch(/\/adding$/);
  });

  it('stays on the Groups tab', async () => {
    const user = await failAdding();

    await user.advanceTime(15_000);

    expect(screen.getByText('1 device not added')).toBeOnTheScreen();
  });

  it('shows in the result of Check devices', async () => {
    const user = await failAdding('check-devices');

    await user.press('Check all devices');

    await user.waitForText('1 device not saved');
  });

  it('leaves the queue when the user leaves the device out', async () => {
    const user = await failAdding('adding');

    await user.press('Leave out 1 device');

    expect(screen.getByText('All 2 are ready')).toBeOnTheScreen();
  });
});

describe('a zone that is large enough to be tuned', () => {
  async function createFloor() {
    const kinds = Array<NodeKind>(41).fill('fixtureWithoutSensor');
    const { site, phone } = await createCommissionedGroup(kinds);
    const { session } = phone;
    const openScreen = (...segments: string[]) =>
      renderApp(site, phone, getZonePath(session.zoneId, ...segments));
    return { site, session, openScreen };
  }

  it('asks before it is left, until tuning has finished', async () => {
    const user = await (await createFloor()).openScreen();

    await user.press('Back');

    await user.waitForText('Network tuning isn’t finished');
  });

  it('mentions the tuning when it is left with a device that was not added', async () => {
    const { site, session, openScreen } = await createFloor();
    const node = site.mesh.addNode('fixture');
    node.cutPower();
    session.addQueue.add([{ uuid: node.uuid, typeHint: 'fixture' }], { groupId: null });
    const user = await openScreen();

    await user.press('Back');

    await user.waitForText(/Network tuning isn’t finished either/);
  });

  it('is not called saved until tuning has finished', async () => {
    const { session, openScreen } = await createFloor();
    const user = await openScreen('more');
    expect(screen.getByText('Tuning the network')).toBeOnTheScreen();

    await user.waitUntil(() => session.tuner.isIdle);

    await user.waitForText('Everything is saved');
  });

  it('says on a group why its lights are waiting', async () => {
    const { site, session, openScreen } = await createFloor();
    await site.clock.waitUntil(() => session.sync.counts.waiting > 10);

    await openScreen('groups', session.groups.list[0].id);

    expect(screen.getByText(/waiting · tuning the network$/)).toBeOnTheScreen();
  });
});
