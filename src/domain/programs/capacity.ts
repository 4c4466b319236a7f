import type { LightProgram, ProgramSource } from './lightProgram';
import type { CapacityUsage } from './violations';

/** The Scheduler has 16 entries (Mesh Model 1.1, section 5.1.4); known firmware has 16 scenes. */
export const FIXTURE_CAPACITY = 16;

export interface ResourceUsage {
  usedCount: number;
  usage: CapacityUsage;
}

export type ProgramUsage = Record<'scenes' | 'schedule', ResourceUsage>;

export function measureProgram(program: LightProgram): ProgramUsage {
  return { scenes: measureItems(program.scenes), schedule: measureItems(program.entries) };
}

function measureItems(items: { source: ProgramSource }[]): ResourceUsage {
  const usage = { scenes: 0, timers: 0, circadian: 0, nightlyReturn: 0 };
  for (const { source } of items) usage[source]++;
  return { usedCount: items.length, usage };
}
