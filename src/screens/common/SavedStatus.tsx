import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SyncCounts } from '../../commissioning/sync/syncProgress';
import { formatCount, joinDetails } from '../../domain/labels';
import { Button } from '../../ui/inputs/Button';
import { HStack } from '../../ui/Stack';
import { StatusLine } from '../../ui/status/StatusLine';
import { useZoneSession } from './storeHooks';
import { useOpenScreen } from './useZonePath';

interface SavedStatusProps {
  counts: SyncCounts;
  noun?: 'light' | 'device';
}

/** Sending again does not help a device that was reset, was not added or has other values. */
const FailureButton = observer(function FailureButton(): ReactElement {
  const { sync } = useZoneSession();
  const openScreen = useOpenScreen();
  const retryableIds = sync.progress
    .listDeviceIds('failed')
    .filter((id) => sync.getProgress(id).status === 'failed');
  const action =
    retryableIds.length === sync.counts.failed
      ? { label: 'Retry', onPress: () => sync.retry() }
      : { label: 'Details', onPress: () => openScreen('sync') };
  return <Button variant="secondary" size="small" {...action} />;
});

export function ComparingStatus(): ReactElement {
  return <StatusLine icon={RefreshCw} tone="neutral" text="Checking…" />;
}

/** "Saved in 23 of 24 lights · 1 waiting": how many devices have confirmed a setting. */
export const SavedStatus = observer(function SavedStatus({
  counts,
  noun = 'light',
}: SavedStatusProps): ReactElement | null {
  const { tuner } = useZoneSession();
  const { total, saved, waiting, failed, outdated, comparing } = counts;
  if (total === 0) return null;
  if (saved === total) {
    return <StatusLine tone="success" text={`Saved in ${formatCount(total, noun)}`} />;
  }
  if (saved + comparing === total) return <ComparingStatus />;
  const text = joinDetails(
    outdated < total && `Saved in ${saved} of ${formatCount(total, noun)}`,
    outdated > 0 && `${outdated < total ? outdated : formatCount(outdated, noun)} to update`,
    waiting > 0 && `${waiting} waiting`,
    failed > 0 && `${failed} failed`,
    waiting > 0 && tuner.stage === 'saving' && 'tuning the network',
  );
  if (failed === 0) return <StatusLine icon={RefreshCw} tone="warning" text={text} />;
  return (
    <HStack>
      <View style={{ flex: 1 }}>
        <StatusLine tone="danger" text={text} />
      </View>
      <FailureButton />
    </HStack>
  );
});
