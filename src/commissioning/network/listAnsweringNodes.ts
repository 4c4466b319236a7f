import { MeshError } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';

/** In the order of their replies. A node whose `ping` rejects with a `MeshError` is left out. */
export async function listAnsweringNodes<Node>(
  nodes: Node[],
  concurrentCount: number,
  ping: (node: Node) => Promise<unknown>,
): Promise<Node[]> {
  const answeringNodes: Node[] = [];
  await forEachConcurrently(nodes, concurrentCount, async (node) => {
    try {
      await ping(node);
      answeringNodes.push(node);
    } catch (error) {
      if (!(error instanceof MeshError)) throw error;
    }
  });
  return answeringNodes;
}
