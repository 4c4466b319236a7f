// Compares what a phone's stores call saved with the simulated nodes' own state.
import type { SyncCounts } from '../../src/commissioning/sync/syncProgress';
import { listGroupAddresses } from '../../src/domain/addresses/allocation';
import { listTimerGroupIds } from '../../src/domain/edits/timerEdits';
import { parseTimeOfDay } from '../../src/domain/programs/localTime';
import type { Device, Timer } from '../../src/domain/records/schemas';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { listNodeDifferences } from './nodeSettings';
import type { SoakSite } from './SoakSite';
import { formatDevice } from './draws';

interface Claim {
  label: string;
  counts: SyncCounts;
  /** Whether the difference of `device` makes the claim false. */
  isRefutedBy(device: Device, difference: string): boolean;
}

function isMember({ groupIds }: Device, claimedGroupIds: string[]): boolean {
  return groupIds.some((id) => claimedGroupIds.includes(id));
}

function listGroupClaims({ groups }: ZoneSession): Claim[] {
  return groups.list.map((group) => ({
    label: `group ${group.name}`,
    counts: groups.getSavedCounts(group.id),
    isRefutedBy: (device, difference) =>
      isMember(device, [group.id]) ||
      listGroupAddresses(group).some((address) => holdsAddress(difference, address)),
  }));
}

function holdsAddress(difference: string, address: number): boolean {
  return new RegExp(`^holds extra .*:${address}$|= {"address":${address},`).test(difference);
}

function listSceneClaims({ scenes, data }: ZoneSession): Claim[] {
  return [...data.scenes.values()].map((scene) => ({
    label: `scene ${scene.name}`,
    counts: scenes.getSavedCounts(scene),
    isRefutedBy: (_, difference) => new RegExp(` scene:${scene.sceneNumber}\\b`).test(difference),
  }));
}

function listTimerClaims({ timers, data }: ZoneSession): Claim[] {
  // The entries of two timers of the same time cannot be told apart.
  const isAlone = (timer: Timer): boolean =>
    timers.list.every((other) => other === timer || other.time !== timer.time);
  return timers.list.filter(isAlone).map((timer) => ({
    label: `timer at ${timer.time}`,
    counts: timers.getSavedCounts(timer),
    isRefutedBy: (device, difference) =>
      isMember(device, listTimerGroupIds(data, timer)) &&
      difference.includes(`holds schedule:${parseTimeOfDay(timer.time) * 60}:`),
  }));
}

function listDeviceClaims({ sync, data }: ZoneSession): Claim[] {
  return [...data.devices.values()].map((device) => ({
    label: formatDevice(device),
    counts: sync.countDevices([device.id]),
    isRefutedBy: ({ id }) => id === device.id,
  }));
}

function listDifferences(site: SoakSite, { sync, context }: ZoneSession, device: Device): string[] {
  const node = site.mesh.getNodeByUuid(device.node.macOrUuid);
  // The phone learns of a write that a power cut took only from `FlashChecks`.
  const { uncheckedWrites = [] } = context.statuses.get(device.id);
  if (site.nodesWithFlashLoss.has(node) && uncheckedWrites.length > 0) return [];
  const plan = sync.getPlan(device.id);
  if (!plan || node.credentials?.deviceKey !== device.node.deviceKey) return ['has no key'];
  // Dimming ends automatic control on purpose, and the app shows that as Manual.
  return listNodeDifferences(node, plan).filter((text) => !text.startsWith('holds lcMode = false'));
}

/** Describes each count that shows all its devices as saved, although a node differs. */
export function listFalseClaims(site: SoakSite, session: ZoneSession): string[] {
  const claims = [
    { label: 'the zone', counts: session.sync.counts, isRefutedBy: () => true },
    ...[listDeviceClaims, listGroupClaims, listSceneClaims, listTimerClaims].flatMap((listClaims) =>
      listClaims(session),
    ),
  ].filter(({ counts }) => counts.total > 0 && counts.saved === counts.total);
  site.checkedClaimCount += claims.length;
  return [...session.data.devices.values()].flatMap((device) =>
    listDifferences(site, session, device).flatMap((difference) =>
      claims
        .filter((claim) => claim.isRefutedBy(device, difference))
        .map(({ label }) => `${label} shows as saved, but ${formatDevice(device)} ${difference}`),
    ),
  );
}
