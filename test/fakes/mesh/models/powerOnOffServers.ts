import type { AccessMessage } from '../../../../src/mesh/messages';
import { createSteadyFade } from '../fade';
import { DEFAULT_CCT_K } from '../outputState';
import type { SimulatedOutput } from '../SimulatedOutput';
import type { ModelBehaviour } from './behaviour';
import {
  clearCurrentScene,
  disableController,
  restartController,
  stopController,
} from './lightController';
import { fadeLevel } from './lightOutput';
import { getOnLevel } from './lightServers';

function createStatus({ state }: SimulatedOutput): AccessMessage {
  return { opcode: 'ON_POWER_UP_STATUS', params: { onPowerUp: state.onPowerUp } };
}

export const powerOnOffServer: ModelBehaviour = {
  ON_POWER_UP_GET: (_, { output }) => createStatus(output),
};

export const powerOnOffSetupServer: ModelBehaviour = {
  ON_POWER_UP_SET: ({ onPowerUp }, { output }) => {
    output.state.onPowerUp = onPowerUp;
    return createStatus(output);
  },
};

/**
 * Telink keeps LC Mode, with the state machine stopped (light.c). A standard controller keeps it only
 * with Restore (Mesh Model 1.1, section 6.5.1.2). Nordic's then enters Run if it was on, and else sets
 * no lightness, not even Standby's (light_ctrl_srv.c).
 */
export function powerUpOutput(output: SimulatedOutput): void {
  const { light, lc, onPowerUp } = output.state;
  const level = { off: 0, on: getOnLevel(output), restore: light.level.to }[onPowerUp];
  light.level = createSteadyFade(0);
  // Nordic's Scene Server stores no current scene (scene_srv.c).
  clearCurrentScene(output);
  // Telink's On also keeps the last colour temperature (light.c); Nordic's does not (light_ctl_srv.c).
  const keepsCct = onPowerUp === 'restore' || (onPowerUp === 'on' && output.isTelink);
  if (!keepsCct) light.cctK = createSteadyFade(DEFAULT_CCT_K);
  if (output.isTelink) {
    lc.isTargetOn = false;
    stopController(output);
    fadeLevel(output, level, 0);
  } else if (!lc.isEnabled || onPowerUp !== 'restore') {
    disableController(output);
    fadeLevel(output, level, 0);
  } else if (lc.isOnLatched) {
    restartController(output, true, lc.properties.fadeOnMs);
  } else {
    Object.assign(lc, { state: 'standby', stateEndMs: null, isManualOff: false, targetLux: 0 });
  }
}
