import { isProgrammable, listButtons } from '../../src/domain/devices/capabilities';
import type { ZoneSession } from '../../src/stores/ZoneSession';

/** Makes the zone's switches dim the group, which they do not by default under motion sensors. */
export function bindDimming({ data, switches }: ZoneSession, groupId: string): void {
  for (const device of data.devices.values()) {
    const binding = { switchDeviceId: device.id, targetType: 'group', targetId: groupId } as const;
    if (isProgrammable(device)) {
      switches.bind({ ...binding, button: 3, action: 'dimUp' });
      switches.bind({ ...binding, button: 4, action: 'dimDown' });
    } else {
      for (const { number } of listButtons(device)) {
        switches.bind({ ...binding, button: number, action: 'switchAndDim' });
      }
    }
  }
}
