import { type LightState, omitStandby } from '../../domain/planning/sceneState';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { isHoursChangeTime } from '../../domain/programs/hoursProgram';
import { findPrimaryGroup } from '../../domain/records/selectors';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Group } from '../../domain/records/schemas';
import type { Setting, SettingKind } from '../../domain/settings/setting';
import type { PlannedLink } from '../clients/deviceLink';
import { applyCommands } from './commandEffects';
import { findCurveState } from './followCurve';
import { listScheduledCommands } from './scheduledCommands';

/** Writing one of these can leave an outdoor light on by day, or dark at night. */
const OUTDOOR_SETTING_KINDS: SettingKind[] = ['trim', 'lcProperty', 'lcMode', 'scene', 'schedule'];

/** Whether the write of `setting` may have changed what the light of `room` should do at this hour. */
export function changesPresentHour(
  room: Group,
  plan: DevicePlan | undefined,
  setting: Setting,
): boolean {
  if (room.duskToDawn) return OUTDOOR_SETTING_KINDS.includes(setting.kind);
  if (setting.kind !== 'schedule' || !plan?.afterHours) return false;
  return isHoursChangeTime(plan.afterHours.workingHours, setting.secondOfDay);
}

/**
 * The state of a light that is in `current`, had it run its schedule until now. Indoors, a dark light
 * stays dark and a lit one lit. Undefined if nothing has to change.
 */
export function findScheduledState(
  link: PlannedLink,
  index: ZoneIndex,
  current: LightState,
): LightState | undefined {
  const runSchedule = (start: LightState): LightState =>
    applyCommands(link, start, listScheduledCommands(link, 0));
  if (findPrimaryGroup(index.data, link.device)?.duskToDawn) {
    // A light that follows a light sensor may have no scheduler to enable its controller.
    const { isAutomatic } = link.plan;
    return runSchedule(isAutomatic ? { ...current, isAutomatic, isOn: false } : current);
  }
  const state = findCurveState(link, index, current);
  if (!link.plan.afterHours) return state;
  return { ...(state ?? current), lcLevels: omitStandby(runSchedule(current).lcLevels) };
}
