import Footprints from 'lucide-react-native/icons/footprints';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { WALK_TEST_TIMEOUT_S } from '../../commissioning/walkTest/walkTestTimes';
import { formatList } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { describePassedWalkTest, type WalkTestVerdict } from '../../domain/results/walkTestVerdict';
import { formatDuration } from '../../domain/sensorBehaviour';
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

const FIRST_STEPS = {
  automatic: { title: 'Walk past each sensor', subtitle: 'Every light has to come on by itself' },
  manual: { title: 'Press On and walk past each sensor', subtitle: 'Every light has to come on' },
};
const LINK_STEP = {
  title: 'Stay in each linked room',
  subtitle: 'It has to keep the lights on while the others are empty',
};
const LATER_STEPS = [
  { title: 'Leave the room', subtitle: 'Every light has to go down by itself' },
  { title: 'Finish', subtitle: 'The result goes into the handover report' },
];

export function WalkTestIntroduction({ group }: { group: Group }): ReactElement {
  const linkSteps = group.linkedRoomIds?.length ? [LINK_STEP] : [];
  const steps = [FIRST_STEPS[group.turnOnMode], ...linkSteps, ...LATER_STEPS];
  return (
    <>
      <SummaryCard
        figure={<ToneBadge icon={Footprints} tone="neutral" />}
        title="See the sensors work"
        message={`Start in the room. The timeout drops to ${WALK_TEST_TIMEOUT_S} seconds while you test, so the lights may go off. Warn anyone in the room.`}
      />
      <RowGroup>
        {steps.map((step, index) => (
          <Row key={step.title} {...step} leading={<IconTile icon={String(index + 1)} />} />
        ))}
      </RowGroup>
    </>
  );
}

export function WalkTestResultCard({
  verdict,
}: {
  verdict: Extract<WalkTestVerdict, { result: unknown }>;
}): ReactElement {
  const testedAt = `Tested ${formatRelativeTime(verdict.result.finishedAt, useNowMs())}.`;
  const tone = verdict.status === 'passed' ? 'success' : 'warning';
  const figure = <ToneBadge icon={Footprints} tone={tone} />;
  switch (verdict.status) {
    case 'passed': {
      const message = `${testedAt} ${describePassedWalkTest(verdict.result)}`;
      return <SummaryCard figure={figure} title="Walk test passed" message={message} />;
    }
    case 'lapsed': {
      const message = `${testedAt} ${verdict.reason} Test again for the handover report.`;
      return <SummaryCard figure={figure} title="Walk test out of date" message={message} />;
    }
    case 'failed':
      return (
        <SummaryCard
          figure={figure}
          title="Walk test not passed"
          message={`${testedAt} Check the devices below, then test again.`}
        >
          {verdict.problems.map(({ label, records }) => (
            <StatusLine
              key={label}
              tone="warning"
              text={`${label}: ${formatList(records.map(({ name }) => name))}`}
            />
          ))}
        </SummaryCard>
      );
  }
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
