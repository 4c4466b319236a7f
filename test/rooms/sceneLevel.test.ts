import { updateGroup } from '../../src/domain/edits/groupEdits';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import {
  createSceneTarget,
  createTestRoom,
  getTimeMs,
  recallScene,
  sampleOverTime,
  UNTIL_VACANT_MS,
} from '../support/testRoom';

const POLL_MS = 10_000;

/** The room's own turn-on level is 70%, and the scene "Film" has `level`. */
async function createRoomWithScene(level = 28) {
  const office = await createTestRoom({
    transport: 'ble',
    kinds: ['fixture', 'fixture', 'wallSwitch'],
  });
  const { site, phone, clock, session, groupId, zoneId } = office;
  session.groups.updateSensorSettings(groupId, { turnOnLevel: 70 });
  const sceneId = office.createScene(level, 3000, 'Film');
  const switchDeviceId = office.getDeviceId(office.nodes[2]);
  session.switches.bind({ switchDeviceId, button: 3, ...createSceneTarget(sceneId) });
  await office.waitForSync();
  return {
    ...office,
    sceneId,
    pressSceneButton: () => office.nodes[2].pressButton(3),
    findSceneLevel: () => phone.session.sceneLevels.find(groupId),
    async reconnectPhone() {
      phone.app.openZone(zoneId);
      await site.waitForSync(phone);
      await clock.advanceTime(POLL_MS);
    },
  };
}

describe('the room reports the turn-on level of a scene', () => {
  const FILM = { level: 28, sceneName: 'Film' };

  test('that this phone recalled', async () => {
    const office = await createRoomWithScene();
    expect(office.findSceneLevel()).toBeNull();

    await recallScene(office, office.sceneId);

    expect(office.findSceneLevel()).toEqual(FILM);
  });

  test('that a wall button recalled while the phone was away', async () => {
    const office = await createRoomWithScene();
    await office.disconnectPhone();
    office.pressSceneButton();
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    await office.reconnectPhone();

    expect(office.findSceneLevel()).toEqual(FILM);
  });

  test('that a timer recalled while the phone was away', async () => {
    const office = await createRoomWithScene();
    office.createTimer('12:00', createSceneTarget(office.sceneId));
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '14:00'));

    await office.reconnectPhone();

    expect(office.findSceneLevel()).toEqual(FILM);
  });

  test('that another phone created and recalled', async () => {
    const { site, phone, clock, groupId, ...office } = await createRoomWithScene();
    const coworker = site.createPhone();
    await clock.resolvePromise(coworker.app.bluetooth.requestAccess());
    await importAndOpenZone(site, coworker, await exportZoneFile(site, phone));
    await office.disconnectPhone();
    const { scenes } = coworker.session;
    const sceneId = scenes.create({ name: 'Exam', entries: [{ groupId, level: 90, cctK: 5000 }] });
    await site.waitForSync(coworker);
    await clock.resolvePromise(scenes.recall(sceneId));
    await site.disconnectPhone(coworker);

    await office.reconnectPhone();

    expect(office.findSceneLevel()).toEqual({ level: 90, sceneName: null });
  });

  test('in a calibrated room', async () => {
    const office = await createRoomWithScene();
    const sensorDeviceId = office.getDeviceId(office.lights[0]);
    const calibration = {
      targetLux: 500,
      daylightLux: 0,
      sensorDeviceId,
      readings: [],
      measuredAt: 0,
    };
    office.session.context.document.commit([updateGroup(office.groupId, { calibration })]);
    await office.waitForSync();
    expect(office.findSceneLevel()).toBeNull();

    await recallScene(office, office.sceneId);

    expect(office.findSceneLevel()).toEqual(FILM);
  });
});

test('storing a scene reports no scene level', async () => {
  const { clock, findSceneLevel, createScene } = await createRoomWithScene();

  createScene(50, 4000, 'Talk');
  const sceneLevels = await sampleOverTime(clock, 30_000, 50, findSceneLevel);

  expect(new Set(sceneLevels)).toEqual(new Set([null]));
});

describe('in a storage room whose scene is above the turn-on limit', () => {
  async function createBrightRoom() {
    const office = await createTestRoom({ transport: 'ble' });
    const fields = { roomType: 'storage', turnOnLevel: 70 } as const;
    office.session.groups.saveSensorForm(office.groupId, fields);
    const sceneId = office.createScene(100, 5000, 'Cleaning');
    await office.waitForSync();
    expect(office.session.compliance.checks).toMatchObject([{ status: 'passing' }]);
    await recallScene(office, sceneId);
    return office;
  }

  test('the code check fails until its fix has restored the level', async () => {
    const { session, groupId, waitForSync, getLevels } = await createBrightRoom();
    const [{ status, findings }] = session.compliance.checks;
    expect(status).toBe('toFix');

    session.compliance.applyFix(groupId, findings[0].fix);
    await waitForSync();

    expect(getLevels()).toEqual([70, 70]);
    expect(session.compliance.checks).toMatchObject([{ status: 'passing', findings: [] }]);
  });

  test('the report gives the level that the lights have', async () => {
    const { session, phone, clock } = await createBrightRoom();
    const sharePdf = jest.spyOn(phone.files, 'sharePdf');

    await clock.resolvePromise(session.compliance.shareReport());

    expect(sharePdf.mock.calls[0][1]).toContain('Lights come on to 100%');
  });
});

describe('after the tap back', () => {
  async function createRestoredRoom() {
    const office = await createRoomWithScene();
    await recallScene(office, office.sceneId);
    office.session.sceneLevels.restore(office.groupId);
    await office.waitForSync();
    return office;
  }

  test('the lit room has its own level', async () => {
    const { getLevels, findSceneLevel } = await createRestoredRoom();

    expect(getLevels()).toEqual([70, 70]);
    expect(findSceneLevel()).toBeNull();
  });

  test('the room next comes on to its own level', async () => {
    const { clock, room, getLevels, disconnectPhone } = await createRestoredRoom();
    await disconnectPhone();
    await clock.advanceTime(UNTIL_VACANT_MS);
    expect(getLevels()).toEqual([0, 0]);

    room.triggerMotion();
    await clock.advanceTime(5000);

    expect(getLevels()).toEqual([70, 70]);
  });

  test('the same scene can be recalled again', async () => {
    const { clock, getLevels, pressSceneButton } = await createRestoredRoom();

    pressSceneButton();
    await clock.advanceTime(5000);

    expect(getLevels()).toEqual([28, 28]);
  });
});

test('Back to Auto keeps the level of a scene with another colour temperature', async () => {
  const office = await createRoomWithScene();
  const target = { type: 'group', id: office.groupId };
  office.room.setOccupied(true);
  await recallScene(office, office.sceneId);
  office.session.lights.setLevel(target, 60);
  await office.clock.advanceTime(5000);

  office.session.lights.returnToAuto(target);
  await office.clock.advanceTime(60_000);

  expect(office.getLevels()).toEqual([28, 28]);
});
