import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../support/commissionedGroup';
import { findDevice, TRANSPORT_KINDS } from '../support/testSite';

const MINUTE_MS = 60_000;

describe.each(TRANSPORT_KINDS)('over the %s transport', (transport) => {
  async function createOffice(kind: NodeKind = 'fixture') {
    const { site, phone, nodes, groupId } = await createCommissionedGroup(['fixture', kind], {
      transport,
      roomType: 'privateOffice',
    });
    const { compliance } = phone.session;

    const applyFirstFix = async () => {
      const fix = compliance.checks[0]?.findings[0]?.fix;
      if (!fix || fix.type === 'navigate')
        throw new Error(`expected a one-tap fix, got ${fix?.type}`);
      compliance.applyFix(groupId, fix);
      await site.waitForSync(phone);
    };
    const setTimeoutMinutes = async (minutes: number) => {
      phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: minutes * 60 });
      await site.waitForSync(phone);
    };
    const dimManually = async () => {
      phone.session.lights.setLevel({ type: 'group', id: groupId }, 30);
      await site.clock.advanceTime(5000);
    };
    return { site, phone, nodes, compliance, applyFirstFix, setTimeoutMinutes, dimManually };
  }

  test('a group that was commissioned with a room type passes', async () => {
    const { compliance } = await createOffice();
    expect(compliance.counts).toEqual({ passing: 1, toFix: 0, notChecked: 0, total: 1 });
  });

  test('a device that reports a fault is an open problem of the report', async () => {
    const { site, phone, nodes, compliance } = await createOffice();
    nodes[0].setHealthFaults([0x0d]);
    await site.clock.resolvePromise(phone.session.deviceCheck.checkZone());
    expect(compliance.reportSummary.problems).toMatchObject([{ label: 'Reports a fault' }]);
  });

  test('the report lists a device that has not confirmed its removal', async () => {
    const { site, phone, nodes, compliance } = await createOffice('batteryCeilingSensor');
    await site.clock.advanceTime(2 * MINUTE_MS);

    await site.clock.resolvePromise(phone.session.removal.remove(findDevice(phone, nodes[1]).id));

    expect(compliance.reportSummary.problems[0].label).toBe('Removal waiting');
  });

  test('a sleeping battery sensor is no problem of the report', async () => {
    const { site, phone, compliance } = await createOffice('batteryCeilingSensor');
    await site.clock.advanceTime(2 * MINUTE_MS);
    await site.clock.resolvePromise(phone.session.deviceCheck.checkZone());
    expect(phone.session.deviceCheck.progress.status).toBe('finished');
    expect(compliance.reportSummary.problems).toEqual([]);
  });

  test('after the timeout fix, the lights are off 20 minutes after the last motion', async () => {
    const { site, nodes, applyFirstFix, setTimeoutMinutes } = await createOffice();
    await setTimeoutMinutes(30);
    await applyFirstFix();

    nodes[0].triggerMotion();
    await site.clock.advanceTime(19.9 * MINUTE_MS);
    expect(nodes.map((node) => node.getLight().level)).toEqual([70, 70]);
    await site.clock.advanceTime(0.3 * MINUTE_MS);
    expect(nodes.map((node) => node.getLight().level)).toEqual([0, 0]);
  });

  test('a fix that one light has not confirmed leaves the group not checked', async () => {
    const { nodes, compliance, applyFirstFix, setTimeoutMinutes } = await createOffice();
    await setTimeoutMinutes(30);
    nodes[1].cutPower();
    await applyFirstFix();
    expect(compliance.checks[0]?.status).toBe('notChecked');
  });

  test('a group that was dimmed manually is to be fixed', async () => {
    const { compliance, dimManually } = await createOffice();
    await dimManually();
    expect(compliance.checks[0]?.status).toBe('toFix');
  });

  test('the fix for Manual returns the lights to automatic control', async () => {
    const { nodes, applyFirstFix, dimManually } = await createOffice();
    await dimManually();
    await applyFirstFix();
    expect(nodes.map((node) => node.getLight().isAutomatic)).toEqual([true, true]);
  });

  test('a group with a light that has no controller is to be fixed', async () => {
    const { compliance } = await createOffice('oneElementFixture');
    expect(compliance.checks[0]?.status).toBe('toFix');
  });

  test('a phone that has not checked the devices does not report that there is no problem', async () => {
    const { site, phone, nodes, compliance } = await createOffice();
    nodes[0].setHealthFaults([0x0d]);
    await site.clock.resolvePromise(compliance.shareReport());
    expect(phone.files.sharedPdfs[0].html).not.toContain('No open problems');
  });

  test('shares the report as a PDF named after the zone', async () => {
    const { site, phone, compliance } = await createOffice();
    await site.clock.resolvePromise(phone.session.deviceCheck.checkZone());
    await site.clock.resolvePromise(compliance.shareReport());
    expect(phone.files.sharedPdfs).toEqual([
      { name: 'My Lights handover report.pdf', html: expect.stringContaining('No open problems') },
    ]);
  });
});
