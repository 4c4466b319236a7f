import { createSettingKey, parseSettingKey } from '../../domain/settingKeys';
import type { DeviceLink, SettingKind } from '../sync/settingKind';
import { recordSettings } from '../sync/syncSteps';
import {
  driveLight,
  getPlannedLcLevels,
  isPlannedAutomatic,
  type LightState,
  readOutput,
  UNKNOWN_LIGHT_STATE,
} from './lightState';

const KIND_NAME = 'lightRestore';
/** After this, the stored state says nothing about who is in the room. */
const STATE_VALIDITY_MS = 10 * 60_000;

export function hasRestoreRecord({ context, device }: DeviceLink): boolean {
  return Object.keys(context.statuses.get(device.id).confirmed).some(
    (key) => parseSettingKey(key).kindName === KIND_NAME,
  );
}

/**
 * Stores `state` as a setting that no plan has, before the light is driven. Unless it is deleted,
 * the sync engine undoes it, which restores the light after a failure or a crash. Returns its key.
 */
export function saveRestoreRecord({ context, device }: DeviceLink, state: LightState): string {
  const { isAutomatic, isOn, level, cctK } = state;
  const fields = [context.clock.getTimeMs(), Number(isAutomatic), Number(isOn), level, cctK ?? 0];
  const key = createSettingKey(KIND_NAME, ...fields);
  recordSettings(context.statuses, device.id, [key], null);
  return key;
}

/** For a light whose state is unknown, but which a group command may take out of automatic control. */
export function saveReturnToAutomaticRecord({ context, device, plan }: DeviceLink): void {
  if (!isPlannedAutomatic(plan)) return;
  const expiredKey = createSettingKey(KIND_NAME, 0);
  recordSettings(context.statuses, device.id, [expiredKey], null);
}

export function deleteRestoreRecord({ context, device }: DeviceLink, key: string): void {
  recordSettings(context.statuses, device.id, [key], undefined);
}

export const restoreKind: SettingKind = {
  name: KIND_NAME,
  phase: 'mode',
  write: () => Promise.reject(new Error(`${KIND_NAME} must not be planned`)),
  read: () => Promise.reject(new Error(`${KIND_NAME} must not be planned`)),
  async undo(link, { args }) {
    const [savedAtMs = 0, wasAutomatic, wasOn, level, cctK] = args.map(Number);
    const isExpired = link.context.clock.getTimeMs() - savedAtMs > STATE_VALIDITY_MS;
    const isAutomatic = isPlannedAutomatic(link.plan) && (wasAutomatic === 1 || isExpired);
    if (level === undefined && !isAutomatic) return;
    await driveLight(link, UNKNOWN_LIGHT_STATE, {
      isAutomatic,
      isOn: wasOn === 1 || (isAutomatic && isExpired && (await readOutput(link)).level > 0),
      level: level ?? 0,
      cctK: cctK || null,
      lcLevels: getPlannedLcLevels(link.plan),
    });
  },
};
