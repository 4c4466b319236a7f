// The plan has a light's working settings. After hours, the light holds others in their place.
import { getPlannedLcLevels, getSceneState } from '../../domain/planning/sceneState';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { isInWorkingHours } from '../../domain/programs/workingHours';
import type { LcProperties } from '../../domain/settings/setting';
import type { LcProperty } from '../../mesh/tables/lighting';
import type { PlannedLink } from '../clients/deviceLink';

/** Empty for a light without after-hours settings. */
export function getAfterHoursLcLevels(plan: DevicePlan): LcProperties {
  return plan.afterHours ? getSceneState(plan.afterHours.scene, plan).lcLevels : {};
}

/** The `lcLevels` that the light should hold at this hour, unless a scene has been recalled. */
export function getPresentLcLevels({ context, plan }: PlannedLink): LcProperties {
  const { zoneClock, clock } = context;
  const isAfterHours =
    plan.afterHours &&
    !isInWorkingHours(plan.afterHours.workingHours, zoneClock.timeZone, clock.getTimeMs());
  return isAfterHours ? getAfterHoursLcLevels(plan) : getPlannedLcLevels(plan);
}

/** The planned value of `property` at this hour. */
export function getPresentLcProperty(link: PlannedLink, property: LcProperty): number {
  return getPresentLcLevels(link)[property] ?? link.plan.getLcProperty(property) ?? 0;
}
