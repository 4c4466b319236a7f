import type { NodeRecord } from '../../domain/records/schemas';
import { waitFor } from '../../runtime/clock';
import type { ZoneContext } from '../zoneContext';
import { IDENTIFY_DURATION_S, identifyNode } from './identifyNode';

const RENEWAL_INTERVAL_MS = (IDENTIFY_DURATION_S - 1) * 1000;

/**
 * Keeps the node blinking until `signal` aborts, and then stops it at once, so that the next one can be
 * told from it. `onResult` is called after each request. Never rejects.
 */
export async function flashNode(
  context: ZoneContext,
  node: NodeRecord,
  signal: AbortSignal,
  onResult: (didAnswer: boolean) => void,
): Promise<void> {
  const requestAttention = (durationS: number): Promise<boolean> =>
    identifyNode(context, node, durationS).then(
      () => true,
      () => false,
    );
  signal.addEventListener('abort', () => void requestAttention(0));
  while (!signal.aborted) {
    const didAnswer = await requestAttention(IDENTIFY_DURATION_S);
    if (signal.aborted) return;
    onResult(didAnswer);
    await waitFor(context.clock, RENEWAL_INTERVAL_MS);
  }
}
