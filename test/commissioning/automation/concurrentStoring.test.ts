import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { createTestRoom, MINUTE_MS, TIMEOUT_S } from '../../support/testRoom';

test.each([
  ['level', (light) => (light.state.lc.properties.runLevel = 90)],
  [
    'colour temperature',
    (light) => Object.assign(light.state.light.cctK, { from: 6500, to: 6500 }),
  ],
])(
  'a scene is stored again when another phone changed its %s just before',
  async (_, changeLight) => {
    const office = await createTestRoom({ kinds: ['fixture'] });
    const [light] = office.lights;
    const { sentMessages } = office.phone.fakeTransport;
    office.createScene(40, 3000);
    await office.clock.waitUntil(() => sentMessages.at(-1)?.opcode === 'SCENE_STORE');

    changeLight(light);
    await office.waitForSync();

    expect(light.state.scenes[1]).toMatchObject({ cctK: 3000, properties: { runLevel: 40 } });
  },
);

test('a scene is stored again when another phone changed the light and then restored it', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const [light] = office.lights;
  const { sentMessages } = office.phone.fakeTransport;
  office.createScene(40);
  await office.clock.waitUntil(() => sentMessages.at(-1)?.opcode === 'SCENE_STORE');
  light.state.lc.properties.runLevel = 90;
  await office.clock.waitUntil(() => 1 in light.state.scenes);

  light.state.lc.properties.runLevel = 40;
  light.state.activeScene.sceneNumber = 0;
  await office.waitForSync();

  expect(light.state.scenes[1].properties.runLevel).toBe(40);
});

test('a scene is stored again when another phone wrote its outdated timeout just before', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const { site, lights, groupId } = office;
  office.createScene(40);
  await office.waitForSync();
  const phone = site.createPhone();
  await importAndOpenZone(site, phone, await exportZoneFile(site, office.phone));
  await site.waitForSync(phone);
  phone.session.groups.create('Corridor');
  phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 60 });
  const { sentMessages } = phone.fakeTransport;
  await office.clock.waitUntil(() => sentMessages.at(-1)?.opcode === 'SCENE_STORE');

  lights[0].state.lc.properties.runTimeMs = TIMEOUT_S * 1000;
  await site.waitForSync(phone);

  expect(lights[0].state.scenes[1].properties.runTimeMs).toBe(60_000);
});

test("a scene does not keep the short timeout of another phone's walk test", async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const { site, clock } = office;
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, office.phone));
  await site.waitForSync(otherPhone);
  await clock.resolvePromise(otherPhone.session.walkTest.start(office.groupId));
  office.createScene(40);
  await office.waitForSync();

  otherPhone.session.walkTest.finish();
  await clock.advanceTime(MINUTE_MS);

  expect(office.lights[0].state.scenes[1].properties.runTimeMs).toBe(TIMEOUT_S * 1000);
});
