import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { runInAction, type ObservableSet } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { HStack } from '../../ui/Stack';
import { useZoneSession } from '../common/storeHooks';
import { useBatchRemoval } from '../removal/useBatchRemoval';
import { MoveDevicesSheet } from './MoveDevicesSheet';

interface DeviceSectionHeaderProps {
  title: string;
  deviceIds: string[];
  /** Null outside selection mode. */
  selection: ObservableSet<string> | null;
}

export const DeviceSectionHeader = observer(function DeviceSectionHeader({
  title,
  deviceIds,
  selection,
}: DeviceSectionHeaderProps): ReactElement {
  if (!selection) return <SectionHeader title={title} isListItem />;
  const areAllSelected = deviceIds.every((id) => selection.has(id));
  const toggleAll = (): void =>
    runInAction(() => {
      for (const id of deviceIds) {
        if (areAllSelected) selection.delete(id);
        else selection.add(id);
      }
    });
  const action = { label: areAllSelected ? 'Clear' : 'Select all', onPress: toggleAll };
  return <SectionHeader title={title} action={action} isListItem />;
});

interface SelectionActionsProps {
  selection: ObservableSet<string>;
  /** Called after a move, at the start of a removal, and on cancel. */
  onEnd: () => void;
}

export const SelectionActions = observer(function SelectionActions({
  selection,
  onEnd,
}: SelectionActionsProps): ReactElement {
  const { data } = useZoneSession();
  const startRemoval = useBatchRemoval();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceIds = [...selection].filter((id) => data.devices.has(id));
  return (
    <HStack gap="sm">
      <IconButton icon={X} label="Cancel selection" variant="raised" onPress={onEnd} />
      <Button
        style={{ flex: 1 }}
        label={deviceIds.length > 0 ? `Move ${deviceIds.length} to a group` : 'Select devices'}
        isDisabled={deviceIds.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon={Trash}
        label="Remove the selected devices"
        variant="raised"
        isDisabled={deviceIds.length === 0}
        onPress={() => startRemoval(deviceIds, onEnd)}
      />
      {isSheetOpen && (
        <MoveDevicesSheet
          deviceIds={deviceIds}
          onMoved={onEnd}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </HStack>
  );
});
