import type { Unsubscribe } from '../../runtime/Emitter';
import type { LightingEngines } from '../lights/engines';
import type { ZoneContext } from '../zoneContext';

/** A scene whose `cctK` is null holds the light's `capturedCctK`, so a recall would undo another. */
export function invalidateCapturedCct(
  { statuses }: ZoneContext,
  { sync, live }: LightingEngines,
  lightId: string,
): void {
  const { cctK } = live.getDevice(lightId);
  if (cctK === null || cctK === statuses.get(lightId).capturedCctK) return;
  const scenes = sync.getPlan(lightId)?.list('scene') ?? [];
  sync.invalidate(
    lightId,
    scenes.filter(({ value }) => value.cctK === null),
  );
}

/** Keeps the colour temperature with which the user returns a light to automatic control. */
export function invalidateScenesOnCctChange(
  context: ZoneContext,
  engines: LightingEngines,
): Unsubscribe {
  return engines.lights.onCommandConfirmed(({ target, command }) => {
    if (command.type !== 'automatic') return;
    const lights = target.type === 'group' ? engines.live.getMembers(target.id) : [target];
    for (const { id } of lights) invalidateCapturedCct(context, engines, id);
  });
}
