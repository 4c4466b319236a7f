import { getAddressBlock } from '../../domain/addresses/allocation';
import { isOverlapping } from '../../domain/addresses/blocks';
import { updateNode } from '../../domain/edits/nodeEdits';
import type { Device } from '../../domain/records/schemas';
import { getRecord, listPrimaryDevices } from '../../domain/records/selectors';
import { MeshError } from '../../mesh/errors';
import { waitForUnprovisioned } from '../maintenance/advertisements';
import { resetNode } from '../maintenance/resetNode';
import type { ZoneContext } from '../zoneContext';

const ADVERTISEMENT_WAIT_MS = 2000;

/** Another phone's unfinished device is left out: that phone may still be adding it. */
export function listInterruptedDevices({ document }: ZoneContext): Device[] {
  const { data, installationId } = document;
  const ownBlocks = data.installations.get(installationId)?.unicastBlocks ?? [];
  return listPrimaryDevices(data).filter(
    ({ node }) =>
      (node.state === 'provisioning' || node.state === 'verifying') &&
      isOverlapping(getAddressBlock(node), ownBlocks),
  );
}

/**
 * Resolves to whether a node that has a record must be provisioned again. The key is stored
 * before it is sent, so the node may never have received it. A node that shares its address
 * with another, which a merge can show, is reset here to get a new one.
 */
export async function prepareResume(
  context: ZoneContext,
  nodeId: string,
  signal: AbortSignal,
): Promise<{ needsProvisioning: boolean }> {
  const { document } = context;
  const node = getRecord(document.data, 'nodes', nodeId);
  const isUnprovisioned = await waitForUnprovisioned(context, node.macOrUuid, {
    timeoutMs: ADVERTISEMENT_WAIT_MS,
    signal,
  });
  if (isUnprovisioned) return { needsProvisioning: true };
  // While a node holds another app's settings, only a take-over may configure it.
  if (!node.hasAddressConflict) return { needsProvisioning: !node.isManaged };

  if (signal.aborted) throw new MeshError('cancelled', 'The zone was closed');
  // Only in this state does the shared address stand for this node and its key.
  document.commit([updateNode(nodeId, { state: 'removing' })]);
  const isReset = await resetNode(context, node);
  document.commit([updateNode(nodeId, { state: 'failed' })]);
  if (!isReset)
    throw new MeshError('timeout', `Node ${node.unicastAddress} did not confirm its reset`);
  return { needsProvisioning: true };
}
