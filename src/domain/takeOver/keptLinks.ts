import { isVendorModelId } from '../../mesh/models';
import type { Device } from '../records/schemas';
import { getSettingKey } from '../settings/setting';
import type { SettingSet } from '../settings/SettingSet';
import type { StoredStatus } from '../settings/storedStatus';
import { findButtonNumber, toEndpoint } from './SiteLinks';

/** What a device that was taken over still does outside its plan. */
export interface KeptLinks {
  buttons: number[];
  isSending: boolean;
  isReceiving: boolean;
  hasVendorLinks: boolean;
}

export function summarizeKeptLinks(
  device: Device,
  { foreignSettings = [], settings }: StoredStatus,
  plan: SettingSet,
): KeptLinks {
  const planned = plan.list('subscription');
  const links = foreignSettings
    .filter((each) => each.kind === 'subscription' || each.kind === 'publication')
    .filter((link) => !plan.has(link) && !settings.has(getSettingKey(link)));
  const standardLinks = links.filter(({ modelId }) => !isVendorModelId(modelId));
  const senderButtons = standardLinks
    .filter(({ kind }) => kind === 'publication')
    .map((link) => findButtonNumber(toEndpoint(device, link)));
  return {
    buttons: [...new Set(senderButtons)].filter((button) => button !== null),
    isSending: senderButtons.includes(null),
    isReceiving: standardLinks.some(
      (link) =>
        link.kind === 'subscription' && !planned.some(({ address }) => address === link.address),
    ),
    hasVendorLinks: standardLinks.length < links.length,
  };
}
