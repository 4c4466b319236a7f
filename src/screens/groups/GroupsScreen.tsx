import { router } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GroupState } from '../../commissioning/live/lightSummary';
import { formatCount } from '../../domain/labels';
import { Button } from '../../ui/Button';
import { Drawing } from '../../ui/drawings/Drawing';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { getCellStyle, useColumnCount } from '../../ui/screen/tileGrid';
import { VStack } from '../../ui/Stack';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';
import { SetupGuide, SetupOutline } from '../zoneHome/SetupGuide';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { CreateGroupSheet } from './CreateGroupSheet';
import { GroupTile } from './GroupTile';
import { QuickActions } from './QuickActions';

const MIN_TILE_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;

function describeZoneLights(
  { lightCount, onCount, unreadCount, level }: GroupState,
  isConnected: boolean,
): string {
  if (lightCount === 0) return 'No lights yet';
  const lights = formatCount(lightCount, 'light');
  if (isConnected && unreadCount > 0) return `Reading ${lights}… ${lightCount - unreadCount} done`;
  return level === null || unreadCount > 0 ? lights : `${onCount} of ${lights} on`;
}

export const GroupsScreen = observer(function GroupsScreen(): ReactElement {
  const { groups, live, data, connectionState } = useZoneSession();
  const getPath = useZonePath();
  const columnCount = useColumnCount(MIN_TILE_WIDTH, MAX_COLUMN_COUNT);
  const [openSheet, setOpenSheet] = useState<'add' | 'createGroup' | null>(null);
  const chrome = useZoneTabChrome(
    <IconButton icon={Plus} label="Add" onPress={() => setOpenSheet('add')} />,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const openCreateGroup = (): void => setOpenSheet('createGroup');
  const openDiscover = (): void => router.push(getPath('discover'));
  const hasDevices = data.devices.size > 0;
  const subtitle = describeZoneLights(live.getZone(), connectionState === 'connected');

  const renderContent = (): ReactElement => {
    if (groups.list.length > 0) {
      return (
        <ListScreen
          {...chrome}
          subtitle={subtitle}
          width={columnCount > 1 ? 'wide' : 'readable'}
          header={
            <>
              {hasDevices && <QuickActions />}
              <ConnectionBanner />
              <SetupGuide onCreateGroup={openCreateGroup} />
            </>
          }
          list={{
            data: groups.list,
            numColumns: columnCount,
            keyExtractor: (group) => group.id,
            renderItem: ({ item, index }) => (
              <View style={getCellStyle(index, columnCount)}>
                <GroupTile key={item.id} group={item} />
              </View>
            ),
          }}
        />
      );
    }
    if (!hasDevices) {
      return (
        <Screen
          {...chrome}
          subtitle="Power the lights, then follow these steps."
          bottomActions={<Button label="Add devices" icon={Plus} onPress={openDiscover} />}
        >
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
          ]}
        />
      )}
      {openSheet === 'createGroup' && (
        <CreateGroupSheet
          onClose={closeSheet}
          onCreated={(groupId) =>
            router.push(
              hasDevices ? getPath('groups', groupId, 'members') : getPath('groups', groupId),
            )
          }
        />
      )}
    </>
  );
});
