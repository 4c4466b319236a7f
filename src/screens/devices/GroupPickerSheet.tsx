import CircleSlash from 'lucide-react-native/icons/circle-slash';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { describeRoomDevices } from '../../domain/roomList/listDifferences';
import { OptionSheet, type SheetOption } from '../../ui/overlays/OptionSheet';
import { useZoneSession } from '../common/storeHooks';
import { CreateGroupSheet } from '../groups/CreateGroupSheet';

interface GroupPickerSheetProps {
  title: string;
  subtitle?: string;
  selectedGroupId?: string | null;
  /** Null is no group. Called after `onClose`. */
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

/** Picks a group, a new group, or none. */
export const GroupPickerSheet = observer(function GroupPickerSheet({
  selectedGroupId,
  ...sheet
}: GroupPickerSheetProps): ReactElement {
  const { groups } = useZoneSession();
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <CreateGroupSheet onCreated={sheet.onSelect} onClose={sheet.onClose} />;

  const options: SheetOption<string | null>[] = [
    ...groups.list.map((room) => ({
      value: room.id,
      label: room.name,
      description: describeRoomDevices(room, groups.getMembers(room.id)),
      icon: LayoutGrid,
    })),
    { value: null, label: 'No group', description: 'You can choose one later', icon: CircleSlash },
  ];
  return (
    <OptionSheet
      {...sheet}
      options={options}
      selectedValue={selectedGroupId}
      secondaryAction={{
        label: 'New group',
        icon: Plus,
        variant: groups.list.length === 0 ? 'primary' : 'secondary',
        onPress: () => setIsCreating(true),
      }}
    />
  );
});
