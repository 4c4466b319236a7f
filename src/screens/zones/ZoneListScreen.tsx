import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/labels';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { getCellStyle, useColumnCount } from '../../ui/screen/tileGrid';
import { HStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { EmptyState } from '../../ui/status/EmptyState';
import { NameSheet } from '../common/NameSheet';
import { useAppStore } from '../common/storeHooks';
import { getZonePath } from '../common/useZonePath';
import { ZoneListItem } from './ZoneListItem';

const MIN_CARD_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;

export const ZoneListScreen = observer(function ZoneListScreen(): ReactElement {
  const { library, imports, services } = useAppStore();
  const [newZoneName, setNewZoneName] = useState<string | null>(null);
  const { zones, unreadableZoneIds } = library;
  const columnCount = useColumnCount(MIN_CARD_WIDTH, MAX_COLUMN_COUNT);
  const pickZoneFile = (): void => void imports.pickFile('zone');

  return (
    <Screen
      title="Zones"
      onBack={null}
      width={columnCount > 1 ? 'wide' : 'readable'}
      headerActions={
        <>
          <IconButton
            icon={LayoutTemplate}
            label="Templates"
            onPress={() => router.push('/templates')}
          />
          <IconButton icon={FileDown} label="Import file" onPress={() => router.push('/import')} />
        </>
      }
      bottomActions={
        <Button
          label="Create zone"
          icon={Plus}
          onPress={() => setNewZoneName(library.getDefaultName())}
        />
      }
    >
      {unreadableZoneIds.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unreadableZoneIds.length, 'zone')} can’t be opened`}
          message="The saved data is damaged, or comes from a newer version of the app. Nothing was deleted. Update the app, or import an exported file."
          action={{ label: 'Restore from a file', onPress: pickZoneFile }}
        />
      )}
      {zones.length === 0 && services.hasUndecryptableData && (
        <Banner
          tone="warning"
          title="Your zones can’t be unlocked"
          message="Their key is missing: they came from another phone’s backup, or this phone’s secure storage was reset. Your lights keep running. Import a file you exported earlier, or one from a phone that still has the zone."
          action={{ label: 'Restore from a file', onPress: pickZoneFile }}
        />
      )}
      <HStack wrap gap="none" align="stretch">
        {zones.map((zone, index) => (
          <View
            key={zone.id}
            style={[
              getCellStyle(index, columnCount),
              { flexGrow: 0, width: `${100 / columnCount}%` },
            ]}
          >
            <ZoneListItem zone={zone} />
          </View>
        ))}
      </HStack>
      {zones.length === 0 && unreadableZoneIds.length === 0 && !services.hasUndecryptableData && (
        <EmptyState
          drawing="zones"
          title="No zones yet"
          message="A zone is a floor or building whose lights work together."
          action={{ label: 'Import a co-worker’s zone', icon: FileDown, onPress: pickZoneFile }}
        />
      )}
      {newZoneName !== null && (
        <NameSheet
          title="New zone"
          subtitle="Name it after the floor or building."
          label="Zone name"
          initialName={newZoneName}
          saveLabel="Create"
          onSave={(name) => router.push(getZonePath(library.createZone(name)))}
          onClose={() => setNewZoneName(null)}
        />
      )}
    </Screen>
  );
});
