// What a running controller needs besides a new property value, in order to follow it.
import { SHORT_RUN_MS } from '../../domain/planning/lightControl';
import type { LcProperty } from '../../mesh/tables/lighting';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { clearLightRestore, saveLightRestore } from './lightRestore';
import { applyLightState, readLightState } from './lightState';
import { getPresentLcProperty } from './presentSettings';

const LEVELS_BY_LUX_PROPERTY: Partial<Record<LcProperty, LcProperty>> = {
  runLux: 'runLevel',
  prolongLux: 'prolongLevel',
  standbyLux: 'standbyLevel',
};

/** A lux target applies when a fade starts, which a Set of its stage's lightness causes. */
export async function applyLuxTarget(link: PlannedLink, property: LcProperty): Promise<void> {
  const levelProperty = LEVELS_BY_LUX_PROPERTY[property];
  if (levelProperty === undefined) return;
  const level = getPresentLcProperty(link, levelProperty);
  await lcClient.setProperties(link, { [levelProperty]: level });
}

/** Moves an occupied room to Run if the light counts its timeout in Prolong, and no longer should. */
export async function leaveProlong(link: PlannedLink): Promise<void> {
  const { plan } = link;
  if (plan.countsTimeoutInProlong) return;
  if ((await lcClient.getProperty(link, 'runTimeMs')) !== SHORT_RUN_MS) return;
  await lcClient.setProperties(link, { runTimeMs: plan.getLcProperty('runTimeMs') ?? 0 });
  if (await lcClient.getOnOff(link)) await lcClient.setOnOff(link, true, { transitionMs: 0 });
}

/** Without lux reports, a regulator keeps its last output until LC Mode is switched off. */
export async function resetRegulator(link: PlannedLink): Promise<void> {
  const state = await readLightState(link);
  if (!state.isAutomatic) return;
  saveLightRestore(link, state);
  await lcClient.setMode(link, false);
  await applyLightState(link, { ...state, isAutomatic: false }, state);
  clearLightRestore(link);
}
