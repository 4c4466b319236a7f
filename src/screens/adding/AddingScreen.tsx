import { router } from 'expo-router';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { playFailureHaptic, playSuccessHaptic } from '../../ui/haptics';
import { Button } from '../../ui/inputs/Button';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { AddingActions } from './AddingActions';
import { AddItemRow } from './AddItemRow';
import { AddProgressCard } from './AddProgressCard';

export const AddingScreen = observer(function AddingScreen(): ReactElement {
  const { addQueue, connectionState } = useZoneSession();
  const getPath = useZonePath();
  const { uuids, isRunning, counts } = addQueue;

  useEffect(
    () =>
      reaction(
        () => addQueue.isRunning,
        (isStillRunning) => {
          if (isStillRunning) return;
          if (addQueue.counts.failed > 0) playFailureHaptic();
          else playSuccessHaptic();
        },
      ),
    [addQueue],
  );

  if (uuids.length === 0) {
    const openDiscover = (): void => router.replace(getPath('discover'));
    return (
      <Screen bottomActions={<Button label="Add devices" onPress={openDiscover} />}>
        <EmptyState
          drawing="devices"
          title="Nothing is being added"
          message="Choose the devices to add, and their progress shows here."
        />
      </Screen>
    );
  }

  const hasReplaced =
    !isRunning &&
    uuids.some((uuid) => {
      const item = addQueue.getItem(uuid);
      return item?.replacedDeviceId && item.deviceId;
    });
  const openDevices = (): void => router.dismissTo(getPath('devices'));
  const successTitle = hasReplaced ? 'Fixture replaced' : 'Devices added';
  const finishedTitle = counts.failed > 0 ? 'Adding finished' : successTitle;
  return (
    <ListScreen
      title={isRunning ? 'Adding devices' : finishedTitle}
      header={
        <>
          {connectionState === 'disconnected' && <ConnectionBanner />}
          <AddProgressCard />
        </>
      }
      items={uuids}
      getKey={(uuid) => uuid}
      renderItem={(uuid, position) => <AddItemRow uuid={uuid} position={position} />}
      bottomActions={
        hasReplaced ? <Button label="Done" onPress={openDevices} /> : <AddingActions />
      }
    />
  );
});
