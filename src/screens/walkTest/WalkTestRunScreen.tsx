import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { LINK_HOLD_S, WALK_TEST_TIMEOUT_S } from '../../commissioning/walkTest/walkTestTimes';
import { formatCount, formatList, joinDetails } from '../../domain/labels';
import type { Device, Group } from '../../domain/records/schemas';
import type { WalkTestRun, WalkTestStore } from '../../stores/WalkTestStore';
import { ButtonRow } from '../../ui/inputs/Button';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { Banner } from '../../ui/status/Banner';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { StatusLine } from '../../ui/status/StatusLine';
import { ProgressCard, SummaryCard } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { LiveLightRow } from './LightRows';
import { LiveLinkRow } from './LinkRows';
import { LiveSensorRow } from './SensorRows';

/** The lights are read once a link has held them for `LINK_HOLD_S`. */
const READING_ALLOWANCE_S = 10;

interface WalkTestRunProps {
  group: Group;
  run: WalkTestRun;
}

/** The lights that the test cannot pass, whatever the installer does in the room. */
function listBlockedLights(walkTest: WalkTestStore, run: WalkTestRun): Device[] {
  return run.lights.filter((light) =>
    ['noAnswer', 'uncontrolled', 'settingsDiffer'].includes(walkTest.getOutcome(light)),
  );
}

function describeNextStep(
  walkTest: WalkTestStore,
  { group, run }: WalkTestRunProps,
): { title: string; message: string } {
  const blockedLights = listBlockedLights(walkTest, run);
  const openLights = run.lights.filter(
    (light) => !blockedLights.includes(light) && walkTest.getOutcome(light) !== 'passed',
  );
  const isLit = ({ id }: Device): boolean => walkTest.getObservation(id).isLit === true;
  // Once others have passed, the rest are probably faulty.
  const subject =
    openLights.length < run.lights.length
      ? formatList(
          openLights.map(({ name }) => name),
          2,
        )
      : 'Every light';
  const isManualOn = group.turnOnMode === 'manual';
  const needsOn = !openLights.every(isLit);
  const hasSilentSensor = run.sensors.some(
    (sensor) =>
      walkTest.getDetections(sensor.id).detectionCount === 0 &&
      !blockedLights.some(({ id }) => id === sensor.id),
  );
  if (hasSilentSensor && !(isManualOn && needsOn)) {
    return {
      title: 'Walk past each sensor',
      message: 'Each is ticked off below when it sees you. The screen stays on.',
    };
  }
  const linkOutcomes = run.links.map((link) => walkTest.getLinkOutcome(link));
  const openLink =
    run.links[linkOutcomes.findIndex((each) => each === 'noMotion' || each === 'didNotHold')];
  const hasWrongSettings = blockedLights.some(
    (light) => walkTest.getOutcome(light) === 'settingsDiffer',
  );
  if (openLink?.sensor && !hasWrongSettings) {
    return {
      title: `${isManualOn ? 'Press On, then go' : 'Go'} into ${openLink.room.name}`,
      message: `Keep moving in view of ${openLink.sensor.name} for ${LINK_HOLD_S + READING_ALLOWANCE_S} seconds. This room and its other linked rooms must stay empty.`,
    };
  }
  if (openLights.some(isLit)) {
    return {
      title: run.links.length > 0 ? 'Now leave all these rooms' : 'Now leave the room',
      message: `Don’t press Off. ${subject} should go down ${WALK_TEST_TIMEOUT_S} to 30 seconds after the last motion.`,
    };
  }
  if (needsOn) {
    return isManualOn
      ? { title: 'Press On at the wall switch', message: `${subject} should come on.` }
      : {
          title: run.sensors.length > 0 ? 'Walk back in' : 'Walk into a linked room',
          message: `${subject} should come on without a switch.`,
        };
  }
  if (blockedLights.length === 0 && linkOutcomes.some((outcome) => outcome !== 'passed'))
    return { title: 'Not every link can be tested', message: 'Finish to record it.' };
  return blockedLights.length > 0
    ? { title: 'Not every light can be tested', message: 'Fix them now, or finish to record it.' }
    : { title: 'Everything works', message: 'Finish to record the result.' };
}

function CountLine({
  count,
  total,
  noun,
  action,
}: Record<'count' | 'total', number> & Record<'noun' | 'action', string>): ReactElement | null {
  if (total === 0) return null;
  const text = `${count} of ${formatCount(total, noun)} ${action}`;
  return count === total ? (
    <StatusLine tone="success" text={text} />
  ) : (
    <StatusLine tone="neutral" icon={CircleDashed} text={text} />
  );
}

const RunProgress = observer(function RunProgress({ group, run }: WalkTestRunProps): ReactElement {
  const { walkTest } = useZoneSession();
  if (run.status === 'preparing') {
    return (
      <ProgressCard
        label="Lights ready"
        count={walkTest.readyLightCount}
        total={run.lights.length}
        title="Shortening the timeouts"
        message="Stay near the lights."
      />
    );
  }

  const { sensors, lights, links } = run;
  const detectedCount = sensors.filter(
    ({ id }) => walkTest.getDetections(id).detectionCount > 0,
  ).length;
  const observations = lights.map(({ id }) => walkTest.getObservation(id));
  const cameOnCount = observations.filter(({ didComeOn }) => didComeOn).length;
  const timedOutCount = observations.filter(({ didTimeOut }) => didTimeOut).length;
  const heldCount = links.filter((link) => walkTest.getLinkOutcome(link) === 'passed').length;
  const progress =
    (detectedCount + cameOnCount + timedOutCount + heldCount) /
    (sensors.length + 2 * lights.length + links.length);
  const blockedNames = listBlockedLights(walkTest, run).map(({ name }) => name);
  return (
    <SummaryCard
      figure={
        <ProgressRing
          label="Walk test"
          progress={progress}
          text={`${Math.floor(100 * progress)}%`}
          color={progress === 1 && blockedNames.length === 0 ? 'success' : 'lightAccent'}
        />
      }
      {...(run.status === 'running'
        ? describeNextStep(walkTest, { group, run })
        : { title: 'The test has stopped' })}
    >
      <CountLine count={detectedCount} total={sensors.length} noun="sensor" action="saw you" />
      <CountLine count={heldCount} total={links.length} noun="linked room" action="kept it on" />
      <CountLine count={cameOnCount} total={lights.length} noun="light" action="came on" />
      <CountLine count={timedOutCount} total={lights.length} noun="light" action="timed out" />
      {blockedNames.length > 0 && (
        <StatusLine tone="warning" text={`Can’t be tested: ${formatList(blockedNames)}`} />
      )}
    </SummaryCard>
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
    items: run.sensors,
    getKey: (device) => device.id,
    renderRow: (device, position) => <LiveSensorRow device={device} position={position} />,
  });
  const linkSection = createSection({
    title: 'Linked rooms',
    items: run.links,
    getKey: ({ room }) => room.id,
    renderRow: (link, position) => <LiveLinkRow link={link} position={position} />,
  });
  const lightSection = createSection({
    title: 'Lights',
    items: run.lights,
    getKey: (device) => device.id,
    renderRow: (device, position) => <LiveLightRow device={device} position={position} />,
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
      sections={[linkSection, sensorSection, lightSection]}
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
