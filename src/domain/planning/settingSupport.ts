import { ModelId } from '../../mesh/models';
import { hasModel } from '../devices/capabilities';
import type { Device, Group } from '../records/schemas';
import { hasDaylightFollower } from './daylightLimitations';
import { listOwnLights } from './lightProfiles';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/** Which of the optional settings at least one of a room's lights follows. */
export interface SettingSupport {
  hasFades: boolean;
  hasLowEndTrim: boolean;
  hasLuxTarget: boolean;
  /** `sensors` is a room that returns to sensor control, whatever `powerUp` is. */
  powerUp: 'choice' | 'sensors' | 'none';
  /** The lights that ignore `powerUp`. */
  withoutPowerUpCount: number;
}

/** For a profile, and a room that has no light yet. */
export const FULL_SUPPORT: SettingSupport = {
  hasFades: true,
  hasLowEndTrim: true,
  hasLuxTarget: true,
  powerUp: 'choice',
  withoutPowerUpCount: 0,
};

export function getSettingSupport(index: ZoneIndex, room: Group): SettingSupport {
  const lights = listOwnLights(index, room.id);
  if (lights.length === 0) return FULL_SUPPORT;
  const listWithModel = (modelId: number): Device[] =>
    lights.filter((light) => hasModel(light, modelId));
  const controls = lights.flatMap((light) => findSensorControl(index, light) ?? []);
  const hasSensors = controls.length > 0 || index.sensorsByGroup.get(room.id)?.hasMotionSource;
  const withPowerUpCount = listWithModel(ModelId.powerOnOffSetupServer).length;
  const powerUp = hasSensors ? 'sensors' : 'choice';
  return {
    hasFades:
      room.duskToDawn?.method !== 'lightSensor' && controls.some(({ holdLevels }) => !holdLevels),
    hasLowEndTrim: listWithModel(ModelId.lightnessSetupServer).length > 0,
    hasLuxTarget: hasDaylightFollower(index, room.id),
    powerUp: withPowerUpCount === 0 ? 'none' : powerUp,
    withoutPowerUpCount: lights.length - withPowerUpCount,
  };
}
