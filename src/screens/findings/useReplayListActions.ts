import { formatCount } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { ButtonProps } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useStartAdding } from '../devices/useDeviceNavigation';
import { RENEWAL_EXPLANATION } from './replayListTexts';

interface ReplayListActions {
  /** Empty when a renewal would not help. */
  listRenewActions: (devices: Device[]) => ButtonProps[];
  /** Empty when the zone knows no other phone that the device obeys. */
  listInheritActions: (device: Device) => ButtonProps[];
}

/** The buttons that resolve a full replay list. Each asks first. */
export function useReplayListActions(navigation: 'push' | 'replace' = 'push'): ReplayListActions {
  const { replayLists, connectionState } = useZoneSession();
  const requestConfirmation = useConfirmation();
  const startAdding = useStartAdding(navigation);
  const { runAction } = useAction();
  const isDisabled = connectionState !== 'connected' || replayLists.progress !== null;

  const confirmRenewal = async (devices: Device[]): Promise<void> => {
    const lightCount = replayLists.listRenewal(devices).length;
    const isConfirmed = await requestConfirmation({
      title: `Clear the memory of ${formatCount(lightCount, 'light')}?`,
      message: RENEWAL_EXPLANATION,
      confirmLabel: 'Clear memory',
    });
    if (isConfirmed) startAdding(() => void runAction(() => replayLists.renew(devices)));
  };

  const confirmInheritance = async (device: Device): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: 'Take the earlier phone’s place?',
      message: `The lights will treat this phone as the one that added “${device.name}”, and that phone will lose control of this zone. Do this only if the app was reinstalled or that phone is no longer used.`,
      confirmLabel: 'Take its place',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => replayLists.inheritAddress(device));
  };

  return {
    listRenewActions: (devices) =>
      devices.some((device) => replayLists.getProblem(device)?.canRenew)
        ? [{ label: 'Clear memory', isDisabled, onPress: () => void confirmRenewal(devices) }]
        : [],
    listInheritActions: (device) => {
      const onPress = (): void => void confirmInheritance(device);
      const action = { label: 'Take the earlier phone’s place', isDisabled, onPress };
      return replayLists.canInheritAddress(device) ? [action] : [];
    },
  };
}
