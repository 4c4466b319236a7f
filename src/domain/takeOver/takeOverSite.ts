import { isLight } from '../devices/capabilities';
import type { Device } from '../records/schemas';
import { getRecord, listNodeDevices } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { SettingSet } from '../settings/SettingSet';
import { listConfirmedSettings } from '../settings/settingState';
import type { StoredStatus } from '../settings/storedStatus';
import type { Readings } from './reading';
import type { SiteLinks } from './SiteLinks';
import type { ZoneDraft } from './ZoneDraft';

/** What each step of `proposeTakeOver` works on. */
export interface TakeOverSite {
  /** The zone as it is. */
  original: ZoneData;
  /** The zone with what the steps before have adopted. */
  draft: ZoneDraft;
  /** Of the devices that are taken over. */
  readings: Readings;
  /** As the devices hold them now. */
  links: SiteLinks;
  getStatus(deviceId: string): StoredStatus;
}

/** What the database listed, and what the device has confirmed since. */
function getStoredSettings({ foreignSettings = [], settings }: StoredStatus): SettingSet {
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
  site: Pick<TakeOverSite, 'readings' | 'getStatus'>,
  { id }: Device,
): SettingSet {
  return site.readings.get(id)?.settings ?? getStoredSettings(site.getStatus(id));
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

/** Whether the zone's settings and timers for a group of these `members` are already in use. */
export function hasManagedLight({ original }: TakeOverSite, members: Device[]): boolean {
  return members.some(({ id }) => {
    const device = original.devices.get(id);
    return device !== undefined && isLight(device) && device.node.isManaged;
  });
}

/** The most frequent of `values`, and of equally frequent ones the first. */
export function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}
