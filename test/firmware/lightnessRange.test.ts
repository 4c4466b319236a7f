// The LEDVANCE bulb has its full output at lightness 50, also after its range has been widened.
import { updateNode } from '../../src/domain/edits/nodeEdits';
import { exportZoneFile, importAndOpenZone, pickFile } from '../support/fileTransfer';
import { createTestRoom, recallScene, sampleOverTime } from '../support/testRoom';

const SETTLED_MS = 2000;

async function createRoom(kinds = ['ledvance-a19'], nodeOptions = {}) {
  const office = await createTestRoom({ transport: 'ble', kinds, nodeOptions });
  const group = { type: 'group', id: office.groupId };
  const bulb = { type: 'device', id: office.getDeviceId(office.lights[0]) };
  return {
    ...office,
    group,
    bulb,
    async setLevel(target, level, session = office.session) {
      session.lights.setLevel(target, level);
      await office.clock.advanceTime(SETTLED_MS);
    },
    async setTrim(highEndTrim) {
      office.session.groups.updateSensorSettings(office.groupId, { highEndTrim });
      await office.waitForSync();
    },
    /** The zone as a release that read no range has stored it. */
    forgetRange() {
      office.session.context.document.commit([updateNode(bulb.id, { factoryRange: undefined })]);
    },
  };
}

describe('a light whose Lightness Range is 1 to 50', () => {
  test.each([10, 50, 100])('gives and shows %i%%', async (level) => {
    const { session, bulb, setLevel, getLevels } = await createRoom();

    await setLevel(bulb, level);

    expect(getLevels()).toEqual([level]);
    expect(session.lights.getLight(bulb).level).toBe(level);
  });

  test.each([[['ledvance-a19', 'ledvance-a19']], [['ledvance-a19', 'fixtureWithoutSensor']]])(
    'follows a group drag in a room of %j, and is never brighter',
    async (kinds) => {
      const { clock, session, group, getLevels } = await createRoom(kinds);

      const samples = await sampleOverTime(clock, 1000, 20, () => {
        session.lights.setLevel(group, 30);
        return getLevels();
      });

      expect(samples.at(-1)).toEqual([30, 30]);
      expect(Math.max(...samples.flat())).toBe(30);
    },
  );

  test('switches with a group of other lights', async () => {
    const { clock, session, group, getLevels } = await createRoom(['ledvance-a19', 'fixture']);

    session.lights.setOn(group, true);
    await clock.advanceTime(SETTLED_MS);

    expect(getLevels()).toEqual([100, 100]);
  });

  test('stops following group levels when a full-range light joins', async () => {
    const { site, clock, phone, session, groupId, group, lights } = await createRoom();
    await site.addDevices(phone, [site.mesh.addNode('fixtureWithoutSensor')], groupId);

    session.lights.setLevel(group, 30);
    const levels = await sampleOverTime(clock, 1000, 20, () => lights[0].getLight().level);

    expect(Math.max(...levels)).toBe(30);
  });

  test('stores a scene at its level', async () => {
    const office = await createRoom(['fixtureWithoutSensor'], { maxLightness: 50 });
    const sceneId = office.createScene(40);
    await office.waitForSync();

    await recallScene(office, sceneId);

    expect(Object.values(office.lights[0].output.state.scenes)).toMatchObject([{ level: 40 }]);
  });

  test('turns on for motion at its group’s level', async () => {
    const office = await createRoom(['fixture'], { maxLightness: 50 });
    office.session.groups.updateSensorSettings(office.groupId, { turnOnLevel: 60 });
    await office.disconnectPhone();

    office.room.setOccupied(true);
    await office.clock.advanceTime(SETTLED_MS);

    expect(office.getLevels()).toEqual([60]);
  });

  test('reads back a turn-on level that lies between two of its steps as planned', async () => {
    const office = await createRoom(['fixture'], { maxLightness: 50 });
    office.session.groups.updateSensorSettings(office.groupId, { turnOnLevel: 75 });
    await office.waitForSync();

    const differences = office.session.sync.readBack(office.bulb.id);

    expect(await office.clock.resolvePromise(differences)).toEqual([]);
  });

  test('saves an automatic scene whose level lies between two of its steps', async () => {
    const office = await createRoom(['fixture'], { maxLightness: 50 });

    office.createScene(35);
    await office.clock.advanceTime(60_000);

    expect(office.session.sync.getProgress(office.bulb.id).status).toBe('saved');
  });

  test('is limited by a trim', async () => {
    const { bulb, setLevel, setTrim, getLevels } = await createRoom();
    await setTrim(60);

    await setLevel(bulb, 100);

    expect(getLevels()).toEqual([60]);
  });

  test('reads back a trim that lies between two of its steps as planned', async () => {
    const { clock, session, bulb, setTrim } = await createRoom();
    await setTrim(75);

    expect(await clock.resolvePromise(session.sync.readBack(bulb.id))).toEqual([]);
  });

  test('gets its factory range back when the trim is removed', async () => {
    const { lights, setTrim } = await createRoom();
    await setTrim(60);

    await setTrim(100);

    expect(lights[0].output.state.light.maxLevel).toBeCloseTo(100);
  });

  test('keeps its factory range after a merge with a phone that read it trimmed', async () => {
    const { site, phone, bulb, setLevel, setTrim, forgetRange, getLevels } = await createRoom();
    forgetRange();
    const file = await exportZoneFile(site, phone);
    await setTrim(60);
    await site.disconnectPhone(phone);
    const coworker = site.createPhone();
    await importAndOpenZone(site, coworker, file);
    await site.clock.resolvePromise(coworker.app.bluetooth.requestAccess());
    await site.waitForSync(coworker);
    for (const name of ['A', 'B', 'C']) coworker.session.groups.create(name);

    await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
    await site.waitForSync(coworker);
    await setLevel(bulb, 50, coworker.session);

    expect(getLevels()).toEqual([50]);
  });
});

test('the trim of a light in an earlier zone is not taken for its factory range', async () => {
  const office = await createRoom(['fixtureWithoutSensor']);
  await office.setTrim(80);
  office.forgetRange();
  const { session } = await office.restartPhone();

  await office.setLevel(office.bulb, 50, session);

  expect(office.getLevels()).toEqual([50]);
});

test('a merge preview does not list a light whose range another phone has read', async () => {
  const { site, phone, bulb, forgetRange, restartPhone } = await createRoom();
  forgetRange();
  const coworker = site.createPhone();
  await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
  coworker.app.closeZone();
  const restarted = await restartPhone();
  expect(restarted.session.data.nodes.get(bulb.id).factoryRange).toBeDefined();
  const file = await exportZoneFile(site, restarted);

  const { preview } = await pickFile(site, coworker, file);

  expect(preview.changed).toEqual([]);
});

test('a light that ignores Range Get stores its scenes', async () => {
  const ignoredOpcodes = ['LIGHT_LIGHTNESS_RANGE_GET'];
  const office = await createRoom(['fixtureWithoutSensor'], { ignoredOpcodes });

  office.createScene(40);
  await office.waitForSync();

  expect(Object.values(office.lights[0].output.state.scenes)).toMatchObject([{ level: 40 }]);
});
