import { ModelId, VENDOR_MODEL_ID } from '../../mesh/models';
import type { ButtonAction as VendorAction } from '../../mesh/tables/vendor';
import { findModelAddress, listButtons } from '../devices/capabilities';
import { isDimAction, isOnOffAction } from '../edits/bindingEdits';
import type { Device, SwitchBinding } from '../records/schemas';
import type { DevicePlan } from './DevicePlan';
import { findLightAddress, findSwitchInputAddress } from './lightInputs';
import { getButtonTtl } from './networkSettings';
import type { ZoneIndex } from './zoneIndex';

/** Does nothing for a switch without the vendor model, whose firmware decides the action. */
export function planButtonAction(
  plan: DevicePlan,
  device: Device,
  button: number,
  action: VendorAction,
  sceneNumber = 0,
): void {
  const vendorAddress = findModelAddress(device, VENDOR_MODEL_ID);
  if (vendorAddress === undefined) return;
  plan.bind(vendorAddress, VENDOR_MODEL_ID);
  plan.add({ kind: 'buttonAction', button, value: { action, sceneNumber } });
}

/** Where the target is switched and where it is dimmed. Both are undefined once it has been removed. */
function findTargetAddresses(
  index: ZoneIndex,
  { targetType, targetId }: SwitchBinding,
): { onOff?: number; level?: number } {
  if (targetType === 'group') {
    const group = index.data.groups.get(targetId);
    return { onOff: group?.controlAddress, level: group?.groupAddress };
  }
  const fixture = index.data.devices.get(targetId);
  if (!fixture) return {};
  return { onOff: findSwitchInputAddress(index, fixture), level: findLightAddress(fixture) };
}

/** Plans the buttons that target a group or a fixture. Scene buttons are planned with the scenes. */
export function planButtons(plan: DevicePlan, index: ZoneIndex, device: Device): void {
  for (const binding of index.bindingsBySwitch.get(device.id) ?? []) {
    if (binding.targetType === 'scene') continue;
    const { action } = binding;
    const button = listButtons(device)[binding.button - 1];
    const { onOff, level } = findTargetAddresses(index, binding);
    if (!button || onOff === undefined || level === undefined) continue;

    const options = { ttl: getButtonTtl(index, device, binding) };
    if (isOnOffAction(action))
      plan.publish(button.elementAddress, ModelId.onOffClient, onOff, options);
    if (isDimAction(action))
      plan.publish(button.elementAddress, ModelId.levelClient, level, options);
    if (action !== 'switchAndDim') planButtonAction(plan, device, button.number, action);
  }
}
