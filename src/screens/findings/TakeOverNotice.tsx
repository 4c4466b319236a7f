import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { useZoneSession } from '../common/storeHooks';
import { NoticeCard } from './NoticeCard';

/** Offers to take over one device that came from another app's file, or all of them. */
export function TakeOverNotice({ deviceIds }: { deviceIds: string[] }): ReactElement | null {
  const { zoneId } = useZoneSession();
  if (deviceIds.length === 0) return null;

  const params = deviceIds.length === 1 ? { zoneId, deviceId: deviceIds[0] } : { zoneId };
  return (
    <NoticeCard
      tone="neutral"
      title="Set up by another app"
      message="This app changes no setting in a device until you take it over. You see a preview first."
      actions={[
        {
          label: `Take over ${formatCount(deviceIds.length, 'device')}`,
          onPress: () => router.push({ pathname: '/zones/[zoneId]/take-over', params }),
        },
      ]}
    />
  );
}
