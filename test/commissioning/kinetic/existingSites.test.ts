import { putBinding } from '../../../src/domain/edits/bindingEdits';
import { updateDevice } from '../../../src/domain/edits/deviceEdits';
import { parseLabel } from '../../../src/domain/kinetic/label';
import { listReceivers } from '../../../src/domain/kinetic/receivers';
import { ModelId } from '../../../src/mesh/models';
import { ForeignSite, publishModel, subscribeModel } from '../../support/foreignSite';
import { takeOverDevices } from '../../support/takeOver';
import { createTestRoom } from '../../support/testRoom';
import { findDevice } from '../../support/testSite';

const OFFICE_ADDRESS = 0xc010;
const HALL_ADDRESS = 0xc020;

describe('a switch that another app has paired', () => {
  /** The Hall light receives the switch, whose rocker B controls the Office. */
  async function takeOverSite() {
    const foreign = new ForeignSite({ [OFFICE_ADDRESS]: 'Office', [HALL_ADDRESS]: 'Hall' });
    const { site } = foreign;
    const [officeLight, hallLight] = [OFFICE_ADDRESS, HALL_ADDRESS].map((address, index) => {
      const light = foreign.addNode('fixtureWithoutSensor', `Light ${index + 1}`, {
        proxyRockerCount: 2,
      });
      subscribeModel(light, 0, ModelId.onOffServer, [address]);
      return light;
    });
    const kineticSwitch = site.mesh.addKineticSwitch();
    const credentials = parseLabel(kineticSwitch.label);
    const proxyIndex = hallLight.composition.elements.length - 2;
    hallLight.state.enOceanPairings[proxyIndex] = credentials;
    publishModel(hallLight, proxyIndex, ModelId.onOffClient, OFFICE_ADDRESS);
    const phone = await foreign.importZone();
    const preview = await takeOverDevices(site, phone);

    async function addSwitch(groupId: string | null): Promise<string> {
      const { kineticSwitches } = phone.session;
      const query = { switchAddress: credentials.address, groupId };
      const { receiver } = await site.clock.resolvePromise(
        kineticSwitches.searchReceiver(query, new AbortController().signal),
      );
      const deviceId = kineticSwitches.add({ credentials, name: 'Door Switch', groupId, receiver });
      await site.waitForSync(phone);
      return deviceId;
    }

    /** Returns whether the Office and the Hall are lit after a press of rocker B's on side. */
    async function pressRocker(): Promise<boolean[]> {
      kineticSwitch.pressRocker('B', 'O');
      await site.clock.advanceTime(5000);
      return [officeLight, hallLight].map((light) => light.getLight().level > 0);
    }
    return { site, phone, officeLight, hallLight, preview, addSwitch, pressRocker };
  }

  test('goes on working after the take-over', async () => {
    const { pressRocker } = await takeOverSite();

    expect(await pressRocker()).toEqual([true, false]);
  });

  test('is listed among the links that stay', async () => {
    const { preview } = await takeOverSite();

    expect(Object.values(preview).flat()).toContainEqual(
      expect.stringMatching(/^EnOcean switch at Light 2: Still controls Light 1/),
    );
  });

  test('stays in its light when it is added to another room', async () => {
    const { phone, officeLight, addSwitch } = await takeOverSite();

    await addSwitch(findDevice(phone, officeLight).groupIds[0]);

    expect(officeLight.state.enOceanPairings).toEqual({});
  });

  test('controls only the room that it is added to', async () => {
    const { phone, hallLight, addSwitch, pressRocker } = await takeOverSite();

    await addSwitch(findDevice(phone, hallLight).groupIds[0]);

    expect(await pressRocker()).toEqual([false, true]);
  });

  test('controls nothing once it is added without a room', async () => {
    const { addSwitch, pressRocker } = await takeOverSite();

    await addSwitch(null);

    expect(await pressRocker()).toEqual([false, false]);
  });
});

describe('a node that format 2 stored as a switch, because of its proxy’s clients', () => {
  async function createOffice() {
    const office = await createTestRoom({ transport: 'fake' });
    const { site, phone, session, groupId } = office;
    const proxy = site.mesh.addNode('bridge', { proxyRockerCount: 2 });
    await site.addDevices(phone, [proxy], null);
    const kineticSwitch = site.mesh.addKineticSwitch();
    // Nordic's firmware pairs a switch by its advertisements, without an app.
    proxy.state.enOceanPairings[1] = parseLabel(kineticSwitch.label);
    const { id } = findDevice(phone, proxy);
    session.context.document.commit([
      updateDevice(id, { type: 'wallSwitch' }),
      putBinding({
        switchDeviceId: id,
        button: 1,
        action: 'toggle',
        targetType: 'group',
        targetId: groupId,
      }),
    ]);
    await site.waitForSync(phone);
    return { ...office, kineticSwitch };
  }

  test('keeps its buttons', async () => {
    const { clock, kineticSwitch, getLevels } = await createOffice();

    kineticSwitch.pressRocker('B', 'O');
    await clock.advanceTime(5000);

    expect(getLevels()).toEqual([100, 100]);
  });

  test('is not offered as a receiver', async () => {
    const { session } = await createOffice();

    expect(listReceivers(session.data)).toEqual([]);
  });
});
