import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createCommissionedGroup } from '../../support/commissionedGroup';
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
