import { router } from 'expo-router';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import type { AddItem } from '../../commissioning/adding/addItem';
import { playFailureHaptic, playSuccessHaptic } from '../../ui/haptics';
import { Button } from '../../ui/inputs/Button';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { RenewalProgressCard, ReplayListNotice } from '../findings/ReplayListNotice';
import { AddingActions } from './AddingActions';
import { AddItemRow } from './AddItemRow';
import { AddProgressCard } from './AddProgressCard';
import { CodeSheet } from './CodeSheet';

export const AddingScreen = observer(function AddingScreen(): ReactElement {
  const { addQueue, data } = useZoneSession();
  /** The row as it was when its sheet opened, so that the sheet can outlast the row. */
  const [codeItem, setCodeItem] = useState<AddItem>();
  return (
    <>
      <AddingList onOpenCode={(uuid) => setCodeItem(addQueue.getItem(uuid))} />
      {codeItem?.codeRequest && (
        <CodeSheet
          uuid={codeItem.uuid}
          deviceName={data.devices.get(codeItem.deviceId ?? '')?.name ?? codeItem.name}
          request={codeItem.codeRequest}
          onClose={() => setCodeItem(undefined)}
        />
      )}
    </>
  );
});

const AddingList = observer(function AddingList({
  onOpenCode,
}: {
  onOpenCode: (uuid: string) => void;
}): ReactElement {
  const { addQueue, replayLists, connectionState } = useZoneSession();
  const getPath = useZonePath();
  const { uuids, counts } = addQueue;
  const isRenewing = replayLists.progress !== null;
  const isRunning = addQueue.isRunning || isRenewing;

  useEffect(
    () =>
      reaction(
        () => addQueue.isRunning || replayLists.progress !== null,
        (isStillRunning) => {
          if (isStillRunning) return;
          const { active, total } = addQueue.counts;
          if (active < total) playFailureHaptic();
          else playSuccessHaptic();
        },
      ),
    [addQueue, replayLists],
  );

  if (uuids.length === 0 && !isRenewing) {
    const openDiscover = (): void => router.replace(getPath('discover'));
    return (
      <Screen bottomActions={<Button label="Add devices" onPress={openDiscover} />}>
        <ReplayListNotice devices={replayLists.lights} navigation="replace" />
        <EmptyState
          drawing="devices"
          title="Nothing is being added"
          message="Choose the devices to add, and their progress shows here."
        />
      </Screen>
    );
  }

  const isFinished = !isRunning && counts.needsCode === 0;
  const hasReplaced =
    isFinished &&
    uuids.some((uuid) => {
      const item = addQueue.getItem(uuid);
      return item?.replacedDeviceId && item.deviceId;
    });
  const openDevices = (): void => router.dismissTo(getPath('devices'));
  const successTitle = hasReplaced ? 'Device replaced' : 'Devices added';
  const incompleteTitle = counts.stopped > 0 ? 'Adding stopped' : 'Adding finished';
  const finishedTitle = counts.active < counts.total ? incompleteTitle : successTitle;
  const renderActions = (): ReactElement => {
    if (isRenewing && counts.needsCode === 0) {
      const stop = (): void => replayLists.stopRenewal();
      const isBusy = replayLists.progress?.isStopping;
      return (
        <Button label="Stop after this light" variant="secondary" isBusy={isBusy} onPress={stop} />
      );
    }
    if (hasReplaced) return <Button label="Done" onPress={openDevices} />;
    return <AddingActions onOpenCode={onOpenCode} />;
  };
  return (
    <ListScreen
      title={isFinished ? finishedTitle : 'Adding devices'}
      header={
        <>
          {connectionState === 'disconnected' && <ConnectionBanner />}
          {isRenewing ? <RenewalProgressCard /> : <AddProgressCard />}
          {isFinished && <ReplayListNotice devices={replayLists.lights} navigation="replace" />}
        </>
      }
      items={uuids}
      getKey={(uuid) => uuid}
      renderItem={(uuid, position) => (
        <AddItemRow uuid={uuid} position={position} onOpenCode={onOpenCode} />
      )}
      bottomActions={renderActions()}
    />
  );
});
