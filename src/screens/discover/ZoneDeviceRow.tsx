import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getShortId } from '../../domain/devices/shortId';
import { joinDetails } from '../../domain/labels';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { SignalBars } from '../../ui/status/SignalBars';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { IdentifyButton } from '../deviceDetail/IdentifyButton';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { formatSignal } from './NewDeviceRow';

interface ZoneDeviceRowProps {
  deviceId: string;
  position: RowPosition;
}

export const ZoneDeviceRow = observer(function ZoneDeviceRow({
  deviceId,
  position,
}: ZoneDeviceRowProps): ReactElement | null {
  const { data, discovery } = useZoneSession();
  const openScreen = useOpenScreen();
  const device = data.devices.get(deviceId);
  if (!device) return null;

  const rssi = discovery.getZoneDeviceRssi(deviceId);
  const signal = rssi === null ? 'Online' : formatSignal(rssi);
  return (
    <Row
      position={position}
      leading={<DeviceIconTile device={device} />}
      title={device.name}
      subtitle={joinDetails(getShortId(device.node), signal)}
      trailing={rssi !== null && <SignalBars rssiDbm={rssi} />}
      hasChevron={false}
      onPress={() => openScreen('devices', deviceId)}
      action={<IdentifyButton key={deviceId} device={device} variant="raised" />}
    />
  );
});
