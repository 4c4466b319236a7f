// The Light LC state machine and regulator (Mesh Model 1.1, sections 6.2.5 and 6.2.6), as
// nRF Connect SDK implements them (light_ctrl_srv.c, light_ctrl_reg_spec.c).
import type { LcProperty } from '../../../../src/mesh/tables/lighting';
import type { SensorReadings } from '../../../../src/mesh/tables/sensor';
import { clamp } from '../fade';
import type { LcState } from '../outputState';
import type { SimulatedOutput } from '../SimulatedOutput';
import { fadeLevel, getLevel, getRemainingMs, parseMessageLevel } from './lightOutput';

type ActiveState = Exclude<LcState, 'off'>;

const STATE_TIMER = 'lcState';
/** Motion works again once the fade has ended, but the end of this time clears the current scene. */
const MANUAL_OFF_MS = 5000;
const LUX_TIMER = 'lcLux';
/** Without a report for this long, the ambient level counts as 0 lux. */
const LUX_TIMEOUT_MS = 300_000;
const REGULATOR_TIMER = 'lcRegulator';
/** The longest interval that `CONFIG_BT_MESH_LIGHT_CTRL_REG_SPEC_INTERVAL` allows. */
const REGULATOR_STEP_MS = 100;
/** Firmware has a dead band of 1% of the target. */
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

const FADE_BEFORE_STATE: Partial<Record<LcState, ActiveState>> = {
  run: 'fadeOn',
  prolong: 'fade',
  standby: 'fadeStandby',
};

/** The regulator only raises the output above the state's lightness, also with a target of 0 lux. */
function getTargetLevel(output: SimulatedOutput, state: ActiveState): number {
  const { properties, ambient, targetLux } = output.state.lc;
  const level = parseMessageLevel(output, properties[STATE_TARGETS[state].level]);
  if (ambient === null) return level;
  const errorLux = targetLux - ambient.lux;
  const kp = errorLux >= 0 ? properties.regulatorKpu : properties.regulatorKpd;
  const lightness = clamp(ambient.integral + kp * errorLux, 0, MAX_LINEAR_LIGHTNESS);
  return Math.max(level, 100 * Math.sqrt(lightness / MAX_LINEAR_LIGHTNESS));
}

/** Integrates the error of the last report, however old, and stops when the integral is steady. */
function stepRegulator(output: SimulatedOutput): void {
  const { state, properties, ambient, targetLux } = output.state.lc;
  if (state === 'off' || ambient === null) return;
  const errorLux = targetLux - ambient.lux;
  if (Math.abs(errorLux) < DEAD_BAND_LUX) return;
  const ki = errorLux >= 0 ? properties.regulatorKiu : properties.regulatorKid;
  const change = (ki * errorLux * REGULATOR_STEP_MS) / 1000;
  const integral = clamp(ambient.integral + change, 0, MAX_LINEAR_LIGHTNESS);
  if (integral === ambient.integral) return;
  ambient.integral = integral;
  updateControllerOutput(output);
}

function scheduleRegulatorStep(output: SimulatedOutput): void {
  const { ambient } = output.state.lc;
  const timeMs = output.clock.getTimeMs();
  if (ambient === null || ambient.nextStepMs > timeMs) return;
  ambient.nextStepMs = timeMs + REGULATOR_STEP_MS;
  output.timers.set(REGULATOR_TIMER, ambient.nextStepMs, () => stepRegulator(output));
}

function setState(output: SimulatedOutput, state: LcState, durationMs: number | null): void {
  output.state.lc.state = state;
  output.state.lc.stateEndMs = durationMs === null ? null : output.clock.getTimeMs() + durationMs;
  startControllerTimer(output);
}

export function startFade(output: SimulatedOutput, state: ActiveState, durationMs: number): void {
  const { lc } = output.state;
  const previousLevel = getLevel(output);
  lc.targetLux = lc.properties[STATE_TARGETS[state].lux];
  fadeLevel(output, getTargetLevel(output, state), durationMs);
  // Telink leaves a fade state only when a lightness transition ends.
  const hasTransition = durationMs > 0 && output.state.light.level.to !== previousLevel;
  if (output.isTelink && !hasTransition) return setState(output, state, null);
  setState(output, state, durationMs);
  scheduleRegulatorStep(output);
  if (durationMs === 0) endState(output);
}

function endState(output: SimulatedOutput): void {
  const { lc } = output.state;
  const { isEnabled, state, properties } = lc;
  // Only Telink keeps a state while LC Mode is 0.
  if (!isEnabled && (state === 'run' || state === 'prolong')) return;
  if (state in FADE_BEFORE_STATE) clearCurrentScene(output);
  if (state === 'prolong') lc.isOnLatched = false;
  if (state === 'standby') lc.isManualOff = false;

  if (state === 'fadeOn') setState(output, 'run', properties.runTimeMs);
  else if (state === 'run') startFade(output, 'fade', properties.fadeProlongMs);
  else if (state === 'fade') setState(output, 'prolong', properties.prolongTimeMs);
  else if (state === 'prolong') startFade(output, 'fadeStandby', properties.fadeStandbyAutoMs);
  else setState(output, 'standby', lc.isManualOff ? getManualOffRemainingMs(output) : null);
}

function getManualOffRemainingMs({ state }: SimulatedOutput): number {
  const { startMs, endMs } = state.light.level;
  return Math.max(0, MANUAL_OFF_MS - (endMs - startMs));
}

function getStateRemainingMs({ state, clock }: SimulatedOutput): number {
  return Math.max(0, (state.lc.stateEndMs ?? 0) - clock.getTimeMs());
}

/** 0 in a steady state. */
export function getFadeRemainingMs(output: SimulatedOutput): number {
  return output.state.lc.state in FADE_BEFORE_STATE ? 0 : getStateRemainingMs(output);
}

/** For a timeout, an OnOff Set or an Occupancy Mode Set. Telink keeps its current scene. */
export function clearCurrentScene(output: SimulatedOutput): void {
  if (!output.isTelink) output.state.activeScene.sceneNumber = 0;
}

export function startControllerTimer(output: SimulatedOutput): void {
  const { stateEndMs } = output.state.lc;
  if (stateEndMs === null) output.timers.clear(STATE_TIMER);
  else output.timers.set(STATE_TIMER, stateEndMs, () => endState(output));
}

/** The Light LC Light OnOff state. */
export function isControllerLightOn(output: SimulatedOutput): boolean {
  const { state, isTargetOn } = output.state.lc;
  if (output.isTelink) return isTargetOn;
  return state !== 'off' && state !== 'standby' && state !== 'fadeStandby';
}

/** Enables automatic control, and fades to Run or Standby from any state. */
export function restartController(
  output: SimulatedOutput,
  isOn: boolean,
  durationMs: number,
): void {
  Object.assign(output.state.lc, { isEnabled: true, isOnLatched: isOn, isManualOff: false });
  startFade(output, isOn ? 'fadeOn' : 'fadeStandby', durationMs);
}

/** Stops the state machine. The light keeps its level. */
export function stopController(output: SimulatedOutput): void {
  setState(output, 'off', null);
}

export function disableController(output: SimulatedOutput): void {
  const { lc } = output.state;
  Object.assign(lc, { isEnabled: false, isOnLatched: false, isManualOff: false, ambient: null });
  stopController(output);
  output.node.reportEvent('changed');
}

/** In Run it only restarts the timeout, so changed levels and targets do not apply. */
export function switchControllerOn(output: SimulatedOutput, transitionMs?: number): void {
  const { isEnabled, state, properties } = output.state.lc;
  if (!isEnabled || state === 'fadeOn') return;
  if (state === 'run') setState(output, 'run', properties.runTimeMs);
  else restartController(output, true, transitionMs ?? properties.fadeOnMs);
}

export function switchControllerOff(output: SimulatedOutput, transitionMs?: number): void {
  const { lc } = output.state;
  if (!lc.isEnabled || lc.state === 'standby') return;
  if (lc.state === 'fadeStandby' && lc.isManualOff) return;
  lc.isManualOff = !output.isTelink;
  lc.isOnLatched = false;
  startFade(output, 'fadeStandby', transitionMs ?? lc.properties.fadeStandbyManualMs);
}

/** The lightness of the present stage restarts its fade, or else its timeout. */
export function setControllerProperty(
  output: SimulatedOutput,
  property: LcProperty,
  value: number,
): void {
  const { state, properties } = output.state.lc;
  properties[property] = value;
  if (state === 'off' || STATE_TARGETS[state].level !== property) return;
  startFade(output, FADE_BEFORE_STATE[state] ?? state, getFadeRemainingMs(output));
}

/** Follows the regulator, without ending a fade early. */
export function updateControllerOutput(output: SimulatedOutput): void {
  const { lc, light } = output.state;
  if (lc.state === 'off') return;
  const level = getTargetLevel(output, lc.state);
  if (level !== light.level.to) fadeLevel(output, level, getRemainingMs(output, light.level));
  scheduleRegulatorStep(output);
}

export function applySensorReadings(output: SimulatedOutput, readings: SensorReadings): void {
  const { lc } = output.state;
  if (typeof readings.lux === 'number' && lc.isEnabled && output.node.specification.hasRegulator) {
    lc.ambient = { integral: 0, nextStepMs: 0, ...lc.ambient, lux: readings.lux };
    updateControllerOutput(output);
    output.timers.set(LUX_TIMER, output.clock.getTimeMs() + LUX_TIMEOUT_MS, () =>
      expireLuxReport(output),
    );
  }
  const isOccupied = readings.motionPct || readings.isPresenceDetected || readings.peopleCount;
  if (isOccupied) applyOccupancy(output);
}

function expireLuxReport(output: SimulatedOutput): void {
  const { ambient } = output.state.lc;
  if (ambient === null) return;
  ambient.lux = 0;
  updateControllerOutput(output);
}

function applyOccupancy(output: SimulatedOutput): void {
  const { lc } = output.state;
  const timeMs = output.clock.getTimeMs();
  if (lc.state === 'fadeStandby' && lc.isManualOff) return;
  if (lc.state === 'standby' && !lc.isOccupancyModeOn) return;

  const { occupancyDelayMs } = lc.properties;
  if (occupancyDelayMs === 0) switchControllerOn(output);
  else
    output.timers.set(`occupancy:${timeMs}`, timeMs + occupancyDelayMs, () =>
      switchControllerOn(output),
    );
}
