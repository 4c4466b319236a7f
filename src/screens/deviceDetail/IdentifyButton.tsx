import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IDENTIFY_DURATION_S } from '../../commissioning/maintenance/identifyNode';
import type { Device } from '../../domain/records/schemas';
import { waitFor } from '../../runtime/clock';
import { IconButton } from '../../ui/inputs/IconButton';
import { useServices, useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

interface IdentifyButtonProps {
  device: Device;
  variant?: 'surface' | 'raised';
}

/** Makes a device of the zone blink, and stays lit for as long as it does. */
export const IdentifyButton = observer(function IdentifyButton({
  device,
  variant,
}: IdentifyButtonProps): ReactElement {
  const session = useZoneSession();
  const { clock } = useServices();
  const { runAction, isRunning } = useAction();
  const identifyDevice = async (): Promise<void> => {
    await session.identifyDevice(device.id);
    await waitFor(clock, IDENTIFY_DURATION_S * 1000);
  };
  return (
    <IconButton
      icon={Zap}
      label={`Identify ${device.name}`}
      variant={isRunning ? 'active' : variant}
      isDisabled={session.connectionState !== 'connected'}
      onPress={() => void runAction(identifyDevice, { subject: device })}
    />
  );
});
