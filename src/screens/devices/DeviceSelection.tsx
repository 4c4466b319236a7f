import { runInAction, type ObservableSet } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { SectionHeader } from '../../ui/SectionHeader';
import { useZoneSession } from '../common/storeHooks';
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

interface MoveSelectionButtonProps {
  selection: ObservableSet<string>;
  onMoved: () => void;
}

export const MoveSelectionButton = observer(function MoveSelectionButton({
  selection,
  onMoved,
}: MoveSelectionButtonProps): ReactElement {
  const { data } = useZoneSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceIds = [...selection].filter((id) => data.devices.has(id));
  return (
    <>
      <Button
        label={
          deviceIds.length > 0 ? `Move ${deviceIds.length} to a group` : 'Select devices to move'
        }
        isDisabled={deviceIds.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MoveDevicesSheet
          deviceIds={deviceIds}
          onMoved={onMoved}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
