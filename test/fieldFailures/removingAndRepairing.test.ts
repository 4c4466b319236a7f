import { createCommissionedGroup } from '../support/commissionedGroup';
import { findDevice } from '../support/testSite';

async function createRoom(platform: 'ios' | 'android' = 'ios') {
  const { site, phone, nodes, groupId, deviceIds } = await createCommissionedGroup(
    ['fixture', 'fixture'],
    { transport: 'ble', platform },
  );
  const [light] = nodes;
  const [deviceId] = deviceIds;
  const remove = (id: string) => site.clock.resolvePromise(phone.session.removal.remove(id));
  return { site, phone, light, groupId, deviceId, remove };
}

describe('a device that is added again', () => {
  it('gets a new address each time, so that its fixture accepts its messages', async () => {
    const { site, phone, light, groupId, remove } = await createRoom();
    const wallSwitch = site.mesh.addNode('wallSwitch');
    const addresses = new Set<number>();
    const levels = [];

    for (const button of [1, 2, 1]) {
      const [device] = await site.addDevices(phone, [wallSwitch], groupId);
      addresses.add(device.node.unicastAddress);
      wallSwitch.pressButton(button);
      await site.clock.advanceTime(10_000);
      levels.push(light.getLight().level);
      await remove(device.id);
    }

    expect(addresses.size).toBe(3);
    expect(levels).toEqual([100, 0, 100]);
  });

  it('is added although the phone has cached its old GATT table', async () => {
    const { site, phone, light, groupId, deviceId, remove } = await createRoom('android');
    await remove(deviceId);

    const [device] = await site.addDevices(phone, [light], groupId);

    expect(device.node.state).toBe('active');
  });
});

describe('a reset without a status', () => {
  it('counts as confirmed when the node advertises as unprovisioned', async () => {
    const { phone, light, deviceId, remove } = await createRoom();
    light.addFault({ effect: 'dropReply', opcode: 'CONFIG_NODE_RESET' });

    expect(await remove(deviceId)).toBe('removed');
    expect(phone.session.data.devices.has(deviceId)).toBe(false);
  });

  it('ends as unconfirmed after 10 s for an unpowered node, which stays in the zone', async () => {
    const { site, phone, light, deviceId, remove } = await createRoom();
    light.cutPower();
    const startMs = site.clock.getTimeMs();

    expect(await remove(deviceId)).toBe('unconfirmed');
    expect(site.clock.getTimeMs() - startMs).toBe(10_000);
    expect(findDevice(phone, light).node.state).toBe('active');
  });
});

describe('a fixture that has lost its configuration', () => {
  it('follows its group again after a check and a repair', async () => {
    const { site, phone, light, groupId, deviceId } = await createRoom();
    const { diagnostics, deviceCheck } = phone.session;
    light.clearBindings();

    await site.clock.resolvePromise(deviceCheck.checkZone());
    diagnostics.repair([deviceId]);
    await site.waitForSync(phone);
    const dst = phone.session.data.groups.get(groupId)?.groupAddress ?? 0;
    const params = { level: 40, cctK: 3000 };
    void phone.services.transport.send({ dst, opcode: 'LIGHT_CTL_SET', params });
    await site.clock.advanceTime(2000);

    expect(light.getLight()).toMatchObject(params);
  });
});
