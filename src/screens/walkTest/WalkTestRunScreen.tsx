import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { WALK_TEST_TIMEOUT_S } from '../../commissioning/walkTest/walkTestTimes';
import { formatCount, joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import type { WalkTestRun } from '../../stores/WalkTestStore';
import { ButtonRow } from '../../ui/inputs/Button';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { Banner } from '../../ui/status/Banner';
import { StatusLine } from '../../ui/status/StatusLine';
import { ProgressCard } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { LiveSensorRow } from './SensorRows';

interface WalkTestRunProps {
  group: Group;
  run: WalkTestRun;
}

function describeNextStep(
  { didLightsTimeOut }: WalkTestRun,
  hasEverySensorDetected: boolean,
): { title: string; message: string } {
  if (!hasEverySensorDetected) {
    return {
      title: 'Walk past each sensor',
      message: 'Each is ticked off below when it sees you. The screen stays on.',
    };
  }
  if (!didLightsTimeOut) {
    return {
      title: 'Now leave the room',
      message: `The lights should go down about ${WALK_TEST_TIMEOUT_S} seconds after the last motion.`,
    };
  }
  return { title: 'Everything works', message: 'Finish to record the result.' };
}

const RunProgress = observer(function RunProgress({ group, run }: WalkTestRunProps): ReactElement {
  const { walkTest } = useZoneSession();
  const { total } = walkTest.getTimeoutCounts(group.id);
  if (run.status === 'preparing') {
    return (
      <ProgressCard
        label="Lights ready"
        count={run.readyLightCount}
        total={total}
        title="Shortening the timeouts"
        message="Stay near the lights."
      />
    );
  }

  const sensors = walkTest.listSensors(group.id);
  const detectedCount = sensors.filter(
    ({ id }) => walkTest.getDetections(id).detectionCount > 0,
  ).length;
  const hasEverySensorDetected = detectedCount === sensors.length;
  const isRunning = run.status === 'running';
  return (
    <ProgressCard
      label="Sensors that saw you"
      count={detectedCount}
      total={sensors.length}
      color={hasEverySensorDetected ? 'success' : 'lightAccent'}
      {...(isRunning
        ? describeNextStep(run, hasEverySensorDetected)
        : { title: 'The test has stopped' })}
    >
      {isRunning && run.areLightsOn !== null && (
        <StatusLine
          icon={run.areLightsOn ? Lightbulb : LightbulbOff}
          tone="neutral"
          text={run.areLightsOn ? 'The lights are on' : 'The lights are down'}
        />
      )}
      {run.didLightsTimeOut && <StatusLine tone="success" text="The timeout works" />}
      {isRunning && run.readyLightCount < total && (
        <StatusLine
          tone="warning"
          text={`${formatCount(total - run.readyLightCount, 'light')} didn’t take the short timeout`}
        />
      )}
    </ProgressCard>
  );
});

/** A walk test in progress. */
export const WalkTestRunScreen = observer(function WalkTestRunScreen({
  group,
  run,
}: WalkTestRunProps): ReactElement {
  const { walkTest } = useZoneSession();
  const { runAction } = useAction();

  useKeepScreenAwake(true);
  useLeaveConfirmation(true, {
    title: 'Stop the walk test?',
    message: 'Nothing is recorded, and the lights get their real timeouts back.',
    confirmLabel: 'Stop test',
    cancelLabel: 'Keep testing',
  });

  const finishTest = (): void => void runAction(() => walkTest.finish());
  const sensorSection = createSection({
    title: 'Sensors',
    items: walkTest.listSensors(group.id),
    getKey: (device) => device.id,
    renderRow: (device, position) => <LiveSensorRow device={device} position={position} />,
  });
  return (
    <SectionListScreen
      title="Walk test"
      subtitle={joinDetails(
        group.name,
        run.status === 'running' && `${WALK_TEST_TIMEOUT_S} s timeout`,
      )}
      header={
        <>
          <RunProgress group={group} run={run} />
          {run.status === 'interrupted' && (
            <Banner
              tone="warning"
              icon={BluetoothOff}
              title="The connection was lost"
              message="The real timeouts are sent as soon as the app connects, so stay near the lights. Finish to record what was seen so far."
            />
          )}
        </>
      }
      sections={[sensorSection]}
      bottomActions={
        <ButtonRow
          buttons={[
            { label: 'Cancel', variant: 'secondary', onPress: () => walkTest.cancel() },
            { label: 'Finish', isDisabled: run.status === 'preparing', onPress: finishTest },
          ]}
        />
      }
    />
  );
});
