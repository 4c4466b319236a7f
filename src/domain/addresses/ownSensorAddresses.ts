import { hasSensor } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import type { Block } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

/**
 * By device ID, a group address in `space` for each light whose sensor cannot report to the light's own
 * unicast address. It follows from that address, counted down from the end of `space`, so every phone
 * finds the same one and nothing is stored. Where a group or an older light has it, the next is taken.
 */
export function assignOwnSensorAddresses(data: ZoneData, space: Block): Map<string, number> {
  const usedAddresses = new Set(
    [...data.groups.values()].flatMap((group) => [
      group.groupAddress,
      group.controlAddress,
      group.sensorAddress,
    ]),
  );
  const lights = [...data.devices.values()]
    .filter((each) => hasSensor(each, 'motion') && getFirmwareProfile(each.node).dropsOwnStatus)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
  const size = space.last - space.first + 1;
  const addresses = new Map<string, number>();
  for (const { id, node } of lights) {
    for (let offset = 0; offset < size && !addresses.has(id); offset++) {
      const address = space.last - ((node.unicastAddress + offset) % size);
      if (!usedAddresses.has(address)) addresses.set(id, address);
      usedAddresses.add(address);
    }
  }
  return addresses;
}
