// Changes to a tuned floor that its chosen relays do not cover.
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { planOfficeFloor } from '../../support/floorPlans';
import { recordOpcodes } from '../../support/releasedSite';
import { findDevice } from '../../support/testSite';
import {
  createTunedFloor,
  type FloorSnapshot,
  isConnectedWithout,
  listRelays,
  type OpenFloor,
  openFloor,
  waitForTuning,
} from '../../support/tunedFloor';

const NEAR_FIRST_ROOM = { x: 3, y: 3 };
let tuned: FloorSnapshot;

beforeAll(async () => {
  tuned = await createTunedFloor(planOfficeFloor('walled', { columnCount: 2, rowCount: 3 }));
});

async function openTunedFloor(): Promise<OpenFloor> {
  const floor = openFloor(tuned);
  await waitForTuning(floor);
  return floor;
}

function getGroupId({ phone, rooms }: OpenFloor, roomIndex: number): string {
  return findDevice(phone, rooms[roomIndex].nodes[0]).groupIds[0];
}

async function addToFirstRoom(floor: OpenFloor): Promise<SimulatedNode> {
  const node = floor.site.mesh.addNode('fixture', { position: NEAR_FIRST_ROOM });
  await floor.site.addDevices(floor.phone, [node], getGroupId(floor, 0));
  return node;
}

/** Adds a light to the first room's group. Its only link is to a node of another room that does not relay. */
async function addFarLight(floor: OpenFloor): Promise<void> {
  const { site, air, phone, rooms } = floor;
  const neighbour = rooms[3].nodes.find(({ isRelayEnabled }) => !isRelayEnabled);
  const node = site.mesh.addNode('fixture', { position: NEAR_FIRST_ROOM });
  for (const other of site.mesh.nodes) {
    if (other !== node) air.setSignalDbm(node, other, other === neighbour ? -75 : -120);
  }
  await site.addDevices(phone, [node], getGroupId(floor, 0));
}

describe('a new light', () => {
  it('is connected when only a node of another room reaches it', async () => {
    const floor = await openTunedFloor();
    await addFarLight(floor);

    await waitForTuning(floor);

    expect(isConnectedWithout(floor)).toBe(true);
    expect(listRelays(floor).length).toBeLessThan(60);
  });

  it('is sought with all relays only once while it has no power', async () => {
    const floor = await openTunedFloor();
    (await addToFirstRoom(floor)).cutPower();
    await waitForTuning(floor);
    floor.phone.app.closeZone();

    floor.phone.app.openZone(floor.zoneId);
    const listOpcodes = recordOpcodes(floor.phone);
    await waitForTuning(floor);

    expect(listOpcodes()).not.toContain('CONFIG_RELAY_SET');
    expect(listRelays(floor).length).toBeLessThan(40);
  });
});

describe('tuning counts as unfinished', () => {
  it('from the moment a light is added until it is measured', async () => {
    const floor = await openTunedFloor();
    const { tuner } = floor.phone.session;

    await addToFirstRoom(floor);
    expect(tuner.isUnfinished).toBe(true);

    await waitForTuning(floor);
    expect(tuner.isUnfinished).toBe(false);
  });

  it('as soon as a relay is removed', async () => {
    const floor = await openTunedFloor();
    const { phone } = floor;

    phone.session.removal.forceRemove(findDevice(phone, listRelays(floor)[0]).id);

    expect(phone.session.tuner.isUnfinished).toBe(true);
  });

  it('not after a group is renamed', async () => {
    const floor = await openTunedFloor();

    floor.phone.session.groups.rename(getGroupId(floor, 0), 'Kitchen');

    expect(floor.phone.session.tuner.isUnfinished).toBe(false);
  });
});

test('a merge never disables a relay that the other phone has chosen', async () => {
  const floor = await openTunedFloor();
  const { site, phone } = floor;
  const otherFloor = { ...floor, phone: site.createPhone() };
  const file = await exportZoneFile(site, phone);
  await site.disconnectPhone(phone);
  await site.clock.resolvePromise(otherFloor.phone.app.bluetooth.requestAccess());
  await importAndOpenZone(site, otherFloor.phone, file);
  await addFarLight(otherFloor);
  await waitForTuning(otherFloor);
  const otherFile = await exportZoneFile(site, otherFloor.phone);
  await site.disconnectPhone(otherFloor.phone);
  // This makes the first phone's tuning the later one.
  phone.app.openZone(floor.zoneId);
  await addToFirstRoom(floor);
  await waitForTuning(floor);

  await importAndOpenZone(site, phone, otherFile);
  await site.clock.advanceTime(9000);

  expect(isConnectedWithout(floor)).toBe(true);
});
