import {
  findModelAddress,
  isBatteryPowered,
  isLight,
  listButtons,
} from '../../src/domain/devices/capabilities';
import { getLightCapabilities } from '../../src/domain/devices/lightCapabilities';
import { findLightAddress } from '../../src/domain/planning/lightInputs';
import { listNodeDevices } from '../../src/domain/records/selectors';
import { ModelId } from '../../src/mesh/models';
import { SHIPPING_PRODUCTS } from '../fakes/mesh/shippingProducts';
import { createCommissionedGroup } from '../support/commissionedGroup';

const RELAY = { type: 'fixture', outputElements: [0], canDim: false, canChangeCct: false };
const DIMMER = { ...RELAY, canDim: true };
const TUNABLE = { ...DIMMER, canChangeCct: true };
const SWITCH = { type: 'wallSwitch' };
const NOTHING = {
  outputElements: [],
  buttonElements: [],
  motionElements: [],
  controllerElement: null,
  canDim: false,
  canChangeCct: false,
  isBatteryPowered: false,
};

const EXPECTED = {
  'steinel-l840-sc': { ...DIMMER, motionElements: [2], controllerElement: 1 },
  'jung-2gang-two-loads': { ...RELAY, outputElements: [0, 1], buttonElements: [2, 3] },
  'jung-1gang-switch': { ...RELAY, buttonElements: [1] },
  'jung-1gang-switch-two-keys': { ...RELAY, buttonElements: [1, 2] },
  'jung-2gang-switch': { ...RELAY, buttonElements: [1, 2] },
  'jung-2gang-switch-four-keys': { ...RELAY, buttonElements: [1, 2, 3, 4] },
  'jung-2gang-dali': { ...TUNABLE, buttonElements: [2, 3] },
  'jung-1gang-dali': { ...TUNABLE, buttonElements: [2, 3] },
  'jung-mini-actuator': { ...RELAY, buttonElements: [1, 2] },
  'jung-extension-rocker': { ...SWITCH, buttonElements: [0] },
  'jung-extension-two-keys': { ...SWITCH, buttonElements: [0, 1] },
  'jung-extension-four-keys': { ...SWITCH, buttonElements: [0, 1, 2, 3] },
  'jung-socket': { ...RELAY, buttonElements: [1] },
  'jung-gateway': { type: 'bridge' },
  'haefele-not-activated': { type: 'unsupported' },
  'haefele-two-output-box': { ...DIMMER, outputElements: [0, 1] },
  // Its clients are beside the lightness, as those of a dimmer with a wired input are.
  'sunricher-exit-sign': { ...DIMMER, buttonElements: [0], controllerElement: 1 },
  'sunricher-keypad-mains': { ...SWITCH, buttonElements: [0, 1, 2, 3, 4, 5, 6, 7] },
  'ledvance-a19': TUNABLE,
  'tuya-cct-bulb': TUNABLE,
};

const KINDS = Object.keys(SHIPPING_PRODUCTS);
const listKinds = (isMatch) => KINDS.filter((kind) => isMatch(EXPECTED[kind]));

/** The product in one group with a light that has no sensor, over the real stack. */
async function addProduct(kind) {
  const { site, phone, nodes, groupId, deviceIds } = await createCommissionedGroup(
    ['fixtureWithoutSensor', kind],
    { transport: 'ble' },
  );
  const { session } = phone;
  const devices = listNodeDevices(session.data, deviceIds[1]);
  return {
    ...{ site, phone, session, devices, groupId, otherLight: nodes[0], node: nodes[1] },
    target: { type: 'group', id: groupId },
    getOutputs: () => nodes[1].outputs.map((output) => output.getLight()),
    waitForFade: () => site.clock.advanceTime(20_000),
  };
}

function describeCapabilities(devices) {
  const [primary] = devices;
  const getIndex = (address) => address - primary.node.unicastAddress;
  const lcAddress = findModelAddress(primary, ModelId.lcServer);
  const { canDim, canChangeCct } = getLightCapabilities(primary);
  return {
    type: primary.type,
    outputElements: devices.filter(isLight).map(findLightAddress).map(getIndex),
    buttonElements: devices.flatMap(listButtons).map((button) => getIndex(button.elementAddress)),
    motionElements: primary.sensors.flatMap(({ kind, elementIndex }) =>
      kind === 'motion' ? elementIndex : [],
    ),
    controllerElement: lcAddress === undefined ? null : getIndex(lcAddress),
    canDim,
    canChangeCct,
    isBatteryPowered: isBatteryPowered(primary),
  };
}

test.each(KINDS)('%s is added as what it is', async (kind) => {
  const { devices } = await addProduct(kind);

  expect(describeCapabilities(devices)).toEqual({ ...NOTHING, ...EXPECTED[kind] });
});

test.each(KINDS)('%s passes Check devices', async (kind) => {
  const { site, session, devices } = await addProduct(kind);

  await site.clock.resolvePromise(session.deviceCheck.checkZone('full'));

  for (const { id } of devices) {
    expect(session.diagnostics.listFindings(id)).toEqual([]);
    expect(session.sync.getProgress(id).status).toBe('saved');
  }
});

test.each(listKinds(({ type }) => type === 'fixture'))(
  '%s follows its group on and off',
  async (kind) => {
    const { session, target, getOutputs, waitForFade } = await addProduct(kind);

    for (const isOn of [true, false]) {
      session.lights.setOn(target, isOn);
      await waitForFade();

      for (const { level } of getOutputs()) expect(level > 0).toBe(isOn);
    }
  },
);

test.each(listKinds(({ canDim }) => canDim))('%s dims with its group', async (kind) => {
  const { session, target, devices, getOutputs, waitForFade } = await addProduct(kind);

  session.lights.setLevel(target, 40);
  await waitForFade();

  for (const { level } of getOutputs()) expect(level).toBe(40);
  for (const { id } of devices) expect(session.live.getDevice(id).level).toBe(40);
});

test.each(listKinds(({ canChangeCct }) => canChangeCct))(
  '%s changes colour with its group',
  async (kind) => {
    const { session, target, getOutputs, waitForFade } = await addProduct(kind);
    session.lights.setLevel(target, 40);
    await waitForFade();

    session.lights.setCct(target, 3000);
    await waitForFade();

    expect(getOutputs()).toMatchObject([{ level: 40, cctK: 3000 }]);
  },
);

test.each(listKinds(({ type }) => type === 'wallSwitch'))(
  '%s switches its room with the phone away',
  async (kind) => {
    const { site, phone, node, otherLight, waitForFade } = await addProduct(kind);
    await site.disconnectPhone(phone);

    node.pressButton(1);
    await waitForFade();

    expect(otherLight.getLight().level).toBe(100);
  },
);

test.each(listKinds(({ type }) => type !== 'wallSwitch'))(
  '%s gets no button binding by default',
  async (kind) => {
    const { session } = await addProduct(kind);

    expect(session.data.bindings.size).toBe(0);
  },
);

test('steinel-l840-sc follows its own sensor with the phone away', async () => {
  const { site, phone, session, groupId, node, waitForFade } = await addProduct('steinel-l840-sc');
  const { occupancyTimeoutS, turnOnLevel } = session.data.groups.get(groupId);
  await site.disconnectPhone(phone);

  node.triggerMotion();
  await waitForFade();
  const occupiedLevel = node.getLight().level;
  await site.clock.advanceTime(occupancyTimeoutS * 1000);

  expect([occupiedLevel, node.getLight().level]).toEqual([turnOnLevel, 0]);
});

test('each output of haefele-two-output-box has a level of its own', async () => {
  const { session, devices, getOutputs, waitForFade } = await addProduct('haefele-two-output-box');

  session.lights.setLevel({ type: 'device', id: devices[0].id }, 20);
  session.lights.setLevel({ type: 'device', id: devices[1].id }, 70);
  await waitForFade();

  expect(getOutputs()).toMatchObject([{ level: 20 }, { level: 70 }]);
  expect(devices.map(({ id }) => session.live.getDevice(id).level)).toEqual([20, 70]);
});

test('each output of jung-2gang-two-loads recalls its own part of a scene', async () => {
  const product = await addProduct('jung-2gang-two-loads');
  const { site, phone, session, devices, groupId } = product;
  const hallId = session.groups.create('Hall');
  session.devices.move([devices[1].id], hallId);
  const entries = [
    { groupId, level: 0, cctK: 3000 },
    { groupId: hallId, level: 100, cctK: 3000 },
  ];
  const sceneId = session.scenes.create({ name: 'Night', entries });
  await site.waitForSync(phone);
  session.lights.setOn(product.target, true);
  await product.waitForFade();

  await site.clock.resolvePromise(session.scenes.recall(sceneId));
  await product.waitForFade();

  expect(product.getOutputs()).toMatchObject([{ level: 0 }, { level: 100 }]);
});
