import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount, joinDetails } from '../../domain/labels';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { TwoColumns } from '../../ui/screen/TwoColumns';
import { ToneBadge } from '../../ui/status/SummaryCard';
import { NameSheet } from '../common/NameSheet';
import { useAppStore, useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useNowMs } from '../common/useNowMs';
import { useOpenScreen } from '../common/useZonePath';
import { describeLastSync, describeSync } from '../syncStatus/describeSync';
import { LocationRow } from '../location/LocationRow';
import { TimeZoneRow } from '../timeZone/TimeZoneRow';
import { WorkingHoursRow } from '../workingHours/WorkingHoursRow';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { describeUnexportedDevices } from '../zones/describeUnexportedDevices';
import { ExportZoneSheet } from '../zones/ExportZoneSheet';
import { ToolRows } from './ToolRows';

const SyncRow = observer(function SyncRow(): ReactElement {
  const session = useZoneSession();
  const openScreen = useOpenScreen();
  const { icon, tone, title } = describeSync(session);
  const lastSyncText = describeLastSync(session.sync.lastSyncedAt, useNowMs());
  return (
    <Row
      position="only"
      leading={<ToneBadge icon={icon} tone={tone} size={40} />}
      title={title}
      subtitle={lastSyncText}
      accessibilityLabel={`Sync status, ${title}, ${lastSyncText}`}
      onPress={() => openScreen('sync')}
    />
  );
});

export const MoreScreen = observer(function MoreScreen(): ReactElement {
  const app = useAppStore();
  const session = useZoneSession();
  const chrome = useZoneTabChrome();
  const openScreen = useOpenScreen();
  const { runAction, isRunning } = useAction();
  const [openSheet, setOpenSheet] = useState<'rename' | 'export' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const { deviceCount, groupCount, unexportedDeviceCount } = session.context.document.counts;

  return (
    <Screen
      {...chrome}
      width="wide"
      subtitle={joinDetails(formatCount(deviceCount, 'device'), formatCount(groupCount, 'group'))}
    >
      <SyncRow />
      <TwoColumns
        first={
          <>
            <SectionHeader title="Check and hand over" />
            <ToolRows />
          </>
        }
        second={
          <>
            <SectionHeader title="This zone" />
            <RowGroup>
              <Row
                icon={Share}
                title="Export zone"
                subtitle={
                  unexportedDeviceCount > 0
                    ? describeUnexportedDevices(unexportedDeviceCount)
                    : 'For a backup, a co-worker or another app'
                }
                subtitleTone={unexportedDeviceCount > 0 ? 'warning' : 'neutral'}
                onPress={() => setOpenSheet('export')}
              />
              <Row
                icon={FileDown}
                title="Import file"
                subtitle="Bring in a co-worker’s changes"
                onPress={() => router.push('/import')}
              />
              <Row
                icon={Link}
                title="Profiles"
                subtitle="The same setup in many rooms"
                onPress={() => openScreen('profiles')}
              />
              <Row
                icon={LayoutTemplate}
                title="Templates"
                subtitle="Save these settings, or apply others"
                onPress={() => openScreen('templates')}
              />
              <Row
                icon={FileSpreadsheet}
                title="Room list"
                subtitle="Import the engineer’s rooms, and compare"
                onPress={() => openScreen('room-list')}
              />
              <WorkingHoursRow />
              <TimeZoneRow />
              <LocationRow />
              <Row icon={Pencil} title="Rename zone" onPress={() => setOpenSheet('rename')} />
            </RowGroup>
          </>
        }
      />
      <SectionHeader title="This app" />
      <RowGroup>
        <Row
          icon={ScrollText}
          title="Export logs"
          subtitle="For support. They hold no keys."
          trailing={isRunning && <ActivityIndicator />}
          isDisabled={isRunning}
          onPress={() => void runAction(() => app.shareLog())}
        />
        <Row icon={Info} title="Version" value={app.services.system.appVersion} />
      </RowGroup>
      <Footnote>Everything stays on this phone. The app needs no account or internet.</Footnote>
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename zone"
          label="Zone name"
          initialName={session.data.zone.name}
          onSave={(name) => app.library.renameZone(session.zoneId, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && <ExportZoneSheet zoneId={session.zoneId} onClose={closeSheet} />}
    </Screen>
  );
});
