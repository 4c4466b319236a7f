import type { TimerDraft } from '../../src/domain/edits/timerEdits';
import { createUniqueName } from '../../src/domain/names';
import { EVERY_DAY, parseTimeOfDay } from '../../src/domain/programs/localTime';
import type { RoomType } from '../../src/domain/records/schemas';
import type { NodeKind, NodeOptions } from '../fakes/mesh/nodeKinds';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { VirtualClock } from '../fakes/VirtualClock';
import { createCommissionedGroup } from './commissionedGroup';
import { findDevice, type TestSiteOptions } from './testSite';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const TIMEOUT_S = 300;
/** The occupancy timeout, and the fades that follow it. */
export const UNTIL_VACANT_MS = (TIMEOUT_S + 30) * 1000;

/** The virtual clock starts on this day, at 10:00 UTC. */
const MONDAY_MS = Date.UTC(2027, 0, 11);

/** The UTC time of "HH:mm" on the day `dayIndex` days after the first Monday. */
export function getTimeMs(dayIndex: number, time: string) {
  return MONDAY_MS + dayIndex * DAY_MS + parseTimeOfDay(time) * MINUTE_MS;
}

interface TestRoomOptions {
  transport?: TestSiteOptions['transport'];
  seed?: number;
  kinds?: NodeKind[];
  nodeOptions?: NodeOptions;
  /** With it, the group keeps its preset's timeout in place of `TIMEOUT_S`. */
  roomType?: RoomType;
  /** Of the phone and the zone. */
  timeZone?: string;
}

type TestRoom = Awaited<ReturnType<typeof createTestRoom>>;

/** A zone with one commissioned group, "Office". */
export async function createTestRoom({
  transport = 'fake',
  seed,
  kinds = ['fixture', 'fixture'],
  nodeOptions = {},
  roomType,
  timeZone = 'UTC',
}: TestRoomOptions = {}) {
  const clock = new VirtualClock();
  const { site, phone, nodes, groupId } = await createCommissionedGroup(kinds, {
    transport,
    seed,
    clock,
    nodeOptions: { room: 'Office', ...nodeOptions },
    roomType,
    settings: roomType ? {} : { occupancyTimeoutS: TIMEOUT_S },
  });
  const { session } = phone;
  const { zoneId } = session;
  phone.system.timeZone = timeZone;
  session.timers.setTimeZone(timeZone);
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
    room: site.mesh.getRoom('Office'),
    getDeviceId: (node: SimulatedNode) => findDevice(phone, node).id,
    getLevels: () => lights.map((light) => light.getLight().level),
    getLights: () => lights.map((light) => light.getLight()),
    waitForSync: () => site.waitForSync(phone),
    disconnectPhone: () => site.disconnectPhone(phone),
    advanceTo: (timeMs: number) => clock.advanceTime(timeMs - clock.getTimeMs()),
    createScene: (
      level: number,
      cctK = 3000,
      name = createUniqueName(
        'Scene',
        session.scenes.list.map((scene) => scene.name),
      ),
    ) => session.scenes.create({ name, entries: [{ groupId, level, cctK }] }),
    createTimer: (time: string, fields: Partial<TimerDraft> = {}) =>
      session.timers.create({
        time,
        weekdays: EVERY_DAY,
        groupIds: [groupId],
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

export async function createOccupiedRoom(options?: TestRoomOptions) {
  const office = await createTestRoom(options);
  office.room.setOccupied(true);
  await office.clock.advanceTime(2000);
  return office;
}

/** For a button or a timer. */
export function createSceneTarget(sceneId: string) {
  return { action: 'recall', targetType: 'scene', targetId: sceneId, sceneId };
}

export function listScheduledEntries(node: SimulatedNode) {
  return Object.values(node.output.state.schedule).filter((entry) => entry.action !== 'none');
}

/** Calls `read` every `stepMs` for `durationMs`, and returns the results. */
export async function sampleOverTime<Sample>(
  clock: VirtualClock,
  durationMs: number,
  stepMs: number,
  read: () => Sample,
) {
  const samples = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await clock.advanceTime(stepMs);
    samples.push(read());
  }
  return samples;
}

export async function recallScene({ clock, session }: TestRoom, sceneId: string) {
  await clock.resolvePromise(session.scenes.recall(sceneId));
  await clock.advanceTime(3000);
}
