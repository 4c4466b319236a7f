// A take-over keeps the publications through which a node serves a switch that another app has paired.
import { ROCKER_MODEL_IDS } from '../devices/rockerElements';
import type { Setting } from '../settings/setting';
import { markUnknown } from '../settings/settingState';
import type { StoredStatus } from '../settings/storedStatus';
import type { Receiver } from './receivers';

/** `status` is that of the receiver's host. */
export function listForeignRockerLinks(
  { foreignSettings = [] }: StoredStatus,
  { elementAddress, rockerCount }: Receiver,
): Setting[] {
  return foreignSettings.filter(
    (setting) =>
      setting.kind === 'publication' &&
      ROCKER_MODEL_IDS.includes(setting.modelId) &&
      setting.elementAddress >= elementAddress &&
      setting.elementAddress < elementAddress + rockerCount,
  );
}

/** Makes the links the app's own, so that the sync engine undoes those that no binding replaces. */
export function adoptRockerLinks(status: StoredStatus, receiver: Receiver): StoredStatus {
  const links = listForeignRockerLinks(status, receiver);
  return {
    ...status,
    settings: markUnknown(status.settings, links),
    foreignSettings: status.foreignSettings?.filter((setting) => !links.includes(setting)),
  };
}
