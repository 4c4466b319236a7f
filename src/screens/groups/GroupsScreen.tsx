import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { Drawing } from '../../ui/drawings/Drawing';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { useColumnCount } from '../../ui/screen/tileGrid';
import { VStack } from '../../ui/Stack';
import { EmptyState } from '../../ui/status/EmptyState';
import { AddQueueBanner } from '../adding/AddQueueBanner';
import { useAppStore, useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { RemovalNotices } from '../removal/RemovalNotices';
import { TuningNotice, UnsavedNotice } from '../syncStatus/UnsavedNotice';
import { ClockQuestion } from '../timeZone/ClockQuestion';
import { UpdateCard } from '../update/UpdateNotices';
import { SetupGuide, SetupOutline } from '../zoneHome/SetupGuide';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { CreateGroupSheet } from './CreateGroupSheet';
import { GroupTile } from './GroupTile';
import { QuickActions } from './QuickActions';
import { RoomGrid } from './RoomGrid';

/** More rooms get a search and compact tiles. */
const MAX_LARGE_TILE_COUNT = 6;
const MIN_TILE_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;

function describeZoneLights({ live, connectionState }: ZoneSession): string {
  const { lightCount, onCount, unreadCount, level } = live.getZone();
  const isConnected = connectionState === 'connected';
  if (lightCount === 0) return 'No lights yet';
  const lights = formatCount(lightCount, 'light');
  if (isConnected && unreadCount > 0) return `Reading ${lights}… ${lightCount - unreadCount} done`;
  return level === null || unreadCount > 0 ? lights : `${onCount} of ${lights} on`;
}

export const GroupsScreen = observer(function GroupsScreen(): ReactElement {
  const session = useZoneSession();
  const { groups, data } = session;
  const rooms = groups.list;
  const { templates } = useAppStore();
  const openScreen = useOpenScreen();
  const columnCount = useColumnCount(MIN_TILE_WIDTH, MAX_COLUMN_COUNT);
  const [openSheet, setOpenSheet] = useState<'add' | 'createGroup' | null>(null);
  const chrome = useZoneTabChrome(
    <IconButton icon={Plus} label="Add" onPress={() => setOpenSheet('add')} />,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const openCreateGroup = (): void => setOpenSheet('createGroup');
  const openDiscover = (): void => openScreen('discover');
  const openRoomList = (): void => openScreen('room-list');
  const hasDevices = data.devices.size > 0;
  // Computed, so that a change of level that leaves the text the same does not render the list.
  const subtitle = useMemo(() => computed(() => describeZoneLights(session)), [session]).get();

  const renderContent = (): ReactElement => {
    const isCompact = rooms.length > MAX_LARGE_TILE_COUNT;
    const header = (
      <>
        {hasDevices && <QuickActions hasStatusChips={isCompact} />}
        <ConnectionBanner />
        <ClockQuestion />
        <UpdateCard />
        <AddQueueBanner />
        <RemovalNotices />
        {isCompact ? <TuningNotice /> : <UnsavedNotice />}
        <SetupGuide onCreateGroup={openCreateGroup} />
      </>
    );
    if (isCompact)
      return <RoomGrid {...chrome} subtitle={subtitle} header={header} rooms={rooms} />;
    if (rooms.length > 0) {
      return (
        <ListScreen
          {...chrome}
          subtitle={subtitle}
          width={columnCount > 1 ? 'wide' : 'readable'}
          header={header}
          items={rooms}
          columnCount={columnCount}
          getKey={(group) => group.id}
          renderItem={(group) => <GroupTile key={group.id} group={group} />}
        />
      );
    }
    if (!hasDevices) {
      return (
        <Screen
          {...chrome}
          subtitle="Power the lights, then follow these steps."
          bottomActions={
            <>
              {templates.templates.length > 0 && (
                <Button
                  label="Start from a template"
                  icon={LayoutTemplate}
                  variant="secondary"
                  onPress={() => openScreen('templates')}
                />
              )}
              <Button
                label="Import a room list"
                variant="plain"
                size="small"
                onPress={openRoomList}
              />
              <Button label="Add devices" icon={Plus} onPress={openDiscover} />
            </>
          }
        >
          <AddQueueBanner />
          <VStack align="center" justify="center" style={{ flexGrow: 1 }}>
            <Drawing name="devices" width={210} />
          </VStack>
          <SetupOutline />
        </Screen>
      );
    }
    return (
      <Screen
        {...chrome}
        subtitle={subtitle}
        bottomActions={<Button label="New group" icon={Plus} onPress={openCreateGroup} />}
      >
        <AddQueueBanner />
        <UnsavedNotice />
        <SetupGuide onCreateGroup={openCreateGroup} />
        <EmptyState
          drawing="groups"
          title="No groups yet"
          message="A group is a room’s lights, sensors and switches, working together."
        />
      </Screen>
    );
  };

  return (
    <>
      {renderContent()}
      {openSheet === 'add' && (
        <ActionSheet
          title="Add to this zone"
          onClose={closeSheet}
          actions={[
            {
              label: 'Add devices',
              description: 'Find lights, sensors and switches nearby',
              icon: BluetoothSearching,
              onPress: openDiscover,
            },
            {
              label: 'New group',
              description: 'Control a room’s lights together',
              icon: LayoutGrid,
              onPress: openCreateGroup,
            },
            {
              label: 'Import a room list',
              description: 'Create the rooms from the engineer’s CSV file',
              icon: FileSpreadsheet,
              onPress: openRoomList,
            },
          ]}
        />
      )}
      {openSheet === 'createGroup' && (
        <CreateGroupSheet
          onClose={closeSheet}
          onCreated={(groupId) =>
            hasDevices ? openScreen('groups', groupId, 'members') : openScreen('groups', groupId)
          }
        />
      )}
    </>
  );
});
