import type { Publication, Retransmission } from '../../../src/mesh/tables/configuration';
import type { EnOceanCredentials } from '../../../src/mesh/tables/enOcean';
import type { TimeRole } from '../../../src/mesh/tables/sceneAndTime';
import type { ButtonAction } from '../../../src/mesh/tables/vendor';
import type { Position } from '../air/floor';
import { createHeartbeatState, type HeartbeatState } from './models/heartbeat';
import type { OutputState } from './outputState';
import type { NodeSpecification } from './product';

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

export interface NodeTime {
  /** The node's UTC minus the simulation's. */
  errorMs: number;
  isAuthority: boolean;
  taiUtcDeltaS: number;
  utcOffsetMinutes: number;
}

/** The whole state of a node, as plain JSON. */
export interface NodeState {
  credentials: Credentials | null;
  config: NodeConfig;
  /** What the flash memory holds until `untilMs`, when it receives `config`. */
  flash: { config: NodeConfig; untilMs: number } | null;
  nextSequence: number;
  nextTid: number;
  /** The highest IV index and sequence number of each source, as one number. */
  replayList: Record<number, number>;
  heartbeat: HeartbeatState;
  identityUntilMs: number;
  attentionUntilMs: number;
  awakeUntilMs: number;
  motionUntilMs: number;
  /** By output index. `SimulatedOutput` creates each at its first use. */
  outputs: OutputState[];
  time: NodeTime | null;
  timeRole: TimeRole;
  zoneChange: { newUtcOffsetMinutes: number; changeTimeMs: number } | null;
  /** Keyed by button number. */
  buttonActions: Record<number, { action: ButtonAction; sceneNumber: number }>;
  /** Keyed by element index: whether the OnOff Client's target is on, according to its last status. */
  buttonTargetsOn: Record<number, boolean>;
  /** Keyed by the element index of the EnOcean proxy model. */
  enOceanPairings: Record<number, EnOceanCredentials>;
  /** Keyed by button number: the scene number that it last recalled. */
  buttonScenes: Record<number, number>;
  /** Keyed by button number: the direction of its last hold. */
  buttonMovedUp: Record<number, boolean>;
}

/** The state of the hardware, which a factory reset leaves alone. */
export interface NodeHardware {
  isPowered: boolean;
  rssi: number;
  hopCount: number;
  /** On a floor with simulated air, it takes the place of `rssi` and `hopCount`. */
  position?: Position;
  batteryPct: number | null;
  /** The faults that are present now. */
  healthFaults: number[];
  /** Every fault since the last Health Fault Clear. Nordic's nRF5 SDK keeps them in flash. */
  registeredFaults: number[];
}

export function createModelKey(elementIndex: number, modelId: number): string {
  return `${elementIndex}:${modelId}`;
}

export function createFactoryState({ isBatteryPowered, features }: NodeSpecification): NodeState {
  return {
    credentials: null,
    config: {
      appKeys: {},
      bindings: {},
      subscriptions: {},
      publications: {},
      defaultTtl: 7,
      isRelayEnabled: features.relay && !isBatteryPowered,
      isProxyEnabled: true,
      isFriendEnabled: !isBatteryPowered,
      relayRetransmission: { retransmitCount: 0, retransmitIntervalMs: 20 },
      networkTransmit: { retransmitCount: 2, retransmitIntervalMs: 20 },
    },
    flash: null,
    nextSequence: 0,
    nextTid: 0,
    replayList: {},
    heartbeat: createHeartbeatState(),
    identityUntilMs: 0,
    attentionUntilMs: 0,
    awakeUntilMs: 0,
    motionUntilMs: 0,
    outputs: [],
    time: null,
    timeRole: 'none',
    zoneChange: null,
    buttonActions: {},
    buttonTargetsOn: {},
    enOceanPairings: {},
    buttonScenes: {},
    buttonMovedUp: {},
  };
}
