// Some tools, such as JUNG HOME, give each element and each device type a group address of its own.
// The database lists these among the rooms.
import { ModelId, OUTPUT_MODEL_IDS } from '../../mesh/models';
import { groupBy } from '../../runtime/groupBy';
import type { Cdb, CdbNode } from './cdbSchema';

/** Such as "element group #0x148" or "device type group #0xFEF5". */
const GENERATED_NAME = /^(element|(device )?type) group #?(0x)?[0-9a-f]+$/i;
const STATE_MODEL_IDS = [...OUTPUT_MODEL_IDS, ModelId.ctlTemperatureServer];

/** The entries of `groups` that are no rooms. */
export function listElementGroups(groups: Cdb['groups'], nodes: CdbNode[]): Cdb['groups'] {
  const statusAddresses = listOwnStatusAddresses(nodes);
  return groups.filter(
    ({ name, address }) => statusAddresses.has(address) || GENERATED_NAME.test(name ?? ''),
  );
}

/**
 * The addresses to which one output publishes its status, and which no other output subscribes to.
 * An output's only address is left out, since it may be a room with one light.
 */
function listOwnStatusAddresses(nodes: CdbNode[]): Set<number | null> {
  const subscriptions = nodes
    .flatMap((node) => node.elements)
    .flatMap((element) => {
      const servers = element.models.filter(({ modelId }) =>
        STATE_MODEL_IDS.includes(parseInt(modelId, 16)),
      );
      const addresses = [...new Set(servers.flatMap((server) => server.subscribe))];
      return addresses.map((address) => ({
        address,
        isStatusAddress:
          addresses.length > 1 && servers.some(({ publish }) => publish?.address === address),
      }));
    });
  const entries = [...groupBy(subscriptions, ({ address }) => address)];
  return new Set(
    entries
      .filter(([, subscribers]) => subscribers.length === 1 && subscribers[0]?.isStatusAddress)
      .map(([address]) => address),
  );
}
