import { listActionFields, type WeeklyAction } from '../../domain/automation/lightProgram';
import { getModelAddress } from '../../domain/capabilities';
import { createSettingKey, parseSettingKey } from '../../domain/settingKeys';
import { MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import type { ScheduleEntry } from '../../mesh/tables/sceneAndTime';
import { assertValue } from '../sync/confirmation';
import type { DeviceLink, SettingKind } from '../sync/settingKind';
import { createTimeSet, createTimeZoneSet } from './meshTime';

const KIND_NAME = 'schedule';
const ENTRY_COUNT = 16;
const ANY_YEAR = 0x64;
const EVERY_MONTH = 0xfff;
const ANY_DAY = 0;
const LAST_YEAR = 99;

type SchedulerLink = Pick<DeviceLink, 'device' | 'request'>;

/** The key holds the whole action and no index, so that it means the same on every phone. */
export function createScheduleKey(action: WeeklyAction): string {
  return createSettingKey(KIND_NAME, ...listActionFields(action));
}

export function isScheduleKey(key: string): boolean {
  return parseSettingKey(key).kindName === KIND_NAME;
}

export function createScheduleKind(): SettingKind {
  /** By device ID, while its entries are being written: the key that each defined index holds. */
  const registers = new Map<string, Map<number, string>>();
  return {
    name: KIND_NAME,
    phase: 'schedule',

    /** Some firmware arms an entry only when it is written, so the time comes first. */
    async prepareWrites(link) {
      const { context, device, request } = link;
      const dst = getModelAddress(device, ModelId.timeSetupServer);
      await request({ ...createTimeSet(context.clock), dst });
      await request({ ...createTimeZoneSet(context.clock), dst });
      const register = new Map<number, string>();
      for (const index of await readDefinedIndexes(link)) {
        const entry = await readEntry(link, index);
        // Telink firmware goes on listing an entry that has been cleared.
        if (entry.action !== 'none') register.set(index, getEntryKey(entry));
      }
      registers.set(device.id, register);
      return () => {
        registers.delete(device.id);
        return Promise.resolve();
      };
    },

    /** Never takes an index that holds another action: it may be another phone's. */
    async write(link, { key, args }) {
      const register = registers.get(link.device.id);
      if (!register) throw new Error(`prepareWrites has not run for device ${link.device.id}`);
      const indexes = listIndexesInProbeOrder(key);
      const index =
        indexes.find((each) => register.get(each) === key) ??
        indexes.find((each) => !register.has(each));
      if (index === undefined) throw new MeshError('refused', `No free index for setting ${key}`);
      register.set(index, key);
      assertValue(key, key, getEntryKey(await writeEntry(link, createEntry(args, index))));
    },

    read: async (link, { key }) => (await findEntry(link, key))?.year === ANY_YEAR,

    /**
     * nRF Connect SDK 2.9 runs a cleared entry once more, as a switch-on that ends automatic control.
     * Arming the entry for 2099 first postpones that.
     */
    async undo(link, { key }) {
      const entry = await findEntry(link, key);
      if (!entry) return;
      await writeEntry(link, { ...entry, year: LAST_YEAR });
      const cleared = { ...entry, months: 0, weekdays: 0, action: 'none', sceneNumber: 0 } as const;
      assertValue(key, cleared.action, (await writeEntry(link, cleared)).action);
    },
  };
}

/** Writes every entry again as it is, also another phone's, so that it is armed for the present time. */
export async function rearmEntries(link: SchedulerLink): Promise<void> {
  for (const index of await readDefinedIndexes(link)) {
    const entry = await readEntry(link, index);
    if (entry.action !== 'none') await writeEntry(link, entry);
  }
}

function createEntry(args: string[], index: number): ScheduleEntry {
  const [secondOfDay = 0, weekdays = 0, , sceneNumber = 0, fadeS = 0] = args.map(Number);
  return {
    index,
    year: ANY_YEAR,
    months: EVERY_MONTH,
    day: ANY_DAY,
    hour: Math.floor(secondOfDay / 3600),
    minute: Math.floor(secondOfDay / 60) % 60,
    second: secondOfDay % 60,
    weekdays,
    action: args[2] as WeeklyAction['action'],
    transitionMs: fadeS * 1000,
    sceneNumber,
  };
}

function getEntryKey(entry: ScheduleEntry): string {
  const { hour, minute, second, weekdays, action, sceneNumber, transitionMs } = entry;
  if (action === 'none') return action;
  const secondOfDay = hour * 3600 + minute * 60 + second;
  const fadeS = transitionMs / 1000;
  return createScheduleKey({ secondOfDay, weekdays, action, sceneNumber, fadeS });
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

async function findEntry(link: DeviceLink, key: string): Promise<ScheduleEntry | undefined> {
  const definedIndexes = await readDefinedIndexes(link);
  for (const index of listIndexesInProbeOrder(key)) {
    if (!definedIndexes.includes(index)) continue;
    const entry = await readEntry(link, index);
    if (getEntryKey(entry) === key) return entry;
  }
  return undefined;
}

async function readDefinedIndexes({ device, request }: SchedulerLink): Promise<number[]> {
  const dst = getModelAddress(device, ModelId.schedulerServer);
  return (await request({ dst, opcode: 'SCHEDULER_GET', params: {} })).params.indexes;
}

async function readEntry(
  { device, request }: SchedulerLink,
  index: number,
): Promise<ScheduleEntry> {
  const dst = getModelAddress(device, ModelId.schedulerServer);
  return (await request({ dst, opcode: 'SCHEDULER_ACTION_GET', params: { index } })).params;
}

async function writeEntry(link: SchedulerLink, params: ScheduleEntry): Promise<ScheduleEntry> {
  const dst = getModelAddress(link.device, ModelId.schedulerSetupServer);
  return (await link.request({ dst, opcode: 'SCHEDULER_ACTION_SET', params })).params;
}
