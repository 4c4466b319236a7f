import { FAULTS, LOSS_RATE, MAX_FAULT_DURATION_MS } from './faults';
import { listViolations } from './invariants';
import { recoverSite } from './recovery';
import { listFalseClaims } from './savedClaims';
import type { SoakPhone } from './SoakPhone';
import { formatError, SoakSite } from './SoakSite';
import { USER_ACTIONS } from './userActions';

const ACTION_COUNT = 32;
const FAULT_PROBABILITY = 0.4;
const MAX_PAUSE_MS = 5000;
const OTHER_PHONE_PROBABILITY = 0.2;
const CHECKS_PER_ACTION = 5;
/** The short ones hit the start of an edit's sync, and the long ones let it finish. */
const MAX_CHECK_INTERVALS_MS = [100, 1000, 5000] as const;
/** Longer than any timeout in the app. */
const DRAIN_MS = 60_000;

export interface SoakResult {
  failures: string[];
  trace: string[];
  checkedClaimCount: number;
}

type RunActions = (site: SoakSite) => Promise<void>;

function restartKilledApps(site: SoakSite): void {
  for (const phone of site.phones.filter(({ run }) => run.isKilled)) {
    site.record(`${phone.name}: restart`);
    phone.restartIfKilled();
  }
}

/** Starts one action on one of `phones`, perhaps with a fault. */
function startAction(site: SoakSite, phones: SoakPhone[]): void {
  const phone = site.pick(phones);
  if (!phone) return;
  if (site.drawBoolean(FAULT_PROBABILITY)) site.pick(FAULTS)(site, phone);
  site.pick(USER_ACTIONS)(site, phone);
}

/**
 * Compares what the first phone calls saved with the nodes, at random moments. No phone can know what
 * another has sent, so the others only edit and exchange files, with Bluetooth off.
 */
async function runActionsOnOnePhone(site: SoakSite): Promise<void> {
  const [installer, ...others] = site.phones;
  if (!installer) return;
  for (const other of others) other.setBluetoothOn(false);
  const falseClaims = new Set<string>();
  for (let count = 0; count < ACTION_COUNT; count++) {
    startAction(site, site.drawBoolean(OTHER_PHONE_PROBABILITY) ? others : [installer]);
    for (let index = 0; index < CHECKS_PER_ACTION; index++) {
      await site.clock.advanceTime(site.random.getInteger(1, site.pick(MAX_CHECK_INTERVALS_MS)));
      if (!installer.run.isKilled) {
        for (const claim of listFalseClaims(site, installer.session)) {
          if (!falseClaims.has(claim)) site.record(`FALSE ${claim}`);
          falseClaims.add(claim);
        }
      }
      restartKilledApps(site);
    }
  }
  site.failures.push(...falseClaims);
  for (const other of others) other.setBluetoothOn(true);
}

async function runActionsOnAllPhones(site: SoakSite): Promise<void> {
  for (let count = 0; count < ACTION_COUNT; count++) {
    startAction(site, site.phones);
    await site.clock.advanceTime(site.random.getInteger(0, MAX_PAUSE_MS));
    restartKilledApps(site);
  }
}

async function runWithFaults(site: SoakSite, runActions: RunActions): Promise<void> {
  site.radio.lossRate = LOSS_RATE;
  await runActions(site);
  await site.clock.advanceTime(MAX_FAULT_DURATION_MS);
  site.radio.lossRate = 0;
  for (const phone of site.phones) phone.writeCountUntilKill = Infinity;
  restartKilledApps(site);
}

async function listPendingPromisesAfterClose(site: SoakSite): Promise<string[]> {
  for (const { run } of site.phones) run.app.closeZone();
  await site.clock.advanceTime(DRAIN_MS);
  return site.phones.flatMap((phone) =>
    phone.listPendingPromises().map((label) => `${phone.name} left "${label}" pending`),
  );
}

async function runSite(seed: number, runActions: RunActions): Promise<SoakSite> {
  const site = new SoakSite(seed);
  try {
    await site.setUp();
    await runWithFaults(site, runActions);
    await recoverSite(site);
    site.failures.push(...listViolations(site));
    site.failures.push(...(await listPendingPromisesAfterClose(site)));
  } catch (error) {
    site.failures.push(`The run threw ${formatError(error)}`);
  }
  return site;
}

/** The same seed gives the same runs. Unhandled rejections are the caller's to detect. */
export async function runSeed(seed: number): Promise<SoakResult> {
  const sites = [
    await runSite(seed, runActionsOnOnePhone),
    await runSite(seed, runActionsOnAllPhones),
  ];
  return {
    failures: sites.flatMap(({ failures }) => failures),
    trace: sites.flatMap(({ failures, trace }) => (failures.length > 0 ? trace : [])),
    checkedClaimCount: sites.reduce((sum, site) => sum + site.checkedClaimCount, 0),
  };
}
