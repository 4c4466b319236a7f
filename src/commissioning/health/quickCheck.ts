import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { listLightModels } from '../../domain/planning/lightInputs';
import type { Device } from '../../domain/records/schemas';
import type { Setting } from '../../domain/settings/setting';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { ModelId } from '../../mesh/models';
import type { DeviceLink } from '../clients/deviceLink';
import { schedulerClient } from '../clients/schedulerClient';
import { canReadEveryClock } from '../time/correctClocks';
import type { ZoneContext } from '../zoneContext';

/** Modelled, through one proxy at 10% loss. */
const FULL_CHECK_S_PER_SETTING = 0.07;

/**
 * Whether the quick check reads `setting`. The standard has no checksum of a configuration, so it
 * samples each store of the device: its timeout, what it listens and publishes to, its paired switch
 * and its scene list.
 */
export function isInQuickCheck(setting: Setting, device: Device, plan: DevicePlan): boolean {
  switch (setting.kind) {
    case 'lcProperty':
      return setting.property === (plan.countsTimeoutInProlong ? 'prolongTimeMs' : 'runTimeMs');
    case 'subscription':
      return [ModelId.lcServer, listLightModels(device)[0]?.modelId].includes(setting.modelId);
    case 'publication':
      return setting.modelId !== ModelId.timeServer;
    case 'kineticPairing':
    case 'scene':
      return true;
    default:
      return false;
  }
}

/** A large zone has only its Time publishers read: the other lights take their time from those. */
export function isClockInQuickCheck(
  { document }: ZoneContext,
  plan: DevicePlan | undefined,
): boolean {
  if (canReadEveryClock(document.data)) return true;
  return plan?.list('publication').some(({ modelId }) => modelId === ModelId.timeServer) ?? false;
}

/** One read, in place of one for each entry. Telink firmware also lists cleared entries. */
export async function hasLostScheduleEntry(link: DeviceLink): Promise<boolean> {
  const { settings } = link.context.statuses.get(link.device.id);
  const entryCount = getLastKnownSettings(settings).list('schedule').length;
  return entryCount > 0 && (await schedulerClient.getDefinedIndexes(link)).length < entryCount;
}

export function estimateFullCheckS({ statuses }: ZoneContext, devices: Device[]): number {
  const settingCount = devices.reduce((count, { id }) => count + statuses.get(id).settings.size, 0);
  return settingCount * FULL_CHECK_S_PER_SETTING;
}
