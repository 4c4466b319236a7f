import { parseLabel } from '../../src/domain/kinetic/label';
import { listFreeReceivers } from '../../src/domain/kinetic/receivers';
import type { RoomType } from '../../src/domain/records/schemas';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { createTestSite, findDevice, type TestSiteOptions } from './testSite';

export const SWITCH_KINDS = ['vendor', 'standard', 'enOcean'] as const;
export type SwitchKind = (typeof SWITCH_KINDS)[number];

/** Longer than the timeout, the dimmed stage and the fades of every preset. */
export const PRESET_VACANCY_MS = 20 * 60_000;
const HOLD_MS = 2000;
const PRESS_MS = 100;

interface TestSwitch {
  deviceId: string;
  pressOn(): void;
  pressOff(): void;
  /** Presses or holds whatever dims by default in a room without sensors. */
  dim(): void;
}

/** An empty group, "Room", with the preset of `roomType`, and the steps that fill it in any order. */
export function createSwitchRoom(
  roomType: RoomType | null,
  transport: TestSiteOptions['transport'] = 'fake',
) {
  const site = createTestSite({ transport });
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const groupId = session.groups.create('Room', roomType);
  const room = site.mesh.getRoom('Room');

  async function addNode(kind: NodeKind, options = {}) {
    const node = site.mesh.addNode(kind, { room: 'Room', ...options });
    await site.addDevices(phone, [node], groupId);
    return { node, deviceId: findDevice(phone, node).id };
  }

  async function addWallSwitch(hasVendorModel: boolean): Promise<TestSwitch> {
    const buttonCount = hasVendorModel ? 4 : 1;
    const { node, deviceId } = await addNode('wallSwitch', { hasVendorModel, buttonCount });
    return {
      deviceId,
      pressOn: () => node.pressButton(1),
      pressOff: () => node.pressButton(hasVendorModel ? 2 : 1),
      dim: () => node.pressButton(buttonCount, { holdMs: HOLD_MS }),
    };
  }

  async function addKineticSwitch(): Promise<TestSwitch> {
    const kineticSwitch = site.mesh.addKineticSwitch({ room: 'Room' });
    const [receiver] = listFreeReceivers(session.data, groupId);
    if (!receiver) throw new Error('Call addLight before adding an EnOcean switch');
    const credentials = parseLabel(kineticSwitch.label);
    const deviceId = session.kineticSwitches.add({ credentials, name: 'Door', groupId, receiver });
    await site.waitForSync(phone);
    return {
      deviceId,
      pressOn: () => kineticSwitch.pressRocker('B', 'O', PRESS_MS),
      pressOff: () => kineticSwitch.pressRocker('B', 'I', PRESS_MS),
      dim: () => kineticSwitch.pressRocker('B', 'I', HOLD_MS / 2),
    };
  }

  return {
    site,
    phone,
    session,
    groupId,
    room,
    clock: site.clock,
    addNode,
    addLight: () => addNode('fixtureWithoutSensor', { proxyRockerCount: 2 }),
    addSensor: () => addNode('ceilingSensor'),
    addSwitch: (kind: SwitchKind) =>
      kind === 'enOcean' ? addKineticSwitch() : addWallSwitch(kind === 'vendor'),
    getLevel: () => room.nodes.find((node) => node.isLight)?.getLight().level,
    getTurnOnMode: () => session.data.groups.get(groupId)?.turnOnMode,
    listActions: () => [...session.data.bindings.values()].map(({ action }) => action),
    disconnectPhone: () => site.disconnectPhone(phone),
  };
}

/** A room with a light, then a sensor, and then a switch. */
export async function createFullRoom(
  roomType: RoomType | null,
  switchKind: SwitchKind,
  transport?: TestSiteOptions['transport'],
) {
  const switchRoom = createSwitchRoom(roomType, transport);
  await switchRoom.addLight();
  await switchRoom.addSensor();
  return { ...switchRoom, wallSwitch: await switchRoom.addSwitch(switchKind) };
}
