// A light cannot say what switched it on, and the phone may miss a button's command. So a walk test
// also reads back the settings that decide what motion does to the light.
import { findSensorInput } from '../../domain/planning/lightInputs';
import type { Device } from '../../domain/records/schemas';
import type { SettingSubject } from '../../domain/settings/setting';
import type { PlannedLink } from '../clients/deviceLink';
import { verifySetting } from '../sync/verifySetting';

export function isMotionSetting(light: Device, subject: SettingSubject): boolean {
  if (subject.kind !== 'subscription') return subject.kind === 'occupancyMode';
  return subject.modelId === findSensorInput(light)?.modelId;
}

/** A setting that differs is stored as disputed, so it also shows in the device's findings. */
export async function verifyMotionSettings(link: PlannedLink): Promise<void> {
  const { device, plan } = link;
  for (const setting of [...plan.list('occupancyMode'), ...plan.list('subscription')]) {
    if (isMotionSetting(device, setting)) await verifySetting(link, setting);
  }
}
