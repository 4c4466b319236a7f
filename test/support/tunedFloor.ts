import { getRadio } from '../fakes/ble/SimulatedRadio';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { VirtualClock } from '../fakes/VirtualClock';
import type { FloorPlan } from './floorPlans';
import type { TestFloor } from './testFloor';
import type { TestPhone } from './TestPhone';
import { createTestSite, findDevice, type TestSite } from './testSite';

const TUNING_LIMIT_MS = 3_600_000;
/** A link of this mean signal delivers most packets. */
const USABLE_SIGNAL_DBM = -92;

export interface OpenFloor extends TestFloor {
  phone: TestPhone;
  zoneId: string;
}

/** A floor and its phone as JSON text, from which each test restores its own copy. */
export type FloorSnapshot = string;

/** Closes the zone. */
export function saveFloor(plan: FloorPlan, site: TestSite, phone: TestPhone): FloorSnapshot {
  const { keyValueStore, services, session } = phone;
  phone.app.closeZone();
  return JSON.stringify({
    plan,
    timeMs: site.clock.getTimeMs(),
    zoneId: session.zoneId,
    installationMarker: services.installationMarker,
    storage: keyValueStore.listKeys().map((key) => [key, keyValueStore.get(key)]),
    mesh: site.mesh.createSnapshot(),
  });
}

/** Adds the rooms without simulating the air, which is quicker, and so measures nothing. */
export async function createUntunedFloor(plan: FloorPlan): Promise<FloorSnapshot> {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  phone.session.tuner.dispose();
  for (const { name, positions } of plan.rooms) {
    const nodes = positions.map((position) =>
      site.mesh.addNode('fixture', { room: name, position }),
    );
    await site.commissionGroup(phone, name, nodes);
  }
  return saveFloor(plan, site, phone);
}

export async function createTunedFloor(plan: FloorPlan): Promise<FloorSnapshot> {
  const floor = openFloor(await createUntunedFloor(plan));
  await waitForTuning(floor);
  return saveFloor(plan, floor.site, floor.phone);
}

/** Opens the zone with simulated air, on a phone that is at the first luminaire. */
export function openFloor(snapshot: FloorSnapshot): OpenFloor {
  const { timeMs, zoneId, installationMarker, storage, mesh, ...rest } = JSON.parse(snapshot);
  const plan: FloorPlan = rest.plan;
  const site = createTestSite({
    transport: 'ble',
    seed: timeMs % 1000,
    clock: new VirtualClock(timeMs),
  });
  site.mesh.loadSnapshot(mesh);
  const air = getRadio(site.mesh).simulateAir({ walls: plan.walls, seed: 1 });
  air.phone.moveTo((site.mesh.nodes[0] as SimulatedNode).position);
  const phone = site.createPhone({
    keyValueStore: new MemoryKeyValueStore(storage),
    installationMarker,
  });
  phone.app.openZone(zoneId);
  const rooms = plan.rooms.map(({ name }) => ({ name, nodes: [...site.mesh.getRoom(name).nodes] }));
  return { site, air, rooms, phone, zoneId };
}

export async function waitForTuning({
  site,
  phone,
}: Pick<OpenFloor, 'site' | 'phone'>): Promise<void> {
  await site.waitForConnection(phone);
  await site.clock.waitUntil(() => phone.session.tuner.isIdle, TUNING_LIMIT_MS);
  await site.waitForSync(phone);
}

export function listRelays({ site }: Pick<TestFloor, 'site'>): SimulatedNode[] {
  return site.mesh.nodes.filter((node) => node.isProvisioned && node.isRelayEnabled);
}

/** The nodes that do not answer a request of the phone. */
export async function listSilentNodes(
  { site, phone }: Pick<OpenFloor, 'site' | 'phone'>,
  nodes = site.mesh.nodes,
): Promise<string[]> {
  const replies = await site.clock.resolvePromise(
    Promise.allSettled(
      nodes.map((node) => phone.session.identifyDevice(findDevice(phone, node).id)),
    ),
  );
  return nodes.filter((_, index) => replies[index]?.status === 'rejected').map(({ name }) => name);
}

/** By the simulation's true links: whether the relays connect all nodes while `failedNodes` have no power. */
export function isConnectedWithout(
  { site, air }: TestFloor,
  failedNodes: SimulatedNode[] = [],
): boolean {
  const nodes = site.mesh.nodes.filter((node) => node.isProvisioned && !failedNodes.includes(node));
  const reachedNodes = new Set(nodes.filter(({ isRelayEnabled }) => isRelayEnabled).slice(0, 1));
  for (const node of reachedNodes) {
    for (const other of node.isRelayEnabled ? nodes : []) {
      if (other !== node && air.getSignalDbm(node, other) >= USABLE_SIGNAL_DBM)
        reachedNodes.add(other);
    }
  }
  return reachedNodes.size === nodes.length;
}
