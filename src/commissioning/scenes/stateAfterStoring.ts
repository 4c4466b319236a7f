import { compareShallow } from 'mobx';

import {
  getPlannedLcLevels,
  getSceneState,
  hasEqualOutput,
  type LightState,
} from '../../domain/planning/sceneState';
import { getSettingKey, type LcProperties } from '../../domain/settings/setting';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import type { PlannedLink } from '../clients/deviceLink';
import { CCT_TOLERANCE_K } from '../clients/lightClient';
import { getPresentLcLevels } from '../lights/presentSettings';

/** The state in which storing leaves a light that was `found` so. Call it before any Scene Store. */
export function chooseStateAfterStoring(link: PlannedLink, found: LightState): LightState {
  return (
    findEditedSceneState(link, found) ?? {
      ...found,
      lcLevels: chooseLevelsToKeep(link, found.lcLevels),
    }
  );
}

/** The new state of an edited scene that the light shows. A preview has ended its current scene. */
function findEditedSceneState(
  { context, device, plan }: PlannedLink,
  found: LightState,
): LightState | undefined {
  const known = getLastKnownSettings(context.statuses.get(device.id).settings);
  const shown = plan.list('scene').find((scene) => {
    const stored = known.getValue(scene);
    if (stored?.mode !== 'on' || hasEqualOutput(stored, scene.value)) return false;
    const state = getSceneState(stored, plan);
    const cctErrorK = Math.abs((state.cctK ?? found.cctK ?? 0) - (found.cctK ?? state.cctK ?? 0));
    if (state.isAutomatic !== found.isAutomatic || cctErrorK > CCT_TOLERANCE_K) return false;
    if (!found.isAutomatic) return !found.fade && state.level === found.level;
    // A dark room with its own levels shows no scene.
    const isRecalled = found.isOn || !compareShallow(found.lcLevels, getPlannedLcLevels(plan));
    return isRecalled && compareShallow(state.lcLevels, found.lcLevels);
  });
  if (!shown) return undefined;
  const state = getSceneState(shown.value, plan);
  return { ...state, isOn: state.isOn && found.isOn, cctK: state.cctK ?? found.cctK };
}

/**
 * Returns `levels` if they equal those of a planned scene, which was then recalled, and every such
 * scene is known or a stopped attempt has restored them. Else they may come from another phone's
 * Scene Store, and this hour's apply.
 */
export function chooseLevelsToKeep(link: PlannedLink, levels: LcProperties): LcProperties {
  const { context, device, plan } = link;
  const states = context.statuses.get(device.id).settings;
  const known = getLastKnownSettings(states);
  const scenes = plan
    .list('scene')
    .filter((scene) => states.has(getSettingKey(scene)))
    .filter(({ value }) => compareShallow(getSceneState(value, plan).lcLevels, levels));
  const wereRestored = compareShallow(context.operations.restoredLevels.get(device.id), levels);
  const isCertain =
    scenes.length > 0 && (wereRestored || scenes.every((scene) => known.has(scene)));
  return isCertain ? levels : getPresentLcLevels(link);
}
