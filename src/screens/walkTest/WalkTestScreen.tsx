import Footprints from 'lucide-react-native/icons/footprints';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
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
import { RecordedSensorRow } from './SensorRows';
import { RealTimeoutCard, WalkTestIntroduction, WalkTestResultCard } from './WalkTestOverview';
import { WalkTestRunScreen } from './WalkTestRunScreen';

const GroupWalkTest = observer(function GroupWalkTest({ group }: { group: Group }): ReactElement {
  const { walkTest, data, connectionState } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  useEffect(() => () => walkTest.cancel(), [walkTest]);

  if (walkTest.listSensors(group.id).length === 0 && !walkTest.run) {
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
  if (walkTest.run) return <WalkTestRunScreen group={group} run={walkTest.run} />;

  const result = walkTest.getResult(group.id);
  const sensors = (result?.sensors ?? []).flatMap(({ deviceId, detectionCount }) => {
    const device = data.devices.get(deviceId);
    return device ? { device, detectionCount } : [];
  });
  const sensorSection = createSection({
    title: 'Sensors',
    items: sensors,
    renderRow: (sensor, position) => <RecordedSensorRow {...sensor} position={position} />,
  });
  return (
    <SectionListScreen
      title="Walk test"
      subtitle={group.name}
      headerActions={<ConnectionChip />}
      header={
        <>
          <ConnectionBanner />
          {result ? <WalkTestResultCard result={result} /> : <WalkTestIntroduction />}
          <UpdateWarning groupIds={[group.id]} action="A walk test" />
          <RealTimeoutCard group={group} />
        </>
      }
      sections={[sensorSection]}
      bottomActions={
        <>
          {result && <Button label="Done" onPress={navigateBack} />}
          <Button
            label={result ? 'Test again' : 'Start walk test'}
            variant={result ? 'secondary' : 'primary'}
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
