// A walk test's result is current only while the room is as it was tested.
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { createSceneTarget, MINUTE_MS } from '../../support/testRoom';
import { createWalkedRoom } from './walkedRoom';

async function createPassedRoom() {
  const office = await createWalkedRoom({ kinds: ['fixture', 'ceilingSensor', 'wallSwitch'] });
  await office.runTest();
  await office.waitForSync();
  expect(office.hasPassed()).toBe(true);
  const [lightId, sensorId, switchDeviceId] = office.nodes.map(office.getDeviceId);
  return { ...office, lightId, sensorId, switchDeviceId };
}

function getVerdict({ session, groupId }) {
  return session.walkTest.verdicts.get(groupId);
}

test.each([
  [
    'the sensor is replaced',
    'device',
    async ({ site, session, clock, sensorId }) => {
      const { uuid } = site.mesh.addNode('ceilingSensor');
      session.addQueue.add([{ uuid, typeHint: null }], {
        groupId: null,
        replacedDeviceId: sensorId,
      });
      await clock.advanceTime(MINUTE_MS);
    },
  ],
  [
    'a light is added',
    'device',
    ({ site, phone, groupId }) => site.addDevices(phone, [site.mesh.addNode('fixture')], groupId),
  ],
  ['a member leaves', 'device', ({ session, sensorId }) => session.devices.move([sensorId], null)],
  [
    'the timeout changes',
    'sensor settings',
    ({ session, groupId }) =>
      session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 60 }),
  ],
  [
    'a motion trigger is switched off',
    'sensor settings',
    ({ session, sensorId }) => session.devices.setDisableMotion(sensorId, true),
  ],
  [
    'a button is cleared',
    'buttons',
    ({ session, switchDeviceId }) => session.switches.unbind(switchDeviceId, 1),
  ],
  [
    'a button gets a scene',
    'buttons',
    ({ session, switchDeviceId, createScene }) =>
      session.switches.bind({ switchDeviceId, button: 4, ...createSceneTarget(createScene(40)) }),
  ],
])('a result lapses when %s', async (_, expectedCause, changeRoom) => {
  const office = await createPassedRoom();

  await changeRoom(office);

  expect(office.hasPassed()).toBe(false);
  expect(getVerdict(office).reason).toContain(expectedCause);
});

test('a result stays current after renaming, and after a change in another room', async () => {
  const office = await createPassedRoom();
  const { site, phone, session } = office;

  session.groups.rename(office.groupId, 'Studio');
  session.devices.rename(office.sensorId, 'Door sensor');
  await site.commissionGroup(phone, 'Hall', [site.mesh.addNode('fixture')]);

  expect(getVerdict(office).status).toBe('passed');
});

test('a result is current on a phone that imports it', async () => {
  const { site, phone, groupId } = await createPassedRoom();
  const otherPhone = site.createPhone();

  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));

  expect(getVerdict({ session: otherPhone.session, groupId }).status).toBe('passed');
});

test('a result lapses when a merge brings a change that was made before the test', async () => {
  const office = await createWalkedRoom();
  const { site, phone, groupId } = office;
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
  await site.disconnectPhone(otherPhone);
  otherPhone.app.openZone(office.zoneId).groups.updateSensorSettings(groupId, { turnOnLevel: 80 });
  await office.runTest();
  expect(office.hasPassed()).toBe(true);

  await importAndOpenZone(site, phone, await exportZoneFile(site, otherPhone));

  expect(getVerdict({ session: phone.session, groupId }).status).toBe('lapsed');
});

test('a result of format 3, which did not check each light, is no current pass', async () => {
  const office = await createWalkedRoom();
  const sensors = office.lights.map((light) => ({
    deviceId: office.getDeviceId(light),
    detectionCount: 1,
  }));
  const record = { id: office.groupId, finishedAt: 1, sensors, didLightsTimeOut: true };

  office.session.context.document.commit([{ type: 'put', collection: 'walkTests', record }]);

  expect(getVerdict(office)).toMatchObject({ status: 'lapsed', result: record });
});
