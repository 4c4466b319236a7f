import type { Composition } from './models';

type NoParams = Record<string, never>;

/** Status codes of configuration messages (Mesh Protocol 1.1, section 4.3.14). */
export const ConfigStatus = {
  success: 0x00,
  invalidAddress: 0x01,
  invalidModel: 0x02,
  invalidAppKeyIndex: 0x03,
  invalidNetKeyIndex: 0x04,
  insufficientResources: 0x05,
  keyIndexAlreadyStored: 0x06,
  invalidPublishParameters: 0x07,
  notASubscribeModel: 0x08,
  storageFailure: 0x09,
  cannotBind: 0x0d,
  unspecifiedError: 0x10,
} as const;

/** Status codes of scene messages (Mesh Model 1.1, section 5.2.2.11). */
export const SceneStatus = { success: 0, registerFull: 1, notFound: 2 } as const;

/** 0 is success. */
interface WithStatus {
  status: number;
}

export interface ModelReference {
  elementAddress: number;
  /** A value above 0xFFFF is a vendor model: `companyId * 0x10000 + modelId`. */
  modelId: number;
}

/** The `ttl` of a publication that selects the node's default TTL. */
export const USE_DEFAULT_TTL = 0xff;

export interface Publication extends ModelReference {
  /** 0 disables the publication. */
  publishAddress: number;
  appKeyIndex: number;
  ttl: number;
  /** 0 is not periodic. Must be up to 63 steps of 100 ms, 1 s, 10 s or 10 min. */
  periodMs: number;
  /** 0..7. */
  retransmitCount: number;
  /** 50..1600 in steps of 50. */
  retransmitIntervalMs: number;
}

export interface Retransmission {
  /** Transmissions after the first, 0..7. */
  retransmitCount: number;
  /** 10..320 in steps of 10. */
  retransmitIntervalMs: number;
}

interface FeatureStatus {
  isEnabled: boolean;
  isSupported: boolean;
}

interface KeyIndexes {
  netKeyIndex: number;
  appKeyIndex: number;
}

/** Messages of the Configuration Server, which are encrypted with the device key. */
export interface ConfigParams {
  CONFIG_COMPOSITION_GET: NoParams;
  CONFIG_COMPOSITION_STATUS: { composition: Composition };
  CONFIG_APP_KEY_ADD: KeyIndexes & { appKey: string };
  CONFIG_APP_KEY_STATUS: WithStatus & KeyIndexes;
  CONFIG_APP_KEY_GET: { netKeyIndex: number };
  CONFIG_APP_KEY_LIST: WithStatus & { netKeyIndex: number; appKeyIndexes: number[] };
  CONFIG_MODEL_APP_BIND: ModelReference & { appKeyIndex: number };
  CONFIG_MODEL_APP_STATUS: WithStatus & ModelReference & { appKeyIndex: number };
  CONFIG_MODEL_APP_GET: ModelReference;
  CONFIG_MODEL_APP_LIST: WithStatus & ModelReference & { appKeyIndexes: number[] };
  CONFIG_SUBSCRIPTION_ADD: ModelReference & { address: number };
  CONFIG_SUBSCRIPTION_DELETE: ModelReference & { address: number };
  CONFIG_SUBSCRIPTION_STATUS: WithStatus & ModelReference & { address: number };
  CONFIG_SUBSCRIPTION_GET: ModelReference;
  CONFIG_SUBSCRIPTION_LIST: WithStatus & ModelReference & { addresses: number[] };
  CONFIG_PUBLICATION_SET: Publication;
  CONFIG_PUBLICATION_GET: ModelReference;
  CONFIG_PUBLICATION_STATUS: WithStatus & Publication;
  CONFIG_DEFAULT_TTL_GET: NoParams;
  CONFIG_DEFAULT_TTL_SET: { ttl: number };
  CONFIG_DEFAULT_TTL_STATUS: { ttl: number };
  CONFIG_RELAY_GET: NoParams;
  CONFIG_RELAY_SET: { isEnabled: boolean } & Retransmission;
  CONFIG_RELAY_STATUS: FeatureStatus & Retransmission;
  CONFIG_GATT_PROXY_GET: NoParams;
  CONFIG_GATT_PROXY_SET: { isEnabled: boolean };
  CONFIG_GATT_PROXY_STATUS: FeatureStatus;
  CONFIG_FRIEND_GET: NoParams;
  CONFIG_FRIEND_SET: { isEnabled: boolean };
  CONFIG_FRIEND_STATUS: FeatureStatus;
  CONFIG_NETWORK_TRANSMIT_SET: Retransmission;
  CONFIG_NETWORK_TRANSMIT_STATUS: Retransmission;
  CONFIG_NODE_RESET: NoParams;
  CONFIG_NODE_RESET_STATUS: NoParams;
}

interface Transition {
  /** Rounded to the nearest encodable time. When left out, the node uses its default. */
  transitionMs?: number;
}

interface Remaining {
  /** Present during a transition, as the target values are; null when the node does not know it. */
  remainingMs?: number | null;
}

interface HealthFaults {
  testId: number;
  companyId: number;
  faults: number[];
}

export interface GenericParams {
  HEALTH_ATTENTION_SET: { durationS: number };
  HEALTH_ATTENTION_STATUS: { durationS: number };
  HEALTH_FAULT_GET: { companyId: number };
  HEALTH_FAULT_STATUS: HealthFaults;
  HEALTH_CURRENT_STATUS: HealthFaults;
  ON_OFF_GET: NoParams;
  ON_OFF_SET: { isOn: boolean } & Transition;
  ON_OFF_STATUS: { isOn: boolean; targetIsOn?: boolean } & Remaining;
  /** `deltaLevel` is -100..100, from the level at the start of the transaction. */
  LEVEL_DELTA_SET: { deltaLevel: number } & Transition;
  /** Changes by `deltaLevel` (-50..50) in each `transitionMs`; 0 stops the change. */
  LEVEL_MOVE_SET: { deltaLevel: number } & Transition;
  LEVEL_STATUS: { level: number; targetLevel?: number } & Remaining;
  BATTERY_GET: NoParams;
  BATTERY_STATUS: { batteryPct: number | null; isLow: boolean };
}

/** The suffix is the unit of the value: `Level` 0..100, `Lux`, or `Ms`. The rest are coefficients. */
export const LC_PROPERTIES = [
  'runLevel',
  'prolongLevel',
  'standbyLevel',
  'runLux',
  'prolongLux',
  'standbyLux',
  'regulatorKiu',
  'regulatorKid',
  'regulatorKpu',
  'regulatorKpd',
  'runTimeMs',
  'prolongTimeMs',
  'occupancyDelayMs',
  'fadeOnMs',
  'fadeProlongMs',
  'fadeStandbyAutoMs',
  'fadeStandbyManualMs',
] as const;
export type LcProperty = (typeof LC_PROPERTIES)[number];

interface LevelRange {
  /** 0 stands for the lowest lightness above off. */
  minLevel: number;
  maxLevel: number;
}

/** A level is a percentage of Light Lightness Actual. A decoded one is whole, and 0 only for off. */
export interface LightingParams {
  LIGHT_LIGHTNESS_GET: NoParams;
  LIGHT_LIGHTNESS_SET: { level: number } & Transition;
  LIGHT_LIGHTNESS_STATUS: { level: number; targetLevel?: number } & Remaining;
  LIGHT_LIGHTNESS_RANGE_GET: NoParams;
  LIGHT_LIGHTNESS_RANGE_SET: LevelRange;
  LIGHT_LIGHTNESS_RANGE_STATUS: WithStatus & LevelRange;
  LIGHT_CTL_GET: NoParams;
  LIGHT_CTL_SET: { level: number; cctK: number } & Transition;
  LIGHT_CTL_STATUS: {
    level: number;
    cctK: number;
    targetLevel?: number;
    targetCctK?: number;
  } & Remaining;
  LIGHT_CTL_TEMPERATURE_SET: { cctK: number } & Transition;
  LIGHT_CTL_TEMPERATURE_STATUS: { cctK: number; targetCctK?: number } & Remaining;
  LIGHT_LC_MODE_GET: NoParams;
  LIGHT_LC_MODE_SET: { isEnabled: boolean };
  LIGHT_LC_MODE_STATUS: { isEnabled: boolean };
  LIGHT_LC_OCCUPANCY_MODE_GET: NoParams;
  LIGHT_LC_OCCUPANCY_MODE_SET: { isEnabled: boolean };
  LIGHT_LC_OCCUPANCY_MODE_STATUS: { isEnabled: boolean };
  LIGHT_LC_ON_OFF_GET: NoParams;
  LIGHT_LC_ON_OFF_SET: { isOn: boolean } & Transition;
  LIGHT_LC_ON_OFF_STATUS: { isOn: boolean; targetIsOn?: boolean } & Remaining;
  LIGHT_LC_PROPERTY_GET: { property: LcProperty };
  LIGHT_LC_PROPERTY_SET: { property: LcProperty; value: number };
  LIGHT_LC_PROPERTY_STATUS: { property: LcProperty; value: number };
}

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

interface ZoneChange {
  newUtcOffsetMinutes: number;
  /** UTC, in milliseconds since the Unix epoch; null when no change is scheduled. */
  changeTimeMs: number | null;
}

export const TIME_ROLES = ['none', 'authority', 'relay', 'client'] as const;
export type TimeRole = (typeof TIME_ROLES)[number];

export interface SceneAndTimeParams {
  SCENE_GET: NoParams;
  SCENE_RECALL: { sceneNumber: number } & Transition;
  SCENE_STATUS: WithStatus & { currentScene: number; targetScene?: number } & Remaining;
  SCENE_STORE: { sceneNumber: number };
  SCENE_DELETE: { sceneNumber: number };
  SCENE_REGISTER_GET: NoParams;
  SCENE_REGISTER_STATUS: WithStatus & { currentScene: number; sceneNumbers: number[] };
  SCHEDULER_GET: NoParams;
  /** The indexes of the defined entries. */
  SCHEDULER_STATUS: { indexes: number[] };
  SCHEDULER_ACTION_GET: { index: number };
  SCHEDULER_ACTION_SET: ScheduleEntry;
  SCHEDULER_ACTION_STATUS: ScheduleEntry;
  TIME_GET: NoParams;
  TIME_SET: MeshTime;
  /** `time` is null when the node does not know the time. */
  TIME_STATUS: { time: MeshTime | null };
  TIME_ZONE_SET: ZoneChange;
  TIME_ZONE_STATUS: { utcOffsetMinutes: number } & ZoneChange;
  TIME_ROLE_GET: NoParams;
  TIME_ROLE_SET: { role: TimeRole };
  TIME_ROLE_STATUS: { role: TimeRole };
}

/** A property that the message lacks is left out; null is a value that the sensor does not know. */
export interface SensorReadings {
  motionPct?: number | null;
  isPresenceDetected?: boolean | null;
  peopleCount?: number | null;
  timeSinceMotionS?: number | null;
  lux?: number | null;
}

export type SensorProperty = keyof SensorReadings;

export interface SensorParams {
  SENSOR_DESCRIPTOR_GET: NoParams;
  /** Properties that the app does not use are left out. */
  SENSOR_DESCRIPTOR_STATUS: { properties: SensorProperty[] };
  SENSOR_GET: { property?: SensorProperty };
  SENSOR_STATUS: SensorReadings;
}

export const BUTTON_ACTIONS = [
  'none',
  'toggle',
  'on',
  'off',
  'dimUp',
  'dimDown',
  'recall',
] as const;
export type ButtonAction = (typeof BUTTON_ACTIONS)[number];

interface ButtonSetting {
  /** 1..8. */
  button: number;
  action: ButtonAction;
  /** 0 unless `action` is `recall`. */
  sceneNumber: number;
}

/** Messages of the project's own vendor model, `VENDOR_MODEL_ID`. */
export interface VendorParams {
  BRIDGE_INFO_GET: NoParams;
  /** Dotted decimal addresses, and the MAC address as upper-case hex with colons. */
  BRIDGE_INFO_STATUS: { ip: string; mask: string; gateway: string; dns: string; mac: string };
  BUTTON_ACTION_GET: { button: number };
  BUTTON_ACTION_SET: ButtonSetting;
  BUTTON_ACTION_STATUS: ButtonSetting;
}

/** The settings of one Light LC Server. A parameter that is left out is left alone. */
export interface SensorConfig {
  timeoutS?: number;
  turnOnLevel?: number;
  dimmedLevel?: number;
  dimmedDurationS?: number;
  vacancyLevel?: number;
  /** True is Occupancy Mode 0: motion does not switch the light on. */
  disableMotion?: boolean;
}
