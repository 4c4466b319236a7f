// A device with `hasLegacySettings` keeps what an earlier release sent it, until its update starts.
import { compareStructural } from 'mobx';

import { DevicePlan } from '../../domain/planning/DevicePlan';
import type { LcProperties } from '../../domain/settings/setting';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import { needsBinding } from './handlers/settingHandler';
import type { SyncStep } from './syncSteps';

/** Whether the step changes only how far messages travel, which no user notices. */
function isTuningStep(step: SyncStep, { settings }: StoredStatus): boolean {
  if (step.operation !== 'write') return false;
  if (step.phase === 'network') return true;
  const state = settings.get(step.key);
  if (state?.state !== 'confirmed' || state.setting.kind !== 'publication') return false;
  return (
    step.setting.kind === 'publication' &&
    compareStructural({ ...state.setting.value, ttl: step.setting.value.ttl }, step.setting.value)
  );
}

/** False for a step that only tunes, repeats an open write, or reads what another phone has written. */
function changesSetting(step: SyncStep, plan: DevicePlan, status: StoredStatus): boolean {
  if (step.operation === 'restore' || step.operation === 'verify') return false;
  if (isTuningStep(step, status)) return false;
  const state = status.settings.get(step.key);
  return state === undefined || (state.state !== 'unknown' && !plan.includes(state.setting));
}

/** Whether the device has legacy settings that `plan` would change. */
export function isOutdated(steps: SyncStep[], plan: DevicePlan, status: StoredStatus): boolean {
  return (
    status.hasLegacySettings === true && steps.some((step) => changesSetting(step, plan, status))
  );
}

/** The times of `plan` as the earlier release wrote them, which counted every timeout in Run. */
function getLegacyTimesMs(plan: DevicePlan): LcProperties {
  const prolongTimeMs = plan.getLcProperty('prolongTimeMs');
  return plan.countsTimeoutInProlong
    ? { runTimeMs: prolongTimeMs, prolongTimeMs: plan.getLcProperty('fadeStandbyAutoMs') ?? 0 }
    : { runTimeMs: plan.getLcProperty('runTimeMs'), prolongTimeMs };
}

/**
 * The form of `step` that mixes no new behaviour into the legacy settings; undefined if it must wait.
 * An open write of a time cannot wait, since a walk test may have left the light with a short one.
 */
export function findLegacyStep(
  step: SyncStep,
  plan: DevicePlan,
  status: StoredStatus,
): SyncStep | undefined {
  if (step.operation === 'restore' || step.operation === 'verify') return step;
  if (isTuningStep(step, status)) return step;
  if (status.settings.get(step.key)?.state !== 'unknown') return undefined;
  if (!needsBinding(step.phase)) return step;
  if (step.operation !== 'write' || step.setting.kind !== 'lcProperty') return undefined;
  const value = getLegacyTimesMs(plan)[step.setting.property];
  return value === undefined ? undefined : { ...step, setting: { ...step.setting, value } };
}

/** What an outdated device holds, for code that reads its state or restores it. */
export function createLegacyPlan(plan: DevicePlan, status: StoredStatus): DevicePlan {
  const settings = [...getLastKnownSettings(status.settings).settings.values()];
  // Without it, a restore would take the light out of sensor control.
  if (status.settings.get('lcMode')?.state === 'unknown') settings.push(...plan.list('lcMode'));
  const legacyPlan = new DevicePlan(settings);
  for (const setting of settings) if (plan.isVolatile(setting)) legacyPlan.markVolatile(setting);
  return legacyPlan;
}
