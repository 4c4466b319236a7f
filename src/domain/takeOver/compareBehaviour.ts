import { mapInSteps, type Steps } from '../../runtime/steps';
import type { Device } from '../records/schemas';
import type { SettingSubject } from '../settings/setting';
import type { SettingSet } from '../settings/SettingSet';
import { listDaylightIds } from './adoptSensorSettings';
import { normalizeStages } from './normalizeStages';
import { createNote, type TakeOverNote } from './notes';
import type { SiteLinks } from './SiteLinks';
import { getHeldSettings, listTakenDevices, type TakeOverSite } from './takeOverSite';

const TIMING_SUBJECTS: SettingSubject[] = [
  { kind: 'lcMode' },
  { kind: 'occupancyMode' },
  { kind: 'lcProperty', property: 'runTimeMs' },
  { kind: 'lcProperty', property: 'prolongTimeMs' },
  { kind: 'lcProperty', property: 'fadeOnMs' },
  { kind: 'lcProperty', property: 'fadeStandbyManualMs' },
  { kind: 'powerUp' },
];

const UNPLANNED_VALUES: Partial<Record<SettingSubject['kind'], number>> = { trim: 100, lowTrim: 1 };

/** The settings in which a light's plan differs from what it holds. */
export function* compareSettings(
  site: TakeOverSite,
  getPlan: (device: Device) => SettingSet,
): Steps<TakeOverNote[]> {
  const daylightIds = listDaylightIds(site);
  const deviceNotes = yield* mapInSteps(listTakenDevices(site), (device) => {
    const held = normalizeStages(getHeldSettings(site, device));
    const plan = normalizeStages(getPlan(device));
    const followsDaylight = daylightIds.has(device.id);
    const levelSubjects = followsDaylight ? [] : listLevelSubjects(plan);
    const subjects: SettingSubject[] = [
      { kind: 'trim' },
      { kind: 'lowTrim' },
      ...TIMING_SUBJECTS,
      ...levelSubjects,
    ];
    const notes = subjects.flatMap((setting) => {
      const deviceValue = held.getValue(setting);
      const plannedValue = plan.getValue(setting) ?? UNPLANNED_VALUES[setting.kind];
      if (deviceValue === undefined || plannedValue === undefined) return [];
      const topic = { kind: 'setting', setting, deviceValue, plannedValue } as const;
      return deviceValue === plannedValue ? [] : createNote(topic, device);
    });
    return followsDaylight ? [createNote({ kind: 'daylight' }, device), ...notes] : notes;
  });
  return deviceNotes.flat();
}

function listLevelSubjects(plan: SettingSet): SettingSubject[] {
  const hasDimmedStage =
    (plan.getValue({ kind: 'lcProperty', property: 'prolongTimeMs' }) ?? 0) > 0;
  return (['runLevel', 'prolongLevel', 'standbyLevel'] as const)
    .filter((property) => hasDimmedStage || property !== 'prolongLevel')
    .map((property) => ({ kind: 'lcProperty', property }));
}

/** The devices that start or stop receiving another device's motion reports. */
export function* compareSensorReach(
  site: TakeOverSite,
  newLinks: SiteLinks,
): Steps<TakeOverNote[]> {
  const sensorNotes = yield* mapInSteps([...site.draft.data.devices.values()], (sensor) => {
    const listReceiverIds = (links: SiteLinks): Set<string> => {
      const senders = links.listSensorSenders(sensor, 'motion');
      const receivers = senders.flatMap((sender) => links.listReceivingDevices(sender));
      return new Set(receivers.map(({ id }) => id).filter((id) => id !== sensor.id));
    };
    const before = listReceiverIds(site.links);
    const after = listReceiverIds(newLinks);
    const notes: TakeOverNote[] = [
      { topic: { kind: 'gainedSensor' }, deviceIds: [...after].filter((id) => !before.has(id)) },
      { topic: { kind: 'lostSensor' }, deviceIds: [...before].filter((id) => !after.has(id)) },
    ];
    return notes.filter(({ deviceIds }) => deviceIds.length > 0);
  });
  return sensorNotes.flat();
}
