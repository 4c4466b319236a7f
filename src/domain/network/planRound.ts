import { mapInSteps, type Steps } from '../../runtime/steps';
import { planCluster } from './clusterProbes';
import { planPartition, type SurveyConditions } from './partitionProbes';
import { listFailurePartitions, listPermanentPartitions, type Partition } from './partitions';
import { keepFirstProbes, type Probe, type RadioGraph, type RadioNode } from './radioGraph';

/** One cluster in this many gets a new relay at a time, so that the others can try to share it. */
const CLUSTERS_PER_NEW_RELAY = 2;

/** The next step of a survey. A node listens in at most one of its probes. */
export interface Round {
  probes: Probe[];
  newRelays: RadioNode[];
}

export function isEmptyRound({ probes, newRelays }: Round): boolean {
  return probes.length + newRelays.length === 0;
}

/** `count` of the items, evenly spaced. */
function selectEvenly<Item>(items: Item[], count: number): Item[] {
  const stride = Math.max(1, items.length / count);
  return items.filter((_, index) => index % stride < 1);
}

function* planClusters(
  { nodes, clusters }: RadioGraph,
  { isAvailable }: SurveyConditions,
): Steps<Round> {
  const relays = new Set(nodes.filter((node) => node.isRelay && isAvailable(node)));
  const plans = yield* mapInSteps(clusters, (cluster) =>
    planCluster(cluster.filter(isAvailable), relays),
  );
  const candidates = plans.flatMap(({ newRelay }) => newRelay ?? []);
  return {
    probes: plans.flatMap(({ probes }) => probes),
    newRelays: selectEvenly(candidates, Math.ceil(clusters.length / CLUSTERS_PER_NEW_RELAY)),
  };
}

/** One new relay may close several partitions, so only the first partition that needs any gets them. */
function* planPartitions(partitions: Partition[], conditions: SurveyConditions): Steps<Round> {
  const allProbes: Probe[] = [];
  for (const partition of partitions) {
    const { probes, newRelays } = planPartition(partition, conditions);
    if (newRelays.length > 0) return { probes: [], newRelays };
    allProbes.push(...probes);
    yield;
  }
  return { probes: keepFirstProbes(allProbes), newRelays: [] };
}

/**
 * Covers each cluster with relays, then connects the relays, and then makes that survive any one
 * failure. The round is empty when the survey is complete.
 */
export function* planRound(graph: RadioGraph, conditions: SurveyConditions): Steps<Round> {
  const covering = yield* planClusters(graph, conditions);
  if (!isEmptyRound(covering)) return covering;
  const connecting = yield* planPartitions(listPermanentPartitions(graph), conditions);
  if (!isEmptyRound(connecting)) return connecting;
  return yield* planPartitions(yield* listFailurePartitions(graph), conditions);
}
