import type { DeviceStatus } from '../../domain/schemas';
import type { DeviceStatuses } from '../../storage/DeviceStatuses';
import type { SettingValue } from '../../domain/settingKeys';
import type { DevicePlan } from '../planner/DevicePlan';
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
  { confirmed, inherited }: DeviceStatus,
  kinds: KindRegistry,
): SyncStep[] {
  const undos: SyncStep[] = [];
  for (const key of Object.keys({ ...inherited?.settings, ...confirmed })) {
    const kind = plan.settings.has(key) ? undefined : kinds.find(key);
    if (kind?.undo) undos.push({ operation: 'undo', key, kind });
  }

  const writes: SyncStep[] = [];
  const readBacks: SyncStep[] = [];
  for (const [key, value] of plan.settings) {
    if (confirmed[key] === value) continue;
    const kind = kinds.find(key);
    if (!kind) throw new Error(`Planned setting ${key} has no kind`);
    const isInherited = !(key in confirmed) && inherited?.settings[key] === value;
    if (isInherited) readBacks.push({ operation: 'verify', key, kind, value });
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
  const inheritedSettings = { ...status.inherited?.settings };
  if (keys.every((key) => status.confirmed[key] === value && !(key in inheritedSettings))) return;

  const confirmed = { ...status.confirmed };
  for (const key of keys) {
    if (value === undefined) delete confirmed[key];
    else confirmed[key] = value;
    delete inheritedSettings[key];
  }
  const inherited =
    status.inherited && Object.keys(inheritedSettings).length > 0
      ? { ...status.inherited, settings: inheritedSettings }
      : null;
  statuses.update(deviceId, { confirmed, inherited });
}
