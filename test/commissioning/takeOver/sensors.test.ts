import { findIdByName } from '../../../dev/scenarios/sitePlan';
import { ModelId } from '../../../src/mesh/models';
import { createRoom, GROUP_ADDRESS } from '../../support/foreignRoom';
import { ForeignSite, publishModel, subscribeModel } from '../../support/foreignSite';
import { readPreview, takeOverDevices } from '../../support/takeOver';
import { findDevice } from '../../support/testSite';

const MINUTE_MS = 60_000;

describe('sensor settings', () => {
  test('a room behaves as before, with the phone away', async () => {
    const { foreign, site, walkIn, listLevels } = createRoom();
    const phone = await foreign.importZone();
    const preview = await takeOverDevices(site, phone);
    await site.disconnectPhone(phone);

    expect(preview).toMatchObject({ changed: [], removed: [] });
    expect(await walkIn()).toEqual([80, 80, 80]);
    await site.clock.advanceTime(9 * MINUTE_MS);
    expect(listLevels()).toEqual([80, 80, 80]);
    await site.clock.advanceTime(3 * MINUTE_MS);
    expect(listLevels()).toEqual([0, 0, 0]);
  });

  test('an occupied room stays lit throughout', async () => {
    const { foreign, site, sensor, listLevels } = createRoom();
    const phone = await foreign.importZone();
    sensor.room.setOccupied(true);
    await site.clock.advanceTime(MINUTE_MS);
    const levels = new Set(listLevels());
    site.mesh.onTransmission(() => listLevels().forEach((level) => levels.add(level)));

    await takeOverDevices(site, phone);
    await site.clock.advanceTime(30 * MINUTE_MS);

    expect([...levels]).toEqual([80]);
  });

  test('a light that differs from most of its group gets their value', async () => {
    const { foreign, site, lights } = createRoom();
    lights[0].output.state.lc.properties.runTimeMs = 120_000;

    const preview = await takeOverDevices(site, await foreign.importZone());

    expect(preview.changed).toEqual(['Timeout: from 2 min to 10 min: A']);
    expect(lights[0].output.state.lc.properties.runTimeMs).toBe(600_000);
  });

  test('fade times are adopted', async () => {
    const { foreign, site, lights } = createRoom();
    for (const light of lights) light.output.state.lc.properties.fadeOnMs = 3000;
    const phone = await foreign.importZone();

    const preview = await takeOverDevices(site, phone);

    expect(preview.changed).toEqual([]);
    expect(phone.session.groups.list).toMatchObject([{ fadeOnS: 3, fadeOffS: 0.5 }]);
  });

  test('a power-up state that would end sensor control is changed', async () => {
    const { foreign, site, lights } = createRoom();
    for (const light of lights) light.output.state.onPowerUp = 'on';

    const preview = await takeOverDevices(site, await foreign.importZone());

    expect(preview.changed).toEqual(['When power returns: from on to as before: Office']);
    expect(lights[0].output.state.onPowerUp).toBe('restore');
  });

  test('a timeout beyond the range of the app is shown as a change', async () => {
    const { foreign, site, lights } = createRoom();
    for (const light of lights) light.output.state.lc.properties.runTimeMs = 7_200_000;

    const preview = await readPreview(site, await foreign.importZone());

    expect(preview.changed).toEqual(['Timeout: from 2 h to 1 h: Office']);
  });

  test('a light that motion does not switch on stays so', async () => {
    const { foreign, site, lights, walkIn } = createRoom();
    lights[1].output.state.lc.isOccupancyModeOn = false;

    await takeOverDevices(site, await foreign.importZone());

    expect(await walkIn()).toEqual([80, 0, 80]);
  });

  test('a high-end trim is adopted', async () => {
    const { foreign, site, lights } = createRoom();
    for (const light of lights) light.output.state.light.maxLevel = 90;
    const phone = await foreign.importZone();

    await takeOverDevices(site, phone);

    expect(phone.session.groups.list).toMatchObject([{ highEndTrim: 90 }]);
  });

  test('a low-end trim is adopted', async () => {
    const { foreign, site, lights } = createRoom();
    for (const light of lights) light.output.state.light.minLevel = 20;
    const phone = await foreign.importZone();

    const preview = await takeOverDevices(site, phone);

    expect(preview.changed).toEqual([]);
    expect(phone.session.groups.list).toMatchObject([{ lowEndTrim: 20 }]);
  });

  test('an adopted low-end trim can be lowered', async () => {
    const { foreign, site, lights } = createRoom();
    for (const light of lights) light.output.state.light.minLevel = 20;
    const phone = await foreign.importZone();
    await takeOverDevices(site, phone);
    const { groups } = phone.session;

    groups.updateSensorSettings(groups.list[0].id, { lowEndTrim: 5 });
    await site.waitForSync(phone);

    expect(lights[0].output.state.light.minLevel).toBeCloseTo(5, 1);
  });

  test('the low-end trim of a single light is shown as a change', async () => {
    const { foreign, site, lights } = createRoom();
    lights[0].output.state.light.minLevel = 20;

    const preview = await takeOverDevices(site, await foreign.importZone());

    expect(preview.changed).toEqual(['Low-end trim: from 20% to 1%: A']);
    expect(lights[0].output.state.light.minLevel).toBeCloseTo(0, 1);
  });

  test('daylight control is shown as stopping', async () => {
    const { foreign, site, lights, sensor } = createRoom();
    for (const light of lights) light.output.state.lc.properties.runLux = 400;
    publishModel(sensor, 1, ModelId.sensorServer, GROUP_ADDRESS);

    const preview = await readPreview(site, await foreign.importZone());

    expect(preview.changed).toEqual([expect.stringMatching(/^Daylight dimming stops: Office/)]);
  });

  test('sensors that were not in use stay unused', async () => {
    const foreign = new ForeignSite({ [GROUP_ADDRESS]: 'Office' });
    const light = foreign.addNode('fixture', 'Light');
    subscribeModel(light, 0, ModelId.lightnessServer, [GROUP_ADDRESS]);
    Object.assign(light.output.state.lc, { isEnabled: false, state: 'off' });
    const preview = await takeOverDevices(foreign.site, await foreign.importZone());

    light.triggerMotion();
    await foreign.site.clock.advanceTime(5000);

    expect(preview.changed).toEqual([]);
    expect(light.getLight()).toMatchObject({ level: 0, isAutomatic: false });
  });

  test('lights that follow only their own sensor become an independent group', async () => {
    const { foreign, site, lights, sensor } = createRoom({ lightKind: 'fixture' });
    site.mesh.removeNode(sensor);
    for (const light of lights) publishModel(light, 0, ModelId.sensorServer, light.address + 2);
    await takeOverDevices(site, await foreign.importZone());

    lights[1].triggerMotion();
    await site.clock.advanceTime(5000);

    expect(lights.map((light) => light.getLight().level)).toEqual([0, 80, 0]);
  });
});

describe('part of a room', () => {
  async function takeOverByName(room, phone, name: string) {
    return takeOverDevices(room.site, phone, findIdByName(phone.session.data.devices, name));
  }

  test('a light goes on following a sensor that is not taken over', async () => {
    const room = createRoom();

    await takeOverByName(room, await room.foreign.importZone(), 'A');

    expect(await room.walkIn()).toEqual([80, 80, 80]);
  });

  test('a light goes on following a sensor that publishes with another key', async () => {
    const { foreign, site, lights, sensor, walkIn } = createRoom();
    for (const { state } of [...lights, sensor]) {
      state.config.appKeys[1] = '55'.repeat(16);
      for (const keyIndexes of Object.values(state.config.bindings)) keyIndexes.push(1);
    }
    sensor.getPublication(ModelId.sensorServer, 0).appKeyIndex = 1;
    const phone = await foreign.importZone();

    await takeOverDevices(site, phone, findDevice(phone, lights[0]).id);
    await site.disconnectPhone(phone);

    expect(await walkIn()).toEqual([80, 80, 80]);
  });

  test("a light that was added beforehand does not replace the room's settings", async () => {
    const { foreign, site, walkIn } = createRoom();
    const phone = await foreign.importZone();
    const groupId = findIdByName(phone.session.data.groups, 'Office');
    await site.addDevices(phone, [site.mesh.addNode('fixtureWithoutSensor')], groupId);

    await takeOverDevices(site, phone);
    await site.disconnectPhone(phone);

    expect(await walkIn()).toEqual([80, 80, 80]);
  });

  test('a sensor waits while it drives a light that does not answer', async () => {
    const { foreign, site, lights, walkIn } = createRoom();
    const phone = await foreign.importZone();
    lights[2].cutPower();

    const preview = await takeOverDevices(site, phone);
    lights[2].restorePower();

    expect(preview.skipped[1]).toMatch(/^Waiting for other lights: Sensor\./);
    expect(await walkIn()).toEqual([80, 80, 80]);
  });

  test('taking over the rest ends the link that was kept', async () => {
    const room = createRoom();
    const phone = await room.foreign.importZone();
    await takeOverByName(room, phone, 'A');

    await takeOverDevices(room.site, phone);

    expect(room.lights[0].listSubscriptions(ModelId.lcServer)).not.toContain(GROUP_ADDRESS);
    expect(await room.walkIn()).toEqual([80, 80, 80]);
  });

  test("a later light gets the group's present settings, as the preview says", async () => {
    const room = createRoom();
    const phone = await room.foreign.importZone();
    await takeOverByName(room, phone, 'A');
    const { groups } = phone.session;
    groups.updateSensorSettings(groups.list[0].id, { turnOnLevel: 60 });

    const preview = await takeOverDevices(room.site, phone);

    expect(preview.changed).toEqual(['Turn-on level: from 80% to 60%: B and C']);
    expect(await room.walkIn()).toEqual([60, 60, 60]);
  });

  test('a battery sensor that falls asleep before the confirmation keeps working', async () => {
    const { foreign, site, sensor, walkIn } = createRoom({ sensorKind: 'batteryCeilingSensor' });
    const phone = await foreign.importZone();
    sensor.wake();
    const preview = await readPreview(site, phone);
    await site.clock.advanceTime(5 * MINUTE_MS);

    phone.session.takeOver.confirm();
    await site.disconnectPhone(phone);

    expect(preview.changed).toEqual([expect.stringMatching(/^Wake afterwards: Sensor\./)]);
    expect(await walkIn()).toEqual([80, 80, 80]);
  });
});

test("a room's sensor is synced with its lights, wherever the database lists it", async () => {
  const addresses = Array.from({ length: 8 }, (_, index) => GROUP_ADDRESS + index);
  const foreign = new ForeignSite(Object.fromEntries(addresses.map((each) => [each, `R${each}`])));
  const lights = addresses.flatMap((address) =>
    [1, 2, 3, 4].map((number) => {
      const light = foreign.addNode('fixtureWithoutSensor', `Light ${address} ${number}`);
      subscribeModel(light, 0, ModelId.lightnessServer, [address]);
      subscribeModel(light, 2, ModelId.lcServer, [address]);
      return light;
    }),
  );
  const [firstSensor] = addresses.map((address) => {
    const sensor = foreign.addNode('ceilingSensor', `Sensor ${address}`);
    publishModel(sensor, 0, ModelId.sensorServer, address);
    return sensor;
  });
  const phone = await foreign.importZone();
  await readPreview(foreign.site, phone);

  phone.session.takeOver.confirm();
  await foreign.site.clock.waitUntil(
    () => firstSensor.getPublication(ModelId.sensorServer, 0).publishAddress !== GROUP_ADDRESS,
  );

  expect(phone.session.sync.counts.saved).toBeLessThan(lights.length / 4);
});

test('a luminaire without a group goes on following its own sensor', async () => {
  const foreign = new ForeignSite({});
  const { site } = foreign;
  const light = foreign.addNode('fixture', 'Stairs');
  const { lc } = light.output.state;
  Object.assign(lc, { isEnabled: true, isOccupancyModeOn: true });
  Object.assign(lc.properties, { runLevel: 80, runTimeMs: 120_000, prolongTimeMs: 0, runLux: 0 });
  const phone = await foreign.importZone();

  const preview = await takeOverDevices(site, phone);
  await site.disconnectPhone(phone);

  expect(preview.changed).toEqual(['Joins the group Stairs: Stairs']);
  await site.clock.advanceTime(30 * MINUTE_MS);
  expect(light.getLight().level).toBe(0);
  light.triggerMotion();
  await site.clock.advanceTime(5000);
  expect(light.getLight().level).toBe(80);
});

test('an edit during the preview is in the next preview, and is kept', async () => {
  const { foreign, site, lights } = createRoom();
  const phone = await foreign.importZone();
  const { takeOver, devices } = phone.session;
  await readPreview(site, phone);

  devices.rename(findDevice(phone, lights[0]).id, 'Window');
  expect(() => takeOver.confirm()).toThrow('No current preview');
  await site.clock.waitUntil(() => !takeOver.state.isOutdated);
  takeOver.confirm();

  expect(findDevice(phone, lights[0]).name).toBe('Window');
});
