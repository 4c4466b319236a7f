import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { createCheckedRoom } from './checkedRoom';

const MINUTE_MS = 60_000;
const OVERHEATING = { kind: 'fault', faultCodes: [0x0d] };
const WAS_RESET = { kind: 'noResponse', cause: 'wasReset' };
const NOT_RESPONDING = { kind: 'noResponse', cause: 'notResponding' };

describe('a finding', () => {
  it.each<[string, (node: SimulatedNode) => void, object]>([
    ['a fault', (node) => node.setHealthFaults([0x0d]), OVERHEATING],
    ['a reset', (node) => node.factoryReset(), WAS_RESET],
    ['a timeout', (node) => node.cutPower(), NOT_RESPONDING],
  ])('of %s is listed after a restart, before and after connecting', async (_, inject, finding) => {
    const room = await createCheckedRoom();
    inject(room.node);
    await room.checkZone();

    room.restartApp();
    expect(room.listFindings()).toEqual([finding]);
    await room.clock.advanceTime(MINUTE_MS);
    expect(room.listFindings()).toEqual([finding]);
  });

  it('of a differing setting is listed after a restart with Bluetooth off', async () => {
    const room = await createCheckedRoom();
    room.node.output.state.lc.properties.runTimeMs = 300_000;
    await room.checkZone();

    room.restartApp();
    room.getPhone().fakeTransport.setBluetoothState('off');
    await room.clock.advanceTime(1000);

    expect(room.listFindings()).toMatchObject([{ kind: 'settingsDiffer' }]);
  });

  it('keeps the date on which it was first observed', async () => {
    const room = await createCheckedRoom();
    room.node.setHealthFaults([0x0d]);
    const startMs = room.clock.getTimeMs();
    await room.checkZone();
    const endMs = room.clock.getTimeMs();
    await room.clock.advanceTime(MINUTE_MS);

    room.restartApp();
    await room.clock.advanceTime(5000);
    const [finding] = await room.checkZone();

    const { diagnostics, data } = room.getSession();
    const foundAt = diagnostics.getFoundAt(data.devices.get(room.deviceId)!, finding);
    expect(foundAt).toBeGreaterThanOrEqual(startMs);
    expect(foundAt).toBeLessThanOrEqual(endMs);
  });

  it('of a fault stays when the device stops responding', async () => {
    const room = await createCheckedRoom();
    room.node.setHealthFaults([0x0d]);
    await room.checkZone();
    room.node.cutPower();

    expect(await room.checkZone()).toEqual([NOT_RESPONDING, OVERHEATING]);
  });

  it('of a fault stays after its cause has gone, since the device keeps it registered', async () => {
    const room = await createCheckedRoom();
    room.node.setHealthFaults([0x0d]);
    await room.checkZone();
    room.node.setHealthFaults([]);

    expect(await room.checkZone()).toEqual([OVERHEATING]);
  });

  it.each(['fake', 'ble'] as const)(
    'of a fault does not return once it is cleared, over the %s transport',
    async (transport) => {
      const room = await createCheckedRoom('fixture', transport);
      room.node.setHealthFaults([0x0d]);
      await room.checkZone();
      room.node.setHealthFaults([]);

      await room.clock.resolvePromise(room.getSession().diagnostics.clearFaults(room.deviceId));

      expect(await room.checkZone()).toEqual([]);
    },
  );

  it('of a fault stays when the device does not confirm clearing it', async () => {
    const room = await createCheckedRoom();
    room.node.setHealthFaults([0x0d]);
    await room.checkZone();
    room.node.addFault({ effect: 'ignore', opcode: 'HEALTH_FAULT_CLEAR' });

    const clearing = room.getSession().diagnostics.clearFaults(room.deviceId);

    await expect(room.clock.resolvePromise(clearing)).rejects.toMatchObject({ code: 'timeout' });
    expect(room.listFindings()).toEqual([OVERHEATING]);
  });

  it('of a reset stays when the device no longer advertises', async () => {
    const room = await createCheckedRoom();
    room.node.factoryReset();
    await room.checkZone();
    room.node.cutPower();

    expect(await room.checkZone()).toEqual([WAS_RESET]);
  });

  it('of a timeout ends when the device answers after a restart', async () => {
    const room = await createCheckedRoom();
    room.node.cutPower();
    await room.checkZone();
    room.node.restorePower();

    room.restartApp();
    await room.clock.advanceTime(5000);

    expect(room.listFindings()).toEqual([]);
  });
});

describe('a light that answers pings but no command', () => {
  it('is reported without a check', async () => {
    const room = await createCheckedRoom();
    room.node.clearBindings();

    await room.clock.advanceTime(MINUTE_MS);

    expect(room.listFindings()).toEqual([{ kind: 'ignoresCommands' }]);
  });

  it('is reported after a check that finds its bindings intact', async () => {
    const room = await createCheckedRoom();
    for (const opcode of ['HEALTH_FAULT_GET', 'LIGHT_CTL_GET', 'LIGHT_LC_PROPERTY_GET'] as const)
      room.node.addFault({ effect: 'ignore', opcode });

    await room.checkZone();
    await room.clock.advanceTime(MINUTE_MS);

    expect(room.listFindings()).toEqual([{ kind: 'ignoresCommands' }]);
  });

  it('has no finding once its bindings are repaired', async () => {
    const room = await createCheckedRoom();
    room.node.clearBindings();
    await room.clock.advanceTime(MINUTE_MS);
    expect(await room.checkZone()).toMatchObject([{ kind: 'settingsDiffer' }]);

    room.getSession().diagnostics.repair([room.deviceId]);
    await room.site.waitForSync(room.getPhone());

    expect(room.listFindings()).toEqual([]);
  });
});

it('reports a light whose settings cannot be read until a check reads them', async () => {
  const room = await createCheckedRoom();
  room.node.addFault({ effect: 'ignore', opcode: 'LIGHT_LC_PROPERTY_GET' });
  await room.checkZone();
  await room.clock.advanceTime(MINUTE_MS);
  expect(room.listFindings()).toEqual([{ kind: 'checkIncomplete' }]);

  room.node.clearFaults();

  expect(await room.checkZone()).toEqual([]);
});

it('lists a device throughout a repair that keeps failing', async () => {
  const room = await createCheckedRoom();
  room.node.output.state.lc.properties.runTimeMs = 300_000;
  await room.checkZone();
  room.node.addFault({ effect: 'ignore', opcode: 'LIGHT_LC_PROPERTY_SET' });
  const { diagnostics } = room.getSession();

  diagnostics.repair([room.deviceId]);

  const unlistedSeconds = [];
  for (let second = 0; second < 120; second++) {
    if (!diagnostics.needsAttention(room.deviceId)) unlistedSeconds.push(second);
    await room.clock.advanceTime(1000);
  }
  expect(unlistedSeconds).toEqual([]);
});
