import { isBatteryPowered } from '../../domain/devices/capabilities';
import { listBindingsToTarget } from '../../domain/edits/bindingEdits';
import { listHostedSwitches } from '../../domain/kinetic/receivers';
import { formatCount, formatList } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import {
  findPrimaryGroup,
  listNodeDevices,
  listOtherOutputs,
} from '../../domain/records/selectors';
import { playFailureHaptic } from '../../ui/haptics';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { describeWaking } from '../findings/findingTexts';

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

  const describeOtherOutputs = (): string | false => {
    const others = listOtherOutputs(data, device);
    const names = formatList(others.map(({ name }) => `“${name}”`));
    return others.length > 0 && `This also removes ${names}, in the same unit.`;
  };

  const describeHostedSwitches = (): string | false => {
    const names = listHostedSwitches(data, device.nodeId).map(({ name }) => `“${name}”`);
    return (
      names.length > 0 &&
      `This also removes ${formatList(names)}, which it receives. To keep a switch, change its light first.`
    );
  };

  const describeCalibration = (): string | false => {
    const group = findPrimaryGroup(data, device);
    return (
      group?.calibration?.sensorDeviceId === device.id &&
      `“${group.name}” will stop dimming with daylight until it is calibrated again.`
    );
  };

  const confirmRemoval = async (): Promise<void> => {
    const devices = listNodeDevices(data, device.nodeId);
    const bindingCount = devices.flatMap(({ id }) => listBindingsToTarget(data, id)).length;
    const sentences = [
      'It is reset, loses its settings, and can then be added to any zone.',
      describeOtherOutputs(),
      describeHostedSwitches(),
      describeCalibration(),
      bindingCount > 0 && `${formatCount(bindingCount, 'switch button')} will be cleared.`,
      isBatteryPowered(device) && `It must be awake. ${describeWaking(device)}`,
    ];
    const isConfirmed = await requestConfirmation({
      title: `Remove “${device.name}”?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: devices.length > 1 ? `Remove ${devices.length} devices` : 'Remove device',
      isDestructive: true,
    });
    if (isConfirmed) await removeDevice();
  };

  const confirmForcedRemoval = async (): Promise<void> => {
    const sentences = [
      'It leaves this zone without being reset. If it still works and answers later, it comes back by itself.',
      describeOtherOutputs(),
      describeHostedSwitches(),
    ];
    const isConfirmed = await requestConfirmation({
      title: `Force remove “${device.name}”?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Force remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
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
