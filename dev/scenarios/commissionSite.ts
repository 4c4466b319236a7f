import { when } from 'mobx';

import { listNodeDevices } from '../../src/domain/records/selectors';
import { waitFor } from '../../src/runtime/clock';
import { groupBy } from '../../src/runtime/groupBy';
import type { AppStore } from '../../src/stores/AppStore';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { getCentre } from '../../test/fakes/air/floor';
import type { SimulatedAir } from '../../test/fakes/air/SimulatedAir';
import type { FakeFileExchange } from '../../test/fakes/FakeFileExchange';
import { fadeCct } from '../../test/fakes/mesh/models/lightOutput';
import { switchControllerOn } from '../../test/fakes/mesh/models/lightController';
import type { SimulatedMesh } from '../../test/fakes/mesh/SimulatedMesh';
import type { DevicePlan, RoomPlan, SitePlan } from './sitePlan';

const UNGROUPED_ROOM_NAME = 'Comms Room';
/** Long enough for the flash writes, the fades and the app's confirmations. */
const SETTLING_TIME_MS = 30_000;
/** The installer adds a longer room in sections, to stay in range of its devices. */
const SECTION_LENGTH_M = 15;

interface Phone {
  app: AppStore;
  files: FakeFileExchange;
}

interface Building {
  mesh: SimulatedMesh;
  air: SimulatedAir | undefined;
}

async function addDevices(
  session: ZoneSession,
  { mesh, air }: Building,
  { name: room, devices }: { name: string; devices: DevicePlan[] },
  groupId: string | null,
): Promise<void> {
  const { addQueue } = session;
  const nodes = devices.map(({ kind, ...options }) =>
    mesh.addNode(kind, { room, rssi: mesh.random.getInteger(-88, -58), ...options }),
  );
  if (nodes.length > 0) air?.phone.moveTo(getCentre(nodes));
  addQueue.add(
    nodes.map(({ uuid }) => ({ uuid, typeHint: null })),
    { groupId },
  );
  await when(() => !addQueue.isRunning);
  for (const { uuid, name } of nodes) {
    const { state, deviceId, failure } = addQueue.getItem(uuid) ?? {};
    if (state !== 'active' || !deviceId) {
      throw new Error(`Adding "${name}" failed: ${String(failure?.error)}`);
    }
    for (const { id, outputIndex } of listNodeDevices(session.data, deviceId)) {
      session.devices.rename(id, outputIndex === 0 ? name : `${name} ${outputIndex + 1}`);
    }
  }
  addQueue.clearFinished();
  await session.sync.waitForZone();
}

function splitIntoSections(devices: DevicePlan[]): DevicePlan[][] {
  const getX = ({ position }: DevicePlan): number => position?.x ?? 0;
  const startX = Math.min(...devices.map(getX));
  const getSectionIndex = (device: DevicePlan): number =>
    Math.floor((getX(device) - startX) / SECTION_LENGTH_M);
  return [...groupBy(devices, getSectionIndex).values()];
}

function createGroup(session: ZoneSession, { name, roomType, light, settings }: RoomPlan): string {
  const groupId = session.groups.create(name, roomType);
  const turnOn = light && { turnOnLevel: light.level };
  session.groups.updateSensorSettings(groupId, { ...turnOn, ...settings });
  return groupId;
}

async function importRoomList(
  { roomList }: ZoneSession,
  { files }: Phone,
  text: string,
): Promise<void> {
  files.queuePickedFile('Room list.csv', new TextEncoder().encode(text));
  await roomList.pickFile();
  if (roomList.state.status === 'failed') throw roomList.state.error;
  roomList.apply();
}

/** People walk into a room with sensors. In any other room, the installer sets the light. */
function lightRoom(session: ZoneSession, mesh: SimulatedMesh, plan: RoomPlan, id: string): void {
  const { light, pressedButton, daylightLux = 0 } = plan;
  const room = mesh.getRoom(plan.name);
  room.setDaylight(daylightLux);
  if (light === null) return;
  if (!session.groups.hasMotionSources(id)) {
    session.lights.setLevel({ type: 'group', id }, light.level);
    session.lights.setCct({ type: 'group', id }, light.cctK);
    return;
  }
  room.setOccupied(true);
  if (pressedButton !== undefined) {
    room.nodes.find(({ isLight }) => !isLight)?.pressButton(pressedButton);
    return;
  }
  for (const node of room.nodes.filter(({ isLight }) => isLight)) {
    switchControllerOn(node.output);
    fadeCct(node.output, light.cctK, 0);
  }
}

/** Sets a site up through the app's own stores, so that its devices really hold the configuration. */
export async function commissionSite(
  phone: Phone,
  building: Building,
  plan: SitePlan,
  reportProgress: (progress: number) => void,
): Promise<ZoneSession> {
  const { app } = phone;
  const { mesh, air } = building;
  const session = app.openZone(app.library.createZone(plan.zoneName));
  const groups = plan.rooms.map((room) => ({ room, id: createGroup(session, room) }));
  if (plan.roomList) await importRoomList(session, phone, plan.roomList);
  for (const [index, { room, id }] of groups.entries()) {
    for (const devices of splitIntoSections(room.devices))
      await addDevices(session, building, { name: room.name, devices }, id);
    reportProgress((index + 1) / (groups.length + 1));
  }
  const ungrouped = { name: UNGROUPED_ROOM_NAME, devices: plan.ungroupedDevices };
  await addDevices(session, building, ungrouped, null);

  for (const specification of plan.kineticSwitches ?? []) mesh.addKineticSwitch(specification);
  await plan.configure(session);
  for (const node of mesh.nodes) node.wake();
  await session.sync.waitForZone();
  do await waitFor(mesh.clock, SETTLING_TIME_MS);
  while (air && !session.tuner.isIdle);

  for (const { room, id } of groups) lightRoom(session, mesh, room, id);
  plan.injectFaults(mesh);
  await waitFor(mesh.clock, SETTLING_TIME_MS);
  await session.poller.refreshDevices([...session.data.devices.keys()]);
  return session;
}
