import { claimUnicastBlock, proposeUnicastBlock } from '../../domain/addresses/allocation';
import type { Block } from '../../domain/records/schemas';
import { waitFor } from '../../runtime/clock';
import type { ZoneContext } from '../zoneContext';

/** A larger device makes the allocation claim a block that has not been probed. */
const EXPECTED_MAX_ELEMENT_COUNT = 4;
/** Every phone fills a block from its start, so a block in use has a node among these addresses. */
const PROBED_ADDRESS_COUNT = 8;
const PROBE_TIMEOUT_MS = 2000;
const CONNECTION_WAIT_MS = 3000;
const MAX_PROBED_BLOCK_COUNT = 5;

/** An unknown node's device key is unknown too, but its Health Server is bound to the zone's key. */
async function isBlockInUse({ transport }: ZoneContext, block: Block): Promise<boolean> {
  const probes = Array.from({ length: PROBED_ADDRESS_COUNT }, (_, offset) =>
    transport.request(
      { dst: block.first + offset, opcode: 'HEALTH_ATTENTION_SET', params: { durationS: 0 } },
      { timeoutMs: PROBE_TIMEOUT_MS },
    ),
  );
  return (await Promise.allSettled(probes)).some(({ status }) => status === 'fulfilled');
}

/**
 * Claims a new block of unicast addresses when the next device may need one, after checking on the
 * mesh that no other phone uses it. The zone's creator has the bottom of the range to itself.
 */
export async function ensureUnicastBlock(context: ZoneContext): Promise<void> {
  const { document, transport, clock, random } = context;
  const { data, installationId } = document;
  if (data.installations.get(installationId)?.unicastBlocks[0]?.first === 1) return;

  const usedBlocks: Block[] = [];
  while (usedBlocks.length < MAX_PROBED_BLOCK_COUNT) {
    const block = proposeUnicastBlock(
      data,
      installationId,
      EXPECTED_MAX_ELEMENT_COUNT,
      random,
      usedBlocks,
    );
    if (block === null) return;
    if (transport.getConnectionState() !== 'connected') await waitFor(clock, CONNECTION_WAIT_MS);
    if (!(await isBlockInUse(context, block))) {
      document.commit(claimUnicastBlock(data, installationId, block));
      return;
    }
    usedBlocks.push(block);
  }
}
