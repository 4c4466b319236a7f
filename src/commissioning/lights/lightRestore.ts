import { getPlannedLcLevels } from '../../domain/planning/sceneState';
import type { LightRestore } from '../../domain/settings/storedStatus';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import { lightClient } from '../clients/lightClient';
import { applyLightState, UNKNOWN_LIGHT_STATE } from './lightState';

/** Maximum age of a restore record whose `isOn` is applied. */
const MAX_RESTORE_AGE_MS = 10 * 60_000;

/** Call it before changing the light. Until `clearLightRestore`, the device's next pass restores it. */
export function saveLightRestore(
  { context, device }: DeviceLink,
  state: LightRestore['state'],
): void {
  context.statuses.update(device.id, {
    pendingRestore: { savedAt: context.clock.getTimeMs(), state },
  });
}

export function clearLightRestore({ context, device }: DeviceLink): void {
  context.statuses.update(device.id, { pendingRestore: undefined });
}

/** Restores a light that a failure or a crash left changed. */
export async function applyLightRestore(
  link: PlannedLink,
  { savedAt, state }: LightRestore,
): Promise<void> {
  const isExpired = state === null || link.context.clock.getTimeMs() - savedAt > MAX_RESTORE_AGE_MS;
  const isAutomatic = link.plan.isAutomatic && (isExpired || state.isAutomatic);
  if (state !== null || isAutomatic) {
    const saved = state ?? UNKNOWN_LIGHT_STATE;
    const isOn =
      saved.isOn || (isAutomatic && isExpired && (await lightClient.getOutput(link)).level > 0);
    const lcLevels = getPlannedLcLevels(link.plan);
    await applyLightState(link, UNKNOWN_LIGHT_STATE, { ...saved, isAutomatic, isOn, lcLevels });
  }
  clearLightRestore(link);
}
