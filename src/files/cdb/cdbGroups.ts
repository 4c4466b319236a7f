import { GROUP_SPACE, type GroupAddresses } from '../../domain/addresses/allocation';
import { coerceName, createUniqueName, normalizeNameForMatch } from '../../domain/names';
import type { Block } from '../../domain/records/schemas';
import { ImportError } from '../ImportError';
import { type Cdb, CHILD_GROUP_SUFFIXES } from './cdbSchema';
import { formatHex } from './hex';

const MAX_GROUP_COUNT = 2000;

export type CdbGroup = GroupAddresses & { name: string };

type GroupEntry = Cdb['groups'][number];

export function isGroupAddress(address: number | null): address is number {
  return address !== null && address >= GROUP_SPACE.first && address <= GROUP_SPACE.last;
}

/**
 * Gives each group the two further addresses that this app needs: those of its child groups in a
 * file from this app, else addresses outside `reserved`.
 */
export function readCdbGroups(entries: GroupEntry[], reserved: Block[]): CdbGroup[] {
  const entriesByAddress = indexEntries(entries);
  const childAddresses = new Map<number, Partial<GroupAddresses>>();
  const parents = [...entriesByAddress].filter(([address, { name, parentAddress }]) => {
    const parent = entriesByAddress.get(parentAddress ?? 0);
    const [field] =
      Object.entries(CHILD_GROUP_SUFFIXES).find(
        ([, suffix]) => parent && name === parent.name + suffix,
      ) ?? [];
    if (field === undefined || !parentAddress) return true;
    childAddresses.set(parentAddress, { ...childAddresses.get(parentAddress), [field]: address });
    return false;
  });
  if (parents.length > MAX_GROUP_COUNT) throw new ImportError({ code: 'tooManyGroups' });

  const takeFreeAddress = createAddressPool(reserved);
  const nameKeys = new Set<string>();
  return parents.map(([groupAddress, entry]) => {
    const baseName = coerceName(entry.name, `Group ${formatHex(groupAddress)}`);
    const name = nameKeys.has(normalizeNameForMatch(baseName))
      ? createUniqueName(baseName, nameKeys)
      : baseName;
    nameKeys.add(normalizeNameForMatch(name));
    const children = childAddresses.get(groupAddress);
    return {
      name,
      groupAddress,
      controlAddress: children?.controlAddress ?? takeFreeAddress(),
      sensorAddress: children?.sensorAddress ?? takeFreeAddress(),
    };
  });
}

function indexEntries(entries: GroupEntry[]): Map<number, GroupEntry> {
  const entriesByAddress = new Map<number, GroupEntry>();
  for (const entry of entries) {
    const { address } = entry;
    if (!isGroupAddress(address)) continue;
    const other = entriesByAddress.get(address);
    if (other !== undefined) {
      const names = { name: entry.name ?? '', otherName: other.name ?? '' };
      throw new ImportError({ code: 'duplicateAddress', address, ...names });
    }
    entriesByAddress.set(address, entry);
  }
  return entriesByAddress;
}

function createAddressPool(reserved: Block[]): () => number {
  const isUsed = new Uint8Array(GROUP_SPACE.last + 1);
  for (const { first, last } of reserved) isUsed.fill(1, first, last + 1);
  let address = GROUP_SPACE.first - 1;
  return () => {
    address = isUsed.indexOf(0, address + 1);
    if (address >= 0) return address;
    throw new ImportError({ code: 'tooManyGroups' });
  };
}
