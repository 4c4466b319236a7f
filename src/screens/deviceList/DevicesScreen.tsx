import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactElement } from 'react';
import { Screen } from '../../ui/screen/Screen';
import { SplitPanes } from '../../ui/screen/SplitPanes';
import { EmptyState } from '../../ui/status/EmptyState';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useZoneSession } from '../common/storeHooks';
import { getZonePath } from '../common/useZonePath';
import { DeviceDetail } from '../deviceDetail/DeviceDetail';
import { DeviceList } from './DeviceList';

/** The Devices tab. A tablet shows the chosen device beside the list. */
export const DevicesScreen = observer(function DevicesScreen(): ReactElement {
  const { data, zoneId } = useZoneSession();
  const { isTablet } = useTheme();
  const [openDeviceId, setOpenDeviceId] = useState<string | null>(null);
  const pushDevice = useCallback(
    (deviceId: string) => router.push(getZonePath(zoneId, 'devices', deviceId)),
    [zoneId],
  );
  if (!isTablet || data.devices.size === 0) {
    return <DeviceList openDeviceId={null} onOpen={pushDevice} />;
  }

  const device = openDeviceId === null ? undefined : data.devices.get(openDeviceId);
  return (
    <SplitPanes
      firstWidth="40%"
      first={<DeviceList openDeviceId={openDeviceId} onOpen={setOpenDeviceId} />}
      second={
        device ? (
          <DeviceDetail key={device.id} device={device} isBesideList />
        ) : (
          <Screen onBack={null} hasTabBar>
            <EmptyState
              drawing="devices"
              title="Choose a device"
              message="Its controls and details show here."
            />
          </Screen>
        )
      }
    />
  );
});
