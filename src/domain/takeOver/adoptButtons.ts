import { isUnicastAddress } from '../../mesh/addresses';
import { ModelId } from '../../mesh/models';
import {
  type Button,
  findModelAddress,
  hasSensor,
  isLight,
  isProgrammable,
  listButtons,
} from '../devices/capabilities';
import {
  type ButtonAction,
  getBindingId,
  isOnOffAction,
  listButtonActions,
  putBinding,
} from '../edits/bindingEdits';
import { updateDevice } from '../edits/deviceEdits';
import { canExceedSubscriptionList } from '../planning/capacity';
import { findLightAddress } from '../planning/lightInputs';
import type { Device, SwitchBinding } from '../records/schemas';
import { getRecord, indexMembersByGroup } from '../records/selectors';
import { createNote, type TakeOverNote } from './notes';
import type { Endpoint } from './SiteLinks';
import { getHeldSettings, listReviewedDevices, type TakeOverSite } from './takeOverSite';

type Target = Pick<SwitchBinding, 'targetType' | 'targetId'>;
type TargetFinder = (device: Device, elementAddress: number, modelId: number) => Target | undefined;

/** Binds each button to the group or output that it controls. Any other button gets no binding. */
export function adoptButtons(site: TakeOverSite): TakeOverNote[] {
  const findTarget = createTargetFinder(site);
  return listReviewedDevices(site).flatMap((device) => {
    const buttons = listButtons(device);
    if (buttons.length === 0) return adoptSwitchSensor(site, device, findTarget);
    return buttons.flatMap((button) => adoptButton(site, device, button, findTarget));
  });
}

function adoptButton(
  site: TakeOverSite,
  device: Device,
  button: Button,
  findTarget: TargetFinder,
): TakeOverNote[] {
  const { draft } = site;
  const bindingId = getBindingId(device.id, button.number);
  if (draft.data.bindings.has(bindingId)) {
    const isNew = site.readings.has(device.id);
    return isNew ? [createNote({ kind: 'newButton', bindingId }, device)] : [];
  }

  const switchTarget = findTarget(device, button.elementAddress, ModelId.onOffClient);
  const dimTarget = findTarget(device, button.elementAddress, ModelId.levelClient);
  const action = isProgrammable(device)
    ? getHeldSettings(site, device).getValue({ kind: 'buttonAction', button: button.number })
        ?.action
    : chooseStandardAction(switchTarget, dimTarget);
  if (action === undefined || action === 'none' || action === 'recall') return [];
  const target = isOnOffAction(action) ? switchTarget : dimTarget;
  if (!target || !listButtonActions(device, button).includes(action)) return [];

  draft.apply([
    putBinding({ switchDeviceId: device.id, button: button.number, action, ...target }),
  ]);
  const isUngrouped = getRecord(draft.data, 'devices', device.id).groupIds.length === 0;
  if (isUngrouped && !isLight(device) && target.targetType === 'group') {
    draft.apply([updateDevice(device.id, { groupIds: [target.targetId] })]);
  }
  return [createNote({ kind: 'button', bindingId }, device)];
}

function chooseStandardAction(switchTarget?: Target, dimTarget?: Target): ButtonAction | undefined {
  if (!switchTarget) return dimTarget && 'dimUp';
  return switchTarget.targetId === dimTarget?.targetId ? 'switchAndDim' : 'toggle';
}

/** A sensor that switches a group through its OnOff Client, and sends no motion reports. */
function adoptSwitchSensor(
  site: TakeOverSite,
  device: Device,
  findTarget: TargetFinder,
): TakeOverNote[] {
  const clientAddress = findModelAddress(device, ModelId.onOffClient);
  const isCandidate =
    !isLight(device) &&
    !device.switchMode &&
    hasSensor(device, 'motion') &&
    site.links.listSensorSenders(device, 'motion').length === 0;
  if (!isCandidate || clientAddress === undefined) return [];
  const target = findTarget(device, clientAddress, ModelId.onOffClient);
  if (target?.targetType !== 'group') return [];
  const fields = { switchMode: true, disableMotion: false, groupIds: [target.targetId] };
  site.draft.apply([updateDevice(device.id, fields)]);
  return [createNote({ kind: 'switchSensor' }, device)];
}

/**
 * A target has exactly the devices that receive the publication. All of them are managed lights, with
 * capacity for the subscription that a binding adds.
 */
function createTargetFinder({ draft, links }: TakeOverSite): TargetFinder {
  const membersByGroup = indexMembersByGroup(draft.data);
  const isBindableInput = (receiver: Pick<Endpoint, 'device' | 'elementAddress'>): boolean => {
    const light = getRecord(draft.data, 'devices', receiver.device.id);
    const inputs = [findLightAddress(light), findModelAddress(light, ModelId.lcServer)];
    const isBindable = light.node.isManaged && isLight(light) && !canExceedSubscriptionList(light);
    return isBindable && inputs.includes(receiver.elementAddress);
  };

  return (device, elementAddress, modelId) => {
    const sender = links
      .listEndpoints(device, 'publication')
      .find((each) => each.elementAddress === elementAddress && each.modelId === modelId);
    if (!sender) return undefined;
    const receivers = links.listReceivers(sender);
    const [first] = receivers;
    if (!first || !receivers.every(isBindableInput)) return undefined;

    const lightIds = new Set(receivers.map((each) => each.device.id));
    const groups = getRecord(draft.data, 'devices', first.device.id).groupIds.flatMap((id) => {
      const lights = (membersByGroup.get(id) ?? []).filter(isLight);
      const isEqual =
        lights.length === lightIds.size && lights.every((light) => lightIds.has(light.id));
      return isEqual && !isUnicastAddress(sender.address) ? (draft.data.groups.get(id) ?? []) : [];
    });
    const addressedGroup = groups.find(({ groupAddress, controlAddress }) =>
      [groupAddress, controlAddress].includes(sender.address),
    );
    if (!addressedGroup && lightIds.size === 1) {
      return { targetType: 'fixture', targetId: first.device.id };
    }
    const group = addressedGroup ?? groups[0];
    return group && { targetType: 'group', targetId: group.id };
  };
}
