import { findPrimaryGroup, getRecord } from '../../domain/records/selectors';
import type { DeviceFilter } from '../../stores/DeviceStore';
import type { ZoneSession } from '../../stores/ZoneSession';
import { getRowPosition, type RowPosition } from '../../ui/rows/RowGroup';

export type DeviceListItem =
  | { type: 'section'; id: string; title: string; deviceIds: string[] }
  | { type: 'device'; id: string; position: RowPosition };

const UNGROUPED_SECTION = { id: 'ungrouped', name: 'Not in a group' };

/**
 * One section for each group, then the rest; during a search, in the order of their best matches.
 * A device is listed once, under its first group.
 */
export function listDeviceItems(
  { data, devices, groups }: ZoneSession,
  filter: DeviceFilter,
  searchText: string,
): DeviceListItem[] {
  const sections = searchText.trim() === '' ? [...groups.list, UNGROUPED_SECTION] : [];
  const deviceIdsBySection = new Map(sections.map((section) => [section, [] as string[]]));
  for (const deviceId of devices.listDeviceIds(filter, searchText)) {
    const section =
      findPrimaryGroup(data, getRecord(data, 'devices', deviceId)) ?? UNGROUPED_SECTION;
    const deviceIds = deviceIdsBySection.get(section) ?? [];
    deviceIds.push(deviceId);
    deviceIdsBySection.set(section, deviceIds);
  }

  return [...deviceIdsBySection].flatMap(([{ id, name }, deviceIds]): DeviceListItem[] => {
    if (deviceIds.length === 0) return [];
    const rows = deviceIds.map((deviceId, index): DeviceListItem => {
      return { type: 'device', id: deviceId, position: getRowPosition(index, deviceIds.length) };
    });
    return [{ type: 'section', id, title: name, deviceIds }, ...rows];
  });
}
