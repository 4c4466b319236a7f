import { findModelAddress } from '../../domain/capabilities';
import type { Device, SensorSettings } from '../../domain/schemas';
import { findPrimaryGroup } from '../../domain/selectors';
import { getStageLevels } from '../../domain/sensorBehaviour';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import { createSettingKey, parseSettingKey, type SettingValue } from '../../domain/settingKeys';
import { listRegulatorCoefficients, planLcLevel } from './daylightRegulator';
import type { DevicePlan } from './DevicePlan';
import { findLightAutomation, type LightAutomation, type ZoneIndex } from './zoneIndex';

export const LC_MODE_KEY = 'lcMode';
export const OCCUPANCY_MODE_KEY = 'occupancyMode';
export const TRIM_KEY = 'trim';

/** Just under the largest time that a Light LC property holds (24 bits of milliseconds). */
const MAX_LC_TIME_S = 16_777;

export function createLcPropertyKey(property: LcProperty): string {
  return createSettingKey('lcProperty', property);
}

/** The planned settings that Scene Store captures and Scene Recall restores. */
export function listSceneCapturedSettings(plan: DevicePlan): [string, SettingValue][] {
  return [...plan.settings].filter(
    ([key]) =>
      key === LC_MODE_KEY ||
      key === OCCUPANCY_MODE_KEY ||
      parseSettingKey(key).kindName === 'lcProperty',
  );
}

/** A light that only follows daylight cannot tell when the room is empty, so it keeps its level. */
function removeTimeouts({ group, isLitInStandby }: LightAutomation): SensorSettings {
  return {
    ...group,
    occupancyTimeoutS: MAX_LC_TIME_S,
    dimmedLevel: group.turnOnLevel,
    dimmedDurationS: MAX_LC_TIME_S,
    vacancyLevel: isLitInStandby ? group.turnOnLevel : 0,
  };
}

/** The level of the light in an empty room, and after an off command to its controller. */
export function getStandbyLevel(automation: LightAutomation): number {
  const { group, hasMotionInput } = automation;
  return getStageLevels(hasMotionInput ? group : removeTimeouts(automation)).vacant;
}

/** Plans the controller's levels and times. `override` replaces some of the group's settings. */
export function planLcProperties(
  plan: DevicePlan,
  automation: LightAutomation,
  override: Partial<SensorSettings> = {},
): void {
  const { group, hasMotionInput, isLitInStandby, targetLux } = automation;
  const settings = hasMotionInput ? { ...group, ...override } : removeTimeouts(automation);
  const levels = getStageLevels(settings);
  const setProperty = (property: LcProperty, value: number): void =>
    plan.set(createLcPropertyKey(property), value);

  if (targetLux !== null) {
    for (const [name, value] of listRegulatorCoefficients(targetLux)) setProperty(name, value);
  }

  const run = planLcLevel(levels.occupied, targetLux);
  setProperty('runTimeMs', settings.occupancyTimeoutS * 1000);
  setProperty('runLevel', run.level);
  setProperty('runLux', run.lux);

  // The controller fades to the Prolong level even when it stays there for no time. On the way
  // to off that is unnoticeable, so two messages are saved.
  const hasDimmedStage = settings.dimmedDurationS > 0;
  setProperty('prolongTimeMs', settings.dimmedDurationS * 1000);
  if (hasDimmedStage || levels.vacant > 0 || targetLux !== null) {
    const prolong = planLcLevel(hasDimmedStage ? levels.dimmed : levels.vacant, targetLux);
    setProperty('prolongLevel', prolong.level);
    setProperty('prolongLux', prolong.lux);
  }

  const standby = planLcLevel(levels.vacant, targetLux);
  setProperty('standbyLevel', standby.level);
  if (targetLux !== null) setProperty('standbyLux', standby.lux);

  // Run, Fade and Prolong then keep the level for 14 h, and the last fade takes hours.
  if (!hasMotionInput && !isLitInStandby) {
    plan.needsButtonToLeaveStandby = true;
    setProperty('fadeProlongMs', MAX_LC_TIME_S * 1000);
    setProperty('fadeStandbyAutoMs', MAX_LC_TIME_S * 1000);
  }
}

/** Plans the high-end trim and the Light LC controller of a fixture. */
export function planLightControl(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  const highEndTrim = findPrimaryGroup(index.data, device)?.highEndTrim ?? 100;
  const rangeAddress = findModelAddress(device, ModelId.lightnessSetupServer);
  if (highEndTrim < 100 && rangeAddress !== undefined) {
    plan.bind(rangeAddress, ModelId.lightnessSetupServer);
    plan.set(TRIM_KEY, highEndTrim);
  }

  const lcAddress = findModelAddress(device, ModelId.lcServer);
  if (lcAddress === undefined) return;
  const automation = findLightAutomation(index, device);
  plan.bind(lcAddress, ModelId.lcServer);
  plan.set(LC_MODE_KEY, automation !== undefined);
  if (!automation) return;

  // Manual dimming ends LC mode.
  plan.volatileKeys.add(LC_MODE_KEY);
  plan.bind(lcAddress, ModelId.lcSetupServer);
  planLcProperties(plan, automation);
  const isAutomaticOn = automation.group.turnOnMode === 'automatic' && !device.disableMotion;
  plan.set(OCCUPANCY_MODE_KEY, isAutomaticOn);
}
