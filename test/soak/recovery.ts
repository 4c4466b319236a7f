import type { Device } from '../../src/domain/records/schemas';
import type { SoakPhone } from './SoakPhone';
import type { SoakSite } from './SoakSite';
import { formatDevice } from './draws';

const MAX_ROUND_COUNT = 5;
/** Long enough for files to be merged, a phone to connect, and a node to write its flash. */
const SETTLE_MS = 3000;
const CONNECTION_TIMEOUT_MS = 30_000;

/** Collects all work on the first phone, and hands the result to the others. */
async function exchangeFiles(site: SoakSite): Promise<void> {
  const [first, ...others] = site.phones;
  if (!first) return;
  const transfers = [
    ...others.map((other) => [other, first] as const),
    ...others.map((other) => [first, other] as const),
  ];
  for (const [sender, receiver] of transfers) {
    await site.clock.resolvePromise(site.transferZone(sender, receiver));
    await site.clock.waitUntil(() => receiver.run.app.imports.state.status === 'idle');
  }
}

async function waitUntilIdle(site: SoakSite, phone: SoakPhone): Promise<void> {
  const { clock, mesh } = site;
  const { session } = phone;
  for (const node of mesh.nodes) node.wake();
  const deadlineMs = clock.getTimeMs() + CONNECTION_TIMEOUT_MS;
  while (session.connectionState !== 'connected' && clock.getTimeMs() < deadlineMs) {
    await clock.advanceTime(500);
  }
  await clock.waitUntil(() => !session.addQueue.isRunning);
  await clock.waitUntil(() => session.tuner.isIdle);
  session.sync.retry();
  await clock.resolvePromise(session.sync.waitForZone());
}

/** Does what the device's row offers. Returns whether there was anything to do. */
function repairDevice(site: SoakSite, phone: SoakPhone, device: Device): boolean {
  const { removal, addQueue, diagnostics } = phone.session;
  const findings = diagnostics.listFindings(device.id);
  const wasReset = findings.some((each) => each.kind === 'noResponse' && each.cause === 'wasReset');
  const perform = (verb: string, action: () => unknown): true => {
    void site.perform(phone, `${verb} ${formatDevice(device)}`, action);
    return true;
  };
  if (device.node.state === 'removing') return perform('keep', () => removal.cancel(device.id));
  if (device.node.state !== 'active' || wasReset) {
    return perform('retry', () => addQueue.resumeDevice(device.id));
  }
  if (findings.some(({ kind }) => kind === 'settingsDiffer')) {
    return perform('repair', () => diagnostics.repair([device.id]));
  }
  return false;
}

function attendToDevices(site: SoakSite, phone: SoakPhone): boolean {
  const devices = [...phone.session.data.devices.values()];
  return devices.filter((device) => repairDevice(site, phone, device)).length > 0;
}

/** A node has one connection and the site may have few nodes left, so phones take turns. */
async function takeTurn(site: SoakSite, phone: SoakPhone): Promise<void> {
  for (const each of site.phones) each.run.system.setForeground(each === phone);
  await waitUntilIdle(site, phone);
}

/** Returns whether the check found anything to do. */
async function checkAndRepair(site: SoakSite, phone: SoakPhone): Promise<boolean> {
  const { deviceCheck } = phone.session;
  await takeTurn(site, phone);
  await site.clock.resolvePromise(
    site.perform(phone, 'check devices', () => deviceCheck.checkZone('full')),
  );
  const hasActed = attendToDevices(site, phone);
  await waitUntilIdle(site, phone);
  return hasActed;
}

/** Dimming ends automatic control on purpose, until the user taps "Back to auto". */
async function returnToAuto(site: SoakSite, phone: SoakPhone): Promise<void> {
  const { groups, lights, poller, data } = phone.session;
  await site.clock.resolvePromise(poller.refreshDevices([...data.devices.keys()]));
  await site.clock.advanceTime(SETTLE_MS);
  for (const { id, name } of groups.manualGroups) {
    await site.perform(phone, `return ${name} to auto`, () =>
      lights.returnToAuto({ type: 'group', id }),
    );
  }
  await site.clock.advanceTime(SETTLE_MS);
  await waitUntilIdle(site, phone);
}

function describeUnsavedDevices({ name, session: { sync, data } }: SoakPhone): string[] {
  return sync.unsavedDeviceIds.map((id) => {
    const { status, cause, pendingSteps } = sync.getProgress(id);
    const steps = pendingSteps.map(({ operation, key }) => `${operation} ${key}`);
    return `${name}: ${data.devices.get(id)?.name} has status=${status}, cause=${cause}, steps=${steps.join()}`;
  });
}

function getRevisions(site: SoakSite): string {
  return site.phones.map(({ session }) => session.data.zone.revision).join();
}

/**
 * What a crew does once the faults have stopped: merge, let each phone sync, then check and repair
 * on one phone, until that finds nothing. It acts only on what the app shows.
 */
export async function recoverSite(site: SoakSite): Promise<void> {
  const inspector = site.pick(site.phones);
  if (!inspector) return;
  for (let round = 1; round <= MAX_ROUND_COUNT; round++) {
    site.record(`RECOVERY round ${round}`);
    await exchangeFiles(site);
    const revisions = getRevisions(site);
    for (const phone of site.phones) await takeTurn(site, phone);
    const hasActed = await checkAndRepair(site, inspector);
    const isSaved = site.phones.every(({ session }) => session.sync.unsavedDeviceIds.length === 0);
    // A walk test that is still running records its result later, which needs another exchange.
    // A message alone is no action: a connected phone polls the lights, and sets their clocks.
    const pendingLabels = site.phones.flatMap((phone) => phone.listPendingPromises());
    const isIdle = pendingLabels.every((label) =>
      ['transport.request', 'transport.send'].includes(label),
    );
    if (!isSaved || !isIdle || hasActed) continue;
    await returnToAuto(site, inspector);
    // What a phone observes of a light is an edit too.
    if (revisions === getRevisions(site)) return;
  }
  site.failures.push(
    `The site still needs attention after ${MAX_ROUND_COUNT} rounds, at revisions ${getRevisions(site)}`,
    ...site.phones.flatMap(describeUnsavedDevices),
  );
}
