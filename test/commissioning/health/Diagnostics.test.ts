import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { waitForTuning } from '../../support/tunedFloor';

const FINISHED_PROGRESS = {
  status: 'finished',
  depth: 'full',
  stage: 'full',
  checkedCount: 2,
  totalCount: 2,
  fullCheckCount: 2,
};

async function createRoom(kind: NodeKind = 'fixture') {
  const { site, phone, nodes, groupId, deviceIds } = await createCommissionedGroup([
    'fixture',
    kind,
  ]);
  const [node, deviceId] = [nodes[1], deviceIds[1]];
  const { diagnostics, deviceCheck } = phone.session;
  const checkDevice = async () => {
    await site.clock.resolvePromise(deviceCheck.checkZone('full'));
    await site.clock.advanceTime(0);
    return diagnostics.listFindings(deviceId);
  };
  return { site, phone, node, groupId, deviceId, diagnostics, deviceCheck, checkDevice };
}

describe('Diagnostics', () => {
  it.each(['fixture', 'twoElementFixture', 'ceilingSensor', 'pirWallSwitch', 'bridge'] as const)(
    'finds nothing wrong with a working %s',
    async (kind) => {
      const { deviceCheck, checkDevice } = await createRoom(kind);

      expect(await checkDevice()).toEqual([]);
      expect(deviceCheck.progress).toEqual(FINISHED_PROGRESS);
    },
  );

  it('does not report a manually dimmed light as differing', async () => {
    const { site, phone, node, groupId, deviceCheck, checkDevice } = await createRoom();
    phone.session.lights.setLevel({ type: 'group', id: groupId }, 40);
    await site.clock.advanceTime(5000);
    expect(node.getLight().level).toBe(40);

    expect(await checkDevice()).toEqual([]);
    expect(deviceCheck.progress).toEqual(FINISHED_PROGRESS);
  });

  it('reports an unpowered device as not responding', async () => {
    const { node, checkDevice } = await createRoom();
    node.cutPower();

    expect(await checkDevice()).toEqual([{ kind: 'noResponse', cause: 'notResponding' }]);
  });

  it('lists an unpowered device as needing attention', async () => {
    const { phone, node, deviceId, checkDevice } = await createRoom();
    node.cutPower();

    await checkDevice();

    expect(phone.session.devices.listDeviceIds('needsAttention')).toEqual([deviceId]);
  });

  it('reports a device that advertises as new as reset', async () => {
    const { node, checkDevice } = await createRoom();
    node.factoryReset();

    expect(await checkDevice()).toEqual([{ kind: 'noResponse', cause: 'wasReset' }]);
  });

  it('reports a fault', async () => {
    const { node, checkDevice } = await createRoom();
    node.setHealthFaults([0x0e]);

    expect(await checkDevice()).toEqual([{ kind: 'fault', faultCodes: [0x0e] }]);
  });

  it('reports a low battery', async () => {
    const { node, checkDevice } = await createRoom('batteryCeilingSensor');
    node.setBatteryPct(9);

    expect(await checkDevice()).toEqual([{ kind: 'lowBattery', batteryPct: 9 }]);
  });

  it('reports an interruption when Bluetooth goes off', async () => {
    const { site, phone, deviceCheck } = await createRoom();
    const check = deviceCheck.checkZone();

    phone.fakeTransport.setBluetoothState('off');
    await site.clock.resolvePromise(check);

    expect(deviceCheck.progress.status).toBe('interrupted');
  });

  it('leaves a differing value in the device until the user chooses', async () => {
    const { site, phone, node, checkDevice } = await createRoom();
    node.output.state.lc.properties.runTimeMs = 300_000;

    const findings = await checkDevice();
    await site.waitForSync(phone);

    expect(findings).toMatchObject([
      { kind: 'settingsDiffer', deviceSettings: { occupancyTimeoutS: 300 } },
    ]);
    expect(node.output.state.lc.properties.runTimeMs).toBe(300_000);
  });

  it('still reports a difference after a restart, without writing it', async () => {
    const { site, phone, node, deviceId, checkDevice } = await createRoom();
    node.output.state.lc.properties.runTimeMs = 300_000;
    await checkDevice();

    const restarted = phone.restart();
    restarted.app.openZone(phone.session.data.zone.id);
    await site.waitForSync(restarted);

    expect(restarted.session.sync.getProgress(deviceId).status).toBe('differs');
  });

  it('repairs only the differing setting', async () => {
    const { site, phone, node, deviceId, diagnostics, checkDevice } = await createRoom();
    await waitForTuning({ site, phone });
    node.output.state.lc.properties.runTimeMs = 300_000;
    await checkDevice();
    phone.fakeTransport.sentMessages.length = 0;

    diagnostics.repair([deviceId]);
    await site.waitForSync(phone);

    const writes = phone.fakeTransport.sentMessages.filter(
      ({ opcode }) => !opcode.endsWith('_GET'),
    );
    expect(writes).toMatchObject([{ params: { property: 'runTimeMs', value: 900_000 } }]);
    expect(diagnostics.listFindings(deviceId)).toEqual([]);
  });

  it("gives the group the device's value when the user keeps it", async () => {
    const { site, phone, node, groupId, deviceId, diagnostics, checkDevice } = await createRoom();
    node.output.state.lc.properties.runTimeMs = 300_000;
    await checkDevice();

    diagnostics.keepDeviceValues(deviceId);
    await site.waitForSync(phone);

    expect(phone.session.data.groups.get(groupId)?.occupancyTimeoutS).toBe(300);
    expect(diagnostics.listFindings(deviceId)).toEqual([]);
  });
});
