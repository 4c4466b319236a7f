import type { NodeRecord } from '../../domain/records/schemas';
import type { ZoneContext } from '../zoneContext';

export const IDENTIFY_DURATION_S = 5;

/** Starts the node's attention timer, which makes all its outputs blink. A `durationS` of 0 stops it. */
export async function identifyNode(
  { transport }: ZoneContext,
  node: NodeRecord,
  durationS = IDENTIFY_DURATION_S,
): Promise<void> {
  const params = { durationS };
  await transport.request(
    { dst: node.unicastAddress, opcode: 'HEALTH_ATTENTION_SET', params },
    { priority: 'live' },
  );
}
