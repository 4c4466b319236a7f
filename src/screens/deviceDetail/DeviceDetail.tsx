import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isLight, listButtons } from '../../domain/devices/capabilities';
import { isKineticSwitch } from '../../domain/kinetic/receivers';
import { DEVICE_TYPE_LABELS, formatList, joinDetails } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { listDeviceGroups } from '../../domain/records/selectors';
import { Screen } from '../../ui/screen/Screen';
import { TwoColumns } from '../../ui/screen/TwoColumns';
import { AddQueueBanner } from '../adding/AddQueueBanner';
import { useZoneSession } from '../common/storeHooks';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { DeviceFindings } from '../findings/DeviceFindings';
import { TakeOverNotice } from '../findings/TakeOverNotice';
import { KeptLinksNotice } from '../takeOver/KeptLinksNotice';
import { LightControls } from '../groups/LightControls';
import { LightGlow } from '../groups/LightGlow';
import { LightToggle } from '../groups/LightToggle';
import { KineticSwitchDetail } from '../kineticSwitch/KineticSwitchDetail';
import { SwitchButtons } from '../switches/SwitchButtons';
import { UpdateWarning } from '../update/UpdateNotices';
import { BridgeDetails } from './BridgeDetails';
import { DeviceFacts } from './DeviceFacts';
import { DeviceGroups, UngroupedNotice } from './DeviceGroups';
import { DeviceMenu } from './DeviceMenu';
import { DeviceReadings } from './DeviceReadings';
import { IdentifyButton } from './IdentifyButton';
import { MotionControls } from './MotionControls';
import { RemovalStatus } from './RemovalStatus';
import { SensorDrawing } from './SensorDrawing';
import { UnsupportedNotice } from './UnsupportedNotice';
import { useDeviceDetails } from './useDeviceDetails';
import { useDeviceRemoval } from './useDeviceRemoval';

interface DeviceDetailProps {
  device: Device;
  /** Beside the list there is nothing to go back to. */
  isBesideList?: boolean;
  onRemoved?: () => void;
}

export const DeviceDetail = observer(function DeviceDetail({
  device,
  isBesideList = false,
  onRemoved,
}: DeviceDetailProps): ReactElement {
  const { data, removal } = useZoneSession();
  const detailsRead = useDeviceDetails(device.id);
  const removalActions = useDeviceRemoval(device, onRemoved);
  const groupNames = listDeviceGroups(data, device).map(({ name }) => name);
  const chrome = {
    title: device.name,
    subtitle: joinDetails(DEVICE_TYPE_LABELS[device.type], formatList(groupNames, 2)),
    ...(isBesideList && { onBack: null, hasTabBar: true }),
  };

  if (isKineticSwitch(device)) {
    return (
      <KineticSwitchDetail
        device={device}
        chrome={chrome}
        isBesideList={isBesideList}
        onRemoved={onRemoved}
      />
    );
  }

  const removalState = removal.getState(device.id);
  if (removalState !== null) {
    return (
      <RemovalStatus
        device={device}
        chrome={chrome}
        state={removalState}
        actions={removalActions}
      />
    );
  }

  const isActive = device.node.state === 'active';
  const isActiveLight = isActive && isLight(device);
  const isCeilingSensor = device.type === 'ceilingSensor' || device.type === 'batteryCeilingSensor';

  const target = { type: 'device', id: device.id } as const;
  const controls = (
    <>
      {isLight(device) && <LightControls target={target} />}
      {listButtons(device).length > 0 && <SwitchButtons device={device} />}
      {device.type === 'bridge' && <BridgeDetails device={device} read={detailsRead} />}
      {device.type === 'unsupported' && (
        <UnsupportedNotice onRemove={removalActions.confirmRemoval} />
      )}
      {isCeilingSensor && <SensorDrawing deviceId={device.id} />}
      <DeviceReadings device={device} />
      <MotionControls device={device} />
    </>
  );
  const details = (
    <>
      <DeviceGroups device={device} />
      <DeviceFacts device={device} hasReadFailed={detailsRead.hasFailed} />
    </>
  );
  const hasTwoColumns = isActive && !isBesideList;
  return (
    <Screen
      {...chrome}
      width={hasTwoColumns ? 'wide' : 'readable'}
      backdrop={isActiveLight && <LightGlow target={target} />}
      titleAccessory={isActiveLight && <LightToggle target={target} label="Light" />}
      headerActions={
        <>
          {isActive && <IdentifyButton device={device} />}
          <DeviceMenu device={device} onRemove={removalActions.confirmRemoval} />
        </>
      }
    >
      {!isBesideList && <ConnectionBanner />}
      {!isActive && <AddQueueBanner />}
      <DeviceFindings device={device} />
      <UpdateWarning
        groupIds={device.groupIds.slice(0, 1)}
        action="A repair or a change of settings"
      />
      {!device.node.isManaged && <TakeOverNotice deviceIds={[device.id]} />}
      <KeptLinksNotice device={device} />
      {isActive && <UngroupedNotice device={device} />}
      {hasTwoColumns ? (
        <TwoColumns first={controls} second={details} />
      ) : (
        <>
          {isActive && controls}
          {details}
        </>
      )}
    </Screen>
  );
});
