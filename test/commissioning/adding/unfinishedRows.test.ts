import type { ZoneSession } from '../../../src/stores/ZoneSession';
import { createCommissionedGroup } from '../../support/commissionedGroup';

/** "Office" with one fixture, and three more that `startAdding` queues for it. */
async function createOffice() {
  const { site, phone, groupId } = await createCommissionedGroup(['fixture'], {
    roomType: 'corridor',
  });
  const { zoneId, addQueue } = phone.session;
  const nodes = site.mesh.addNodes('fixture', 3);
  const candidates = nodes.map(({ uuid }) => ({ uuid, typeHint: 'fixture' as const }));
  return {
    site,
    phone,
    nodes,
    groupId,
    startAdding: () => addQueue.add(candidates, { groupId }),
    countMembers: ({ groups }: ZoneSession = phone.session) => groups.getSavedCounts(groupId),
    async waitForQueue(session = phone.session) {
      await site.clock.waitUntil(() => !session.addQueue.isRunning);
      await site.clock.advanceTime(3000);
    },
    async restartAfter(delayMs: number) {
      const restarted = phone.restart();
      await site.clock.advanceTime(delayMs);
      return restarted.app.openZone(zoneId);
    },
  };
}

test('queued devices count as waiting in their group and in the zone', async () => {
  const { phone, startAdding, countMembers } = await createOffice();

  startAdding();

  expect(countMembers()).toMatchObject({ total: 4, saved: 1, waiting: 3 });
  expect(phone.session.sync.counts).toMatchObject({ total: 4, saved: 1, waiting: 3 });
});

test('a restart adds the waiting devices to their group', async () => {
  const { site, nodes, startAdding, restartAfter, waitForQueue, countMembers } =
    await createOffice();
  startAdding();
  await site.clock.waitUntil(() => nodes[0].isProvisioned);

  const session = await restartAfter(5000);
  await waitForQueue(session);

  expect(countMembers(session)).toMatchObject({ total: 4, saved: 4 });
});

describe('a restart after a day', () => {
  async function restartLate() {
    const office = await createOffice();
    office.startAdding();
    const session = await office.restartAfter(24 * 3600_000);
    await office.waitForQueue(session);
    return { ...office, session };
  }

  it('counts the waiting devices as failed, and adds none', async () => {
    const { session, countMembers } = await restartLate();

    expect(countMembers(session)).toMatchObject({ total: 4, saved: 1, failed: 3 });
  });

  it('adds a device to its group on retry', async () => {
    const { session, nodes, groupId, waitForQueue } = await restartLate();

    session.addQueue.retry(nodes[2].uuid);
    await waitForQueue(session);

    expect(session.groups.getMembers(groupId)).toHaveLength(2);
  });
});

describe('a device whose provisioning failed', () => {
  async function failProvisioning() {
    const office = await createOffice();
    const { uuid } = office.nodes[1];
    office.phone.fakeTransport.failProvisioning(uuid, 'timeout', 2);
    office.startAdding();
    await office.waitForQueue();
    return { ...office, uuid };
  }

  it('counts as failed in its group, although it has no record', async () => {
    const { countMembers } = await failProvisioning();

    expect(countMembers()).toMatchObject({ total: 4, saved: 3, failed: 1 });
  });

  it('is an open problem of the report', async () => {
    const { phone, uuid } = await failProvisioning();

    const problem = phone.session.compliance.reportSummary.problems.find(
      ({ label }) => label === 'Not added',
    );

    expect(problem?.records).toMatchObject([{ name: phone.session.addQueue.getItem(uuid).name }]);
  });

  it('keeps its group from passing the code check', async () => {
    const { phone } = await failProvisioning();

    const [check] = phone.session.compliance.checks;

    expect(check.findings).toMatchObject([
      { status: 'notChecked', reason: '1 device for this group hasn’t been added yet.' },
    ]);
  });

  it('stays failed after a restart', async () => {
    const { restartAfter, waitForQueue, countMembers } = await failProvisioning();

    const session = await restartAfter(5000);
    await waitForQueue(session);

    expect(countMembers(session)).toMatchObject({ total: 4, saved: 3, failed: 1 });
  });

  it('keeps its row when the finished rows are cleared', async () => {
    const { phone, uuid } = await failProvisioning();

    phone.session.addQueue.clearFinished();

    expect(phone.session.addQueue.uuids).toEqual([uuid]);
  });

  it('leaves the count when it is skipped', async () => {
    const { phone, uuid, countMembers } = await failProvisioning();

    phone.session.addQueue.skip(uuid);

    expect(countMembers()).toMatchObject({ total: 3, saved: 3 });
  });
});

test('devices that the user stopped before are in no count', async () => {
  const { phone, startAdding, waitForQueue, countMembers } = await createOffice();
  startAdding();

  phone.session.addQueue.stop();
  await waitForQueue();

  expect(countMembers()).toMatchObject({ total: 2, saved: 2 });
});

test('a light that failed to be added does not count as unread', async () => {
  const { site, phone, nodes, startAdding, waitForQueue, restartAfter } = await createOffice();
  nodes[1].addFault({ effect: 'ignore', opcode: 'CONFIG_COMPOSITION_GET' });
  startAdding();
  await waitForQueue();
  expect(phone.session.addQueue.counts.failed).toBe(1);

  const session = await restartAfter(5000);
  await site.clock.advanceTime(30_000);

  expect(session.live.getZone()).toMatchObject({ lightCount: 4, unreadCount: 0 });
});
