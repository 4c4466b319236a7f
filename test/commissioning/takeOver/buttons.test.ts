// JUNG HOME's links are those of ernetas/junghome-bt-mesh@14609d97d302, docs/network-topology.md.
// The Häfele box is that of dasimon135/ha-bluetooth-mesh, issue 30.
import { findIdByName } from '../../../dev/scenarios/sitePlan';
import { ModelId } from '../../../src/mesh/models';
import { ForeignSite, publishModel, subscribeModel } from '../../support/foreignSite';
import { takeOverDevices } from '../../support/takeOver';
import { findDevice, TRANSPORT_KINDS } from '../../support/testSite';

const JUNG_VENDOR_MODEL_ID = 0x0527_1013;
const TELINK_COMPANY_ID = 0x0211;

/** The output publishes its status to the first of `addresses`, its element group. */
function linkOutput(node, elementIndex: number, addresses: number[]): void {
  subscribeModel(node, elementIndex, ModelId.onOffServer, addresses);
  subscribeModel(node, elementIndex, ModelId.powerOnOffServer, addresses);
  publishModel(node, elementIndex, ModelId.onOffServer, addresses[0]);
}

function linkKey(node, elementIndex: number, address: number): void {
  subscribeModel(node, elementIndex, ModelId.onOffClient, [address]);
  publishModel(node, elementIndex, ModelId.onOffClient, address);
}

/** Presses the button, and returns the level of each output of the site. */
async function pressButton({ site }: ForeignSite, node, button: number): Promise<number[]> {
  node.pressButton(button);
  await site.clock.advanceTime(3000);
  const lights = site.mesh.nodes.filter(({ isLight }) => isLight);
  return lights.flatMap(({ outputs }) => outputs.map((output) => output.getLight().level));
}

function listGroupNames({ session: { data } }): string[][] {
  return [...data.devices.values()].map(({ groupIds }) =>
    groupIds.map((id) => data.groups.get(id).name).sort(),
  );
}

function createTwoLoads(transport?) {
  const rooms = { 0xc028: 'Hall', 0xc060: 'Porch', 0xc06a: 'Downstairs' };
  const foreign = new ForeignSite(rooms, transport);
  const node = foreign.addNode('jung-2gang-two-loads', 'Hall');
  linkOutput(node, 0, [0xc04d, 0xfef5, 0xc06a, 0xc060, 0xc028, 0xc059, 0xc05d]);
  linkOutput(node, 1, [0xc057, 0xfef5, 0xc06a, 0xc028, 0xc059, 0xc05d]);
  linkKey(node, 2, 0xc002);
  linkKey(node, 3, 0xc059);
  return { foreign, site: foreign.site, node };
}

function createLinkedRocker(transport?) {
  const foreign = new ForeignSite({ 0xc010: 'Living room', 0xc013: 'Dining area' }, transport);
  const rocker = foreign.addNode('jung-2gang-switch', 'Table');
  linkOutput(rocker, 0, [0xc029, 0xfef5, 0xc013, 0xc02f, 0xc010]);
  linkKey(rocker, 1, 0xc02a);
  subscribeModel(rocker, 1, ModelId.onOffClient, [0xc029]);
  linkKey(rocker, 2, 0xc069);
  const actuator = foreign.addNode('jung-mini-actuator', 'Wall');
  linkOutput(actuator, 0, [0xc069, 0xfef5, 0xc010]);
  return { foreign, site: foreign.site, rocker, actuator };
}

describe.each(TRANSPORT_KINDS)('over %s', (transport) => {
  test('each output of a node keeps its groups', async () => {
    const { foreign, site, node } = createTwoLoads(transport);
    const phone = await foreign.importZone();

    await takeOverDevices(site, phone);

    expect(listGroupNames(phone)).toEqual([
      ['Downstairs', 'Hall', 'Porch'],
      ['Downstairs', 'Hall'],
    ]);
    const listRooms = (index) => node.listSubscriptions(ModelId.onOffServer, index);
    expect(listRooms(0)).toEqual(expect.arrayContaining([0xc028, 0xc060, 0xc06a]));
    expect(listRooms(1)).toEqual(expect.arrayContaining([0xc028, 0xc06a]));
    expect(listRooms(1)).not.toContain(0xc060);
  });

  test('a key goes on switching both outputs of its node', async () => {
    const { foreign, site, node } = createTwoLoads(transport);
    const phone = await foreign.importZone();

    await takeOverDevices(site, phone);
    await site.disconnectPhone(phone);

    expect(await pressButton(foreign, node, 2)).toEqual([100, 100]);
  });

  test('a rocker goes on switching only the output of another node', async () => {
    const { foreign, site, rocker } = createLinkedRocker(transport);
    const phone = await foreign.importZone();

    const preview = await takeOverDevices(site, phone);
    await site.disconnectPhone(phone);

    expect(preview.kept).toContain('Table, button 2: Toggle Wall');
    expect(await pressButton(foreign, rocker, 2)).toEqual([0, 100]);
  });

  test('each strip of a box answers only its own group', async () => {
    const foreign = new ForeignSite({ 0xc006: 'Mirror', 0xc00b: 'Shelf' }, transport);
    const box = foreign.addNode('haefele-two-output-box', 'Box');
    for (const modelId of [ModelId.onOffServer, ModelId.lightnessServer]) {
      subscribeModel(box, 0, modelId, [0xc006]);
      subscribeModel(box, 1, modelId, [0xc00b]);
    }
    const phone = await foreign.importZone();
    const preview = await takeOverDevices(foreign.site, phone);

    const id = findIdByName(phone.session.data.groups, 'Shelf');
    phone.session.lights.setLevel({ type: 'group', id }, 40);
    await foreign.site.clock.advanceTime(500);

    expect([...preview.changed, ...preview.removed]).toEqual([]);
    expect(box.outputs.map((output) => output.getLight().level)).toEqual([0, 40]);
  });
});

test("a key that switches its node's own output is bound to that output", async () => {
  const { foreign, site, node } = createTwoLoads();
  linkKey(node, 2, 0xc057);
  const phone = await foreign.importZone();

  const preview = await takeOverDevices(site, phone);

  expect(preview.kept).toContain('Hall, button 1: Toggle Hall 2');
  expect(await pressButton(foreign, node, 1)).toEqual([0, 100]);
});

test('a key whose target is not in the database keeps its publication', async () => {
  const { foreign, site, node } = createTwoLoads();

  const preview = await takeOverDevices(site, await foreign.importZone());

  expect(preview.untouched).toContainEqual(expect.stringMatching(/^Hall, button 1: Still/));
  expect(node.getPublication(ModelId.onOffClient, 2).publishAddress).toBe(0xc002);
});

test('an address that no device sends to is removed, as the preview says', async () => {
  const { foreign, site, node } = createTwoLoads();

  const preview = await takeOverDevices(site, await foreign.importZone());

  expect(preview.removed).toEqual([expect.stringMatching(/^Unused links: /)]);
  expect(node.listSubscriptions(ModelId.onOffServer, 1)).not.toContain(0xc05d);
  expect(node.getPublication(ModelId.onOffServer, 1)).toBeUndefined();
});

test('an address that a vendor model uses stays', async () => {
  const { foreign, site, node } = createTwoLoads();
  subscribeModel(node, 1, JUNG_VENDOR_MODEL_ID, [0xc05d]);

  const preview = await takeOverDevices(site, await foreign.importZone());

  expect(preview.untouched).toContainEqual(expect.stringMatching(/^The maker’s own features/));
  expect(node.listSubscriptions(ModelId.onOffServer, 1)).toContain(0xc05d);
  expect(node.listSubscriptions(JUNG_VENDOR_MODEL_ID, 1)).toEqual([0xc05d]);
});

test("a status that a rocker's indicator follows is still published", async () => {
  const { foreign, site, rocker, actuator } = createLinkedRocker();

  await takeOverDevices(site, await foreign.importZone());

  expect(actuator.getPublication(ModelId.onOffServer, 0).publishAddress).toBe(0xc069);
  expect(rocker.listSubscriptions(ModelId.onOffClient, 2)).toEqual([0xc069]);
});

test('a button for lights that form no group keeps working, without a binding', async () => {
  const foreign = new ForeignSite({ 0xc010: 'Office' });
  const lights = ['A', 'B', 'C'].map((name) => foreign.addNode('oneElementFixture', name));
  lights.forEach((light, index) =>
    subscribeModel(light, 0, ModelId.onOffServer, index < 2 ? [0xc010, 0xc020] : [0xc010]),
  );
  const keypad = foreign.addNode('sunricher-keypad-mains', 'Keypad');
  publishModel(keypad, 0, ModelId.onOffClient, 0xc020);

  const preview = await takeOverDevices(foreign.site, await foreign.importZone());

  expect(preview.untouched).toEqual(['Keypad, button 1: Still controls A and B.']);
  expect(await pressButton(foreign, keypad, 1)).toEqual([100, 100, 0]);
});

test('a button goes on reaching a device that is no light', async () => {
  const foreign = new ForeignSite({ 0xc010: 'Office' });
  subscribeModel(foreign.addNode('oneElementFixture', 'Desk'), 0, ModelId.levelServer, [0xc010]);
  const elements = [
    { sigModelIds: [0, ModelId.levelServer], vendorModelIds: [JUNG_VENDOR_MODEL_ID] },
  ];
  const blind = foreign.addNode('oneElementFixture', 'Blind', { elements });
  subscribeModel(blind, 0, ModelId.levelServer, [0xc010]);
  const keypad = foreign.addNode('sunricher-keypad-mains', 'Keypad');
  publishModel(keypad, 1, ModelId.levelClient, 0xc010);

  await takeOverDevices(foreign.site, await foreign.importZone());

  const { publishAddress } = keypad.getPublication(ModelId.levelClient, 1);
  expect(blind.listSubscriptions(ModelId.levelServer, 0)).toContain(publishAddress);
});

test('buttons keep their links when bindings would overflow a subscription list', async () => {
  const addresses = [0xc011, 0xc012, 0xc013, 0xc014, 0xc015];
  const foreign = new ForeignSite(Object.fromEntries(addresses.map((each) => [each, `${each}`])));
  const options = { firmware: 'telink', companyId: TELINK_COMPANY_ID } as const;
  const light = foreign.addNode('twoElementFixture', 'Desk', options);
  subscribeModel(light, 0, ModelId.onOffServer, addresses);
  const keypad = foreign.addNode('sunricher-keypad-mains', 'Keypad');
  addresses.forEach((address, index) => publishModel(keypad, index, ModelId.onOffClient, address));
  const phone = await foreign.importZone();

  await takeOverDevices(foreign.site, phone);

  expect(phone.session.sync.unsavedDeviceIds).toEqual([]);
  expect(light.getLight().level).toBe(100);
  expect(await pressButton(foreign, keypad, 5)).toEqual([0]);
});

test('a scene button that is not taken over is named when its lights lose their scenes', async () => {
  const foreign = new ForeignSite({ 0xc010: 'Office' });
  const light = foreign.addNode('oneElementFixture', 'Light');
  subscribeModel(light, 0, ModelId.sceneServer, [0xc010]);
  publishModel(foreign.addNode('sunricher-keypad-mains', 'Keypad'), 0, ModelId.sceneClient, 0xc010);
  const phone = await foreign.importZone();

  const preview = await takeOverDevices(foreign.site, phone, findDevice(phone, light).id);

  expect(preview.removed).toEqual([expect.stringMatching(/^Keypad, button 1: No longer recalls/)]);
});

test('a rocker that switches and dims a group is bound to do both', async () => {
  const foreign = new ForeignSite({ 0xc010: 'Office' });
  subscribeModel(foreign.addNode('oneElementFixture', 'Light'), 0, ModelId.onOffServer, [0xc010]);
  const keypad = foreign.addNode('sunricher-keypad-mains', 'Keypad');
  publishModel(keypad, 0, ModelId.onOffClient, 0xc010);
  publishModel(keypad, 0, ModelId.levelClient, 0xc010);
  const phone = await foreign.importZone();

  await takeOverDevices(foreign.site, phone);

  expect([...phone.session.data.bindings.values()]).toMatchObject([
    { button: 1, action: 'switchAndDim', targetType: 'group' },
  ]);
  expect(await pressButton(foreign, keypad, 1)).toEqual([100]);
});

describe.each([
  ['Table', 'Wall'],
  ['Wall', 'Table'],
])('taking over %s before %s', (firstName, secondName) => {
  async function takeOverFirst() {
    const linked = createLinkedRocker();
    const phone = await linked.foreign.importZone();
    const getId = (name) => findIdByName(phone.session.data.devices, name);
    await takeOverDevices(linked.site, phone, getId(firstName));
    return { ...linked, phone, getId };
  }

  it('keeps the link between them', async () => {
    const { foreign, rocker, phone } = await takeOverFirst();

    expect(phone.session.sync.counts).toMatchObject({ total: 1, saved: 1 });
    expect(await pressButton(foreign, rocker, 2)).toEqual([0, 100]);
  });

  it('binds the rocker once both are taken over', async () => {
    const { foreign, site, rocker, phone, getId } = await takeOverFirst();

    await takeOverDevices(site, phone, getId(secondName));

    expect([...phone.session.data.bindings.values()]).toMatchObject([{ targetId: getId('Wall') }]);
    expect(await pressButton(foreign, rocker, 2)).toEqual([0, 100]);
  });
});

test('what an output holds overrides an outdated database', async () => {
  const { foreign, site, node } = createTwoLoads();
  const phone = await foreign.importZone();
  subscribeModel(node, 1, ModelId.onOffServer, [0xc060]);

  await takeOverDevices(site, phone);

  expect(listGroupNames(phone)[1]).toContain('Porch');
});

test('a move that the user made before the take-over applies', async () => {
  const { foreign, site, actuator } = createLinkedRocker();
  const phone = await foreign.importZone();
  const { data, devices } = phone.session;
  devices.move([findIdByName(data.devices, 'Wall')], findIdByName(data.groups, 'Dining area'));

  const preview = await takeOverDevices(site, phone);

  expect(preview.changed).toEqual(['Joins the group Dining area: Wall']);
  expect(actuator.listSubscriptions(ModelId.onOffServer)).toContain(0xc013);
  expect(actuator.listSubscriptions(ModelId.onOffServer)).not.toContain(0xc010);
});
