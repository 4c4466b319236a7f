import { allocateSceneNumber } from '../../domain/addresses/allocation';
import { createSingleBlock, isOverlapping } from '../../domain/addresses/blocks';
import type { Scene } from '../../domain/records/schemas';
import { getSettingKey } from '../../domain/settings/setting';
import type { PlannedLink } from '../clients/deviceLink';

/** The scenes whose number this phone chose, and has not yet stored in this light. */
export function listNewOwnScenes({ context, device, plan }: PlannedLink): Scene[] {
  const { data, installationId } = context.document;
  const states = context.statuses.get(device.id).settings;
  const ownBlocks = data.installations.get(installationId)?.sceneBlocks ?? [];
  return [...data.scenes.values()].filter(
    ({ sceneNumber }) =>
      plan.has({ kind: 'scene', sceneNumber }) &&
      !states.has(getSettingKey({ kind: 'scene', sceneNumber })) &&
      isOverlapping(createSingleBlock(sceneNumber), ownBlocks),
  );
}

/** Gives a new scene another number when `register` holds another phone's scene under it. */
export function renumberConflictingScenes(link: PlannedLink, register: number[]): void {
  const { document, random, logger } = link.context;
  for (const scene of listNewOwnScenes(link)) {
    if (!register.includes(scene.sceneNumber)) continue;
    const { data, installationId } = document;
    const { sceneNumber, changes } = allocateSceneNumber(
      data,
      installationId,
      random,
      scene,
      register,
    );
    document.commit([
      ...changes,
      { type: 'update', collection: 'scenes', id: scene.id, fields: { sceneNumber } },
    ]);
    logger.info('Scene number was taken', { from: scene.sceneNumber, to: sceneNumber });
  }
}
