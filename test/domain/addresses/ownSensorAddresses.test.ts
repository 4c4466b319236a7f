import { GROUP_SPACE } from '../../../src/domain/addresses/allocation';
import { assignOwnSensorAddresses } from '../../../src/domain/addresses/ownSensorAddresses';
import { createTestRoom } from '../../support/testRoom';

async function createZone() {
  const { session, groupId } = await createTestRoom({
    kinds: ['twoElementFixture', 'twoElementFixture', 'fixture'],
  });
  return { data: session.data, group: session.data.groups.get(groupId) };
}

it('gives an address only to the lights that drop their own status', async () => {
  const { data } = await createZone();

  expect([...assignOwnSensorAddresses(data, GROUP_SPACE).values()].sort()).toEqual([
    0xfefb, 0xfefd,
  ]);
});

it('skips the addresses of a group from another phone', async () => {
  const { data, group } = await createZone();
  const addresses = { groupAddress: 0xfefb, controlAddress: 0xfefc, sensorAddress: 0xfefd };
  const groups = new Map([[group.id, { ...group, ...addresses }]]);

  const assigned = assignOwnSensorAddresses({ devices: data.devices, groups }, GROUP_SPACE);

  expect([...assigned.values()].sort()).toEqual([0xfef9, 0xfefa]);
});
