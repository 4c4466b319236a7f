import { isLight } from '../../domain/devices/capabilities';
import { ModelId } from '../../mesh/models';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';

/**
 * A hold on some selectors sends Scene Store, which overwrites the scene in the lights that subscribe
 * to it. Those store it again. A number that they should not hold is deleted, since it takes capacity.
 */
export function invalidateScenesOnKeypadStore(
  { document, transport }: ZoneContext,
  sync: SyncEngine,
): Unsubscribe {
  return transport.onMessage((message) => {
    if (message.opcode !== 'SCENE_STORE') return;
    for (const light of [...document.data.devices.values()].filter(isLight)) {
      const isSubscribed = sync
        .getPlan(light.id)
        ?.list('subscription')
        .some(({ modelId, address }) => modelId === ModelId.sceneServer && address === message.dst);
      if (!isSubscribed) continue;
      sync.invalidate(light.id, [{ kind: 'scene', sceneNumber: message.params.sceneNumber }]);
    }
  });
}
