import { ModelId, VENDOR_MODEL_ID } from '../../mesh/models';
import { findModelAddress, listButtons } from '../devices/capabilities';
import { isDimAction } from '../edits/bindingEdits';
import type { Device, SwitchBinding } from '../records/schemas';
import type { DevicePlan } from './DevicePlan';
import { findLightAddress, findSwitchInputAddress } from './lightInputs';
import type { ZoneIndex } from './zoneIndex';

/** Does nothing for a switch without the vendor model, whose firmware decides the action. */
export function planButtonAction(
  plan: DevicePlan,
  device: Device,
  button: number,
  action: SwitchBinding['action'],
  sceneNumber = 0,
): void {
  const vendorAddress = findModelAddress(device, VENDOR_MODEL_ID);
  if (vendorAddress === undefined) return;
  plan.bind(vendorAddress, VENDOR_MODEL_ID);
  plan.add({ kind: 'buttonAction', button, value: { action, sceneNumber } });
}

/** Returns undefined when the target has been removed. */
function findTargetAddress(index: ZoneIndex, binding: SwitchBinding): number | undefined {
  const isDim = isDimAction(binding.action);
  if (binding.targetType === 'group') {
    const group = index.data.groups.get(binding.targetId);
    return isDim ? group?.groupAddress : group?.controlAddress;
  }
  const fixture = index.data.devices.get(binding.targetId);
  if (!fixture) return undefined;
  return isDim ? findLightAddress(fixture) : findSwitchInputAddress(index, fixture);
}

/** Plans the buttons that target a group or a fixture. Scene buttons are planned with the scenes. */
export function planButtons(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  for (const binding of index.bindingsBySwitch.get(device.id) ?? []) {
    if (binding.targetType === 'scene') continue;
    const button = listButtons(device)[binding.button - 1];
    const address = findTargetAddress(index, binding);
    if (!button || address === undefined) continue;

    const modelId = isDimAction(binding.action) ? ModelId.levelClient : ModelId.onOffClient;
    plan.publish(button.elementAddress, modelId, address);
    planButtonAction(plan, device, button.number, binding.action);
  }
}
