// The controller of a light that runs from dusk to dawn. `outdoorProgram.ts` has its schedule.
import { hasSensor, isBatteryPowered, isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { getLightCapabilities } from '../devices/lightCapabilities';
import type { Device, DuskToDawn, Group, SensorSettings, Zone } from '../records/schemas';
import type { LcProperties } from '../settings/setting';

/** The lights come on below this illuminance at the light sensor, and go off above it. */
export const DUSK_LUX = 30;

/** Outdoors, only the boost of a room that follows the sun does. */
export function usesMotion({ duskToDawn }: Pick<SensorSettings, 'duskToDawn'>): boolean {
  return !duskToDawn || (duskToDawn.method === 'sun' && duskToDawn.hasMotionBoost);
}

/**
 * The member whose lux reports switch a room that runs by light sensor. A separate sensor comes first,
 * since a luminaire's own may see its lamp. A battery could not carry a report every 10 s.
 */
export function findPhotocell(group: Group, members: Device[]): Device | undefined {
  if (group.duskToDawn?.method !== 'lightSensor') return undefined;
  return members
    .filter((device) => device.groupIds[0] === group.id && hasSensor(device, 'lux'))
    .filter((device) => !isBatteryPowered(device) && !device.switchMode)
    .sort((a, b) => Number(isLight(a)) - Number(isLight(b)) || (a.id < b.id ? -1 : 1))[0];
}

/** Whether the light's controller has a part in `duskToDawn`. Otherwise its scheduler alone switches it. */
export function usesOutdoorController(
  zone: Zone,
  light: Device,
  { method, hasMotionBoost }: DuskToDawn,
  inputs: { hasMotionInput: boolean; hasPhotocell: boolean },
): boolean {
  const { hasRegulator, stopsTimeoutOnCommand } = getFirmwareProfile(light.node);
  if (stopsTimeoutOnCommand) return false;
  if (method === 'lightSensor') return inputs.hasPhotocell && hasRegulator;
  // Only a schedule keeps motion from switching the light on by day.
  const { canSchedule, canStoreScenes } = getLightCapabilities(light);
  const hasSchedule = canSchedule && canStoreScenes && zone.location !== undefined;
  return hasMotionBoost && inputs.hasMotionInput && hasSchedule;
}

/**
 * `settings` as a controller follows them at night: Standby has the night level. The regulator of a
 * light sensor rises to the top of the Lightness Range, so there the trim gives the night level.
 */
export function getNightSettings<Settings extends SensorSettings>(
  settings: Settings,
  { method, nightLevel }: DuskToDawn,
): Settings {
  const night = {
    ...settings,
    vacancyLevel: nightLevel,
    dimmedDurationS: 0,
    afterHours: undefined,
  };
  if (method === 'sun') {
    const turnOnLevel = Math.max(settings.turnOnLevel, nightLevel);
    return { ...night, turnOnMode: 'automatic', turnOnLevel };
  }
  const highEndTrim = Math.min(settings.highEndTrim, nightLevel);
  return { ...night, turnOnMode: 'manual', turnOnLevel: highEndTrim, highEndTrim };
}

/**
 * The sensor does not see the lamp, so the regulator never reaches `DUSK_LUX`, and ends at either
 * limit. It integrates the last report: on within 9 s in the dark, and slowly off near the target.
 */
export function getPhotocellProperties(night: SensorSettings): LcProperties {
  return {
    regulatorKiu: 250,
    regulatorKid: 25,
    regulatorKpu: 0,
    regulatorKpd: 0,
    runTimeMs: night.occupancyTimeoutS * 1000,
    runLux: DUSK_LUX,
    runLevel: night.turnOnLevel,
    prolongTimeMs: 0,
    prolongLux: DUSK_LUX,
    prolongLevel: 0,
    standbyLux: DUSK_LUX,
    standbyLevel: 0,
  };
}
