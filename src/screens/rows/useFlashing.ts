import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useZoneSession } from '../common/storeHooks';

/**
 * Keeps the light flashing while the screen is shown and the phone is connected. Returns whether it has answered; null without
 * a light or a connection, and until the first request has ended.
 */
export function useFlashing(lightId: string | null): boolean | null {
  const { rows, connectionState } = useZoneSession();
  const [answer, setAnswer] = useState<{ lightId: string; didAnswer: boolean } | null>(null);
  const flashingId = useIsFocused() && connectionState === 'connected' ? lightId : null;
  useEffect(() => {
    if (flashingId === null) return undefined;
    return rows.flashLight(flashingId, (didAnswer) =>
      setAnswer({ lightId: flashingId, didAnswer }),
    );
  }, [rows, flashingId]);
  return answer?.lightId === flashingId ? answer.didAnswer : null;
}
