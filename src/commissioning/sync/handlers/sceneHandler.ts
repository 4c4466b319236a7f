import { compareStructural } from 'mobx';

import { getLastKnownSettings } from '../../../domain/settings/settingState';
import type { PlannedLink } from '../../clients/deviceLink';
import { lcClient } from '../../clients/lcClient';
import { sceneClient } from '../../clients/sceneClient';
import { readLcLevels } from '../../lights/lightState';
import { bindSceneSetupServer } from '../../scenes/bindSceneSetupServer';
import { chooseLevelsToKeep } from '../../scenes/stateAfterStoring';
import { storeBatch } from '../../scenes/storeBatch';
import type { SettingHandler } from './settingHandler';

export const sceneHandler: SettingHandler<'scene'> = {
  phase: 'scene',

  writeBatch(link, batch) {
    return link.context.storingSlots.runInSlot(link.device, () => storeBatch(link, batch));
  },

  /** Scene Register Status has no scene content, so a listed `sceneNumber` reads as the planned value. */
  async read(link, subject) {
    const isStored = (await sceneClient.getRegister(link)).includes(subject.sceneNumber);
    return isStored && (link.plan.getValue(subject) ?? false);
  },

  async undo(link, { sceneNumber }) {
    await bindSceneSetupServer(link);
    await sceneClient.deleteScene(link, sceneNumber);
    const levels = await readLcLevels(link);
    await lcClient.setProperties(link, chooseLevelsToKeep(link, levels), levels);
  },

  /** Scene Recall of a scene with an outdated `controller` may have overwritten these settings. */
  listAffectedByUndo(link, { sceneNumber }) {
    if (isSceneUpToDate(link, sceneNumber)) return [];
    return [...link.plan.list('lcProperty'), ...link.plan.list('occupancyMode')];
  },
};

function isSceneUpToDate({ context, device, plan }: PlannedLink, sceneNumber: number): boolean {
  const known = getLastKnownSettings(context.statuses.get(device.id).settings);
  const scene = known.getValue({ kind: 'scene', sceneNumber });
  return compareStructural(scene?.controller, plan.getControllerSettings());
}
