// Where the Light LC controller of Telink's SIG Mesh SDK departs from the standard, over the real stack.
import { describeBasicControllers } from '../../src/domain/planning/basicControllers';
import { ModelId } from '../../src/mesh/models';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { importAsCdb } from '../support/fileTransfer';
import { takeOverDevices } from '../support/takeOver';
import {
  createSceneTarget,
  createTestRoom,
  getTimeMs,
  HOUR_MS,
  listScheduledEntries,
  MINUTE_MS,
  recallScene,
  sampleOverTime,
  TIMEOUT_S,
  UNTIL_VACANT_MS,
} from '../support/testRoom';

const TELINK = 'twoElementFixture';
const BUTTONS = { on: 1, off: 2, dimUp: 3 };
/** The level of an occupied room at the default turn-on level. */
const LIT_LEVEL = 99;
const CURVE = [
  { time: '07:00', level: 40, cctK: 3000 },
  { time: '13:00', level: 100, cctK: 6500 },
];

/** Its lights powered up at 100%, so they are lit for their first timeout. */
async function createTelinkRoom(kinds: NodeKind[] = [TELINK]) {
  const nodeOptions = { firmware: 'telink' } as const;
  const office = await createTestRoom({ transport: 'ble', kinds, nodeOptions });
  const { session, groupId, clock } = office;
  return {
    ...office,
    target: { type: 'group', id: groupId } as const,
    getControlMode: () => session.groups.getControlMode(groupId),
    /** The report of a sensor that never reports the end of motion. */
    reportMotion: (motionPct = 100, node = office.lights[0]) =>
      node.publish(0, ModelId.sensorServer, {
        opcode: 'SENSOR_STATUS',
        params: { motionPct, isMotionInFormatB: true },
      }),
    async getLevelsAfterTimeout() {
      await clock.advanceTime(10_000);
      await office.disconnectPhone();
      await clock.advanceTime(UNTIL_VACANT_MS);
      return office.getLevels();
    },
    async getLowestLevel(durationMs: number) {
      return Math.min(...(await sampleOverTime(clock, durationMs, 1000, office.getLevels)).flat());
    },
  };
}

async function createDarkRoom(kinds?: NodeKind[]) {
  const office = await createTelinkRoom(kinds);
  await office.clock.advanceTime(UNTIL_VACANT_MS);
  return office;
}

/** A light that has its factory OnPowerUp, as in a room of an earlier release. */
async function createRoomAfterPowerCut() {
  const office = await createTelinkRoom([TELINK, 'bridge']);
  office.lights[0].output.state.onPowerUp = 'on';
  await office.clock.advanceTime(10_000);
  office.lights[0].cutPower();
  office.lights[0].restorePower();
  await office.clock.advanceTime(HOUR_MS);
  return office;
}

/** One light without a sensor, and ceiling sensors. Only Telink's report in format B. */
async function createRoomWithSharedSensors(firmwares: readonly ('telink' | 'nordic')[]) {
  const office = await createTelinkRoom(['bridge']);
  const { site, phone, groupId } = office;
  const { elements } = site.mesh.addNode(TELINK).specification;
  const light = site.mesh.addNode(TELINK, {
    room: 'Office',
    firmware: 'telink',
    elements: elements.map((element) => ({ ...element, sensorProperties: [] })),
  });
  const sensors = firmwares.map((firmware) =>
    site.mesh.addNode('ceilingSensor', { room: 'Office', firmware }),
  );
  await site.addDevices(phone, [light, ...sensors], groupId);
  await office.clock.advanceTime(10_000);
  return { office, light };
}

/** Two lights, and a switch whose On button the user has bound. */
async function createRoomWithButtons() {
  const office = await createTelinkRoom([TELINK, TELINK, 'wallSwitch']);
  const wallSwitch = office.nodes[2];
  const switchDeviceId = office.getDeviceId(wallSwitch);
  const target = { targetType: 'group', targetId: office.groupId } as const;
  office.session.switches.bind({ switchDeviceId, button: BUTTONS.on, action: 'on', ...target });
  await office.waitForSync();
  async function press(button: number): Promise<void> {
    wallSwitch.pressButton(button);
    await office.clock.advanceTime(3000);
  }
  return { ...office, press };
}

describe('row 1: a fade state ends only with a lightness transition', () => {
  it('turns off a light that was added at its power-up level', async () => {
    const office = await createTelinkRoom();
    expect(office.getLevels()[0]).toBeGreaterThan(90);

    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it.each([
    [{ turnOnLevel: 25 }, 0],
    [{ turnOnLevel: 1 }, 0],
    [{ turnOnLevel: 50, dimmedLevel: 50, dimmedDurationS: 20 }, 0],
    [{ highEndTrim: 80 }, 0],
    [{ vacancyLevel: 20 }, 20],
  ])('times out after a change to %j', async (settings, expectedLevel) => {
    const office = await createTelinkRoom();
    office.session.groups.updateSensorSettings(office.groupId, settings);
    await office.waitForSync();

    office.reportMotion();

    expect(await office.getLevelsAfterTimeout()).toEqual([expectedLevel]);
  });

  it.each([60, 98, 99, 100])('times out after Back to Auto from level %i', async (level) => {
    const office = await createTelinkRoom();
    office.session.lights.setLevel(office.target, level);
    await office.clock.advanceTime(10_000);

    office.session.lights.returnToAuto(office.target);

    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it('takes its vacancy level after Back to Auto in the dark', async () => {
    const office = await createTelinkRoom();
    office.session.groups.updateSensorSettings(office.groupId, { vacancyLevel: 20 });
    await office.waitForSync();
    office.session.lights.setLevel(office.target, 0);
    await office.clock.advanceTime(10_000);

    office.session.lights.returnToAuto(office.target);
    await office.clock.advanceTime(10_000);

    expect(office.getLevels()).toEqual([20]);
  });

  it('times out after a preview', async () => {
    const office = await createTelinkRoom();
    const { circadian } = office.session;
    void circadian.playPreview(office.groupId, CURVE);
    await office.clock.advanceTime(5000);

    await office.clock.resolvePromise(circadian.stopPreview());

    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it.each(Object.entries(BUTTONS))('does not stay on after the %s button', async (_, button) => {
    const office = await createTelinkRoom([TELINK, 'wallSwitch']);

    office.nodes[1].pressButton(button);

    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it('stops following a dim button when it comes under sensor control', async () => {
    const office = await createTelinkRoom([TELINK, 'wallSwitch']);
    for (const isDisabled of [true, false]) {
      office.session.devices.setDisableMotion(office.getDeviceId(office.lights[0]), isDisabled);
      await office.waitForSync();
    }

    office.nodes[1].pressButton(BUTTONS.dimUp);

    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it('times out at the first motion after a power cut', async () => {
    const office = await createRoomAfterPowerCut();
    expect(office.getLevels()).toEqual([100]);

    office.reportMotion();

    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it('is found stuck on by Check devices after a power cut', async () => {
    const { session, clock, getDeviceId, lights } = await createRoomAfterPowerCut();

    await clock.resolvePromise(session.deviceCheck.checkZone());

    expect(session.diagnostics.listFindings(getDeviceId(lights[0]))).toEqual([{ kind: 'stuckOn' }]);
  });

  it('is freed by Repair', async () => {
    const office = await createRoomAfterPowerCut();
    const { diagnostics, deviceCheck } = office.session;
    const deviceId = office.getDeviceId(office.lights[0]);
    await office.clock.resolvePromise(deviceCheck.checkZone());

    diagnostics.repair([deviceId]);
    await office.waitForSync();

    expect(diagnostics.listFindings(deviceId)).toEqual([]);
    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });
});

describe('row 3: a recall sets the stored lightness and stops the timeout', () => {
  async function createRoomWithPrograms() {
    const office = await createTelinkRoom();
    office.createTimer('12:57');
    office.createTimer('12:58', createSceneTarget(office.createScene(70)));
    office.session.circadian.save(office.groupId, { enabled: true, points: CURVE });
    await office.waitForSync();
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '12:55'));
    return office;
  }

  it('keeps an occupied room lit through timers and a circadian point', async () => {
    const office = await createRoomWithPrograms();
    office.room.setOccupied(true);

    expect(await office.getLowestLevel(10 * MINUTE_MS)).toBeGreaterThan(90);
  });

  it('leaves an empty room dark after timers and a circadian point', async () => {
    const office = await createRoomWithPrograms();

    await office.advanceTo(getTimeMs(0, '13:30'));

    expect(office.getLevels()).toEqual([0]);
  });

  it('deletes its scenes when it comes under sensor control', async () => {
    const office = await createTelinkRoom();
    const [light] = office.lights;
    office.session.devices.setDisableMotion(office.getDeviceId(light), true);
    office.createScene(40);
    await office.waitForSync();
    expect(Object.keys(light.output.state.scenes)).toHaveLength(1);

    office.session.devices.setDisableMotion(office.getDeviceId(light), false);
    await office.waitForSync();

    expect(light.output.state.scenes).toEqual({});
  });

  it('comes on for one timeout when the app recalls a scene', async () => {
    const office = await createDarkRoom();

    await recallScene(office, office.createScene(40));

    expect(office.getLevels()).toEqual([LIT_LEVEL]);
    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it('goes off when the app recalls a scene at level 0', async () => {
    const office = await createTelinkRoom();

    await recallScene(office, office.createScene(0));

    expect(office.getLevels()).toEqual([0]);
  });

  it('comes on for motion after an off timer', async () => {
    const office = await createTelinkRoom();
    office.createTimer('10:03', { action: 'off' });
    await office.advanceTo(getTimeMs(0, '10:04'));
    expect(office.getLevels()).toEqual([0]);

    office.reportMotion();
    await office.clock.advanceTime(5000);

    expect(office.getLevels()).toEqual([LIT_LEVEL]);
  });

  it('reports no nightly return for its dim buttons', async () => {
    const { session } = await createTelinkRoom([TELINK, 'wallSwitch']);

    expect(session.workingHours.hasReturnGroups).toBe(false);
  });
});

describe('row 4: a status published to the own address is dropped', () => {
  it('lights only the light that saw motion in an independent group', async () => {
    const office = await createDarkRoom([TELINK, TELINK]);
    office.session.groups.updateSensorSettings(office.groupId, { mode: 'independent' });
    await office.waitForSync();

    office.lights[1].triggerMotion();
    await office.clock.advanceTime(4000);

    expect(office.getLevels()).toEqual([0, LIT_LEVEL]);
  });
});

describe('row 5: Light OnOff holds the last command', () => {
  it('refuses no setting when a scene is saved after a timeout', async () => {
    const office = await createDarkRoom();

    office.createTimer('12:00', createSceneTarget(office.createScene(40)));
    await office.waitForSync();

    const { status } = office.session.sync.getProgress(office.getDeviceId(office.lights[0]));
    expect([status, office.getLevels()]).toEqual(['saved', [0]]);
  });

  it('switches off from the app although its controller has stopped', async () => {
    const office = await createRoomAfterPowerCut();

    office.session.lights.setOn(office.target, false);
    await office.clock.advanceTime(5000);

    expect(office.getLevels()).toEqual([0]);
  });

  it('sees the timeout in a walk test', async () => {
    const office = await createTelinkRoom();
    await office.clock.resolvePromise(office.session.walkTest.start(office.groupId));

    office.reportMotion();
    await office.clock.advanceTime(30_000);

    const observation = office.session.walkTest.getObservation(
      office.getDeviceId(office.lights[0]),
    );
    expect(observation.didTimeOut).toBe(true);
  });

  it.each(['nordic', 'telink'] as const)(
    'arms no scheduler entry for a scene that %s firmware did not store',
    async (firmware) => {
      const office = await createTestRoom({
        transport: 'ble',
        kinds: ['oneElementFixture'],
        nodeOptions: { firmware, sceneCapacity: 0 },
      });

      office.createTimer('12:00', createSceneTarget(office.createScene(40)));
      office.createTimer('20:00', { action: 'off' });
      await office.clock.advanceTime(MINUTE_MS);

      expect(listScheduledEntries(office.lights[0])).toMatchObject([{ action: 'off' }]);
    },
  );
});

describe('row 7: a direct command leaves LC Mode and Light OnOff at 1', () => {
  it.each([60, LIT_LEVEL])('shows as manual after a slider sets level %i', async (level) => {
    const office = await createTelinkRoom();

    office.session.lights.setLevel(office.target, level);
    await office.clock.advanceTime(10_000);

    expect(office.getControlMode()).toBe('manual');
  });

  it('keeps the level of a slider in an occupied room', async () => {
    const office = await createTelinkRoom();
    office.room.setOccupied(true);

    office.session.lights.setLevel(office.target, 60);
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.getLevels()).toEqual([60]);
  });

  it("shows as manual after another controller's command", async () => {
    const office = await createTelinkRoom();
    const params = { level: 60, transitionMs: 0 };
    const dst = office.lights[0].address;

    void office.phone.services.transport.send({ dst, opcode: 'LIGHT_LIGHTNESS_SET', params });
    await office.clock.advanceTime(10_000);

    expect(office.getControlMode()).toBe('manual');
  });

  it('shows as automatic for as long as motion keeps it lit', async () => {
    const office = await createTelinkRoom();
    office.room.setOccupied(true);

    const modes = await sampleOverTime(office.clock, 5 * MINUTE_MS, 500, office.getControlMode);

    expect(new Set(modes)).toEqual(new Set(['automatic']));
  });

  it('shows as automatic at a vacancy level above 0', async () => {
    const office = await createTelinkRoom();
    office.session.groups.updateSensorSettings(office.groupId, { vacancyLevel: 20 });

    await office.clock.advanceTime(UNTIL_VACANT_MS);

    expect([office.getLevels(), office.getControlMode()]).toEqual([[20], 'automatic']);
  });
});

describe('row 8: motion does not restart Run, and 0% motion switches off', () => {
  it('stays lit while the room is occupied', async () => {
    const office = await createDarkRoom();
    await office.disconnectPhone();

    office.room.setOccupied(true);

    expect(await office.getLowestLevel(3 * UNTIL_VACANT_MS)).toBeGreaterThan(90);
  });

  it('counts the timeout from the last motion', async () => {
    const office = await createDarkRoom();
    office.reportMotion();
    await office.clock.advanceTime(4 * MINUTE_MS);

    office.reportMotion();

    expect(await office.getLowestLevel(TIMEOUT_S * 1000)).toBeGreaterThan(90);
  });

  it('keeps its timeout when another phone takes it over from a database', async () => {
    const { site, phone: creator } = await createTelinkRoom([TELINK, TELINK]);
    const phone = await importAsCdb(site, creator);

    await takeOverDevices(site, phone);

    expect(phone.session.groups.list).toMatchObject([
      { name: 'Office', occupancyTimeoutS: TIMEOUT_S, dimmedDurationS: 0 },
    ]);
  });

  it('stays lit in an occupied room during a walk test', async () => {
    const office = await createTelinkRoom();
    office.room.setOccupied(true);

    await office.clock.resolvePromise(office.session.walkTest.start(office.groupId));

    expect(await office.getLowestLevel(MINUTE_MS)).toBeGreaterThan(90);
  });

  it('has the real timeout again after a walk test', async () => {
    const office = await createTelinkRoom();
    await office.clock.resolvePromise(office.session.walkTest.start(office.groupId));
    office.session.walkTest.finish();
    await office.waitForSync();

    office.reportMotion();

    expect(await office.getLowestLevel(TIMEOUT_S * 1000)).toBeGreaterThan(90);
    expect(await office.getLevelsAfterTimeout()).toEqual([0]);
  });

  it('stays lit when another sensor of its unified group reports 0%', async () => {
    const office = await createDarkRoom([TELINK, TELINK]);
    office.reportMotion();
    await office.clock.advanceTime(5000);

    office.reportMotion(0, office.lights[1]);
    await office.clock.advanceTime(5000);

    expect(office.getLevels()[0]).toBe(LIT_LEVEL);
  });

  it.each([
    [['telink'], true],
    [['telink', 'telink'], false],
    [['nordic'], false],
  ] as const)(
    'without a sensor of its own, beside sensors with %j firmware, has LC Mode %s',
    async (firmwares, isAutomatic) => {
      const { light } = await createRoomWithSharedSensors(firmwares);

      expect(light.getLight()).toMatchObject({ isAutomatic });
    },
  );

  it.each(['telink', 'nordic'] as const)(
    'is lit in an occupied room whose only sensor has %s firmware',
    async (firmware) => {
      const { light, office } = await createRoomWithSharedSensors([firmware]);
      await office.disconnectPhone();

      office.room.setOccupied(true);
      await office.clock.advanceTime(UNTIL_VACANT_MS);

      expect(light.getLight().level).toBeGreaterThan(90);
    },
  );

  it.each([0, 1])('lets sensor %i of two light a standard light without one', async (index) => {
    const office = await createTelinkRoom([TELINK, TELINK]);
    const { site, phone, groupId, clock } = office;
    const { elements } = site.mesh.addNode('fixture').specification;
    const light = site.mesh.addNode('fixture', {
      elements: elements.map((element) => ({ ...element, sensorProperties: [] })),
    });
    await site.addDevices(phone, [light], groupId);
    await office.disconnectPhone();
    await clock.advanceTime(UNTIL_VACANT_MS);
    expect(light.getLight().level).toBe(0);

    office.lights[index].triggerMotion();
    await clock.advanceTime(MINUTE_MS);

    expect(light.getLight().level).toBe(100);
  });

  it('leaves a light with motion disabled off', async () => {
    const office = await createDarkRoom([TELINK, TELINK]);
    office.session.devices.setDisableMotion(office.getDeviceId(office.nodes[1]), true);
    await office.waitForSync();

    office.room.triggerMotion();
    await office.clock.advanceTime(4000);

    expect(office.getLevels()).toEqual([LIT_LEVEL, 0]);
  });

  it('keeps a light with motion disabled lit in an occupied room', async () => {
    const office = await createTelinkRoom([TELINK, TELINK]);
    office.session.devices.setDisableMotion(office.getDeviceId(office.nodes[1]), true);
    await office.waitForSync();
    office.room.setOccupied(true);
    await office.disconnectPhone();

    expect(await office.getLowestLevel(2 * UNTIL_VACANT_MS)).toBeGreaterThan(90);
  });
});

describe('a wall switch', () => {
  it('switches the lights off', async () => {
    const office = await createRoomWithButtons();
    await office.disconnectPhone();

    await office.press(BUTTONS.off);

    expect(office.getLevels()).toEqual([0, 0]);
  });

  it('leaves the lights under automatic control after Off', async () => {
    const office = await createRoomWithButtons();
    await office.press(BUTTONS.off);

    office.reportMotion();
    await office.clock.advanceTime(5000);

    expect(office.getLevels()).toEqual([LIT_LEVEL, 0]);
    expect(await office.getLevelsAfterTimeout()).toEqual([0, 0]);
  });

  it('switches the lights on until the timeout that follows the next motion', async () => {
    const office = await createRoomWithButtons();
    await office.press(BUTTONS.off);

    await office.press(BUTTONS.on);
    office.reportMotion();

    expect(await office.getLevelsAfterTimeout()).toEqual([0, 100]);
  });

  it('leaves a light that Check devices finds stuck on after On without motion', async () => {
    const { session, clock, getDeviceId, lights, press } = await createRoomWithButtons();
    await press(BUTTONS.on);

    await clock.resolvePromise(session.deviceCheck.checkZone());

    expect(session.diagnostics.listFindings(getDeviceId(lights[0]))).toEqual([{ kind: 'stuckOn' }]);
  });

  it('is to fix in the code check until its On button is cleared', async () => {
    const { session, groupId } = await createRoomWithButtons();
    session.groups.updateSensorSettings(groupId, { roomType: 'openOffice' });
    const findOnButton = () =>
      session.compliance.checks[0].findings.find(({ reason }) => reason.includes('On button'));
    expect(findOnButton()).toMatchObject({ status: 'toFix' });

    session.context.document.commit(findOnButton().fix.changes);

    expect(findOnButton()).toBeUndefined();
  });
});

describe('what the user is told', () => {
  it('is the same text in the group, the code check and the report', async () => {
    const { session, groupId, clock, phone } = await createTelinkRoom([TELINK, TELINK]);
    session.groups.updateSensorSettings(groupId, { roomType: 'openOffice' });

    await clock.resolvePromise(session.compliance.shareReport());

    const text = describeBasicControllers(
      session.live.getIndex(),
      session.data.groups.get(groupId),
    );
    expect(text).toContain('2 lights have basic motion control. Each follows only its own sensor');
    expect(session.compliance.checks[0].findings.map(({ reason }) => reason)).toContain(text);
    expect(phone.files.sharedPdfs[0].html).toContain(text);
  });

  it('counts the lights that a button stops and that ignore manual-on', async () => {
    const { session, groupId } = await createRoomWithButtons();

    session.groups.updateSensorSettings(groupId, { turnOnMode: 'manual' });

    const limitations = session.groups.getSensorLimitations(groupId);
    expect(limitations).toMatchObject({ stoppedByButtons: 2, withoutManualOn: 2 });
  });
});
