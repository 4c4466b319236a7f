import type { LightProfile, LightProgram, ProgramEntry } from './lightProgram';
import { moveEarlier, switchesOn } from './weeklySchedule';

export const REGULATOR_RESET_LEAD_S = 2;

/**
 * After its lux sensor dies, the regulator keeps full output until LC Mode is switched off, which the
 * scheduler's own actions do. The recall that follows switches it on again.
 */
export function addRegulatorReset(light: LightProfile, recalls: LightProgram): LightProgram {
  if (!light.isCalibrated) return recalls;
  const resets = recalls.entries.map((recall): ProgramEntry => ({
    ...moveEarlier(recall, REGULATOR_RESET_LEAD_S),
    action: switchesOn(recalls, recall) ? 'on' : 'off',
    fadeS: 0,
    source: 'nightlyReturn',
  }));
  return { scenes: recalls.scenes, entries: [...recalls.entries, ...resets] };
}
