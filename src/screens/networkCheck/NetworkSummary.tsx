import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { TuningStage } from '../../commissioning/network/Surveyor';
import { formatCount, joinDetails } from '../../domain/labels';
import { listSharedCauseRows, type NetworkCheckResult } from '../../domain/network/checkResult';
import {
  countNetworkRows,
  describeAnswers,
  describeNetworkAction,
} from '../../domain/network/checkTexts';
import { CountRow } from '../../ui/rows/CountRow';
import { Banner } from '../../ui/status/Banner';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { formatPercent } from '../../ui/values/formatValues';
import { formatRelativeTime } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { getErrorMessage } from '../errors/errorMessages';

const TUNING_MESSAGES: Record<TuningStage, string> = {
  measuring: 'Measuring which devices hear each other.',
  saving: 'Saving the chosen relays to the devices.',
  verifying: 'Making sure that every device still answers.',
};

function ResultCard({ result }: { result: NetworkCheckResult }): ReactElement {
  const nowMs = useNowMs();
  const { reliable, weak, silent, relay } = countNetworkRows(result);
  const answeringTone = weak > 0 ? 'warning' : 'success';
  const tone = silent > 0 ? 'danger' : answeringTone;
  return (
    <SummaryCard
      figure={
        result.isOutdated ? (
          <ToneBadge icon={Waypoints} tone="neutral" />
        ) : (
          <ToneBadge tone={tone} />
        )
      }
      title={describeAnswers(result)}
      message={joinDetails(
        formatCount(relay, 'relay'),
        `checked ${formatRelativeTime(result.checkedAt, nowMs)}`,
      )}
    >
      <CountRow
        counts={[
          { label: 'Reliable', count: reliable, tone: 'success' },
          { label: 'Weak', count: weak, tone: 'warning' },
          { label: 'Silent', count: silent, tone: 'danger' },
        ]}
      />
    </SummaryCard>
  );
}

export const NetworkSummary = observer(function NetworkSummary(): ReactElement {
  const { state, result } = useZoneSession().network;
  if (state.status === 'checking') {
    const { progress } = state;
    const text = formatPercent(Math.floor(progress * 100));
    return (
      <SummaryCard
        figure={<ProgressRing label="Network check" progress={progress} text={text} />}
        title="Asking each device"
        message="Stay where you are. The lights don’t change, and the screen stays on."
      />
    );
  }
  if (result) return <ResultCard result={result} />;
  return (
    <SummaryCard
      figure={<ToneBadge icon={Waypoints} tone="neutral" />}
      title="Find weak links"
      message="Each mains-powered device is asked several times, to see how reliably it answers."
    />
  );
});

export function SharedCauseBanner({ result }: { result: NetworkCheckResult }): ReactElement | null {
  const { data } = useZoneSession();
  const deviceCount = listSharedCauseRows(result).length;
  if (deviceCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${deviceCount} devices miss messages, probably for one reason`}
      message={describeNetworkAction(data, { kind: 'checkElsewhere' })}
    />
  );
}

/** Why the result on the screen may not describe the zone as it is now. */
export const NetworkNotice = observer(function NetworkNotice({
  wasStopped,
}: {
  wasStopped: boolean;
}): ReactElement | null {
  const { state, result, tuningStage } = useZoneSession().network;
  if (state.status === 'checking') return null;
  const fallback = result ? 'This is the result of the check before.' : 'Nothing was recorded.';
  if (state.status === 'failed') {
    const message = `${getErrorMessage(state.error)} ${fallback}`;
    return <Banner tone="warning" title="The check didn’t finish" message={message} />;
  }
  if (wasStopped) return <Banner tone="warning" title="Check stopped" message={fallback} />;
  if (tuningStage !== null) {
    const message = `${TUNING_MESSAGES[tuningStage]} Keep the zone open, and check when this is done.`;
    return <Banner icon={Waypoints} title="Tuning the network" message={message} />;
  }
  if (!result?.isOutdated) return null;
  return <Banner title="Out of date" message="Devices or relays have changed since this check." />;
});
