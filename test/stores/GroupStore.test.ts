import { createCommissionedGroup } from '../support/commissionedGroup';
import { createTestSite, findDevice } from '../support/testSite';

async function createZone() {
  const { phone, nodes, groupId } = await createCommissionedGroup([
    'fixture',
    'ceilingSensor',
    'wallSwitch',
  ]);
  const [fixture, sensor, wallSwitch] = nodes.map((node) => findDevice(phone, node));
  const { groups, data } = phone.session;
  return { groups, data, groupId, fixture, sensor, wallSwitch };
}

it('refuses a name that another group has, in any case', async () => {
  const { groups } = await createZone();
  expect(() => groups.create(' OFFICE ')).toThrow('duplicateGroupName');
});

it('keeps the sensors of a group when a light is removed from it', async () => {
  const { groups, groupId, fixture, sensor, wallSwitch } = await createZone();
  groups.changeMembers(groupId, { addedIds: [], removedIds: [fixture.id] });
  expect(groups.getMembers(groupId).map(({ id }) => id)).toEqual([sensor.id, wallSwitch.id]);
});

it('keeps the first group of a light as the one that sets its sensor behaviour', async () => {
  const { groups, data, groupId, fixture } = await createZone();
  const secondGroupId = groups.create('Windows');
  groups.changeMembers(secondGroupId, { addedIds: [fixture.id], removedIds: [] });
  expect(data.devices.get(fixture.id).groupIds).toEqual([groupId, secondGroupId]);
});

it('binds a four-button switch to on, off, dim up and dim down in a group without sensors', async () => {
  const { phone } = await createCommissionedGroup(['fixtureWithoutSensor', 'wallSwitch']);
  const actions = [...phone.session.data.bindings.values()].map(({ action }) => action);
  expect(actions).toEqual(['on', 'off', 'dimUp', 'dimDown']);
});

it('unbinds a switch that leaves the group', async () => {
  const { groups, data, groupId, wallSwitch } = await createZone();
  groups.changeMembers(groupId, { addedIds: [], removedIds: [wallSwitch.id] });
  expect(data.bindings.size).toBe(0);
});

it('deletes the bindings to a deleted group', async () => {
  const { groups, data, groupId } = await createZone();
  groups.delete(groupId);
  expect(data.bindings.size).toBe(0);
});

it('keeps the devices of a deleted group in the zone, ungrouped', async () => {
  const { groups, data, groupId } = await createZone();
  groups.delete(groupId);
  expect([...data.devices.values()].map(({ groupIds }) => groupIds)).toEqual([[], [], []]);
});

it('reports a group that was left in manual when the zone reopens', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const groupId = await site.commissionGroup(phone, 'Office', [site.mesh.addNode('fixture')]);
  const { zoneId, lights } = phone.session;
  lights.setLevel({ type: 'group', id: groupId }, 50);
  await site.disconnectPhone(phone);
  const { groups } = phone.restart().app.openZone(zoneId);
  expect(groups.getControlMode(groupId)).toBe('manual');
});
