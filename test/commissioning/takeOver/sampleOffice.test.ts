import { commissionSite } from '../../../dev/scenarios/commissionSite';
import { OFFICE_PLAN } from '../../../dev/scenarios/office';
import { findIdByName } from '../../../dev/scenarios/sitePlan';
import { exportZoneFile, importAndOpenZone, importAsCdb } from '../../support/fileTransfer';
import { readPreview, takeOverDevices } from '../../support/takeOver';
import { createTestSite, TRANSPORT_KINDS, type TestSiteOptions } from '../../support/testSite';

const NEXT_MONDAY_MS = Date.UTC(2027, 0, 18);
const MINUTE_MS = 60_000;

/** The sample office, exported as a database and imported on a fresh install. */
async function importOffice(transport: TestSiteOptions['transport'] = 'fake') {
  const site = createTestSite({ transport });
  const creator = site.createPhone();
  await site.clock.resolvePromise(creator.app.bluetooth.requestAccess());
  await site.clock.resolvePromise(
    commissionSite(creator, { mesh: site.mesh }, OFFICE_PLAN, () => {}),
  );
  const originalGroups = creator.session.groups.list;
  const originalButtons = listButtons(creator.session.data);
  const phone = await importAsCdb(site, creator);
  for (const room of site.mesh.rooms) room.setOccupied(false);
  await site.clock.advanceTime(2 * MINUTE_MS);
  const findNode = (name: string) => site.mesh.nodes.find((node) => node.name === name);
  return { site, phone, findNode, originalGroups, originalButtons };
}

function listButtons({ bindings, devices, groups }): string[] {
  return [...bindings.values()]
    .filter(({ targetType }) => targetType !== 'scene')
    .map(({ switchDeviceId, button, action, targetId }) => {
      const target = groups.get(targetId) ?? devices.get(targetId);
      return `${devices.get(switchDeviceId).name} ${button} ${action} ${target.name}`;
    })
    .sort();
}

function listPrograms(site): object[] {
  return site.mesh.nodes.flatMap(({ outputs }) =>
    outputs.map(({ state }) => [Object.keys(state.scenes), Object.values(state.schedule)]),
  );
}

test.each(TRANSPORT_KINDS)(
  'no old timer lights a room or resets its timeout (%s)',
  async (kind) => {
    const { site, phone, findNode } = await importOffice(kind);
    await takeOverDevices(site, phone);
    const groupId = findIdByName(phone.session.data.groups, 'Boardroom');
    phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
    await site.disconnectPhone(phone);
    expect(findNode('Boardroom Light 1').output.state.lc.properties.runTimeMs).toBe(300_000);

    await site.clock.advanceTime(NEXT_MONDAY_MS + 421 * MINUTE_MS - site.clock.getTimeMs());

    expect(findNode('Boardroom Light 1').getLight().level).toBe(0);
    expect(findNode('Boardroom Light 1').output.state.lc.properties.runTimeMs).toBe(300_000);
  },
);

describe('the preview', () => {
  let office;
  let before;
  let preview;
  const copyBehaviour = () =>
    JSON.stringify([
      listPrograms(office.site),
      office.site.mesh.nodes.map((node) => {
        const { subscriptions, publications } = node.state.config;
        return [subscriptions, publications, node.getLight(), node.output.state.lc.properties];
      }),
    ]);

  beforeAll(async () => {
    office = await importOffice();
    await office.site.clock.advanceTime(60 * MINUTE_MS);
    before = copyBehaviour();
    preview = await readPreview(office.site, office.phone);
  });

  it('changes no light and no setting', () => {
    expect(copyBehaviour()).toBe(before);
  });

  it('names the devices that sleep or do not answer', () => {
    expect(preview.skipped).toEqual([
      expect.stringMatching(/^Not responding: Corridor Light 4\./),
      expect.stringMatching(/^Asleep: Kitchen Battery Sensor\./),
    ]);
  });

  it('lists the scenes, and the timers and buttons that recall them, as removed', () => {
    expect(preview.removed).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^Stored scenes: /),
        expect.stringMatching(/^07:00 · Weekdays: Recall a scene in .*Reception/),
        expect.stringMatching(
          /^Boardroom Switch, button 5: No longer recalls a scene in Boardroom/,
        ),
      ]),
    );
  });

  it('lists an off timer as kept', () => {
    expect(preview.kept).toContain('22:00 · Every day: Turn off Reception');
  });

  it('does not mistake the nightly return to Auto for a timer', () => {
    const rows = [...preview.kept, ...preview.removed];
    expect(rows.filter((row) => row.startsWith('04:00'))).toEqual([]);
  });
});

describe('after the take-over', () => {
  let office;

  beforeAll(async () => {
    office = await importOffice();
    await takeOverDevices(office.site, office.phone);
  });

  it('has saved every device that answered', () => {
    const { total, saved } = office.phone.session.sync.counts;
    expect([total, saved]).toEqual([office.site.mesh.nodes.length - 2, total]);
  });

  it.each(['Boardroom', 'Print Room', 'Corridor', 'Kitchen'])('has the settings of %s', (name) => {
    const { id, createdAt, roomType, dimmedLevel, turnOnRule, ...settings } =
      office.originalGroups.find((group) => group.name === name);
    expect(office.phone.session.groups.list).toContainEqual(expect.objectContaining(settings));
  });

  it('has each button with its action and target', () => {
    expect(listButtons(office.phone.session.data)).toEqual(office.originalButtons);
  });

  it('keeps a sleeping sensor in control of its lights', async () => {
    const { site, findNode } = office;
    await site.clock.advanceTime(60 * MINUTE_MS);
    expect(findNode('Kitchen Light 1').getLight().level).toBe(0);

    findNode('Kitchen Battery Sensor').triggerMotion();
    await site.clock.advanceTime(5000);

    expect(findNode('Kitchen Light 1').getLight().level).toBe(70);
  });

  it('takes the remaining devices over later', async () => {
    const { site, phone, findNode } = office;
    findNode('Corridor Light 4').restorePower();
    findNode('Kitchen Battery Sensor').wake();

    await takeOverDevices(site, phone);

    const total = site.mesh.nodes.length;
    expect(phone.session.sync.counts).toMatchObject({ total, saved: total });
  });
});

describe('a take-over that is interrupted after the confirmation', () => {
  async function interruptTakeOver() {
    const { site, phone, findNode } = await importOffice();
    await readPreview(site, phone);
    phone.session.takeOver.confirm();
    await site.clock.waitUntil(() => phone.session.sync.counts.saved >= 3);
    const listOldEntries = () =>
      site.mesh.nodes
        .flatMap((node) => Object.values(node.output.state.schedule))
        .filter(({ action, hour, minute }) => action === 'recall' && hour === 18 && minute === 30);
    findNode('Corridor Light 4').factoryReset();
    expect(listOldEntries()).not.toEqual([]);
    return { site, phone, listOldEntries };
  }

  it('is finished after a kill', async () => {
    const { site, phone, listOldEntries } = await interruptTakeOver();
    const { zoneId } = phone.session;

    const restarted = phone.restart();
    restarted.app.openZone(zoneId);
    await site.waitForSync(restarted);

    expect(listOldEntries()).toEqual([]);
    expect(restarted.session.sync.unsavedDeviceIds).toEqual([]);
  });

  it('is finished by a second phone that imports the zone', async () => {
    const { site, phone, listOldEntries } = await interruptTakeOver();
    phone.app.closeZone();

    const second = site.createPhone();
    await importAndOpenZone(site, second, await exportZoneFile(site, phone));
    await site.waitForSync(second);

    expect(listOldEntries()).toEqual([]);
    expect(second.session.sync.unsavedDeviceIds).toEqual([]);
  });
});
