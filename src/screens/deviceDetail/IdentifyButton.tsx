import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { IDENTIFY_DURATION_S } from '../../commissioning/maintenance/identifyNode';
import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { waitFor } from '../../runtime/clock';
import { IconButton } from '../../ui/inputs/IconButton';
import { useServices, useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useWhenAwake } from '../common/useWhenAwake';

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
  const [isAwaitingWake, setIsAwaitingWake] = useState(false);
  const identifyDevice = async ({ canWait }: { canWait: boolean }): Promise<void> => {
    setIsAwaitingWake(false);
    const didAnswer = await request.runAction(() => session.identifyDevice(device.id), {
      subject: device,
    });
    if (didAnswer) await blinking.runAction(() => waitFor(clock, IDENTIFY_DURATION_S * 1000));
    else setIsAwaitingWake(canWait);
  };
  useWhenAwake(isAwaitingWake ? device : null, () => void identifyDevice({ canWait: false }));
  return (
    <IconButton
      icon={Zap}
      label={`Identify ${device.name}`}
      variant={blinking.isRunning ? 'active' : variant}
      isBusy={request.isRunning}
      isDisabled={session.connectionState !== 'connected'}
      onPress={() => void identifyDevice({ canWait: isBatteryPowered(device) })}
    />
  );
});
