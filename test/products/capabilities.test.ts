import { listButtons } from '../../src/domain/devices/capabilities';
import { getFirmwareProfile } from '../../src/domain/devices/firmwareProfile';
import { ModelId, NlcProfileId } from '../../src/mesh/models';
import { createCommissionedGroup } from '../support/commissionedGroup';
import { createTestSite } from '../support/testSite';

const FOUNDATION = ['configurationServer', 'healthServer'];
const DIMMER = ['onOffServer', 'levelServer', 'lightnessServer'];

function createElement(modelNames, hardware = {}) {
  return { sigModelIds: modelNames.map((name) => ModelId[name]), vendorModelIds: [], ...hardware };
}

function createProfile(name, ...elementIndexes) {
  return { profileId: NlcProfileId[name], elementIndexes };
}

async function addDevice(kind, nodeOptions) {
  const { phone, deviceIds } = await createCommissionedGroup([kind], {
    transport: 'ble',
    nodeOptions,
  });
  return phone.session.data.devices.get(deviceIds[0]);
}

describe('Composition Data page 2', () => {
  test('is stored with the composition', async () => {
    const profiles = [
      createProfile('lightnessController', 0, 1),
      createProfile('energyMonitor', 0),
    ];

    const device = await addDevice('dimmableFixture', { profiles, hasCompositionPage1: true });

    expect(device.node.composition.profiles).toEqual(profiles);
  });

  test('may be missing on a node that has page 1', async () => {
    const device = await addDevice('dimmableFixture', { hasCompositionPage1: true });

    expect(device.node.composition.elements).toHaveLength(2);
  });

  test('gives a lightness controller 32 subscriptions, where its maker’s SDK has 8', async () => {
    const profiles = [createProfile('lightnessController', 0, 1)];

    const device = await addDevice('dimmableFixture', { companyId: 0x0211, profiles });

    expect(getFirmwareProfile(device.node).subscriptionCapacity).toBe(32);
  });

  test('makes an occupancy sensor with a Scene Client a sensor', async () => {
    const sensor = { sensorProperties: ['motionPct'] };
    const elements = [createElement([...FOUNDATION, 'sensorServer', 'sceneClient'], sensor)];
    const profiles = [createProfile('occupancySensor', 0)];

    const device = await addDevice('ceilingSensor', { elements, profiles });

    expect([device.type, listButtons(device)]).toEqual(['ceilingSensor', []]);
  });

  test('finds a dimming control on the element of a controller', async () => {
    const elements = [
      createElement([...FOUNDATION, ...DIMMER]),
      createElement(['onOffServer', 'lcServer', 'lcSetupServer', 'levelClient']),
    ];
    const profiles = [
      createProfile('lightnessController', 0, 1),
      createProfile('dimmingControl', 1),
    ];

    const device = await addDevice('dimmableFixture', { elements, profiles });

    expect(listButtons(device)).toHaveLength(1);
  });
});

describe('the sensors decide the type', () => {
  test('of a keypad with a thermometer', async () => {
    const elements = [createElement([...FOUNDATION, 'sensorServer', 'onOffClient', 'levelClient'])];

    const device = await addDevice('wallSwitch', { elements });

    expect(device).toMatchObject({ type: 'wallSwitch', name: expect.stringMatching(/^Switch /) });
  });

  test('of a thermometer', async () => {
    const elements = [createElement([...FOUNDATION, 'sensorServer'])];

    expect(await addDevice('ceilingSensor', { elements })).toMatchObject({ type: 'unsupported' });
  });
});

describe('a Sensor Server that ignores Descriptor Get', () => {
  test('is known by its readings', async () => {
    const device = await addDevice('fixture', { ignoredOpcodes: ['SENSOR_DESCRIPTOR_GET'] });

    expect(device.sensors.map(({ kind }) => kind)).toEqual(['motion', 'lux']);
  });

  test('is left out if it has no readings either', async () => {
    const ignoredOpcodes = ['SENSOR_DESCRIPTOR_GET', 'SENSOR_GET'];

    expect(await addDevice('fixture', { ignoredOpcodes })).toMatchObject({ sensors: [] });
  });

  test('is not assumed of a node that has lost power', async () => {
    const site = createTestSite({ transport: 'fake' });
    const phone = site.createPhoneWithZone();
    await site.addDevices(phone, [site.mesh.addNode('onOffFixture')]);
    const node = site.mesh.addNode('fixture', { ignoredOpcodes: ['SENSOR_DESCRIPTOR_GET'] });
    site.mesh.onPhonePacket(({ message }) => {
      if (message.opcode === 'SENSOR_DESCRIPTOR_GET') node.cutPower();
    });

    await expect(site.addDevices(phone, [node])).rejects.toThrow(/failed in step/);
    expect(node.isPowered).toBe(false);
  });
});
