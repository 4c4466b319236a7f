import { bindDimming } from '../../support/bindDimming';
import { createTestRoom } from '../../support/testRoom';

/** "Floor" has no sensors of its own, and holds the lights of "Office" and a wall switch. */
async function createFloor() {
  const { site, phone, session, lights, getDeviceId } = await createTestRoom();
  const floorId = session.groups.create('Floor');
  session.groups.changeMembers(floorId, { addedIds: lights.map(getDeviceId), removedIds: [] });
  await site.addDevices(phone, [site.mesh.addNode('wallSwitch')], floorId);
  bindDimming(session, floorId);
  return { session, floorId };
}

describe("a group whose lights follow another group's sensors", () => {
  it('reports the nightly return that its dim buttons cause', async () => {
    const { session } = await createFloor();

    expect(session.workingHours.returnGroups.standby).toMatchObject([{ name: 'Office' }]);
  });

  it('draws its circadian curve as under automatic control', async () => {
    const { session, floorId } = await createFloor();

    expect(session.circadian.isAutomatic(floorId)).toBe(true);
  });
});
