import { buildScenario } from '../../../dev/scenarios/buildScenario';
import { INSTALLATION_MARKER } from '../../../dev/simulationState';
import { MemoryKeyValueStore } from '../../fakes/MemoryKeyValueStore';
import { VirtualClock } from '../../fakes/VirtualClock';
import { importAsCdb } from '../../support/fileTransfer';
import { createOccupiedRoom, UNTIL_VACANT_MS } from '../../support/testRoom';
import { createTestSite, findDevice, TRANSPORT_KINDS } from '../../support/testSite';

const SETTLING_MS = 10_000;

function listModels(cdb, modelId) {
  const models = cdb.nodes.flatMap(({ elements }) => elements).flatMap((each) => each.models);
  return models.filter((model) => model.modelId === modelId);
}

function unbindModel({ state }, modelId) {
  for (const key of Object.keys(state.config.bindings)) {
    if (key.endsWith(`:${modelId}`)) delete state.config.bindings[key];
  }
}

/** Other tools have no control address, so the controllers subscribe to none that the app knows. */
function removeChildGroups(cdb) {
  cdb.groups = cdb.groups.filter(({ parentAddress }) => parentAddress === '0000');
}

/** An occupied, sensor-controlled room that a fresh install has imported as a database. */
async function importRoom({ editCdb = removeChildGroups, prepare, ...options } = {}) {
  const office = await createOccupiedRoom(options);
  const { site, clock, room } = office;
  await prepare?.(office);
  const phone = await importAsCdb(site, office.phone, editCdb);
  const [groupId] = phone.session.data.groups.keys();
  return {
    ...office,
    phone,
    group: { type: 'group', id: groupId },
    light: { type: 'device', id: findDevice(phone, office.lights[0]).id },
    async runCommand(action) {
      action(phone.session.lights);
      await clock.advanceTime(SETTLING_MS);
    },
    /** With the phone away: the levels in the vacant room, and then after someone has entered. */
    async sampleMotionControl() {
      phone.app.closeZone();
      room.setOccupied(false);
      await clock.advanceTime(UNTIL_VACANT_MS);
      const vacant = office.getLevels();
      room.setOccupied(true);
      await clock.advanceTime(SETTLING_MS);
      return { vacant, occupied: office.getLevels() };
    },
  };
}

const WORKING_MOTION_CONTROL = { vacant: [0, 0], occupied: [100, 100] };

describe.each(TRANSPORT_KINDS)('an unmanaged light over the %s transport', (transport) => {
  it.each([
    ['All off', (lights) => lights.turnAllOff()],
    ["the group's switch", (lights, { group }) => lights.setOn(group, false)],
    ["the light's switch", (lights, { light }) => lights.setOn(light, false)],
  ])('keeps its motion control after %s', async (_, switchOff) => {
    const office = await importRoom({ transport });
    office.room.setOccupied(false);
    await office.runCommand((lights) => switchOff(lights, office));
    expect(office.getLevels()[0]).toBe(0);
    expect(await office.sampleMotionControl()).toEqual(WORKING_MOTION_CONTROL);
  });
});

describe('an unmanaged light under sensor control', () => {
  it('times out after it was switched on', async () => {
    const office = await importRoom();
    await office.runCommand((lights) => lights.setOn(office.group, true));
    expect(await office.sampleMotionControl()).toEqual(WORKING_MOTION_CONTROL);
  });

  it('stays at its vacancy level when switched off, and keeps its motion control', async () => {
    const office = await importRoom({
      prepare: ({ session, groupId }) =>
        session.groups.updateSensorSettings(groupId, { vacancyLevel: 20 }),
    });
    await office.runCommand((lights) => lights.turnAllOff());
    expect(await office.sampleMotionControl()).toEqual({ vacant: [20, 20], occupied: [100, 100] });
  });

  it('shows Manual after a slider that was moved before the first read', async () => {
    const office = await importRoom();
    await office.runCommand((lights) => lights.setLevel(office.group, 40));
    expect(office.phone.session.groups.manualGroups).toHaveLength(1);
  });

  it('still shows Manual after a restart', async () => {
    const office = await importRoom();
    await office.runCommand((lights) => lights.setLevel(office.group, 40));
    const { zoneId } = office.phone.session;
    const restarted = office.phone.restart();
    await office.clock.advanceTime(1000);
    restarted.app.openZone(zoneId);
    await office.site.waitForSync(restarted);
    expect(restarted.session.groups.getControlMode(office.group.id)).toBe('manual');
  });

  it.each(['group', 'light'])('goes back to Auto as a %s', async (targetName) => {
    const office = await importRoom();
    await office.runCommand((lights) => lights.setLevel(office[targetName], 40));
    await office.runCommand((lights) => lights.returnToAuto(office[targetName]));
    expect(await office.sampleMotionControl()).toEqual(WORKING_MOTION_CONTROL);
  });

  it('keeps its configuration', async () => {
    const office = await importRoom();
    const readConfiguration = () =>
      JSON.stringify(
        office.lights.map(({ state, output }) => [state.config, output.state.lc.properties]),
      );
    const before = readConfiguration();
    await office.runCommand((lights) => lights.setLevel(office.group, 40));
    await office.runCommand((lights) => lights.returnToAuto(office.group));
    await office.runCommand((lights) => lights.turnAllOff());
    expect(readConfiguration()).toBe(before);
  });
});

describe("an unmanaged light with Telink's controller", () => {
  const options = { kinds: ['twoElementFixture'], nodeOptions: { firmware: 'telink' } };
  const workingMotionControl = { vacant: [0], occupied: [expect.closeTo(100, -1)] };

  it('keeps its motion control after All off', async () => {
    const office = await importRoom(options);
    office.room.setOccupied(false);
    await office.runCommand((lights) => lights.turnAllOff());
    expect(office.getLevels()).toEqual([0]);
    expect(await office.sampleMotionControl()).toEqual(workingMotionControl);
  });

  it('obeys All off while stuck on after a power cut, and keeps its motion control', async () => {
    const office = await importRoom(options);
    office.room.setOccupied(false);
    office.lights[0].cutPower();
    office.lights[0].restorePower();
    await office.site.waitForSync(office.phone);
    await office.runCommand((lights) => lights.turnAllOff());
    expect(office.getLevels()).toEqual([0]);
    expect(await office.sampleMotionControl()).toEqual(workingMotionControl);
  });

  it('shows Manual after a slider', async () => {
    const office = await importRoom(options);
    await office.runCommand((lights) => lights.setLevel(office.group, 40));
    expect(office.phone.session.groups.getControlMode(office.group.id)).toBe('manual');
  });

  it.each([40, 98, 99, 100])('times out after Back to Auto from level %i', async (level) => {
    const office = await importRoom({ ...options, editCdb: () => undefined });
    office.room.setOccupied(false);
    await office.runCommand((lights) => lights.setLevel(office.group, level));
    await office.runCommand((lights) => lights.returnToAuto(office.group));
    expect(await office.sampleMotionControl()).toEqual(workingMotionControl);
  });
});

describe('an unmanaged light whose controller is not in use', () => {
  const kinds = ['fixtureWithoutSensor'];

  it('is switched directly', async () => {
    const office = await importRoom({ kinds });
    await office.runCommand((lights) => lights.setOn(office.group, false));
    await office.runCommand((lights) => lights.setOn(office.group, true));
    expect(office.getLights()).toMatchObject([{ level: 100, isAutomatic: false }]);
  });

  it('is not shown as Manual', async () => {
    const office = await importRoom({ kinds });
    await office.runCommand((lights) => lights.setLevel(office.group, 40));
    expect(office.phone.session.groups.getControlMode(office.group.id)).toBeNull();
  });
});

describe('an unmanaged light with a model that is not bound to the imported key', () => {
  function importWithout(modelId, kinds) {
    return importRoom({
      kinds,
      prepare: ({ lights }) => lights.forEach((light) => unbindModel(light, parseInt(modelId, 16))),
      editCdb: (cdb) => listModels(cdb, modelId).forEach((model) => (model.bind = [1])),
    });
  }

  it('is read through its Lightness Server in place of the CTL Server', async () => {
    const office = await importWithout('1303');
    await office.clock.advanceTime(SETTLING_MS);
    expect(office.phone.session.lights.getLight(office.light).level).toBe(100);
  });

  it.each([
    ['All off', (lights) => lights.turnAllOff()],
    ['a slider', (lights, { group }) => lights.setLevel(group, 40)],
  ])('keeps a controller that the app could not restart running after %s', async (_, command) => {
    const office = await importWithout('130F');
    await office.runCommand((lights) => command(lights, office));
    expect(office.getLights()).toMatchObject([{ isAutomatic: true }, { isAutomatic: true }]);
  });

  it('is switched through its Lightness Server in place of the OnOff Server', async () => {
    const office = await importWithout('1000', ['dimmableFixture']);
    await office.runCommand((lights) => lights.setLevel(office.group, 40));
    await office.runCommand((lights) => lights.setOn(office.group, false));
    expect(office.getLevels()).toEqual([0]);
  });

  it('is dimmed when no sensor reports to that controller', async () => {
    const office = await importWithout('130F', ['fixtureWithoutSensor']);
    await office.runCommand((lights) => lights.setLevel(office.light, 40));
    expect(office.getLevels()).toEqual([40]);
  });
});

test('motion still lights the sample office after All off on a fresh install', async () => {
  const scenario = await buildScenario('office', () => undefined);
  const site = createTestSite({ transport: 'fake', clock: new VirtualClock(Date.now()) });
  site.mesh.loadSnapshot(scenario.mesh);
  const keyValueStore = new MemoryKeyValueStore(scenario.storage);
  const installer = site.createPhone({ keyValueStore, installationMarker: INSTALLATION_MARKER });
  installer.app.openZone(scenario.ids.zone);
  const phone = await importAsCdb(site, installer);

  phone.session.lights.turnAllOff();
  await site.clock.advanceTime(SETTLING_MS);
  const corridor = site.mesh.getRoom('Corridor');
  phone.app.closeZone();
  corridor.setOccupied(true);
  await site.clock.advanceTime(SETTLING_MS);

  expect(corridor.nodes[0].getLight()).toMatchObject({ level: 100, isAutomatic: true });
});
