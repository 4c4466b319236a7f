import { updateNode } from '../../domain/edits/nodeEdits';
import type { Device, FirmwareProfile } from '../../domain/records/schemas';
import type { DeviceLink } from './deviceLink';

/** `link.device`, with what has been observed since the link was created. */
export function getCurrentDevice({ context, device }: DeviceLink): Device {
  const { observedProfile, factoryRange } =
    context.document.data.nodes.get(device.nodeId) ?? device.node;
  return { ...device, node: { ...device.node, observedProfile, factoryRange } };
}

/** Stores what the node was seen to do, unless it has left the zone meanwhile. */
export function recordObservation(
  link: Pick<DeviceLink, 'context' | 'device'>,
  observed: Partial<FirmwareProfile>,
): void {
  const { document } = link.context;
  const node = document.data.nodes.get(link.device.nodeId);
  if (node === undefined) return;
  const observedProfile = { ...node.observedProfile, ...observed };
  document.commit([updateNode(node.id, { observedProfile })]);
}
