import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { hasModel, isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { ModelId } from '../../mesh/models';
import type { ZoneSession } from '../../stores/ZoneSession';

export interface LightSupport {
  canDim: boolean;
  hasCct: boolean;
}

export function listTargetLights({ groups, data }: ZoneSession, target: LightTarget): Device[] {
  const devices =
    target.type === 'group' ? groups.getMembers(target.id) : [data.devices.get(target.id) ?? []];
  return devices.flat().filter(isLight);
}

/** What at least one of the target's lights can do. Lights that are yet to be added may do both. */
export function getLightSupport(session: ZoneSession, target: LightTarget): LightSupport {
  const lights = listTargetLights(session, target);
  const isSupported = (modelId: number): boolean =>
    lights.length === 0 ||
    lights.some(
      (light) =>
        light.node.composition === null ||
        hasModel(session.live.getReachableDevice(light), modelId),
    );
  return { canDim: isSupported(ModelId.lightnessServer), hasCct: isSupported(ModelId.ctlServer) };
}
