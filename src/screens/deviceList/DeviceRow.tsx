import { runInAction, type ObservableSet } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CheckboxRow, Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { HStack, VStack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { AutoBadge, useIsInAutoMode } from '../devices/AutoBadge';
import { BatteryLevel } from '../devices/BatteryLevel';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { summarizeDevice } from '../devices/deviceSummary';

interface DeviceRowProps {
  deviceId: string;
  position?: RowPosition;
  onOpen: (deviceId: string) => void;
  isHighlighted?: boolean;
  /** Makes the row a checkbox that adds its device to this set. */
  selection?: ObservableSet<string> | null;
}

/** It reads its own device, so a status from one device renders one row. */
export const DeviceRow = observer(function DeviceRow({
  deviceId,
  onOpen,
  selection,
  ...surface
}: DeviceRowProps): ReactElement | null {
  const session = useZoneSession();
  const { isLargeText } = useTheme();
  const nowMs = useNowMs();
  const device = session.data.devices.get(deviceId);
  const isInAutoMode = useIsInAutoMode(device);
  if (!device) return null;

  const { text, tone } = summarizeDevice(session, device, nowMs);
  const { batteryPct } = session.devices.getStatus(deviceId);
  const MarkStack = isLargeText ? HStack : VStack;
  const marks = (isInAutoMode || batteryPct !== null) && (
    <MarkStack gap="xs" align="flex-end">
      {batteryPct !== null && <BatteryLevel batteryPct={batteryPct} />}
      {isInAutoMode && <AutoBadge />}
    </MarkStack>
  );
  const spokenParts = [
    device.name,
    text,
    batteryPct !== null && `battery ${batteryPct}%`,
    isInAutoMode && 'auto mode',
  ];
  const row = {
    ...surface,
    title: device.name,
    subtitle: text,
    subtitleTone: tone,
    leading: !(selection && isLargeText) && <DeviceIconTile device={device} />,
    ...(isLargeText ? { footer: marks } : { trailing: marks }),
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
  if (!selection) return <Row {...row} onPress={() => onOpen(deviceId)} />;
  return (
    <CheckboxRow
      {...row}
      isChecked={selection.has(deviceId)}
      onChange={(isChecked) =>
        runInAction(() => (isChecked ? selection.add(deviceId) : selection.delete(deviceId)))
      }
    />
  );
});
