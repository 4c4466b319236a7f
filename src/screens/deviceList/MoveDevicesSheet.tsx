import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { listDeviceGroups } from '../../domain/records/selectors';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { GroupPickerSheet } from '../devices/GroupPickerSheet';

interface MoveDevicesSheetProps {
  deviceIds: string[];
  onMoved?: () => void;
  onClose: () => void;
}

export const MoveDevicesSheet = observer(function MoveDevicesSheet({
  deviceIds,
  onMoved,
  onClose,
}: MoveDevicesSheetProps): ReactElement {
  const { data, devices } = useZoneSession();
  const { runAction } = useAction();
  const onlyDevice = deviceIds.length === 1 ? data.devices.get(deviceIds[0] ?? '') : undefined;
  const subject = onlyDevice ? `“${onlyDevice.name}”` : formatCount(deviceIds.length, 'device');
  const currentGroups = onlyDevice && listDeviceGroups(data, onlyDevice);
  const hasOneChoice = currentGroups !== undefined && currentGroups.length <= 1;

  const moveDevices = async (groupId: string | null): Promise<void> => {
    const group = groupId === null ? undefined : data.groups.get(groupId);
    const successMessage = group
      ? `Moved ${subject} to ${group.name}.`
      : `Took ${subject} out of every group.`;
    if (await runAction(() => devices.move(deviceIds, groupId), { successMessage })) onMoved?.();
  };

  return (
    <GroupPickerSheet
      title="Move to group"
      subtitle={`The group that you choose becomes the only group of ${subject}.`}
      selectedGroupId={hasOneChoice ? (currentGroups[0]?.id ?? null) : undefined}
      onSelect={(groupId) => void moveDevices(groupId)}
      onClose={onClose}
    />
  );
});
