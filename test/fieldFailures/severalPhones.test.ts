import { listElementAddresses, listGroupAddresses } from '../../src/domain/addresses/allocation';
import { ModelId } from '../../src/mesh/models';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createTestSite, findDevice } from '../support/testSite';

const COMMAND_INTERVAL_MS = 2000;

/** A node accepts one connection, so there is a fixture for each phone to use as its proxy. */
async function createCommissionedSite() {
  const site = createTestSite({ transport: 'ble' });
  const creator = site.createPhoneWithZone();
  const fixtures = site.mesh.addNodes('oneElementFixture', 4);
  const groupId = await site.commissionGroup(creator, 'Office', fixtures);

  const setLevel = async (phone, level) => {
    phone.session.lights.setLevel({ type: 'group', id: groupId }, level);
    await site.clock.advanceTime(COMMAND_INTERVAL_MS);
    return fixtures[0].getLight().level;
  };
  const importZoneOnNewPhone = async (file) => {
    const phone = site.createPhone();
    await importAndOpenZone(site, phone, file);
    await site.waitForSync(phone);
    return phone;
  };
  return { site, creator, fixtures, groupId, setLevel, importZoneOnNewPhone };
}

async function sendManyCommands(phone, setLevel) {
  for (let index = 0; index < 200; index++) await setLevel(phone, 50 + (index % 2));
}

test('controls the lights after a reinstall and an import', async () => {
  const { site, creator, setLevel, importZoneOnNewPhone } = await createCommissionedSite();
  await sendManyCommands(creator, setLevel);
  const file = await exportZoneFile(site, creator);
  creator.kill();
  expect(await setLevel(await importZoneOnNewPhone(file), 20)).toBe(20);
});

test('controls the lights after an old backup is restored', async () => {
  const { site, creator, setLevel } = await createCommissionedSite();
  const backup = creator.keyValueStore.createSnapshot();
  const zoneId = creator.session.data.zone.id;
  await sendManyCommands(creator, setLevel);
  // A restart skips the reserved sequence numbers, which the backup would otherwise start above.
  const restarted = creator.restart();
  restarted.app.openZone(zoneId);
  await site.waitForSync(restarted);
  await sendManyCommands(restarted, setLevel);
  restarted.kill();

  const restored = site.createPhone({ keyValueStore: backup });
  restored.app.openZone(zoneId);
  await site.waitForConnection(restored);
  expect(await setLevel(restored, 20)).toBe(20);
});

test('applies all 60 commands that three phones send in turn', async () => {
  const { site, creator, setLevel, importZoneOnNewPhone } = await createCommissionedSite();
  const file = await exportZoneFile(site, creator);
  const phones = [creator, await importZoneOnNewPhone(file), await importZoneOnNewPhone(file)];
  const expectedLevels = Array.from({ length: 60 }, (_, index) => 20 + index);
  const levels = [];
  for (const level of expectedLevels) levels.push(await setLevel(phones[level % 3], level));
  expect(levels).toEqual(expectedLevels);
});

describe('two phones that each add five fixtures, a group and a scene', () => {
  async function commissionOnTwoPhones() {
    const { site, creator, fixtures, groupId, importZoneOnNewPhone } =
      await createCommissionedSite();
    const file = await exportZoneFile(site, creator);
    const workers = [];
    for (const level of [30, 70]) {
      const phone = await importZoneOnNewPhone(file);
      await site.commissionGroup(phone, `Room ${level}`, site.mesh.addNodes('fixture', 5));
      const sceneId = phone.session.scenes.create({
        name: `Scene ${level}`,
        entries: [{ groupId, level, cctK: 3000 }],
      });
      await site.waitForSync(phone);
      workers.push({ phone, sceneId });
    }
    return { site, fixtures, workers };
  }

  let context;

  beforeAll(async () => {
    context = await commissionOnTwoPhones();
  });

  test('use no address twice', () => {
    const { workers } = context;
    const listRecords = (collection) => [
      ...new Map(workers.flatMap(({ phone }) => [...phone.session.data[collection]])).values(),
    ];
    const addresses = [
      ...listRecords('nodes').flatMap(listElementAddresses),
      ...listRecords('groups').flatMap(listGroupAddresses),
    ];
    expect(new Set(addresses).size).toBe(4 + 10 * 3 + 3 * 3);
  });

  test("do not overwrite each other's scene", async () => {
    const { site, fixtures, workers } = context;
    const levels = [];
    for (const { phone, sceneId } of workers) {
      await site.clock.resolvePromise(phone.session.scenes.recall(sceneId));
      await site.clock.advanceTime(5000);
      levels.push(fixtures[0].getLight().level);
    }
    expect(levels).toEqual([30, 70]);
  });
});

test("configures its own and a co-worker's new fixture after a merge", async () => {
  const { site, creator, importZoneOnNewPhone } = await createCommissionedSite();
  const coWorker = await importZoneOnNewPhone(await exportZoneFile(site, creator));
  const [ownNode, otherNode] = site.mesh.addNodes('fixture', 2);
  await site.addDevices(creator, [ownNode]);
  await site.addDevices(coWorker, [otherNode]);
  await importAndOpenZone(site, creator, await exportZoneFile(site, coWorker));

  const groupId = creator.session.groups.create('Lobby');
  creator.session.devices.move(
    [ownNode, otherNode].map((node) => findDevice(creator, node).id),
    groupId,
  );
  await site.waitForSync(creator);
  const { groupAddress } = creator.session.data.groups.get(groupId);
  for (const node of [ownNode, otherNode])
    expect(node.listSubscriptions(ModelId.lightnessServer)).toContain(groupAddress);
});
