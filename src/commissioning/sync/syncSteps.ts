import type { DeviceStatus } from '../../domain/schemas';
import type { DeviceStatuses } from '../../storage/DeviceStatuses';
import type { SettingValue } from '../../domain/settingKeys';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { getPhaseIndex, type KindRegistry } from './KindRegistry';
import type { SettingKind } from './settingKind';

interface StepTarget {
  key: string;
  kind: SettingKind;
}

export type SyncStep =
  | (StepTarget & { operation: 'undo' })
  /** `verify` reads again a setting that differed, and leaves the device as it is. */
  | (StepTarget & { operation: 'write' | 'verify'; value: SettingValue });

/** The difference between the plan and what the device has confirmed: undos, writes, read-backs. */
export function listSyncSteps(
  plan: DevicePlan,
  { confirmed, disputed }: DeviceStatus,
  kinds: KindRegistry,
): SyncStep[] {
  const undos: SyncStep[] = [];
  for (const key of Object.keys({ ...disputed, ...confirmed })) {
    const kind = plan.settings.has(key) ? undefined : kinds.find(key);
    if (kind?.undo) undos.push({ operation: 'undo', key, kind });
  }

  const writes: SyncStep[] = [];
  const readBacks: SyncStep[] = [];
  for (const [key, value] of plan.settings) {
    if (confirmed[key] === value) continue;
    const kind = kinds.find(key);
    if (!kind) throw new Error(`Planned setting ${key} has no kind`);
    const isDisputed = !(key in confirmed) && disputed?.[key] === value;
    if (isDisputed) readBacks.push({ operation: 'verify', key, kind, value });
    else writes.push({ operation: 'write', key, kind, value });
  }

  const byPhase = (a: SyncStep, b: SyncStep): number =>
    getPhaseIndex(a.kind) - getPhaseIndex(b.kind);
  return [...undos.sort(byPhase).reverse(), ...writes.sort(byPhase), ...readBacks.sort(byPhase)];
}

/**
 * Stores what the device holds: a value, null for unknown, or undefined for a setting that is gone.
 */
export function recordSettings(
  statuses: DeviceStatuses,
  deviceId: string,
  keys: readonly string[],
  value: SettingValue | null | undefined,
): void {
  const status = statuses.get(deviceId);
  const disputed = { ...status.disputed };
  const mergedValues = { ...status.mergedValues };
  const isRecorded = (key: string): boolean =>
    status.confirmed[key] === value && !(key in disputed) && !(key in mergedValues);
  if (keys.every(isRecorded)) return;

  const confirmed = { ...status.confirmed };
  for (const key of keys) {
    if (value === undefined) delete confirmed[key];
    else confirmed[key] = value;
    delete disputed[key];
    delete mergedValues[key];
  }
  statuses.update(deviceId, { confirmed, disputed, mergedValues });
}

/** Stores that the device holds another value than `plannedValue`, which stays until the user chooses. */
export function recordDispute(
  statuses: DeviceStatuses,
  deviceId: string,
  key: string,
  plannedValue: SettingValue,
): void {
  const status = statuses.get(deviceId);
  const confirmed = { ...status.confirmed };
  const mergedValues = { ...status.mergedValues };
  delete confirmed[key];
  delete mergedValues[key];
  const disputed = { ...status.disputed, [key]: plannedValue };
  statuses.update(deviceId, { confirmed, disputed, mergedValues });
}
