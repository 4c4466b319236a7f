import type { NodeKind, NodeOptions } from '../fakes/mesh/nodeKinds';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { TIMEOUT_S } from './testRoom';
import { createTestSite, findDevice, type TestSiteOptions } from './testSite';

/** A site in which `addRoom` commissions one simulated room after another. */
export function createSchool(transport: TestSiteOptions['transport'] = 'ble') {
  const site = createTestSite({ transport });
  const phone = site.createPhoneWithZone();
  const { session } = phone;

  function createRoom(name: string) {
    const id = session.groups.create(name);
    session.groups.updateSensorSettings(id, { occupancyTimeoutS: TIMEOUT_S });
    const nodes: SimulatedNode[] = [];
    return {
      id,
      nodes,
      space: site.mesh.getRoom(name),
      listLitStates: () =>
        nodes.filter((node) => node.isLight).map((node) => node.getLight().level > 0),
      listLevels: () => nodes.filter((node) => node.isLight).map((node) => node.getLight().level),
      async addDevices(kinds: NodeKind[], options: NodeOptions = {}) {
        const added = kinds.map((kind) => site.mesh.addNode(kind, { room: name, ...options }));
        nodes.push(...added);
        await site.addDevices(phone, added, id);
      },
    };
  }

  return {
    site,
    phone,
    session,
    clock: site.clock,
    createRoom,
    async addRoom(name: string, kinds: NodeKind[], options?: NodeOptions) {
      const room = createRoom(name);
      await room.addDevices(kinds, options);
      return room;
    },
    linkRooms: (room: { id: string }, ...linkedRooms: { id: string }[]) =>
      session.links.change(room.id, { addedIds: linkedRooms.map(({ id }) => id), removedIds: [] }),
    async calibrateRoom({ id }: { id: string }) {
      await site.waitForSync(phone);
      await site.clock.resolvePromise(session.calibration.start(id));
      session.calibration.accept();
    },
    getDeviceId: (node: SimulatedNode) => findDevice(phone, node).id,
    waitForSync: () => site.waitForSync(phone),
  };
}

export type School = ReturnType<typeof createSchool>;
export type SchoolRoom = ReturnType<School['createRoom']>;
