import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isAwaitingUser, isUnsupported } from '../../commissioning/adding/addItem';
import { formatCount } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { ProgressCard } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';

const ESTIMATE_STEP_S = 5;

function describeTimeLeft(remainingS: number): string {
  const roundedS = Math.max(1, Math.ceil(remainingS / ESTIMATE_STEP_S)) * ESTIMATE_STEP_S;
  if (roundedS < 60) return `About ${roundedS} seconds left`;
  return `About ${formatCount(Math.round(roundedS / 60), 'minute')} left`;
}

function describeProgress({ addQueue, connectionState }: ZoneSession): {
  title: string;
  message: string;
} {
  const { total, active, failed, stopped } = addQueue.counts;
  const items = addQueue.uuids.flatMap((uuid) => addQueue.getItem(uuid) ?? []);
  const awaitingCount = items.filter(isAwaitingUser).length;
  const unsupportedCount = items.filter(isUnsupported).length;
  if (addQueue.isRunning && connectionState === 'disconnected') {
    return { title: 'Paused', message: 'Adding goes on by itself once Bluetooth is back.' };
  }
  if (active + failed + stopped + awaitingCount < total) {
    return {
      title: describeTimeLeft(addQueue.estimatedRemainingS),
      message: 'Stay near the devices. The screen stays on.',
    };
  }
  if (awaitingCount > 0) {
    return {
      title: `${formatCount(awaitingCount, 'device')} waiting for you`,
      message: `${awaitingCount === 1 ? 'It asks' : 'They ask'} for a security check before joining.`,
    };
  }
  if (stopped > 0) {
    return {
      title: `${formatCount(stopped + failed, 'device')} not added`,
      message:
        active > 0 ? 'You stopped adding. The rest are ready to use.' : 'You stopped adding.',
    };
  }
  if (failed > 0) {
    return {
      title: `${formatCount(failed, 'device')} not added`,
      message: active > 0 ? 'The rest are ready to use.' : 'The reason shows below.',
    };
  }
  if (unsupportedCount > 0) {
    return {
      title: `${formatCount(unsupportedCount, 'device')} not supported`,
      message: unsupportedCount < total ? 'The rest are ready to use.' : 'Tap a device to see why.',
    };
  }
  return {
    title: total === 1 ? 'Ready to use' : `All ${total} are ready`,
    message:
      total === 1 ? 'It has confirmed its settings.' : 'Each one has confirmed its settings.',
  };
}

export const AddProgressCard = observer(function AddProgressCard(): ReactElement {
  const session = useZoneSession();
  const { total, active } = session.addQueue.counts;
  return (
    <ProgressCard
      label="Devices added"
      count={active}
      total={total}
      color={active === total ? 'success' : 'lightAccent'}
      {...describeProgress(session)}
    />
  );
});
