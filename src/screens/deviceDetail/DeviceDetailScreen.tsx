import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import type { Device } from '../../domain/records/schemas';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { DeviceDetail } from './DeviceDetail';
import { DeviceRoute } from './DeviceRoute';

function RoutedDeviceDetail({ device }: { device: Device }): ReactElement {
  const navigation = useNavigation();
  // A removal takes up to 10 s, in which the user may have left.
  const leaveIfShown = (): void => {
    if (navigation.isFocused()) navigateBack();
  };
  return <DeviceDetail device={device} onRemoved={leaveIfShown} />;
}

export function DeviceDetailScreen(): ReactElement {
  return <DeviceRoute content={RoutedDeviceDetail} />;
}
