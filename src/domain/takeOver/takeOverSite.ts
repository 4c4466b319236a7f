import type { RandomSource } from '../../runtime/random';
import { isLight } from '../devices/capabilities';
import type { Device } from '../records/schemas';
import { getRecord, listNodeDevices } from '../records/selectors';
import { isSameValue } from '../records/stamps';
import type { ZoneData } from '../records/zoneData';
import { DEFAULT_SENSOR_SETTINGS } from '../sensorBehaviour';
import { SettingSet } from '../settings/SettingSet';
import { listConfirmedSettings } from '../settings/settingState';
import type { StoredStatus } from '../settings/storedStatus';
import type { Readings } from './reading';
import type { SiteLinks } from './SiteLinks';
import type { ZoneDraft } from './ZoneDraft';

/** What a take-over needs of the phone. */
export interface TakeOverEnvironment {
  installationId: string;
  random: RandomSource;
  timeMs: number;
  getStatus(deviceId: string): StoredStatus;
}

/** What each step of `proposeTakeOver` works on. */
export interface TakeOverSite extends TakeOverEnvironment {
  /** The zone as it is. */
  original: ZoneData;
  /** The zone with what the steps before have adopted. */
  draft: ZoneDraft;
  /** Of the devices that are taken over. */
  readings: Readings;
  /** Of every device, by ID: its reading, else what is stored. */
  heldSettings: ReadonlyMap<string, SettingSet>;
  /** As the devices hold them now. */
  links: SiteLinks;
}

/** What the database listed, and what the device has confirmed since. */
export function getStoredSettings({ foreignSettings = [], settings }: StoredStatus): SettingSet {
  return new SettingSet([...foreignSettings, ...listConfirmedSettings(settings)]);
}

/** The stored settings of all of the node's devices, whose elements a reading may divide anew. */
export function getNodeSettings(
  data: ZoneData,
  nodeId: string,
  getStatus: TakeOverSite['getStatus'],
): SettingSet {
  const sets = listNodeDevices(data, nodeId).map(({ id }) => getStoredSettings(getStatus(id)));
  return new SettingSet(sets.flatMap(({ settings }) => [...settings.values()]));
}

export function getHeldSettings(
  { heldSettings }: Pick<TakeOverSite, 'heldSettings'>,
  { id }: Device,
): SettingSet {
  return heldSettings.get(id) ?? new SettingSet();
}

/** Whether the light's controller is on, or was until a command from this app. */
export function wasAutomatic(site: TakeOverSite, light: Device): boolean {
  return (
    getHeldSettings(site, light).getValue({ kind: 'lcMode' }) === true ||
    site.getStatus(light.id).wasAutomatic === true
  );
}

/** As they are in the draft. */
export function listTakenDevices({ draft, readings }: TakeOverSite): Device[] {
  return [...readings.keys()].map((id) => getRecord(draft.data, 'devices', id));
}

/** Also the devices of an earlier take-over that kept links, which this one may adopt or end. */
export function listReviewedDevices(site: TakeOverSite): Device[] {
  return [...site.draft.data.devices.values()].filter(({ id, node }) => {
    if (!node.isManaged || site.readings.has(id)) return node.isManaged;
    const { foreignSettings = [], foreignSettingsReadAt } = site.getStatus(id);
    return foreignSettingsReadAt !== undefined && foreignSettings.length > 0;
  });
}

/**
 * Whether the zone's settings and timers for the group are in use. They are not where the user has only
 * added lights to a group that the other app has set up.
 */
export function isGroupConfigured(site: TakeOverSite, groupId: string, members: Device[]): boolean {
  const managedLights = members.filter(
    (member) => isLight(member) && member.node.isManaged && !site.readings.has(member.id),
  );
  if (managedLights.length === 0) return false;
  const group = getRecord(site.original, 'groups', groupId);
  const isForeignGroup = members.some(({ id }) =>
    site.readings
      .get(id)
      ?.settings.list('subscription')
      .some(({ address }) => address === group.groupAddress),
  );
  const isEdited = !isSameValue(group, { ...group, ...DEFAULT_SENSOR_SETTINGS, calibration: null });
  const wasAdopted = managedLights.some(
    ({ id }) => site.getStatus(id).foreignSettingsReadAt !== undefined,
  );
  return !isForeignGroup || isEdited || wasAdopted;
}

/** The most frequent of `values`, and of equally frequent ones the first. */
export function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}
