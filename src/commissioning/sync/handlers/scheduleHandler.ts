import type { WeeklyAction } from '../../../domain/programs/lightProgram';
import { isPhotocellReturn } from '../../../domain/programs/outdoorProgram';
import { convertToWeeklyAction } from '../../../domain/programs/scheduleEntry';
import { getSettingKey, type SettingSubject } from '../../../domain/settings/setting';
import { MeshError } from '../../../mesh/errors';
import {
  ANY_DAY,
  ANY_YEAR,
  EVERY_MONTH,
  type ScheduleEntry,
} from '../../../mesh/tables/sceneAndTime';
import { assertValue, type DeviceLink, narrowToElement } from '../../clients/deviceLink';
import { schedulerClient } from '../../clients/schedulerClient';
import { setLightClock } from '../../time/setClocks';
import type { SettingHandler } from './settingHandler';

const ENTRY_COUNT = 16;
const LAST_YEAR = 99;

export const scheduleHandler: SettingHandler<'schedule'> = {
  phase: 'schedule',

  /** Some firmware arms an entry only when it is written, so Time Set precedes the entries. */
  async writeBatch(link, batch) {
    await setLightClock(link);
    const entries = await schedulerClient.getEntries(link);
    const keysByIndex = new Map(entries.map((entry) => [entry.index, getEntryKey(entry)]));
    for (const setting of batch.settings) {
      if (!batch.canContinue()) return;
      batch.markStarted(setting);
      const key = getSettingKey(setting);
      const indexes = listIndexesInProbeOrder(key);
      // Never takes an index that holds another action: it may be another phone's.
      const index =
        indexes.find((each) => keysByIndex.get(each) === key) ??
        indexes.find((each) => !keysByIndex.has(each));
      if (index === undefined) throw new MeshError('refused', `No free index for setting ${key}`);
      keysByIndex.set(index, key);
      const entry = await schedulerClient.setEntry(link, createEntry(setting, index));
      assertValue('entry', key, getEntryKey(entry));
      batch.markConfirmed(setting);
    }
  },

  read: async (link, subject) => (await findEntry(link, subject))?.year === ANY_YEAR,

  /**
   * nRF Connect SDK 2.9 runs a cleared entry once more, as a switch-on that ends automatic control.
   * Arming the entry for 2099 first postpones that.
   */
  async undo(deviceLink, subject) {
    const { location } = subject;
    const link = location ? narrowToElement(deviceLink, location.elementAddress) : deviceLink;
    const entry = await findEntry(link, subject);
    if (!entry) return;
    await schedulerClient.setEntry(link, { ...entry, year: LAST_YEAR });
    const cleared = { ...entry, months: 0, weekdays: 0, action: 'none', sceneNumber: 0 } as const;
    assertValue('action', cleared.action, (await schedulerClient.setEntry(link, cleared)).action);
  },

  /**
   * An outdoor room's schedule may have switched LC Mode off, and no dusk or noon follows any more. The
   * Off actions of a regulator's or a vacancy level's reset have no fade, and a recall follows them at once.
   */
  listAffectedByUndo({ plan }, entry) {
    if (!plan.isAutomatic || plan.holdLevels) return [];
    const isDawn = entry.action === 'off' && entry.fadeS > 0;
    return isDawn || isPhotocellReturn(entry) ? [{ kind: 'lcMode' }] : [];
  },
};

function createEntry(
  {
    secondOfDay,
    weekdays,
    months = EVERY_MONTH,
    dayOfMonth = ANY_DAY,
    action,
    sceneNumber,
    fadeS,
  }: WeeklyAction,
  index: number,
): ScheduleEntry {
  return {
    index,
    year: ANY_YEAR,
    months,
    day: dayOfMonth,
    hour: Math.floor(secondOfDay / 3600),
    minute: Math.floor(secondOfDay / 60) % 60,
    second: secondOfDay % 60,
    weekdays,
    action,
    transitionMs: fadeS * 1000,
    sceneNumber,
  };
}

function getEntryKey(entry: ScheduleEntry): string {
  const { action } = entry;
  if (action === 'none') return action;
  return getSettingKey({ kind: 'schedule', ...convertToWeeklyAction({ ...entry, action }) });
}

/**
 * Starts at a hash of the key. An entry is then usually found with one read, and two phones that
 * write at the same moment rarely choose the same free index.
 */
function listIndexesInProbeOrder(key: string): number[] {
  const hash = [...key].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return Array.from({ length: ENTRY_COUNT }, (_, offset) => (hash + offset) % ENTRY_COUNT);
}

async function findEntry(
  link: DeviceLink,
  { location, ...subject }: SettingSubject<'schedule'>,
): Promise<ScheduleEntry | undefined> {
  const key = getSettingKey(subject);
  const definedIndexes = await schedulerClient.getDefinedIndexes(link);
  for (const index of location ? [location.index] : listIndexesInProbeOrder(key)) {
    if (!definedIndexes.includes(index)) continue;
    const entry = await schedulerClient.getEntry(link, index);
    // Format 4 stored another app's entry without its months and day.
    const months = location ? (subject.months ?? EVERY_MONTH) : entry.months;
    const day = location ? (subject.dayOfMonth ?? ANY_DAY) : entry.day;
    if (getEntryKey({ ...entry, months, day }) === key) return entry;
  }
  return undefined;
}
