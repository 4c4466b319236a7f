import BatteryLow from 'lucide-react-native/icons/battery-low';
import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type Finding, isInProgress, isProblem } from '../../commissioning/health/finding';
import { isBatteryPowered, isGroupable } from '../../domain/devices/capabilities';
import { DEVICE_NOUNS } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { IconSource } from '../../ui/Icon';
import type { ButtonProps } from '../../ui/inputs/Button';
import { formatRelativeTime } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useNowMs } from '../common/useNowMs';
import { useWhenAwake } from '../common/useWhenAwake';
import { useOpenScreen } from '../common/useZonePath';
import { useDeviceNavigation } from '../devices/useDeviceNavigation';
import { describeDifferences } from './describeDifferences';
import { describeFinding } from './findingTexts';
import { NoticeCard } from './NoticeCard';
import { useReplayListActions } from './useReplayListActions';

function findIcon(finding: Finding): IconSource | undefined {
  if (finding.kind === 'lowBattery') return BatteryLow;
  return finding.kind === 'noResponse' && finding.cause === 'asleep' ? Moon : undefined;
}

/** One card for each thing that is wrong with the device, with its fix. */
export const DeviceFindings = observer(function DeviceFindings({
  device,
}: {
  device: Device;
}): ReactElement[] {
  const { diagnostics, deviceCheck, sync, timers, connectionState } = useZoneSession();
  const { openReplacement, resumeAdding } = useDeviceNavigation();
  const openScreen = useOpenScreen();
  const { runAction, isRunning } = useAction();
  const { listRenewActions, listInheritActions } = useReplayListActions();
  const nowMs = useNowMs();
  const findings = diagnostics.listFindings(device.id);
  const isSleeping =
    isBatteryPowered(device) &&
    findings.some((finding) => finding.kind === 'noResponse' && finding.cause !== 'wasReset');
  useWhenAwake(isSleeping ? device : null, () => void deviceCheck.checkInBackground(device));

  const checkAgain: ButtonProps = {
    label: isSleeping ? 'I’ve woken it' : 'Check again',
    isBusy: isRunning,
    // A second check would stop the one that is running.
    isDisabled: connectionState !== 'connected' || (deviceCheck.isChecking && !isRunning),
    onPress: () =>
      void runAction(() => {
        sync.retry([device.id]);
        return isSleeping
          ? deviceCheck.checkWokenDevice(device.id)
          : deviceCheck.checkDevices([device.id]);
      }),
  };
  const markFixed: ButtonProps = {
    label: 'Mark as fixed',
    isBusy: isRunning,
    isDisabled: connectionState !== 'connected',
    onPress: () => void runAction(() => diagnostics.clearFaults(device.id)),
  };
  const setTime: ButtonProps = {
    label: 'Set the time',
    // `ClockQuestion` asks for the time zone, and the clock is set with the answer.
    isDisabled: connectionState !== 'connected' || timers.needsTimeZone,
    onPress: () =>
      void runAction(() => timers.setClocks(), { successMessage: 'Setting the time…' }),
  };
  const addAgain = { label: 'Add again', onPress: () => resumeAdding([device.id]) };
  const repair = {
    label: 'Repair',
    onPress: () => void runAction(() => diagnostics.repair([device.id])),
  };
  const replace = {
    label: `Replace ${DEVICE_NOUNS[device.type]}`,
    onPress: () => openReplacement(device.id),
  };
  const chooseLight = {
    label: 'Choose a light',
    onPress: () => openScreen('devices', device.id, 'receiver'),
  };

  const listActions = (finding: Finding): ButtonProps[] => {
    switch (finding.kind) {
      case 'noResponse':
        if (finding.cause === 'wasReset') return [addAgain];
        if (finding.cause === 'replayListFull') return [...listInheritActions(device), checkAgain];
        return isGroupable(device) && finding.cause !== 'asleep'
          ? [checkAgain, replace]
          : [checkAgain];
      case 'fault':
        return isGroupable(device) ? [markFixed, replace] : [markFixed];
      case 'ignoresCommands':
      case 'checkIncomplete':
        return isGroupable(device) ? [checkAgain, replace] : [checkAgain];
      case 'replayList':
        return listRenewActions([device]);
      case 'addFailed':
        return [{ ...addAgain, label: 'Retry' }];
      case 'addressConflict':
        return [addAgain];
      case 'syncFailed':
        return [{ label: 'Retry', onPress: () => sync.retry([device.id]) }];
      case 'stuckOn':
        return [repair];
      case 'clockLost':
        return [setTime];
      case 'noReceiver':
        return [chooseLight];
      case 'receiverProblem':
        return [
          { label: 'Open its light', onPress: () => openScreen('devices', device.nodeId) },
          chooseLight,
        ];
      case 'lowBattery':
      case 'repairPending':
      case 'timersPending':
        return [];
      case 'settingsDiffer': {
        if (finding.differences.length === 0) return [];
        const keep = {
          label: 'Keep the device’s values',
          onPress: () => void runAction(() => diagnostics.keepDeviceValues(device.id)),
        };
        return finding.deviceSettings ? [repair, keep] : [repair];
      }
    }
  };

  const holdsInProlong = sync.getPlan(device.id)?.countsTimeoutInProlong;
  const describeAge = (finding: Finding): string | undefined => {
    const foundAt = diagnostics.getFoundAt(device, finding);
    if (foundAt === null || isInProgress(finding) || !isProblem(finding)) return undefined;
    return `Found ${formatRelativeTime(foundAt, nowMs)}`;
  };
  return findings.map((finding) => (
    <NoticeCard
      key={finding.kind}
      {...describeFinding(finding, device)}
      icon={findIcon(finding)}
      caption={describeAge(finding)}
      details={
        finding.kind === 'settingsDiffer'
          ? describeDifferences(finding.differences, holdsInProlong)
          : []
      }
      actions={listActions(finding)}
    />
  ));
});
