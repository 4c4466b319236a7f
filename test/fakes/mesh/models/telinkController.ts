// The commands of Telink's Light LC controller (Telink SIG Mesh SDK, lighting_model_LC.c).
import type { LcProperty } from '../../../../src/mesh/tables/lighting';
import type { SensorStatus } from '../../../../src/mesh/tables/sensor';
import type { LcState } from '../outputState';
import type { SimulatedOutput } from '../SimulatedOutput';
import { startControllerTimer, startFade } from './lightController';

const STATE_TIMES: Partial<Record<LcState, LcProperty>> = {
  run: 'runTimeMs',
  prolong: 'prolongTimeMs',
};

/** LC Mode only pauses the state machine. It changes neither the state nor the level. */
export function setTelinkMode(output: SimulatedOutput, isEnabled: boolean): void {
  output.state.lc.isEnabled = isEnabled;
  startControllerTimer(output);
  output.node.reportEvent('changed');
}

/** On does not restart Run, and Off does nothing after a direct command. */
export function setTelinkOnOff(
  output: SimulatedOutput,
  isOn: boolean,
  transitionMs?: number,
): void {
  const { lc } = output.state;
  const isFadingOff = lc.state === 'fadeStandby' && !lc.isTargetOn;
  const isIgnored = isOn
    ? lc.state === 'fadeOn' || lc.state === 'run'
    : lc.state === 'off' || lc.state === 'standby' || isFadingOff;
  if (!lc.isEnabled || isIgnored) return;
  lc.isTargetOn = isOn;
  if (isOn) startFade(output, 'fadeOn', transitionMs ?? lc.properties.fadeOnMs);
  else startFade(output, 'fadeStandby', transitionMs ?? lc.properties.fadeStandbyManualMs);
}

/** The time of the present state applies at once, and a level when its state is next entered. */
export function setTelinkProperty(
  output: SimulatedOutput,
  property: LcProperty,
  value: number,
): void {
  const { lc } = output.state;
  if (lc.stateEndMs !== null && STATE_TIMES[lc.state] === property) {
    lc.stateEndMs += value - lc.properties[property];
    startControllerTimer(output);
  }
  lc.properties[property] = value;
}

/** A motion report in format B is an On or Off command, whose transition time is the occupancy delay. */
export function applyTelinkReadings(
  output: SimulatedOutput,
  { motionPct, isMotionInFormatB }: SensorStatus,
): void {
  if (typeof motionPct !== 'number' || !isMotionInFormatB) return;
  setTelinkOnOff(output, motionPct > 0, output.state.lc.properties.occupancyDelayMs);
}
