import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import type { ScheduleEntry } from '../../../../src/mesh/tables/sceneAndTime';
import type { SimulatedOutput } from '../SimulatedOutput';
import type { ModelBehaviour } from './behaviour';
import { switchLight } from './lightServers';
import { recallScene } from './sceneServers';

const SCHEDULE_TIMER = 'schedule';
const ENTRY_COUNT = 16;
const ANY_YEAR = 0x64;
const ANY_DAY = 0;
const DAY_MS = 86_400_000;
/** An entry that is not due within this many days is never run. */
const SEARCH_DAY_COUNT = 367;

function matchesDate(output: SimulatedOutput, entry: ScheduleEntry, date: Date): boolean {
  const weekdays = entry.weekdays === 0 && output.isTelink ? 0x7f : entry.weekdays;
  return (
    (entry.year === ANY_YEAR || entry.year === date.getUTCFullYear() % 100) &&
    (entry.months & (1 << date.getUTCMonth())) !== 0 &&
    (entry.day === ANY_DAY || entry.day === date.getUTCDate()) &&
    (weekdays & (1 << ((date.getUTCDay() + 6) % 7))) !== 0
  );
}

/** The first local time after `afterMs` at which the entry is due. It needs a fixed time of day. */
function findNextRunMs(output: SimulatedOutput, entry: ScheduleEntry, afterMs: number): number {
  const { action, hour, minute, second } = entry;
  if (action === 'none' || hour > 23 || minute > 59 || second > 59) return Infinity;
  const todayMs = afterMs - (afterMs % DAY_MS) + ((hour * 60 + minute) * 60 + second) * 1000;
  for (let dayIndex = 0; dayIndex < SEARCH_DAY_COUNT; dayIndex += 1) {
    const runMs = todayMs + dayIndex * DAY_MS;
    if (runMs > afterMs && matchesDate(output, entry, new Date(runMs))) return runMs;
  }
  return Infinity;
}

function runEntry(output: SimulatedOutput, entry: ScheduleEntry): void {
  const { index, action, sceneNumber, transitionMs } = entry;
  delete output.state.staleEntries[index];
  // Telink runs every entry on the primary element.
  const targets = output.isTelink
    ? [output.node.output]
    : output.listCoveredOutputs(ModelId.schedulerServer);
  for (const target of targets) {
    if (action !== 'recall') switchLight(target, action === 'on', transitionMs);
    else if (target.hasModel(ModelId.sceneServer)) recallScene(target, sceneNumber, transitionMs);
  }
}

/** Sets the timer for the next due entries. No entry runs while the node has no time. */
export function startScheduleTimer(output: SimulatedOutput): void {
  const { schedule, staleEntries, armedIndexes } = output.state;
  const { time } = output.node.state;
  output.timers.clear(SCHEDULE_TIMER);
  if (time === null) return;

  // Telink takes TAI for UTC, so its entries run early.
  const taiErrorMs = output.isTelink ? time.taiUtcDeltaS * 1000 : 0;
  const localOffsetMs = time.errorMs + taiErrorMs + time.utcOffsetMinutes * 60_000;
  const localTimeMs = output.clock.getTimeMs() + localOffsetMs;
  const armedEntries = Object.values({ ...schedule, ...staleEntries }).filter(
    ({ index }) => !output.node.specification.armsEntriesOnWrite || armedIndexes.includes(index),
  );
  const runs = armedEntries.map((entry) => ({
    entry,
    runMs: findNextRunMs(output, entry, localTimeMs),
  }));
  const nextRunMs = Math.min(...runs.map(({ runMs }) => runMs));
  if (nextRunMs === Infinity) return;

  output.timers.set(SCHEDULE_TIMER, Math.ceil(nextRunMs - localOffsetMs), () => {
    for (const { entry, runMs } of runs) if (runMs === nextRunMs) runEntry(output, entry);
    startScheduleTimer(output);
  });
}

function createActionStatus(output: SimulatedOutput, index: number): AccessMessage {
  const undefinedEntry: ScheduleEntry = {
    index,
    year: 0,
    months: 0,
    day: 0,
    hour: 0,
    minute: 0,
    second: 0,
    weekdays: 0,
    // Telink answers with zeros, which read as an off action.
    action: output.isTelink ? 'off' : 'none',
    transitionMs: 0,
    sceneNumber: 0,
  };
  return {
    opcode: 'SCHEDULER_ACTION_STATUS',
    params: output.state.schedule[index] ?? undefinedEntry,
  };
}

export const schedulerServer: ModelBehaviour = {
  SCHEDULER_GET: (_, { output }) => {
    // Telink goes on listing an entry that has been cleared.
    const indexes = Object.values(output.state.schedule)
      .filter((entry) => entry.action !== 'none' || output.isTelink)
      .map((entry) => entry.index);
    return { opcode: 'SCHEDULER_STATUS', params: { indexes } };
  },
  SCHEDULER_ACTION_GET: ({ index }, { output }) =>
    index < ENTRY_COUNT ? createActionStatus(output, index) : undefined,
};

export const schedulerSetupServer: ModelBehaviour = {
  SCHEDULER_ACTION_SET: (entry, { output }) => {
    if (entry.index >= ENTRY_COUNT || entry.year > ANY_YEAR) return undefined;
    const { schedule, staleEntries, armedIndexes } = output.state;
    const { time } = output.node.state;
    const previous = schedule[entry.index];
    if (entry.action !== 'none') {
      delete staleEntries[entry.index];
    } else if (previous && previous.action !== 'none' && time && !output.isTelink) {
      staleEntries[entry.index] = { ...previous, action: 'on' };
    }
    schedule[entry.index] = entry;
    if (time && !armedIndexes.includes(entry.index)) armedIndexes.push(entry.index);
    startScheduleTimer(output);
    return createActionStatus(output, entry.index);
  },
};
