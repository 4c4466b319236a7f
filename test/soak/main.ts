// npm run test:soak -- [--seeds N] [--first-seed K] [--processes P]
import { fork } from 'node:child_process';
import { once, setMaxListeners } from 'node:events';
import { parseArgs } from 'node:util';

import { runSeed } from './runSeed';
import { formatError } from './SoakSite';

const PROGRESS_INTERVAL = 25;

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} must be 1 or more, got "${text}"`);
  return Number(text);
}

/** Prints the trace of each failing seed, and returns whether all passed. */
async function runSeeds(firstSeed: number, seedCount: number): Promise<boolean> {
  const rejections: string[] = [];
  process.on('unhandledRejection', (error) => {
    rejections.push(`Unhandled rejection: ${formatError(error)}`);
  });
  // Concurrent requests share an AbortSignal, for which Node's default limit of 10 prints warnings.
  setMaxListeners(100);
  let failedCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const { failures, trace } = await runSeed(seed);
    const lines = [...failures, ...rejections.splice(0)].map((text) => `Seed ${seed}: ${text}`);
    if (lines.length > 0) {
      failedCount += 1;
      console.log([`Trace of seed ${seed}`, ...trace, ...lines, ''].join('\n'));
    }
    const doneCount = seed - firstSeed + 1;
    if (doneCount === seedCount || doneCount % PROGRESS_INTERVAL === 0) {
      const { user, system } = process.cpuUsage();
      const cpuS = ((user + system) / 1e6 / doneCount).toFixed(2);
      console.log(
        `Seeds ${firstSeed} to ${seed}: ${failedCount} failed, ${cpuS} s of CPU per seed`,
      );
    }
  }
  return failedCount === 0;
}

async function runInProcesses(
  firstSeed: number,
  seedCount: number,
  processCount: number,
): Promise<boolean> {
  const shareSize = Math.ceil(seedCount / processCount);
  const exits = [];
  for (let offset = 0; offset < seedCount; offset += shareSize) {
    const count = Math.min(shareSize, seedCount - offset);
    const args = [`--first-seed=${firstSeed + offset}`, `--seeds=${count}`];
    exits.push(once(fork(process.argv[1] ?? '', args), 'exit'));
  }
  return (await Promise.all(exits)).every(([exitCode]) => exitCode === 0);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '100' },
      'first-seed': { type: 'string', default: '1' },
      processes: { type: 'string', default: '1' },
    },
  });
  const seedCount = parseCount('seeds', values.seeds);
  const firstSeed = parseCount('first-seed', values['first-seed']);
  const processCount = parseCount('processes', values.processes);
  const hasPassed =
    processCount === 1
      ? await runSeeds(firstSeed, seedCount)
      : await runInProcesses(firstSeed, seedCount, processCount);
  process.exitCode = hasPassed ? 0 : 1;
}

void main();
