import { ModelId } from '../../mesh/models';
import { hasModel } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { formatCount } from '../labels';
import type { Device } from '../records/schemas';
import { listGroupLights } from './lightProfiles';
import type { ZoneIndex } from './zoneIndex';

/** Whether a calibration has reason to check the light's regulator. */
export function mayFollowDaylight(light: Device): boolean {
  return (
    hasModel(light, ModelId.lcSetupServer) &&
    !getFirmwareProfile(light.node).stallsWithoutLevelChange
  );
}

function canFollowDaylight(light: Device): boolean {
  return mayFollowDaylight(light) && getFirmwareProfile(light.node).hasRegulator;
}

export function hasDaylightFollower(index: ZoneIndex, groupId: string): boolean {
  return listGroupLights(index, [groupId]).some(canFollowDaylight);
}

/**
 * Which of the group's lights a calibration leaves out; null for none. The calibration screen, the
 * energy code check and the handover report all show this text.
 */
export function describeDaylightExceptions(index: ZoneIndex, groupId: string): string | null {
  const lights = listGroupLights(index, [groupId]);
  const count = lights.filter((light) => !canFollowDaylight(light)).length;
  if (count === 0) return null;
  const subject =
    count === lights.length
      ? 'No light here can'
      : `${formatCount(count, 'light')} of ${lights.length} can’t`;
  return `${subject} follow daylight. ${count === 1 ? 'It keeps its' : 'They keep their'} usual level, however bright the room is.`;
}
