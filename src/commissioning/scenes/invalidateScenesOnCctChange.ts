import type { Unsubscribe } from '../../runtime/Emitter';
import type { LightingEngines } from '../lights/engines';
import type { ZoneContext } from '../zoneContext';

/**
 * A scene whose `cctK` is null holds the light's `capturedCctK`. When the user returns the light to
 * automatic control with another, such scenes are stored again, so that no recall undoes the choice.
 */
export function invalidateScenesOnCctChange(
  { statuses }: ZoneContext,
  { sync, live, lights }: LightingEngines,
): Unsubscribe {
  return lights.onCommandConfirmed(({ target, command }) => {
    if (command.type !== 'automatic') return;
    for (const { id } of target.type === 'group' ? live.getMembers(target.id) : [target]) {
      const { cctK } = live.getDevice(id);
      if (cctK === null || cctK === statuses.get(id).capturedCctK) continue;
      const scenes = sync.getPlan(id)?.list('scene') ?? [];
      sync.invalidate(
        id,
        scenes.filter(({ value }) => value.cctK === null),
      );
    }
  });
}
