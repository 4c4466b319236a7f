import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import { findModelAddress } from '../devices/capabilities';
import type { Device, Group, SensorSettings } from '../records/schemas';
import { findPrimaryGroup } from '../records/selectors';
import { getFadeOnS, getMinLevel, getStageLevels } from '../sensorBehaviour';
import { type LcProperties, listLcProperties } from '../settings/setting';
import { listRegulatorCoefficients, planLcLevel } from './daylightRegulator';
import type { DevicePlan } from './DevicePlan';
import { getPhotocellProperties } from './duskToDawn';
import { getHoldProperties, type HoldLevels } from './holdLevels';
import { planPowerUp } from './powerUp';
import { findSensorControl, type SensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/** Just under the largest time that a Light LC property holds (24 bits of milliseconds). */
const MAX_LC_TIME_S = 16_777;
/** Time Run On of a plan that `countsTimeoutInProlong`. */
export const SHORT_RUN_MS = 1000;

/** A light that only follows daylight cannot tell when the room is empty, so it keeps its level. */
function removeTimeouts({ group, isLitInStandby }: SensorControl): SensorSettings {
  return {
    ...group,
    occupancyTimeoutS: MAX_LC_TIME_S,
    dimmedLevel: group.turnOnLevel,
    dimmedDurationS: MAX_LC_TIME_S,
    vacancyLevel: isLitInStandby ? group.turnOnLevel : 0,
  };
}

/** The level of the light in an empty room, and after an off command to its controller. */
export function getStandbyLevel(sensorControl: SensorControl): number {
  const { group, hasMotionInput, holdLevels } = sensorControl;
  if (holdLevels) return holdLevels.standbyLevel;
  return getStageLevels(hasMotionInput ? group : removeTimeouts(sensorControl)).vacant;
}

/** Plans the controller's levels and times. A lux target precedes the lightness that applies it. */
function planLcProperties(plan: DevicePlan, sensorControl: SensorControl): void {
  const { group, hasMotionInput, isLitInStandby, targetLux } = sensorControl;
  const settings = hasMotionInput ? group : removeTimeouts(sensorControl);
  const levels = getStageLevels(settings);
  const setProperty = (property: LcProperty, value: number): void =>
    plan.add({ kind: 'lcProperty', property, value });
  const setStage = (stage: 'run' | 'prolong', level: number): void => {
    const planned = planLcLevel(level, targetLux, getMinLevel(group));
    setProperty(`${stage}Lux`, planned.lux);
    setProperty(`${stage}Level`, planned.level);
  };

  if (targetLux !== null) {
    const { id, calibration } = sensorControl.daylightGroup;
    for (const [name, value] of listRegulatorCoefficients(targetLux, calibration?.rowShares?.[id]))
      setProperty(name, value);
  }

  const timeoutMs = settings.occupancyTimeoutS * 1000;
  const dimmedMs = settings.dimmedDurationS * 1000;
  const fadeOffMs = group.fadeOffS === undefined ? undefined : group.fadeOffS * 1000;
  if (plan.countsTimeoutInProlong) {
    // Prolong comes first, since an occupied room moves there as soon as Run is short.
    setProperty('prolongTimeMs', timeoutMs);
    setStage('prolong', levels.occupied);
    setProperty('runTimeMs', SHORT_RUN_MS);
    setStage('run', levels.occupied);
    setProperty('fadeProlongMs', SHORT_RUN_MS);
  } else {
    setProperty('runTimeMs', timeoutMs);
    setStage('run', levels.occupied);
    setProperty('prolongTimeMs', dimmedMs);
    // The controller fades to the Prolong level even when it stays there for no time. On the way
    // to off, and without a chosen fade time, that is unnoticeable, so two messages are saved.
    if (dimmedMs > 0) {
      setStage('prolong', levels.dimmed);
    } else if (fadeOffMs !== undefined) {
      setProperty('fadeProlongMs', 0);
      setStage('prolong', levels.occupied);
    } else if (levels.vacant > 0 || sensorControl.receivesLux) {
      setStage('prolong', levels.vacant);
    }
  }

  const fadeOnS = getFadeOnS({ ...group, fadesOut: plan.countsTimeoutInProlong });
  if (fadeOnS !== undefined) setProperty('fadeOnMs', fadeOnS * 1000);
  if (fadeOffMs !== undefined) setProperty('fadeStandbyManualMs', fadeOffMs);
  const lastFadeMs = plan.countsTimeoutInProlong && dimmedMs > 0 ? dimmedMs : fadeOffMs;
  if (hasMotionInput && lastFadeMs !== undefined) setProperty('fadeStandbyAutoMs', lastFadeMs);

  const standby = planLcLevel(levels.vacant, targetLux, getMinLevel(group));
  if (targetLux !== null) setProperty('standbyLux', standby.lux);
  setProperty('standbyLevel', standby.level);

  // The level then lasts 14 h, or 9 h with a short Run, and the last fade takes hours.
  if (!hasMotionInput && !isLitInStandby) {
    plan.needsButtonToLeaveStandby = true;
    setProperty('fadeProlongMs', MAX_LC_TIME_S * 1000);
    setProperty('fadeStandbyAutoMs', MAX_LC_TIME_S * 1000);
  }
}

function planHoldProperties(plan: DevicePlan, levels: HoldLevels, timeoutS: number): void {
  plan.holdLevels = levels;
  addProperties(plan, getHoldProperties(levels, timeoutS));
}

function addProperties(plan: DevicePlan, properties: LcProperties): void {
  for (const [property, value] of listLcProperties(properties)) {
    plan.add({ kind: 'lcProperty', property, value });
  }
}

function planTrims(plan: DevicePlan, device: Device, group: Group): void {
  const rangeAddress = findModelAddress(device, ModelId.lightnessSetupServer);
  const minLevel = getMinLevel(group);
  if (rangeAddress === undefined || (minLevel === 1 && group.highEndTrim === 100)) return;
  plan.bind(rangeAddress, ModelId.lightnessSetupServer);
  if (group.highEndTrim < 100) plan.add({ kind: 'trim', value: group.highEndTrim });
  if (minLevel > 1) plan.add({ kind: 'lowTrim', value: minLevel });
}

/**
 * Plans the trims, the power-up state and the Light LC controller of a fixture. A recall in Run only restarts the
 * timeout, and one in Prolong starts a fade, so a light counts its timeout in Prolong if a lit scene
 * gives it a level.
 */
export function planLightControl(
  plan: DevicePlan,
  index: ZoneIndex,
  device: Device,
  { hasSceneLevel }: { hasSceneLevel: boolean },
): void {
  const sensorControl = findSensorControl(index, device);
  const room = sensorControl?.group ?? findPrimaryGroup(index.data, device);
  if (room) {
    planTrims(plan, device, room);
    planPowerUp(plan, index, device, room);
  }

  const lcAddress = findModelAddress(device, ModelId.lcServer);
  if (lcAddress === undefined) return;
  plan.bind(lcAddress, ModelId.lcServer);
  plan.add({ kind: 'lcMode', value: sensorControl !== undefined });
  if (!sensorControl) return;

  // Manual dimming ends LC mode.
  plan.markVolatile({ kind: 'lcMode' });
  plan.bind(lcAddress, ModelId.lcSetupServer);
  const { group, holdLevels } = sensorControl;
  const hasPhotocell = group.duskToDawn?.method === 'lightSensor';
  plan.countsTimeoutInProlong = !hasPhotocell && (hasSceneLevel || holdLevels !== null);
  if (holdLevels) planHoldProperties(plan, holdLevels, group.occupancyTimeoutS);
  else if (hasPhotocell) addProperties(plan, getPhotocellProperties(group));
  else planLcProperties(plan, sensorControl);
  const isAutomaticOn = group.turnOnMode === 'automatic' && !device.disableMotion;
  plan.add({ kind: 'occupancyMode', value: isAutomaticOn });
}
