import { getRadio } from '../../fakes/ble/SimulatedRadio';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import type { OobSpecification } from '../../fakes/mesh/SimulatedOob';
import {
  BLINK_OOB,
  PUSH_OOB,
  STATIC_CODE,
  STATIC_OOB,
  WRONG_STATIC_CODE,
} from '../../support/oobDevices';
import { createTestSite, findDevice, TRANSPORT_KINDS } from '../../support/testSite';

function createSite(transport: (typeof TRANSPORT_KINDS)[number], oob: OobSpecification) {
  const site = createTestSite({ transport });
  const phone = site.createPhoneWithZone();
  const { addQueue } = phone.session;
  const node = site.mesh.addNode('fixture', { oob });
  const getItem = () => addQueue.getItem(node.uuid);
  const waitForQueue = () => site.clock.waitUntil(() => !addQueue.isRunning, 120_000);
  const enqueue = (nodes: SimulatedNode[], replacedDeviceId?: string) =>
    addQueue.add(
      nodes.map(({ uuid }) => ({ uuid, typeHint: null })),
      { groupId: null, replacedDeviceId },
    );
  return {
    site,
    phone,
    addQueue,
    node,
    getItem,
    enqueue,
    waitForQueue,
    async waitForRequest() {
      enqueue([node]);
      await waitForQueue();
      return getItem().codeRequest;
    },
    async enterStaticCode(code: string) {
      getItem().codeRequest.setText(code);
      addQueue.authenticate(node.uuid);
      await waitForQueue();
    },
    async startAttempt() {
      addQueue.authenticate(node.uuid);
      await site.clock.waitUntil(() => getItem().codeRequest.step.name !== 'connecting');
    },
  };
}

describe.each(TRANSPORT_KINDS)('a device that demands a code, over the %s transport', (kind) => {
  it('waits while the devices after it are added', async () => {
    const { site, addQueue, node, enqueue, waitForQueue } = createSite(kind, STATIC_OOB);

    enqueue([node, ...site.mesh.addNodes('fixture', 2)]);
    await waitForQueue();

    expect(addQueue.counts).toMatchObject({ needsCode: 1, active: 2, failed: 0 });
  });

  it('holds no connection while it waits, and can be added an hour later', async () => {
    const { site, node, getItem, waitForRequest, enterStaticCode } = createSite(kind, STATIC_OOB);
    await waitForRequest();

    await site.clock.advanceTime(2000);
    expect(node.isConnected).toBe(false);
    await site.clock.advanceTime(3_600_000);
    await enterStaticCode(STATIC_CODE);

    expect(getItem().state).toBe('active');
  });

  it('lets other devices be added while the user counts its blinks', async () => {
    const { site, addQueue, node, getItem, enqueue, waitForRequest, startAttempt, waitForQueue } =
      createSite(kind, BLINK_OOB);
    const request = await waitForRequest();
    await startAttempt();

    enqueue(site.mesh.addNodes('fixture', 4));
    await site.clock.waitUntil(() => addQueue.counts.active === 4, 50_000);
    request.setText(node.oob.output.code);
    request.submitCode();
    await waitForQueue();

    expect(getItem().state).toBe('active');
  });

  it('is added once the shown count is entered on it', async () => {
    const { node, getItem, waitForRequest, startAttempt, waitForQueue } = createSite(
      kind,
      PUSH_OOB,
    );
    const request = await waitForRequest();
    await startAttempt();

    node.oob.enterCode(request.step.code);
    await waitForQueue();

    expect(getItem().state).toBe('active');
  });

  it('has its unanswered attempt cancelled when another device’s attempt starts', async () => {
    const { site, addQueue, getItem, enqueue, waitForRequest, startAttempt } = createSite(
      kind,
      BLINK_OOB,
    );
    const otherNode = site.mesh.addNode('fixture', { oob: BLINK_OOB });
    enqueue([otherNode]);
    await waitForRequest();
    await startAttempt();

    addQueue.authenticate(otherNode.uuid);
    await site.clock.advanceTime(1000);

    expect(getItem().codeRequest.step).toMatchObject({ error: { code: 'cancelled' } });
  });

  it('waits again after a wrong code, and has no record', async () => {
    const { phone, getItem, waitForRequest, enterStaticCode } = createSite(kind, STATIC_OOB);
    const request = await waitForRequest();

    await enterStaticCode(WRONG_STATIC_CODE);

    expect(getItem().state).toBe('needsCode');
    expect(request.step).toMatchObject({ error: { code: 'wrongCode' } });
    expect(phone.session.data.nodes.size).toBe(0);
  });

  it('replaces a fixture only once its code is accepted', async () => {
    const { site, phone, node, enqueue, waitForQueue, enterStaticCode } = createSite(
      kind,
      STATIC_OOB,
    );
    const [replaced] = await site.addDevices(phone, [site.mesh.addNode('fixture')]);
    enqueue([node], replaced.id);
    await waitForQueue();

    await enterStaticCode(WRONG_STATIC_CODE);
    expect([...phone.session.data.devices.keys()]).toEqual([replaced.id]);
    await enterStaticCode(STATIC_CODE);

    expect(findDevice(phone, node)).toMatchObject({
      name: replaced.name,
      node: { state: 'active' },
    });
  });

  it('is added again with its code after a factory reset', async () => {
    const { phone, addQueue, node, getItem, waitForRequest, waitForQueue, enterStaticCode } =
      createSite(kind, STATIC_OOB);
    await waitForRequest();
    await enterStaticCode(STATIC_CODE);
    node.factoryReset();

    addQueue.resumeDevice(findDevice(phone, node).id);
    await waitForQueue();
    expect(getItem().state).toBe('needsCode');
    await enterStaticCode(STATIC_CODE);

    expect(getItem().state).toBe('active');
    expect(phone.session.data.nodes.size).toBe(1);
  });

  it('still waits after the zone is closed and opened', async () => {
    const { site, phone, node, waitForRequest } = createSite(kind, STATIC_OOB);
    const { zoneId } = phone.session;
    await waitForRequest();

    phone.app.closeZone();
    const { addQueue } = phone.app.openZone(zoneId);
    await site.clock.waitUntil(() => !addQueue.isRunning);

    expect(addQueue.getItem(node.uuid)?.state).toBe('needsCode');
  });

  it('keeps its codes out of the log', async () => {
    const { phone, waitForRequest, enterStaticCode } = createSite(kind, STATIC_OOB);
    await waitForRequest();

    await enterStaticCode(WRONG_STATIC_CODE);
    await enterStaticCode(STATIC_CODE);

    const logText = phone.services.log.exportText();
    expect(logText).toContain('Authentication failed');
    expect(logText.toLowerCase()).not.toContain(STATIC_CODE.slice(0, 16));
  });
});

describe('a connection that ends after the code was accepted', () => {
  async function loseConnection(fault: 'lostData' | 'lostComplete') {
    const setup = createSite('ble', STATIC_OOB);
    await setup.waitForRequest();
    getRadio(setup.site.mesh).getNodeRadio(setup.node).provisioningFaults.push(fault);
    await setup.enterStaticCode(STATIC_CODE);
    return setup.getItem();
  }

  it('is finished with the stored key if the device received it', async () => {
    expect((await loseConnection('lostComplete')).state).toBe('active');
  });

  it('asks again, with the typed code, if the device received no key', async () => {
    const { state, codeRequest } = await loseConnection('lostData');

    expect({ state, text: codeRequest.text }).toEqual({ state: 'needsCode', text: STATIC_CODE });
  });
});
