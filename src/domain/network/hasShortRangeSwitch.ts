import { listButtons } from '../devices/capabilities';
import type { Device } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

/** Whether a switch commands the light with a group's TTL, which may not reach the phone's proxy. */
export function hasShortRangeSwitch(data: ZoneData, light: Device): boolean {
  const records = light.groupIds.flatMap((groupId) => data.groupTtls.get(groupId) ?? []);
  const hasGroupTtl = ({ node: { unicastAddress } }: Device): boolean =>
    records.some(
      ({ ttls, batteryTtls }) => unicastAddress in ttls || unicastAddress in batteryTtls,
    );
  return [...data.devices.values()].some(
    (device) => hasGroupTtl(device) && (device.switchMode || listButtons(device).length > 0),
  );
}
