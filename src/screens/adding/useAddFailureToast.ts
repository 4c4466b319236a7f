import { router, usePathname } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { formatCount } from '../../domain/labels';
import { playFailureHaptic } from '../../ui/haptics';
import { useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';

/** Says that adding a device has failed, on every screen but the one that lists the queue. */
export function useAddFailureToast(): void {
  const { zoneId, addQueue } = useZoneSession();
  const showToast = useToast();
  const isQueueShown = usePathname().endsWith('/adding');

  useEffect(() => {
    if (isQueueShown) return;
    const openQueue = (): void =>
      router.push({ pathname: '/zones/[zoneId]/adding', params: { zoneId } });
    return reaction(
      () => addQueue.counts.failed,
      (failedCount, previousCount) => {
        if (failedCount < previousCount) return;
        playFailureHaptic();
        showToast({
          message: `${formatCount(failedCount, 'device')} couldn’t be added.`,
          tone: 'danger',
          action: { label: 'Show', onPress: openQueue },
        });
      },
    );
  }, [zoneId, addQueue, showToast, isQueueShown]);
}
