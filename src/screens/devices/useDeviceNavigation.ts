import { router } from 'expo-router';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useZonePath } from '../common/useZonePath';

/** Returns a function that runs `enqueue` on a cleared queue, and shows the queue's progress. */
export function useStartAdding(navigation: 'push' | 'replace'): (enqueue: () => void) => void {
  const { addQueue } = useZoneSession();
  const getPath = useZonePath();
  const { runAction } = useAction();
  return (enqueue) =>
    void runAction(() => {
      if (!addQueue.isRunning) addQueue.clearFinished();
      enqueue();
      router[navigation](getPath('adding'));
    });
}

interface DeviceNavigation {
  openReplacement: (deviceId: string) => void;
  /** Queues devices that already have a record, and shows their progress. */
  resumeAdding: (deviceIds: string[]) => void;
}

/** The ways from a device into Discover and the add queue. */
export function useDeviceNavigation(): DeviceNavigation {
  const { zoneId, data, addQueue } = useZoneSession();
  const startAdding = useStartAdding('push');
  return {
    openReplacement: (replaceDeviceId) =>
      router.push({
        pathname: data.devices.get(replaceDeviceId)?.kinetic
          ? '/zones/[zoneId]/add-switch'
          : '/zones/[zoneId]/discover',
        params: { zoneId, replaceDeviceId },
      }),
    resumeAdding: (deviceIds) =>
      startAdding(() => deviceIds.forEach((id) => addQueue.resumeDevice(id))),
  };
}

/** Returns a function that opens Discover, whose new devices then join the group. */
export function useOpenDiscover(groupId: string): () => void {
  const { zoneId } = useZoneSession();
  return () => router.push({ pathname: '/zones/[zoneId]/discover', params: { zoneId, groupId } });
}
