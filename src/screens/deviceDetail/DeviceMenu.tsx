import FolderInput from 'lucide-react-native/icons/folder-input';
import Replace from 'lucide-react-native/icons/replace';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { isGroupable } from '../../domain/devices/capabilities';
import { DEVICE_NOUNS } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { useToast } from '../../ui/overlays/overlayContext';
import { RecordMenu } from '../common/RecordMenu';
import { useZoneSession } from '../common/storeHooks';
import { MoveDevicesSheet } from '../deviceList/MoveDevicesSheet';
import { useDeviceNavigation } from '../devices/useDeviceNavigation';
import { describeFinding } from '../findings/findingTexts';

interface DeviceMenuProps {
  device: Device;
  onRemove: () => void;
}

/** The header button of Device detail, and the sheets that it opens. */
export function DeviceMenu({ device, onRemove }: DeviceMenuProps): ReactElement {
  const { devices, deviceCheck, diagnostics } = useZoneSession();
  const showToast = useToast();
  const { openReplacement } = useDeviceNavigation();
  const [isMoving, setIsMoving] = useState(false);
  const replaceAction = {
    label: `Replace ${DEVICE_NOUNS[device.type]}`,
    description: 'A new one takes its name, groups and buttons',
    icon: Replace,
    onPress: () => openReplacement(device.id),
  };
  const checkDevice = async (): Promise<void> => {
    showToast({ message: 'Reading every setting…' });
    await deviceCheck.checkDevices([device.id]);
    const [finding] = diagnostics.listFindings(device.id);
    if (deviceCheck.progress.status !== 'finished') {
      showToast({
        message: 'The check didn’t finish. Stay connected and try again.',
        tone: 'danger',
      });
    } else if (finding) {
      const { title, tone } = describeFinding(finding, device);
      showToast({ message: `Full check: ${title}`, tone });
    } else {
      showToast({ message: 'Full check: no problems found.', tone: 'success' });
    }
  };
  const checkAction = { label: 'Full check', icon: Stethoscope, onPress: () => void checkDevice() };
  const canCheck = device.node.state === 'active' && device.node.isManaged;

  return (
    <>
      <RecordMenu
        kind="Device"
        name={device.name}
        actions={[
          { label: 'Move to group', icon: FolderInput, onPress: () => setIsMoving(true) },
          ...(canCheck ? [checkAction] : []),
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
