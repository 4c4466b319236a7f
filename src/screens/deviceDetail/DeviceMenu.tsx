import FolderInput from 'lucide-react-native/icons/folder-input';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactElement } from 'react';
import { isGroupable } from '../../domain/devices/capabilities';
import { DEVICE_NOUNS } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { RecordMenu } from '../common/RecordMenu';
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
  const [isMoving, setIsMoving] = useState(false);
  const replaceAction = {
    label: `Replace ${DEVICE_NOUNS[device.type]}`,
    description: 'A new one takes its name, groups and buttons',
    icon: Replace,
    onPress: () => openReplacement(device.id),
  };

  return (
    <>
      <RecordMenu
        kind="Device"
        name={device.name}
        actions={[
          { label: 'Move to group', icon: FolderInput, onPress: () => setIsMoving(true) },
          ...(isGroupable(device) ? [replaceAction] : []),
        ]}
        onRename={(name) => devices.rename(device.id, name)}
        onDelete={onRemove}
        deleteLabel="Remove"
      />
      {isMoving && <MoveDevicesSheet deviceIds={[device.id]} onClose={() => setIsMoving(false)} />}
    </>
  );
}
