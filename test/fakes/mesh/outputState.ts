import type { OnPowerUp } from '../../../src/mesh/tables/generic';
import type { LcProperty } from '../../../src/mesh/tables/lighting';
import type { ScheduleEntry } from '../../../src/mesh/tables/sceneAndTime';
import { createSteadyFade, type Fade } from './fade';
import type { NodeSpecification } from './product';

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

/** The state of one output, as plain JSON. A level is a percentage of Lightness Actual. */
export interface OutputState {
  light: { level: Fade; cctK: Fade; lastLevel: number; minLevel: number; maxLevel: number };
  lc: {
    isEnabled: boolean;
    isOccupancyModeOn: boolean;
    state: LcState;
    /** Telink's Light OnOff state: the last On, Off or recall. A timeout does not clear it. */
    isTargetOn: boolean;
    /** Nordic's on flag, which Scene Store captures. The recall of a Standby scene leaves it set. */
    isOnLatched: boolean;
    /** From an off command until the next on, or until 5 s later. */
    isManualOff: boolean;
    stateEndMs: number | null;
    /** The regulator's target, which is taken from `properties` only when a fade starts. */
    targetLux: number;
    properties: LcProperties;
    /** The latest lux report, and the regulator's integral in linear lightness (0..65535). */
    ambient: { lux: number; integral: number; nextStepMs: number } | null;
  };
  onPowerUp: OnPowerUp;
  /** The Generic Level at the start of the latest Delta Set transaction. */
  deltaStartLevel?: number;
  scenes: Record<number, StoredScene>;
  /** The scene that the light holds from `reachedAtMs`; 0 for none. */
  activeScene: { sceneNumber: number; reachedAtMs: number };
  /** For tests only: no message reads it. */
  hasRecalledScene: boolean;
  schedule: Record<number, ScheduleEntry>;
  /** Cleared entries that nRF Connect SDK 2.9 leaves armed: each switches the light on once. */
  staleEntries: Record<number, ScheduleEntry>;
  /** The entries that were written while the node had a time, since its last power cut. */
  armedIndexes: number[];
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
  fadeStandbyManualMs: 3000,
  occupancyDelayMs: 2000,
};

/** The Light CTL Temperature Default state. */
export const DEFAULT_CCT_K = 4000;

export function createOutputState(
  { firmware }: NodeSpecification,
  hasLcServer: boolean,
): OutputState {
  const isTelink = firmware === 'telink';
  const isLcEnabled = hasLcServer && !isTelink;
  return {
    light: {
      level: createSteadyFade(isTelink ? 100 : 0),
      cctK: createSteadyFade(DEFAULT_CCT_K),
      lastLevel: 100,
      minLevel: 0,
      maxLevel: 100,
    },
    lc: {
      isEnabled: isLcEnabled,
      isOccupancyModeOn: isTelink,
      state: isLcEnabled ? 'standby' : 'off',
      isTargetOn: false,
      isOnLatched: false,
      isManualOff: false,
      stateEndMs: null,
      targetLux: 0,
      properties: { ...(isTelink ? TELINK_LC_PROPERTIES : NORDIC_LC_PROPERTIES) },
      ambient: null,
    },
    // As Telink's SDK and Nordic's light fixture sample set it.
    onPowerUp: isTelink ? 'on' : 'restore',
    scenes: {},
    activeScene: { sceneNumber: 0, reachedAtMs: 0 },
    hasRecalledScene: false,
    schedule: {},
    staleEntries: {},
    armedIndexes: [],
  };
}
