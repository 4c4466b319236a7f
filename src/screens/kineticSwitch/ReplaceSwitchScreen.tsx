import { router } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatSwitchAddress } from '../../domain/kinetic/label';
import { findReceiver, isKineticSwitch } from '../../domain/kinetic/receivers';
import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { DeletedScreen } from '../common/DeletedScreen';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useZonePath } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';

interface ReplaceSwitchScreenProps {
  deviceId: string;
  /** Of the new switch. */
  credentials: EnOceanCredentials;
}

export const ReplaceSwitchScreen = observer(function ReplaceSwitchScreen({
  deviceId,
  credentials,
}: ReplaceSwitchScreenProps): ReactElement {
  const { data, kineticSwitches } = useZoneSession();
  const getPath = useZonePath();
  const { runAction } = useAction();
  /** Outlasts the record, which the replacement deletes while this screen still shows. */
  const [device] = useState(data.devices.get(deviceId));
  if (!isKineticSwitch(device)) return <DeletedScreen itemName="switch" />;

  const host = findReceiver(data, device)?.host;
  const replaceSwitch = (): void => {
    const newId = kineticSwitches.replace(device.id, credentials);
    router.dismissTo(getPath('devices'));
    router.push(getPath('devices', newId));
  };
  return (
    <Screen
      title="Replace switch"
      subtitle={`The new switch takes the name, group and rockers of “${device.name}”.`}
      bottomActions={<Button label="Replace" onPress={() => void runAction(replaceSwitch)} />}
    >
      <ConnectionBanner />
      <RowGroup>
        <Row
          icon={ToggleLeft}
          title="Old switch"
          subtitle={formatSwitchAddress(device.kinetic.address)}
        />
        <Row
          icon={ToggleLeft}
          title="New switch"
          subtitle={formatSwitchAddress(credentials.address)}
        />
        {host && <Row icon={RadioTower} title="Received by" subtitle={host.name} />}
      </RowGroup>
      <Footnote>
        The new switch works, and the old one stops, as soon as the app reaches the light that
        receives it.
      </Footnote>
    </Screen>
  );
});
