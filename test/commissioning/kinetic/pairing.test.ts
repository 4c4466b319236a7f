import { gunzipSync, strFromU8 } from 'fflate';

import { listButtons } from '../../../src/domain/devices/capabilities';
import { RuleError } from '../../../src/domain/errors';
import { listFreeReceivers } from '../../../src/domain/kinetic/receivers';
import { ModelId } from '../../../src/mesh/models';
import { ENOCEAN_PROXY_MODEL_ID } from '../../../src/mesh/tables/enOcean';
import { createGenericProduct } from '../../fakes/mesh/genericProducts';
import { bindDimming } from '../../support/bindDimming';
import { exportZoneFile } from '../../support/fileTransfer';
import { createKineticRoom } from '../../support/kineticRoom';
import { UNTIL_VACANT_MS } from '../../support/testRoom';
import { TRANSPORT_KINDS } from '../../support/testSite';

const FOREIGN_SWITCH = { address: 'e21500000bad', key: '00'.repeat(16) };

async function createRoomWithPhoneAway(options?: Parameters<typeof createKineticRoom>[0]) {
  const office = await createKineticRoom(options);
  await office.addSwitch();
  await office.disconnectPhone();
  await office.clock.advanceTime(UNTIL_VACANT_MS);
  return office;
}

function pairForeignSwitch(light) {
  light.state.enOceanPairings[light.findElementIndex(ENOCEAN_PROXY_MODEL_ID)] = FOREIGN_SWITCH;
}

describe('with the phone away', () => {
  test.each(TRANSPORT_KINDS)('a press turns the room on, when added over %s', async (transport) => {
    const office = await createRoomWithPhoneAway({ transport });

    await office.pressRocker('B', 'O');

    expect(office.getLevels()).toEqual([100, 100]);
  });

  test('the other side of the other rocker turns it off', async () => {
    const office = await createRoomWithPhoneAway();
    await office.pressRocker('B', 'O');

    await office.pressRocker('A', 'I');

    expect(office.getLevels()).toEqual([0, 0]);
  });

  test('a hold dims the room by one step for each 100 ms', async () => {
    const office = await createKineticRoom();
    await office.addSwitch();
    bindDimming(office.session, office.groupId);
    await office.disconnectPhone();
    await office.pressRocker('B', 'O');

    await office.pressRocker('B', 'I', 1300);

    expect(office.getLevels()).toEqual([62, 62]);
  });

  test('a room that a press turned on still times out', async () => {
    const office = await createRoomWithPhoneAway();
    await office.pressRocker('B', 'O');

    await office.clock.advanceTime(UNTIL_VACANT_MS);

    expect(office.getLevels()).toEqual([0, 0]);
  });

  test('the switch works after a power cut', async () => {
    const office = await createRoomWithPhoneAway();
    office.lights[0].cutPower();
    office.lights[0].restorePower();

    await office.pressRocker('B', 'O');

    expect(office.getLevels()).toEqual([100, 100]);
  });

  test('a proxy model on the element of the light itself serves one rocker', async () => {
    const [first, ...others] = createGenericProduct('fixture', {}).elements;
    const sigModelIds = [...first.sigModelIds, ModelId.onOffClient, ModelId.levelClient];
    const elements = [
      { ...first, sigModelIds, vendorModelIds: [ENOCEAN_PROXY_MODEL_ID] },
      ...others,
    ];
    const office = await createRoomWithPhoneAway({ nodeOptions: { elements } });

    await office.pressRocker('B', 'O');
    await office.pressRocker('A', 'I');

    expect(office.getLevels()).toEqual([100, 100]);
  });
});

describe('the added switch', () => {
  test.each([1, 2] as const)(
    'has the %i rockers of its receiver, bound to the room',
    async (proxyRockerCount) => {
      const office = await createKineticRoom({ nodeOptions: { proxyRockerCount } });

      const deviceId = await office.addSwitch();

      const bindings = office.session.switches.listButtons(deviceId).map(({ binding }) => binding);
      const expected = { action: 'toggle', targetId: office.groupId };
      expect(bindings).toMatchObject(Array(proxyRockerCount).fill(expected));
    },
  );

  test('gives its light no buttons', async () => {
    const { session, lights, getDeviceId, addSwitch } = await createKineticRoom();

    await addSwitch();

    expect(listButtons(session.data.devices.get(getDeviceId(lights[0])))).toEqual([]);
  });

  test('cannot be added twice', async () => {
    const { addSwitch } = await createKineticRoom();
    await addSwitch();

    await expect(addSwitch()).rejects.toThrow(
      new RuleError({ code: 'switchAlreadyAdded', name: 'Door Switch' }),
    );
  });

  test('is not saved while its light ignores the pairing', async () => {
    const { session, lights, addSwitch } = await createKineticRoom();
    lights[0].addFault({ effect: 'ignore', opcode: 'ENOCEAN_PROXY_SET' });

    const deviceId = await addSwitch();

    expect(session.sync.getProgress(deviceId).status).toBe('failed');
  });

  test('controls another group after its rocker is bound to that', async () => {
    const office = await createKineticRoom();
    const hallLight = office.site.mesh.addNode('fixtureWithoutSensor');
    const targetId = await office.site.commissionGroup(office.phone, 'Hall', [hallLight]);
    const switchDeviceId = await office.addSwitch();
    const target = { targetType: 'group', targetId } as const;
    office.session.switches.bind({ switchDeviceId, button: 2, action: 'switchAndDim', ...target });
    await office.disconnectPhone();
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    await office.pressRocker('A', 'O');

    expect([hallLight.getLight().level, ...office.getLevels()]).toEqual([100, 0, 0]);
  });

  test('works once a mistyped key has been corrected, also before the light was unpaired', async () => {
    const office = await createKineticRoom();
    const { session, kineticSwitch, groupId } = office;
    const deviceId = await office.addSwitch({
      label: kineticSwitch.label.replace(/\+Z\w+/, `+Z${'F'.repeat(32)}`),
    });
    await office.pressRocker('B', 'O');
    expect(office.getLevels()).toEqual([0, 0]);

    void session.removal.remove(deviceId);
    const [receiver] = listFreeReceivers(session.data, groupId);
    const { address, key } = kineticSwitch.specification;
    session.kineticSwitches.add({ credentials: { address, key }, name: 'Door', groupId, receiver });
    await office.disconnectPhone();
    await office.pressRocker('B', 'O');

    expect(office.getLevels()).toEqual([100, 100]);
  });
});

describe('the choice of a receiver', () => {
  async function createOfficeAndHall() {
    const office = await createKineticRoom({ transport: 'fake' });
    const hallLight = office.site.mesh.addNode('fixture', { proxyRockerCount: 2 });
    await office.site.commissionGroup(office.phone, 'Hall', [hallLight]);
    office.session.devices.rename(office.getDeviceId(hallLight), 'A Hall Light');
    return office;
  }

  test('takes the free lights of the room, and then one elsewhere', async () => {
    const { site, session, addSwitch } = await createOfficeAndHall();

    const hostNames = [];
    for (let count = 0; count < 3; count++) {
      const deviceId = await addSwitch({ label: site.mesh.addKineticSwitch().label });
      hostNames.push(session.data.devices.get(session.data.devices.get(deviceId).nodeId).name);
    }

    expect(hostNames).toEqual(['Light 1', 'Light 2', 'A Hall Light']);
  });

  test('passes over a light that does not answer', async () => {
    const { lights, searchReceiver } = await createKineticRoom();
    lights[0].addFault({ effect: 'ignore' });

    expect((await searchReceiver()).receiver.host.name).toBe('Light 2');
  });

  test('asks a light again that was offline', async () => {
    const { session, lights, getDeviceId, searchReceiver } = await createKineticRoom();
    for (const light of lights) session.live.markUnreachable(getDeviceId(light));

    expect((await searchReceiver()).receiver.host.name).toBe('Light 1');
  });

  test('leaves a switch that the zone does not know in its light', async () => {
    const { lights, kineticSwitch, addSwitch, listPairings } = await createKineticRoom();
    pairForeignSwitch(lights[0]);

    await addSwitch();

    expect(listPairings()).toEqual([FOREIGN_SWITCH.address, kineticSwitch.specification.address]);
  });

  test('names the unknown switch when every light has one', async () => {
    const { lights, searchReceiver } = await createKineticRoom();
    lights.forEach(pairForeignSwitch);

    expect((await searchReceiver()).foreignAddress).toBe(FOREIGN_SWITCH.address);
  });

  test('replaces the unknown switch when the user accepts that light', async () => {
    const { lights, kineticSwitch, addSwitch, listPairings } = await createKineticRoom();
    lights.forEach(pairForeignSwitch);

    await addSwitch();

    expect(listPairings()).toEqual([kineticSwitch.specification.address, FOREIGN_SWITCH.address]);
  });
});

describe('the key', () => {
  async function createRoomWithFailedPairing() {
    const office = await createKineticRoom();
    office.lights[0].addFault({ effect: 'dropReply', opcode: 'ENOCEAN_PROXY_SET' });
    await office.addSwitch();
    return { ...office, keyPattern: new RegExp(office.kineticSwitch.specification.key, 'i') };
  }

  test('is in the zone file', async () => {
    const { site, phone, keyPattern } = await createRoomWithFailedPairing();

    const bytes = await exportZoneFile(site, phone);

    expect(strFromU8(gunzipSync(bytes))).toMatch(keyPattern);
  });

  test.each([
    ['log', ({ phone }) => phone.app.shareLog(), 'Device sync failed'],
    ['database', ({ phone, zoneId }) => phone.app.library.exportCdb(zoneId), 'Light 1'],
    [
      'template',
      ({ phone, session }) =>
        phone.app.templates.exportTemplate(
          phone.app.templates.saveZoneAsTemplate(session.data, 'Plan').id,
        ),
      'Office',
    ],
  ])('is not in the %s', async (_, shareFile, expectedText) => {
    const office = await createRoomWithFailedPairing();

    await office.clock.resolvePromise(shareFile(office));

    const { name, bytes } = office.phone.files.sharedFiles[0];
    const text = strFromU8(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    expect(text).toContain(expectedText);
    expect(text).not.toMatch(office.keyPattern);
  });

  test('is not in the report', async () => {
    const { phone, session, clock, keyPattern } = await createRoomWithFailedPairing();

    await clock.resolvePromise(session.compliance.shareReport());

    const { html } = phone.files.sharedPdfs[0];
    expect(html).toContain('EnOcean switch');
    expect(html).not.toMatch(keyPattern);
  });
});
