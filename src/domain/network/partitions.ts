// Finds the nodes that the chosen relays do not connect to the rest, or only while one device or circuit has power.
import { groupBy } from '../../runtime/groupBy';
import type { Steps } from '../../runtime/steps';
import { LinkQuality } from '../records/schemas';
import { listComponents, listNeighbours, type RadioGraph, type RadioNode } from './radioGraph';

export interface Partition {
  /** The nodes that are cut off: some relays and those that depend on them, or a node without a relay. */
  inside: RadioNode[];
  outside: RadioNode[];
  /** True when no power cut is needed for it. Otherwise, both lists have only the nodes near the cut. */
  isPermanent: boolean;
}

/** Each node that is linked to `relays`, with the whole of its cluster. */
function listNearbyNodes(relays: RadioNode[]): RadioNode[] {
  const linkedNodes = relays.flatMap((relay) => [
    relay,
    ...listNeighbours(relay, LinkQuality.strong),
  ]);
  return [...new Set(linkedNodes.map(({ cluster }) => cluster))].flat();
}

/** The partitions among `nodes` while only `relays` work. The largest component counts as the rest. */
function listPartitions(
  nodes: RadioNode[],
  relays: RadioNode[],
  isPermanent: boolean,
): Partition[] {
  const workingRelays = new Set(relays);
  const listRelays = (node: RadioNode): RadioNode[] =>
    node.relays.filter((relay) => workingRelays.has(relay));
  const components = listComponents(relays, listRelays);
  const sides = groupBy(nodes, (node) => {
    const ownRelays = node.isRelay ? [node] : node.relays;
    return components.find((component) => ownRelays.some((relay) => component.has(relay))) ?? node;
  });
  return [...sides]
    .filter(([side, inside]) => side !== components[0] && inside.length < nodes.length)
    .map(([, inside]) => {
      const insideNodes = new Set(inside);
      return { inside, outside: nodes.filter((node) => !insideNodes.has(node)), isPermanent };
    });
}

export function listPermanentPartitions({ nodes }: RadioGraph): Partition[] {
  const relays = nodes.filter(({ isRelay }) => isRelay);
  return listPartitions(nodes, relays, true);
}

/** The partitions that the failure of one relay, or of one group's circuit, would cause. */
export function* listFailurePartitions({ nodes }: RadioGraph): Steps<Partition[]> {
  const partitions: Partition[] = [];
  const allRelays = nodes.filter(({ isRelay }) => isRelay);
  for (const component of listComponents(allRelays, ({ relays }) => relays)) {
    const relays = allRelays.filter((relay) => component.has(relay));
    const failures = [
      ...relays.map((relay) => ({ failedRelays: [relay], groupId: null })),
      ...[...groupBy(relays, ({ groupId }) => groupId)]
        .map(([groupId, failedRelays]) => ({ failedRelays, groupId }))
        .filter(({ groupId }) => groupId !== null),
    ];
    for (const { failedRelays, groupId } of failures) {
      const isPowered = (node: RadioNode): boolean =>
        groupId === null ? !failedRelays.includes(node) : node.groupId !== groupId;
      const nearbyNodes = listNearbyNodes(failedRelays).filter(
        (node) => isPowered(node) && node.relays.some((relay) => component.has(relay)),
      );
      partitions.push(...listPartitions(nearbyNodes, relays.filter(isPowered), false));
      yield;
    }
  }
  return partitions;
}
