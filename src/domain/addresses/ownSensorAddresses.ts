// Group addresses that follow from a record's own address, so every phone finds the same one and
// nothing is stored. Where a group or an older record has the address, the next is taken.
import { hasSensor } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import type { Block } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

interface AddressRequest {
  id: string;
  createdAt: number;
  /** Of the preferred address, counted down from the end of the space. */
  offset: number;
}

function listStoredAddresses(data: ZoneData): number[] {
  return [...data.groups.values()].flatMap((group) => [
    group.groupAddress,
    group.controlAddress,
    group.sensorAddress,
  ]);
}

function assignAddresses(
  requests: AddressRequest[],
  space: Block,
  takenAddresses: number[],
): Map<string, number> {
  const usedAddresses = new Set(takenAddresses);
  const size = space.last - space.first + 1;
  const addresses = new Map<string, number>();
  requests.sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  for (const { id, offset } of requests) {
    for (let attempt = 0; attempt < size && !addresses.has(id); attempt++) {
      const address = space.last - ((offset + attempt) % size);
      if (!usedAddresses.has(address)) addresses.set(id, address);
      usedAddresses.add(address);
    }
  }
  return addresses;
}

/** By device ID, an address for each light whose sensor cannot report to the light's own unicast address. */
export function assignOwnSensorAddresses(data: ZoneData, space: Block): Map<string, number> {
  const requests = [...data.devices.values()]
    .filter((each) => hasSensor(each, 'motion') && getFirmwareProfile(each.node).dropsOwnStatus)
    .map(({ id, createdAt, node }) => ({ id, createdAt, offset: node.unicastAddress }));
  return assignAddresses(requests, space, listStoredAddresses(data));
}

/** By room ID. They start in the middle of `space`, away from the first groups and own sensor addresses. */
export function assignLinkAddresses(data: ZoneData, space: Block): Map<string, number> {
  const middleOffset = Math.floor((space.last - space.first) / 2);
  const requests = [...data.groups.values()]
    .filter(({ hasLinkAddress }) => hasLinkAddress)
    .map(({ id, createdAt, sensorAddress }) => ({
      id,
      createdAt,
      offset: middleOffset + sensorAddress - space.first,
    }));
  if (requests.length === 0) return new Map();
  return assignAddresses(requests, space, [
    ...listStoredAddresses(data),
    ...assignOwnSensorAddresses(data, space).values(),
    ...[...data.bindings.values()].flatMap(({ fixedRecall }) => fixedRecall?.address ?? []),
  ]);
}
