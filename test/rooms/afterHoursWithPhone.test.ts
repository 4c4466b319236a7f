// What a phone does after hours leaves the lights with the settings of that hour.
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createSceneTarget, getTimeMs, MINUTE_MS, recallScene } from '../support/testRoom';
import {
  AFTER_HOURS,
  AFTER_HOURS_SETTINGS,
  createAfterHoursRoom,
  MONDAY,
  TUESDAY,
  WORKING,
} from './afterHoursRoom';

const JOBS = {
  'storing a scene'({ createScene }) {
    createScene(30);
  },
  'an edit of the vacancy level'({ session, groupId }) {
    session.groups.updateSensorSettings(groupId, { vacancyLevel: 10 });
  },
  'a new curve'({ session, groupId }) {
    session.circadian.setEnabled(groupId, true);
  },
  async 'a walk test'({ session, clock, groupId }) {
    await clock.resolvePromise(session.walkTest.start(groupId));
    await clock.advanceTime(MINUTE_MS);
    session.walkTest.finish();
  },
  async 'Back to Auto'({ session, clock, groupId }) {
    session.lights.setLevel({ type: 'group', id: groupId }, 100);
    await clock.advanceTime(5000);
    session.lights.returnToAuto({ type: 'group', id: groupId });
  },
  async 'the way back from a scene’s level'(office) {
    await recallScene(office, office.createScene(30));
    office.session.sceneLevels.restore(office.groupId);
  },
  async 'a repair'({ session, clock, lights, getDeviceId }) {
    lights[0].clearBindings();
    await clock.resolvePromise(session.deviceCheck.checkZone());
    session.diagnostics.repair([getDeviceId(lights[0])]);
  },
};

/** The virtual clock starts at 10:00, so an early closing spares hours of polling. */
async function passClosing(office: Awaited<ReturnType<typeof createAfterHoursRoom>>) {
  office.session.workingHours.setHours({ weekdays: 0b0011111, start: '07:00', end: '10:05' });
  await office.waitForSync();
  await office.advanceTo(getTimeMs(MONDAY, '10:08'));
}

async function createClosedRoom(options?: Parameters<typeof createAfterHoursRoom>[0]) {
  const office = await createAfterHoursRoom(options);
  await passClosing(office);
  return office;
}

test.each(Object.keys(JOBS))('%s keeps the settings of each hour', async (job) => {
  const office = await createClosedRoom();

  await JOBS[job](office);
  await office.leave();

  expect(await office.measureVisit()).toEqual(AFTER_HOURS);
  expect(await office.measureVisitAt(TUESDAY, '08:00')).toEqual(WORKING);
});

test('an edit of the working settings applies the next morning', async () => {
  const office = await createClosedRoom();

  office.session.groups.updateSensorSettings(office.groupId, {
    turnOnLevel: 90,
    occupancyTimeoutS: 300,
  });
  await office.leave();

  expect(await office.measureVisit()).toEqual(AFTER_HOURS);
  expect(await office.measureVisitAt(TUESDAY, '08:00')).toEqual({ level: 90, timeoutMinutes: 5 });
});

test('an edit of the after-hours settings applies at once', async () => {
  const office = await createClosedRoom();

  const afterHours = { turnOnLevel: 25, occupancyTimeoutS: 60 };
  office.session.groups.updateSensorSettings(office.groupId, { afterHours });
  await office.leave();

  expect(await office.measureVisit()).toEqual({ level: 25, timeoutMinutes: 1 });
});

test('switching after hours on applies at once', async () => {
  const office = await createClosedRoom({ hasAfterHours: false });

  office.session.groups.updateSensorSettings(office.groupId, { afterHours: AFTER_HOURS_SETTINGS });
  await office.leave();

  expect(await office.measureVisit()).toEqual(AFTER_HOURS);
});

test.each([0, 1])(
  'switching after hours off applies at once, with %i scenes',
  async (sceneCount) => {
    const office = await createAfterHoursRoom();
    if (sceneCount > 0) office.createScene(30);
    await passClosing(office);

    office.session.groups.updateSensorSettings(office.groupId, { afterHours: undefined });
    await office.leave();

    expect(await office.measureVisit()).toEqual(WORKING);
  },
);

test('longer working hours apply at once', async () => {
  const office = await createClosedRoom();

  office.session.workingHours.setHours({ weekdays: 0b0011111, start: '07:00', end: '22:00' });
  await office.leave();

  expect(await office.measureVisit()).toEqual(WORKING);
});

test('a light that joins gets the after-hours settings', async () => {
  const office = await createClosedRoom();
  const node = office.site.mesh.addNode('fixture', { room: 'Office' });

  await office.site.addDevices(office.phone, [node], office.groupId);
  await office.leave();

  expect(await office.measureVisit(node)).toEqual(AFTER_HOURS);
});

test('a new timer leaves a recalled scene’s level', async () => {
  const office = await createClosedRoom();
  const sceneId = office.createScene(30);
  await recallScene(office, sceneId);

  office.createTimer('12:00', createSceneTarget(sceneId));
  await office.leave();

  expect(await office.measureVisit()).toMatchObject({ level: 30 });
});

test('the after-hours level is not shown as a scene’s', async () => {
  const office = await createAfterHoursRoom();
  office.createScene(30);
  await passClosing(office);
  office.room.setOccupied(true);
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.session.sceneLevels.find(office.groupId)).toBeNull();
});

test('a merge after hours joins a co-worker’s after-hours settings with this phone’s timeout', async () => {
  const office = await createClosedRoom({ hasAfterHours: false, kinds: ['fixture', 'fixture'] });
  const { site, phone, groupId } = office;
  const coworker = site.createPhone();
  await site.clock.resolvePromise(coworker.app.bluetooth.requestAccess());
  await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
  coworker.session.groups.updateSensorSettings(groupId, { afterHours: AFTER_HOURS_SETTINGS });
  await site.waitForSync(coworker);
  const file = await exportZoneFile(site, coworker);
  await site.disconnectPhone(coworker);
  phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 300 });
  await office.waitForSync();

  await importAndOpenZone(site, phone, file);
  await office.waitForSync();
  expect(phone.session.groups.getSavedCounts(groupId)).toMatchObject({ saved: 2 });
  await office.leave();

  expect(await office.measureVisit()).toEqual(AFTER_HOURS);
  expect(await office.measureVisitAt(TUESDAY, '08:00')).toEqual({ ...WORKING, timeoutMinutes: 5 });
});

describe('Check devices', () => {
  async function listFindings({ session, clock, lights, getDeviceId }) {
    await clock.resolvePromise(session.deviceCheck.checkZone());
    return session.diagnostics.listFindings(getDeviceId(lights[0]));
  }

  it('accepts the after-hours timeout, and leaves it', async () => {
    const office = await createClosedRoom();

    expect(await listFindings(office)).toEqual([]);
    await office.leave();
    expect(await office.measureVisit()).toEqual(AFTER_HOURS);
  });

  it('reports a timeout that belongs to neither hour', async () => {
    const office = await createClosedRoom();
    office.lights[0].output.state.lc.properties.prolongTimeMs = 15_000;

    expect(await listFindings(office)).toHaveLength(1);
  });
});
