import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { hasMeshErrorCode } from '../../mesh/errors';
import { useServices, useZoneSession } from '../common/storeHooks';

export interface DetailsRead {
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Keeps the device's live state current, and reads its battery level and network details once per
 * connection. Call it in an `observer`.
 */
export function useDeviceDetails(deviceId: string): DetailsRead {
  const { poller, devices, connectionState } = useZoneSession();
  const { log } = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [failedAttemptNumber, setFailedAttemptNumber] = useState(0);

  useFocusEffect(useCallback(() => poller.watchDevice(deviceId), [poller, deviceId]));
  useEffect(() => {
    if (connectionState !== 'connected') return;
    devices.refreshDetails(deviceId).then(
      () => setFailedAttemptNumber(0),
      (error: unknown) => {
        log.info('Reading device details failed', { deviceId, error: String(error) });
        // The next connection repeats an interrupted read.
        if (!hasMeshErrorCode(error, 'disconnected')) setFailedAttemptNumber(attemptNumber);
      },
    );
  }, [devices, log, deviceId, connectionState, attemptNumber]);

  return {
    hasFailed: failedAttemptNumber === attemptNumber,
    retry: () => setAttemptNumber(attemptNumber + 1),
  };
}
