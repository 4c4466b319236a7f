import { createLightProfile } from '../../domain/planning/lightProfiles';
import { getSceneState, type LightState } from '../../domain/planning/sceneState';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { getCurveValue } from '../../domain/programs/circadianCurve';
import {
  listLightCurveSteps,
  planLightProgram,
  type ProgramEntry,
} from '../../domain/programs/lightProgram';
import { getMinuteOfDay, wrapMinuteOfDay } from '../../domain/programs/localTime';
import type { Device } from '../../domain/records/schemas';
import { type LcProperties, listLcProperties } from '../../domain/settings/setting';
import type { PlannedLink } from '../clients/deviceLink';
import { lightClient } from '../clients/lightClient';
import type { ZoneContext } from '../zoneContext';
import { applyLightState, readLightState } from './lightState';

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
  return planLightProgram(index.data, createLightProfile(index, light))
    .entries.filter(({ source }) => source === 'circadian')
    .sort((first, second) => getAgeS(first, minuteOfDay) - getAgeS(second, minuteOfDay))[0];
}

/** Starts what the light would be doing had it run its curve's current entry. A dark light stays dark. */
export async function followCurve(link: PlannedLink, index: ZoneIndex): Promise<void> {
  const { context, device, plan } = link;
  const minuteOfDay = getMinuteNow(context);
  const entry = findCurrentCurveEntry(context, index, device);
  const scene = entry && plan.getValue({ kind: 'scene', sceneNumber: entry.sceneNumber });
  if (!scene) return;

  const target = getSceneState(scene, plan);
  const steps = listLightCurveSteps(index.data, createLightProfile(index, device));
  const value = getCurveValue(steps, minuteOfDay);
  const current = await readLightState(link);
  await applyLightState(link, current, {
    isAutomatic: target.isAutomatic,
    isOn: current.isOn,
    level: current.isOn ? value.level : 0,
    cctK: target.cctK && value.cctK,
    lcLevels: omitStandby(target.lcLevels),
  });
  const remainingMs = 1000 * (entry.fadeS - getAgeS(entry, minuteOfDay));
  if (remainingMs > 0) await startFade(link, target, current.isOn, remainingMs);
}

/** An off timer may have set the Standby level to 0. */
function omitStandby(lcLevels: LcProperties): LcProperties {
  const entries = listLcProperties(lcLevels).filter(([name]) => !name.startsWith('standby'));
  return Object.fromEntries(entries);
}

async function startFade(
  link: PlannedLink,
  { isAutomatic, level, cctK }: LightState,
  isOn: boolean,
  transitionMs: number,
): Promise<void> {
  if (!isAutomatic)
    await lightClient.setOutput(link, { level: isOn ? level : 0, cctK }, transitionMs);
  else if (cctK !== null) await lightClient.setTemperature(link, cctK, transitionMs);
}
