// Zephyr's lighting sample and ESP-IDF (pull request 12501) give every model its own list.
import { ModelId } from '../../src/mesh/models';
import { createTestRoom } from '../support/testRoom';

const SEPARATE_LISTS = { sharesSubscriptions: false };

function createRoom(kinds = ['fixtureWithoutSensor']) {
  return createTestRoom({ transport: 'ble', kinds, nodeOptions: SEPARATE_LISTS });
}

function listLightSubscriptions(light) {
  const modelIds = [ModelId.ctlServer, ModelId.lightnessServer, ModelId.onOffServer];
  return modelIds.map((modelId) => light.listSubscriptions(modelId));
}

describe('row 9: the models share no subscriptions', () => {
  test('a light follows a slider while it is still being dragged', async () => {
    const { clock, session, groupId, getLevels } = await createRoom();

    for (let stepCount = 0; stepCount < 10; stepCount++) {
      session.lights.setLevel({ type: 'group', id: groupId }, 40);
      await clock.advanceTime(100);
    }

    expect(getLevels()).toEqual([40]);
  });

  test('a dim button works with the phone away', async () => {
    const office = await createRoom(['fixtureWithoutSensor', 'wallSwitch']);
    const { clock, session, groupId, nodes, getLevels } = office;
    session.switches.bind({
      switchDeviceId: office.getDeviceId(nodes[1]),
      button: 3,
      targetType: 'group',
      targetId: groupId,
      action: 'dimUp',
    });
    await office.disconnectPhone();

    nodes[1].pressButton(3);
    await clock.advanceTime(2000);

    expect(getLevels()[0]).toBeGreaterThan(0);
  });

  test('every model leaves the previous group when the light moves', async () => {
    const { session, lights, getDeviceId, waitForSync } = await createRoom();
    const hallId = session.groups.create('Hall');

    session.devices.move([getDeviceId(lights[0])], hallId);
    await waitForSync();

    const { groupAddress } = session.data.groups.get(hallId);
    expect(listLightSubscriptions(lights[0])).toEqual(Array(3).fill([groupAddress]));
  });

  test('a light that was added without a group is subscribed when it joins one', async () => {
    const { site, clock, phone, session, groupId, waitForSync } = await createRoom();
    const light = site.mesh.addNode('fixtureWithoutSensor', SEPARATE_LISTS);
    const [device] = await site.addDevices(phone, [light]);

    session.devices.move([device.id], groupId);
    await clock.advanceTime(3000);
    await waitForSync();

    const { groupAddress } = session.data.groups.get(groupId);
    expect(listLightSubscriptions(light)).toEqual(Array(3).fill([groupAddress]));
  });

  test('a light that shares its list gets one subscription for a group', async () => {
    const { session, lights, getDeviceId } = await createTestRoom({
      transport: 'ble',
      kinds: ['fixtureWithoutSensor'],
    });

    const plan = session.sync.getPlan(getDeviceId(lights[0]));

    expect(plan.list('subscription')).toMatchObject([{ modelId: ModelId.ctlServer }]);
  });
});
