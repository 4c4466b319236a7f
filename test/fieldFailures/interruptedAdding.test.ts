import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import type { TestPhone } from '../support/TestPhone';
import { createTestSite, findDevice, type TestSite } from '../support/testSite';

function startAdding(phone: TestPhone, nodes: SimulatedNode[], groupId: string | null = null) {
  phone.session.addQueue.add(
    nodes.map(({ uuid }) => ({ uuid, typeHint: null })),
    { groupId },
  );
}

function waitForQueue(site: TestSite, phone: TestPhone) {
  return site.clock.waitUntil(() => !phone.session.addQueue.isRunning);
}

describe('adding that is interrupted', () => {
  async function addWithPowerCut() {
    const site = createTestSite({ transport: 'ble' });
    const phone = site.createPhoneWithZone();
    const nodes = site.mesh.addNodes('oneElementFixture', 3);
    const listStates = () => nodes.map((node) => findDevice(phone, node).node.state);
    phone.central.radio.getNodeRadio(nodes[1]).provisioningFaults.push('powerCutAfterComplete');
    startAdding(phone, nodes);
    await waitForQueue(site, phone);
    return { site, phone, nodes, listStates };
  }

  it('adds the next fixture after a power cut', async () => {
    const { listStates } = await addWithPowerCut();

    expect(listStates()).toEqual(['active', 'failed', 'active']);
  });

  it('finishes the fixture that lost power on Retry, at the address that it was given', async () => {
    const { site, phone, nodes, listStates } = await addWithPowerCut();

    nodes[1].restorePower();
    phone.session.addQueue.retry(nodes[1].uuid);
    await waitForQueue(site, phone);

    expect(listStates()).toEqual(['active', 'active', 'active']);
    expect(nodes.map(({ address }) => address)).toEqual([1, 2, 3]);
  });

  it.each([
    ['Provisioning Complete', 'lostComplete', 1],
    ['Provisioning Data', 'lostData', 2],
  ] as const)('finishes a fixture whose %s is lost', async (_, fault, unicastAddress) => {
    const site = createTestSite({ transport: 'ble' });
    const phone = site.createPhoneWithZone();
    const node = site.mesh.addNode('oneElementFixture');
    phone.central.radio.getNodeRadio(node).provisioningFaults.push(fault);

    startAdding(phone, [node]);
    await waitForQueue(site, phone);

    expect([...phone.session.data.devices.values()]).toMatchObject([
      { node: { state: 'active', unicastAddress } },
    ]);
  });

  /** Returns whether the app was killed, which it is not when adding needs fewer writes. */
  async function addWithKill(writeCountBeforeKill: number) {
    const site = createTestSite({ transport: 'ble' });
    const phone = site.createPhoneWithZone();
    const groupId = phone.session.groups.create('Office');
    const zoneId = phone.session.data.zone.id;
    const node = site.mesh.addNode('oneElementFixture');
    let writeCount = 0;
    phone.keyValueStore.beforeWrite = (key) => {
      if (!key.startsWith('zones/') || writeCount++ < writeCountBeforeKill) return;
      phone.kill();
      throw new Error('The process has ended');
    };
    startAdding(phone, [node], groupId);
    await site.clock.waitUntil(() => phone.isKilled || !phone.session.addQueue.isRunning);
    if (!phone.isKilled) return false;
    await site.clock.advanceTime(2000);

    const restarted = phone.restart();
    restarted.app.openZone(zoneId);
    if (restarted.session.data.devices.size === 0) startAdding(restarted, [node], groupId);
    restarted.session.addQueue.retry(node.uuid);
    await waitForQueue(site, restarted);

    expect([...restarted.session.data.devices.values()]).toMatchObject([
      { node: { state: 'active', unicastAddress: node.address }, groupIds: [groupId] },
    ]);
    return true;
  }

  it('finishes a fixture after the app is killed at any storage write', async () => {
    let writeCount = 0;
    while (await addWithKill(writeCount)) writeCount += 1;

    expect(writeCount).toBeGreaterThan(20);
  }, 60_000);
});
