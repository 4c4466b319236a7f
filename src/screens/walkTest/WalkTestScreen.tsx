import Footprints from 'lucide-react-native/icons/footprints';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import type { Device, Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { GroupRoute } from '../groups/GroupRoute';
import { UpdateWarning } from '../update/UpdateNotices';
import { RecordedLightRow } from './LightRows';
import { RecordedLinkRow } from './LinkRows';
import { RecordedSensorRow } from './SensorRows';
import { RealTimeoutCard, WalkTestIntroduction, WalkTestResultCard } from './WalkTestOverview';
import { WalkTestRunScreen } from './WalkTestRunScreen';

const GroupWalkTest = observer(function GroupWalkTest({ group }: { group: Group }): ReactElement {
  const { walkTest, data, connectionState } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  useEffect(() => () => walkTest.cancel(), [walkTest]);

  if (walkTest.run) return <WalkTestRunScreen group={group} run={walkTest.run} />;

  const verdict = walkTest.getVerdict(group);
  if (verdict.status === 'notNeeded') {
    const openMembers = (): void => openScreen('groups', group.id, 'members');
    return (
      <Screen
        title="Walk test"
        subtitle={group.name}
        bottomActions={<Button label="Add a sensor" onPress={openMembers} />}
      >
        <EmptyState
          drawing="devices"
          title="No sensor to test"
          message="No motion sensor switches this group’s lights yet."
        />
      </Screen>
    );
  }

  const hasPassed = verdict.status === 'passed';
  // The ticks of a lapsed result would read as current.
  const result = hasPassed || verdict.status === 'failed' ? verdict.result : undefined;
  const joinDevices = <Item extends { deviceId: string }>(
    items: Item[] = [],
  ): (Item & { device: Device })[] =>
    items.flatMap((item) => {
      const device = data.devices.get(item.deviceId);
      return device ? { ...item, device } : [];
    });
  const lights = joinDevices(result?.lights);
  const lightSection = createSection({
    title: 'Lights',
    items: [
      ...lights.filter(({ outcome }) => outcome !== 'passed'),
      ...lights.filter(({ outcome }) => outcome === 'passed'),
    ],
    renderRow: (light, position) => <RecordedLightRow {...light} position={position} />,
  });
  const sensorSection = createSection({
    title: 'Sensors',
    items: joinDevices(result?.sensors),
    renderRow: (sensor, position) => <RecordedSensorRow {...sensor} position={position} />,
  });
  const linkSection = createSection({
    title: 'Linked rooms',
    items: (result?.links ?? []).flatMap(({ roomId, outcome }) => {
      const room = data.groups.get(roomId);
      return room ? { room, outcome } : [];
    }),
    renderRow: (link, position) => <RecordedLinkRow {...link} position={position} />,
  });
  return (
    <SectionListScreen
      title="Walk test"
      subtitle={group.name}
      headerActions={<ConnectionChip />}
      header={
        <>
          <ConnectionBanner />
          {'result' in verdict && <WalkTestResultCard verdict={verdict} />}
          {!result && <WalkTestIntroduction group={group} />}
          <UpdateWarning groupIds={[group.id]} action="A walk test" />
          <RealTimeoutCard group={group} />
        </>
      }
      sections={[linkSection, lightSection, sensorSection]}
      bottomActions={
        <>
          {hasPassed && <Button label="Done" onPress={navigateBack} />}
          <Button
            label={verdict.status === 'notDone' ? 'Start walk test' : 'Test again'}
            variant={hasPassed ? 'secondary' : 'primary'}
            icon={Footprints}
            isDisabled={connectionState !== 'connected'}
            onPress={() => void runAction(() => walkTest.start(group.id))}
          />
        </>
      }
    />
  );
});

export function WalkTestScreen(): ReactElement {
  return <GroupRoute content={GroupWalkTest} />;
}
