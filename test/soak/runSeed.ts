import { FAULTS, LOSS_RATE, MAX_FAULT_DURATION_MS } from './faults';
import { listViolations } from './invariants';
import { recoverSite } from './recovery';
import { formatError, SoakSite } from './SoakSite';
import { USER_ACTIONS } from './userActions';

const ACTION_COUNT = 24;
const FAULT_PROBABILITY = 0.4;
const MAX_PAUSE_MS = 5000;
/** Longer than any timeout in the app. */
const DRAIN_MS = 60_000;

export interface SoakResult {
  failures: string[];
  trace: string[];
}

function restartKilledApps(site: SoakSite): void {
  for (const phone of site.phones.filter(({ run }) => run.isKilled)) {
    site.record(`${phone.name}: restart`);
    phone.restartIfKilled();
  }
}

async function runActionsWithFaults(site: SoakSite): Promise<void> {
  const { clock, random, phones } = site;
  site.radio.lossRate = LOSS_RATE;
  for (let count = 0; count < ACTION_COUNT; count++) {
    const phone = site.pick(phones);
    if (!phone) return;
    if (site.drawBoolean(FAULT_PROBABILITY)) site.pick(FAULTS)(site, phone);
    site.pick(USER_ACTIONS)(site, phone);
    await clock.advanceTime(random.getInteger(0, MAX_PAUSE_MS));
    restartKilledApps(site);
  }
  await clock.advanceTime(MAX_FAULT_DURATION_MS);
  site.radio.lossRate = 0;
  for (const phone of phones) phone.writeCountUntilKill = Infinity;
  restartKilledApps(site);
}

async function listPendingPromisesAfterClose(site: SoakSite): Promise<string[]> {
  for (const { run } of site.phones) run.app.closeZone();
  await site.clock.advanceTime(DRAIN_MS);
  return site.phones.flatMap((phone) =>
    phone.listPendingPromises().map((label) => `${phone.name} left "${label}" pending`),
  );
}

/** The same seed gives the same run. Unhandled rejections are the caller's to detect. */
export async function runSeed(seed: number): Promise<SoakResult> {
  const site = new SoakSite(seed);
  try {
    await site.setUp();
    await runActionsWithFaults(site);
    await recoverSite(site);
    site.failures.push(...listViolations(site));
    site.failures.push(...(await listPendingPromisesAfterClose(site)));
  } catch (error) {
    site.failures.push(`The run threw ${formatError(error)}`);
  }
  return { failures: site.failures, trace: site.trace };
}
