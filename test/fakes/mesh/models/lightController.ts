// The Light LC state machine and regulator (Mesh Model 1.1, sections 6.2.5 and 6.2.6).
import type { LcProperty } from '../../../../src/mesh/tables/lighting';
import type { SensorReadings } from '../../../../src/mesh/tables/sensor';
import { clamp } from '../fade';
import type { LcState } from '../nodeState';
import type { SimulatedNode } from '../SimulatedNode';
import { fadeLevel, getRemainingMs } from './lightOutput';

type ActiveState = Exclude<LcState, 'off'>;

const STATE_TIMER = 'lcState';
/** After an off command, motion is ignored for this long, so that the person can leave. */
const MANUAL_OFF_HOLD_MS = 5000;
const REGULATOR_TIMER = 'lcRegulator';
/** Firmware steps every 100 ms, and has a dead band of 1% of the target. */
const REGULATOR_STEP_MS = 1000;
const DEAD_BAND_LUX = 0.1;
const MAX_LINEAR_LIGHTNESS = 0xffff;

const STATE_TARGETS: Record<ActiveState, { level: LcProperty; lux: LcProperty }> = {
  fadeOn: { level: 'runLevel', lux: 'runLux' },
  run: { level: 'runLevel', lux: 'runLux' },
  fade: { level: 'prolongLevel', lux: 'prolongLux' },
  prolong: { level: 'prolongLevel', lux: 'prolongLux' },
  fadeStandby: { level: 'standbyLevel', lux: 'standbyLux' },
  standby: { level: 'standbyLevel', lux: 'standbyLux' },
};

/** The regulator only raises the output above the state's lightness. */
function getTargetLevel(node: SimulatedNode, state: ActiveState): number {
  const { properties, ambient } = node.state.lc;
  const level = properties[STATE_TARGETS[state].level];
  const targetLux = properties[STATE_TARGETS[state].lux];
  if (ambient === null || targetLux === 0) return level;
  const errorLux = targetLux - ambient.lux;
  const kp = errorLux >= 0 ? properties.regulatorKpu : properties.regulatorKpd;
  const output = clamp(ambient.integral + kp * errorLux, 0, MAX_LINEAR_LIGHTNESS);
  return Math.max(level, 100 * Math.sqrt(output / MAX_LINEAR_LIGHTNESS));
}

/** Integrates the error of the last report, however old, and stops when the integral is steady. */
function stepRegulator(node: SimulatedNode): void {
  const { state, properties, ambient } = node.state.lc;
  if (state === 'off' || ambient === null) return;
  const errorLux = properties[STATE_TARGETS[state].lux] - ambient.lux;
  if (Math.abs(errorLux) < DEAD_BAND_LUX) return;
  const ki = errorLux >= 0 ? properties.regulatorKiu : properties.regulatorKid;
  const change = (ki * errorLux * REGULATOR_STEP_MS) / 1000;
  const integral = clamp(ambient.integral + change, 0, MAX_LINEAR_LIGHTNESS);
  if (integral === ambient.integral) return;
  ambient.integral = integral;
  updateControllerOutput(node);
}

function scheduleRegulatorStep(node: SimulatedNode): void {
  const { ambient } = node.state.lc;
  const timeMs = node.clock.getTimeMs();
  if (ambient === null || ambient.nextStepMs > timeMs) return;
  ambient.nextStepMs = timeMs + REGULATOR_STEP_MS;
  node.timers.set(REGULATOR_TIMER, ambient.nextStepMs, () => stepRegulator(node));
}

function setState(node: SimulatedNode, state: LcState, durationMs: number | null): void {
  node.state.lc.state = state;
  node.state.lc.stateEndMs = durationMs === null ? null : node.clock.getTimeMs() + durationMs;
  startControllerTimer(node);
}

function startFade(node: SimulatedNode, state: ActiveState, durationMs: number): void {
  setState(node, state, durationMs);
  fadeLevel(node, getTargetLevel(node, state), durationMs);
  scheduleRegulatorStep(node);
  if (durationMs === 0) endState(node);
}

function endState(node: SimulatedNode): void {
  const { state, properties } = node.state.lc;
  if (state === 'fadeOn') setState(node, 'run', properties.runTimeMs);
  else if (state === 'run') startFade(node, 'fade', properties.fadeProlongMs);
  else if (state === 'fade') setState(node, 'prolong', properties.prolongTimeMs);
  else if (state === 'prolong') startFade(node, 'fadeStandby', properties.fadeStandbyAutoMs);
  else setState(node, 'standby', null);
}

export function startControllerTimer(node: SimulatedNode): void {
  const { stateEndMs } = node.state.lc;
  if (stateEndMs === null) node.timers.clear(STATE_TIMER);
  else node.timers.set(STATE_TIMER, stateEndMs, () => endState(node));
}

/** The Light LC Light OnOff state. */
export function isControllerLightOn(node: SimulatedNode): boolean {
  const { state } = node.state.lc;
  return state !== 'off' && state !== 'standby' && state !== 'fadeStandby';
}

/** Enables automatic control, and fades to Run or Standby from any state. */
export function restartController(node: SimulatedNode, isOn: boolean, durationMs: number): void {
  node.state.lc.isEnabled = true;
  node.state.lc.ignoreMotionUntilMs = 0;
  startFade(node, isOn ? 'fadeOn' : 'fadeStandby', durationMs);
}

/** Stops the state machine. The light keeps its level. */
export function stopController(node: SimulatedNode): void {
  setState(node, 'off', null);
}

export function disableController(node: SimulatedNode): void {
  node.state.lc.isEnabled = false;
  node.state.lc.ambient = null;
  stopController(node);
  node.reportEvent('changed');
}

export function switchControllerOn(node: SimulatedNode, transitionMs?: number): void {
  const { isEnabled, state, properties } = node.state.lc;
  if (!isEnabled || state === 'fadeOn') return;
  if (state === 'run') setState(node, 'run', properties.runTimeMs);
  else restartController(node, true, transitionMs ?? properties.fadeOnMs);
}

export function switchControllerOff(node: SimulatedNode, transitionMs?: number): void {
  const { lc } = node.state;
  if (!lc.isEnabled || lc.state === 'standby') return;
  const durationMs = transitionMs ?? lc.properties.fadeStandbyManualMs;
  lc.ignoreMotionUntilMs = node.clock.getTimeMs() + Math.max(durationMs, MANUAL_OFF_HOLD_MS);
  startFade(node, 'fadeStandby', durationMs);
}

/** Follows a changed property or lux report, without ending a fade early. */
export function updateControllerOutput(node: SimulatedNode): void {
  const { lc, light } = node.state;
  if (lc.state === 'off') return;
  const level = getTargetLevel(node, lc.state);
  if (level !== light.level.to) fadeLevel(node, level, getRemainingMs(node, light.level));
  scheduleRegulatorStep(node);
}

export function applySensorReadings(node: SimulatedNode, readings: SensorReadings): void {
  const { lc } = node.state;
  if (typeof readings.lux === 'number' && lc.isEnabled) {
    lc.ambient = { integral: 0, nextStepMs: 0, ...lc.ambient, lux: readings.lux };
    updateControllerOutput(node);
  }
  const isOccupied = node.isTelink
    ? readings.motionPct
    : readings.motionPct || readings.isPresenceDetected || readings.peopleCount;
  if (isOccupied) applyOccupancy(node);
}

function applyOccupancy(node: SimulatedNode): void {
  const { lc } = node.state;
  const timeMs = node.clock.getTimeMs();
  const canSwitchOn = lc.isOccupancyModeOn || node.isTelink;
  if (timeMs < lc.ignoreMotionUntilMs || !(canSwitchOn || isControllerLightOn(node))) return;

  const { occupancyDelayMs } = lc.properties;
  if (occupancyDelayMs === 0) switchControllerOn(node);
  else
    node.timers.set(`occupancy:${timeMs}`, timeMs + occupancyDelayMs, () =>
      switchControllerOn(node),
    );
}
