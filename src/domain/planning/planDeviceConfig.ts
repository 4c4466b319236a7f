import { ModelId, VENDOR_MODEL_ID } from '../../mesh/models';
import { findModelAddress, isLight } from '../devices/capabilities';
import type { Device } from '../records/schemas';
import { planButtons } from './buttons';
import { DevicePlan } from './DevicePlan';
import { planKineticSwitches } from './kineticSwitches';
import { planLightControl } from './lightControl';
import { planLightInputs } from './lightInputs';
import { planNetworkFeatures } from './networkSettings';
import { planSensors } from './sensors';
import type { ZoneIndex } from './zoneIndex';

/** The settings that `device` should hold. Empty for a kinetic switch, and without a composition. */
export function planDeviceConfig(
  index: ZoneIndex,
  device: Device,
  program = { hasSceneLevel: false },
): DevicePlan {
  const plan = new DevicePlan();
  if (device.node.composition === null || device.kinetic) return plan;

  plan.add({ kind: 'appKey', value: true });
  if (device.outputIndex === 0) planNetworkFeatures(plan, index, device);
  plan.bind(findModelAddress(device, ModelId.healthServer), ModelId.healthServer);
  plan.bind(findModelAddress(device, ModelId.batteryServer), ModelId.batteryServer);
  if (device.type === 'bridge')
    plan.bind(findModelAddress(device, VENDOR_MODEL_ID), VENDOR_MODEL_ID);
  if (isLight(device)) {
    planLightInputs(plan, index, device);
    planLightControl(plan, index, device, program);
  }
  planButtons(plan, index, device);
  planKineticSwitches(plan, index, device);
  planSensors(plan, index, device);
  return plan;
}
