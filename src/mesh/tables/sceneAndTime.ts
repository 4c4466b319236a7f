import { defineMessages, type Remaining, type Transition, type WithStatus } from '../messageTable';

/** Status codes of scene messages (Mesh Model 1.1, section 5.2.2.11). */
export const SceneStatus = { success: 0, registerFull: 1, notFound: 2 } as const;

type SceneReference = { sceneNumber: number };
type SceneRegister = WithStatus & { currentScene: number; sceneNumbers: number[] };

export const SCENE_MESSAGES = defineMessages('application', {
  SCENE_GET: { status: 'SCENE_STATUS' },
  SCENE_RECALL: { params: {} as SceneReference & Transition, status: 'SCENE_STATUS', hasTid: true },
  SCENE_STATUS: {
    params: {} as WithStatus & { currentScene: number; targetScene?: number } & Remaining,
  },
  // The status does not repeat `sceneNumber`, so `sceneNumbers` tells it from an earlier duplicate.
  SCENE_STORE: {
    params: {} as SceneReference,
    status: 'SCENE_REGISTER_STATUS',
    isMatchingStatus: ({ sceneNumber }: SceneReference, register: SceneRegister) =>
      register.status !== SceneStatus.success || register.sceneNumbers.includes(sceneNumber),
  },
  SCENE_DELETE: {
    params: {} as SceneReference,
    status: 'SCENE_REGISTER_STATUS',
    isMatchingStatus: ({ sceneNumber }: SceneReference, register: SceneRegister) =>
      register.status !== SceneStatus.success || !register.sceneNumbers.includes(sceneNumber),
  },
  SCENE_REGISTER_GET: { status: 'SCENE_REGISTER_STATUS' },
  SCENE_REGISTER_STATUS: { params: {} as SceneRegister },
});

/** Mesh Model 1.1, section 5.1.4.2. Times are local. */
export interface ScheduleEntry {
  /** 0..15. */
  index: number;
  /** The last two digits; 0x64 is any year. */
  year: number;
  /** Bit 0 is January. */
  months: number;
  /** 0 is any day. */
  day: number;
  hour: number;
  minute: number;
  second: number;
  /** Bit 0 is Monday. */
  weekdays: number;
  action: 'off' | 'on' | 'recall' | 'none';
  transitionMs: number;
  sceneNumber: number;
}

export const ANY_YEAR = 0x64;
export const EVERY_MONTH = 0xfff;
export const ANY_DAY = 0;

export const SCHEDULER_MESSAGES = defineMessages('application', {
  SCHEDULER_GET: { status: 'SCHEDULER_STATUS' },
  /** The indexes of the defined entries. */
  SCHEDULER_STATUS: { params: {} as { indexes: number[] } },
  SCHEDULER_ACTION_GET: {
    params: {} as { index: number },
    status: 'SCHEDULER_ACTION_STATUS',
    matchingFields: ['index'],
  },
  SCHEDULER_ACTION_SET: {
    params: {} as ScheduleEntry,
    status: 'SCHEDULER_ACTION_STATUS',
    matchingFields: ['index'],
  },
  SCHEDULER_ACTION_STATUS: { params: {} as ScheduleEntry },
});

export interface MeshTime {
  /** UTC, in milliseconds since the Unix epoch. The wire carries TAI in steps of 1/256 s. */
  timeMs: number;
  uncertaintyMs: number;
  isAuthority: boolean;
  taiUtcDeltaS: number;
  /** A multiple of 15. */
  utcOffsetMinutes: number;
}

/** TAI minus UTC since 2017. */
export const TAI_UTC_DELTA_S = 37;

interface TimeZoneChange {
  newUtcOffsetMinutes: number;
  /** UTC, in milliseconds since the Unix epoch; null when no change is scheduled. */
  changeTimeMs: number | null;
}

export const TIME_ROLES = ['none', 'authority', 'relay', 'client'] as const;
export type TimeRole = (typeof TIME_ROLES)[number];

export const TIME_MESSAGES = defineMessages('application', {
  TIME_GET: { status: 'TIME_STATUS' },
  TIME_SET: { params: {} as MeshTime, status: 'TIME_STATUS' },
  /** `time` is null when the node does not know the time. */
  TIME_STATUS: { params: {} as { time: MeshTime | null } },
  TIME_ZONE_GET: { status: 'TIME_ZONE_STATUS' },
  TIME_ZONE_SET: { params: {} as TimeZoneChange, status: 'TIME_ZONE_STATUS' },
  TIME_ZONE_STATUS: { params: {} as { utcOffsetMinutes: number } & TimeZoneChange },
  TIME_ROLE_GET: { status: 'TIME_ROLE_STATUS' },
  TIME_ROLE_SET: { params: {} as { role: TimeRole }, status: 'TIME_ROLE_STATUS' },
  TIME_ROLE_STATUS: { params: {} as { role: TimeRole } },
});
