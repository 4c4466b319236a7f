import Footprints from 'lucide-react-native/icons/footprints';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { WALK_TEST_TIMEOUT_S } from '../../commissioning/walkTest/walkTestTimes';
import { formatCount } from '../../domain/labels';
import type { Group, WalkTest } from '../../domain/records/schemas';
import { formatDuration } from '../../domain/sensorBehaviour';
import { isWalkTestPassed } from '../../files/report/reportSummary';
import { IconTile } from '../../ui/IconTile';
import { Card } from '../../ui/rows/Card';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { StatusLine } from '../../ui/status/StatusLine';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { Text } from '../../ui/Text';
import { formatRelativeTime } from '../common/formatting';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';

const STEPS = [
  { title: 'Walk past each sensor', subtitle: 'You see each detection as it happens' },
  { title: 'Leave the room', subtitle: 'Watch the lights go down' },
  { title: 'Finish', subtitle: 'The result goes into the handover report' },
];

export function WalkTestIntroduction(): ReactElement {
  return (
    <>
      <SummaryCard
        figure={<ToneBadge icon={Footprints} tone="neutral" />}
        title="See the sensors work"
        message={`The timeout drops to ${WALK_TEST_TIMEOUT_S} seconds while you test, so the lights may go off. Warn anyone in the room.`}
      />
      <RowGroup>
        {STEPS.map((step, index) => (
          <Row key={step.title} {...step} leading={<IconTile icon={String(index + 1)} />} />
        ))}
      </RowGroup>
    </>
  );
}

export function WalkTestResultCard({ result }: { result: WalkTest }): ReactElement {
  const nowMs = useNowMs();
  const { sensors, didLightsTimeOut, finishedAt } = result;
  const detectedCount = sensors.filter(({ detectionCount }) => detectionCount > 0).length;
  const tone = isWalkTestPassed(result) ? 'success' : 'warning';
  const sensorTone = detectedCount === sensors.length ? 'success' : 'warning';
  const timeoutTone = didLightsTimeOut ? 'success' : 'warning';
  return (
    <SummaryCard
      figure={<ToneBadge icon={Footprints} tone={tone} />}
      title={tone === 'success' ? 'Walk test passed' : 'Walk test incomplete'}
      message={`Recorded ${formatRelativeTime(finishedAt, nowMs)}, for the handover report.`}
    >
      <StatusLine
        tone={sensorTone}
        text={`${detectedCount} of ${formatCount(sensors.length, 'sensor')} saw motion`}
      />
      <StatusLine
        tone={timeoutTone}
        text={didLightsTimeOut ? 'The timeout works' : 'The lights weren’t seen to go down'}
      />
    </SummaryCard>
  );
}

/** Whether the lights have confirmed the group's own timeout, which a test replaces for a while. */
export const RealTimeoutCard = observer(function RealTimeoutCard({
  group,
}: {
  group: Group;
}): ReactElement | null {
  const { walkTest } = useZoneSession();
  const counts = walkTest.getTimeoutCounts(group.id);
  if (counts.total === 0) return null;
  return (
    <Card>
      <Text variant="row">{`Real timeout: ${formatDuration(group.occupancyTimeoutS)}`}</Text>
      <SavedStatus counts={counts} />
      {counts.saved < counts.total && (
        <Text variant="secondary">
          Stay in range until every light has confirmed it. The others may still go off early.
        </Text>
      )}
    </Card>
  );
});
