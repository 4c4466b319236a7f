import { bytesToHex } from '@noble/hashes/utils.js';

import { allocateUnicastAddress } from '../../domain/addresses/allocation';
import { resolveShortId } from '../../domain/devices/shortId';
import { createPrimaryDevice, supersedeNode } from '../../domain/edits/nodeEdits';
import type { NodeRecord } from '../../domain/records/schemas';
import type { ZoneChange } from '../../domain/records/zoneData';
import { countPhoneAddresses } from '../../domain/replay/usage';
import type { MeshNode, ProvisioningCallbacks, ProvisioningOptions } from '../../mesh/transport';
import { createUuid } from '../../runtime/random';
import type { ZoneContext } from '../zoneContext';
import type { AddItem } from './addItem';
import { createUniqueDefaultName } from './deviceNames';
import { ensureUnicastBlock } from './unicastBlocks';

/** One commit stores the key and transfers the replaced device's settings, so a crash loses neither. */
function saveNode(context: ZoneContext, item: AddItem, provisioned: MeshNode): string {
  const { document, random, clock } = context;
  const { data } = document;
  const replaced = data.devices.get(item.replacedDeviceId ?? '');
  const earlier = [...data.nodes.values()].find(({ macOrUuid }) => macOrUuid === item.uuid);
  const node: NodeRecord = {
    id: createUuid(random),
    macOrUuid: item.uuid,
    shortId: resolveShortId(data, item.uuid),
    unicastAddress: provisioned.address,
    elementCount: provisioned.elementCount,
    deviceKey: bytesToHex(provisioned.deviceKey),
    composition: null,
    firmware: '',
    state: 'provisioning',
    isManaged: true,
    earlierPhoneCount: Math.max(0, countPhoneAddresses(data) - 1),
    ...((earlier ?? replaced) && { isSuccessor: true }),
  };
  const type = item.typeHint ?? replaced?.type ?? 'fixture';
  const record = createPrimaryDevice(node, {
    type,
    name: createUniqueDefaultName(data, type, item.uuid),
    groupIds: item.groupId !== null && data.groups.has(item.groupId) ? [item.groupId] : [],
    createdAt: clock.getTimeMs(),
  });
  const changes: ZoneChange[] = [
    { type: 'put', collection: 'nodes', record: node },
    { type: 'put', collection: 'devices', record },
  ];

  for (const previous of new Set([earlier, replaced?.node])) {
    if (previous) changes.push(...supersedeNode(data, previous, { ...record, node }));
  }
  document.commit(changes);
  return node.id;
}

/** `onSaved` is called before Provisioning Data is sent, so also when provisioning then fails. */
export async function provisionDevice(
  context: ZoneContext,
  item: AddItem,
  onSaved: (nodeId: string) => void,
  options?: ProvisioningOptions,
): Promise<void> {
  const { document, transport, random } = context;
  await ensureUnicastBlock(context);
  const callbacks: ProvisioningCallbacks = {
    allocateAddress: (elementCount) => {
      const { data, installationId } = document;
      const allocation = allocateUnicastAddress(data, installationId, elementCount, random);
      document.commit(allocation.changes);
      return allocation.address;
    },
    saveNode: (node) => onSaved(saveNode(context, item, node)),
  };
  await transport.provision(item.uuid, callbacks, options);
}
