import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import { findModelAddress } from '../devices/capabilities';
import type { Device, SensorSettings } from '../records/schemas';
import { findPrimaryGroup } from '../records/selectors';
import { getStageLevels } from '../sensorBehaviour';
import { listLcProperties } from '../settings/setting';
import { listRegulatorCoefficients, planLcLevel } from './daylightRegulator';
import type { DevicePlan } from './DevicePlan';
import { getHoldProperties, type HoldLevels } from './holdLevels';
import { findSensorControl, type SensorControl, type ZoneIndex } from './zoneIndex';

/** Just under the largest time that a Light LC property holds (24 bits of milliseconds). */
const MAX_LC_TIME_S = 16_777;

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

/** Plans the controller's levels and times. */
function planLcProperties(plan: DevicePlan, sensorControl: SensorControl): void {
  const { group, hasMotionInput, isLitInStandby, targetLux } = sensorControl;
  const settings = hasMotionInput ? group : removeTimeouts(sensorControl);
  const levels = getStageLevels(settings);
  const setProperty = (property: LcProperty, value: number): void =>
    plan.add({ kind: 'lcProperty', property, value });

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

function planHoldProperties(plan: DevicePlan, levels: HoldLevels, timeoutS: number): void {
  plan.holdLevels = levels;
  for (const [property, value] of listLcProperties(getHoldProperties(levels, timeoutS))) {
    plan.add({ kind: 'lcProperty', property, value });
  }
}

/** Plans the high-end trim and the Light LC controller of a fixture. */
export function planLightControl(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  const highEndTrim = findPrimaryGroup(index.data, device)?.highEndTrim ?? 100;
  const rangeAddress = findModelAddress(device, ModelId.lightnessSetupServer);
  if (highEndTrim < 100 && rangeAddress !== undefined) {
    plan.bind(rangeAddress, ModelId.lightnessSetupServer);
    plan.add({ kind: 'trim', value: highEndTrim });
  }

  const lcAddress = findModelAddress(device, ModelId.lcServer);
  if (lcAddress === undefined) return;
  const sensorControl = findSensorControl(index, device);
  plan.bind(lcAddress, ModelId.lcServer);
  plan.add({ kind: 'lcMode', value: sensorControl !== undefined });
  if (!sensorControl) return;

  // Manual dimming ends LC mode.
  plan.markVolatile({ kind: 'lcMode' });
  plan.bind(lcAddress, ModelId.lcSetupServer);
  const { group, holdLevels } = sensorControl;
  if (holdLevels) planHoldProperties(plan, holdLevels, group.occupancyTimeoutS);
  else planLcProperties(plan, sensorControl);
  const isAutomaticOn = group.turnOnMode === 'automatic' && !device.disableMotion;
  plan.add({ kind: 'occupancyMode', value: isAutomaticOn });
}
