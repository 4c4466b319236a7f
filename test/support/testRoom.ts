import { EVERY_DAY, parseTimeOfDay } from '../../src/domain/automation/localTime';
import { createTestSite, findDevice } from './testSite';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const TIMEOUT_S = 300;
/** The occupancy timeout, and the fades that follow it. */
export const UNTIL_VACANT_MS = (TIMEOUT_S + 30) * 1000;

/** The virtual clock starts on this day, at 10:00 UTC. */
const MONDAY_MS = Date.UTC(2027, 0, 11);

/** The UTC time of "HH:mm" on the day `dayIndex` days after the first Monday. */
export function getTimeMs(dayIndex, time) {
  return MONDAY_MS + dayIndex * DAY_MS + parseTimeOfDay(time) * MINUTE_MS;
}

/** A zone with one commissioned group, "Office". */
export async function createTestRoom({
  transport = 'fake',
  kinds = ['fixture', 'fixture'],
  nodeOptions = {},
  getUtcOffsetMinutes = () => 0,
} = {}) {
  const site = createTestSite({ transport });
  const { clock, mesh } = site;
  clock.getUtcOffsetMinutes = getUtcOffsetMinutes;
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const zoneId = session.data.zone.id;
  const nodes = kinds.map((kind) => mesh.addNode(kind, { room: 'Office', ...nodeOptions }));
  const groupId = session.groups.create('Office');
  session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: TIMEOUT_S });
  await site.addDevices(phone, nodes, groupId);
  const lights = nodes.filter((node) => node.isLight);

  return {
    site,
    clock,
    phone,
    session,
    zoneId,
    groupId,
    nodes,
    lights,
    room: mesh.getRoom('Office'),
    getDeviceId: (node) => findDevice(phone, node).id,
    getLevels: () => lights.map((light) => light.getLight().level),
    getLights: () => lights.map((light) => light.getLight()),
    waitForSync: () => site.waitForSync(phone),
    disconnectPhone: () => site.disconnectPhone(phone),
    advanceTo: (timeMs) => clock.advanceTime(timeMs - clock.getTimeMs()),
    createScene: (level, cctK = 3000, name = 'Scene') =>
      session.scenes.create({ name, entries: [{ groupId, level, cctK }] }),
    createTimer: (time, fields = {}) =>
      session.timers.create({
        time,
        weekdays: EVERY_DAY,
        targetType: 'group',
        targetId: groupId,
        action: 'on',
        enabled: true,
        ...fields,
      }),
    /** Starts the app again after a crash, and returns once it has synced the zone. */
    async restartPhone() {
      const restarted = phone.restart();
      await clock.advanceTime(1000);
      restarted.app.openZone(zoneId);
      await clock.resolvePromise(restarted.app.bluetooth.requestAccess());
      await site.waitForSync(restarted);
      return restarted;
    },
  };
}

export function createSceneTarget(sceneId) {
  return { targetType: 'scene', targetId: sceneId, action: 'recall' };
}

export function listScheduledEntries(node) {
  return Object.values(node.state.schedule).filter((entry) => entry.action !== 'none');
}

/** Calls `read` every `stepMs` for `durationMs`, and returns the results. */
export async function sampleOverTime(clock, durationMs, stepMs, read) {
  const samples = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await clock.advanceTime(stepMs);
    samples.push(read());
  }
  return samples;
}

export async function recallScene({ clock, session }, sceneId) {
  await clock.resolvePromise(session.scenes.recall(sceneId));
  await clock.advanceTime(3000);
}
