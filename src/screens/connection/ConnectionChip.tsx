import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { StatusChip } from '../../ui/status/StatusChip';
import { useZoneSession } from '../common/storeHooks';
import { SEARCHING_MESSAGE } from './ConnectionBanner';
import { useBluetoothProblem, type BluetoothProblem } from './useBluetoothProblem';

/** The mesh connection state. While there is a problem, a tap explains it. */
export const ConnectionChip = observer(function ConnectionChip(): ReactElement {
  const problem = useBluetoothProblem();
  const session = useZoneSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const explainProblem = async ({
    title,
    message,
    openSettings,
  }: BluetoothProblem): Promise<void> => {
    if (!openSettings) return showToast({ message: `${title}. ${message}`, tone: 'warning' });
    const options = { title, message, confirmLabel: 'Open settings', cancelLabel: 'Not now' };
    if (await requestConfirmation(options)) openSettings();
  };

  if (problem) {
    return (
      <StatusChip
        label={problem.chipLabel}
        tone="warning"
        icon={BluetoothOff}
        onPress={() => void explainProblem(problem)}
      />
    );
  }
  if (session.connectionState === 'connected')
    return <StatusChip label="Connected" tone="success" />;
  if (session.data.devices.size === 0) return <StatusChip label="No devices" />;
  return (
    <StatusChip
      label={session.connectionState === 'connecting' ? 'Connecting…' : 'Not connected'}
      tone="warning"
      onPress={() => showToast({ message: SEARCHING_MESSAGE })}
    />
  );
});
