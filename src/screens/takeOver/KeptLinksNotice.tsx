import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Device } from '../../domain/records/schemas';
import { summarizeKeptLinks } from '../../domain/takeOver/keptLinks';
import { useZoneSession } from '../common/storeHooks';
import { NoticeCard } from '../findings/NoticeCard';

/** Says what a take-over left in the device, since no other screen shows it. */
export const KeptLinksNotice = observer(function KeptLinksNotice({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const { devices, sync } = useZoneSession();
  const status = devices.getStatus(device.id);
  const plan = status.foreignSettingsReadAt !== undefined && sync.getPlan(device.id);
  if (!plan) return null;
  const links = summarizeKeptLinks(device, status, plan);
  const details = [
    ...links.buttons.map((button) => `Button ${button} works as before, until you assign it.`),
    links.isSending && 'It reports to other devices.',
    links.isReceiving && 'It follows devices that were linked to it there.',
    links.hasVendorLinks && 'The maker’s own features are still linked.',
  ].filter((detail) => detail !== false);
  if (details.length === 0) return null;
  return (
    <NoticeCard
      tone="neutral"
      icon={Link}
      title="Links from the other app"
      message="These were kept when you took this device over."
      details={details}
    />
  );
});
