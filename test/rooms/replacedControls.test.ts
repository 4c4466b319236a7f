import { parseLabel } from '../../src/domain/kinetic/label';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { createKineticRoom } from '../support/kineticRoom';
import { createTestRoom, MINUTE_MS, UNTIL_VACANT_MS } from '../support/testRoom';
import { findDevice } from '../support/testSite';

const FADE_MS = 10_000;

/** "Office" with a light that has no sensor, and "Door", a device of `kind`. */
async function createRoom(kind: NodeKind) {
  const office = await createTestRoom({ kinds: ['fixtureWithoutSensor', kind] });
  const { site, session, clock, nodes } = office;
  const deviceId = office.getDeviceId(nodes[1]);
  session.devices.rename(deviceId, 'Door');
  return {
    ...office,
    deviceId,
    getLevel: () => nodes[0].getLight().level,
    async replaceDevice(newKind = kind) {
      await office.waitForSync();
      nodes[1].cutPower();
      const node = site.mesh.addNode(newKind, { room: 'Office' });
      session.addQueue.add([{ uuid: node.uuid, typeHint: null }], {
        groupId: null,
        replacedDeviceId: deviceId,
      });
      await clock.waitUntil(() => !session.addQueue.isRunning);
      await office.waitForSync();
      return { node, device: findDevice(office.phone, node) };
    },
  };
}

describe.each(['ceilingSensor', 'batteryCeilingSensor', 'pirWallSwitch'] as const)(
  'the successor of a %s',
  (kind) => {
    it('has its name and group', async () => {
      const { groupId, replaceDevice } = await createRoom(kind);

      const { device } = await replaceDevice();

      expect(device).toMatchObject({ name: 'Door', groupIds: [groupId], type: kind });
    });

    it('lights the room until it is vacant', async () => {
      const { room, clock, replaceDevice, disconnectPhone, getLevel } = await createRoom(kind);
      await replaceDevice();
      await disconnectPhone();

      room.setOccupied(true);
      await clock.advanceTime(FADE_MS);
      const occupiedLevel = getLevel();
      room.setOccupied(false);
      await clock.advanceTime(UNTIL_VACANT_MS);

      expect([occupiedLevel, getLevel()]).toEqual([100, 0]);
    });
  },
);

describe('a battery sensor that acted as a switch', () => {
  it.each([
    ['batteryCeilingSensor', true],
    ['ceilingSensor', false],
  ] as const)('gives a %s switchMode=%s', async (kind, switchMode) => {
    const { session, deviceId, nodes, replaceDevice } = await createRoom('batteryCeilingSensor');
    nodes[1].wake();
    session.devices.setSwitchMode(deviceId, true);

    const { device } = await replaceDevice(kind);

    expect(device.switchMode).toBe(switchMode);
  });
});

it('the successor of the calibration sensor holds the calibrated illuminance', async () => {
  const { session, clock, room, groupId, replaceDevice, disconnectPhone, getLevel } =
    await createRoom('ceilingSensor');
  room.setOccupied(true);
  await clock.resolvePromise(session.calibration.start(groupId));
  session.calibration.accept();

  await replaceDevice();
  await disconnectPhone();
  room.setDaylight(300);
  await clock.advanceTime(3 * MINUTE_MS);

  expect(getLevel()).toBeLessThan(90);
  expect(room.getLux()).toBeCloseTo(500, -2);
});

it('the successor of a wall switch has its buttons', async () => {
  const office = await createRoom('wallSwitch');
  const { session, clock, deviceId, groupId } = office;
  const button = { switchDeviceId: deviceId, button: 4, action: 'on' } as const;
  session.switches.bind({ ...button, targetType: 'group', targetId: groupId });
  const { node } = await office.replaceDevice();
  await office.disconnectPhone();

  const levels = [];
  for (const number of [2, 4]) {
    node.pressButton(number);
    await clock.advanceTime(FADE_MS);
    levels.push(office.getLevel());
  }

  expect(levels).toEqual([0, 100]);
});

it('a programmable successor of a keypad recalls the scene of each button', async () => {
  const office = await createRoom('sceneKeypad');
  const { session, clock, deviceId } = office;
  const sceneId = office.createScene(30);
  session.switches.bindScene({ switchDeviceId: deviceId, button: 2, sceneNumber: 2, sceneId });
  const { node } = await office.replaceDevice('wallSwitch');
  await office.disconnectPhone();

  node.pressButton(2);
  await clock.advanceTime(FADE_MS);

  expect(office.getLevel()).toBe(30);
});

describe('replacing an EnOcean switch', () => {
  async function replaceSwitch() {
    const office = await createKineticRoom({ transport: 'fake' });
    const successor = office.site.mesh.addKineticSwitch();
    const previousId = await office.addSwitch();
    const deviceId = office.session.kineticSwitches.replace(
      previousId,
      parseLabel(successor.label),
    );
    return { ...office, successor, previousId, deviceId };
  }

  it('gives the successor its name and group', async () => {
    const { session, groupId, deviceId, previousId } = await replaceSwitch();
    const { devices } = session.data;

    expect(devices.get(deviceId)).toMatchObject({ name: 'Door Switch', groupIds: [groupId] });
    expect(devices.has(previousId)).toBe(false);
  });

  it('makes only the successor switch the lights', async () => {
    const office = await replaceSwitch();
    await office.disconnectPhone();

    const levels = [];
    for (const kineticSwitch of [office.kineticSwitch, office.successor]) {
      kineticSwitch.pressRocker('B', 'O');
      await office.clock.advanceTime(FADE_MS);
      levels.push(office.lights[1].getLight().level);
    }

    expect(levels).toEqual([0, 100]);
  });
});
