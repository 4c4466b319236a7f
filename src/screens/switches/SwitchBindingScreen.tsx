import type { ReactElement } from 'react';
import type { Device } from '../../domain/schemas';
import { Screen } from '../../ui/screen/Screen';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { DeviceFindings } from '../devices/DeviceFindings';
import { DeviceRoute } from '../devices/DeviceRoute';
import { IdentifyButton } from '../devices/IdentifyButton';
import { MotionControls } from '../devices/MotionControls';
import { SwitchButtons } from './SwitchButtons';

function SwitchBinding({ device }: { device: Device }): ReactElement {
  return (
    <Screen
      title={device.name}
      subtitle="Choose what each button does."
      headerActions={<IdentifyButton device={device} />}
    >
      <ConnectionBanner />
      <DeviceFindings device={device} />
      <SwitchButtons device={device} />
      <MotionControls device={device} />
    </Screen>
  );
}

export function SwitchBindingScreen(): ReactElement {
  return <DeviceRoute content={SwitchBinding} />;
}
