import { ignoresManualOn } from '../devices/lightCapabilities';
import type { Device } from '../records/schemas';
import { isStoppedByButtons } from './lightInputs';
import { listOwnLights } from './lightProfiles';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/** How many of the lights that take their sensor behaviour from a group cannot follow a part of it. */
export interface SensorLimitations {
  lightCount: number;
  /** The group has motion sensors, but none switches these lights on or off. */
  withoutMotionControl: number;
  /** The group is manual-on, but motion still switches these lights on. */
  withoutManualOn: number;
  /** An On button stops the timeout of these lights until their next motion, and they ignore dim buttons. */
  stoppedByButtons: number;
  /** These follow only daylight, and begin to fade out 14 h after they were switched on. */
  withHoldTimeLimit: number;
}

/** For a row, those of its lights in its room. */
export function countSensorLimitations(index: ZoneIndex, groupId: string): SensorLimitations {
  const roomId = index.data.groups.get(groupId)?.roomId ?? groupId;
  const lights = listOwnLights(index, roomId).filter(
    ({ node, groupIds }) => node.composition !== null && groupIds.includes(groupId),
  );
  const motionLights = lights.filter((light) => findSensorControl(index, light)?.hasMotionInput);
  const hasMotionSource = index.sensorsByGroup.get(roomId)?.hasMotionSource === true;
  const isManualOn = index.data.groups.get(roomId)?.turnOnMode === 'manual';
  const hasHoldTimeLimit = (light: Device): boolean => {
    const sensorControl = findSensorControl(index, light);
    return (
      sensorControl !== undefined && !sensorControl.hasMotionInput && !sensorControl.isLitInStandby
    );
  };
  return {
    lightCount: lights.length,
    withoutMotionControl: hasMotionSource ? lights.length - motionLights.length : 0,
    withoutManualOn: isManualOn ? motionLights.filter(ignoresManualOn).length : 0,
    stoppedByButtons: motionLights.filter((light) => isStoppedByButtons(index, light)).length,
    withHoldTimeLimit: lights.filter(hasHoldTimeLimit).length,
  };
}
