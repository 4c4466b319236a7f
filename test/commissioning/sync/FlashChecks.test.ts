import { ModelId } from '../../../src/mesh/models';
import { createTestRoom, MINUTE_MS } from '../../support/testRoom';

it.each([
  ['at once', 100],
  ['after a minute', MINUTE_MS],
])(
  'sends again a subscription that a power cut took, when the power returns %s',
  async (_, outageMs) => {
    const office = await createTestRoom({ transport: 'ble' });
    const { session, clock } = office;
    const light = office.lights[1];
    const floorId = session.groups.create('Floor');
    session.groups.changeMembers(floorId, {
      addedIds: [office.getDeviceId(light)],
      removedIds: [],
    });
    await clock.resolvePromise(session.sync.waitForZone());

    light.cutPower();
    await clock.advanceTime(outageMs);
    light.restorePower();
    await clock.advanceTime(2 * MINUTE_MS);

    const { groupAddress } = session.data.groups.get(floorId);
    expect(light.listSubscriptions(ModelId.ctlServer)).toContain(groupAddress);
  },
);

it.each(['fixture', 'batteryCeilingSensor'])(
  'configures again a %s that lost power straight after it was added',
  async (kind) => {
    const office = await createTestRoom({ transport: 'ble' });
    const { session, clock, groupId } = office;
    const node = office.site.mesh.addNode(kind);
    session.addQueue.add([{ uuid: node.uuid, typeHint: null }], { groupId });
    await clock.waitUntil(() => !session.addQueue.isRunning);

    node.cutPower();
    node.restorePower();
    await clock.advanceTime(2 * MINUTE_MS);

    node.wake();
    expect(await clock.resolvePromise(session.sync.readBack(office.getDeviceId(node)))).toEqual([]);
  },
);

describe('a change that a power cut took just before the app ended', () => {
  async function loseChange(members: (lightId: string) => [string[], string[]]) {
    const office = await createTestRoom();
    const { session, clock, phone } = office;
    const light = office.lights[1];
    const floorId = session.groups.create('Floor');
    const [addedIds, removedIds] = members(office.getDeviceId(light));
    session.groups.changeMembers(floorId, { addedIds, removedIds: [] });
    session.groups.changeMembers(office.groupId, { addedIds: [], removedIds });
    await clock.resolvePromise(session.sync.waitForZone());
    light.cutPower();
    light.restorePower();

    phone.restart().app.openZone(session.zoneId);
    await clock.advanceTime(2 * MINUTE_MS);

    const { groups } = session.data;
    const subscriptions = light.listSubscriptions(ModelId.ctlServer);
    return { subscriptions, floor: groups.get(floorId), room: groups.get(office.groupId) };
  }

  it('is sent again after the restart', async () => {
    const { subscriptions, floor } = await loseChange((lightId) => [[lightId], []]);

    expect(subscriptions).toContain(floor.groupAddress);
  });

  it('is sent again if it was a removal', async () => {
    const { subscriptions, room } = await loseChange((lightId) => [[], [lightId]]);

    expect(subscriptions).not.toContain(room.groupAddress);
  });
});
