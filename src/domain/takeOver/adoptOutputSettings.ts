import type { LcProperty } from '../../mesh/tables/lighting';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import {
  type Device,
  FADE_STEP_S,
  MAX_FADE_S,
  MAX_LOW_END_TRIM,
  type SensorSettings,
} from '../records/schemas';
import { USUAL_FADE_MS } from '../sensorBehaviour';
import { findMostFrequent, getHeldSettings, type TakeOverSite } from './takeOverSite';

/** The properties that `fadeOnS` and `fadeOffS` set. A plan without them leaves them alone. */
export const CHOSEN_FADES: LcProperty[] = ['fadeOnMs', 'fadeStandbyManualMs'];

/** The fade times of most of the sensor-driven `lights`, unless they are the usual ones. */
export function chooseFades(site: TakeOverSite, lights: Device[]): Partial<SensorSettings> {
  const held = lights
    .filter(({ node }) => !getFirmwareProfile(node).stallsWithoutLevelChange)
    .map((light) => getHeldSettings(site, light));
  const [onMs = USUAL_FADE_MS, offMs = USUAL_FADE_MS] = CHOSEN_FADES.map((property) =>
    findMostFrequent(held.flatMap((each) => each.getValue({ kind: 'lcProperty', property }) ?? [])),
  );
  if (onMs === USUAL_FADE_MS && offMs === USUAL_FADE_MS) return {};
  const convertToS = (timeMs: number): number =>
    Math.min(MAX_FADE_S, Math.round(timeMs / 1000 / FADE_STEP_S) * FADE_STEP_S);
  return { fadeOnS: convertToS(onMs), fadeOffS: convertToS(offMs) };
}

export function chooseLowEndTrim(site: TakeOverSite, lights: Device[]): Partial<SensorSettings> {
  const level = findMostFrequent(
    lights.flatMap((light) => getHeldSettings(site, light).getValue({ kind: 'lowTrim' }) ?? []),
  );
  return level && level > 1 ? { lowEndTrim: Math.min(level, MAX_LOW_END_TRIM) } : {};
}

export function choosePowerUp(site: TakeOverSite, lights: Device[]): Partial<SensorSettings> {
  const values = lights.flatMap(
    (light) => getHeldSettings(site, light).getValue({ kind: 'powerUp' }) ?? [],
  );
  return values.length === 0 ? {} : { powerUp: findMostFrequent(values) };
}
