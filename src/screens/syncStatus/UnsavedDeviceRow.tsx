import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { SyncProgress } from '../../commissioning/sync/syncProgress';
import type { Device } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import type { Tone } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { describeFinding, describeWaking } from '../findings/findingTexts';
import { describePendingSettings } from './describePendingSettings';

const FINDINGS = {
  addFailed: { kind: 'addFailed' },
  wasReset: { kind: 'noResponse', cause: 'wasReset' },
  noReceiver: { kind: 'noReceiver' },
} as const;

function describeState(
  { status, cause, isAsleep, pendingSteps }: SyncProgress,
  device: Device,
): { subtitle: string; tone: Tone; detail?: string } {
  const settings = describePendingSettings(pendingSteps);
  if (cause !== null) {
    const { title, message, tone } = describeFinding({ kind: 'syncFailed', cause }, device);
    return { subtitle: title, tone, detail: `Not saved: ${settings}. ${message}` };
  }
  if (status === 'adding') return { subtitle: 'Being added', tone: 'neutral' };
  if (status === 'removing') return { subtitle: 'Being removed', tone: 'neutral' };
  if (status === 'addFailed' || status === 'wasReset' || status === 'noReceiver') {
    const { title, message, tone } = describeFinding(FINDINGS[status], device);
    return { subtitle: title, tone, detail: message };
  }
  if (status === 'differs') {
    const detail = 'Open it to choose between its values and this zone’s.';
    return { subtitle: 'Settings differ', tone: 'warning', detail };
  }
  if (isAsleep) {
    const detail = `Waiting: ${settings}. ${describeWaking(device)}`;
    return { subtitle: 'Asleep', tone: 'warning', detail };
  }
  if (status === 'checking') return { subtitle: 'Waiting to be read back', tone: 'neutral' };
  const verb = status === 'sending' ? 'Sending' : 'Waiting:';
  return { subtitle: `${verb} ${settings}`, tone: 'neutral' };
}

/** A device that has not confirmed every setting: which ones, and why. */
export const UnsavedDeviceRow = observer(function UnsavedDeviceRow({
  deviceId,
  position,
}: {
  deviceId: string;
  position: RowPosition;
}): ReactElement | null {
  const { data, sync, connectionState } = useZoneSession();
  const { isLargeText } = useTheme();
  const openScreen = useOpenScreen();
  const device = data.devices.get(deviceId);
  if (!device) return null;

  const state = sync.getProgress(deviceId);
  const { subtitle, tone, detail } = describeState(state, device);
  const hasRetry = (state.status === 'failed' || state.isAsleep) && !isLargeText;
  return (
    <Row
      title={device.name}
      subtitle={subtitle}
      subtitleTone={tone}
      accessibilityLabel={[device.name, subtitle, detail].filter(Boolean).join(', ')}
      leading={!isLargeText && !hasRetry && <DeviceIconTile device={device} />}
      footer={detail && <Text variant="secondary">{detail}</Text>}
      hasChevron={!hasRetry}
      action={
        hasRetry && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${device.name}`}
            variant="secondary"
            size="small"
            isDisabled={connectionState !== 'connected'}
            onPress={() => sync.retry([deviceId])}
          />
        )
      }
      position={position}
      onPress={() => openScreen('devices', deviceId)}
    />
  );
});
