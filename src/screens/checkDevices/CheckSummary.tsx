import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { ProgressCard, SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import {
  type CheckOutcome,
  describeCoverage,
  describeLastCheck,
  describeStage,
} from './checkTexts';

interface CheckSummaryProps {
  /** How this screen's last check ended. Null before the first. */
  outcome: CheckOutcome | null;
  /** Like the other counts, among the devices that it covered. */
  problemCount: number;
  repairingCount: number;
  asleepCount: number;
}

const RunningCheck = observer(function RunningCheck(): ReactElement {
  const { progress } = useZoneSession().deviceCheck;
  return (
    <ProgressCard
      label="Devices checked"
      count={progress.checkedCount}
      total={progress.totalCount}
      {...describeStage(progress)}
    />
  );
});

const Introduction = observer(function Introduction(): ReactElement {
  const { lastZoneCheck } = useZoneSession().deviceCheck;
  const nowMs = useNowMs();
  const lastCheck = lastZoneCheck ? ` ${describeLastCheck(lastZoneCheck, nowMs)}` : '';
  return (
    <SummaryCard
      figure={<ToneBadge icon={Stethoscope} tone="neutral" />}
      title="Find faults in this zone"
      message={`A quick check shows what isn’t responding, is low on battery, reports a fault or has lost its main settings.${lastCheck}`}
    />
  );
});

export const CheckSummary = observer(function CheckSummary({
  outcome,
  problemCount,
  repairingCount,
  asleepCount,
}: CheckSummaryProps): ReactElement {
  const { deviceCheck, sync } = useZoneSession();
  if (deviceCheck.isChecking) return <RunningCheck />;
  if (outcome === null) return <Introduction />;

  if (outcome.status !== 'finished') {
    return (
      <SummaryCard
        figure={<ToneBadge tone="warning" />}
        title={outcome.status === 'interrupted' ? 'The connection was lost' : 'Check stopped'}
        message="Some devices weren’t checked, so there may be more problems. Check again to cover them all."
      />
    );
  }
  const coverage = describeCoverage(outcome);
  if (problemCount > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge tone="danger" />}
        title={formatCount(problemCount, 'device needs attention', 'devices need attention')}
        message={coverage}
      />
    );
  }
  // A device that failed before it got a record has no finding.
  if (sync.counts.failed > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge tone="danger" />}
        title={`${formatCount(sync.counts.failed, 'device')} not saved`}
        message={`${coverage} Sync status, under More, says why.`}
      />
    );
  }
  const waitingCount = Math.max(sync.counts.waiting, repairingCount);
  if (waitingCount > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge icon={RefreshCw} tone="warning" />}
        title={`${formatCount(waitingCount, 'device')} still to confirm`}
        message={`${coverage} Stay in range until the waiting changes are saved.`}
      />
    );
  }
  if (sync.counts.outdated > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge icon={CircleArrowUp} tone="neutral" />}
        title="No faults found"
        message={`${coverage} ${formatCount(sync.counts.outdated, 'device has', 'devices have')} an update waiting. The settings that it changes weren’t compared.`}
      />
    );
  }
  return (
    <SummaryCard
      figure={<ToneBadge tone="success" />}
      title={outcome.group ? 'No problems in this group' : 'No problems found'}
      message={
        asleepCount > 0
          ? `${coverage} ${formatCount(asleepCount, 'battery device was', 'battery devices were')} asleep and couldn’t be checked.`
          : coverage
      }
    />
  );
});
