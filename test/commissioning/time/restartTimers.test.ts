import { EVERY_DAY } from '../../../src/domain/programs/localTime';
import { createTestSite, findDevice } from '../../support/testSite';

const HOUR_MS = 3_600_000;
const VISIT_MS = 30_000;

/** The virtual clock starts at 10:00 UTC. The power cut comes while the phone is away. */
async function createRoomAfterPowerCut() {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  const { zoneId, timers } = phone.session;
  const lights = site.mesh.addNodes('fixture', 8, { armsEntriesOnWrite: true });
  const groupId = await site.commissionGroup(phone, 'Office', lights);
  const timer = { weekdays: EVERY_DAY, groupIds: [groupId], enabled: true } as const;
  timers.create({ ...timer, time: '22:00', action: 'on' });
  await site.disconnectPhone(phone);
  for (const light of lights) light.cutPower();
  for (const light of lights) light.restorePower();
  return {
    site,
    phone,
    lights,
    timer,
    openZone: () => phone.app.openZone(zoneId),
    listFindings: () => phone.session.diagnostics.listFindings(findDevice(phone, lights[7]).id),
    /** Leaves the site for a day. */
    async countLightsThatSwitchOn() {
      phone.app.closeZone();
      await site.clock.advanceTime(HOUR_MS);
      const litUuids = new Set<string>();
      for (let stepCount = 0; stepCount < 24 * 12; stepCount++) {
        await site.clock.advanceTime(HOUR_MS / 12);
        for (const light of lights) if (light.getLight().level > 0) litUuids.add(light.uuid);
      }
      return litUuids.size;
    },
  };
}

describe('lights that arm an entry only when it is written, after a power cut', () => {
  test('run no timer without a visit', async () => {
    const room = await createRoomAfterPowerCut();

    expect(await room.countLightsThatSwitchOn()).toBe(0);
  });

  test('run their timer after a visit', async () => {
    const room = await createRoomAfterPowerCut();

    room.openZone();
    await room.site.clock.advanceTime(VISIT_MS);

    expect(await room.countLightsThatSwitchOn()).toBe(8);
  });

  test('run their old timer when saving a new one is what sets a clock', async () => {
    const room = await createRoomAfterPowerCut();
    const { timers } = room.openZone();
    await room.site.clock.advanceTime(VISIT_MS);
    const light = room.lights.find(({ isConnected }) => !isConnected)!;
    light.cutPower();
    light.restorePower();

    timers.create({ ...room.timer, time: '05:00', action: 'off' });
    await room.site.clock.advanceTime(4 * VISIT_MS);

    expect(await room.countLightsThatSwitchOn()).toBe(8);
  });

  test('have a finding while their entries are not written again', async () => {
    const room = await createRoomAfterPowerCut();
    room.lights[7].addFault({ effect: 'ignore', opcode: 'SCHEDULER_ACTION_SET' });

    room.openZone();
    await room.site.clock.advanceTime(VISIT_MS);

    expect(room.listFindings()).toEqual([{ kind: 'timersPending' }]);
  });

  test('are not verified in the report while their entries are not written again', async () => {
    const room = await createRoomAfterPowerCut();
    room.lights[7].addFault({ effect: 'ignore', opcode: 'SCHEDULER_ACTION_SET' });

    const { compliance } = room.openZone();
    await room.site.clock.advanceTime(VISIT_MS);

    expect(compliance.reportSummary.verifiedDeviceCount).toBe(7);
  });

  test.each(['TIME_SET', 'SCHEDULER_ACTION_SET'] as const)(
    'run their timer when %s first times out and the phone stays',
    async (opcode) => {
      const room = await createRoomAfterPowerCut();
      const stopIgnoring = room.lights[7].addFault({ effect: 'ignore', opcode });
      room.openZone();
      await room.site.clock.advanceTime(2 * VISIT_MS);

      stopIgnoring();
      await room.site.clock.advanceTime(2 * VISIT_MS);

      expect(await room.countLightsThatSwitchOn()).toBe(8);
    },
  );

  test('have no finding once their entries are written again', async () => {
    const room = await createRoomAfterPowerCut();

    room.openZone();
    await room.site.clock.advanceTime(VISIT_MS);

    expect(room.listFindings()).toEqual([]);
  });
});

test('a scene that is recalled while timers restart is first stored in every light', async () => {
  const { site, lights, timer, openZone } = await createRoomAfterPowerCut();
  const { scenes, sync, data } = openZone();
  await site.clock.waitUntil(() => [...data.devices.keys()].some((id) => sync.isPaused(id)));

  const entries = [{ groupId: timer.groupIds[0], level: 40, cctK: 3000 }];
  const sceneId = scenes.create({ name: 'Evening', entries });
  await site.clock.resolvePromise(scenes.recall(sceneId));
  await site.clock.advanceTime(VISIT_MS);

  expect(lights.map((light) => light.getLight().level)).toEqual(Array(8).fill(40));
});
