import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { isKineticSwitch, listFreeReceivers } from '../../domain/kinetic/receivers';
import type { Device, KineticSwitch } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { DeletedScreen } from '../common/DeletedScreen';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { DeviceRoute } from '../deviceDetail/DeviceRoute';
import { NoReceiverScreen } from './NoReceiverScreen';
import { ReceiverChoice } from './ReceiverChoice';
import { useReceiverSearch } from './useReceiverSearch';

const ChangeReceiver = observer(function ChangeReceiver({
  device,
}: {
  device: KineticSwitch;
}): ReactElement {
  const { data, kineticSwitches } = useZoneSession();
  const { runAction } = useAction();
  const groupId = findPrimaryGroup(data, device)?.id ?? null;
  const search = useReceiverSearch(device.kinetic.address, groupId);
  const { offer } = search;
  // Read once, so that the screen does not change as it closes after taking the last free light.
  const [hasFreeReceiver] = useState(() => listFreeReceivers(data, groupId).length > 0);
  if (!hasFreeReceiver) return <NoReceiverScreen />;

  const changeReceiver = (): void => {
    if (!offer) return;
    kineticSwitches.changeReceiver(device.id, offer.receiver);
    navigateBack();
  };
  return (
    <Screen
      title="Change the light"
      subtitle={`“${device.name}” keeps its name and groups.`}
      bottomActions={
        <Button
          label={offer?.foreignAddress ? 'Replace the other switch' : 'Use this light'}
          isBusy={search.status === 'searching'}
          isDisabled={search.status === 'disconnected' || search.status === 'noAnswer'}
          onPress={() => void runAction(changeReceiver)}
        />
      }
    >
      <ConnectionBanner />
      <ReceiverChoice search={search} groupId={groupId} />
    </Screen>
  );
});

function ReceiverContent({ device }: { device: Device }): ReactElement {
  if (!isKineticSwitch(device)) return <DeletedScreen itemName="switch" />;
  return <ChangeReceiver device={device} />;
}

/** Moves a kinetic switch to another light. */
export function ReceiverScreen(): ReactElement {
  return <DeviceRoute content={ReceiverContent} />;
}
