import { createLightProfile } from '../../domain/planning/lightProfiles';
import {
  getPresentOutput,
  getSceneState,
  type LightState,
  omitStandby,
} from '../../domain/planning/sceneState';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { getCurveValue } from '../../domain/programs/circadianCurve';
import { listLightCurveSteps } from '../../domain/programs/lightCurve';
import { planLightProgram, type ProgramEntry } from '../../domain/programs/lightProgram';
import { getMinuteOfDay, wrapMinuteOfDay } from '../../domain/programs/localTime';
import type { Device } from '../../domain/records/schemas';
import type { PlannedLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';

function getMinuteNow({ zoneClock, clock }: ZoneContext): number {
  return getMinuteOfDay(zoneClock.timeZone, clock.getTimeMs());
}

function getAgeS({ secondOfDay }: ProgramEntry, minuteOfDay: number): number {
  return 60 * wrapMinuteOfDay(minuteOfDay - secondOfDay / 60);
}

/** The entry of the light's curve that was due last; undefined for a light without a curve. */
export function findCurrentCurveEntry(
  context: ZoneContext,
  index: ZoneIndex,
  light: Device,
): ProgramEntry | undefined {
  const minuteOfDay = getMinuteNow(context);
  return planLightProgram(index, createLightProfile(index, light))
    .entries.filter(({ source }) => source === 'circadian')
    .sort((first, second) => getAgeS(first, minuteOfDay) - getAgeS(second, minuteOfDay))[0];
}

/**
 * The state of a light that is in `current`, had it run its curve's current entry. A dark light stays
 * dark. Without a curve, it is where the light's fade has got to, or undefined if there is no fade.
 */
export function findCurveState(
  { context, device, plan }: PlannedLink,
  index: ZoneIndex,
  current: LightState,
): LightState | undefined {
  const nowMs = context.clock.getTimeMs();
  const entry = findCurrentCurveEntry(context, index, device);
  const scene = entry && plan.getValue({ kind: 'scene', sceneNumber: entry.sceneNumber });
  if (!scene) {
    return current.fade && { ...current, ...getPresentOutput(current, nowMs), fade: undefined };
  }

  const minuteOfDay = getMinuteNow(context);
  const target = getSceneState(scene, plan);
  const steps = listLightCurveSteps(index.data, createLightProfile(index, device));
  const value = getCurveValue(steps, minuteOfDay);
  const from = { level: current.isOn ? value.level : 0, cctK: target.cctK && value.cctK };
  const { isAutomatic, lcLevels } = target;
  const state = { ...from, isAutomatic, isOn: current.isOn, lcLevels: omitStandby(lcLevels) };
  const endMs = nowMs + 1000 * (entry.fadeS - getAgeS(entry, minuteOfDay));
  if (endMs <= nowMs) return state;
  const level = current.isOn && !isAutomatic ? target.level : from.level;
  return { ...state, level, cctK: target.cctK, fade: { from, startMs: nowMs, endMs } };
}
