import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isBatteryPowered, isLight } from '../../domain/devices/capabilities';
import { DEVICE_TYPE_LABELS, joinDetails } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { formatLight } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DeviceIconTile } from '../devices/DeviceIconTile';

interface MemberRowProps {
  device: Device;
  position: RowPosition;
}

export const MemberRow = observer(function MemberRow({
  device,
  position,
}: MemberRowProps): ReactElement {
  const state = useZoneSession().live.getDevice(device.id);
  const openScreen = useOpenScreen();
  const isSilent = state.isOnline === false;
  const isOffline = isSilent && !isBatteryPowered(device);
  const details = joinDetails(
    isLight(device) ? formatLight(state) : DEVICE_TYPE_LABELS[device.type],
    isSilent && 'Asleep',
    device.disableMotion && 'Motion trigger off',
  );
  return (
    <Row
      title={device.name}
      subtitle={isOffline ? 'Not responding' : details}
      subtitleTone={isOffline ? 'danger' : 'neutral'}
      leading={<DeviceIconTile device={device} />}
      position={position}
      onPress={() => openScreen('devices', device.id)}
    />
  );
});
