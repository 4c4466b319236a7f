import { router } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { IconButton } from '../../ui/inputs/IconButton';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { useClockTimeFormat } from '../common/formatting';
import { NameSheet } from '../common/NameSheet';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useZonePath } from '../common/useZonePath';
import { describeGroupDeletion } from './describeGroupDeletion';

/** The header button of Group detail, and the sheets that it opens. */
export function GroupMenu({ group }: { group: Group }): ReactElement {
  const { zoneId, groups, data } = useZoneSession();
  const getPath = useZonePath();
  const timeFormat = useClockTimeFormat();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${group.name}”?`,
      message: describeGroupDeletion(data, group.id, timeFormat.formatValue),
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successMessage = `Deleted “${group.name}”.`;
    if (await runAction(() => groups.delete(group.id), { successMessage })) navigateBack();
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="Group options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={group.name}
          onClose={closeSheet}
          actions={[
            { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
            {
              label: 'Edit members',
              icon: ListChecks,
              onPress: () => router.push(getPath('groups', group.id, 'members')),
            },
            {
              label: 'Add new devices',
              icon: BluetoothSearching,
              onPress: () =>
                router.push({
                  pathname: '/zones/[zoneId]/discover',
                  params: { zoneId, groupId: group.id },
                }),
            },
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => void confirmDeletion(),
            },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename group"
          label="Group name"
          initialName={group.name}
          onSave={(name) => groups.rename(group.id, name)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
