import { createDevicePlanner } from '../../src/domain/planning/programSettings';
import { EVERY_DAY } from '../../src/domain/programs/localTime';
import { ModelId } from '../../src/mesh/models';
import { createModelKey } from '../fakes/mesh/nodeState';
import { createClassroom } from '../support/classroom';
import {
  createSceneTarget,
  DAY_MS,
  getTimeMs,
  MINUTE_MS,
  UNTIL_VACANT_MS,
} from '../support/testRoom';

type Classroom = Awaited<ReturnType<typeof createClassroom>>;

function bindButton({ session, otherNodes, getDeviceId }: Classroom, button, action, target) {
  session.switches.bind({ switchDeviceId: getDeviceId(otherNodes[0]), button, action, ...target });
}

function createFilmScene({ session, roomId, rowIds }: Classroom) {
  const entries = [
    { groupId: roomId, level: 28, cctK: 3000 },
    { groupId: rowIds[2], level: 3, cctK: 3000 },
  ];
  return session.scenes.create({ name: 'Film', entries });
}

/** The addresses of the row that the device's plan subscribes to. */
function listRowSubscriptions({ session }: Classroom, deviceId: string, rowId: string) {
  const plan = createDevicePlanner(session.live.getIndex())(session.data.devices.get(deviceId));
  const row = session.data.groups.get(rowId);
  return ['groupAddress', 'controlAddress', 'sensorAddress'].filter((field) =>
    plan.list('subscription').some(({ address }) => address === row[field]),
  );
}

describe('the rows of a room', () => {
  it('all come on for motion in one of them, and time out together', async () => {
    const { clock, rowLights, getRowLevels, disconnectPhone } = await createClassroom();
    await disconnectPhone();
    await clock.advanceTime(UNTIL_VACANT_MS);
    expect(getRowLevels()).toEqual([0, 0, 0]);

    rowLights[2][1].triggerMotion();
    await clock.advanceTime(5000);
    expect(getRowLevels()).toEqual([100, 100, 100]);

    await clock.advanceTime(UNTIL_VACANT_MS);
    expect(getRowLevels()).toEqual([0, 0, 0]);
  });

  it('take their own level when a button recalls a scene of the room', async () => {
    const classroom = await createClassroom({ otherKinds: ['wallSwitch'] });
    bindButton(classroom, 3, 'recall', {
      targetType: 'scene',
      targetId: createFilmScene(classroom),
    });
    await classroom.disconnectPhone();
    await classroom.occupy();

    classroom.otherNodes[0].pressButton(3);
    await classroom.clock.advanceTime(5000);

    expect(classroom.getRowLevels()).toEqual([28, 28, 3]);
  });

  it('follow a button of their own, which leaves the other rows alone', async () => {
    const classroom = await createClassroom({ otherKinds: ['wallSwitch'], roomType: 'classroom' });
    bindButton(classroom, 3, 'off', { targetType: 'group', targetId: classroom.rowIds[2] });
    await classroom.disconnectPhone();
    classroom.otherNodes[0].pressButton(1);
    await classroom.occupy();
    expect(classroom.getRowLevels()).toEqual([70, 70, 70]);

    classroom.otherNodes[0].pressButton(3);
    await classroom.clock.advanceTime(60_000);

    expect(classroom.getRowLevels()).toEqual([70, 70, 0]);
  });

  it('take the room’s level again once the row is deleted', async () => {
    const classroom = await createClassroom({ otherKinds: ['wallSwitch'] });
    bindButton(classroom, 3, 'recall', {
      targetType: 'scene',
      targetId: createFilmScene(classroom),
    });
    await classroom.site.waitForSync(classroom.phone);

    classroom.session.groups.delete(classroom.rowIds[2]);
    await classroom.disconnectPhone();
    await classroom.occupy();
    classroom.otherNodes[0].pressButton(3);
    await classroom.clock.advanceTime(5000);

    expect(classroom.getRowLevels()).toEqual([28, 28, 28]);
  });

  it('switch a row of lights that cannot dim off in a scene that lights the room', async () => {
    const rowKinds = [['fixture'], ['fixture'], ['onOffFixture']];
    const { session, clock, roomId, rowIds, getRowLevels } = await createClassroom({ rowKinds });
    const recall = async (name: string, rowLevel: number) => {
      const entries = [
        { groupId: roomId, level: 60, cctK: 3000 },
        { groupId: rowIds[2], level: rowLevel, cctK: 3000 },
      ];
      await clock.resolvePromise(session.scenes.recall(session.scenes.create({ name, entries })));
      await clock.advanceTime(5000);
    };
    await recall('Lesson', 100);
    expect(getRowLevels()).toEqual([60, 60, 100]);

    await recall('Film', 0);

    expect(getRowLevels()).toEqual([60, 60, 0]);
  });

  it('go off with All off', async () => {
    const { session, clock, room, getRowLevels } = await createClassroom();
    room.triggerMotion();
    await clock.advanceTime(5000);
    expect(getRowLevels()).toEqual([100, 100, 100]);

    session.lights.turnAllOff();
    await clock.advanceTime(5000);

    expect(getRowLevels()).toEqual([0, 0, 0]);
  });

  it('share the two time publishers of their room', async () => {
    const classroom = await createClassroom({ transport: 'fake' });
    createFilmScene(classroom);
    await classroom.site.waitForSync(classroom.phone);

    const timeKey = createModelKey(0, ModelId.timeServer);
    const lights = classroom.rowLights.flat();
    expect(lights.filter(({ state }) => state.config.publications[timeKey])).toHaveLength(2);
    expect(classroom.session.live.getIndex().timePublisherCount).toBe(2);
  });

  it('dim one row from the phone', async () => {
    const { session, clock, rowIds, occupy, getRowLevels } = await createClassroom();
    await occupy();

    session.lights.setLevel({ type: 'group', id: rowIds[1] }, 35);
    await clock.advanceTime(2000);

    expect(getRowLevels()).toEqual([100, 35, 100]);
  });
});

describe('a row that is off in a scene that lights the rest of its room', () => {
  /** Button 3 recalls the scene, and button 4 one that lights every row. */
  async function createBoardRoom(options = {}, [roomLevel, wallLevel] = [60, 0]) {
    const classroom = await createClassroom({ otherKinds: ['wallSwitch'], ...options });
    const { session, roomId, rowIds } = classroom;
    const entries = [
      { groupId: roomId, level: roomLevel, cctK: 3000 },
      { groupId: rowIds[2], level: wallLevel, cctK: 3000 },
    ];
    const sceneId = session.scenes.create({ name: 'Board', entries });
    bindButton(classroom, 3, 'recall', { targetType: 'scene', targetId: sceneId });
    bindButton(classroom, 4, 'recall', {
      targetType: 'scene',
      targetId: createFilmScene(classroom),
    });
    const pressButton = async (button: number) => {
      classroom.otherNodes[0].pressButton(button);
      await classroom.clock.advanceTime(MINUTE_MS);
      return classroom.getRowLevels();
    };
    await classroom.disconnectPhone();
    await classroom.occupy();
    return { ...classroom, pressButton };
  }

  it('stays off although motion switches the room on', async () => {
    const { pressButton } = await createBoardRoom();

    expect(await pressButton(3)).toEqual([60, 60, 0]);
  });

  it('stays off if the scene switches the room off and lights another row', async () => {
    const { pressButton } = await createBoardRoom({}, [0, 80]);

    expect(await pressButton(3)).toEqual([0, 0, 80]);
  });

  it('stays off when a timer recalls the scene after hours', async () => {
    const classroom = await createClassroom({ transport: 'fake' });
    const { session, clock, roomId, rowIds } = classroom;
    session.timers.setTimeZone('UTC');
    const afterHours = { occupancyTimeoutS: 60, turnOnLevel: 40 };
    session.groups.updateSensorSettings(roomId, { afterHours });
    const entries = [
      { groupId: roomId, level: 60, cctK: 3000 },
      { groupId: rowIds[2], level: 0, cctK: 3000 },
    ];
    const target = createSceneTarget(session.scenes.create({ name: 'Board', entries }));
    session.timers.create({
      time: '19:00',
      weekdays: EVERY_DAY,
      groupIds: [],
      enabled: true,
      ...target,
    });
    await classroom.disconnectPhone();
    await clock.advanceTime(getTimeMs(0, '18:58') - clock.getTimeMs());

    await classroom.occupy();

    expect(classroom.getRowLevels()).toEqual([60, 60, 0]);
  });

  it('comes on with the next scene', async () => {
    const { pressButton } = await createBoardRoom();
    await pressButton(3);

    expect(await pressButton(4)).toEqual([28, 28, 3]);
  });

  it('follows motion again after the nightly return', async () => {
    const { room, clock, pressButton, occupy, getRowLevels } = await createBoardRoom({
      transport: 'fake',
    });
    await pressButton(3);
    room.setOccupied(false);
    await clock.advanceTime(DAY_MS);

    await occupy();

    expect(getRowLevels()).toEqual([100, 100, 100]);
  });

  it('comes on with the On button of a manual-on room', async () => {
    const { pressButton } = await createBoardRoom({ roomType: 'classroom' });
    expect(await pressButton(3)).toEqual([60, 60, 0]);

    expect(await pressButton(1)).toEqual([60, 60, 70]);
  });
});

describe('the subscriptions of a light in a row', () => {
  it('include the row’s sensor address only once the row follows daylight', async () => {
    const classroom = await createClassroom({ transport: 'fake' });
    const lightId = classroom.getDeviceId(classroom.rowLights[0][0]);
    const listAddresses = () => listRowSubscriptions(classroom, lightId, classroom.rowIds[0]);
    expect(listAddresses()).toEqual(['groupAddress', 'controlAddress']);

    await classroom.calibrateRows([0]);

    expect(listAddresses()).toEqual(['groupAddress', 'controlAddress', 'sensorAddress']);
  });

  it('keep a Telink light on its own motion sensor beside a calibrated row', async () => {
    const classroom = await createClassroom({ rowKinds: [['fixture'], ['twoElementFixture']] });
    await classroom.calibrateRows([0]);
    await classroom.disconnectPhone();
    await classroom.clock.advanceTime(2 * UNTIL_VACANT_MS);
    const vacantLevel = classroom.getRowLevels()[1];

    await classroom.occupy();

    expect(classroom.getRowLevels()[1]).toBeGreaterThan(vacantLevel);
  });

  it('refuse a row that does not fit', async () => {
    const classroom = await createClassroom({
      transport: 'fake',
      rowKinds: [['twoElementFixture']],
    });
    const { session, rowIds } = classroom;
    const lightId = classroom.getDeviceId(classroom.rowLights[0][0]);
    session.rows.moveLights([lightId], null);
    for (let count = 1; count < 8; count++) {
      const groupId = session.groups.create(`Floor ${count}`);
      session.groups.changeMembers(groupId, { addedIds: [lightId], removedIds: [] });
    }

    expect(() => session.rows.moveLights([lightId], rowIds[0])).toThrow('subscriptionListFull');
  });
});
