import { formatCount, joinDetails } from '../../domain/labels';
import { formatLevelAndPower } from '../../domain/levels';
import { formatLuxTarget, getSensorLux } from '../../domain/luxTarget';
import { findActiveCalibration } from '../../domain/planning/daylightLimitations';
import { type GroupLuxTarget, listLuxTargets } from '../../domain/planning/luxTargets';
import { getSettingSupport, type SettingSupport } from '../../domain/planning/settingSupport';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { POWER_UP_LABELS, SENSOR_POWER_UP_LABEL } from '../../domain/powerUp';
import type { Group } from '../../domain/records/schemas';
import { isRow } from '../../domain/records/selectors';
import {
  getFadeOnS,
  getMinLevel,
  listSensorStages,
  type SensorBehaviour,
} from '../../domain/sensorBehaviour';
import { html, type Html } from './html';
import { renderName } from './parts';

const STAGE_NAMES = { occupied: 'In use', dimmed: 'Dimmed', vacant: 'Empty' };

/** The levels, trims, fades, power-up state and lux targets of a room, by label. */
export function listSettingDetails(
  index: ZoneIndex,
  room: Group,
  behaviour: SensorBehaviour,
  hasSensors: boolean,
): Record<string, Html[] | string | false> {
  const support = getSettingSupport(index, room);
  const minLevel = getMinLevel(room);
  const luxTargets = listLuxTargets(index.data, room).map((each) => renderLuxTarget(index, each));
  const levels = hasSensors ? renderLevels(behaviour) : [];
  return {
    Levels: levels.length > 0 && levels,
    'High-end trim': room.highEndTrim < 100 && formatLevelAndPower(room.highEndTrim),
    'Low-end trim': support.hasLowEndTrim && minLevel > 1 && formatLevelAndPower(minLevel),
    Fades: support.hasFades && describeFades(behaviour),
    'When power returns': describePowerUp(room, support),
    'Lux target': luxTargets.length > 0 && luxTargets,
  };
}

/** Only the levels that differ from their power. */
function renderLevels(behaviour: SensorBehaviour): Html[] {
  return listSensorStages(behaviour).flatMap(({ kind, level, lux }) =>
    kind === 'fading' || lux !== undefined || level === 0 || level === 100
      ? []
      : html`<div>${STAGE_NAMES[kind]}: ${formatLevelAndPower(level)}</div>`,
  );
}

function describeFades(behaviour: SensorBehaviour): string {
  const fadeOnS = getFadeOnS(behaviour);
  const { fadeOffS } = behaviour;
  return joinDetails(
    fadeOnS !== undefined && `${fadeOnS} s on`,
    fadeOffS !== undefined && `${fadeOffS} s off`,
  );
}

function describePowerUp({ powerUp, duskToDawn }: Group, support: SettingSupport): string | false {
  // `describeMethodLimits` covers it.
  if (duskToDawn?.method === 'lightSensor') return false;
  if (powerUp === undefined || support.powerUp === 'none') return false;
  const count = support.withoutPowerUpCount;
  return joinDetails(
    support.powerUp === 'sensors' ? SENSOR_POWER_UP_LABEL : POWER_UP_LABELS[powerUp],
    count > 0 && `${formatCount(count, 'light')} can’t be set`,
  );
}

function renderLuxTarget(index: ZoneIndex, { group, target, problem }: GroupLuxTarget): Html {
  const calibration = findActiveCalibration(index, group.id);
  const { fullDeskLux } = target;
  const text = joinDetails(
    formatLuxTarget(target),
    fullDeskLux !== undefined && `${fullDeskLux} lux at 100%, as typed`,
    calibration &&
      fullDeskLux !== undefined &&
      `${getSensorLux(target, calibration.targetLux)} lux at the sensor`,
    !calibration && 'only for calibrated lights',
    problem && `not held. ${problem}`,
  );
  return html`<div>${isRow(group) && html`${renderName(group.name)}: `}${text}</div>`;
}
