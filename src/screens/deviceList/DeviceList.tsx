import Plus from 'lucide-react-native/icons/plus';
import { observable, type ObservableSet } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { SearchField } from '../../ui/inputs/SearchField';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { HStack, VStack } from '../../ui/Stack';
import { EmptyState } from '../../ui/status/EmptyState';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { AddQueueBanner } from '../adding/AddQueueBanner';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { TakeOverNotice } from '../findings/TakeOverNotice';
import { RemovalNotices } from '../removal/RemovalNotices';
import { UnsavedNotice } from '../syncStatus/UnsavedNotice';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { DeviceFilterChips } from './DeviceFilterChips';
import { listDeviceItems, type DeviceListItem } from './deviceListItems';
import { DeviceRow } from './DeviceRow';
import { DeviceSectionHeader, SelectionActions } from './DeviceSelection';
import { useDeviceFilter } from './useDeviceFilter';

interface DeviceListProps {
  /** The device whose detail shows beside the list. */
  openDeviceId: string | null;
  /** Must keep its identity, since every row receives it. */
  onOpen: (deviceId: string) => void;
}

export const DeviceList = observer(function DeviceList({
  openDeviceId,
  onOpen,
}: DeviceListProps): ReactElement {
  const session = useZoneSession();
  const openScreen = useOpenScreen();
  const { isLargeText } = useTheme();
  const [filter, setFilter] = useDeviceFilter();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<ObservableSet<string> | null>(null);
  const openDiscover = (): void => openScreen('discover');
  const chrome = useZoneTabChrome(
    <IconButton icon={Plus} label="Add devices" onPress={openDiscover} />,
  );

  const devices = [...session.data.devices.values()];
  if (devices.length === 0) {
    return (
      <Screen
        {...chrome}
        bottomActions={<Button label="Add devices" icon={Plus} onPress={openDiscover} />}
      >
        <AddQueueBanner />
        <RemovalNotices />
        <EmptyState
          drawing="devices"
          title="No devices yet"
          message="Power the fixtures, sensors and switches, then stand near them."
        />
      </Screen>
    );
  }

  const showAll = (): void => {
    setSearchText('');
    setFilter('all');
  };
  const emptyState =
    filter === 'needsAttention' && searchText === '' ? (
      <EmptyState
        drawing="allGood"
        title="Nothing needs attention"
        message="No problem is known. A check asks every device to be sure."
        action={{ label: 'Check devices', onPress: () => openScreen('check-devices') }}
      />
    ) : (
      <EmptyState
        drawing="devices"
        title="No devices match"
        message="Search by a device’s name, group, ID or address."
        action={{ label: 'Show all devices', onPress: showAll }}
      />
    );

  const renderItem = (item: DeviceListItem): ReactElement =>
    item.type === 'section' ? (
      <DeviceSectionHeader title={item.title} deviceIds={item.deviceIds} selection={selection} />
    ) : (
      <DeviceRow
        deviceId={item.id}
        position={item.position}
        isHighlighted={!selection && item.id === openDeviceId}
        selection={selection}
        onOpen={onOpen}
      />
    );

  return (
    <ListScreen
      {...chrome}
      header={
        <>
          <HStack gap="xs">
            <VStack fill>
              <SearchField
                label={isLargeText ? 'Search' : `Search ${formatCount(devices.length, 'device')}`}
                value={searchText}
                onChangeText={setSearchText}
              />
            </VStack>
            <Button
              label={selection ? 'Cancel' : 'Select'}
              variant="plain"
              size="small"
              onPress={() => setSelection(selection ? null : observable.set<string>())}
            />
          </HStack>
          <DeviceFilterChips filter={filter} onChange={setFilter} />
          <ConnectionBanner />
          <AddQueueBanner />
          <RemovalNotices />
          <UnsavedNotice />
          <TakeOverNotice
            deviceIds={devices.filter(({ node }) => !node.isManaged).map(({ id }) => id)}
          />
        </>
      }
      items={listDeviceItems(session, filter, searchText)}
      getKey={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      empty={emptyState}
      bottomActions={
        selection && <SelectionActions selection={selection} onEnd={() => setSelection(null)} />
      }
    />
  );
});
