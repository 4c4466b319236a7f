import { ModelId } from '../../mesh/models';
import { USE_DEFAULT_TTL } from '../../mesh/tables/configuration';
import { findModelAddress, listModelAddresses } from '../devices/capabilities';
import type { Device, Group } from '../records/schemas';
import { findPrimaryGroup, reportsMotion } from '../records/selectors';
import { LUX_PERIOD_S } from './daylightRegulator';
import type { DevicePlan } from './DevicePlan';
import { findSensorInput } from './lightInputs';
import { getGroupTtl } from './networkSettings';
import { isLinkSensor } from './roomLinks';
import { sensesMotionWithLux } from './rowSensors';
import { findSensorControl, getDaylightGroup } from './sensorControl';
import { reportsToGroup, type ZoneIndex } from './zoneIndex';

/** The address of the device's own controller, when that is in use. */
function findOwnInputAddress(index: ZoneIndex, device: Device): number | undefined {
  if (!findSensorControl(index, device)) return undefined;
  return index.ownSensorAddresses.get(device.id) ?? findSensorInput(device)?.address;
}

/** With `disableMotion`, a light's sensor still keeps that light on once it has been switched on. */
function findMotionAddress(index: ZoneIndex, device: Device, group: Group): number | undefined {
  if (device.node.needsRenewal) return findOwnInputAddress(index, device);
  const sensors = index.sensorsByGroup.get(group.id);
  if (sensors?.linkSensorId === device.id) return sensors.linkAddress;
  const isShared = sensors && reportsMotion(device) && reportsToGroup(device, group, sensors);
  return isShared ? group.sensorAddress : findOwnInputAddress(index, device);
}

function findLuxAddress(index: ZoneIndex, device: Device, room: Group): number | undefined {
  const group = getDaylightGroup(index, device, room);
  if (index.sensorsByGroup.get(group.id)?.photocellId === device.id) return group.sensorAddress;
  const luxSource = index.sensorsByGroup.get(group.id)?.luxSource;
  if (luxSource === 'fixture' && room.mode === 'independent') {
    const hasRegulator = findSensorControl(index, device)?.holdLevels === null;
    return hasRegulator ? findOwnInputAddress(index, device) : undefined;
  }
  const isCalibrationSensor = luxSource && group.calibration?.sensorDeviceId === device.id;
  return isCalibrationSensor ? group.sensorAddress : undefined;
}

/** Plans where the device's sensors report. */
export function planSensors(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  const listAddresses = (kind: 'motion' | 'lux'): number[] =>
    device.sensors
      .filter((sensor) => sensor.kind === kind)
      .map((sensor) => device.node.unicastAddress + sensor.elementIndex);
  const motionElements = listAddresses('motion');
  const luxElements = listAddresses('lux');
  for (const address of listModelAddresses(device, ModelId.sensorServer))
    plan.bind(address, ModelId.sensorServer);

  const group = findPrimaryGroup(index.data, device);
  if (!group) return;
  const ttl = getGroupTtl(index, device, group.id);
  if (device.switchMode) {
    if (device.disableMotion) return;
    const clientAddress = findModelAddress(device, ModelId.onOffClient);
    plan.publish(clientAddress, ModelId.onOffClient, group.controlAddress, { ttl });
    return;
  }

  const motionAddress = findMotionAddress(index, device, group);
  const reportsToLink = isLinkSensor(index, device) && !device.node.needsRenewal;
  // The group's own TTL may not reach the rooms that link to it.
  const motionTtl = reportsToLink ? USE_DEFAULT_TTL : ttl;
  if (motionAddress !== undefined) {
    for (const element of motionElements)
      plan.publish(element, ModelId.sensorServer, motionAddress, { ttl: motionTtl });
  }

  const luxAddress = findLuxAddress(index, device, group);
  if (luxAddress === undefined) return;
  // On an element that senses both, this replaces the publication above and carries motion too.
  const linkAddress = reportsToLink && sensesMotionWithLux(device) ? motionAddress : undefined;
  plan.publish(luxElements[0], ModelId.sensorServer, linkAddress ?? luxAddress, {
    periodS: LUX_PERIOD_S,
    ttl: linkAddress === undefined ? ttl : motionTtl,
  });
}
