import type { SyncCounts } from '../../commissioning/sync/syncProgress';
import { formatCount, joinDetails } from '../../domain/labels';
import { useZoneSession } from '../common/storeHooks';
import { useLastingCondition } from '../common/useLastingCondition';

/**
 * Such as "1 device not saved · 2 waiting". Empty when nothing is unsaved, during the first
 * seconds of sending, and while a tuning is being written. Call it in an `observer`.
 */
export function useUnsavedText({
  waiting,
  failed,
}: Pick<SyncCounts, 'waiting' | 'failed'>): string {
  const { connectionState, tuner } = useZoneSession();
  const isLasting = useLastingCondition(waiting > 0 && tuner.stage !== 'saving');
  if (failed > 0) {
    return joinDetails(
      `${formatCount(failed, 'device')} not saved`,
      waiting > 0 && `${waiting} waiting`,
    );
  }
  const isShown = waiting > 0 && (isLasting || connectionState !== 'connected');
  return isShown ? `Changes waiting for ${formatCount(waiting, 'device')}` : '';
}
