import { ensureUnicastBlock } from '../../../src/commissioning/adding/unicastBlocks';
import { SeededRandom } from '../../fakes/SeededRandom';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import type { TestPhone } from '../../support/TestPhone';
import { createTestSite, findDevice, type TestSite } from '../../support/testSite';

async function transferZone(site: TestSite, sender: TestPhone, receiver: TestPhone) {
  await importAndOpenZone(site, receiver, await exportZoneFile(site, sender));
}

describe('sync with several phones', () => {
  async function createTwoPhones() {
    const site = createTestSite({ transport: 'fake' });
    const first = site.createPhoneWithZone();
    const nodes = site.mesh.addNodes('fixture', 2);
    const groupId = await site.commissionGroup(first, 'Office', nodes);
    const second = site.createPhone();
    await transferZone(site, first, second);
    await site.waitForSync(second);
    const setTimeoutS = async (phone: TestPhone, occupancyTimeoutS: number) => {
      phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS });
      await site.waitForSync(phone);
    };
    return { site, first, second, nodes, groupId, setTimeoutS };
  }

  it("leaves the other phone's setting alone when its own user changes another", async () => {
    const { site, first, second, nodes, groupId, setTimeoutS } = await createTwoPhones();
    await setTimeoutS(first, 300);

    second.session.groups.updateSensorSettings(groupId, { turnOnLevel: 70 });
    await site.waitForSync(second);

    expect(nodes[0].output.state.lc.properties).toMatchObject({ runTimeMs: 300_000, runLevel: 70 });
  });

  it('only reads back what a merge brings when the devices already hold it', async () => {
    const { site, first, second, setTimeoutS } = await createTwoPhones();
    await setTimeoutS(first, 300);
    second.fakeTransport.sentMessages.length = 0;

    await transferZone(site, first, second);
    await site.waitForSync(second);

    const opcodes = second.fakeTransport.sentMessages.map(({ opcode }) => opcode);
    expect(opcodes).toContain('LIGHT_LC_PROPERTY_GET');
    expect(opcodes).not.toContain('LIGHT_LC_PROPERTY_SET');
  });

  describe('after a merge into a closed zone', () => {
    async function mergeIntoClosedZone(site: TestSite, phone: TestPhone, file: Uint8Array) {
      phone.app.closeZone();
      phone.fakeTransport.sentMessages.length = 0;
      await importAndOpenZone(site, phone, file);
      await site.waitForSync(phone);
      return phone.fakeTransport.sentMessages.map(({ opcode }) => opcode);
    }

    it('writes no setting that the devices already hold', async () => {
      const { site, first, second, setTimeoutS } = await createTwoPhones();
      await setTimeoutS(first, 300);

      const opcodes = await mergeIntoClosedZone(site, second, await exportZoneFile(site, first));

      expect(opcodes).toContain('LIGHT_LC_PROPERTY_GET');
      expect(opcodes).not.toContain('LIGHT_LC_PROPERTY_SET');
    });

    it('writes no setting that the other phone sent after its export', async () => {
      const { site, first, second, groupId } = await createTwoPhones();
      const resumeSync = await first.session.sync.pauseDevices([
        ...first.session.data.devices.keys(),
      ]);
      first.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
      const file = await exportZoneFile(site, first);
      resumeSync();
      await site.waitForSync(first);

      const opcodes = await mergeIntoClosedZone(site, second, file);

      expect(opcodes).toContain('LIGHT_LC_PROPERTY_GET');
      expect(opcodes).not.toContain('LIGHT_LC_PROPERTY_SET');
    });

    it('does not store again a scene that the other phone has stored', async () => {
      const { site, first, second, groupId } = await createTwoPhones();
      first.session.scenes.create({ name: 'Talk', entries: [{ groupId, level: 40, cctK: 3000 }] });
      await site.waitForSync(first);

      const opcodes = await mergeIntoClosedZone(site, second, await exportZoneFile(site, first));

      expect(opcodes).not.toContain('SCENE_STORE');
      expect(second.session.sync.counts).toMatchObject({ total: 2, saved: 2 });
    });

    it('lets the user choose about a value that is newer than the file', async () => {
      const { site, first, second, nodes, setTimeoutS } = await createTwoPhones();
      await setTimeoutS(first, 300);
      const file = await exportZoneFile(site, first);
      await setTimeoutS(first, 600);

      await mergeIntoClosedZone(site, second, file);

      expect(
        second.session.diagnostics.listFindings(findDevice(second, nodes[0]).id),
      ).toMatchObject([{ kind: 'settingsDiffer', deviceSettings: { occupancyTimeoutS: 600 } }]);
    });

    it("replaces this phone's own value when the merge has chosen the other's", async () => {
      const { site, first, second, nodes, groupId, setTimeoutS } = await createTwoPhones();
      await setTimeoutS(second, 600);
      await first.session.sync.pauseDevices([...first.session.data.devices.keys()]);
      first.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });

      await mergeIntoClosedZone(site, second, await exportZoneFile(site, first));

      expect(nodes[0].output.state.lc.properties.runTimeMs).toBe(300_000);
    });
  });

  it('repairs a device that the other phone added before it knew of a change', async () => {
    const { site, first, second, groupId, setTimeoutS } = await createTwoPhones();
    const node = site.mesh.addNode('fixture');
    await site.addDevices(first, [node], groupId);
    await setTimeoutS(second, 300);

    await transferZone(site, first, second);
    await site.waitForSync(second);

    expect(node.output.state.lc.properties.runTimeMs).toBe(300_000);
  });

  /** With equal seeds, two phones that do not know of each other propose the same block. */
  function claimSeededBlock(site: TestSite, phone: TestPhone) {
    const context = { ...phone.session.context, random: new SeededRandom(7) };
    return site.clock.resolvePromise(ensureUnicastBlock(context));
  }

  async function createThreePhones() {
    const phones = await createTwoPhones();
    const third = phones.site.createPhone();
    await transferZone(phones.site, phones.first, third);
    await phones.site.waitForSync(third);
    await claimSeededBlock(phones.site, phones.second);
    return { ...phones, third, added: phones.site.mesh.addNodes('oneElementFixture', 2) };
  }

  it('avoids an address block in which an unknown device answers', async () => {
    const { site, second, third, added } = await createThreePhones();
    await site.addDevices(second, [added[0]]);

    await claimSeededBlock(site, third);
    await site.addDevices(third, [added[1]]);

    expect(added[1].address).not.toBe(added[0].address);
  });

  it('gives a new address to the newer of two devices that share one', async () => {
    const { site, second, third, added, groupId } = await createThreePhones();
    await claimSeededBlock(site, third);
    await site.addDevices(second, [added[0]]);
    added[0].cutPower();
    await site.addDevices(third, [added[1]], groupId);
    added[0].restorePower();
    expect(added[1].address).toBe(added[0].address);
    await transferZone(site, third, second);

    second.session.addQueue.resumeDevice(findDevice(second, added[1]).id);
    await site.clock.waitUntil(() => !second.session.addQueue.isRunning);

    expect(added[1].address).not.toBe(added[0].address);
    expect(findDevice(second, added[1])).toMatchObject({
      node: { state: 'active' },
      groupIds: [groupId],
    });
  });
});
