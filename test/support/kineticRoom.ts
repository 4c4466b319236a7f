import { parseLabel } from '../../src/domain/kinetic/label';
import type { NodeOptions } from '../fakes/mesh/nodeKinds';
import type { SimulatedKineticSwitch } from '../fakes/mesh/SimulatedKineticSwitch';
import type { TestPhone } from './TestPhone';
import { createTestRoom } from './testRoom';
import type { TestSiteOptions } from './testSite';

interface KineticRoomOptions {
  transport?: TestSiteOptions['transport'];
  nodeOptions?: NodeOptions;
}

/** "Office" with two lights that have the EnOcean proxy model, and a switch that is not yet added. */
export async function createKineticRoom({
  transport = 'ble',
  nodeOptions,
}: KineticRoomOptions = {}) {
  const office = await createTestRoom({
    transport,
    nodeOptions: { proxyRockerCount: 2, ...nodeOptions },
  });
  const { site, clock, groupId } = office;
  const kineticSwitch = site.mesh.addKineticSwitch();
  office.lights.forEach((light, index) =>
    office.session.devices.rename(office.getDeviceId(light), `Light ${index + 1}`),
  );

  const searchReceiver = (
    switchAddress = kineticSwitch.specification.address,
    phone = office.phone,
  ) =>
    clock.resolvePromise(
      phone.session.kineticSwitches.searchReceiver(
        { switchAddress, groupId },
        new AbortController().signal,
      ),
    );

  return {
    ...office,
    kineticSwitch,
    searchReceiver,
    /** The address of the switch that each light holds. */
    listPairings: () =>
      office.lights.map((light) => Object.values(light.state.enOceanPairings)[0]?.address),
    /** Adds the switch on the receiver that the app chooses, and returns its device ID. */
    async addSwitch({
      label = kineticSwitch.label,
      phone = office.phone,
    }: { label?: string; phone?: TestPhone } = {}) {
      const credentials = parseLabel(label);
      const offer = await searchReceiver(credentials.address, phone);
      if (offer === null) throw new Error('No receiver answered');
      const draft = { credentials, name: 'Door Switch', groupId, receiver: offer.receiver };
      const deviceId = phone.session.kineticSwitches.add(draft);
      await site.waitForSync(phone);
      return deviceId;
    },
    /** Presses the switch, and waits until the lights have faded. */
    async pressRocker(...press: Parameters<SimulatedKineticSwitch['pressRocker']>) {
      kineticSwitch.pressRocker(...press);
      await clock.advanceTime(10_000);
    },
  };
}
