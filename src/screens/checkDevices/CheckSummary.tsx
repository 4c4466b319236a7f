import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { CheckProgress } from '../../commissioning/maintenance/Diagnostics';
import { formatCount } from '../../domain/labels';
import { ProgressCard, SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';

interface CheckSummaryProps {
  /** How the last check of the whole zone ended. */
  outcome: CheckProgress['status'];
  problemCount: number;
  asleepCount: number;
}

const RunningCheck = observer(function RunningCheck(): ReactElement {
  const { status, checkedCount, totalCount } = useZoneSession().diagnostics.progress;
  const isContacting = status === 'contacting';
  return (
    <ProgressCard
      label="Devices checked"
      count={checkedCount}
      total={totalCount}
      title={isContacting ? 'Contacting each device' : 'Reading their settings'}
      message={`Step ${isContacting ? 1 : 2} of 2. The lights don’t change, and the screen stays on.`}
    />
  );
});

export const CheckSummary = observer(function CheckSummary({
  outcome,
  problemCount,
  asleepCount,
}: CheckSummaryProps): ReactElement {
  const { diagnostics, sync } = useZoneSession();
  if (diagnostics.isChecking) return <RunningCheck />;

  if (outcome === 'idle') {
    return (
      <SummaryCard
        figure={<ToneBadge icon={Stethoscope} tone="neutral" />}
        title="Find faults in this zone"
        message="Shows what isn’t responding, is low on battery, reports a fault or holds other settings than this zone."
      />
    );
  }
  if (outcome !== 'finished') {
    return (
      <SummaryCard
        figure={<ToneBadge tone="warning" />}
        title={outcome === 'interrupted' ? 'The connection was lost' : 'Check stopped'}
        message="Some devices weren’t checked, so there may be more problems. Check again to cover them all."
      />
    );
  }
  if (problemCount > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge tone="danger" />}
        title={formatCount(problemCount, 'device needs attention', 'devices need attention')}
        message="The check has finished. Each one’s next step is below."
      />
    );
  }
  // A repair ends its finding at once, but is not done until the device has confirmed it.
  if (sync.counts.waiting > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge icon={RefreshCw} tone="warning" />}
        title={`${formatCount(sync.counts.waiting, 'device')} still to confirm`}
        message="Nothing else was found. Stay in range until they have saved their settings."
      />
    );
  }
  if (sync.counts.outdated > 0) {
    return (
      <SummaryCard
        figure={<ToneBadge icon={CircleArrowUp} tone="neutral" />}
        title="No faults found"
        message={`${formatCount(sync.counts.outdated, 'device has', 'devices have')} an update waiting. The settings that it changes weren’t compared.`}
      />
    );
  }
  return (
    <SummaryCard
      figure={<ToneBadge tone="success" />}
      title="No problems found"
      message={
        asleepCount > 0
          ? `${formatCount(asleepCount, 'battery device was', 'battery devices were')} asleep and couldn’t be checked. The rest answered.`
          : 'Every device answered, and none reports a fault or a changed setting.'
      }
    />
  );
});
