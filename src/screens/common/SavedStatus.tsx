import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SyncCounts } from '../../commissioning/sync/syncProgress';
import { formatCount, joinDetails } from '../../domain/labels';
import { Button } from '../../ui/inputs/Button';
import { HStack } from '../../ui/Stack';
import { StatusLine } from '../../ui/status/StatusLine';
import { useZoneSession } from './storeHooks';

interface SavedStatusProps {
  counts: SyncCounts;
  noun?: 'light' | 'device';
  /** The devices that Retry sends to. Defaults to all that have failed. */
  deviceIds?: string[];
}

/** "Saved in 23 of 24 lights · 1 waiting": how many devices have confirmed a setting. */
export function SavedStatus({
  counts,
  noun = 'light',
  deviceIds,
}: SavedStatusProps): ReactElement | null {
  const { sync } = useZoneSession();
  const { total, saved, waiting, failed, outdated } = counts;
  if (total === 0) return null;
  if (saved === total) {
    return <StatusLine tone="success" text={`Saved in ${formatCount(total, noun)}`} />;
  }
  const text = joinDetails(
    outdated < total && `Saved in ${saved} of ${formatCount(total, noun)}`,
    outdated > 0 && `${outdated < total ? outdated : formatCount(outdated, noun)} to update`,
    waiting > 0 && `${waiting} waiting`,
    failed > 0 && `${failed} failed`,
  );
  if (failed === 0) return <StatusLine icon={RefreshCw} tone="warning" text={text} />;
  return (
    <HStack>
      <View style={{ flex: 1 }}>
        <StatusLine tone="danger" text={text} />
      </View>
      <Button
        label="Retry"
        variant="secondary"
        size="small"
        onPress={() => sync.retry(deviceIds)}
      />
    </HStack>
  );
}
