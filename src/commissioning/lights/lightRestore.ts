import type { LightRestore } from '../../domain/settings/storedStatus';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import { lightClient } from '../clients/lightClient';
import { applyCommands } from './commandEffects';
import { applyLightState, UNKNOWN_LIGHT_STATE } from './lightState';
import { getPresentLcLevels } from './presentSettings';
import { listScheduledCommands } from './scheduledCommands';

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

/** Restores a light that a failure or a crash left changed, and keeps what its timers have done since. */
export async function applyLightRestore(
  link: PlannedLink,
  { savedAt, state }: LightRestore,
): Promise<void> {
  const isExpired = state === null || link.context.clock.getTimeMs() - savedAt > MAX_RESTORE_AGE_MS;
  const isAutomaticAgain = link.plan.isAutomatic && isExpired;
  if (state !== null || isAutomaticAgain) {
    const saved = applyCommands(
      link,
      { ...(state ?? UNKNOWN_LIGHT_STATE), lcLevels: getPresentLcLevels(link) },
      listScheduledCommands(link, savedAt),
    );
    const isAutomatic = isAutomaticAgain || (link.plan.isAutomatic && saved.isAutomatic);
    const isOn = saved.isOn || (isAutomaticAgain && (await lightClient.getOutput(link)).level > 0);
    await applyLightState(link, UNKNOWN_LIGHT_STATE, { ...saved, isAutomatic, isOn });
  }
  clearLightRestore(link);
}
