import type { Device } from '../../domain/records/schemas';
import { playFailureHaptic } from '../../ui/haptics';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { describeForcedRemoval, describeRemoval } from '../removal/describeRemoval';

export interface RemovalActions {
  confirmRemoval: () => void;
  retryRemoval: () => void;
  confirmForcedRemoval: () => void;
  keepDevice: () => void;
}

export function useDeviceRemoval(device: Device, onRemoved?: () => void): RemovalActions {
  const { data, removal } = useZoneSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction } = useAction();

  const finishRemoval = (): void => {
    showToast({ message: `Removed “${device.name}”.`, tone: 'success' });
    onRemoved?.();
  };
  const removeDevice = async (): Promise<void> => {
    if ((await removal.remove(device.id)) === 'removed') finishRemoval();
    else playFailureHaptic();
  };

  const confirmRemoval = async (): Promise<void> => {
    if (await requestConfirmation(describeRemoval(data, [device]))) await removeDevice();
  };
  const confirmForcedRemoval = async (): Promise<void> => {
    if (!(await requestConfirmation(describeForcedRemoval(data, [device])))) return;
    removal.forceRemove(device.id);
    finishRemoval();
  };

  return {
    confirmRemoval: () => void runAction(confirmRemoval),
    retryRemoval: () => void runAction(removeDevice),
    confirmForcedRemoval: () => void runAction(confirmForcedRemoval),
    keepDevice: () => void runAction(() => removal.cancel(device.id)),
  };
}
