import { isLight } from '../devices/capabilities';
import {
  ALL_CAPABILITIES,
  canRecall,
  getLightCapabilities,
  type LightCapabilities,
  type LightLimitations,
  timesOutOnlyWithMotion,
} from '../devices/lightCapabilities';
import { isDimAction } from '../edits/bindingEdits';
import { omitReturnIfFull } from '../programs/capacity';
import { applyStoredNumbers } from '../programs/keypadScenes';
import { type LightProfile, type LightProgram, planLightProgram } from '../programs/lightProgram';
import { addVacancyResets } from '../programs/vacancyReset';
import { getWorkingHours, isAlwaysOpen } from '../programs/workingHours';
import type { Device, Group, RoomType, WorkingHours } from '../records/schemas';
import { findPrimaryGroup } from '../records/selectors';
import { usesMotion } from './duskToDawn';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

const DARKNESS_HAZARD_ROOM_TYPES: RoomType[] = [
  'corridor',
  'stairwell',
  'restroom',
  'warehouseAisle',
];

/** The off scene of an outdoor room disables the controller, so it needs no vacancy reset. */
function hasVacancyLevel(group: Group | undefined): boolean {
  return group !== undefined && group.vacancyLevel > 0 && !group.duskToDawn;
}

function isDarknessHazard(group: Group | undefined): boolean {
  return DARKNESS_HAZARD_ROOM_TYPES.some((roomType) => roomType === group?.roomType);
}

/** The working hours outside which a light has the `afterHours` of `group`; null if it never has. */
function findWorkingHours(
  index: ZoneIndex,
  group: Group | undefined,
  light: LightCapabilities & { hasMotionInput: boolean },
): WorkingHours | null {
  if (!group?.afterHours || group.duskToDawn) return null;
  const { hasMotionInput, canSchedule, canStoreScenes, canTimeOutAfterRecall } = light;
  const canChange = hasMotionInput && canSchedule && canStoreScenes && canTimeOutAfterRecall;
  const hours = getWorkingHours(index.data.zone);
  return canChange && !isAlwaysOpen(hours) ? hours : null;
}

/** The program as a light holds it: under the keypads' scene numbers, and within its capacity. */
export function planStoredProgram(index: ZoneIndex, light: LightProfile): LightProgram {
  const program = addVacancyResets(light, planLightProgram(index, light));
  return omitReturnIfFull(applyStoredNumbers(index.keypads, program));
}

/** Each light once, also when it is in several of the groups. */
export function listGroupLights(index: ZoneIndex, groupIds: string[]): Device[] {
  const members = groupIds.flatMap((groupId) => index.membersByGroup.get(groupId) ?? []);
  return [...new Set(members)].filter(isLight);
}

/** The lights whose primary group is `groupId`. */
export function listOwnLights(index: ZoneIndex, groupId: string): Device[] {
  return listGroupLights(index, [groupId]).filter(
    (light) => findPrimaryGroup(index.data, light)?.id === groupId,
  );
}

/** Whether `disableMotion` takes the light out of the control of its room's motion sensors. */
export function hasLostTimeout(index: ZoneIndex, light: Device): boolean {
  if (!light.disableMotion || !timesOutOnlyWithMotion(light)) return false;
  const group = findPrimaryGroup(index.data, light);
  if (!group || group.duskToDawn) return false;
  return index.sensorsByGroup.get(group.id)?.hasMotionSource === true;
}

export function createLightProfile(index: ZoneIndex, light: Device): LightProfile {
  const groupIds = light.groupIds.filter((groupId) => index.data.groups.has(groupId));
  const sensorControl = findSensorControl(index, light);
  const hasMotionInput = sensorControl?.hasMotionInput === true;
  const capabilities = getLightCapabilities(light);
  const room = findPrimaryGroup(index.data, light);
  return {
    ...capabilities,
    groupIds,
    isAutomatic: sensorControl !== undefined,
    hasMotionInput,
    hasDimButton: hasMotionInput && hasDimButton(index, [light.id, ...groupIds]),
    isCalibrated: sensorControl !== undefined && sensorControl.targetLux !== null,
    hasVacancyLevel: hasMotionInput && hasVacancyLevel(room),
    needsLitReturn: isDarknessHazard(sensorControl?.group),
    hasLostTimeout: hasLostTimeout(index, light),
    workingHours: findWorkingHours(index, room, { ...capabilities, hasMotionInput }),
    duskToDawn: room?.duskToDawn ?? null,
  };
}

/** The profile of a light with every model, if one joined the group. */
export function createGroupProfile(index: ZoneIndex, groupId: string): LightProfile {
  const roomId = index.data.groups.get(groupId)?.roomId ?? groupId;
  const groupIds = [...new Set([roomId, groupId])];
  const group = index.data.groups.get(roomId);
  const sensors = index.sensorsByGroup.get(roomId);
  const duskToDawn = group?.duskToDawn ?? null;
  const hasMotionInput = usesMotion(group ?? {}) && sensors?.hasMotionSource === true;
  const isCalibrated = groupIds.some((id) => index.sensorsByGroup.get(id)?.luxSource);
  return {
    ...ALL_CAPABILITIES,
    groupIds,
    isAutomatic: hasMotionInput || isCalibrated || duskToDawn?.method === 'lightSensor',
    hasMotionInput,
    hasDimButton: hasMotionInput && hasDimButton(index, groupIds),
    isCalibrated,
    hasVacancyLevel: hasMotionInput && hasVacancyLevel(group),
    needsLitReturn: isDarknessHazard(group),
    hasLostTimeout: false,
    workingHours: findWorkingHours(index, group, { ...ALL_CAPABILITIES, hasMotionInput }),
    duskToDawn,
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

/** Equal for equal profiles of one zone. */
export function getProfileKey(profile: LightProfile): string {
  return [...Object.values(profile), ...Object.values(profile.duskToDawn ?? {})].join();
}

/** Returns `compute`, evaluated once for each distinct profile. */
export function memoizeByProfile<Result>(
  compute: (profile: LightProfile) => Result,
): (profile: LightProfile) => Result {
  const results = new Map<string, Result>();
  return (profile) => {
    const key = getProfileKey(profile);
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
