import { type Button, isLight, isProgrammable, listButtons } from '../devices/capabilities';
import { RuleError } from '../errors';
import { getTarget } from '../records/collections';
import type { Device, Group, SwitchBinding } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';

export type ButtonAction = SwitchBinding['action'];
export type BindingDraft = Omit<SwitchBinding, 'id'>;

export function isDimAction(action: ButtonAction): boolean {
  return action === 'dimUp' || action === 'dimDown';
}

export function isSwitchOnAction(action: ButtonAction): boolean {
  return action === 'on' || action === 'toggle';
}

export function getBindingId(switchDeviceId: string, button: number): string {
  return `${switchDeviceId}:${button}`;
}

export function listSwitchBindings(data: ZoneData, device: Device): SwitchBinding[] {
  return listButtons(device).flatMap(
    (button) => data.bindings.get(getBindingId(device.id, button.number)) ?? [],
  );
}

/**
 * Without the vendor model, the firmware decides what a client model sends, so `toggle` stands for
 * the button's own on/off behaviour and `dimUp` for its own dimming. Its scene number is unknown.
 */
export function listButtonActions(device: Device, button: Button): ButtonAction[] {
  const actions: ButtonAction[] = [];
  if (button.canSwitch) actions.push('toggle');
  if (button.canSwitch && isProgrammable(device)) actions.push('on', 'off');
  if (button.canDim) actions.push('dimUp');
  if (button.canDim && isProgrammable(device)) actions.push('dimDown');
  if (button.canRecall && isProgrammable(device)) actions.push('recall');
  return actions;
}

export function bindButton(data: ZoneData, draft: BindingDraft): ZoneChange[] {
  const device = getRecord(data, 'devices', draft.switchDeviceId);
  getRecord(data, getTarget(draft).collection, draft.targetId);
  const button = listButtons(device)[draft.button - 1];
  const fitsTarget = (draft.action === 'recall') === (draft.targetType === 'scene');
  if (!button || !fitsTarget || !listButtonActions(device, button).includes(draft.action)) {
    const { action } = draft;
    throw new RuleError({ code: 'unsupportedButtonAction', button: draft.button, action });
  }
  return [putBinding(draft)];
}

/**
 * The bindings that a switch gets when it joins a group and has none. A manual-on group gets no dim
 * buttons, since the nightly return that ends their override would light the empty room.
 */
export function createDefaultBindings(device: Device, group: Group): ZoneChange[] {
  // A luminaire may list client models without having a button.
  if (isLight(device)) return [];
  const buttons = listButtons(device);
  const layout = getDefaultLayout(buttons.length);
  return buttons.slice(0, layout.length).flatMap((button, index) => {
    const supported = listButtonActions(device, button);
    const action = supported.find((candidate) => candidate === layout[index]) ?? supported[0];
    if (action === undefined || action === 'recall') return [];
    if (group.turnOnMode === 'manual' && isDimAction(action)) return [];
    const target = { targetType: 'group', targetId: group.id } as const;
    return putBinding({ switchDeviceId: device.id, button: button.number, action, ...target });
  });
}

export function listBindingsToTarget(data: ZoneData, targetId: string): SwitchBinding[] {
  return [...data.bindings.values()].filter((binding) => binding.targetId === targetId);
}

export function deleteBindings(bindings: SwitchBinding[]): ZoneChange[] {
  return bindings.map(({ id }) => ({ type: 'delete', collection: 'bindings', id }));
}

export function retargetBindings(bindings: SwitchBinding[], targetId: string): ZoneChange[] {
  return bindings.map(({ id }) => ({
    type: 'update',
    collection: 'bindings',
    id,
    fields: { targetId },
  }));
}

function getDefaultLayout(buttonCount: number): ButtonAction[] {
  if (buttonCount === 1) return ['toggle'];
  if (buttonCount === 2) return ['on', 'off'];
  if (buttonCount === 3) return ['toggle', 'dimUp', 'dimDown'];
  return ['on', 'off', 'dimUp', 'dimDown'];
}

export function putBinding(draft: BindingDraft): ZoneChange {
  const id = getBindingId(draft.switchDeviceId, draft.button);
  return { type: 'put', collection: 'bindings', record: { ...draft, id } };
}
