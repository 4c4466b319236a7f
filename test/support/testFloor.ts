import { getCentre } from '../fakes/air/floor';
import type { SimulatedAir } from '../fakes/air/SimulatedAir';
import { getRadio } from '../fakes/ble/SimulatedRadio';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import type { FloorPlan } from './floorPlans';
import type { TestPhone } from './TestPhone';
import { createTestSite, type TestSite, type TestSiteOptions } from './testSite';

export interface FloorRoom {
  name: string;
  nodes: SimulatedNode[];
}

export interface TestFloor {
  site: TestSite;
  air: SimulatedAir;
  rooms: FloorRoom[];
}

interface FloorOptions extends Omit<TestSiteOptions, 'transport'> {
  kind?: NodeKind;
}

/** A site with simulated air and unprovisioned luminaires. A node added to it needs a `position`. */
export function createTestFloor(
  plan: FloorPlan,
  { kind = 'fixture', seed = 1, ...options }: FloorOptions = {},
): TestFloor {
  const site = createTestSite({ transport: 'ble', seed, ...options });
  const air = getRadio(site.mesh, seed).simulateAir({ walls: plan.walls, seed });
  const rooms = plan.rooms.map(({ name, positions }) => ({
    name,
    nodes: positions.map((position) => site.mesh.addNode(kind, { room: name, position })),
  }));
  return { site, air, rooms };
}

/** The most devices that the installer adds from one position. */
const BATCH_SIZE = 11;

/** Walks from room to room and adds its nodes to a new group. Returns the groups' IDs. */
export async function commissionFloor(
  { site, air, rooms }: TestFloor,
  phone: TestPhone,
): Promise<string[]> {
  const groupIds: string[] = [];
  for (const { name, nodes } of rooms) {
    const groupId = phone.session.groups.create(name);
    groupIds.push(groupId);
    for (let index = 0; index < nodes.length; index += BATCH_SIZE) {
      const batch = nodes.slice(index, index + BATCH_SIZE);
      air.phone.moveTo(getCentre(batch));
      await site.addDevices(phone, batch, groupId);
    }
  }
  return groupIds;
}

/** A floor whose rooms have been added by one phone, which is still in the last room. */
export async function createCommissionedFloor(plan: FloorPlan, options?: FloorOptions) {
  const floor = createTestFloor(plan, options);
  const phone = floor.site.createPhoneWithZone();
  return { ...floor, phone, groupIds: await commissionFloor(floor, phone) };
}
