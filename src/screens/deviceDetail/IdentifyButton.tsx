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
  const request = useAction();
  const blinking = useAction();
  const identifyDevice = async (): Promise<void> => {
    const didAnswer = await request.runAction(() => session.identifyDevice(device.id), {
      subject: device,
    });
    if (didAnswer) await blinking.runAction(() => waitFor(clock, IDENTIFY_DURATION_S * 1000));
  };
  return (
    <IconButton
      icon={Zap}
      label={`Identify ${device.name}`}
      variant={blinking.isRunning ? 'active' : variant}
      isBusy={request.isRunning}
      isDisabled={session.connectionState !== 'connected'}
      onPress={() => void identifyDevice()}
    />
  );
});
