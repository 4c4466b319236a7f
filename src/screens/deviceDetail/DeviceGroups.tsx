import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { isGroupable } from '../../domain/devices/capabilities';
import { describeDevices } from '../../domain/labels';
import { getSensorBehaviour } from '../../domain/planning/groupBehaviour';
import type { Device } from '../../domain/records/schemas';
import { findRow, listDeviceGroups, listDeviceRooms } from '../../domain/records/selectors';
import { describeSensorBehaviour } from '../../domain/sensorBehaviour';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { MoveDevicesSheet } from '../deviceList/MoveDevicesSheet';
import { NoticeCard } from '../findings/NoticeCard';
import { RowGlyph } from '../rows/RowGlyph';

export const UngroupedNotice = observer(function UngroupedNotice({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const { data } = useZoneSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isGroupable(device) || listDeviceGroups(data, device).length > 0) return null;
  return (
    <>
      <NoticeCard
        tone="neutral"
        icon={LayoutGrid}
        title="Not in a group"
        message="Put it in a room’s group, so that it works with the lights there."
        actions={[{ label: 'Choose a group', onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && (
        <MoveDevicesSheet deviceIds={[device.id]} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});

/** The device's groups and, when it has several, the one that sets its sensor behaviour. */
export const DeviceGroups = observer(function DeviceGroups({
  device,
}: {
  device: Device;
}): ReactElement | null {
  const { data, devices, groups, live } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const [isMoving, setIsMoving] = useState(false);
  const deviceGroups = listDeviceRooms(data, device);
  const row = findRow(data, device);
  const [primaryGroup] = deviceGroups;
  if (!primaryGroup) return null;

  return (
    <>
      <SectionHeader
        title={deviceGroups.length > 1 ? 'Groups' : 'Group'}
        action={{ label: 'Move', onPress: () => setIsMoving(true) }}
      />
      <RowGroup>
        {deviceGroups.map(({ id, name }) => (
          <Row
            key={id}
            icon={LayoutGrid}
            title={name}
            subtitle={describeDevices(groups.getMembers(id))}
            onPress={() => openScreen('groups', id)}
          />
        ))}
        {row && (
          <Row
            leading={<RowGlyph row={row} />}
            title={row.name}
            subtitle={`A row of ${primaryGroup.name}`}
            onPress={() => openScreen('groups', row.id)}
          />
        )}
        {deviceGroups.length > 1 && (
          <PickerRow
            icon={Radar}
            title="Sensor behaviour"
            subtitle={`Follows ${primaryGroup.name}`}
            picker={{
              title: 'Sensor behaviour',
              subtitle: 'A device follows the sensors and sensor settings of one group.',
              options: deviceGroups.map((group) => ({
                value: group.id,
                label: group.name,
                description: describeSensorBehaviour(getSensorBehaviour(live.getIndex(), group)),
              })),
              selectedValue: primaryGroup.id,
              onSelect: (id) => void runAction(() => devices.setPrimaryGroup(device.id, id)),
            }}
          />
        )}
      </RowGroup>
      {isMoving && <MoveDevicesSheet deviceIds={[device.id]} onClose={() => setIsMoving(false)} />}
    </>
  );
});
