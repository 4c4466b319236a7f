import { ModelId } from '../../../src/mesh/models';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice, TRANSPORT_KINDS } from '../../support/testSite';

describe.each(TRANSPORT_KINDS)('DeviceRemoval over the %s transport', (transport) => {
  async function createRoom() {
    const room = await createCommissionedGroup(['wallSwitch', 'oneElementFixture'], { transport });
    const [switchDeviceId, fixtureId] = room.deviceIds;
    return { ...room, switchDeviceId, fixtureId, removal: room.phone.session.removal };
  }

  it('removes every device, the connected proxy included', async () => {
    const { site, phone, nodes, switchDeviceId, fixtureId, removal } = await createRoom();

    await site.clock.resolvePromise(removal.remove(fixtureId));
    await site.clock.resolvePromise(removal.remove(switchDeviceId));

    expect(phone.session.data.devices.size).toBe(0);
    expect(nodes.map((node) => node.isProvisioned)).toEqual([false, false]);
  });

  it('clears the publication of a button whose fixture was removed', async () => {
    const { site, phone, nodes, switchDeviceId, fixtureId, removal } = await createRoom();
    phone.session.switches.bind({
      switchDeviceId,
      button: 1,
      targetType: 'fixture',
      targetId: fixtureId,
      action: 'on',
    });
    await site.waitForSync(phone);

    await site.clock.resolvePromise(removal.remove(fixtureId));
    await site.waitForSync(phone);

    expect(nodes[0].getPublication(ModelId.onOffClient, 0)?.publishAddress ?? 0).toBe(0);
  });

  it('re-adds a force-removed light to its group when it answers again', async () => {
    const { site, phone, nodes, groupId, fixtureId, removal } = await createRoom();
    nodes[1].cutPower();
    removal.forceRemove(fixtureId);
    await site.clock.advanceTime(30_000);
    expect(phone.session.data.devices.has(fixtureId)).toBe(false);

    nodes[1].restorePower();
    await site.clock.advanceTime(150_000);

    expect(findDevice(phone, nodes[1])).toMatchObject({
      node: { state: 'active' },
      groupIds: [groupId],
    });
  });

  it('re-adds a force-removed switch when its button is pressed', async () => {
    const { site, phone, nodes, switchDeviceId, removal } = await createRoom();
    removal.forceRemove(switchDeviceId);
    expect(phone.session.data.devices.has(switchDeviceId)).toBe(false);

    nodes[0].pressButton(1);
    await site.clock.advanceTime(2000);

    expect(phone.session.data.devices.has(switchDeviceId)).toBe(true);
    expect(phone.session.switches.listButtons(switchDeviceId)[0].targetName).toBe('Office');
  });
});
