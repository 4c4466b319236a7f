// What an outdoor room's lights can do of its settings, in the words of the screens and the report.
import { formatCount } from '../labels';
import { holdsScenes } from '../programs/hiddenScenes';
import type { LightProfile } from '../programs/lightProgram';
import { planSunSchedule } from '../programs/sunTimes';
import type { Device, DuskToDawn, Group, SensorSettings, Zone } from '../records/schemas';
import { listRooms } from '../records/selectors';
import { applyTrims, formatDuration } from '../sensorBehaviour';
import { DUSK_LUX, usesMotion } from './duskToDawn';
import { createLightProfile, listOwnLights } from './lightProfiles';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

export interface OutdoorAssessment {
  /** Why some lights do not run from dusk to dawn. Null if all do. */
  failure: string | null;
  /** False if none does. */
  isRunning: boolean;
  /** What the lights that run cannot do of the settings. */
  limitations: string[];
  /** Set while some lights have not been seen to follow the light sensor. */
  uncheckedNote: string | null;
  /** Whether motion brightens any light. */
  hasBoost: boolean;
}

/** A room without lights is taken to get ones that can do everything. */
export function assessOutdoorRoom(
  index: ZoneIndex,
  room: Group,
  duskToDawn: DuskToDawn,
): OutdoorAssessment {
  const lights = listOwnLights(index, room.id)
    .filter(({ node }) => node.composition !== null)
    .map((light) => createLightProfile(index, light));
  const isBySun = duskToDawn.method === 'sun';
  const missingInput = findMissingInput(index, room, lights.length > 0);
  if (missingInput)
    return {
      failure: missingInput,
      isRunning: false,
      limitations: [],
      uncheckedNote: null,
      hasBoost: false,
    };

  const running = lights.filter((light) => (isBySun ? light.canSchedule : light.isAutomatic));
  const failedCount = lights.length - running.length;
  const cause = isBySun ? 'keep time' : 'follow a light sensor';
  const needsBoost = usesMotion(room);
  return {
    failure:
      failedCount === 0
        ? null
        : `${formatCount(failedCount, 'light')} can’t ${cause}, and won’t switch at dusk or dawn.`,
    isRunning: running.length > 0 || lights.length === 0,
    limitations: [
      ...(isBySun ? listLevelLimitations(running) : []),
      ...(needsBoost ? listBoostLimitations(index, room, running) : []),
    ],
    uncheckedNote: describeUncheckedLights(index, room),
    hasBoost: needsBoost && (lights.length === 0 || running.some((light) => light.hasMotionInput)),
  };
}

/** Whether the light runs by light sensor, and its regulator is only assumed from its models. */
export function needsRegulatorCheck(index: ZoneIndex, light: Device): boolean {
  return (
    light.node.observedProfile?.hasRegulator === undefined &&
    findSensorControl(index, light)?.group.duskToDawn?.method === 'lightSensor'
  );
}

function describeUncheckedLights(index: ZoneIndex, room: Group): string | null {
  const count = listOwnLights(index, room.id).filter((light) =>
    needsRegulatorCheck(index, light),
  ).length;
  return count === 0
    ? null
    : `Following the light sensor is not yet checked in ${formatCount(count, 'light')}. The app checks when it connects, unless an off timer or a manual change holds.`;
}

/** Leaves out a room in which no light can follow `method`. */
export function listOutdoorRooms(index: ZoneIndex, method: DuskToDawn['method']): Group[] {
  return listRooms(index.data).filter(
    (room) =>
      room.duskToDawn?.method === method &&
      assessOutdoorRoom(index, room, room.duskToDawn).isRunning,
  );
}

function findMissingInput(index: ZoneIndex, room: Group, hasLights: boolean): string | null {
  if (room.duskToDawn?.method === 'sun') {
    return index.data.zone.location
      ? null
      : 'The lights can’t follow the sun until the zone has a location.';
  }
  const lacksSensor = hasLights && index.sensorsByGroup.get(room.id)?.photocellId === undefined;
  return lacksSensor
    ? 'No mains-powered light sensor is in this group, so nothing switches its lights.'
    : null;
}

function listLevelLimitations(lights: LightProfile[]): string[] {
  const count = lights.filter((light) => !light.canDim || !holdsScenes(light)).length;
  return count === 0
    ? []
    : [
        `${formatCount(count, 'light')} can’t store a night level, and will only switch on and off.`,
      ];
}

/** The boost is optional, so a room without any motion sensor has no limitation. */
function listBoostLimitations(index: ZoneIndex, room: Group, lights: LightProfile[]): string[] {
  const count = lights.filter((light) => !light.hasMotionInput).length;
  if (count === 0 || !index.sensorsByGroup.get(room.id)?.hasMotionSource) return [];
  return [
    `${formatCount(count, 'light')} can’t brighten with motion, and will stay at the night level.`,
  ];
}

/** The larger of the errors at dusk and at dawn. Null for a zone without a location. */
function getSunErrorMinutes(zone: Zone): number | null {
  const dusk = planSunSchedule(zone, { event: 'sunset' });
  const dawn = planSunSchedule(zone, { event: 'sunrise' });
  return dusk && dawn && Math.max(dusk.errorMinutes, dawn.errorMinutes);
}

export function describeDuskToDawn(
  settings: SensorSettings,
  { method, nightLevel }: DuskToDawn,
  hasBoost: boolean,
): string {
  const level = applyTrims(nightLevel, settings);
  if (method === 'lightSensor') {
    return `Lights are on at ${level}% while the light sensor reads under ${DUSK_LUX} lux.`;
  }
  const night = `Lights are on at ${level}% from sunset to sunrise.`;
  const boostLevel = applyTrims(settings.turnOnLevel, settings);
  if (!hasBoost || boostLevel <= level) return night;
  return `${night} Motion raises them to ${boostLevel}% for ${formatDuration(settings.occupancyTimeoutS)}, and is ignored by day.`;
}

/** What the method itself cannot do. */
export function describeMethodLimits(zone: Zone, method: DuskToDawn['method']): string {
  if (method === 'lightSensor') {
    return 'The sensor must not see the lamps: cover it to check that they come on. Motion can’t brighten them, and the night level is also their highest. A dead sensor leaves them on. So does a power cut, until noon, or until a phone connects if the whole zone lost power.';
  }
  const errorMinutes = getSunErrorMinutes(zone);
  const error =
    errorMinutes === null ? '' : `, so they can be up to ${errorMinutes} min early or late`;
  return `The lights hold a few times for the whole year${error}. They don’t notice dark weather, and after a power cut of the whole zone they wait for a phone.`;
}
