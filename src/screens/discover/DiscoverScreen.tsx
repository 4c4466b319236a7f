import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { compareShallow, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { DEVICE_NOUNS, formatCount } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { StatusChip } from '../../ui/status/StatusChip';
import { AddQueueBanner } from '../adding/AddQueueBanner';
import { DeletedScreen } from '../common/DeletedScreen';
import { useAppStore, useZoneSession } from '../common/storeHooks';
import { BluetoothGate } from '../connection/BluetoothGate';
import { AddSwitchRow } from '../kineticSwitch/AddSwitchRow';
import { UpdateWarning } from '../update/UpdateNotices';
import { AddSelectedButtons, ReplaceButton } from './DiscoverActions';
import { NewDeviceRow } from './NewDeviceRow';
import { ZoneDeviceRow } from './ZoneDeviceRow';

const SelectionHeader = observer(function SelectionHeader(): ReactElement {
  const { discovery } = useZoneSession();
  const foundCount = discovery.uuids.length;
  const selectedCount = discovery.selectedUuids.length;
  return (
    <SectionHeader
      title={
        selectedCount > 0
          ? `${selectedCount} selected`
          : `${formatCount(foundCount, 'device')} found`
      }
      action={
        selectedCount === foundCount
          ? { label: 'Clear', onPress: () => discovery.clearSelection() }
          : { label: 'Select all', onPress: () => discovery.selectAll() }
      }
    />
  );
});

function NoNewDevices({ hasFoundNothing }: { hasFoundNothing: boolean }): ReactElement {
  const { discovery } = useZoneSession();
  if (!hasFoundNothing) {
    return (
      <EmptyState
        drawing="scan"
        title="Looking for devices…"
        message="Switch their power on, and stay in the same room."
      />
    );
  }
  return (
    <EmptyState
      drawing="problem"
      title="No devices found. Check power and distance."
      message="A device that is already in another zone or app shows here only after a reset."
      action={{ label: 'Scan again', icon: RotateCw, onPress: () => discovery.start() }}
    />
  );
}

function ScanControls(): ReactElement {
  const { discovery } = useZoneSession();
  return (
    <>
      <StatusChip label="Scanning" icon={BluetoothSearching} />
      <IconButton icon={RotateCw} label="Restart the scan" onPress={() => discovery.start()} />
    </>
  );
}

const AddDevices = observer(function AddDevices({ groupId }: { groupId?: string }): ReactElement {
  const { discovery, data } = useZoneSession();
  const [listName, setListName] = useState<'new' | 'zone'>('new');
  const { uuids, zoneDeviceIds } = discovery;
  const showsNew = listName === 'new';
  const hasNewRows = showsNew && uuids.length > 0;
  const group = groupId === undefined ? undefined : data.groups.get(groupId);

  const noZoneDevices = (
    <EmptyState
      drawing="devices"
      title="None nearby"
      message="The devices that you have added show here while they are in range."
    />
  );
  return (
    <ListScreen
      title="Add devices"
      subtitle="Nearest first. Tap the flash to see which one it is."
      headerActions={<ScanControls />}
      header={
        <>
          <SegmentedControl
            label="Devices to show"
            options={[
              { value: 'new', label: `New · ${uuids.length}` },
              { value: 'zone', label: `In this zone · ${zoneDeviceIds.length}` },
            ]}
            value={listName}
            onChange={setListName}
          />
          <AddQueueBanner />
          {group && <UpdateWarning groupIds={[group.id]} action="Adding a device" />}
          {showsNew && <AddSwitchRow groupId={group?.id} />}
          {hasNewRows && <SelectionHeader />}
        </>
      }
      items={showsNew ? uuids : zoneDeviceIds}
      getKey={(id) => id}
      renderItem={(id, position) => {
        if (showsNew) return <NewDeviceRow uuid={id} position={position} />;
        return <ZoneDeviceRow deviceId={id} position={position} />;
      }}
      empty={
        showsNew ? <NoNewDevices hasFoundNothing={discovery.hasFoundNothing} /> : noZoneDevices
      }
      bottomActions={hasNewRows && <AddSelectedButtons group={group} />}
    />
  );
});

const ReplaceDevice = observer(function ReplaceDevice({
  device,
}: {
  device: Device;
}): ReactElement {
  const { discovery } = useZoneSession();
  const [showsAll, setShowsAll] = useState(false);
  // Compared by value, so that a change of signal strength renders only its row.
  const similarUuids = useMemo(
    () => computed(() => discovery.listSimilarUuids(device.type), { equals: compareShallow }),
    [discovery, device.type],
  );
  const uuids = showsAll ? discovery.uuids : similarUuids.get();
  const hiddenCount = discovery.uuids.length - uuids.length;
  const noun = DEVICE_NOUNS[device.type];
  return (
    <ListScreen
      title={`Replace ${noun}`}
      subtitle={`Choose the new ${noun} for “${device.name}”. Tap the flash to see which one it is.`}
      headerActions={<ScanControls />}
      items={uuids}
      getKey={(uuid) => uuid}
      renderItem={(uuid, position) => (
        <NewDeviceRow uuid={uuid} position={position} isSingleChoice />
      )}
      empty={<NoNewDevices hasFoundNothing={discovery.hasScanTimedOut} />}
      header={<UpdateWarning groupIds={device.groupIds.slice(0, 1)} action="Replacing it" />}
      footer={
        hiddenCount > 0 && (
          <Button
            label={`Show ${formatCount(hiddenCount, 'other device')}`}
            variant="plain"
            size="small"
            onPress={() => setShowsAll(true)}
          />
        )
      }
      bottomActions={uuids.length > 0 && <ReplaceButton replacedDevice={device} />}
    />
  );
});

/** Scans while it shows, which the gate allows only while Bluetooth works. */
const Scan = observer(function Scan(): ReactElement {
  const { discovery, data } = useZoneSession();
  const { groupId, replaceDeviceId } = useLocalSearchParams<{
    groupId?: string;
    replaceDeviceId?: string;
  }>();
  useFocusEffect(
    useCallback(() => {
      discovery.start();
      return () => discovery.stop();
    }, [discovery]),
  );
  if (replaceDeviceId === undefined) return <AddDevices groupId={groupId} />;
  const device = data.devices.get(replaceDeviceId);
  return device ? <ReplaceDevice device={device} /> : <DeletedScreen itemName="device" />;
});

export function DiscoverScreen(): ReactElement {
  const { bluetooth } = useAppStore();
  const { discovery } = useZoneSession();
  useEffect(() => void bluetooth.requestAccess(), [bluetooth]);
  useEffect(() => discovery.clearSelection(), [discovery]);
  return (
    <BluetoothGate>
      <Scan />
    </BluetoothGate>
  );
}
