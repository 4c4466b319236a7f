import type { Publication, Retransmission } from '../../../src/mesh/tables/configuration';
import type { LcProperty } from '../../../src/mesh/tables/lighting';
import type { ScheduleEntry, TimeRole } from '../../../src/mesh/tables/sceneAndTime';
import type { ButtonAction } from '../../../src/mesh/tables/vendor';
import { createSteadyFade, type Fade } from './fade';
import type { NodeSpecification } from './nodeKinds';

export interface Credentials {
  netKey: string;
  netKeyIndex: number;
  ivIndex: number;
  address: number;
  deviceKey: string;
  provisionedAtMs: number;
}

/** The Configuration Server's states. The records of models are keyed by `createModelKey`. */
export interface NodeConfig {
  appKeys: Record<number, string>;
  bindings: Record<string, number[]>;
  /** Related models share one list, under the key that `findSubscriptionKey` gives. */
  subscriptions: Record<string, number[]>;
  publications: Record<string, Publication>;
  defaultTtl: number;
  isRelayEnabled: boolean;
  isProxyEnabled: boolean;
  isFriendEnabled: boolean;
  relayRetransmission: Retransmission;
  networkTransmit: Retransmission;
}

export type LcState = 'off' | 'standby' | 'fadeOn' | 'run' | 'fade' | 'prolong' | 'fadeStandby';
export type LcProperties = Record<LcProperty, number>;

export interface StoredScene {
  level: number;
  cctK: number;
  isLcEnabled: boolean;
  isLcLightOn: boolean;
  isOccupancyModeOn: boolean;
  properties: LcProperties;
}

export interface NodeTime {
  /** The node's UTC minus the simulation's. */
  errorMs: number;
  isAuthority: boolean;
  taiUtcDeltaS: number;
  utcOffsetMinutes: number;
}

/** The whole state of a node, as plain JSON. A level is a percentage of Lightness Actual. */
export interface NodeState {
  credentials: Credentials | null;
  config: NodeConfig;
  /** What the flash memory holds until `untilMs`, when it receives `config`. */
  flash: { config: NodeConfig; untilMs: number } | null;
  nextSequence: number;
  nextTid: number;
  /** The highest IV index and sequence number of each source, as one number. */
  replayList: Record<number, number>;
  identityUntilMs: number;
  attentionUntilMs: number;
  awakeUntilMs: number;
  motionUntilMs: number;
  light: { level: Fade; cctK: Fade; lastLevel: number; minLevel: number; maxLevel: number };
  /** Of a `twoOutputActuator`, whose first output is `light`. */
  isSecondOutputOn: boolean;
  lc: {
    isEnabled: boolean;
    isOccupancyModeOn: boolean;
    state: LcState;
    stateEndMs: number | null;
    ignoreMotionUntilMs: number;
    properties: LcProperties;
    /** The latest lux report, and the regulator's integral in linear lightness (0..65535). */
    ambient: { lux: number; integral: number; nextStepMs: number } | null;
  };
  scenes: Record<number, StoredScene>;
  /** The scene that the light holds from `reachedAtMs`; 0 for none. */
  activeScene: { sceneNumber: number; reachedAtMs: number };
  /** For tests only: no message reads it. */
  hasRecalledScene: boolean;
  schedule: Record<number, ScheduleEntry>;
  /** Cleared entries that nRF Connect SDK 2.9 leaves armed: each switches the light on once. */
  staleEntries: Record<number, ScheduleEntry>;
  time: NodeTime | null;
  timeRole: TimeRole;
  zoneChange: { newUtcOffsetMinutes: number; changeTimeMs: number } | null;
  /** Keyed by button number. */
  buttonActions: Record<number, { action: ButtonAction; sceneNumber: number }>;
  /** Keyed by button number: whether the button's target is on, according to its last status. */
  buttonTargetsOn: Record<number, boolean>;
}

/** The state of the hardware, which a factory reset leaves alone. */
export interface NodeHardware {
  isPowered: boolean;
  rssi: number;
  hopCount: number;
  batteryPct: number | null;
  healthFaults: number[];
}

const NORDIC_LC_PROPERTIES: LcProperties = {
  runLevel: 100,
  prolongLevel: 15,
  standbyLevel: 0,
  runLux: 500,
  prolongLux: 80,
  standbyLux: 0,
  regulatorKiu: 250,
  regulatorKid: 25,
  regulatorKpu: 80,
  regulatorKpd: 80,
  runTimeMs: 3000,
  prolongTimeMs: 3000,
  occupancyDelayMs: 0,
  fadeOnMs: 500,
  fadeProlongMs: 5000,
  fadeStandbyAutoMs: 5000,
  fadeStandbyManualMs: 500,
};

const TELINK_LC_PROPERTIES: LcProperties = {
  ...NORDIC_LC_PROPERTIES,
  prolongLevel: 25,
  standbyLevel: 5,
  runLux: 0,
  prolongLux: 0,
  runTimeMs: 5000,
  prolongTimeMs: 4000,
  fadeOnMs: 2000,
  fadeProlongMs: 2000,
  fadeStandbyAutoMs: 3000,
};

export function createModelKey(elementIndex: number, modelId: number): string {
  return `${elementIndex}:${modelId}`;
}

export function createFactoryState(
  { firmware, isBatteryPowered }: NodeSpecification,
  hasLcServer: boolean,
): NodeState {
  const isTelink = firmware === 'telink';
  const isLcEnabled = hasLcServer && !isTelink;
  return {
    credentials: null,
    config: {
      appKeys: {},
      bindings: {},
      subscriptions: {},
      publications: {},
      defaultTtl: 7,
      isRelayEnabled: !isBatteryPowered,
      isProxyEnabled: true,
      isFriendEnabled: !isBatteryPowered,
      relayRetransmission: { retransmitCount: 0, retransmitIntervalMs: 20 },
      networkTransmit: { retransmitCount: 2, retransmitIntervalMs: 20 },
    },
    flash: null,
    nextSequence: 0,
    nextTid: 0,
    replayList: {},
    identityUntilMs: 0,
    attentionUntilMs: 0,
    awakeUntilMs: 0,
    motionUntilMs: 0,
    light: {
      level: createSteadyFade(0),
      cctK: createSteadyFade(4000),
      lastLevel: 100,
      minLevel: 0,
      maxLevel: 100,
    },
    isSecondOutputOn: false,
    lc: {
      isEnabled: isLcEnabled,
      isOccupancyModeOn: isTelink,
      state: isLcEnabled ? 'standby' : 'off',
      stateEndMs: null,
      ignoreMotionUntilMs: 0,
      properties: { ...(isTelink ? TELINK_LC_PROPERTIES : NORDIC_LC_PROPERTIES) },
      ambient: null,
    },
    scenes: {},
    activeScene: { sceneNumber: 0, reachedAtMs: 0 },
    hasRecalledScene: false,
    schedule: {},
    staleEntries: {},
    time: null,
    timeRole: 'none',
    zoneChange: null,
    buttonActions: {},
    buttonTargetsOn: {},
  };
}
