import { planVerifyingProbes } from '../../domain/network/groupProbes';
import { createRadioGraph, keepFirstProbes, type Probe } from '../../domain/network/radioGraph';
import { listRadioGroups, type RadioGroup } from '../../domain/network/radioGroups';
import { discardMeasurements } from '../../domain/network/surveyEdits';
import { LinkQuality } from '../../domain/records/schemas';
import { mapInSteps, runSteps } from '../../runtime/steps';
import type { ZoneContext } from '../zoneContext';
import type { HopMonitor } from './HopMonitor';
import type { MeasuredLink } from './measureLinks';
import { type SurveyHost, Surveyor } from './Surveyor';

/** In steps of `LinkQuality`: one link that has vanished, or three that have lost a Heartbeat. */
const MOVED_QUALITY_LOSS = 3;

function isSameLink(first: Probe, second: Probe): boolean {
  return first.source === second.source && first.listener === second.listener;
}

/** Leaves out the probes of a node that fails. */
async function measureAll(surveyor: Surveyor, probes: Probe[]): Promise<MeasuredLink[]> {
  const { isAvailable } = surveyor.conditions;
  const links: MeasuredLink[] = [];
  for (let openProbes = probes; openProbes.length > 0;) {
    const results = await surveyor.measureProbes(keepFirstProbes(openProbes));
    links.push(...results);
    openProbes = openProbes
      .filter(({ source, listener }) => isAvailable(source) && isAvailable(listener))
      .filter((probe) => !results.some((link) => isSameLink(link, probe)));
  }
  return links;
}

/** Measures strong links of `groups` again, and returns the groups in which they have weakened. */
async function findMovedGroups(
  { clock }: ZoneContext,
  surveyor: Surveyor,
  groups: RadioGroup[],
): Promise<RadioGroup[]> {
  const probesByGroup = await runSteps(
    clock,
    mapInSteps(groups, (group) => planVerifyingProbes(group, surveyor.conditions)),
  );
  const links = await measureAll(surveyor, probesByGroup.flat());
  const sumQualityLoss = ({ publishers }: RadioGroup): number =>
    links
      .filter(({ listener }) => publishers.includes(listener))
      .reduce((sum, { quality }) => sum + LinkQuality.strong - quality, 0);
  return groups.filter((group) => sumQualityLoss(group) >= MOVED_QUALITY_LOSS);
}

/**
 * Discards the measurements of the groups that have been moved since. Sends nothing unless one is
 * suspect. Rejects with a `MeshError` when aborted or disconnected.
 */
export async function verifyGroups(
  context: ZoneContext,
  host: SurveyHost,
  hops: HopMonitor,
): Promise<void> {
  const { clock, document } = context;
  const surveyor = new Surveyor(context, host);
  await surveyor.waitUntilResumed();
  if (!hops.hasSuspectGroup) return;
  const graph = await runSteps(clock, createRadioGraph(document.data));
  const groups = await runSteps(clock, listRadioGroups(document.data, graph));
  const suspectGroups = groups.filter(({ id }) => hops.isSuspect(id));
  const movedGroups = await findMovedGroups(context, surveyor, suspectGroups);
  if (movedGroups.length === 0) return hops.markVerified(suspectGroups);

  // A bench holds several groups. One with a silent node may have been moved beyond its relays.
  const otherGroups = groups.filter((group) => group.storedTtls && !suspectGroups.includes(group));
  movedGroups.push(...(await findMovedGroups(context, surveyor, otherGroups)));
  const silentGroups = groups.filter(({ publishers }) =>
    publishers.some(({ id }) => host.failedNodeIds.has(id)),
  );
  for (const group of new Set([...movedGroups, ...silentGroups]))
    surveyor.commit(discardMeasurements(document.data, group));
  hops.markVerified(groups);
}
