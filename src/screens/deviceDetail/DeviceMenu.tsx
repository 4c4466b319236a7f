import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { IconButton } from '../../ui/inputs/IconButton';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { NameSheet } from '../common/NameSheet';
import { useZoneSession } from '../common/storeHooks';
import { MoveDevicesSheet } from '../deviceList/MoveDevicesSheet';
import { useDeviceNavigation } from '../devices/useDeviceNavigation';

interface DeviceMenuProps {
  device: Device;
  onRemove: () => void;
}

/** The header button of Device detail, and the sheets that it opens. */
export function DeviceMenu({ device, onRemove }: DeviceMenuProps): ReactElement {
  const { devices } = useZoneSession();
  const { openReplacement } = useDeviceNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const replaceAction = {
    label: 'Replace fixture',
    description: 'A new one takes its name, groups and buttons',
    icon: Replace,
    onPress: () => openReplacement(device.id),
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="Device options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={device.name}
          onClose={closeSheet}
          actions={[
            { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
            { label: 'Move to group', icon: FolderInput, onPress: () => setOpenSheet('move') },
            ...(isLight(device) ? [replaceAction] : []),
            { label: 'Remove', icon: Trash, isDestructive: true, onPress: onRemove },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename device"
          label="Device name"
          initialName={device.name}
          onSave={(name) => devices.rename(device.id, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && <MoveDevicesSheet deviceIds={[device.id]} onClose={closeSheet} />}
    </>
  );
}
