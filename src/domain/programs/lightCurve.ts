import type { ZoneData } from '../records/zoneData';
import {
  type CircadianPoint,
  type CurveStep,
  findCurrentStep,
  getCurveValue,
  listCurveSteps,
  listSensorCurveSteps,
  roundCct,
} from './circadianCurve';
import type { LightProfile, SceneState } from './lightProgram';
import { getWorkingHours } from './workingHours';

/** A light follows the curve of the first of its groups that has one enabled, unless it is outdoors. */
export function findLightCurve(data: ZoneData, light: LightProfile): CircadianPoint[] {
  if (light.duskToDawn) return [];
  const profile = light.groupIds
    .map((groupId) => data.circadian.get(groupId))
    .find((candidate) => candidate?.enabled);
  return profile?.points ?? [];
}

/** The curve as the light follows it. `points` defaults to its own curve. */
export function listLightCurveSteps(
  data: ZoneData,
  light: LightProfile,
  points = findLightCurve(data, light),
): CurveStep[] {
  return light.hasMotionInput
    ? listSensorCurveSteps(points, getWorkingHours(data.zone))
    : listCurveSteps(points, light.isAutomatic);
}

/** A recall replaces the turn-on level and colour temperature, so it repeats the curve's. */
export function getBaseState(
  steps: CurveStep[],
  minuteOfDay: number,
): Pick<SceneState, 'level' | 'cctK'> {
  if (steps.length === 0) return { level: null, cctK: null };
  const { kind, to } = findCurrentStep(steps, minuteOfDay);
  return kind === 'ramp' ? { ...to, cctK: roundCct(getCurveValue(steps, minuteOfDay).cctK) } : to;
}
