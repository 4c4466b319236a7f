import { exportZoneFile, importAndOpenZone, pickFile } from '../support/fileTransfer';
import { createTestSite } from '../support/testSite';

const TIMER = {
  time: '21:00',
  weekdays: 0x7f,
  action: 'recall',
  enabled: true,
};
const DAY_MS = 86_400_000;

async function createKitchen() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const light = site.mesh.addNode('fixture');
  const wallSwitch = site.mesh.addNode('wallSwitch');
  const groupId = await site.commissionGroup(phone, 'Kitchen', [light, wallSwitch]);
  const { scenes, timers } = phone.session;
  const sceneId = scenes.create({
    name: 'Evening',
    entries: [{ groupId, level: 35, cctK: 3000 }],
  });
  const timerId = timers.create({ ...TIMER, sceneId });
  await site.waitForSync(phone);
  return { site, phone, light, wallSwitch, groupId, timerId };
}

/** Previews `backup`, and selects every deleted item. */
async function chooseAll(site, phone, backup) {
  const { preview } = await pickFile(site, phone, backup);
  const choices = new Map(preview.restorableItems.map(({ key }) => [key, 'file']));
  await site.clock.resolvePromise(phone.app.imports.choose(choices));
}

test('the switch of a restored group works again', async () => {
  const { site, phone, light, wallSwitch, groupId } = await createKitchen();
  const backup = await exportZoneFile(site, phone);
  const pressOn = async () => {
    wallSwitch.pressButton(1);
    await site.clock.advanceTime(10_000);
    return light.getLight().level;
  };
  phone.session.groups.delete(groupId);
  await site.waitForSync(phone);
  expect(await pressOn()).toBe(0);

  await chooseAll(site, phone, backup);
  await site.clock.resolvePromise(phone.app.imports.apply());
  await site.waitForSync(phone);
  await site.disconnectPhone(phone);

  expect(await pressOn()).toBeGreaterThan(0);
});

test('a restore that the lights cannot follow is refused, and its choice taken back', async () => {
  const { site, phone, groupId, timerId } = await createKitchen();
  const backup = await exportZoneFile(site, phone);
  phone.session.timers.delete(timerId);
  phone.session.timers.create({ ...TIMER, groupIds: [groupId], action: 'off' });

  await expect(chooseAll(site, phone, backup)).rejects.toThrow(/conflictingTimers/);

  expect(phone.app.imports.choices.size).toBe(0);
});

test("lights that two phones added to one template's group run its timer after the merge", async () => {
  const { site, phone: first } = await createKitchen();
  const template = first.app.templates.saveZoneAsTemplate(first.session.data, 'Standard');
  const zoneId = first.app.library.createZone('Annex');
  first.app.library.deleteZone(first.session.zoneId);
  first.app.openZone(zoneId);
  const second = site.createPhone();
  await importAndOpenZone(site, second, await exportZoneFile(site, first));
  second.app.templates.addImportedTemplate(template);
  const lights = site.mesh.addNodes('fixture', 2);
  for (const [index, phone] of [first, second].entries()) {
    const { context, groups } = phone.session;
    const options = { createsGroups: true };
    await site.clock.resolvePromise(
      phone.app.templates.applyTemplate(template.id, context.document, options),
    );
    await site.addDevices(phone, [lights[index]], groups.list[0].id);
    await site.waitForSync(phone);
  }
  const file = await exportZoneFile(site, second);
  await site.disconnectPhone(second);

  await importAndOpenZone(site, first, file);
  await site.waitForSync(first);
  const { groups, scenes, timers } = first.session.data;
  await site.disconnectPhone(first);

  expect([groups.size, scenes.size, timers.size]).toEqual([1, 1, 1]);
  await site.clock.waitUntil(() => lights.every((light) => light.getLight().level === 35), DAY_MS);
});

describe('a switch that a co-worker moved to the Lobby', () => {
  const EDITS = {
    'moved it to the Hall': ({ groups }, deviceId) =>
      groups.changeMembers(groups.create('Hall', null), { addedIds: [deviceId], removedIds: [] }),
    'took it out of the Kitchen': ({ groups }, deviceId, groupId) =>
      groups.changeMembers(groupId, { addedIds: [], removedIds: [deviceId] }),
    'deleted the Kitchen': ({ groups }, _deviceId, groupId) => groups.delete(groupId),
  };

  test.each([
    ['moved it to the Hall', 'earlier'],
    ['took it out of the Kitchen', 'earlier'],
    ['took it out of the Kitchen', 'later'],
    ['deleted the Kitchen', 'earlier'],
    ['deleted the Kitchen', 'later'],
  ])('switches the Lobby, although this phone %s %s', async (editName, order) => {
    const { site, phone, wallSwitch, groupId } = await createKitchen();
    const lobbyLight = site.mesh.addNode('fixture');
    const lobbyId = await site.commissionGroup(phone, 'Lobby', [lobbyLight]);
    const deviceId = [...phone.session.data.bindings.values()][0].switchDeviceId;
    const coworker = site.createPhone();
    await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
    if (order === 'earlier') EDITS[editName](phone.session, deviceId, groupId);
    await site.waitForSync(phone);
    coworker.session.groups.changeMembers(lobbyId, { addedIds: [deviceId], removedIds: [] });
    await site.waitForSync(coworker);
    const file = await exportZoneFile(site, coworker);
    await site.disconnectPhone(coworker);
    if (order === 'later') EDITS[editName](phone.session, deviceId, groupId);

    await importAndOpenZone(site, phone, file);
    await site.waitForSync(phone);
    await site.disconnectPhone(phone);
    expect(lobbyLight.getLight().level).toBe(0);
    wallSwitch.pressButton(1);
    await site.clock.advanceTime(10_000);

    expect(lobbyLight.getLight().level).toBeGreaterThan(0);
  });
});
