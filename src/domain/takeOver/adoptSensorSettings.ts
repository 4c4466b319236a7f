import type { LcProperty } from '../../mesh/tables/lighting';
import { hasSensor, isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { updateDevice } from '../edits/deviceEdits';
import { updateGroup } from '../edits/groupEdits';
import {
  type Device,
  type Group,
  MAX_OCCUPANCY_TIMEOUT_S,
  MIN_OCCUPANCY_TIMEOUT_S,
  MIN_TRIM,
  type SensorSettings,
} from '../records/schemas';
import { getRecord, indexMembersByGroup, listDeviceGroups } from '../records/selectors';
import type { SettingSet } from '../settings/SettingSet';
import { chooseFades, chooseLowEndTrim, choosePowerUp } from './adoptOutputSettings';
import { normalizeStages } from './normalizeStages';
import { createNote, type TakeOverNote } from './notes';
import {
  findMostFrequent,
  getHeldSettings,
  isGroupConfigured,
  type TakeOverSite,
  wasAutomatic,
} from './takeOverSite';

/** Which lights a device's motion sensor drives. */
type MotionReach = 'group' | 'own' | 'none';

/** Gives each group the settings that most of its lights hold. A group in use keeps its own. */
export function adoptSensorSettings(site: TakeOverSite): TakeOverNote[] {
  const { data } = site.draft;
  const motionLightIds = listSensorDrivenIds(site, 'motion');
  const daylightIds = listDaylightIds(site);
  return [...indexMembersByGroup(data)].flatMap(([groupId, allMembers]) => {
    const members = allMembers.filter(({ groupIds }) => groupIds[0] === groupId);
    const taken = members.filter(({ id }) => site.readings.has(id));
    const lights = taken.filter(isLight);
    const getReach = (device: Device): MotionReach => getMotionReach(site, device, motionLightIds);
    const isDriven = (light: Device): boolean =>
      motionLightIds.has(light.id) || getReach(light) === 'own';
    const drivenLights = lights.filter(
      (light) => isDriven(light) && getHeldSettings(site, light).has({ kind: 'lcMode' }),
    );

    const isAdopted = lights.length > 0 && !isGroupConfigured(site, groupId, members);
    if (isAdopted) {
      const trims = lights.flatMap(
        (light) => getHeldSettings(site, light).getValue({ kind: 'trim' }) ?? [],
      );
      const highEndTrim = Math.max(MIN_TRIM, chooseValue(trims) ?? 100);
      const reaches = members.filter(isLight).map(getReach);
      const mode =
        reaches.includes('own') && !reaches.includes('group') ? 'independent' : 'unified';
      const stages = drivenLights.map((light) =>
        readStages(normalizeStages(getHeldSettings(site, light)), daylightIds.has(light.id)),
      );
      const chosen = {
        ...chooseStages(stages),
        ...chooseFades(site, drivenLights),
        ...chooseLowEndTrim(site, lights),
        ...(drivenLights.length > 0
          ? { powerUp: 'restore' as const }
          : choosePowerUp(site, lights)),
      };
      site.draft.apply([updateGroup(groupId, { highEndTrim, mode, ...chosen })]);
    }

    const group = getRecord(data, 'groups', groupId);
    const hasMotionControl = members.some((member) => isLight(member) && isDriven(member));
    for (const device of taken) {
      const disableMotion = hasMotionControl
        ? isMotionDisabled(group, device, getHeldSettings(site, device), getReach(device))
        : hasSensor(device, 'motion') && !device.switchMode;
      site.draft.apply([updateDevice(device.id, { disableMotion })]);
    }
    if (!isAdopted) return [];
    return [
      ...(drivenLights.length > 0
        ? [createNote({ kind: 'sensorSettings', groupId }, ...drivenLights)]
        : []),
      ...(group.highEndTrim < 100 ? [createNote({ kind: 'trim', groupId }, ...lights)] : []),
    ];
  });
}

/** The lights that are taken over while they hold an illuminance target and get lux reports. */
export function listDaylightIds(site: TakeOverSite): Set<string> {
  const luxLightIds = listSensorDrivenIds(site, 'lux');
  const readings = [...site.readings.values()].filter(
    ({ device, settings }) =>
      (settings.getValue({ kind: 'lcProperty', property: 'runLux' }) ?? 0) > 0 &&
      (luxLightIds.has(device.id) ||
        (hasSensor(device, 'lux') && settings.getValue({ kind: 'lcMode' }) === true)),
  );
  return new Set(readings.map(({ device }) => device.id));
}

export function listSensorDrivenIds(
  { draft, links }: TakeOverSite,
  kind: 'motion' | 'lux',
): Set<string> {
  const senders = [...draft.data.devices.values()].flatMap((device) =>
    links.listSensorSenders(device, kind),
  );
  const sendersByAddress = new Map(senders.map((sender) => [sender.address, sender]));
  const lights = [...sendersByAddress.values()].flatMap((each) => links.listDrivenLights(each));
  return new Set(lights.map(({ id }) => id));
}

/** Some luminaires pass their own sensor's reports to the controller without a publication. */
export function getMotionReach(
  site: TakeOverSite,
  device: Device,
  motionLightIds: Set<string>,
): MotionReach {
  if (!hasSensor(device, 'motion')) return 'none';
  for (const sender of site.links.listSensorSenders(device, 'motion')) {
    const lights = site.links.listDrivenLights(sender);
    if (lights.length === 0) continue;
    const isToGroup = listDeviceGroups(site.draft.data, device).some(
      ({ groupAddress, sensorAddress }) => [groupAddress, sensorAddress].includes(sender.address),
    );
    return !isToGroup && lights.every(({ id }) => id === device.id) ? 'own' : 'group';
  }
  return wasAutomatic(site, device) && !motionLightIds.has(device.id) ? 'own' : 'none';
}

function isMotionDisabled(
  group: Group,
  device: Device,
  settings: SettingSet,
  reach: MotionReach,
): boolean {
  const isSilent = hasSensor(device, 'motion') && !device.switchMode && reach === 'none';
  if (!isLight(device) || settings.getValue({ kind: 'lcMode' }) === undefined) return isSilent;
  const isUnused = isSilent && settings.getValue({ kind: 'lcMode' }) === false;
  if (getFirmwareProfile(device.node).ignoresOccupancyMode) return isUnused;
  if (group.turnOnMode === 'manual') return group.mode === 'unified' && reach === 'own';
  return isUnused || settings.getValue({ kind: 'occupancyMode' }) === false;
}

type Stages = Pick<
  SensorSettings,
  | 'turnOnMode'
  | 'turnOnLevel'
  | 'occupancyTimeoutS'
  | 'dimmedLevel'
  | 'dimmedDurationS'
  | 'vacancyLevel'
>;

/** Under daylight control the levels are only minimums, and the targets give the stages. */
function readStages(settings: SettingSet, followsDaylight: boolean): Stages {
  const getValue = (property: LcProperty): number =>
    settings.getValue({ kind: 'lcProperty', property }) ?? 0;
  const getSeconds = (property: LcProperty, minS: number): number =>
    Math.min(MAX_OCCUPANCY_TIMEOUT_S, Math.max(minS, Math.round(getValue(property) / 1000)));
  const getLevel = (stage: 'run' | 'prolong' | 'standby'): number => {
    const outputRatio = followsDaylight ? getValue(`${stage}Lux`) / getValue('runLux') : 0;
    const targetLevel = Math.min(100, Math.round(Math.sqrt(outputRatio) * 100));
    return Math.max(getValue(`${stage}Level`), targetLevel);
  };
  return {
    turnOnMode: settings.getValue({ kind: 'occupancyMode' }) ? 'automatic' : 'manual',
    turnOnLevel: Math.max(1, getLevel('run')),
    occupancyTimeoutS: getSeconds('runTimeMs', MIN_OCCUPANCY_TIMEOUT_S),
    dimmedLevel: getLevel('prolong'),
    dimmedDurationS: getSeconds('prolongTimeMs', 0),
    vacancyLevel: getLevel('standby'),
  };
}

/** One light that motion switches on makes the group automatic. The others get `disableMotion`. */
function chooseStages(stages: Stages[]): Partial<Stages> {
  if (stages.length === 0) return {};
  const choose = (field: Exclude<keyof Stages, 'turnOnMode'>): number =>
    chooseValue(stages.map((each) => each[field])) ?? 0;
  const dimmedDurationS = choose('dimmedDurationS');
  return {
    turnOnMode: stages.some((each) => each.turnOnMode === 'automatic') ? 'automatic' : 'manual',
    turnOnLevel: choose('turnOnLevel'),
    occupancyTimeoutS: choose('occupancyTimeoutS'),
    dimmedDurationS,
    ...(dimmedDurationS > 0 && { dimmedLevel: choose('dimmedLevel') }),
    vacancyLevel: choose('vacancyLevel'),
  };
}

/** Of equally frequent values the highest, which darkens no room sooner. */
function chooseValue(values: number[]): number | undefined {
  return findMostFrequent([...values].sort((first, second) => second - first));
}
