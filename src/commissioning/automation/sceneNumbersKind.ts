import { allocateSceneNumber } from '../../domain/allocation';
import { createSingleBlock, isOverlapping } from '../../domain/blocks';
import type { Scene } from '../../domain/schemas';
import type { DeviceLink, SettingKind } from '../sync/settingKind';
import { getHeldSettings } from './heldSettings';
import { readSceneRegister } from './sceneKind';
import { createSceneKey, SCENE_NUMBERS_KEY } from './sceneSetting';

/** Whether this phone chose the scene's number and has not yet stored it in this light. */
function isUnusedOwnNumber({ context, device, plan }: DeviceLink, scene: Scene): boolean {
  const { document, statuses } = context;
  const key = createSceneKey(scene.sceneNumber);
  const ownBlocks = document.data.installations.get(document.installationId)?.sceneBlocks ?? [];
  return (
    plan.settings.has(key) &&
    !(key in getHeldSettings(statuses.get(device.id))) &&
    isOverlapping(createSingleBlock(scene.sceneNumber), ownBlocks)
  );
}

/** Gives a scene another number when the light already holds another phone's scene under it. */
export const sceneNumbersKind: SettingKind = {
  name: SCENE_NUMBERS_KEY,
  phase: 'time',
  async write(link) {
    const { document, random, logger } = link.context;
    const listNewScenes = (): Scene[] =>
      [...document.data.scenes.values()].filter((scene) => isUnusedOwnNumber(link, scene));
    if (listNewScenes().length === 0) return;

    const register = await readSceneRegister(link);
    for (const scene of listNewScenes()) {
      if (!register.includes(scene.sceneNumber)) continue;
      const { data, installationId } = document;
      const { sceneNumber, changes } = allocateSceneNumber(data, installationId, random, register);
      document.commit([
        ...changes,
        { type: 'update', collection: 'scenes', id: scene.id, fields: { sceneNumber } },
      ]);
      logger.info('Scene number was taken', { from: scene.sceneNumber, to: sceneNumber });
    }
  },
  read: (_link, { value }) => Promise.resolve(value),
  // The device holds nothing, but the confirmation must go, so that a reused number is checked again.
  undo: () => Promise.resolve(),
};
