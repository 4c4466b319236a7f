import { allocateUnicastAddress } from '../../domain/allocation';
import type { Device } from '../../domain/schemas';
import type { ZoneChange } from '../../domain/zoneData';
import type { MeshNode } from '../../mesh/transport';
import { resetDevice } from '../maintenance/resetDevice';
import type { ZoneContext } from '../zoneContext';
import type { AddItem } from './addItem';
import { createDeviceRecord, supersedeDevice } from './deviceRecord';
import { ensureUnicastBlock } from './unicastBlocks';

/** One commit stores the key and transfers the replaced device's settings, so a crash loses neither. */
function saveNode(context: ZoneContext, item: AddItem, node: MeshNode): Device {
  const { document } = context;
  const { data } = document;
  const record = createDeviceRecord(context, item, node);
  const changes: ZoneChange[] = [{ type: 'put', collection: 'devices', record }];

  const replaced = data.devices.get(item.replacedDeviceId ?? '');
  const earlier = [...data.devices.values()].find(({ macOrUuid }) => macOrUuid === item.uuid);
  for (const previous of new Set([earlier, replaced])) {
    if (previous) changes.push(...supersedeDevice(data, previous, record));
  }
  document.commit(changes);
  // A replaced fixture that still works would otherwise keep following its groups.
  if (replaced && replaced !== earlier) void resetDevice(context, replaced);
  return record;
}

/** `onSaved` is called before Provisioning Data is sent, so also when provisioning then fails. */
export async function provisionDevice(
  context: ZoneContext,
  item: AddItem,
  onSaved: (deviceId: string) => void,
): Promise<void> {
  const { document, transport, random } = context;
  await ensureUnicastBlock(context);
  await transport.provision(item.uuid, {
    allocateAddress: (elementCount) => {
      const { data, installationId } = document;
      const allocation = allocateUnicastAddress(data, installationId, elementCount, random);
      document.commit(allocation.changes);
      return allocation.address;
    },
    saveNode: (node) => onSaved(saveNode(context, item, node).id),
  });
}
