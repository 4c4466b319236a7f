import { compareStructural } from 'mobx';
import { z } from 'zod';

import {
  getSettingKey,
  type Setting,
  settingSchema,
  type SettingSubject,
  settingSubjectSchema,
  type SettingValue,
  settingValueSchema,
} from './setting';
import { SettingSet } from './SettingSet';

/** What this phone knows of one setting of a device. A setting without a state was never sent. */
export const settingStateSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('confirmed'), setting: settingSchema }),
  /** A write's outcome is open. With `mustRead`, the device probably holds the planned value. */
  z.object({
    state: z.literal('unknown'),
    setting: settingSubjectSchema,
    mustRead: z.boolean().optional(),
    /** Of a publication: the addresses that it had or was sent, any of which the device may hold. */
    publishAddresses: z.array(z.int()).optional(),
  }),
  /**
   * The device held another value than the planned `setting`, and keeps it until the user chooses.
   * `deviceValue` is absent until it is read again, and null if a lost key or binding prevents that.
   */
  z.object({
    state: z.literal('disputed'),
    setting: settingSchema,
    deviceValue: settingValueSchema.nullish(),
  }),
  /** A merged file confirms `setting`, and this phone had confirmed `ownValue` or nothing. */
  z.object({
    state: z.literal('merged'),
    setting: settingSchema,
    ownValue: settingValueSchema.optional(),
  }),
]);

export type SettingState = z.infer<typeof settingStateSchema>;
/** By `getSettingKey`. Each transition returns the same map when it changes nothing. */
export type SettingStates = ReadonlyMap<string, SettingState>;

export interface SettingDifference {
  setting: SettingSubject;
  plannedValue: SettingValue;
  deviceValue: SettingValue | null;
}

export function indexSettingStates(states: readonly SettingState[]): SettingStates {
  return new Map(states.map((state) => [getSettingKey(state.setting), state]));
}

function putStates(states: SettingStates, updates: SettingState[]): SettingStates {
  let copy: Map<string, SettingState> | undefined;
  for (const update of updates) {
    const key = getSettingKey(update.setting);
    if (!compareStructural(states.get(key), update)) (copy ??= new Map(states)).set(key, update);
  }
  return copy ?? states;
}

export function markConfirmed(states: SettingStates, setting: Setting): SettingStates {
  return putStates(states, [{ state: 'confirmed', setting }]);
}

export function markUnknown(
  states: SettingStates,
  subjects: readonly SettingSubject[],
  options: { mustRead?: true } = {},
): SettingStates {
  const updates = subjects.map((subject): SettingState => {
    const { value, ...setting } = subject as Setting;
    const addresses = listPublishAddresses(states.get(getSettingKey(subject)));
    const publishAddresses = [...new Set([...addresses, ...extractAddresses(value)])];
    const isPublishing = publishAddresses.length > 0;
    return { state: 'unknown', setting, ...options, ...(isPublishing && { publishAddresses }) };
  });
  return putStates(states, updates);
}

/** The addresses to which the device may publish. Empty for a setting that is no publication. */
export function listPublishAddresses(state: SettingState | undefined): number[] {
  if (state === undefined) return [];
  if (state.state === 'unknown') return state.publishAddresses ?? [];
  return extractAddresses(state.setting.value);
}

function extractAddresses(value: SettingValue | undefined): number[] {
  return typeof value === 'object' && 'address' in value ? [value.address] : [];
}

export function markAllUnknown(states: SettingStates): SettingStates {
  return markUnknown(
    states,
    [...states.values()].map(({ setting }) => setting),
  );
}

export function markUndone(states: SettingStates, subject: SettingSubject): SettingStates {
  const copy = new Map(states);
  return copy.delete(getSettingKey(subject)) ? copy : states;
}

/** Compares a value that was read with `planned`. A setting that became unknown meanwhile stays so. */
export function applyReadBack(
  states: SettingStates,
  planned: Setting,
  deviceValue: SettingValue | null,
): SettingStates {
  if (states.get(getSettingKey(planned))?.state === 'unknown') return states;
  if (compareStructural(deviceValue, planned.value)) return markConfirmed(states, planned);
  return putStates(states, [{ state: 'disputed', setting: planned, deviceValue }]);
}

/** Makes the disputed settings due for another read. */
export function clearDeviceValues(states: SettingStates): SettingStates {
  const disputed = [...states.values()].filter((each) => each.state === 'disputed');
  return putStates(
    states,
    disputed.map(({ state, setting }) => ({ state, setting })),
  );
}

/** Ends each dispute in favour of the plan. */
export function rejectDeviceValues(states: SettingStates): SettingStates {
  let result = states;
  for (const each of states.values()) {
    if (each.state !== 'disputed' || each.deviceValue === undefined) continue;
    result = markUnknown(
      result,
      [each.setting],
      each.deviceValue === null ? { mustRead: true } : {},
    );
  }
  return result;
}

/**
 * The order of two phones' writes is unknown, so a setting that they confirmed differently is read.
 * A write that either phone left open stays open.
 */
export function mergeSettingStates(own: SettingStates, file: SettingStates): SettingStates {
  const updates: SettingState[] = [];
  for (const [key, fileState] of file) {
    const ownState = own.get(key);
    if (fileState.state === 'disputed' || ownState?.state === 'unknown') continue;
    if (fileState.state === 'unknown') {
      updates.push(fileState);
      continue;
    }
    const { setting } = fileState;
    if (ownState?.state === 'merged') updates.push({ ...ownState, setting });
    else if (ownState?.state !== 'confirmed') updates.push({ state: 'merged', setting });
    else if (!compareStructural(ownState.setting.value, setting.value)) {
      updates.push({ state: 'merged', setting, ownValue: ownState.setting.value });
    }
  }
  return putStates(own, updates);
}

/** What the device needs in order to hold `planned`. `verify` only reads a disputed setting again. */
export function chooseOperation(
  state: SettingState | undefined,
  planned: Setting,
): 'write' | 'verify' | null {
  if (state?.state !== 'confirmed' && state?.state !== 'disputed') return 'write';
  if (!compareStructural(state.setting.value, planned.value)) return 'write';
  return state.state === 'disputed' ? 'verify' : null;
}

/**
 * Whether someone changed a merged setting after the file was exported. A write would undo that, so
 * the user chooses. A value that this phone's user has changed since is written.
 */
export function isChangedSinceExport(
  state: SettingState | undefined,
  planned: Setting,
  deviceValue: SettingValue,
): boolean {
  if (state?.state !== 'merged' || state.ownValue === undefined) return false;
  const isKnown = (value: SettingValue): boolean =>
    compareStructural(value, state.ownValue) || compareStructural(value, state.setting.value);
  return isKnown(planned.value) && !isKnown(deviceValue);
}

/** The settings that the device has confirmed, also if one is disputed since. */
export function getLastKnownSettings(states: SettingStates): SettingSet {
  const known = [...states.values()].filter(
    (each) => each.state === 'confirmed' || each.state === 'disputed',
  );
  return new SettingSet(known.map(({ setting }) => setting));
}

export function listConfirmedSettings(states: SettingStates): Setting[] {
  return [...states.values()].flatMap((each) => (each.state === 'confirmed' ? each.setting : []));
}

/** The disputed settings that have been read, and that `plan` still has with the same value. */
export function listDifferences(states: SettingStates, plan: SettingSet): SettingDifference[] {
  const differences: SettingDifference[] = [];
  for (const each of states.values()) {
    if (each.state !== 'disputed' || each.deviceValue === undefined) continue;
    const { setting, deviceValue } = each;
    if (plan.includes(setting))
      differences.push({ setting, plannedValue: setting.value, deviceValue });
  }
  return differences;
}

/** A model whose key or binding is lost does not answer. */
export function hasLostBinding(differences: readonly SettingDifference[]): boolean {
  return differences.some(({ setting: { kind } }) => kind === 'appKey' || kind === 'binding');
}
