import type { ParamsOf } from '../../mesh/messages';
import {
  type MeshTime,
  type SCENE_MESSAGES,
  type ScheduleEntry,
  type SCHEDULER_MESSAGES,
  TAI_UTC_DELTA_S,
  type TIME_MESSAGES,
  type TimeRole,
} from '../../mesh/tables/sceneAndTime';
import {
  type Codecs,
  createListLayout,
  createStateLayout,
  createUintLayout,
  emptyLayout,
  joinLayouts,
  type Layout,
  statusCodeLayout,
} from './codec';
import type { FieldReader } from './FieldReader';
import { assertInRange, type FieldWriter } from './FieldWriter';
import { readTransitionTime, writeTransitionTime } from './units';

/** Mesh time counts TAI seconds from the start of 2000 (Mesh Model 1.1, section 5.1.1.1). */
const MESH_EPOCH_MS = Date.UTC(2000, 0, 1);
const TAI_UTC_DELTA_BIAS = 255;
const ZONE_OFFSET_BIAS = 64;
const ZONE_OFFSET_STEP_MINUTES = 15;
const SCHEDULE_ENTRY_COUNT = 16;
const SCHEDULE_ACTION_CODES: Record<ScheduleEntry['action'], number> = {
  off: 0,
  on: 1,
  recall: 2,
  none: 0xf,
};
const TIME_ROLE_CODES: Record<TimeRole, number> = { none: 0, authority: 1, relay: 2, client: 3 };

const sceneNumberLayout: Layout<{ sceneNumber: number }> = {
  write: (writer, { sceneNumber }) => {
    assertInRange('sceneNumber', sceneNumber, 1, 0xffff);
    writer.writeUint('sceneNumber', 16, sceneNumber);
  },
  read: (reader) => ({ sceneNumber: reader.readInRange('sceneNumber', 16, 1, 0xffff) }),
};

const currentSceneLayout = createStateLayout(
  'currentScene',
  'targetScene',
  (writer, sceneNumber: number) => writer.writeUint('sceneNumber', 16, sceneNumber),
  (reader) => reader.readUint(16),
);

const scheduleEntryLayout: Layout<ScheduleEntry> = {
  write: (writer, entry) => {
    writer.writeUint('index', 4, entry.index);
    writer.writeUint('year', 7, entry.year);
    writer.writeUint('months', 12, entry.months);
    writer.writeUint('day', 5, entry.day);
    writer.writeUint('hour', 5, entry.hour);
    writer.writeUint('minute', 6, entry.minute);
    writer.writeUint('second', 6, entry.second);
    writer.writeUint('weekdays', 7, entry.weekdays);
    writer.writeUint('action', 4, SCHEDULE_ACTION_CODES[entry.action]);
    writeTransitionTime(writer, entry.transitionMs);
    writer.writeUint('sceneNumber', 16, entry.sceneNumber);
  },
  read: (reader) => ({
    index: reader.readUint(4),
    year: reader.readUint(7),
    months: reader.readUint(12),
    day: reader.readUint(5),
    hour: reader.readUint(5),
    minute: reader.readUint(6),
    second: reader.readUint(6),
    weekdays: reader.readUint(7),
    action: reader.readEnum('action', 4, SCHEDULE_ACTION_CODES),
    transitionMs: readTransitionTime(reader) ?? 0,
    sceneNumber: reader.readUint(16),
  }),
};

function convertUtcToTaiSeconds(timeMs: number, taiUtcDeltaS: number): number {
  return Math.floor((timeMs - MESH_EPOCH_MS) / 1000) + taiUtcDeltaS;
}

function convertTaiSecondsToUtc(taiSeconds: number, taiUtcDeltaS: number): number {
  return MESH_EPOCH_MS + (taiSeconds - taiUtcDeltaS) * 1000;
}

function writeUtcOffset(writer: FieldWriter, offsetMinutes: number): void {
  writer.writeUint('zoneOffset', 8, offsetMinutes / ZONE_OFFSET_STEP_MINUTES + ZONE_OFFSET_BIAS);
}

function readUtcOffset(reader: FieldReader): number {
  return (reader.readUint(8) - ZONE_OFFSET_BIAS) * ZONE_OFFSET_STEP_MINUTES;
}

function writeTime(writer: FieldWriter, time: MeshTime): void {
  writer.writeUint('taiSeconds', 40, convertUtcToTaiSeconds(time.timeMs, time.taiUtcDeltaS));
  writer.writeUint('subsecond', 8, Math.floor(((time.timeMs % 1000) * 256) / 1000));
  // The field saturates at 2.55 s.
  writer.writeUint('uncertainty', 8, Math.min(0xff, Math.ceil(time.uncertaintyMs / 10)));
  writer.writeFlag(1, time.isAuthority);
  writer.writeUint('taiUtcDelta', 15, time.taiUtcDeltaS + TAI_UTC_DELTA_BIAS);
  writeUtcOffset(writer, time.utcOffsetMinutes);
}

function readTimeAfterSeconds(reader: FieldReader, taiSeconds: number): MeshTime {
  const subsecondMs = Math.ceil((reader.readUint(8) * 1000) / 256);
  const uncertaintyMs = reader.readUint(8) * 10;
  const isAuthority = reader.readUint(1) === 1;
  const taiUtcDeltaS = reader.readUint(15) - TAI_UTC_DELTA_BIAS;
  const utcOffsetMinutes = readUtcOffset(reader);
  const timeMs = convertTaiSecondsToUtc(taiSeconds, taiUtcDeltaS) + subsecondMs;
  return { timeMs, uncertaintyMs, isAuthority, taiUtcDeltaS, utcOffsetMinutes };
}

const zoneChangeLayout: Layout<ParamsOf<'TIME_ZONE_SET'>> = {
  write: (writer, { newUtcOffsetMinutes, changeTimeMs }) => {
    writeUtcOffset(writer, newUtcOffsetMinutes);
    const taiSeconds =
      changeTimeMs === null ? 0 : convertUtcToTaiSeconds(changeTimeMs, TAI_UTC_DELTA_S);
    writer.writeUint('taiOfZoneChange', 40, taiSeconds);
  },
  read: (reader) => {
    const newUtcOffsetMinutes = readUtcOffset(reader);
    const taiSeconds = reader.readUint(40);
    const changeTimeMs =
      taiSeconds === 0 ? null : convertTaiSecondsToUtc(taiSeconds, TAI_UTC_DELTA_S);
    return { newUtcOffsetMinutes, changeTimeMs };
  },
};

const utcOffsetLayout: Layout<{ utcOffsetMinutes: number }> = {
  write: (writer, { utcOffsetMinutes }) => writeUtcOffset(writer, utcOffsetMinutes),
  read: (reader) => ({ utcOffsetMinutes: readUtcOffset(reader) }),
};

const timeRoleLayout: Layout<{ role: TimeRole }> = {
  write: (writer, { role }) => writer.writeUint('role', 8, TIME_ROLE_CODES[role]),
  read: (reader) => ({ role: reader.readEnum('role', 8, TIME_ROLE_CODES) }),
};

/** Mesh Model 1.1, section 5.2. */
export const sceneAndTimeCodecs: Codecs<
  keyof typeof SCENE_MESSAGES | keyof typeof SCHEDULER_MESSAGES | keyof typeof TIME_MESSAGES
> = {
  SCENE_GET: { code: 0x8241, ...emptyLayout },
  SCENE_RECALL: { code: 0x8242, unacknowledgedCode: 0x8243, ...sceneNumberLayout },
  SCENE_STATUS: { code: 0x5e, ...joinLayouts(statusCodeLayout, currentSceneLayout) },
  SCENE_STORE: { code: 0x8246, unacknowledgedCode: 0x8247, ...sceneNumberLayout },
  SCENE_DELETE: { code: 0x829e, unacknowledgedCode: 0x829f, ...sceneNumberLayout },
  SCENE_REGISTER_GET: { code: 0x8244, ...emptyLayout },
  SCENE_REGISTER_STATUS: {
    code: 0x8245,
    ...joinLayouts(
      statusCodeLayout,
      createUintLayout('currentScene', 16),
      createListLayout('sceneNumbers', 16),
    ),
  },
  SCHEDULER_GET: { code: 0x8249, ...emptyLayout },
  SCHEDULER_STATUS: {
    code: 0x824a,
    write: (writer, { indexes }) => {
      for (let index = 0; index < SCHEDULE_ENTRY_COUNT; index++) {
        writer.writeFlag(1, indexes.includes(index));
      }
    },
    read: (reader) => ({
      indexes: reader
        .readList(SCHEDULE_ENTRY_COUNT, 1)
        .flatMap((bit, index) => (bit === 1 ? [index] : [])),
    }),
  },
  SCHEDULER_ACTION_GET: {
    code: 0x8248,
    write: (writer, { index }) => {
      writer.writeUint('index', 4, index);
      writer.writeZeros(4);
    },
    read: (reader) => ({ index: reader.readInRange('index', 8, 0, SCHEDULE_ENTRY_COUNT - 1) }),
  },
  SCHEDULER_ACTION_SET: { code: 0x60, unacknowledgedCode: 0x61, ...scheduleEntryLayout },
  SCHEDULER_ACTION_STATUS: { code: 0x5f, ...scheduleEntryLayout },
  TIME_GET: { code: 0x8237, ...emptyLayout },
  TIME_SET: {
    code: 0x5c,
    write: writeTime,
    read: (reader) => readTimeAfterSeconds(reader, reader.readUint(40)),
  },
  TIME_STATUS: {
    code: 0x5d,
    write: (writer, { time }) => (time === null ? writer.writeZeros(40) : writeTime(writer, time)),
    read: (reader) => {
      const taiSeconds = reader.readUint(40);
      return { time: taiSeconds === 0 ? null : readTimeAfterSeconds(reader, taiSeconds) };
    },
  },
  TIME_ZONE_GET: { code: 0x823b, ...emptyLayout },
  TIME_ZONE_SET: { code: 0x823c, ...zoneChangeLayout },
  TIME_ZONE_STATUS: { code: 0x823d, ...joinLayouts(utcOffsetLayout, zoneChangeLayout) },
  TIME_ROLE_GET: { code: 0x8238, ...emptyLayout },
  TIME_ROLE_SET: { code: 0x8239, ...timeRoleLayout },
  TIME_ROLE_STATUS: { code: 0x823a, ...timeRoleLayout },
};
