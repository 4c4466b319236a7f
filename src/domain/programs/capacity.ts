import type { LightProgram, ProgramSource } from './lightProgram';

/** The Scheduler has 16 entries (Mesh Model 1.1, section 5.1.4); known firmware has 16 scenes. */
export const FIXTURE_CAPACITY = 16;

/** What takes up a fixture's scenes or scheduler entries, so that a screen can say what to free. */
export type CapacityUsage = Record<ProgramSource, number>;

export interface ResourceUsage {
  usedCount: number;
  usage: CapacityUsage;
}

export type ProgramUsage = Record<'scenes' | 'schedule', ResourceUsage>;

export function measureProgram(program: LightProgram): ProgramUsage {
  return { scenes: measureItems(program.scenes), schedule: measureItems(program.entries) };
}

/**
 * An edit must leave room for the nightly return, but a deletion, a merge or an older zone need not.
 * The return then gives way to what the user has set up.
 */
export function omitReturnIfFull(program: LightProgram): LightProgram {
  const { scenes, entries } = program;
  if (Math.max(scenes.length, entries.length) <= FIXTURE_CAPACITY) return program;
  return {
    scenes: scenes.filter(({ source }) => source !== 'nightlyReturn'),
    entries: entries.filter(({ source }) => source !== 'nightlyReturn'),
  };
}

function measureItems(items: { source: ProgramSource }[]): ResourceUsage {
  const usage = {
    scenes: 0,
    timers: 0,
    circadian: 0,
    nightlyReturn: 0,
    afterHours: 0,
    duskToDawn: 0,
  };
  for (const { source } of items) usage[source]++;
  return { usedCount: items.length, usage };
}
