// When a room's schedule has its lights on, for the screens that show it.
import { listTimerGroupIds } from '../edits/timerEdits';
import { type LightProgram, planLightProgram, type ProgramEntry } from '../programs/lightProgram';
import { listLitSpans, type Switching } from '../programs/litSpans';
import { MINUTES_PER_DAY } from '../programs/localTime';
import { switchesOn } from '../programs/weeklySchedule';
import type { Group, Timer } from '../records/schemas';
import { listRooms } from '../records/selectors';
import { createGroupProfile } from './lightProfiles';
import type { ZoneIndex } from './zoneIndex';

/** Longer than any night that has a sunrise. */
const STUCK_ON_MINUTES = 20 * 60;
/** Any year would do. */
const SAMPLE_YEAR_MS = Date.UTC(2027, 0);
const DAYS_PER_YEAR = 365;

export interface RoomSchedule {
  room: Group;
  switchings: Switching[];
}

/** Without the rooms that go dark after their timeout, whatever a timer did. */
export function listOutdoorSchedules(index: ZoneIndex): RoomSchedule[] {
  const staysLit = ({ id, vacancyLevel }: Group): boolean =>
    vacancyLevel > 0 || !createGroupProfile(index, id).hasMotionInput;
  return listRooms(index.data)
    .filter((room) => room.duskToDawn || (room.roomType === 'outdoor' && staysLit(room)))
    .map((room) => ({ room, switchings: listSwitchings(index, room) }));
}

/**
 * The months that `seasonalTimers.ts` cannot mend, such as those with an on timer and no off timer.
 * Rooms with motion sensors time out, and are left out.
 */
export function listStuckOnMonths(
  index: ZoneIndex,
  timer: Timer,
): { group: Group; months: number }[] {
  const data = { ...index.data, timers: new Map(index.data.timers).set(timer.id, timer) };
  if (![...data.timers.values()].some(({ sun, months }) => sun || months)) return [];
  const monthsBySchedule = new Map<string, number>();
  return listTimerGroupIds(data, timer).flatMap((groupId) => {
    const group = data.groups.get(groupId);
    if (!group || createGroupProfile(index, groupId).hasMotionInput) return [];
    const switchings = listSwitchings({ ...index, data }, group);
    const key = JSON.stringify(switchings);
    const months = monthsBySchedule.get(key) ?? findStuckOnMonths(switchings);
    monthsBySchedule.set(key, months);
    return months === 0 ? [] : { group, months };
  });
}

function findStuckOnMonths(switchings: Switching[]): number {
  const isSeasonal = switchings.some(({ months }) => months !== undefined);
  if (!isSeasonal || switchings.every(({ isOn }) => isOn)) return 0;
  return listLitSpans(switchings, SAMPLE_YEAR_MS, DAYS_PER_YEAR)
    .filter(({ start, end }) => end - start > STUCK_ON_MINUTES)
    .flatMap(({ start, end }) => listSpanMonths(start + MINUTES_PER_DAY / 2, end))
    .reduce((months, monthIndex) => months | (1 << monthIndex), 0);
}

function listSpanMonths(startMinute: number, endMinute: number): number[] {
  const dayCount = Math.ceil((endMinute - startMinute) / MINUTES_PER_DAY);
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    new Date(SAMPLE_YEAR_MS + (startMinute + dayIndex * MINUTES_PER_DAY) * 60_000).getUTCMonth(),
  );
}

function listSwitchings(index: ZoneIndex, group: Group): Switching[] {
  const program = planLightProgram(index, createGroupProfile(index, group.id));
  return program.entries
    .filter(({ source }) => source === 'timers' || source === 'duskToDawn')
    .map((entry) => ({
      minuteOfDay: Math.floor(entry.secondOfDay / 60),
      weekdays: entry.weekdays,
      months: entry.months,
      dayOfMonth: entry.dayOfMonth,
      isOn: isLitAfter(program, entry),
    }));
}

/** Dusk recalls a Standby scene, which has the night level. */
function isLitAfter(program: LightProgram, entry: ProgramEntry): boolean {
  return entry.source === 'timers' ? switchesOn(program, entry) : entry.action !== 'off';
}
