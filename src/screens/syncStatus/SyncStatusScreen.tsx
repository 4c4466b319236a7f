import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { CountRow } from '../../ui/rows/CountRow';
import {
  createSection,
  SectionListScreen,
  type ListSection,
} from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { AddQueueBanner } from '../adding/AddQueueBanner';
import { createProblemSection } from '../checkDevices/DeviceProblems';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { DeviceRow } from '../deviceList/DeviceRow';
import { NoDevicesScreen } from '../deviceList/NoDevicesScreen';
import { TakeOverNotice } from '../findings/TakeOverNotice';
import { UpdateCard } from '../update/UpdateNotices';
import {
  describeLastSync,
  describeSync,
  listConflictingDevices,
  listUnmanagedDevices,
} from './describeSync';
import { UnsavedDeviceRow } from './UnsavedDeviceRow';

function createUnsavedSection(title: string, deviceIds: string[]): ListSection {
  return createSection({
    title,
    items: deviceIds,
    getKey: (id) => id,
    renderRow: (id, position) => <UnsavedDeviceRow deviceId={id} position={position} />,
  });
}

export const SyncStatusScreen = observer(function SyncStatusScreen(): ReactElement {
  const session = useZoneSession();
  const { sync, data } = session;
  const openScreen = useOpenScreen();
  const nowMs = useNowMs();
  const { icon, tone, title, message } = describeSync(session);
  const { counts, unsavedDeviceIds } = sync;
  const conflictingIds = listConflictingDevices(data).map(({ id }) => id);
  const unmanagedIds = listUnmanagedDevices(data).map(({ id }) => id);
  const failedIds = sync.progress
    .listDeviceIds('failed')
    .filter((id) => !conflictingIds.includes(id));
  // Settings that differ count as failed too, but wait for the user's choice.
  const canRetry = failedIds.some((id) => sync.getProgress(id).status === 'failed');
  const openDevice = (deviceId: string): void => openScreen('devices', deviceId);

  if (data.devices.size === 0 && counts.total === 0) {
    return <NoDevicesScreen screenTitle="Sync status" title={title} message={message} />;
  }

  const sections: ListSection[] = [
    createProblemSection('Conflicts with another phone', conflictingIds),
    createUnsavedSection('Failed', failedIds),
    createUnsavedSection('Waiting', sync.progress.listDeviceIds('waiting')),
    createSection({
      title: 'Not taken over yet',
      items: unmanagedIds,
      getKey: (id) => id,
      renderRow: (id, position) => (
        <DeviceRow deviceId={id} position={position} onOpen={openDevice} />
      ),
    }),
  ];

  return (
    <SectionListScreen
      title="Sync status"
      subtitle={describeLastSync(sync.lastSyncedAt, nowMs)}
      headerActions={<ConnectionChip />}
      header={
        <>
          <SummaryCard
            figure={<ToneBadge icon={icon} tone={tone} />}
            title={title}
            message={message}
          >
            {counts.total > 0 && (
              <CountRow
                counts={[
                  { label: 'saved', count: counts.saved, tone: 'success' },
                  { label: 'waiting', count: counts.waiting, tone: 'warning' },
                  { label: 'failed', count: counts.failed, tone: 'danger' },
                ]}
              />
            )}
          </SummaryCard>
          {unsavedDeviceIds.length > 0 && <ConnectionBanner />}
          <AddQueueBanner />
          <UpdateCard />
          <TakeOverNotice deviceIds={unmanagedIds} />
        </>
      }
      sections={sections}
      footer={
        tone === 'success' && (
          <EmptyState
            drawing="allGood"
            title="Nothing left to send"
            message="Changes that you make out of range wait here, and are sent when the app next connects."
          />
        )
      }
      bottomActions={
        canRetry ? (
          <Button
            label="Retry all"
            icon={RefreshCw}
            isDisabled={session.connectionState !== 'connected'}
            onPress={() => sync.retry()}
          />
        ) : (
          counts.total > 0 &&
          counts.waiting === 0 && (
            <Button
              label="Check devices"
              variant="secondary"
              onPress={() => openScreen('check-devices')}
            />
          )
        )
      }
    />
  );
});
