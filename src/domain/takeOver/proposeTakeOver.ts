import { groupBy } from '../../runtime/groupBy';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { updateNode } from '../edits/nodeEdits';
import { createDevicePlanner } from '../planning/programSettings';
import { createZoneIndex } from '../planning/zoneIndex';
import { deleteRecord } from '../records/references';
import type { Device } from '../records/schemas';
import { listNodeDevices } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import type { Setting, SettingSubject } from '../settings/setting';
import { SettingSet } from '../settings/SettingSet';
import { indexSettingStates, markUnknown, type SettingStates } from '../settings/settingState';
import { adoptButtons } from './adoptButtons';
import { adoptGroups } from './adoptGroups';
import { adoptTimers, comparePrograms, listProgramSubjects } from './adoptPrograms';
import { CHOSEN_FADES } from './adoptOutputSettings';
import { adoptSensorSettings } from './adoptSensorSettings';
import { compareSensorReach, compareSettings } from './compareBehaviour';
import { createNote, mergeNotes, type TakeOverNote } from './notes';
import type { DeviceReading, Readings } from './reading';
import { reviewLinks } from './reviewLinks';
import { SiteLinks } from './SiteLinks';
import {
  getHeldSettings,
  getStoredSettings,
  listTakenDevices,
  type TakeOverEnvironment,
  type TakeOverSite,
} from './takeOverSite';
import { ZoneDraft } from './ZoneDraft';

export interface TakeOverProposal {
  changes: ZoneChange[];
  /** The zone after `changes`, which the IDs in `notes` refer to. */
  data: ZoneData;
  /**
   * For each device that is taken over, what it holds. The sync engine then writes what the plan has
   * otherwise, and undoes what the plan lacks.
   */
  states: Map<string, SettingStates>;
  /** The links that stay, and those that end, also in devices of an earlier take-over. */
  links: Map<string, { kept: Setting[]; removed: SettingSubject[] }>;
  notes: TakeOverNote[];
}

/** Adopts what the zone can express of `allReadings`, and says what becomes of the rest. */
export function* proposeTakeOver(
  original: ZoneData,
  allReadings: Readings,
  environment: TakeOverEnvironment,
): Steps<TakeOverProposal> {
  const site = yield* createSite(original, allReadings, environment);
  const skipped = [...allReadings.values()].filter(({ device }) => !site.readings.has(device.id));
  const groupNotes = yield* adoptGroups(site);
  const buttonNotes = adoptButtons(site);
  yield;
  const sensorNotes = adoptSensorSettings(site);
  yield* adoptTimers(site);

  const { data, changes } = site.draft;
  const index = createZoneIndex(data);
  const planDevice = createDevicePlanner(index);
  const devices = [...data.devices.values()];
  const managedDevices = devices.filter(({ node }) => node.isManaged);
  const plans = new Map(
    yield* mapInSteps(managedDevices, (device) => [device.id, planDevice(device)] as const),
  );
  const getPlan = (device: Device): SettingSet => plans.get(device.id) ?? new SettingSet();
  const { reviews, notes: linkNotes } = yield* reviewLinks(site, getPlan);
  const newLinks = yield* SiteLinks.index(devices, (device) =>
    device.node.isManaged
      ? new SettingSet([
          ...(reviews.get(device.id)?.kept ?? []),
          ...getPlan(device).settings.values(),
        ])
      : getHeldSettings(site, device),
  );

  const states = new Map<string, SettingStates>();
  for (const device of listTakenDevices(site)) {
    const reading = site.readings.get(device.id);
    const removed = reviews.get(device.id)?.removed ?? [];
    if (reading) states.set(device.id, createStates(reading, getPlan(device), removed));
    yield;
  }
  const notes = mergeNotes([
    ...skipped.map(({ device }) => createNote({ kind: 'drivesUnmanaged' }, device)),
    ...groupNotes,
    ...buttonNotes,
    ...sensorNotes,
    ...(yield* compareSettings(site, getPlan)),
    ...(yield* compareSensorReach(site, newLinks)),
    ...(yield* comparePrograms(site, index)),
    ...linkNotes,
  ]);
  return {
    changes: [...manageNodesByGroup(site), ...changes],
    data,
    states,
    links: reviews,
    notes,
  };
}

/**
 * Devices are synced in the order of their first change. A room's links work again only once its
 * lights, sensors and switches are all saved, so these follow each other.
 */
function manageNodesByGroup(site: TakeOverSite): ZoneChange[] {
  const devicesByGroup = groupBy(listTakenDevices(site), ({ groupIds }) => groupIds[0]);
  return [...devicesByGroup.values()]
    .flat()
    .map(({ nodeId }) => updateNode(nodeId, { isManaged: true }));
}

/** Leaves out the nodes that must wait, which may in turn make others wait. */
function* createSite(
  original: ZoneData,
  readings: Readings,
  environment: TakeOverEnvironment,
): Steps<TakeOverSite> {
  const draft = new ZoneDraft(original);
  for (const { device } of readings.values()) draft.apply(manageDevice(original, readings, device));
  const devices = [...draft.data.devices.values()];
  const heldSettings = new Map<string, SettingSet>();
  for (const { id } of devices) {
    heldSettings.set(
      id,
      readings.get(id)?.settings ?? getStoredSettings(environment.getStatus(id)),
    );
    yield;
  }
  const links = yield* SiteLinks.index(devices, (device) =>
    getHeldSettings({ heldSettings }, device),
  );
  const site = { ...environment, original, draft, readings, heldSettings, links };
  const waiting = listTakenDevices(site).filter((device) => drivesUnmanagedLight(site, device));
  if (waiting.length === 0) return site;
  const nodeIds = new Set(waiting.map(({ nodeId }) => nodeId));
  const remaining = [...readings].filter(([, { device }]) => !nodeIds.has(device.nodeId));
  return yield* createSite(original, new Map(remaining), environment);
}

/** Stores what the node said of itself, and keeps the names and groups that the zone has by now. */
function manageDevice(original: ZoneData, readings: Readings, device: Device): ZoneChange[] {
  const { node, ...record } = device;
  const { name, groupIds } = original.devices.get(device.id) ?? device;
  const put = {
    type: 'put',
    collection: 'devices',
    record: { ...record, name, groupIds },
  } as const;
  if (device.outputIndex > 0) return [put];
  const { composition, firmware } = node;
  const surplus = listNodeDevices(original, node.id).filter(({ id }) => !readings.has(id));
  return [
    updateNode(node.id, { composition, firmware, isManaged: true }),
    put,
    ...surplus.flatMap(({ id }) => deleteRecord(original, 'devices', id)),
  ];
}

/** A managed sensor reports to its group's `sensorAddress`, which an unmanaged light may not have. */
function drivesUnmanagedLight({ draft, links }: TakeOverSite, device: Device): boolean {
  const groups = [...draft.data.groups.values()];
  return links
    .listSensorSenders(device, 'motion')
    .filter(({ address }) => !groups.some(({ sensorAddress }) => sensorAddress === address))
    .some((sender) => links.listDrivenLights(sender).some(({ node }) => !node.isManaged));
}

function createStates(reading: DeviceReading, plan: SettingSet, removed: Setting[]): SettingStates {
  // Without a state, an unplanned setting is left as it is.
  const held = [...reading.settings.settings.values()].filter(
    (setting) =>
      plan.has(setting) ||
      (setting.kind === 'lcProperty' && !CHOSEN_FADES.includes(setting.property)) ||
      (setting.kind === 'trim' && setting.value < 100) ||
      (setting.kind === 'lowTrim' && setting.value > 1),
  );
  const confirmed = [...held, ...removed].map(
    (setting) => ({ state: 'confirmed', setting }) as const,
  );
  return markUnknown(indexSettingStates(confirmed), listProgramSubjects(reading));
}
