import { router } from 'expo-router';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useZonePath } from '../common/useZonePath';

interface DeviceNavigation {
  openReplacement: (deviceId: string) => void;
  /** Queues devices that already have a record, and shows their progress. */
  resumeAdding: (deviceIds: string[]) => void;
}

/** The ways from a device into Discover and the add queue. */
export function useDeviceNavigation(): DeviceNavigation {
  const { zoneId, addQueue } = useZoneSession();
  const getPath = useZonePath();
  const { runAction } = useAction();
  return {
    openReplacement: (replaceDeviceId) =>
      router.push({ pathname: '/zones/[zoneId]/discover', params: { zoneId, replaceDeviceId } }),
    resumeAdding: (deviceIds) =>
      void runAction(() => {
        if (!addQueue.isRunning) addQueue.clearFinished();
        for (const deviceId of deviceIds) addQueue.resumeDevice(deviceId);
        router.push(getPath('adding'));
      }),
  };
}
