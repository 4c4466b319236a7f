import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Setting, SettingSubject } from '../../domain/settings/setting';
import { chooseOperation } from '../../domain/settings/settingState';
import type { StoredStatus, LightRestore } from '../../domain/settings/storedStatus';
import { getHandler } from './handlers/getHandler';
import { SETTING_PHASES, type SettingPhase } from './handlers/settingHandler';

export type SyncStep = { key: string; phase: SettingPhase } &
  /** Comes first: a light that an operation left changed is not saved, and must store no scene. */
  (
    | { operation: 'restore'; setting?: undefined; restore: LightRestore }
    | { operation: 'undo'; setting: SettingSubject }
    /** `verify` reads again a setting that differed, and leaves the device as it is. */
    | { operation: 'write' | 'verify'; setting: Setting }
  );

export function isSceneStore({ operation, phase }: SyncStep): boolean {
  return operation === 'write' && phase === 'scene';
}

export function sortByPhase<Item extends { phase: SettingPhase }>(items: Item[]): Item[] {
  return items.sort((a, b) => SETTING_PHASES.indexOf(a.phase) - SETTING_PHASES.indexOf(b.phase));
}

/** The difference between the plan and what the device has confirmed, in the order of sending. */
export function listSyncSteps(
  plan: DevicePlan,
  { settings, pendingRestore }: StoredStatus,
): SyncStep[] {
  const steps: Record<SyncStep['operation'], SyncStep[]> = {
    restore: [],
    undo: [],
    write: [],
    verify: [],
  };
  if (pendingRestore) {
    steps.restore.push({
      operation: 'restore',
      key: 'restore',
      phase: 'property',
      restore: pendingRestore,
    });
  }
  settings.forEach(({ setting }, key) => {
    if (plan.settings.has(key)) return;
    const { phase, undo } = getHandler(setting);
    if (undo) steps.undo.push({ operation: 'undo', key, phase, setting });
  });
  plan.settings.forEach((setting, key) => {
    const operation = chooseOperation(settings.get(key), setting);
    if (operation)
      steps[operation].push({ operation, key, phase: getHandler(setting).phase, setting });
  });
  return [
    ...steps.restore,
    ...sortByPhase(steps.undo).reverse(),
    ...sortByPhase(steps.write),
    ...sortByPhase(steps.verify),
  ];
}
