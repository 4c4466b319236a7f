import type { ReactElement } from 'react';
import type { Device } from '../../domain/records/schemas';
import { Screen } from '../../ui/screen/Screen';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { DeviceRoute } from '../deviceDetail/DeviceRoute';
import { IdentifyButton } from '../deviceDetail/IdentifyButton';
import { MotionControls } from '../deviceDetail/MotionControls';
import { DeviceFindings } from '../findings/DeviceFindings';
import { UpdateWarning } from '../update/UpdateNotices';
import { SwitchButtons } from './SwitchButtons';

function SwitchBinding({ device }: { device: Device }): ReactElement {
  return (
    <Screen
      title={device.name}
      subtitle="Choose what each button does."
      headerActions={!device.kinetic && <IdentifyButton device={device} />}
    >
      <ConnectionBanner />
      <DeviceFindings device={device} />
      <UpdateWarning groupIds={device.groupIds} action="Changing a button" />
      <SwitchButtons device={device} />
      <MotionControls device={device} />
    </Screen>
  );
}

export function SwitchBindingScreen(): ReactElement {
  return <DeviceRoute content={SwitchBinding} />;
}
