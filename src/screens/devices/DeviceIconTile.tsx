import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { toLightAppearance } from '../common/lightAppearance';
import { useZoneSession } from '../common/storeHooks';
import { DEVICE_TYPE_ICONS } from './deviceTypes';

/** The device's type icon. A light's icon has the colour that the light reports. */
export const DeviceIconTile = observer(function DeviceIconTile({
  device,
}: {
  device: Device;
}): ReactElement {
  const { live } = useZoneSession();
  const light = isLight(device) ? toLightAppearance(live.getDevice(device.id)) : undefined;
  return <IconTile icon={DEVICE_TYPE_ICONS[device.type]} light={light} />;
});
