import { createTestSite } from '../support/testSite';

async function createZone() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const groupId = phone.session.groups.create('Kitchen');
  const [light] = await site.addDevices(phone, [site.mesh.addNode('fixture')], groupId);
  const [wallSwitch, bridge] = await site.addDevices(phone, [
    site.mesh.addNode('wallSwitch'),
    site.mesh.addNode('bridge'),
  ]);
  return { devices: phone.session.devices, light, wallSwitch, bridge };
}

describe('DeviceStore', () => {
  it("finds a device by words of its name and its group's name", async () => {
    const { devices, light } = await createZone();

    expect(devices.listDeviceIds('all', ' KITCHEN fixt')).toEqual([light.id]);
  });

  it.each(['0x0001', '1', '1 (0x0001)'])('finds a device first by its address %s', async (text) => {
    const { devices, light, bridge } = await createZone();
    devices.rename(light.id, 'Pendant');
    devices.rename(bridge.id, 'Bridge 1');

    expect(devices.listDeviceIds('all', text)[0]).toBe(light.id);
  });

  it('lists a name that was typed whole before those with the same words', async () => {
    const { devices, light, wallSwitch, bridge } = await createZone();
    devices.rename(wallSwitch.id, 'Aisle 1 Light 3');
    devices.rename(bridge.id, 'Aisle 3 Light 12');
    devices.rename(light.id, 'Aisle 3 Light 1');

    const deviceIds = devices.listDeviceIds('all', 'aisle 3  light 1');

    expect(deviceIds).toEqual([light.id, bridge.id, wallSwitch.id]);
  });

  it('finds no device by a part of an address', async () => {
    const { devices, light } = await createZone();
    expect(devices.listDeviceIds('all', '0x0001')).toEqual([light.id]);

    expect(devices.listDeviceIds('all', 'x00')).toEqual([]);
  });

  it('lists as ungrouped only the devices that belong in a group', async () => {
    const { devices, wallSwitch } = await createZone();

    expect(devices.listDeviceIds('ungrouped')).toEqual([wallSwitch.id]);
  });

  it("stores a bridge's network details once it has been added", async () => {
    const { devices, bridge } = await createZone();

    expect(devices.getStatus(bridge.id).bridgeInfo?.ip).toBe('192.168.1.42');
  });
});
