import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { listDeviceRooms } from '../../domain/records/selectors';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { GroupPickerSheet } from '../devices/GroupPickerSheet';
import { describeMoves, hasMoveLosses, isMovedByJoining } from '../groups/memberMoves';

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
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const onlyDevice = deviceIds.length === 1 ? data.devices.get(deviceIds[0] ?? '') : undefined;
  const subject = onlyDevice ? `“${onlyDevice.name}”` : formatCount(deviceIds.length, 'device');
  const currentGroups = onlyDevice && listDeviceRooms(data, onlyDevice);
  const hasOneChoice = currentGroups !== undefined && currentGroups.length <= 1;

  const confirmLosses = async (group: Group): Promise<boolean> => {
    const moved = deviceIds
      .flatMap((id) => data.devices.get(id) ?? [])
      .filter((device) => isMovedByJoining(data, device, group.id));
    if (moved.length === 0) return true;
    const after = devices.previewMove(deviceIds, group.id);
    if (!hasMoveLosses(data, after, moved)) return true;
    return requestConfirmation(describeMoves(data, after, moved, group));
  };
  const moveDevices = async (groupId: string | null): Promise<void> => {
    const group = groupId === null ? undefined : data.groups.get(groupId);
    if (group && !(await confirmLosses(group))) return;
    const message = group
      ? `Moved ${subject} to ${group.name}.`
      : `Took ${subject} out of every group.`;
    devices.move(deviceIds, groupId);
    showToast({ message, tone: 'success' });
    onMoved?.();
  };

  return (
    <GroupPickerSheet
      title="Move to group"
      subtitle={`The group that you choose becomes the only group of ${subject}.`}
      selectedGroupId={hasOneChoice ? (currentGroups[0]?.id ?? null) : undefined}
      onSelect={(groupId) => void runAction(() => moveDevices(groupId))}
      onClose={onClose}
    />
  );
});
