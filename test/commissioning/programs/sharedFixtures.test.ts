import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { createTestRoom, listScheduledEntries, MINUTE_MS } from '../../support/testRoom';

async function importZone({ site, phone }) {
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
  await site.waitForSync(otherPhone);
  return otherPhone;
}

test("a scene takes another number when a light holds another phone's scene under it", async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const [light] = office.lights;
  const foreignScene = { level: 11, cctK: 2700, properties: light.output.state.lc.properties };
  light.output.state.scenes[1] = foreignScene;

  office.createScene(40);
  await office.waitForSync();

  expect(office.session.scenes.list[0].sceneNumber).toBe(2);
  expect(light.output.state.scenes).toMatchObject({ 1: foreignScene, 2: { level: 40 } });
});

test('the timers of two phones do not overwrite each other', async () => {
  const office = await createTestRoom();
  const otherPhone = await importZone(office);
  const draft = { weekdays: 1, groupIds: [office.groupId], action: 'on' };

  for (let minute = 10; minute < 18; minute++) office.createTimer(`07:${minute}`);
  await office.waitForSync();
  for (let minute = 10; minute < 18; minute++) {
    otherPhone.session.timers.create({ ...draft, time: `08:${minute}`, enabled: true });
  }
  await office.site.waitForSync(otherPhone);

  expect(listScheduledEntries(office.lights[0])).toHaveLength(16);
});

test('a phone that imports the zone neither stores its scenes again nor duplicates its timers', async () => {
  const office = await createTestRoom();
  office.createScene(40);
  office.createTimer('07:00');
  await office.waitForSync();
  expect(Object.keys(office.lights[0].output.state.scenes)).not.toEqual([]);
  expect(listScheduledEntries(office.lights[0])).not.toEqual([]);

  const otherPhone = await importZone(office);

  const opcodes = otherPhone.fakeTransport.sentMessages.map(({ opcode }) => opcode);
  expect(opcodes).not.toContain('SCENE_STORE');
  expect(opcodes).not.toContain('SCHEDULER_ACTION_SET');
  expect(otherPhone.session.sync.counts).toMatchObject({ saved: 2 });
});

test('a timer that one phone stored is cleared by the other', async () => {
  const office = await createTestRoom();
  const timerId = office.createTimer('07:00');
  await office.waitForSync();
  const otherPhone = await importZone(office);
  expect(listScheduledEntries(office.lights[0])).toHaveLength(1);

  otherPhone.session.timers.delete(timerId);
  await office.site.waitForSync(otherPhone);

  expect(listScheduledEntries(office.lights[0])).toEqual([]);
});

test('setting a lost clock does not bring back a timer that another phone deleted', async () => {
  const office = await createTestRoom();
  const timerId = office.createTimer('07:00');
  office.createTimer('08:00');
  await office.waitForSync();
  const otherPhone = await importZone(office);
  otherPhone.session.timers.delete(timerId);
  await office.site.disconnectPhone(otherPhone);

  for (const light of office.lights) light.cutPower();
  for (const light of office.lights) light.restorePower();
  office.phone.fakeTransport.dropConnection();
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.session.timers.lostClockDeviceIds).toHaveLength(2);
  expect(listScheduledEntries(office.lights[0])).toMatchObject([{ hour: 8 }]);
});

test('Telink firmware reuses the indexes of cleared entries', async () => {
  const office = await createTestRoom({
    kinds: ['twoElementFixture'],
    nodeOptions: { firmware: 'telink' },
  });
  const timerId = office.createTimer('20:00', { action: 'off' });

  for (let minute = 10; minute < 50; minute++) {
    office.session.timers.edit(timerId, { time: `20:${minute}` });
    await office.waitForSync();
  }

  expect(listScheduledEntries(office.lights[0])).toMatchObject([{ hour: 20, minute: 49 }]);
});
