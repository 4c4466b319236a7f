import { type Button, isLight, isProgrammable, listButtons } from '../devices/capabilities';
import { RuleError } from '../errors';
import { getTarget } from '../records/collections';
import type { Device, Group, SwitchBinding } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';

export type ButtonAction = SwitchBinding['action'];
export type BindingDraft = Omit<SwitchBinding, 'id'>;

export function isDimAction(action: ButtonAction): boolean {
  return action === 'dimUp' || action === 'dimDown' || action === 'switchAndDim';
}

export function isOnOffAction(action: ButtonAction): boolean {
  return action === 'off' || isSwitchOnAction(action);
}

export function isSwitchOnAction(action: ButtonAction): boolean {
  return action === 'on' || action === 'toggle' || action === 'switchAndDim';
}

/** Each `fixedRecall` of a button is a record of its own, beside the one that switches or dims. */
export function getBindingId(switchDeviceId: string, button: number, sceneNumber?: number): string {
  const buttonId = `${switchDeviceId}:${button}`;
  return sceneNumber === undefined ? buttonId : `${buttonId}:scene${sceneNumber}`;
}

/** In the order of the buttons, and of each button's scene numbers. */
export function listSwitchBindings(data: ZoneData, device: Device): SwitchBinding[] {
  const getOrder = ({ fixedRecall }: SwitchBinding): number => fixedRecall?.sceneNumber ?? 0;
  return listButtons(device).flatMap(({ number }) =>
    [...data.bindings.values()]
      .filter(({ switchDeviceId, button }) => switchDeviceId === device.id && button === number)
      .sort((first, second) => getOrder(first) - getOrder(second)),
  );
}

/**
 * Without the vendor model, the firmware decides what a client model sends, so `toggle` stands for
 * the button's own on/off behaviour and `dimUp` for its own dimming. Its scenes need a `fixedRecall`.
 * The first action is the most complete one.
 */
export function listButtonActions(device: Device, button: Button): ButtonAction[] {
  const { canSwitch, canDim, canRecall } = button;
  const isAvailable: Partial<Record<ButtonAction, boolean>> = isProgrammable(device)
    ? {
        toggle: canSwitch,
        on: canSwitch,
        off: canSwitch,
        dimUp: canDim,
        dimDown: canDim,
        recall: canRecall,
      }
    : { switchAndDim: canSwitch && canDim, toggle: canSwitch, dimUp: canDim };
  return (Object.keys(isAvailable) as ButtonAction[]).filter((action) => isAvailable[action]);
}

/** Whether the button's firmware chooses the scene numbers that it recalls. */
export function hasFixedScenes(device: Device, button: Button): boolean {
  return button.canRecall && !isProgrammable(device);
}

/** Adapts the bindings that `device` has taken from a replaced one to what its own buttons can do. */
export function fitBindings(data: ZoneData, device: Device): ZoneChange[] {
  const bindings = [...data.bindings.values()].filter((each) => each.switchDeviceId === device.id);
  return bindings.flatMap((binding) => {
    const button = listButtons(device)[binding.button - 1];
    if (!button) return deleteBindings([binding]);
    const { fixedRecall, ...draft } = binding;
    if (fixedRecall) {
      if (hasFixedScenes(device, button)) return [];
      // A programmable button recalls the scene by its own number, unless it has another binding.
      const isFree = button.canRecall && !data.bindings.has(getBindingId(device.id, button.number));
      return [...deleteBindings([binding]), ...(isFree ? [putBinding(draft)] : [])];
    }
    if (listButtonActions(device, button).includes(binding.action)) return [];
    return reduceBindings([binding], (action) => {
      if (isOnOffAction(action) && button.canSwitch) return 'toggle';
      return isDimAction(action) && button.canDim ? 'dimUp' : undefined;
    });
  });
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
 * The bindings that a switch gets when it joins a group and has none. In a group with motion sensors,
 * `updateRoomDefaults` removes their dimming in the same commit.
 */
export function createDefaultBindings(device: Device, group: Group): ZoneChange[] {
  // A luminaire may list client models without having a button.
  if (isLight(device)) return [];
  const buttons = listButtons(device);
  const layout = isProgrammable(device) ? getDefaultLayout(buttons.length) : undefined;
  return buttons.slice(0, layout?.length).flatMap((button, index) => {
    const supported = listButtonActions(device, button);
    const action = supported.find((candidate) => candidate === layout?.[index]) ?? supported[0];
    if (action === undefined || action === 'recall') return [];
    return putBinding({
      switchDeviceId: device.id,
      button: button.number,
      action,
      targetType: 'group',
      targetId: group.id,
      isDefault: true,
    });
  });
}

/** What remains of the action if it must not dim. */
export function omitDimming(action: ButtonAction): ButtonAction | undefined {
  if (action === 'switchAndDim') return 'toggle';
  return isDimAction(action) ? undefined : action;
}

/** Gives each binding the action that `reduceAction` leaves, and deletes one that has none left. */
export function reduceBindings(
  bindings: SwitchBinding[],
  reduceAction: (action: ButtonAction) => ButtonAction | undefined,
): ZoneChange[] {
  return bindings.flatMap((binding) => {
    const action = reduceAction(binding.action);
    return action === undefined ? deleteBindings([binding]) : putBinding({ ...binding, action });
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
  const id = getBindingId(draft.switchDeviceId, draft.button, draft.fixedRecall?.sceneNumber);
  return { type: 'put', collection: 'bindings', record: { ...draft, id } };
}
