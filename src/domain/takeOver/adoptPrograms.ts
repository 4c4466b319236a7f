// A stored scene can be read only by recalling it, and a recall also restores the controller settings
// that it was stored with. So no scene is kept, nor a scheduler entry that recalls one.
import { ModelId } from '../../mesh/models';
import { ANY_DAY, ANY_YEAR } from '../../mesh/tables/sceneAndTime';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { findModelAddress, isLight } from '../devices/capabilities';
import { type TimerDraft } from '../edits/timerEdits';
import { createLightProfile, memoizeByProfile } from '../planning/lightProfiles';
import { isReturnAction } from '../planning/nightlyReturn';
import { createZoneIndex, type ZoneIndex } from '../planning/zoneIndex';
import { planLightProgram, type WeeklyAction } from '../programs/lightProgram';
import { listActionFields } from '../programs/mergePrograms';
import { formatTimeOfDay } from '../programs/localTime';
import { limitToMonths } from '../programs/months';
import { convertToWeeklyAction } from '../programs/scheduleEntry';
import { planTimer } from '../programs/timerProgram';
import type { Device, Timer } from '../records/schemas';
import { listRooms } from '../records/selectors';
import { getSettingKey, type SettingSubject } from '../settings/setting';
import { createNote, type TakeOverNote } from './notes';
import type { DeviceReading, HeldEntry } from './reading';
import { isGroupConfigured, listTakenDevices, type TakeOverSite } from './takeOverSite';

/** Creates a group's timer for each on or off entry that all of its lights with a scheduler hold. */
export function* adoptTimers(site: TakeOverSite): Steps<void> {
  const index = createZoneIndex(site.draft.data);
  for (const { id: groupId } of listRooms(index.data)) {
    yield;
    const members = index.membersByGroup.get(groupId) ?? [];
    const lights = members.filter(
      (light) => site.readings.has(light.id) && createLightProfile(index, light).canSchedule,
    );
    const [first] = lights;
    if (!first || isGroupConfigured(site, groupId, members)) continue;
    for (const entry of listEntries(site, first).filter(isWeekly)) {
      for (const action of ['on', 'off'] as const) {
        const draft: TimerDraft = {
          time: formatEntryTime(convertToWeeklyAction(entry)),
          weekdays: entry.weekdays,
          ...limitToMonths(entry.months),
          action,
          groupIds: [groupId],
          enabled: true,
        };
        // Derived, so that two phones that take the group over create one record.
        const id = [groupId, draft.time, draft.weekdays, action, draft.months ?? []]
          .flat()
          .join(':');
        const timer = { ...draft, id };
        const isHeld = (light: Device): boolean =>
          listEntries(site, light).some((each) => isEntryOfTimer(index, light, each, timer));
        const isCovered = (light: Device): boolean =>
          findTimer(index, light, entry) !== undefined ||
          isReturnAction(index.data.zone, convertToWeeklyAction(entry));
        if (!lights.every(isHeld) || lights.every(isCovered)) continue;
        // Unlike `createTimer`, this keeps two opposite timers that the lights already run.
        site.draft.apply([{ type: 'put', collection: 'timers', record: timer }]);
      }
    }
  }
}

/** Compares the scenes and entries that the lights hold with those that they will hold. */
export function* comparePrograms(site: TakeOverSite, index: ZoneIndex): Steps<TakeOverNote[]> {
  const getProgram = memoizeByProfile((profile) => planLightProgram(index, profile));
  const deviceNotes = yield* mapInSteps(listTakenDevices(site), (device) => {
    const program = isLight(device)
      ? getProgram(createLightProfile(index, device))
      : { scenes: [], entries: [] };
    const notes: TakeOverNote[] = [];
    const keptActions: WeeklyAction[] = [];
    for (const entry of listEntries(site, device)) {
      const held = convertToWeeklyAction(entry);
      const timer = findTimer(index, device, entry);
      if (timer) notes.push(createNote({ kind: 'timer', timerId: timer.id }, device));
      if (timer || isReturnAction(index.data.zone, held)) {
        keptActions.push(held);
        continue;
      }
      const time = isWeekly(entry) ? formatEntryTime(held) : null;
      const weekdays = time === null ? 0 : held.weekdays;
      notes.push(createNote({ kind: 'oldTimer', time, weekdays, action: held.action }, device));
    }
    for (const entry of program.entries) {
      const time = formatEntryTime(entry);
      const isKept = keptActions.some((each) => isSameTime(each, entry));
      const { source } = entry;
      const topic = {
        kind: 'newSchedule',
        source,
        time: source === 'circadian' ? null : time,
      } as const;
      if (!isKept) notes.push(createNote(topic, device));
    }
    const hasOldScene = site.readings
      .get(device.id)
      ?.sceneNumbers.some((number) => !keptActions.some((each) => each.sceneNumber === number));
    return hasOldScene ? [createNote({ kind: 'scenes' }, device), ...notes] : notes;
  });
  return deviceNotes.flat();
}

/** Every scene and entry that the device holds. Each is removed, or written anew if it is planned. */
export function listProgramSubjects(reading: DeviceReading): SettingSubject[] {
  const schedulerAddress = findModelAddress(reading.device, ModelId.schedulerServer);
  const keys = new Set<string>();
  const entries = reading.entries.map((entry): SettingSubject => {
    const { elementAddress, index } = entry;
    const subject = { kind: 'schedule', ...convertToWeeklyAction(entry) } as const;
    const key = getSettingKey(subject);
    if (!isWeekly(entry) || elementAddress !== schedulerAddress || keys.has(key)) {
      return { ...subject, location: { elementAddress, index } };
    }
    keys.add(key);
    return subject;
  });
  const scenes = reading.sceneNumbers.map(
    (sceneNumber) => ({ kind: 'scene', sceneNumber }) as const,
  );
  return [...scenes, ...entries];
}

function listEntries({ readings }: TakeOverSite, { id }: Device): HeldEntry[] {
  return readings.get(id)?.entries ?? [];
}

/** In the entry's months. Higher values of `hour`, `minute` and `second` stand for "every" or "a random one". */
function isWeekly({ year, months, day, hour, minute, second, weekdays }: HeldEntry): boolean {
  const isEveryWeek = year === ANY_YEAR && months !== 0 && day === ANY_DAY;
  return isEveryWeek && weekdays !== 0 && hour < 24 && minute < 60 && second < 60;
}

function formatEntryTime({ secondOfDay }: WeeklyAction): string {
  return formatTimeOfDay(Math.floor(secondOfDay / 60));
}

function isSameTime(first: WeeklyAction, second: WeeklyAction): boolean {
  return (
    formatEntryTime(first) === formatEntryTime(second) &&
    first.weekdays === second.weekdays &&
    first.months === second.months
  );
}

function isSameAction(first: WeeklyAction, second: WeeklyAction): boolean {
  return listActionFields(first).join() === listActionFields(second).join();
}

function findTimer(index: ZoneIndex, light: Device, entry: HeldEntry): Timer | undefined {
  return [...index.data.timers.values()].find(
    (timer) => timer.enabled && isEntryOfTimer(index, light, entry, timer),
  );
}

/** True for the scheduler's own on or off action, and for the very entry that this app would write. */
function isEntryOfTimer(index: ZoneIndex, light: Device, entry: HeldEntry, timer: Timer): boolean {
  const held = convertToWeeklyAction(entry);
  if (!isWeekly(entry) || timer.action === 'recall') return false;
  return planTimer(index.data, timer, createLightProfile(index, light)).entries.some(
    (planned) =>
      isSameTime(planned, held) && (held.action === timer.action || isSameAction(planned, held)),
  );
}
