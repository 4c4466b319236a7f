import type { SimulatedNode } from './SimulatedNode';

const SEQUENCE_COUNT = 2 ** 24;

/** With a full list, Zephyr treats every new source as a replay (rpl.c). Telink does not (`is_exist_in_cache`). */
export function isReplay(
  node: SimulatedNode,
  src: number,
  ivIndex: number,
  sequence: number,
): boolean {
  const { replayList } = node.state;
  const latest = replayList[src];
  return latest === undefined
    ? !node.isTelink && Object.keys(replayList).length >= node.specification.replayListSize
    : ivIndex * SEQUENCE_COUNT + sequence <= latest;
}

/** Records the sequence number, unless it is a replay. */
export function acceptSequence(
  node: SimulatedNode,
  src: number,
  ivIndex: number,
  sequence: number,
): boolean {
  if (isReplay(node, src, ivIndex, sequence)) return false;
  node.state.replayList[src] = ivIndex * SEQUENCE_COUNT + sequence;
  return true;
}
