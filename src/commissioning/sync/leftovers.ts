import type { Group } from '../../domain/records/schemas';
import { getSettingKey, type SettingSubject } from '../../domain/settings/setting';
import { listPublishAddresses, type SettingStates } from '../../domain/settings/settingState';
import type { SyncStep } from './syncSteps';

/**
 * Names something that a device still holds, although its plan no longer has it: an address that it
 * subscribes or publishes to, a scene or a scheduler entry.
 */
export type Leftover = `address:${number}` | `setting:${string}`;

export function listGroupLeftovers(group: Group): Leftover[] {
  return [group.groupAddress, group.controlAddress, group.sensorAddress].map(getAddressLeftover);
}

function getAddressLeftover(address: number): Leftover {
  return `address:${address}`;
}

export function getSettingLeftover(subject: SettingSubject<'scene' | 'schedule'>): Leftover {
  return `setting:${getSettingKey(subject)}`;
}

/** What the device holds until `steps` have run. */
export function listLeftovers(steps: readonly SyncStep[], states: SettingStates): Leftover[] {
  return [...new Set(steps.flatMap((step) => listStepLeftovers(step, states)))];
}

/** Everything that the device may hold. For one that has no plan, such as after a failed add. */
export function listAllLeftovers(states: SettingStates): Leftover[] {
  return [
    ...new Set(
      [...states.values()].flatMap(({ setting }) => listSettingLeftovers(setting, states)),
    ),
  ];
}

function listStepLeftovers(step: SyncStep, states: SettingStates): Leftover[] {
  if (step.operation === 'write' && step.setting.kind === 'publication') {
    const plannedAddress = step.setting.value.address;
    return listPublishAddresses(states.get(step.key))
      .filter((address) => address !== plannedAddress)
      .map(getAddressLeftover);
  }
  return step.operation === 'undo' ? listSettingLeftovers(step.setting, states) : [];
}

function listSettingLeftovers(setting: SettingSubject, states: SettingStates): Leftover[] {
  switch (setting.kind) {
    case 'subscription':
      return [getAddressLeftover(setting.address)];
    case 'publication':
      return listPublishAddresses(states.get(getSettingKey(setting))).map(getAddressLeftover);
    case 'scene':
    case 'schedule':
      return [getSettingLeftover(setting)];
    default:
      return [];
  }
}
