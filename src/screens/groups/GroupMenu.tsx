import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { describeGroupDeletion } from '../common/describeDeletion';
import { useClockTimeFormat } from '../common/formatting';
import { RecordMenu } from '../common/RecordMenu';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { useOpenDiscover } from '../devices/useDeviceNavigation';
import { useRoomProfileMenu } from '../profiles/useRoomProfileMenu';
import { ExpectedLightsSheet } from '../roomList/ExpectedLightsSheet';

/** The header button of Group detail, and the sheets that it opens. */
export const GroupMenu = observer(function GroupMenu({ group }: { group: Group }): ReactElement {
  const { groups, data } = useZoneSession();
  const openDiscover = useOpenDiscover(group.id);
  const openScreen = useOpenScreen();
  const timeFormat = useClockTimeFormat();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const [isCountOpen, setIsCountOpen] = useState(false);
  const profileMenu = useRoomProfileMenu(group);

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
      <RecordMenu
        kind="Group"
        name={group.name}
        actions={[
          {
            label: 'Edit members',
            icon: ListChecks,
            onPress: () => openScreen('groups', group.id, 'members'),
          },
          { label: 'Add new devices', icon: BluetoothSearching, onPress: openDiscover },
          {
            label: 'Divide into rows',
            icon: Rows3,
            onPress: () => openScreen('groups', group.id, 'rows'),
          },
          {
            label: 'Link rooms',
            icon: Link,
            onPress: () => openScreen('groups', group.id, 'links'),
          },
          { label: 'Expected lights', icon: Hash, onPress: () => setIsCountOpen(true) },
          ...profileMenu.actions,
        ]}
        onRename={(name) => groups.rename(group.id, name)}
        onDelete={() => void confirmDeletion()}
      />
      {profileMenu.sheets}
      {isCountOpen && <ExpectedLightsSheet group={group} onClose={() => setIsCountOpen(false)} />}
    </>
  );
});
