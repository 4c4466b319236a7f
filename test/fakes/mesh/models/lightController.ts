// The Light LC state machine and regulator (Mesh Model 1.1, sections 6.2.5 and 6.2.6).
import type { LcProperty } from '../../../../src/mesh/tables/lighting';
import type { SensorReadings } from '../../../../src/mesh/tables/sensor';
import { clamp } from '../fade';
import type { LcState } from '../outputState';
import type { SimulatedOutput } from '../SimulatedOutput';
import { fadeLevel, getLevel, getRemainingMs, parseMessageLevel } from './lightOutput';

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
function getTargetLevel(output: SimulatedOutput, state: ActiveState): number {
  const { properties, ambient } = output.state.lc;
  const level = parseMessageLevel(output, properties[STATE_TARGETS[state].level]);
  const targetLux = properties[STATE_TARGETS[state].lux];
  if (ambient === null || targetLux === 0) return level;
  const errorLux = targetLux - ambient.lux;
  const kp = errorLux >= 0 ? properties.regulatorKpu : properties.regulatorKpd;
  const lightness = clamp(ambient.integral + kp * errorLux, 0, MAX_LINEAR_LIGHTNESS);
  return Math.max(level, 100 * Math.sqrt(lightness / MAX_LINEAR_LIGHTNESS));
}

/** Integrates the error of the last report, however old, and stops when the integral is steady. */
function stepRegulator(output: SimulatedOutput): void {
  const { state, properties, ambient } = output.state.lc;
  if (state === 'off' || ambient === null) return;
  const errorLux = properties[STATE_TARGETS[state].lux] - ambient.lux;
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
  const previousLevel = getLevel(output);
  fadeLevel(output, getTargetLevel(output, state), durationMs);
  // Telink leaves a fade state only when a lightness transition ends.
  const hasTransition = durationMs > 0 && output.state.light.level.to !== previousLevel;
  if (output.isTelink && !hasTransition) return setState(output, state, null);
  setState(output, state, durationMs);
  scheduleRegulatorStep(output);
  if (durationMs === 0) endState(output);
}

function endState(output: SimulatedOutput): void {
  const { isEnabled, state, properties } = output.state.lc;
  // Only Telink keeps a state while LC Mode is 0.
  if (!isEnabled && (state === 'run' || state === 'prolong')) return;
  if (state === 'fadeOn') setState(output, 'run', properties.runTimeMs);
  else if (state === 'run') startFade(output, 'fade', properties.fadeProlongMs);
  else if (state === 'fade') setState(output, 'prolong', properties.prolongTimeMs);
  else if (state === 'prolong') startFade(output, 'fadeStandby', properties.fadeStandbyAutoMs);
  else setState(output, 'standby', null);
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
  output.state.lc.isEnabled = true;
  output.state.lc.ignoreMotionUntilMs = 0;
  startFade(output, isOn ? 'fadeOn' : 'fadeStandby', durationMs);
}

/** Stops the state machine. The light keeps its level. */
export function stopController(output: SimulatedOutput): void {
  setState(output, 'off', null);
}

export function disableController(output: SimulatedOutput): void {
  output.state.lc.isEnabled = false;
  output.state.lc.ambient = null;
  stopController(output);
  output.node.reportEvent('changed');
}

export function switchControllerOn(output: SimulatedOutput, transitionMs?: number): void {
  const { isEnabled, state, properties } = output.state.lc;
  if (!isEnabled || state === 'fadeOn') return;
  if (state === 'run') setState(output, 'run', properties.runTimeMs);
  else restartController(output, true, transitionMs ?? properties.fadeOnMs);
}

export function switchControllerOff(output: SimulatedOutput, transitionMs?: number): void {
  const { lc } = output.state;
  if (!lc.isEnabled || lc.state === 'standby') return;
  const durationMs = transitionMs ?? lc.properties.fadeStandbyManualMs;
  lc.ignoreMotionUntilMs = output.clock.getTimeMs() + Math.max(durationMs, MANUAL_OFF_HOLD_MS);
  startFade(output, 'fadeStandby', durationMs);
}

/** Follows a changed property or lux report, without ending a fade early. */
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
  }
  const isOccupied = readings.motionPct || readings.isPresenceDetected || readings.peopleCount;
  if (isOccupied) applyOccupancy(output);
}

function applyOccupancy(output: SimulatedOutput): void {
  const { lc } = output.state;
  const timeMs = output.clock.getTimeMs();
  const acceptsMotion = lc.isOccupancyModeOn || isControllerLightOn(output);
  if (timeMs < lc.ignoreMotionUntilMs || !acceptsMotion) return;

  const { occupancyDelayMs } = lc.properties;
  if (occupancyDelayMs === 0) switchControllerOn(output);
  else
    output.timers.set(`occupancy:${timeMs}`, timeMs + occupancyDelayMs, () =>
      switchControllerOn(output),
    );
}
