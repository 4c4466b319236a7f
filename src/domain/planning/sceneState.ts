import { type LcProperties, listLcProperties, type SceneValue } from '../settings/setting';
import type { DevicePlan } from './DevicePlan';

export interface LightOutput {
  level: number;
  cctK: number | null;
}

/** A linear transition, whose target is the output of its `LightState`. */
export interface LightFade {
  from: LightOutput;
  startMs: number;
  endMs: number;
}

export interface LightState extends LightOutput {
  isAutomatic: boolean;
  /** Under automatic control, false is Standby. */
  isOn: boolean;
  /** The controller properties to hold; one that is left out is left alone. */
  lcLevels: LcProperties;
  fade?: LightFade;
}

/** The output at `timeMs`, which during a fade is not yet that of `state`. */
export function getPresentOutput({ level, cctK, fade }: LightState, timeMs: number): LightOutput {
  if (!fade || timeMs >= fade.endMs) return { level, cctK };
  const share = Math.max(0, timeMs - fade.startMs) / (fade.endMs - fade.startMs);
  const interpolate = (from: number, to: number): number => Math.round(from + (to - from) * share);
  return {
    level: interpolate(fade.from.level, level),
    cctK: cctK === null ? null : interpolate(fade.from.cctK ?? cctK, cctK),
  };
}

/** In the order of writing: a lux target applies when a fade starts, as at a Set of the lightness. */
const LEVEL_PROPERTIES = [
  'runLux',
  'prolongLux',
  'standbyLux',
  'runLevel',
  'prolongLevel',
  'standbyLevel',
] as const;

/**
 * The planned values of the properties in which one scene differs from another. With after-hours
 * settings, these include the timeout, which comes first since it applies from the next fade.
 */
export function getPlannedLcLevels(plan: DevicePlan): LcProperties {
  const levels: LcProperties = {};
  if (plan.afterHours) levels.prolongTimeMs = plan.getLcProperty('prolongTimeMs');
  for (const property of LEVEL_PROPERTIES) {
    const value = plan.getLcProperty(property);
    if (value) levels[property] = value;
  }
  return levels;
}

/** The state that the light must be in at Scene Store. */
export function getSceneState(
  { mode, level, lux, cctK, controller }: SceneValue,
  plan: DevicePlan,
): LightState {
  if (mode === 'disabled') return { isAutomatic: false, isOn: false, level: 0, cctK, lcLevels: {} };

  const lcLevels = getPlannedLcLevels(plan);
  for (const [property, plannedValue] of listLcProperties(lcLevels)) {
    if (property === 'prolongTimeMs') {
      lcLevels[property] = controller?.properties[property] ?? plannedValue;
      continue;
    }
    const sceneValue = (property.endsWith('Lux') ? lux : level) || plannedValue;
    const isOccupiedStage =
      property.startsWith('run') || (plan.countsTimeoutInProlong && property.startsWith('prolong'));
    // The later stages must not be brighter than the scene.
    lcLevels[property] = isOccupiedStage ? sceneValue : Math.min(sceneValue, plannedValue);
    if (mode === 'darkStandby' && property.startsWith('standby')) lcLevels[property] = 0;
  }
  return { isAutomatic: plan.isAutomatic, isOn: mode === 'on', level, cctK, lcLevels };
}

/** Whether two scenes look the same, whatever controller settings they hold. */
export function hasEqualOutput(first?: SceneValue, second?: SceneValue): boolean {
  const fields = ['mode', 'level', 'lux', 'cctK'] as const;
  return fields.every((field) => first?.[field] === second?.[field]);
}

/** An off timer may have set the Standby level to 0. */
export function omitStandby(lcLevels: LcProperties): LcProperties {
  const entries = listLcProperties(lcLevels).filter(([name]) => !name.startsWith('standby'));
  return Object.fromEntries(entries);
}
