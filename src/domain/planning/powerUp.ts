import { ModelId } from '../../mesh/models';
import type { OnPowerUp } from '../../mesh/tables/generic';
import { findModelAddress, isLight } from '../devices/capabilities';
import type { Device, Group } from '../records/schemas';
import type { DevicePlan } from './DevicePlan';
import type { HoldLevels } from './holdLevels';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/**
 * The one OnPowerUp state that keeps sensor control. A standard controller ends LC Mode with any but
 * Restore (Mesh Model 1.1, section 6.5.1.2). One with `holdLevels` powers up stopped, and keeps its
 * level until the next motion: so it stays off, unless it has a vacancy level to restore.
 */
export function getAutomaticPowerUp(holdLevels: HoldLevels | null): OnPowerUp {
  return holdLevels?.standbyLevel === 0 ? 'off' : 'restore';
}

/** In a room with a motion sensor, a light that no sensor controls is left as it was too. */
function choosePowerUp(index: ZoneIndex, light: Device, room: Group): OnPowerUp | undefined {
  const sensorControl = findSensorControl(index, light);
  // Nordic's controller restores Standby without its lux target, and no recall of Standby sets that.
  // With On, the light stays lit until the recall at noon enables the controller again.
  if (sensorControl && room.duskToDawn?.method === 'lightSensor') return 'on';
  if (room.powerUp === undefined) return undefined;
  const hasSensors = sensorControl || index.sensorsByGroup.get(room.id)?.hasMotionSource;
  return hasSensors ? getAutomaticPowerUp(sensorControl?.holdLevels ?? null) : room.powerUp;
}

export function planPowerUp(plan: DevicePlan, index: ZoneIndex, light: Device, room: Group): void {
  const address = findModelAddress(light, ModelId.powerOnOffSetupServer);
  if (address === undefined || !isLight(light)) return;
  const value = choosePowerUp(index, light, room);
  if (value === undefined) return;
  plan.bind(address, ModelId.powerOnOffSetupServer);
  plan.add({ kind: 'powerUp', value });
}
