import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isGroupable, isLight } from '../../domain/devices/capabilities';
import { getLightCapabilities } from '../../domain/devices/lightCapabilities';
import { listControlledGroupIds } from '../../domain/edits/targetUsage';
import { DEVICE_TYPE_LABELS, joinDetails } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { findRow } from '../../domain/records/selectors';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { formatLight } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { describeFinding } from '../findings/findingTexts';

interface MemberRowProps {
  device: Device;
  groupId: string;
  position: RowPosition;
}

export const MemberRow = observer(function MemberRow({
  device,
  groupId,
  position,
}: MemberRowProps): ReactElement {
  const { data, live, diagnostics } = useZoneSession();
  const state = live.getDevice(device.id);
  const openScreen = useOpenScreen();
  const findings = diagnostics.listFindings(device.id).map((each) => describeFinding(each, device));
  const problem = findings.find(({ tone }) => tone !== 'neutral');
  const row = findRow(data, device);
  const details = joinDetails(
    row?.roomId === groupId && row.name,
    isLight(device)
      ? formatLight(state, getLightCapabilities(device).canDim)
      : DEVICE_TYPE_LABELS[device.type],
    findings[0]?.title,
    device.disableMotion && 'Motion trigger off',
  );
  const isControl =
    device.node.state === 'active' &&
    device.node.isManaged &&
    isGroupable(device) &&
    !isLight(device);
  const isIdle = isControl && !listControlledGroupIds(data, device).includes(groupId);
  const status = isIdle
    ? ({ subtitle: 'Doesn’t control this group', subtitleTone: 'warning' } as const)
    : { subtitle: details };
  return (
    <Row
      title={device.name}
      {...(problem ? { subtitle: problem.title, subtitleTone: problem.tone } : status)}
      leading={<DeviceIconTile device={device} />}
      position={position}
      onPress={() => openScreen('devices', device.id)}
    />
  );
});
