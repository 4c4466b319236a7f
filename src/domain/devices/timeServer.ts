import { ModelId } from '../../mesh/models';
import type { Device } from '../records/schemas';
import { findModelAddress } from './capabilities';

/**
 * The element of the Time Server and its Setup Server. An output without its own uses the node's.
 */
export function findTimeAddress(device: Device): number | undefined {
  const elementIndexes = (device.node.composition?.elements ?? []).map((_, index) => index);
  return (
    findModelAddress(device, ModelId.timeSetupServer) ??
    findModelAddress({ ...device, elementIndexes }, ModelId.timeSetupServer)
  );
}

/** For a light that is known to have a Time Server. */
export function getTimeAddress(device: Device): number {
  const address = findTimeAddress(device);
  if (address === undefined) throw new Error(`Device ${device.id} has no Time Server`);
  return address;
}
