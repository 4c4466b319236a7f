// A device with `hasLegacySettings` keeps what an earlier release sent it, until its update starts.
import { DevicePlan } from '../../domain/planning/DevicePlan';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import { needsBinding } from './handlers/settingHandler';
import type { SyncStep } from './syncSteps';

/** False for a step that only repeats an open write, or reads what another phone has written. */
function changesSetting(step: SyncStep, plan: DevicePlan, { settings }: StoredStatus): boolean {
  if (step.operation === 'restore' || step.operation === 'verify') return false;
  const state = settings.get(step.key);
  return state === undefined || (state.state !== 'unknown' && !plan.includes(state.setting));
}

/** Whether the device has legacy settings that `plan` would change. */
export function isOutdated(steps: SyncStep[], plan: DevicePlan, status: StoredStatus): boolean {
  return (
    status.hasLegacySettings === true && steps.some((step) => changesSetting(step, plan, status))
  );
}

/** A restore, a read and an open Config write mix no new behaviour into the legacy settings. */
export function canRunWhileOutdated(step: SyncStep, { settings }: StoredStatus): boolean {
  if (step.operation === 'restore' || step.operation === 'verify') return true;
  return !needsBinding(step.phase) && settings.get(step.key)?.state === 'unknown';
}

/** What an outdated device holds, for code that reads its state or restores it. */
export function createLegacyPlan(plan: DevicePlan, status: StoredStatus): DevicePlan {
  const settings = [...getLastKnownSettings(status.settings).settings.values()];
  const legacyPlan = new DevicePlan(settings);
  for (const setting of settings) if (plan.isVolatile(setting)) legacyPlan.markVolatile(setting);
  return legacyPlan;
}
