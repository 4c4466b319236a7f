import { createSceneTarget, getTimeMs, MINUTE_MS } from '../support/testRoom';
import { createPresetRoom, indoorRoomTypes, UNTIL_PRESET_VACANT_MS } from './presetRoom';

const SCENE_BUTTON = 3;

test.each(indoorRoomTypes.options)(
  'a %s with a switch, a scene, the default curve and a calibration repeats its working day',
  async (roomType) => {
    const room = await createPresetRoom(roomType, ['fixture', 'wallSwitch', 'ceilingSensor']);
    const { session, groupId, clock } = room;
    const [, wallSwitch] = room.nodes;
    await room.calibrate();
    const sceneTarget = createSceneTarget(room.createScene(28));
    const switchDeviceId = room.getDeviceId(wallSwitch);
    session.switches.bind({ switchDeviceId, button: SCENE_BUTTON, ...sceneTarget });
    session.circadian.setEnabled(groupId, true);
    await room.disconnectPhone();

    const days = [];
    for (const dayIndex of [1, 2]) {
      await room.advanceTo(getTimeMs(dayIndex, '08:00'));
      await room.occupy();
      const [morning] = room.getLights();
      wallSwitch.pressButton(SCENE_BUTTON);
      await clock.advanceTime(2 * MINUTE_MS);
      const [scene] = room.getLights();
      room.room.setOccupied(false);
      await clock.advanceTime(UNTIL_PRESET_VACANT_MS);
      const emptyMs = getTimeMs(dayIndex + 1, '07:55') - clock.getTimeMs();
      days.push({ morning, scene, litMinutes: await room.countLitMinutes(emptyMs) });
    }

    const expectedDay = {
      morning: { level: room.turnOnLevel, cctK: expect.closeTo(5400, -2) },
      scene: { level: 28, cctK: 3000 },
      litMinutes: 0,
    };
    expect(days).toMatchObject([expectedDay, expectedDay]);
  },
);
