import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { resolveShortId } from '../../domain/devices/shortId';
import { formatCount } from '../../domain/labels';
import type { Device, Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { GroupPickerSheet } from '../devices/GroupPickerSheet';
import { useStartAdding } from '../devices/useDeviceNavigation';
import { CreateGroupSheet } from '../groups/CreateGroupSheet';

/** Adds the selected devices to `group`, or first asks for a group. */
export const AddSelectedButtons = observer(function AddSelectedButtons({
  group,
}: {
  group: Group | undefined;
}): ReactElement {
  const { discovery, groups } = useZoneSession();
  const startAdding = useStartAdding('replace');
  const [openSheet, setOpenSheet] = useState<'pickGroup' | 'createGroup' | null>(null);
  const selectedCount = discovery.selectedUuids.length;
  if (selectedCount === 0) {
    return <Button label="Select devices to add" isDisabled onPress={() => {}} />;
  }

  const subject = formatCount(selectedCount, 'device');
  const chooseGroup = (): void =>
    setOpenSheet(groups.list.length > 0 ? 'pickGroup' : 'createGroup');
  const closeSheet = (): void => setOpenSheet(null);
  const addSelected = (groupId: string | null): void =>
    startAdding(() => discovery.addSelected(groupId));
  return (
    <>
      {group ? (
        <>
          <Button label="Choose another group" variant="plain" size="small" onPress={chooseGroup} />
          <Button
            label={`Add ${selectedCount} to ${group.name}`}
            onPress={() => addSelected(group.id)}
          />
        </>
      ) : (
        <Button label={`Add ${subject}`} onPress={chooseGroup} />
      )}
      {openSheet === 'createGroup' && (
        <CreateGroupSheet
          subtitle={`Which room ${selectedCount === 1 ? 'is this device' : `are these ${subject}`} in?`}
          onCreated={addSelected}
          onSkip={() => addSelected(null)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'pickGroup' && (
        <GroupPickerSheet
          title={`Add ${subject} to…`}
          subtitle="A group is usually one room."
          onSelect={addSelected}
          onClose={closeSheet}
        />
      )}
    </>
  );
});

export const ReplaceButton = observer(function ReplaceButton({
  replacedDevice,
}: {
  replacedDevice: Device;
}): ReactElement {
  const { data, discovery } = useZoneSession();
  const startAdding = useStartAdding('replace');
  const requestConfirmation = useConfirmation();
  const [uuid] = discovery.selectedUuids;
  if (uuid === undefined) {
    return <Button label="Select the new fixture" isDisabled onPress={() => {}} />;
  }

  const shortId = resolveShortId(data, uuid);
  const confirmReplacement = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Replace “${replacedDevice.name}”?`,
      message: `Fixture ${shortId} takes its name, groups, buttons and settings. The old fixture leaves this zone.`,
      confirmLabel: 'Replace',
    });
    if (isConfirmed) startAdding(() => discovery.replaceFixture(replacedDevice.id, uuid));
  };
  return <Button label={`Replace with ${shortId}`} onPress={() => void confirmReplacement()} />;
});
