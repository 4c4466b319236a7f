import { getRecord } from '../../domain/records/selectors';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { describeRemoval } from './describeRemoval';

/** Returns a function that asks, starts the removal and shows its progress. A running batch shows instead. */
export function useBatchRemoval(): (deviceIds: string[], onStarted?: () => void) => void {
  const { data, batchRemoval } = useZoneSession();
  const requestConfirmation = useConfirmation();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  return (deviceIds, onStarted) =>
    void runAction(async () => {
      if (batchRemoval.isRunning) return openScreen('removing');
      const devices = deviceIds.map((id) => getRecord(data, 'devices', id));
      if (!(await requestConfirmation(describeRemoval(data, devices)))) return;
      const completion = batchRemoval.start(deviceIds);
      onStarted?.();
      openScreen('removing');
      await completion;
    });
}
