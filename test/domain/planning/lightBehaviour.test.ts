import type { SensorSettings } from '../../../src/domain/records/schemas';
import type { NodeKind, NodeOptions } from '../../fakes/mesh/nodeKinds';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice } from '../../support/testSite';

const FADE_MS = 10_000;

function createRoom(
  kinds: NodeKind[],
  settings: Partial<SensorSettings> = {},
  nodeOptions: NodeOptions = {},
) {
  return createCommissionedGroup(kinds, { transport: 'ble', settings, nodeOptions });
}

function getLevels(nodes: SimulatedNode[]) {
  return nodes.map((node) => node.getLight().level);
}

describe('motion, with the phone disconnected', () => {
  it('lights a unified group whole', async () => {
    const { site, phone, nodes } = await createRoom(['fixture', 'fixture']);
    await site.disconnectPhone(phone);
    await site.clock.advanceTime(1000_000);
    expect(getLevels(nodes)).toEqual([0, 0]);

    nodes[0].triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(getLevels(nodes)).toEqual([100, 100]);
  });

  it('lights an independent group singly', async () => {
    const { site, phone, nodes } = await createRoom(['fixture', 'fixture'], {
      mode: 'independent',
    });
    await site.disconnectPhone(phone);

    nodes[1].triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(getLevels(nodes)).toEqual([0, 100]);
  });

  it('leaves a light with motion disabled off', async () => {
    const { site, phone, nodes } = await createRoom(['fixture', 'fixture']);
    phone.session.devices.setDisableMotion(findDevice(phone, nodes[1]).id, true);
    await site.disconnectPhone(phone);

    nodes[0].room.triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(getLevels(nodes)).toEqual([100, 0]);
  });

  it('does not light the others from the sensor of a light with motion disabled', async () => {
    const { site, phone, nodes } = await createRoom(['fixture', 'fixture']);
    phone.session.devices.setDisableMotion(findDevice(phone, nodes[1]).id, true);
    await site.disconnectPhone(phone);

    nodes[1].triggerMotion();
    await site.clock.advanceTime(FADE_MS);
    const levelsAfterDisabledSensor = getLevels(nodes);
    nodes[0].triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(levelsAfterDisabledSensor).toEqual([0, 0]);
    expect(getLevels(nodes)).toEqual([100, 0]);
  });

  it('lights one fixture only after a unified group has become independent', async () => {
    const { site, phone, nodes, groupId } = await createRoom(['fixture', 'fixture']);
    phone.session.groups.updateSensorSettings(groupId, { mode: 'independent' });
    await site.disconnectPhone(phone);

    nodes[0].triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(getLevels(nodes)).toEqual([100, 0]);
  });

  it.each(['ceilingSensor', 'batteryCeilingSensor', 'pirWallSwitch'] as const)(
    'lights fixtures without a sensor from a %s',
    async (kind) => {
      const { site, phone, nodes } = await createRoom(['fixtureWithoutSensor', kind]);
      await site.disconnectPhone(phone);

      nodes[1].triggerMotion();
      await site.clock.advanceTime(FADE_MS);

      expect(nodes[0].getLight().level).toBe(100);
    },
  );

  it('leaves a manual-on group off', async () => {
    const { site, phone, nodes, groupId } = await createRoom(['fixture', 'wallSwitch'], {
      occupancyTimeoutS: 60,
    });
    nodes[0].triggerMotion();
    await site.clock.advanceTime(FADE_MS);
    expect(nodes[0].getLight().level).toBe(100);
    await site.clock.advanceTime(90_000);
    phone.session.groups.updateSensorSettings(groupId, { turnOnMode: 'manual' });
    await site.disconnectPhone(phone);

    nodes[0].triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(nodes[0].getLight().level).toBe(0);
  });

  it('switches the group from a battery sensor in switch mode', async () => {
    const { site, phone, nodes } = await createRoom([
      'fixtureWithoutSensor',
      'batteryCeilingSensor',
    ]);
    phone.session.devices.setSwitchMode(findDevice(phone, nodes[1]).id, true);
    await site.disconnectPhone(phone);

    nodes[1].triggerMotion();
    await site.clock.advanceTime(FADE_MS);

    expect(nodes[0].getLight()).toMatchObject({ level: 100, isAutomatic: false });
  });
});

describe('timeouts, with the phone disconnected', () => {
  const settings = { turnOnLevel: 80, occupancyTimeoutS: 60, dimmedLevel: 30, dimmedDurationS: 60 };

  it.each([
    ['motion', ([fixture]: SimulatedNode[]) => fixture.triggerMotion()],
    ['a wall switch', ([, wallSwitch]: SimulatedNode[]) => wallSwitch.pressButton(1)],
  ])('dims and then switches off a light that %s turned on', async (_, turnOn) => {
    const { site, phone, nodes } = await createRoom(['fixture', 'wallSwitch'], settings);
    await site.disconnectPhone(phone);

    turnOn(nodes);
    const levels = [];
    for (const durationS of [55, 60, 30]) {
      await site.clock.advanceTime(durationS * 1000);
      levels.push(nodes[0].getLight().level);
    }

    expect(levels).toEqual([80, 30, 0]);
  });

  it('drops to the vacancy level', async () => {
    const { site, phone, nodes } = await createRoom(['fixture'], {
      occupancyTimeoutS: 60,
      vacancyLevel: 20,
    });
    await site.disconnectPhone(phone);
    // The light is on after adding, so it has to time out before motion can show an effect.
    await site.clock.advanceTime(1000_000);

    nodes[0].triggerMotion();
    await site.clock.advanceTime(FADE_MS);
    expect(getLevels(nodes)).toEqual([100]);
    await site.clock.advanceTime(90_000 - FADE_MS);

    expect(getLevels(nodes)).toEqual([20]);
  });

  it('limits a dim-up button to the high-end trim', async () => {
    const { site, phone, nodes } = await createRoom(['fixture', 'wallSwitch'], { highEndTrim: 70 });
    await site.disconnectPhone(phone);

    for (const button of [1, 3, 3]) {
      nodes[1].pressButton(button);
      await site.clock.advanceTime(FADE_MS);
    }

    expect(nodes[0].getLight().level).toBe(70);
  });

  it('keeps a lit room lit when its first sensor starts automatic control', async () => {
    const { site, phone, nodes, groupId } = await createRoom(['fixtureWithoutSensor']);
    phone.session.lights.setLevel({ type: 'group', id: groupId }, 100);
    await site.clock.advanceTime(FADE_MS);

    await site.addDevices(phone, [site.mesh.addNode('ceilingSensor')], groupId);
    await site.clock.advanceTime(FADE_MS);

    expect(nodes[0].getLight()).toMatchObject({ level: 100, isAutomatic: true });
  });

  it('never times out a light whose last sensor has left the group', async () => {
    const { site, phone, nodes } = await createRoom(['fixtureWithoutSensor', 'ceilingSensor']);
    nodes[1].triggerMotion();
    await site.clock.advanceTime(FADE_MS);
    phone.session.devices.move([findDevice(phone, nodes[1]).id], null);
    await site.disconnectPhone(phone);

    await site.clock.advanceTime(3600_000);

    expect(nodes[0].getLight().level).toBe(100);
  });
});
