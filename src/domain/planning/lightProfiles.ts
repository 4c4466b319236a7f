import { isLight } from '../devices/capabilities';
import {
  ALL_CAPABILITIES,
  canRecall,
  getLightCapabilities,
  type LightCapabilities,
  type LightLimitations,
} from '../devices/lightCapabilities';
import { isDimAction } from '../edits/bindingEdits';
import type { LightProfile } from '../programs/lightProgram';
import type { Device } from '../records/schemas';
import { findSensorControl, type ZoneIndex } from './zoneIndex';

/** Each light once, also when it is in several of the groups. */
export function listGroupLights(index: ZoneIndex, groupIds: string[]): Device[] {
  const members = groupIds.flatMap((groupId) => index.membersByGroup.get(groupId) ?? []);
  return [...new Set(members)].filter(isLight);
}

export function createLightProfile(index: ZoneIndex, light: Device): LightProfile {
  const groupIds = light.groupIds.filter((groupId) => index.data.groups.has(groupId));
  const sensorControl = findSensorControl(index, light);
  return {
    ...getLightCapabilities(light),
    groupIds,
    isAutomatic: sensorControl !== undefined,
    hasDimButton:
      sensorControl?.hasMotionInput === true && hasDimButton(index, [light.id, ...groupIds]),
  };
}

/** The profile of a light with every model, if one joined the group. */
export function createGroupProfile(index: ZoneIndex, groupId: string): LightProfile {
  const sensors = index.sensorsByGroup.get(groupId);
  return {
    ...ALL_CAPABILITIES,
    groupIds: [groupId],
    isAutomatic: sensors !== undefined && (sensors.hasMotionSource || sensors.luxSource !== null),
    hasDimButton: sensors?.hasMotionSource === true && hasDimButton(index, [groupId]),
  };
}

/** Leaves out the lights whose models are not known yet. */
export function listLightProfiles(index: ZoneIndex, groupIds: string[]): LightProfile[] {
  const lights = listGroupLights(index, groupIds).filter(
    (light) => light.node.composition !== null,
  );
  return lights.map((light) => createLightProfile(index, light));
}

export function getGroupLimitations(index: ZoneIndex, groupIds: string[]): LightLimitations {
  const lights = listLightProfiles(index, groupIds);
  const countWithout = (capability: keyof LightCapabilities): number =>
    lights.filter((light) => !light[capability]).length;
  return {
    lightCount: lights.length,
    withoutDimming: countWithout('canDim'),
    withoutCct: countWithout('canChangeCct'),
    withoutScenes: countWithout('canStoreScenes'),
    withoutScheduler: countWithout('canSchedule'),
    withoutRecall: lights.filter((light) => !canRecall(light)).length,
  };
}

/** Returns `compute`, evaluated once for each distinct profile. */
export function memoizeByProfile<Result>(
  compute: (profile: LightProfile) => Result,
): (profile: LightProfile) => Result {
  const results = new Map<string, Result>();
  return (profile) => {
    const key = Object.values(profile).join();
    const result = results.get(key) ?? compute(profile);
    results.set(key, result);
    return result;
  };
}

function hasDimButton(index: ZoneIndex, targetIds: string[]): boolean {
  return targetIds.some((targetId) =>
    index.bindingsByTarget.get(targetId)?.some(({ action }) => isDimAction(action)),
  );
}
