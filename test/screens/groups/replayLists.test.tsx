import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { renderApp } from '../../support/renderApp';

it('clears the memory of a group whose lists are full of removed sensors', async () => {
  const { site, phone, nodes, groupId } = await createCommissionedGroup(['fixture', 'fixture'], {
    nodeOptions: { replayListSize: 4 },
  });
  const { session } = phone;
  for (const sensor of site.mesh.addNodes('ceilingSensor', 2)) {
    const [{ id }] = await site.addDevices(phone, [sensor], groupId);
    session.devices.move([id], null);
  }
  const addresses = nodes.map(({ address }) => address);
  const user = await renderApp(site, phone, getZonePath(session.zoneId, 'groups', groupId));

  await user.press('Clear memory');
  expect(screen.getByText('Clear the memory of 2 lights?')).toBeOnTheScreen();
  await user.press('Clear memory');
  await user.waitForText('Devices added');

  expect(screen.queryByText('Memory is full')).toBeNull();
  expect(nodes.filter(({ address }) => addresses.includes(address))).toEqual([]);
});

it('clears the memory that a confirmed replacement needs', async () => {
  const { site, phone, nodes, groupId } = await createCommissionedGroup(['fixture'], {
    nodeOptions: { replayListSize: 3 },
  });
  const { session } = phone;
  const [moved] = await site.addDevices(phone, [site.mesh.addNode('ceilingSensor')], groupId);
  session.devices.move([moved.id], null);
  const [sensor] = await site.addDevices(phone, [site.mesh.addNode('ceilingSensor')], groupId);
  site.mesh.addNode('ceilingSensor');
  const { address } = nodes[0];
  const user = await renderApp(site, phone, getZonePath(session.zoneId, 'devices', sensor.id));

  for (const name of ['Device options', /^Replace sensor/]) await user.press(name);
  await user.advanceTime(2000);
  for (const name of [/^Ceiling sensor, /, /^Replace with/]) await user.press(name);
  expect(screen.getByText(/the memory of 1 light is then cleared/)).toBeOnTheScreen();
  await user.press('Replace');
  await user.waitForText('Device replaced');

  expect(nodes[0].address).not.toBe(address);
});

it('lets a phone that a light ignores take the earlier phone’s place', async () => {
  const { site, phone, groupId } = await createCommissionedGroup(['oneElementFixture'], {
    nodeOptions: { replayListSize: 1 },
  });
  const { zoneId } = phone.session;
  const file = await exportZoneFile(site, phone);
  await site.disconnectPhone(phone);
  const reinstalled = site.createPhone();
  await importAndOpenZone(site, reinstalled, file);
  await site.clock.advanceTime(30_000);
  const user = await renderApp(site, reinstalled, getZonePath(zoneId, 'groups', groupId));

  await user.press('Take the earlier phone’s place');
  await user.press('Take its place');
  await user.advanceTime(3000);

  expect(screen.queryByText('Ignores this phone')).toBeNull();
  expect(reinstalled.session.live.getGroup(groupId).level).not.toBeNull();
});
