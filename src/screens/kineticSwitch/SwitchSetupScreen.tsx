import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { formatSwitchAddress } from '../../domain/kinetic/label';
import { NameError } from '../../domain/names';
import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { Button } from '../../ui/inputs/Button';
import { TextField } from '../../ui/inputs/TextField';
import { useToast } from '../../ui/overlays/overlayContext';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { useZoneSession } from '../common/storeHooks';
import { useErrorReporter } from '../common/useAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { getZonePath } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { GroupPickerSheet } from '../devices/GroupPickerSheet';
import { ReceiverChoice } from './ReceiverChoice';
import { useReceiverSearch } from './useReceiverSearch';

interface SwitchSetupScreenProps {
  credentials: EnOceanCredentials;
  /** Without it, the screen opens with the group picker. */
  initialGroupId: string | undefined;
}

export const SwitchSetupScreen = observer(function SwitchSetupScreen({
  credentials,
  initialGroupId,
}: SwitchSetupScreenProps): ReactElement {
  const { zoneId, data, kineticSwitches } = useZoneSession();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [chosenGroupId, setChosenGroupId] = useState(initialGroupId ?? null);
  const [isPickingGroup, setIsPickingGroup] = useState(initialGroupId === undefined);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [nameError, setNameError] = useState<string | null>(null);
  const [addedId, setAddedId] = useState<string | null>(null);

  const group = data.groups.get(chosenGroupId ?? '');
  const groupId = group?.id ?? null;
  const name = typedName ?? kineticSwitches.suggestName(groupId);
  const search = useReceiverSearch(credentials.address, groupId);
  const { offer } = search;

  useLeaveConfirmation(addedId === null);
  // In an effect, so that the leave guard is off by then.
  useEffect(() => {
    if (addedId !== null) router.replace(getZonePath(zoneId, 'devices', addedId));
  }, [zoneId, addedId]);

  const addSwitch = (): void => {
    if (!offer) return;
    try {
      setAddedId(kineticSwitches.add({ credentials, name, groupId, receiver: offer.receiver }));
      setTypedName(name);
    } catch (error) {
      if (error instanceof NameError) setNameError(reportError(error));
      else showToast({ message: reportError(error), tone: 'danger' });
    }
  };

  return (
    <Screen
      title="New switch"
      subtitle={`EnOcean ${formatSwitchAddress(credentials.address)}`}
      bottomActions={
        <Button
          label={offer?.foreignAddress ? 'Replace the other switch' : 'Add switch'}
          isBusy={search.status === 'searching' || addedId !== null}
          isDisabled={search.status === 'disconnected' || search.status === 'noAnswer'}
          onPress={addSwitch}
        />
      }
    >
      <ConnectionBanner />
      <TextField
        label="Name"
        value={name}
        error={nameError}
        autoCapitalize="words"
        selectTextOnFocus
        onChangeText={(text) => {
          setTypedName(text);
          setNameError(null);
        }}
      />
      <SectionHeader title="Room" />
      <RowGroup>
        <Row
          icon={LayoutGrid}
          title={group?.name ?? 'No group'}
          subtitle={group ? 'Its rockers control these lights' : 'You assign its rockers later'}
          onPress={() => setIsPickingGroup(true)}
        />
      </RowGroup>
      <ReceiverChoice search={search} groupId={groupId} />
      {isPickingGroup && (
        <GroupPickerSheet
          title="Which room is the switch in?"
          selectedGroupId={group?.id}
          onSelect={setChosenGroupId}
          onClose={() => setIsPickingGroup(false)}
        />
      )}
    </Screen>
  );
});
