import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { listButtons } from '../../domain/devices/capabilities';
import { resolveShortId } from '../../domain/devices/shortId';
import { DEVICE_NOUNS, formatCount, formatList } from '../../domain/labels';
import type { Device, Group } from '../../domain/records/schemas';
import { listOtherOutputs } from '../../domain/records/selectors';
import { Button } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { GroupPickerSheet } from '../devices/GroupPickerSheet';
import { useStartAdding } from '../devices/useDeviceNavigation';
import { RENEWAL_EXPLANATION } from '../findings/replayListTexts';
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
  const { data, discovery, replayLists } = useZoneSession();
  const startAdding = useStartAdding('replace');
  const requestConfirmation = useConfirmation();
  const [uuid] = discovery.selectedUuids;
  const noun = DEVICE_NOUNS[replacedDevice.type];
  if (uuid === undefined) {
    return <Button label={`Select the new ${noun}`} isDisabled onPress={() => {}} />;
  }

  const shortId = resolveShortId(data, uuid);
  const confirmReplacement = async (): Promise<void> => {
    const otherNames = listOtherOutputs(data, replacedDevice).map(({ name }) => `“${name}”`);
    const hasParts = otherNames.length > 0 || listButtons(replacedDevice).length > 0;
    const renewedLights = replayLists.listRenewalAfterReplacing(replacedDevice);
    const sentences = [
      `The new ${noun}, ${shortId}, takes its name, groups, buttons and settings.`,
      otherNames.length > 0 && `It also replaces ${formatList(otherNames)}, in the same unit.`,
      hasParts && 'Any button or output that it lacks is dropped.',
      `The old ${noun} leaves this zone, and is reset once the new one works.`,
      renewedLights.length > 0 &&
        `To make room for it, the memory of ${formatCount(renewedLights.length, 'light')} is then cleared. ${RENEWAL_EXPLANATION}`,
    ];
    const isConfirmed = await requestConfirmation({
      title: `Replace “${replacedDevice.name}”?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Replace',
    });
    if (!isConfirmed) return;
    startAdding(() => {
      discovery.replaceDevice(replacedDevice.id, uuid);
      replayLists.renewAfterReplacing(uuid, renewedLights);
    });
  };
  return <Button label={`Replace with ${shortId}`} onPress={() => void confirmReplacement()} />;
});
